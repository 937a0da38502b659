import type { CommonJob, Trade } from '#contract';

import { problemSearch } from './problemSearch';

const search = problemSearch({
  commonJobs: [
    { name: 'Atap bocor', nameEn: 'Leaking roof', otherWords: 'genteng' },
    { name: 'Keran bocor', nameEn: 'Leaking tap', otherWords: 'menetes' },
    { name: 'Cuci AC', nameEn: null, otherWords: null },
    { name: 'Pasang kunci', nameEn: 'Fit a lock', otherWords: 'macet' },
  ] as CommonJob[],
  trades: [
    { name: 'Tukang Ledeng', nameEn: 'Plumber', icon: 'pipe-wrench' },
    { name: 'Tukang Las', nameEn: 'Welder', icon: 'fence' },
  ] as Trade[],
});

it.each([
  ['keran dapur saya bocor', ['Keran bocor', 'Tukang Ledeng']],
  ['Krannya menetes terus!', ['Keran bocor', 'Tukang Ledeng']],
  ['my tap is leaking', ['Keran bocor', 'Tukang Ledeng']],
  ['bocor', ['Atap bocor', 'Keran bocor', 'Tukang Ledeng']],
  ['gent', ['Atap bocor']],
  ['ac', ['Cuci AC']],
  ['plumber', ['Tukang Ledeng']],
  ['butuh tukang pasang pagar', ['Tukang Las']],
  ['tukang', ['Tukang Ledeng', 'Tukang Las']],
  ['saya mau bikin kolam renang', []],
  ['?', []],
])('answers "%s"', (typed, names) => {
  const { commonJobs, trades } = search(typed);
  expect([...commonJobs, ...trades].map(({ name }) => name)).toEqual(names);
});
