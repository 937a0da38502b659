import { randomUUID } from 'node:crypto';

import type { BookingStatus } from '#contract';

import type { Row } from '../../database';
import type { Tx } from '../../services/transact';
import type { BookingRow } from './rows';
import type { Posting } from './step';

type Entry = Row<'ledgerEntries'>;

/** The only write that the ledger ever gets. */
export async function post(
  { db }: Tx,
  made: Pick<Entry, 'bookingId' | 'version' | 'action' | 'staffName' | 'at'>,
  postings: Posting[] = [],
): Promise<void> {
  const entries = postings
    .filter(({ amountIdr }) => amountIdr !== 0)
    .map((posting, position) => ({ ...posting, ...made, position, id: randomUUID() }));
  if (entries.length > 0) await db.insertInto('ledgerEntries').values(entries).execute();
}

export function readLedger({ db }: Tx, bookingId: string): Promise<Entry[]> {
  return db.selectFrom('ledgerEntries').selectAll().where('bookingId', '=', bookingId).execute();
}

type Reversible = Pick<Entry, 'id' | 'reversesId'>;

/** The entries that still count: neither reversals nor reversed. */
export function standingEntries<Item extends Reversible>(ledger: Item[]): Item[] {
  const reversed = new Set(ledger.map(({ reversesId }) => reversesId));
  return ledger.filter(({ id, reversesId }) => reversesId === null && !reversed.has(id));
}

/** A change's credit is undone by another change. A cancellation credited whatever was left, so after one all credits stay. */
export function correctableEntries<Item extends Reversible & Pick<Entry, 'kind' | 'action'>>(
  ledger: Item[],
  status: BookingStatus,
): Item[] {
  return standingEntries(ledger).filter(
    ({ kind, action }) =>
      kind === 'refund' ||
      (kind === 'credit' && action !== 'acceptChange' && status !== 'cancelled'),
  );
}

export function reversalOf({ id, kind, amountIdr, paymentId, method, reference }: Entry): Posting {
  return { kind, amountIdr: -amountIdr, reversesId: id, paymentId, method, reference };
}

/** What a proof that she sent now would be expected to show. */
export function expectedIdr(booking: BookingRow): number {
  // The transfer may have been on its way when the booking was cancelled.
  if (booking.cancelledFrom !== 'confirmed' || booking.askedIdr > 0) return booking.askedIdr;
  return Math.max(0, (booking.depositIdr ?? booking.totalIdr) - booking.receivedIdr);
}

/** When other money is received, a waiting proof expects only what is left, so none counts twice. */
export async function followBalance(
  { db }: Tx,
  before: BookingRow,
  after: BookingRow,
): Promise<void> {
  if (after.latestProof !== 'pending' || after.receivedIdr === before.receivedIdr) return;
  await db
    .updateTable('payments')
    .set({ amountIdr: expectedIdr(after) })
    .where('bookingId', '=', after.id)
    .where('status', '=', 'pending')
    .execute();
}
