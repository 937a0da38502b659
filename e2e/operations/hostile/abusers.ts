/** A process of its own, so that its work is no part of the operator's waiting time. */
import { setTimeout as pause } from 'node:timers/promises';

import { prepareAbuses, type Abuse, type AbuseName, type Cast } from './abuses';

/** How often each abuse met each outcome. */
export type Tallies = Record<AbuseName, Record<string, number>>;

async function keepPlaying({ everyMs, play }: Abuse, from: string, until: number) {
  const tally: Record<string, number> = {};
  while (Date.now() < until) {
    const [outcomes] = await Promise.all([play(from), pause(everyMs)]);
    for (const outcome of outcomes) tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}

async function main(): Promise<void> {
  const { cast, durationMs } = JSON.parse(process.argv[2]!) as { cast: Cast; durationMs: number };
  const abuses = Object.entries(await prepareAbuses(cast));
  const until = Date.now() + durationMs;
  process.send?.('started');
  // Each names an address of its own, or the limit on requests would stop most of them at the door.
  const tallies = await Promise.all(
    abuses.map(async ([name, abuse], index) => [
      name,
      await keepPlaying(abuse, `203.0.113.${index + 1}`, until),
    ]),
  );
  process.send?.(Object.fromEntries(tallies), () => process.exit());
}

void main();
