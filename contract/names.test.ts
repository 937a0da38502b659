import { expect, it } from 'vitest';

import { findCity, foldText, nameKey } from './names';

const cities = ['Bekasi', 'Jakarta Selatan', 'Kota Bogor', 'Kotamobagu'].map((name) => ({ name }));

it.each([
  ['  BEKASI ', 'Bekasi'],
  ['Kota  Bekasi', 'Bekasi'],
  ['jakartaselatan', 'Jakarta Selatan'],
  ['Kota Administrasi Jakarta\u00A0Selatan', 'Jakarta Selatan'],
  ['bogor', 'Kota Bogor'],
  ['Kota Kotamobagu', 'Kotamobagu'],
  ['Kabupaten Bekasi', undefined],
  ['Jakarta', undefined],
])('takes the city %j for %s', (typed, found) => {
  expect(findCity(cities, typed)?.name).toBe(found);
});

it('compares names regardless of case, spacing and superscripts', () => {
  expect(foldText(' Keramik\t40  M² ')).toBe('keramik 40 m2');
  expect(nameKey('Semen 50 kg')).toBe(nameKey('SEMEN 50KG'));
  expect(nameKey('Semen 50 kg')).not.toBe(nameKey('Semen 40 kg'));
});
