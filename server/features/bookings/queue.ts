import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { operatorTasks, type CheckedOf } from '#contract';

import { isOneOf, type Database, type OrSlot, type Row, type Tables } from '../../database';

export type QueueKind = Row<'tasks'>['kind'];

/** The kinds of task that a list asks for. Null where it is not a queue. */
export function kindsIn({
  view,
  task,
}: Partial<CheckedOf<'listBookings', 'query'>>): readonly QueueKind[] | null {
  if (task) return [task];
  if (view === 'needsAction') return operatorTasks;
  return view === 'awaitingAccount' ? ['awaitingAccount'] : null;
}

/** For each booking that shows a task of these kinds now, the one that has waited longest. */
export function waitingTasks(
  db: Database,
  kindsAsJson: Expression<string>,
  now: OrSlot<number>,
): SelectQueryBuilder<Tables, 'tasks', object> {
  const shows = (task: string): Expression<SqlBool> =>
    sql`${sql.ref(`${task}.showsFrom`)} <= ${now} and ${sql.ref(`${task}.showsUntil`)} > ${now}
      and coalesce(${isOneOf(`${task}.kind`, kindsAsJson)}, false)`;
  const earlier = db
    .selectFrom('tasks as other')
    .select('other.kind')
    .where('other.bookingId', '=', sql.ref<string>('tasks.bookingId'))
    .where(shows('other'))
    .where(sql<SqlBool>`(other."showsFrom", other.kind) < (tasks."showsFrom", tasks.kind)`);
  return db
    .selectFrom('tasks')
    .where(shows('tasks'))
    .where(({ not, exists }) => not(exists(earlier)));
}
