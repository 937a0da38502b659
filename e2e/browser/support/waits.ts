import { setTimeout as sleep } from 'node:timers/promises';

import type { Locator, Page, Request, Route } from '@playwright/test';

/** Does something, and gives the number of round trips, one after another, until `shows` does. */
export type CountWaits = (act: () => Promise<unknown>, shows: Locator) => Promise<number>;

/** Longer than the app's own pauses, such as the one before a refresh. */
const quietMs = 300;
const mostWaits = 10;

/**
 * Holds back the page's calls, and lets a round of them through only when it cannot go on without.
 * So what is fetched in the background counts for nothing, however quick or slow the machine is.
 */
export async function watchWaits(page: Page): Promise<CountWaits> {
  let held: Route[] | undefined;
  const underWay = new Set<Request>();
  const send = (route: Route): void => {
    underWay.add(route.request());
    route.fallback().catch(() => underWay.delete(route.request()));
  };
  const end = (request: Request): void => void underWay.delete(request);
  page.on('requestfinished', end).on('requestfailed', end);
  await page.route(
    ({ pathname }) => !/^\/(app|photos)\//.test(pathname),
    (route) => (held ? held.push(route) : send(route)),
  );

  async function settle(): Promise<void> {
    const isOpen = (request: Request): boolean => !request.failure();
    for (let quietTurns = 0; quietTurns < 2; quietTurns++) {
      await sleep(quietMs);
      await page.evaluate('new Promise((idle) => requestIdleCallback(() => idle()))');
      if ([...underWay].some(isOpen)) quietTurns = -1;
    }
  }

  return async (act, shows) => {
    // She reads a screen before she goes on, which is time enough for what it fetches ahead.
    await settle();
    held = [];
    await act();
    let waits = 0;
    for (await settle(); !(await shows.first().isVisible()); await settle()) {
      if (++waits > mostWaits) throw new Error(`${shows} never appeared`);
      held.splice(0).forEach(send);
    }
    held.forEach(send);
    held = undefined;
    return waits;
  };
}
