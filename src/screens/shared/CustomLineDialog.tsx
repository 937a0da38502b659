import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { fields, limits, parseQuantity, type MaterialLine } from '#contract';

import { FormDialog, FormField, MoneyField } from '../../components/ui';
import { newId } from '../../utils/device/ids';
import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { typedNumber, typedRupiah } from './typedValues';

const customLineForm = z.object({
  name: fields.text(limits.materialNameLength),
  unit: fields.text(limits.unitLength),
  quantity: typedNumber(parseQuantity),
  unitPriceIdr: typedRupiah(limits.unitPriceIdr),
});

interface Props {
  /** The line to edit. Left out, a new one is added. */
  line?: MaterialLine;
  onSave: (line: MaterialLine) => void;
  onDismiss: () => void;
}

/** Staff's form for a line that is not in the catalogue. Saving closes it. */
export function CustomLineDialog({ line, onSave, onDismiss }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(customLineForm),
    defaultValues: {
      name: line?.name ?? '',
      unit: line?.unit ?? '',
      quantity: format.typed(line?.quantity ?? 1),
      unitPriceIdr: line ? format.quantity(line.unitPriceIdr) : '',
    },
  });
  const save = handleSubmit((typed) => {
    onSave({ ...typed, materialId: line?.materialId ?? newId(), nameEn: null, isCustom: true });
    onDismiss();
  });

  return (
    <FormDialog
      visible
      title={t('plan.customLine.title')}
      message={t('plan.customLine.message')}
      submitLabel={t(line ? 'common.save' : 'common.add')}
      dirty={formState.isDirty}
      onSubmit={() => void save()}
      onDismiss={onDismiss}
    >
      <FormField control={control} name="name" label={t('plan.customLine.name')} autoFocus />
      <FormField
        control={control}
        name="unit"
        label={t('plan.customLine.unit')}
        placeholder="buah, set, m"
        autoCapitalize="none"
      />
      <FormField
        control={control}
        name="quantity"
        label={t('plan.customLine.quantity')}
        inputMode="decimal"
      />
      <MoneyField control={control} name="unitPriceIdr" label={t('plan.customLine.price')} />
    </FormDialog>
  );
}
