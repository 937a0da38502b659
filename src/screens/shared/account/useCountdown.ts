import { useEffect, useState } from 'react';

/** Whole seconds until an instant. It reads the clock, so time spent in another app counts. */
export function useCountdown(untilMs: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    function tick(): void {
      setNow(Date.now());
      if (Date.now() >= untilMs) clearInterval(timer);
    }
    const timer = setInterval(tick, 1_000);
    tick();
    return () => clearInterval(timer);
  }, [untilMs]);

  return Math.max(0, Math.ceil((untilMs - now) / 1_000));
}

/** `0:42`, or `23:59:10` for the long waits. */
export function formatCountdown(seconds: number): string {
  return new Date(Math.min(seconds, 86_399) * 1_000)
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, '');
}
