import type { PositionResult } from './types';

// Left alone, a phone waits ten minutes and accepts a position of any age.
const patience = { timeout: 8_000, maximumAge: 60_000 };
const permissionDenied = 1;
/** Wi-Fi knows the street. A mast, or a phone set to "approximate", is off by a kilometre or more. */
const roughestMetres = 200;

interface Coordinates {
  latitude: number;
  longitude: number;
  accuracy: number;
}

/** The part of the W3C geolocation API that browsers and the phone library share. */
interface Geolocation {
  getCurrentPosition(
    onPosition: (position: { coords: Coordinates }) => void,
    onError: (error: { code: number }) => void,
    options: typeof patience & { enableHighAccuracy: boolean },
  ): void;
}

/** GPS finds the house, but often nothing indoors, where the network still knows the street. */
export async function readPosition(geolocation: Geolocation): Promise<PositionResult> {
  const precise = await attempt(geolocation, true);
  return precise.status === 'unavailable' ? attempt(geolocation, false) : precise;
}

function attempt(geolocation: Geolocation, enableHighAccuracy: boolean): Promise<PositionResult> {
  return new Promise((resolve) => {
    geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: coords.accuracy > roughestMetres ? 'approximate' : 'found',
          position: { lat: coords.latitude, lng: coords.longitude },
        }),
      ({ code }) => resolve({ status: code === permissionDenied ? 'denied' : 'unavailable' }),
      { ...patience, enableHighAccuracy },
    );
  });
}
