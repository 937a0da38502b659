import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from 'kysely';

import type { BookingStatus, Role } from '#contract';

import type { OrSlot, Tables } from '../../database';
import type { TaskRange } from './tasks';

export type Condition = (
  eb: ExpressionBuilder<Tables, 'bookings'>,
) => ExpressionWrapper<Tables, 'bookings', SqlBool>;

export interface Viewer {
  role: Role;
  id: OrSlot<string>;
}

export const always: Condition = (eb) => eb.and([]);

export function allOf(...conditions: Condition[]): Condition {
  return (eb) => eb.and(conditions.filter((each) => each !== always).map((each) => each(eb)));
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

export function hasStatus(status: BookingStatus): Condition {
  return (eb) => eb('status', '=', status);
}

export function inRange({ kind, dueAfter, dueBy }: TaskRange): Condition {
  return (eb) => eb.and([eb('taskKind', '=', kind), eb.between('taskDueAt', dueAfter + 1, dueBy)]);
}
