import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import type { Tables } from '../database';
import type { Services } from '../services';
import { day, hour } from '../time';
import { transact, type Tx } from '../transact';
import { removeUpload } from './files';

const upload = expressionBuilder<Tables, 'uploads'>();
const batchSize = 5_000;
const removalsAtOnce = 8;

/** Their links stop working with the commit, and their files go right after it. */
export async function eraseUploads(tx: Tx, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await erase(tx, upload('id', 'in', ids));
}

export async function eraseUploadsOf(
  tx: Tx,
  userId: string,
  keepIds: readonly string[],
): Promise<void> {
  const owned = upload('userId', '=', userId);
  await erase(tx, keepIds.length > 0 ? owned.and('id', 'not in', keepIds) : owned);
}

/** Removes uploads that no record has used for their first week, and what failures left behind. */
export async function removeUnusedUploads(services: Services): Promise<void> {
  await transact(services, async (tx) => {
    const isUnused = upload.not(
      upload.exists(
        upload.selectFrom('attachments').select('uploadId').whereRef('uploadId', '=', 'uploads.id'),
      ),
    );
    const unused = await tx.db
      .selectFrom('uploads')
      .select('id')
      .where('createdAt', '<=', tx.now - 7 * day)
      .where(isUnused)
      .limit(batchSize)
      .forUpdate()
      .skipLocked()
      .execute();
    if (unused.length === 0) return;
    // Asked again under the lock, which shows an attachment that committed during the first read.
    const ids = unused.map(({ id }) => id);
    await erase(tx, upload.and([upload('id', 'in', ids), isUnused]));
  });

  const abandoned = await services.db
    .selectFrom('uploads')
    .select('id')
    .where('status', '!=', 'stored')
    .where((eb) => eb('status', '=', 'erased').or('createdAt', '<', services.clock.now() - hour))
    .execute();
  await removeAll(services, abandoned);
}

async function erase(tx: Tx, which: Expression<SqlBool>): Promise<void> {
  const erased = await tx.db
    .updateTable('uploads')
    .set({ status: 'erased' })
    .where(which)
    .returning('id')
    .execute();
  tx.afterCommit((services) => removeAll(services, erased));
}

async function removeAll(services: Services, uploads: { id: string }[]): Promise<void> {
  for (let start = 0; start < uploads.length; start += removalsAtOnce) {
    const some = uploads.slice(start, start + removalsAtOnce);
    await Promise.all(some.map(({ id }) => removeUpload(services, id)));
  }
}
