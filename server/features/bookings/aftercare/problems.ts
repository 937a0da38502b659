/** How a problem begins: by her report, in the app or by phone, or by a low rating. */
import { limits, type Problem } from '#contract';

import type { Services } from '../../../services';
import type { Call } from '../../../services/handlers';
import { transactAs } from '../../../services/transactAs';
import { lockBooking } from '../change';
import { tellOperators } from '../notices';
import type { Acting } from '../step';
import { presentProblem, problemsOf, type ProblemRow } from './reading';
import { saveSummary, type Summary } from './summary';
import { attachPhotos, refuseIfEdited, refuseIfFull, refuseUnlessAllowed } from './writing';

export function reportProblem(
  services: Services,
  { user: caller, params: { id }, body }: Call<'reportProblem'>,
): Promise<Problem> {
  return transactAs(services, caller, async (tx, user) => {
    const booking = await lockBooking(tx, { user, id });
    const acting = { tx, user, booking };
    const thisOne = problemsOf(tx.db, id).where('id', '=', body.id);

    const saved = await thisOne.executeTakeFirst();
    if (saved) {
      refuseIfEdited(saved, body);
    } else {
      refuseUnlessAllowed(acting, 'reportProblem');
      refuseIfFull(booking.problemCount, limits.problemsPerOrder);
      const photoIds = await attachPhotos(acting, body.photoUrls);
      const problem = { id: body.id, text: body.text, photoIds, rating: null };
      await saveSummary(acting, await openProblem(acting, problem));
    }
    return presentProblem(tx, await thisOne.executeTakeFirstOrThrow(), booking, user.role);
  });
}

/** Gives the booking's new counts, for the caller to save. */
export async function openProblem(
  { tx, user, booking }: Acting,
  problem: Pick<ProblemRow, 'id' | 'text' | 'photoIds' | 'rating'>,
): Promise<Partial<Summary>> {
  const problemCount = booking.problemCount + 1;
  await tx.db
    .insertInto('problems')
    .values({
      ...problem,
      bookingId: booking.id,
      position: problemCount,
      status: 'open',
      recordedBy: user.role === 'customer' ? null : (user.name ?? ''),
      photoIds: JSON.stringify(problem.photoIds),
      steps: '[]',
      createdAt: tx.now,
    })
    .execute();
  const { rating } = problem;
  await tellOperators(tx, rating ? 'ratedLow' : 'problemReported', { ...booking, rating });
  return { problemCount, openProblemCount: booking.openProblemCount + 1 };
}
