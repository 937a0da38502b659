export const second = 1000;
export const minute = 60 * second;
export const hour = 60 * minute;
export const day = 24 * hour;

/** A stored instant as the API gives it. */
export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
