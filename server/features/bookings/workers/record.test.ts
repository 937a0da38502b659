import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import type { InputOf } from '#contract';

import { openFirm, twoTrades, type Firm } from '../../../testing/firm';
import { auditWorkers } from '../../../testing/workerBooks';

type Ref = { id: string };

const morningOf = (day: number) => `2027-03-${day}T03:00:00Z`;
const idsOf = (records: Ref[]) => records.map(({ id }) => id);
const pageOf = ({ operator }: Firm, { id }: Ref) => operator.call('getWorker', { params: { id } });

/** A day's work for each of them in turn, as the jobs of one order that is left for her to complete. */
async function workedBy(firm: Firm, customer: Firm['customer'], crew: Ref[], firstDay: number) {
  const { operator, trade, travelTo } = firm;
  const order = await customer.book('submitted', {
    ...{ tradeId: undefined, workerCount: undefined, days: undefined },
    jobs: crew.map(() => ({ tradeId: trade.id, workerCount: 1, days: 1 })),
    startDate: `2027-03-${firstDay}`,
  });
  const crews = order.jobs.map(({ id }, index) => ({ jobId: id, workerIds: [crew[index]!.id] }));
  await operator.act(order, { action: 'confirm', crews });
  await operator.review(await customer.sendProof(order), { status: 'verified' });
  for (const { id: jobId, startDate } of order.jobs) {
    await travelTo(`${startDate}T03:00:00Z`);
    await operator.act(order, { action: 'start', jobId });
    await operator.act(order, { action: 'finishJob', jobId });
  }
  return order;
}

it('gives an order’s rating and problems to those who worked on it, once', async () => {
  const firm = await openFirm();
  const { server, operator, customer, hire, travelTo, addCustomer } = firm;
  const { masons, painter, bookPaid } = await twoTrades(firm);
  const [agus, budi, dedi] = [masons[0]!, masons[1]!, await hire({ name: 'Dedi' })];
  const { booking, masonry } = await bookPaid();
  expect(await pageOf(firm, painter)).toMatchObject({
    trade: { nameEn: 'Painter' },
    rating: null,
    comingJobs: [{ order: { id: booking.id }, startDate: '2027-03-15', endDate: '2027-03-16' }],
  });

  // Budi works one day and is replaced. The painter's turn never comes.
  await travelTo(morningOf(10));
  await operator.act(booking, { action: 'start', jobId: masonry });
  await travelTo(morningOf(11));
  const workerIds = idsOf([agus, dedi]);
  await operator.act(booking, { action: 'assignWorkers', jobId: masonry, workerIds });
  expect((await pageOf(firm, budi)).comingJobs).toEqual([]);
  expect((await pageOf(firm, dedi)).comingJobs).toMatchObject([{ startDate: '2027-03-11' }]);
  const problem = { id: randomUUID(), text: 'Plester miring' };
  await customer.call('reportProblem', { params: { id: booking.id }, body: problem });
  await customer.act(booking, { action: 'complete', rating: 4, comment: 'Lumayan' });

  const rina = await addCustomer({ name: 'Rina' });
  const twoJobs = await workedBy(firm, rina, [agus, agus], 15);
  await rina.act(twoJobs, { action: 'complete' });
  await rina.act(twoJobs, { action: 'rate', rating: 1, comment: 'Kotor sekali' });

  const ratings = () =>
    Promise.all([agus, budi, dedi, painter].map(async (one) => (await pageOf(firm, one)).rating));
  const four = { average: 4, count: 1 };
  expect(await ratings()).toEqual([{ average: 2.5, count: 2 }, four, four, null]);
  expect(await pageOf(firm, agus)).toMatchObject({
    comingJobs: [],
    ratings: [
      { rating: 1, comment: 'Kotor sekali', order: { customerName: 'Rina' } },
      { rating: 4, comment: 'Lumayan' },
    ],
    problems: [{ text: 'Kotor sekali' }, { ...problem, status: 'open' }],
  });
  expect(await pageOf(firm, painter)).toMatchObject({ ratings: [], problems: [] });

  const hisOnlyDay = { jobId: masonry, workerId: budi.id, day: '2027-03-10' };
  await operator.act(booking, { action: 'markAbsent', ...hisOnlyDay });
  expect(await pageOf(firm, budi)).toMatchObject({ rating: null, ratings: [], problems: [] });
  await operator.act(booking, { action: 'markPresent', ...hisOnlyDay });
  expect((await pageOf(firm, budi)).rating).toEqual(four);

  await rina.call('deleteMe', {});
  const afterwards = await pageOf(firm, agus);
  expect(JSON.stringify(afterwards)).not.toMatch(/Rina|Kotor/);
  expect(afterwards.rating).toEqual({ average: 2.5, count: 2 });
  expect(await auditWorkers(server.services.db)).toEqual([]);
  const nobody = { params: { id: randomUUID() } };
  expect(await operator.refusal('getWorker', nobody)).toMatchObject({ code: 'NOT_FOUND' });
});

it('adds up the ratings that several customers give the same workers at once', async () => {
  const firm = await openFirm();
  const pair = [await firm.hire(), await firm.hire()];
  const orders = [];
  for (const firstDay of [10, 12, 15, 17]) {
    const customer = await firm.addCustomer();
    orders.push({ customer, order: await workedBy(firm, customer, pair.reverse(), firstDay) });
  }
  await Promise.all(
    orders.map(({ customer, order }, index) =>
      customer.act(order, { action: 'complete', rating: index < 1 ? 3 : 5 }),
    ),
  );
  for (const worker of pair) {
    expect((await pageOf(firm, worker)).rating).toEqual({ average: 4.5, count: 4 });
  }
});

it('puts those whom she asked for first in the picker, and suggests them while they are free', async () => {
  const firm = await openFirm();
  const { operator, customer, hire } = firm;
  const agus = await hire({ name: 'Agus' });
  const zainal = await hire({ name: 'Zainal', city: 'Makassar' });
  await customer.act(await workedBy(firm, customer, [zainal], 10), {
    action: 'complete',
    rating: 5,
  });
  const again = { workerCount: 1, startDate: '2027-03-22', requestedWorkerIds: [zainal.id] };
  const params = { id: (await customer.book('submitted', again)).id };
  const options = async () => (await operator.call('listCrewOptions', { params })).items;
  const suggested = async () =>
    idsOf((await operator.call('suggestCrews', { params })).crews[0]!.workers);

  expect(await options()).toMatchObject([
    { name: 'Zainal', isAskedFor: true, rating: { average: 5, count: 1 } },
    { name: 'Agus', isAskedFor: false, rating: null },
  ]);
  expect(await suggested()).toEqual([zainal.id]);

  const other = await customer.book('submitted', { startDate: '2027-03-22' });
  await operator.act(other, { action: 'confirm', workerIds: [zainal.id] });
  expect(await options()).toMatchObject([{ name: 'Zainal', busyWith: [{ id: other.id }] }, {}]);
  expect(await suggested()).toEqual([agus.id]);
});

it('finds a worker’s orders on the board by his name, also those that he worked on and left', async () => {
  const firm = await openFirm();
  const { server, operator, customer, hire, travelTo, addCustomer } = firm;
  const [slamet, other] = [await hire({ name: 'Slamet Riyadi' }), await hire({ name: 'Dedi' })];
  const staff = (order: Ref, { id }: Ref) =>
    operator.act(order, { action: 'assignWorkers', workerIds: [id] });
  const book = (by: typeof customer, ...args: Parameters<typeof customer.book>) => {
    server.clock.advance(1_000);
    return by.book(...args);
  };

  const left = await book(customer, 'paid');
  await staff(left, slamet);
  const neverCame = await book(customer, 'submitted', { startDate: '2027-03-22' });
  await staff(neverCame, slamet);
  await staff(neverCame, other);
  const namesake = await book(await addCustomer({ name: 'Bu Slamet' }), 'submitted');
  const coming = await book(customer, 'submitted', { startDate: '2027-03-29' });
  await staff(coming, slamet);
  await travelTo(morningOf(10));
  await operator.act(left, { action: 'start' });
  await travelTo(morningOf(11));
  await staff(left, other);

  async function found(query: InputOf<'listBookings', 'query'>): Promise<string[]> {
    const page = await operator.call('listBookings', { query: { ...query, limit: 1 } });
    const rest = page.nextCursor ? await found({ ...query, cursor: page.nextCursor }) : [];
    return [...idsOf(page.items), ...rest];
  }
  expect(await found({ q: 'slam' })).toEqual(idsOf([coming, namesake, left]));
  expect(await found({ q: 'RIYADI sla' })).toEqual(idsOf([coming, left]));
  expect(await found({ q: 'riyadi', status: 'in_progress' })).toEqual([left.id]);
  expect(await found({ q: 'riyadi', task: 'toConfirm' })).toEqual([coming.id]);
  for (const q of ['iyadi', 'Jakarta', 'sl%'])
    expect(await found({ q, status: 'in_progress' })).toEqual([]);
  expect((await customer.call('listBookings', { query: { q: 'riyadi' } })).items).toEqual([]);

  // More of his orders than a page holds lie before the cancelled ones.
  for (const startDate of ['2027-04-05', '2027-04-12', '2027-04-19'])
    await staff(await book(await addCustomer(), 'submitted', { startDate }), slamet);
  for (const order of [neverCame, left])
    await operator.act(order, { action: 'cancel', reason: 'She moved house' });
  expect(await found({ q: 'riyadi', status: 'cancelled' })).toEqual([left.id]);
  expect(await found({ q: 'riyadi', status: 'completed' })).toEqual([]);

  const block = { params: { id: customer.user.id }, body: { isBlocked: true } };
  await operator.call('blockCustomer', block);
  expect(await found({ q: 'riyadi', status: 'cancelled' })).toEqual(idsOf([coming, left]));
  expect(await auditWorkers(server.services.db)).toEqual([]);
});
