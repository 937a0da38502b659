import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import pLimit from 'p-limit';

import type { Tables } from '../../database';
import type { Services } from '../../services';
import { transact, type Tx } from '../../services/transact';
import { detachUploads, idsAtOnce, type RecordIds } from './attachments';
import { removeUpload } from './files';

const upload = expressionBuilder<Tables, 'uploads'>();
const isUnused = upload.not(
  upload.exists(
    upload.selectFrom('attachments').select('uploadId').whereRef('uploadId', '=', 'uploads.id'),
  ),
);
const removalsAtOnce = 8;

/** Erases these records' photos now, apart from those that another record still uses. */
export async function eraseUploadsOn(tx: Tx, recordIds: RecordIds): Promise<void> {
  for (const ids of await detachUploads(tx, recordIds))
    await eraseUnused(tx, upload('id', 'in', ids));
}

/** Erases a user's photos now, apart from those that a record still uses. */
export function eraseUploadsOf(tx: Tx, userId: string): Promise<void> {
  return eraseUnused(tx, upload('userId', '=', userId));
}

/** Removes uploads that are a week old and unused, and what failures left behind. */
export async function removeUnusedUploads(services: Services): Promise<void> {
  await transact(services, async (tx) => {
    const due = tx.db
      .selectFrom('uploads')
      .select('id')
      .where('sweepAt', '<=', tx.now)
      .orderBy('sweepAt')
      .limit(idsAtOnce)
      .forUpdate()
      .skipLocked();
    // Those in use are not looked at again, so a round costs the same however many there are.
    const swept = await tx.db
      .updateTable('uploads')
      .set({ sweepAt: null })
      .where('id', 'in', due)
      .returning('id')
      .execute();
    const ids = swept.map(({ id }) => id);
    if (ids.length > 0) await eraseUnused(tx, upload('id', 'in', ids));
  });
}

/** Their links stop working with the commit. Their files go right after it, or at the next sweep. */
async function eraseUnused(tx: Tx, which: Expression<SqlBool>): Promise<void> {
  const erased = await tx.db
    .updateTable('uploads')
    .set({ status: 'erased', sweepAt: tx.now })
    .where(which)
    .where(isUnused)
    .returning('id')
    .execute();
  tx.afterCommit((services) => removeAll(services, erased));
}

async function removeAll(services: Services, uploads: { id: string }[]): Promise<void> {
  const inTurn = pLimit(removalsAtOnce);
  try {
    await inTurn.map(uploads, ({ id }) => removeUpload(services, id));
  } finally {
    // After one failure the store is likely down, and the rest would each wait for it.
    inTurn.clearQueue();
  }
}
