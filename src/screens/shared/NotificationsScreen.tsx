import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import type { Notification } from '#contract';

import {
  EmptyState,
  ListRow,
  PagedList,
  Row,
  Screen,
  Text,
  type IconName,
} from '../../components/ui';
import { useMarkNotificationsRead, useNotifications } from '../../store/queries/notifications';
import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { destinationOf } from './destinationOf';
import { useAppNavigation } from './useAppNavigation';

const icons: Record<Notification['kind'], IconName> = {
  booking: 'clipboard-text-outline',
  payment: 'bank-transfer',
  message: 'message-text-outline',
  consultation: 'forum-outline',
  business: 'storefront-outline',
};

export function NotificationsScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const notifications = useNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();

  // On leaving, so that what is new stays marked while it is being read.
  useFocusEffect(useCallback(() => () => markRead(), [markRead]));

  return (
    <Screen title={t('profile.notifications.title')} onBack={navigation.goBack} scroll={false}>
      <PagedList
        divided
        query={notifications}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('profile.notifications.emptyTitle')}
            message={t('profile.notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { kind, title, body, isRead, createdAt } = notification;
  const destination = destinationOf(notification);
  return (
    <ListRow
      icon={icons[kind]}
      tone={isRead ? 'neutral' : 'primary'}
      title={title}

      onPress={
        destination
          ? () => navigation.navigate(destination.name, { id: destination.id })
          : undefined
      }
    >
      <Text variant="small" quiet numberOfLines={kind === 'message' ? 2 : undefined}>
        {body}
      </Text>
      <Row wrap>
        <Text variant="caption" quiet>
          {format.recent(createdAt)}
        </Text>
        {!isRead && (
          <Text variant="caption" bold tone="primary">
            {t('profile.notifications.unread')}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}
