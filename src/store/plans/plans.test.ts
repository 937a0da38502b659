import type { Material, Plan, Trade } from '#contract';

import { createPlanDrafts } from './createPlanDrafts';
import { blankDraft, withJobs, type PlanDraft, type TypedJob } from './planDraft';
import { figuresOf, readJob } from './planFigures';

const mason: Trade = {
  id: 'mason',
  name: 'Tukang',
  nameEn: null,
  active: true,
  dayRateIdr: 150_000,
  icon: 'wall',
  normTrades: ['mason', 'tiler'],
};
const cement: Material = {
  id: 'cement',
  name: 'Semen',
  nameEn: null,
  active: true,
  unit: 'sak',
  priceIdr: 65_000,
  category: null,
  normLink: { normMaterial: 'cement', unitHolds: 40 },
};
const catalogue = { trades: [mason], materials: [cement] };

function job(typed: Partial<TypedJob>): TypedJob {
  return { ...withJobs([], ['brickWallHalf'], [])[0]!.jobs[0]!, ...typed };
}

function openPlans() {
  const storage = {
    getItem: async () => null,
    setItem: async () => {},
    removeItem: async () => {},
  };
  const plans = createPlanDrafts(storage);
  return {
    edits: plans.editsOf('chat'),
    drafts: () => plans.state.getState().unsent.chat?.drafts ?? [],
  };
}

test.each<[Partial<TypedJob>, number | null, object]>([
  [{ amount: ' 20,5 ' }, 20.5, {}],
  [{ amount: '' }, null, {}],
  [{ amount: '0' }, null, { amount: { issue: 'NOT_POSITIVE' } }],
  [{ amount: 'twenty' }, null, { amount: { issue: 'NOT_A_NUMBER' } }],
  [{ normId: 'lightPoint', amount: '2.5' }, null, { amount: { issue: 'NOT_WHOLE' } }],
  [{ bySides: true, length: '8', height: '2,5' }, 20, {}],
  [{ bySides: true, length: '8', height: '2,5', openings: '0' }, 20, {}],
  [
    { bySides: true, length: '8', height: '2', openings: '16' },
    null,
    { openings: { issue: 'NOT_POSITIVE' } },
  ],
])('the measurements %j are read as %j', (typed, amount, issues) => {
  const reading = readJob(job(typed));
  expect(reading).toMatchObject({ amount, issues });
  expect(Object.keys(reading.issues)).toEqual(Object.keys(issues));
});

test('jobs join the plan of their trade, and a trade that the catalogue lacks gets its own', () => {
  const drafts = withJobs(withJobs([], ['plaster'], [mason]), ['repaint', 'floorTile30'], [mason]);
  expect(drafts.map(({ tradeId, jobs }) => [tradeId, jobs.map(({ normId }) => normId)])).toEqual([
    ['mason', ['plaster', 'floorTile30']],
    [null, ['repaint']],
  ]);
});

test('days set by hand lift the limit that the estimate had passed', () => {
  const draft: PlanDraft = { ...blankDraft(), tradeId: 'mason', jobs: [job({ amount: '600' })] };
  expect(figuresOf(draft, catalogue)).toMatchObject({ days: 94, excesses: [{ kind: 'days' }] });
  expect(figuresOf({ ...draft, days: 90 }, catalogue)).toMatchObject({ days: 90, excesses: [] });
});

test('a plan is sent under a new id once it is edited, so a lost reply cannot swallow the edit', () => {
  const { edits, drafts } = openPlans();
  edits.addJobs(['plaster'], [mason]);
  const { key, planId } = drafts()[0]!;
  edits.show(key);
  expect(drafts()[0]!.planId).toBe(planId);
  edits.edit(key, () => ({ workerCount: 3 }));
  expect(drafts()[0]!.planId).not.toBe(planId);
});

test('revising a plan sent from elsewhere starts from its figures, once, beside what is unsent', () => {
  const { edits, drafts } = openPlans();
  const plan = {
    id: 'sent',
    tradeId: 'mason',
    workerCount: 4,
    days: 5,
    materials: [],
    notes: 'Wall',
  } as unknown as Plan;
  edits.addJobs(['repaint'], [mason]);
  edits.revise(plan);
  edits.revise(plan);
  expect(drafts()).toMatchObject([
    { replacesId: null },
    { replacesId: 'sent', workerCount: 4, days: 5, notes: 'Wall' },
  ]);
});
