import { v7 as orderedId } from 'uuid';

import type { CheckedOf, Consultation } from '#contract';

import { notFound, Refusal } from '../../basics/refusal';
import type { Call, Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { notify, withdrawNotifications } from '../notifications';
import { announceQueueChange, lockOwn, refuseIfClosed } from './access';
import { findSummary, presentConsultation } from './reading';
import { claimTexts } from './texts';

/** Keeps one account from burying the queue. */
export const maxUnclaimedPerCustomer = 20;

export async function createConsultation(
  tx: Tx,
  { user, body: { id = orderedId(), topic, addressId = null } }: Call<'createConsultation'>,
): Promise<Consultation> {
  const earlier = await tx.db
    .selectFrom('consultations')
    .select('customerId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier && earlier.customerId !== user.id) throw notFound();

  if (!earlier) {
    await refuseIfTooMany(tx, user);
    await tx.db
      .insertInto('consultations')
      .values({
        id,
        customerId: user.id,
        topic,
        addressId,
        city: addressId && (await cityOf(tx, user, addressId)),
        status: 'open',
        lastSeq: 0,
        customerUnread: 0,
        consultantUnread: 0,
        waitingSince: tx.now,
        activeAt: tx.now,
        createdAt: tx.now,
      })
      .execute();
    announceQueueChange(tx, { id, customerId: user.id });
  }
  return presentConsultation(await findSummary(tx, id), user.id);
}

async function refuseIfTooMany({ db }: Tx, user: Caller): Promise<void> {
  const unclaimed = await db
    .selectFrom('consultations')
    .select('id')
    .where('customerId', '=', user.id)
    .where('status', '=', 'open')
    .execute();
  if (unclaimed.length >= maxUnclaimedPerCustomer) {
    throw new Refusal('TOO_MANY_RECORDS', { limit: maxUnclaimedPerCustomer });
  }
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

type Action = CheckedOf<'actOnConsultation', 'body'>['action'];

const actions: Record<Action, (tx: Tx, user: Caller, id: string) => Promise<void>> = {
  claim,
  release,
  close,
};

export async function actOnConsultation(
  tx: Tx,
  { user, params: { id }, body: { action } }: Call<'actOnConsultation'>,
): Promise<Consultation> {
  if (action !== 'close' && user.role !== 'consultant') throw new Refusal('FORBIDDEN');
  await actions[action](tx, user, id);
  return presentConsultation(await findSummary(tx, id), user.id);
}

async function claim(tx: Tx, user: Caller, id: string): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('consultations')
    .set({ status: 'claimed', consultantId: user.id, activeAt: tx.now })
    .where('id', '=', id)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  const row = await findSummary(tx, id);
  refuseIfClosed(row);
  if (row.consultantId !== user.id) throw new Refusal('ALREADY_CLAIMED');
  if (numUpdatedRows === 0n) return;

  for (const partyId of [row.customerId, user.id]) {
    tx.emit({ userIds: [partyId] }, 'consultation:claimed', presentConsultation(row, partyId));
  }
  announceQueueChange(tx, row);
  await notify(tx, {
    to: { userIds: [row.customerId] },
    kind: 'consultation',
    texts: claimTexts(user, row.topic),
    consultationId: id,
  });
}

async function release(tx: Tx, user: Caller, id: string): Promise<void> {
  refuseIfClosed(await lockOwn(tx, user, id));
  await releaseConsultations(tx, user.id, id);
}

/** All of a consultant's chats, or one. Each returns to its old place in the queue. */
export async function releaseConsultations(
  tx: Tx,
  consultantId: string,
  id?: string,
): Promise<void> {
  const released = await tx.db
    .updateTable('consultations')
    .set(({ fn, val }) => ({
      status: 'open',
      consultantId: null,
      waitingSince: fn.coalesce('waitingSince', val(tx.now)),
    }))
    .where((eb) => eb.and({ consultantId, id }))
    .where('status', '=', 'claimed')
    .returning(['id', 'customerId'])
    .execute();
  for (const row of released) announceQueueChange(tx, row);
  await withdrawNotifications(
    tx,
    consultantId,
    released.map((row) => row.id),
  );
}

async function close(tx: Tx, user: Caller, id: string): Promise<void> {
  const row = await lockOwn(tx, user, id);
  if (row.status === 'closed') return;
  await tx.db
    .updateTable('consultations')
    .set({ status: 'closed', waitingSince: null })
    .where('id', '=', id)
    .execute();
  if (row.status === 'open') announceQueueChange(tx, row);
  else tx.emit({ userIds: [row.customerId, row.consultantId] }, 'consultation:changed', { id });
}
