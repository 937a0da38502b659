import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import type { BookingDetail, TimeOffInput } from '#contract';

import { auditBooks } from '../../../testing/books';
import { openFirm, outcomeOf, race, twoTrades, type Firm } from '../../../testing/firm';
import { daysHeld, march } from '../../../testing/rota';

type Ref = { id: string };

const spell = (from: number, to: number) => ({ from: march(from), to: march(to) });
const ids = (...workers: Ref[]) => workers.map(({ id }) => id);

function markOff({ operator }: Firm, { id }: Ref, body: TimeOffInput): Promise<string> {
  return operator.attempt('addTimeOff', { params: { id }, body }).then(outcomeOf);
}

function covering({ id, jobs }: BookingDetail, standIn?: Ref): TimeOffInput['jobs'] {
  return [{ bookingId: id, jobId: jobs[0]!.id, standInId: standIn?.id }];
}

/** Agus, alone on a job from Monday 8 to Friday 12 March. It is Tuesday morning. */
async function underWay() {
  const firm = await openFirm();
  const order = await firm.customer.book('in_progress', {
    startDate: march(8),
    workerCount: 1,
    days: 5,
  });
  await firm.travelTo('2027-03-09T01:00:00Z');
  return { firm, order, agus: order.workers[0]!, budi: await firm.hire({ name: 'Budi' }) };
}

describe('time off', () => {
  it('is listed as spells, can be repeated and taken back in part, and refuses bad dates', async () => {
    const firm = await openFirm();
    const { operator } = firm;
    const params = { id: (await firm.hire()).id };
    for (const body of [spell(10, 12), spell(10, 12), spell(13, 14), spell(20, 20)]) {
      await operator.call('addTimeOff', { params, body });
    }
    await operator.call('removeTimeOff', { params, query: spell(14, 15) });
    expect(await operator.call('listTimeOff', { params })).toEqual({
      timeOff: [spell(10, 13), spell(20, 20)],
    });

    expect(await markOff(firm, params, spell(12, 10))).toBe('INVALID_INPUT');
    expect(await markOff(firm, params, { from: march(1), to: '2028-03-01' })).toBe('INVALID_INPUT');
    expect(await markOff(firm, { id: randomUUID() }, spell(1, 1))).toBe('NOT_FOUND');
  });

  it('keeps him from those days by every route', async () => {
    const firm = await openFirm();
    const { operator, customer, hire } = firm;
    const [worker, other] = [await hire({ name: 'Agus' }), await hire({ name: 'Budi' })];
    const workerIds = ids(worker);
    await markOff(firm, worker, spell(12, 12));

    const order = await customer.book('submitted');
    const params = { id: order.id };
    const { items } = await operator.call('listCrewOptions', { params, query: {} });
    expect(items.map(({ name, daysOff }) => [name, daysOff])).toEqual([
      ['Budi', []],
      ['Agus', [march(12)]],
    ]);
    const { crews } = await operator.call('suggestCrews', { params });
    expect(ids(...crews[0]!.workers)).toEqual(ids(other));

    const earlier = await customer.book('submitted', { startDate: march(9) });
    await operator.act(earlier, { action: 'confirm', workerIds });
    await operator.review(await customer.sendProof(earlier), { status: 'verified' });
    const changeId = randomUUID();
    await operator.act(earlier, {
      action: 'proposeChange',
      id: changeId,
      reason: 'Sehari lagi',
      jobs: [{ id: earlier.jobs[0]!.id, tradeId: firm.trade.id, workerCount: 2, days: 4 }],
    });
    const outcomes = [
      await operator.tries(order, { action: 'assignWorkers', workerIds }),
      await customer.tries(earlier, { action: 'acceptChange', changeId }),
      await operator.tries(earlier, { action: 'reschedule', startDate: march(11) }),
      await operator.tries(earlier, { action: 'extendJob', id: randomUUID(), days: 1 }),
      await operator.tries(await customer.book('submitted', { startDate: march(12) }), {
        action: 'confirm',
        workerIds,
      }),
    ];
    await firm.travelTo('2027-03-10T01:00:00Z');
    outcomes.push(await operator.tries(earlier, { action: 'start' }));
    expect(outcomes).toEqual(Array(6).fill('WORKER_UNAVAILABLE'));
  });

  it('in the middle of a job leaves him his other days, and gives the stand-in just those', async () => {
    const { firm, order, agus, budi } = await underWay();
    const { operator, customer } = firm;
    const busy = await customer.book('confirmed', { startDate: march(11), days: 1 });
    await markOff(firm, await firm.hire(), spell(10, 10));
    const params = { id: agus.id };

    const { jobs } = await operator.call('previewTimeOff', { params, query: spell(10, 11) });
    expect(jobs).toMatchObject([
      { booking: { code: order.code }, daysToCover: [march(10), march(11)] },
    ]);
    expect(ids(...jobs[0]!.standIns)).toEqual(ids(budi));
    expect(await operator.refusal('addTimeOff', { params, body: spell(10, 11) })).toMatchObject({
      code: 'WORKER_ASSIGNED',
      details: { bookings: [{ id: order.id, code: order.code }] },
    });
    for (const unfit of [busy.workers[0]!, agus]) {
      const body = { ...spell(10, 11), jobs: covering(order, unfit) };
      expect(await markOff(firm, agus, body)).toBe('WORKER_UNAVAILABLE');
    }
    expect(await operator.call('listTimeOff', { params })).toEqual({ timeOff: [] });

    const body = { ...spell(10, 11), jobs: covering(order, budi) };
    expect([await markOff(firm, agus, body), await markOff(firm, agus, body)]).toEqual([
      'ok',
      'ok',
    ]);
    expect(await daysHeld(firm, agus, budi)).toEqual([
      [8, 9, 12],
      [10, 11],
    ]);
    const hers = await customer.read(order);
    const days = [march(10), march(11)];
    expect(hers).toMatchObject({ version: order.version + 1, tasks: [] });
    expect(hers.jobs[0]).toMatchObject({
      assignedWorkerIds: ids(agus),
      away: [{ workerId: agus.id, days }],
      standIns: [{ workerId: budi.id, days }],
    });
    expect(hers.workers).toContainEqual(expect.objectContaining({ name: 'Budi' }));
    expect((await customer.notices(order)).at(-1)?.body).toBe(
      `From 10 March 2027 to 11 March 2027, order ${order.code} is with Budi.`,
    );

    // The stand-in falls ill too, and then Agus is back a day early.
    const cecep = await firm.hire({ name: 'Cecep' });
    await markOff(firm, budi, { ...spell(11, 11), jobs: covering(order, cecep) });
    expect(await daysHeld(firm, agus, budi, cecep)).toEqual([[8, 9, 12], [10], [11]]);
    await firm.travelTo('2027-03-11T01:00:00Z');
    await operator.call('removeTimeOff', { params, query: spell(10, 11) });
    expect(await daysHeld(firm, agus, budi, cecep)).toEqual([[8, 9, 11, 12], [10], []]);

    await firm.travelTo('2027-03-12T09:00:00Z');
    expect((await operator.act(order, { action: 'finishJob' })).labourShortfall).toBeNull();
    expect(await auditBooks(firm.server.services.db)).toEqual([]);
  });

  it('without a stand-in is a task, until one is found for the days that are left', async () => {
    const { firm, order, agus, budi } = await underWay();
    const { operator } = firm;
    const short = async () =>
      ids(...(await operator.call('listBookings', { query: { task: 'crewShort' } })).items);

    await markOff(firm, agus, { ...spell(9, 10), jobs: covering(order) });
    expect(await short()).toEqual([order.id]);
    await firm.travelTo('2027-03-10T01:00:00Z');
    await markOff(firm, agus, { ...spell(9, 10), jobs: covering(order, budi) });
    expect(await daysHeld(firm, agus, budi)).toEqual([[8, 11, 12], [10]]);
    expect(await short()).toEqual([]);

    await firm.travelTo('2027-03-12T09:00:00Z');
    const finished = await operator.act(order, { action: 'finishJob' });
    expect(finished.labourShortfall).toEqual({ personDays: 1, amountIdr: 150_000 });
    expect(await auditBooks(firm.server.services.db)).toEqual([]);
  });

  it('on days gone by strikes them out, and troubles the customer with no notice', async () => {
    const { firm, order, agus } = await underWay();
    const told = await firm.customer.notices(order);
    expect(await markOff(firm, agus, { ...spell(8, 8), jobs: covering(order) })).toBe('ok');
    expect(await daysHeld(firm, agus)).toEqual([[9, 10, 11, 12]]);
    expect(await firm.customer.notices(order)).toEqual(told);
    const putBack = { action: 'markPresent', workerId: agus.id, day: march(8) } as const;
    expect(await firm.operator.tries(order, putBack)).toBe('WORKER_UNAVAILABLE');
  });

  it('restaffs several jobs at once or none, and a move takes the cover along or ends it', async () => {
    const firm = await openFirm();
    const { operator, customer } = firm;
    const { masons, painter, bookPaid } = await twoTrades(firm);
    const [agus, budi] = [masons[0]!, masons[1]!];
    const dedi = await firm.hire({ name: 'Dedi' });
    const { booking: first } = await bookPaid();
    const second = await customer.book('submitted', { startDate: march(15), days: 2 });
    await operator.act(second, { action: 'confirm', workerIds: ids(agus) });
    const both = (standIn: Ref) => ({
      ...spell(12, 16),
      jobs: [...covering(first, dedi)!, ...covering(second, standIn)!],
    });

    expect(await markOff(firm, agus, both(painter))).toBe('WORKER_UNSUITABLE');
    expect(await daysHeld(firm, agus, dedi)).toEqual([[10, 11, 12, 15, 16], []]);
    expect(await markOff(firm, agus, both(budi))).toBe('ok');
    expect(await daysHeld(firm, agus, dedi)).toEqual([[10, 11], [12]]);
    expect((await customer.read(second)).assignedWorkerIds).toEqual(ids(budi));

    await operator.act(first, { action: 'reschedule', startDate: march(8) });
    expect(await daysHeld(firm, agus, dedi)).toEqual([[8, 9, 10], []]);
    expect(await operator.tries(first, { action: 'reschedule', startDate: march(10) })).toBe(
      'WORKER_UNAVAILABLE',
    );
    expect(await auditBooks(firm.server.services.db)).toEqual([]);
  });

  it('racing an assignment never gives both', async () => {
    const firm = await openFirm();
    const [assigning, marking] = [await firm.addOperators(), await firm.addOperators()];
    const pairs = await race(async () => ({
      worker: await firm.hire(),
      order: await firm.customer.book('submitted'),
    }));

    for (const [index, { worker, order }] of pairs.entries()) {
      // Assigning has more to do before it reaches the worker, so it gets a growing head start.
      const outcomes = await Promise.all([
        assigning[index]!.tries(order, { action: 'assignWorkers', workerIds: ids(worker) }),
        new Promise((resolve) => setTimeout(resolve, index / 2)).then(() =>
          markOff({ ...firm, operator: marking[index]! }, worker, spell(11, 11)),
        ),
      ]);
      expect(['ok WORKER_ASSIGNED', 'WORKER_UNAVAILABLE ok']).toContain(outcomes.join(' '));
    }
    expect(await auditBooks(firm.server.services.db)).toEqual([]);
  });

  it('for twenty workers at once gives one stand-in to one job, without a deadlock', async () => {
    const firm = await openFirm();
    const [standIn, operators] = [await firm.hire(), await firm.addOperators()];
    const orders = await race(() => firm.customer.book('confirmed'));
    const outcomes = await race((index) =>
      markOff({ ...firm, operator: operators[index]! }, orders[index]!.workers[0]!, {
        ...spell(11, 11),
        jobs: covering(orders[index]!, standIn),
      }),
    );
    expect(outcomes.toSorted()).toEqual([...Array<string>(19).fill('WORKER_UNAVAILABLE'), 'ok']);
    expect(await auditBooks(firm.server.services.db)).toEqual([]);
  });
});
