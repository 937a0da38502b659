import type { Database } from '../database';
import { workerOrdersOf } from '../features/bookings/workers/mirror';

/** Works out each worker's orders and ratings again from the bookings, and gives a line for each that differs. */
export async function auditWorkers(db: Database): Promise<string[]> {
  const expected = (await db.selectFrom('bookings').selectAll().execute()).flatMap(workerOrdersOf);
  const sums = new Map<string, { workerId: string; ratingSum: number; ratingCount: number }>();
  for (const { workerId, rating } of expected) {
    const { ratingSum = 0, ratingCount = 0 } = sums.get(workerId) ?? {};
    if (rating)
      sums.set(workerId, { workerId, ratingSum: ratingSum + rating, ratingCount: ratingCount + 1 });
  }
  const stored = [
    ...(await db.selectFrom('workerOrders').selectAll().execute()),
    ...(await db.selectFrom('workerRatings').selectAll().where('ratingCount', '!=', 0).execute()),
  ];

  const linesOf = (rows: object[]) =>
    new Set(rows.map((row) => JSON.stringify(row, Object.keys(row).sort())));
  const [has, wants] = [linesOf(stored), linesOf([...expected, ...sums.values()])];
  return [
    ...[...has].filter((line) => !wants.has(line)).map((line) => `stored, not expected: ${line}`),
    ...[...wants].filter((line) => !has.has(line)).map((line) => `expected, not stored: ${line}`),
  ];
}
