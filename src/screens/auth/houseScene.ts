import { sceneColors } from '../../components/theme';
import type { Shape } from '../../components/ui';

export const sceneSize = { width: 240, height: 140 };

const groundLine = 130;
const brickWidth = 13;
const brickHeight = 6;

/** A house with a tiled roof and a mango tree, and a new wall rising beside it. */
export function houseScene(isNight: boolean): Shape[] {
  const { sun, haze, wall, shade, roof, brick, door, glass, leaf, deepLeaf, wood, soil } =
    sceneColors[isNight ? 'night' : 'day'];
  const windowAt = (left: number): Shape[] => [
    { box: [left, 84, 22, 24], color: door, corner: 2 },
    { box: [left + 2, 86, 8, 20], color: glass, corner: 1 },
    { box: [left + 12, 86, 8, 20], color: glass, corner: 1 },
    { box: [left - 2, 108, 26, 3], color: shade, corner: 1.5 },
  ];
  const course = (row: number, count: number): Shape[] =>
    Array.from({ length: count }, (_, index) => ({
      box: [
        (row % 2 === 0 ? 84 : 91) - index * (brickWidth + 1),
        groundLine - (row + 1) * (brickHeight + 1),
        brickWidth,
        brickHeight,
      ],
      color: (row + index) % 3 === 0 ? roof : brick,
      corner: 1,
    }));

  return [
    { box: [186, 6, 30, 30], color: sun, corner: 15 },
    { box: [200, 26, 34, 9], color: haze, corner: 5 },
    { box: [44, 58, 30, 8], color: haze, corner: 4 },
    { box: [52, 53, 14, 10], color: haze, corner: 5 },

    { box: [215, 92, 5, 40], color: wood },
    { box: [200, 54, 36, 36], color: deepLeaf, corner: 18 },
    { box: [208, 74, 30, 30], color: leaf, corner: 15 },
    { box: [222, 86, 4, 6], color: sun, corner: 3 },
    { box: [214, 64, 4, 6], color: sun, corner: 3 },

    ...[5, 5, 4, 4, 2, 2].flatMap((count, row) => course(row, count)),

    // The gable is a square on its corner, and the wall hides its lower half.
    { box: [115, 39, 70, 70], color: wall, turn: 45 },
    { box: [100, 73, 100, 58], color: wall },
    { box: [83, 46, 80, 9], color: roof, corner: 4, turn: -44 },
    { box: [137, 46, 80, 9], color: roof, corner: 4, turn: 44 },
    { box: [143, 52, 14, 14], color: door, corner: 7 },
    { box: [145, 54, 10, 10], color: glass, corner: 5 },
    { box: [100, 122, 100, 9], color: shade },
    { box: [139, 84, 22, 60], color: door, corner: 11 },
    { box: [155, 108, 3, 3], color: sun, corner: 2 },
    ...windowAt(108),
    ...windowAt(170),

    // A bucket of mortar, with a trowel in it.
    { box: [17, 108, 3, 14], color: wood, corner: 1.5, turn: 20 },
    { box: [9, 119, 13, 14], color: door, corner: 2 },
    { box: [7.5, 117, 16, 3], color: leaf, corner: 1.5 },

    { box: [-600, groundLine, 900, 11], color: soil },
  ];
}
