import type { ReactElement } from 'react';

import { IconButton } from '../../components/ui';
import { useNotifications } from '../../store/queries/notifications';
import { useT } from '../../utils/i18n';
import { useAppNavigation } from './useAppNavigation';

/** The bell in the app bar of each role's first screen. */
export function NotificationsButton(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const unread = useNotifications().data?.filter(({ isRead }) => !isRead).length;
  return (
    <IconButton
      icon="bell-outline"
      label={t('profile.notifications.title')}
      badge={unread}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
