/** The rules are restated here, so the server is not its own judge. */
import type { BookingAction, BookingStatus } from '#contract';

import { balanceOf, sumOf, type BookingRecord, type Movement } from './acknowledged';

export const depositRule = { percent: 30, fromIdr: 1_000_000 };

export function depositOn(totalIdr: number): number | null {
  if (totalIdr < depositRule.fromIdr) return null;
  return Math.round((totalIdr * depositRule.percent) / 100_000) * 1_000;
}

const leadsTo: Partial<Record<BookingAction, BookingStatus>> = {
  submit: 'submitted',
  confirm: 'confirmed',
  start: 'in_progress',
  complete: 'completed',
  cancel: 'cancelled',
};

const noticesOf: Partial<Record<BookingAction, string[]>> = {
  submit: ['customer booking'],
  confirm: ['customer booking'],
  uploadProof: ['operator payment'],
  verifyPayment: ['customer payment'],
  rejectPayment: ['customer payment'],
  noteReceived: ['customer payment'],
  recordPayment: ['customer payment'],
  credit: ['customer payment'],
  correctEntry: ['customer payment'],
  reschedule: ['customer booking'],
  start: ['customer booking'],
  extendJob: ['customer booking'],
  restaffDays: ['customer booking'],
  markDelivered: ['customer booking'],
  finishJob: ['customer booking'],
  complete: ['customer booking'],
  cancel: ['customer booking'],
  setRefundAccount: ['operator payment'],
  recordRefund: ['customer payment'],
};

/** What the database must hold after these steps. */
export function expectedOf({ steps, jobs, ...order }: BookingRecord) {
  const timeline: { action: BookingAction; status: BookingStatus }[] = [];
  const payments: string[] = [];
  const notices: string[] = [];
  const entries: Movement[] = [];
  const dueBackIdr = () => Math.max(0, -balanceOf(entries));
  let status = 'draft' as BookingStatus;
  // What she may still owe on an order that counts as paid.
  let mayWaitIdr = 0;
  for (const { action, by, moved } of steps) {
    const wasDueBackIdr = dueBackIdr();
    entries.push(...moved);
    if (action === 'confirm')
      mayWaitIdr = balanceOf(moved) - (order.depositIdr ?? balanceOf(moved));
    if (action === 'acceptChange' && (order.depositIdr !== null || status === 'paid'))
      mayWaitIdr = Math.max(0, mayWaitIdr + balanceOf(moved));
    status = leadsTo[action] ?? status;
    if (status === 'confirmed' || status === 'paid')
      status = balanceOf(entries) > mayWaitIdr ? 'confirmed' : 'paid';
    timeline.push({ action, status });
    if (action === 'uploadProof') payments.push('pending');
    if (action === 'recordPayment') payments.push('verified');
    if (action === 'verifyPayment') payments.splice(-1, 1, 'verified');
    if (action === 'rejectPayment') payments.splice(-1, 1, 'rejected');
    notices.push(...(noticesOf[action] ?? []));
    if (['submit', 'cancel'].includes(action) && by === 'customer')
      notices.push('operator booking');
    if (action.endsWith('Change'))
      notices.push(by === 'customer' ? 'operator booking' : 'customer booking');
    if (dueBackIdr() > wasDueBackIdr) notices.push('customer payment');
  }

  const sums = {
    chargedIdr: sumOf(entries, 'charge'),
    creditedIdr: sumOf(entries, 'credit'),
    receivedIdr: sumOf(entries, 'receipt'),
    refundedIdr: sumOf(entries, 'refund'),
  };
  const { customerId, totalIdr, depositIdr } = order;
  const booking = {
    status,
    customerId,
    totalIdr,
    depositIdr,
    latestProof: payments.at(-1) ?? null,
    ...sums,
  };
  // A job that is finished was worked on the day of the drill alone.
  const isOver = status === 'cancelled' || status === 'completed';
  const daysHeld = jobs
    .filter(({ workerId }) => workerId)
    .reduce((sum, { state, days }) => sum + (state === 'finished' ? 1 : isOver ? 0 : days), 0);
  return { booking, sums, entries, timeline, payments, notices, daysHeld };
}
