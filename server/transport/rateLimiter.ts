import { rateLimited } from '../basics/refusal';
import { minute } from '../basics/time';
import type { Clock } from '../services';

/** Adds up by key within this process, and gives the key's total for the current minute. */
export function createTally(clock: Clock): (key: string, amount: number) => number {
  const totals = new Map<string, number>();
  let countedMinute = 0;

  return (key, amount) => {
    const thisMinute = Math.floor(clock.now() / minute);
    if (thisMinute !== countedMinute) {
      totals.clear();
      countedMinute = thisMinute;
    }
    const total = (totals.get(key) ?? 0) + amount;
    totals.set(key, total);
    return total;
  };
}

/** Counts calls by key, and throws `RATE_LIMITED` past a minute's allowance. */
export function createRateLimiter(perMinute: number, clock: Clock): (key: string) => void {
  const add = createTally(clock);
  return (key) => {
    if (add(key, 1) > perMinute) throw rateLimited(minute - (clock.now() % minute));
  };
}
