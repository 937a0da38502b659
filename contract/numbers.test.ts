import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  parseDecimal,
  parseMeasurement,
  parseQuantity,
  parseRupiah,
  parseWholeNumber,
  readingsOf,
} from './numbers';

describe('a quantity', () => {
  it.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    [',5', 0.5],
    ['3,', 3],
    [' 12 ', 12],
    ['1.000', 1_000],
    ['1,000', 1_000],
    ['1.234,56', 1_234.56],
    ['1,234.56', 1_234.56],
    ['10.000', 10_000],
  ])('typed as %j is %d', (typed, value) => {
    expect(parseQuantity(typed)).toEqual({ ok: true, value });
  });

  it.each([
    ['', 'REQUIRED'],
    ['0', 'NOT_POSITIVE'],
    ['-1', 'NOT_POSITIVE'],
    ['0,125', 'TOO_MANY_DECIMALS'],
    ['1,125', 'AMBIGUOUS_NUMBER'],
    ['2.500', 'AMBIGUOUS_NUMBER'],
    ['10000,01', 'TOO_LARGE'],
    ['1.2.3', 'NOT_A_NUMBER'],
    ['1e3', 'NOT_A_NUMBER'],
    [',', 'NOT_A_NUMBER'],
  ])('typed as %j is refused as %s', (typed, issue) => {
    expect(parseQuantity(typed)).toMatchObject({ ok: false, issue });
  });
});

describe('a measurement', () => {
  it.each([
    ['0,125', 0.125],
    ['1.1250', 1.125],
    ['1234,567', 1_234.567],
    ['1.125,5', 1_125.5],
    ['1 125', 1_125],
    ['2.000', 2_000],
  ])('typed as %j is %d', (typed, value) => {
    expect(parseMeasurement(typed)).toEqual({ ok: true, value });
  });

  it('has three decimals, and is not guessed where they could be thousands', () => {
    expect(parseMeasurement('1,1255')).toEqual({ ok: false, issue: 'TOO_PRECISE' });
    expect(parseMeasurement(' 12.050 ')).toEqual({ ok: false, issue: 'AMBIGUOUS_NUMBER' });
    expect(readingsOf(' 12.050 ')).toEqual([12.05, 12_050]);
  });
});

describe('an amount', () => {
  it.each(['65.000', '65,000', '65 000', '65000', 'Rp65.000', 'Rp. 65.000,-', 'IDR 65,000.00'])(
    'typed as %j is 65000',
    (typed) => {
      expect(parseRupiah(typed)).toEqual({ ok: true, value: 65_000 });
    },
  );

  it('is whole rupiah, and a refusal names the limit', () => {
    expect(parseRupiah('65.000,50')).toEqual({ ok: false, issue: 'NOT_WHOLE' });
    expect(parseRupiah('1.001', 1_000)).toEqual({ ok: false, issue: 'TOO_LARGE', limit: 1_000 });
    expect(parseWholeNumber('0', 1, 20)).toEqual({ ok: false, issue: 'TOO_SMALL', limit: 1 });
  });
});

it('reads back any number of two decimals as either convention prints it', () => {
  const written = fc.tuple(
    fc.oneof(
      fc.nat(200_000),
      fc.maxSafeNat().map((any) => any % 1e13),
    ),
    fc.constantFrom('id-ID', 'en-US'),
    fc.boolean(),
  );
  fc.assert(
    fc.property(written, ([hundredths, locale, useGrouping]) => {
      const value = hundredths / 100;
      const typed = value.toLocaleString(locale, { useGrouping, maximumFractionDigits: 2 });
      expect(parseDecimal(typed)).toEqual({ ok: true, value });
    }),
    { seed: 25, numRuns: 500 },
  );
});
