// Older Android calls Indonesian "in". Whoever chose Javanese, Sundanese or Malay reads it too.
const READS_INDONESIAN = /^(id|in|jv|su|ms)([-_]|$)/i;

/** Indonesian also when the device does not say. */
export function languageOfLocale(locale: unknown): 'id' | 'en' {
  return typeof locale !== 'string' || READS_INDONESIAN.test(locale) ? 'id' : 'en';
}
