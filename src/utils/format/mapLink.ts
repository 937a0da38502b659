import type { Place } from '#contract';

/** A pin that nobody placed is only a city's centre, so the map then searches for the address. */
export function mapLink({ pinPlaced, lat, lng, line, city }: Place): string {
  const query = pinPlaced
    ? `${lat.toFixed(6)},${lng.toFixed(6)}`
    : encodeURIComponent(`${line}, ${city}`);
  return `https://www.google.com/maps/search/?api=1&query=${query}`;
}
