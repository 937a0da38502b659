import { useState, type ReactElement, type ReactNode } from 'react';

import { isLowRating, limits } from '#contract';

import { Field, FormDialog, RatingStars, TextField } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { useCommandDialog, type OrderDialogProps } from './useCommandDialog';

/** Its children say what completing ends. */
export function CompleteDialog(props: OrderDialogProps & { children?: ReactNode }): ReactElement {
  const t = useT();
  const { frame, run } = useCommandDialog(props);
  const [rating, setRating] = useState<number>();
  const [comment, setComment] = useState('');
  return (
    <FormDialog
      {...frame}
      title={t('orders.complete.title')}
      message={t('orders.complete.message')}
      submitLabel={t('orders.complete.confirm')}
      dismissLabel={t('orders.complete.notYet')}
      dirty={comment !== ''}
      onSubmit={() => run({ action: 'complete', rating, comment })}
    >
      {props.children}
      <Field optional label={t('orders.rate.title')}>
        <RatingStars value={rating} onChange={setRating} />
      </Field>
      {rating !== undefined && (
        <CommentField rating={rating} value={comment} onChangeText={setComment} />
      )}
    </FormDialog>
  );
}

export function RateDialog(props: OrderDialogProps): ReactElement {
  const t = useT();
  const { frame, run } = useCommandDialog(props);
  const [rating, setRating] = useState(0);
  const [comment, setComment] = useState('');
  return (
    <FormDialog
      {...frame}
      title={t('orders.rate.title')}
      message={t('orders.rate.message')}
      submitLabel={t('orders.rate.send')}
      dirty={comment !== ''}
      disabled={rating === 0}
      onSubmit={() => run({ action: 'rate', rating, comment })}
    >
      <RatingStars value={rating} onChange={setRating} />
      {rating > 0 && <CommentField rating={rating} value={comment} onChangeText={setComment} />}
    </FormDialog>
  );
}

interface CommentProps {
  rating: number;
  value: string;
  onChangeText: (text: string) => void;
}

function CommentField({ rating, ...field }: CommentProps): ReactElement {
  const t = useT();
  const isLow = isLowRating(rating);
  return (
    <TextField
      {...field}
      optional
      multiline
      maxLength={limits.descriptionLength}
      label={t(isLow ? 'aftercare.problem.text' : 'aftercare.rating.comment')}
      hint={isLow ? t('aftercare.rating.opensProblem') : undefined}
    />
  );
}
