import { defaultCentre, findCity, type City } from '#contract';

import type { Position } from '../../../utils/device/types';

// About 55 km: wider than any city, and narrower than the way to the next metropolis.
const cityReachDegrees = 0.5;

/** Where the pin starts: the city's centre, or for another city that of the first served one. */
export function centreOf(cities: City[], cityName: string): Position {
  const { lat, lng } = findCity(cities, cityName) ?? cities[0] ?? defaultCentre;
  return { lat, lng };
}

export function isInReach(pin: Position, city: Position): boolean {
  return Math.hypot(pin.lat - city.lat, pin.lng - city.lng) <= cityReachDegrees;
}
