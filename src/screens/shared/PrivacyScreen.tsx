import type { ReactElement } from 'react';

import { PrivacyPage } from './PrivacyPage';
import { useAppNavigation } from './useAppNavigation';

export function PrivacyScreen(): ReactElement {
  return <PrivacyPage onBack={useAppNavigation().goBack} />;
}
