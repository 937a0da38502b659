import { join } from 'node:path';

import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { diskStore } from '../../../server/features/uploads';
import { inspect, storageForTest } from '../support/fixtures';
import { audit } from './audit';
import { runDrill } from './drill';

const one = (table: string, where = 'true') =>
  `rowid = (select min(rowid) from "${table}" where ${where})`;

/** Each kind of harm that a crash could do, and the complaint that it must bring. */
const harms = {
  [`delete from bookings where ${one('bookings')}`]: 'state',
  [`update bookings set status = 'confirmed' where ${one('bookings', "status != 'confirmed'")}`]:
    'state',
  [`update bookings set receivedIdr = 2 * receivedIdr`]: 'state',
  [`delete from timelineEntries where ${one('timelineEntries')}`]: 'timeline',
  [`insert into timelineEntries (bookingId, version, action, status, actorRole, at)
    select bookingId, 99, action, status, actorRole, at from timelineEntries limit 1`]: 'timeline',
  [`update payments set status = 'pending' where ${one('payments')}`]: 'payments',
  [`insert into payments (id, bookingId, version, amountIdr, status, createdAt)
    select 'twin', bookingId, 99, amountIdr, status, createdAt from payments limit 1`]: 'payments',
  [`delete from ledgerEntries where ${one('ledgerEntries', "kind = 'receipt'")}`]: 'ledger',
  [`update ledgerEntries set at = at + 1`]: 'entries seen earlier',
  [`update ledgerEntries set at = 0 where ${one('ledgerEntries')}`]: 'export',
  [`update bookings set creditedIdr = creditedIdr + 1`]: 'sums',
  [`update bookings set totalIdr = totalIdr + 1`]: 'charge',
  [`update bookings set status = 'confirmed' where status = 'paid'`]: 'status',
  [`update payments set receivedIdr = receivedIdr + 1`]: 'a payment',
  [`insert into tasks (bookingId, kind, showsFrom, showsUntil)
    select id, 'balanceDue', 0, 0 from bookings limit 1`]: 'tasks',
  [`update bookings set jobs = json_set(jobs, '$[0].state', 'started')`]: 'jobs',
  [`delete from changes where ${one('changes', "status = 'accepted'")}`]: 'changes',
  [`update changes set status = 'pending' where ${one('changes')}`]: 'waiting change',
  [`update bookings set endDate = '2000-01-01'`]: 'dates',
  [`delete from crews where ${one('crews')}`]: 'crew',
  [`update workerDays set day = '2000-01-01' where ${one('workerDays')}`]: 'days held',
  [`delete from attachments where ${one('attachments')}`]: 'payments',
  [`insert into workerDays (workerId, day, bookingId, jobId)
    select workers.id, '2000-01-01', bookings.id, 'job' from workers, bookings limit 1`]:
    "worker's days",
  [`update bookings set depositIdr = null`]: 'state',
  [`update bookings set addedWhenPaidIdr = 0`]: 'status',
  [`update users set phone = phone || '0' where name = 'Sample Caller'`]: 'account and address',
  [`update bookings set deliveryNotes = null`]: 'deliveries',
  [`delete from daysOff where ${one('daysOff')}`]: 'time off',
  [`delete from workerDays where day in (select day from daysOff)`]: "stand-in's days",
  [`delete from notifications where ${one('notifications', 'bookingId is not null')}`]:
    'notifications',
  [`delete from notifications where ${one('notifications', "kind = 'message'")}`]: 'notifications',
  [`update messages set text = 'Other' where ${one('messages')}`]: 'lost or altered messages',
  [`insert into messages (consultationId, seq, id, senderId, clientId, text, sentAt)
    select consultationId, 99999, 'twin', senderId, 'twin', text, sentAt from messages limit 1`]:
    'message count',
  [`update consultations set lastSeq = lastSeq + 1`]: 'last number',
};

it('passes a real drill, and fails each kind of harm', async () => {
  const storage = await storageForTest();
  const { acknowledged, counts } = await runDrill({
    storage: storage.environment,
    kills: 2,
    seed: 1,
  });
  const db = inspect(storage);
  const photos = diskStore(join(storage.dataDir, 'photos'));
  const complaint = (what: string) => expect.stringMatching(`^${what} of `);
  expect(counts.cutOff).toBeGreaterThan(0);
  const steps = [...acknowledged.bookings.values()].flatMap((booking) => booking.steps);
  expect(steps.map(({ action }) => action)).toEqual(
    expect.arrayContaining([
      'recordPayment',
      'credit',
      'noteReceived',
      'correctEntry',
      'recordRefund',
      'acceptChange',
      'declineChange',
      'withdrawChange',
      'extendJob',
      'finishJob',
      'markDelivered',
      'restaffDays',
    ]),
  );
  expect(await audit(db, photos, acknowledged)).toEqual([]);

  for (const [harm, what] of Object.entries(harms)) {
    const trx = await db.startTransaction().execute();
    await sql.raw(harm).execute(trx);
    const problems = await audit(trx, photos, acknowledged);
    await trx.rollback().execute();
    expect(problems, harm).toContainEqual(complaint(what));
  }

  const halved = {
    ...photos,
    get: async (key: string) => (await photos.get(key))?.subarray(0, 99),
  };
  expect(await audit(db, halved, acknowledged)).toContainEqual(complaint('proof files'));
  expect(await audit(db, photos, { ...acknowledged, bookings: new Map() })).toContainEqual(
    complaint('unacknowledged bookings'),
  );
});
