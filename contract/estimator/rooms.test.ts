import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { measurements } from '../schemas/measurements';
import type { Room } from '../schemas/room';
import { estimatePlan } from './estimate';
import { amountOf } from './measure';
import { roomJobs } from './roomJobs';
import { roomTemplateIds } from './rooms';
import { readRoom, typedRoomOf } from './typedRoom';
import { measurementsInWords, roomInWords } from './words';
import { workNorms } from './workNorms';

const tradeId = '00000000-0000-4000-8000-000000000001';

/** The consultant puts two person-days on each of her own figures. */
function measured(room: Room) {
  return roomJobs(room).map(({ items, ownFigures }) => ({
    tradeId,
    items,
    ownFigures: ownFigures.map((figure) => ({ ...figure, personDays: 2 })),
  }));
}

// Worked from the published norms, apart from this code. Materials are in the norms' units.
const worked: { room: Room; jobs: string[]; needs: object }[] = [
  {
    room: { template: 'bathroom', length: 2, width: 2.5 },
    jobs: [
      'labourer 2.4 = 2 × 2',
      'plumber 1.53 = 2 × 1',
      'mason 8.03 = 2 × 5',
      'wait 3, painter 3.66 = 2 × 2',
      'wait 2, tiler 17.14 = 2 × 9',
      'wait 1, plumber 4.48 = 2 × 3',
      'alongside, carpenter 0.36 = 1 × 1',
    ],
    needs: { cement: 471.984, sand: 1.2202, wallTile20: 665.6, floorTile25: 84, washbasin: 1 },
  },
  {
    room: { template: 'repaint', length: 3, width: 4, height: 3 },
    jobs: ['painter 5.81 = 2 × 3'],
    needs: { primer: 4.728, interiorPaint: 7.092, ceilingPrimer: 1.44, ceilingPaint: 2.16 },
  },
  {
    room: { template: 'kitchen', length: 3, width: 2.5, height: 3 },
    jobs: [
      'labourer 2 = 2 × 1',
      'plumber 0.81 = 1 × 1',
      'alongside, electrician 1.34 = 2 × 1',
      'mason 2 = 2 × 1',
      'wait 7, tiler 2.94 = 2 × 2',
      'wait 1, painter 4.06 = 2 × 3',
      'plumber 0.84 = 1 × 1',
    ],
    needs: { cement: 118.98, floorTile40: 49.2225, cable: 28.6, socket: 2, interiorPaint: 5.148 },
  },
  {
    room: { template: 'leakingRoof', length: 4, width: 3 },
    jobs: [
      'roofer 7.75 = 2 × 4',
      'wait 2, metalworker 10.62 = 2 × 6',
      'carpenter 2.63 = 2 × 2',
      'wait 1, painter 1.61 = 2 × 1',
    ],
    needs: { clayRoofTile: 346.5, gutter: 4.2, hollowFrame: 48, cornice: 15.4, smallNails: 0.18 },
  },
  {
    room: { template: 'rewiring', length: 4, width: 5, height: 3 },
    jobs: ['electrician 8.01 = 2 × 5', 'wait 3, painter 5.49 = 2 × 3'],
    needs: { cable: 92.4, breakerBox: 1, switch: 1, socket: 4, downlight: 4, primer: 6.168 },
  },
  {
    room: { template: 'newRoom', length: 3, width: 4, height: 3 },
    jobs: [
      'labourer 3.98 = 2 × 2',
      'mason 13.86 = 2 × 7',
      'wait 3, mason 20.48 = 2 × 11',
      'wait 7, roofer 6.37 = 2 × 4',
      'electrician 2.88 = 2 × 2',
      'mason 51.38 = 2 × 26',
      'metalworker 8.97 = 2 × 5',
      'carpenter 3.16 = 2 × 2',
      'tiler 2.9 = 2 × 2',
      'wait 7, painter 13.68 = 2 × 7',
      'electrician 0.69 = 1 × 1',
    ],
    needs: { cement: 1753.536, stone: 4.536, rebar: 154.8, lightBlock: 344.75, gravel: 0.582 },
  },
];

it.each(worked)('sizes the $room.template as worked apart', ({ room, jobs, needs }) => {
  const estimate = estimatePlan(measured(room), []);
  const sequence = roomJobs(room).map(({ normTrade, alongside, waitDays }, index) => {
    const { personDays, workerCount, days } = estimate.jobs[index]!;
    const link = alongside ? 'alongside, ' : waitDays > 0 ? `wait ${waitDays}, ` : '';
    return `${link}${normTrade} ${personDays} = ${workerCount} × ${days}`;
  });
  expect(sequence).toEqual(jobs);
  expect(
    Object.fromEntries(estimate.unmatched.map((need) => [need.normMaterial, need.needed])),
  ).toMatchObject(needs);
});

it('gives any allowed room measurements that can be stored, and whole fixtures', () => {
  const metres = (min: number, max: number) =>
    fc.integer({ min: min * 1_000, max: max * 1_000 }).map((millimetres) => millimetres / 1_000);
  const anyRoom = fc.record({
    template: fc.constantFrom(...roomTemplateIds),
    length: metres(0.5, 50),
    width: metres(0.5, 50),
    height: metres(1.5, 15),
  });
  const tightest = [0.5, 50].map((length): [Room & { height: number }] => [
    { template: 'kitchen', length, width: 0.5, height: 1.5 },
  ]);
  fc.assert(
    fc.property(anyRoom, (room) => {
      const { jobs } = measurements.parse({ room, jobs: measured(room) });
      for (const { normId, amount } of jobs.flatMap(({ items }) => items)) {
        expect(amountOf({ amount }, workNorms[normId].unit).ok).toBe(true);
      }
    }),
    { seed: 182, numRuns: 300, examples: tightest },
  );
});

describe('a room as typed', () => {
  const typed = { template: 'bathroom', length: '2', width: '2,5', height: '' } as const;
  const bathroom = { template: 'bathroom', length: 2, width: 2.5 } as const;

  it('needs a length and a width, and reads back what it was filled from', () => {
    expect(readRoom(typed)).toEqual({ room: bathroom, asked: bathroom, issues: {} });
    expect(readRoom(typedRoomOf(bathroom, String)).room).toEqual(bathroom);
    expect(readRoom({ ...typed, width: ' ' })).toEqual({
      room: null,
      asked: { template: 'bathroom', length: 2 },
      issues: {},
    });
  });

  it('names each mistake, but not one in a field that is not shown', () => {
    expect(readRoom({ ...typed, length: '200', width: 'dua', height: '0' }).issues).toMatchObject({
      length: { issue: 'TOO_LARGE', limit: 50 },
      width: { issue: 'NOT_A_NUMBER' },
      height: { issue: 'TOO_SMALL', limit: 1.5 },
    });
    expect(readRoom({ ...typed, height: 'x' }).room).toBeNull();
    expect(readRoom({ ...typed, template: 'leakingRoof', height: 'x' }).room).not.toBeNull();
  });
});

it('says sizes in the reader’s language, and marks the consultant’s own figure', () => {
  const room: Room = { template: 'bathroom', length: 2, width: 2.5, height: 3 };
  const sizes = { room, jobs: measured(room).slice(0, 1) };
  expect(measurementsInWords(sizes, 'id')).toEqual({
    room: 'Kamar mandi, 2 × 2,5 m, tinggi 3 m',
    jobs: [
      {
        tradeId,
        lines: ['Bongkar keramik lama: 30,6 m² (perkiraan konsultan)', 'Bongkar kloset: 1 buah'],
      },
    ],
  });
  expect(measurementsInWords(sizes, 'en').jobs[0]?.lines).toEqual([
    'Hack off old tiles: 30.6 m² (consultant’s own figure)',
    'Remove a toilet: 1 pc',
  ]);
  expect(roomInWords({ template: 'kitchen', width: 2.5 }, 'en')).toBe('Kitchen, width 2.5 m');
});

it('says what it can of a newer server’s rooms and work', () => {
  const room = { template: 'garage', length: 3, width: 5 };
  const items = [
    { normId: 'rollerDoor', amount: 1 },
    { normId: 'plaster', amount: 9 },
  ];
  const newer = { room, jobs: [{ tradeId, items, ownFigures: [] }] } as never;
  expect(measurementsInWords(newer, 'en')).toEqual({
    room: '3 × 5 m',
    jobs: [{ tradeId, lines: ['Plaster 1:4, 15 mm (one face): 9 m²'] }],
  });
  expect(typedRoomOf(room as never, String).template).toBeNull();
});
