import type { ColumnBuilderCallback } from 'kysely';

export { column } from '../dialect';

export const required: ColumnBuilderCallback = (it) => it.notNull();
export const primaryKey: ColumnBuilderCallback = (it) => it.notNull().primaryKey();
export const unique: ColumnBuilderCallback = (it) => it.notNull().unique();

/** A required reference. The row goes when the one that it refers to does. */
export function belongsTo(table: string): ColumnBuilderCallback {
  return (it) => it.notNull().references(`${table}.id`).onDelete('cascade');
}

/** An optional reference. It is cleared when the row that it refers to goes. */
export function mayReferTo(table: string): ColumnBuilderCallback {
  return (it) => it.references(`${table}.id`).onDelete('set null');
}
