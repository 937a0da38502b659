// Older Android calls Indonesian "in". Whoever chose Javanese, Sundanese or Malay reads it too.
const readsIndonesian = /^(id|in|jv|su|ms)([-_]|$)/i;

/** Indonesian also when the device does not say. */
export function languageOfLocale(locale: unknown): 'id' | 'en' {
  return typeof locale !== 'string' || readsIndonesian.test(locale) ? 'id' : 'en';
}
