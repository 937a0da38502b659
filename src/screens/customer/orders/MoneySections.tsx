import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { ProofRow } from '../../../components/booking/ProofRow';
import {
  Button,
  Card,
  CopyRow,
  ListRow,
  Notice,
  ReceiptLine,
  Section,
} from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

interface Props {
  order: BookingDetail;
  onAct: () => void;
}

export function PaymentSection({ order, onAct }: Props): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { payments, allowedActions, status, paymentInstructions: instructions } = order;
  const acceptsLateProof = status === 'cancelled' && allowedActions.includes('uploadProof');
  if (!instructions && payments.length === 0 && !acceptsLateProof) return null;

  const isBeingChecked = order.nextStep === 'awaitProofCheck';
  const isDue = instructions !== null && allowedActions.includes('uploadProof');
  const advice = isBeingChecked ? t('orders.payment.noNeedToRepeat') : undefined;
  const proofs = payments.length > 0 && (
    <Card list>
      {[...payments].reverse().map((payment) => (
        <ProofRow key={payment.id} payment={payment} />
      ))}
    </Card>
  );

  return (
    <Section
      title={t('orders.payment.title')}
      description={isDue ? t('orders.payment.howTo') : advice}
    >
      {!isDue && proofs}
      {instructions && (
        <Card list testID="payment-instructions">
          <CopyRow label={t('bank.bank')} value={instructions.bank} />
          <CopyRow label={t('bank.number')} value={instructions.number} />
          <CopyRow label={t('bank.holder')} value={instructions.holder} />
          <CopyRow
            label={t('orders.payment.amount')}
            value={format.rupiah(instructions.amountIdr)}
            copyValue={String(instructions.amountIdr)}
          />
          <CopyRow label={t('orders.payment.code')} value={instructions.orderCode} />
        </Card>
      )}
      {isDue && proofs}
      {acceptsLateProof && (
        <Notice
          title={t('orders.payment.lateTitle')}
          message={t('orders.payment.lateMessage')}
          action={{ label: t('orders.proof.upload'), needsConnection: true, onPress: onAct }}
        />
      )}
    </Section>
  );
}

export function RefundSection({ order, onAct }: Props): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { refund, refundAccount } = order;
  const mayChangeAccount = order.allowedActions.includes('setRefundAccount');
  if (!refund && !mayChangeAccount) return null;

  return (
    <Section
      title={t('orders.refund.title')}
      description={refund ? undefined : t('orders.refund.ifVerified')}
    >
      {refund && (
        <Card>
          <ReceiptLine
            label={t(`orders.refund.${refund.status}`)}
            detail={
              refund.sentAt
                ? `${format.dateTime(refund.sentAt)}\n${t('booking.reference', { reference: refund.reference ?? '' })}`
                : undefined
            }
            value={format.rupiah(refund.amountIdr)}
          />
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
                <Button
                  variant="text"
                  compact
                  needsConnection
                  label={t('common.change')}
                  onPress={onAct}
                />
              )
            }
          />
        </Card>
      )}
      {!refundAccount && !refund && (
        <Button
          variant="outlined"
          needsConnection
          label={t('orders.refund.giveAccount')}
          onPress={onAct}
        />
      )}
    </Section>
  );
}
