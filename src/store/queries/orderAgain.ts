import { limits } from '#contract';

import type { Draft } from '../draft/draft';
import { catalogueLinesOf, draftRepeating } from '../draft/orderAgain';
import { bookingKey } from './bookings';
import { useCommand, wholeListQuery, type Command } from './useApi';

/** Gives a draft that repeats the order with this id. It changes nothing on the server. */
export function useRepeatedOrder(): Command<string, Draft> {
  return useCommand(async ({ api, queries: { read } }, id) => {
    const order = await read({
      queryKey: bookingKey(id),
      queryFn: ({ signal }) => api.getBooking({ params: { id } }, { signal }),
    });
    const lines = catalogueLinesOf(order).slice(0, limits.materialLines);
    const query = { ids: lines.map(({ materialId }) => materialId).join(',') };
    const [trades, packages, addresses, materials] = await Promise.all([
      read(wholeListQuery(api, 'listTrades', {})),
      read(wholeListQuery(api, 'listPackages', {})),
      read(wholeListQuery(api, 'listAddresses', {})),
      lines.length > 0 ? read(wholeListQuery(api, 'listMaterials', { query })) : [],
    ]);
    return draftRepeating(order, { trades, packages, addresses, materials });
  });
}
