import type { Acting } from '../step';
import type { ProblemRow } from './reading';
import { saveSummary } from './summary';

export type StoredStep = ProblemRow['steps'][number];

/** Counts the problem as resolved or as open again. */
export function countStep(acting: Acting, action: StoredStep['action']): Promise<void> {
  const difference = action === 'resolveProblem' ? -1 : 1;
  return saveSummary(acting, { openProblemCount: acting.booking.openProblemCount + difference });
}

export function saveStep(
  { tx }: Acting,
  { bookingId, id, steps }: ProblemRow,
  step: Pick<StoredStep, 'id' | 'action' | 'text'> & Partial<StoredStep>,
): Promise<ProblemRow> {
  const blank = { photoIds: [], creditIdr: null, revisit: null, staffName: null, at: tx.now };
  return tx.db
    .updateTable('problems')
    .set({
      status: step.action === 'resolveProblem' ? 'resolved' : 'open',
      steps: JSON.stringify([...steps, { ...blank, ...step } satisfies StoredStep]),
    })
    .where('bookingId', '=', bookingId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
