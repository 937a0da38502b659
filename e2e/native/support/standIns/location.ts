import type {
  GeolocationConfiguration,
  GeolocationOptions,
} from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

const ERROR_CODES = { denied: 1, switchedOff: 2, timeout: 3 };
const MONAS = { lat: -6.1754, lng: 106.8272 };
const DEFAULT_TIMEOUT_MS = 600_000;

type Reading = { accuracy: number } | keyof typeof ERROR_CODES;

let libraryAsks = true;

export const location = {
  position: MONAS,
  /** Indoors, GPS times out and only the network gives a position. Silent, neither answers. */
  state: 'granted' as 'granted' | 'approximate' | 'indoors' | 'silent' | keyof typeof ERROR_CODES,
  /** Android prompts each time that it is asked, until the precise kind is granted. */
  timesAsked: 0,
  reset(): void {
    Object.assign(location, { position: MONAS, state: 'granted', timesAsked: 0 });
    libraryAsks = true;
    Object.assign(PermissionsAndroid, { requestMultiple: async () => askOnAndroid() });
  },
};

function askOnAndroid(): Record<string, string> {
  location.timesAsked += 1;
  const coarse = location.state === 'denied' ? 'denied' : 'granted';
  return {
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
    'android.permission.ACCESS_FINE_LOCATION': location.state === 'approximate' ? 'denied' : coarse,
  };
}

function read(usesGps: boolean): Reading {
  switch (location.state) {
    case 'granted':
      return { accuracy: 8 };
    case 'indoors':
      return usesGps ? 'timeout' : { accuracy: 40 };
    case 'approximate':
      // Android has no GPS provider for an app without the precise kind.
      return usesGps && Platform.OS === 'android' ? 'switchedOff' : { accuracy: 2_000 };
    case 'silent':
      return 'timeout';
    default:
      return location.state;
  }
}

function getCurrentPosition(
  onPosition: (position: object) => void,
  onError: (error: object) => void,
  { enableHighAccuracy = false, timeout = DEFAULT_TIMEOUT_MS }: GeolocationOptions,
): void {
  if (Platform.OS === 'android' && libraryAsks) askOnAndroid();
  const { lat: latitude, lng: longitude } = location.position;
  const reading = read(enableHighAccuracy);
  if (typeof reading === 'object')
    return onPosition({ coords: { latitude, longitude, ...reading } });
  const fail = (): void => onError({ code: ERROR_CODES[reading], message: reading });
  if (location.state === 'silent') setTimeout(fail, timeout);
  else fail();
}

function setRNConfiguration({ skipPermissionRequests }: GeolocationConfiguration): void {
  libraryAsks = !skipPermissionRequests;
}

export const locationModules = {
  '@react-native-community/geolocation': () => ({
    default: { setRNConfiguration, getCurrentPosition },
  }),
};
