import type { GeolocationOptions } from '@react-native-community/geolocation';

const ERROR_CODES = { denied: 1, switchedOff: 2, timeout: 3 };
const MONAS = { lat: -6.1754, lng: 106.8272 };

export const location = {
  position: MONAS,
  /** Indoors, GPS times out and only the network gives a position. */
  state: 'granted' as 'granted' | 'indoors' | keyof typeof ERROR_CODES,
  reset(): void {
    location.position = MONAS;
    location.state = 'granted';
  },
};

function getCurrentPosition(
  onPosition: (position: object) => void,
  onError: (error: object) => void,
  { enableHighAccuracy }: GeolocationOptions,
): void {
  const { position } = location;
  const indoors = enableHighAccuracy ? 'timeout' : 'granted';
  const state = location.state === 'indoors' ? indoors : location.state;
  if (state === 'granted')
    onPosition({ coords: { latitude: position.lat, longitude: position.lng } });
  else onError({ code: ERROR_CODES[state], message: state });
}

export const locationModules = {
  '@react-native-community/geolocation': () => ({
    default: { setRNConfiguration: () => {}, getCurrentPosition },
  }),
};
