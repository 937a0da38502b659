import { rateLimited } from '../basics/refusal';
import { minute } from '../basics/time';
import type { Clock } from '../services';

/** Counts calls by key within this process, and throws `RATE_LIMITED` past a minute's allowance. */
export function createRateLimiter(perMinute: number, clock: Clock): (key: string) => void {
  const counts = new Map<string, number>();
  let countedMinute = 0;

  return (key) => {
    const now = clock.now();
    const thisMinute = Math.floor(now / minute);
    if (thisMinute !== countedMinute) {
      counts.clear();
      countedMinute = thisMinute;
    }
    const count = counts.get(key) ?? 0;
    if (count >= perMinute) throw rateLimited(minute - (now % minute));
    counts.set(key, count + 1);
  };
}
