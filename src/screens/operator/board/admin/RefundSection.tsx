import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { Card, CopyRow, Section } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import type { BookingPartProps } from '../actions/actionContext';

/** What is still to be returned, and where to. Refunds that were sent are in the ledger. */
export function RefundSection({ booking, open }: BookingPartProps): ReactElement | null {
  const t = useT();
  if (booking.money.refundDueIdr === 0 || !booking.refundAccount) return null;
  const changeAccount = {
    label: t('board.refund.changeAccount'),
    needsConnection: true,
    onPress: () => open('setRefundAccount'),
  };
  const canChange = booking.allowedActions.includes('setRefundAccount');
  return (
    <Section title={t('board.refund.title')} action={canChange ? changeAccount : undefined}>
      <RefundDetails booking={booking} />
    </Section>
  );
}

/** What goes into the bank transfer, each part ready to copy. */
export function RefundDetails({ booking }: { booking: BookingDetail }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { money, refundAccount: account } = booking;
  return (
    <Card list testID="refund">
      <CopyRow
        label={t('board.refund.due')}
        value={format.rupiah(money.refundDueIdr)}
        copyValue={String(money.refundDueIdr)}
      />
      {account && <CopyRow label={`${account.bank} · ${account.holder}`} value={account.number} />}
    </Card>
  );
}
