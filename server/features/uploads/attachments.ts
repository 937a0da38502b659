import type { OperandExpression } from 'kysely';

import type { MissingUploads } from '#contract';

import { Refusal } from '../../basics/refusal';
import { day } from '../../basics/time';
import type { Tx } from '../../services/transact';
import { uploadIdOf } from './links';

/** How long an upload waits for a record to use it. */
export const unusedLifetime = 7 * day;

/** Ties the user's own uploads to a record, which keeps them. Gives their ids in order, each once. */
export async function attachUploads(
  tx: Tx,
  { userId, recordId, urls }: { userId: string; recordId: string; urls: readonly string[] },
): Promise<string[]> {
  if (urls.length === 0) return [];
  const ids = urls.map((url) => uploadIdOf(url) ?? '');
  const owned = await tx.db
    .selectFrom('uploads')
    .select('id')
    .where('id', 'in', ids)
    .where('userId', '=', userId)
    .where('status', '=', 'stored')
    .forShare()
    .execute();

  const photoUrls = urls.filter((_, index) => !owned.some(({ id }) => id === ids[index]));
  if (photoUrls.length > 0) {
    throw new Refusal('UPLOAD_MISSING', { photoUrls } satisfies MissingUploads);
  }

  await tx.db
    .insertInto('attachments')
    .values(owned.map(({ id }) => ({ recordId, uploadId: id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return [...new Set(ids)];
}

/** Their ids, or a query for them where they may be thousands. */
export type RecordIds = readonly string[] | OperandExpression<string>;

/** Well inside what either database takes as one statement's parameters. */
export const idsAtOnce = 5_000;

/**
 * Lets go of these records' uploads, and gives their ids in batches. Housekeeping removes the
 * unused ones.
 */
export async function detachUploads(tx: Tx, recordIds: RecordIds): Promise<string[][]> {
  if ('length' in recordIds && recordIds.length === 0) return [];
  const detached = await tx.db
    .deleteFrom('attachments')
    .where('recordId', 'in', recordIds)
    .returning('uploadId')
    .execute();

  const batches: string[][] = [];
  while (detached.length > 0) {
    const ids = detached.splice(0, idsAtOnce).map(({ uploadId }) => uploadId);
    // This also locks them, so of two records that let go at once, the later sees the earlier's change.
    await tx.db
      .updateTable('uploads')
      .set((eb) => ({ sweepAt: eb('createdAt', '+', unusedLifetime) }))
      .where('id', 'in', ids)
      .execute();
    batches.push(ids);
  }
  return batches;
}
