import type { Material, Plan, Trade } from '#contract';

import { createPlanDrafts } from './createPlanDrafts';
import { blankDraft, withWorkItems, type PlanDraft, type TypedWorkItem } from './planDraft';
import { figuresOf, readWorkItem } from './planFigures';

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

function item(typed: Partial<TypedWorkItem>): TypedWorkItem {
  return { ...withWorkItems([], ['brickWallHalf'], [])[0]!.workItems[0]!, ...typed };
}

function openPlans(stored: object | null = null) {
  const storage = {
    getItem: async () => stored && JSON.stringify(stored),
    setItem: async () => {},
    removeItem: async () => {},
  };
  const plans = createPlanDrafts(storage);
  return {
    plans,
    edits: plans.editsOf('chat'),
    drafts: () => plans.state.getState().unsent.chat?.drafts ?? [],
  };
}

test.each<[Partial<TypedWorkItem>, number | null, object]>([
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
  const reading = readWorkItem(item(typed));
  expect(reading).toMatchObject({ amount, issues });
  expect(Object.keys(reading.issues)).toEqual(Object.keys(issues));
});

test('work items join the plan of their trade, and a trade that the catalogue lacks gets its own', () => {
  const drafts = withWorkItems(
    withWorkItems([], ['plaster'], [mason]),
    ['repaint', 'floorTile30'],
    [mason],
  );
  expect(
    drafts.map(({ tradeId, workItems }) => [tradeId, workItems.map(({ normId }) => normId)]),
  ).toEqual([
    ['mason', ['plaster', 'floorTile30']],
    [null, ['repaint']],
  ]);
});

test('days set by hand lift the limit that the estimate had passed', () => {
  const draft: PlanDraft = {
    ...blankDraft(),
    tradeId: 'mason',
    workItems: [item({ amount: '600' })],
  };
  expect(figuresOf(draft, catalogue)).toMatchObject({ days: 94, excesses: [{ kind: 'days' }] });
  expect(figuresOf({ ...draft, days: 90 }, catalogue)).toMatchObject({ days: 90, excesses: [] });
});

test('an edit made while a plan is on its way stays, as its revision', () => {
  const { edits, drafts } = openPlans();
  edits.addWorkItems(['plaster'], [mason]);
  const sent = drafts()[0]!;
  edits.edit(sent.key, () => ({ workerCount: 3 }));
  edits.markSent(sent);
  expect(drafts()).toMatchObject([{ workerCount: 3, replacesId: sent.planId }]);
  expect(drafts()[0]!.planId).not.toBe(sent.planId);
});

test('revising a plan whose answer was lost carries on in its own draft', () => {
  const { edits, drafts } = openPlans();
  edits.addWorkItems(['plaster'], [mason]);
  const { key, planId } = drafts()[0]!;
  edits.revise({ id: planId } as Plan);
  expect(drafts()).toMatchObject([{ key, replacesId: planId }]);
});

test("version 1's plans open whole, and leave with their consultation", async () => {
  const { workItems, ...rest }: PlanDraft = {
    ...blankDraft(),
    workItems: [item({ amount: '2,' })],
    days: 4,
    notes: 'Pagar Bu Sari',
  };
  const old = { ...rest, jobs: workItems };
  const unsent = { drafts: [old], shownKey: old.key };
  const { plans, drafts } = openPlans({
    version: 1,
    state: { unsent: { chat: unsent, other: unsent }, sent: [old] },
  });
  await plans.state.restored;
  expect(drafts()).toEqual([{ ...rest, workItems }]);
  expect(plans.state.getState().sent).toEqual([{ consultationId: null, draft: drafts()[0] }]);

  plans.forget('chat');
  expect(plans.consultationIds()).toEqual(['other']);
  expect(plans.state.getState().sent).toEqual([]);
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
  edits.addWorkItems(['repaint'], [mason]);
  edits.revise(plan);
  edits.revise(plan);
  expect(drafts()).toMatchObject([
    { replacesId: null },
    { replacesId: 'sent', workerCount: 4, days: 5, notes: 'Wall' },
  ]);
});
