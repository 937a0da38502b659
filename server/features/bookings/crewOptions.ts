import { sql, type SelectQueryBuilder } from 'kysely';

import {
  cityKey,
  crewOf,
  dateIn,
  daysOf,
  spanOf,
  type CalendarDate,
  type CrewOption,
  type CrewSuggestions,
  type Job,
  type Page,
  type Worker,
} from '#contract';

import { notFound } from '../../basics/refusal';
import {
  isOneOf,
  jsonArrayFrom,
  mapPage,
  readPage,
  type Database,
  type Tables,
} from '../../database';
import type { Services } from '../../services';
import type { Call, Caller } from '../../services/handlers';
import { matchesSearch } from '../catalogue';
import { readCalendar } from '../firm';
import { visibleTo } from './conditions';
import { jobOf, movedTo } from './jobs';
import type { BookingRow } from './rows';
import { ratingOf } from './workers/rating';

type Staffing = Pick<BookingRow, 'city' | 'jobs' | 'requestedWorkers'> & { today: CalendarDate };

async function findStaffing({ db, clock }: Services, user: Caller, id: string): Promise<Staffing> {
  const { timeZone, ...booking } = await db
    .selectFrom('bookings')
    .select(['jobs', 'city', 'timeZone', 'requestedWorkers'])
    .where('id', '=', id)
    .where(visibleTo(user))
    .executeTakeFirstOrThrow(notFound);
  return { ...booking, today: dateIn(timeZone, clock.now()) };
}

/** A worker who joins a job that is under way is needed only from today. */
function daysNeeded({ state, workDays }: Job, today: CalendarDate): CalendarDate[] {
  return state === 'planned' ? workDays : workDays.filter((day) => day >= today);
}

type Holding = 'workerDays' | 'crews';
type Clash = { bookingId: string; jobId: string };

/** The other jobs that hold `worker` on this job's days, or that have run over and so hold him still. */
function clashesWith(
  db: Database,
  job: Job,
  today: CalendarDate,
): SelectQueryBuilder<Tables, never, Clash> {
  const heldBy = (table: Holding): SelectQueryBuilder<Tables, Holding, Clash> =>
    db
      .selectFrom(table)
      .select(['bookingId', 'jobId'])
      .where('workerId', '=', sql.ref<string>('worker.id'))
      .where('jobId', '!=', job.id);
  return heldBy('workerDays')
    .where(isOneOf('day', daysNeeded(job, today)))
    .union(heldBy('crews').where(sql.ref('lastDay'), '<', today));
}

function daysOffOn(
  db: Database,
  job: Job,
  today: CalendarDate,
): SelectQueryBuilder<Tables, 'daysOff', { day: CalendarDate }> {
  return db
    .selectFrom('daysOff')
    .select('day')
    .where('workerId', '=', sql.ref<string>('worker.id'))
    .where(isOneOf('day', daysNeeded(job, today)));
}

type RankedWorker = Worker & { key: string; rank: number };

const ranks = {
  onTheCrew: 0,
  askedFor: 1,
  askedForButBusy: 2,
  local: 3,
  fromElsewhere: 4,
  busy: 5,
};

/** The trade's workers, each with a rank. It is 64-bit, like every number that a cursor can hold. */
function ranked(
  db: Database,
  { city, today, requestedWorkers }: Staffing,
  job: Job,
): SelectQueryBuilder<Tables & { worker: Tables['workers'] }, 'worker', RankedWorker> {
  return db
    .selectFrom('workers as worker')
    .select(['id', 'name', 'tradeId', 'phone', 'city', 'active', 'key'])
    .select((eb) => {
      const isAskedFor = eb.or(requestedWorkers.map(({ id }) => eb('id', '=', id)));
      const isBusy = eb.or([
        eb.exists(clashesWith(db, job, today)),
        eb.exists(daysOffOn(db, job, today)),
      ]);
      return eb
        .case()
        .when(eb.or(crewOf(job).map((id) => eb('id', '=', id))))
        .then(sql<number>`cast(${sql.lit(ranks.onTheCrew)} as bigint)`)
        .when(eb.and([isAskedFor, isBusy]))
        .then(sql.lit(ranks.askedForButBusy))
        .when(isAskedFor)
        .then(sql.lit(ranks.askedFor))
        .when(isBusy)
        .then(sql.lit(ranks.busy))
        .when('city', '=', city ?? '')
        .then(sql.lit(ranks.local))
        .else(sql.lit(ranks.fromElsewhere))
        .end()
        .as('rank');
    })
    .where('tradeId', '=', job.tradeId)
    .where('active', '=', true);
}

/** The trade's workers: the crew, those whom she asked for, the free with locals ahead, then the busy or off. */
export async function listCrewOptions(
  services: Services,
  { user, params, query }: Call<'listCrewOptions'>,
): Promise<Page<CrewOption>> {
  const { db } = services;
  const booking = await findStaffing(services, user, params.id);
  const asItIs = jobOf(booking, query.jobId);
  const job = query.startDate ? movedTo(asItIs, query.startDate, await readCalendar(db)) : asItIs;

  const page = await readPage(
    db
      .selectFrom(ranked(db, booking, job).where(matchesSearch(query.q)).as('worker'))
      .leftJoin('workerRatings', 'workerRatings.workerId', 'worker.id')
      .selectAll('worker')
      .select(['ratingSum', 'ratingCount'])
      .select(jsonArrayFrom(clashesWith(db, job, booking.today)).as('clashes'))
      .select(jsonArrayFrom(daysOffOn(db, job, booking.today).orderBy('day')).as('off')),
    { ...query, by: { rank: 'integer', key: 'text' }, direction: 'asc' },
  );
  const bookingIds = page.items.flatMap(({ clashes }) => clashes.map(({ bookingId }) => bookingId));
  const others = await db
    .selectFrom('bookings')
    .select(['id', 'code', 'jobs'])
    .where(isOneOf('id', bookingIds))
    .orderBy('startDate')
    .execute();

  return mapPage(
    page,
    ({ key: _key, rank: _rank, clashes, off, ratingSum, ratingCount, ...worker }) => ({
      ...worker,
      rating: ratingOf({ ratingSum, ratingCount }),
      isAskedFor: booking.requestedWorkers.some(({ id }) => id === worker.id),
      // A day that the job has already let him off is no obstacle.
      daysOff: off
        .map(({ day }) => day)
        .filter((day) => !daysOf(job.absences ?? [], worker.id).includes(day)),
      busyWith: others.flatMap(({ id, code, jobs }) =>
        jobs
          .filter((other) => clashes.some(({ jobId }) => jobId === other.id))
          .map((other) => {
            const span = spanOf([other]);
            const isRunningOver = other.state === 'started' && span.endDate < booking.today;
            return { id, code, ...span, days: other.days, isRunningOver };
          }),
      ),
      isFromAnotherCity: cityKey(worker.city) !== cityKey(booking.city ?? ''),
    }),
  );
}

export async function suggestCrews(
  services: Services,
  { user, params }: Call<'suggestCrews'>,
): Promise<CrewSuggestions> {
  const booking = await findStaffing(services, user, params.id);
  const suggested: { job: Job; workers: { id: string; name: string }[] }[] = [];

  for (const job of booking.jobs.filter(({ state }) => state !== 'finished')) {
    const days = daysNeeded(job, booking.today);
    // The suggestions are not saved yet, so the database does not know that they clash.
    const spokenFor = suggested
      .filter((other) => other.job.workDays.some((day) => days.includes(day)))
      .flatMap(({ workers }) => workers.map(({ id }) => id));
    const workers = await services.db
      .selectFrom(ranked(services.db, booking, job).as('worker'))
      .select(['id', 'name'])
      .where('rank', 'not in', [ranks.askedForButBusy, ranks.busy])
      .where((eb) => eb.not(isOneOf('id', spokenFor)))
      .orderBy('rank')
      .orderBy('key')
      .limit(Math.max(job.workerCount, crewOf(job).length))
      .execute();
    suggested.push({ job, workers });
  }
  return { crews: suggested.map(({ job, workers }) => ({ jobId: job.id, workers })) };
}
