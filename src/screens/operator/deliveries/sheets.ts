/** The two lists as text for a messenger. They are Indonesian whatever the operator's language, and hold no prices. */
import { addDays, linesToBuy, type DeliveryLine, type ListedDelivery } from '#contract';

import { wordsIn, type Format } from '../../../utils/format';
import { listed, wayTo } from '../whatsApp/sheetLines';
import { spans, stillToCome, stopsOf, type Span } from './lists';

export function shoppingLines(deliveries: ListedDelivery[], format: Format): DeliveryLine[] {
  const nameOf = (line: DeliveryLine): string => format.name(line).toLowerCase();
  return linesToBuy(deliveries).sort((one, other) => (nameOf(one) < nameOf(other) ? -1 : 1));
}

export function shoppingSheet(span: Span, deliveries: ListedDelivery[]): string {
  const { t, format } = wordsIn('id');
  return [
    t('deliveries.sheet.shopping', { days: daysOf(span, deliveries, format) }),
    ...listed(shoppingLines(deliveries, format), format),
  ].join('\n');
}

export function driversSheet(span: Span, deliveries: ListedDelivery[]): string {
  const { t, format } = wordsIn('id');
  const stops = stopsOf(stillToCome(deliveries)).map((stop, index) => {
    const { customerName, customerPhone, address } = stop;
    const lines = [
      `${index + 1}. ${customerName ?? ''}`,
      customerPhone && format.phone(customerPhone),
      ...wayTo(address, format),
      ...stop.deliveries.flatMap(({ order, date, state, lines: load }) => [
        `${order.code}, ${format.nearDate(date)}${state === 'overdue' ? ` (${t('deliveries.sheet.overdue')})` : ''}`,
        ...listed(load, format),
      ]),
    ];
    return lines.filter(Boolean).join('\n');
  });
  const title = t('deliveries.sheet.stops', { days: daysOf(span, deliveries, format) });
  return [title, ...stops].join('\n\n');
}

/** Real dates, since a message outlives "tomorrow". Today is the server's, read off any delivery. */
function daysOf(span: Span, [any]: ListedDelivery[], format: Format): string {
  if (!any) return '';
  const dayOf = (daysAhead: number): string => addDays(any.date, daysAhead - any.daysAhead);
  return format.dateRange(dayOf(spans[span].first), dayOf(spans[span].last));
}
