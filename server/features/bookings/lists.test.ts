import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { limits, operatorTasks, type Booking, type InputOf } from '#contract';

import { hour } from '../../basics/time';
import type { ApiClient } from '../../testing';
import { openFirm, race, refundAccount, type Firm } from '../../testing/firm';
import { stored } from './rows';
import { taskRowsOf } from './tasks';

type Query = InputOf<'listBookings', 'query'>;

async function listAll(client: ApiClient, query: Query = {}): Promise<Booking[]> {
  const { items, nextCursor } = await client.call('listBookings', {
    query: { limit: 2, ...query },
  });
  return nextCursor
    ? [...items, ...(await listAll(client, { ...query, cursor: nextCursor }))]
    : items;
}

const idsOf = (bookings: { id: string }[]) => bookings.map(({ id }) => id);

describe('a list', () => {
  it('gives each of five bookings from one millisecond once, two a page', async () => {
    const { customer, operator } = await openFirm();
    const ids = [];
    for (const status of ['submitted', 'paid', 'submitted', 'confirmed', 'submitted'] as const) {
      ids.push((await customer.book(status)).id);
    }
    const newestFirst = ids.toSorted().reverse();
    for (const query of [{}, { view: 'active' }, { q: 'siti' }, { q: '1628000' }] as const) {
      expect(idsOf(await listAll(customer, query))).toEqual(newestFirst);
      expect(idsOf(await listAll(operator, query))).toEqual(newestFirst);
    }
  });

  it('is in the order of submitting, holds only her own, and filters by status', async () => {
    const { server, customer, operator, addCustomer } = await openFirm();
    const later = <Made>(make: () => Promise<Made>) => (server.clock.advance(hour), make());
    const oldDraft = await customer.draft();
    const cancelled = await later(() => customer.book('cancelled'));
    const theirs = await later(async () => (await addCustomer()).book('paid'));
    const submitted = await later(() => customer.submit(oldDraft));

    expect(idsOf(await listAll(customer))).toEqual(idsOf([submitted, cancelled]));
    expect(idsOf(await listAll(customer, { view: 'active' }))).toEqual([submitted.id]);
    expect(idsOf(await listAll(operator))).toEqual(idsOf([submitted, theirs, cancelled]));
    expect(idsOf(await listAll(operator, { view: 'active' }))).toEqual(idsOf([submitted, theirs]));
    expect(idsOf(await listAll(operator, { status: 'paid' }))).toEqual([theirs.id]);
    expect(idsOf(await listAll(operator, { status: 'paid', q: '1.628.000' }))).toEqual([theirs.id]);
    expect(await listAll(operator, { status: 'cancelled', view: 'active' })).toEqual([]);
  });
});

describe('search', () => {
  it('finds a booking by its code, name, phone or amount, as people type them', async () => {
    const { customer, operator, addCustomer } = await openFirm();
    await (
      await addCustomer({ name: 'Budi Santoso', phone: '+628579999999' })
    ).book('submitted', { days: 1 });
    const wanted = await addCustomer({ name: "Siti Nur'aini Désa", phone: '+6281234567890' });
    const { id, code } = await wanted.book('submitted');
    const misread = code
      .replaceAll('5', 'S')
      .replaceAll('2', 'Z')
      .replaceAll('8', 'B')
      .replaceAll('6', 'G');

    const finding = [
      ...[code, misread, `#${code.toLowerCase()}`, `${code.slice(0, 3)}- ${code.slice(3)}`],
      ...[`Pesanan ${code}`, `TRF/${code}/BCA`, code.slice(0, 4), code.slice(1, 5), code.slice(2)],
      ...['SITI', 'nuraini', 'Nur’aini', 'desa  siti', 'sit nur'],
      ...['0812-3456-7890', '+62 812 3456 7890', '6281234567890', '0812', '3456', '7890'],
      ...['1.628.000', 'Rp1,628,000', 'Rp 1.628.000,-', '1628000'],
    ];
    for (const q of finding) expect(idsOf(await listAll(operator, { q })), q).toEqual([id]);
    for (const q of [
      'siti santoso',
      '%',
      '_',
      '0812-3456-7891',
      '0345',
      '1.628.001',
      '9'.repeat(30),
    ]) {
      expect(await listAll(operator, { q }), q).toEqual([]);
    }
    expect(await listAll(customer, { q: 'siti' })).toEqual([]);
  });

  it('finds a top-up by its amount, while it is asked for and once it has arrived', async () => {
    const { customer, operator } = await openFirm();
    await customer.book('confirmed');
    const booking = await customer.book('confirmed');
    await operator.review(await customer.sendProof(booking), {
      status: 'verified',
      receivedIdr: 1_500_000,
    });
    expect(idsOf(await listAll(operator, { q: '128.000' }))).toEqual([booking.id]);
    await operator.review(await customer.sendProof(booking), { status: 'verified' });
    for (const q of ['128.000', 'Rp1.500.000'])
      expect(idsOf(await listAll(operator, { q }))).toEqual([booking.id]);
  });

  it('follows a change of name', async () => {
    const { customer, operator } = await openFirm();
    await customer.book('submitted');
    await customer.call('updateMe', { body: { name: 'Sitti Aminah' } });
    expect(await listAll(operator, { q: 'rahayu' })).toEqual([]);
    expect(await listAll(operator, { q: 'aminah' })).toMatchObject([
      { customerName: 'Sitti Aminah' },
    ]);
  });

  it('shows the new name on an order that is submitted at the same moment', async () => {
    const { operator, addCustomer } = await openFirm();
    await race(async () => {
      const customer = await addCustomer();
      await customer.book('submitted');
      const draft = await customer.draft();
      await Promise.all([
        customer.submit(draft),
        customer.call('updateMe', { body: { name: 'Aminah' } }),
      ]);
    });
    expect(await listAll(operator, { q: 'aminah', limit: 200 })).toHaveLength(40);
  });

  it('pages through namesakes who order in turn, in the order of the board', async () => {
    const { server, operator, addCustomer } = await openFirm();
    const namesakes = [];
    for (let made = 0; made < 7; made++) namesakes.push(await addCustomer({ name: 'Agus Agus' }));
    for (const [turn, who] of [0, 1, 2, 3, 4, 5, 6, 0, 0, 3, 1, 1, 6].entries()) {
      // Some share a millisecond.
      if (turn % 3 > 0) server.clock.advance(1);
      await namesakes[who]!.book('submitted');
    }
    await namesakes[0]!.call('updateMe', { body: { name: 'Agus Baru' } });

    const board = await listAll(operator);
    expect(board).toHaveLength(13);
    for (const limit of [1, 2, 3]) {
      expect(await listAll(operator, { q: 'agus', limit })).toEqual(board);
    }
    expect(await listAll(namesakes[2]!, { q: 'agus', limit: 1 })).toHaveLength(1);
  });

  it('misses nobody when a name is very common', async () => {
    const { operator, addCustomer } = await openFirm();
    await (await addCustomer({ name: 'Budi Bagus' })).book('submitted');
    for (let made = 0; made < 105; made++)
      await (await addCustomer({ name: 'Agus Salim' })).book('submitted');
    expect(await listAll(operator, { q: 'agus', limit: 40 })).toHaveLength(105);
    expect(await listAll(operator, { q: 'agus', task: 'toConfirm', limit: 40 })).toHaveLength(105);
  });
});

describe('the work queue', () => {
  async function bookOneOfEach({ operator, addCustomer }: Firm) {
    const withReports = await operator.call('createPackage', {
      body: { name: 'Plus', description: 'Laporan harian', priceIdr: 0, dailyReports: true },
    });
    for (const city of ['Jakarta', 'Makassar']) {
      const customer = await addCustomer({ city });
      const running = await customer.book('in_progress', {
        premiumPackageId: withReports.id,
        startDate: city === 'Jakarta' ? '2027-03-02' : '2027-03-03',
      });
      const soon = { startDate: '2027-03-05' };
      for (const status of ['submitted', 'confirmed', 'paid', 'cancelled'] as const)
        await customer.book(status, soon);
      await customer.sendProof(await customer.book('confirmed', soon));
      for (const hasAccount of [false, true]) {
        const paid = await customer.book('paid', soon);
        await operator.act(paid, { action: 'cancel', reason: 'Banjir' });
        if (hasAccount) await customer.act(paid, { action: 'setRefundAccount', ...refundAccount });
      }
      await customer.act(await customer.book('paid', soon), {
        action: 'proposeChange',
        id: randomUUID(),
        reason: 'Pergi ke luar kota',
        startDate: '2027-03-20',
      });
      const problem = { id: randomUUID(), text: 'Bocor' };
      await customer.call('reportProblem', { params: { id: running.id }, body: problem });
      const { payments } = running;
      await operator.review(payments[0]!, { status: 'verified', receivedIdr: 1 });
      if (city === 'Makassar') await operator.act(running, { action: 'finishJob' });
    }
  }

  it("agrees with each booking's own task, on both sides of every midnight", async () => {
    const firm = await openFirm();
    await bookOneOfEach(firm);
    const { operator } = firm;
    const seen = new Set<string>();

    for (const date of ['04', '05', '06', '07']) {
      for (const time of ['15:59:59.999', '16:00:00', '16:59:59.999', '17:00:00']) {
        await firm.travelTo(`2027-03-${date}T${time}Z`);
        const all = await listAll(operator, { limit: 200 });
        const counts = await operator.call('countBookings', {});
        const expectListed = async (query: Query, expected: Booking[]) =>
          expect(idsOf(await listAll(operator, { ...query, limit: 3 })).sort()).toEqual(
            idsOf(expected).sort(),
          );

        await expectListed(
          { view: 'needsAction' },
          all.filter(({ task }) => task),
        );
        expect(counts.needsAction).toBe(all.filter(({ task }) => task).length);
        const awaitingAccount = all.filter(({ nextStep }) => nextStep === 'giveRefundAccount');
        await expectListed({ view: 'awaitingAccount' }, awaitingAccount);
        expect(counts.awaitingAccount).toBe(2);
        for (const task of operatorTasks) {
          const expected = all.filter(({ tasks }) => tasks.some(({ kind }) => kind === task));
          await expectListed({ task }, expected);
          await expectListed({ task, q: '1628000' }, expected);
          expect(counts.tasks[task]).toBe(expected.length);
          if (expected.length > 0) seen.add(task);
        }
      }
    }
    expect(seen).toEqual(new Set(operatorTasks));
  });

  it('puts first what has waited longest', async () => {
    const { server, customer, operator, hire } = await openFirm();
    const awaitingProof = await customer.book('confirmed');
    server.clock.advance(hour);
    const submitted = await customer.book('submitted');
    server.clock.advance(hour);
    await customer.sendProof(awaitingProof);
    server.clock.advance(hour);
    await operator.act(submitted, { action: 'assignWorkers', workerIds: [(await hire()).id] });
    expect(idsOf(await listAll(operator, { view: 'needsAction' }))).toEqual(
      idsOf([submitted, awaitingProof]),
    );
  });

  it('counts each status, up to a cap', async () => {
    const { server, customer, operator } = await openFirm();
    await customer.draft();
    await customer.book('paid');
    const { id } = await customer.book('submitted');
    const { db } = server.services;
    const row = await db
      .selectFrom('bookings')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    for (let batch = 0; batch < 2; batch++) {
      const copies = Array.from({ length: limits.countedBookings / 2 }, () => randomUUID());
      await db
        .insertInto('bookings')
        .values(copies.map((copy) => stored({ ...row, id: copy, code: copy })))
        .execute();
      await db
        .insertInto('tasks')
        .values(copies.flatMap((copy) => taskRowsOf({ ...row, id: copy }, 0)))
        .execute();
    }

    expect(await operator.call('countBookings', {})).toMatchObject({
      statuses: {
        submitted: 1_000,
        confirmed: 0,
        paid: 1,
        in_progress: 0,
        completed: 0,
        cancelled: 0,
      },
      tasks: { toConfirm: 1_000, startsToday: 0 },
    });
    const csv = await operator.call('exportBookings', {
      query: { from: '2027-03-01', to: '2027-03-01' },
    });
    expect(new Set(csv.match(/^Booking,.*$/gm)).size).toBe(1_002);
  });
});
