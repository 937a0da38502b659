import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from 'kysely';

import type { BookingStatus, Role } from '#contract';

import type { OrSlot, Tables } from '../../database';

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

/** A customer sees her own bookings, and an operator every one that has been submitted. */
export function visibleTo(user: Viewer): Condition {
  return (eb) =>
    user.role === 'customer' ? eb('customerId', '=', user.id) : eb('submittedAt', 'is not', null);
}

export function hasStatus(status: OrSlot<BookingStatus>): Condition {
  return (eb) => eb('status', '=', status);
}
