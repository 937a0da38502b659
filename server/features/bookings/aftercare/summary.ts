/** What a booking's row says about its reports and problems. */
import type { OperandExpression } from 'kysely';

import type { Tx } from '../../../services/transact';
import type { BookingRow } from '../rows';
import type { Acting } from '../step';
import { saveTasks } from '../tasks';
import { saveWorkerOrders } from '../workers/mirror';

export type Summary = Pick<
  BookingRow,
  'reportCount' | 'reportedOn' | 'problemCount' | 'openProblemCount'
>;

export const noAftercare: Summary = {
  reportCount: 0,
  reportedOn: null,
  problemCount: 0,
  openProblemCount: 0,
};

/**
 * The version stays, so a report or a problem never outdates what someone is about to do.
 * `updatedAt` moves, since phones go by it to keep their offline copy current.
 */
export async function saveSummary(
  { tx, booking }: Acting,
  changes: Partial<Summary>,
): Promise<void> {
  const { id, customerId } = booking;
  await tx.db
    .updateTable('bookings')
    .set({ ...changes, updatedAt: tx.now })
    .where('id', '=', id)
    .execute();
  await saveTasks(tx, booking, { ...booking, ...changes });
  await saveWorkerOrders(tx, booking, { ...booking, ...changes });
  tx.emit({ userIds: [customerId], roles: ['operator'] }, 'booking:changed', { id });
}

/** The caller resets the bookings' summaries, and erases their photos. */
export async function eraseAftercare(
  { db }: Tx,
  bookingIds: OperandExpression<string>,
): Promise<void> {
  for (const table of ['reports', 'problems'] as const) {
    await db.deleteFrom(table).where('bookingId', 'in', bookingIds).execute();
  }
  await db
    .updateTable('workerOrders')
    .set({ problemCount: 0 })
    .where('bookingId', 'in', bookingIds)
    .execute();
  await db
    .deleteFrom('tasks')
    .where('bookingId', 'in', bookingIds)
    .where('kind', '=', 'problemOpen')
    .execute();
}
