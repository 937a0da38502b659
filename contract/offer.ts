import type { PackageTerms } from './schemas/bookings';
import type { Material } from './schemas/catalogue';
import type { MaterialLine, PricedTrade } from './schemas/job';

/** A material that can be given a quantity. */
export type MaterialOffer = Omit<MaterialLine, 'quantity'>;

export function materialOffer({ id, name, nameEn, unit, priceIdr }: Material): MaterialOffer {
  return { materialId: id, name, nameEn, unit, unitPriceIdr: priceIdr };
}

/** What an order takes from the catalogue, at the prices and terms of one moment. */
export interface Offer {
  jobs: readonly { tradeId: string; trade: PricedTrade }[];
  materials: readonly MaterialOffer[];
  premiumPackageId: string | null;
  premiumPackage: PackageTerms | null;
  premiumIdr: number;
}

export interface OfferItem {
  id: string;
  name: string;
  nameEn: string | null;
  /** Of one unit, or of one worker's day. */
  priceIdr: number;
  /** What the price buys: a material's unit, or a package's description in each language. */
  terms: readonly (string | null)[];
}

export interface OfferChange extends OfferItem {
  wasIdr: number;
  hasNewTerms: boolean;
}

export function offerItems(offer: Offer): OfferItem[] {
  const { jobs, materials, premiumPackageId, premiumPackage, premiumIdr } = offer;
  const items = materials.map((line) => item(line.materialId, line, line.unitPriceIdr, line.unit));
  const trades = new Map(jobs.map(({ tradeId, trade }) => [tradeId, trade]));
  items.unshift(...Array.from(trades, ([id, trade]) => item(id, trade, trade.dayRateIdr)));
  if (premiumPackageId && premiumPackage) {
    const { description, descriptionEn } = premiumPackage;
    items.push(item(premiumPackageId, premiumPackage, premiumIdr, description, descriptionEn));
  }
  return items;
}

function item(
  id: string,
  { name, nameEn }: Pick<OfferItem, 'name' | 'nameEn'>,
  priceIdr: number,
  ...terms: OfferItem['terms']
): OfferItem {
  return { id, name, nameEn, priceIdr, terms };
}

/**
 * The items of both offers whose price or terms differ, as they are now. The same total can buy
 * something else: a shorter warranty, or kilos in place of sacks. A new name changes nothing.
 */
export function offerChanges(seen: Offer, current: Offer): OfferChange[] {
  const before = new Map(offerItems(seen).map((was) => [was.id, was]));
  return offerItems(current)
    .map((now) => {
      const was = before.get(now.id) ?? now;
      const hasNewTerms = now.terms.some((term, index) => term !== was.terms[index]);
      return { ...now, wasIdr: was.priceIdr, hasNewTerms };
    })
    .filter(({ priceIdr, wasIdr, hasNewTerms }) => priceIdr !== wasIdr || hasNewTerms);
}
