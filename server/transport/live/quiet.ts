/** Knows how long it is since anything was sent to a room, whether or not anyone was in it. */
export interface Quiet {
  heardIn(rooms: string[]): void;
  /** Something may have happened in any room. */
  heardEverywhere(): void;
  /** Never more than the truth. */
  forMs(rooms: string[]): number;
}

const rememberedRooms = 20_000;

/** It reads the monotonic clock, since a span of time is all that it tells. */
export function createQuiet(): Quiet {
  const lastIn = new Map<string, number>();
  let lastEverywhere = performance.now();

  function heardEverywhere(): void {
    lastEverywhere = performance.now();
    lastIn.clear();
  }

  return {
    heardIn(rooms) {
      const now = performance.now();
      for (const room of rooms) lastIn.set(room, now);
      if (lastIn.size > rememberedRooms) heardEverywhere();
    },
    heardEverywhere,
    forMs(rooms) {
      const last = Math.max(...rooms.map((room) => lastIn.get(room) ?? lastEverywhere));
      return Math.floor(performance.now() - last);
    },
  };
}
