import type { Database } from '../../database';
import type { Tx } from '../../services/transact';
import { eraseUploadsOn } from '../uploads';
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

/** Erases a customer's chats, with their plans and photos. */
export async function eraseConsultations(tx: Tx, customerId: string): Promise<void> {
  const consultations = await tx.db
    .selectFrom('consultations')
    .select(['id', 'customerId'])
    .where('customerId', '=', customerId)
    .forUpdate()
    .execute();
  if (consultations.length === 0) return;
  const ids = consultations.map(({ id }) => id);

  await eraseUploadsOn(tx, ids);
  await tx.db.deleteFrom('consultations').where('id', 'in', ids).execute();
  for (const consultation of consultations) announceQueueChange(tx, consultation);
}
