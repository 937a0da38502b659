import { useState, type ReactElement } from 'react';

import { ConfirmDialog, IconButton } from '../../../components/ui';
import { useT } from '../../../utils/i18n';

export function DiscardButton({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const t = useT();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('plan.discard.action')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('plan.discard.title')}
        message={t('plan.discard.message')}
        confirmLabel={t('common.discard')}
        dismissLabel={t('common.keepEditing')}
        onConfirm={onDiscard}
        onDismiss={() => setIsAsking(false)}
      />
    </>
  );
}
