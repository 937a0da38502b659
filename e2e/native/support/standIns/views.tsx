import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { Platform, ScrollView, UIManager, View, type ViewProps } from 'react-native';
import type { DatePickerProps } from 'react-native-date-picker';
import type { MapViewProps, Region } from 'react-native-maps';
import type * as SafeArea from 'react-native-safe-area-context';
import { system } from './system';

interface MapHandle {
  animateToRegion(region: Region): void;
}

function MapView({ ref, ...props }: MapViewProps & { ref?: Ref<MapHandle> }): ReactElement {
  const [region, setRegion] = useState(props.initialRegion);
  const settle = (next: Region, isGesture: boolean): void => {
    setRegion(next);
    // Apple Maps does not say who moved it.
    props.onRegionChangeComplete?.(next, Platform.OS === 'android' ? { isGesture } : {});
  };
  useImperativeHandle(ref, () => ({ animateToRegion: (next) => settle(next, false) }));
  const becomeReady = useEffectEvent(() => {
    if (system.loadsMap) props.onMapReady?.();
  });
  useEffect(() => becomeReady(), []);
  const controls = { region, onDrag: (next: Region) => settle(next, true) };
  return <View testID="native-map" {...controls} />;
}

function DatePicker(props: DatePickerProps): ReactElement | null {
  return props.open ? <View {...props} testID="native-date-picker" /> : null;
}

const libraryMock = (path: string) => jest.requireActual<{ default: object }>(path);

function safeAreaModule(): object {
  const library = jest.requireActual<typeof SafeArea>('react-native-safe-area-context');
  const SafeAreaProvider = ({ children }: PropsWithChildren) => (
    <library.SafeAreaInsetsContext value={system.insets}>{children}</library.SafeAreaInsetsContext>
  );
  return {
    ...libraryMock('react-native-safe-area-context/jest/mock').default,
    SafeAreaProvider,
  };
}

/** Each of these two adds the keyboard's height to what it holds. */
const keyboardModule = (): object => ({
  ...libraryMock('react-native-keyboard-controller/jest'),
  KeyboardAvoidingView: (props: ViewProps) => <View {...props} testID="keyboard-room" />,
  KeyboardAwareScrollView: (props: ViewProps) => <ScrollView {...props} testID="keyboard-room" />,
});

/** The gesture handler tries to load these, and works without them. */
function needsSecondThread(): never {
  throw new Error('Worklets do not run under Jest');
}

// react-native-screens asks whether its native view is linked.
const { getViewManagerConfig } = UIManager;
Object.assign(UIManager, {
  getViewManagerConfig: (name: string) => (name === 'RNSScreen' ? {} : getViewManagerConfig(name)),
});

export const viewModules = {
  'react-native-maps': () => ({ default: MapView }),
  'react-native-date-picker': () => {
    if (Platform.OS === 'ios') throw new Error('The date picker is not linked on iOS');
    return { default: DatePicker };
  },
  'react-native-keyboard-controller': keyboardModule,
  'react-native-safe-area-context': safeAreaModule,
  'react-native-reanimated': needsSecondThread,
  'react-native-worklets': needsSecondThread,
};
