import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';

import type { SignedIn } from '#contract';

import { lag, lagMs, lags } from '../../support/lag';

export const phoneSize = { width: 360, height: 740 };
export const deskSize = { width: 1280, height: 800 };

const blankTile =
  '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" style="background:#e8e4dc"/>';

// Chromium itself logs every refused or dropped request, which the tests cause on purpose.
const networkNoise =
  /Failed to load resource: (net::ERR_|.* status of 4\d\d)|WebSocket (connection to .* failed|is already in CLOSING)/;

/** What a browser holds once this user has signed in. */
export function signedInState(
  origin: string,
  { token, user }: SignedIn,
): BrowserContextOptions['storageState'] {
  const session = { name: 'signedIn:1', value: JSON.stringify({ token, user }) };
  return { cookies: [], origins: [{ origin, localStorage: [session] }] };
}

/** Runs in the page. The app pauses briefly before a search, a refresh and a save. */
function lengthenPauses(extraMs: number): void {
  const start = window.setTimeout;
  window.setTimeout = ((run: TimerHandler, ms = 0, ...args: unknown[]) =>
    start(run, ms >= 50 && ms <= 1_000 ? ms + extraMs : ms, ...args)) as typeof start;
}

/** One person's browser, with its own storage. */
export interface Device {
  page: Page;
  /** The first screen can show before the socket connects, and until then nothing gets a banner. */
  hearsEvents(): Promise<void>;
  /** Cuts the API and the socket but not `/app/`, so that the page can still be reloaded. */
  loseServer(): Promise<void>;
  regainServer(): void;
  /** Fails if the page logged an error or reached for another host. */
  close(): Promise<void>;
}

export interface DeviceOptions extends BrowserContextOptions {
  /** The browser's own text size setting. */
  textScale?: number;
}

export async function openDevice(
  browser: Browser,
  serverUrl: string,
  { textScale, ...options }: DeviceOptions = {},
): Promise<Device> {
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: phoneSize,
    locale: 'en-GB',
    timezoneId: 'Asia/Jakarta',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  const problems: string[] = [];
  const sockets = new Set<{ close(): Promise<void> }>();
  let isServerLost = false;
  let hasConnected = false;

  await context.route(
    (url) => url.protocol.startsWith('http') && !url.href.startsWith(`${serverUrl}/app`),
    (route) => {
      const url = route.request().url();
      if (url.startsWith(serverUrl))
        return isServerLost ? route.abort() : lag('calls').then(() => route.fallback());
      // OpenStreetMap does not allow automated use of its tiles.
      if (!url.includes('tile.openstreetmap.org')) problems.push(`Request to ${url}`);
      return route.fulfill({ contentType: 'image/svg+xml', body: blankTile });
    },
  );
  await context.routeWebSocket(/socket\.io/, (socket) => {
    if (isServerLost) return socket.close();
    const server = socket.connectToServer();
    sockets.add(socket).add(server);
    server.onMessage(async (message) => {
      await lag('events');
      socket.send(message);
      // Socket.IO's answer to the handshake.
      hasConnected ||= String(message).startsWith('40');
    });
  });
  if (lags('timers')) await context.addInitScript(lengthenPauses, lagMs);
  context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !networkNoise.test(message.text()))
      problems.push(message.text());
  });

  const page = await context.newPage();
  if (textScale) {
    const settings = await context.newCDPSession(page);
    await settings.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  }

  return {
    page,
    hearsEvents: () => expect.poll(() => hasConnected).toBe(true),
    async loseServer() {
      isServerLost = true;
      await Promise.all([...sockets].map((socket) => socket.close()));
      sockets.clear();
    },
    regainServer() {
      isServerLost = false;
    },
    async close() {
      await context.close();
      expect(problems, 'errors in the browser').toEqual([]);
    },
  };
}
