import type { Language } from './schemas/accounts';

/** Soft hyphens, zero-width spaces and direction marks, which come along with pasted text. */
const strays = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** Joiners, variation selectors and fillers draw nothing, but hold an emoji or a word together. */
const glue = /[\u115F\u1160\u180E\u2800\u3164\uFFA0\u200C]|\u200D|[\uFE00-\uFE0F]/g;

/** Text as it is stored: trimmed, without strays, and empty when it would show nothing. */
export function cleanText(text: string): string {
  const cleaned = text.replace(strays, '').trim();
  return cleaned.replace(glue, '').trim() === '' ? '' : cleaned;
}

/**
 * Text as it is compared and searched, the way a plain keyboard types it: `ÉPOXY 3 × 4 ½” m²` is
 * `epoxy 3x4 1/2" m2`. Stored keys are made with it, so a change here needs a migration.
 */
export function foldText(text: string): string {
  return text
    .replace(strays, '')
    .replace(glue, '')
    .replace(/(\d)(?=[¼-¾⅐-⅞])/g, '$1 ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC')
    .replace(/×/g, 'x')
    .replace(/[⁄∕]/g, '/')
    .replace(/[‐-―−]/g, '-')
    .replace(/[“”]|′′/g, '"')
    .replace(/[‘’′]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/(\d) ?x ?(?=\d)/g, '$1x')
    .trim();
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
