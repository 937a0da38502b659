import type { BookingDetail, Task } from '#contract';

import { operatorActions, type OpenAction, type OperatorAction } from './actions/actionContext';

/** The other way to settle a task, beside its own action. */
export const alternatives: Partial<Record<Task['action'], OperatorAction>> = {
  verifyPayment: 'rejectPayment',
  acceptChange: 'declineChange',
  credit: 'explainLabour',
};

/** A booking's tasks, starting with the one that the board is filtered by. */
export function tasksInTurn({ tasks }: BookingDetail, filter: string | undefined): Task[] {
  return [...tasks].sort((a, b) => Number(b.kind === filter) - Number(a.kind === filter));
}

/** Nothing for a task whose section has its own button, or whose action is newer than this app. */
export function actionOf(task: Task | undefined): OperatorAction | undefined {
  return operatorActions.find((action) => action === task?.action);
}

export function settlesTask({ action, seen, subjectId }: OpenAction): boolean {
  return seen.tasks.some(
    (task) =>
      [task.action, alternatives[task.action]].includes(action) &&
      (!task.jobId || !subjectId || task.jobId === subjectId),
  );
}
