import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { Notice } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../useAppNavigation';

export function RevisitNotice({ booking }: { booking: BookingDetail }): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  if (!booking.revisitOf) return null;
  const { id, code } = booking.revisitOf;
  return (
    <Notice
      tone="trust"
      title={t('aftercare.revisit.title')}
      message={t('aftercare.revisit.message', { code })}
      action={{
        variant: 'outlined',
        label: t('aftercare.revisit.openOriginal', { code }),
        onPress: () => navigation.push('Order', { id }),
      }}
    />
  );
}
