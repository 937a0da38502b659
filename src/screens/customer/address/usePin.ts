import { useState } from 'react';

import { cityKey, defaultCentre, findCity, knownCities, type Address, type City } from '#contract';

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
  clear: () => void;
  /** Gives a pin that was placed before any city was named to this one. */
  adopt: (cityName: string) => void;
}

interface Placing extends Position {
  city: string;
}

/** A pin belongs to the city under which it was placed, so naming another one drops it. */
export function usePin(cities: City[], cityName: string, address: Address | undefined): Pin {
  const [edit, setEdit] = useState<Placing | null>();
  const saved = address?.pinPlaced ? address : null;
  const placing = edit === undefined ? saved : edit;
  const placed =
    placing && ['', cityKey(cityName)].includes(cityKey(placing.city)) ? placing : null;
  const centre = findCity(cities, cityName) ?? findCity(knownCities, cityName);
  const { lat, lng } = placed ?? centre ?? cities[0] ?? defaultCentre;

  return {
    position: { lat, lng },
    isPlaced: placed !== null,
    isFarFromCity:
      centre !== undefined && Math.hypot(lat - centre.lat, lng - centre.lng) > cityReachDegrees,
    isEdited: edit !== undefined,
    place: (position) => setEdit({ ...position, city: cityName }),
    clear: () => setEdit(null),
    adopt(city) {
      if (placing?.city === '') setEdit({ ...placing, city });
    },
  };
}
