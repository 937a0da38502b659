import fc from 'fast-check';
import { expect, it } from 'vitest';

import { afterReceiving, depositTermsOf, moneyOf, noSums } from './money';

it('takes a deposit of 30% on 5,703,200 as 1,711,000, and leaves 3,992,200 for the finish', () => {
  const { depositIdr } = depositTermsOf(5_703_200, { percent: 30, fromIdr: 5_703_200 });
  const order = { ...noSums, totalIdr: 5_703_200, chargedIdr: 5_703_200, depositIdr };
  expect(moneyOf({ ...order, status: 'confirmed', finishedOn: null })).toMatchObject({
    dueNowIdr: 1_711_000,
    dueLaterIdr: 3_992_200,
  });
  expect(
    moneyOf({ ...order, receivedIdr: 1_711_000, status: 'in_progress', finishedOn: '2027-03-12' }),
  ).toMatchObject({
    dueNowIdr: 3_992_200,
    dueLaterIdr: 0,
  });
});

it.each([
  [4_999_999, { percent: 50, fromIdr: 5_000_000 }],
  [5_000_000, null],
  [900, { percent: 10, fromIdr: 0 }],
  [1_000, { percent: 99, fromIdr: 0 }],
])('asks for all of %i at once under %j', (totalIdr, rule) => {
  expect(depositTermsOf(totalIdr, rule)).toEqual({ depositPercent: null, depositIdr: null });
});

it('rounds any deposit half up to a thousand, exactly', () => {
  const totals = fc.integer({ min: 1_000_000, max: 2_200_000_000_000_000 });
  fc.assert(
    fc.property(totals, fc.integer({ min: 1, max: 99 }), (totalIdr, percent) => {
      const exact = ((BigInt(totalIdr) * BigInt(percent) + 50_000n) / 100_000n) * 1_000n;
      expect(depositTermsOf(totalIdr, { percent, fromIdr: 0 }).depositIdr).toBe(Number(exact));
    }),
    { seed: 14 },
  );
});

it('foresees what a payment leaves due', () => {
  const idr = fc.nat(10_000);
  fc.assert(
    fc.property(idr, idr, idr, idr, (chargedIdr, depositIdr, receivedIdr, moreIdr) => {
      const order = { ...noSums, status: 'paid', chargedIdr, depositIdr } as const;
      expect(moneyOf({ ...order, receivedIdr: receivedIdr + moreIdr })).toMatchObject(
        afterReceiving(moneyOf({ ...order, receivedIdr }), moreIdr),
      );
    }),
    { seed: 14 },
  );
});
