import { priceOrder, type CommonJob } from '#contract';

import { isOneOf, type Database } from '../../database';
import { pricedJobs } from '../catalogue';
import { materialIdsOf, tradeIdsOf, type Preset } from './kind';

/** Reads what these presets need in two queries, and gives the function that prices any of them. */
export async function readPrices(
  db: Database,
  presets: readonly Preset[],
): Promise<(preset: Preset) => CommonJob> {
  const neededBy = (idsOf: (preset: Preset) => string[]): ReturnType<typeof isOneOf> =>
    isOneOf('id', presets.flatMap(idsOf));
  const tradeOf = finder(
    await db
      .selectFrom('trades')
      .select(['id', 'active', 'name', 'nameEn', 'icon', 'dayRateIdr'])
      .where(neededBy(tradeIdsOf))
      .execute(),
  );
  const materialOf = finder(
    await db
      .selectFrom('materials')
      .select(['id', 'active', 'name', 'nameEn', 'unit', 'priceIdr'])
      .where(neededBy(materialIdsOf))
      .execute(),
  );

  return (preset) => {
    const jobs = pricedJobs(preset.jobs, tradeOf);
    const materials = preset.materials.map((line) => {
      const { name, nameEn, unit, priceIdr } = materialOf(line.materialId);
      return { ...line, name, nameEn, unit, unitPriceIdr: priceIdr };
    });
    const { premiumIdr: _premiumIdr, ...price } = priceOrder({ jobs, materials });
    const withdrawn = [
      ...withdrawnOf('trade', tradeIdsOf(preset).map(tradeOf)),
      ...withdrawnOf('material', materialIdsOf(preset).map(materialOf)),
    ];
    return { ...preset, jobs, materials, ...price, withdrawn };
  };
}

type Withdrawn = CommonJob['withdrawn'][number];

function withdrawnOf(
  kind: Withdrawn['kind'],
  entries: (Omit<Withdrawn, 'kind'> & { active: boolean })[],
): Withdrawn[] {
  return [...new Set(entries)]
    .filter(({ active }) => !active)
    .map(({ id, name, nameEn }) => ({ kind, id, name, nameEn }));
}

function finder<Entry extends { id: string }>(entries: Entry[]): (id: string) => Entry {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  return (id) => {
    const entry = byId.get(id);
    if (!entry) throw new Error(`A common job needs ${id}, which is not in the catalogue`);
    return entry;
  };
}
