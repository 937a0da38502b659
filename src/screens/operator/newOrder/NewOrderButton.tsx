import type { ReactElement } from 'react';

import { Button } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

export function NewOrderButton(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Button
      compact
      icon="phone-plus-outline"
      label={t('draft.phoneIn.title')}
      onPress={() => navigation.navigate('NewOrder')}
    />
  );
}
