import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { isUniqueViolation } from '../../database';
import { openFirm, outcomeOf, race } from '../../testing/firm';

const assign = (...workers: { id: string }[]) => ({
  action: 'assignWorkers' as const,
  workerIds: workers.map(({ id }) => id),
});

describe('a worker', () => {
  it.each([
    ['2027-03-07', 'ok'],
    ['2027-03-08', 'WORKER_UNAVAILABLE'],
    ['2027-03-12', 'WORKER_UNAVAILABLE'],
    ['2027-03-13', 'ok'],
  ])('held from the 10th to the 12th, for three days from %s: %s', async (startDate, outcome) => {
    const { customer, operator, hire } = await openFirm();
    const worker = await hire();
    await operator.act(await customer.book('submitted'), assign(worker));
    expect(
      await operator.tries(await customer.book('submitted', { startDate }), assign(worker)),
    ).toBe(outcome);
  });

  it('goes to exactly one of twenty overlapping jobs that ask at once', async () => {
    const { server, customer, addOperators, hire } = await openFirm();
    const [worker, operators] = [await hire(), await addOperators()];
    const bookings = await race((index) =>
      customer.book('submitted', { startDate: `2027-03-1${index % 3}` }),
    );
    const outcomes = await Promise.all(
      bookings.map((booking, index) => operators[index]!.tries(booking, assign(worker))),
    );
    expect(outcomes.toSorted()).toEqual([...Array<string>(19).fill('WORKER_UNAVAILABLE'), 'ok']);

    const loser = bookings[outcomes.indexOf('WORKER_UNAVAILABLE')];
    const direct = server.services.db
      .insertInto('workerDays')
      .values({ workerId: worker.id, day: '2027-03-12', bookingId: loser?.id ?? '' });
    await expect(direct.execute()).rejects.toSatisfy(isUniqueViolation);
  });

  it('is named when unsuitable or taken, and the crew stays as it was', async () => {
    const { customer, operator, hire } = await openFirm();
    const plumbing = await operator.call('createTrade', {
      body: { name: 'Ledeng', dayRateIdr: 1 },
    });
    const [visitor, plumber, retired] = [
      await hire({ city: 'Medan' }),
      await hire({ tradeId: plumbing.id }),
      await hire(),
    ];
    await operator.call('updateWorker', { params: retired, body: { active: false } });
    const unknown = { id: randomUUID() };
    const [booking, other] = [await customer.book('confirmed'), await customer.book('confirmed')];

    expect(
      await operator.refused(booking, assign(visitor, plumber, retired, unknown)),
    ).toMatchObject({
      status: 422,
      code: 'WORKER_UNSUITABLE',
      details: { workerIds: [plumber.id, retired.id, unknown.id] },
    });
    expect(await operator.refused(booking, assign(visitor, ...other.workers))).toMatchObject({
      status: 409,
      details: { workerIds: other.assignedWorkerIds },
    });
    expect(await operator.tries(booking, assign())).toBe('NO_WORKER_ASSIGNED');
    expect(await operator.read(booking)).toEqual(booking);
    expect(await operator.tries(other, assign(...booking.workers))).toBe('WORKER_UNAVAILABLE');
    expect(await operator.tries(booking, assign(visitor))).toBe('ok');
  });

  it('is freed by being removed, by a cancellation and by completion, but keeps the days he worked', async () => {
    const { customer, operator } = await openFirm();
    const fromDayTwo = () => customer.book('submitted', { startDate: '2027-03-11' });
    const [first, second, third] = [await fromDayTwo(), await fromDayTwo(), await fromDayTwo()];
    const fromDayOne = await customer.book('submitted');
    const running = await customer.book('in_progress');
    const crew = assign(...running.workers);

    expect((await customer.act(running, { action: 'complete' })).workers).toHaveLength(1);
    expect(await operator.tries(fromDayOne, crew)).toBe('WORKER_UNAVAILABLE');
    await operator.act(first, crew);
    await operator.act(first, assign());
    await operator.act(second, crew);
    await customer.act(second, { action: 'cancel' });
    expect(await operator.tries(third, crew)).toBe('ok');
  });

  it('is never both deactivated and assigned', async () => {
    const { customer, operator, addOperators, hire } = await openFirm();
    const colleagues = await addOperators();
    const outcomes = await race(async (index) => {
      const [worker, booking] = [await hire(), await customer.book('submitted')];
      const both = await Promise.all([
        colleagues[index]!.tries(booking, assign(worker)),
        operator
          .attempt('updateWorker', { params: { id: worker.id }, body: { active: false } })
          .then(outcomeOf),
      ]);
      return both.join(' ');
    });
    for (const outcome of outcomes)
      expect(['ok WORKER_ASSIGNED', 'WORKER_UNSUITABLE ok']).toContain(outcome);
  });
});

it('lists the crew, then the free, then the busy with what holds them', async () => {
  const { customer, operator, hire } = await openFirm();
  const busy = await hire({ name: 'Agus' });
  await hire({ name: 'Bambang', city: 'Medan' });
  await hire({ name: 'Cecep' });
  const [booking, other] = [
    await customer.book('submitted'),
    await customer.book('submitted', { startDate: '2027-03-12' }),
  ];
  await operator.act(booking, assign(await hire({ name: 'Dedi' })));
  await operator.act(other, assign(busy));
  const options = (query: object) =>
    operator.call('listCrewOptions', { params: { id: booking.id }, query });

  const first = await options({ limit: 3 });
  const rest = await options({ cursor: first.nextCursor });
  expect([...first.items, ...rest.items]).toMatchObject([
    { name: 'Dedi', busyWith: [] },
    { name: 'Cecep', busyWith: [], isFromAnotherCity: false },
    { name: 'Bambang', busyWith: [], isFromAnotherCity: true },
    {
      name: 'Agus',
      busyWith: [{ id: other.id, code: other.code, startDate: '2027-03-12', days: 3 }],
    },
  ]);
  expect((await options({ startDate: '2027-03-09', q: 'AGUS' })).items).toMatchObject([
    { name: 'Agus', busyWith: [] },
  ]);
});
