import { lastWorkDay, type BookingDetail, type Place } from '#contract';

import type { Format } from '../../../../utils/format';
import type { Translate } from '../../../../utils/i18n';

export function mapLink({ lat, lng }: Place): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** What the crew needs, as text for a messenger. It leaves out prices and the customer's phone. */
export function jobSheet(booking: BookingDetail, t: Translate, format: Format): string {
  const { address, premiumPackage } = booking;
  const dates = format.dateRange(booking.startDate, lastWorkDay(booking));
  const parts: [heading: string, lines: (string | null | undefined)[]][] = [
    [
      t('board.sheet.heading', { code: booking.code }),
      [format.name(booking.trade), `${dates} (${t('common.days', { count: booking.days })})`],
    ],
    [
      t('board.sheet.address'),
      address
        ? [
            booking.customerName,
            `${address.line}, ${address.city}`,
            address.directions,
            mapLink(address),
          ]
        : [],
    ],
    [t('board.sheet.work'), [booking.description, premiumPackage && format.name(premiumPackage)]],
    [
      t('board.sheet.materials'),
      booking.materials.map(
        (line) => `- ${format.name(line)}: ${format.quantity(line.quantity)} ${line.unit}`,
      ),
    ],
    [t('board.crew.title'), booking.workers.map(({ name }) => `- ${name}`)],
  ];
  return parts
    .filter(([, lines]) => lines.some(Boolean))
    .map(([heading, lines]) => [heading, ...lines.filter(Boolean)].join('\n'))
    .join('\n\n');
}
