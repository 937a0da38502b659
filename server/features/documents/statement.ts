/** What an order's paper says about money. Every figure is the ledger's. */
import {
  dateIn,
  formatRupiah,
  netChargeIdr,
  type BookingDetail,
  type DocumentKind,
  type Language,
} from '#contract';

import { present, type Paper, type Sum } from './paper';
import { texts } from './texts';

export function headlineOf(
  kind: DocumentKind,
  { status, totalIdr, money }: BookingDetail,
  language: Language,
): Sum | null {
  const text = texts[language];
  const { receivedIdr, refundedIdr, refundDueIdr, dueNowIdr, dueLaterIdr } = money;
  if (kind === 'quote')
    return status === 'cancelled' ? null : { label: text.total, amountIdr: totalIdr };
  if (kind === 'receipt') {
    return {
      label: refundedIdr > 0 ? text.amountKept : text.amountReceived,
      amountIdr: receivedIdr - refundedIdr,
      detail: refundDueIdr > 0 ? text.stillToRefund(formatRupiah(refundDueIdr, language)) : null,
    };
  }
  if (dueNowIdr > 0) {
    const detail = dueLaterIdr > 0 ? text.thenLater(formatRupiah(dueLaterIdr, language)) : null;
    return { label: text.dueNow, amountIdr: dueNowIdr, detail };
  }
  return { label: dueLaterIdr > 0 ? text.dueLater : text.balance, amountIdr: dueLaterIdr };
}

/** From the total down to the balance, so that the column adds up. */
export function statementSums(
  { status, totalIdr, money }: BookingDetail,
  language: Language,
): Sum[] {
  const text = texts[language];
  const { receivedIdr, refundedIdr, refundDueIdr, balanceIdr } = money;
  // An accepted change is already in the lines and their total, so its credit is not shown again.
  const differenceIdr = netChargeIdr(money) - totalIdr;
  return present<Sum>(
    differenceIdr !== 0 && {
      label: differenceIdr < 0 ? text.credit : text.adjustment,
      detail: status === 'cancelled' ? text.stamps.cancelled : null,
      amountIdr: differenceIdr,
    },
    differenceIdr !== 0 && { label: text.billed, amountIdr: netChargeIdr(money), isTotal: true },
    receivedIdr > 0 && { label: text.received, amountIdr: -receivedIdr },
    refundedIdr > 0 && { label: text.refunded, amountIdr: refundedIdr },
    {
      label: refundDueIdr > 0 ? text.refundDue : text.balance,
      amountIdr: Math.abs(balanceIdr),
      isTotal: true,
    },
  );
}

/** Money that moved, with its corrections. What went back to her is negative. */
export function paymentsOf(
  { ledger, timeZone }: BookingDetail,
  language: Language,
): Paper['payments'] {
  const text = texts[language];
  return ledger
    .filter(({ kind }) => kind === 'receipt' || kind === 'refund')
    .map(({ kind, method, amountIdr, reference, at }) => {
      const label = text.movements[kind === 'refund' ? kind : (method ?? 'transfer')];
      return {
        date: dateIn(timeZone, Date.parse(at)),
        label: amountIdr < 0 ? text.reversal(label) : label,
        detail: reference && text.reference(reference),
        amountIdr: kind === 'refund' ? -amountIdr : amountIdr,
      };
    });
}

/** The reasons that she was given, for the credits that still stand. */
export function creditReasons({ ledger }: BookingDetail): (string | null)[] {
  return ledger
    .filter(({ kind, isCorrectable }) => kind === 'credit' && isCorrectable)
    .map(({ reason }) => reason);
}
