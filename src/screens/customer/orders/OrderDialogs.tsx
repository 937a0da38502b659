import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import {
  bankAccountInput,
  bookableDates,
  dateIn,
  limits,
  type BookingDetail,
  type CalendarDate,
} from '#contract';

import { BankAccountFields } from '../../../components/booking/BankAccountFields';
import { DateField } from '../../../components/platform/DateField';
import { ConfirmDialog, Field, FormDialog, RatingStars, TextField } from '../../../components/ui';
import { hasCode } from '../../../store/api/ApiError';
import { useBookingCommand, type BookingCommandInput } from '../../../store/queries/bookings';
import { useT } from '../../../utils/i18n';

interface Props {
  order: BookingDetail;
  onClose: () => void;
}

interface CommandDialog {
  frame: {
    visible: true;
    needsConnection: true;
    loading: boolean;
    error: unknown;
    onDismiss: () => void;
  };
  run: (command: BookingCommandInput) => void;
}

/** A dialog that stays open, with the reason, until its step has been taken. */
function useCommandDialog({ order, onClose }: Props): CommandDialog {
  const { mutate, isPending, error } = useBookingCommand(order.id);
  return {
    frame: { visible: true, needsConnection: true, loading: isPending, error, onDismiss: onClose },
    run: (command) => mutate(command, { onSuccess: onClose }),
  };
}

export function CancelDialog(props: Props): ReactElement {
  const t = useT();
  const { frame, run } = useCommandDialog(props);
  const [reason, setReason] = useState('');
  const mayHavePaid = props.order.paymentInstructions !== null;
  return (
    <ConfirmDialog
      {...frame}
      destructive
      title={t('orders.cancel.title')}
      message={t(mayHavePaid ? 'orders.cancel.mayHavePaid' : 'orders.cancel.message')}
      confirmLabel={t('orders.cancel.action')}
      dismissLabel={t('orders.cancel.keep')}
      onConfirm={() => run({ action: 'cancel', reason })}
    >
      <TextField
        optional
        label={t('orders.cancel.reason')}
        maxLength={limits.noteLength}
        value={reason}
        onChangeText={setReason}
      />
    </ConfirmDialog>
  );
}

export function NewDateDialog(props: Props): ReactElement {
  const t = useT();
  const { frame, run } = useCommandDialog(props);
  const [dates] = useState(() => bookableDates(dateIn(props.order.timeZone, Date.now())));
  const [startDate, setStartDate] = useState<CalendarDate>(dates.min);
  const isCrewBusy = hasCode(frame.error, 'WORKER_UNAVAILABLE');
  return (
    <ConfirmDialog
      {...frame}
      error={isCrewBusy ? undefined : frame.error}
      title={t('orders.newDate.action')}
      message={t('orders.newDate.message')}
      confirmLabel={t('orders.newDate.confirm')}
      onConfirm={() => run({ action: 'reschedule', startDate })}
    >
      <DateField
        {...dates}
        label={t('orders.newDate.label')}
        value={startDate}
        error={isCrewBusy ? t('orders.newDate.crewBusy') : undefined}
        onChange={setStartDate}
      />
    </ConfirmDialog>
  );
}

export function CompleteDialog(props: Props): ReactElement {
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
      <Field optional label={t('orders.rate.title')}>
        <RatingStars value={rating} onChange={setRating} />
      </Field>
    </ConfirmDialog>
  );
}

export function RateDialog(props: Props): ReactElement {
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

export function RefundAccountDialog(props: Props): ReactElement {
  const t = useT();
  const { frame, run } = useCommandDialog(props);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bankAccountInput),
    defaultValues: props.order.refundAccount ?? { bank: '', holder: '', number: '' },
  });
  return (
    <FormDialog
      {...frame}
      title={t('orders.refund.account')}
      message={t('orders.refund.accountHint')}
      dirty={formState.isDirty}
      onSubmit={() =>
        void handleSubmit((account) => run({ action: 'setRefundAccount', ...account }))()
      }
    >
      <BankAccountFields control={control} />
    </FormDialog>
  );
}
