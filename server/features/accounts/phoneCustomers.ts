/** A customer whom an operator takes an order for. Her account is like any other, and waits for her. */
import { Refusal } from '../../basics/refusal';
import type { Database } from '../../database';
import type { Tx } from '../../services/transact';
import { changeUser, createUser, nameColumns, type UserRow } from './users';

export function findHolder(db: Database, phone: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('phone', '=', phone).executeTakeFirst();
}

/** Undefined for a new number. Refuses one that cannot order. */
export async function findPhoneCustomer(db: Database, phone: string): Promise<UserRow | undefined> {
  const holder = await findHolder(db, phone);
  if (holder && holder.role !== 'customer') throw new Refusal('STAFF_NUMBER');
  if (holder?.isBlocked) throw new Refusal('CUSTOMER_BLOCKED');
  return holder;
}

/** The number and whoever holds it must be locked. A name that she already has stays. */
export async function enrolPhoneCustomer(tx: Tx, phone: string, name: string): Promise<UserRow> {
  const known = await findPhoneCustomer(tx.db, phone);
  if (known) return known.name === null ? changeUser(tx, known.id, nameColumns(name)) : known;
  tx.emit({ roles: ['operator'] }, 'people:changed', {});
  return createUser(tx, { phone, name, role: 'customer' });
}
