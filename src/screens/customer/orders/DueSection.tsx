import { useState, type ReactElement } from 'react';

import type { BookingDetail, Payment } from '#contract';

import { ProofRow } from '../../../components/booking/ProofRow';
import { Button, Card, CopyRow, Notice, ReceiptLine, Section } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { isAskedToPay } from './turn';

interface Props {
  order: BookingDetail;
  onUpload: () => void;
}

/** The latest proof, while it is being checked or has to be sent again. */
export function proofInQuestion({ payments, nextStep }: BookingDetail): Payment | undefined {
  const latest = payments[payments.length - 1];
  return latest?.status === 'pending' || nextStep === 'payAgain' ? latest : undefined;
}

/** What is due, and how to pay it. */
export function DueSection({ order, onUpload }: Props): ReactElement | null {
  const t = useT();
  const proof = proofInQuestion(order);
  const isAsked = isAskedToPay(order);
  if (!isAsked && !proof) {
    return order.allowedActions.includes('uploadProof') ? (
      <UnaskedProof order={order} onUpload={onUpload} />
    ) : null;
  }
  return (
    <Section
      title={t('orders.payment.title')}
      description={t(isAsked ? 'orders.payment.howTo' : 'orders.payment.noNeedToRepeat')}
    >
      {isAsked && <Instructions order={order} />}
      {proof && (
        <Card list>
          <ProofRow payment={proof} />
        </Card>
      )}
    </Section>
  );
}

function Instructions({ order }: Pick<Props, 'order'>): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { paymentInstructions: instructions, money } = order;
  if (!instructions) return null;
  return (
    <>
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
      {instructions.amountIdr < money.balanceIdr && (
        <Notice
          message={t('orders.payment.allAtOnce', { amount: format.rupiah(money.balanceIdr) })}
        />
      )}
    </>
  );
}

/** A way to pay, or to show a transfer, when none is being asked for. */
function UnaskedProof({ order, onUpload }: Props): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const [isPaying, setIsPaying] = useState(false);
  const upload = { label: t('orders.proof.upload'), needsConnection: true, onPress: onUpload };
  const { dueNowIdr, dueLaterIdr } = order.money;

  if (
    order.nextStep === 'chooseNewDate' ||
    (order.status === 'cancelled' && order.receivedIdr === 0)
  ) {
    const message = order.status === 'cancelled' ? 'lateMessage' : 'beforeNewDate';
    return (
      <Notice
        title={t('orders.payment.lateTitle')}
        message={t(`orders.payment.${message}`)}
        action={{ ...upload, variant: 'outlined' }}
      />
    );
  }
  if (!order.paymentInstructions) return null;
  if (!isPaying) {
    return (
      <Card testID="due">
        <ReceiptLine
          label={t(`booking.statement.${dueNowIdr > 0 ? 'dueNow' : 'dueLater'}`)}
          value={format.rupiah(dueNowIdr || dueLaterIdr)}
        />
        <Button
          variant="outlined"
          label={t(dueNowIdr > 0 ? 'orders.payment.now' : 'orders.payment.early')}
          onPress={() => setIsPaying(true)}
        />
      </Card>
    );
  }
  return (
    <Section title={t('orders.payment.title')} description={t('orders.payment.howTo')}>
      <Instructions order={order} />
      <Button icon="upload" {...upload} />
    </Section>
  );
}
