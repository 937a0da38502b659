import type { Database } from '../database';
import type { Tx } from '../transact';
import { detachUploads, eraseUploads } from '../uploads';
import { announceQueueChange } from './access';

export async function hasConsultations(db: Database, customerId: string): Promise<boolean> {
  const any = await db
    .selectFrom('consultations')
    .select('id')
    .where('customerId', '=', customerId)
    .limit(1)
    .executeTakeFirst();
  return any !== undefined;
}

/**
 * Erases a customer's chats and plans, and the photos that consultants sent her. Her own photos go
 * with the rest of her uploads, since one of them may also be a proof that has to be kept.
 */
export async function eraseConsultations(tx: Tx, customerId: string): Promise<void> {
  const consultations = await tx.db
    .selectFrom('consultations')
    .select(['id', 'customerId'])
    .where('customerId', '=', customerId)
    .forUpdate()
    .execute();
  if (consultations.length === 0) return;
  const ids = consultations.map(({ id }) => id);

  const photos = await tx.db
    .selectFrom('messages')
    .select('photoId')
    .where('consultationId', 'in', ids)
    .where('senderId', '!=', customerId)
    .where('photoId', 'is not', null)
    .execute();
  await detachUploads(tx, ids);
  await eraseUploads(
    tx,
    photos.flatMap(({ photoId }) => photoId ?? []),
  );
  await tx.db.deleteFrom('consultations').where('id', 'in', ids).execute();
  for (const consultation of consultations) announceQueueChange(tx, consultation);
}
