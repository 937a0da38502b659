import { nameKey } from '../names';

/** Drops what binary fractions leave behind: 0.1 × 3 is 0.3, and must not buy a further sack. */
export function exact(value: number): number {
  return Number(value.toPrecision(14));
}

export function exactSum(values: readonly number[]): number {
  return exact(values.reduce((sum, value) => sum + value, 0));
}

export function roundUp(value: number, step = 1): number {
  return exact(Math.ceil(exact(value / step)) * step);
}

/** Show the working with this many decimals. With fewer, 480.00004 ÷ 40 would seem to make 13. */
export const workingDecimals = 6;

const cubicMetres = ['m3', 'kubik', 'meterkubik'];

/** Loose material is sold by the quarter cubic metre, and everything else whole. */
export function sellingStep(unit: string): number {
  return cubicMetres.includes(nameKey(unit)) ? 0.25 : 1;
}
