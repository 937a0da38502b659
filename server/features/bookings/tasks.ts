import {
  addDays,
  completionGraceDays,
  lastWorkDay,
  midnightOf,
  operatorTask,
  type CalendarDate,
  type OperatorTask,
} from '#contract';

import { day } from '../../basics/time';
import { progressOf, type BookingRow } from './rows';

type TaskSchedule = Pick<BookingRow, 'taskKind' | 'taskDueAt'>;

/** The first task that a booking will have if nobody touches it, and from when. */
export function scheduleTask(booking: BookingRow, now: number): TaskSchedule {
  const progress = progressOf(booking, now);
  const taskOn = (today: CalendarDate): OperatorTask | null => operatorTask({ ...progress, today });

  const undatedTask = taskOn(addDays(booking.startDate, -1));
  if (undatedTask) {
    const taskDueAt = undatedTask === booking.taskKind ? booking.taskDueAt : now;
    return { taskKind: undatedTask, taskDueAt };
  }

  const turningPoints = [
    booking.startDate,
    addDays(booking.startDate, 1),
    addDays(lastWorkDay(booking), completionGraceDays),
  ];
  const dueOn = turningPoints.find(taskOn);
  return dueOn
    ? { taskKind: taskOn(dueOn), taskDueAt: midnightOf(dueOn, booking.timeZone) }
    : { taskKind: null, taskDueAt: null };
}

/** A stretch of the task index. */
export interface TaskRange {
  kind: OperatorTask;
  dueAfter: number;
  dueBy: number;
}

/** Where the bookings with this task lie now. A job left unstarted for a day has passed its start. */
export function taskRanges(task: OperatorTask, now: number): TaskRange[] {
  const due = { kind: task, dueAfter: 0, dueBy: now };
  if (task === 'startsToday') return [{ ...due, dueAfter: now - day }];
  if (task === 'startPassed') return [due, { ...due, kind: 'startsToday', dueBy: now - day }];
  return [due];
}
