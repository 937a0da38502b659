import type { BookingDetail } from '#contract';

import { bookingInputOf, priceOf, requestedWorkerIdsOf } from './draft';
import { canOrderAgain, draftRepeating, type Offered } from './orderAgain';
import { isWorthKeeping } from './readyDraft';

const named = (id: string) => ({ id, name: id, nameEn: null });
const trade = (id: string, dayRateIdr: number) => ({ ...named(id), icon: 'wall', dayRateIdr });
const job = (id: string) => ({ tradeId: id, trade: trade(id, 100_000), workerCount: 1, days: 2 });
const line = (materialId: string, quantity: number, more = {}) => ({
  materialId,
  name: materialId,
  nameEn: null,
  unit: 'sak',
  unitPriceIdr: 1_000,
  quantity,
  ...more,
});

const order = {
  title: 'Kamar mandi',
  description: 'Lewat samping',
  addressId: 'home',
  jobs: [job('mason'), job('tiler')],
  materials: [
    line('cement', 0.1),
    line('sand', 3),
    line('grout', 1),
    line('counter', 1, { isCustom: true }),
    line('cement', 0.2, { changeId: 'later' }),
  ],
  premiumPackageId: 'care',
  premiumPackage: { name: 'care', nameEn: null, description: '', descriptionEn: null },
  premiumIdr: 250_000,
  workers: [
    { id: 'budi', name: 'Budi', tradeId: 'mason', phone: '+628110000009', active: true },
    { id: 'dedi', name: 'Dedi', tradeId: 'mason', phone: null, active: false },
    { id: 'asep', name: 'Asep', tradeId: 'tiler', phone: null, active: true },
  ],
} as unknown as BookingDetail;

const offered = {
  trades: [trade('mason', 150_000)],
  materials: [
    { ...named('cement'), unit: 'sak', priceIdr: 70_000 },
    { ...named('sand'), unit: 'kg', priceIdr: 1_000 },
  ],
  packages: [],
  addresses: [{ id: 'home' }],
} as unknown as Offered;

test('a repeated order is at today’s prices, and names all that it cannot take along', () => {
  const draft = draftRepeating(order, offered);
  expect(draft).toMatchObject({ title: 'Kamar mandi', addressId: 'home', premiumPackage: null });
  expect(draft.materials).toEqual([
    line('cement', 0.3, { unitPriceIdr: 70_000 }),
    line('sand', 3, { unit: 'kg' }),
  ]);
  expect(priceOf(draft)).toMatchObject({ laborIdr: 300_000, materialsIdr: 24_000 });
  expect(draft.priceChanges).toMatchObject([{ id: 'sand', hasNewTerms: true }]);
  expect(draft.leftOut.map(({ name, reason }) => `${name} ${reason}`)).toEqual([
    'tiler withdrawn',
    'grout withdrawn',
    'care withdrawn',
    'counter custom',
  ]);
  expect(bookingInputOf({ ...draft, startDate: '2027-01-14' })).toBeNull();
});

test('an address that she has removed is named, since her usual one takes its place', () => {
  const moved = { ...order, addressId: 'old', address: { line: 'Jl. Lama 1' } } as BookingDetail;
  expect(draftRepeating(moved, offered).leftOut).toContainEqual({
    name: 'Jl. Lama 1',
    nameEn: null,
    reason: 'address',
  });
});

test('only active workers whose trade is still in the order are asked for, and only if she says so', () => {
  const draft = draftRepeating(order, offered);
  expect(requestedWorkerIdsOf(draft)).toEqual([]);
  const earlierCrew = { ...draft.earlierCrew!, isAskedFor: true };
  expect(requestedWorkerIdsOf({ ...draft, earlierCrew })).toEqual(['budi']);
});

test('it is worth a question only once she has changed it', () => {
  const draft = draftRepeating(order, offered);
  expect(isWorthKeeping({ ...draft, startDate: '2027-01-14' })).toBe(false);
  expect(isWorthKeeping({ ...draft, materials: [] })).toBe(true);
});

test('only an order that is over, and was not a free revisit, can be repeated', () => {
  expect(canOrderAgain({ status: 'cancelled', revisitOf: null })).toBe(true);
  expect(canOrderAgain({ status: 'in_progress', revisitOf: null })).toBe(false);
  expect(canOrderAgain({ status: 'completed', revisitOf: { id: 'a', code: 'A' } })).toBe(false);
});
