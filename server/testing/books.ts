import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../database';
import { taskRowsOf } from '../features/bookings/tasks';

/**
 * Works out every stored summary again from the ledger, and gives one line for each that differs.
 * The sums are restated here, so the server is not its own judge.
 */
export async function auditBooks(db: Database): Promise<string[]> {
  const ofBooking = <Row extends { bookingId: string }>(rows: Row[]) => {
    const groups = new Map<string, Row[]>();
    for (const row of rows) groups.set(row.bookingId, [...(groups.get(row.bookingId) ?? []), row]);
    return (id: string) => groups.get(id) ?? [];
  };
  const entriesOf = ofBooking(await db.selectFrom('ledgerEntries').selectAll().execute());
  const paymentsOf = ofBooking(await db.selectFrom('payments').selectAll().execute());
  const tasksOf = ofBooking(await db.selectFrom('tasks').selectAll().execute());

  const problems: string[] = [];
  for (const booking of await db.selectFrom('bookings').selectAll().execute()) {
    const compare = (what: string, stored: unknown, expected: unknown) => {
      if (isDeepStrictEqual(stored, expected)) return;
      problems.push(
        `${what} of ${booking.code}: stored ${JSON.stringify(stored)}, expected ${JSON.stringify(expected)}`,
      );
    };
    const entries = entriesOf(booking.id);
    const total = (some: typeof entries) => some.reduce((sum, { amountIdr }) => sum + amountIdr, 0);
    const [charged = 0, credited = 0, received = 0, refunded = 0] = [
      'charge',
      'credit',
      'receipt',
      'refund',
    ].map((kind) => total(entries.filter((entry) => entry.kind === kind)));
    const { chargedIdr, creditedIdr, receivedIdr, refundedIdr, status, totalIdr, depositIdr } =
      booking;
    compare(
      'sums',
      [chargedIdr, creditedIdr, receivedIdr, refundedIdr],
      [charged, credited, received, refunded],
    );

    const wasConfirmed = !['draft', 'submitted'].includes(booking.cancelledFrom ?? status);
    compare('charge', charged, wasConfirmed ? totalIdr : 0);
    if (status === 'confirmed' || status === 'paid') {
      const isCovered =
        credited + received - refunded >= Math.min(depositIdr ?? totalIdr, totalIdr);
      compare('status', status, isCovered ? 'paid' : 'confirmed');
    }
    for (const { id, receivedIdr: found } of paymentsOf(booking.id)) {
      compare('a payment', found ?? 0, total(entries.filter(({ paymentId }) => paymentId === id)));
    }

    // A task that shows at once keeps the instant at which it began.
    const stored = tasksOf(booking.id);
    const expected = taskRowsOf(booking, 0).map((task) => ({
      ...task,
      showsFrom: task.showsFrom || stored.find(({ kind }) => kind === task.kind)?.showsFrom,
    }));
    const lines = (tasks: typeof expected) =>
      tasks.map(({ kind, showsFrom, showsUntil }) => `${kind} ${showsFrom} ${showsUntil}`).sort();
    compare('tasks', lines(stored), lines(expected));
  }
  return problems;
}
