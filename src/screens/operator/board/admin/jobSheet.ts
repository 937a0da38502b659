import type { BookingDetail } from '#contract';

import { createFormat, mapLink } from '../../../../utils/format';
import { translatorFor } from '../../../../utils/i18n';

/**
 * What the crew needs, as text for a messenger. It is Indonesian whatever the operator's language,
 * and leaves out prices and the customer's phone.
 */
export function jobSheet(booking: BookingDetail): string {
  const t = translatorFor('id');
  const format = createFormat('id', t);
  const { address, premiumPackage } = booking;
  const dates = format.dateRange(booking.startDate, booking.endDate);
  const parts: [heading: string, lines: (string | null | undefined)[]][] = [
    [
      `Pekerjaan Renovasi ${booking.code}`,
      [format.name(booking.trade), `${dates} (${t('common.days', { count: booking.days })})`],
    ],
    [
      'Alamat',
      address
        ? [
            booking.customerName,
            `${address.line}, ${address.city}`,
            address.directions,
            mapLink(address),
          ]
        : [],
    ],
    ['Pekerjaan', [booking.description, premiumPackage && format.name(premiumPackage)]],
    [
      'Material',
      booking.materials.map(
        (line) => `- ${format.name(line)}: ${format.quantity(line.quantity)} ${line.unit}`,
      ),
    ],
    ['Tukang', booking.workers.map(({ name }) => `- ${name}`)],
  ];
  return parts
    .filter(([, lines]) => lines.some(Boolean))
    .map(([heading, lines]) => [heading, ...lines.filter(Boolean)].join('\n'))
    .join('\n\n');
}
