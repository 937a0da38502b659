import { runInThisContext } from 'node:vm';

interface Timer {
  dueAt: number;
  run(): void;
}

const real = { setTimeout, clearTimeout, now: Date.now };
const timers = new Map<unknown, Timer>();
let offsetMs = 0;

function setSkippableTimeout(run: (...args: unknown[]) => void, ms = 0, ...args: unknown[]) {
  const timer = {
    dueAt: real.now() + ms,
    run() {
      clearSkippableTimeout(id);
      run(...args);
    },
  };
  // The cache's five-minute clean-up must not keep Jest waiting.
  const id = real.setTimeout(timer.run, ms).unref();
  timers.set(id, timer);
  return id;
}

function clearSkippableTimeout(id: Parameters<typeof clearTimeout>[0]): void {
  timers.delete(id);
  real.clearTimeout(id);
}

/** Real time, which a test can skip ahead. Jest's fake timers would stall the real server's calls. */
export const clock = {
  /** Starts keeping the app's timers. */
  start(): void {
    Object.assign(globalThis, {
      setTimeout: setSkippableTimeout,
      clearTimeout: clearSkippableTimeout,
    });
    Date.now = () => real.now() + offsetMs;
  },
  /** The timers of a closed app die with its process. */
  dropTimers(): void {
    for (const id of timers.keys()) clearSkippableTimeout(id as NodeJS.Timeout);
  },
  skip(ms: number): void {
    offsetMs += ms;
    for (const [id, timer] of [...timers]) {
      timer.dueAt -= ms;
      if (timers.has(id) && timer.dueAt <= real.now()) timer.run();
    }
  },
  setTo(instant: string): void {
    offsetMs = Date.parse(instant) - real.now();
  },
  setZone(zone: string): void {
    // A test's own `process` is a copy, and only the real one tells `Date` of a new zone.
    (runInThisContext('process') as NodeJS.Process).env.TZ = zone;
  },
  reset(): void {
    offsetMs = 0;
    clock.setZone('Asia/Jakarta');
  },
};
