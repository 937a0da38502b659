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
  [`delete from attachments where ${one('attachments')}`]: 'payments',
  [`insert into workerDays select workers.id, '2000-01-01', bookings.id from workers, bookings limit 1`]:
    "worker's days",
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
  const { ledger, counts } = await runDrill({ storage: storage.environment, kills: 2, seed: 1 });
  const db = inspect(storage);
  const photos = diskStore(join(storage.dataDir, 'photos'));
  const complaint = (what: string) => expect.stringMatching(`^${what} of `);
  expect(counts.cutOff).toBeGreaterThan(0);
  expect(await audit(db, photos, ledger)).toEqual([]);

  for (const [harm, what] of Object.entries(harms)) {
    const trx = await db.startTransaction().execute();
    await sql.raw(harm).execute(trx);
    const problems = await audit(trx, photos, ledger);
    await trx.rollback().execute();
    expect(problems, harm).toContainEqual(complaint(what));
  }

  const halved = {
    ...photos,
    get: async (key: string) => (await photos.get(key))?.subarray(0, 99),
  };
  expect(await audit(db, halved, ledger)).toContainEqual(complaint('proof files'));
  expect(await audit(db, photos, { ...ledger, bookings: new Map() })).toContainEqual(
    complaint('unacknowledged bookings'),
  );
});
