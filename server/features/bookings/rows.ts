import {
  dateIn,
  deliveriesOf,
  shortfallOf,
  moneyOf,
  type BookingFacts,
  type BookingProgress,
  type Standing,
} from '#contract';

import type { Row } from '../../database';

export type BookingRow = Row<'bookings'>;
export type BookingChanges = Partial<BookingRow>;

/** What a list reads: nothing that grows with the size of the order. */
export const listColumns = [
  'id',
  'code',
  'status',
  'customerId',
  'customerName',
  'title',
  'jobs',
  'startDate',
  'endDate',
  'finishedOn',
  'labourSettledIdr',
  'changeBy',
  'description',
  'photoIds',
  'premiumPackageId',
  'consultationId',
  'planId',
  'addressId',
  'city',
  'timeZone',
  'laborIdr',
  'materialsIdr',
  'premiumIdr',
  'serviceFeeIdr',
  'totalIdr',
  'rating',
  'dailyReports',
  'reportedOn',
  'openProblemCount',
  'revisitOf',
  'cancelReason',
  'latestProof',
  'depositIdr',
  'chargedIdr',
  'creditedIdr',
  'receivedIdr',
  'refundedIdr',
  'refundAccount',
  'createdAt',
  'submittedAt',
  'updatedAt',
] as const;
export type ListRow = Pick<BookingRow, (typeof listColumns)[number]>;

type Stored<Value> = Value extends object ? string : Value;
export type StoredRow<Fields> = { [Key in keyof Fields]: Stored<Fields[Key]> };

/** The same fields as they are written, with JSON as text. */
export function stored<Fields extends BookingChanges>(fields: Fields): StoredRow<Fields> {
  const row: Record<string, unknown> = { ...fields };
  for (const key in row) {
    const value = row[key];
    if (typeof value === 'object' && value !== null) row[key] = JSON.stringify(value);
  }
  return row as StoredRow<Fields>;
}

export function hasUnsettledMoney(booking: ListRow): boolean {
  return booking.latestProof === 'pending' || moneyOf(booking).refundDueIdr > 0;
}

/** A cancellation settles labour by what the firm keeps, so it leaves none. */
export function labourShortIdr({ status, jobs, labourSettledIdr }: ListRow): number {
  if (status !== 'in_progress' && status !== 'completed') return 0;
  return Math.max(0, shortfallOf(jobs, status === 'completed').amountIdr - labourSettledIdr);
}

export function standingOf(booking: ListRow): Standing {
  return {
    status: booking.status,
    startDate: booking.startDate,
    endDate: booking.endDate,
    jobs: booking.jobs,
    labourShortIdr: labourShortIdr(booking),
    changeBy: booking.changeBy,
    money: moneyOf(booking),
    latestProof: booking.latestProof,
    isRated: booking.rating !== null,
    hasRefundAccount: booking.refundAccount !== null,
    isCustomerDeleted: booking.customerId === null,
    isRevisit: booking.revisitOf !== null,
    hasOpenProblem: booking.openProblemCount > 0,
    dailyReports: booking.dailyReports ? { reportedOn: booking.reportedOn } : undefined,
  };
}

export function progressOf(booking: ListRow, now: number): BookingProgress {
  return Object.assign(standingOf(booking), { today: dateIn(booking.timeZone, now) });
}

export function factsOf(booking: BookingRow, now: number, hasBankAccount: boolean): BookingFacts {
  const { cancelledFrom } = booking;
  const progress = progressOf(booking, now);
  const hasDeliveries = deliveriesOf(booking, progress.today).length > 0;
  return Object.assign(progress, { cancelledFrom, hasBankAccount, hasDeliveries });
}
