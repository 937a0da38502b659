import { inLanguage, type BookingAction, type CalendarDate, type Language } from '#contract';

import { notify } from '../notifications';
import { noticeTexts, type Figures, type NoticeName } from './noticeTexts';
import { refundDueIdr, type BookingRow } from './rows';
import type { Acting, EntryDetails } from './step';

interface Change extends EntryDetails {
  action: BookingAction;
  after: BookingRow;
}

const toCustomer: Partial<Record<BookingAction, NoticeName>> = {
  submit: 'submitted',
  confirm: 'confirmed',
  verifyPayment: 'paymentVerified',
  rejectPayment: 'paymentRejected',
  reschedule: 'rescheduled',
  start: 'started',
  complete: 'completed',
  cancel: 'cancelled',
  recordRefund: 'refundSent',
};

/** For what a customer did. These quote none of her words, so they can outlive her account. */
const toOperators: Partial<Record<BookingAction, NoticeName>> = {
  submit: 'newOrder',
  uploadProof: 'proofArrived',
  cancel: 'customerCancelled',
  setRefundAccount: 'refundAccountGiven',
};

export async function announce({ tx, user, booking }: Acting, change: Change): Promise<void> {
  const send = (to: Parameters<typeof notify>[1]['to'], name: NoticeName): Promise<void> => {
    const { kind, ...write } = noticeTexts[name];
    const textIn = (language: Language): { title: string; body: string } => {
      const [title, body] = write[language](figuresOf(change, language));
      return { title, body };
    };
    const texts = { id: textIn('id'), en: textIn('en') };
    return notify(tx, { to, kind, texts, bookingId: booking.id });
  };

  if (booking.customerId !== null) {
    for (const name of customerNotices(booking, change)) {
      await send({ userIds: [booking.customerId] }, name);
    }
  }
  const forOperators = user.role === 'customer' && toOperators[change.action];
  if (forOperators) await send({ role: 'operator' }, forOperators);
}

function customerNotices(before: BookingRow, { action, after }: Change): NoticeName[] {
  const isLateMoney = action === 'verifyPayment' && after.status === 'cancelled';
  const name = isLateMoney ? 'latePaymentVerified' : toCustomer[action];
  const names = name ? [name] : [];
  const refund = refundDueIdr(after);
  return refund > 0 && refund !== refundDueIdr(before) ? [...names, 'refundDue'] : names;
}

const formats = { id: formatsOf('id-ID'), en: formatsOf('en-GB') };

function formatsOf(locale: string): {
  rupiah(amountIdr: number): string;
  date(date: CalendarDate): string;
} {
  const numbers = new Intl.NumberFormat(locale);
  const dates = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  return {
    rupiah: (amountIdr) => `Rp${numbers.format(amountIdr)}`,
    date: (date) => dates.format(new Date(date)),
  };
}

function figuresOf({ after, amountIdr, note }: Change, language: Language): Figures {
  const { rupiah, date } = formats[language];
  return {
    code: after.code,
    trade: inLanguage(after.trade.name, after.trade.nameEn, language),
    start: date(after.startDate),
    total: rupiah(after.totalIdr),
    amount: rupiah(amountIdr ?? 0),
    refund: rupiah(refundDueIdr(after)),
    note: note ?? '',
    isRated: after.rating !== null,
    hasRefundAccount: after.refundAccount !== null,
  };
}
