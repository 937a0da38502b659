/** Ready-made orders that the operator keeps, such as "Keran bocor". */
import type { CommonJob } from '#contract';

import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import { createEntry, listEntries, updateEntry } from '../catalogue';
import { presets, type Preset } from './kind';
import { readPrices } from './prices';

export function commonJobHandlers(
  services: Services,
): Handlers<'listCommonJobs' | 'createCommonJob' | 'updateCommonJob'> {
  async function priced(preset: Preset): Promise<CommonJob> {
    const price = await readPrices(services.db, [preset]);
    return price(preset);
  }

  return {
    async listCommonJobs(call) {
      const { items, nextCursor } = await listEntries(services, presets, call);
      const price = await readPrices(services.db, items);
      const seesAll = call.query.includeInactive && call.user.role === 'operator';
      return {
        items: items.map(price).filter(({ withdrawn }) => seesAll || withdrawn.length === 0),
        nextCursor,
      };
    },
    createCommonJob: async (call) => priced(await createEntry(services, presets, call)),
    updateCommonJob: async (call) => priced(await updateEntry(services, presets, call)),
  };
}
