import { createContext, useContext, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scroller } from '../platform/types';
import { spacing } from '../theme';

export const ScrollerContext = createContext<RefObject<Scroller | null> | null>(null);

/** As a direct child of a `Screen`, it brings what follows it into view when it appears. */
export function ScrollHere(): ReactElement {
  const scroller = useContext(ScrollerContext);
  return (
    <View
      style={styles.marker}
      onLayout={({ nativeEvent: { layout } }) =>
        scroller?.current?.scrollTo({ y: Math.max(0, layout.y - spacing.sm), animated: false })
      }
    />
  );
}

// It takes back the gap that the screen puts after each child.
const styles = StyleSheet.create({ marker: { marginBottom: -spacing.lg } });
