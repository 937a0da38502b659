import type { GestureResponderEvent } from 'react-native';
import { touchTarget } from '../theme';

const doubleTapMs = 400;

let previous = { pageX: 0, pageY: 0, timestamp: -Infinity };

/** Whether a press is the second or a later tap in one place. Call it once for every press. */
export function isRepeatedTap({ nativeEvent }: GestureResponderEvent): boolean {
  const { pageX, pageY, timestamp } = nativeEvent;
  // A screen reader or a keyboard presses at no place.
  if (!pageX && !pageY) return false;
  const isRepeated =
    timestamp - previous.timestamp < doubleTapMs &&
    Math.hypot(pageX - previous.pageX, pageY - previous.pageY) < touchTarget / 2;
  previous = { pageX, pageY, timestamp };
  return isRepeated;
}

/** A phone's buttons do not answer a held key, so there is nothing to wait for. */
export function whenEnterRests(act: () => void): () => void {
  act();
  return () => {};
}
