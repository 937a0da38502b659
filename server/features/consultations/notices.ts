import type { Milestone } from '#contract';

import type { Tx } from '../../services/transact';
import { notify } from '../notifications';
import type { ConsultationRow } from './access';
import { milestoneTexts, queuedTexts } from './texts';

/** Tells every consultant but the one who has just let it go. */
export async function tellOfQueued(tx: Tx, row: ConsultationRow): Promise<void> {
  const consultants = await tx.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'consultant')
    .execute();
  await notify(tx, {
    to: { userIds: consultants.map(({ id }) => id).filter((id) => id !== row.consultantId) },
    kind: 'consultation',
    texts: queuedTexts(row),
    consultationId: row.id,
    aboutUserId: row.customerId,
  });
}

/** Once a chat has left the queue, the notices of its arrival open nothing. */
export async function withdrawQueued(tx: Tx, { id, customerId }: ConsultationRow): Promise<void> {
  const withdrawn = await tx.db
    .deleteFrom('notifications')
    .where('aboutUserId', '=', customerId)
    .where('consultationId', '=', id)
    .returning('userId')
    .execute();
  tx.emit({ userIds: withdrawn.map(({ userId }) => userId) }, 'notifications:changed', {});
}

/** Tells the party who did not bring it about. */
export async function tellOfMilestone(
  tx: Tx,
  { id, topic, customerId, consultantId }: ConsultationRow,
  milestone: Milestone,
): Promise<void> {
  const isByCustomer = milestone.kind === 'closedByCustomer';
  const recipientId = isByCustomer ? consultantId : customerId;
  await notify(tx, {
    to: { userIds: recipientId ? [recipientId] : [] },
    kind: 'consultation',
    texts: milestoneTexts(milestone, topic),
    consultationId: id,
    aboutUserId: isByCustomer ? customerId : null,
  });
}
