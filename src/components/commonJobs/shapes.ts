import type { sceneColors } from '../theme';
import type { Shape } from '../ui';

export type Colors = (typeof sceneColors)['day'];

export function box(
  [left, top, width, height]: Shape['box'],
  color: string,
  corner = 0,
  turn = 0,
): Shape {
  return { box: [left, top, width, height], color, corner, turn };
}

export function disc(x: number, y: number, radius: number, color: string): Shape {
  return box([x - radius, y - radius, 2 * radius, 2 * radius], color, radius);
}

/** A stroke between two points, with round ends. */
export function line(
  [x1, y1, x2, y2]: readonly [number, number, number, number],
  width: number,
  color: string,
): Shape {
  const length = Math.hypot(x2 - x1, y2 - y1) + width;
  const turn = (Math.atan2(y2 - y1, x2 - x1) * 180) / Math.PI;
  return box(
    [(x1 + x2 - length) / 2, (y1 + y2 - width) / 2, length, width],
    color,
    width / 2,
    turn,
  );
}

/** A disc with a square on its corner for a tip. */
export function drop(x: number, y: number, radius: number, color: string): Shape[] {
  const top = y - radius * (Math.SQRT1_2 + 0.5);
  return [box([x - radius / 2, top, radius, radius], color, 0, 45), disc(x, y, radius, color)];
}
