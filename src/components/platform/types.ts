import type { ReactNode, RefCallback } from 'react';
import type { ScrollViewInstance, ScrollViewProps } from 'react-native';
import type { CalendarDate } from '#contract';
import type { Position } from '../../utils/device/types';

// Props live here so that the phone and web twins in this folder cannot drift apart.

export interface KeyboardProviderProps {
  children: ReactNode;
}

export interface KeyboardAvoiderProps {
  children: ReactNode;
  /** The room that the last child already leaves for the home bar, which the keyboard covers. */
  homeBar: number;
}

export interface PinMapProps {
  /** The map moves when this changes to somewhere other than where the user left it. */
  centre: Position;
  /** Called once the user has moved the map, with the place now under the pin. */
  onMove: (position: Position) => void;
}

export interface DateWheelProps {
  title: string;
  /** The day to open on: the value, or else the allowed day nearest to today. */
  initial: CalendarDate;
  min?: CalendarDate;
  max?: CalendarDate;
  onPick: (day: CalendarDate) => void;
}

export type Scroller = Pick<ScrollViewInstance, 'scrollTo'>;

export interface KeyboardScrollViewProps extends ScrollViewProps {
  ref?: RefCallback<Scroller>;
}

/** A page shown in place of sign-in, where there is no navigator yet. */
export interface PublicPage {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** In a browser it has an address, which is its path under the app's. */
export type UsePublicPage = (path: string) => PublicPage;
