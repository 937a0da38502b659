import { invalidInput } from '../../basics/refusal';
import type { Database } from '../../database';
import type { Services } from '../../services';
import type { Call } from '../../services/handlers';
import { changeCatalogue } from './entries';

/** The position of a trade that the operator has not placed. Such trades come last, by name. */
export const unplaced = 1_000_000;

/** One that she does not name, such as one that a colleague has just added, becomes unplaced. */
export function arrangeTrades(
  services: Services,
  { user, body: { ids } }: Call<'arrangeTrades'>,
): Promise<void> {
  return changeCatalogue(services, user, async ({ db }) => {
    await checkTradeIds(db, ids, 'ids');
    await db.updateTable('trades').set({ position: unplaced }).execute();
    for (const [position, id] of ids.entries()) {
      await db.updateTable('trades').set({ position }).where('id', '=', id).execute();
    }
  });
}

export async function checkTradeIds(db: Database, ids: string[], path: string): Promise<void> {
  const trades = await db.selectFrom('trades').select('id').execute();
  const unknown = ids.findIndex((id) => !trades.some((trade) => trade.id === id));
  if (unknown >= 0) throw invalidInput({ path: `${path}.${unknown}`, issue: 'INVALID' });
}
