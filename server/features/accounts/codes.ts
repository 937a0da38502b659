import { randomInt, randomUUID } from 'node:crypto';

import type { Language } from '#contract';

import { rateLimited, Refusal } from '../../basics/refusal';
import { day, hour, minute } from '../../basics/time';
import type { Services } from '../../services';
import { nextAllowedAt } from '../../services/allowance';
import { isSameSignature, sign } from '../../services/signing';
import { lock, transact, type Tx } from '../../services/transact';

export const codeLifetime = 5 * minute;
const triesPerCode = 5;
const sendsPerHour = 5;
const wrongTriesUntilOneADay = 100;

/** Whatever reads and then changes a number's codes or its account takes turns here. */
export function lockPhone(tx: Tx, phone: string): Promise<void> {
  return lock(tx, `phone:${phone}`);
}

/** Sends a new code, which replaces the last. Gives it with the wait until the next may be sent. */
export async function sendCode(
  services: Services,
  { phone, language, ip }: { phone: string; language: Language; ip: string },
): Promise<{ code: string; waitMs: number }> {
  const { db, clock, log } = services;
  // The send is counted before it is made, so simultaneous requests cannot all pass the limits.
  const { sendId, waitMs } = await transact(services, (tx) => reserveSend(tx, phone, ip));
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await services.codeSender.send(phone, code, language);
  } catch (err) {
    log.error({ err }, 'A sign-in code could not be sent');
    await db.deleteFrom('codeSends').where('id', '=', sendId).execute();
    throw new Refusal('CODE_NOT_SENT');
  }

  const fresh = {
    codeHash: hashCode(services, phone, code),
    expiresAt: clock.now() + codeLifetime,
    triesLeft: triesPerCode,
  };
  await db
    .insertInto('signInCodes')
    .values({ phone, asker: 'anyone', wrongTriesInARow: 0, ...fresh })
    .onConflict((conflict) => conflict.columns(['phone', 'asker']).doUpdateSet(fresh))
    .execute();
  return { code, waitMs };
}

/** Uses up a try. The refusal is returned, not thrown, so that the count is committed. */
export async function tryCode(tx: Tx, phone: string, code: string): Promise<Refusal | undefined> {
  await lockPhone(tx, phone);
  const tried = await tx.db
    .updateTable('signInCodes')
    .set((eb) => ({
      triesLeft: eb('triesLeft', '-', 1),
      wrongTriesInARow: eb('wrongTriesInARow', '+', 1),
    }))
    .where('phone', '=', phone)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', tx.now)
    .returning(['codeHash', 'triesLeft'])
    .executeTakeFirst();
  if (!tried) return new Refusal('CODE_EXPIRED');
  if (!isSameSignature(tried.codeHash, hashCode(tx, phone, code))) {
    return new Refusal('CODE_WRONG', { triesLeft: tried.triesLeft });
  }
  return undefined;
}

/** Ends the number's code and resets its limits. Its sends still count against their IP addresses. */
export async function forgetCodes(tx: Tx, phone: string): Promise<void> {
  await tx.db.deleteFrom('signInCodes').where('phone', '=', phone).execute();
  await tx.db.updateTable('codeSends').set({ phone: null }).where('phone', '=', phone).execute();
}

export async function removeOldCodes({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  await db
    .deleteFrom('codeSends')
    .where('sentAt', '<', now - day)
    .execute();
  // Waiting a month for wrong tries to be forgotten gives fewer guesses than one code a day does.
  await db
    .deleteFrom('signInCodes')
    .where('expiresAt', '<', now)
    .where((eb) => eb('wrongTriesInARow', '=', 0).or('expiresAt', '<', now - 30 * day))
    .execute();
}

async function reserveSend(
  tx: Tx,
  phone: string,
  ip: string,
): Promise<{ sendId: string; waitMs: number }> {
  await lockPhone(tx, phone);
  const ipHash = sign(tx, 'ip', ip);
  const { sends, gap } = await readHistory(tx, phone);
  const allowedAt = Math.max(nextSendAt(sends, gap), await nextSendAtForIp(tx, ipHash));
  if (allowedAt > tx.now) throw rateLimited(allowedAt - tx.now);

  const sendId = randomUUID();
  await tx.db
    .insertInto('codeSends')
    .values({ id: sendId, phone, ipHash, sentAt: tx.now })
    .execute();
  return { sendId, waitMs: nextSendAt([tx.now, ...sends], gap) - tx.now };
}

async function readHistory({ db }: Tx, phone: string): Promise<{ sends: number[]; gap: number }> {
  const sends = await db
    .selectFrom('codeSends')
    .select('sentAt')
    .where('phone', '=', phone)
    .orderBy('sentAt', 'desc')
    .limit(sendsPerHour)
    .execute();
  const isBeingGuessed = await db
    .selectFrom('signInCodes')
    .select('phone')
    .where('phone', '=', phone)
    .where('wrongTriesInARow', '>=', wrongTriesUntilOneADay)
    .executeTakeFirst();
  return { sends: sends.map(({ sentAt }) => sentAt), gap: isBeingGuessed ? day : minute };
}

function nextSendAt(latestFirst: number[], gap: number): number {
  const never = -Infinity;
  return Math.max((latestFirst[0] ?? never) + gap, (latestFirst[sendsPerHour - 1] ?? never) + hour);
}

function nextSendAtForIp({ db, allowances, now }: Tx, ipHash: string): Promise<number> {
  const sends = db.selectFrom('codeSends').where('ipHash', '=', ipHash);
  return nextAllowedAt(sends, 'sentAt', { most: allowances.codesPerHourPerIp, perMs: hour }, now);
}

function hashCode(services: Services, phone: string, code: string): string {
  return sign(services, 'code', `${phone}:${code}`);
}
