import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { auditBooks } from '../../testing/books';
import { daysOf, openFirm, twoTrades } from '../../testing/firm';

const idulFitri = { from: '2027-03-08', to: '2027-03-13', name: 'Idul Fitri' };

async function withTwoTrades() {
  const firm = await openFirm();
  return { ...firm, ...(await twoTrades(firm)) };
}

describe('an order of several jobs', () => {
  it('has one fee and one total, and its flat fields describe the first job', async () => {
    const { server, customer, trade, input } = await withTwoTrades();
    server.clock.set('2027-01-11T03:00:00Z');
    const booking = await customer.book('submitted', {
      ...input,
      title: 'Kamar mandi',
      startDate: '2027-01-14',
    });

    expect(daysOf(booking)).toEqual([
      [14, 15, 16],
      [19, 20],
    ]);
    expect(booking).toMatchObject({
      title: 'Kamar mandi',
      endDate: '2027-01-20',
      jobs: [{ laborIdr: 900_000 }, { laborIdr: 320_000, startDate: '2027-01-19' }],
      serviceFeeIdr: 94_000,
      totalIdr: 1_964_000,
      tradeId: trade.id,
      workerCount: 2,
      days: 3,
    });
  });

  it('refuses both forms at once, neither, and more than twelve jobs', async () => {
    const { customer, input } = await withTwoTrades();
    for (const changes of [
      { jobs: input.jobs },
      { ...input, jobs: undefined },
      { ...input, jobs: [] },
      { ...input, jobs: Array(13).fill(input.jobs[0]) },
    ]) {
      const refusal = await customer.refusal('createBooking', {
        body: { ...customer.input, ...changes },
      });
      expect(refusal).toMatchObject({ status: 422 });
    }
  });

  it('is started and finished job by job, and the balance falls due with the last', async () => {
    const { server, customer, operator, bookPaid, travelTo } = await withTwoTrades();
    await operator.call('updateSettings', { body: { deposit: { percent: 50, fromIdr: 0 } } });
    const { booking, masonry, paintwork } = await bookPaid();

    await travelTo('2027-03-10T03:00:00Z');
    expect(await operator.refused(booking, { action: 'start' })).toMatchObject({ status: 422 });
    expect(await operator.tries(booking, { action: 'start', jobId: paintwork })).toBe(
      'TOO_EARLY_TO_START',
    );
    await operator.act(booking, { action: 'start', jobId: masonry });
    await travelTo('2027-03-11T03:00:00Z');
    expect(await customer.read(booking)).toMatchObject({
      status: 'in_progress',
      jobs: [
        { state: 'started', dayNumber: 2 },
        { state: 'planned', dayNumber: null },
      ],
    });

    await travelTo('2027-03-15T03:00:00Z');
    expect(await operator.act(booking, { action: 'finishJob', jobId: masonry })).toMatchObject({
      tasks: [{ kind: 'startsToday', jobId: paintwork }],
      money: { dueNowIdr: 0 },
    });
    expect(await operator.tries(booking, { action: 'finishJob', jobId: masonry })).toBe(
      'INVALID_STATE',
    );
    await operator.act(booking, { action: 'start', jobId: paintwork });
    await travelTo('2027-03-16T09:00:00Z');
    expect(await operator.act(booking, { action: 'finishJob', jobId: paintwork })).toMatchObject({
      money: { dueNowIdr: 982_000 },
      labourShortfall: null,
      completableFrom: '2027-03-19',
    });
    expect(await auditBooks(server.services.db)).toEqual([]);
  });

  it('moves one job, or those after it too', async () => {
    const { operator, bookPaid } = await withTwoTrades();
    const { booking, masonry } = await bookPaid();
    const moved = async (startDate: string, how: object) =>
      daysOf(await operator.act(booking, { action: 'reschedule', startDate, ...how }));

    expect(await moved('2027-03-09', { jobId: masonry })).toEqual([
      [9, 10, 11],
      [15, 16],
    ]);
    expect(await moved('2027-03-12', { jobId: masonry, moveLater: true })).toEqual([
      [12, 13, 15],
      [18, 19],
    ]);
    expect(await moved('2027-03-02', {})).toEqual([
      [2, 3, 4],
      [8, 9],
    ]);
  });

  it('runs over at no charge, once however often it is asked, and tells her the new end', async () => {
    const { customer, operator, bookPaid, travelTo } = await withTwoTrades();
    const { booking, masonry } = await bookPaid();
    await travelTo('2027-03-10T03:00:00Z');
    await operator.act(booking, { action: 'start', jobId: masonry });

    const extension = { action: 'extendJob', id: randomUUID(), jobId: masonry, days: 2 } as const;
    await operator.act(booking, extension);
    const extended = await operator.act(booking, extension);
    expect(daysOf(extended)).toEqual([
      [10, 11, 12, 13, 15],
      [18, 19],
    ]);
    expect(extended).toMatchObject({ totalIdr: booking.totalIdr, balanceIdr: 0 });
    expect((await customer.notices(booking)).at(-1)?.body).toMatch(/15 Mar/);
  });
});

describe("the firm's calendar", () => {
  it('skips closed dates, refuses a start on one, and never moves days that are frozen', async () => {
    const { customer, operator } = await openFirm();
    const earlier = await customer.book('confirmed');
    const draft = await customer.draft({ startDate: '2027-03-06', days: 7 });
    await operator.call('updateSettings', { body: { closedDates: [idulFitri] } });

    expect(daysOf(await customer.read(earlier))).toEqual([[10, 11, 12]]);
    const { from, to } = idulFitri;
    const hit = await operator.call('findBookingsOnDates', { query: { from, to } });
    expect(hit.bookings.map(({ id }) => id)).toEqual([earlier.id]);

    const closed = { status: 422, code: 'START_DATE_CLOSED' };
    expect(await customer.refusal('createBooking', { body: customer.input })).toMatchObject(closed);
    expect(
      await operator.refused(earlier, { action: 'reschedule', startDate: '2027-03-13' }),
    ).toMatchObject(closed);

    const asSeen = {
      action: 'submit',
      expectedTotalIdr: draft.totalIdr,
      version: draft.version,
    } as const;
    expect(await customer.tries(draft, asSeen)).toBe('BOOKING_CHANGED');
    expect(daysOf(await customer.submit(draft))).toEqual([[6, 15, 16, 17, 18, 19, 20]]);
  });
});

describe('a crew', () => {
  it('is suggested for every job, with nobody twice on one day', async () => {
    const { customer, operator, trade, input, masons, painter, hire } = await withTwoTrades();
    const third = await hire({ name: 'Dedi' });
    const alongside = { tradeId: trade.id, workerCount: 2, days: 1, alongside: true };
    const jobs = [input.jobs[0]!, alongside, input.jobs[1]!];
    const booking = await customer.book('submitted', { ...input, jobs });

    const { crews } = await operator.call('suggestCrews', { params: { id: booking.id } });
    expect(crews.map(({ workers }) => workers.map(({ id }) => id))).toEqual([
      masons.map(({ id }) => id),
      [third.id],
      [painter.id],
    ]);
  });

  it('never has one worker on two jobs of a day, even within one order and in a race', async () => {
    const { server, customer, trade, input, masons, addOperators } = await withTwoTrades();
    const job = { tradeId: trade.id, workerCount: 1, days: 2, alongside: true };
    const order = { ...input, jobs: Array(10).fill(job) };
    const bookings = [
      await customer.book('submitted', order),
      await customer.book('submitted', order),
    ];

    const outcomes = await Promise.all(
      (await addOperators()).map((operator, index) => {
        const booking = bookings[index % 2]!;
        const jobId = booking.jobs[index >> 1]!.id;
        return operator.tries(booking, {
          action: 'assignWorkers',
          jobId,
          workerIds: [masons[0]!.id],
        });
      }),
    );
    expect(outcomes.sort()).toEqual([...Array(19).fill('WORKER_UNAVAILABLE'), 'ok']);
    expect(await auditBooks(server.services.db)).toEqual([]);
  });

  it('is held by a job that has run over, until that is finished', async () => {
    const { customer, operator, travelTo } = await openFirm();
    const late = await customer.book('in_progress');
    const next = await customer.book('submitted', { startDate: '2027-03-16' });
    const assign = { action: 'assignWorkers', workerIds: late.assignedWorkerIds } as const;
    await travelTo('2027-03-15T03:00:00Z');

    const { items } = await operator.call('listCrewOptions', { params: { id: next.id } });
    expect(items).toMatchObject([{ busyWith: [{ id: late.id, isRunningOver: true }] }]);
    const { crews } = await operator.call('suggestCrews', { params: { id: next.id } });
    expect(crews).toMatchObject([{ workers: [] }]);
    expect(await operator.tries(next, assign)).toBe('WORKER_UNAVAILABLE');
    await operator.act(late, { action: 'finishJob' });
    expect(await operator.tries(next, assign)).toBe('ok');
  });

  it('changes with her knowledge, and the days worked stay with who worked them', async () => {
    const { server, customer, operator, bookPaid, masons, hire, travelTo } = await withTwoTrades();
    const { booking, masonry } = await bookPaid();
    const [agus, budi, dedi] = [masons[0]!, masons[1]!, await hire({ name: 'Dedi' })];
    await travelTo('2027-03-10T03:00:00Z');
    await operator.act(booking, { action: 'start', jobId: masonry });
    await travelTo('2027-03-11T01:00:00Z');
    await operator.act(booking, {
      action: 'assignWorkers',
      jobId: masonry,
      workerIds: [agus.id, dedi.id],
    });

    expect((await customer.read(booking)).timeline.at(-1)).toMatchObject({
      trade: { nameEn: 'Mason' },
      workerNames: ['Agus', 'Dedi'],
    });
    expect((await customer.notices(booking)).at(-1)?.body).toMatch(/Agus.*Dedi/);

    await operator.act(booking, { action: 'cancel', reason: 'Banjir' });
    const held = await server.services.db
      .selectFrom('workerDays')
      .select(['workerId', 'day'])
      .execute();
    const daysHeldBy = ({ id }: { id: string }) =>
      held
        .filter(({ workerId }) => workerId === id)
        .map(({ day }) => day.slice(-2))
        .sort();
    expect([agus, budi, dedi].map(daysHeldBy)).toEqual([['10', '11'], ['10'], ['11']]);
    expect(held).toHaveLength(4);
  });

  it.each(['credit', 'explainLabour'] as const)(
    'that was one of two is a task until the %s',
    async (action) => {
      const { customer, operator, travelTo } = await openFirm();
      const booking = await customer.book('paid');
      await travelTo('2027-03-07T03:00:00Z');
      expect((await operator.read(booking)).task).toBe('crewShort');

      await travelTo('2027-03-10T03:00:00Z');
      await operator.act(booking, { action: 'start' });
      await travelTo('2027-03-12T09:00:00Z');
      await customer.act(booking, { action: 'complete' });
      expect(await operator.read(booking)).toMatchObject({
        task: 'labourShort',
        labourShortfall: { personDays: 3, amountIdr: 450_000 },
      });

      const reason = 'Satu tukang sakit';
      await operator.act(
        booking,
        action === 'credit'
          ? { action, reason, id: randomUUID(), amountIdr: 450_000 }
          : { action, reason },
      );
      expect(await operator.read(booking)).toMatchObject({ tasks: [], labourShortfall: null });
      expect((await customer.read(booking)).timeline.at(-1)).toMatchObject({
        action,
        note: reason,
      });
    },
  );
});
