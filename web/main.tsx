// First, because it must run before any schema is made.
import './withoutEval';

import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { getLanguage, onLanguageChange } from '../src/utils/i18n';

// Off by default in a browser, where a tab that was left would stay within the keyboard's reach.
enableScreens();

document.fonts.add(
  new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`, { display: 'block' }),
);

function declareLanguage(): void {
  document.documentElement.lang = getLanguage();
}
declareLanguage();
onLanguageChange(declareLanguage);

const root = document.getElementById('root');
if (!root) throw new Error('The page has no #root');
createRoot(root).render(<App />);
