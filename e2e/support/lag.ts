import { setTimeout as sleep } from 'node:timers/promises';

import * as z from 'zod';

const part = z.enum(['calls', 'events', 'timers']);
type Part = z.infer<typeof part>;

/** What `LAG` holds back, so that a test which runs ahead of the app fails on any machine. */
const lagging: Part[] = part.array().parse(process.env.LAG?.split(',') ?? []);

export const lagMs = 300;

export const lags = (name: Part): boolean => lagging.includes(name);

export async function lag(name: Part): Promise<void> {
  if (lags(name)) await sleep(lagMs);
}
