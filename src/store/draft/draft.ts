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
  'tradeId' | 'trade' | 'materials' | 'premiumPackageId' | 'premiumPackage' | 'premiumIdr'
>;

/** The same choices at the server's prices and terms. Whatever it has not priced stays as it is. */
export function repriced(draft: Draft, priced: ServerPrices): Draft {
  const { trade, premiumPackage } = draft;
  const offers = new Map(priced.materials.map((line) => [line.materialId, line]));
  return {
    ...draft,
    trade: trade?.id === priced.tradeId ? { ...priced.trade, id: trade.id } : trade,
    materials: draft.materials.map((line) => ({
      ...line,
      ...offers.get(line.materialId),
      quantity: line.quantity,
    })),
    premiumPackage:
      premiumPackage?.id === priced.premiumPackageId
        ? { ...premiumPackage, ...priced.premiumPackage, priceIdr: priced.premiumIdr }
        : premiumPackage,
  };
}

export interface DraftItem {
  id: string;
  name: string;
  nameEn: string | null;
  priceIdr: number;
  /** What the price buys: a material's unit, or a package's description. */
  terms?: string;
}

/** Everything in the draft that comes from the catalogue, with its unit price. */
export function itemsOf({ trade, materials, premiumPackage }: Draft): DraftItem[] {
  return [
    ...(trade ? [{ ...trade, priceIdr: trade.dayRateIdr }] : []),
    ...materials.map((line) => ({
      ...line,
      id: line.materialId,
      priceIdr: line.unitPriceIdr,
      terms: line.unit,
    })),
    ...(premiumPackage ? [{ ...premiumPackage, terms: premiumPackage.description }] : []),
  ];
}

export interface PriceChange extends DraftItem {
  wasIdr: number;
  hasNewTerms: boolean;
}

/** The prices and terms that differ from those the customer saw while choosing. */
export function priceChanges(draft: Draft, priced: ServerPrices): PriceChange[] {
  const seen = new Map(itemsOf(draft).map((item) => [item.id, item]));
  return itemsOf(repriced(draft, priced))
    .map((item) => {
      const was = seen.get(item.id) ?? item;
      return { ...item, wasIdr: was.priceIdr, hasNewTerms: was.terms !== item.terms };
    })
    .filter(({ priceIdr, wasIdr, hasNewTerms }) => priceIdr !== wasIdr || hasNewTerms);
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
