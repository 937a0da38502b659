import type { ReactElement } from 'react';
import { useErrorText, useT } from '../../utils/i18n';
import { EmptyState } from './EmptyState';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const t = useT();
  const errorText = useErrorText();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="neutral"
      title={t('common.loadFailed')}
      message={errorText(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
