import type { ReactElement } from 'react';

import type { ClosedDates } from '#contract';

import { ErrorNotice, Notice } from '../../../../components/ui';
import { useBookingsOnDates } from '../../../../store/queries/business';
import { useT } from '../../../../utils/i18n';
import { OrderChips } from '../../OrderChips';

/** Closing dates moves no work, so these are the operator's to move or to leave. */
export function OrdersHit({ from, to }: Pick<ClosedDates, 'from' | 'to'>): ReactElement | null {
  const t = useT();

  const { data, error, refetch } = useBookingsOnDates({ from, to });
  if (!data) return <ErrorNotice error={error} onRetry={() => void refetch()} />;
  if (data.bookings.length === 0) return null;
  return (
    <Notice tone="warning" message={t('business.closed.hits', { count: data.bookings.length })}>
      <OrderChips orders={data.bookings} />
    </Notice>
  );
}
