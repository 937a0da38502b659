import { createStore, type StoreApi } from 'zustand';

import { languages, type SignedIn } from '#contract';

import { deviceStorage } from '../../utils/device/storage';
import { onLanguageChange, setLanguage } from '../../utils/i18n';
import { startFarewell, type Farewell } from './farewell';
import { openSession, type Session } from './openSession';
import { forgetSession, readSavedSession, saveSession } from './savedSession';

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
  /** With a token, it ends only that session: a late answer must not sign out the next user. */
  signOut(reason: SignOutReason, token?: string): void;
}

const languageKey = 'language';

export function createAccount(): Account {
  const state = createStore<AccountState>(() => ({ status: 'starting' }));
  let isStopped = false;
  let farewell: Farewell | undefined;

  function currentSession(): Session | undefined {
    const current = state.getState();
    return current.status === 'signedIn' ? current.session : undefined;
  }

  async function open(signedIn: SignedIn): Promise<void> {
    const session = await openSession(signedIn, () => expire(signedIn.token));
    if (isStopped) session.close();
    else state.setState({ status: 'signedIn', session }, true);
  }

  async function restore(): Promise<void> {
    const savedLanguage = await deviceStorage.getItem(languageKey);
    const language = languages.find((known) => known === savedLanguage);
    if (language) setLanguage(language);

    const signedIn = await readSavedSession();
    if (signedIn) return open(signedIn);
    await forgetSession();
    state.setState({ status: 'signedOut' }, true);
    // A sign-out with no network could not stop the pushes.
    if (!isStopped) farewell = startFarewell();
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
      farewell?.stop();
      currentSession()?.close();
    };
  }

  async function signIn(signedIn: SignedIn): Promise<void> {
    // There is a signal now, and the next user may never claim the phone's push token.
    farewell?.attempt();
    farewell?.stop();
    farewell = undefined;
    // On a full phone the session still works, until the app is closed.
    await saveSession(signedIn).catch(() => undefined);
    await open(signedIn);
  }

  function signOut(reason: SignOutReason, token?: string): void {
    const session = currentSession();
    if (session && token !== undefined && token !== session.token) return;
    // Deleting the account closes the socket, whose 401 can arrive before the deletion's reply.
    state.setState({ status: 'signedOut', reason }, true);
    if (!session) return;
    session.close();

    // The phone forgets the user whether or not the server hears of it.
    forgetSession(session.token).catch(() => undefined);
    farewell = startFarewell(reason === 'asked' ? session.token : undefined);
  }

  /** A late 401 ends only its own session, and says nothing once that has ended. */
  function expire(token: string): void {
    if (currentSession()?.token === token) signOut('expired');
  }

  return { state, start, signIn, signOut };
}
