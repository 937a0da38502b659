import { rateLimited } from '../../basics/refusal';
import { day } from '../../basics/time';
import { nextAllowedAt } from '../../services/allowance';
import type { Tx } from '../../services/transact';

/** A day's bytes follow from its count, so one setting raises both. */
const bytesPerUpload = 500_000;

export async function checkDailyCount(tx: Tx, userId: string): Promise<void> {
  const uploads = tx.db.selectFrom('uploads').where('userId', '=', userId);
  const allowance = { most: tx.allowances.uploadsPerDayPerUser, perMs: day };
  const allowedAt = await nextAllowedAt(uploads, 'createdAt', allowance, tx.now);
  if (allowedAt > tx.now) throw rateLimited(allowedAt - tx.now);
}

/** Counts what is stored, which can be several times what was sent. The photo that fills it is kept. */
export async function checkDailyBytes({ db, now, allowances }: Tx, userId: string): Promise<void> {
  const newestFirst = await db
    .selectFrom('uploads')
    .select(['bytes', 'createdAt'])
    .where('userId', '=', userId)
    .where('createdAt', '>', now - day)
    .orderBy('createdAt', 'desc')
    .execute();

  let left = allowances.uploadsPerDayPerUser * bytesPerUpload;
  for (const { bytes, createdAt } of newestFirst) {
    left -= bytes;
    if (left <= 0) throw rateLimited(createdAt + day - now, 'DAILY_LIMIT');
  }
}
