import { useState, type ReactElement } from 'react';

import { bookableDates, type BookingDetail, type CalendarDate, type ChangeInput } from '#contract';

import { DateField } from '../../../../components/platform/DateField';
import { ConfirmDialog } from '../../../../components/ui';
import { hasCode } from '../../../../store/api/ApiError';
import { useChangePreview } from '../../../../store/queries/bookings';
import { useSettings } from '../../../../store/queries/catalogue';
import { useT } from '../../../../utils/i18n';
import { useCommandDialog, type OrderDialogProps } from '../useCommandDialog';
import { ChangePreview } from './ChangePreview';
import { RequestDialog } from './RequestDialog';

interface Props extends OrderDialogProps {
  today: CalendarDate;
}

/** She moves the order herself. */
export function NewDateDialog({ today, ...props }: Props): ReactElement {
  const t = useT();
  const { order } = props;
  const { frame, run } = useCommandDialog(props);
  const [startDate, setStartDate] = useState(startIfAhead(order, today));
  const move = moveOf(order, startDate);
  // The server previews nothing while another change waits.
  const preview = useChangePreview(order.id, order.pendingChange ? null : move);
  const isCrewBusy = hasCode(frame.error, 'WORKER_UNAVAILABLE');
  return (
    <ConfirmDialog
      {...frame}
      error={isCrewBusy ? undefined : frame.error}
      title={t('orders.newDate.action')}
      message={t('orders.newDate.message')}
      confirmLabel={t('orders.newDate.confirm')}
      disabled={move === null}
      onConfirm={() => startDate && run({ action: 'reschedule', startDate })}
    >
      <StartDateField
        today={today}
        value={startDate}
        error={isCrewBusy ? t('orders.newDate.crewBusy') : undefined}
        onChange={setStartDate}
      />
      <ChangePreview query={preview} />
    </ConfirmDialog>
  );
}

/** Workers are held for her by now, so the firm has to agree. */
export function AskForDateDialog({ today, ...props }: Props): ReactElement {
  const t = useT();
  const [startDate, setStartDate] = useState(startIfAhead(props.order, today));
  return (
    <RequestDialog
      {...props}
      title={t('orders.newDate.ask')}
      change={moveOf(props.order, startDate)}
    >
      <StartDateField today={today} value={startDate} onChange={setStartDate} />
    </RequestDialog>
  );
}

function startIfAhead({ startDate }: BookingDetail, today: CalendarDate): CalendarDate | null {
  return startDate > today ? startDate : null;
}

function moveOf(order: BookingDetail, startDate: CalendarDate | null): ChangeInput | null {
  return startDate && startDate !== order.startDate ? { startDate } : null;
}

interface FieldProps {
  today: CalendarDate;
  value: CalendarDate | null;
  error?: string;
  onChange: (day: CalendarDate) => void;
}

function StartDateField({ today, ...field }: FieldProps): ReactElement {
  const t = useT();
  const calendar = useSettings().data;
  return (
    <DateField
      {...field}
      {...bookableDates(today)}
      calendar={calendar}
      label={t('orders.newDate.label')}
    />
  );
}
