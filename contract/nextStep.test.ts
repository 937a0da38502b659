import { expect, it } from 'vitest';

import type { BookingProgress } from './bookingProcess';
import { nextStep, operatorTask, type NextStep, type OperatorTask } from './nextStep';

const dayBeforeStart: BookingProgress = {
  status: 'draft',
  startDate: '2027-03-10',
  days: 3,
  today: '2027-03-09',
  latestProof: null,
  isRated: false,
  isRefundDue: false,
  hasRefundAccount: false,
};

it.each<[Partial<BookingProgress>, NextStep, OperatorTask | null]>([
  [{ status: 'draft' }, 'submit', null],
  [{ status: 'submitted' }, 'awaitConfirmation', 'toConfirm'],
  [{ status: 'confirmed' }, 'pay', null],
  [{ status: 'confirmed', today: '2027-03-11' }, 'pay', 'startPassed'],
  [{ status: 'confirmed', latestProof: 'pending' }, 'awaitProofCheck', 'proofToCheck'],
  [{ status: 'confirmed', latestProof: 'rejected' }, 'payAgain', null],
  [{ status: 'paid' }, 'awaitStart', null],
  [{ status: 'paid', today: '2027-03-10' }, 'awaitStart', 'startsToday'],
  [{ status: 'paid', today: '2027-03-11' }, 'awaitStart', 'startPassed'],
  [{ status: 'in_progress', today: '2027-03-11' }, 'awaitFinish', null],
  [{ status: 'in_progress', today: '2027-03-12' }, 'complete', null],
  [{ status: 'in_progress', today: '2027-03-14' }, 'complete', null],
  [{ status: 'in_progress', today: '2027-03-15' }, 'complete', 'canComplete'],
  [{ status: 'completed' }, 'rate', null],
  [{ status: 'completed', isRated: true }, 'none', null],
  [{ status: 'cancelled' }, 'none', null],
  [{ status: 'cancelled', latestProof: 'pending' }, 'awaitProofCheck', 'proofToCheck'],
  [{ status: 'cancelled', isRefundDue: true }, 'giveRefundAccount', 'refundDue'],
  [{ status: 'cancelled', isRefundDue: true, hasRefundAccount: true }, 'awaitRefund', 'refundDue'],
])('%j is %s for the customer and %s for the operator', (progress, step, task) => {
  const booking = { ...dayBeforeStart, ...progress };
  expect([nextStep(booking), operatorTask(booking)]).toEqual([step, task]);
});
