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

/** A figure that one plan cannot hold. It is reported as it is, never clipped. */
export type Excess = { value: number; limit: number } & (
  | { kind: 'workers' }
  /** `workersNeeded` is the smallest crew that fits, or null when the work must be split. */
  | { kind: 'days'; workersNeeded: number | null }
  | { kind: 'quantity'; materialId: string }
);

export interface PlanFigures {
  personDays: number;
  workerCount: number;
  materials: readonly { material: { id: string }; quantity: number }[];
}

export function excessesOf({ personDays, workerCount, materials }: PlanFigures): Excess[] {
  const excesses: Excess[] = [];
  if (workerCount > limits.workers) {
    excesses.push({ kind: 'workers', value: workerCount, limit: limits.workers });
  }
  const days = daysForCrew(personDays, workerCount);
  if (days > limits.days) {
    const crew = roundUp(personDays / limits.days);
    const workersNeeded = crew <= limits.workers ? crew : null;
    excesses.push({ kind: 'days', value: days, limit: limits.days, workersNeeded });
  }
  for (const { material, quantity: value } of materials) {
    if (value > limits.quantity) {
      excesses.push({ kind: 'quantity', value, limit: limits.quantity, materialId: material.id });
    }
  }
  return excesses;
}
