import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  linesToBuy,
  type BookingCommand,
  type BookingDetail,
  type Delivery,
  type WantedLine,
} from '#contract';

import { openFirm, race } from '../../../testing/firm';

type Ref = { id: string };

const tick = ({ id, lines }: Delivery): BookingCommand => ({
  action: 'markDelivered',
  deliveryId: id,
  lines: lines.map(({ materialId, quantity }) => ({ materialId, quantity })),
});
const undo = ({ id }: Delivery): BookingCommand => ({ action: 'undoDelivered', deliveryId: id });
const dating = ({ id }: Delivery, date: string | null): BookingCommand => ({
  action: 'setDeliveryDate',
  deliveryId: id,
  date,
});

const inWords = ({ state, date, lines }: Delivery) =>
  `${state} ${date.slice(5)} ${lines.map(({ quantity }) => quantity).join('+')}`;
const shown = ({ deliveries }: BookingDetail) => deliveries.map(inWords);

/** Its orders start on 10 March, with 10 sacks of cement. */
async function openOn(day: string) {
  const firm = await openFirm();
  const { operator, customer, cement } = firm;
  await firm.travelTo(`${day}T03:00:00Z`);
  async function change(order: Ref, materials: WantedLine[], she = customer) {
    const id = randomUUID();
    await operator.act(order, { action: 'proposeChange', id, reason: 'Ukur ulang', materials });
    await she.act(order, { action: 'acceptChange', changeId: id });
    return operator.read(order);
  }
  const list = async () => (await operator.call('listDeliveries')).deliveries;
  return {
    ...firm,
    change,
    list,
    listed: async () => (await list()).map(inWords),
    changeCement: (order: Ref, quantity: number) =>
      change(order, quantity > 0 ? [{ materialId: cement.id, quantity }] : []),
  };
}

it('follows the start until a date is set, and tells her of the date, the tick and its undoing', async () => {
  const { operator, customer, listed, travelTo } = await openOn('2027-03-05');
  const order = await customer.book('paid');
  const first = order.deliveries[0]!;
  const move = (startDate: string) => operator.act(order, { action: 'reschedule', startDate });
  expect(await listed()).toEqual(['due 03-10 10']);

  expect(shown(await move('2027-03-12'))).toEqual(['due 03-12 10']);
  expect(await listed()).toEqual([]);
  expect(await operator.tries(order, dating(first, '2027-03-04'))).toBe('INVALID_INPUT');
  await operator.act(order, dating(first, '2027-03-08'));
  await operator.act(order, dating(first, '2027-03-08'));
  await move('2027-03-11');
  expect(await listed()).toEqual(['due 03-08 10']);
  await operator.act(order, dating(first, null));
  expect(await listed()).toEqual(['due 03-11 10']);

  await travelTo('2027-03-11T17:00:00Z');
  expect(await listed()).toEqual(['overdue 03-11 10']);
  await operator.act(order, tick(first));
  expect(await operator.tries(order, dating(first, '2027-03-20'))).toBe('DELIVERY_CHANGED');
  expect((await customer.read(order)).deliveries).toMatchObject([
    { state: 'delivered', deliveredOn: '2027-03-12', allowedActions: [] },
  ]);
  expect(await listed()).toEqual(['delivered 03-11 10']);
  await operator.act(order, undo(first));
  await operator.act(order, undo(first));
  expect(await listed()).toEqual(['overdue 03-11 10']);
  await operator.act(order, tick(first));
  await travelTo('2027-03-12T17:00:00Z');
  expect(await listed()).toEqual([]);

  const told = (await customer.notices(order)).map(({ body }) => body.replace(order.code, 'X'));
  expect(told.filter((body) => body.includes('deliver')).sort()).toEqual([
    'Materials for order X have been delivered to your address.',
    'Materials for order X have been delivered to your address.',
    'Materials for order X will be delivered on 11 March 2027.',
    'Materials for order X will be delivered on 8 March 2027.',
    'Sorry, we marked materials for order X as delivered by mistake.',
  ]);
});

it('makes a further delivery of what a change adds, and keeps what came when one takes it off', async () => {
  const { operator, customer, changeCement, listed } = await openOn('2027-03-05');
  const order = await customer.book('in_progress');
  const asFirstSeen = tick(order.deliveries[0]!);

  const lowered = await changeCement(order, 8);
  expect(shown(lowered)).toEqual(['due 03-10 8']);
  expect(await operator.tries(order, asFirstSeen)).toBe('DELIVERY_CHANGED');
  await operator.act(order, tick(lowered.deliveries[0]!));

  const raised = await changeCement(order, 10.5);
  expect(await listed()).toEqual(['delivered 03-10 8', 'due 03-11 2.5']);

  const cut = await changeCement(order, 7.9);
  expect(shown(cut)).toEqual(['delivered 03-10 8']);
  expect(cut.deliveries[0]!.lines).toMatchObject([{ surplus: 0.1 }]);
  expect(await operator.tries(order, tick(raised.deliveries[1]!))).toBe('DELIVERY_CHANGED');

  const emptied = await changeCement(order, 0);
  expect(emptied.deliveries[0]!.lines).toMatchObject([{ quantity: 8, surplus: 8 }]);
  expect(shown(await operator.act(order, undo(emptied.deliveries[0]!)))).toEqual([]);
  expect(await listed()).toEqual([]);
});

it('lists only orders that are paid and not over', async () => {
  const { operator, customer, changeCement, listed } = await openOn('2027-03-05');
  expect(shown(await customer.book('submitted'))).toEqual([]);
  expect(shown(await customer.book('paid', { materials: [] }))).toEqual([]);
  expect(shown(await customer.book('confirmed'))).toEqual(['awaitingPayment 03-10 10']);

  const corrected = await customer.book('paid');
  const first = corrected.deliveries[0]!;
  await operator.act(corrected, dating(first, '2027-03-09'));
  const found = (receivedIdr: number) =>
    operator.review(corrected.payments[0]!, { status: 'verified', receivedIdr, note: 'Mutasi' });
  await found(1_000);
  expect(shown(await customer.read(corrected))).toEqual(['awaitingPayment 03-09 10']);
  expect(await operator.tries(corrected, tick(first))).toBe('INVALID_STATE');
  expect(await listed()).toEqual([]);
  await found(corrected.totalIdr);
  expect(await listed()).toEqual(['due 03-09 10']);

  await operator.act(corrected, tick(first));
  await changeCement(corrected, 12);
  const cancelled = await operator.act(corrected, { action: 'cancel', reason: 'Batal' });
  expect(cancelled.deliveries).toMatchObject([{ state: 'delivered', allowedActions: [] }]);
  expect(shown(await customer.book('completed'))).toEqual([]);
  expect(await listed()).toEqual([]);
});

it('lets the firm keep what it delivered, and no more, when it cancels before the start', async () => {
  const { operator, customer, changeCement } = await openOn('2027-03-05');
  const order = await customer.book('paid');
  const keeping = (keptIdr: number) => ({ action: 'cancel', reason: 'Batal', keptIdr }) as const;
  expect(await operator.tries(order, keeping(1))).toBe('REFUND_NOT_ADJUSTABLE');

  await operator.act(order, tick(order.deliveries[0]!));
  const tenSacksIdr = order.materialsIdr;
  expect((await changeCement(order, 12)).keepableIdr).toBe(tenSacksIdr);
  // The two sacks that she gave back have been credited already.
  const eightSacksIdr = tenSacksIdr * 0.8;
  expect((await changeCement(order, 8)).keepableIdr).toBe(eightSacksIdr);

  expect(await operator.tries(order, keeping(eightSacksIdr + 1))).toBe('INVALID_INPUT');
  const { money, keepableIdr } = await operator.act(order, keeping(eightSacksIdr));
  expect([money.refundDueIdr, keepableIdr]).toEqual([order.totalIdr - eightSacksIdr, 0]);
});

it("sums exactly, takes staff's lines by name and unit, and counts days in the job's city", async () => {
  const { customer, cement, change, list, addCustomer, travelTo } = await openOn('2027-03-05');
  const own = (name: string, unit: string) => ({ name, unit, quantity: 1.1, unitPriceIdr: 5_000 });
  await change(await customer.book('paid'), [
    { materialId: cement.id, quantity: 0.1 },
    own('Lem Kayu', 'kg'),
  ]);
  const inMakassar = await addCustomer({ city: 'Makassar' });
  await change(
    await inMakassar.book('paid'),
    [{ materialId: cement.id, quantity: 0.2 }, own('lem  kayu', 'Kg'), own('Lem kayu', 'botol')],
    inMakassar,
  );

  await travelTo('2027-03-09T16:30:00Z');
  const deliveries = await list();
  const sums = linesToBuy(deliveries).map(({ quantity, unit }) => `${quantity} ${unit}`);
  expect(sums.map((sum) => sum.toLowerCase()).sort()).toEqual(['0.3 sak', '1.1 botol', '2.2 kg']);
  expect(new Set(deliveries.map((it) => `${it.order.address?.city} ${it.daysAhead}`))).toEqual(
    new Set(['Jakarta 1', 'Makassar 0']),
  );
});

it('records one tick when twenty operators send it', async () => {
  const { customer, addOperators } = await openOn('2027-03-05');
  const order = await customer.book('paid');
  const operators = await addOperators();
  const outcomes = await race((index) =>
    operators[index]!.tries(order, tick(order.deliveries[0]!)),
  );

  expect(new Set(outcomes)).toEqual(new Set(['ok']));
  const added = (await customer.read(order)).timeline.slice(order.timeline.length);
  expect(added).toMatchObject([{ action: 'markDelivered' }]);
});
