import type { EndpointName, Endpoints } from '#contract';

import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import { listCategories, listCategoryDetails, updateCategory } from './categories';
import { cities } from './cities';
import { createEntry, listEntries, updateEntry } from './entries';
import { packages, trades, workersWith, type LiveBookingsOf } from './kinds';
import { listMaterials, materialsWith } from './materials';
import { importPriceList } from './priceList/importPriceList';
import { arrangeTrades } from './tradeOrder';

type CatalogueEndpoint = {
  [Name in EndpointName]: Endpoints[Name]['path'] extends `/catalogue/${string}` ? Name : never;
}[EndpointName];

export function catalogueHandlers(
  services: Services,
  { liveBookingsOf }: { liveBookingsOf: LiveBookingsOf },
): Handlers<Exclude<CatalogueEndpoint, `${string}${'CommonJob' | 'TimeOff'}${string}`>> {
  const workers = workersWith(liveBookingsOf);
  const materials = materialsWith(services);
  return {
    listTrades: (call) => listEntries(services, trades, call),
    createTrade: (call) => createEntry(services, trades, call),
    updateTrade: (call) => updateEntry(services, trades, call),
    arrangeTrades: (call) => arrangeTrades(services, call),

    listMaterials: (call) => listMaterials(services, call),
    createMaterial: (call) => createEntry(services, materials, call),
    updateMaterial: (call) => updateEntry(services, materials, call),
    listCategories: () => listCategories(services.db),
    listCategoryDetails: () => listCategoryDetails(services.db),
    updateCategory: (call) => updateCategory(services, call),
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
