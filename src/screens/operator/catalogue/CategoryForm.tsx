import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { categoryDrawings, categoryInput, type Category, type Trade } from '#contract';

import { CategoryTile } from '../../../components/booking/MaterialPicture';
import {
  Card,
  ChoiceRow,
  Field,
  FormDialog,
  FormField,
  useRecordForm,
  useReview,
  useToast,
} from '../../../components/ui';
import { useUpdateCategory } from '../../../store/queries/catalogueAdmin';
import { useFormat, type Format } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { toggled } from '../../../utils/lists';
import { PictureField } from '../entries/PictureField';

export function tradesOf({ tradeIds }: Category, trades: Trade[], format: Format): string {
  return trades
    .filter(({ id }) => tradeIds.includes(id))
    .map(format.name)
    .join(', ');
}

interface Props {
  category: Category;
  trades: Trade[];
  onClose: () => void;
}

export function CategoryForm({ category, trades, onClose }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const toast = useToast();
  const command = useUpdateCategory();
  const form = useRecordForm(categoryInput, { ...category, nameEn: category.nameEn ?? '' });
  const { control } = form;
  const drawing = useController({ control, name: 'drawing' }).field;
  const { value: linked = [], onChange: setLinked } = useController({
    control,
    name: 'tradeIds',
  }).field;
  const review = useReview({
    [t('catalogue.nameEn')]: category.nameEn,
    [t('catalogue.categories.drawing')]: t(`catalogue.categories.drawings.${category.drawing}`),
    [t('catalogue.categories.trades')]: tradesOf(category, trades, format),
  });

  function onSuccess(): void {
    onClose();
    toast(t('common.saved'));
  }
  const submit = form.handleSubmit((input) =>
    command.mutate({ ...form.editedIn(input), name: category.name }, { onSuccess }),
  );

  return (
    <FormDialog
      visible
      needsConnection
      title={category.name}
      dirty={form.isEdited}
      review={review}
      loading={command.isPending}
      error={command.error}
      onSubmit={() => void submit()}
      onDismiss={onClose}
    >
      <FormField control={control} name="nameEn" label={t('catalogue.nameEn')} optional />
      <PictureField
        label={t('catalogue.categories.drawing')}
        hint={t('catalogue.categories.drawingHint')}
        options={categoryDrawings.map((value) => ({
          value,
          label: t(`catalogue.categories.drawings.${value}`),
          picture: <CategoryTile drawing={value} />,
        }))}
        value={drawing.value}
        onChange={drawing.onChange}
      />
      <Field label={t('catalogue.categories.trades')} optional>
        <Card list>
          {trades.map(({ id, ...trade }) => {
            const checked = linked.includes(id);
            return (
              <ChoiceRow
                key={id}
                kind="checkbox"
                title={format.name(trade)}
                subtitle={trade.active ? undefined : t('catalogue.inactive')}
                checked={checked}
                onPress={() => setLinked(toggled(linked, id))}
              />
            );
          })}
        </Card>
      </Field>
    </FormDialog>
  );
}
