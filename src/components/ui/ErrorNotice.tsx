import type { ReactElement } from 'react';
import { useErrorText, useT } from '../../utils/i18n';
import { Notice } from './Notice';

interface Props {
  /** Whatever a request threw. Nothing is drawn without it. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: Props): ReactElement | null {
  const t = useT();
  const errorText = useErrorText();
  if (!error) return null;
  return (
    <Notice
      tone="error"
      message={errorText(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
