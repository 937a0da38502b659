import {
  normMaterials,
  workNorms,
  type MaterialNeed,
  type NormMaterial,
  type WorkEstimate,
  type WorkNorm,
} from '#contract';

import type { Format } from '../../../utils/format';
import type { Translate } from '../../../utils/i18n';

/** The norms give figures with up to four decimals. */
const normDecimals = 4;

export function inUnits(
  value: number,
  unit: WorkNorm['unit'] | NormMaterial['unit'],
  t: Translate,
  format: Format,
): string {
  return `${format.decimal(value, normDecimals)} ${t(`plan.units.${unit}`)}`;
}

export function needInWords(
  { normMaterial, needed }: MaterialNeed,
  t: Translate,
  format: Format,
): string {
  const material = normMaterials[normMaterial];
  return `${format.name(material)}: ${inUnits(needed, material.unit, t, format)}`;
}

/** The notes that a plan starts with: what it covers, and what the catalogue cannot supply. */
export function workItemsInWords(
  { labour, unmatched }: WorkEstimate,
  t: Translate,
  format: Format,
): string {
  const workItems = labour.map(({ normId, amount }) => {
    const norm = workNorms[normId];
    return `${format.name(norm)}: ${inUnits(amount, norm.unit, t, format)}`;
  });
  const missing = unmatched.map((need) => needInWords(need, t, format)).join('; ');
  return [...workItems, ...(missing ? [t('plan.notIncluded', { materials: missing })] : [])].join(
    '\n',
  );
}
