import type { ExpressionBuilder, ExpressionWrapper, SelectQueryBuilder, SqlBool } from 'kysely';

import type { BookingStatus, Role } from '#contract';

import type { Database, OrSlot, Row, Tables } from '../../database';

export type Condition = (
  eb: ExpressionBuilder<Tables, 'bookings'>,
) => ExpressionWrapper<Tables, 'bookings', SqlBool>;

export interface Viewer {
  role: Role;
  id: OrSlot<string>;
}

/** Hidden from the query planner, which then keeps to the index that is meant to lead. */
export function unindexed(condition: Condition): Condition {
  return (eb) => eb.fn<SqlBool>('coalesce', [condition(eb), eb.lit(false)]);
}

/** A customer sees her own bookings, and an operator her own drafts and all that were submitted. */
export function visibleTo(user: Viewer): Condition {
  return (eb) =>
    user.role === 'customer'
      ? eb('customerId', '=', user.id)
      : eb.or([eb('submittedAt', 'is not', null), eb('draftedBy', '=', user.id)]);
}

/** The whole row, if this user may see it. */
export function bookingFor(
  db: Database,
  { user, id }: { user: Viewer; id: string },
): SelectQueryBuilder<Tables, 'bookings', Row<'bookings'>> {
  return db.selectFrom('bookings').selectAll().where('id', '=', id).where(visibleTo(user));
}

export function hasStatus(status: OrSlot<BookingStatus>): Condition {
  return (eb) => eb('status', '=', status);
}
