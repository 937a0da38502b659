import { useState, type ReactElement, type ReactNode } from 'react';

import { ConfirmDialog, Field, RatingStars } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { useCommandDialog, type OrderDialogProps } from './useCommandDialog';

/** Its children say what completing ends. */
export function CompleteDialog(props: OrderDialogProps & { children?: ReactNode }): ReactElement {
  const t = useT();
  const { frame, run } = useCommandDialog(props);
  const [rating, setRating] = useState<number>();
  return (
    <ConfirmDialog
      {...frame}
      title={t('orders.complete.title')}
      message={t('orders.complete.message')}
      confirmLabel={t('orders.complete.confirm')}
      dismissLabel={t('orders.complete.notYet')}
      onConfirm={() => run({ action: 'complete', rating })}
    >
      {props.children}
      <Field optional label={t('orders.rate.title')}>
        <RatingStars value={rating} onChange={setRating} />
      </Field>
    </ConfirmDialog>
  );
}

export function RateDialog(props: OrderDialogProps): ReactElement {
  const t = useT();
  const { frame, run } = useCommandDialog(props);
  const [rating, setRating] = useState(0);
  return (
    <ConfirmDialog
      {...frame}
      title={t('orders.rate.title')}
      message={t('orders.rate.message')}
      confirmLabel={t('orders.rate.send')}
      disabled={rating === 0}
      onConfirm={() => run({ action: 'rate', rating })}
    >
      <RatingStars value={rating} onChange={setRating} />
    </ConfirmDialog>
  );
}
