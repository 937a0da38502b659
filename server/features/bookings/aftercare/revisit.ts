import { randomUUID } from 'node:crypto';

import {
  priceOrder,
  spanOf,
  workDaysOf,
  type BookingReference,
  type Job,
  type RevisitInput,
} from '#contract';

import { readCalendar } from '../../firm';
import { checkStartDate, todayOf } from '../actions/work';
import { indexCustomer } from '../customerSearch';
import { emptyDraft } from '../drafts';
import { jobOf } from '../jobs';
import { tellCustomer } from '../notices';
import { newOrderCode } from '../orderCode';
import { noPlan } from '../plan';
import { stored, type BookingRow } from '../rows';
import type { Acting } from '../step';
import { saveTasks } from '../tasks';
import type { ProblemRow } from './reading';

/** A submitted order at no charge, which is then staffed, confirmed and worked like any other. */
export async function bookRevisit(
  acting: Acting,
  problem: ProblemRow,
  input: RevisitInput,
  reply: string,
): Promise<BookingReference> {
  const { tx, user } = acting;
  const draft = await draftRevisit(acting, problem, input);
  const revisit: BookingRow = { ...draft, status: 'submitted', version: 1, submittedAt: tx.now };
  const { id, status, version, startDate } = revisit;

  while (!(await insertUnlessCodeIsTaken(acting, revisit))) revisit.code = newOrderCode();
  await tx.db
    .insertInto('timelineEntries')
    .values({
      bookingId: id,
      version,
      action: 'submit',
      status,
      actorRole: user.role,
      staffName: user.name,
      note: reply,
      startDate,
      orderStartDate: startDate,
      at: tx.now,
    })
    .execute();
  await saveTasks(tx, draft, revisit);
  await tellCustomer(tx, 'revisitBooked', revisit, { note: reply });
  tx.emit({ userIds: [revisit.customerId], roles: ['operator'] }, 'booking:changed', { id });
  return { id, code: revisit.code };
}

async function insertUnlessCodeIsTaken({ tx }: Acting, revisit: BookingRow): Promise<boolean> {
  const inserted = await tx.db
    .insertInto('bookings')
    .values(stored(revisit))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

async function draftRevisit(
  acting: Acting,
  problem: ProblemRow,
  { jobId, startDate, workerCount, days }: RevisitInput,
): Promise<BookingRow> {
  const { tx, booking } = acting;
  const calendar = await readCalendar(tx.db);
  checkStartDate(startDate, todayOf(acting), calendar, false);
  const { tradeId, trade } = jobOf(booking, jobId);
  const jobs: Job[] = [
    {
      id: randomUUID(),
      tradeId,
      trade: { ...trade, dayRateIdr: 0 },
      workerCount,
      days,
      alongside: false,
      waitDays: 0,
      laborIdr: 0,
      state: 'planned',
      workDays: workDaysOf(startDate, days, calendar),
      stints: [],
      finishedOn: null,
    },
  ];
  const customer = await tx.db
    .selectFrom('users')
    .select(['id', 'name', 'phone'])
    .where('id', '=', booking.customerId)
    .executeTakeFirstOrThrow();
  const { id, code, title, addressId, address, city, timeZone } = booking;
  return {
    ...emptyDraft(randomUUID(), customer, tx.now),
    ...{ title, addressId, address, city, timeZone },
    ...priceOrder({ jobs, materials: [] }),
    ...spanOf(jobs),
    ...noPlan,
    jobs,
    materials: [],
    revisitOf: { id, code },
    searchText: await indexCustomer(tx, customer, tx.now),
    description: problem.text,
    photoIds: problem.photoIds,
    warrantyDays: booking.warrantyDays,
    warrantyUntil: booking.warrantyUntil,
    dailyReports: false,
    premiumPackageId: null,
    premiumPackage: null,
    depositPercent: null,
    depositIdr: null,
  };
}
