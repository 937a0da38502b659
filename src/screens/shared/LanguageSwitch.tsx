import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/ui';
import { setLanguage, useLanguage, useT } from '../../utils/i18n';

// Each language is named in itself, so it can be found by someone who cannot read the other.
const options = [
  { value: 'id', label: 'Indonesia' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageSwitch(): ReactElement {
  const t = useT();
  const language = useLanguage();
  return (
    <SegmentedControl
      label={t('profile.language')}
      options={options}
      value={language}
      onChange={setLanguage}
    />
  );
}
