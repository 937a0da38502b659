import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { workerInput, type Worker } from '#contract';

import { tradeTone } from '../../../components/booking/tradeTone';
import { useIsWide } from '../../../components/theme';
import {
  Button,
  ErrorNotice,
  FormField,
  IconButton,
  SelectField,
  useRecordForm,
} from '../../../components/ui';
import { useServedCities } from '../../../store/queries/catalogue';
import { useAllTrades } from '../../../store/queries/catalogueAdmin';
import { useFormat } from '../../../utils/format';
import { useIssueText, useT } from '../../../utils/i18n';
import { EntryDialog } from '../entries/EntryDialog';
import type {
  EntryColumn,
  EntryFormProps,
  EntryRowProps,
  EntryView,
} from '../entries/EntryListScreen';
import { EntryRow } from '../entries/EntryRow';
import { Suggestions } from '../entries/Suggestions';
import { asTyped } from '../../shared/typedValues';
import { useAppNavigation } from '../../shared/useAppNavigation';

export const workers: EntryView<'workers'> = {
  kind: 'workers',
  icon: 'account-hard-hat-outline',
  Row: WorkerRow,
  Form: WorkerForm,
  Action: WorkerPageButton,
  useColumns: useWorkerColumns,
};

function useWorkerColumns(): EntryColumn<'workers'>[] {
  const t = useT();
  const format = useFormat();
  const trades = useAllTrades().data;
  function tradeOf({ tradeId }: Worker): string | undefined {
    const trade = trades?.find(({ id }) => id === tradeId);
    return trade && format.name(trade);
  }
  return [
    { title: t('catalogue.name'), text: ({ name }) => name },
    { title: t('catalogue.workers.trade'), text: tradeOf },
    { title: t('catalogue.workers.city'), text: ({ city }) => city },
    { title: t('catalogue.phone'), text: ({ phone }) => format.phone(phone) },
  ];
}

function WorkerPageButton({ entry: { id, name } }: { entry: Worker }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const label = t('table.profileOf', { name });
  const open = (): void => navigation.navigate('Worker', { id });
  return useIsWide() ? (
    <Button
      compact
      variant="text"
      label={t('table.profile')}
      accessibilityLabel={label}
      onPress={open}
    />
  ) : (
    <IconButton icon="card-account-details-outline" tone="primary" label={label} onPress={open} />
  );
}

function WorkerRow({ entry, onPress }: EntryRowProps<'workers'>): ReactElement {
  const format = useFormat();
  const trade = useAllTrades().data?.find(({ id }) => id === entry.tradeId);
  const work = [trade && format.name(trade), entry.city].filter(Boolean).join(' · ');
  return (
    <EntryRow
      icon={trade?.icon ?? workers.icon}
      tone={trade && tradeTone[trade.icon]}
      title={entry.name}
      subtitle={`${work}\n${format.phone(entry.phone)}`}
      active={entry.active}
      actions={<WorkerPageButton entry={entry} />}
      onPress={onPress}
    />
  );
}

function WorkerForm({ entry, onClose }: EntryFormProps<'workers'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const issueText = useIssueText();
  const trades = useAllTrades();
  const values = {
    name: entry?.name ?? '',
    tradeId: entry?.tradeId ?? '',
    phone: entry ? format.phone(entry.phone) : '',
    city: entry?.city ?? '',
  };
  const form = useRecordForm(workerInput, values);
  const { control } = form;
  const trade = useController({ control, name: 'tradeId' });
  const choices = trades.data?.filter(({ id, active }) => active || id === entry?.tradeId);
  const noTrades = choices?.length === 0 ? t('catalogue.workers.noTrades') : undefined;
  const storedTrade = trades.data?.find(({ id }) => id === entry?.tradeId);
  const facts = trades.data && {
    [t('catalogue.workers.trade')]: storedTrade && format.name(storedTrade),
    [t('catalogue.phone')]: values.phone,
    [t('catalogue.workers.city')]: values.city,
  };

  return (
    <EntryDialog kind="workers" entry={entry} form={form} facts={facts} onClose={onClose}>
      <SelectField
        label={t('catalogue.workers.trade')}
        placeholder={t('common.choose')}
        hint={noTrades}
        error={trade.fieldState.error && (noTrades ?? issueText(trade.fieldState.error.message))}
        disabled={!choices?.length}
        options={(choices ?? []).map((choice) => ({
          value: choice.id,
          label: format.name(choice),
          icon: choice.icon,
          tone: tradeTone[choice.icon],
        }))}
        value={trade.field.value}
        onChange={trade.field.onChange}
      />
      {!choices && <ErrorNotice error={trades.error} onRetry={() => void trades.refetch()} />}

      <FormField control={control} name="name" label={t('catalogue.name')} autoCapitalize="words" />
      <FormField control={control} name="phone" label={t('catalogue.phone')} inputMode="tel" />
      <FormField
        control={control}
        name="city"
        label={t('catalogue.workers.city')}
        autoCapitalize="words"
      />
      <Suggestions
        names={useServedCities().data?.map(({ name }) => name)}
        typed={useWatch({ control, name: 'city' })}
        onPick={(name) => form.setValue('city', name, asTyped)}
      />
    </EntryDialog>
  );
}
