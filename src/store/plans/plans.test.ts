import { normTrades, type Material, type Plan, type Trade } from '#contract';

import { createPlanDrafts } from './createPlanDrafts';
import { withJobMoved, withRoom, withWork } from './draftJobs';
import { measurementsOf } from './planContent';
import {
  blankDraft,
  blankJob,
  blankWorkItem,
  type PlanDraft,
  type TypedWorkItem,
} from './planDraft';
import { figuresOf } from './planFigures';
import { readWorkItem } from './readWork';
import { reopenPlan } from './reopenPlan';

const mason: Trade = {
  id: 'mason',
  name: 'Tukang',
  nameEn: null,
  active: true,
  dayRateIdr: 150_000,
  position: 0,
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
  photoUrl: null,
  normLink: { normMaterial: 'cement', unitHolds: 40 },
};
const catalogue = { trades: [mason], materials: [cement] };

function item(typed: Partial<TypedWorkItem>): TypedWorkItem {
  return { ...blankWorkItem('brickWallHalf'), ...typed };
}

function masonry(...workItems: TypedWorkItem[]): PlanDraft {
  return { ...blankDraft(), jobs: [{ ...blankJob(), tradeId: 'mason', workItems }] };
}

function sent(draft: PlanDraft, trades = [mason]): Plan {
  const figures = figuresOf(draft, { ...catalogue, trades });
  const { pricedJobs: jobs, materials } = figures;
  const measurements = measurementsOf(draft, figures);
  return { title: null, notes: '', jobs, materials, measurements } as Plan;
}

function withSkimCoat(draft: PlanDraft): PlanDraft {
  const [job] = draft.jobs;
  const workItems = [...job!.workItems, item({ normId: 'skimCoat', amount: '26.4' })];
  return { ...draft, jobs: [{ ...job!, workItems }] };
}

const daysAndCement = ({ jobs, materials }: Plan) => [jobs[0]!.days, materials[0]?.quantity];
const reopened = (plan: Plan) => reopenPlan(plan, catalogue, String);
const wall = () => masonry(item({ amount: '20' }), item({ normId: 'plaster', amount: '40' }));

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
  expect({ ...reading, amount: reading.measured?.amount ?? null }).toMatchObject({
    amount,
    issues,
  });
  expect(Object.keys(reading.issues)).toEqual(Object.keys(issues));
});

test('work joins the job of its trade, and a trade that the catalogue lacks gets its own', () => {
  const picked = (['plaster', 'repaint', 'floorTile30', 'paintCeiling'] as const).map((normId) => ({
    normId,
  }));
  const jobs = withWork([blankJob()], picked, [mason]);
  expect(
    jobs.map(({ tradeId, workItems }) => [tradeId, workItems.map(({ normId }) => normId)]),
  ).toEqual([
    ['mason', ['plaster', 'floorTile30']],
    [null, ['repaint', 'paintCeiling']],
  ]);
});

test('days set by hand lift the limit that the estimate had passed', () => {
  const draft = masonry(item({ amount: '600' }));
  expect(figuresOf(draft, catalogue).jobs).toMatchObject([
    { days: 94, tooLong: { workersNeeded: 3 } },
  ]);
  const byHand = { ...draft, jobs: [{ ...draft.jobs[0]!, days: 90 }] };
  expect(figuresOf(byHand, catalogue).jobs).toMatchObject([{ days: 90, tooLong: undefined }]);
});

test('work follows the size of its room until it is typed, also once moved, sent and reopened', () => {
  const trades = [{ ...mason, normTrades: [...normTrades] }];
  const sized = (draft: PlanDraft, length: string): PlanDraft => {
    const room = { template: 'bathroom', length, width: '2.5', height: '' } as const;
    return { ...draft, ...withRoom(draft, room, trades, String) };
  };
  const amounts = ({ jobs }: PlanDraft) => jobs[3]!.workItems.map(({ amount }) => amount);

  const draft = sized(blankDraft(), '2');
  draft.jobs = withJobMoved(draft.jobs, draft.jobs[4]!.key, -1);
  draft.jobs[0]!.ownFigures[0]!.personDays = '4';
  expect(amounts(draft)).toEqual(['25.6', '5']);
  Object.assign(draft.jobs[3]!.workItems[0]!, { amount: '12', followsRoom: false });

  expect(amounts(sized(sized(draft, ''), '3'))).toEqual(['12', '7.5']);
  const revision = reopenPlan(sent(draft, trades), { ...catalogue, trades }, String);
  expect(sent(revision, trades)).toEqual(sent(draft, trades));
  expect(amounts(sized(revision, '3'))).toEqual(['12', '7.5']);
});

test('a revision adds to the measurements of its plan, and keeps figures set by hand', () => {
  const plan = sent(wall());
  expect(daysAndCement(plan)).toEqual([10, 12]);
  expect(daysAndCement(sent(withSkimCoat(reopened(plan))))).toEqual([14, 15]);

  const byHand = { ...plan, jobs: [{ ...plan.jobs[0]!, days: 12 }], materials: [] };
  expect(daysAndCement(sent(withSkimCoat(reopened(byHand))))).toEqual([12, undefined]);
});

test('a plan with no measurements keeps its work under what each revision adds', () => {
  const plan = { ...sent(wall()), measurements: null };
  expect(sent(reopened(plan))).toEqual(plan);

  const revision = sent(withSkimCoat(reopened(plan)));
  expect(daysAndCement(revision)).toEqual([15, 15]);
  expect(reopened(revision)).toMatchObject({ jobs: [{ days: null }], materials: [] });
  expect(daysAndCement(sent(withSkimCoat(reopened(revision))))).toEqual([19, 17]);
});

test('an edit made while a plan is on its way stays, as its revision', () => {
  const { edits, drafts } = openPlans();
  const draft = wall();
  edits.start(draft);
  edits.edit(draft.key, () => ({ title: 'Pagar' }));
  edits.markSent(draft);
  expect(drafts()).toMatchObject([{ title: 'Pagar', replacesId: draft.planId }]);
  expect(drafts()[0]!.planId).not.toBe(draft.planId);
});

test('a plan is revised in one draft, which is its own if its answer was lost', () => {
  const { edits, drafts } = openPlans();
  const unanswered = wall();
  edits.start(unanswered);
  for (const id of [unanswered.planId, 'other', 'other']) edits.revise(id, blankDraft());
  expect(drafts()).toMatchObject([
    { key: unanswered.key, replacesId: unanswered.planId },
    { replacesId: 'other' },
  ]);
});

test("version 1's plans open whole, sent or not, and leave with their consultation", async () => {
  const measured = {
    key: 'wall',
    normId: 'brickWallHalf',
    bySides: false,
    amount: '2,',
    length: '',
    height: '',
    openings: '',
  };
  const crew = { tradeId: 'mason', workerCount: 3, days: 4 };
  const rest = {
    key: 'draft',
    planId: 'plan',
    replacesId: null,
    materials: sent(wall()).materials,
    notes: 'Pagar Bu Sari',
  };
  const old = { ...rest, ...crew, jobs: [measured] };
  const unsent = { drafts: [old], shownKey: old.key };
  const { plans, edits, drafts } = openPlans({
    version: 1,
    state: { unsent: { chat: unsent, other: unsent }, sent: [{ ...old, planId: 'sent' }] },
  });
  await plans.state.restored;
  edits.revise('sent', blankDraft());
  const jobs = [{ ...crew, workItems: [measured] }];
  expect(drafts()).toMatchObject([
    { ...rest, materials: [{ materialId: 'cement', quantity: 12 }], jobs },
    { replacesId: 'sent', jobs },
  ]);

  plans.forget('chat');
  expect(plans.consultationIds()).toEqual(['other']);
  expect(plans.state.getState().sent).toEqual([]);
});
