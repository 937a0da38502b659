import { createHash } from 'node:crypto';

/** Whole numbers from zero up to, and without, `limit`. The same seed and name give the same ones. */
export function randomFor(seed: number, name: string): (limit: number) => number {
  let drawn = 0;
  return (limit) =>
    createHash('sha256').update(`${seed} ${name} ${drawn++}`).digest().readUInt32BE() % limit;
}
