import type { NavigationContainerRef } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { NotificationBanner } from '../components/ui';
import { destinationOf } from '../screens/shared/destinationOf';
import { useIncomingNotifications, type Incoming } from '../store/queries/useIncomingNotifications';
import type { StackRoutes } from './routes';

interface Props {
  navigation: NavigationContainerRef<StackRoutes>;
}

/** Shows a banner for what arrives while the app is open, and follows a tap on it or on a push. */
export function LiveNotifications({ navigation }: Props): ReactElement {
  const [shown, setShown] = useState<Incoming | null>(null);

  function open(notification: Incoming): void {
    setShown(null);
    const destination = destinationOf(notification);
    if (destination) navigation.navigate(destination.name, { id: destination.id });
    else navigation.navigate('Notifications');
  }

  function isInOpenChat({ consultationId }: Incoming): boolean {
    const shownIds: unknown[] = Object.values(navigation.getCurrentRoute()?.params ?? {});
    return consultationId !== null && shownIds.includes(consultationId);
  }

  useIncomingNotifications({
    onArrive(notification) {
      if (!isInOpenChat(notification)) setShown(notification);
    },
    onTap: open,
  });

  return (
    <NotificationBanner
      notification={shown}
      onPress={() => shown && open(shown)}
      onDismiss={() => setShown(null)}
    />
  );
}
