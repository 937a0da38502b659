import { randomUUID } from 'node:crypto';

import { defaultTimeZone, type BookingDetail, type BookingInput } from '#contract';

import { jsonArrayFrom, precompiled, type Database, type OrSlot, type Slots } from '../database';
import type { Caller } from '../handlers';
import type { Services } from '../services';
import { day } from '../time';
import { transact, type Tx } from '../transact';
import { attachUploads, detachUploads } from '../uploads';
import { editIfDraft } from './actions/ordering';
import type { Condition } from './conditions';
import { readBooking } from './detail';
import { consultationBehind, priceOrder, selectAddress, type PricedOrder } from './draftContent';
import { newOrderCode } from './orderCode';
import { presentDetail } from './present';
import { stored, type BookingRow, type StoredRow } from './rows';

const draftsPerCustomer = 100;
const draftLifetime = 30 * day;
const removedAtOnce = 500;

const lookAround = precompiled(
  (db, ids: Slots<Record<'id' | 'customerId' | 'addressId', string>>) => {
    const bookings = db.selectFrom('bookings');
    return db.selectNoFrom((eb) => [
      eb.exists(bookings.select('id').where('id', '=', ids.id)).as('exists'),
      bookings
        .select(eb.fn.countAll<number>().as('count'))
        .where(draftsOf(ids.customerId))
        .as('drafts'),
      jsonArrayFrom(selectAddress(db, ids.customerId, ids.addressId)).as('addresses'),
    ]);
  },
);

export async function saveDraft(
  services: Services,
  user: Caller,
  input: BookingInput,
): Promise<BookingDetail> {
  const { db } = services;
  const id = input.id ?? randomUUID();
  const [found] = await lookAround(db, { id, customerId: user.id, addressId: input.addressId });
  if (found?.exists) return replaceDraft(services, user, { ...input, id });

  const draft: BookingRow = {
    ...emptyDraft(id, user, services.clock.now()),
    ...(await priceOrder(db, input, found?.addresses[0])),
    consultationId: await consultationBehind(db, user.id, input.planId),
  };
  if (Number(found?.drafts) >= draftsPerCustomer) await makeRoom(services, user.id);

  const urls = input.photoUrls ?? [];
  const saved = await (urls.length === 0
    ? insert(db, draft)
    : transact(services, (tx) => insertWithPhotos(tx, draft, { userId: user.id, urls })));
  // A retry took the id a moment ago, or another booking has the order code.
  if (!saved) return saveDraft(services, user, input);

  const detail = { ...saved, workers: [], payments: [], timeline: [] };
  return presentDetail(services, detail, { role: user.role, bankAccount: null });
}

function replaceDraft(
  services: Services,
  user: Caller,
  { id, ...input }: BookingInput & { id: string },
): Promise<BookingDetail> {
  const whole = { materials: [], photoUrls: [], premiumPackageId: null, planId: null, ...input };
  return transact(services, async (tx) => {
    await editIfDraft(tx, { user, id }, whole);
    return readBooking(tx, user, id);
  });
}

export function emptyDraft(
  id: string,
  customer: Caller,
  now: number,
): Omit<BookingRow, keyof PricedOrder> {
  return {
    id,
    code: newOrderCode(),
    status: 'draft',
    version: 0,
    customerId: customer.id,
    customerName: customer.name,
    customerPhone: customer.phone,
    searchText: '',
    photoIds: [],
    consultationId: null,
    timeZone: defaultTimeZone,
    assignedWorkerIds: [],
    rating: null,
    cancelReason: null,
    cancelledFrom: null,
    latestProof: null,
    receivedIdr: 0,
    retainedIdr: 0,
    refundedIdr: 0,
    refundAccount: null,
    taskKind: null,
    taskDueAt: null,
    createdAt: now,
    submittedAt: null,
    updatedAt: now,
  };
}

const insertUnlessTaken = precompiled((db, row: Slots<StoredRow<BookingRow>>) =>
  db
    .insertInto('bookings')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

async function insert(db: Database, draft: BookingRow): Promise<BookingRow | null> {
  return (await insertUnlessTaken(db, stored(draft))).length > 0 ? draft : null;
}

async function insertWithPhotos(
  tx: Tx,
  draft: BookingRow,
  photos: { userId: string; urls: string[] },
): Promise<BookingRow | null> {
  if (!(await insert(tx.db, draft))) return null;
  const photoIds = await attachUploads(tx, { ...photos, recordId: draft.id });
  await tx.db
    .updateTable('bookings')
    .set(stored({ photoIds }))
    .where('id', '=', draft.id)
    .execute();
  return { ...draft, photoIds };
}

function draftsOf(customerId: OrSlot<string>): Condition {
  return (eb) => eb.and([eb('customerId', '=', customerId), eb('submittedAt', 'is', null)]);
}

/** A customer cannot see her server drafts, so at the cap the older half goes and she carries on. */
async function makeRoom(services: Services, customerId: string): Promise<void> {
  await transact(services, (tx) => {
    const newest = tx.db
      .selectFrom('bookings')
      .select('id')
      .where(draftsOf(customerId))
      .orderBy('updatedAt', 'desc')
      .limit(draftsPerCustomer / 2);
    return removeDrafts(tx, (eb) => eb.and([draftsOf(customerId)(eb), eb('id', 'not in', newest)]));
  });
}

export async function removeStaleDrafts(services: Services): Promise<void> {
  const removed = await transact(services, (tx) => {
    const stale = tx.db
      .selectFrom('bookings')
      .select('id')
      .where('status', '=', 'draft')
      .where('updatedAt', '<=', tx.now - draftLifetime)
      .limit(removedAtOnce)
      .forUpdate();
    return removeDrafts(tx, (eb) => eb('id', 'in', stale));
  });
  if (removed === removedAtOnce) await removeStaleDrafts(services);
}

export async function removeDraftsOf(tx: Tx, customerId: string): Promise<void> {
  await removeDrafts(tx, draftsOf(customerId));
}

async function removeDrafts(tx: Tx, which: Condition): Promise<number> {
  const removed = await tx.db.deleteFrom('bookings').where(which).returning('id').execute();
  await detachUploads(
    tx,
    removed.map(({ id }) => id),
  );
  return removed.length;
}
