import { user as userSchema, type InputOf, type User } from '#contract';

import { push } from '../../utils/device/push';
import { onLanguageChange } from '../../utils/i18n';
import type { Api } from '../api/client';
import { createStoredState, type StoredState } from './storedState';
import type { UserStorage } from './userStorage';

export type ProfileChanges = InputOf<'updateMe', 'body'>;

export interface Profile {
  state: StoredState<User>;
  update(changes: ProfileChanges): Promise<User>;
  /** Takes the profile that another call has just saved. */
  adopt(saved: User): void;
  /** Reads the profile again, and sends this phone's push token and a language chosen on it. */
  sync(): void;
  /** Asks for permission to notify. A refusal or failure changes nothing else. */
  enablePush(): Promise<void>;
}

interface Parts {
  user: User;
  api: Api;
  storage: UserStorage;
  closed: AbortSignal;
}

export function createProfile({ user, api, storage, closed }: Parts): Profile {
  const state = createStoredState(storage, 'profile', user, { schema: userSchema, upgrades: [] });
  let pushToken: string | null = null;
  /** The account's language changes only when she chooses one, never by using another phone. */
  let unsent: Pick<ProfileChanges, 'language'> = {};
  let updates = 0;

  function adopt(saved: User): void {
    updates += 1;
    state.setState({ ...saved, ...unsent });
  }

  async function update(changes: ProfileChanges): Promise<User> {
    const updated = await api.updateMe({ body: changes }, { signal: closed });
    adopt(updated);
    return updated;
  }

  async function reconcile(): Promise<void> {
    const updatesBefore = updates;
    const known = await api.getMe({}, { signal: closed });
    // A slow read must not undo a change that was saved meanwhile.
    if (updates === updatesBefore) state.setState({ ...known, ...unsent });

    const sending = unsent;
    const changes: ProfileChanges = { ...sending };
    if (pushToken && known.pushToken !== pushToken) changes.pushToken = pushToken;
    // Its reply is not kept, since that too could be older than a change made on screen.
    if (Object.keys(changes).length > 0) await api.updateMe({ body: changes }, { signal: closed });
    if (unsent === sending) unsent = {};
  }

  function sync(): void {
    // The session calls again on every reconnect, which is all the retrying this needs.
    reconcile().catch(() => undefined);
  }

  function adoptPushToken(token: string | null): void {
    pushToken = token;
    if (token) sync();
  }

  function chooseLanguage(language: User['language']): void {
    unsent = { language };
    adopt(state.getState());
    sync();
  }

  closed.addEventListener('abort', onLanguageChange(chooseLanguage));
  closed.addEventListener('abort', push.onTokenRefresh(adoptPushToken));

  return { state, update, adopt, sync, enablePush: () => push.requestToken().then(adoptPushToken) };
}
