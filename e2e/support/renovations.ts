/** Orders set up through the API, for tests of how they are followed and changed. */
import type { BookingCommand, BookingDetail, CalendarDate, InputOf } from '#contract';

import type { ApiUser } from './apiUser';
import { daysFromNow } from './orders';

type Customer = ApiUser & { addressId: string };

const idOf = async (user: ApiUser, list: 'listTrades' | 'listMaterials', q: string) =>
  (await user.call(list, { query: { q } })).items[0]!.id;

const act = (user: ApiUser, { id }: { id: string }, body: BookingCommand) =>
  user.call('actOnBooking', { params: { id }, body });

async function submit(
  her: Customer,
  work: Partial<InputOf<'createBooking', 'body'>>,
): Promise<BookingDetail> {
  const site = { startDate: daysFromNow(150), description: '', addressId: her.addressId };
  const draft = await her.call('createBooking', { body: { ...site, ...work } });
  return act(her, draft, { action: 'submit', expectedTotalIdr: draft.totalIdr });
}

export async function setCementPrice(operator: ApiUser, priceIdr: number): Promise<void> {
  const params = { id: await idOf(operator, 'listMaterials', 'Cement, 40 kg') };
  await operator.call('updateMaterial', { params, body: { priceIdr } });
}

/** Submitted with 10 sacks of cement. Its one job by default, 2 masons for 3 days, makes Rp1,628,000. */
export async function orderWithCement(
  her: Customer,
  { title, trades = ['Tukang Bangunan'] }: { title?: string; trades?: string[] } = {},
): Promise<BookingDetail> {
  const tradeIds = await Promise.all(trades.map((name) => idOf(her, 'listTrades', name)));
  return submit(her, {
    title,
    jobs: tradeIds.map((tradeId, index) => ({ tradeId, workerCount: index ? 1 : 2, days: 3 })),
    materials: [{ materialId: await idOf(her, 'listMaterials', 'Cement, 40 kg'), quantity: 10 }],
  });
}

/** A consultant's plan for repainting a bedroom, with its sizes, submitted as it is. */
export async function orderFromPlan(
  her: Customer,
  consultant: ApiUser,
  photoUrls: string[] = [],
): Promise<BookingDetail> {
  const { id } = await her.call('createConsultation', { body: { topic: 'Kamar tidur' } });
  await consultant.call('actOnConsultation', { params: { id }, body: { action: 'claim' } });
  const socket = await her.connect();
  for (const photoUrl of photoUrls) {
    await socket.call('message:send', {
      clientId: crypto.randomUUID(),
      consultationId: id,
      photoUrl,
    });
  }
  socket.close();
  const tradeId = await idOf(her, 'listTrades', 'Tukang Cat');
  const work = { title: 'Kamar tidur', jobs: [{ tradeId, workerCount: 1, days: 3 }] };
  const plan = await consultant.call('createPlan', {
    body: {
      ...work,
      consultationId: id,
      notes: 'Dua lapis, warna putih gading.',
      measurements: {
        room: { template: 'repaint', length: 3, width: 4 },
        jobs: [{ tradeId, items: [{ normId: 'repaint', amount: 38.5 }], ownFigures: [] }],
      },
    },
  });
  return submit(her, { ...work, planId: plan.id });
}

/** Confirms it with free crews, and takes what is due before work in cash. */
export async function clearToStart(
  operator: ApiUser,
  order: BookingDetail,
): Promise<BookingDetail> {
  const { crews } = await operator.call('suggestCrews', { params: { id: order.id } });
  const { money } = await act(operator, order, {
    action: 'confirm',
    crews: crews.map(({ jobId, workers }) => ({ jobId, workerIds: workers.map(({ id }) => id) })),
  });
  const payment = { id: crypto.randomUUID(), receivedIdr: money.dueNowIdr };
  return act(operator, order, { action: 'recordPayment', method: 'cash', ...payment });
}

/** Moves the order to a day and starts its first job, with one worker who is free. The others lose their crews. */
export async function startOn(
  operator: ApiUser,
  order: BookingDetail,
  startDate: CalendarDate,
): Promise<BookingDetail> {
  const [first, ...later] = order.jobs;
  const jobId = first!.id;
  if (later.length > 0) {
    const crews = later.map(({ id }) => ({ jobId: id, workerIds: [] }));
    await act(operator, order, { action: 'assignWorkers', crews });
  }
  const query = { jobId, startDate };
  const { items } = await operator.call('listCrewOptions', { params: { id: order.id }, query });
  const workerIds = [items.find(({ busyWith }) => busyWith.length === 0)!.id];
  await act(operator, order, { action: 'reschedule', startDate, workerIds });
  return act(operator, order, { action: 'start', jobId });
}

/** The operator proposes a plumber for so many days, at Rp175,000 each, after the jobs it has. */
export async function proposePlumber(
  operator: ApiUser,
  order: BookingDetail,
  days = 1,
): Promise<string> {
  const id = crypto.randomUUID();
  const kept = order.jobs.map(({ id, tradeId, workerCount, days }) => ({
    id,
    tradeId,
    workerCount,
    days,
  }));
  const tradeId = await idOf(operator, 'listTrades', 'Tukang Ledeng');
  const jobs = [...kept, { tradeId, workerCount: 1, days }];
  await act(operator, order, { action: 'proposeChange', id, reason: 'The pipe is rotten', jobs });
  return id;
}
