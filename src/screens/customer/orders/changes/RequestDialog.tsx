import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { fields, limits, type ChangeInput } from '#contract';

import { FormDialog, FormField } from '../../../../components/ui';
import { useChangePreview } from '../../../../store/queries/bookings';
import { newId } from '../../../../utils/device/ids';
import { useT } from '../../../../utils/i18n';
import { useCommandDialog, type OrderDialogProps } from '../useCommandDialog';
import { ChangePreview } from './ChangePreview';

const request = z.object({ reason: fields.text(limits.noteLength) });

interface Props extends OrderDialogProps {
  title: string;
  /** Null until the fields ask for something. */
  change: ChangeInput | null;
  /** False while another dialog stands in for it. What was typed is kept. */
  visible?: boolean;
  children: ReactNode;
}

/** Asks the firm for a change, at the total that she was shown. */
export function RequestDialog({
  title,
  change,
  visible = true,
  children,
  ...props
}: Props): ReactElement {
  const t = useT();
  const { order, onClose } = props;
  const { frame, run } = useCommandDialog(props);
  const [id] = useState(newId);
  const preview = useChangePreview(order.id, visible ? change : null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(request),
    defaultValues: { reason: '' },
  });

  // The order shows that it arrived, even where the answer was lost.
  const hasArrived = order.pendingChange?.id === id;
  useEffect(() => {
    if (hasArrived) onClose();
  }, [hasArrived, onClose]);

  const expectedTotalIdr = preview.error ? undefined : preview.data?.totalIdr;
  const send = handleSubmit(({ reason }) =>
    run({ action: 'proposeChange', id, reason, ...change, expectedTotalIdr }),
  );
  return (
    <FormDialog
      {...frame}
      visible={visible}
      title={title}
      message={t('orders.change.requestHint')}
      submitLabel={t('orders.change.send')}
      dirty={change !== null || formState.isDirty}
      disabled={expectedTotalIdr === undefined}
      onSubmit={() => void send()}
    >
      {children}
      <FormField control={control} name="reason" label={t('orders.change.reason')} />
      <ChangePreview query={preview} />
    </FormDialog>
  );
}
