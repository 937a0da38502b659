import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Consultation } from '#contract';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { spacing, useHasLargeText } from '../theme';
import { Badge, Pill, Row, Stack, Text, Touchable, useSelectionStyles } from '../ui';
import { Avatar } from './Avatar';
import { WaitingTime } from './WaitingTime';

interface Props {
  consultation: Consultation;
  viewer: 'customer' | 'consultant';
  selected?: boolean;
  onOpen: (id: string) => void;
}

function ConsultationRowView({ consultation, viewer, selected, onOpen }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const selection = useSelectionStyles();
  const hasLargeText = useHasLargeText();
  const { id, topic, status, lastMessage, unreadCount, waitingSince } = consultation;
  const isCustomer = viewer === 'customer';
  const other = isCustomer ? consultation.consultantName : consultation.customerName;
  const isUnread = unreadCount > 0;

  function preview(): string {
    if (!lastMessage) return t('chat.noMessages');
    const { kind, excerpt, senderId, senderName } = lastMessage;
    const words = kind === 'text' ? excerpt : t(`chat.kind.${kind}`);
    const { customerId, consultantId } = consultation;
    if (senderId === (isCustomer ? customerId : consultantId)) return t('chat.yours', { words });
    const isFormerConsultant = senderId !== customerId && senderId !== consultantId;
    return isFormerConsultant ? `${senderName ?? t('chat.consultant')}: ${words}` : words;
  }

  return (
    <Touchable
      testID="consultation"
      onPress={() => onOpen(id)}
      style={[styles.row, selection.row, selected && selection.selected]}
    >
      {!hasLargeText && <Avatar name={other} tone={status === 'closed' ? 'neutral' : 'trust'} />}
      <Stack gap="none" grow>
        <Row align="flex-start" wrap={hasLargeText}>
          <Text variant="subtitle" grow={!hasLargeText} numberOfLines={2}>
            {isCustomer ? topic : other}
          </Text>
          <Text variant="caption" quiet tabular style={styles.time}>
            {format.recent(lastMessage?.sentAt ?? consultation.createdAt)}
          </Text>
        </Row>
        {!isCustomer && (
          <Text variant="small" numberOfLines={1}>
            {topic}
          </Text>
        )}
        <Row>
          <Text
            variant="small"
            quiet={!isUnread}
            bold={isUnread}
            grow
            numberOfLines={hasLargeText ? 3 : 1}
          >
            {preview()}
          </Text>
          {isUnread && (
            <Stack accessible role="img" aria-label={t('chat.unread', { count: unreadCount })}>
              <Badge count={unreadCount} />
            </Stack>
          )}
        </Row>
        {status !== 'claimed' && (
          <Row style={styles.status}>
            <Pill
              label={t(`chat.status.${status}`)}
              icon={status === 'open' ? 'clock-outline' : 'lock-outline'}
              tone={status === 'open' ? 'info' : 'neutral'}
            />
          </Row>
        )}
        {!isCustomer && waitingSince !== null && (
          <Row style={styles.status}>
            <WaitingTime since={waitingSince} />
          </Row>
        )}
      </Stack>
    </Touchable>
  );
}

/** A chat in a list. A customer knows it by its topic, and a consultant by its customer. */
export const ConsultationRow = memo(ConsultationRowView);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
  },

  time: { paddingTop: spacing.xs },
  status: { paddingTop: spacing.xs },
});
