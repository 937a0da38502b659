import type { ReactElement } from 'react';

import type { Booking } from '#contract';

import { Card, ErrorNotice, ListRow, Spinner } from '../../../components/ui';
import { canOrderAgain } from '../../../store/draft/orderAgain';
import { useRepeatedOrder } from '../../../store/queries/orderAgain';
import { useT } from '../../../utils/i18n';
import { useStartDraft } from '../book/useStartDraft';

interface Props {
  order: Pick<Booking, 'id' | 'status' | 'revisitOf'>;
  /** Says which order it is, where the screen does not. */
  subtitle?: string;
}

/** Starts a new order like one that is over. For any other order it is nothing. */
export function OrderAgain({ order, subtitle }: Props): ReactElement | null {
  const t = useT();
  const { start, question } = useStartDraft();
  const repeated = useRepeatedOrder();
  if (!canOrderAgain(order)) return null;
  return (
    <>
      <Card list testID="order-again">
        <ListRow
          icon="repeat"
          tone="primary"
          title={t('draft.again.action')}
          subtitle={subtitle ?? t('draft.again.hint')}
          trailing={repeated.isPending ? <Spinner /> : undefined}
          onPress={() => repeated.mutate(order.id, { onSuccess: start })}
        />
      </Card>
      <ErrorNotice error={repeated.error} />
      {question}
    </>
  );
}
