/** How the firm shows its work and stands behind it: reports, problems and the warranty. */
import type { BookingStatus, Standing } from './bookingProcess';
import { addDays, type CalendarDate } from './calendar';
import type { ErrorCode } from './errors';
import type { Role } from './schemas/accounts';

/** None of these raises the order's version. */
export const aftercareActions = [
  'postReport',
  'reportProblem',
  'resolveProblem',
  'reopenProblem',
] as const;
export type AftercareAction = (typeof aftercareActions)[number];

export const problemStatuses = ['open', 'resolved'] as const;
export type ProblemStatus = (typeof problemStatuses)[number];

interface Move {
  by: readonly Role[];
  /** The problem's status, for a step on one that exists. */
  from?: ProblemStatus;
  /** The order's status. Left out, any once work has begun. */
  during?: readonly BookingStatus[];
}

const moves: Record<AftercareAction, Move> = {
  postReport: { by: ['operator'], during: ['in_progress', 'completed'] },
  // An operator records one that she phones in.
  reportProblem: { by: ['customer', 'operator'] },
  resolveProblem: { by: ['operator'], from: 'open' },
  reopenProblem: { by: ['customer'], from: 'resolved' },
};

type Order = Pick<Standing, 'status' | 'jobs' | 'isCustomerDeleted'>;

/** Null where the step is allowed. Nothing is added after a deletion, since nothing would erase it. */
export function aftercareRefusal(
  action: AftercareAction,
  role: Role,
  { status, jobs, isCustomerDeleted }: Order,
  problem?: ProblemStatus,
): ErrorCode | null {
  const { by, from, during = [status] } = moves[action];
  if (!by.includes(role)) return 'FORBIDDEN';
  const hasBegun = jobs.some(({ state }) => state !== 'planned');
  const fits = hasBegun && !isCustomerDeleted && during.includes(status) && from === problem;
  return fits ? null : 'INVALID_STATE';
}

/** The steps on the order itself or, given its status, on one problem. */
export function allowedAftercare(
  role: Role,
  order: Order,
  problem?: ProblemStatus,
): AftercareAction[] {
  return aftercareActions.filter((action) => !aftercareRefusal(action, role, order, problem));
}

/** A rating that opens a problem. */
export function isLowRating(rating: number): boolean {
  return rating <= 2;
}

export interface Warranty {
  /** Zero where there is none. */
  warrantyDays: number;
  /** Its last day. Null until the order is completed. */
  warrantyUntil: CalendarDate | null;
}

/** A revisit brings the date of the order that it mends, and does not start the warranty again. */
export function warrantyEnd(
  { warrantyDays, warrantyUntil }: Warranty,
  completedOn: CalendarDate,
): CalendarDate | null {
  return warrantyUntil ?? (warrantyDays > 0 ? addDays(completedOn, warrantyDays) : null);
}

/** It also covers the work while that is under way, unless the order is then cancelled. */
export function isUnderWarranty(
  { status, warrantyDays, warrantyUntil }: Warranty & { status: BookingStatus },
  day: CalendarDate,
): boolean {
  return warrantyUntil ? day <= warrantyUntil : warrantyDays > 0 && status !== 'cancelled';
}
