import {
  dateIn,
  documentKindOf,
  formatDateRange,
  formatPhone,
  formatShortDate,
  type BookingDetail,
  type BookingJob,
  type DocumentKind,
  type Language,
} from '#contract';

import { groupsOf, noteOf, priceSums, termsNote, titleOf } from './content';
import { present, type Note, type Paper, type Stamp } from './paper';
import { creditReasons, headlineOf, paymentsOf, statementSums } from './statement';
import { texts } from './texts';

export function orderPaper(
  order: BookingDetail,
  customerName: string | null,
  language: Language,
): Paper {
  const text = texts[language];
  const kind = documentKindOf(order);
  const { address, status } = order;

  function daysOf({ startDate, endDate, workDays, days }: BookingJob): string {
    // A cancelled order's days may never have been worked.
    if (status === 'cancelled') return '';
    const extraDays = workDays.length - days;
    return present(
      formatDateRange(startDate, endDate, language),
      extraDays > 0 && text.extraDays(extraDays),
    ).join(', ');
  }

  return {
    kind,
    number: order.code,
    language,
    date: dateIn(order.timeZone, Date.parse(issuedAt(kind, order))),
    stamp: stampOf(kind, order, language),
    title: titleOf(order, language),
    customer: [
      customerName ?? text.deletedCustomer,
      order.customerPhone && formatPhone(order.customerPhone),
    ],
    site: [address?.line ?? null, address?.city ?? order.city],
    headline: headlineOf(kind, order, language),
    groups: groupsOf(order, language, daysOf),
    sums: [
      ...priceSums(order, language),
      ...(kind === 'quote' ? [] : statementSums(order, language)),
    ],
    payments: paymentsOf(order, language),
    notes: notesOf(kind, order, language),
  };
}

/** An invoice dates from its last charge, and a receipt from the last money that arrived. */
function issuedAt(kind: DocumentKind, { ledger, createdAt, updatedAt }: BookingDetail): string {
  if (kind === 'quote') return updatedAt;
  const wanted = kind === 'receipt' ? 'receipt' : 'charge';
  return ledger.findLast((entry) => entry.kind === wanted)?.at ?? createdAt;
}

function stampOf(
  kind: DocumentKind,
  { status, money }: BookingDetail,
  language: Language,
): Stamp | null {
  const { stamps } = texts[language];
  if (status === 'cancelled') return { text: stamps.cancelled, isVoid: true };
  if (kind === 'quote') return { text: status === 'draft' ? stamps.draft : stamps.unconfirmed };
  if (kind === 'receipt') return { text: stamps.paid };
  if (money.balanceIdr === 0) return { text: stamps.noCharge };
  if (money.receivedIdr <= money.refundedIdr) return null;
  return { text: money.dueNowIdr === 0 ? stamps.depositPaid : stamps.partlyPaid };
}

function notesOf(kind: DocumentKind, order: BookingDetail, language: Language): Note[] {
  const text = texts[language];
  const { paymentInstructions: account, warrantyDays, warrantyUntil, revisitOf } = order;
  const isCancelled = order.status === 'cancelled';
  const deposit = {
    depositPercent: order.deposit?.percent ?? null,
    depositIdr: order.money.depositIdr,
  };
  return present<Note>(
    account &&
      noteOf(
        text.howToPay,
        text.transfer(account.bank, account.number, account.holder, order.code),
      ),
    kind === 'quote' &&
      !isCancelled &&
      order.totalIdr > 0 &&
      termsNote(order.totalIdr, deposit, language),
    warrantyDays > 0 &&
      !isCancelled &&
      noteOf(
        text.warranty,
        warrantyUntil
          ? text.warrantyUntil(warrantyDays, formatShortDate(warrantyUntil, language))
          : text.warrantyFromEnd(warrantyDays),
      ),
    noteOf(text.credit, ...creditReasons(order)),
    noteOf(
      text.notes,
      isCancelled && text.wasCancelled,
      revisitOf && text.revisit(revisitOf.code),
      order.payments.some(({ status }) => status === 'pending') && text.proofWaits,
      order.pendingChange && text.changeWaits,
    ),
  );
}
