import { isAnsweredByPhone } from '#contract';

import type { Row } from '../../database';

type Entry = Pick<Row<'timelineEntries'>, 'version' | 'action' | 'actorRole' | 'amountIdr'>;

/** Whether a step is the customer's own, which an operator took down for her. */
export function wasByPhone(
  { version, action, actorRole, amountIdr }: Entry,
  timeline: Entry[],
): boolean {
  // An operator also submits a free revisit, which has no amount.
  if (action === 'submit') return actorRole === 'operator' && amountIdr !== null;
  if (action !== 'acceptChange' && action !== 'declineChange') return false;
  const proposal = timeline.findLast(
    (entry) => entry.action === 'proposeChange' && entry.version < version,
  );
  return isAnsweredByPhone(actorRole, proposal?.actorRole);
}
