import { expect, it } from 'vitest';

import { isInIndonesia } from './indonesia';
import { knownCities } from './knownCities';

const inside = (places: Record<string, [number, number]>) =>
  Object.entries(places).flatMap(([name, [lat, lng]]) => (isInIndonesia({ lat, lng }) ? name : []));

it('holds the towns at every edge, and not the neighbours or a slip of the hand', () => {
  const edges: Record<string, [number, number]> = {
    Sabang: [5.89, 95.32],
    Merauke: [-8.49, 140.4],
    Rote: [-10.73, 123.06],
    Melonguane: [4.0, 126.68],
    Ranai: [3.94, 108.38],
    Nunukan: [4.14, 117.66],
    Batam: [1.13, 104.05],
    Dumai: [1.67, 101.45],
  };
  expect(inside(edges)).toEqual(Object.keys(edges));
  expect(knownCities.filter((city) => !isInIndonesia(city))).toEqual([]);
  expect(
    inside({
      Singapore: [1.29, 103.85],
      KualaLumpur: [3.14, 101.69],
      Darwin: [-12.46, 130.84],
      JakartaWithoutItsMinus: [6.18, 106.83],
      nothingTyped: [0, 0],
    }),
  ).toEqual([]);
});
