import type { ReactElement } from 'react';

import type { Notification } from '#contract';

import {
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Row,
  Screen,
  Text,
  useToast,
  type IconName,
} from '../../components/ui';
import {
  useBadges,
  useMarkNotificationsRead,
  useNotifications,
} from '../../store/queries/notifications';
import { useFormat } from '../../utils/format';
import { useErrorText, useT } from '../../utils/i18n';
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
  const hasUnread = Boolean(useBadges().data?.unreadNotifications);

  return (
    <Screen
      title={t('profile.notifications.title')}
      onBack={navigation.goBack}
      scroll={false}
      actions={hasUnread && <MarkAllRead />}
    >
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

function MarkAllRead(): ReactElement {
  const t = useT();
  const toast = useToast();
  const errorText = useErrorText();
  const { mutate: markRead } = useMarkNotificationsRead();
  return (
    <IconButton
      icon="check-all"
      label={t('navigation.bell.markAllRead')}
      onPress={() => markRead({}, { onError: (error) => toast(errorText(error), 'error') })}
    />
  );
}

function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { mutate: markRead } = useMarkNotificationsRead();
  const { id, kind, title, body, isRead, createdAt } = notification;
  const destination = destinationOf(notification);

  function open(): void {
    if (destination) navigation.navigate(destination.name, { id: destination.id });
    else markRead({ id });
  }

  return (
    <ListRow
      icon={icons[kind] ?? 'bell-outline'}
      tone={isRead ? 'neutral' : 'primary'}
      title={title}
      onPress={destination || !isRead ? open : undefined}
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
