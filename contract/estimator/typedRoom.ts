import * as z from 'zod';

import { readIssue, type Issue } from '../issues';
import { parseMeasurement } from '../numbers';
import { room, type AskedRoom, type Room } from '../schemas/room';
import { isRoomTemplate, roomTemplateIds, roomTemplates, type RoomTemplate } from './rooms';

/** A room with its sizes as typed, so that a half-typed number survives a restart. */
export const typedRoom = z.object({
  template: z.enum(roomTemplateIds).nullable(),
  length: z.string(),
  width: z.string(),
  height: z.string(),
});
export type TypedRoom = z.infer<typeof typedRoom>;

export type RoomSide = Exclude<keyof TypedRoom, 'template'>;

export const blankRoom: TypedRoom = { template: null, length: '', width: '', height: '' };

export function sidesOf(template: RoomTemplate): RoomSide[] {
  return roomTemplates[template].hasHeight ? ['length', 'width', 'height'] : ['length', 'width'];
}

export function typedRoomOf(asked: AskedRoom | null, type: (size: number) => string): TypedRoom {
  if (!asked || !isRoomTemplate(asked.template)) return blankRoom;
  const typed = (size?: number): string => (size === undefined ? '' : type(size));
  const { template, length, width, height } = asked;
  return { template, length: typed(length), width: typed(width), height: typed(height) };
}

export interface RoomReading {
  /** Null until it has a length and a width, and no mistake. */
  room: Room | null;
  /** The room with those of its sizes that can be used. */
  asked: AskedRoom | null;
  /** An empty field is no mistake. */
  issues: Partial<Record<RoomSide, Issue>>;
}

export function readRoom(typed: TypedRoom): RoomReading {
  const issues: RoomReading['issues'] = {};
  if (!typed.template) return { room: null, asked: null, issues };

  const asked: AskedRoom = { template: typed.template };
  for (const side of sidesOf(typed.template)) {
    if (typed[side].trim() === '') continue;
    const size = parseMeasurement(typed[side]);
    const outOfRange = size.ok && room.shape[side].safeParse(size.value).error?.issues[0];
    if (!size.ok) issues[side] = size;
    else if (outOfRange) issues[side] = readIssue(outOfRange.message);
    else asked[side] = size.value;
  }
  const isRight = Object.keys(issues).length === 0;
  return { room: (isRight && room.safeParse(asked).data) || null, asked, issues };
}
