import type { TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';
import type { Language } from '#contract';
import { i18n } from './setup';

export type Translate = TFunction;

const translators: Record<Language, Translate> = {
  en: i18n.getFixedT('en'),
  id: i18n.getFixedT('id'),
};

export function useT(): Translate {
  return translators[useLanguage()];
}

export function translatorFor(language: Language): Translate {
  return translators[language];
}

export function getLanguage(): Language {
  return i18n.language === 'id' ? 'id' : 'en';
}

export function setLanguage(language: Language): void {
  void i18n.changeLanguage(language);
}

/** Returns the function that stops listening. */
export function onLanguageChange(listener: (language: Language) => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChange, getLanguage);
}
