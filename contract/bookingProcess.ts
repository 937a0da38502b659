import { completableFrom, type CalendarDate } from './calendar';
import type { ErrorCode } from './errors';
import { moneyOf, netChargeIdr, type Account, type Money } from './money';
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
  'recordPayment',
  'credit',
  'correctEntry',
  'reschedule',
  'start',
  'complete',
  'rate',
  'cancel',
  'setRefundAccount',
  'recordRefund',
] as const;
export type BookingAction = (typeof bookingActions)[number];

/** What a booking's own row says about where it stands, on any day. */
export interface Standing {
  status: BookingStatus;
  startDate: CalendarDate;
  endDate: CalendarDate;
  money: Money;
  /** What became of the latest payment: `rejected` only if none of it arrived. */
  latestProof: PaymentStatus | null;
  isRated: boolean;
  hasRefundAccount: boolean;
  isCustomerDeleted: boolean;
}

export interface BookingProgress extends Standing {
  /** Today in the job's city. */
  today: CalendarDate;
}

/** Everything the guards look at. */
export interface BookingFacts extends BookingProgress {
  cancelledFrom: BookingStatus | null;
  hasBankAccount: boolean;
}

type Guard = readonly [holds: (facts: BookingFacts) => boolean, otherwise: ErrorCode];

interface Move {
  by: Role;
  from: readonly BookingStatus[];
  /** Left out where the status stays as it is, or follows the money: see `settledStatus`. */
  to?: BookingStatus;
  guards?: readonly Guard[];
}

/** A deleted customer can no longer give an account, so the money goes back to where it came from. */
export function canBeRefunded({ hasRefundAccount, isCustomerDeleted }: Standing): boolean {
  return hasRefundAccount || isCustomerDeleted;
}

const hasBankAccount: Guard = [(b) => b.hasBankAccount, 'BANK_ACCOUNT_MISSING'];
const hasProof: Guard = [(b) => b.latestProof !== null, 'INVALID_STATE'];
const proofIsPending: Guard = [(b) => b.latestProof === 'pending', 'PROOF_DECIDED'];
const noProofIsPending: Guard = [(b) => b.latestProof !== 'pending', 'PROOF_PENDING'];
const startDateHasCome: Guard = [(b) => b.today >= b.startDate, 'TOO_EARLY_TO_START'];
const startHasPassed: Guard = [(b) => b.today > b.startDate, 'INVALID_STATE'];
const graceHasPassed: Guard = [
  (b) => b.today >= completableFrom(b.endDate),
  'TOO_EARLY_TO_COMPLETE',
];
const isUnrated: Guard = [(b) => !b.isRated, 'ALREADY_RATED'];
const wasConfirmed: Guard = [(b) => b.cancelledFrom !== 'submitted', 'INVALID_STATE'];
const costsSomething: Guard = [(b) => netChargeIdr(b.money) > 0, 'INVALID_STATE'];
const hasCreditOrRefund: Guard = [
  ({ money, status }) => money.refundedIdr > 0 || (money.creditedIdr > 0 && status !== 'cancelled'),
  'INVALID_STATE',
];
const refundIsDue: Guard = [(b) => b.money.refundDueIdr > 0, 'NO_REFUND_DUE'];
const mayBeRefunded: Guard = [
  (b) => b.money.refundDueIdr > 0 || (b.status === 'cancelled' && b.latestProof === 'pending'),
  'NO_REFUND_DUE',
];
const refundHasSomewhereToGo: Guard = [canBeRefunded, 'REFUND_ACCOUNT_MISSING'];

const sinceConfirmation = ['confirmed', 'paid', 'in_progress', 'completed', 'cancelled'] as const;

/** Money moves whatever the work's status: people pay late, twice, and after cancelling. */
function moneyMove(by: Role, ...guards: Guard[]): Move {
  return { by, from: sinceConfirmation, guards };
}

/** The booking process: who may do what, from which status, and where it leads. */
const movesOf: Record<BookingAction, readonly Move[]> = {
  edit: [{ by: 'customer', from: ['draft'] }],
  submit: [{ by: 'customer', from: ['draft'], to: 'submitted' }],
  assignWorkers: [{ by: 'operator', from: liveStatuses }],
  confirm: [{ by: 'operator', from: ['submitted'], to: 'confirmed', guards: [hasBankAccount] }],
  reschedule: [
    { by: 'operator', from: ['submitted', 'confirmed', 'paid'] },
    { by: 'customer', from: ['confirmed'], guards: [startHasPassed] },
  ],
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

  uploadProof: [moneyMove('customer', wasConfirmed, noProofIsPending)],
  verifyPayment: [moneyMove('operator', proofIsPending)],
  rejectPayment: [moneyMove('operator', proofIsPending)],
  noteReceived: [moneyMove('operator', hasProof)],
  recordPayment: [moneyMove('operator', wasConfirmed)],
  credit: [moneyMove('operator', costsSomething)],
  correctEntry: [moneyMove('operator', hasCreditOrRefund)],
  setRefundAccount: [moneyMove('customer', mayBeRefunded), moneyMove('operator', mayBeRefunded)],
  recordRefund: [moneyMove('operator', refundIsDue, refundHasSomewhereToGo)],
};

/** Between confirmation and the start, `paid` means that what is due before work is covered. */
export function settledStatus(account: Account): BookingStatus {
  if (account.status !== 'confirmed' && account.status !== 'paid') return account.status;
  return moneyOf(account).dueNowIdr > 0 ? 'confirmed' : 'paid';
}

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

/** The most that the firm may keep for work done, if it cancels now. */
export function keepableIdr(account: Account): number {
  return account.status === 'in_progress' ? netChargeIdr(account) : 0;
}

/** Whether these are the workers already assigned, in whatever order. */
export function isCrewOf(
  { assignedWorkerIds: crew }: { assignedWorkerIds: readonly string[] },
  workerIds: readonly string[],
): boolean {
  return crew.length === workerIds.length && workerIds.every((id) => crew.includes(id));
}
