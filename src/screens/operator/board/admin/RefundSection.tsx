import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { Card, CopyRow, Section } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';

export function RefundSection({ booking }: { booking: BookingDetail }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { refund } = booking;
  if (!refund) return null;
  return (
    <Section
      title={t('board.refund.title')}
      description={
        refund.sentAt
          ? t('board.refund.sentAt', { at: format.dateTime(refund.sentAt) })
          : t('board.refund.notSent')
      }
    >
      <RefundDetails booking={booking} />
    </Section>
  );
}

/** What goes into the bank transfer, each part ready to copy. */
export function RefundDetails({ booking }: { booking: BookingDetail }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { refund, refundAccount: account } = booking;
  if (!refund) return null;
  return (
    <Card list testID="refund">
      <CopyRow
        label={t('board.refund.amount')}
        value={format.rupiah(refund.amountIdr)}
        copyValue={String(refund.amountIdr)}
      />
      {account && <CopyRow label={`${account.bank} · ${account.holder}`} value={account.number} />}
      {refund.reference !== null && (
        <CopyRow label={t('board.refund.reference')} value={refund.reference} />
      )}
    </Card>
  );
}
