import {
  crewOf,
  daysOf,
  firstDayLeft,
  firstOf,
  personDaysOf,
  withAbsence,
  withCrew,
  withPresence,
  type CalendarDate,
  type Job,
  type RefusedCrew,
  type TimeOffList,
} from '#contract';

import { notFound, Refusal } from '../../../basics/refusal';
import { isOneOf } from '../../../database';
import type { Services } from '../../../services';
import type { Call } from '../../../services/handlers';
import { lock, type Tx } from '../../../services/transact';
import { transactAs } from '../../../services/transactAs';
import { readCalendar } from '../../firm';
import { naming } from '../actions/staffing';
import { onDays } from '../actions/staffingDays';
import { changeBooking } from '../change';
import { bookingsHolding, everyoneEverOn, lockWorkers } from '../crew';
import { about, replacing } from '../jobs';
import type { BookingRow } from '../rows';
import type { Acting, Step } from '../step';
import { datesIn, lostDaysOf, type LostDays } from './lostDays';
import { listTimeOff } from './timeOffReading';

/** A job that holds him and is not named refuses the whole step, so none is left short unseen. */
export function addTimeOff(
  services: Services,
  { user: caller, params: { id: workerId }, body }: Call<'addTimeOff'>,
): Promise<TimeOffList> {
  const { jobs: named = [] } = body;
  const dates = datesIn(body);
  return transactAs(services, caller, async (tx, user) => {
    await takeTurnOnTimeOff(tx, workerId);
    const bookingIds = named.map(({ bookingId }) => bookingId);
    const standInIds = named.flatMap(({ standInId }) => standInId ?? []);
    await lockAround(tx, workerId, bookingIds, standInIds);

    for (const { bookingId, jobId, standInId } of named) {
      await changeBooking(tx, { user, id: bookingId }, async (acting) => {
        const job = acting.booking.jobs.find(({ id }) => id === jobId);
        if (!job) return null;
        const lost = lostDaysOf(job, workerId, dates, await firstDayLeftOf(acting));
        return leaveStep(job, workerId, lost, standInId ?? undefined);
      });
    }
    await refuseIfStillHeld(tx, workerId, dates);
    await tx.db
      .insertInto('daysOff')
      .values(dates.map((day) => ({ workerId, day })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    tx.emit({ roles: ['operator'] }, 'timeOff:changed', { id: workerId });
    return listTimeOff(tx, workerId);
  });
}

/** He gets back the days that are still ahead, also from a stand-in. Those gone by stay as they were worked. */
export function removeTimeOff(
  services: Services,
  { user: caller, params: { id: workerId }, query }: Call<'removeTimeOff'>,
): Promise<void> {
  const dates = datesIn(query);
  return transactAs(services, caller, async (tx, user) => {
    await takeTurnOnTimeOff(tx, workerId);
    const bookingIds = (await bookingsHolding(tx.db, workerId)).map(({ id }) => id);
    const orders = await lockAround(tx, workerId, bookingIds);
    const removed = await tx.db
      .deleteFrom('daysOff')
      .where('workerId', '=', workerId)
      .where('day', 'in', dates)
      .returning('day')
      .execute();

    for (const { id, jobs } of orders) {
      for (const job of jobs.filter(({ state }) => state !== 'finished')) {
        await changeBooking(tx, { user, id }, async (acting) => {
          const from = await firstDayLeftOf(acting);
          const days = daysOf(job.absences ?? [], workerId).filter(
            (day) => day >= from && removed.some((one) => one.day === day),
          );
          return days.length > 0 ? restaffStep(withPresence(job, workerId, days), days) : null;
        });
      }
    }
    tx.emit({ roles: ['operator'] }, 'timeOff:changed', { id: workerId });
  });
}

/** So that taking time off back sees every job that marking it has touched. */
function takeTurnOnTimeOff(tx: Tx, workerId: string): Promise<void> {
  return lock(tx, `timeOff:${workerId}`);
}

/** Several bookings change in one step, so all of them and then all their workers are locked first. */
async function lockAround(
  tx: Tx,
  workerId: string,
  bookingIds: string[],
  standInIds: string[] = [],
): Promise<Pick<BookingRow, 'id' | 'jobs'>[]> {
  const orders = await tx.db
    .selectFrom('bookings')
    .select(['id', 'jobs'])
    .where(isOneOf('id', bookingIds))
    .orderBy('id')
    .forUpdate()
    .execute();
  const others = everyoneEverOn(orders.flatMap(({ jobs }) => jobs));
  const workers = await lockWorkers(tx, [workerId, ...standInIds, ...others]);
  if (!workers.some(({ id }) => id === workerId)) throw notFound();
  return orders;
}

async function firstDayLeftOf({ tx, booking }: Acting): Promise<CalendarDate> {
  return firstDayLeft(booking.timeZone, tx.now, (await readCalendar(tx.db)).workingHours);
}

function leaveStep(
  job: Job,
  workerId: string,
  { held, toCover }: LostDays,
  standInId: string | undefined,
): Step | null {
  const covered = standInId ? toCover : [];
  const days = [...new Set([...held, ...covered])];
  if (days.length === 0) return null;
  if (standInId) refuseIfOnTheJob(job, standInId, covered);

  const without = withAbsence(job, workerId, held);
  if (job.state !== 'planned' && toCover.length === 0) {
    return { action: 'markAbsent', perform: (acting) => onDays(acting, without, days, [workerId]) };
  }
  const crew = crewOf(job);
  // Nobody stays on the crew of a job that he would not see one day of.
  if (
    job.state === 'planned' &&
    crew.includes(workerId) &&
    toCover.length === job.workDays.length
  ) {
    const others = crew.filter((id) => id !== workerId);
    return replaceStep(withCrew(job, standInId ? [...others, standInId] : others, firstOf(days)));
  }
  const restaffed = withAbsence(without, workerId, covered, standInId);
  return restaffStep(restaffed, toCover.length > 0 ? toCover : days);
}

/** The key of `workerDays` would not notice one who has that day, or is let off it, on this same job. */
function refuseIfOnTheJob(job: Job, standInId: string, days: CalendarDate[]): void {
  const his = daysOf([...personDaysOf(job), ...(job.absences ?? [])], standInId);
  if (!his.some((day) => days.includes(day))) return;
  const refused: RefusedCrew = { workerIds: [standInId], jobId: job.id };
  throw new Refusal('WORKER_UNAVAILABLE', refused);
}

function replaceStep(job: Job): Step {
  return {
    action: 'assignWorkers',
    perform: async (acting) => ({
      changes: { jobs: replacing(acting.booking.jobs, job) },
      entry: { ...(await naming(acting, [job])), ...about(job, acting.booking) },
    }),
  };
}

/** The timeline and the customer's notice name who comes on those days. */
function restaffStep(job: Job, days: CalendarDate[]): Step {
  const coming = personDaysOf(job).flatMap((one) => (days.includes(one.day) ? one.workerId : []));
  return { action: 'restaffDays', perform: (acting) => onDays(acting, job, days, coming) };
}

async function refuseIfStillHeld({ db }: Tx, workerId: string, days: string[]): Promise<void> {
  const held = db
    .selectFrom('workerDays')
    .select('bookingId')
    .where('workerId', '=', workerId)
    .where('day', 'in', days);
  const bookings = await db
    .selectFrom('bookings')
    .select(['id', 'code'])
    .where('id', 'in', held)
    .orderBy('startDate')
    .execute();
  if (bookings.length > 0) throw new Refusal('WORKER_ASSIGNED', { bookings });
}
