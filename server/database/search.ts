import { sql, type Expression, type SqlBool } from 'kysely';

/**
 * The column holds this text, whose `%` and `_` are taken literally. Only SQLite ignores case
 * here, so both sides must already be folded.
 */
export function contains(foldedColumn: string, foldedText: string): Expression<SqlBool> {
  const pattern = `%${foldedText.replace(/[!%_]/g, '!$&')}%`;
  return sql<SqlBool>`${sql.ref(foldedColumn)} like ${pattern} escape '!'`;
}

/** The column starts with this text. Written as a range, which an index serves on both databases. */
export function startsWith(column: string, prefix: string): Expression<SqlBool> {
  return sql<SqlBool>`(${sql.ref(column)} between ${prefix} and ${`${prefix}\u{10FFFF}`})`;
}
