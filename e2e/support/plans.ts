import { addDays, dateIn, workDayAfter, type BookingDetail, type Plan } from '#contract';

import type { ApiUser } from './apiUser';

/** Three jobs, a line that is not in the catalogue, and notes too long for a description. */
export async function sendBathroomPlan(consultant: ApiUser, consultationId: string): Promise<Plan> {
  const tradeId = async (q: string): Promise<string> =>
    (await consultant.call('listTrades', { query: { q } })).items[0]!.id;
  return consultant.call('createPlan', {
    body: {
      consultationId,
      title: 'Kamar mandi',
      jobs: [
        { tradeId: await tradeId('Tukang Bangunan'), workerCount: 2, days: 3 },
        { tradeId: await tradeId('Plumber'), workerCount: 1, days: 1, alongside: true },
        { tradeId: await tradeId('Painter'), workerCount: 1, days: 2, waitDays: 2 },
      ],
      materials: [{ name: 'Buang puing', unit: 'rit', quantity: 1, unitPriceIdr: 350_000 }],
      notes: 'Matikan air sebelum mulai. '.repeat(40),
    },
  });
}

/** Books a plan through the API, as her other phone would. */
export async function submittedPlan(customer: ApiUser, plan: Plan): Promise<BookingDetail> {
  const [address] = (await customer.call('listAddresses', { query: {} })).items;
  const soon = addDays(dateIn('Asia/Jakarta', Date.now()), 30);
  const { id, totalIdr } = await customer.call('createBooking', {
    body: {
      planId: plan.id,
      jobs: plan.jobs.map(({ trade: _trade, laborIdr: _laborIdr, ...job }) => job),
      startDate: workDayAfter(soon, await customer.call('getSettings', {})),
      description: '',
      addressId: address!.id,
    },
  });
  return customer.call('actOnBooking', {
    params: { id },
    body: { action: 'submit', expectedTotalIdr: totalIdr },
  });
}
