import type { CategoryDrawing } from '#contract';

import type { Tone } from '../theme';
import type { Shape } from '../ui';

/** A drawing has one tone: at full strength, at half, and cut away to the tile behind it. */
export type Ink = 'full' | 'half' | 'cut';

type Part = [ink: Ink, box: Shape['box'], corner?: number, turn?: number];

export const drawingSide = 48;

/** Each is a few boxes, since a long list draws one in every row. */
export const categoryShapes: Record<CategoryDrawing, { tone: Tone; parts: Part[] }> = {
  box: {
    tone: 'neutral',
    parts: [
      ['half', [11, 20, 26, 18], 2],
      ['full', [9, 12, 30, 9], 2],
      ['cut', [22, 12, 4, 9]],
      ['full', [15, 30, 9, 4], 1],
    ],
  },
  sack: {
    tone: 'neutral',
    parts: [
      ['half', [25, 30, 14, 14], 2.5, 45],
      ['cut', [22, 38, 20, 8]],
      ['full', [8, 13, 21, 25], 5],
      ['full', [9, 9, 19, 3], 1.5],
      ['cut', [13, 20, 11, 10], 2],
    ],
  },
  bricks: {
    tone: 'primary',
    parts: [
      ['full', [8, 30, 15, 8], 1.5],
      ['half', [25, 30, 15, 8], 1.5],
      ['half', [8, 20, 6.5, 8], 1.5],
      ['full', [16.5, 20, 15, 8], 1.5],
      ['half', [8, 10, 15, 8], 1.5],
    ],
  },
  timber: {
    tone: 'warning',
    parts: [
      ['half', [5, 14, 34, 9], 1.5, -30],
      ['full', [9, 25, 34, 9], 1.5, -30],
      ['cut', [11, 19.5, 14, 1.5], 1, -30],
      ['cut', [22, 27, 15, 1.5], 1, -30],
    ],
  },
  tiles: {
    tone: 'trust',
    parts: [
      ['full', [9, 9, 14, 14], 2],
      ['half', [25, 9, 14, 14], 2],
      ['half', [9, 25, 14, 14], 2],
      ['full', [25, 25, 14, 14], 2],
      ['cut', [19, 19, 10, 10], 1, 45],
    ],
  },
  paint: {
    tone: 'success',
    parts: [
      ['full', [23, 13, 16, 12], 3],
      ['cut', [21, 15, 16, 8], 1],
      ['half', [9, 9, 25, 11], 3],
      ['full', [23, 23, 2, 7]],
      ['full', [21, 28, 6, 13], 2],
    ],
  },
  roof: {
    tone: 'primary',
    parts: [
      ['half', [13, 25, 22, 13], 2],
      ['half', [16, 17, 16, 16], 0, 45],
      ['full', [4, 17, 25, 5], 2, -42],
      ['full', [19, 17, 25, 5], 2, 42],
      ['cut', [21, 25, 6, 6], 3],
    ],
  },
  tap: {
    tone: 'info',
    parts: [
      ['half', [8, 16, 4, 14], 1.5],
      ['full', [12, 19, 26, 8], 3],
      ['full', [30, 21, 8, 10], 2],
      ['full', [21, 12, 4, 8]],
      ['full', [16, 9, 14, 4], 2],
      ['half', [31, 34, 6, 7], 3],
    ],
  },
  bulb: {
    tone: 'warning',
    parts: [
      ['half', [13, 8, 22, 22], 11],
      ['half', [19, 26, 10, 6]],
      ['cut', [23, 19, 2, 12], 1],
      ['cut', [20, 18, 8, 2], 1],
      ['full', [18, 31, 12, 5], 1.5],
      ['full', [20.5, 37, 7, 3], 1.5],
    ],
  },
  door: {
    tone: 'trust',
    parts: [
      ['full', [14, 8, 20, 30], 2],
      ['half', [18, 12, 12, 9], 1],
      ['cut', [28, 25, 3, 3], 1.5],
      ['half', [9, 37, 30, 3], 1.5],
    ],
  },
  tools: {
    tone: 'neutral',
    parts: [
      ['half', [19.5, 13, 5, 28], 2.5, 40],
      ['full', [19, 13, 22, 9], 2, 40],
    ],
  },
};
