import { useState, type ReactElement } from 'react';

import { lastWorkDay, limits, reschedulableDates } from '#contract';

import { DateField } from '../../../../components/platform/DateField';
import { Card, Notice, ReceiptLine, TextField } from '../../../../components/ui';
import { useConfirmWithCrew, useMissingSetup } from '../../../../store/queries/board';
import { useBookingCommand } from '../../../../store/queries/bookings';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { ActionDialog } from './ActionDialog';
import { CrewPicker } from './CrewPicker';
import type { ActionProps } from './actionContext';
import { useCrewChoice } from './useCrewChoice';
import { useToday } from './useToday';

export function ConfirmBookingDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { booking, onSuccess } = context;
  const crew = useCrewChoice(booking, { suggest: true });
  const confirm = useConfirmWithCrew(booking);
  const today = useToday(booking.timeZone);
  const lacksBankAccount = useMissingSetup().includes('bankAccount');

  return (
    <ActionDialog
      context={context}
      command={confirm}
      autoFocus
      submitLabel={t('board.confirm.submit')}
      disabled={crew.workerIds.length === 0 || crew.hasClash || lacksBankAccount}
      onSubmit={() => confirm.mutate(crew.workerIds, { onSuccess })}
    >
      {lacksBankAccount && (
        <Notice
          tone="warning"
          message={t('errors.BANK_ACCOUNT_MISSING')}
          action={{
            label: t('board.setup.step.bankAccount'),
            onPress: () =>
              navigation.popTo('Tabs', { screen: 'Business', params: { edit: 'bankAccount' } }),
          }}
        />
      )}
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
          detail={format.dateRange(booking.startDate, lastWorkDay(booking))}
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
  const { booking, onSuccess } = context;
  const crew = useCrewChoice(booking);
  const { workerIds } = crew;
  const command = useBookingCommand(booking.id);
  const { version } = booking;

  return (
    <ActionDialog
      context={context}
      command={command}
      title={booking.workers.length > 0 ? t('board.crew.change') : undefined}
      message={format.dateRange(booking.startDate, lastWorkDay(booking))}
      submitLabel={t('common.save')}
      disabled={crew.hasClash}
      onSubmit={() =>
        command.mutate({ action: 'assignWorkers', workerIds, version }, { onSuccess })
      }
    >
      <CrewPicker booking={booking} crew={crew} />
    </ActionDialog>
  );
}

export function RescheduleDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking, onSuccess } = context;
  const dates = reschedulableDates(useToday(booking.timeZone));
  const [startDate, setStartDate] = useState(
    booking.startDate < dates.min ? dates.min : booking.startDate,
  );
  const [reason, setReason] = useState('');
  const crew = useCrewChoice(booking, { startDate });
  const command = useBookingCommand(booking.id);

  function submit(): void {
    const { workerIds } = crew;
    const { version } = booking;
    command.mutate({ action: 'reschedule', startDate, workerIds, reason, version }, { onSuccess });
  }

  return (
    <ActionDialog
      context={context}
      command={command}
      message={t('board.reschedule.message', { start: format.date(booking.startDate) })}
      dirty={reason !== ''}
      disabled={startDate === booking.startDate || crew.hasClash}
      onSubmit={submit}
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
        onChange={setStartDate}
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
