import { getApps } from '@react-native-firebase/app';
import {
  AuthorizationStatus,
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  requestPermission,
  setBackgroundMessageHandler,
} from '@react-native-firebase/messaging';
import type { Messaging, RemoteMessage } from '@react-native-firebase/messaging';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Push, PushMessage, Unsubscribe } from './types';

export type { PushMessage } from './types';

const android13 = 33;

let deletion: Promise<unknown> = Promise.resolve();

export const push: Push = {
  isAvailable,

  requestToken: () =>
    attempt(async (messaging) => {
      if (!(await askPermission(messaging))) return null;
      // Otherwise the next user could register the token that the last one is having deleted.
      await deletion;
      return getToken(messaging);
    }),

  async deleteToken() {
    deletion = attempt(deleteToken);
    await deletion;
  },

  onTokenRefresh: (listener) => subscribe((messaging) => onTokenRefresh(messaging, listener)),

  onMessage: (listener) => subscribe((messaging) => onMessage(messaging, deliverTo(listener))),

  onTap(listener) {
    const deliver = deliverTo(listener);
    void attempt(getInitialNotification).then(deliver);
    return subscribe((messaging) =>
      onNotificationOpenedApp(messaging, (tapped) => {
        // Firebase also keeps this tap as the initial one, which the next subscriber would get.
        void attempt(getInitialNotification);
        deliver(tapped);
      }),
    );
  },

  handleInBackground() {
    // The system shows the push, and the app catches up when opened. Firebase warns without this.
    if (isAvailable()) setBackgroundMessageHandler(getMessaging(), async () => {});
  },
};

/** Without Firebase files there is no default app, and `getMessaging` throws. */
function isAvailable(): boolean {
  return getApps().length > 0;
}

async function attempt<T>(call: (messaging: Messaging) => Promise<T>): Promise<T | null> {
  try {
    return isAvailable() ? await call(getMessaging()) : null;
  } catch {
    return null;
  }
}

function subscribe(start: (messaging: Messaging) => Unsubscribe): Unsubscribe {
  return isAvailable() ? start(getMessaging()) : () => {};
}

async function askPermission(messaging: Messaging): Promise<boolean> {
  // Firebase's own request always answers yes on Android, without asking.
  if (Platform.OS === 'android') {
    if (Platform.Version < android13) return true;
    const answer = await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    return answer === 'granted';
  }
  const status = await requestPermission(messaging);
  return status === AuthorizationStatus.AUTHORIZED || status === AuthorizationStatus.PROVISIONAL;
}

/** Leaves out pushes that our server did not send, such as a test from the Firebase console. */
function deliverTo(listener: (message: PushMessage) => void): (raw: RemoteMessage | null) => void {
  return (raw) => {
    const notificationId = textOf(raw?.data?.notificationId);
    if (!raw || !notificationId) return;
    listener({
      notificationId,
      bookingId: textOf(raw.data?.bookingId),
      consultationId: textOf(raw.data?.consultationId),
      title: raw.notification?.title,
      body: raw.notification?.body,
    });
  };
}

function textOf(value: unknown): string | undefined {
  return typeof value === 'string' ? value : undefined;
}
