import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { codeOf, useT } from '../../utils/i18n';
import { EmptyState } from './EmptyState';

/** Below this height, with the offline banner showing, the picture would hide the button. */
const shortWindow = 700;

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const t = useT();
  const { height } = useWindowDimensions();
  const code = codeOf(error);

  // Trying again cannot bring it back.
  if (code === 'NOT_FOUND') {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('common.notFound')}
        message={t('common.notFoundHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="neutral"
      cramped={height < shortWindow}
      title={t('common.loadFailed')}
      message={t(`errors.${code}`)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
