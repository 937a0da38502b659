import { randomUUID } from 'node:crypto';

import { defaultTimeZone, type BookingDetail, type BookingInput } from '#contract';

import { jsonArrayFrom, precompiled, type Database, type Slots } from '../../database';
import type { Services } from '../../services';
import type { Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';
import { attachUploads } from '../uploads';
import { editIfDraft } from './actions/ordering';
import { readBooking } from './detail';
import { consultationBehind, priceOrder, selectAddress, type PricedOrder } from './draftContent';
import { draftsOf, draftsPerCustomer, makeRoom } from './draftRemoval';
import { newOrderCode } from './orderCode';
import { presentDetail } from './present';
import { stored, type BookingRow, type StoredRow } from './rows';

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
    : transactAs(services, user, (tx) => insertWithPhotos(tx, draft, { userId: user.id, urls })));
  // A retry took the id a moment ago, or another booking has the order code.
  if (!saved) return saveDraft(services, user, input);

  const detail = { ...saved, workers: [], payments: [], timeline: [] };
  const { role, language: customerLanguage } = user;
  return presentDetail(services, detail, { role, bankAccount: null, customerLanguage });
}

function replaceDraft(
  services: Services,
  user: Caller,
  { id, ...input }: BookingInput & { id: string },
): Promise<BookingDetail> {
  const whole = { materials: [], photoUrls: [], premiumPackageId: null, planId: null, ...input };
  return transactAs(services, user, async (tx) => {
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
