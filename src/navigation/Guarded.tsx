import { useContext, type ReactElement, type ReactNode } from 'react';

import { EmptyState, OfflineContext, Screen } from '../components/ui';
import { useForgetAnswers } from '../store/queries/useApi';
import { useT } from '../utils/i18n';
import { ErrorBoundary } from './ErrorBoundary';

interface Props {
  children: ReactNode;
  onBack?: () => void;
}

/** Keeps a screen that cannot be drawn from taking the rest of the app with it. */
export function Guarded({ children, onBack }: Props): ReactElement {
  return (
    <ErrorBoundary fallback={(retry) => <BrokenScreen onRetry={retry} onBack={onBack} />}>
      {children}
    </ErrorBoundary>
  );
}

function BrokenScreen({
  onRetry,
  onBack,
}: Pick<Props, 'onBack'> & { onRetry: () => void }): ReactElement {
  const t = useT();
  const forgetAnswers = useForgetAnswers();
  const isOffline = useContext(OfflineContext);

  function retry(): void {
    // The answer that broke it is cached. Offline, the cache is all that the other screens have.
    if (!isOffline) forgetAnswers();
    onRetry();
  }

  return (
    <Screen title={t('common.appName')} onBack={onBack}>
      <EmptyState
        icon="alert-circle-outline"
        tone="neutral"
        title={t('navigation.broken.title')}
        message={t('navigation.broken.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: retry }}
      />
    </Screen>
  );
}
