import type { ComponentRef, ReactNode, Ref } from 'react';
import type { ScrollView, ScrollViewProps, StyleProp, ViewStyle } from 'react-native';
import type { Position } from '../../utils/device/types';

// Props live here so that the phone and web twins in this folder cannot drift apart.

export interface KeyboardProviderProps {
  children: ReactNode;
}

export interface KeyboardAvoiderProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export interface KeyboardScrollViewProps extends ScrollViewProps {
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

export interface MapSurfaceProps {
  /** The map moves when this changes to somewhere other than where the user left it. */
  centre: Position;
  /** Called once the user has moved the map, with the place now under the pin. */
  onMove: (position: Position) => void;
}

export interface DatePickerProps {
  title: string;
  /** Days are written `YYYY-MM-DD`. */
  value: string | null;
  min?: string;
  max?: string;
  onPick: (day: string) => void;
  onDismiss: () => void;
}
