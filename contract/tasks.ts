import type { AftercareAction } from './aftercare';
import { canBeRefunded, type BookingAction, type Standing } from './bookingProcess';
import { addDays, completableFrom, type CalendarDate } from './calendar';
import { crewOf, uncoveredDaysOf, type Job } from './jobs';
import { firstOf, lastOf } from './workCalendar';

export const operatorTasks = [
  'toConfirm',
  'proofToCheck',
  'startsToday',
  'startPassed',
  'canComplete',
  'refundDue',
  'balanceDue',
  'changeToAnswer',
  'crewShort',
  'labourShort',
  'problemOpen',
  'reportDue',
] as const;
export type OperatorTask = (typeof operatorTasks)[number];

export interface Task {
  kind: OperatorTask;
  /** What the operator does about it. */
  action: BookingAction | AftercareAction;
  jobId?: string;
}

export interface DatedTask extends Task {
  /** The first day on which it shows. Left out, it shows at once. */
  from?: CalendarDate;
  /** The first day on which it no longer does. */
  until?: CalendarDate;
}

/** A job that is short of its crew is a task from this many days before it starts. */
const staffingDays = 3;

/** Every task that an order has or will have if nobody touches it, the most pressing first. */
export function tasksOf(order: Standing): DatedTask[] {
  const { status, startDate, money } = order;
  const isBeingStaffed = status === 'confirmed' || status === 'paid' || status === 'in_progress';
  const toCome = (isBeingStaffed ? order.jobs : [])
    .filter(({ state }) => state === 'planned')
    .map((job) => ({ job, start: firstOf(job.workDays) }))
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  const [next] = toCome;
  const isBeingChecked = order.latestProof === 'pending';
  // Waiting for a first payment is nobody's task, unless the firm has sent back too much.
  const isOverdue = money.dueNowIdr > 0 && (status !== 'confirmed' || money.refundedIdr > 0);

  const tasks: DatedTask[] = [];
  if (isBeingChecked) tasks.push({ kind: 'proofToCheck', action: 'verifyPayment' });
  if (order.hasOpenProblem) tasks.push({ kind: 'problemOpen', action: 'resolveProblem' });
  if (order.changeBy === 'customer') tasks.push({ kind: 'changeToAnswer', action: 'acceptChange' });
  if (status === 'submitted' && order.changeBy === null)
    tasks.push({ kind: 'toConfirm', action: 'confirm' });
  if (status === 'confirmed') {
    tasks.push({ kind: 'startPassed', action: 'reschedule', from: addDays(startDate, 1) });
  } else if (next) {
    const [jobId, dayAfter] = [next.job.id, addDays(next.start, 1)];
    tasks.push({ kind: 'startsToday', action: 'start', jobId, from: next.start, until: dayAfter });
    tasks.push({ kind: 'startPassed', action: 'start', jobId, from: dayAfter });
  }
  if (money.refundDueIdr > 0 && canBeRefunded(order)) {
    tasks.push({ kind: 'refundDue', action: 'recordRefund' });
  }
  if (status === 'in_progress') {
    tasks.push({ kind: 'canComplete', action: 'complete', from: completableFrom(order.endDate) });
  }
  if (isBeingStaffed) tasks.push(...crewShort(order.jobs));
  if (order.labourShortIdr > 0) tasks.push({ kind: 'labourShort', action: 'credit' });
  if (isOverdue && !isBeingChecked) tasks.push({ kind: 'balanceDue', action: 'recordPayment' });
  return [...tasks, ...reportDue(order)];
}

/** A crew that is too small stays a task until its job starts, and an absence until its day is over. */
function crewShort(jobs: readonly Job[]): DatedTask[] {
  const short = jobs
    .filter(({ state }) => state !== 'finished')
    .map((job) => {
      const lacksCrew = job.state === 'planned' && crewOf(job).length < job.workerCount;
      return { jobId: job.id, lacksCrew, days: lacksCrew ? job.workDays : uncoveredDaysOf(job) };
    })
    .filter(({ days }) => days.length > 0)
    .sort((a, b) => Date.parse(firstOf(a.days)) - Date.parse(firstOf(b.days)));
  const named = short.find(({ lacksCrew }) => lacksCrew) ?? short.at(-1);
  if (!named) return [];
  const days = short.flatMap((one) => one.days);
  const from = addDays(firstOf(days), -staffingDays);
  const until = named.lacksCrew ? undefined : addDays(lastOf(days), 1);
  return [{ kind: 'crewShort', action: 'assignWorkers', jobId: named.jobId, from, until }];
}

/** From the first work day after the latest report. A day that was missed stays due until the next one. */
function reportDue({ status, jobs, dailyReports }: Standing): DatedTask[] {
  if (status !== 'in_progress' || !dailyReports) return [];
  const reportedOn = dailyReports.reportedOn ?? '';
  return jobs
    .filter(({ state }) => state !== 'planned')
    .flatMap(({ id: jobId, workDays, finishedOn }) =>
      workDays
        .filter((day) => day > reportedOn && day <= (finishedOn ?? day))
        .map((from) => ({ kind: 'reportDue', action: 'postReport', jobId, from }) as const),
    )
    .sort((a, b) => Date.parse(a.from) - Date.parse(b.from))
    .slice(0, 1);
}

export function tasksOn(today: CalendarDate, order: Standing): Task[] {
  return tasksOf(order)
    .filter(({ from = today, until }) => from <= today && (until === undefined || today < until))
    .map(({ from: _from, until: _until, ...task }) => task);
}

/** A refund that is the customer's move, and so no task yet. */
export function awaitsRefundAccount(order: Standing): boolean {
  return order.money.refundDueIdr > 0 && !canBeRefunded(order);
}
