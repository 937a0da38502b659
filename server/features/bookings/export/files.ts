import type { Language } from '#contract';

import type { Services } from '../../../services';
import type { Call, Download } from '../../../services/handlers';
import { readLines, type Range } from './lines';
import { csvOf, workbookOf, type Sheet } from './sheet';
import { headers } from './texts';

function booksOf({ db }: Services, language: Language, range: Range): Sheet<keyof typeof headers> {
  return {
    name: `renovasi-${range.from}-${range.to}`,
    language,
    headers,
    dateColumns: ['date', 'startDate'],
    lines: readLines(db, language, range),
  };
}

export function exportCsv(services: Services, { user, query }: Call<'exportBookings'>): Download {
  return csvOf(services, booksOf(services, user.language, query), query.separator);
}

export async function exportWorkbook(
  services: Services,
  { user, query }: Call<'exportWorkbook'>,
): Promise<Download> {
  return workbookOf(booksOf(services, user.language, query));
}
