import { describe, expect, it } from 'vitest';

import {
  allowedActions,
  bookingActions,
  bookingStatuses,
  decide,
  revealsWorkerPhones,
  settledStatus,
  type BookingAction,
  type BookingFacts,
  type BookingStatus,
} from './bookingProcess';
import type { Job } from './jobs';
import { moneyOf, noSums, type Sums } from './money';
import { roles, type Role } from './schemas/accounts';

const moneyWith = (sums: Partial<Sums>) =>
  moneyOf({
    ...noSums,
    status: 'cancelled',
    totalIdr: 0,
    depositIdr: null,
    finishedOn: null,
    ...sums,
  });

/** Nothing stands in the way of the next step. */
const ready: BookingFacts = {
  status: 'draft',
  startDate: '2027-03-10',
  endDate: '2027-03-12',
  jobs: [{ state: 'planned', workDays: ['2027-03-10', '2027-03-11', '2027-03-12'] } as Job],
  labourShortIdr: 0,
  changeBy: null,
  money: moneyWith({}),
  today: '2027-03-20',
  latestProof: 'pending',
  isRated: false,
  hasRefundAccount: false,
  cancelledFrom: null,
  isCustomerDeleted: false,
  hasBankAccount: true,
};

function movesFrom(status: BookingStatus) {
  return roles.flatMap((role) =>
    bookingActions.flatMap((action) => {
      const decision = decide(action, role, { ...ready, status });
      return decision.ok && decision.to !== status ? [{ role, to: decision.to }] : [];
    }),
  );
}

describe('the booking process', () => {
  it('is paid exactly while what is due before work is covered', () => {
    const order = {
      ...noSums,
      totalIdr: 1_000,
      chargedIdr: 1_000,
      depositIdr: 300,
      finishedOn: null,
      addedWhenPaidIdr: 0,
    };
    expect(settledStatus({ ...order, status: 'confirmed', receivedIdr: 299 })).toBe('confirmed');
    expect(settledStatus({ ...order, status: 'confirmed', receivedIdr: 299, creditedIdr: 1 })).toBe(
      'paid',
    );
    expect(settledStatus({ ...order, status: 'paid' })).toBe('confirmed');
    expect(settledStatus({ ...order, status: 'in_progress' })).toBe('in_progress');
  });

  it('reaches every other status from a draft', () => {
    const reached = new Set<BookingStatus>(['draft', 'paid']);
    for (const status of reached) for (const { to } of movesFrom(status)) reached.add(to);
    expect(reached).toEqual(new Set(bookingStatuses));
  });

  it.each<[BookingStatus, string[]]>([
    ['draft', ['customer submitted', 'operator submitted']],
    ['submitted', ['customer cancelled', 'operator confirmed', 'operator cancelled']],
    ['confirmed', ['customer cancelled', 'operator cancelled']],
    ['paid', ['operator in_progress', 'operator cancelled']],
    ['in_progress', ['customer completed', 'operator completed', 'operator cancelled']],
    ['completed', []],
    ['cancelled', []],
  ])('leaves %s only by %j', (status, moves) => {
    expect(movesFrom(status).map(({ role, to }) => `${role} ${to}`)).toEqual(moves);
  });

  it('lets a consultant only propose a change', () => {
    const actions = bookingStatuses.flatMap((status) =>
      allowedActions('consultant', { ...ready, status }),
    );
    expect(new Set(actions)).toEqual(new Set(['proposeChange']));
  });

  const cancelled = { status: 'cancelled', latestProof: null } as const;
  const refundDue = { ...cancelled, money: moneyWith({ receivedIdr: 1 }) } as const;

  it.each<[BookingAction, Role, Partial<BookingFacts>, string]>([
    ['reschedule', 'customer', { status: 'confirmed', today: '2027-03-10' }, 'INVALID_STATE'],
    ['reschedule', 'customer', { status: 'confirmed', today: '2027-03-11' }, 'confirmed'],
    ['reschedule', 'customer', { status: 'submitted' }, 'submitted'],
    ['proposeChange', 'customer', { status: 'paid', changeBy: 'operator' }, 'CHANGE_PENDING'],
    ['acceptChange', 'customer', { status: 'paid', changeBy: 'customer' }, 'FORBIDDEN'],
    // She agreed by phone, which the step itself requires the operator to say.
    ['acceptChange', 'operator', { status: 'paid', changeBy: 'consultant' }, 'paid'],
    ['withdrawChange', 'customer', { status: 'paid', changeBy: 'operator' }, 'FORBIDDEN'],
    ['confirm', 'operator', { status: 'submitted', hasBankAccount: false }, 'BANK_ACCOUNT_MISSING'],
    ['uploadProof', 'customer', { status: 'confirmed' }, 'PROOF_PENDING'],
    ['uploadProof', 'customer', { status: 'confirmed', latestProof: 'rejected' }, 'confirmed'],
    ['uploadProof', 'customer', { ...cancelled, cancelledFrom: 'confirmed' }, 'cancelled'],
    ['uploadProof', 'customer', { ...cancelled, cancelledFrom: 'submitted' }, 'INVALID_STATE'],
    ['verifyPayment', 'operator', { status: 'cancelled' }, 'cancelled'],
    ['start', 'operator', { status: 'paid', today: '2027-03-09' }, 'TOO_EARLY_TO_START'],
    ['start', 'operator', { status: 'paid', today: '2027-03-10' }, 'in_progress'],
    ['complete', 'customer', { status: 'in_progress', today: '2027-03-10' }, 'completed'],
    [
      'complete',
      'operator',
      { status: 'in_progress', today: '2027-03-14' },
      'TOO_EARLY_TO_COMPLETE',
    ],
    ['complete', 'operator', { status: 'in_progress', today: '2027-03-15' }, 'completed'],
    ['rate', 'customer', { status: 'completed', isRated: true }, 'ALREADY_RATED'],
    ['setRefundAccount', 'customer', cancelled, 'NO_REFUND_DUE'],
    ['recordRefund', 'operator', refundDue, 'REFUND_ACCOUNT_MISSING'],
    ['recordRefund', 'operator', { ...refundDue, isCustomerDeleted: true }, 'cancelled'],
  ])('answers %s by the %s on %j with %s', (action, role, facts, outcome) => {
    const decision = decide(action, role, { ...ready, ...facts });
    expect(decision.ok ? decision.to : decision.code).toBe(outcome);
  });

  it('reveals the phones of workers only for a paid job', () => {
    expect(bookingStatuses.filter(revealsWorkerPhones)).toEqual([
      'paid',
      'in_progress',
      'completed',
    ]);
  });
});
