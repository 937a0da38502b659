/** What the operator sends a customer who may never open the app, in that customer's language. */
import { lineTotalIdr, type BookingDetail, type ChangeEffect, type PendingChange } from '#contract';

import { changedJobName, fromTo } from '../../../components/booking/changeWords';
import { wordsIn, type Format } from '../../../utils/format';
import type { Translate } from '../../../utils/i18n';

type Paragraph = (string | false | null | undefined)[];

function letter(
  { customerLanguage, customerName }: BookingDetail,
  write: (t: Translate, format: Format) => Paragraph[],
): string {
  const { t, format } = wordsIn(customerLanguage ?? 'id');
  const greeting = customerName && t('phoneOrders.text.greeting', { name: customerName });
  return [[greeting], ...write(t, format)]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

export function quoteText(booking: BookingDetail): string {
  const { code, address, jobs, materials, premiumPackage } = booking;
  return letter(booking, (t, format) => [
    [
      t('phoneOrders.text.quote', { code }),
      address && `${t('phoneOrders.text.address')}: ${format.address(address)}`,
    ],
    [
      t('phoneOrders.text.jobs'),
      ...jobs.map(
        (job) =>
          `- ${format.name(job.trade)}, ${workOf(job, format)}: ${format.rupiah(job.laborIdr)}`,
      ),
    ],
    [
      materials.length > 0 && t('booking.price.materials'),
      ...materials.map(
        (line) =>
          `- ${format.name(line)}, ${format.amount(line.quantity, line.unit)}: ${format.rupiah(lineTotalIdr(line))}`,
      ),
    ],
    [
      premiumPackage && `${format.name(premiumPackage)}: ${format.rupiah(booking.premiumIdr)}`,
      `${t('booking.price.fee')}: ${format.rupiah(booking.serviceFeeIdr)}`,
      `${t('booking.price.total')}: ${format.rupiah(booking.totalIdr)}`,
    ],
    [booking.status === 'submitted' && t('phoneOrders.text.unconfirmed')],
  ]);
}

export function paymentText(
  booking: BookingDetail,
  {
    bank,
    number,
    holder,
    amountIdr,
    orderCode: code,
  }: NonNullable<BookingDetail['paymentInstructions']>,
): string {
  const { dueNowIdr, dueLaterIdr } = booking.money;
  return letter(booking, (t, format) => [
    [
      t(dueNowIdr > 0 ? 'phoneOrders.text.dueNow' : 'phoneOrders.text.dueOnCompletion', {
        code,
        amount: format.rupiah(amountIdr),
      }),
      dueNowIdr > 0 &&
        dueLaterIdr > 0 &&
        t('phoneOrders.text.dueLater', { amount: format.rupiah(dueLaterIdr) }),
    ],
    [
      t('phoneOrders.text.transferTo'),
      `${bank} ${number}`,
      t('phoneOrders.text.holder', { holder }),
    ],
    [t('phoneOrders.text.note', { code })],
  ]);
}

export function changeText(booking: BookingDetail, change: PendingChange): string {
  const { reason, before } = change;
  return letter(booking, (t, format) => [
    [
      t('phoneOrders.text.change', { code: booking.code }),
      reason && t('phoneOrders.text.reason', { reason }),
    ],
    [
      ...change.jobs.map((job) => changedJob(job, t, format)),
      ...change.materials.map(
        (line) =>
          `- ${format.name(line)}: ${format.quantity(line.quantityBefore)} → ${format.amount(line.quantityAfter, line.unit)}`,
      ),
    ],
    [
      `${t('booking.price.total')}: ${fromTo(format.rupiah(before.totalIdr), format.rupiah(change.totalIdr))}`,
      `${t('phoneOrders.text.dates')}: ${fromTo(...[before, change].map(({ startDate, endDate }) => format.dateRange(startDate, endDate)))}`,
    ],
    [t('phoneOrders.text.answer')],
  ]);
}

type ChangedJob = ChangeEffect['jobs'][number];

function changedJob({ before, after }: ChangedJob, t: Translate, format: Format): string {
  const sides = [before, after].filter((side) => side !== null);
  return `- ${changedJobName({ before, after }, t, format)}, ${fromTo(...sides.map((side) => workOf(side, format)))}`;
}

function workOf(job: NonNullable<ChangedJob['after']>, format: Format): string {
  return `${format.labour(job)} (${format.dateRange(job.startDate, job.endDate)})`;
}
