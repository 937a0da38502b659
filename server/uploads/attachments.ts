import type { MissingUploads } from '#contract';

import { Refusal } from '../refusal';
import type { Tx } from '../transact';
import { uploadIdOf } from './links';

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

/** Lets go of these records' uploads. Housekeeping removes those that no other record uses. */
export async function detachUploads(tx: Tx, recordIds: readonly string[]): Promise<void> {
  if (recordIds.length === 0) return;
  await tx.db.deleteFrom('attachments').where('recordId', 'in', recordIds).execute();
}
