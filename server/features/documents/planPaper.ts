import {
  dateIn,
  defaultTimeZone,
  depositTermsOf,
  durationOf,
  measurementsInWords,
  planNumberOf,
  type Language,
  type Plan,
  type PlannedJob,
  type Settings,
} from '#contract';

import type { Database } from '../../database';
import { groupsOf, noteOf, priceSums, termsNote, titleOf } from './content';
import { present, type Note, type Paper } from './paper';
import { texts } from './texts';

interface Addressee extends Record<'name' | 'city', string | null> {
  language: Language;
}

/** Without her number and street, which a consultant is never shown. */
export function readAddressee(db: Database, { consultationId }: Plan): Promise<Addressee> {
  return db
    .selectFrom('consultations')
    .innerJoin('users', 'users.id', 'consultations.customerId')
    .select(['users.name', 'users.language', 'consultations.city'])
    .where('consultations.id', '=', consultationId)
    .executeTakeFirstOrThrow();
}

export function planPaper(
  plan: Plan,
  { name, city, language }: Addressee,
  settings: Settings,
): Paper {
  const text = texts[language];
  const totalIdr = plan.estimateIdr;
  const content = { ...plan, totalIdr, premiumPackage: null, premiumIdr: 0 };
  const voided = plan.replacedById ? 'replaced' : plan.isWithdrawn ? 'withdrawn' : null;
  // Today's terms are those of an order that is still to be placed.
  const isOnOffer = !voided && !plan.bookingId;
  const { workDays, waitDays } = durationOf(plan.jobs);
  const sizes = plan.measurements && measurementsInWords(plan.measurements, language);

  function linkOf(job: PlannedJob): string {
    if (job.alongside) return text.alongside;
    return job.waitDays > 0 ? text.afterWaiting(job.waitDays) : '';
  }

  return {
    kind: 'quote',
    number: planNumberOf(plan),
    language,
    date: dateIn(defaultTimeZone, Date.parse(plan.createdAt)),
    stamp: voided && { text: text.stamps[voided], isVoid: true },
    title: titleOf(content, language),
    customer: [name],
    site: [city],
    headline: voided ? null : { label: text.estimate, amountIdr: totalIdr },
    groups: groupsOf(content, language, linkOf),
    sums: priceSums(content, language),
    payments: [],
    notes: present<Note>(
      noteOf(text.duration, text.workDays(workDays, waitDays)),
      sizes && noteOf(text.sizes, sizes.room, ...sizes.jobs.flatMap(({ lines }) => lines)),
      noteOf(text.notes, plan.notes),
      noteOf(text.prices, voided ? text.planVoid : isOnOffer ? text.planPrices : text.planBooked),
      isOnOffer && termsNote(totalIdr, depositTermsOf(totalIdr, settings.deposit), language),
      isOnOffer &&
        settings.warrantyDays > 0 &&
        noteOf(text.warranty, text.warrantyFromEnd(settings.warrantyDays)),
    ),
  };
}
