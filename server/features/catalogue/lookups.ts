import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import {
  type MaterialLine,
  type PackageTerms,
  type PricedTrade,
  type UnavailableItems,
  type WantedLine,
} from '#contract';

import { Refusal } from '../../basics/refusal';
import { isOneOf, jsonArrayFrom, precompiled, type Database, type Slots } from '../../database';

interface Wanted {
  tradeIds: string[];
  materials: readonly WantedLine[];
  /** Lines outside the catalogue that a plan or order already has, and that may be named by their id. */
  customLines?: readonly MaterialLine[];
  premiumPackageId?: string | null;
}

/** What was wanted, at today's catalogue. */
export interface Offers {
  tradeOf(id: string): PricedTrade;
  materials: MaterialLine[];
  premium: { terms: PackageTerms; priceIdr: number } | null;
  /** What the package binds the firm to. */
  promises: { warrantyDays: number; dailyReports: boolean };
}

type Ids = Record<'tradesAsJson' | 'materialsAsJson', string> & { packageId: string | null };

const findOffers = precompiled((db, { tradesAsJson, materialsAsJson, packageId }: Slots<Ids>) =>
  db.selectNoFrom([
    jsonArrayFrom(
      db
        .selectFrom('trades')
        .select(['id', 'name', 'nameEn', 'icon', 'dayRateIdr'])
        .where(isOneOf('id', tradesAsJson))
        .where('active', '=', true),
    ).as('trades'),
    jsonArrayFrom(
      db
        .selectFrom('materials')
        .select(['id as materialId', 'name', 'nameEn', 'unit', 'priceIdr as unitPriceIdr'])
        .where(isOneOf('id', materialsAsJson))
        .where('active', '=', true),
    ).as('materials'),
    jsonArrayFrom(
      db
        .selectFrom('packages')
        .select(['name', 'nameEn', 'description', 'descriptionEn', 'priceIdr'])
        .select(['warrantyDays', sql<number>`cast("dailyReports" as integer)`.as('dailyReports')])
        .where('id', '=', packageId)
        .where('active', '=', true),
    ).as('packages'),
  ]),
);

/** One query, so all the prices are of one moment. Names every withdrawn item. */
export async function lookUp(db: Database, wanted: Wanted): Promise<Offers> {
  const { tradeIds, customLines = [], premiumPackageId = null } = wanted;
  const [found] = await findOffers(db, {
    tradesAsJson: JSON.stringify(tradeIds),
    materialsAsJson: JSON.stringify(wanted.materials.flatMap((line) => line.materialId ?? [])),
    packageId: premiumPackageId,
  });
  const trades = new Map(found?.trades.map(({ id, ...trade }) => [id, trade]));
  const known = [...(found?.materials ?? []), ...customLines.filter(({ isCustom }) => isCustom)];
  const linesById = new Map(known.map((line) => [line.materialId, line]));
  const offer = found?.packages[0];

  const items: UnavailableItems['items'] = [...new Set(tradeIds)]
    .filter((id) => !trades.has(id))
    .map((id) => ({ kind: 'trade', id }));
  const materials: MaterialLine[] = [];
  for (const line of wanted.materials) {
    if ('name' in line) {
      materials.push({
        ...line,
        materialId: line.materialId ?? randomUUID(),
        nameEn: null,
        isCustom: true,
      });
      continue;
    }
    const material = linesById.get(line.materialId);
    if (material) materials.push({ ...material, quantity: line.quantity });
    else items.push({ kind: 'material', id: line.materialId });
  }
  if (premiumPackageId && !offer) items.push({ kind: 'package', id: premiumPackageId });
  if (items.length > 0) throw new Refusal('ITEM_UNAVAILABLE', { items });

  const premium = ({
    name,
    nameEn,
    description,
    descriptionEn,
    priceIdr,
  }: NonNullable<typeof offer>): Offers['premium'] => ({
    terms: { name, nameEn, description, descriptionEn },
    priceIdr,
  });
  return {
    materials,
    premium: offer ? premium(offer) : null,
    promises: { warrantyDays: offer?.warrantyDays ?? 0, dailyReports: offer?.dailyReports === 1 },
    tradeOf(id) {
      const trade = trades.get(id);
      if (!trade) throw new Error('The trade was not looked up');
      return trade;
    },
  };
}
