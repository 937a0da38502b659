import { day } from '../../basics/time';
import type { OrSlot } from '../../database';
import type { Services } from '../../services';
import type { Caller } from '../../services/handlers';
import { transact, type Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';
import { detachUploads } from '../uploads';
import type { Condition } from './conditions';

export const draftsPerCustomer = 100;
const draftLifetime = 30 * day;
const removedAtOnce = 500;

/** A customer's own, or those that an operator is taking by phone. */
export function draftsOf(authorId: OrSlot<string>): Condition {
  return (eb) =>
    eb.or([
      eb.and([eb('customerId', '=', authorId), eb('submittedAt', 'is', null)]),
      eb('draftedBy', '=', authorId),
    ]);
}

/** Nobody can list her server drafts, so at the cap the older half goes and she carries on. */
export async function makeRoom(services: Services, user: Caller): Promise<void> {
  await transactAs(services, user, (tx, { id }) => {
    const newest = tx.db
      .selectFrom('bookings')
      .select('id')
      .where(draftsOf(id))
      .orderBy('updatedAt', 'desc')
      .limit(draftsPerCustomer / 2);
    return removeDrafts(tx, (eb) => eb.and([draftsOf(id)(eb), eb('id', 'not in', newest)]));
  });
}

export async function removeStaleDrafts(services: Services): Promise<void> {
  const removed = await transact(services, (tx) => {
    const stale = tx.db
      .selectFrom('bookings')
      .select('id')
      .where('status', '=', 'draft')
      .where('updatedAt', '<=', tx.now - draftLifetime)
      .limit(removedAtOnce)
      .forUpdate();
    return removeDrafts(tx, (eb) => eb('id', 'in', stale));
  });
  if (removed === removedAtOnce) await removeStaleDrafts(services);
}

/** With those that operators began for her, which hold her name and an address. */
export async function removeDraftsOf(tx: Tx, { id, phone }: Caller): Promise<void> {
  await removeDrafts(tx, draftsOf(id));
  await removeDrafts(tx, (eb) =>
    eb.and([eb('draftedBy', 'is not', null), eb('customerPhone', '=', phone)]),
  );
}

async function removeDrafts(tx: Tx, which: Condition): Promise<number> {
  const removed = await tx.db.deleteFrom('bookings').where(which).returning('id').execute();
  await detachUploads(
    tx,
    removed.map(({ id }) => id),
  );
  return removed.length;
}
