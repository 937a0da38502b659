import {
  priceJob,
  type JobInput,
  type MaterialLine,
  type PackageTerms,
  type Price,
  type PricedTrade,
  type UnavailableItems,
} from '#contract';

import { Refusal } from '../../basics/refusal';
import { isOneOf, jsonArrayFrom, precompiled, type Database, type Slots } from '../../database';

/** A job at today's catalogue, with a copy of every name and price that went into it. */
interface Quote {
  trade: PricedTrade;
  materials: MaterialLine[];
  premiumPackage: PackageTerms | null;
  price: Price;
}

interface Wanted {
  tradeId: string;
  /** A JSON array. */
  materialIds: string;
  packageId: string | null;
}

const findOffers = precompiled((db, { tradeId, materialIds, packageId }: Slots<Wanted>) =>
  db.selectNoFrom([
    jsonArrayFrom(
      db
        .selectFrom('trades')
        .select(['name', 'nameEn', 'icon', 'dayRateIdr'])
        .where('id', '=', tradeId)
        .where('active', '=', true),
    ).as('trades'),
    jsonArrayFrom(
      db
        .selectFrom('materials')
        .select(['id as materialId', 'name', 'nameEn', 'unit', 'priceIdr as unitPriceIdr'])
        .where(isOneOf('id', materialIds))
        .where('active', '=', true),
    ).as('materials'),
    jsonArrayFrom(
      db
        .selectFrom('packages')
        .select(['name', 'nameEn', 'description', 'descriptionEn', 'priceIdr'])
        .where('id', '=', packageId)
        .where('active', '=', true),
    ).as('packages'),
  ]),
);

/** Prices a job in one query, so all its prices are of one moment. Names every withdrawn item. */
export async function quoteJob(
  db: Database,
  job: JobInput & { premiumPackageId?: string | null },
): Promise<Quote> {
  const { tradeId, premiumPackageId, materials: wanted = [] } = job;
  const [found] = await findOffers(db, {
    tradeId,
    materialIds: JSON.stringify(wanted.map((line) => line.materialId)),
    packageId: premiumPackageId ?? null,
  });

  const trade = found?.trades[0];
  const offer = found?.packages[0];
  const materialsById = new Map(found?.materials.map((each) => [each.materialId, each]));
  const materials: MaterialLine[] = [];
  const items: UnavailableItems['items'] = trade ? [] : [{ kind: 'trade', id: tradeId }];
  for (const { materialId, quantity } of wanted) {
    const material = materialsById.get(materialId);
    if (material) materials.push({ ...material, quantity });
    else items.push({ kind: 'material', id: materialId });
  }
  if (premiumPackageId && !offer) items.push({ kind: 'package', id: premiumPackageId });
  if (!trade || items.length > 0) throw new Refusal('ITEM_UNAVAILABLE', { items });

  const { workerCount, days } = job;
  const priced = { dayRateIdr: trade.dayRateIdr, workerCount, days, materials };
  if (!offer) return { trade, materials, premiumPackage: null, price: priceJob(priced) };
  const { priceIdr: premiumIdr, ...premiumPackage } = offer;
  return { trade, materials, premiumPackage, price: priceJob({ ...priced, premiumIdr }) };
}
