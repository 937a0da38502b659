import { limits } from '../limits';
import { roundUp } from './rounding';

export function daysForCrew(personDays: number, workerCount: number): number {
  return roundUp(personDays / workerCount);
}

/** Two, unless one worker can do it all in a day. */
export function usualCrew(personDays: number): number {
  return personDays <= 1 ? 1 : 2;
}

/** More days than one job can hold. They are reported as they are, never clipped. */
export interface Overrun {
  /** The smallest crew that fits, or null when the work must be split. */
  workersNeeded: number | null;
}

export function overrunOf(personDays: number, workerCount: number): Overrun | undefined {
  if (daysForCrew(personDays, workerCount) <= limits.days) return undefined;
  const crew = roundUp(personDays / limits.days);
  return { workersNeeded: crew <= limits.workers ? crew : null };
}
