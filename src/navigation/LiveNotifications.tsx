import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { NotificationBanner } from '../components/ui';
import { destinationOf } from '../screens/shared/destinationOf';
import { useBadges, useMarkNotificationsRead } from '../store/queries/notifications';
import { useIncomingNotifications, type Incoming } from '../store/queries/useIncomingNotifications';
import { useIsOffline } from '../store/session/useSession';
import type { StackRoutes } from './routes';
import { useShownRecord, type ShownRecord } from './useShownRecord';

interface Props {
  navigation: NavigationContainerRef<StackRoutes>;
}

/** Shows a banner for what arrives while the app is open, and follows a tap on it or on a push. */
export function LiveNotifications({ navigation }: Props): ReactElement {
  const [shown, setShown] = useState<Incoming | null>(null);
  const { mutate: markRead } = useMarkNotificationsRead();
  const record = useShownRecord(navigation);
  useReadOnOpening(record);

  function open(notification: Incoming): void {
    setShown(null);
    const destination = destinationOf(notification);
    if (destination) return navigation.navigate(destination.name, { id: destination.id });
    markRead({ id: notification.id });
    navigation.navigate('Notifications');
  }

  useIncomingNotifications({
    onArrive(notification) {
      const { id, bookingId, consultationId } = notification;
      // An open chat shows it, and marks it once the message is in view.
      if (consultationId === record.consultationId) return;
      setShown(notification);
      if (bookingId === record.bookingId) markRead({ id });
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

/** Opening an order or a chat reads its notifications, whichever way she got there. */
function useReadOnOpening({ bookingId, consultationId }: ShownRecord): void {
  const { mutate: markRead } = useMarkNotificationsRead();
  const { data, isFetchedAfterMount, isFetching } = useBadges();
  const isOffline = useIsOffline();
  const isAllRead = useEffectEvent(
    () => isFetchedAfterMount && !isFetching && data?.unreadNotifications === 0,
  );

  useEffect(() => {
    if (isOffline || !(bookingId ?? consultationId) || isAllRead()) return;
    markRead({ bookingId, consultationId });
  }, [bookingId, consultationId, isOffline, markRead]);
}
