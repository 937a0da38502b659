/** A backup is gzipped lines of JSON: a header, the photos, the rows, and a line that counts them. */
import * as z from 'zod';

export const formatName = 'renovasi-backup';
export const formatVersion = 1;

export const header = z.object({
  format: z.literal(formatName),
  version: z.int(),
  /** How many migrations the database had been through. */
  schemaVersion: z.int(),
  createdAt: z.string(),
});
export type Header = z.infer<typeof header>;

const photo = z.object({
  type: z.literal('photo'),
  id: z.uuid(),
  /** Base64. */
  jpegs: z.object({ full: z.string(), thumb: z.string() }),
});
export type PhotoEntry = z.infer<typeof photo>;

const rows = z.object({
  type: z.literal('rows'),
  table: z.string(),
  columns: z.array(z.string()),
  /** A JSON column is held as its text. */
  values: z.array(z.array(z.union([z.string(), z.number(), z.boolean(), z.null()]))),
});
export type RowsEntry = z.infer<typeof rows>;

const end = z.object({ type: z.literal('end'), rows: z.int(), photos: z.int() });

export const entry = z.discriminatedUnion('type', [photo, rows, end]);
export type Entry = z.infer<typeof entry>;

export interface Totals {
  rows: number;
  photos: number;
}

export function addTo(totals: Totals, counted: PhotoEntry | RowsEntry): void {
  if (counted.type === 'photo') totals.photos += 1;
  else totals.rows += counted.values.length;
}
