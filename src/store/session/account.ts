import { createStore, type StoreApi } from 'zustand';

import { languages, type SignedIn } from '#contract';

import { push } from '../../utils/device/push';
import { deviceStorage } from '../../utils/device/storage';
import { onLanguageChange, setLanguage } from '../../utils/i18n';
import { openSession, type Session } from './openSession';
import { eraseUserStorage } from './userStorage';

export type AccountState =
  | { status: 'starting' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; session: Session };

export type SignOutReason = 'asked' | 'expired' | 'deleted';

/** Who is using this phone. It holds one session at a time. */
export interface Account {
  state: StoreApi<AccountState>;
  /** Restores the saved session. The function it returns stops the app, erasing nothing. */
  start(): () => void;
  signIn(signedIn: SignedIn): Promise<void>;
  signOut(reason: SignOutReason): Promise<void>;
}

const signedInKey = 'signedIn:1';
const languageKey = 'language';

async function readSignedIn(): Promise<SignedIn | null> {
  return JSON.parse((await deviceStorage.getItem(signedInKey)) ?? 'null') as SignedIn | null;
}

export function createAccount(): Account {
  const state = createStore<AccountState>(() => ({ status: 'starting' }));
  let isStopped = false;

  function currentSession(): Session | undefined {
    const current = state.getState();
    return current.status === 'signedIn' ? current.session : undefined;
  }

  async function open(signedIn: SignedIn): Promise<void> {
    const session = await openSession(signedIn, (deadToken) => {
      // A late 401 ends only its own session.
      if (currentSession()?.token === deadToken) void signOut('expired');
    });
    if (isStopped) session.close();
    else state.setState({ status: 'signedIn', session }, true);
  }

  async function restore(): Promise<void> {
    const savedLanguage = await deviceStorage.getItem(languageKey);
    const language = languages.find((known) => known === savedLanguage);
    if (language) setLanguage(language);

    const signedIn = await readSignedIn();
    if (signedIn) return open(signedIn);
    state.setState({ status: 'signedOut' }, true);
    // A sign-out with no network could not stop the pushes.
    await push.deleteToken();
  }

  function start(): () => void {
    isStopped = false;
    restore().catch(() => state.setState({ status: 'signedOut' }, true));
    const stopSavingLanguage = onLanguageChange((language) => {
      deviceStorage.setItem(languageKey, language).catch(() => undefined);
    });
    return () => {
      isStopped = true;
      stopSavingLanguage();
      currentSession()?.close();
    };
  }

  async function signIn(signedIn: SignedIn): Promise<void> {
    await eraseUserStorage();
    await deviceStorage.setItem(signedInKey, JSON.stringify(signedIn));
    await open(signedIn);
  }

  async function signOut(reason: SignOutReason): Promise<void> {
    const session = currentSession();
    // Deleting the account closes the socket, whose 401 can arrive before the deletion's reply.
    state.setState({ status: 'signedOut', reason }, true);
    if (!session) return;
    session.close();

    // The phone forgets the user whether or not the server hears of it.
    if (reason === 'asked') session.api.signOut({}).catch(() => undefined);
    void push.deleteToken();

    // In a browser, another tab may have signed in since.
    if ((await readSignedIn())?.token !== session.token) return;
    await eraseUserStorage();
    await deviceStorage.removeItem(signedInKey);
  }

  return { state, start, signIn, signOut };
}
