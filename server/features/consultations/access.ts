import type { Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool } from 'kysely';

import { notFound, Refusal } from '../../basics/refusal';
import type { OrSlot, Row, Tables } from '../../database';
import type { Services } from '../../services';
import type { Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';

export type ConsultationRow = Row<'consultations'>;

/** Only its customer and its present consultant can read or write a chat. */
export function isParty(
  userId: OrSlot<string>,
): (eb: ExpressionBuilder<Tables, 'consultations'>) => Expression<SqlBool> {
  return (eb) => eb('customerId', '=', userId).or('consultantId', '=', userId);
}

function selectOwn(
  { db }: Services,
  user: Caller,
  id: string,
): SelectQueryBuilder<Tables, 'consultations', ConsultationRow> {
  return db.selectFrom('consultations').selectAll().where('id', '=', id).where(isParty(user.id));
}

export function findOwn(services: Services, user: Caller, id: string): Promise<ConsultationRow> {
  return selectOwn(services, user, id).executeTakeFirstOrThrow(notFound);
}

/** Every write to a chat holds its row, which is what puts messages and claims in one order. */
export function lockOwn(tx: Tx, user: Caller, id: string): Promise<ConsultationRow> {
  return selectOwn(tx, user, id).forUpdate().executeTakeFirstOrThrow(notFound);
}

export function refuseIfClosed({ status }: ConsultationRow): void {
  if (status === 'closed') throw new Refusal('CONSULTATION_CLOSED');
}

export function unreadColumn(user: Pick<Caller, 'role'>): 'customerUnread' | 'consultantUnread' {
  return user.role === 'customer' ? 'customerUnread' : 'consultantUnread';
}

/** Tells its parties, and every consultant while it is in the queue. */
export function announceChange(
  tx: Tx,
  { id, status, customerId, consultantId }: ConsultationRow,
): void {
  const roles = status === 'open' ? (['consultant'] as const) : [];
  tx.emit({ userIds: [customerId, consultantId], roles }, 'consultation:changed', { id });
}
