import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { limits, normTrades, tradeIcons, tradeInput, type NormTrade } from '#contract';

import { tradeTone } from '../../../components/booking/tradeTone';
import {
  Card,
  ChoiceRow,
  Field,
  FormField,
  MoneyField,
  SelectField,
  useRecordForm,
} from '../../../components/ui';
import { useAllTrades } from '../../../store/queries/catalogueAdmin';
import { useFormat } from '../../../utils/format';
import { useT, type Translate } from '../../../utils/i18n';
import { toggled } from '../../../utils/lists';
import { typedRupiah } from '../../shared/typedValues';
import { EntryDialog } from '../entries/EntryDialog';
import type {
  EntryColumn,
  EntryFormProps,
  EntryRowProps,
  EntryView,
} from '../entries/EntryListScreen';
import { EntryRow } from '../entries/EntryRow';
import { ArrangeDialog } from './ArrangeDialog';

const tradeForm = tradeInput.extend({ dayRateIdr: typedRupiah(limits.unitPriceIdr) });

export const trades: EntryView<'trades'> = {
  kind: 'trades',
  icon: 'hammer-wrench',
  Row: TradeRow,
  Form: TradeForm,
  tool: { label: 'catalogue.arrange.open', Dialog: ArrangeDialog },
  useColumns,
};

function normsInWords(norms: NormTrade[], t: Translate): string {
  return norms.map((norm) => t(`plan.normTrades.${norm}`)).join(', ');
}

function useColumns(): EntryColumn<'trades'>[] {
  const t = useT();
  const format = useFormat();
  return [
    { title: t('catalogue.name'), text: format.name },
    {
      title: t('catalogue.trades.norms'),
      share: 2,
      text: (trade) => normsInWords(trade.normTrades, t),
    },
    {
      title: t('catalogue.trades.dayRate'),
      isFigure: true,
      text: ({ dayRateIdr }) => format.rupiah(dayRateIdr),
    },
  ];
}

function TradeRow({ entry, onPress }: EntryRowProps<'trades'>): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <EntryRow
      icon={entry.icon}
      tone={tradeTone[entry.icon]}
      title={format.name(entry)}
      subtitle={t('catalogue.trades.perDay', { rate: format.rupiah(entry.dayRateIdr) })}
      active={entry.active}
      onPress={onPress}
    />
  );
}

function TradeForm({ entry, onClose }: EntryFormProps<'trades'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const values = {
    name: entry?.name ?? '',
    nameEn: entry?.nameEn ?? '',
    dayRateIdr: entry ? format.quantity(entry.dayRateIdr) : '',
    icon: entry?.icon ?? tradeIcons[0],
    normTrades: entry?.normTrades ?? [],
  };
  const form = useRecordForm(tradeForm, values);
  const { control } = form;
  const icon = useController({ control, name: 'icon' }).field;
  const norms = useController({ control, name: 'normTrades' }).field;
  const facts = {
    [t('catalogue.trades.dayRate')]: entry && format.rupiah(entry.dayRateIdr),
    [t('catalogue.nameEn')]: values.nameEn,
    [t('catalogue.trades.icon')]: t(`catalogue.icons.${values.icon}`),
    [t('catalogue.trades.norms')]: normsInWords(values.normTrades, t),
  };

  return (
    <EntryDialog kind="trades" entry={entry} form={form} facts={facts} onClose={onClose}>
      <FormField control={control} name="name" label={t('catalogue.name')} autoFocus={!entry} />
      <MoneyField control={control} name="dayRateIdr" label={t('catalogue.trades.dayRate')} />
      <FormField control={control} name="nameEn" label={t('catalogue.nameEn')} optional />
      <SelectField
        label={t('catalogue.trades.icon')}
        options={tradeIcons.map((value) => ({
          value,
          icon: value,
          label: t(`catalogue.icons.${value}`),
        }))}
        value={icon.value}
        onChange={icon.onChange}
      />
      <NormTrades tradeId={entry?.id} value={norms.value ?? []} onChange={norms.onChange} />
    </EntryDialog>
  );
}

interface NormTradesProps {
  tradeId: string | undefined;
  value: NormTrade[];
  onChange: (value: NormTrade[]) => void;
}

function NormTrades({ tradeId, value, onChange }: NormTradesProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const others = useAllTrades().data?.filter(({ id }) => id !== tradeId);
  return (
    <Field label={t('catalogue.trades.norms')} hint={t('catalogue.trades.normsHint')} optional>
      <Card list>
        {normTrades.map((norm) => {
          const checked = value.includes(norm);
          const holder = others?.find((trade) => trade.normTrades.includes(norm));
          return (
            <ChoiceRow
              key={norm}
              kind="checkbox"
              title={t(`plan.normTrades.${norm}`)}
              subtitle={
                holder &&
                t(checked ? 'catalogue.trades.takenFrom' : 'catalogue.trades.heldBy', {
                  trade: format.name(holder),
                })
              }
              checked={checked}
              onPress={() => onChange(toggled(value, norm))}
            />
          );
        })}
      </Card>
    </Field>
  );
}
