import { useState, type ReactElement } from 'react';

import {
  lastOf,
  limits,
  reschedulableDates,
  resized,
  workDaysOf,
  type CalendarDate,
} from '#contract';

import { DateField } from '../../../../components/platform/DateField';
import { Notice, Stepper, TextField } from '../../../../components/ui';
import { useSettings } from '../../../../store/queries/catalogue';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useToday } from '../../../shared/useToday';
import { jobInHand, type ActionProps } from './actionContext';
import { ActionDialog } from './ActionDialog';
import { useCustomerHint } from './moneyFields';
import { StaffingDialog } from './StaffingDialog';
import { useAction } from './useAction';
import { useCrewChoice } from './useCrewChoice';
import { useLaterJobs } from './useLaterJobs';

export function RescheduleDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking } = context;
  const job = jobInHand(context);
  const calendar = useSettings().data;
  const dates = reschedulableDates(useToday(booking.timeZone));
  const [picked, setPicked] = useState<CalendarDate>();
  const startDate = picked ?? (job.startDate < dates.min ? dates.min : job.startDate);
  const [reason, setReason] = useState('');
  const { moveLater, laterSwitch } = useLaterJobs(booking, job);
  const crew = useCrewChoice(booking, [job], { startDate });
  const { command, send } = useAction(context);
  const isMoved = startDate !== job.startDate;
  const lastDay = useLastDayHint(calendar && workDaysOf(startDate, job.workDays.length, calendar));
  const move = { jobId: job.id, startDate, moveLater, workerIds: crew.idsOf(job), reason };

  return (
    <StaffingDialog
      context={context}
      command={command}
      crew={crew}
      message={t('board.reschedule.message', { start: format.date(job.startDate) })}
      dirty={reason !== ''}
      disabled={!isMoved}
      onSubmit={() => send({ action: 'reschedule', ...move })}
    >
      <DateField
        {...dates}
        calendar={calendar}
        label={t('board.reschedule.date')}
        hint={isMoved ? lastDay : t('board.reschedule.chooseAnother')}
        value={startDate}
        onChange={setPicked}
      />
      {laterSwitch}
      <ReasonField context={context} value={reason} onChangeText={setReason} />
      {crew.hasClash && <Notice tone="warning" message={t('board.reschedule.clash')} />}
    </StaffingDialog>
  );
}

export function ExtendDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const job = jobInHand(context);
  const calendar = useSettings().data;
  const [days, setDays] = useState(1);
  const [isValid, setIsValid] = useState(true);
  const [reason, setReason] = useState('');
  const { moveLater, laterSwitch } = useLaterJobs(context.booking, job);
  const { command, send, id } = useAction(context);
  const { workDays } = job;
  const lastDay = useLastDayHint(calendar && resized(workDays, workDays.length + days, calendar));

  return (
    <ActionDialog
      context={context}
      command={command}
      message={t('board.extend.message', { end: format.date(job.endDate) })}
      dirty={reason !== ''}
      disabled={!isValid}
      onSubmit={() => send({ action: 'extendJob', id, jobId: job.id, days, moveLater, reason })}
    >
      <Stepper
        label={t('board.extend.days')}
        hint={lastDay}
        max={job.days + limits.extraDays - workDays.length}
        value={days}
        onChange={setDays}
        onValidChange={setIsValid}
      />
      {laterSwitch}
      <ReasonField context={context} value={reason} onChangeText={setReason} />
    </ActionDialog>
  );
}

function useLastDayHint(workDays: CalendarDate[] | undefined): string | undefined {
  const t = useT();
  const format = useFormat();
  return workDays && t('board.reschedule.lastDay', { day: format.date(lastOf(workDays)) });
}

/** A reason that the customer sees, where one may be left out. */
export function ReasonField({
  context,
  ...field
}: ActionProps & { value: string; onChangeText: (text: string) => void }): ReactElement {
  const t = useT();
  return (
    <TextField
      optional
      label={t('board.reason')}
      hint={useCustomerHint(context)}
      maxLength={limits.noteLength}
      {...field}
    />
  );
}
