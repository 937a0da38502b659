import { I18nManager, Platform, Settings } from 'react-native';
import { languageOfLocale } from './locale';
import type { DeviceLanguage } from './types';

function deviceLocale(): unknown {
  if (Platform.OS === 'android') return I18nManager.getConstants().localeIdentifier;
  const preferred: unknown = Settings.get('AppleLanguages');
  return Array.isArray(preferred) ? preferred[0] : undefined;
}

export const deviceLanguage: DeviceLanguage = () => languageOfLocale(deviceLocale());
