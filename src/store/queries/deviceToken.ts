import * as z from 'zod';

import { deviceStorage } from '../../utils/device/storage';
import { storedValue } from '../session/storedValue';

const stored = storedValue(deviceStorage, 'device', null, {
  schema: z.string().nullable(),
  upgrades: [],
});

/**
 * Shows the server that this device has signed in before, so that a stranger's tries cannot lock
 * it out. It outlasts signing out, names nobody and opens nothing. Signing in works without it.
 */
export const deviceToken = {
  read: async (): Promise<string | undefined> =>
    (await stored.read().catch(() => null)) ?? undefined,
  keep: (token: string): Promise<void> => stored.write(token).catch(() => undefined),
};
