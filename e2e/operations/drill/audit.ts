/** Holds the database to the ledger. The rules are restated here, so the server is not its own judge. */
import { isDeepStrictEqual } from 'node:util';

import type { BookingAction, BookingStatus } from '#contract';

import type { Database } from '../../../server/database';
import { photoKey, photoSizes } from '../../../server/features/uploads';
import type { PhotoStore } from '../../../server/services';
import type { BookingRecord, Ledger, MessageRecord } from './ledger';

type Compare = (what: string, stored: unknown, expected: unknown) => void;

/** One line for each disagreement. */
export async function audit(db: Database, photos: PhotoStore, ledger: Ledger): Promise<string[]> {
  const problems: string[] = [];
  const compareFor =
    (subject: string): Compare =>
    (what, stored, expected) => {
      if (isDeepStrictEqual(stored, expected)) return;
      problems.push(
        `${what} of ${subject}: stored ${JSON.stringify(stored)}, expected ${JSON.stringify(expected)}`,
      );
    };

  const bookings = await db.selectFrom('bookings').select('id').execute();
  const strays = bookings.filter(({ id }) => !ledger.bookings.has(id));
  compareFor('the business')('unacknowledged bookings', strays, []);

  const notifications = await db
    .selectFrom('notifications')
    .select(['bookingId', 'consultationId', 'userId', 'kind'])
    .execute();
  for (const [id, record] of ledger.bookings) {
    const compare = compareFor(`booking ${id}`);
    await auditBooking(db, id, record, compare);
    const notices = notifications
      .filter(({ bookingId }) => bookingId === id)
      .map(
        ({ userId, kind }) => `${userId === record.customerId ? 'customer' : 'operator'} ${kind}`,
      );
    compare('notifications', notices.sort(), expectedOf(record).notices.sort());
    for (const { uploadId } of record.proofs) {
      const files = await Promise.all(
        photoSizes.map((size) => photos.get(photoKey(uploadId, size))),
      );
      compare('proof files', files.map(isWholeJpeg), [true, true]);
    }
  }
  for (const [id, messages] of ledger.messages) {
    const compare = compareFor(`chat ${id}`);
    await auditChat(db, id, messages, compare);
    const notices = notifications.filter((it) => it.consultationId === id && it.kind === 'message');
    compare('notifications', notices.length, messages.length);
  }
  return problems;
}

const isWholeJpeg = (bytes?: Buffer) => bytes?.subarray(-2).toString('hex') === 'ffd9';

const leadsTo: Partial<Record<BookingAction, BookingStatus>> = {
  submit: 'submitted',
  confirm: 'confirmed',
  verifyPayment: 'paid',
  start: 'in_progress',
  complete: 'completed',
  cancel: 'cancelled',
};

const noticesOf: Partial<Record<BookingAction, string[]>> = {
  submit: ['customer booking', 'operator booking'],
  confirm: ['customer booking'],
  uploadProof: ['operator payment'],
  verifyPayment: ['customer payment'],
  rejectPayment: ['customer payment'],
  reschedule: ['customer booking'],
  start: ['customer booking'],
  complete: ['customer booking'],
  cancel: ['customer booking'],
  setRefundAccount: ['operator payment'],
  recordRefund: ['customer payment'],
};

function expectedOf({ steps, totalIdr }: BookingRecord) {
  const timeline: { action: BookingAction; status: BookingStatus }[] = [];
  const proofs: string[] = [];
  const notices: string[] = [];
  let status = 'draft' as BookingStatus;
  for (const { action, by } of steps) {
    if (status !== 'cancelled') status = leadsTo[action] ?? status;
    timeline.push({ action, status });
    if (action === 'uploadProof') proofs.push('pending');
    if (action === 'verifyPayment') proofs.splice(-1, 1, 'verified');
    if (action === 'rejectPayment') proofs.splice(-1, 1, 'rejected');
    notices.push(...(noticesOf[action] ?? []));
    if (action === 'cancel' && by === 'customer') notices.push('operator booking');
  }
  const did = (wanted: BookingAction) => steps.some(({ action }) => action === wanted);
  const isRefundOwed = did('cancel') && did('verifyPayment');
  if (isRefundOwed) notices.push('customer payment');

  const booking = {
    status,
    totalIdr,
    latestProof: proofs.at(-1) ?? null,
    receivedIdr: did('verifyPayment') ? totalIdr : 0,
    refundedIdr: did('recordRefund') ? totalIdr : 0,
  };
  const daysHeld = did('assignWorkers') && !did('cancel') && !did('complete') ? 1 : 0;
  return { booking, timeline, proofs, notices, daysHeld };
}

async function auditBooking(db: Database, id: string, record: BookingRecord, compare: Compare) {
  const expected = expectedOf(record);
  const booking = await db
    .selectFrom('bookings')
    .select(['status', 'totalIdr', 'latestProof', 'receivedIdr', 'refundedIdr'])
    .where('id', '=', id)
    .executeTakeFirst();
  compare('state', booking, expected.booking);

  const timeline = db.selectFrom('timelineEntries').select(['action', 'status']).orderBy('version');
  compare('timeline', await timeline.where('bookingId', '=', id).execute(), expected.timeline);

  const payments = await db
    .selectFrom('payments')
    .leftJoin('attachments', 'recordId', 'payments.id')
    .select(['id', 'uploadId', 'status'])
    .where('bookingId', '=', id)
    .orderBy('version')
    .execute();
  const proofs = record.proofs.map((proof, index) => ({
    ...proof,
    status: expected.proofs[index],
  }));
  compare('payments', payments, proofs);

  const days = await db
    .selectFrom('workerDays')
    .select('day')
    .where('bookingId', '=', id)
    .execute();
  compare("worker's days", days.length, expected.daysHeld);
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
