import { expect, it } from 'vitest';

import { cleanText, findCity, foldText, nameKey } from './names';
import { name } from './schemas/fields';

const cities = ['Bekasi', 'Jakarta Selatan', 'Kota Bogor', 'Kotamobagu'].map((name) => ({ name }));

it.each([
  ['  BEKASI ', 'Bekasi'],
  ['Beka\u200Bsi\u200E', 'Bekasi'],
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

it.each([
  ['ÉPOXY', 'epoxy'],
  ['E\u0301poxy', 'epoxy'],
  ['3 × 4 × 5', '3x4x5'],
  ['Pipa 1½” – AW', 'pipa 1 1/2" - aw'],
  ['Ma’ruf', "ma'ruf"],
])('folds %j to %j', (text, folded) => {
  expect(foldText(text)).toBe(folded);
  expect(foldText(folded)).toBe(folded);
});

it('drops what cannot be seen, but not what holds an emoji or a word together', () => {
  for (const blank of ['\u200B', ' \u200D\uFE0F ', '\u3164']) {
    expect(name.safeParse(blank).error?.issues).toMatchObject([{ message: 'REQUIRED' }]);
  }
  expect(name.parse('\u200B Be\u00ADkasi\u202C')).toBe('Bekasi');
  const message = '👷🏽‍♀️ 👨‍👩‍👧 ❤️ 1️⃣ 🏴󠁧󠁢󠁳󠁣󠁴󠁿\n\n  می\u200Cخواهم ½';
  expect(cleanText(message)).toBe(message);
});
