import {
  limits,
  listedStatuses,
  operatorTasks,
  type BookingStatus,
  type OperatorTask,
} from '#contract';

import type { BookingFilter } from '../../../store/queries/bookings';
import type { Format } from '../../../utils/format';

export type BoardView = 'needsAction' | 'all';

/** A whole view, or one task of "Needs action", or one status of "All", or its refunds with no account. */
export type BoardFilter =
  BoardView | OperatorTask | 'awaitingAccount' | Exclude<BookingStatus, 'draft'>;

interface Reading {
  filter: BoardFilter;
  view: BoardView;
  query: BookingFilter;
}

/** Reads the filter in the URL, where anything may have been typed. */
export function readFilter(param: string | undefined): Reading {
  const status = listedStatuses.find((known) => known === param);
  if (status) return { filter: status, view: 'all', query: { status } };
  if (param === 'all') return { filter: 'all', view: 'all', query: {} };
  if (param === 'awaitingAccount') return { filter: param, view: 'all', query: { view: param } };
  const task = operatorTasks.find((known) => known === param);
  const view = 'needsAction';
  return { filter: task ?? view, view, query: { view, task } };
}

export function cappedCount(count: number, format: Format): string {
  const cap = limits.countedBookings;
  return count < cap ? format.quantity(count) : `${format.quantity(cap)}+`;
}
