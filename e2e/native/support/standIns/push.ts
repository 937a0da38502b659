import { randomUUID } from 'node:crypto';
import { PermissionsAndroid, Platform } from 'react-native';
import { Listeners } from './listeners';
import { silence } from './silence';

interface RemoteMessage {
  data?: Record<string, string>;
  notification?: { title: string; body: string };
}

const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 };
const tokens = new Listeners<string>();
const messages = new Listeners<RemoteMessage>();
const taps = new Listeners<RemoteMessage>();
let launchMessage: RemoteMessage | null = null;

const newPhone = () => ({
  hasFirebaseFiles: true,
  permission: 'granted' as 'granted' | 'denied',
  timesAsked: 0,
  /** False as on a phone with no Play services: token calls reject. They can also hang. */
  reachesFirebase: true as boolean | 'hangs',
  token: `token-${randomUUID()}`,
  handlesBackground: false,
});

export const push = {
  ...newPhone(),
  refreshToken(): string {
    push.token = newPhone().token;
    tokens.emit(push.token);
    return push.token;
  },
  /** A push arrives while the app is open. */
  receive: (message: RemoteMessage): void => messages.emit(message),
  /** The user taps a push while the app is in the background. */
  tap(message: RemoteMessage): void {
    launchMessage = message;
    taps.emit(message);
  },
  /** The user taps a push while the app is closed. Call this before starting the app. */
  tapToLaunch(message: RemoteMessage): void {
    launchMessage = message;
  },
  reset(): void {
    Object.assign(push, newPhone());
    launchMessage = null;
    jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async () => ask());
  },
};

function ask(): 'granted' | 'denied' {
  push.timesAsked += 1;
  return push.permission;
}

async function callFirebase(): Promise<void> {
  if (push.reachesFirebase === 'hangs') await silence();
  if (!push.reachesFirebase) throw new Error('[messaging/unknown] SERVICE_NOT_AVAILABLE');
}

const subscribeTo =
  <Event>(listeners: Listeners<Event>) =>
  (_messaging: object, listener: (event: Event) => void) =>
    listeners.add(listener);

export const pushModules = {
  '@react-native-firebase/app': () => ({ getApps: () => (push.hasFirebaseFiles ? [{}] : []) }),
  '@react-native-firebase/messaging': () => ({
    AuthorizationStatus,
    getMessaging() {
      if (!push.hasFirebaseFiles) throw new Error("No Firebase App '[DEFAULT]' has been created");
      return {};
    },
    // On Android the library says yes without asking.
    requestPermission: async () =>
      Platform.OS === 'android' || ask() === 'granted'
        ? AuthorizationStatus.AUTHORIZED
        : AuthorizationStatus.DENIED,
    async getToken() {
      await callFirebase();
      return push.token;
    },
    async deleteToken() {
      await callFirebase();
      push.token = newPhone().token;
    },
    async getInitialNotification() {
      const message = launchMessage;
      launchMessage = null;
      return message;
    },
    onTokenRefresh: subscribeTo(tokens),
    onMessage: subscribeTo(messages),
    onNotificationOpenedApp: subscribeTo(taps),
    setBackgroundMessageHandler() {
      push.handlesBackground = true;
    },
  }),
};
