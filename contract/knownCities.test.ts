import { expect, it } from 'vitest';

import { citiesMeantBy } from './knownCities';

const served = [
  'Jakarta Pusat',
  'Kota Jakarta Selatan',
  'Tangerang Selatan',
  'Bekasi',
  'Yogyakarta',
];

it.each([
  ['Jakarta', ['Jakarta Pusat', 'Kota Jakarta Selatan']],
  ['dki jakarta', ['Jakarta Pusat', 'Kota Jakarta Selatan']],
  ['JAKSEL', ['Kota Jakarta Selatan']],
  ['Tangsel', ['Tangerang Selatan']],
  ['Jogja', ['Yogyakarta']],
  ['Jaktim', []],
  ['Kabupaten Bekasi', []],
  ['', []],
])('%j may mean %j', (typed, meant) => {
  const cities = served.map((name) => ({ name }));
  expect(citiesMeantBy(cities, typed).map(({ name }) => name)).toEqual(meant);
});
