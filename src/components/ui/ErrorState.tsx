import type { ReactElement } from 'react';
import { codeOf, useT } from '../../utils/i18n';
import { EmptyState } from './EmptyState';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const t = useT();
  const code = codeOf(error);
  const message = t(`errors.${code}`);
  // Trying again cannot bring it back.
  if (code === 'NOT_FOUND') {
    return (
      <EmptyState icon="magnify" tone="neutral" title={t('common.notFound')} message={message} />
    );
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="neutral"
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
