import type { Push, Unsubscribe } from './types';

export type { PushMessage } from './types';

const neverFires = (): Unsubscribe => () => {};

/** The web app gets its notifications over the live connection only. */
export const push: Push = {
  isAvailable: () => false,
  requestToken: async () => null,
  deleteToken: async () => {},
  onTokenRefresh: neverFires,
  onMessage: neverFires,
  onTap: neverFires,
  handleInBackground: () => {},
};
