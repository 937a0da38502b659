import type { Language } from './schemas/accounts';

/** Text as it is compared and searched: one case, single spaces, `m²` as `m2`. */
export function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Two names with the same key are the same name, whatever their case and spacing. */
export function nameKey(name: string): string {
  return foldText(name).replace(/ /g, '');
}

/** "Kota Bekasi" is Bekasi. "Kabupaten Bekasi" is the regency around it, a different place. */
export function cityKey(name: string): string {
  return nameKey(foldText(name).replace(/^kota (?:administrasi )?/, ''));
}

export function findCity<City extends { name: string }>(
  cities: readonly City[],
  typedName: string,
): City | undefined {
  const key = cityKey(typedName);
  return cities.find((city) => cityKey(city.name) === key);
}

/** The catalogue is written in Indonesian, and its English is optional. */
export function inLanguage(
  indonesian: string,
  english: string | null | undefined,
  language: Language,
): string {
  return language === 'en' && english ? english : indonesian;
}
