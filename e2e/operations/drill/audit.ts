/** Holds the database to what was acknowledged. */
import { isDeepStrictEqual } from 'node:util';

import { noSums, type Sums } from '#contract';

import type { Database } from '../../../server/database';
import { readLines } from '../../../server/features/bookings/export/lines';
import { photoKey, photoSizes } from '../../../server/features/uploads';
import type { PhotoStore } from '../../../server/services';
import { auditBooks } from '../../../server/testing/books';
import { inDays } from '../support/business';
import type { Acknowledged, BookingRecord, MessageRecord } from './acknowledged';
import { expectedOf } from './expected';

type Compare = (what: string, stored: unknown, expected: unknown) => void;

/** One line for each disagreement. */
export async function audit(
  db: Database,
  photos: PhotoStore,
  acknowledged: Acknowledged,
): Promise<string[]> {
  const problems = await auditBooks(db);
  const compareFor =
    (subject: string): Compare =>
    (what, stored, expected) => {
      if (isDeepStrictEqual(stored, expected)) return;
      problems.push(
        `${what} of ${subject}: stored ${JSON.stringify(stored)}, expected ${JSON.stringify(expected)}`,
      );
    };

  const bookings = await db.selectFrom('bookings').select(['id', 'code']).execute();
  const codes = new Map(bookings.map(({ id, code }) => [id, code]));
  const exported = await exportedSums(db);
  const strays = bookings.filter(({ id }) => !acknowledged.bookings.has(id));
  compareFor('the business')('unacknowledged bookings', strays, []);

  const notifications = await db
    .selectFrom('notifications')
    .select(['bookingId', 'consultationId', 'userId', 'kind'])
    .execute();
  for (const [id, record] of acknowledged.bookings) {
    const compare = compareFor(`booking ${id}`);
    await auditBooking(db, id, record, compare);
    await auditWork(db, id, record, compare);
    await auditTimeOff(db, record, compare);
    await auditLedger(db, id, record, compare);
    compare('export', exported.get(codes.get(id)), expectedOf(record).sums);
    const notices = notifications
      .filter(({ bookingId }) => bookingId === id)
      .map(
        ({ userId, kind }) => `${userId === record.customerId ? 'customer' : 'operator'} ${kind}`,
      );
    compare('notifications', notices.sort(), expectedOf(record).notices.sort());
    for (const { uploadId } of record.payments) {
      if (uploadId === null) continue;
      const files = await Promise.all(
        photoSizes.map((size) => photos.get(photoKey(uploadId, size))),
      );
      compare('proof files', files.map(isWholeJpeg), [true, true]);
    }
  }
  for (const [id, messages] of acknowledged.messages) {
    const compare = compareFor(`chat ${id}`);
    await auditChat(db, id, messages, compare);
    const notices = notifications.filter((it) => it.consultationId === id && it.kind === 'message');
    compare('notifications', notices.length, messages.length);
  }
  return problems;
}

const isWholeJpeg = (bytes?: Buffer) => bytes?.subarray(-2).toString('hex') === 'ffd9';

const sumColumns = ['chargedIdr', 'creditedIdr', 'receivedIdr', 'refundedIdr'] as const;

/** The sums of the export's lines, by order code. */
async function exportedSums(db: Database): Promise<Map<unknown, Sums>> {
  const sumsOf = new Map<unknown, Sums>();
  for await (const line of readLines(db, 'en', { from: inDays(-7), to: inDays(1) })) {
    const sums = sumsOf.get(line.code) ?? { ...noSums };
    for (const column of sumColumns) sums[column] += Number(line[column] ?? 0);
    sumsOf.set(line.code, sums);
  }
  return sumsOf;
}

async function auditLedger(db: Database, id: string, record: BookingRecord, compare: Compare) {
  const stored = await db
    .selectFrom('ledgerEntries')
    .select(['id', 'kind', 'amountIdr', 'at'])
    .where('bookingId', '=', id)
    .orderBy('version')
    .orderBy('position')
    .execute();
  const moved = stored.map(({ kind, amountIdr }) => ({ kind, amountIdr }));
  compare('ledger', moved, expectedOf(record).entries);

  const seen = [...record.seenEntries].map(([entryId, entry]) => ({ id: entryId, ...entry }));
  compare('entries seen earlier', stored.slice(0, seen.length), seen);
}

async function auditBooking(db: Database, id: string, record: BookingRecord, compare: Compare) {
  const expected = expectedOf(record);
  const booking = await db
    .selectFrom('bookings')
    .select(['status', 'customerId', 'totalIdr', 'depositIdr', 'latestProof', ...sumColumns])
    .where('id', '=', id)
    .executeTakeFirst();
  compare('state', booking, expected.booking);

  const accounts = await db
    .selectFrom('users')
    .leftJoin('addresses', 'addresses.userId', 'users.id')
    .select(['users.id', 'addresses.city'])
    .where('phone', '=', record.customerPhone)
    .execute();
  compare('account and address', accounts, [{ id: record.customerId, city: 'Jakarta' }]);

  const timeline = db.selectFrom('timelineEntries').select(['action', 'status']).orderBy('version');
  compare('timeline', await timeline.where('bookingId', '=', id).execute(), expected.timeline);

  const payments = await db
    .selectFrom('payments')
    .leftJoin('attachments', 'recordId', 'payments.id')
    .select(['id', 'uploadId', 'status'])
    .where('bookingId', '=', id)
    .orderBy('version')
    .execute();
  const noted = record.payments.map((payment, index) => ({
    ...payment,
    status: expected.payments[index],
  }));
  compare('payments', payments, noted);

  const days = await db
    .selectFrom('workerDays')
    .select('day')
    .where('bookingId', '=', id)
    .execute();
  compare("worker's days", days.length, expected.daysHeld);
}

async function auditWork(db: Database, id: string, record: BookingRecord, compare: Compare) {
  const booking = await db
    .selectFrom('bookings')
    .select(['jobs', 'deliveryNotes'])
    .where('id', '=', id)
    .executeTakeFirst();
  const jobs = booking?.jobs.map(({ id, workDays, state, stints }) => ({
    id,
    days: workDays.length,
    state,
    workerId: stints[0]?.workerId ?? null,
  }));
  compare('jobs', jobs, record.jobs);

  const ticks = Object.entries(booking?.deliveryNotes ?? {}).flatMap(([deliveryId, note]) =>
    (note?.delivered?.lines ?? []).map(({ quantity }) => `${deliveryId} ${quantity}`),
  );
  const ticked = record.deliveries.filter(({ isTicked }) => isTicked);
  compare('deliveries', ticks.sort(), ticked.map((one) => `${one.id} ${one.sacks}`).sort());

  const changes = db.selectFrom('changes').select(['id', 'status']).where('bookingId', '=', id);
  compare('changes', await changes.orderBy('createdAt').execute(), record.changes);
}

async function auditTimeOff(db: Database, record: BookingRecord, compare: Compare) {
  for (const { workerId, day, standInId } of record.timeOff) {
    const off = db.selectFrom('daysOff').select('day').where('workerId', '=', workerId);
    compare('time off', await off.execute(), [{ day }]);
    const held = db.selectFrom('workerDays').select('day').where('workerId', '=', standInId);
    compare("stand-in's days", await held.execute(), [{ day }]);
  }
}

async function auditChat(db: Database, id: string, messages: MessageRecord[], compare: Compare) {
  const stored = await db
    .selectFrom('messages')
    .select(['id', 'seq', 'text'])
    .where('consultationId', '=', id)
    .orderBy('seq')
    .execute();
  compare('message count', stored.length, messages.length);
  const altered = messages.filter((sent) => !isDeepStrictEqual(stored[sent.seq - 1], sent));
  compare('lost or altered messages', altered.slice(0, 3), []);

  const chat = db.selectFrom('consultations').select('lastSeq').where('id', '=', id);
  compare('last number', (await chat.executeTakeFirst())?.lastSeq, messages.length);
}
