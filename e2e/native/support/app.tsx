import { configure, render, screen } from '@testing-library/react-native';
import type { SignedIn } from '#contract';
import { App } from '../../../App';
import { setLanguage } from '../../../src/utils/i18n';
import { phone } from './phone';

// Only a failing test waits this long.
configure({ asyncUtilTimeout: 30_000 });

let isRunning = false;

beforeEach(() => {
  // A real server answers when it likes, so the screen also changes outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  phone.clock.start();
  setLanguage('en');
  isRunning = false;
});

afterAll(phone.clock.dropTimers);

export async function closeApp(): Promise<void> {
  if (isRunning) await screen.unmount();
  isRunning = false;
}

/** Starts the app, or restarts it with only what it has stored. A link may be what starts it. */
export async function openApp(path?: string): Promise<void> {
  await closeApp();
  phone.system.launchUrl = path === undefined ? null : `renovasi://${path}`;
  isRunning = true;
  await render(<App />);
}

/** Starts the app on a phone where this user signed in earlier. */
export async function openAppAs({ token, user }: SignedIn, path?: string): Promise<void> {
  await closeApp();
  phone.storage.entries.clear();
  phone.storage.entries.set('signedIn:1', JSON.stringify({ token, user }));
  await openApp(path);
}
