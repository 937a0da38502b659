/** The change that waits for an answer, and whether events have overtaken it. */
import { isDeepStrictEqual } from 'node:util';

import { dateIn, isLive, type PendingChange, type Role } from '#contract';

import { Refusal } from '../../../basics/refusal';
import { toInstant } from '../../../basics/time';
import type { Content, Database, Row } from '../../../database';
import type { Tx } from '../../../services/transact';
import { readCalendar } from '../../firm';
import type { BookingRow } from '../rows';
import { contentAfter } from './content';
import { effectOf } from './effect';

export type ChangeRow = Row<'changes'>;

export function findWaiting(db: Database, bookingId: string): Promise<ChangeRow | undefined> {
  return db
    .selectFrom('changes')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
}

export async function readPendingChange(
  db: Database,
  { id, changeBy }: BookingRow,
): Promise<PendingChange | null> {
  const change = changeBy && (await findWaiting(db, id));
  if (!change) return null;
  const { proposedBy, authorName, reason, before, after, createdAt } = change;
  return {
    id: change.id,
    proposedBy,
    authorName,
    reason,
    createdAt: toInstant(createdAt),
    ...effectOf(before, after),
  };
}

export async function settle(
  { db, now }: Tx,
  { id }: ChangeRow,
  status: ChangeRow['status'],
): Promise<void> {
  await db.updateTable('changes').set({ status, decidedAt: now }).where('id', '=', id).execute();
}

/** What accepting would give today. Null unless that is still just what both sides were shown. */
export async function contentIfAccepted(
  tx: Tx,
  booking: BookingRow,
  change: ChangeRow,
): Promise<Content | null> {
  const today = dateIn(booking.timeZone, tx.now);
  try {
    const content = contentAfter(booking, change.proposal, await readCalendar(tx.db), today);
    return isDeepStrictEqual(effectOf(booking, content), effectOf(change.before, change.after))
      ? content
      : null;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Ends a waiting change that this step has overtaken. Gives who proposed the one that still waits. */
export async function changeStillWaiting(
  tx: Tx,
  before: BookingRow,
  after: BookingRow,
): Promise<Role | null> {
  const goesOn = isLive(after.status);
  if (after.changeBy === null || (goesOn && after.jobs === before.jobs)) return after.changeBy;

  const change = await findWaiting(tx.db, after.id);
  if (!change) return null;
  if (goesOn && (await contentIfAccepted(tx, after, change))) return after.changeBy;
  await settle(tx, change, 'overtaken');
  return null;
}
