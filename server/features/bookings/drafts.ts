import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { defaultTimeZone, noSums, type BookingDetail, type BookingInput } from '#contract';

import { isUniqueViolation, precompiled, type Slots } from '../../database';
import type { Services } from '../../services';
import type { Caller } from '../../services/handlers';
import { holdsSession, sessionToCheck, transactAs } from '../../services/transactAs';
import { jobsIn } from '../catalogue';
import { editIfDraft } from './actions/ordering';
import { noAftercare } from './aftercare/summary';
import { noDeliveries } from './deliveries/columns';
import { readBooking } from './detail';
import { lookAround, priceDraft, type PricedOrder } from './draftContent';
import type { Party } from './draftParty';
import { draftsPerCustomer, makeRoom } from './draftRemoval';
import { newOrderCode } from './orderCode';
import { presentDetail } from './present';
import { stored, type BookingRow, type StoredRow } from './rows';

export async function saveDraft(
  services: Services,
  user: Caller,
  { id = randomUUID(), ...input }: BookingInput,
): Promise<BookingDetail> {
  const save = (within: Services): Promise<BookingDetail> => createOrEdit(within, user, id, input);
  try {
    return await (input.photoUrls?.length ? transactAs(services, user, save) : save(services));
  } catch (error) {
    // Another booking has the order code.
    if (isUniqueViolation(error)) return saveDraft(services, user, { ...input, id });
    throw error;
  }
}

/** One statement creates a draft. Photos, and a second save under the same id, are an edit of it. */
async function createOrEdit(
  services: Services,
  user: Caller,
  id: string,
  input: BookingInput,
): Promise<BookingDetail> {
  const created = await createDraft(services, user, id, input);
  if (created && !input.photoUrls?.length) {
    const detail = Object.assign(created, { workers: [], payments: [], ledger: [], timeline: [] });
    const { role, language } = user;
    return presentDetail(services, detail, {
      role,
      bankAccount: null,
      customerLanguage: role === 'customer' ? language : null,
      pendingChange: null,
      latestReport: null,
      problems: [],
    });
  }

  const { tradeId: _tradeId, workerCount: _workerCount, days: _days, ...rest } = input;
  const blank = { title: null, materials: [], photoUrls: [], premiumPackageId: null, planId: null };
  const whole = { ...blank, requestedWorkerIds: [], ...rest, jobs: [...jobsIn(input)] };
  return transactAs(services, user, async (tx) => {
    await editIfDraft(tx, { user, id }, whole);
    return readBooking(tx, user, id);
  });
}

/** Gives null where the id is taken or the session has ended, both of which the edit then answers. */
async function createDraft(
  services: Services,
  user: Caller,
  id: string,
  input: BookingInput,
): Promise<BookingRow | null> {
  const { db } = services;
  const surroundings = await lookAround(db, {
    id,
    authorId: user.id,
    addressId: input.addressId ?? '',
  });
  if (surroundings.isIdTaken) return null;

  // Node 20 copies a second spread field by field, which for a row this wide is slow.
  const draft: BookingRow = Object.assign(
    emptyDraft(id, user, services.clock.now()),
    await priceDraft(db, user, input, surroundings),
  );
  if (surroundings.draftCount >= draftsPerCustomer) await makeRoom(services, user);

  const inserted = await insert(
    db,
    Object.assign(stored(draft), { sessionId: sessionToCheck(services, user) }),
  );
  return inserted.length > 0 ? draft : null;
}

type Insertion = StoredRow<BookingRow> & { sessionId: string | null };

const insert = precompiled((db, { sessionId, ...row }: Slots<Insertion>) =>
  db
    .insertInto('bookings')
    .columns(Object.keys(row) as (keyof typeof row)[])
    .expression(sql`select ${sql.join(Object.values(row))} where ${holdsSession(db, sessionId)}`)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id'),
);

export function emptyDraft(
  id: string,
  customer: Pick<Caller, 'id' | 'name' | 'phone'>,
  now: number,
): Omit<BookingRow, Exclude<keyof PricedOrder, keyof Party> | 'address' | 'addressId'> {
  return {
    id,
    code: newOrderCode(),
    status: 'draft',
    version: 0,
    customerId: customer.id,
    customerName: customer.name,
    customerPhone: customer.phone,
    searchText: '',
    draftedBy: null,
    requestedWorkers: [],
    photoIds: [],
    timeZone: defaultTimeZone,
    workerIds: [],
    finishedOn: null,
    labourSettledIdr: 0,
    changeBy: null,
    addedWhenPaidIdr: 0,
    warrantyUntil: null,
    revisitOf: null,
    ...noAftercare,
    ...noDeliveries,
    rating: null,
    cancelReason: null,
    cancelledFrom: null,
    latestProof: null,
    ...noSums,
    askedIdr: 0,
    refundAccount: null,
    reminded: null,
    createdAt: now,
    submittedAt: null,
    updatedAt: now,
  };
}
