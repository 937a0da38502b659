import type { ReactElement } from 'react';
import { useT } from '../../utils/i18n';
import { useTheme } from '../theme';
import { Notice } from './Notice';
import { Text } from './Text';
import type { Change } from './useRecordForm';

interface Props {
  changes: Change[];
  /** Left out where there is nothing to continue with. */
  accept?: () => void;
  title?: string;
  message?: string;
}

/** Says what someone else changed while a form was open. */
export function ReviewNotice({ changes, accept, title, message }: Props): ReactElement {
  const t = useT();
  const color = useTheme().tones.error.onSoft;
  const nothing = t('business.review.nothing');
  return (
    <Notice
      tone="error"
      title={title ?? t('business.review.title')}
      message={message ?? t('business.review.check')}
      action={accept && { label: t('business.review.continue'), onPress: accept }}
    >
      {changes.map(({ label, before, after }) => (
        <Text key={label} variant="small" bold style={{ color }}>
          {t('business.review.change', {
            label,
            before: before || nothing,
            after: after || nothing,
          })}
        </Text>
      ))}
    </Notice>
  );
}
