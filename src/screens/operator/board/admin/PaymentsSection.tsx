import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProofRow } from '../../../../components/booking/ProofRow';
import { spacing } from '../../../../components/theme';
import { Button, Card, Section } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import type { BookingPartProps } from '../actions/actionContext';

export function PaymentsSection({ booking, open }: BookingPartProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  if (booking.payments.length === 0) return null;

  const canNote = booking.allowedActions.includes('noteReceived');
  return (
    <Section
      title={t('board.payments.title')}
      description={t('board.payments.received', {
        received: format.rupiah(booking.receivedIdr),
        total: format.rupiah(booking.totalIdr),
      })}
    >
      <Card list>
        {booking.payments.map((payment) => (
          <ProofRow key={payment.id} payment={payment}>
            {canNote && payment.status !== 'pending' && (
              <Button
                compact
                needsConnection
                variant="text"
                label={t('board.action.noteReceived')}
                onPress={() => open('noteReceived', payment.id)}
                style={styles.button}
              />
            )}
          </ProofRow>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.md },
});
