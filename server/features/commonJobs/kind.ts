import { searchTextOf } from '#contract';

import type { Row } from '../../database';
import { byShownName, englishKey, keyOf, lookUp, ownFields, type Kind } from '../catalogue';

/** A common job as the operator wrote it, without prices. */
export type Preset = Omit<Row<'commonJobs'>, 'key' | 'keyEn' | 'searchText'>;

export const presets: Kind<'commonJobs', Preset> = {
  table: 'commonJobs',
  defaults: { nameEn: null, otherWords: null, picture: 'toolbox', materials: [] },
  order: byShownName,
  toRow: (preset) => ({
    ...preset,
    jobs: JSON.stringify(preset.jobs),
    materials: JSON.stringify(preset.materials),
    key: keyOf(preset.name),
    keyEn: englishKey(preset),
    searchText: searchTextOf(preset.name, preset.nameEn, preset.otherWords),
  }),
  toEntry: ownFields,
  /** What it gains must be on offer. What it had may stay, for the day that it is offered again. */
  async beforeSave({ db }, preset, previous) {
    const hadTrades = new Set(previous && tradeIdsOf(previous));
    const hadMaterials = new Set(previous && materialIdsOf(previous));
    await lookUp(db, {
      tradeIds: tradeIdsOf(preset).filter((id) => !hadTrades.has(id)),
      materials: preset.materials.filter(({ materialId }) => !hadMaterials.has(materialId)),
    });
  },
};

export function tradeIdsOf({ jobs }: Preset): string[] {
  return jobs.map(({ tradeId }) => tradeId);
}

export function materialIdsOf({ materials }: Preset): string[] {
  return materials.map(({ materialId }) => materialId);
}
