import { AppState, Dimensions, I18nManager, Linking, Platform, Share } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { Listeners } from './listeners';
import { presenter } from './presenter';
import { silence } from './silence';

const links = new Listeners<{ url: string }>();
const appStates = new Listeners<AppStateStatus>();

export const storage = {
  entries: new Map<string, string>(),
  isFull: false,
  reset(): void {
    storage.entries.clear();
    storage.isFull = false;
  },
};

const newPhone = () => ({
  locale: 'en-US',
  androidApiLevel: 34,
  colorScheme: 'light' as 'light' | 'dark',
  /** The notch and the home bar. */
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
  /** False as with no Play services, or a key that Google refuses. */
  loadsMap: true,
  clipboard: '',
  shared: [] as string[],
  shareSheet: 'shares' as 'shares' | 'dismissed' | 'fails' | 'hangs',
  openedUrls: [] as string[],
  /** False as on a tablet asked to dial. iOS answers only once she has answered its own prompt. */
  opensUrls: true as boolean | 'hangs',
  /** The deep link that starts the app. */
  launchUrl: null as string | null,
});

export const system = {
  ...newPhone(),
  /** A deep link arrives while the app is running. */
  openLink: (url: string): void => links.emit({ url }),
  moveAppTo(state: AppStateStatus): void {
    Object.assign(AppState, { currentState: state });
    appStates.emit(state);
  },
  reset(): void {
    Object.assign(system, newPhone());
    Object.assign(AppState, { currentState: 'active' });
  },
};

const display = { width: 360, height: 740, scale: 2, fontScale: 1 };
Dimensions.set({ window: display, screen: display });

Object.assign(AppState, {
  addEventListener: (type: string, listener: (state: AppStateStatus) => void) => ({
    remove: type === 'change' ? appStates.add(listener) : () => {},
  }),
});

Object.assign(Linking, {
  getInitialURL: async () => system.launchUrl,
  addEventListener: (_type: 'url', listener: (link: { url: string }) => void) => ({
    remove: links.add(listener),
  }),
  async openURL(url: string) {
    if (system.opensUrls === 'hangs') await silence();
    if (!system.opensUrls) throw new Error(`Could not open URL '${url}'`);
    system.openedUrls.push(url);
  },
});

Object.assign(Share, {
  share: ({ message }: { message: string }) =>
    presenter.showSheet(async () => {
      if (system.shareSheet === 'hangs') return silence();
      if (system.shareSheet === 'fails') throw new Error('Failed to open the share dialog');
      if (system.shareSheet === 'shares') system.shared.push(message);
      // Android never tells whether the user went through with it.
      const dismissed = system.shareSheet === 'dismissed' && Platform.OS === 'ios';
      return { action: dismissed ? Share.dismissedAction : Share.sharedAction };
    }),
});

if (Platform.OS === 'android') {
  Object.defineProperty(Platform, 'Version', { get: () => system.androidApiLevel });
  const constants = I18nManager.getConstants();
  Object.assign(I18nManager, {
    getConstants: () => ({ ...constants, localeIdentifier: system.locale.replace('-', '_') }),
  });
}

export const systemModules = {
  'react-native/Libraries/Utilities/useColorScheme': () => ({ default: () => system.colorScheme }),
  'react-native/Libraries/Settings/Settings': () => ({
    default: { get: (key: string) => (key === 'AppleLanguages' ? [system.locale] : undefined) },
  }),
  '@react-native-clipboard/clipboard': () => ({
    default: { setString: (text: string) => void (system.clipboard = text) },
  }),
  '@react-native-async-storage/async-storage': () => ({
    default: {
      getItem: async (key: string) => storage.entries.get(key) ?? null,
      async setItem(key: string, value: string) {
        if (storage.isFull) throw new Error('database or disk is full');
        storage.entries.set(key, value);
      },
      removeItem: async (key: string) => void storage.entries.delete(key),
      removeMany: async (keys: string[]) => keys.forEach((key) => storage.entries.delete(key)),
      getAllKeys: async () => [...storage.entries.keys()],
    },
  }),
};
