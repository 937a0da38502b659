/** What an order takes from the plan that it was booked from. */
import { isDeepStrictEqual } from 'node:util';

import type { BookedPlan, MaterialLine, ReplacedPlan } from '#contract';

import { invalidInput, Refusal } from '../../basics/refusal';
import type { Database } from '../../database';
import type { Tx } from '../../services/transact';
import { findPlanToBook, type PlanToBook } from '../consultations';
import type { BookingRow } from './rows';

export type PlanCopy = Pick<BookingRow, 'consultationId' | 'planId' | 'firstPlanId' | 'fromPlan'>;

export const noPlan: PlanCopy = {
  consultationId: null,
  planId: null,
  firstPlanId: null,
  fromPlan: null,
};

function copyOf({
  id: planId,
  firstId: firstPlanId,
  consultationId,
  notes,
  photoIds,
  measurements,
}: PlanToBook): PlanCopy {
  return { consultationId, planId, firstPlanId, fromPlan: { notes, photoIds, measurements } };
}

/** Refuses a plan that is not hers, or that can no longer be booked. */
export async function takeFromPlan(
  db: Database,
  customerId: string,
  planId: string | null | undefined,
): Promise<{ copy: PlanCopy; title: string | null; lines: MaterialLine[] }> {
  if (!planId) return { copy: noPlan, title: null, lines: [] };
  const plan = await findPlanToBook(db, planId, customerId);
  if (!plan) throw invalidInput({ path: 'planId', issue: 'INVALID' });

  const { bookingId, currentId } = plan;
  if (bookingId) throw new Refusal('PLAN_BOOKED', { bookingId } satisfies BookedPlan);
  if (currentId !== planId)
    throw new Refusal('PLAN_REPLACED', { planId: currentId } satisfies ReplacedPlan);
  return { copy: copyOf(plan), title: plan.title, lines: plan.materials };
}

export async function copyOfRevision(
  { db }: Tx,
  { customerId }: BookingRow,
  planId: string,
): Promise<PlanCopy | undefined> {
  const plan = await findPlanToBook(db, planId, customerId ?? '');
  return plan && copyOf(plan);
}

/** A plan's card says whether it is booked, and whether she has taken its revision. */
export function tellThePlansChat(tx: Tx, before: BookingRow, after: BookingRow): void {
  const shownOnCards = ({ status, changeBy }: BookingRow): unknown => [
    status === 'draft' || status === 'cancelled',
    changeBy === 'consultant',
  ];
  const { consultationId: id, customerId } = after;
  if (!id || isDeepStrictEqual(shownOnCards(before), shownOnCards(after))) return;
  tx.emit({ userIds: [customerId], roles: ['consultant'] }, 'consultation:changed', { id });
}
