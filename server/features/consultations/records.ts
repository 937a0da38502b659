import type { Database } from '../../database';
import type { Tx } from '../../services/transact';
import { eraseUploadsOn } from '../uploads';

export async function hasConsultations(db: Database, customerId: string): Promise<boolean> {
  const any = await db
    .selectFrom('consultations')
    .select('id')
    .where('customerId', '=', customerId)
    .limit(1)
    .executeTakeFirst();
  return any !== undefined;
}

/** Erases a customer's chats, with their plans and photos, in a few statements however many they are. */
export async function eraseConsultations(tx: Tx, customerId: string): Promise<void> {
  const hers = tx.db.selectFrom('consultations').select('id').where('customerId', '=', customerId);
  const { locked } = await tx.db
    .selectFrom(hers.orderBy('id').forUpdate().as('hers'))
    .select(({ fn }) => fn.countAll<number>().as('locked'))
    .executeTakeFirstOrThrow();
  if (locked === 0) return;

  await eraseUploadsOn(tx, hers);
  await tx.db.deleteFrom('consultations').where('customerId', '=', customerId).execute();
  // Each consultant's device then asks which chats are still hers, and erases the rest.
  tx.emit({ roles: ['consultant'] }, 'resync', {});
}
