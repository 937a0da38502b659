import { useState, type ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { LedgerRows } from '../../../components/booking/LedgerRows';
import { ProofRow } from '../../../components/booking/ProofRow';
import { Statement } from '../../../components/booking/Statement';
import { Button, Card, CopyRow, Notice, Section, Text } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { customersActions } from './turn';

interface Props {
  order: BookingDetail;
  onUpload: () => void;
}

export function PaymentSection({ order, onUpload }: Props): ReactElement | null {
  const t = useT();
  const [showsEntries, setShowsEntries] = useState(false);
  const { payments, ledger, money, nextStep } = order;
  if (ledger.length === 0) return null;

  const isDue = customersActions[nextStep]?.action === 'uploadProof';
  const advice = nextStep === 'awaitProofCheck' ? t('orders.payment.noNeedToRepeat') : undefined;
  // Until something has moved, the statement would only repeat the price.
  const hasStatement = ledger.length > 1 || money.dueLaterIdr > 0;
  const toggle = {
    label: t(showsEntries ? 'orders.payment.hideEntries' : 'orders.payment.showEntries'),
    onPress: () => setShowsEntries(!showsEntries),
  };

  return (
    <Section
      title={t('orders.payment.title')}
      description={isDue ? t('orders.payment.howTo') : advice}
      action={ledger.length > 1 ? toggle : undefined}
    >
      {isDue && <Instructions order={order} />}
      {hasStatement && (
        <Card>
          <Statement money={money} />
        </Card>
      )}
      {showsEntries && (
        <Card>
          <LedgerRows entries={ledger} />
        </Card>
      )}
      {payments.length > 0 && (
        <Card list>
          {[...payments].reverse().map((payment) => (
            <ProofRow key={payment.id} payment={payment} />
          ))}
        </Card>
      )}
      {!isDue && order.allowedActions.includes('uploadProof') && (
        <UnaskedProof order={order} onUpload={onUpload} />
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
function UnaskedProof({ order, onUpload }: Props): ReactElement {
  const t = useT();
  const [isPayingEarly, setIsPayingEarly] = useState(false);
  const upload = { label: t('orders.proof.upload'), needsConnection: true, onPress: onUpload };

  if (
    order.nextStep === 'chooseNewDate' ||
    (order.status === 'cancelled' && order.receivedIdr === 0)
  ) {
    const message = order.status === 'cancelled' ? 'lateMessage' : 'beforeNewDate';
    return (
      <Notice
        title={t('orders.payment.lateTitle')}
        message={t(`orders.payment.${message}`)}
        action={upload}
      />
    );
  }
  if (!order.paymentInstructions) {
    return <Button variant="text" {...upload} label={t('orders.payment.another')} />;
  }
  if (!isPayingEarly) {
    return (
      <Button
        variant="outlined"
        label={t('orders.payment.early')}
        onPress={() => setIsPayingEarly(true)}
      />
    );
  }
  return (
    <>
      <Text variant="small" quiet>
        {t('orders.payment.howTo')}
      </Text>
      <Instructions order={order} />
      <Button icon="upload" {...upload} />
    </>
  );
}
