import { expect, it } from 'vitest';

import { nextIdulFitri } from './holidays';

it.each([
  ['2027-01-05', '2027-03-08', '2027-03-13'],
  ['2027-03-01', '2028-02-25', '2028-03-01'],
])('on %s the demo closes for the first Idul Fitri that is well ahead', (today, from, to) => {
  expect(nextIdulFitri(today)).toEqual({ from, to, name: 'Idul Fitri' });
});
