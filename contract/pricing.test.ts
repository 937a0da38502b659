import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { limits } from './limits';
import { laborOf, lineTotalIdr, priceOrder, type PricedLine } from './pricing';

const seeded = { seed: 20270309, numRuns: 500 };

const price = fc.oneof(
  fc.integer({ min: 0, max: 500_000 }),
  fc.integer({ min: 0, max: limits.unitPriceIdr }),
);
const line = fc.record({
  hundredths: fc.integer({ min: 1, max: limits.quantity * 100 }),
  unitPriceIdr: price,
});
const job = fc.record({
  dayRateIdr: price,
  workerCount: fc.integer({ min: 1, max: limits.workers }),
  days: fc.integer({ min: 1, max: limits.days }),
  lines: fc.array(line, { maxLength: limits.materialLines, size: 'max' }),
  premiumIdr: price,
});
type Job = typeof job extends fc.Arbitrary<infer Value> ? Value : never;

function exactPrice({ dayRateIdr, workerCount, days, lines, premiumIdr }: Job) {
  const labor = BigInt(dayRateIdr) * BigInt(workerCount) * BigInt(days);
  const materials = lines.reduce(
    (sum, each) => sum + (BigInt(each.hundredths) * BigInt(each.unitPriceIdr) + 50n) / 100n,
    0n,
  );
  const fee = (((labor + materials) * 5n + 50_000n) / 100_000n) * 1_000n;
  return [labor, materials, fee, labor + materials + BigInt(premiumIdr) + fee];
}

function priceJob(
  one: Pick<Job, 'dayRateIdr' | 'workerCount' | 'days'> & {
    materials: PricedLine[];
    premiumIdr?: number;
  },
) {
  return priceOrder({ ...one, jobs: [{ laborIdr: laborOf({ ...one, trade: one }) }] });
}

function actualPrice({ lines, ...rest }: Job) {
  const materials = lines.map((each) => ({ ...each, quantity: each.hundredths / 100 }));
  const { laborIdr, materialsIdr, serviceFeeIdr, totalIdr } = priceJob({ ...rest, materials });
  return [laborIdr, materialsIdr, serviceFeeIdr, totalIdr].map(BigInt);
}

describe('the price of a job', () => {
  it('is labour, materials and a 5% fee rounded to a thousand', () => {
    const materials = [{ quantity: 10, unitPriceIdr: 65_000 }];
    expect(priceJob({ dayRateIdr: 150_000, workerCount: 2, days: 3, materials })).toEqual({
      laborIdr: 900_000,
      materialsIdr: 650_000,
      premiumIdr: 0,
      serviceFeeIdr: 78_000,
      totalIdr: 1_628_000,
    });
  });

  it.each([
    [9_999, 0],
    [10_000, 1_000],
    [29_999, 1_000],
    [30_000, 2_000],
    [50_000, 3_000],
  ])('on %i has a fee of %i, whatever the package costs', (dayRateIdr, fee) => {
    const oneDay = { dayRateIdr, workerCount: 1, days: 1, materials: [], premiumIdr: 500_000 };
    expect(priceJob(oneDay).serviceFeeIdr).toBe(fee);
  });

  it.each([
    [1.15, 12_350, 14_203],
    [0.01, 49, 0],
    [0.01, 50, 1],
    [10_000, 250_000, 2_500_000_000],
  ])('rounds the line %d × %i half up to %i', (quantity, unitPriceIdr, total) => {
    expect(lineTotalIdr({ quantity, unitPriceIdr })).toBe(total);
  });

  it('agrees with exact arithmetic for any job within the limits', () => {
    const largest: Job = {
      dayRateIdr: limits.unitPriceIdr - 1,
      workerCount: limits.workers,
      days: limits.days,
      lines: Array.from({ length: limits.materialLines }, () => ({
        hundredths: limits.quantity * 100 - 1,
        unitPriceIdr: limits.unitPriceIdr - 1,
      })),
      premiumIdr: limits.unitPriceIdr,
    };
    fc.assert(
      fc.property(job, (any) => void expect(actualPrice(any)).toEqual(exactPrice(any))),
      { ...seeded, examples: [[largest]] },
    );
  });
});
