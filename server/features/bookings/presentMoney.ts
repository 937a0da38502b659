import type { BookingStatus, LedgerEntry, Money, Payment, Refund } from '#contract';

import { toInstant } from '../../basics/time';
import type { Row } from '../../database';
import type { Services } from '../../services';
import { photoLink } from '../uploads';
import { correctableEntries, standingEntries } from './ledger';

export type PaymentRow = Omit<Row<'payments'>, 'version'>;
export type LedgerRow = Omit<Row<'ledgerEntries'>, 'bookingId' | 'position'>;

export function presentPayment(services: Services, row: PaymentRow): Payment {
  const { toBank: bank, toHolder: holder, toNumber: number } = row;
  return {
    id: row.id,
    bookingId: row.bookingId,
    amountIdr: row.amountIdr,
    receivedIdr: row.receivedIdr,
    method: row.method,
    bankAccount: bank && holder && number ? { bank, holder, number } : null,
    proofUrl: row.proofId && photoLink(services, row.proofId),
    status: row.status,
    reviewedBy: row.reviewedBy,
    reviewerName: row.reviewerName,
    note: row.note,
    createdAt: toInstant(row.createdAt),
  };
}

interface Books {
  status: BookingStatus;
  ledger: LedgerRow[];
  timeline: Pick<Row<'timelineEntries'>, 'version' | 'note'>[];
}

export function presentLedger({ status, ledger, timeline }: Books): LedgerEntry[] {
  const correctable = correctableEntries(ledger, status);
  return ledger.map((row) => ({
    id: row.id,
    kind: row.kind,
    amountIdr: row.amountIdr,
    action: row.action,
    paymentId: row.paymentId,
    method: row.method,
    reference: row.reference,
    reason: reasonFor(row, timeline.find(({ version }) => version === row.version)?.note),
    staffName: row.staffName,
    isCorrectable: correctable.includes(row),
    at: toInstant(row.at),
  }));
}

/** A refund's note is its reference, which the entry has itself. */
export function reasonFor(
  { action }: Pick<LedgerRow, 'action'>,
  note?: string | null,
): string | null {
  return action === 'recordRefund' ? null : (note ?? null);
}

export function presentRefund(ledger: LedgerRow[], { refundDueIdr }: Money): Refund | null {
  if (refundDueIdr > 0) {
    return { status: 'due', amountIdr: refundDueIdr, reference: null, sentAt: null };
  }
  const sent = standingEntries(ledger).findLast(({ kind }) => kind === 'refund');
  if (!sent) return null;
  const { amountIdr, reference, at } = sent;
  return { status: 'sent', amountIdr, reference, sentAt: toInstant(at) };
}
