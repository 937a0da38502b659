import { v7 as orderedId } from 'uuid';

import type { AccountChange } from '#contract';

import { toInstant } from '../../basics/time';
import type { Services } from '../../services';
import type { Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import type { UserRow } from './users';

/** Keeps the operator's name as it is now. */
export async function recordChange(
  tx: Tx,
  kind: AccountChange['kind'],
  { id: userId, phone }: Pick<UserRow, 'id' | 'phone'>,
  by: Caller,
): Promise<void> {
  const operatorName = by.id === userId ? null : nameOf(by);
  await tx.db
    .insertInto('accountChanges')
    .values({ id: orderedId(), userId, kind, operatorName, phone, at: tx.now })
    .execute();
}

/** The latest first. */
export async function readChanges({ db }: Services, userId: string): Promise<AccountChange[]> {
  const rows = await db
    .selectFrom('accountChanges')
    .select(['kind', 'operatorName', 'phone', 'at'])
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, at: toInstant(row.at) }));
}

export function nameOf({ name, phone }: Pick<UserRow, 'name' | 'phone'>): string {
  return name ?? phone;
}
