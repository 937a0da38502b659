import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { LedgerRows } from '../../../components/booking/LedgerRows';
import { Button, Card, ListRow, ReceiptLine, Section } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

interface Props {
  order: BookingDetail;
  onChangeAccount: () => void;
}

export function RefundSection({ order, onChangeAccount }: Props): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { refundAccount, money } = order;
  const sent = order.ledger.filter(({ kind }) => kind === 'refund');
  const hasRefund = sent.length > 0 || money.refundDueIdr > 0;
  const mayChangeAccount = order.allowedActions.includes('setRefundAccount');
  if (!hasRefund && !mayChangeAccount) return null;

  const change = { needsConnection: true, onPress: onChangeAccount };
  return (
    <Section
      title={t('orders.refund.title')}
      description={hasRefund ? undefined : t('orders.refund.ifVerified')}
    >
      {hasRefund && (
        <Card testID="refunds">
          {sent.length > 0 && <LedgerRows entries={sent} />}
          {money.refundDueIdr > 0 && (
            <ReceiptLine label={t('orders.refund.due')} value={format.rupiah(money.refundDueIdr)} />
          )}
        </Card>
      )}
      {refundAccount && (
        <Card list>
          <ListRow
            icon="bank-outline"
            title={`${refundAccount.bank} ${refundAccount.number}`}
            subtitle={refundAccount.holder}
            actions={
              mayChangeAccount && (
                <Button variant="text" compact label={t('common.change')} {...change} />
              )
            }
          />
        </Card>
      )}
      {!refundAccount && mayChangeAccount && order.nextStep !== 'giveRefundAccount' && (
        <Button variant="outlined" label={t('orders.refund.giveAccount')} {...change} />
      )}
    </Section>
  );
}
