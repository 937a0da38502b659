import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { brand } from '../theme';

// The app icon's shapes, as [left, top, width, height] on a square of 100.
const bricks = [
  [29, 55.4, 19.7, 8.8],
  [51.3, 55.4, 19.7, 8.8],
  [29, 67, 8.5, 8.8],
  [40.1, 67, 19.8, 8.8],
  [62.5, 67, 8.5, 8.8],
] as const;
const topBrick = [40.1, 43.9, 19.8, 8.8] as const;
const rafters = [
  { box: [13.4, 31, 44.6, 7.5], rotate: '-40deg' },
  { box: [42, 31, 44.6, 7.5], rotate: '40deg' },
] as const;

/** Renovasi's mark: a roof over a brick wall. */
export function Logo({ size = 56 }: { size?: number }): ReactElement {
  const unit = size / 100;

  function shape(
    [left, top, width, height]: readonly [number, number, number, number],
    backgroundColor: string,
    corner = 1.7,
  ): ViewStyle {
    return {
      position: 'absolute',
      left: left * unit,
      top: top * unit,
      width: width * unit,
      height: height * unit,
      borderRadius: corner * unit,
      backgroundColor,
    };
  }

  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: 22 * unit, backgroundColor: brand.clay }}
    >
      {rafters.map(({ box, rotate }) => (
        <View key={rotate} style={[shape(box, brand.lime, 4), { transform: [{ rotate }] }]} />
      ))}
      <View style={shape(topBrick, brand.glaze)} />
      {bricks.map((box) => (
        <View key={box.join()} style={shape(box, brand.lime)} />
      ))}
    </View>
  );
}
