import {
  dateIn,
  decide,
  moneyOf,
  nextTransferIdr,
  settledStatus,
  spanOf,
  withEntries,
  withoutLapsedAbsences,
  type BookingStatus,
} from '#contract';

import { notFound, Refusal } from '../../basics/refusal';
import type { Tx } from '../../services/transact';
import { changeStillWaiting } from './changes/waiting';
import { bookingFor } from './conditions';
import { saveCrews } from './crew';
import { deliveryColumnsOf } from './deliveries/columns';
import { bankAccountFor } from './detail';
import { erasePaymentTraces } from './erasure';
import { everyoneOn, jobOf } from './jobs';
import { followBalance, post } from './ledger';
import { announce } from './notices';
import { tellThePlansChat } from './plan';
import { factsOf, hasUnsettledMoney, stored, type BookingRow } from './rows';
import type { Acting, Outcome, Step, Target } from './step';
import { saveTasks } from './tasks';
import { saveWorkerOrders } from './workers/mirror';

/**
 * The one way that a booking changes: lock it, ask the process, then write the change, its ledger and
 * timeline entries, its tasks and its notifications. `choose` sees the locked booking, and gives null
 * for a harmless retry.
 */
export async function changeBooking(
  tx: Tx,
  { user, id }: Target,
  choose: (acting: Acting) => Step | null | Promise<Step | null>,
): Promise<void> {
  const booking = await lockBooking(tx, { user, id });
  const acting = { tx, user, booking };

  const step = await choose(acting);
  if (!step || (await isRetry(acting, step))) return;
  checkVersion(booking, step.version);

  const hasBankAccount = (await bankAccountFor(tx.db, booking, user.role)) !== null;
  const decision = decide(
    step.action,
    user.role,
    factsOf(booking, tx.now, hasBankAccount),
    step.jobId ? [jobOf(booking, step.jobId)] : undefined,
  );
  if (!decision.ok) throw new Refusal(decision.code);

  const outcome = await step.perform(acting);
  if (!outcome) return;
  const after = await save(acting, outcome, decision.to);
  if (after.status === 'draft') return;
  await saveCrews(tx, booking, after);
  await saveWorkerOrders(tx, booking, after);

  const isAnswered = outcome.changes?.changeBy === null;
  const entry = {
    ...outcome.entry,
    lapsedChangeBy: isAnswered || after.changeBy ? null : booking.changeBy,
  };
  const made = {
    bookingId: id,
    version: after.version,
    action: step.action,
    staffName: user.role === 'customer' ? null : user.name,
    at: tx.now,
  };
  await tx.db
    .insertInto('timelineEntries')
    .values({
      ...entry,
      ...made,
      commandId: step.retry?.id,
      status: after.status,
      orderStartDate: after.startDate,
      actorRole: user.role,
    })
    .execute();
  await post(tx, made, outcome.postings);
  await followBalance(tx, booking, after);
  await saveTasks(tx, booking, after);
  await announce(acting, { ...entry, action: step.action, after });
  tx.emit({ userIds: [after.customerId], roles: ['operator'] }, 'booking:changed', { id });

  tellThePlansChat(tx, booking, after);

  if (after.customerId === null && !hasUnsettledMoney(after)) await erasePaymentTraces(tx, id);
}

export function lockBooking({ db }: Tx, target: Target): Promise<BookingRow> {
  return bookingFor(db, target).forUpdate().executeTakeFirstOrThrow(notFound);
}

export function checkVersion(booking: BookingRow, seen: number | undefined): void {
  if (seen !== undefined && seen !== booking.version) throw new Refusal('BOOKING_CHANGED');
}

/** An id that comes back with another amount was edited after a lost answer, and must not pass as saved. */
async function isRetry({ tx, user, booking }: Acting, { action, retry }: Step): Promise<boolean> {
  if (!retry) return false;
  const taken = await tx.db
    .selectFrom('timelineEntries')
    .select(['action', 'amountIdr'])
    .where('bookingId', '=', booking.id)
    .where('commandId', '=', retry.id)
    .where('actorRole', '=', user.role)
    .executeTakeFirst();
  if (!taken) return false;
  const { amountIdr = taken.amountIdr } = retry;
  if (taken.action === action && taken.amountIdr === amountIdr) return true;
  throw new Refusal('ALREADY_RECORDED');
}

/** Every summary that the row keeps is derived here. */
async function save(
  { tx, booking }: Acting,
  { changes, postings = [] }: Outcome,
  to: BookingStatus,
): Promise<BookingRow> {
  const jobs = changes?.jobs?.map(withoutLapsedAbsences) ?? booking.jobs;
  const isFinished =
    to === 'completed' || (to === 'in_progress' && jobs.every(({ state }) => state === 'finished'));
  const moved = {
    ...changes,
    ...(changes?.jobs && { jobs }),
    ...spanOf(jobs),
    workerIds: everyoneOn(jobs),
    ...withEntries(booking, postings),
    status: to,
    finishedOn: isFinished ? (booking.finishedOn ?? dateIn(booking.timeZone, tx.now)) : null,
  };
  const account = { ...booking, ...moved };
  const status = settledStatus(account);
  const all = {
    ...moved,
    status,
    ...deliveryColumnsOf({ ...account, status }, tx.now),
    changeBy: await changeStillWaiting(tx, booking, account),
    askedIdr: nextTransferIdr(moneyOf(account)),
    version: booking.version + 1,
    updatedAt: tx.now,
  };
  await tx.db.updateTable('bookings').set(stored(all)).where('id', '=', booking.id).execute();
  return { ...booking, ...all };
}
