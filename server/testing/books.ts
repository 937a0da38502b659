import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../database';
import { holdsOf } from '../features/bookings/crew';
import { taskRowsOf } from '../features/bookings/tasks';
import { auditWorkers } from './workerBooks';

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
  const changesOf = ofBooking(await db.selectFrom('changes').selectAll().execute());
  const crewOf = ofBooking(await db.selectFrom('crews').selectAll().execute());
  const daysOf = ofBooking(await db.selectFrom('workerDays').selectAll().execute());

  const heldWhileOff = await db
    .selectFrom('daysOff')
    .innerJoin('workerDays', (join) =>
      join
        .onRef('workerDays.workerId', '=', 'daysOff.workerId')
        .onRef('workerDays.day', '=', 'daysOff.day'),
    )
    .selectAll('daysOff')
    .execute();

  const problems = heldWhileOff.map(({ workerId, day }) => `${workerId} is off and held on ${day}`);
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
    // A change takes off no more than is left to pay, so other credits can stand in for part of it.
    const takenOff = total(
      entries.filter(({ kind, action }) => kind === 'credit' && action === 'acceptChange'),
    );
    const absorbed = charged - takenOff - (wasConfirmed ? totalIdr : 0);
    compare('charge', absorbed, Math.min(Math.max(absorbed, 0), credited - takenOff));
    if (status === 'confirmed' || status === 'paid') {
      const dueLater = totalIdr - Math.min(depositIdr ?? totalIdr, totalIdr);
      const balance = charged - credited - received + refunded;
      const isCovered = balance <= dueLater + booking.addedWhenPaidIdr;
      compare('status', status, isCovered ? 'paid' : 'confirmed');
    }
    for (const { id, receivedIdr: found } of paymentsOf(booking.id)) {
      compare('a payment', found ?? 0, total(entries.filter(({ paymentId }) => paymentId === id)));
    }

    const waiting = changesOf(booking.id).filter((change) => change.status === 'pending');
    compare(
      'waiting change',
      booking.changeBy ? [booking.changeBy] : [],
      waiting.map(({ proposedBy }) => proposedBy),
    );

    const workDays = booking.jobs.flatMap((job) => job.workDays).sort();
    compare('dates', [booking.startDate, booking.endDate], [workDays[0], workDays.at(-1)]);
    const lapsed = booking.jobs.flatMap(({ absences = [], workDays: days }) =>
      absences.filter(({ day }) => !days.includes(day)),
    );
    compare('absences outside the work days', lapsed, []);
    const holds = holdsOf(booking);
    const sorted = (rows: { jobId: string; workerId: string; day?: string }[]) =>
      rows.map(({ jobId, workerId, day }) => `${jobId} ${workerId} ${day}`).sort();
    compare('crew', sorted(crewOf(booking.id)), sorted(holds.flatMap(({ crew }) => crew)));
    compare('days held', sorted(daysOf(booking.id)), sorted(holds.flatMap(({ days }) => days)));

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
  return [...problems, ...(await auditWorkers(db))];
}
