import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import * as z from 'zod';

import {
  limits,
  materialInput,
  normMaterialIds,
  normMaterials,
  parseMeasurement,
  unitName,
  type Material,
  type Parsed,
} from '#contract';

import { FormField, MoneyField, SelectField, useRecordForm } from '../../../components/ui';
import { useCategories } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useLanguage, useT } from '../../../utils/i18n';
import { asTyped, typedNumber, typedRupiah } from '../../shared/typedValues';
import { EntryDialog } from '../entries/EntryDialog';
import type {
  EntryColumn,
  EntryFormProps,
  EntryRowProps,
  EntryView,
} from '../entries/EntryListScreen';
import { EntryRow } from '../entries/EntryRow';
import { Suggestions } from '../entries/Suggestions';
import { CategoriesDialog } from './CategoriesDialog';
import { MaterialPhotoField } from './MaterialPhotoField';

/** A small sack of sand holds 0.0125 m³, which is finer than any measurement. */
function parseContents(typed: string): Parsed<number> {
  const fraction = /^0[.,](\d+)$/.exec(typed.trim())?.[1];
  return fraction ? { ok: true, value: Number(`0.${fraction}`) } : parseMeasurement(typed);
}

const { unitHolds } = materialInput.shape.normLink.unwrap().unwrap().shape;

const materialForm = materialInput.extend({
  priceIdr: typedRupiah(limits.unitPriceIdr),
  normLink: z
    .discriminatedUnion('normMaterial', [
      z.object({ normMaterial: z.literal('none'), unitHolds: z.string() }),
      z.object({
        normMaterial: z.enum(normMaterialIds),
        unitHolds: typedNumber(parseContents).pipe(unitHolds),
      }),
    ])
    .transform((link) => (link.normMaterial === 'none' ? null : link)),
});

export const materials: EntryView<'materials'> = {
  kind: 'materials',
  icon: 'wall',
  Row: MaterialRow,
  Form: MaterialForm,
  tool: { label: 'catalogue.categories.title', Dialog: CategoriesDialog },
  useColumns,
};

function useCategoryName(): (material: Material) => string | null {
  const format = useFormat();
  const categories = useCategories().data;
  return ({ category }) =>
    category &&
    format.name(categories?.find(({ name }) => name === category) ?? { name: category });
}

function useColumns(): EntryColumn<'materials'>[] {
  const t = useT();
  const format = useFormat();
  return [
    { title: t('catalogue.name'), share: 3, text: format.name },
    { title: t('catalogue.materials.category'), share: 2, text: useCategoryName() },
    { title: t('catalogue.materials.unit'), text: ({ unit }) => format.unit(unit) },
    {
      title: t('catalogue.materials.price'),
      share: 1.5,
      isFigure: true,
      text: ({ priceIdr }) => format.rupiah(priceIdr),
    },
    {
      title: t('catalogue.materials.inEstimator'),
      share: 2,
      text: ({ normLink }) => normLink && format.name(normMaterials[normLink.normMaterial]),
    },
  ];
}

function MaterialRow({ entry, onPress }: EntryRowProps<'materials'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const categoryOf = useCategoryName();
  const facts = [
    t('catalogue.materials.per', { unit: format.unit(entry.unit) }),
    categoryOf(entry),
    entry.normLink && t('catalogue.materials.linked'),
  ];
  return (
    <EntryRow
      title={format.name(entry)}
      subtitle={facts.filter(Boolean).join(' · ')}
      price={format.rupiah(entry.priceIdr)}
      active={entry.active}
      onPress={onPress}
    />
  );
}

function MaterialForm({ entry, onClose }: EntryFormProps<'materials'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const norms = normMaterialIds
    .map((value) => ({ value, label: format.name(normMaterials[value]) }))
    .sort((a, b) => (a.label < b.label ? -1 : 1));
  const values = {
    name: entry?.name ?? '',
    nameEn: entry?.nameEn ?? '',
    unit: entry?.unit ?? '',
    priceIdr: entry ? format.quantity(entry.priceIdr) : '',
    category: entry?.category ?? '',
    photoUrl: entry?.photoUrl ?? null,
    normLink: entry?.normLink
      ? { ...entry.normLink, unitHolds: format.typed(entry.normLink.unitHolds) }
      : { normMaterial: 'none' as const, unitHolds: '' },
  };
  const form = useRecordForm(materialForm, values);
  const { control } = form;
  const norm = useController({ control, name: 'normLink.normMaterial' }).field;
  const photo = useController({ control, name: 'photoUrl' });
  const [unit, category] = useWatch({ control, name: ['unit', 'category'] });
  const link = entry?.normLink;
  const facts = {
    [t('catalogue.materials.unit')]: values.unit,
    [t('catalogue.materials.price')]: entry && format.rupiah(entry.priceIdr),
    [t('catalogue.nameEn')]: values.nameEn,
    [t('catalogue.materials.category')]: values.category,
    [t('catalogue.materials.norm')]:
      link && `${format.name(normMaterials[link.normMaterial])}, ${values.normLink.unitHolds}`,
  };

  return (
    <EntryDialog kind="materials" entry={entry} form={form} facts={facts} onClose={onClose}>
      <FormField control={control} name="name" label={t('catalogue.name')} autoFocus={!entry} />
      <FormField
        control={control}
        name="unit"
        label={t('catalogue.materials.unit')}
        placeholder="sak, kg, m3"
        autoCapitalize="none"
      />
      <MoneyField control={control} name="priceIdr" label={t('catalogue.materials.price')} />
      <FormField control={control} name="nameEn" label={t('catalogue.nameEn')} optional />
      <FormField
        control={control}
        name="category"
        label={t('catalogue.materials.category')}
        optional
      />
      <Suggestions
        names={useCategories().data?.map(({ name }) => name)}
        typed={category}
        onPick={(name) => form.setValue('category', name, asTyped)}
      />
      <MaterialPhotoField
        value={photo.field.value}
        onChange={photo.field.onChange}
        isRefused={photo.fieldState.invalid}
      />
      <SelectField
        label={t('catalogue.materials.norm')}
        hint={t('catalogue.materials.normHint')}
        options={[{ value: 'none', label: t('catalogue.materials.noNorm') }, ...norms]}
        value={norm.value}
        onChange={norm.onChange}
      />
      {norm.value !== 'none' && (
        <FormField
          control={control}
          name="normLink.unitHolds"
          label={t('catalogue.materials.holds', { unit: format.unit(unit.trim() || 'unit') })}
          suffix={unitName(normMaterials[norm.value].unit, language)}
          measurement
        />
      )}
    </EntryDialog>
  );
}
