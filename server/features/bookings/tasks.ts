import { isDeepStrictEqual } from 'node:util';

import { awaitsRefundAccount, midnightOf, tasksOf } from '#contract';

import type { Row } from '../../database';
import type { Tx } from '../../services/transact';
import { standingOf, type ListRow } from './rows';

type TaskRow = Row<'tasks'>;

const never = Number.MAX_SAFE_INTEGER;

/** A booking's tasks as they are stored. Those that show at once do so from `now`. */
export function taskRowsOf(booking: ListRow, now: number): TaskRow[] {
  const { id: bookingId, timeZone } = booking;
  const standing = standingOf(booking);
  const rows = tasksOf(standing).map(({ kind, from, until }): TaskRow => ({
    bookingId,
    kind,
    showsFrom: from ? midnightOf(from, timeZone) : now,
    showsUntil: until ? midnightOf(until, timeZone) : never,
  }));
  if (awaitsRefundAccount(standing)) {
    rows.push({ bookingId, kind: 'awaitingAccount', showsFrom: now, showsUntil: never });
  }
  return rows;
}

/** Writes only the difference, so a task that stays keeps its place in the queue. */
export async function saveTasks({ db, now }: Tx, before: ListRow, after: ListRow): Promise<void> {
  const [had, has] = [taskRowsOf(before, now), taskRowsOf(after, now)];
  const missingFrom = (others: TaskRow[]) => (task: TaskRow) =>
    !others.some((other) => isDeepStrictEqual(task, other));
  const ended = had.filter(missingFrom(has)).map(({ kind }) => kind);
  const begun = has.filter(missingFrom(had));

  if (ended.length > 0) {
    await db
      .deleteFrom('tasks')
      .where('bookingId', '=', after.id)
      .where('kind', 'in', ended)
      .execute();
  }
  if (begun.length > 0) await db.insertInto('tasks').values(begun).execute();
}
