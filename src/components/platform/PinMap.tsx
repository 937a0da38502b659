import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import { hasMapsKey } from '../../utils/device/buildSettings';
import type { Position } from '../../utils/device/types';
import { useT } from '../../utils/i18n';
import { PinFrame } from './PinFrame';
import type { PinMapProps } from './types';
import { usePinPosition } from './usePinPosition';

/** Google's map crashes Android when mounted without a key. Apple Maps needs none. */
export const isMapAvailable: boolean = Platform.OS === 'ios' || hasMapsKey;

const aFewStreets = { latitudeDelta: 0.005, longitudeDelta: 0.005 };

function regionAround({ lat, lng }: Position): Region {
  return { latitude: lat, longitude: lng, ...aFewStreets };
}

export function PinMap(props: PinMapProps): ReactElement | null {
  const t = useT();
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(regionAround(props.centre));
  const [isReady, setReady] = useState(false);
  const moveMap = useCallback((to: Position) => map.current?.animateToRegion(regionAround(to)), []);
  const settle = usePinPosition(props, isReady ? moveMap : undefined);
  if (!isMapAvailable) return null;
  return (
    <PinFrame>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={t('pickers.map')}
        userInterfaceStyle="light"
        initialRegion={initialRegion}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={({ latitude, longitude }, { isGesture }) => {
          // Only Google's map says who moved it.
          if (isGesture || Platform.OS === 'ios') settle({ lat: latitude, lng: longitude });
        }}
      />
    </PinFrame>
  );
}
