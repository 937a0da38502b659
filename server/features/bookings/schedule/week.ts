import { sql } from 'kysely';

import {
  addDays,
  dateIn,
  gapsOf,
  lastOf,
  isLive,
  liveStatuses,
  type CalendarDate,
  type Job,
  type Schedule,
  type ScheduledJob,
  type ScheduledWorker,
} from '#contract';

import { isOneOf, jsonArrayFrom } from '../../../database';
import type { Services } from '../../../services';
import type { BookingRow } from '../rows';

const shownColumns = ['id', 'code', 'status', 'customerName', 'city', 'timeZone', 'jobs'] as const;
type Order = Pick<BookingRow, (typeof shownColumns)[number]>;

/** Two queries. A worker's days are read off his own keys and orders by id or live status, so old ones cost nothing. */
export async function readSchedule({ db, clock }: Services, from: CalendarDate): Promise<Schedule> {
  const days = Array.from({ length: 7 }, (_, index) => addDays(from, index));
  const to = lastOf(days);
  const him = sql.ref<string>('workers.id');
  const held = db.selectFrom('workerDays').select(['day', 'bookingId', 'jobId']);
  const off = db.selectFrom('daysOff').select('day');
  const started = db.selectFrom('crews').select(['bookingId', 'jobId']).where('lastDay', '<', to);

  const workers = await db
    .selectFrom('workers')
    .select(['id', 'name', 'tradeId', 'city', 'active'])
    .select([
      jsonArrayFrom(
        held.where('workerId', '=', him).where('day', '>=', from).where('day', '<=', to),
      ).as('held'),
      jsonArrayFrom(
        off.where('workerId', '=', him).where('day', '>=', from).where('day', '<=', to),
      ).as('off'),
      jsonArrayFrom(started.where('workerId', '=', him)).as('started'),
    ])
    .orderBy('key')
    .execute();

  const holding = workers.flatMap((worker) => [...worker.held, ...worker.started]);
  const bookingIds = [...new Set(holding.map(({ bookingId }) => bookingId))];
  const live = db
    .selectFrom('bookings')
    .select('id')
    .where('status', 'in', liveStatuses)
    .where('endDate', '>=', from)
    .where('startDate', '<=', to);
  const orders = await db
    .selectFrom('bookings')
    .select(shownColumns)
    .where(
      'id',
      'in',
      live.unionAll(db.selectFrom('bookings').select('id').where(isOneOf('id', bookingIds))),
    )
    .orderBy('startDate')
    .orderBy('id')
    .execute();

  const heldJobIds = new Set(holding.map(({ jobId }) => jobId));
  const jobs = orders
    .flatMap((order) => order.jobs.map((job) => presentJob(order, job, days, clock.now())))
    .filter(({ jobId, missing }) => missing || heldJobIds.has(jobId));
  const places = new Map(jobs.map(({ jobId }, place) => [jobId, place]));

  function cellOf(worker: (typeof workers)[number], day: string): ScheduledWorker['days'][number] {
    if (worker.off.some((one) => one.day === day)) return 'off';
    const holder =
      worker.held.find((one) => one.day === day) ??
      worker.started.find(
        ({ jobId }) => day > (jobs[places.get(jobId) ?? -1]?.overdueAfter ?? day),
      );
    return places.get(holder?.jobId ?? '') ?? null;
  }

  return {
    days,
    jobs,
    workers: workers
      .filter((worker) => worker.active || worker.held.length > 0)
      .map((worker) => {
        const { id, name, tradeId, city } = worker;
        return { id, name, tradeId, city, days: days.map((day) => cellOf(worker, day)) };
      }),
  };
}

function presentJob(order: Order, job: Job, days: CalendarDate[], now: number): ScheduledJob {
  const { id, code, status, customerName, city } = order;
  const { state, tradeId } = job;
  const today = dateIn(order.timeZone, now);
  const lastDay = lastOf(job.workDays);
  const needsWorkers = state !== 'finished' && isLive(status);
  const gaps = (needsWorkers ? gapsOf(job) : []).filter(
    ({ day }) => day >= today && days.includes(day),
  );
  const uncovered = job.absences?.find(
    ({ day, standInId }) => !standInId && gaps.some((gap) => gap.day === day),
  );
  return {
    ...{ booking: { id, code }, jobId: job.id, status, state, customerName, tradeId, city },
    missing:
      gaps.length > 0
        ? days.map((day) => gaps.find((gap) => gap.day === day)?.missing ?? 0)
        : undefined,
    absentWorkerId: uncovered?.workerId,
    overdueAfter: state === 'started' && lastDay < today ? lastDay : undefined,
  };
}
