import { lineTotalIdr, type Language, type Plan } from '#contract';

import { durationInWords, workInWords } from '../../../components/chat/planWords';
import type { Format } from '../../../utils/format';
import type { Translate } from '../../../utils/i18n';

/** A plan as it reads when pasted into a message, for whoever else has a say in the spending. */
export function planText(plan: Plan, t: Translate, format: Format, language: Language): string {
  const { rupiah } = format;
  const { room, byJob } = workInWords(plan, language);
  const jobs = plan.jobs.flatMap((job, index) => [
    `${format.name(job.trade)}: ${format.labour(job)} × ${rupiah(job.trade.dayRateIdr)} = ${rupiah(job.laborIdr)}`,
    ...(byJob[index] ?? []).map((line) => `- ${line}`),
  ]);
  const materials = plan.materials.map(
    (line) =>
      `- ${format.name(line)}: ${format.amount(line.quantity, line.unit)} × ${rupiah(line.unitPriceIdr)} = ${rupiah(lineTotalIdr(line))}`,
  );
  const prices = [
    ...jobs,
    ...(materials.length > 0
      ? [`${t('booking.price.materials')}: ${rupiah(plan.materialsIdr)}`, ...materials]
      : []),
    `${t('booking.price.fee')}: ${rupiah(plan.serviceFeeIdr)}`,
    `${t('plan.total')}: ${rupiah(plan.estimateIdr)}`,
  ];
  return [
    [t('plan.card.sharedTitle', { title: format.title(plan) }), room, durationInWords(plan.jobs, t)]
      .filter(Boolean)
      .join('\n'),
    plan.notes,
    prices.join('\n'),
    t('plan.card.pricedOn', { date: format.dateTime(plan.createdAt) }),
  ]
    .filter(Boolean)
    .join('\n\n');
}
