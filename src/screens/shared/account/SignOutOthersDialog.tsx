import type { ReactElement } from 'react';

import { ConfirmDialog, useToast } from '../../../components/ui';
import { useSignOutOthers } from '../../../store/queries/profile';
import { useT } from '../../../utils/i18n';

export function SignOutOthersDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const toast = useToast();
  const command = useSignOutOthers();

  function onSuccess(): void {
    onClose();
    toast(t('profile.otherDevices.done'));
  }

  return (
    <ConfirmDialog
      visible
      needsConnection
      title={t('profile.otherDevices.title')}
      message={t('profile.otherDevices.message')}
      confirmLabel={t('profile.otherDevices.confirm')}
      loading={command.isPending}
      error={command.error}
      onConfirm={() => command.mutate(undefined, { onSuccess })}
      onDismiss={onClose}
    />
  );
}
