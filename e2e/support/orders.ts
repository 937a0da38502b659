import { addDays, dateIn, type BookingDetail, type CalendarDate } from '#contract';

import type { ApiUser } from './apiUser';

export const daysFromNow = (days: number): CalendarDate =>
  addDays(dateIn('Asia/Jakarta', Date.now()), days);

/** A plastered wall of 20 m² for Rp5,703,200, submitted while the firm takes a deposit of 30%. */
export async function orderWallOnDeposit(
  operator: ApiUser,
  customer: ApiUser,
  addressId: string,
): Promise<BookingDetail> {
  await operator.call('updateSettings', { body: { deposit: { percent: 30, fromIdr: 5_000_000 } } });
  const idOf = async (list: 'listTrades' | 'listMaterials', q: string): Promise<string> =>
    (await customer.call(list, { query: { q } })).items[0]!.id;

  const { id } = await customer.call('createBooking', {
    body: {
      tradeId: await idOf('listTrades', 'Tukang Bangunan'),
      workerCount: 2,
      days: 10,
      startDate: daysFromNow(40),
      description: '',
      addressId,
      materials: [
        { materialId: await idOf('listMaterials', 'Red brick'), quantity: 1_439 },
        { materialId: await idOf('listMaterials', 'Cement, 40 kg'), quantity: 12 },
        { materialId: await idOf('listMaterials', 'Masonry sand'), quantity: 2 },
      ],
    },
  });
  const body = { action: 'submit', expectedTotalIdr: 5_703_200 } as const;
  return customer.call('actOnBooking', { params: { id }, body });
}

/** Moves an order to a day, with a worker who is free then. */
export async function moveOrder(
  operator: ApiUser,
  { id }: { id: string },
  startDate: CalendarDate,
): Promise<BookingDetail> {
  const params = { id };
  const { items } = await operator.call('listCrewOptions', { params, query: { startDate } });
  const workerIds = [items.find(({ busyWith }) => busyWith.length === 0)!.id];
  const body = { action: 'reschedule', startDate, workerIds } as const;
  return operator.call('actOnBooking', { params, body });
}
