import { addDays, completionGraceDays, lastWorkDay, type CalendarDate } from './calendar';
import type { ErrorCode } from './errors';
import type { Role } from './schemas/accounts';

export const bookingStatuses = [
  'draft',
  'submitted',
  'confirmed',
  'paid',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type BookingStatus = (typeof bookingStatuses)[number];

/** Those that lists show. A draft is in none. */
export const listedStatuses = bookingStatuses.filter((status) => status !== 'draft');

/** Submitted and not yet over. A booking holds its workers while it is in one of these. */
export const liveStatuses = ['submitted', 'confirmed', 'paid', 'in_progress'] as const;

export const paymentStatuses = ['pending', 'verified', 'rejected'] as const;
export type PaymentStatus = (typeof paymentStatuses)[number];

export const bookingActions = [
  'edit',
  'submit',
  'assignWorkers',
  'confirm',
  'uploadProof',
  'verifyPayment',
  'rejectPayment',
  'noteReceived',
  'reschedule',
  'start',
  'complete',
  'rate',
  'cancel',
  'setRefundAccount',
  'recordRefund',
] as const;
export type BookingAction = (typeof bookingActions)[number];

/** What a booking's own row says about where it stands. */
export interface BookingProgress {
  status: BookingStatus;
  startDate: CalendarDate;
  days: number;
  /** Today in the job's city. */
  today: CalendarDate;
  latestProof: PaymentStatus | null;
  isRated: boolean;
  isRefundDue: boolean;
  hasRefundAccount: boolean;
}

/** Everything the guards look at. */
export interface BookingFacts extends BookingProgress {
  crewSize: number;
  cancelledFrom: BookingStatus | null;
  isCustomerDeleted: boolean;
  hasBankAccount: boolean;
}

type Guard = readonly [holds: (facts: BookingFacts) => boolean, otherwise: ErrorCode];

interface Move {
  by: Role;
  from: readonly BookingStatus[];
  /** Left out where the status stays as it is. */
  to?: BookingStatus;
  guards?: readonly Guard[];
}

export function isPastCompletionGrace(booking: BookingProgress): boolean {
  return booking.today >= addDays(lastWorkDay(booking), completionGraceDays);
}

const hasCrew: Guard = [(b) => b.crewSize > 0, 'NO_WORKER_ASSIGNED'];
const hasBankAccount: Guard = [(b) => b.hasBankAccount, 'BANK_ACCOUNT_MISSING'];
const hasProof: Guard = [(b) => b.latestProof !== null, 'INVALID_STATE'];
const proofIsPending: Guard = [(b) => b.latestProof === 'pending', 'PROOF_DECIDED'];
const noProofIsPending: Guard = [(b) => b.latestProof !== 'pending', 'PROOF_PENDING'];
const startDateHasCome: Guard = [(b) => b.today >= b.startDate, 'TOO_EARLY_TO_START'];
const graceHasPassed: Guard = [isPastCompletionGrace, 'TOO_EARLY_TO_COMPLETE'];
const isUnrated: Guard = [(b) => !b.isRated, 'ALREADY_RATED'];
const refundIsDue: Guard = [(b) => b.isRefundDue, 'NO_REFUND_DUE'];
const mayBeRefunded: Guard = [(b) => b.isRefundDue || b.latestProof === 'pending', 'NO_REFUND_DUE'];
// A deleted customer can no longer give an account, so the money goes back to where it came from.
const refundHasSomewhereToGo: Guard = [
  (b) => b.hasRefundAccount || b.isCustomerDeleted,
  'REFUND_ACCOUNT_MISSING',
];
// The transfer may already have been on its way when the booking was cancelled.
const wasAwaitingPayment: Guard = [
  (b) => b.cancelledFrom === 'confirmed' && b.latestProof !== 'verified',
  'INVALID_STATE',
];

/** The booking process: who may do what, from which status, and where it leads. */
const movesOf: Record<BookingAction, readonly Move[]> = {
  edit: [{ by: 'customer', from: ['draft'] }],
  submit: [{ by: 'customer', from: ['draft'], to: 'submitted' }],
  assignWorkers: [{ by: 'operator', from: liveStatuses }],
  confirm: [
    { by: 'operator', from: ['submitted'], to: 'confirmed', guards: [hasCrew, hasBankAccount] },
  ],
  uploadProof: [
    { by: 'customer', from: ['confirmed'], guards: [noProofIsPending] },
    { by: 'customer', from: ['cancelled'], guards: [wasAwaitingPayment, noProofIsPending] },
  ],
  verifyPayment: [
    { by: 'operator', from: ['confirmed'], to: 'paid', guards: [proofIsPending] },
    { by: 'operator', from: ['cancelled'], guards: [proofIsPending] },
  ],
  rejectPayment: [{ by: 'operator', from: ['confirmed', 'cancelled'], guards: [proofIsPending] }],
  noteReceived: [
    {
      by: 'operator',
      from: ['confirmed', 'paid', 'in_progress', 'completed', 'cancelled'],
      guards: [hasProof],
    },
  ],
  reschedule: [{ by: 'operator', from: ['submitted', 'confirmed', 'paid'] }],
  start: [{ by: 'operator', from: ['paid'], to: 'in_progress', guards: [startDateHasCome] }],
  complete: [
    { by: 'customer', from: ['in_progress'], to: 'completed' },
    { by: 'operator', from: ['in_progress'], to: 'completed', guards: [graceHasPassed] },
  ],
  rate: [{ by: 'customer', from: ['completed'], guards: [isUnrated] }],
  cancel: [
    { by: 'customer', from: ['submitted', 'confirmed'], to: 'cancelled' },
    { by: 'operator', from: liveStatuses, to: 'cancelled' },
  ],
  setRefundAccount: [{ by: 'customer', from: ['cancelled'], guards: [mayBeRefunded] }],
  recordRefund: [
    { by: 'operator', from: ['cancelled'], guards: [refundIsDue, refundHasSomewhereToGo] },
  ],
};

export type Decision = { ok: true; to: BookingStatus } | { ok: false; code: ErrorCode };

export function decide(action: BookingAction, role: Role, facts: BookingFacts): Decision {
  const moves = movesOf[action].filter((move) => move.by === role);
  if (moves.length === 0) return { ok: false, code: 'FORBIDDEN' };

  const move = moves.find(({ from }) => from.includes(facts.status));
  if (!move) return { ok: false, code: 'INVALID_STATE' };

  const broken = move.guards?.find(([holds]) => !holds(facts));
  return broken ? { ok: false, code: broken[1] } : { ok: true, to: move.to ?? facts.status };
}

export function allowedActions(role: Role, facts: BookingFacts): BookingAction[] {
  return bookingActions.filter((action) => decide(action, role, facts).ok);
}

export function revealsWorkerPhones(status: BookingStatus): boolean {
  return status === 'paid' || status === 'in_progress' || status === 'completed';
}

/** Once work has started, the firm may keep part of the money when it cancels. */
export function mayLowerRefund(status: BookingStatus): boolean {
  return status === 'in_progress';
}

/** Whether these are the workers already assigned, in whatever order. */
export function isCrewOf(
  { assignedWorkerIds: crew }: { assignedWorkerIds: readonly string[] },
  workerIds: readonly string[],
): boolean {
  return crew.length === workerIds.length && workerIds.every((id) => crew.includes(id));
}
