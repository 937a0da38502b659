import type { ReactElement } from 'react';

import { Notice } from '../../../components/ui';
import { useOrderKind } from '../../../store/draft/useDraft';
import { useT } from '../../../utils/i18n';

/** Without `onConsult` it only tells, for where a consultation is already being started. */
export function UnservedCityNotice({ onConsult }: { onConsult?: () => void }): ReactElement {
  const t = useT();
  const isOwn = useOrderKind() === 'own';
  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      title={t('errors.CITY_NOT_SERVED')}
      message={t(isOwn ? 'address.unserved' : 'draft.phoneIn.unserved')}
      action={
        onConsult && {
          label: t('address.consult'),
          tone: 'trust',
          icon: 'forum-outline',
          onPress: onConsult,
        }
      }
    />
  );
}
