import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChangeSummary } from '../../../../components/booking/ChangeSummary';
import { Button, Card, Row, Section, Text } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import type { BookingPartProps } from '../actions/actionContext';
import { useWhatsAppTo } from '../../whatsApp/WhatsAppRows';
import { changeText } from '../../whatsApp/texts';

const answers = ['acceptChange', 'declineChange'] as const;

/** The change that waits. One that the customer asked for is a task, and is answered there. */
export function ChangeSection({ booking, open }: BookingPartProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const send = useWhatsAppTo(booking);
  const change = booking.pendingChange;
  if (!change) return null;
  const isHers = change.proposedBy === 'customer';

  return (
    <Section
      title={t(isHers ? 'board.change.asked' : 'board.change.waiting')}
      description={[change.authorName, format.dateTime(change.createdAt)]
        .filter(Boolean)
        .join(' · ')}
    >
      <Card testID="pending-change">
        {change.reason !== null && <Text selectable>{change.reason}</Text>}
        <ChangeSummary effect={change} />
        {!isHers && (
          <Row wrap>
            {send && (
              <Button
                compact
                variant="tonal"
                tone="trust"
                icon="whatsapp"
                style={styles.grow}
                label={t('phoneOrders.send.change')}
                onPress={() => send(changeText(booking, change))}
              />
            )}
            {answers
              .filter((action) => booking.allowedActions.includes(action))
              .map((action) => (
                <Button
                  key={action}
                  compact
                  needsConnection
                  variant="outlined"
                  style={styles.grow}
                  label={t(`phoneOrders.answer.${action}`)}
                  onPress={() => open(action)}
                />
              ))}
          </Row>
        )}
        {booking.allowedActions.includes('withdrawChange') && (
          <Button
            variant="text"
            needsConnection
            label={t('board.action.withdrawChange')}
            onPress={() => open('withdrawChange')}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
