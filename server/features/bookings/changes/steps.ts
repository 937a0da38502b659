import {
  changesAnything,
  depositTermsOf,
  isAnsweredByPhone,
  netChargeIdr,
  type ChangedPrice,
  type ChangeEffect,
  type ChangeInput,
} from '#contract';

import { invalidInput, Refusal } from '../../../basics/refusal';
import type { Content, Proposal } from '../../../database';
import { readCalendar } from '../../firm';
import { checkStartDate, todayOf } from '../actions/work';
import { copyOfRevision } from '../plan';
import type { BookingChanges, BookingRow } from '../rows';
import type { Acting, Outcome, Posting } from '../step';
import { contentAfter, contentOf } from './content';
import { effectOf } from './effect';
import { proposalOf } from './proposal';
import { contentIfAccepted, findWaiting, settle, type ChangeRow } from './waiting';

interface Answer {
  changeId: string;
  byPhone?: boolean;
}

export async function workOut(
  acting: Acting,
  id: string,
  input: ChangeInput,
): Promise<{ proposal: Proposal; after: Content; effect: ChangeEffect }> {
  const { tx, user, booking } = acting;
  const calendar = await readCalendar(tx.db);
  const startDate = input.startDate === booking.startDate ? undefined : input.startDate;
  if (startDate) checkStartDate(startDate, todayOf(acting), calendar, user.role === 'customer');

  const proposal = await proposalOf(acting, id, { ...input, startDate });
  const after = contentAfter(booking, proposal, calendar, todayOf(acting));
  return { proposal, after, effect: effectOf(booking, after) };
}

export async function proposeChange(
  acting: Acting,
  {
    id,
    reason,
    expectedTotalIdr,
    planId,
    ...input
  }: ChangeInput & {
    id: string;
    reason: string | null;
    expectedTotalIdr?: number;
    planId?: string;
  },
): Promise<Outcome> {
  const { tx, user, booking } = acting;
  const { proposal, after, effect } = await workOut(acting, id, input);
  const { totalIdr, endDate } = effect;
  // A revised plan brings its notes and sizes, even where the work stays the same.
  if (!changesAnything(effect) && !planId) throw new Refusal('NOTHING_CHANGED');
  if (expectedTotalIdr !== undefined && expectedTotalIdr !== totalIdr) {
    throw new Refusal('PRICE_CHANGED', { totalIdr } satisfies ChangedPrice);
  }

  await tx.db
    .insertInto('changes')
    .values({
      id,
      bookingId: booking.id,
      status: 'pending',
      proposedBy: user.role,
      authorName: user.role === 'customer' ? null : user.name,
      reason,
      proposal: JSON.stringify({ ...proposal, planId }),
      before: JSON.stringify(contentOf(booking)),
      after: JSON.stringify(after),
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => invalidInput({ path: 'id', issue: 'INVALID' }));
  return {
    changes: { changeBy: user.role },
    entry: { note: reason, amountIdr: totalIdr, endDate },
  };
}

/** The firm cannot answer its own proposal. An operator can only say that the customer did. */
function checkWhoAnswers({ user, booking }: Acting, byPhone = false): void {
  if (byPhone !== isAnsweredByPhone(user.role, booking.changeBy)) throw new Refusal('FORBIDDEN');
}

/** An answer names its change, so that it never lands on a later one. */
async function findNamed({ tx, booking }: Acting, changeId: string): Promise<ChangeRow> {
  const change = await findWaiting(tx.db, booking.id);
  if (change?.id !== changeId) throw new Refusal('CHANGE_OVERTAKEN');
  return change;
}

/** The crews are checked again as the booking is saved. */
export async function acceptChange(
  acting: Acting,
  { changeId, byPhone }: Answer,
): Promise<Outcome> {
  checkWhoAnswers(acting, byPhone);
  const { tx, booking } = acting;
  const change = await findNamed(acting, changeId);
  const content = await contentIfAccepted(tx, booking, change);
  if (!content) throw new Refusal('CHANGE_OVERTAKEN');
  const { startDate, planId } = change.proposal;
  if (startDate) checkStartDate(startDate, todayOf(acting), await readCalendar(tx.db), false);
  await settle(tx, change, 'accepted');

  const { totalIdr, differenceIdr, endDate } = effectOf(booking, content);
  return {
    changes: {
      ...content,
      ...termsAfter(booking, totalIdr),
      ...(planId && (await copyOfRevision(tx, booking, planId))),
      changeBy: null,
    },
    postings: booking.status === 'submitted' ? [] : [postingOf(booking, differenceIdr)],
    entry: { amountIdr: totalIdr, startDate, endDate },
  };
}

/** Until it is confirmed, the deposit follows the total. After that, an increase is due with the balance, or now. */
function termsAfter(
  { status, depositPercent: percent, totalIdr: wasIdr, addedWhenPaidIdr }: BookingRow,
  totalIdr: number,
): BookingChanges {
  if (percent !== null)
    return status === 'submitted' ? depositTermsOf(totalIdr, { percent, fromIdr: 0 }) : {};
  return status === 'paid'
    ? { addedWhenPaidIdr: Math.max(0, addedWhenPaidIdr + totalIdr - wasIdr) }
    : {};
}

function postingOf(booking: BookingRow, differenceIdr: number): Posting {
  return differenceIdr > 0
    ? { kind: 'charge', amountIdr: differenceIdr }
    : { kind: 'credit', amountIdr: Math.min(-differenceIdr, netChargeIdr(booking)) };
}

export async function dropChange(
  acting: Acting,
  status: 'declined' | 'withdrawn',
  { changeId, byPhone, reason }: Answer & { reason?: string | null },
): Promise<Outcome> {
  if (status === 'declined') checkWhoAnswers(acting, byPhone);
  await settle(acting.tx, await findNamed(acting, changeId), status);
  return { changes: { changeBy: null }, entry: { note: reason } };
}
