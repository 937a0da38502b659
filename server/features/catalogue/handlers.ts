import type { EndpointName, Endpoints } from '#contract';

import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import { cities } from './cities';
import { createEntry, listEntries, updateEntry } from './entries';
import { materials, packages, trades, workersWith, type LiveBookingsOf } from './kinds';
import { listCategories, materialFilters } from './materials';
import { importPriceList } from './priceList/importPriceList';

type CatalogueEndpoint = {
  [Name in EndpointName]: Endpoints[Name]['path'] extends `/catalogue/${string}` ? Name : never;
}[EndpointName];

export function catalogueHandlers(
  services: Services,
  { liveBookingsOf }: { liveBookingsOf: LiveBookingsOf },
): Handlers<Exclude<CatalogueEndpoint, `${string}CommonJob${string}`>> {
  const workers = workersWith(liveBookingsOf);
  return {
    listTrades: (call) => listEntries(services, trades, call),
    createTrade: (call) => createEntry(services, trades, call),
    updateTrade: (call) => updateEntry(services, trades, call),

    listMaterials: (call) => listEntries(services, materials, call, materialFilters(call.query)),
    createMaterial: (call) => createEntry(services, materials, call),
    updateMaterial: (call) => updateEntry(services, materials, call),
    listCategories: () => listCategories(services.db),
    importPriceList: (call) => importPriceList(services, call),

    listPackages: (call) => listEntries(services, packages, call),
    createPackage: (call) => createEntry(services, packages, call),
    updatePackage: (call) => updateEntry(services, packages, call),

    listWorkers: (call) => listEntries(services, workers, call),
    createWorker: (call) => createEntry(services, workers, call),
    updateWorker: (call) => updateEntry(services, workers, call),

    listCities: (call) => listEntries(services, cities, call),
    createCity: (call) => createEntry(services, cities, call),
    updateCity: (call) => updateEntry(services, cities, call),
  };
}
