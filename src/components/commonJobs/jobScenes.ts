import type { JobPicture } from '#contract';

import type { Tone } from '../theme';
import type { Shape } from '../ui';
import { box, disc, drop, line, type Colors } from './shapes';

export const jobSceneSize = { width: 96, height: 72 };

interface Scene {
  /** Behind it: the tint of the trade that usually does the work. */
  tone: Tone;
  draw: (colors: Colors) => Shape[];
}

// It runs past the picture's edges, to fill a frame of any width.
const band = (top: number, height: number, color: string): Shape =>
  box([-300, top, 696, height], color);
const floor = ({ soil }: Colors): Shape => band(63, 9, soil);

/** Each is about a dozen shapes, since Home draws several at once on a slow phone. */
export const jobScenes: Record<JobPicture, Scene> = {
  toolbox: {
    tone: 'primary',
    draw: (c) => [
      line([33, 36, 27, 17], 4, c.wood),
      line([20, 17, 33, 13], 7, c.deepSteel),
      line([64, 36, 68, 20], 2.5, c.steel),
      line([68, 20, 70, 12], 6, c.amber),
      box([38, 23, 20, 16], c.deepSteel, 5),
      box([22, 32, 52, 33], c.teal, 4),
      box([20, 31, 56, 11], c.roof, 3),
      box([44, 38, 8, 9], c.amber, 2),
      floor(c),
    ],
  },
  tap: {
    tone: 'info',
    draw: (c) => [
      box([20, 25, 50, 12], c.steel, 6),
      box([58, 28, 12, 15], c.steel, 3),
      box([56, 40, 16, 5], c.deepSteel, 2),
      box([18, 19, 7, 24], c.deepSteel, 3),
      box([40, 13, 4, 10], c.deepSteel),
      box([34, 21, 16, 19], c.steel, 5),
      box([30, 9, 24, 6], c.roof, 3),
      line([38, 29, 60, 29], 2, c.white),
      ...drop(64, 54.5, 4, c.water),
      floor(c),
      box([48, 62, 32, 4], c.water, 2),
    ],
  },
  toilet: {
    tone: 'info',
    draw: (c) => [
      ...drop(47, 26, 3, c.water),
      ...drop(57, 21, 2.4, c.water),
      box([18, 15, 17, 28], c.white, 3),
      box([16, 12, 21, 5], c.steel, 2),
      box([27, 48, 24, 17], c.cream, 3),
      box([18, 35, 46, 20], c.white, 10),
      box([18, 34, 48, 6], c.teal, 3),
      line([77, 29, 77, 55], 3, c.wood),
      disc(77, 62, 8, c.roof),
      floor(c),
    ],
  },
  washbasin: {
    tone: 'info',
    draw: (c) => [
      disc(48, 17, 13, c.wood),
      disc(48, 17, 11, c.glass),
      line([43, 17, 49, 11], 2, c.white),
      box([46, 28, 4, 10], c.deepSteel, 2),
      box([42, 50, 12, 15], c.cream),
      box([26, 36, 44, 17], c.white, 9),
      box([23, 36, 50, 6], c.teal, 3),
      box([63, 27, 6, 9], c.amber, 2),
      floor(c),
    ],
  },
  waterTank: {
    tone: 'info',
    draw: (c) => [
      line([35, 48, 61, 63], 2, c.steel),
      line([61, 48, 35, 63], 2, c.steel),
      box([32, 46, 3, 18], c.deepSteel),
      box([61, 46, 3, 18], c.deepSteel),
      box([41, 7, 14, 6], c.teal, 2),
      box([31, 11, 34, 35], c.amber, 8),
      box([30, 22, 36, 3], c.brick, 1.5),
      box([30, 33, 36, 3], c.brick, 1.5),
      box([28, 44, 40, 4], c.deepSteel, 2),
      line([65, 40, 75, 40], 3, c.water),
      line([75, 40, 75, 64], 3, c.water),
      floor(c),
    ],
  },
  socket: {
    tone: 'warning',
    draw: (c) => [
      box([20, 14, 42, 42], c.cream, 8),
      box([20, 12, 42, 42], c.white, 8),
      disc(41, 33, 14, c.cream),
      disc(35, 33, 2.6, c.wood),
      disc(47, 33, 2.6, c.wood),
      line([77, 12, 69, 27], 4, c.roof),
      line([69, 27, 78, 27], 4, c.roof),
      line([78, 27, 70, 43], 4, c.roof),
      floor(c),
    ],
  },
  lamp: {
    tone: 'warning',
    draw: (c) => [
      box([47, 0, 2, 16], c.wood),
      disc(48, 36, 9, c.amber),
      box([43, 11, 10, 8], c.wood, 3),
      box([33, 17, 30, 17], c.teal, 9),
      box([27, 29, 42, 6], c.roof, 3),
      line([48, 50, 48, 57], 2.5, c.amber),
      line([35, 45, 30, 50], 2.5, c.amber),
      line([61, 45, 66, 50], 2.5, c.amber),
      floor(c),
    ],
  },
  airConditioner: {
    tone: 'info',
    draw: (c) => [
      box([16, 14, 64, 25], c.steel, 7),
      box([16, 12, 64, 24], c.white, 7),
      box([22, 29, 52, 3], c.deepSteel, 1.5),
      disc(71, 19, 2, c.leaf),
      line([23, 19, 33, 19], 2, c.cream),
      line([32, 45, 28, 54], 2.5, c.water),
      line([48, 45, 48, 57], 2.5, c.water),
      line([64, 45, 68, 54], 2.5, c.water),
      floor(c),
    ],
  },
  paint: {
    tone: 'success',
    draw: (c) => [
      box([14, -4, 17, 56], c.leaf, 4),
      box([28, -4, 28, 28], c.leaf, 4),
      line([58, 24, 62, 24], 2, c.deepSteel),
      line([62, 24, 62, 35], 2, c.deepSteel),
      line([62, 35, 44, 38], 2, c.deepSteel),
      box([28, 18, 30, 12], c.white, 4),
      line([44, 40, 44, 54], 5, c.roof),
      box([66, 47, 19, 18], c.white, 2),
      box([66, 53, 19, 6], c.leaf),
      box([64.5, 45, 22, 3.5], c.deepSteel, 2),
      floor(c),
    ],
  },
  wall: {
    tone: 'primary',
    draw: (c) => [
      box([16, 12, 64, 53], c.white, 3),
      box([14, 10, 68, 5], c.roof, 2),
      box([21, 54, 13, 6], c.brick, 1),
      box([35, 54, 13, 6], c.roof, 1),
      box([27, 47, 13, 6], c.brick, 1),
      box([64, 20, 11, 6], c.brick, 1),
      line([50, 16, 46, 26], 2, c.wood),
      line([46, 26, 57, 36], 2, c.wood),
      line([57, 36, 54, 45], 2, c.wood),
      line([54, 45, 62, 55], 1.5, c.wood),
      line([57, 36, 66, 38], 1.5, c.wood),
      floor(c),
    ],
  },
  tiles: {
    tone: 'trust',
    draw: (c) => [
      box([18, 43, 19, 19], c.white, 2),
      box([38.5, 43, 19, 19], c.brick, 2),
      box([59, 43, 19, 19], c.white, 2),
      box([18, 22.5, 19, 19], c.brick, 2),
      box([38.5, 22.5, 19, 19], c.white, 2),
      box([63, 14, 19, 19], c.brick, 2, 20),
      line([45, 23, 50, 31], 1.5, c.wood),
      line([50, 31, 45, 35], 1.5, c.wood),
      line([45, 35, 49, 41], 1.5, c.wood),
      floor(c),
    ],
  },
  roof: {
    tone: 'primary',
    draw: (c) => [
      box([24, 27, 32, 32], c.white, 0, 45),
      box([18, 43, 44, 21], c.white),
      line([13, 45, 40, 20], 6, c.roof),
      line([67, 45, 40, 20], 6, c.roof),
      box([34, 46, 12, 24], c.teal, 6),
      box([58, 11, 28, 9], c.steel, 4.5),
      disc(70, 11, 7, c.steel),
      ...drop(65, 28, 2.4, c.water),
      ...drop(78, 32, 2.4, c.water),
      floor(c),
    ],
  },
  ceiling: {
    tone: 'warning',
    draw: (c) => [
      band(0, 8, c.brick),
      band(8, 9, c.white),
      box([20, 8, 30, 9], c.wood),
      line([21, 16, 43, 33], 7, c.white),
      box([47, 38, 5, 5], c.brick, 1, 25),
      box([39, 47, 4, 4], c.white, 1, 50),
      box([28, 58, 16, 7], c.white, 1, -10),
      line([69, 29, 60, 64], 3, c.teal),
      line([69, 29, 80, 64], 3, c.teal),
      line([66, 43, 73, 43], 2.5, c.teal),
      line([63, 53, 76, 53], 2.5, c.teal),
      floor(c),
    ],
  },
  door: {
    tone: 'primary',
    draw: (c) => [
      box([21, 7, 38, 60], c.white, 4),
      box([24, 10, 32, 56], c.teal, 2),
      box([30, 16, 20, 15], c.glass, 2),
      line([44, 40, 51, 40], 3, c.amber),
      line([74, 34, 74, 53], 3.5, c.brick),
      line([74, 52, 80, 52], 3, c.brick),
      line([74, 46, 79, 46], 3, c.brick),
      disc(74, 28, 7.5, c.brick),
      disc(74, 27, 2.6, c.white),
      floor(c),
    ],
  },
  fence: {
    tone: 'neutral',
    draw: (c) => [
      disc(70, 22, 13, c.leaf),
      ...[31, 42, 53, 64].map((x) => line([x, 24, x, 64], 3.5, c.deepSteel)),
      box([20, 32, 56, 3], c.deepSteel),
      box([20, 53, 56, 3], c.deepSteel),
      box([12, 24, 11, 41], c.brick, 2),
      box([73, 24, 11, 41], c.brick, 2),
      floor(c),
    ],
  },
};
