import type { ReactElement } from 'react';

import type { PricedTrade } from '#contract';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { SelectField } from '../ui';
import { tradeTone } from './tradeTone';

type Offer = PricedTrade & { id: string };

interface Props {
  trades: readonly Offer[];
  value: Offer | null | undefined;
  error?: string;
  onChange: (trade: Offer) => void;
}

/** Chooses a job's trade, by name and day rate. */
export function TradeField({ trades, value, error, onChange }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const rateOf = ({ dayRateIdr }: Offer): string =>
    t('draft.dayRate', { rate: format.rupiah(dayRateIdr) });
  return (
    <SelectField
      label={t('draft.trade')}
      options={trades.map((trade) => ({
        value: trade.id,
        label: format.name(trade),
        icon: trade.icon,
        tone: tradeTone[trade.icon],
        description: rateOf(trade),
      }))}
      value={value?.id}
      hint={value ? rateOf(value) : undefined}
      error={error}
      onChange={(id) => {
        const chosen = trades.find((trade) => trade.id === id);
        if (chosen) onChange(chosen);
      }}
    />
  );
}
