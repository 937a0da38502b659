import type { Firm } from './firm';

export const march = (day: number) => `2027-03-${String(day).padStart(2, '0')}`;

/** Each worker's days of the month, as they are stored. */
export function daysHeld({ server }: Firm, ...workers: { id: string }[]): Promise<number[][]> {
  const days = server.services.db.selectFrom('workerDays').select('day').orderBy('day');
  return Promise.all(
    workers.map(async ({ id }) =>
      (await days.where('workerId', '=', id).execute()).map(({ day }) => Number(day.slice(-2))),
    ),
  );
}
