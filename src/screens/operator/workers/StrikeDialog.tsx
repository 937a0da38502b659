import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CalendarDate, DaysOnJob } from '#contract';

import { ConfirmDialog, Notice, useToast } from '../../../components/ui';
import { useBookingCommand } from '../../../store/queries/bookings';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import type { Named } from '../board/jobs';

export interface ChosenDay {
  worker: Named;
  job: DaysOnJob;
  day: CalendarDate;
  isStruck: boolean;
}

interface Props {
  chosen: ChosenDay;
  onClose: () => void;
}

/** It sends no version: a second try, or a colleague who did the same, changes nothing more. */
export function StrikeDialog({ chosen, onClose }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const toast = useToast();
  const { worker, job, day, isStruck } = chosen;
  const command = useBookingCommand(job.order.id);
  const step = isStruck ? 'putBack' : 'strike';

  function onSuccess(): void {
    onClose();
    toast(t(`workers.${step}.done`));
  }

  function send(): void {
    const subject = { jobId: job.jobId, workerId: worker.id, day };
    command.mutate({ action: isStruck ? 'markPresent' : 'markAbsent', ...subject }, { onSuccess });
  }

  return (
    <ConfirmDialog
      visible={useIsFocused()}
      needsConnection
      autoFocus
      title={t(`workers.${step}.title`, { date: format.nearDate(day) })}
      message={t(`workers.${step}.message`, { name: worker.name, code: job.order.code })}
      confirmLabel={t(`workers.${step}.confirm`)}
      notice={
        job.coveredDays.includes(day) && (
          <Notice tone="warning" message={t('workers.putBack.covered')} />
        )
      }
      loading={command.isPending}
      error={command.error}
      onConfirm={send}
      onDismiss={onClose}
    />
  );
}
