import { useState, type ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { LedgerRows } from '../../../components/booking/LedgerRows';
import { ProofRow } from '../../../components/booking/ProofRow';
import { Statement } from '../../../components/booking/Statement';
import { Button, Card, Section } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { proofInQuestion } from './DueSection';

interface Props {
  order: BookingDetail;
  onUpload: () => void;
}

/** Where the money stands. Each movement and the old proofs are folded away. */
export function StatementSection({ order, onUpload }: Props): ReactElement | null {
  const t = useT();
  const [showsEntries, setShowsEntries] = useState(false);
  const { ledger, money } = order;
  const oldProofs = order.payments.filter((one) => one !== proofInQuestion(order)).reverse();
  const hasEntries = ledger.length > 1 || oldProofs.length > 0;
  // Until something has moved, the statement would only repeat the price.
  if (!hasEntries && money.dueLaterIdr === 0) return null;

  const toggle = {
    label: t(showsEntries ? 'orders.payment.hideEntries' : 'orders.payment.showEntries'),
    onPress: () => setShowsEntries(!showsEntries),
  };
  const mayHavePaidTwice =
    order.allowedActions.includes('uploadProof') &&
    !order.paymentInstructions &&
    order.receivedIdr > 0;

  return (
    <Section title={t('orders.payment.statement')} action={hasEntries ? toggle : undefined}>
      <Card>
        <Statement money={money} />
      </Card>
      {showsEntries && (
        <Card>
          <LedgerRows entries={ledger} />
        </Card>
      )}
      {showsEntries && oldProofs.length > 0 && (
        <Card list>
          {oldProofs.map((payment) => (
            <ProofRow key={payment.id} payment={payment} />
          ))}
        </Card>
      )}
      {mayHavePaidTwice && (
        <Button
          compact
          needsConnection
          variant="text"
          tone="neutral"
          label={t('orders.payment.another')}
          onPress={onUpload}
        />
      )}
    </Section>
  );
}
