import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Material, Trade } from '../schemas/catalogue';
import type { MeasuredWorkItem } from '../schemas/measurements';
import { daysForCrew, overrunOf } from './crew';
import { estimatePlan, tradeFor } from './estimate';
import { amountOf } from './measure';
import { normMaterialIds, type NormMaterialId, type NormTrade } from './normLinks';
import { workNormIds, workNorms, type WorkNormId } from './workNorms';

function trade(id: string, ...linked: NormTrade[]): Trade {
  const terms = { dayRateIdr: 150_000, icon: 'wall', normTrades: linked } as const;
  return { id, name: id, nameEn: null, active: true, ...terms };
}

function material(id: NormMaterialId, unit: string, unitHolds: number): Material {
  const terms = { unit, priceIdr: 1_000, normLink: { normMaterial: id, unitHolds } };
  return { id, name: id, nameEn: null, active: true, category: null, ...terms };
}

const bricks = material('redBrick', 'buah', 1);
const cement = material('cement', 'sak', 40);
const sand = material('sand', 'm³', 1);
const catalogue = [bricks, cement, sand];
const plasteredWall: MeasuredWorkItem[] = [
  { normId: 'brickWallHalf', amount: 20 },
  { normId: 'plaster', amount: 40 },
];

function oneJob(items: MeasuredWorkItem[], materials = catalogue) {
  const { jobs, ...needs } = estimatePlan([{ items, ownFigures: [] }], materials);
  return { ...jobs[0]!, ...needs };
}

describe('a 20 m² wall, plastered on both sides', () => {
  const estimate = oneJob(plasteredWall);

  it('takes 1,439 bricks, 12 sacks of cement and 2 m³ of sand', () => {
    expect(estimate.materials.map((line) => [line.material.id, line.quantity])).toEqual([
      ['redBrick', 1439],
      ['cement', 12],
      ['sand', 2],
    ]);
  });

  it('takes 18.8 person-days: 10 days for two workers and 7 for three', () => {
    expect(estimate.personDays).toBe(18.8);
    expect(daysForCrew(estimate.personDays, 2)).toBe(10);
    expect(daysForCrew(estimate.personDays, 3)).toBe(7);
    expect(overrunOf(estimate.personDays, 2)).toBeUndefined();
  });

  it('shows its working', () => {
    expect(estimate.materials[1]).toMatchObject({
      needed: 479.6,
      unitHolds: 40,
      working: [
        { normId: 'brickWallHalf', amount: 20, perUnit: 11.5, total: 230 },
        { normId: 'plaster', amount: 40, perUnit: 6.24, total: 249.6 },
      ],
    });
    expect(estimate.labour[0]).toMatchObject({ perUnit: 0.3133, total: 6.266 });
  });
});

describe('a plan of several jobs', () => {
  const job = (normId: WorkNormId, amount: number) => ({
    items: [{ normId, amount }],
    ownFigures: [],
  });

  it('sums materials before rounding: 3 × 13 kg is one sack, not three', () => {
    const { materials } = estimatePlan(Array(3).fill(job('skimCoat', 4)), catalogue);
    expect(materials).toMatchObject([{ needed: 39, quantity: 1 }]);
  });

  it('gives a small job one worker, counts her own figures, and keeps a crew that she chose', () => {
    const ownFigures = [{ ownWorkId: 'traceLeak', amount: 12, personDays: 2.5 } as const];
    const { jobs } = estimatePlan(
      [
        job('tap', 2),
        job('tap', 3),
        { ...job('tap', 2), ownFigures, earlierPersonDays: 4, workerCount: 3 },
      ],
      [],
    );
    expect(jobs).toMatchObject([
      { personDays: 0.93, workerCount: 1, days: 1 },
      { personDays: 1.39, workerCount: 2, days: 1 },
      { personDays: 7.43, workerCount: 3, days: 3 },
    ]);
  });

  it('shows the person-days that its days come from: 16.001 is not 16', () => {
    const [estimate] = estimatePlan([job('plaster', 51.072)], []).jobs;
    expect(estimate).toMatchObject({ personDays: 16.01, workerCount: 2, days: 9 });
  });

  it('buys one fixture for each that is fitted', () => {
    for (const id of [
      'washbasin',
      'waterTank',
      'switch',
      'socket',
      'downlight',
      'breakerBox',
    ] as const) {
      const { materials } = estimatePlan([job(id, 1), job(id, 9)], [material(id, 'buah', 1)]);
      expect(materials).toMatchObject([{ quantity: 10 }]);
    }
  });
});

describe('matching the catalogue', () => {
  it('shows a material that is unlinked or withdrawn', () => {
    expect(oneJob(plasteredWall, [bricks, { ...cement, active: false }]).unmatched).toMatchObject([
      { normMaterial: 'cement', needed: 479.6 },
      { normMaterial: 'sand', needed: 1.82 },
    ]);
  });

  it('gives roof work to the roofer, and no work to a withdrawn trade', () => {
    const trades = [
      trade('joiner', 'carpenter'),
      trade('builder', 'mason', 'roofer'),
      { ...trade('painter', 'painter'), active: false },
    ];
    expect(tradeFor(workNorms.clayRoof.trade, trades)?.id).toBe('builder');
    expect(tradeFor(workNorms.repaint.trade, trades)).toBeUndefined();
  });
});

it('has 53 norms, with every id that 0.1.0 could save in a draft', () => {
  const released = `brickWallHalf lightBlockWall plaster skimCoat floorTile30 floorTile40 floorTile60
    wallTile20 paintNew paintNewExterior repaint gypsumCeiling ceilingFrame clayRoof waterproofing
    pvcPipeHalf pvcPipeThreeQuarter lightPoint socketPoint toiletSitting demolishBrick`;
  expect(workNormIds).toHaveLength(53);
  expect(workNormIds).toEqual(expect.arrayContaining(released.split(/\s+/)));
});

describe('a result past the limits', () => {
  const wall = (amount: number) => oneJob([{ normId: 'brickWallHalf', amount }]);

  it('keeps its figures and names the crew that would fit', () => {
    expect(wall(600)).toMatchObject({ days: 94, materials: [{ quantity: 43_146 }, {}, {}] });
    expect(overrunOf(wall(600).personDays, 2)).toEqual({ workersNeeded: 3 });
  });

  it('says when no allowed crew is large enough', () => {
    expect(overrunOf(wall(6_100).personDays, 20)).toEqual({ workersNeeded: null });
  });
});

it.each([
  [{ amount: 12.5 }, 'm', { ok: true, value: 12.5 }],
  [{ length: 4.1, height: 3, openings: 2.3 }, 'm2', { ok: true, value: 10 }],
  [{ length: 1.1, height: 3, openings: 3.3 }, 'm2', { ok: false, issue: 'NOT_POSITIVE' }],
  [{ amount: 0 }, 'm3', { ok: false, issue: 'NOT_POSITIVE' }],
  [{ amount: 2.5 }, 'titik', { ok: false, issue: 'NOT_WHOLE' }],
] as const)('reads the measure %j in %s', (measure, unit, expected) => {
  expect(amountOf(measure, unit)).toEqual(expected);
});

describe('any list of work items', () => {
  const seeded = { seed: 182, numRuns: 500 };
  const hundredths = fc.oneof(
    fc.integer({ min: 1, max: 50_000 }),
    fc.integer({ min: 1, max: 50 }).map((tens) => tens * 1_000),
  );
  const anyWorkItems = fc.array(
    fc.record({ normId: fc.constantFrom(...workNormIds), amount: hundredths.map((n) => n / 100) }),
    { minLength: 1, maxLength: 8 },
  );

  it('buys what integer arithmetic says: enough, and not one step more', () => {
    const packs = fc.constantFrom(['sak', 40, 1], ['kg', 1, 1], ['dus', 6, 1], ['m3', 1, 4]);
    fc.assert(
      fc.property(anyWorkItems, packs, (workItems, [unit, holds, stepsPerUnit]) => {
        const materials = normMaterialIds.map((id) => material(id, unit, holds));
        for (const line of oneJob(workItems, materials).materials) {
          const millionths = workItems.reduce((sum, { normId, amount }) => {
            const perUnit = workNorms[normId].materials[line.normMaterial] ?? 0;
            return sum + BigInt(Math.round(amount * 100)) * BigInt(Math.round(perUnit * 10_000));
          }, 0n);
          const step = BigInt((holds * 1_000_000) / stepsPerUnit);
          expect(line.quantity).toBe(Number((millionths + step - 1n) / step) / stepsPerUnit);
        }
      }),
      seeded,
    );
  });

  it('loses no work item and no material, whatever the catalogue lacks', () => {
    fc.assert(
      fc.property(anyWorkItems, fc.subarray(normMaterialIds), (workItems, linked) => {
        const { labour, materials, unmatched } = oneJob(
          workItems,
          linked.map((id) => material(id, 'buah', 1)),
        );
        const needs = [...materials, ...unmatched];
        expect(labour).toHaveLength(workItems.length);
        expect(needs.flatMap((need) => need.working)).toHaveLength(
          workItems.flatMap((item) => Object.keys(workNorms[item.normId].materials)).length,
        );
      }),
      seeded,
    );
  });
});
