import { sql } from 'kysely';

import {
  addDays,
  cityKey,
  dateIn,
  daysOf,
  defaultTimeZone,
  firstDayLeft,
  limits,
  spellsOf,
  type CalendarDate,
  type TimeOff,
  type TimeOffList,
  type TimeOffPreview,
} from '#contract';

import { notFound } from '../../../basics/refusal';
import { isOneOf, jsonArrayFrom, type Database } from '../../../database';
import type { Services } from '../../../services';
import { readCalendar } from '../../firm';
import { holdsOf } from '../crew';
import { datesIn, lostDaysOf } from './lostDays';

/** Enough to choose from at a glance. */
const standInsOffered = 20;

function findWorker(db: Database, id: string): Promise<{ tradeId: string }> {
  const worker = db.selectFrom('workers').select('tradeId').where('id', '=', id);
  return worker.executeTakeFirstOrThrow(notFound);
}

export async function listTimeOff({ db, clock }: Services, workerId: string): Promise<TimeOffList> {
  await findWorker(db, workerId);
  const today = dateIn(defaultTimeZone, clock.now());
  const days = await db
    .selectFrom('daysOff')
    .select('day')
    .where('workerId', '=', workerId)
    .where('day', '>', addDays(today, -limits.timeOffDays))
    .orderBy('day')
    .execute();

  const spells = spellsOf(days.map(({ day }) => day));
  return { timeOff: spells.filter(({ to }) => to >= today) };
}

export async function previewTimeOff(
  { db, clock }: Services,
  workerId: string,
  spell: TimeOff,
): Promise<TimeOffPreview> {
  const dates = datesIn(spell);
  const { tradeId } = await findWorker(db, workerId);
  const { workingHours } = await readCalendar(db);
  const holding = db
    .selectFrom('workerDays')
    .select('bookingId')
    .where('workerId', '=', workerId)
    .where('day', '>=', spell.from)
    .where('day', '<=', spell.to)
    .union(db.selectFrom('crews').select('bookingId').where('workerId', '=', workerId));
  const orders = await db
    .selectFrom('bookings')
    .select(['id', 'code', 'status', 'customerName', 'city', 'timeZone', 'jobs'])
    .where('id', 'in', holding)
    .orderBy('startDate')
    .execute();

  const affected = orders.flatMap((order) => {
    const from = firstDayLeft(order.timeZone, clock.now(), workingHours);
    return holdsOf(order)
      .filter(({ crew, days }) => crew.length + days.length > 0)
      .map(({ job }) => ({ order, job, ...lostDaysOf(job, workerId, dates, from) }))
      .filter(({ held, toCover }) => held.length + toCover.length > 0);
  });
  const toCover = affected.flatMap((one) => one.toCover);
  const colleagues = await readColleagues(db, { workerId, tradeId }, toCover);

  return {
    jobs: affected.map(({ order, job, held, toCover: daysToCover }) => {
      const today = dateIn(order.timeZone, clock.now());
      const isAway = ({ city }: { city: string }): number =>
        Number(cityKey(city) !== cityKey(order.city ?? ''));
      const free = (daysToCover.length > 0 ? colleagues : [])
        .filter(({ taken }) => !taken.some(({ day }) => daysToCover.includes(day)))
        .filter(({ started }) => !started.some(({ lastDay }) => lastDay && lastDay < today))
        .filter(({ id }) => !daysOf(job.absences ?? [], id).some((d) => daysToCover.includes(d)))
        .sort((a, b) => isAway(a) - isAway(b));
      return {
        booking: { id: order.id, code: order.code },
        jobId: job.id,
        customerName: order.customerName,
        days: [...new Set([...held, ...daysToCover])].sort(),
        daysToCover,
        standIns: free.slice(0, standInsOffered).map(({ id, name, city }) => ({ id, name, city })),
      };
    }),
  };
}

interface Colleague {
  id: string;
  name: string;
  city: string;
  /** Those of the days on which he is held or off. */
  taken: { day: CalendarDate }[];
  started: { lastDay: CalendarDate | null }[];
}

function readColleagues(
  db: Database,
  { workerId, tradeId }: Record<'workerId' | 'tradeId', string>,
  days: CalendarDate[],
): Promise<Colleague[]> {
  const him = sql.ref<string>('workers.id');
  const onThoseDays = isOneOf('day', days);
  const held = db.selectFrom('workerDays').select('day').where('workerId', '=', him);
  const off = db.selectFrom('daysOff').select('day').where('workerId', '=', him);
  const started = db.selectFrom('crews').select('lastDay').where('workerId', '=', him);
  return db
    .selectFrom('workers')
    .select(['id', 'name', 'city'])
    .select(jsonArrayFrom(held.where(onThoseDays).union(off.where(onThoseDays))).as('taken'))
    .select(jsonArrayFrom(started).as('started'))
    .where('tradeId', '=', tradeId)
    .where('active', '=', true)
    .where('id', '!=', workerId)
    .orderBy('key')
    .execute();
}
