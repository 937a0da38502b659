import { addDays, type BookingReference, type CalendarDate } from '#contract';

import { Refusal } from '../../basics/refusal';
import type { Database } from '../../database';
import type { Acting } from './step';

/** Makes these workers the booking's whole crew from this date, or refuses and names who cannot. */
export async function holdCrew(
  acting: Acting,
  workerIds: readonly string[],
  startDate: CalendarDate,
): Promise<void> {
  const { tx, booking } = acting;
  if (workerIds.length === 0) {
    if (booking.status !== 'submitted') throw new Refusal('NO_WORKER_ASSIGNED');
    return releaseCrew(acting);
  }

  // Locking those who leave as well lets two bookings swap workers without a deadlock.
  const workers = await tx.db
    .selectFrom('workers')
    .select(['id', 'tradeId', 'active'])
    .where('id', 'in', [...workerIds, ...booking.assignedWorkerIds])
    .orderBy('id')
    .forUpdate()
    .execute();
  refuseThose('WORKER_UNSUITABLE', workerIds, (workerId) => {
    const worker = workers.find(({ id }) => id === workerId);
    return !worker?.active || worker.tradeId !== booking.tradeId;
  });

  await releaseCrew(acting);
  const days = Array.from({ length: booking.days }, (_, index) => addDays(startDate, index));
  const held = await tx.db
    .insertInto('workerDays')
    .values(
      workerIds.flatMap((workerId) =>
        days.map((day) => ({ workerId, day, bookingId: booking.id })),
      ),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('workerId')
    .execute();
  refuseThose(
    'WORKER_UNAVAILABLE',
    workerIds,
    (id) => held.filter(({ workerId }) => workerId === id).length < days.length,
  );
}

/** Frees the workers' days. The booking still says who its crew was. */
export async function releaseCrew({ tx, booking }: Acting): Promise<void> {
  await tx.db.deleteFrom('workerDays').where('bookingId', '=', booking.id).execute();
}

function refuseThose(
  code: 'WORKER_UNSUITABLE' | 'WORKER_UNAVAILABLE',
  candidates: readonly string[],
  isAtFault: (workerId: string) => boolean,
): void {
  const workerIds = candidates.filter(isAtFault);
  if (workerIds.length > 0) throw new Refusal(code, { workerIds });
}

/** The live bookings that hold a worker. With the worker's row locked, no other can join them. */
export function bookingsHolding(db: Database, workerId: string): Promise<BookingReference[]> {
  return db
    .selectFrom('bookings')
    .select(['id', 'code'])
    .where(
      'id',
      'in',
      db.selectFrom('workerDays').select('bookingId').where('workerId', '=', workerId),
    )
    .orderBy('startDate')
    .execute();
}
