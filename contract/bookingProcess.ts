import { completableFrom, type CalendarDate } from './calendar';
import { deliveredIdr, type OrderWithMaterials } from './deliveries';
import type { ErrorCode } from './errors';
import type { Job, JobState } from './jobs';
import { moneyOf, netChargeIdr, type Account, type Money } from './money';
import type { Role } from './schemas/accounts';
import { firstOf } from './workCalendar';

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

export function isLive(status: BookingStatus): boolean {
  return liveStatuses.some((live) => live === status);
}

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
  'finishJob',
  'extendJob',
  'settleDays',
  'markAbsent',
  'markPresent',
  'restaffDays',
  'explainLabour',
  'setDeliveryDate',
  'markDelivered',
  'undoDelivered',
  'proposeChange',
  'acceptChange',
  'declineChange',
  'withdrawChange',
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
  jobs: readonly Job[];
  money: Money;
  /** Labour that never came, and is neither credited nor explained. */
  labourShortIdr: number;
  /** Who proposed the change that is waiting, if one is. */
  changeBy: Role | null;
  /** What became of the latest payment: `rejected` only if none of it arrived. */
  latestProof: PaymentStatus | null;
  isRated: boolean;
  hasRefundAccount: boolean;
  isCustomerDeleted: boolean;
  /** A free return to mend another order's work. */
  isRevisit?: boolean;
  hasOpenProblem?: boolean;
  /** Where the package promises daily reports: the day of the latest, or null before the first. */
  dailyReports?: { reportedOn: CalendarDate | null };
}

export interface BookingProgress extends Standing {
  /** Today in the job's city. */
  today: CalendarDate;
}

/** Everything the guards look at. */
export interface BookingFacts extends BookingProgress {
  cancelledFrom: BookingStatus | null;
  hasBankAccount: boolean;
  hasDeliveries?: boolean;
}

type Guard = readonly [holds: (facts: BookingFacts, job?: Job) => boolean, otherwise: ErrorCode];

interface Move {
  by: Role;
  from: readonly BookingStatus[];
  /** Left out where the status stays as it is, or follows the money: see `settledStatus`. */
  to?: BookingStatus;
  /** For a step that is about one job: the states that the job may be in. */
  job?: readonly JobState[];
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
const startDateHasCome: Guard = [
  (b, job) => b.today >= firstOf(job?.workDays ?? [b.startDate]),
  'TOO_EARLY_TO_START',
];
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

const isNoRevisit: Guard = [(b) => !b.isRevisit, 'INVALID_STATE'];
const labourIsShort: Guard = [(b) => b.labourShortIdr > 0, 'INVALID_STATE'];
const hasUnsettledDays: Guard = [(_, job) => job?.unsettledDays !== undefined, 'INVALID_STATE'];
const hasDeliveries: Guard = [(b) => b.hasDeliveries === true, 'DELIVERY_CHANGED'];
const noChangeWaits: Guard = [(b) => b.changeBy === null, 'CHANGE_PENDING'];
const aChangeWaits: Guard = [(b) => b.changeBy !== null, 'CHANGE_OVERTAKEN'];
const sheProposedIt: Guard = [(b) => b.changeBy === 'customer', 'FORBIDDEN'];
const staffProposedIt: Guard = [(b) => b.changeBy !== 'customer', 'FORBIDDEN'];

/** A step on the change that waits: for the customer under one guard, and for the firm under the other. */
function changeMoves(byCustomer: Guard, byOperator: Guard): Move[] {
  return [
    { by: 'customer', from: liveStatuses, guards: [aChangeWaits, byCustomer] },
    { by: 'operator', from: liveStatuses, guards: [aChangeWaits, byOperator] },
  ];
}

/** An operator answers what she asks for, and records what she answers by phone. */
const answerMoves = changeMoves(staffProposedIt, aChangeWaits);

const parties = ['customer', 'operator'] as const;

const sinceConfirmation = ['confirmed', 'paid', 'in_progress', 'completed', 'cancelled'] as const;

/** Money moves whatever the work's status: people pay late, twice, and after cancelling. */
function moneyMove(by: Role, ...guards: Guard[]): Move {
  return { by, from: sinceConfirmation, guards };
}

/** Days are put right for pay, which can come after the order is over. */
const attendanceMove: Move = {
  by: 'operator',
  from: ['in_progress', 'completed', 'cancelled'],
  job: ['started', 'finished'],
};

/** The booking process: who may do what, from which status, and where it leads. */
const movesOf: Record<BookingAction, readonly Move[]> = {
  edit: parties.map((by) => ({ by, from: ['draft'] })),
  submit: parties.map((by) => ({ by, from: ['draft'], to: 'submitted' })),
  assignWorkers: [{ by: 'operator', from: liveStatuses, job: ['planned', 'started'] }],
  confirm: [{ by: 'operator', from: ['submitted'], to: 'confirmed', guards: [hasBankAccount] }],
  reschedule: [
    { by: 'operator', from: liveStatuses, job: ['planned'] },
    { by: 'customer', from: ['submitted'] },
    { by: 'customer', from: ['confirmed'], guards: [startHasPassed] },
  ],
  start: [
    {
      by: 'operator',
      from: ['paid', 'in_progress'],
      to: 'in_progress',
      job: ['planned'],
      guards: [startDateHasCome],
    },
  ],
  finishJob: [{ by: 'operator', from: ['in_progress'], job: ['started'] }],
  extendJob: [
    { by: 'operator', from: ['confirmed', 'paid', 'in_progress'], job: ['planned', 'started'] },
  ],
  settleDays: [{ ...attendanceMove, guards: [hasUnsettledDays] }],
  markAbsent: [attendanceMove],
  markPresent: [attendanceMove],
  // Taken by marking a worker's time off, or taking it back.
  restaffDays: [{ by: 'operator', from: liveStatuses, job: ['planned', 'started'] }],
  explainLabour: [{ by: 'operator', from: ['in_progress', 'completed'], guards: [labourIsShort] }],
  complete: [
    { by: 'customer', from: ['in_progress'], to: 'completed' },
    { by: 'operator', from: ['in_progress'], to: 'completed', guards: [graceHasPassed] },
  ],
  rate: [{ by: 'customer', from: ['completed'], guards: [isUnrated] }],
  cancel: [
    { by: 'customer', from: ['submitted', 'confirmed'], to: 'cancelled' },
    { by: 'operator', from: liveStatuses, to: 'cancelled' },
  ],

  setDeliveryDate: [
    { by: 'operator', from: ['confirmed', 'paid', 'in_progress'], guards: [hasDeliveries] },
  ],
  markDelivered: [{ by: 'operator', from: ['paid', 'in_progress'], guards: [hasDeliveries] }],
  undoDelivered: [
    { by: 'operator', from: ['confirmed', 'paid', 'in_progress'], guards: [hasDeliveries] },
  ],

  // A consultant proposes one by revising the order's plan.
  proposeChange: (['customer', 'operator', 'consultant'] as const).map((by) => ({
    by,
    from: liveStatuses,
    guards: [isNoRevisit, noChangeWaits],
  })),
  acceptChange: answerMoves,
  declineChange: answerMoves,
  withdrawChange: [
    ...changeMoves(sheProposedIt, staffProposedIt),
    {
      by: 'consultant',
      from: liveStatuses,
      guards: [[(b) => b.changeBy === 'consultant', 'FORBIDDEN']],
    },
  ],

  uploadProof: [moneyMove('customer', isNoRevisit, wasConfirmed, noProofIsPending)],
  verifyPayment: [moneyMove('operator', proofIsPending)],
  rejectPayment: [moneyMove('operator', proofIsPending)],
  noteReceived: [moneyMove('operator', hasProof)],
  recordPayment: [moneyMove('operator', isNoRevisit, wasConfirmed)],
  credit: [moneyMove('operator', costsSomething)],
  correctEntry: [moneyMove('operator', hasCreditOrRefund)],
  setRefundAccount: [moneyMove('customer', mayBeRefunded), moneyMove('operator', mayBeRefunded)],
  recordRefund: [moneyMove('operator', refundIsDue, refundHasSomewhereToGo)],
};

/** Between confirmation and the start, `paid` means that what is due before work is covered. What a change added after that is due too, but never holds up the start. */
export function settledStatus(account: Account & { addedWhenPaidIdr: number }): BookingStatus {
  if (account.status !== 'confirmed' && account.status !== 'paid') return account.status;
  return moneyOf(account).dueNowIdr > account.addedWhenPaidIdr ? 'confirmed' : 'paid';
}

export type Decision = { ok: true; to: BookingStatus } | { ok: false; code: ErrorCode };

/** For a step about one job, `jobs` are those that it could be about. It is allowed if it is for any. */
export function decide(
  action: BookingAction,
  role: Role,
  facts: BookingFacts,
  jobs = facts.jobs,
): Decision {
  const moves = movesOf[action].filter((move) => move.by === role);
  if (moves.length === 0) return { ok: false, code: 'FORBIDDEN' };

  const move = moves.find(({ from }) => from.includes(facts.status));
  const subjects = move?.job ? jobs.filter(({ state }) => move.job?.includes(state)) : [undefined];
  if (!move || subjects.length === 0) return { ok: false, code: 'INVALID_STATE' };

  const broken = subjects.map((job) => move.guards?.find(([holds]) => !holds(facts, job)));
  const code = broken.includes(undefined) ? undefined : broken[0]?.[1];
  return code ? { ok: false, code } : { ok: true, to: move.to ?? facts.status };
}

export function allowedActions(role: Role, facts: BookingFacts): BookingAction[] {
  return bookingActions.filter((action) => decide(action, role, facts).ok);
}

export function allowedOnJob(role: Role, facts: BookingFacts, job: Job): BookingAction[] {
  return bookingActions.filter(
    (action) =>
      movesOf[action].some((move) => move.by === role && move.job) &&
      decide(action, role, facts, [job]).ok,
  );
}

export function revealsWorkerPhones(status: BookingStatus): boolean {
  return status === 'paid' || status === 'in_progress' || status === 'completed';
}

/** The most that the firm may keep if it cancels now: before the start, only for what was delivered. */
export function keepableIdr(order: Account & OrderWithMaterials): number {
  if (order.status === 'in_progress') return netChargeIdr(order);
  const isAhead = order.status === 'confirmed' || order.status === 'paid';
  return isAhead ? Math.min(deliveredIdr(order), netChargeIdr(order)) : 0;
}
