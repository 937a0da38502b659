import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { languages, type Role, type SignedIn } from '#contract';

import { watchConnection } from '../../utils/device/network';
import { push } from '../../utils/device/push';
import { deviceStorage } from '../../utils/device/storage';
import { onLanguageChange, setLanguage } from '../../utils/i18n';
import type { openSession, Session } from './openSession';
import { createSavedSession } from './savedSession';
import { createSignOuts } from './signOuts';
import { storedValue } from './storedValue';

export type AccountState =
  | { status: 'starting' }
  /** The saved user's code is being loaded, or could not be. */
  | { status: 'loading'; hasFailed: boolean }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; session: Session };

export type SignOutReason = 'asked' | 'expired' | 'deleted';

/** Gets the code that a signed-in user needs, which a browser has to download. */
export type LoadSession = (role: Role) => Promise<typeof openSession>;

/** Who is using this phone. It holds one session at a time. */
export interface Account {
  state: StoreApi<AccountState>;
  /** Restores the saved session. The function it returns stops the app, erasing nothing. */
  start(): () => void;
  /** `prepare` is given the session before any screen is. */
  signIn(signedIn: SignedIn, prepare: (session: Session) => void): Promise<void>;
  /** With a token, it ends only that session: a late answer must not sign out the next user. */
  signOut(reason: SignOutReason, token?: string): void;
}

const languageFormat = { schema: z.enum(languages).nullable(), upgrades: [] };

export function createAccount(load: LoadSession): Account {
  const state = createStore<AccountState>(() => ({ status: 'starting' }));
  const savedLanguage = storedValue(deviceStorage, 'language', null, languageFormat);
  const savedSession = createSavedSession();
  const signOuts = createSignOuts();
  let isStopped = false;

  function currentSession(): Session | undefined {
    const current = state.getState();
    return current.status === 'signedIn' ? current.session : undefined;
  }

  async function open(signedIn: SignedIn, prepare?: (session: Session) => void): Promise<void> {
    const openLoaded = await load(signedIn.user.role).catch(() => undefined);
    if (!openLoaded) return state.setState({ status: 'loading', hasFailed: true }, true);
    const session = await openLoaded(signedIn, () => expire(signedIn.token));
    prepare?.(session);
    if (isStopped) session.close();
    else state.setState({ status: 'signedIn', session }, true);
  }

  async function restore(): Promise<void> {
    const language = await savedLanguage.read();
    if (language) setLanguage(language);

    const signedIn = await savedSession.read();
    if (signedIn) {
      state.setState({ status: 'loading', hasFailed: false }, true);
      return open(signedIn);
    }
    await savedSession.tidy();
    state.setState({ status: 'signedOut' }, true);
    if (!isStopped) finishSigningOut();
  }

  /** Signing out needs no signal, so the rest is tried at once and whenever one may be back. */
  function finishSigningOut(): void {
    void signOuts.send();
    if (state.getState().status === 'signedOut') void push.deleteToken();
  }

  function start(): () => void {
    isStopped = false;
    restore().catch(() => state.setState({ status: 'signedOut' }, true));
    const stopSavingLanguage = onLanguageChange((language) => {
      savedLanguage.write(language).catch(() => undefined);
    });
    const stopWatching = watchConnection(finishSigningOut);
    return () => {
      isStopped = true;
      stopSavingLanguage();
      stopWatching();
      currentSession()?.close();
    };
  }

  async function signIn(signedIn: SignedIn, prepare: (session: Session) => void): Promise<void> {
    // There is a signal now, and the next user may never claim the phone's push token.
    finishSigningOut();
    // On a full phone the session still works, until the app is closed.
    await savedSession.save(signedIn).catch(() => undefined);
    await open(signedIn, prepare);
  }

  function signOut(reason: SignOutReason, token?: string): void {
    const session = currentSession();
    if (session && token !== undefined && token !== session.token) return;
    // Deleting the account closes the socket, whose 401 can arrive before the deletion's reply.
    state.setState({ status: 'signedOut', reason }, true);
    session?.close();

    if (session && reason === 'asked') signOuts.add(session.token);
    // She did not choose to leave, so what she has not sent waits for her.
    const sparedUserId = reason === 'expired' ? session?.profile.state.getState().id : undefined;
    // The phone forgets the user whether or not the server hears of it.
    savedSession.end(session?.token ?? token, sparedUserId).catch(() => undefined);
    finishSigningOut();
  }

  /** A late 401 ends only its own session, and says nothing once that has ended. */
  function expire(token: string): void {
    const session = currentSession();
    if (session?.token === token) signOut(session.deletion.isUnanswered() ? 'deleted' : 'expired');
  }

  return { state, start, signIn, signOut };
}
