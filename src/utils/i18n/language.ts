import type { TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '#contract';
import { i18n } from './setup';

export type Translate = TFunction;

export function useT(): Translate {
  return useTranslation().t;
}

export function translatorFor(language: Language): Translate {
  return i18n.getFixedT(language);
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
