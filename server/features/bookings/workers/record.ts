import { sql, type SelectQueryBuilder } from 'kysely';

import { daysOf, limits, personDaysOf, spanOf, type WorkerRecord } from '#contract';

import { notFound } from '../../../basics/refusal';
import { toInstant } from '../../../basics/time';
import type { Database, Tables } from '../../../database';
import type { Services } from '../../../services';
import { ratingOf } from './rating';

export async function readWorker({ db }: Services, id: string): Promise<WorkerRecord> {
  const [row, comingJobs, ratings, problems] = await Promise.all([
    db
      .selectFrom('workers')
      .innerJoin('trades', 'trades.id', 'workers.tradeId')
      .leftJoin('workerRatings', 'workerId', 'workers.id')
      .select(['workers.id', 'workers.name', 'workers.active', 'tradeId', 'phone', 'city'])
      .select(['trades.name as tradeName', 'trades.nameEn', 'ratingSum', 'ratingCount'])
      .where('workers.id', '=', id)
      .executeTakeFirstOrThrow(notFound),
    readComingJobs(db, id),
    readRatings(db, id),
    readProblems(db, id),
  ]);
  const { tradeName, nameEn, ratingSum, ratingCount, ...worker } = row;
  const rating = ratingOf({ ratingSum, ratingCount });
  return { ...worker, trade: { name: tradeName, nameEn }, rating, comingJobs, ratings, problems };
}

async function readComingJobs(db: Database, workerId: string): Promise<WorkerRecord['comingJobs']> {
  const rows = await db
    .selectFrom('crews')
    .innerJoin('bookings', 'bookings.id', 'crews.bookingId')
    .select(['id', 'code', 'customerName', 'status', 'city', 'jobs', 'jobId'])
    .where('workerId', '=', workerId)
    .orderBy('startDate')
    .limit(limits.pageSize)
    .execute();
  return rows
    .flatMap(({ jobs, jobId, status, city, ...order }) =>
      jobs
        .filter(({ id }) => id === jobId)
        .map((job) => {
          const his = daysOf(personDaysOf(job), workerId);
          const span = spanOf([his.length > 0 ? { workDays: his } : job]);
          return { order, status, city, jobId, state: job.state, ...span };
        }),
    )
    .sort((a, b) => Date.parse(a.startDate) - Date.parse(b.startDate));
}

/** The head of a partial index. Its condition is literal, or SQLite would not choose that index. */
function latestOrders(
  db: Database,
  workerId: string,
  having: 'rating' | 'problemCount',
): SelectQueryBuilder<Tables, 'workerOrders', { bookingId: string }> {
  return db
    .selectFrom('workerOrders')
    .select('bookingId')
    .where('workerId', '=', workerId)
    .where(having, '>', sql.lit(0))
    .orderBy('submittedAt', 'desc')
    .orderBy('bookingId', 'desc')
    .limit(sql.lit(limits.workerRecordRows));
}

/** The comment is read where the order keeps it, so it goes when the customer's account does. */
async function readRatings(db: Database, workerId: string): Promise<WorkerRecord['ratings']> {
  const rows = await db
    .selectFrom(latestOrders(db, workerId, 'rating').as('latest'))
    .innerJoin('bookings', 'bookings.id', 'latest.bookingId')
    .innerJoin('timelineEntries as entry', 'entry.bookingId', 'latest.bookingId')
    .select(['id', 'code', 'customerName', 'entry.rating', 'note', 'at'])
    .where('entry.rating', 'is not', null)
    .$narrowType<{ rating: number }>()
    .orderBy('at', 'desc')
    .execute();
  return rows.map(({ rating, note, at, ...order }) => ({
    order,
    rating,
    comment: note,
    at: toInstant(at),
  }));
}

async function readProblems(db: Database, workerId: string): Promise<WorkerRecord['problems']> {
  const rows = await db
    .selectFrom(latestOrders(db, workerId, 'problemCount').as('latest'))
    .innerJoin('bookings', 'bookings.id', 'latest.bookingId')
    .innerJoin('problems', 'problems.bookingId', 'latest.bookingId')
    .select(['latest.bookingId', 'code', 'customerName'])
    .select(['problems.id', 'problems.status', 'text', 'problems.createdAt'])
    .orderBy('problems.createdAt', 'desc')
    .limit(limits.workerRecordRows)
    .execute();
  return rows.map(({ bookingId, code, customerName, createdAt, ...problem }) => ({
    ...problem,
    order: { id: bookingId, code, customerName },
    createdAt: toInstant(createdAt),
  }));
}
