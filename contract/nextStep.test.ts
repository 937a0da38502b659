import { expect, it } from 'vitest';

import type { BookingProgress } from './bookingProcess';
import type { Job } from './jobs';
import { moneyOf, noSums, type Account } from './money';
import { nextStep, type NextStep } from './nextStep';
import { tasksOn, type OperatorTask } from './tasks';

type Case = Partial<Omit<BookingProgress, 'money'> & Account>;

const job: Job = {
  id: 'job',
  tradeId: 'mason',
  trade: { name: 'Tukang Batu', nameEn: 'Mason', icon: 'wall', dayRateIdr: 100 },
  workerCount: 1,
  days: 3,
  alongside: false,
  waitDays: 0,
  laborIdr: 300,
  state: 'planned',
  workDays: ['2027-03-10', '2027-03-11', '2027-03-12'],
  stints: [{ workerId: 'budi' }],
  finishedOn: null,
};

const unstaffed = { ...job, stints: [] };
const charged = { chargedIdr: 1_000 };
const paid = { ...charged, receivedIdr: 1_000 };
const overpaid = { ...charged, receivedIdr: 1_500 };
const depositPaid = { ...charged, depositIdr: 300, receivedIdr: 300 };
const cancelled = { status: 'cancelled', ...charged, creditedIdr: 1_000 } as const;

it.each<[Case, NextStep, OperatorTask[]]>([
  [{ status: 'draft' }, 'submit', []],
  [{ status: 'submitted' }, 'awaitConfirmation', ['toConfirm']],
  [{ status: 'confirmed', ...charged }, 'pay', []],
  [{ status: 'confirmed', ...charged, today: '2027-03-10' }, 'pay', []],
  [{ status: 'confirmed', ...charged, today: '2027-03-11' }, 'chooseNewDate', ['startPassed']],
  [
    { status: 'confirmed', ...charged, latestProof: 'pending' },
    'awaitProofCheck',
    ['proofToCheck'],
  ],
  [
    { status: 'confirmed', ...charged, latestProof: 'pending', today: '2027-03-11' },
    'awaitProofCheck',
    ['proofToCheck', 'startPassed'],
  ],
  [{ status: 'confirmed', ...charged, latestProof: 'rejected' }, 'payAgain', []],
  [{ status: 'confirmed', ...charged, receivedIdr: 1 }, 'payRest', []],
  [{ status: 'confirmed', ...paid, refundedIdr: 300 }, 'payRest', ['balanceDue']],
  [{ status: 'paid', ...paid }, 'awaitStart', []],
  [{ status: 'paid', ...depositPaid }, 'awaitStart', []],
  [{ status: 'paid', ...paid, today: '2027-03-10' }, 'awaitStart', ['startsToday']],
  [{ status: 'paid', ...paid, today: '2027-03-11' }, 'awaitStart', ['startPassed']],
  [{ status: 'paid', ...overpaid }, 'giveRefundAccount', []],
  [
    { status: 'paid', ...overpaid, hasRefundAccount: true, today: '2027-03-10' },
    'awaitStart',
    ['startsToday', 'refundDue'],
  ],
  [{ status: 'in_progress', ...depositPaid, today: '2027-03-11' }, 'awaitFinish', []],
  [{ status: 'in_progress', ...paid, today: '2027-03-12' }, 'complete', []],
  [{ status: 'in_progress', ...paid, today: '2027-03-14' }, 'complete', []],
  [{ status: 'in_progress', ...paid, today: '2027-03-15' }, 'complete', ['canComplete']],
  [{ status: 'completed', ...depositPaid, finishedOn: '2027-03-12' }, 'payRest', ['balanceDue']],
  [{ status: 'completed', ...paid, labourShortIdr: 100 }, 'rate', ['labourShort']],
  [{ status: 'paid', ...paid, jobs: [unstaffed], today: '2027-03-06' }, 'awaitStart', []],
  [
    { status: 'paid', ...paid, jobs: [unstaffed], today: '2027-03-07' },
    'awaitStart',
    ['crewShort'],
  ],
  [{ status: 'paid', ...paid, changeBy: 'customer' }, 'awaitChangeAnswer', ['changeToAnswer']],
  [{ status: 'paid', ...paid, changeBy: 'consultant' }, 'answerChange', []],
  [{ status: 'submitted', changeBy: 'operator' }, 'answerChange', []],
  [{ status: 'completed', ...paid }, 'rate', []],
  [{ status: 'completed', ...paid, isRated: true }, 'none', []],
  [cancelled, 'none', []],
  [{ ...cancelled, latestProof: 'pending' }, 'awaitProofCheck', ['proofToCheck']],
  [{ ...cancelled, receivedIdr: 1 }, 'giveRefundAccount', []],
  [{ ...cancelled, receivedIdr: 1, isCustomerDeleted: true }, 'giveRefundAccount', ['refundDue']],
  [{ ...cancelled, receivedIdr: 1, hasRefundAccount: true }, 'awaitRefund', ['refundDue']],
])('%j is %s for the customer and %j for the operator', (given, step, tasks) => {
  const row = {
    status: 'draft',
    startDate: '2027-03-10',
    endDate: '2027-03-12',
    today: '2027-03-09',
    latestProof: null,
    isRated: false,
    hasRefundAccount: false,
    isCustomerDeleted: false,
    totalIdr: 1_000,
    depositIdr: null,
    finishedOn: null,
    jobs: [{ ...job, state: given.status === 'in_progress' ? 'started' : 'planned' }],
    labourShortIdr: 0,
    changeBy: null,
    ...noSums,
    ...given,
  } as const;
  const booking = { ...row, money: moneyOf(row) };
  expect(nextStep(booking)).toBe(step);
  expect(tasksOn(booking.today, booking).map(({ kind }) => kind)).toEqual(tasks);
});
