import { addDays, dateIn, midnightOf, timeZones } from '#contract';

/** The second is for a device whose clock runs ahead of the server's. */
const marginsMs = [5_000, 5 * 60_000];

function nextTurnAfter(now: number): number {
  const turns = timeZones.flatMap((zone) => {
    const today = dateIn(zone, now);
    const midnights = [today, addDays(today, 1)].map((day) => midnightOf(day, zone));
    return midnights.flatMap((midnight) => marginsMs.map((margin) => midnight + margin));
  });
  return Math.min(...turns.filter((turn) => turn > now));
}

/** Calls back soon after a day begins anywhere in Indonesia. Returns the function that stops. */
export function watchMidnight(onNewDay: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function wait(): void {
    const now = Date.now();
    timer = setTimeout(
      () => {
        onNewDay();
        wait();
      },
      nextTurnAfter(now) - now,
    );
  }
  wait();
  return () => clearTimeout(timer);
}
