import type { MeasuredWorkItem, OwnFigure } from '../schemas/measurements';
import type { Room } from '../schemas/room';
import type { NormTrade } from './normLinks';
import type { OwnWorkId } from './ownWorks';
import { usualRoomHeight, type RoomTemplate } from './rooms';
import { roundUp } from './rounding';
import type { WorkNormId } from './workNorms';

export interface RoomJob {
  normTrade: NormTrade;
  alongside: boolean;
  waitDays: number;
  items: MeasuredWorkItem[];
  /** Sized, and waiting for the consultant's person-days. */
  ownFigures: Omit<OwnFigure, 'personDays'>[];
}

interface Shape {
  length: number;
  width: number;
  height: number;
  floor: number;
  perimeter: number;
  /** Before openings. */
  walls: number;
}

interface Step extends Partial<Pick<RoomJob, 'alongside' | 'waitDays'>> {
  by: NormTrade;
  work?: Partial<Record<WorkNormId, number>>;
  own?: Partial<Record<OwnWorkId, number>>;
}

// What a template takes a room to be like. These size the work, and never say how long it takes.
const bathroomDoor = 0.7 * 2;
const doorAndWindow = 0.8 * 2 + 1;
const splashbackHeight = 0.6;
const waterproofedHeight = 1;
/** Roof area for each m² beneath it, at a pitch of 30°. */
const slope = 1.155;
/** Cross-sections, in m². */
const trench = 0.6 * 0.6;
const footing = 0.45 * 0.6;
const columnSpacing = 3;

const lightsFor = ({ floor }: Shape): number => roundUp(floor / 6);
const socketsFor = ({ perimeter }: Shape): number => roundUp(perimeter / 5);

const steps: Record<RoomTemplate, (shape: Shape) => Step[]> = {
  bathroom({ length, width, height, floor, perimeter, walls }) {
    const tiled = walls - bathroomDoor;
    return [
      { by: 'labourer', work: { removeToilet: 1 }, own: { hackOffTiles: floor + tiled } },
      {
        by: 'plumber',
        work: { pvcPipeHalf: length + width + height, drainPipe2: width, drainPipe4: length },
      },
      { by: 'mason', work: { plaster: tiled } },
      {
        by: 'painter',
        waitDays: 3,
        work: { waterproofingCement: floor + perimeter * waterproofedHeight, paintCeiling: floor },
      },
      { by: 'tiler', waitDays: 2, work: { wallTile20: tiled, floorTile25: floor } },
      {
        by: 'plumber',
        waitDays: 1,
        work: { toiletSitting: 1, washbasin: 1, shower: 1, tap: 1, floorDrain: 1 },
      },
      { by: 'carpenter', alongside: true, work: { door70: 1 } },
    ];
  },

  repaint: ({ floor, walls }) => [
    { by: 'painter', work: { paintCeiling: floor, repaint: walls - doorAndWindow } },
  ],

  kitchen({ length, width, floor, walls }) {
    const splashback = length * splashbackHeight;
    return [
      { by: 'labourer', own: { hackOffTiles: floor + splashback } },
      { by: 'plumber', work: { pvcPipeHalf: length + width, drainPipe2: length } },
      { by: 'electrician', alongside: true, work: { socketPoint: 2, socket: 2 } },
      { by: 'mason', own: { counter: length } },
      { by: 'tiler', waitDays: 7, work: { wallTile20: splashback, floorTile40: floor } },
      {
        by: 'painter',
        waitDays: 1,
        work: { paintCeiling: floor, repaint: walls - doorAndWindow - splashback },
      },
      { by: 'plumber', work: { kitchenSink: 1, tap: 1 } },
    ];
  },

  leakingRoof({ length, floor, perimeter }) {
    const roof = floor * slope;
    return [
      {
        by: 'roofer',
        work: { removeClayRoof: roof, clayRoof: roof, gutter: length },
        own: { traceLeak: roof },
      },
      { by: 'metalworker', waitDays: 2, work: { removeCeiling: floor, ceilingFrame: floor } },
      { by: 'carpenter', work: { gypsumCeiling: floor, gypsumCornice: perimeter } },
      { by: 'painter', waitDays: 1, work: { paintCeiling: floor } },
    ];
  },

  rewiring(shape) {
    const [lights, sockets] = [lightsFor(shape), socketsFor(shape)];
    return [
      {
        by: 'electrician',
        work: {
          lightPoint: lights,
          socketPoint: sockets,
          breakerBox: 1,
          switch: 1,
          socket: sockets,
          downlight: lights,
        },
        // One drop from the ceiling to each socket, and one to the switch.
        own: { chaseWalls: (sockets + 1) * shape.height },
      },
      { by: 'painter', waitDays: 3, work: { repaint: shape.walls - doorAndWindow } },
    ];
  },

  newRoom(shape) {
    const { length, width, height, floor, perimeter } = shape;
    const [lights, sockets] = [lightsFor(shape), socketsFor(shape)];
    const face = shape.walls - doorAndWindow;
    const roof = floor * slope;
    const columns = 2 * (roundUp(length / columnSpacing) + roundUp(width / columnSpacing));
    return [
      { by: 'labourer', work: { dig: perimeter * trench } },
      { by: 'mason', work: { stoneFooting: perimeter * footing, ringBeam: perimeter } },
      {
        by: 'mason',
        waitDays: 3,
        work: { lightBlockWall: face, tieColumn: columns * height, ringBeam: perimeter },
      },
      {
        by: 'roofer',
        waitDays: 7,
        work: { metalRoof: roof, gutter: length },
        own: { roofFrame: roof },
      },
      { by: 'electrician', work: { lightPoint: lights, socketPoint: sockets } },
      { by: 'mason', work: { plaster: 2 * face, skimCoat: 2 * face }, own: { floorBase: floor } },
      { by: 'metalworker', work: { ceilingFrame: floor } },
      {
        by: 'carpenter',
        work: { gypsumCeiling: floor, gypsumCornice: perimeter, door80: 1, window: 1 },
      },
      { by: 'tiler', work: { floorTile40: floor } },
      {
        by: 'painter',
        waitDays: 7,
        work: { paintCeiling: floor, paintNew: face, paintNewExterior: face },
      },
      { by: 'electrician', work: { switch: 1, socket: sockets, downlight: lights } },
    ];
  },
};

/** A room's work in building order, sized from its length, width and height. */
export function roomJobs({ template, length, width, height = usualRoomHeight }: Room): RoomJob[] {
  const perimeter = 2 * (length + width);
  const [floor, walls] = [length * width, perimeter * height];
  return steps[template]({ length, width, height, floor, perimeter, walls }).map(
    ({ by, alongside = false, waitDays = 0, work = {}, own = {} }) => ({
      normTrade: by,
      alongside,
      waitDays,
      items: sizesOf(work).map(([normId, amount]) => ({ normId, amount })),
      ownFigures: sizesOf(own).map(([ownWorkId, amount]) => ({ ownWorkId, amount })),
    }),
  );
}

function sizesOf<Id extends string>(sizes: Partial<Record<Id, number>>): [Id, number][] {
  const entries = Object.entries(sizes) as [Id, number][];
  return entries.map(([id, size]) => [id, roundUp(size, 0.01)]);
}
