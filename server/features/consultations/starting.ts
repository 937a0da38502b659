import { isDeepStrictEqual } from 'node:util';

import { v7 as orderedId } from 'uuid';

import { limits, type Consultation } from '#contract';

import { notFound, rateLimited, Refusal } from '../../basics/refusal';
import { day } from '../../basics/time';
import { nextAllowedAt } from '../../services/allowance';
import type { Call, Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { announceChange, refuseIfClosed, type ConsultationRow } from './access';
import { tellOfQueued } from './notices';
import { findSummary, presentConsultation } from './reading';

/** Keeps one account from burying the queue. */
export const maxUnclaimedPerCustomer = 20;

const daily = { most: limits.consultationsPerDay, perMs: day };

type Subject = Pick<ConsultationRow, 'id' | 'topic' | 'addressId' | 'city' | 'room'>;

function toColumns({ room, ...subject }: Subject): Omit<Subject, 'room'> & { room: string | null } {
  return { ...subject, room: room && JSON.stringify(room) };
}

export async function createConsultation(
  tx: Tx,
  { user, body }: Call<'createConsultation'>,
): Promise<Consultation> {
  const { id = orderedId(), topic, addressId = null, room = null } = body;
  const earlier = await tx.db
    .selectFrom('consultations')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (earlier && earlier.customerId !== user.id) throw notFound();

  const city = addressId ? await cityOf(tx, user, addressId) : (body.city ?? null);
  const subject = { id, topic, addressId, city, room };
  await (earlier ? amend(tx, earlier, subject) : open(tx, user, subject));
  return presentConsultation(await findSummary(tx, id), user.id);
}

async function open(tx: Tx, user: Caller, subject: Subject): Promise<void> {
  if (user.isBlocked) throw new Refusal('CUSTOMER_BLOCKED');
  await refuseIfTooMany(tx, user);
  const row = await tx.db
    .insertInto('consultations')
    .values({
      ...toColumns(subject),
      customerId: user.id,
      status: 'open',
      lastSeq: 0,
      customerUnread: 0,
      consultantUnread: 0,
      waitingSince: tx.now,
      activeAt: tx.now,
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  announceChange(tx, row);
  await tellOfQueued(tx, row);
}

/** She never saw the first answer, and changed the form before she tried again. */
async function amend(tx: Tx, earlier: ConsultationRow, subject: Subject): Promise<void> {
  if (isDeepStrictEqual({ ...earlier, ...subject }, { ...earlier })) return;
  refuseIfClosed(earlier);
  const { id, ...columns } = toColumns(subject);
  await tx.db.updateTable('consultations').set(columns).where('id', '=', id).execute();
  announceChange(tx, earlier);
}

async function refuseIfTooMany({ db, now }: Tx, user: Caller): Promise<void> {
  const hers = db.selectFrom('consultations').where('customerId', '=', user.id);
  const unclaimed = await hers.select('id').where('status', '=', 'open').execute();
  if (unclaimed.length >= maxUnclaimedPerCustomer) {
    throw new Refusal('TOO_MANY_RECORDS', { limit: maxUnclaimedPerCustomer });
  }
  const allowedAt = await nextAllowedAt(hers, 'createdAt', daily, now);
  if (allowedAt > now) throw rateLimited(allowedAt - now, 'DAILY_LIMIT');
}

async function cityOf({ db }: Tx, user: Caller, addressId: string): Promise<string> {
  const { city } = await db
    .selectFrom('addresses')
    .select('city')
    .where('id', '=', addressId)
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow(() => new Refusal('ADDRESS_MISSING'));
  return city;
}
