import * as z from 'zod';

import { roomTemplateIds } from '../estimator/rooms';
import { decimal } from './fields';

/** In metres. The smallest room still has wall left beside a door and a window. */
export const room = z.strictObject({
  template: z.enum(roomTemplateIds),
  length: decimal(0.5, 50),
  width: decimal(0.5, 50),
  height: decimal(1.5, 15).optional(),
});
export type Room = z.infer<typeof room>;

/** A customer may know the room and not its size. */
export const askedRoom = room.partial({ length: true, width: true });
export type AskedRoom = z.infer<typeof askedRoom>;
