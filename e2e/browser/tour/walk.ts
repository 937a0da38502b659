import type { Locator, Page } from '@playwright/test';

import type { Language } from '#contract';

import type { ApiUser } from '../../support/apiUser';
import type { ServerProcess } from '../../support/serverProcess';
import { deskSize, phoneSize, type Device } from '../support/device';
import { expect, test, type Who } from '../support/test';
import { messagesIn, patternOf, type MessageKey } from './words';

export const smallPhone = { width: 320, height: 640 };

/** One of the app's messages, or a pattern for words that come from the data. */
type Words = MessageKey | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** A browser that is driven by message keys, so that a walk reads the same in any language. */
export interface Visit extends Device {
  /** The control whose name starts with these words, in the topmost dialog if one is open. */
  control(words: Words, role?: Role): Locator;
  tap(words: Words, role?: Role): Promise<void>;
  fill(label: Words, text: string): Promise<void>;
  see(words: Words): Promise<void>;
  /** Loads a path under `/app/`. */
  go(path: string): Promise<void>;
  /** Leaves matching API requests unanswered, until the function it returns is called. */
  stall(url: RegExp): Promise<() => Promise<void>>;
  /** A screen or state to check and photograph. It waits for loading to end, unless told. */
  stop(name: string, options?: { isLoading: boolean }): Promise<void>;
}

export interface Guide extends Pass {
  server: ServerProcess;
  apiUser(who: Who): Promise<ApiUser>;
  /** A browser at `path`, signed in unless it is a visitor's. */
  open(who: Who | ApiUser | 'visitor', path?: string): Promise<Visit>;
}

/** A few stops that follow from one another, on a server of their own. */
export interface Walk {
  name: string;
  /** Set where a desk has a layout of its own, which the checks then visit too. */
  hasDeskLayout?: boolean;
  mode?: 'demo' | 'serve';
  startsYesterday?: boolean;
  run(guide: Guide): Promise<void>;
}

export interface Pass {
  language: Language;
  isDesk: boolean;
  /** Sets the browser's text size to 200%, on a phone of the usual width. */
  hasLargeText?: boolean;
}

function windowOf({ isDesk, hasLargeText }: Pass): typeof deskSize {
  if (isDesk) return deskSize;
  return hasLargeText ? phoneSize : smallPhone;
}

/** Declares the test that takes a walk, and calls `atStop` at each of its stops. */
export function take(
  walk: Walk,
  pass: Pass,
  atStop: (page: Page, name: string) => Promise<void>,
): void {
  test.describe(walk.name, () => {
    test.use({ mode: walk.mode ?? 'demo', startsYesterday: walk.startsYesterday ?? false });
    const title = `${pass.language} ${pass.isDesk ? 'desk' : 'phone'}${pass.hasLargeText ? ' 200%' : ''}`;
    test(title, async ({ server, apiUser, visitor, signedIn }) => {
      test.slow();
      const options = {
        locale: pass.language === 'id' ? 'id-ID' : 'en-GB',
        viewport: windowOf(pass),
        textScale: pass.hasLargeText ? 2 : undefined,
      };
      await walk.run({
        ...pass,
        server,
        apiUser,
        async open(who, path) {
          const device = who === 'visitor' ? visitor(options) : signedIn(who, { ...options, path });
          return visitOn(await device, pass.language, atStop);
        },
      });
    });
  });
}

function visitOn(device: Device, language: Language, atStop: Parameters<typeof take>[2]): Visit {
  const { page } = device;
  const messages = messagesIn(language);
  const pattern = (words: Words): RegExp =>
    typeof words === 'string' ? new RegExp(`^${patternOf(messages.get(words)!)}(?!\\w)`) : words;
  // A dialog comes after the page, and after the dialog that opened it.
  const front = page.locator('body, [role=dialog]').last();
  const control: Visit['control'] = (words, role = 'button') =>
    front.getByRole(role, { name: pattern(words) }).first();

  return {
    ...device,
    control,
    tap: (words, role) => control(words, role).click(),
    fill: (label, text) => control(label, 'textbox').or(control(label, 'searchbox')).fill(text),
    see: (words) =>
      expect(page.getByText(pattern(words)).filter({ visible: true }).first()).toBeVisible(),
    async go(path) {
      await page.goto(`/app/${path}`);
    },
    async stall(url) {
      let release = (): void => {};
      const released = new Promise<void>((resolve) => (release = resolve));
      await page.route(
        ({ pathname }) => !pathname.startsWith('/app') && url.test(pathname),
        (route) => released.then(() => route.fallback()),
      );
      return async () => release();
    },
    stop: (name, { isLoading } = { isLoading: false }) =>
      test.step(name, async () => {
        await expect(page.getByRole('heading').first()).toBeAttached();
        const busy = page.getByRole('progressbar').or(page.locator('[aria-busy=true]:visible'));
        // A long list ends in a spinner, far below the screen.
        const isBusy = () =>
          busy.evaluateAll((all) =>
            all.some((one) => one.getBoundingClientRect().top < innerHeight),
          );
        await expect.poll(isBusy, { message: 'is loading' }).toBe(isLoading);
        await page.mouse.move(0, 0);
        await atStop(page, name);
      }),
  };
}
