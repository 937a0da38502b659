import {
  priceJob,
  type BookingDetail,
  type BookingInput,
  type CalendarDate,
  type MaterialLine,
  type PackageTerms,
  type Price,
  type PricedTrade,
} from '#contract';

/** The order being put together. It carries names and prices, so it can be totalled offline. */
export interface Draft {
  /** Becomes the booking's id, which is what makes retrying safe. */
  id: string;
  trade: (PricedTrade & { id: string }) | null;
  workerCount: number;
  days: number;
  startDate: CalendarDate | null;
  description: string;
  photoUrls: string[];
  addressId: string | null;
  materials: MaterialLine[];
  premiumPackage: (PackageTerms & { id: string; priceIdr: number }) | null;
  planId: string | null;
}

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
export function hasDetails({ description, photoUrls, materials }: Draft): boolean {
  return description.trim() !== '' || photoUrls.length > 0 || materials.length > 0;
}

export function priceOf(draft: Draft): Price {
  return priceJob({
    ...draft,
    dayRateIdr: draft.trade?.dayRateIdr ?? 0,
    premiumIdr: draft.premiumPackage?.priceIdr,
  });
}

export function subtotalOf(draft: Draft): number {
  const { totalIdr, serviceFeeIdr } = priceOf(draft);
  return totalIdr - serviceFeeIdr;
}

/** What the server is sent, or null while something that it needs is missing. */
export function bookingInputOf(draft: Draft): BookingInput | null {
  const { id, trade, workerCount, days, startDate, description, photoUrls, addressId, planId } =
    draft;
  if (!trade || !startDate || !addressId) return null;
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

type ServerPrices = Pick<
  BookingDetail,
  'tradeId' | 'trade' | 'materials' | 'premiumPackageId' | 'premiumIdr'
>;

/** The same choices at the server's prices. Whatever it has not priced stays as it is. */
export function repriced(draft: Draft, priced: ServerPrices): Draft {
  const { trade, premiumPackage } = draft;
  const unitPrices = new Map(priced.materials.map((line) => [line.materialId, line.unitPriceIdr]));
  return {
    ...draft,
    trade: trade?.id === priced.tradeId ? { ...priced.trade, id: trade.id } : trade,
    materials: draft.materials.map((line) => ({
      ...line,
      unitPriceIdr: unitPrices.get(line.materialId) ?? line.unitPriceIdr,
    })),
    premiumPackage:
      premiumPackage?.id === priced.premiumPackageId
        ? { ...premiumPackage, priceIdr: priced.premiumIdr }
        : premiumPackage,
  };
}

export interface DraftItem {
  id: string;
  name: string;
  nameEn: string | null;
  priceIdr: number;
}

/** Everything in the draft that comes from the catalogue, with its unit price. */
export function itemsOf({ trade, materials, premiumPackage }: Draft): DraftItem[] {
  return [
    ...(trade ? [{ ...trade, priceIdr: trade.dayRateIdr }] : []),
    ...materials.map((line) => ({ ...line, id: line.materialId, priceIdr: line.unitPriceIdr })),
    ...(premiumPackage ? [premiumPackage] : []),
  ];
}

export interface PriceChange extends DraftItem {
  wasIdr: number;
}

/** The prices that differ from those the customer saw while choosing. */
export function priceChanges(draft: Draft, priced: ServerPrices): PriceChange[] {
  const seen = new Map(itemsOf(draft).map(({ id, priceIdr }) => [id, priceIdr]));
  return itemsOf(repriced(draft, priced))
    .map((item) => ({ ...item, wasIdr: seen.get(item.id) ?? item.priceIdr }))
    .filter(({ priceIdr, wasIdr }) => priceIdr !== wasIdr);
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
