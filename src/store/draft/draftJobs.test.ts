import { limits, type Plan } from '#contract';

import { storedValue } from '../session/storedValue';
import { createUserStorage } from '../session/userStorage';
import { bookingInputOf, emptyDraft, withoutItems, type Draft } from './draft';
import { draftFormat } from './draftFormat';
import { withJobAdded, withJobChanged, withoutJob } from './draftJobs';
import { hasOwnParts, withoutPlan, withPlan } from './draftPlan';

const trade = (id: string) =>
  ({ id, name: id, nameEn: null, icon: 'wall', dayRateIdr: 150_000 }) as const;

const line = (materialId: string, quantity = 1) => ({
  materialId,
  quantity,
  name: materialId,
  nameEn: null,
  unit: 'sak',
  unitPriceIdr: 65_000,
});
const counter = { ...line('counter'), isCustom: true } as const;

function plan(id: string, tradeIds: string[], materials: Plan['materials'] = []): Plan {
  const job = { workerCount: 1, days: 2, alongside: false, waitDays: 0, laborIdr: 300_000 };
  const jobs = tradeIds.map((tradeId) => ({ ...job, tradeId, trade: trade(tradeId) }));
  return { id, title: `Title of ${id}`, jobs, materials } as unknown as Plan;
}

const keyOf = ({ jobs }: Draft, index: number) => jobs[index]!.key;
const tradesOf = ({ jobs }: Draft) => jobs.map((job) => job.trade?.id);

test('a draft holds 1 to 12 jobs', () => {
  let draft = emptyDraft();
  expect(withoutJob(draft, keyOf(draft, 0)).jobs).toHaveLength(1);
  for (let count = 0; count < 20; count++) draft = withJobAdded(draft, trade('mason'));
  expect(draft.jobs).toHaveLength(limits.jobs);
});

test('a job that began with a removed one keeps its place in the sequence', () => {
  let draft = withPlan(emptyDraft(), plan('p', ['mason', 'tiler', 'plumber']));
  draft = withJobChanged(draft, keyOf(draft, 1), { waitDays: 3 });
  draft = withJobChanged(draft, keyOf(draft, 2), { alongside: true });
  expect(withoutJob(draft, keyOf(draft, 1)).jobs[1]).toMatchObject({
    alongside: false,
    waitDays: 3,
  });
  expect(withoutJob(draft, keyOf(draft, 0)).jobs[0]).toMatchObject({ waitDays: 0 });
});

test('a withdrawn trade leaves its job waiting for another, and nothing can be sent', () => {
  const site = { startDate: '2027-01-14', addressId: 'home' };
  const draft = withPlan({ ...emptyDraft(), ...site }, plan('p', ['mason', 'tiler']));
  expect(bookingInputOf(draft)?.jobs).toHaveLength(2);
  expect(tradesOf(withoutItems(draft, ['tiler']))).toEqual(['mason', undefined]);
  expect(bookingInputOf(withoutItems(draft, ['tiler']))).toBeNull();
});

test("a draft stops being its plan once nothing of the consultant's is left in it", () => {
  const swap = (draft: Draft, id: string) =>
    withJobChanged(draft, keyOf(draft, 0), { trade: trade(id) });
  const planned = withPlan(emptyDraft(), plan('p', ['mason']));
  expect(swap(planned, 'mason').plan?.id).toBe('p');
  expect(swap(planned, 'painter')).toMatchObject({ plan: null, title: '' });
  for (const larger of [plan('p', ['mason', 'tiler']), plan('p', ['mason'], [counter])]) {
    expect(swap(withPlan(emptyDraft(), larger), 'painter').plan?.id).toBe('p');
  }
});

test('a revision replaces what its plan brought, and leaves what she added', () => {
  const planned = withPlan(emptyDraft(), plan('old', ['mason'], [line('cement'), counter]));
  const revision = plan('new', ['mason', 'tiler'], [line('tile', 9)]);
  expect(hasOwnParts(planned)).toBe(false);
  expect(withPlan(planned, revision).title).toBe('Title of new');

  const hers: Draft = {
    ...withJobAdded(planned, trade('painter')),
    title: 'Upstairs',
    materials: [...planned.materials, line('paint')],
  };
  const revised = withPlan(hers, revision);
  expect(hasOwnParts(hers)).toBe(true);
  expect(tradesOf(revised)).toEqual(['mason', 'tiler', 'painter']);
  expect(revised).toMatchObject({ id: hers.id, title: 'Upstairs', plan: { id: 'new' } });
  expect(revised.materials).toEqual([line('tile', 9), line('paint')]);
  expect(withoutPlan(hers).materials).toEqual([line('cement'), line('paint')]);
});

test('a revision names the additions of hers that no longer fit', () => {
  const lines = (count: number) => Array.from({ length: count }, (_, index) => line(`m${index}`));
  const planned = withPlan(emptyDraft(), plan('old', ['mason']));
  const hers = withJobAdded(withJobAdded(planned, trade('painter')), trade('roofer'));
  const revised = withPlan(
    { ...hers, materials: [line('paint'), line('brush')] },
    plan('new', Array<string>(limits.jobs - 1).fill('mason'), lines(limits.materialLines - 1)),
  );
  expect(tradesOf(revised).slice(-1)).toEqual(['painter']);
  expect(revised.materials.slice(-1)).toEqual([line('paint')]);
  expect(revised.leftOut).toEqual([
    { name: 'roofer', nameEn: null, reason: 'noRoom' },
    { name: 'brush', nameEn: null, reason: 'noRoom' },
  ]);
});

test.each([
  ['whole', {}, 2],
  ['damaged', { photoUrls: 7, workerCount: 'two' }, 1],
])("a %s 0.1.0 draft of a plan is still that plan's order", async (_, damage, workerCount) => {
  const kept = { id: 'draft', startDate: '2027-01-14', description: 'A wall', addressId: 'home' };
  const job = { trade: trade('mason'), workerCount: 2, days: 3 };
  const rest = { photoUrls: [], materials: [line('cement', 10)], premiumPackage: null };
  const state = { ...kept, ...job, ...rest, planId: 'old', ...damage };
  const storage = createUserStorage('sari', new AbortController().signal);
  await storage.setItem('draft', JSON.stringify({ version: 1, state }));

  const draft = await storedValue(storage, 'draft', emptyDraft(), draftFormat).read();
  expect(bookingInputOf(draft)).toMatchObject({
    ...kept,
    planId: 'old',
    jobs: [{ tradeId: 'mason', workerCount, days: 3 }],
    materials: [{ materialId: 'cement', quantity: 10 }],
  });
  expect(withPlan(draft, plan('new', ['tiler']))).toMatchObject({ jobs: [{}], materials: [] });
});
