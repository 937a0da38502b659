/** A problem that was answered with a revisit is open again if that is cancelled. */
import { randomUUID } from 'node:crypto';

import type { Tx } from '../../../services/transact';
import type { Acting } from '../step';
import { problemsOf } from './reading';
import { countStep, saveStep } from './saveStep';

/** Cancelling a revisit writes to the order that it mends, and several bookings are locked in the order of their ids. */
export async function lockWithMendedOrder({ db }: Tx, id: string): Promise<void> {
  const bookings = db.selectFrom('bookings');
  const found = await bookings.select('revisitOf').where('id', '=', id).executeTakeFirst();
  if (!found?.revisitOf) return;
  const both = bookings.select('id').where('id', 'in', [id, found.revisitOf.id]);
  await both.orderBy('id').forUpdate().execute();
}

/** The mended order must be locked. A problem that has moved on since the revisit was booked stays as it is. */
export async function reopenMendedProblem(
  { tx, user, booking: { id, code, revisitOf } }: Acting,
  reason: string | null,
): Promise<void> {
  if (!revisitOf) return;
  const problems = await problemsOf(tx.db, revisitOf.id).where('status', '=', 'resolved').execute();
  const problem = problems.find(({ steps }) => steps.at(-1)?.revisit?.id === id);
  if (!problem) return;

  const booking = await tx.db
    .selectFrom('bookings')
    .selectAll()
    .where('id', '=', revisitOf.id)
    .executeTakeFirstOrThrow();
  const acting = { tx, user, booking };
  await countStep(acting, 'reopenProblem');
  await saveStep(acting, problem, {
    id: randomUUID(),
    action: 'reopenProblem',
    text: reason ?? '',
    revisit: { id, code },
    staffName: user.role === 'customer' ? null : user.name,
  });
}
