import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { readPosition } from './readPosition';
import type { CurrentPosition } from './types';

export type { Position, PositionResult } from './types';

export const currentPosition: CurrentPosition = async () => {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid && !(await askAndroid())) return { status: 'denied' };
  Geolocation.setRNConfiguration({
    // On Android the library would ask again at every reading, until it is given the precise kind.
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The Play Services provider ignores the timeout.
    locationProvider: 'android',
  });
  return readPosition(Geolocation);
};

async function askAndroid(): Promise<boolean> {
  const answers = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ]).catch(() => ({}));
  return Object.values(answers).includes('granted');
}
