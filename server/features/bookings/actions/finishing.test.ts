import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';

import type { BookingCommand } from '#contract';

import { openFirm } from '../../../testing/firm';

const march = (day: number) => `2027-03-${day}`;
const nextWeek = { from: march(15), to: march(21) };
const until = (action: 'finishJob' | 'settleDays', day: number): BookingCommand => ({
  action,
  workedUntil: march(day),
});

/** Its orders run from Wednesday 10 to Friday 12 March. */
async function openPayroll() {
  const firm = await openFirm();
  const read = (query = nextWeek) => firm.operator.call('getDaysWorked', { query });
  return {
    ...firm,
    goTo: (day: number) => firm.travelTo(`${march(day)}T03:00:00Z`),
    doubts: async (query = nextWeek) => (await read(query)).doubtfulJobs.map(({ kind }) => kind),
    /** Struck days are negative. */
    async daysOf({ id }: { id: string }) {
      const { workers } = await read({ from: march(10), to: march(31) });
      const dayOf = (date: string) => Number(date.slice(-2));
      return workers
        .flatMap((worker) => (worker.id === id ? worker.jobs : []))
        .map(({ days, struckDays }) => [...days.map(dayOf), ...struckDays.map((it) => -dayOf(it))]);
    },
  };
}

it('counts the days that a late job is finished with, and no others', async () => {
  const { operator, customer, goTo, daysOf, doubts } = await openPayroll();
  const late = await customer.book('paid', { workerCount: 1 });
  const onTime = await customer.book('in_progress', { workerCount: 1 });
  await operator.act(late, { action: 'start' });
  await goTo(16);
  for (const notOffered of [11, 14, 17])
    expect(await operator.tries(late, until('finishJob', notOffered))).toBe('INVALID_INPUT');

  const { totalIdr, endDate } = await operator.act(late, until('finishJob', 15));
  await operator.act(onTime, until('finishJob', 12));
  expect([totalIdr, endDate]).toEqual([late.totalIdr, march(15)]);
  expect(await daysOf(late.workers[0]!)).toEqual([[10, 11, 12, 13, 15]]);
  expect(await daysOf(onTime.workers[0]!)).toEqual([[10, 11, 12]]);
  expect(await doubts()).toEqual([]);
  expect(await operator.tries(late, until('settleDays', 16))).toBe('INVALID_STATE');
});

it.each([
  ['operator', { action: 'finishJob' }],
  ['customer', { action: 'complete' }],
  ['operator', { action: 'cancel', reason: 'Banjir' }],
] as const)('warns until the days are settled, after the %s sends %o', async (who, ending) => {
  const payroll = await openPayroll();
  const { operator, customer, goTo, daysOf, doubts } = payroll;
  const order = await customer.book('in_progress', { workerCount: 1 });
  const worker = order.workers[0]!;
  const exported = async () =>
    parse(await operator.call('exportDaysWorked', { query: nextWeek }), { bom: true })
      .slice(1)
      .map((line) => line.join('|'));
  await goTo(16);
  const { jobs } = await payroll[who].act(order, ending);
  expect(jobs[0]!.unsettledDays).toEqual([13, 15, 16].map(march));

  await goTo(20);
  expect(await daysOf(worker)).toEqual([[10, 11, 12]]);
  expect(await doubts({ from: march(17), to: march(20) })).toEqual([]);
  expect(await exported()).toEqual([
    `CHECK BEFORE YOU PAY||||${order.code}|Siti Rahayu||||Was to end on 12 Mar 2027 and was closed later. Later days are not counted: ${worker.name}`,
  ]);

  expect(await customer.tries(order, until('settleDays', 16))).toBe('FORBIDDEN');
  await operator.act(order, until('settleDays', 16));
  expect(await operator.tries(order, until('settleDays', 16))).toBe('INVALID_STATE');
  expect(await daysOf(worker)).toEqual([[10, 11, 12, 13, 15, 16]]);
  expect(await exported()).toEqual([expect.stringContaining('|2|15 Mar 2027; 16 Mar 2027|')]);
});

it('never gives him a day on which he was off or at work elsewhere', async () => {
  const { operator, customer, goTo, daysOf } = await openPayroll();
  const order = await customer.book('in_progress', { workerCount: 1 });
  const worker = order.workers[0]!;
  const next = await customer.book('paid', { workerCount: 1, startDate: march(15) });
  await operator.act(next, { action: 'assignWorkers', workerIds: [worker.id] });
  const saturday = { from: march(13), to: march(13) };
  await operator.call('addTimeOff', { params: { id: worker.id }, body: saturday });

  await goTo(16);
  expect(await operator.tries(order, until('finishJob', 16))).toBe('WORKER_UNAVAILABLE');
  await operator.act(order, { action: 'finishJob' });
  await operator.act(next, { action: 'start' });
  await operator.act(order, until('settleDays', 16));
  expect(await daysOf(worker)).toEqual([[10, 11, 12, 15, -13, -16], [16]]);
});

it('keeps the days of a job that began as planned and was started late on screen', async () => {
  const { operator, customer, goTo, daysOf } = await openPayroll();
  const order = await customer.book('paid', { workerCount: 1 });
  expect(await operator.tries(order, { action: 'start', asPlanned: true })).toBe(
    'TOO_EARLY_TO_START',
  );
  await goTo(13);
  await operator.act(order, { action: 'start', asPlanned: true });
  expect(await daysOf(order.workers[0]!)).toEqual([[10, 11, 12]]);
});
