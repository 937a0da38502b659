import type { ReactElement } from 'react';

import { IconButton } from '../../components/ui';
import { useBadges } from '../../store/queries/notifications';
import { useT } from '../../utils/i18n';
import { useAppNavigation } from './useAppNavigation';

/** The bell in the app bar of each role's first screen. */
export function NotificationsButton(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const unread = useBadges().data?.unreadNotifications ?? 0;
  return (
    <IconButton
      icon="bell-outline"
      label={
        unread > 0 ? t('navigation.bell.withUnread', { unread }) : t('profile.notifications.title')
      }
      badge={unread}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
