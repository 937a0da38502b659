import { measurementsInWords, summed, type BookingDetail, type JobDetail } from '#contract';

import { wordsIn } from '../../../../utils/format';
import { listed, wayTo } from '../../whatsApp/sheetLines';
import { crewOn, jobName } from '../jobs';

/**
 * What one job's crew needs, as text for a messenger. It is Indonesian whatever the operator's language,
 * and leaves out prices and the customer's phone.
 */
export function jobSheet(booking: BookingDetail, job: JobDetail): string {
  const { t, format } = wordsIn('id');
  const { address, premiumPackage } = booking;
  const dates = format.dateRange(job.startDate, job.endDate);
  const days = t('common.days', { count: job.workDays.length });
  const { notes, measurements } = booking.fromPlan ?? {};
  const sizes = measurements && measurementsInWords(measurements, 'id');
  const parts: [heading: string, lines: (string | null | undefined)[]][] = [
    [
      `Pekerjaan Renovasi ${booking.code}`,
      [
        booking.title,
        jobName(booking, job, format),
        `${dates} (${days})`,
        t('jobs.workDays', { days: job.workDays.map(format.shortDate).join('; ') }),
      ],
    ],
    ['Alamat', address ? [booking.customerName, ...wayTo(address, format)] : []],
    ['Pekerjaan', [booking.description, premiumPackage && format.name(premiumPackage)]],
    ['Ukuran', sizes ? [sizes.room, ...sizesOf(job, booking, sizes.jobs)] : []],
    ['Catatan konsultan', [notes]],
    [
      booking.jobs.length > 1
        ? 'Material (untuk seluruh pesanan, bukan pekerjaan ini saja)'
        : 'Material',
      listed(summed(booking.materials), format),
    ],
    ['Tukang', crewOn(booking, job).map(({ name }) => `- ${name}`)],
  ];
  return parts
    .filter(([, lines]) => lines.some(Boolean))
    .map(([heading, lines]) => [heading, ...lines.filter(Boolean)].join('\n'))
    .join('\n\n');
}

/** A change may have reordered the plan's jobs, so they are matched by trade, and in turn within it. */
function sizesOf(
  job: JobDetail,
  { jobs }: BookingDetail,
  planned: { tradeId: string; lines: string[] }[],
): string[] {
  const isOfTrade = ({ tradeId }: { tradeId: string }): boolean => tradeId === job.tradeId;
  const lines = planned.filter(isOfTrade)[jobs.filter(isOfTrade).indexOf(job)]?.lines ?? [];
  return lines.map((line) => `- ${line}`);
}
