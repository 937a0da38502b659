import { sql, type Expression, type SqlBool } from 'kysely';

import type { OrSlot } from './precompiled';

/**
 * The column holds this text, whose `%` and `_` are taken literally. Only SQLite ignores case
 * here, so both sides must already be folded.
 */
export function contains(foldedColumn: string, foldedText: string): Expression<SqlBool> {
  const pattern = `%${foldedText.replace(/[!%_]/g, '!$&')}%`;
  return sql<SqlBool>`${sql.ref(foldedColumn)} like ${pattern} escape '!'`;
}

/** The value starts with this text. Written as a range, which an index serves on both databases. */
export function startsWith(
  value: string | Expression<unknown>,
  prefix: OrSlot<string>,
): Expression<SqlBool> {
  const operand = typeof value === 'string' ? sql.ref(value) : value;
  const last = sql`cast(${prefix} as text) || ${sql.lit('\u{10FFFF}')}`;
  return sql<SqlBool>`(${operand} between ${prefix} and ${last})`;
}
