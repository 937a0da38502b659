import type { InputOf, User } from '#contract';

import { push } from '../../utils/device/push';
import { getLanguage, onLanguageChange } from '../../utils/i18n';
import type { Api } from '../api/client';
import { createStoredState, type StoredState } from './storedState';
import type { UserStorage } from './userStorage';

export type ProfileChanges = InputOf<'updateMe', 'body'>;

export interface Profile {
  state: StoredState<User>;
  update(changes: ProfileChanges): Promise<User>;
  /** Reads the profile again and tells the server this phone's language and push token. */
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
  const state = createStoredState(storage, 'profile', user);
  let pushToken: string | null = null;
  let updates = 0;

  async function update(changes: ProfileChanges): Promise<User> {
    const updated = await api.updateMe({ body: changes }, { signal: closed });
    updates += 1;
    state.setState(updated);
    return updated;
  }

  async function reconcile(): Promise<void> {
    const updatesBefore = updates;
    const known = await api.getMe({}, { signal: closed });
    // A slow read must not undo a change that was saved meanwhile.
    if (updates === updatesBefore) state.setState(known);

    const changes: ProfileChanges = {};
    if (known.language !== getLanguage()) changes.language = getLanguage();
    if (pushToken && known.pushToken !== pushToken) changes.pushToken = pushToken;
    // Its reply is not kept, since that too could be older than a change made on screen.
    if (Object.keys(changes).length > 0) await api.updateMe({ body: changes }, { signal: closed });
  }

  function sync(): void {
    // The session calls again on every reconnect, which is all the retrying this needs.
    reconcile().catch(() => undefined);
  }

  function adoptPushToken(token: string | null): void {
    pushToken = token;
    if (token) sync();
  }

  closed.addEventListener('abort', onLanguageChange(sync));
  closed.addEventListener('abort', push.onTokenRefresh(adoptPushToken));

  return { state, update, sync, enablePush: () => push.requestToken().then(adoptPushToken) };
}
