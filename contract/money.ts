import type { BookingStatus } from './bookingProcess';
import { divideHalfUp } from './pricing';

export const entryKinds = ['charge', 'credit', 'receipt', 'refund'] as const;
export type EntryKind = (typeof entryKinds)[number];

export const paymentMethods = ['transfer', 'cash'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

/** An order's ledger, summed by kind. */
export interface Sums {
  chargedIdr: number;
  creditedIdr: number;
  receivedIdr: number;
  refundedIdr: number;
}

export const noSums: Sums = { chargedIdr: 0, creditedIdr: 0, receivedIdr: 0, refundedIdr: 0 };

const sumOf: Record<EntryKind, keyof Sums> = {
  charge: 'chargedIdr',
  credit: 'creditedIdr',
  receipt: 'receivedIdr',
  refund: 'refundedIdr',
};

export function withEntries(
  { chargedIdr, creditedIdr, receivedIdr, refundedIdr }: Sums,
  entries: readonly { kind: EntryKind; amountIdr: number }[],
): Sums {
  const sums = { chargedIdr, creditedIdr, receivedIdr, refundedIdr };
  for (const { kind, amountIdr } of entries) sums[sumOf[kind]] += amountIdr;
  return sums;
}

/** Who owes what. At most one side owes anything. */
export interface Dues {
  /** Never clamped: above zero she owes, below zero the firm does. */
  balanceIdr: number;
  dueNowIdr: number;
  /** Falls due when the work is finished. */
  dueLaterIdr: number;
  refundDueIdr: number;
}

export interface Money extends Sums, Dues {
  /** What is due before work starts. Null where that is everything. */
  depositIdr: number | null;
}

export interface Account extends Sums {
  status: BookingStatus;
  totalIdr: number;
  depositIdr: number | null;
  /** The day on which the last job was finished, or the order completed. */
  finishedOn: string | null;
}

export function moneyOf(account: Account): Money {
  const { status, depositIdr, chargedIdr, creditedIdr, receivedIdr, refundedIdr } = account;
  const isOver = account.finishedOn !== null || status === 'cancelled';
  const deferredIdr =
    isOver || depositIdr === null ? 0 : Math.max(0, account.totalIdr - depositIdr);
  const dues = duesOf(chargedIdr - creditedIdr - receivedIdr + refundedIdr, deferredIdr);
  return { chargedIdr, creditedIdr, receivedIdr, refundedIdr, depositIdr, ...dues };
}

function duesOf(balanceIdr: number, deferredIdr: number): Dues {
  const owedIdr = Math.max(0, balanceIdr);
  const dueLaterIdr = Math.min(owedIdr, deferredIdr);
  const refundDueIdr = Math.max(0, -balanceIdr);
  return { balanceIdr, dueNowIdr: owedIdr - dueLaterIdr, dueLaterIdr, refundDueIdr };
}

/** What would be due once this much more had arrived, or been credited. */
export function afterReceiving({ balanceIdr, dueLaterIdr }: Dues, amountIdr: number): Dues {
  return duesOf(balanceIdr - amountIdr, dueLaterIdr);
}

/** What would be due if the order were cancelled, and the firm kept this much for work done. */
export function afterCancelling({ receivedIdr, refundedIdr }: Sums, keptIdr: number): Dues {
  return duesOf(keptIdr - receivedIdr + refundedIdr, 0);
}

/** What the order costs her after credits, which is the most that can still be credited. */
export function netChargeIdr({ chargedIdr, creditedIdr }: Sums): number {
  return chargedIdr - creditedIdr;
}

/** The transfer that she is asked for next. */
export function nextTransferIdr({ dueNowIdr, dueLaterIdr }: Dues): number {
  return dueNowIdr || dueLaterIdr;
}

export interface DepositRule {
  percent: number;
  fromIdr: number;
}

export interface DepositTerms {
  depositPercent: number | null;
  depositIdr: number | null;
}

const depositStepIdr = 1_000;

export function depositTermsOf(totalIdr: number, rule: DepositRule | null): DepositTerms {
  const none = { depositPercent: null, depositIdr: null };
  if (!rule || totalIdr < rule.fromIdr) return none;
  // In two parts, because the largest total times a percentage would pass 2^53.
  const perStep = depositStepIdr * 100;
  const rest = totalIdr % perStep;
  const steps =
    ((totalIdr - rest) / perStep) * rule.percent + divideHalfUp(rest * rule.percent, perStep);
  const depositIdr = steps * depositStepIdr;
  return depositIdr > 0 && depositIdr < totalIdr
    ? { depositPercent: rule.percent, depositIdr }
    : none;
}
