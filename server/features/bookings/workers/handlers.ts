import type { Services } from '../../../services';
import type { Handlers } from '../../../services/handlers';
import { csvOf, workbookOf } from '../export/sheet';
import { daysSheet } from './daysSheet';
import { readDaysWorked } from './daysWorked';
import { readWorker } from './record';

export function workerHandlers(
  services: Services,
): Handlers<'getWorker' | 'getDaysWorked' | 'exportDaysWorked' | 'exportDaysWorkbook'> {
  return {
    getWorker: ({ params }) => readWorker(services, params.id),
    getDaysWorked: ({ query }) => readDaysWorked(services, query),
    exportDaysWorked: async ({ user, query }) =>
      csvOf(services, await daysSheet(services, user.language, query), query.separator),
    exportDaysWorkbook: async ({ user, query }) =>
      workbookOf(await daysSheet(services, user.language, query)),
  };
}
