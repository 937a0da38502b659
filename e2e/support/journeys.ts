/** Two whole renovations, each told once and played in Chromium and on the native screens. */
import assert from 'node:assert/strict';

import type { BookingDetail, CalendarDate } from '#contract';

import type { ApiUser } from './apiUser';
import type { TypedChange } from './severalJobs';

/** The demo's first day in these tests: a Monday, some weeks before the work. */
export const opensAt = '2027-01-11T03:00:00Z';

/** The people of a journey, their clocks, and what each can do on the screen that is open. */
export interface Stage {
  her: ApiUser & { addressId: string };
  operator: ApiUser;
  consultant: ApiUser;
  setClocks(instant: string): Promise<void>;
  open(person: ApiUser, path: string): Promise<void>;
  sees(testId: string, text: string): Promise<void>;
  /** Gives the number of taps and fields. */
  planBathroom(): Promise<number>;
  she: {
    /** Fails unless it takes 4 taps. */
    bookPlan(): Promise<unknown>;
    payWhatIsDue(amount: string): Promise<void>;
    acceptChange(): Promise<void>;
    addMaterials(name: string, more: string): Promise<void>;
    completeOrder(): Promise<void>;
    reportProblem(text: string): Promise<void>;
    /** Gives the words of the file that was saved. */
    saveReceipt(): Promise<string>;
  };
  he: {
    confirmWithSuggestedCrews(): Promise<void>;
    fillCrews(): Promise<void>;
    verifyPayment(): Promise<void>;
    startJob(job?: string): Promise<void>;
    finishJob(job?: string): Promise<void>;
    extendJob(days: number, job?: string): Promise<void>;
    proposeChange(change: TypedChange): Promise<void>;
    acceptChange(): Promise<void>;
    postReport(text: string): Promise<void>;
    resolveWithRevisit(revisit: { reply: string; day: string; job?: string }): Promise<void>;
  };
}

const rupiah = (idr: number): string => `Rp${idr.toLocaleString('en')}`;

function direct({ her, operator, consultant, setClocks, open, he }: Stage) {
  let now = Date.parse(opensAt);

  /** In strides, so that nobody's session goes a week unused. The time is Jakarta's. */
  async function travelTo(day: CalendarDate, time = '08:00'): Promise<void> {
    const goal = Date.parse(`${day}T${time}+07:00`);
    while (now < goal) {
      now = Math.min(goal, now + 5 * 86_400_000);
      await setClocks(new Date(now).toISOString());
      await Promise.all([her, operator, consultant].map((person) => person.call('getMe')));
    }
  }

  async function newestOrder(): Promise<BookingDetail> {
    const { items } = await her.call('listBookings');
    return operator.call('getBooking', { params: { id: items[0]!.id } });
  }

  /** The operator starts each job that is left on its first morning, and finishes it on its last day. */
  async function workThrough({ id, jobs }: BookingDetail): Promise<void> {
    const events = jobs.flatMap(({ trade, state, workDays }, index) => {
      const name = jobs.length > 1 ? `${index + 1}. ${trade.nameEn}` : undefined;
      const start = { day: workDays[0]!, time: '08:00', take: () => he.startJob(name) };
      const finish = { day: workDays.at(-1)!, time: '16:00', take: () => he.finishJob(name) };
      return { planned: [start, finish], started: [finish], finished: [] }[state];
    });
    events.sort((a, b) => (a.day + a.time).localeCompare(b.day + b.time));

    let shownDay = '';
    for (const { day, time, take } of events) {
      await travelTo(day, time);
      if (day !== shownDay) await open(operator, `orders/${id}`);
      shownDay = day;
      await take();
    }
  }

  return { travelTo, newestOrder, workThrough };
}

export async function aBathroomFromPlanToCompletion(stage: Stage): Promise<void> {
  const { her, operator, consultant, open, sees, she, he } = stage;
  const { travelTo, newestOrder, workThrough } = direct(stage);
  const closedWeek = { from: '2027-02-08', to: '2027-02-13', name: 'Cuti bersama' };
  await operator.call('updateSettings', { body: { closedDates: [closedWeek] } });
  await travelTo('2027-02-03');

  const chat = await her.call('createConsultation', { body: { topic: 'Kamar mandi baru' } });
  await consultant.call('actOnConsultation', {
    params: { id: chat.id },
    body: { action: 'claim' },
  });
  await open(consultant, `chats/${chat.id}`);
  assert.ok((await stage.planBathroom()) <= 12);

  await open(her, `chats/${chat.id}`);
  await she.bookPlan();
  const order = await newestOrder();
  const path = `orders/${order.id}`;
  const days = order.jobs.flatMap(({ workDays }) => workDays);
  assert.equal(order.startDate, '2027-02-04');
  assert.deepEqual([...new Set(days)].sort().slice(2, 4), ['2027-02-06', '2027-02-15']);

  await open(operator, path);
  await he.confirmWithSuggestedCrews();
  const depositIdr = Math.round(order.totalIdr / 2_000) * 1_000;
  await open(her, path);
  await she.payWhatIsDue(rupiah(depositIdr));
  await open(operator, path);
  await he.verifyPayment();
  await workThrough(await newestOrder());

  await open(her, path);
  await she.payWhatIsDue(rupiah(order.totalIdr - depositIdr));
  await open(operator, path);
  await he.verifyPayment();
  await open(her, path);
  await she.completeOrder();
  await sees('statement-settled', 'Nothing owed');

  const done = await newestOrder();
  assert.deepEqual([done.status, done.tasks, done.endDate], ['completed', [], order.endDate]);
  assert.equal((await her.call('listBookings')).items.length, 1);
}

/** Rp3,092,000: labour 900,000, 360,000 and 320,000, cement 650,000, fee 112,000, package 750,000. */
async function orderThreeJobs(her: Stage['her']): Promise<string> {
  const idOf = async (list: 'listTrades' | 'listMaterials' | 'listPackages', q: string) =>
    (await her.call(list, { query: { q } })).items[0]!.id;
  const { id } = await her.call('createBooking', {
    body: {
      title: 'Dapur',
      jobs: [
        { tradeId: await idOf('listTrades', 'Tukang Bangunan'), workerCount: 2, days: 3 },
        { tradeId: await idOf('listTrades', 'Tukang Keramik'), workerCount: 1, days: 2 },
        { tradeId: await idOf('listTrades', 'Tukang Cat'), workerCount: 1, days: 2 },
      ],
      materials: [{ materialId: await idOf('listMaterials', 'Cement, 40 kg'), quantity: 10 }],
      premiumPackageId: await idOf('listPackages', 'Pengawasan'),
      startDate: '2027-02-11',
      description: '',
      addressId: her.addressId,
    },
  });
  const body = { action: 'submit', expectedTotalIdr: 3_092_000 } as const;
  await her.call('actOnBooking', { params: { id }, body });
  return id;
}

export async function anOrderThatChangesAndIsStoodBehind(stage: Stage): Promise<void> {
  const { her, operator, open, sees, she, he } = stage;
  const { travelTo, newestOrder, workThrough } = direct(stage);
  await operator.call('updateSettings', { body: { deposit: { percent: 50, fromIdr: 0 } } });
  await travelTo('2027-02-08');
  const id = await orderThreeJobs(her);
  const hers = () => open(her, `orders/${id}`);
  const his = () => open(operator, `orders/${id}`);

  await his();
  await he.confirmWithSuggestedCrews();
  await hers();
  await she.payWhatIsDue('Rp1,546,000');
  await travelTo('2027-02-11');
  await his();
  await he.verifyPayment();
  await he.startJob('1. Mason');
  await he.postReport('The old wall is down');
  await he.proposeChange({
    reason: 'The pipe behind it is rotten',
    addJob: { trade: 'Plumber', movesUp: 2 },
    customLine: { name: 'Pipa 3 inci', unit: 'batang', priceIdr: 90_000 },
  });

  await travelTo('2027-02-12');
  await hers();
  await sees('pending-change', 'Rp3,370,000');
  await she.acceptChange();
  await sees('visit', 'Day 2 of 3');
  await she.addMaterials('Cement, 40 kg', '3');
  await sees('pending-change', 'Rp3,575,000');
  await his();
  await he.acceptChange();
  await he.extendJob(2, '1. Mason');
  await he.fillCrews();
  await he.postReport('The floor needs two more days');

  const changed = await newestOrder();
  assert.deepEqual(
    changed.jobs.map(({ workDays }) => workDays.map((day) => Number(day.slice(-2)))),
    [[11, 12, 13, 15, 16], [17], [18, 19], [20, 22]],
  );
  await hers();
  await sees('visit', 'Day 2 of 5');
  await sees('report', 'The floor needs two more days');
  await sees('statement-dueLater', 'Rp2,029,000');
  await workThrough(changed);

  await hers();
  await she.payWhatIsDue('Rp2,029,000');
  await his();
  await he.verifyPayment();
  await hers();
  await she.completeOrder();
  assert.match(
    await she.saveReceipt(),
    /Receipt.*three million five hundred.*seventy-five thousand/is,
  );

  await travelTo('2027-03-01');
  await hers();
  await she.reportProblem('The new pipe leaks');
  await sees('problem', 'Under warranty');
  await his();
  await he.resolveWithRevisit({ reply: 'We will mend it', day: '2027-03-02', job: 'Plumber' });
  await he.confirmWithSuggestedCrews();
  const revisit = await newestOrder();
  await workThrough(revisit);
  await open(her, `orders/${revisit.id}`);
  await she.completeOrder();

  await hers();
  await sees('statement-paid', 'Rp3,575,000');
  await sees('statement-settled', 'Nothing owed');
  const { items } = await her.call('listBookings');
  assert.deepEqual(
    items.map(({ status, totalIdr, balanceIdr, tasks }) => [status, totalIdr, balanceIdr, tasks]),
    [
      ['completed', 0, 0, []],
      ['completed', 3_575_000, 0, []],
    ],
  );
}
