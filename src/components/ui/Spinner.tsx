import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useT } from '../../utils/i18n';
import { useTheme } from '../theme';

export function Spinner(): ReactElement {
  const t = useT();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={useTheme().tones.primary.main} />
  );
}
