import type { BookingDetail, CalendarDate } from '#contract';

import type { ApiUser } from './apiUser';

/** "Kamar mandi": 2 masons for 3 days, a painter for 2 after them, and 10 sacks. Rp1,964,000. */
export async function orderBathroom(
  customer: ApiUser,
  addressId: string,
  startDate: CalendarDate,
): Promise<BookingDetail> {
  const idOf = async (list: 'listTrades' | 'listMaterials', q: string): Promise<string> =>
    (await customer.call(list, { query: { q } })).items[0]!.id;

  const { id } = await customer.call('createBooking', {
    body: {
      title: 'Kamar mandi',
      jobs: [
        { tradeId: await idOf('listTrades', 'Tukang Bangunan'), workerCount: 2, days: 3 },
        { tradeId: await idOf('listTrades', 'Tukang Cat'), workerCount: 1, days: 2 },
      ],
      materials: [{ materialId: await idOf('listMaterials', 'Cement, 40 kg'), quantity: 10 }],
      startDate,
      description: '',
      addressId,
    },
  });
  const body = { action: 'submit', expectedTotalIdr: 1_964_000 } as const;
  return customer.call('actOnBooking', { params: { id }, body });
}

/** A change as the operator types it. */
export interface TypedChange {
  reason: string;
  /** It goes last, unless it is moved up so many places. */
  addJob?: { trade: string; workers?: number; days?: number; movesUp?: number };
  /** New quantities of materials that the order has, by name. */
  quantities?: Record<string, number>;
  customLine?: { name: string; unit: string; priceIdr: number };
}
