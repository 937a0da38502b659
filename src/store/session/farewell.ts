import { watchConnection } from '../../utils/device/network';
import { push } from '../../utils/device/push';
import { hasCode } from '../api/ApiError';
import { createApi } from '../api/client';

export interface Farewell {
  attempt(): void;
  stop(): void;
}

/**
 * Stops the last user's pushes and, given her token, ends her session on the server. A sign-out
 * needs no signal, so this tries at once and again whenever the network changes.
 */
export function startFarewell(token?: string): Farewell {
  let isOpenOnServer = token !== undefined;

  function attempt(): void {
    void push.deleteToken();
    if (!isOpenOnServer) return;
    createApi({ token })
      .signOut({})
      .then(
        () => (isOpenOnServer = false),
        (error) => (isOpenOnServer &&= !hasCode(error, 'UNAUTHORIZED')),
      );
  }

  return { attempt, stop: watchConnection(attempt) };
}
