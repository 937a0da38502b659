import { languageOfLocale } from './locale';
import type { DeviceLanguage } from './types';

export const deviceLanguage: DeviceLanguage = () => languageOfLocale(navigator.language);
