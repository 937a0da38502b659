import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

export interface Shape {
  box: readonly [left: number, top: number, width: number, height: number];
  color: string;
  corner?: number;
  /** Degrees, clockwise. */
  turn?: number;
}

interface Props {
  /** Back to front. */
  shapes: Shape[];
  width: number;
  height: number;
  /** Pixels to one unit of the drawing. */
  scale: number;
}

/** A picture of plain boxes, which needs no image file and is sharp at any size. */
export function Drawing({ shapes, width, height, scale }: Props): ReactElement {
  return (
    <View aria-hidden style={{ width: width * scale, height: height * scale }}>
      {shapes.map((shape, index) => (
        <View key={index} style={styleOf(shape, scale)} />
      ))}
    </View>
  );
}

function styleOf({ box, color, corner = 0, turn = 0 }: Shape, scale: number): ViewStyle {
  const [left, top, width, height] = box.map((length) => length * scale);
  return {
    position: 'absolute',
    left,
    top,
    width,
    height,
    borderRadius: corner * scale,
    backgroundColor: color,
    transform: [{ rotate: `${turn}deg` }],
  };
}
