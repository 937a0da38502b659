import { laborOf, priceOrder, type BookingInput, type Price } from '#contract';

import type { Draft } from './draftFormat';

export type { Draft };

/** Whether there is anything to come back to. Merely looking at a trade is not. */
export function isStarted(draft: Draft): boolean {
  const { workerCount, days, startDate, premiumPackage, planId } = draft;
  return (
    workerCount > 1 ||
    days > 1 ||
    Boolean(startDate ?? premiumPackage ?? planId) ||
    hasDetails(draft)
  );
}

/** Whether it holds work that would be a pity to lose. */
export function hasDetails({ description, photos, materials }: Draft): boolean {
  return description.trim() !== '' || photos.length > 0 || materials.length > 0;
}

export function firstTradeOf({ trade }: Draft): Draft['trade'] {
  return trade;
}

export function priceOf(draft: Draft): Price {
  return priceOrder({
    materials: draft.materials,
    jobs: draft.trade ? [{ laborIdr: laborOf({ ...draft, trade: draft.trade }) }] : [],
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

/** What the server is sent, or null while something that it needs is missing. */
export function bookingInputOf(draft: Draft): BookingInput | null {
  const { id, trade, workerCount, days, startDate, description, photos, addressId, planId } = draft;
  const photoUrls = photoUrlsOf(draft);
  if (!trade || !startDate || !addressId || photoUrls.length < photos.length) return null;
  return {
    id,
    workerCount,
    days,
    startDate,
    description,
    photoUrls,
    addressId,
    planId,
    tradeId: trade.id,
    materials: draft.materials.map(({ materialId, quantity }) => ({ materialId, quantity })),
    premiumPackageId: draft.premiumPackage?.id ?? null,
  };
}

export function withoutItems(draft: Draft, ids: string[]): Draft {
  const { trade, materials, premiumPackage } = draft;
  return {
    ...draft,
    trade: trade && ids.includes(trade.id) ? null : trade,
    materials: materials.filter(({ materialId }) => !ids.includes(materialId)),
    premiumPackage: premiumPackage && ids.includes(premiumPackage.id) ? null : premiumPackage,
  };
}
