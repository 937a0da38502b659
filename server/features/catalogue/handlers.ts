import type { EndpointName, Endpoints } from '#contract';

import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import { createEntry, listEntries, updateEntry } from './entries';
import { cities, materials, packages, trades, workersWith, type LiveBookingsOf } from './kinds';
import { listCategories, materialFilters } from './materials';
import { importPriceList } from './priceList/importPriceList';

type CatalogueEndpoint = {
  [Name in EndpointName]: Endpoints[Name]['path'] extends `/catalogue/${string}` ? Name : never;
}[EndpointName];

export function catalogueHandlers(
  services: Services,
  { liveBookingsOf }: { liveBookingsOf: LiveBookingsOf },
): Handlers<CatalogueEndpoint> {
  const workers = workersWith(liveBookingsOf);
  return {
    listTrades: (call) => listEntries(services, trades, call),
    createTrade: ({ user, body }) =>
      createEntry(services, trades, user, {
        nameEn: null,
        icon: 'hammer-wrench',
        normTrades: [],
        ...body,
      }),
    updateTrade: (call) => updateEntry(services, trades, call),

    listMaterials: (call) => listEntries(services, materials, call, materialFilters(call.query)),
    createMaterial: ({ user, body }) =>
      createEntry(services, materials, user, {
        nameEn: null,
        category: null,
        normLink: null,
        ...body,
      }),
    updateMaterial: (call) => updateEntry(services, materials, call),
    listCategories: () => listCategories(services.db),
    importPriceList: (call) => importPriceList(services, call),

    listPackages: (call) => listEntries(services, packages, call),
    createPackage: ({ user, body }) =>
      createEntry(services, packages, user, { nameEn: null, descriptionEn: null, ...body }),
    updatePackage: (call) => updateEntry(services, packages, call),

    listWorkers: (call) => listEntries(services, workers, call),
    createWorker: ({ user, body }) => createEntry(services, workers, user, body),
    updateWorker: (call) => updateEntry(services, workers, call),

    listCities: (call) => listEntries(services, cities, call),
    createCity: ({ user, body }) => createEntry(services, cities, user, body),
    updateCity: (call) => updateEntry(services, cities, call),
  };
}
