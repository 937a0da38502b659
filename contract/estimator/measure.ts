import type { Parsed } from '../issues';
import type { WorkNorm } from './workNorms';

/** How much of a work item there is, in its norm's unit. An area can also be given by its sides. */
export type Measure = { amount: number } | { length: number; height: number; openings?: number };

/** Of one work item, in its unit. */
export const largestAmount = 1_000_000;

const countedUnits: readonly WorkNorm['unit'][] = ['titik', 'buah'];

export function amountOf(measure: Measure, unit: WorkNorm['unit']): Parsed<number> {
  const amount = 'amount' in measure ? measure.amount : areaOf(measure);
  if (!(amount > 0)) return { ok: false, issue: 'NOT_POSITIVE' };
  if (amount > largestAmount) return { ok: false, issue: 'TOO_LARGE', limit: largestAmount };
  if (countedUnits.includes(unit) && !Number.isInteger(amount)) {
    return { ok: false, issue: 'NOT_WHOLE' };
  }
  return { ok: true, value: amount };
}

/** Sides have three decimals, so six hold their product exactly. */
function areaOf({ length, height, openings = 0 }: Exclude<Measure, { amount: number }>): number {
  return Math.round((length * height - openings) * 1_000_000) / 1_000_000;
}
