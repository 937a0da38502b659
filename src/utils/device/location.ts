import Geolocation from '@react-native-community/geolocation';
import { readPosition } from './readPosition';
import type { CurrentPosition } from './types';

export type { Position, PositionResult } from './types';

export const currentPosition: CurrentPosition = () => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The Play Services provider ignores the timeout.
    locationProvider: 'android',
  });
  return readPosition(Geolocation);
};
