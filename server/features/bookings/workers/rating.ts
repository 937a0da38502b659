import type { WorkerRating } from '#contract';

/** From a row that is joined to `workerRatings`, where a worker has none until he is first rated. */
export function ratingOf({
  ratingSum,
  ratingCount,
}: Record<'ratingSum' | 'ratingCount', number | null>): WorkerRating | null {
  if (!ratingSum || !ratingCount) return null;
  return { average: Math.round((10 * ratingSum) / ratingCount) / 10, count: ratingCount };
}
