import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { roomInWords, type Consultation } from '#contract';

import { WaitingTime } from '../../components/chat/WaitingTime';
import { Button, Card, Icon, Row, Stack, Text } from '../../components/ui';
import { useLanguage, useT } from '../../utils/i18n';

interface Props {
  consultation: Consultation;
  isClaiming: boolean;
  onClaim: (id: string) => void;
}

export function QueueCard({ consultation, isClaiming, onClaim }: Props): ReactElement {
  const t = useT();
  const language = useLanguage();
  const { id, topic, room, city, waitingSince, createdAt } = consultation;
  return (
    <Card testID="queued-consultation" gap="sm">
      <Text variant="subtitle">{topic}</Text>
      {room && <Text variant="small">{roomInWords(room, language)}</Text>}
      <Row wrap justify="space-between">
        <Stack gap="xs" style={styles.facts}>
          <Row gap="xs">
            <Icon name="map-marker-outline" size={16} />
            <Text variant="small" quiet>
              {city ?? t('chat.queue.noCity')}
            </Text>
          </Row>
          <WaitingTime since={waitingSince ?? createdAt} />
        </Stack>
        <Button
          needsConnection
          label={t('chat.queue.claim')}
          accessibilityLabel={`${t('chat.queue.claim')}: ${topic}`}
          loading={isClaiming}
          onPress={() => onClaim(id)}
          style={styles.claim}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ facts: { flexShrink: 1 }, claim: { marginLeft: 'auto' } });
