import { lineTotalIdr, type Plan } from '#contract';

import type { Format } from '../../../utils/format';
import type { Translate } from '../../../utils/i18n';

/** A plan as it reads when pasted into a message, for whoever else has a say in the spending. */
export function planText(plan: Plan, t: Translate, format: Format): string {
  const { rupiah } = format;
  const materials = plan.materials.map(
    (line) =>
      `- ${format.name(line)}: ${format.quantity(line.quantity)} ${line.unit} × ${rupiah(line.unitPriceIdr)} = ${rupiah(lineTotalIdr(line))}`,
  );
  const prices = [
    `${t('booking.price.labour')}: ${format.labour(plan)} × ${rupiah(plan.trade.dayRateIdr)} = ${rupiah(plan.laborIdr)}`,
    ...(materials.length > 0
      ? [`${t('booking.price.materials')}: ${rupiah(plan.materialsIdr)}`, ...materials]
      : []),
    `${t('booking.price.fee')}: ${rupiah(plan.serviceFeeIdr)}`,
    `${t('plan.total')}: ${rupiah(plan.estimateIdr)}`,
  ];
  return [
    t('plan.card.sharedTitle', { trade: format.name(plan.trade) }),
    plan.notes,
    prices.join('\n'),
    t('plan.card.pricedOn', { date: format.dateTime(plan.createdAt) }),
  ]
    .filter(Boolean)
    .join('\n\n');
}
