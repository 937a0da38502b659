import { expect, it } from 'vitest';

import { formatAmount } from './units';

it.each([
  [1, 'sak', '1 sak', '1 bag'],
  [2.5, 'Zak', '2,5 Zak', '2.5 bags'],
  [1_200, 'bh.', '1.200 bh.', '1,200 pcs'],
  [3, 'dus', '3 dus', '3 boxes'],
  [3, 'm³', '3 m³', '3 m³'],
  [3, 'constructor', '3 constructor', '3 constructor'],
])('%d %s is %s, or %s', (quantity, unit, ...said) => {
  expect([formatAmount(quantity, unit, 'id'), formatAmount(quantity, unit, 'en')]).toEqual(said);
});
