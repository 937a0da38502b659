import type { ReactElement } from 'react';

import { sceneColors, useTheme } from '../theme';
import { Drawing, type Shape } from '../ui';
import { box, disc, line, type Colors } from './shapes';

/** A clipboard with a house and its costs, and the pencil that drew them. */
function planScene(c: Colors): Shape[] {
  return [
    disc(78, 22, 14, c.amber),
    box([6, 14, 70, 94], c.wood, 7),
    box([11, 20, 60, 83], c.white, 3),
    box([28, 10, 26, 13], c.deepSteel, 4),
    box([31, 36, 20, 20], c.cream, 0, 45),
    box([27, 46, 28, 17], c.cream),
    line([23, 48, 41, 32], 4, c.roof),
    line([59, 48, 41, 32], 4, c.roof),
    box([37, 50, 8, 13], c.teal, 1.5),
    ...[73, 83, 93].flatMap((y) => [
      disc(21, y, 2.6, c.leaf),
      line([29, y, 45, y], 3, c.cream),
      line([54, y, 62, y], 3, c.teal),
    ]),
    line([73, 103, 76, 93], 3, c.teal),
    line([77, 92, 88, 56], 8, c.amber),
    line([87.5, 57, 89, 52], 8, c.roof),
  ];
}

export function PlanDrawing({ scale }: { scale: number }): ReactElement {
  const colors = sceneColors[useTheme().dark ? 'night' : 'day'];
  return <Drawing width={96} height={112} scale={scale} shapes={planScene(colors)} />;
}
