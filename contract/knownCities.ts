import type { TimeZone } from './calendar';
import { cityKey, findCity } from './names';

export interface KnownCity {
  name: string;
  lat: number;
  lng: number;
  timeZone: TimeZone;
}

/** Where a map opens before any city is known: Jakarta. */
export const defaultCentre = { lat: -6.1754, lng: 106.8272 };

/**
 * Suggestions for the operator who adds a served city. Centres are from GeoNames (geonames.org,
 * CC BY 4.0); the five of Jakarta are centroids from cahyadsn/wilayah_boundaries (MIT).
 */
export const knownCities: readonly KnownCity[] = [
  { name: 'Jakarta Pusat', lat: -6.1812, lng: 106.8351, timeZone: 'Asia/Jakarta' },
  { name: 'Jakarta Utara', lat: -6.1272, lng: 106.8666, timeZone: 'Asia/Jakarta' },
  { name: 'Jakarta Barat', lat: -6.1653, lng: 106.7483, timeZone: 'Asia/Jakarta' },
  { name: 'Jakarta Selatan', lat: -6.2726, lng: 106.81, timeZone: 'Asia/Jakarta' },
  { name: 'Jakarta Timur', lat: -6.255, lng: 106.9007, timeZone: 'Asia/Jakarta' },
  { name: 'Bogor', lat: -6.5944, lng: 106.7892, timeZone: 'Asia/Jakarta' },
  { name: 'Depok', lat: -6.4, lng: 106.8186, timeZone: 'Asia/Jakarta' },
  { name: 'Tangerang', lat: -6.1781, lng: 106.63, timeZone: 'Asia/Jakarta' },
  { name: 'Tangerang Selatan', lat: -6.2886, lng: 106.7179, timeZone: 'Asia/Jakarta' },
  { name: 'Bekasi', lat: -6.2349, lng: 106.9896, timeZone: 'Asia/Jakarta' },
  { name: 'Bandung', lat: -6.9222, lng: 107.6069, timeZone: 'Asia/Jakarta' },
  { name: 'Semarang', lat: -6.9931, lng: 110.4208, timeZone: 'Asia/Jakarta' },
  { name: 'Yogyakarta', lat: -7.8014, lng: 110.3647, timeZone: 'Asia/Jakarta' },
  { name: 'Surabaya', lat: -7.2492, lng: 112.7508, timeZone: 'Asia/Jakarta' },
  { name: 'Malang', lat: -7.9797, lng: 112.6304, timeZone: 'Asia/Jakarta' },
  { name: 'Medan', lat: 3.5833, lng: 98.6667, timeZone: 'Asia/Jakarta' },
  { name: 'Palembang', lat: -2.9167, lng: 104.7458, timeZone: 'Asia/Jakarta' },
  { name: 'Denpasar', lat: -8.65, lng: 115.2167, timeZone: 'Asia/Makassar' },
  { name: 'Makassar', lat: -5.1486, lng: 119.4319, timeZone: 'Asia/Makassar' },
  { name: 'Balikpapan', lat: -1.2675, lng: 116.8289, timeZone: 'Asia/Makassar' },
  { name: 'Jayapura', lat: -2.5337, lng: 140.7181, timeZone: 'Asia/Jayapura' },
];

const anyJakarta = ['DKI Jakarta', 'Jkt'];

const otherNames = Object.entries({
  'Jakarta Pusat': ['Jakpus', 'Central Jakarta', ...anyJakarta],
  'Jakarta Utara': ['Jakut', 'North Jakarta', ...anyJakarta],
  'Jakarta Barat': ['Jakbar', 'West Jakarta', ...anyJakarta],
  'Jakarta Selatan': ['Jaksel', 'South Jakarta', ...anyJakarta],
  'Jakarta Timur': ['Jaktim', 'East Jakarta', ...anyJakarta],
  Tangerang: ['Tanggerang'],
  'Tangerang Selatan': ['Tangsel', 'South Tangerang', 'Tanggerang Selatan'],
  Bandung: ['Bdg'],
  Semarang: ['Smg'],
  Yogyakarta: ['Jogjakarta', 'Yogjakarta', 'Jogyakarta'],
  Surabaya: ['Sby'],
  Surakarta: ['Solo'],
  Makassar: ['Makasar', 'Ujung Pandang'],
}).map(([name, others]) => ({ name, others }));

/** What else people call a city. */
export function otherNamesOf(cityName: string): string[] {
  return findCity(otherNames, cityName)?.others ?? [];
}

const shortestHint = 3;

/** The cities that a short or everyday name may mean: "Jakarta" gives five, and "Jaksel" one. */
export function citiesMeantBy<City extends { name: string }>(
  cities: readonly City[],
  typedName: string,
): City[] {
  const typed = cityKey(typedName);
  if (typed.length < shortestHint) return [];
  return cities.filter(({ name }) =>
    [name, ...otherNamesOf(name)].some((one) => cityKey(one).startsWith(typed)),
  );
}
