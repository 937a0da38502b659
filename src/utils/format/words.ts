import type { Language } from '#contract';

/** `+62 812 3456 7890`, with spaces at which a line cannot break. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+62(\d{3})(\d{3,4})(\d{3,})$/, '+62\u00a0$1\u00a0$2\u00a0$3');
}

/** The catalogue is written in Indonesian, and its English is optional. */
export function inLanguage(
  indonesian: string,
  english: string | null | undefined,
  language: Language,
): string {
  return language === 'en' && english ? english : indonesian;
}
