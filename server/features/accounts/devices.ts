import { randomBytes } from 'node:crypto';

import type { Services } from '../../services';
import { digest } from '../../services/signing';
import type { Tx } from '../../services/transact';

/**
 * Whose code and allowances are meant. A device that has signed in with a number has its own, and
 * everyone else shares one, so a stranger can neither spend the owner's tries nor gain any.
 */
export type Asker = 'anyone' | 'commandLine' | `device:${string}`;

const devicesPerUser = 10;

export function newDeviceToken(): string {
  return randomBytes(32).toString('base64url');
}

export async function identifyAsker(
  { db }: Services,
  { phone, deviceToken }: { phone: string; deviceToken?: string },
): Promise<Asker> {
  if (deviceToken === undefined) return 'anyone';
  const known = await db
    .selectFrom('knownDevices')
    .innerJoin('users', 'users.id', 'knownDevices.userId')
    .select('deviceHash')
    .where('phone', '=', phone)
    .where('deviceHash', '=', digest(deviceToken))
    .executeTakeFirst();
  return known ? `device:${known.deviceHash}` : 'anyone';
}

export async function rememberDevice(tx: Tx, userId: string, deviceHash: string): Promise<void> {
  const others = tx.db
    .selectFrom('knownDevices')
    .select('deviceHash')
    .where('userId', '=', userId)
    .where('deviceHash', '!=', deviceHash)
    .orderBy('signedInAt', 'desc')
    .limit(devicesPerUser - 1);
  await tx.db
    .deleteFrom('knownDevices')
    .where('userId', '=', userId)
    .where('deviceHash', 'not in', others)
    .execute();
  await tx.db
    .insertInto('knownDevices')
    .values({ userId, deviceHash, signedInAt: tx.now })
    .execute();
}

/** Makes strangers of the devices on which she is not signed in now. */
export async function forgetSignedOutDevices({ db }: Tx, userId: string): Promise<void> {
  const inUse = db
    .selectFrom('sessions')
    .select('deviceHash')
    .where('userId', '=', userId)
    .where('deviceHash', 'is not', null);
  await db
    .deleteFrom('knownDevices')
    .where('userId', '=', userId)
    .where('deviceHash', 'not in', inUse)
    .execute();
}
