import { decide } from '#contract';

import { notFound, Refusal } from '../../basics/refusal';
import type { Tx } from '../../services/transact';
import { visibleTo } from './conditions';
import { bankAccountFor } from './detail';
import { erasePaymentTraces } from './erasure';
import { announce } from './notices';
import { factsOf, hasUnsettledMoney, stored, type BookingChanges, type BookingRow } from './rows';
import type { Acting, Step, Target } from './step';
import { scheduleTask } from './tasks';

/**
 * The one way that a booking changes: lock it, ask the process, then write the change, its timeline
 * entry and its notifications. `choose` sees the locked booking, and gives null for a harmless retry.
 */
export async function changeBooking(
  tx: Tx,
  { user, id }: Target,
  choose: (acting: Acting) => Step | null | Promise<Step | null>,
): Promise<void> {
  const booking = await tx.db
    .selectFrom('bookings')
    .selectAll()
    .where('id', '=', id)
    .where(visibleTo(user))
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  const acting = { tx, user, booking };

  const step = await choose(acting);
  if (!step) return;
  checkVersion(booking, step.version);

  const hasBankAccount = (await bankAccountFor(tx.db, booking, user.role)) !== null;
  const decision = decide(step.action, user.role, factsOf(booking, tx.now, hasBankAccount));
  if (!decision.ok) throw new Refusal(decision.code);

  const outcome = await step.perform(acting);
  if (!outcome) return;
  const after = await save(acting, { ...outcome.changes, status: decision.to });
  if (after.status === 'draft') return;

  await tx.db
    .insertInto('timelineEntries')
    .values({
      ...outcome.entry,
      bookingId: id,
      version: after.version,
      action: step.action,
      status: after.status,
      actorRole: user.role,
      staffName: user.role === 'customer' ? null : user.name,
      at: tx.now,
    })
    .execute();
  await announce(acting, { ...outcome.entry, action: step.action, after });
  tx.emit({ userIds: [after.customerId], roles: ['operator'] }, 'booking:changed', { id });

  if (after.customerId === null && !hasUnsettledMoney(after)) await erasePaymentTraces(tx, id);
}

export function checkVersion(booking: BookingRow, seen: number | undefined): void {
  if (seen !== undefined && seen !== booking.version) throw new Refusal('BOOKING_CHANGED');
}

async function save({ tx, booking }: Acting, changes: BookingChanges): Promise<BookingRow> {
  const all = {
    ...changes,
    ...scheduleTask({ ...booking, ...changes }, tx.now),
    version: booking.version + 1,
    updatedAt: tx.now,
  };
  await tx.db.updateTable('bookings').set(stored(all)).where('id', '=', booking.id).execute();
  return { ...booking, ...all };
}
