import { useEffect, useEffectEvent } from 'react';

import type { Notification } from '#contract';

import { push, type PushMessage } from '../../utils/device/push';
import { useSession, useUser } from '../session/useSession';

export type Incoming = Pick<Notification, 'id' | 'title' | 'body' | 'bookingId' | 'consultationId'>;

interface Listeners {
  /** Once for each notification, though it may come both by socket and by push. */
  onArrive(notification: Incoming): void;
  onTap(notification: Incoming): void;
}

function fromPush({
  notificationId,
  title,
  body,
  bookingId,
  consultationId,
}: PushMessage): Incoming {
  return {
    id: notificationId,
    title: title ?? '',
    body: body ?? '',
    bookingId: bookingId ?? null,
    consultationId: consultationId ?? null,
  };
}

export function useIncomingNotifications(listeners: Listeners): void {
  const { socket, profile } = useSession();
  const { notificationsEnabled } = useUser();
  const onArrive = useEffectEvent(listeners.onArrive);
  const onTap = useEffectEvent(listeners.onTap);

  useEffect(() => {
    if (notificationsEnabled) void profile.enablePush();
  }, [profile, notificationsEnabled]);

  useEffect(() => {
    const seen = new Set<string>();
    function arrive(notification: Incoming): void {
      if (!seen.has(notification.id)) onArrive(notification);
      seen.add(notification.id);
    }

    socket.on('notification:new', arrive);
    const stopMessages = push.onMessage((message) => arrive(fromPush(message)));
    const stopTaps = push.onTap((message) => onTap(fromPush(message)));
    return () => {
      socket.off('notification:new', arrive);
      stopMessages();
      stopTaps();
    };
  }, [socket]);
}
