/** Distances are from the middle of the view, which is also what a transform scales around. */
export interface Point {
  x: number;
  y: number;
}

export interface Zoom extends Point {
  scale: number;
}

export const unzoomed: Zoom = { scale: 1, x: 0, y: 0 };
const largestScale = 5;

const clamp = (value: number, min: number, max: number): number =>
  Math.min(Math.max(value, min), max);

/** Midway between the fingers, and how far apart they are. One finger never changes its spread. */
function gripOf([first = unzoomed, second]: Point[]): Point & { spread: number } {
  if (!second) return { x: first.x, y: first.y, spread: 1 };
  const spread = Math.max(1, Math.hypot(first.x - second.x, first.y - second.y));
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, spread };
}

/** What was under the fingers stays under them, as long as the picture still fills the view. */
export function followFingers(
  zoom: Zoom,
  before: Point[],
  now: Point[],
  view: { width: number; height: number },
): Zoom {
  if (before.length !== now.length) return zoom;
  const [from, to] = [gripOf(before), gripOf(now)];
  const scale = clamp((zoom.scale * to.spread) / from.spread, 1, largestScale);
  const shift = (axis: keyof Point, length: number): number => {
    const reach = (length * (scale - 1)) / 2;
    return clamp(to[axis] - ((from[axis] - zoom[axis]) * scale) / zoom.scale, -reach, reach);
  };
  return { scale, x: shift('x', view.width), y: shift('y', view.height) };
}
