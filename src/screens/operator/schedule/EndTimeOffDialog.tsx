import { useState, type ReactElement } from 'react';

import { lastOf } from '#contract';

import { DateField } from '../../../components/platform/DateField';
import { FormDialog, useToast } from '../../../components/ui';
import { useRemoveTimeOff, useTimeOff } from '../../../store/queries/schedule';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import type { TimeOffProps } from './TimeOffDialog';
import { useFirstDayLeft } from './useFirstDayLeft';

/** Takes time off back, whole or from the day on which he returns early. */
export function EndTimeOffDialog({ worker, dates: seen, onClose }: TimeOffProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const toast = useToast();
  const remove = useRemoveTimeOff(worker.id);
  const spells = useTimeOff(worker.id);
  // The schedule shows only the part of a spell that falls in its week or day.
  const { from, to } =
    spells.data?.timeOff.find((spell) => spell.from <= seen.from && seen.from <= spell.to) ?? seen;
  const [firstDayLeft] = useState(useFirstDayLeft());
  const [chosen, setChosen] = useState<string>();
  const backOn = chosen ?? (to < firstDayLeft ? from : lastOf([from, firstDayLeft]));
  const { name } = worker;

  function onSuccess(): void {
    toast(t('schedule.timeOff.ended', { name }));
    onClose();
  }

  return (
    <FormDialog
      visible
      needsConnection
      title={t('schedule.timeOff.titleFor', { name })}
      message={t('schedule.timeOff.endMessage', { name, dates: format.dateRange(from, to) })}
      submitLabel={t('schedule.timeOff.end')}
      disabled={!spells.data}
      loading={remove.isPending}
      error={remove.error ?? spells.error}
      onSubmit={() => remove.mutate({ from: backOn, to }, { onSuccess })}
      onDismiss={onClose}
    >
      <DateField
        label={t('schedule.timeOff.backOn')}
        value={backOn}
        min={from}
        max={to}
        onChange={setChosen}
      />
    </FormDialog>
  );
}
