import {
  daysWorked,
  daysWorkedCsvQuery,
  daysWorkedQuery,
  daysWorkedWorkbookQuery,
  workerRecord,
} from '../schemas/workers';
import { operators, xlsxType, type EndpointTable } from './endpoint';

export const workerEndpoints = {
  getWorker: {
    summary: 'Read a worker with his coming jobs, ratings and problems',
    method: 'GET',
    path: '/workers/:id',
    access: operators,
    response: workerRecord,
  },
  getDaysWorked: {
    summary: 'See each worker’s days in a date range, by order',
    method: 'GET',
    path: '/days-worked',
    access: operators,
    query: daysWorkedQuery,
    response: daysWorked,
  },
  exportDaysWorked: {
    summary: 'Export the days worked in a date range as CSV',
    method: 'GET',
    path: '/days-worked/export',
    access: operators,
    query: daysWorkedCsvQuery,
    response: 'text/csv',
  },
  exportDaysWorkbook: {
    summary: 'Export the days worked in a date range as an Excel workbook',
    method: 'GET',
    path: '/days-worked/export.xlsx',
    access: operators,
    query: daysWorkedWorkbookQuery,
    response: xlsxType,
  },
} as const satisfies EndpointTable;
