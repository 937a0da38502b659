import { expect, it } from 'vitest';

import { searchAmong as find } from '../server/testing/searchAmong';

it.each([
  ['keran', 'kran'],
  ['triplek', 'tripleks', 'triplex'],
  ['gipsum', 'gypsum'],
  ['kloset', 'closet'],
  ['saklar', 'sakelar'],
  ['plafon', 'plafond', 'plaphon'],
  ['stopkontak', 'stop kontak'],
  ['pralon', 'paralon'],
  ['sekrup', 'skrup'],
  ['tiner', 'thinner'],
  ['holo', 'hollow'],
  ['akrilik', 'acrylic'],
  ['aluminium', 'alumunium'],
  ['wastafel', 'washtafel'],
  ['boks', 'box'],
  ['lis', 'list'],
])('finds %s and %s by one another', (...spellings) => {
  const names = spellings.map((word) => `Aneka ${word} putih`);
  for (const typed of spellings) expect(find(names, typed).sort()).toEqual([...names].sort());
});

it('puts the word as typed first, then its other spellings, then parts of words', () => {
  const names = ['Crane', 'Kerangka besi', 'Kran air', 'Keran taman', 'Keramik'];
  expect(find(names, 'keran')).toEqual(['Keran taman', 'Kran air', 'Kerangka besi']);
});

it('finds the beginning of a word in another spelling', () => {
  expect(find(['Gypsum board', 'Genteng'], 'gipsu')).toEqual(['Gypsum board']);
});

it('wants every word, in any order, and takes sizes literally', () => {
  const names = ['Kran air 1/2"', 'Kran air 3/4"', 'Pipa air 1/2"', 'Semen 40 kg'];
  expect(find(names, '1/2 keran')).toEqual(['Kran air 1/2"']);
  expect(find(names, '40kg')).toEqual(['Semen 40 kg']);
  expect(find(names, '')).toEqual(names);
  expect(find(names, '~')).toEqual([]);
});

it('keeps different words apart', () => {
  const names = ['Katup', 'Perekat', 'Pipa PVC atap', 'Bokor', 'Paku', 'Batu', 'Kaca'];
  for (const typed of ['cat', 'box', 'baku', 'bata', 'kasa'])
    expect(find(names, typed)).toEqual([]);
});
