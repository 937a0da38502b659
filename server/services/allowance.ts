import { sql, type SelectQueryBuilder } from 'kysely';

import { clockSlack } from './wrongClock';

interface Allowance {
  most: number;
  perMs: number;
}

/** When the next of these events is allowed. Unlike `rateLimiter`, it counts across processes. */
export async function nextAllowedAt<Db, Table extends keyof Db>(
  events: SelectQueryBuilder<Db, Table, object>,
  instantColumn: keyof Db[Table] & string,
  { most, perMs }: Allowance,
  now: number,
): Promise<number> {
  const at = sql.ref<number>(instantColumn);
  const oldestOfAFullWindow = await events
    .select(at.as('at'))
    .where(at, '>', now - perMs)
    .where(at, '<=', now + clockSlack)
    .orderBy(at, 'desc')
    .limit(1)
    .offset(most - 1)
    .$castTo<{ at: number }>()
    .executeTakeFirst();
  return oldestOfAFullWindow ? oldestOfAFullWindow.at + perMs : now;
}
