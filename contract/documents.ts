import type { BookingStatus } from './bookingProcess';
import type { Money } from './money';
import type { Language } from './schemas/accounts';

export type DocumentKind = 'quote' | 'invoice' | 'receipt';

/**
 * Which paper an order has now. A receipt says that the firm holds her money and that she owes
 * nothing, so an order at no charge, or one refunded in full, has an invoice with nothing due.
 */
export function documentKindOf({
  status,
  money,
}: {
  status: BookingStatus;
  money: Money;
}): DocumentKind {
  if (money.balanceIdr <= 0 && money.receivedIdr > money.refundedIdr) return 'receipt';
  const isUnconfirmed = status === 'draft' || status === 'submitted';
  const wasNeverBilled = status === 'cancelled' && money.chargedIdr === 0;
  return isUnconfirmed || wasNeverBilled ? 'quote' : 'invoice';
}

/** An order's papers carry its code. Each revision of a plan has a number of its own. */
export function planNumberOf({ id }: { id: string }): string {
  return `R-${id.slice(-8).toUpperCase()}`;
}

const fileWords = {
  quote: { id: 'penawaran', en: 'quote' },
  invoice: { id: 'faktur', en: 'invoice' },
  receipt: { id: 'kuitansi', en: 'receipt' },
};

export function documentFileName(kind: DocumentKind, number: string, language: Language): string {
  return `${fileWords[kind][language]}-${number}.pdf`;
}
