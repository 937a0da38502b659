import { useState, type ReactElement } from 'react';

import { lastWorkDay, limits, reschedulableDates, type CalendarDate } from '#contract';

import { DateField } from '../../../../components/platform/DateField';
import { Card, Notice, ReceiptLine, TextField } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { ActionDialog } from './ActionDialog';
import { CrewPicker } from './CrewPicker';
import type { ActionProps } from './actionContext';
import { useAction } from './useAction';
import { useCrewChoice } from './useCrewChoice';
import { useToday } from './useToday';

export function ConfirmBookingDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking } = context;
  const crew = useCrewChoice(booking, { suggest: true });
  const { command, send } = useAction(context);
  const today = useToday(booking.timeZone);

  return (
    <ActionDialog
      context={context}
      command={command}
      autoFocus
      submitLabel={t('board.confirm.submit')}
      disabled={crew.workerIds.length === 0 || crew.hasClash}
      onSubmit={() => send({ action: 'confirm', workerIds: crew.workerIds })}
    >
      {booking.startDate < today && (
        <Notice
          tone="warning"
          message={t('board.confirm.startPassed')}
          action={{
            label: t('board.action.reschedule'),
            onPress: () => context.open('reschedule'),
          }}
        />
      )}
      <Card tone="neutral">
        <ReceiptLine
          label={t('board.confirm.price')}
          detail={format.dateRange(booking.startDate, booking.endDate)}
          value={format.rupiah(booking.totalIdr)}
        />
      </Card>
      <CrewPicker booking={booking} crew={crew} />
    </ActionDialog>
  );
}

export function CrewDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking } = context;
  const crew = useCrewChoice(booking);
  const { command, send } = useAction(context);

  return (
    <ActionDialog
      context={context}
      command={command}
      title={booking.workers.length > 0 ? t('board.crew.change') : undefined}
      message={format.dateRange(booking.startDate, booking.endDate)}
      submitLabel={t('common.save')}
      disabled={crew.hasClash}
      onSubmit={() => send({ action: 'assignWorkers', workerIds: crew.workerIds })}
    >
      <CrewPicker booking={booking} crew={crew} />
    </ActionDialog>
  );
}

export function RescheduleDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking } = context;
  const dates = reschedulableDates(useToday(booking.timeZone));
  const [picked, setPicked] = useState<CalendarDate>();
  const startDate = picked ?? (booking.startDate < dates.min ? dates.min : booking.startDate);
  const [reason, setReason] = useState('');
  const crew = useCrewChoice(booking, { startDate });
  const { command, send } = useAction(context);

  return (
    <ActionDialog
      context={context}
      command={command}
      message={t('board.reschedule.message', { start: format.date(booking.startDate) })}
      dirty={reason !== ''}
      disabled={startDate === booking.startDate || crew.hasClash}
      onSubmit={() => send({ action: 'reschedule', startDate, workerIds: crew.workerIds, reason })}
    >
      <DateField
        {...dates}
        label={t('board.reschedule.date')}
        hint={
          startDate === booking.startDate
            ? t('board.reschedule.chooseAnother')
            : t('board.reschedule.lastDay', {
                day: format.date(lastWorkDay({ startDate, days: booking.days })),
              })
        }
        value={startDate}
        onChange={setPicked}
      />
      <TextField
        optional
        label={t('board.reason')}
        maxLength={limits.noteLength}
        value={reason}
        onChangeText={setReason}
      />
      {crew.hasClash && <Notice tone="warning" message={t('board.reschedule.clash')} />}
      <CrewPicker booking={booking} crew={crew} />
    </ActionDialog>
  );
}
