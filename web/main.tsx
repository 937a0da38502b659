// First, because it must run before any schema is made.
import './withoutEval';

import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { getLanguage, onLanguageChange } from '../src/utils/i18n';

document.fonts.add(
  new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`, { display: 'block' }),
);

function declareLanguage(): void {
  document.documentElement.lang = getLanguage();
}
declareLanguage();
onLanguageChange(declareLanguage);

// Typing a number and waiting for the code is time enough to fetch the screens that come next.
const prefetches = document.querySelector<HTMLTemplateElement>('#prefetches');
if (prefetches)
  addEventListener('input', () => document.head.append(prefetches.content), { once: true });

const root = document.getElementById('root');
if (!root) throw new Error('The page has no #root');
createRoot(root).render(<App />);
