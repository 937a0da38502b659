import { randomUUID } from 'node:crypto';

import { isLowRating, warrantyEnd } from '#contract';

import { invalidInput, Refusal } from '../../../basics/refusal';
import { openProblem } from '../aftercare/problems';
import type { Acting, Outcome } from '../step';
import { allStopped } from './finishing';
import { todayOf } from './work';

interface Rating {
  rating: number;
  comment?: string | null;
}

export async function complete(
  acting: Acting,
  { rating, comment }: Partial<Rating>,
): Promise<Outcome> {
  const { user, booking } = acting;
  if (rating !== undefined && user.role !== 'customer') throw new Refusal('FORBIDDEN');
  if (rating === undefined && comment) throw invalidInput({ path: 'rating', issue: 'REQUIRED' });

  const today = todayOf(acting);
  const { changes, entry } = rating === undefined ? {} : await rate(acting, { rating, comment });
  const jobs = await allStopped(acting);
  return { changes: { ...changes, jobs, warrantyUntil: warrantyEnd(booking, today) }, entry };
}

/** An order is rated once, so a low rating opens one problem. */
export async function rate(acting: Acting, { rating, comment }: Rating): Promise<Outcome> {
  const counts =
    isLowRating(rating) &&
    (await openProblem(acting, { id: randomUUID(), text: comment ?? '', photoIds: [], rating }));
  return { changes: { rating, ...counts }, entry: { rating, note: comment } };
}
