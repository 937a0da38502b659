import type { SignedIn } from '#contract';

import { deviceStorage } from '../../utils/device/storage';
import { eraseUserStorage } from './userStorage';

const storageKey = 'signedIn:1';

export async function readSavedSession(): Promise<SignedIn | null> {
  return JSON.parse((await deviceStorage.getItem(storageKey)) ?? 'null') as SignedIn | null;
}

export async function saveSession(signedIn: SignedIn): Promise<void> {
  await eraseUserStorage();
  await deviceStorage.setItem(storageKey, JSON.stringify(signedIn));
}

/** Erases the session with this token, or with none what an interrupted sign-out left behind. */
export async function forgetSession(token?: string): Promise<void> {
  const saved = await readSavedSession();
  // In a browser, another tab may have signed in since.
  if (saved && saved.token !== token) return;
  // The token goes first, so an app that is killed halfway starts signed out.
  await deviceStorage.removeItem(storageKey);
  await eraseUserStorage();
}
