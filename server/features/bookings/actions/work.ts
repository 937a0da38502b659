import {
  bookableDates,
  dateIn,
  isCrewOf,
  reschedulableDates,
  startDateRefusal,
  type CalendarDate,
} from '#contract';

import { Refusal } from '../../../basics/refusal';
import { holdCrew, releaseCrew } from '../crew';
import type { Acting, Outcome } from '../step';

export async function assignWorkers(
  acting: Acting,
  { workerIds }: { workerIds: string[] },
): Promise<Outcome | null> {
  if (isCrewOf(acting.booking, workerIds)) return null;
  await holdCrew(acting, workerIds, acting.booking.startDate);
  return { changes: { assignedWorkerIds: workerIds }, entry: { crewSize: workerIds.length } };
}

/** Takes the crew as it is, or the one that is given, and charges the total. */
export async function confirm(
  acting: Acting,
  { workerIds = acting.booking.assignedWorkerIds }: { workerIds?: string[] },
): Promise<Outcome> {
  if (workerIds.length === 0) throw new Refusal('NO_WORKER_ASSIGNED');
  const amountIdr = acting.booking.totalIdr;
  return {
    changes: (await assignWorkers(acting, { workerIds }))?.changes,
    postings: [{ kind: 'charge', amountIdr }],
    entry: { amountIdr, crewSize: workerIds.length },
  };
}

export async function reschedule(
  acting: Acting,
  command: { startDate: CalendarDate; workerIds?: string[]; reason?: string | null },
): Promise<Outcome | null> {
  const { tx, user, booking } = acting;
  const { startDate, workerIds = booking.assignedWorkerIds } = command;
  if (user.role === 'customer' && command.workerIds) throw new Refusal('FORBIDDEN');
  const datesFrom = user.role === 'customer' ? bookableDates : reschedulableDates;
  const refusal = startDateRefusal(startDate, datesFrom(dateIn(booking.timeZone, tx.now)));
  if (refusal) throw new Refusal(refusal);

  const keepsCrew = isCrewOf(booking, workerIds);
  if (keepsCrew && startDate === booking.startDate) return null;
  await holdCrew(acting, workerIds, startDate);
  return {
    changes: { startDate, assignedWorkerIds: workerIds },
    entry: { startDate, note: command.reason, crewSize: keepsCrew ? undefined : workerIds.length },
  };
}

/** A late start moves the job to today, which needs the crew on days that it did not hold. */
export async function start(acting: Acting): Promise<Outcome> {
  const { tx, booking } = acting;
  const startDate = dateIn(booking.timeZone, tx.now);
  if (startDate === booking.startDate) return {};
  await holdCrew(acting, booking.assignedWorkerIds, startDate);
  return { changes: { startDate }, entry: { startDate } };
}

export async function complete(acting: Acting, { rating }: { rating?: number }): Promise<Outcome> {
  if (rating !== undefined && acting.user.role !== 'customer') throw new Refusal('FORBIDDEN');
  await releaseCrew(acting);
  return rating === undefined ? {} : rate({ rating });
}

export function rate({ rating }: { rating: number }): Outcome {
  return { changes: { rating }, entry: { rating } };
}
