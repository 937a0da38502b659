import { canBeRefunded, type BookingAction, type Standing } from './bookingProcess';
import { addDays, completableFrom, type CalendarDate } from './calendar';

export const operatorTasks = [
  'toConfirm',
  'proofToCheck',
  'startsToday',
  'startPassed',
  'canComplete',
  'refundDue',
  'balanceDue',
] as const;
export type OperatorTask = (typeof operatorTasks)[number];

export interface Task {
  kind: OperatorTask;
  /** What the operator does about it. */
  action: BookingAction;
}

export interface DatedTask extends Task {
  /** The first day on which it shows. Left out, it shows at once. */
  from?: CalendarDate;
  /** The first day on which it no longer does. */
  until?: CalendarDate;
}

/** Every task that an order has or will have if nobody touches it, the most pressing first. */
export function tasksOf(order: Standing): DatedTask[] {
  const { status, startDate, money } = order;
  const dayAfterStart = addDays(startDate, 1);
  const isBeingChecked = order.latestProof === 'pending';
  // Waiting for a first payment is nobody's task, unless the firm has sent back too much.
  const isOverdue = money.dueNowIdr > 0 && (status !== 'confirmed' || money.refundedIdr > 0);

  const tasks: DatedTask[] = [];
  if (isBeingChecked) tasks.push({ kind: 'proofToCheck', action: 'verifyPayment' });
  if (status === 'submitted') tasks.push({ kind: 'toConfirm', action: 'confirm' });
  if (status === 'confirmed') {
    tasks.push({ kind: 'startPassed', action: 'reschedule', from: dayAfterStart });
  }
  if (status === 'paid') {
    tasks.push({ kind: 'startsToday', action: 'start', from: startDate, until: dayAfterStart });
    tasks.push({ kind: 'startPassed', action: 'start', from: dayAfterStart });
  }
  if (money.refundDueIdr > 0 && canBeRefunded(order)) {
    tasks.push({ kind: 'refundDue', action: 'recordRefund' });
  }
  if (status === 'in_progress') {
    tasks.push({ kind: 'canComplete', action: 'complete', from: completableFrom(order.endDate) });
  }
  if (isOverdue && !isBeingChecked) tasks.push({ kind: 'balanceDue', action: 'recordPayment' });
  return tasks;
}

export function tasksOn(today: CalendarDate, order: Standing): Task[] {
  return tasksOf(order)
    .filter(({ from = today, until }) => from <= today && (until === undefined || today < until))
    .map(({ kind, action }) => ({ kind, action }));
}

/** A refund that is the customer's move, and so no task yet. */
export function awaitsRefundAccount(order: Standing): boolean {
  return order.money.refundDueIdr > 0 && !canBeRefunded(order);
}
