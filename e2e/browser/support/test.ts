import { expect, test as base } from '@playwright/test';

import { clearClosedDates, demoPhones, signInToDemo, type ApiUser } from '../../support/apiUser';
import {
  createDataDir,
  runCommand,
  startDemoAt,
  startServerProcess,
  type ServerProcess,
  type Settings,
} from '../../support/serverProcess';
import { openDevice, signedInState, type Device, type DeviceOptions } from './device';

export { expect };

export const firstOperator = { phone: '+628110000001', name: 'Sample Owner' };

/** A demo account, or a customer who has never signed in before. */
export type Who = keyof typeof demoPhones | 'newCustomer';

interface Fixtures {
  /** `serve` starts with an empty database and `firstOperator`. */
  mode: 'demo' | 'serve';
  /** Runs the demo a day behind, until `catchUp`, so that a test can set up a day gone by. */
  startsYesterday: boolean;
  /** What the server runs with, for commands on the same data. */
  settings: Settings;
  server: ServerProcess;
  /** A browser at the sign-in screen. */
  visitor(options?: DeviceOptions): Promise<Device>;
  /** Someone who acts through the API alone. */
  apiUser(who: Who): Promise<ApiUser>;
  /** A browser that is already signed in, at `path` under `/app/`. */
  signedIn(
    who: Who | ApiUser,
    options?: DeviceOptions & { path?: string },
  ): Promise<Device & ApiUser>;
}

export const catchUp = (server: ServerProcess): Promise<void> =>
  server.setClock(new Date().toISOString());

export const test = base.extend<Fixtures & { device: Fixtures['visitor'] }>({
  mode: ['demo', { option: true }],
  startsYesterday: [false, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  async settings({}, use) {
    const data = await createDataDir();
    await use({ DATA_DIR: data.path, OTP_PROVIDER: 'console', LOG_LEVEL: 'error' });
    await data.remove();
  },

  async server({ mode, startsYesterday, settings }, use) {
    if (mode === 'serve')
      await runCommand(['add-operator', firstOperator.phone, firstOperator.name], settings);
    const server = await (startsYesterday
      ? startDemoAt(new Date(Date.now() - 86_400_000).toISOString(), settings)
      : startServerProcess(mode, settings));
    if (mode === 'demo') await clearClosedDates(server.url);
    await use(server);
    await server.stop();
  },

  async device({ browser, server }, use) {
    const devices: Device[] = [];
    await use(async (options) => {
      const device = await openDevice(browser, server.url, options);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
  },

  async visitor({ device }, use) {
    await use(async (options) => {
      const visitor = await device(options);
      await visitor.page.goto('/app/');
      return visitor;
    });
  },

  async apiUser({ server }, use) {
    let newCustomers = 0;
    await use((who) =>
      signInToDemo(
        server.url,
        who === 'newCustomer' ? `+62812000000${10 + newCustomers++}` : demoPhones[who],
      ),
    );
  },

  async signedIn({ server, device, apiUser }, use) {
    await use(async (who, { path = '', ...options } = {}) => {
      const person = typeof who === 'string' ? await apiUser(who) : who;
      if (options.locale === 'id-ID') {
        person.user = await person.call('updateMe', { body: { language: 'id' } });
      }
      const storageState = signedInState(server.url, person);
      const opened = await device({ storageState, ...options });
      await opened.page.goto(`/app/${path}`);
      return { ...opened, ...person };
    });
  },
});
