import fc from 'fast-check';
import { expect, it } from 'vitest';

import { priceReaderFor } from './prices';
import type { Cell } from './sheet';

const read = (...column: Cell[]) => column.map(priceReaderFor(column));

it.each([
  ...['65000', '65.000', '65,000', '65 000', '65000.0', '6.5E+04', '６５０００', 65_000, 64_999.5],
  ...['Rp 65.000', 'Rp65.000,-', 'Rp. 65.000', 'Rp 65,000.00', '65.000,00', '65,000 IDR'],
])('reads %j as 65,000', (cell) => {
  expect(read(cell)).toEqual([65_000]);
});

it.each([
  ['hubungi kami', 'PRICE_UNREADABLE'],
  ['60.000 - 65.000', 'PRICE_UNREADABLE'],
  ['65rb', 'PRICE_UNREADABLE'],
  ['$65.00', 'PRICE_UNREADABLE'],
  ['1.25.000', 'PRICE_UNREADABLE'],
  ['', 'PRICE_MISSING'],
  ['Rp -', 'PRICE_MISSING'],
  ['0', 'PRICE_MISSING'],
  ['-5.000', 'PRICE_NEGATIVE'],
  ['-Rp 5.000', 'PRICE_NEGATIVE'],
  ['Rp (5.000)', 'PRICE_NEGATIVE'],
  [-5_000, 'PRICE_NEGATIVE'],
  ['1.000.000.001', 'PRICE_TOO_LARGE'],
])('reports %j as %s', (cell, problem) => {
  expect(read(cell)).toEqual([problem]);
});

it.each([
  ['thousands, where other dots group', ['1.250.000', '800'], 301_304],
  ['thousands, where commas mark decimals', ['226,47'], 301_304],
  ['thousands, with nothing to go by', ['800', 226.47], 301_304],
  ['a decimal point, where other dots are', ['226.4705882', '70000'], 301],
  ['unclear, where dots do both', ['226.47', '1.250.000'], 'PRICE_AMBIGUOUS'],
  ['unclear, where both marks group', ['1,250,000', '1.250.000'], 'PRICE_AMBIGUOUS'],
  ['unclear, where only commas group', ['1,250,000'], 'PRICE_AMBIGUOUS'],
  ['unclear, where one slip sits among round thousands', ['65.000', '12.50'], 'PRICE_AMBIGUOUS'],
])('takes the dot of 301.304 as %s', (_, others, expected) => {
  expect(read('301.304', ...others)[0]).toBe(expected);
});

it('still reads the plain cells of a mixed column', () => {
  expect(read('1.250,50', '1,250.50', '1.250', 'Rp1.250,-')).toEqual([
    1_251,
    1_251,
    'PRICE_AMBIGUOUS',
    1_250,
  ]);
});

it('reads any column that keeps to one convention', () => {
  const prices = fc.array(fc.integer({ min: 1, max: 1_000_000_000 }), { minLength: 1 });
  const style = fc.record({
    locale: fc.constantFrom('id-ID', 'en-US'),
    useGrouping: fc.boolean(),
    minimumFractionDigits: fc.constantFrom(0, 2),
    prefix: fc.constantFrom('', 'Rp', 'Rp '),
  });
  fc.assert(
    fc.property(prices, style, (amounts, { locale, prefix, ...options }) => {
      const cells = amounts.map((amount) => prefix + amount.toLocaleString(locale, options));
      expect(read(...cells)).toEqual(amounts);
    }),
    { seed: 65, numRuns: 300 },
  );
});
