import { randomUUID } from 'node:crypto';

import { rateLimited } from '../../basics/refusal';
import { day, hour, minute } from '../../basics/time';
import { nextAllowedAt } from '../../services/allowance';
import { sign } from '../../services/signing';
import { lock, type Tx } from '../../services/transact';
import type { Asker } from './devices';

const sendsPerHour = 5;
const wrongTriesUntilOneADay = 100;
/** Signing in resets a number's limits. Past this, it is budgeted like a number with no account. */
const signInSendsPerDay = 30;

export const budgetWarning =
  'Codes to numbers with no account have reached CODES_PER_HOUR_TO_NEW_NUMBERS, so new customers must wait';

interface Send {
  phone: string;
  asker: Asker;
  ip: string;
}

/** Counts a send, or refuses it. Gives the wait until this asker's next. The number is locked. */
export async function reserveSend(
  tx: Tx,
  { phone, asker, ip }: Send,
): Promise<{ sendId: string; waitMs: number }> {
  const ipHash = sign(tx, 'ip', ip);
  const isBudgeted = !(await isKnownNumber(tx, phone));
  // Each send takes from one budget, whichever number it is for.
  if (isBudgeted) await lock(tx, 'codeBudget');

  const instants = [await nextSendAt(tx, phone, asker)];
  if (isBudgeted) instants.push(await nextSendAtForIp(tx, ipHash), await nextSendAtForFirm(tx));
  const allowedAt = Math.max(...instants);
  if (allowedAt > tx.now) throw rateLimited(allowedAt - tx.now);

  const sendId = randomUUID();
  await tx.db
    .insertInto('codeSends')
    .values({ id: sendId, phone, asker, ipHash, isBudgeted, sentAt: tx.now })
    .execute();
  if (isBudgeted && (await nextSendAtForFirm(tx)) > tx.now) tx.log.warn(budgetWarning);
  return { sendId, waitMs: (await nextSendAt(tx, phone, asker)) - tx.now };
}

async function isKnownNumber({ db, now }: Tx, phone: string): Promise<boolean> {
  const account = await db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', phone)
    .where('active', '=', true)
    .executeTakeFirst();
  if (!account) return false;
  const signIns = db.selectFrom('codeSends').where('phone', '=', phone).where('asker', 'is', null);
  const allowance = { most: signInSendsPerDay, perMs: day };
  return (await nextAllowedAt(signIns, 'sentAt', allowance, now)) <= now;
}

async function nextSendAt({ db, now }: Tx, phone: string, asker: Asker): Promise<number> {
  const isBeingGuessed = await db
    .selectFrom('signInCodes')
    .select('phone')
    .where((eb) => eb.and({ phone, asker }))
    .where('wrongTriesInARow', '>=', wrongTriesUntilOneADay)
    .executeTakeFirst();
  const sends = db.selectFrom('codeSends').where((eb) => eb.and({ phone, asker }));
  return Math.max(
    await nextAllowedAt(sends, 'sentAt', { most: 1, perMs: isBeingGuessed ? day : minute }, now),
    await nextAllowedAt(sends, 'sentAt', { most: sendsPerHour, perMs: hour }, now),
  );
}

function nextSendAtForIp({ db, allowances, now }: Tx, ipHash: string): Promise<number> {
  const sends = db.selectFrom('codeSends').where((eb) => eb.and({ ipHash, isBudgeted: true }));
  return nextAllowedAt(sends, 'sentAt', { most: allowances.codesPerHourPerIp, perMs: hour }, now);
}

function nextSendAtForFirm({ db, allowances, now }: Tx): Promise<number> {
  const sends = db.selectFrom('codeSends').where('isBudgeted', '=', true);
  const budget = { most: allowances.codesPerHourToNewNumbers, perMs: hour };
  return nextAllowedAt(sends, 'sentAt', budget, now);
}
