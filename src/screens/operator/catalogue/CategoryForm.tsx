import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import {
  categoryDrawings,
  categoryInput,
  type Category,
  type CategoryDrawing,
  type Trade,
} from '#contract';

import { CategoryTile } from '../../../components/booking/MaterialPicture';
import { makeStyles, radius, spacing } from '../../../components/theme';
import {
  Card,
  ChoiceRow,
  Field,
  FormDialog,
  FormField,
  Row,
  Touchable,
  useRecordForm,
  useReview,
  useToast,
} from '../../../components/ui';
import { useUpdateCategory } from '../../../store/queries/catalogueAdmin';
import { useFormat, type Format } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { toggled } from '../../../utils/lists';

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
      <DrawingField value={drawing.value} onChange={drawing.onChange} />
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

interface DrawingFieldProps {
  value: CategoryDrawing | undefined;
  onChange: (drawing: CategoryDrawing) => void;
}

function DrawingField({ value, onChange }: DrawingFieldProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const label = t('catalogue.categories.drawing');
  return (
    <Field label={label} hint={t('catalogue.categories.drawingHint')}>
      <Row wrap gap="xs" role="radiogroup" aria-label={label}>
        {categoryDrawings.map((drawing) => (
          <Touchable
            key={drawing}
            role="radio"
            aria-checked={drawing === value}
            aria-label={t(`catalogue.categories.drawings.${drawing}`)}
            onPress={() => onChange(drawing)}
            style={[styles.choice, drawing === value && styles.chosen]}
          >
            <CategoryTile drawing={drawing} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  choice: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radius + spacing.xs,
    borderColor: 'transparent',
  },
  chosen: { borderColor: tones.primary.main },
}));
