import {
  inLanguage,
  isAnsweredByPhone,
  moneyOf,
  nextStep,
  type BookingAction,
  type CalendarDate,
  type Language,
} from '#contract';

import type { Tx } from '../../../services/transact';
import { notify } from '../../notifications';
import { deliveryTexts } from '../deliveries/texts';
import { aftercareTexts } from './aftercareTexts';
import { changeTexts } from './changeTexts';
import { moneyTexts } from './moneyTexts';
import type { Figures } from './words';
import { orderTexts } from './orderTexts';
import { progressOf, type ListRow } from '../rows';
import type { Acting, EntryDetails } from '../step';

const noticeTexts = {
  ...orderTexts,
  ...moneyTexts,
  ...changeTexts,
  ...aftercareTexts,
  ...deliveryTexts,
};
export type NoticeName = keyof typeof noticeTexts;

interface Change extends EntryDetails {
  action: BookingAction;
  after: ListRow;
}

/** A step that is not here is told by the money that it brought, if any. */
const toCustomer: Partial<Record<BookingAction, NoticeName>> = {
  submit: 'submitted',
  confirm: 'confirmed',
  noteReceived: 'paymentCorrected',
  credit: 'credited',
  correctEntry: 'entryCorrected',
  reschedule: 'rescheduled',
  finishJob: 'jobFinished',
  extendJob: 'jobExtended',
  explainLabour: 'labourExplained',
  setDeliveryDate: 'deliveryDated',
  markDelivered: 'delivered',
  undoDelivered: 'deliveryUndone',
  start: 'started',
  complete: 'completed',
  cancel: 'cancelled',
  recordRefund: 'refundSent',
};

/** For what a customer did. These quote none of her words, so they can outlive her account. */
const toOperators: Partial<Record<BookingAction, NoticeName>> = {
  submit: 'newOrder',
  uploadProof: 'proofArrived',
  reschedule: 'customerRescheduled',
  cancel: 'customerCancelled',
  setRefundAccount: 'refundAccountGiven',
  proposeChange: 'customerProposed',
  acceptChange: 'customerAccepted',
  declineChange: 'customerDeclined',
  withdrawChange: 'customerWithdrew',
};

/** For what staff did, where the same step by her own hand needs no telling. */
const fromStaff: Partial<Record<BookingAction, NoticeName>> = {
  assignWorkers: 'crewChanged',
  restaffDays: 'daysRestaffed',
  setRefundAccount: 'refundAccountEntered',
  proposeChange: 'changeProposed',
  acceptChange: 'changeAccepted',
  declineChange: 'changeDeclined',
  withdrawChange: 'changeWithdrawn',
};

/** For her own answer, which an operator recorded. */
const byPhone: Partial<Record<BookingAction, NoticeName>> = {
  acceptChange: 'agreedByPhone',
  declineChange: 'declinedByPhone',
};

export async function announce(acting: Acting, change: Change): Promise<void> {
  const { tx, user } = acting;
  for (const name of customerNotices(acting, change))
    await tellCustomer(tx, name, change.after, change);
  const forOperators = user.role === 'customer' && toOperators[change.action];
  if (forOperators) await tellOperators(tx, forOperators, change.after, change);
}

export async function tellCustomer(
  tx: Tx,
  name: NoticeName,
  booking: ListRow,
  details: EntryDetails = {},
): Promise<void> {
  if (booking.customerId) await tell(tx, { userIds: [booking.customerId] }, name, booking, details);
}

export function tellOperators(
  tx: Tx,
  name: NoticeName,
  booking: ListRow,
  details: EntryDetails = {},
): Promise<void> {
  return tell(tx, { role: 'operator' }, name, booking, details);
}

function tell(
  tx: Tx,
  to: Parameters<typeof notify>[1]['to'],
  name: NoticeName,
  booking: ListRow,
  details: EntryDetails,
): Promise<void> {
  const { kind, ...write } = noticeTexts[name];
  const textIn = (language: Language): { title: string; body: string } => {
    const [title, ...sentences] = write[language](figuresOf(booking, details, language, tx.now));
    return { title, body: sentences.filter(Boolean).join(' ') };
  };
  const texts = { id: textIn('id'), en: textIn('en') };
  return notify(tx, { to, kind, texts, bookingId: booking.id });
}

function customerNotices(acting: Acting, change: Change): NoticeName[] {
  const { action, after } = change;
  // Crews are still being tried out until the order is confirmed.
  const isStaffing = action === 'assignWorkers' || action === 'restaffDays';
  if (isStaffing && after.status === 'submitted') return [];
  const name =
    toCustomer[action] ??
    (isAnsweredByPhone(acting.user.role, acting.booking.changeBy) ? byPhone[action] : undefined) ??
    (acting.user.role === 'customer' ? undefined : fromStaff[action]) ??
    moneyNotice(acting, change);
  const names = name ? [name] : [];
  if (change.lapsedChangeBy && action !== 'cancel') names.push('changeOvertaken');
  const isMoreDueBack = moneyOf(change.after).refundDueIdr > moneyOf(acting.booking).refundDueIdr;
  return isMoreDueBack ? [...names, 'refundDue'] : names;
}

/** Whatever arrived is thanked for, also on a proof that was marked as rejected. */
function moneyNotice({ booking }: Acting, { action, after }: Change): NoticeName | null {
  if (after.receivedIdr > booking.receivedIdr) {
    return moneyOf(after).dueNowIdr > 0 ? 'partReceived' : 'paymentVerified';
  }
  return action === 'verifyPayment' || action === 'rejectPayment' ? 'paymentRejected' : null;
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

function figuresOf(
  booking: ListRow,
  {
    amountIdr,
    note,
    startDate,
    endDate,
    tradeName,
    tradeNameEn,
    workerNames,
    deliveryDate,
  }: EntryDetails,
  language: Language,
  now: number,
): Figures {
  const { rupiah, date } = formats[language];
  const unlessZero = (idr = 0): string => (idr === 0 ? '' : rupiah(idr));
  const progress = progressOf(booking, now);
  return {
    code: booking.code,
    status: booking.status,
    nextStep: nextStep(progress),
    trade: [
      ...new Set(booking.jobs.map(({ trade }) => inLanguage(trade.name, trade.nameEn, language))),
    ].join(', '),
    job: tradeName ? ` (${inLanguage(tradeName, tradeNameEn, language)})` : '',
    crew: workerNames?.replaceAll('\n', ', ') ?? '',
    start: date(startDate ?? booking.startDate),
    end: date(endDate ?? booking.endDate),
    delivery: deliveryDate ? date(deliveryDate) : '',
    total: rupiah(booking.totalIdr),
    amount: rupiah(amountIdr ?? 0),
    dueNow: unlessZero(progress.money.dueNowIdr),
    dueLater: unlessZero(progress.money.dueLaterIdr),
    refund: unlessZero(progress.money.refundDueIdr),
    note: note ?? '',
    rating: booking.rating,
    hasRefundAccount: progress.hasRefundAccount,
  };
}
