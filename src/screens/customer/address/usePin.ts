import { useState } from 'react';

import { cityKey, defaultCentre, findCity, knownCities, type City, type Place } from '#contract';

import type { Position } from '../../../utils/device/types';

// About 55 km: wider than any city, and narrower than the way to the next metropolis.
const cityReachDegrees = 0.5;

export interface Pin {
  /** Where she placed it, or else where the map opens. */
  position: Position;
  isPlaced: boolean;
  isFarFromCity: boolean;
  isEdited: boolean;
  place: (position: Position) => void;
  /** Moves the map to a place that is only roughly hers. A placed pin stays. */
  lookNear: (position: Position) => void;
  clear: () => void;
  /** Gives a pin that was placed before any city was named to this one. */
  adopt: (cityName: string) => void;
}

interface Placing extends Position {
  city: string;
}

/** A pin belongs to the city under which it was placed, so naming another one drops it. */
export function usePin(cities: City[], cityName: string, address: Place | undefined): Pin {
  const [edit, setEdit] = useState<Placing | null>();
  const [nearby, setNearby] = useState<Placing | null>(null);
  const saved = address?.pinPlaced ? address : null;
  const placing = edit === undefined ? saved : edit;
  const ifInCity = (spot: Placing | null): Placing | null =>
    spot && ['', cityKey(cityName)].includes(cityKey(spot.city)) ? spot : null;
  const placed = ifInCity(placing);
  const centre = findCity(cities, cityName) ?? findCity(knownCities, cityName);
  const { lat, lng } = placed ?? ifInCity(nearby) ?? centre ?? cities[0] ?? defaultCentre;

  return {
    position: { lat, lng },
    isPlaced: placed !== null,
    isFarFromCity:
      centre !== undefined && Math.hypot(lat - centre.lat, lng - centre.lng) > cityReachDegrees,
    isEdited: edit !== undefined,
    place: (position) => setEdit({ ...position, city: cityName }),
    lookNear: (position) => setNearby({ ...position, city: cityName }),
    clear() {
      setEdit(null);
      setNearby(null);
    },
    adopt(city) {
      if (placing?.city === '') setEdit({ ...placing, city });
      if (nearby?.city === '') setNearby({ ...nearby, city });
    },
  };
}
