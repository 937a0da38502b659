import { randomUUID } from 'node:crypto';

import { foldText, type Language, type Role, type User } from '#contract';

import { notFound } from '../../basics/refusal';
import { toInstant } from '../../basics/time';
import type { Row } from '../../database';
import type { Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { forgetCodes } from './codes';
import type { OperatorNotice } from './noticeTexts';
import { signOutEverywhere } from './sessions';

export type UserRow = Row<'users'>;

/** What other features do when an account changes. Each runs inside that change's transaction. */
export interface AccountHooks {
  /** Whether a customer has anything that becoming staff would strand. */
  hasRecords(tx: Tx, userId: string): Promise<boolean>;
  /** Her name or her number changes. */
  onRenamed(tx: Tx, user: Pick<UserRow, 'id' | 'name' | 'phone'>): Promise<void>;
  /** Cancels her unpaid orders without a notice to staff, and gives how many there were. */
  onBlocked(tx: Tx, operator: Caller, customerId: string): Promise<number>;
  tellOperators(tx: Tx, texts: OperatorNotice, aboutUserId: string): Promise<void>;
  /** Also when her role changes, since she leaves the old one. */
  onStaffDeactivated(tx: Tx, userId: string): Promise<void>;
}

export function nameColumns(name: string | null): Pick<UserRow, 'name' | 'foldedName'> {
  return { name, foldedName: foldText(name ?? '') };
}

export function createUser(
  tx: Tx,
  person: { phone: string; role: Role; name?: string; language?: Language; appointmentId?: string },
): Promise<UserRow> {
  return tx.db
    .insertInto('users')
    .values({
      id: randomUUID(),
      phone: person.phone,
      role: person.role,
      ...nameColumns(person.name ?? null),
      language: person.language ?? 'id',
      notificationsEnabled: true,
      active: true,
      appointmentId: person.appointmentId,
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function lockUserByPhone(tx: Tx, phone: string): Promise<UserRow | undefined> {
  return tx.db
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .forUpdate()
    .executeTakeFirst();
}

/** Changes a user's row, and tells every process and open screen that shows it. */
export function changeUser(tx: Tx, userId: string, changes: Partial<UserRow>): Promise<UserRow> {
  tx.afterCommit(() => tx.signals.send('userChanged', { userId, endedSessionIds: [] }));
  tx.emit({ userIds: [userId] }, 'profile:changed', {});
  tx.emit({ roles: ['operator'] }, 'people:changed', {});
  return tx.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
}

/** Removes the user with their sessions, addresses and codes. The number is then a new one. */
export async function eraseAccount(tx: Tx, userId: string): Promise<void> {
  const user = await tx.db
    .selectFrom('users')
    .select('phone')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) return;
  // Before her row goes, as in signing in.
  await forgetCodes(tx, user.phone);
  await signOutEverywhere(tx, userId);
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
  tx.emit({ roles: ['operator'] }, 'people:changed', {});
}

export function presentUser(row: UserRow, pushToken: string | null): User {
  const { id, phone, name, role, language, notificationsEnabled, isBlocked } = row;
  const createdAt = toInstant(row.createdAt);
  return { id, phone, name, role, createdAt, language, notificationsEnabled, pushToken, isBlocked };
}
