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

export function draftsOf(customerId: OrSlot<string>): Condition {
  return (eb) => eb.and([eb('customerId', '=', customerId), eb('submittedAt', 'is', null)]);
}

/** A customer cannot see her server drafts, so at the cap the older half goes and she carries on. */
export async function makeRoom(services: Services, user: Caller): Promise<void> {
  await transactAs(services, user, (tx, { id: customerId }) => {
    const newest = tx.db
      .selectFrom('bookings')
      .select('id')
      .where(draftsOf(customerId))
      .orderBy('updatedAt', 'desc')
      .limit(draftsPerCustomer / 2);
    return removeDrafts(tx, (eb) => eb.and([draftsOf(customerId)(eb), eb('id', 'not in', newest)]));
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

export async function removeDraftsOf(tx: Tx, customerId: string): Promise<void> {
  await removeDrafts(tx, draftsOf(customerId));
}

async function removeDrafts(tx: Tx, which: Condition): Promise<number> {
  const removed = await tx.db.deleteFrom('bookings').where(which).returning('id').execute();
  await detachUploads(
    tx,
    removed.map(({ id }) => id),
  );
  return removed.length;
}
