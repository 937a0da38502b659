import { createInstance } from 'i18next';
import type { Language } from '#contract';
import { deviceLanguage } from '../device/language';
import type { MessageTree } from './defineMessages';
import * as areas from './messages';

type Areas = typeof areas;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof Areas]: Areas[Area]['en'] } };
  }
}

export function messagesIn(language: Language): MessageTree {
  return Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[language]]));
}

export const i18n = createInstance();

// With its texts at hand, i18next is ready before this call returns.
void i18n.init({
  resources: { en: { translation: messagesIn('en') }, id: { translation: messagesIn('id') } },
  lng: deviceLanguage(),
  fallbackLng: false,
  // Keys are checked by type, so a missing one names a status, task or action of a newer server.
  parseMissingKeyHandler: (): string => i18n.t('navigation.needsUpdate'),
  // Texts are drawn as text, never as HTML.
  interpolation: { escapeValue: false },
});
