import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LedgerRows } from '../../../../components/booking/LedgerRows';
import { ProofRow } from '../../../../components/booking/ProofRow';
import { Statement } from '../../../../components/booking/Statement';
import { spacing } from '../../../../components/theme';
import { Button, Card, Section, Stack } from '../../../../components/ui';
import { useT } from '../../../../utils/i18n';
import type { BookingPartProps } from '../actions/actionContext';
import { ActionRow } from './ActionRow';

/** Where the money stands, and each payment. A booking has none of it until it is confirmed. */
export function PaymentSection({ booking, open }: BookingPartProps): ReactElement | null {
  const t = useT();
  const { ledger, money, payments, allowedActions } = booking;
  if (ledger.length === 0) return null;

  const canCorrect = allowedActions.includes('noteReceived');
  return (
    <Section title={t('board.payment.title')}>
      <Card list>
        <Stack padding="lg">
          <Statement money={money} />
        </Stack>
        {payments.map((payment) => (
          <ProofRow key={payment.id} payment={payment}>
            {canCorrect && payment.status !== 'pending' && (
              <CorrectButton
                label={t('board.action.noteReceived')}
                onPress={() => open('noteReceived', payment.id)}
              />
            )}
          </ProofRow>
        ))}
        {allowedActions.includes('recordPayment') && (
          <ActionRow action="recordPayment" icon="cash-plus" open={open} />
        )}
        {allowedActions.includes('credit') && (
          <ActionRow action="credit" icon="sale-outline" open={open} />
        )}
      </Card>
    </Section>
  );
}

export function LedgerSection({ booking, open }: BookingPartProps): ReactElement | null {
  const t = useT();
  if (booking.ledger.length === 0) return null;
  return (
    <Section title={t('board.ledger')}>
      <Card>
        <LedgerRows
          entries={booking.ledger}
          renderActions={({ id, isCorrectable }) =>
            isCorrectable && (
              <CorrectButton
                label={t('board.action.correctEntry')}
                onPress={() => open('correctEntry', id)}
              />
            )
          }
        />
      </Card>
    </Section>
  );
}

function CorrectButton(props: { label: string; onPress: () => void }): ReactElement {
  return <Button {...props} compact needsConnection variant="text" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.md },
});
