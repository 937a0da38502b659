import { limits } from '#contract';

import type { Draft } from '../draft/draft';
import { catalogueLinesOf, draftRepeating } from '../draft/orderAgain';
import { bookingKey } from './bookings';
import { useCommand, wholeListQuery, type Command } from './useApi';

/** Gives a draft that repeats the order with this id. It changes nothing on the server. */
export function useRepeatedOrder(): Command<string, Draft> {
  return useCommand(async ({ api, queries: { client } }, id) => {
    const order = await client.fetchQuery({
      queryKey: bookingKey(id),
      queryFn: ({ signal }) => api.getBooking({ params: { id } }, { signal }),
    });
    const lines = catalogueLinesOf(order).slice(0, limits.materialLines);
    const query = { ids: lines.map(({ materialId }) => materialId).join(',') };
    const [trades, packages, addresses, materials] = await Promise.all([
      client.fetchQuery(wholeListQuery(api, 'listTrades', {})),
      client.fetchQuery(wholeListQuery(api, 'listPackages', {})),
      client.fetchQuery(wholeListQuery(api, 'listAddresses', {})),
      lines.length > 0 ? client.fetchQuery(wholeListQuery(api, 'listMaterials', { query })) : [],
    ]);
    return draftRepeating(order, { trades, packages, addresses, materials });
  });
}
