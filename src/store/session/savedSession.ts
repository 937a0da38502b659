import * as z from 'zod';

import { signedIn, type SignedIn } from '#contract';

import { deviceStorage } from '../../utils/device/storage';
import { storedValue } from './storedValue';
import { eraseUserStorage } from './eraseUserStorage';

/** Who is signed in on this phone, and with that whose data may stay on it. */
export interface SavedSession {
  read(): Promise<SignedIn | null>;
  /** Of all that earlier sessions left, only this user's unsent work stays. */
  save(session: SignedIn): Promise<void>;
  /** Erases the session with this token and its data, but for `sparedUserId`'s unsent work. */
  end(token: string | undefined, sparedUserId?: string): Promise<void>;
  /** Erases what an interrupted `end` left behind. */
  tidy(): Promise<void>;
}

const sessionKey = 'signedIn:1';
const sessionFormat = { schema: signedIn.nullable(), upgrades: [] };
const userIdFormat = { schema: z.string().nullable(), upgrades: [] };

export function createSavedSession(): SavedSession {
  const stored = storedValue(deviceStorage, sessionKey, null, sessionFormat);
  const spared = storedValue(deviceStorage, 'sparedUser', null, userIdFormat);

  return {
    read: stored.read,

    async save(session) {
      await eraseUserStorage(session.user.id);
      await spared.write(null);
      await stored.write(session);
    },

    async end(token, sparedUserId) {
      const saved = await stored.read();
      // In a browser, another tab may have signed in since.
      if (saved && saved.token !== token) return;
      // A full phone must still sign out.
      await spared.write(sparedUserId ?? null).catch(() => undefined);
      // The token goes before the data, so an app that is killed halfway starts signed out.
      await stored.write(null);
      await eraseUserStorage(sparedUserId);
    },

    async tidy() {
      // A session that only a newer release can read keeps its data.
      if ((await deviceStorage.getItem(sessionKey)) !== null) return;
      await eraseUserStorage((await spared.read()) ?? undefined);
    },
  };
}
