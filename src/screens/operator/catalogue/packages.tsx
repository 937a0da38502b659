import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { limits, packageInput } from '#contract';

import { Card, FormField, MoneyField, SwitchRow, useRecordForm } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { EntryDialog } from '../entries/EntryDialog';
import type {
  EntryColumn,
  EntryFormProps,
  EntryRowProps,
  EntryView,
} from '../entries/EntryListScreen';
import { EntryRow } from '../entries/EntryRow';
import { typedRupiah, typedWarrantyDays } from '../../shared/typedValues';

const packageForm = packageInput.extend({
  priceIdr: typedRupiah(limits.unitPriceIdr),
  warrantyDays: typedWarrantyDays,
});

export const packages: EntryView<'packages'> = {
  kind: 'packages',
  icon: 'crown-outline',
  Row: PackageRow,
  Form: PackageForm,
  useColumns: usePackageColumns,
};

function usePackageColumns(): EntryColumn<'packages'>[] {
  const t = useT();
  const format = useFormat();
  return [
    { title: t('catalogue.name'), share: 2, text: format.name },
    {
      title: t('catalogue.packages.description'),
      share: 4,
      text: ({ description, descriptionEn }) => format.text(description, descriptionEn),
    },
    {
      title: t('table.warranty'),
      text: ({ warrantyDays: count }) => (count > 0 ? t('common.days', { count }) : null),
    },
    {
      title: t('catalogue.packages.dailyReports'),
      text: ({ dailyReports }) => (dailyReports ? t('table.yes') : null),
    },
    {
      title: t('catalogue.packages.price'),
      share: 1.5,
      isFigure: true,
      text: ({ priceIdr }) => format.rupiah(priceIdr),
    },
  ];
}

function PackageRow({ entry, onPress }: EntryRowProps<'packages'>): ReactElement {
  const format = useFormat();
  return (
    <EntryRow
      icon={packages.icon}
      tone="premium"
      title={format.name(entry)}
      subtitle={format.rupiah(entry.priceIdr)}
      active={entry.active}
      onPress={onPress}
    />
  );
}

function PackageForm({ entry, onClose }: EntryFormProps<'packages'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const values = {
    name: entry?.name ?? '',
    nameEn: entry?.nameEn ?? '',
    description: entry?.description ?? '',
    descriptionEn: entry?.descriptionEn ?? '',
    priceIdr: entry ? format.quantity(entry.priceIdr) : '',
    warrantyDays: entry?.warrantyDays ? String(entry.warrantyDays) : '',
    dailyReports: entry?.dailyReports ?? false,
  };
  const form = useRecordForm(packageForm, values);
  const { control } = form;
  const reports = useController({ control, name: 'dailyReports' }).field;
  const facts = {
    [t('catalogue.packages.price')]: entry && format.rupiah(entry.priceIdr),
    [t('catalogue.packages.description')]: values.description,
    [t('business.warranty.days')]: values.warrantyDays,
    [t('catalogue.packages.dailyReports')]: values.dailyReports ? t('catalogue.active') : null,
    [t('catalogue.nameEn')]: values.nameEn,
    [t('catalogue.packages.descriptionEn')]: values.descriptionEn,
  };

  return (
    <EntryDialog kind="packages" entry={entry} form={form} facts={facts} onClose={onClose}>
      <FormField control={control} name="name" label={t('catalogue.name')} autoFocus={!entry} />
      <MoneyField control={control} name="priceIdr" label={t('catalogue.packages.price')} />
      <FormField
        control={control}
        name="description"
        label={t('catalogue.packages.description')}
        multiline
      />
      <FormField
        control={control}
        name="warrantyDays"
        label={t('business.warranty.days')}
        hint={t('business.warranty.hint')}
        inputMode="numeric"
        optional
      />
      <Card list>
        <SwitchRow
          title={t('catalogue.packages.dailyReports')}
          subtitle={t('catalogue.packages.dailyReportsHint')}
          value={reports.value === true}
          onChange={reports.onChange}
        />
      </Card>
      <FormField control={control} name="nameEn" label={t('catalogue.nameEn')} optional />
      <FormField
        control={control}
        name="descriptionEn"
        label={t('catalogue.packages.descriptionEn')}
        multiline
        optional
      />
    </EntryDialog>
  );
}
