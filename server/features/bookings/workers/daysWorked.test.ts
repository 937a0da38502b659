import { randomUUID } from 'node:crypto';

import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';

import { openFirm, twoTrades, type Firm } from '../../../testing/firm';

const week = { from: '2027-03-08', to: '2027-03-14' };
const march = { from: '2027-03-01', to: '2027-03-31' };
const morningOf = (day: number) => `2027-03-${day}T03:00:00Z`;

/** Each worker's days of the month, with those that are struck out as negative. */
async function worked({ operator }: Firm, query: typeof week & { workerId?: string } = week) {
  const { workers } = await operator.call('getDaysWorked', { query });
  const dayOf = (date: string) => Number(date.slice(-2));
  for (const { total, jobs } of workers)
    expect(total).toBe(jobs.flatMap(({ days }) => days).length);
  return Object.fromEntries(
    workers.map(({ name, jobs }) => [
      name,
      jobs.flatMap(({ days, struckDays }) => [
        ...days.map(dayOf),
        ...struckDays.map((date) => -dayOf(date)),
      ]),
    ]),
  );
}

async function doubts({ operator }: Firm, query = march) {
  const { doubtfulJobs } = await operator.call('getDaysWorked', { query });
  return doubtfulJobs.map(({ kind, date }) => `${kind} ${date}`);
}

it('counts the days that have come on jobs that were started, and points out the doubtful', async () => {
  const firm = await openFirm();
  const { operator, travelTo, hire } = firm;
  const { masons, bookPaid } = await twoTrades(firm);
  const { booking, masonry } = await bookPaid();
  expect([await worked(firm), await doubts(firm)]).toEqual([{}, []]);

  await travelTo(morningOf(10));
  expect([await worked(firm), await doubts(firm)]).toEqual([{}, ['notStarted 2027-03-10']]);
  await operator.act(booking, { action: 'start', jobId: masonry });
  expect([await worked(firm), await doubts(firm)]).toEqual([{ Agus: [10], Budi: [10] }, []]);

  await travelTo(morningOf(11));
  const workerIds = [masons[0]!.id, (await hire({ name: 'Dedi' })).id];
  await operator.act(booking, { action: 'assignWorkers', jobId: masonry, workerIds });

  // Nobody has said whether the masons came on Saturday, the day after their last.
  await travelTo(morningOf(13));
  expect(await worked(firm)).toEqual({ Agus: [10, 11, 12], Budi: [10], Dedi: [11, 12] });
  expect(await doubts(firm, { from: '2027-03-13', to: '2027-03-13' })).toEqual([
    'runningOver 2027-03-12',
  ]);
  expect(await doubts(firm, { from: '2027-03-08', to: '2027-03-12' })).toEqual([]);
  await operator.act(booking, { action: 'extendJob', id: randomUUID(), jobId: masonry, days: 2 });
  expect(await doubts(firm)).toEqual([]);

  // Monday was added too, but the order ends before it, and before the painter's turn.
  await operator.act(booking, { action: 'cancel', reason: 'Banjir' });
  await travelTo(morningOf(20));
  expect(await worked(firm, march)).toEqual({
    Agus: [10, 11, 12, 13],
    Budi: [10],
    Dedi: [11, 12, 13],
  });
  const onlyHis = { from: '2027-03-11', to: '2027-03-12', workerId: masons[0]!.id };
  expect([await worked(firm, onlyHis), await doubts(firm)]).toEqual([{ Agus: [11, 12] }, []]);
});

it('keeps a struck day in view, uncounted and short of the bill, until it is put back', async () => {
  const firm = await openFirm();
  const { operator, customer, travelTo } = firm;
  const order = await customer.book('in_progress', { workerCount: 1 });
  await travelTo(morningOf(12));
  await customer.act(order, { action: 'complete' });
  const { id: workerId, name } = order.workers[0]!;
  const thursday = { jobId: order.jobs[0]!.id, workerId, day: '2027-03-11' };

  const struck = await operator.act(order, { action: 'markAbsent', ...thursday });
  expect(struck.labourShortfall).toEqual({ personDays: 1, amountIdr: 150_000 });
  expect(await worked(firm)).toEqual({ [name]: [10, 12, -11] });
  expect(await worked(firm, { from: thursday.day, to: thursday.day })).toEqual({ [name]: [-11] });

  const putBack = await operator.act(order, { action: 'markPresent', ...thursday });
  expect([putBack.labourShortfall, await worked(firm)]).toEqual([null, { [name]: [10, 11, 12] }]);
});

it('exports the same days, a free revisit among them, with names as text', async () => {
  const firm = await openFirm();
  const { operator, customer, travelTo } = firm;
  const order = await customer.book('in_progress', { workerCount: 1, days: 2 });
  const workerId = order.workers[0]!.id;
  await operator.call('updateWorker', { params: { id: workerId }, body: { name: '=1+1' } });
  await travelTo(morningOf(11));
  await customer.act(order, { action: 'complete', rating: 1, comment: 'Retak lagi' });
  const jobId = order.jobs[0]!.id;
  await operator.act(order, { action: 'markAbsent', jobId, workerId, day: '2027-03-11' });

  const { steps } = await operator.call('actOnProblem', {
    params: { id: order.id, problemId: (await operator.read(order)).problems[0]!.id },
    body: {
      action: 'resolveProblem',
      id: randomUUID(),
      text: 'Kami datang lagi',
      revisit: { startDate: '2027-03-12', workerCount: 1, days: 2 },
    },
  });
  const revisit = steps[0]!.revisit!;
  await operator.act(revisit, { action: 'confirm', workerIds: [workerId] });
  await travelTo(morningOf(12));
  await operator.act(revisit, { action: 'start' });
  await travelTo(morningOf(13));

  const csv = await operator.call('exportDaysWorked', { query: week });
  expect(parse(csv, { bom: true }).map((line) => line.join('|'))).toEqual([
    'Worker|Phone|Trade|Total days|Order code|Customer|Days on this order|Dates|Struck out|Note',
    `'=1+1|0855-7700-01|Mason|3|${order.code}|Siti Rahayu|1|10 Mar 2027|11 Mar 2027|`,
    `'=1+1|0855-7700-01|Mason||${revisit.code}|Siti Rahayu|2|12 Mar 2027; 13 Mar 2027||Free revisit`,
  ]);
  const workbook = await operator.call('exportDaysWorkbook', { query: week });
  const xml = Object.values(unzipSync(new Uint8Array(workbook))).map((file) => strFromU8(file));
  expect(xml.join().match(/<row /g)).toHaveLength(3);
  expect(xml.join()).toContain('=1+1');
  expect(xml.join()).not.toContain('<f>');

  for (const [to, issue] of [
    ['2027-03-07', 'INVALID'],
    ['2027-05-09', 'TOO_LARGE'],
    ['Saturday', 'NOT_A_DATE'],
  ] as const) {
    const refusal = await operator.refusal('getDaysWorked', { query: { ...week, to } });
    expect(JSON.stringify(refusal)).toContain(issue);
  }
  await operator.call('getDaysWorked', { query: { ...week, to: '2027-05-08' } });
});

it('gives a sick worker’s day to his stand-in, who is found and rated with the crew', async () => {
  const firm = await openFirm();
  const { operator, customer, travelTo, hire } = firm;
  const order = await customer.book('in_progress', { workerCount: 1 });
  const [sick, standIn] = [order.workers[0]!, await hire({ name: 'Dedi' })];
  const jobs = [{ bookingId: order.id, jobId: order.jobs[0]!.id, standInId: standIn.id }];
  const thursday = { from: '2027-03-11', to: '2027-03-11' };
  await operator.call('addTimeOff', { params: { id: sick.id }, body: { ...thursday, jobs } });
  expect(await worked(firm)).toEqual({ [sick.name]: [10] });

  await travelTo(morningOf(12));
  await customer.act(order, { action: 'complete', rating: 5 });
  expect(await worked(firm)).toEqual({ Dedi: [11], [sick.name]: [10, 12, -11] });
  const his = await operator.call('getDaysWorked', { query: { ...week, workerId: sick.id } });
  expect(his.workers[0]!.jobs[0]!.coveredDays).toEqual([thursday.from]);
  const found = await operator.call('listBookings', { query: { q: 'dedi' } });
  expect(found.items).toMatchObject([{ id: order.id }]);
  const { rating } = await operator.call('getWorker', { params: { id: standIn.id } });
  expect(rating).toEqual({ average: 5, count: 1 });
});
