import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Avatar } from '../../components/chat/Avatar';
import { makeStyles, spacing } from '../../components/theme';
import { Badge, IconButton, Text, Touchable } from '../../components/ui';
import { useConsultations } from '../../store/queries/consultations';
import { useT } from '../../utils/i18n';

interface Props {
  openId: string;
  onOpen: (id: string) => void;
  onShowAll: () => void;
}

/** The chats in hand as a column of faces, for a desk too narrow for the list as well. */
export function ChatStrip({ openId, onOpen, onShowAll }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const inHand = useConsultations().data?.filter(({ status }) => status === 'claimed');
  return (
    <ScrollView contentContainerStyle={styles.strip}>
      <IconButton icon="format-list-bulleted" label={t('chat.mine.showAll')} onPress={onShowAll} />
      {inHand?.map(({ id, customerName, topic, unreadCount: count }) => (
        <Touchable
          key={id}
          aria-label={[customerName, topic, count > 0 && t('chat.unread', { count })]
            .filter(Boolean)
            .join(', ')}
          onPress={() => onOpen(id)}
          style={[styles.chat, id === openId && styles.selected]}
        >
          <Avatar name={customerName} />
          <Text variant="caption" numberOfLines={1}>
            {customerName}
          </Text>
          <View style={styles.badge}>
            <Badge count={count} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  strip: { alignItems: 'center', paddingVertical: spacing.sm },
  chat: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  selected: { backgroundColor: tones.primary.soft },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.sm },
}));
