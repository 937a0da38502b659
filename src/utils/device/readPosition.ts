import type { PositionResult } from './types';

// Left alone, a phone waits ten minutes and accepts a position of any age.
const patience = { timeout: 8_000, maximumAge: 60_000 };
const permissionDenied = 1;

/** The part of the W3C geolocation API that browsers and the phone library share. */
interface Geolocation {
  getCurrentPosition(
    onPosition: (position: { coords: { latitude: number; longitude: number } }) => void,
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
        resolve({ status: 'found', position: { lat: coords.latitude, lng: coords.longitude } }),
      ({ code }) => resolve({ status: code === permissionDenied ? 'denied' : 'unavailable' }),
      { ...patience, enableHighAccuracy },
    );
  });
}
