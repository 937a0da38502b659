import type { ReactElement } from 'react';
import { brand } from '../theme';
import { Drawing, type Shape } from './Drawing';

const brick = (left: number, top: number, width: number, color = brand.lime): Shape => ({
  box: [left, top, width, 8.8],
  color,
  corner: 1.7,
});

// The app icon's shapes, on a square of 100.
const shapes: Shape[] = [
  { box: [0, 0, 100, 100], color: brand.clay, corner: 22 },
  { box: [13.4, 31, 44.6, 7.5], color: brand.lime, corner: 4, turn: -40 },
  { box: [42, 31, 44.6, 7.5], color: brand.lime, corner: 4, turn: 40 },
  brick(40.1, 43.9, 19.8, brand.glaze),
  brick(29, 55.4, 19.7),
  brick(51.3, 55.4, 19.7),
  brick(29, 67, 8.5),
  brick(40.1, 67, 19.8),
  brick(62.5, 67, 8.5),
];

/** Renovasi's mark: a roof over a brick wall. */
export function Logo({ size }: { size: number }): ReactElement {
  return <Drawing shapes={shapes} width={100} height={100} scale={size / 100} />;
}
