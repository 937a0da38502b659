import {
  limits,
  phoneCustomer,
  priceOrder,
  type BookingInput,
  type JobInput,
  type PlannedJob,
  type Price,
} from '#contract';

import { newId } from '../../utils/device/ids';
import { jobInputOf, quantityOf } from '../../utils/orderParts';
import type { Draft, DraftJob, PhoneIn } from './draftFormat';
import { emptyJob, hasEveryTrade, plannedJobsOf, withJobChanged } from './draftJobs';

export type { Draft };

export function emptyDraft(): Draft {
  return {
    id: newId(),
    title: '',
    jobs: [emptyJob()],
    startDate: null,
    description: '',
    photos: [],
    addressId: null,
    materials: [],
    premiumPackage: null,
    plan: null,
    origin: null,
    earlierCrew: null,
    phoneIn: null,
    leftOut: [],
    priceChanges: [],
  };
}

/** Whether there is anything to come back to. Merely looking at a trade is not. */
export function isStarted(draft: Draft): boolean {
  return (
    draft.jobs.some(({ workerCount, days }) => workerCount > 1 || days > 1) ||
    Boolean(draft.startDate ?? draft.premiumPackage ?? draft.phoneIn?.address) ||
    hasDetails(draft)
  );
}

/** Whether it holds work that would be a pity to lose. */
export function hasDetails({ title, jobs, description, photos, materials, plan }: Draft): boolean {
  const parts = [title.trim(), description.trim(), photos, materials];
  return plan !== null || jobs.length > 1 || parts.some(({ length }) => length > 0);
}

export function firstTradeOf({ jobs }: Draft): DraftJob['trade'] {
  return jobs[0]?.trade ?? null;
}

/** Left blank, an order from a plan takes the plan's. */
export function titleOf({ title, plan }: Draft): string | null {
  return title.trim() || plan?.title || null;
}

export function priceOf(draft: Draft): Price {
  return priceOrder({
    materials: draft.materials,
    jobs: plannedJobsOf(draft),
    premiumIdr: draft.premiumPackage?.priceIdr,
  });
}

export function subtotalOf(draft: Draft): number {
  const { totalIdr, serviceFeeIdr } = priceOf(draft);
  return totalIdr - serviceFeeIdr;
}

/** The links of the photos that have been uploaded. */
export function photoUrlsOf({ photos }: Draft): string[] {
  return photos.flatMap(({ url }) => url ?? []);
}

export function jobInputsOf(jobs: readonly PlannedJob[]): JobInput[] {
  return jobs.map(jobInputOf);
}

/** Those of the earlier crew whose trade is still in the order. */
export function earlierWorkersOf({
  earlierCrew,
  jobs,
}: Pick<Draft, 'earlierCrew' | 'jobs'>): { id: string; name: string }[] {
  const isNeeded = (tradeId: string): boolean => jobs.some(({ trade }) => trade?.id === tradeId);
  const workers = earlierCrew?.workers.filter(({ tradeId }) => isNeeded(tradeId)) ?? [];
  return workers.slice(0, limits.workers);
}

export function requestedWorkerIdsOf(draft: Draft): string[] {
  return draft.earlierCrew?.isAskedFor ? earlierWorkersOf(draft).map(({ id }) => id) : [];
}

export const blankPhoneIn: PhoneIn = { phone: '', name: '', address: null };

export function withPhoneIn(draft: Draft, changes: Partial<PhoneIn>): Draft {
  return { ...draft, phoneIn: { ...(draft.phoneIn ?? blankPhoneIn), ...changes } };
}

/** Whom an operator's order is for, once the number and the name can be sent. */
export function phoneCustomerOf({ phoneIn }: Draft): BookingInput['customer'] {
  return phoneCustomer.safeParse({ phone: phoneIn?.phone, name: phoneIn?.name }).data;
}

function siteInputOf(
  draft: Draft,
): Pick<BookingInput, 'addressId' | 'customer' | 'address'> | null {
  const { addressId, phoneIn } = draft;
  if (!phoneIn) return addressId ? { addressId } : null;
  const customer = phoneCustomerOf(draft);
  return customer && phoneIn.address ? { customer, address: phoneIn.address } : null;
}

/** What the server is sent, or null while something that it needs is missing. */
export function bookingInputOf(draft: Draft): BookingInput | null {
  const { id, startDate, description, photos } = draft;
  const site = siteInputOf(draft);
  const photoUrls = photoUrlsOf(draft);
  if (!hasEveryTrade(draft) || !startDate || !site || photoUrls.length < photos.length) return null;
  return {
    id,
    startDate,
    description,
    photoUrls,
    ...site,
    requestedWorkerIds: requestedWorkerIdsOf(draft),
    title: titleOf(draft),
    planId: draft.plan?.id ?? null,
    jobs: jobInputsOf(plannedJobsOf(draft)),
    materials: draft.materials.map(quantityOf),
    premiumPackageId: draft.premiumPackage?.id ?? null,
  };
}

/** A job whose trade is among them stays, and waits for another. */
export function withoutItems(draft: Draft, ids: string[]): Draft {
  const { jobs, materials, premiumPackage } = draft;
  const rest: Draft = {
    ...draft,
    materials: materials.filter(({ materialId }) => !ids.includes(materialId)),
    premiumPackage: premiumPackage && ids.includes(premiumPackage.id) ? null : premiumPackage,
  };
  return jobs
    .filter(({ trade }) => trade && ids.includes(trade.id))
    .reduce((left, { key }) => withJobChanged(left, key, { trade: null }), rest);
}
