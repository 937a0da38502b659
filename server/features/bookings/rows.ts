import { dateIn, type BookingFacts, type BookingProgress } from '#contract';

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
  'tradeId',
  'trade',
  'workerCount',
  'days',
  'startDate',
  'description',
  'photoIds',
  'premiumPackageId',
  'consultationId',
  'addressId',
  'city',
  'timeZone',
  'laborIdr',
  'materialsIdr',
  'premiumIdr',
  'serviceFeeIdr',
  'totalIdr',
  'assignedWorkerIds',
  'rating',
  'cancelReason',
  'latestProof',
  'receivedIdr',
  'retainedIdr',
  'refundedIdr',
  'refundAccount',
  'taskDueAt',
  'createdAt',
  'submittedAt',
  'updatedAt',
] as const;
export type ListRow = Pick<BookingRow, (typeof listColumns)[number]>;

type Stored<Value> = Value extends object ? string : Value;
export type StoredRow<Fields> = { [Key in keyof Fields]: Stored<Fields[Key]> };

/** The same fields as they are written, with JSON as text. */
export function stored<Fields extends BookingChanges>(fields: Fields): StoredRow<Fields> {
  const entries = Object.entries(fields).map(([key, value]) => [
    key,
    typeof value === 'object' && value !== null ? JSON.stringify(value) : value,
  ]);
  return Object.fromEntries(entries) as StoredRow<Fields>;
}

/** Worked out and never stored, so money that arrives late or is corrected is always counted. */
export function refundDueIdr(booking: ListRow): number {
  if (booking.status !== 'cancelled') return 0;
  return Math.max(0, booking.receivedIdr - booking.retainedIdr - booking.refundedIdr);
}

export function leftToPayIdr(booking: ListRow): number {
  return Math.max(0, booking.totalIdr - booking.receivedIdr);
}

export function hasUnsettledMoney(booking: ListRow): boolean {
  return booking.latestProof === 'pending' || refundDueIdr(booking) > 0;
}

export function progressOf(booking: ListRow, now: number): BookingProgress {
  return {
    status: booking.status,
    startDate: booking.startDate,
    days: booking.days,
    today: dateIn(booking.timeZone, now),
    latestProof: booking.latestProof,
    isRated: booking.rating !== null,
    isRefundDue: refundDueIdr(booking) > 0,
    hasRefundAccount: booking.refundAccount !== null,
  };
}

export function factsOf(booking: BookingRow, now: number, hasBankAccount: boolean): BookingFacts {
  return {
    ...progressOf(booking, now),
    crewSize: booking.assignedWorkerIds.length,
    cancelledFrom: booking.cancelledFrom,
    isCustomerDeleted: booking.customerId === null,
    hasBankAccount,
  };
}
