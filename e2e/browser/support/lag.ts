import { setTimeout as sleep } from 'node:timers/promises';

import type { BrowserContext, Route } from '@playwright/test';
import * as z from 'zod';

const lagMs = 300;

/** What `LAG` holds back, so that a test which runs ahead of the app fails on any machine. */
const lagging = z
  .array(z.enum(['calls', 'events', 'timers']))
  .parse(process.env.LAG?.split(',') ?? []);

export async function passCall(route: Route): Promise<void> {
  if (lagging.includes('calls')) await sleep(lagMs);
  await route.fallback();
}

export function passEvent(deliver: () => void): void {
  if (lagging.includes('events')) setTimeout(deliver, lagMs);
  else deliver();
}

/** The app's short pauses: before a search, a refresh or a save. */
export async function lagTimers(context: BrowserContext): Promise<void> {
  if (!lagging.includes('timers')) return;
  await context.addInitScript((extraMs) => {
    const start = window.setTimeout;
    window.setTimeout = ((run: TimerHandler, ms = 0, ...rest: unknown[]) =>
      start(run, ms >= 50 && ms <= 1_000 ? ms + extraMs : ms, ...rest)) as typeof start;
  }, lagMs);
}
