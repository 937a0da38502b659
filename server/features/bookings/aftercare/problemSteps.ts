/** Resolving a problem, and reopening it. */
import { limits, netChargeIdr, type Problem, type ProblemCommand } from '#contract';

import { notFound, Refusal } from '../../../basics/refusal';
import type { Services } from '../../../services';
import type { Call } from '../../../services/handlers';
import type { Tx } from '../../../services/transact';
import { transactAs } from '../../../services/transactAs';
import { credit, refuseAbove } from '../actions/money';
import { changeBooking, lockBooking } from '../change';
import { tellCustomer, tellOperators } from '../notices';
import type { Acting, Target } from '../step';
import { findBooking, presentProblem, problemsOf, type ProblemRow } from './reading';
import { bookRevisit } from './revisit';
import { countStep, saveStep, type StoredStep } from './saveStep';
import { attachPhotos, refuseIfEdited, refuseIfFull, refuseUnlessAllowed } from './writing';

type Resolution = Extract<ProblemCommand, { action: 'resolveProblem' }>;
type Reopening = Extract<ProblemCommand, { action: 'reopenProblem' }>;

export async function actOnProblem(
  services: Services,
  { user: caller, params: { id, problemId }, body }: Call<'actOnProblem'>,
): Promise<Problem> {
  // A revisit is a new order in her name, so it takes turns with renaming and deleting her account.
  const { customerId } = await findBooking(services.db, { user: caller, id });
  return transactAs(
    services,
    caller,
    (tx, user) => takeStep(tx, { user, id }, problemId, body),
    customerId ?? undefined,
  );
}

async function takeStep(
  tx: Tx,
  target: Target,
  problemId: string,
  command: ProblemCommand,
): Promise<Problem> {
  const { user, id } = target;
  const booking = await lockBooking(tx, target);
  const acting = { tx, user, booking };
  const problem = await problemsOf(tx.db, id)
    .where('id', '=', problemId)
    .executeTakeFirstOrThrow(notFound);
  if (isRetry(problem, command)) return presentProblem(tx, problem, booking, user.role);

  refuseUnlessAllowed(acting, command.action, problem.status);
  const { version = problem.steps.length } = command;
  if (version !== problem.steps.length) throw new Refusal('BOOKING_CHANGED');

  const { action, text } = command;
  await countStep(acting, action);
  const brought = await (command.action === 'resolveProblem'
    ? resolve(acting, problem, command)
    : reopen(acting, problem, command));
  const after = await saveStep(acting, problem, { id: command.id, action, text, ...brought });
  return presentProblem(tx, after, booking, user.role);
}

function isRetry({ steps }: ProblemRow, command: ProblemCommand): boolean {
  const saved = steps.find(({ id, action }) => id === command.id && action === command.action);
  if (!saved) return false;
  refuseIfEdited(saved, command);
  const grantsOtherwise =
    command.action === 'resolveProblem' &&
    (saved.creditIdr !== (command.creditIdr ?? null) || !saved.revisit !== !command.revisit);
  if (grantsOtherwise) throw new Refusal('ALREADY_SENT');
  return true;
}

/** A credit and a revisit each bring their own notice, which carries the reply. */
async function resolve(
  acting: Acting,
  problem: ProblemRow,
  { text, creditIdr, revisit }: Resolution,
): Promise<Partial<StoredStep>> {
  const { tx, user, booking } = acting;
  if (creditIdr) {
    refuseAbove(netChargeIdr(booking), 'creditIdr', creditIdr);
    await changeBooking(tx, { user, id: booking.id }, () => ({
      action: 'credit',
      perform(locked) {
        // It makes up for this problem, so labour that never came stays a matter of its own.
        const { postings, entry } = credit(locked, { amountIdr: creditIdr, reason: text });
        return { postings, entry };
      },
    }));
  }
  if (!creditIdr && !revisit) await tellCustomer(tx, 'problemAnswered', booking, { note: text });
  return {
    staffName: user.name,
    creditIdr: creditIdr ?? null,
    revisit: revisit ? await bookRevisit(acting, problem, revisit, text) : null,
  };
}

async function reopen(
  acting: Acting,
  { steps }: ProblemRow,
  { photoUrls }: Reopening,
): Promise<Partial<StoredStep>> {
  const hers = steps.filter(({ action, revisit }) => action === 'reopenProblem' && !revisit);
  refuseIfFull(hers.length, limits.reopenings);
  await tellOperators(acting.tx, 'problemReopened', acting.booking);
  return { photoIds: await attachPhotos(acting, photoUrls) };
}
