import { useState, type ReactElement } from 'react';

import { limits, type AffectedJob, type TimeOff } from '#contract';

import {
  Card,
  FormDialog,
  Notice,
  QueryState,
  SelectField,
  Spinner,
  Stack,
  Text,
  useToast,
} from '../../../components/ui';
import { useAddTimeOff, useTimeOff, useTimeOffPreview } from '../../../store/queries/schedule';
import { useFormat } from '../../../utils/format';
import { formatDayRuns } from '../../../utils/format/dayRuns';
import { useT } from '../../../utils/i18n';
import { PeriodFields } from '../PeriodFields';

export interface TimeOffProps {
  worker: { id: string; name: string };
  dates: TimeOff;
  onClose: () => void;
}

const nobody = 'nobody';

/** Marks a worker off, and restaffs the jobs that hold him in the same step. */
export function TimeOffDialog({ worker, dates: proposed, onClose }: TimeOffProps): ReactElement {
  const t = useT();
  const toast = useToast();
  const [dates, setDates] = useState(proposed);
  const [chosen, setChosen] = useState<Record<string, string>>({});
  const preview = useTimeOffPreview(worker.id, dates);
  const add = useAddTimeOff(worker.id);
  const jobs = preview.data?.jobs;
  const { name } = worker;
  // By a colleague, or by a save whose answer was lost.
  const isMarked = useTimeOff(worker.id).data?.timeOff.some(
    ({ from, to }) => from <= dates.from && dates.to <= to,
  );

  /** The first who is free, until she chooses. Null where the one she chose has since been taken. */
  function choiceFor({ jobId, standIns }: AffectedJob): string | null {
    const choice = chosen[jobId] ?? standIns[0]?.id ?? nobody;
    if (choice === nobody || standIns.length === 0) return nobody;
    return standIns.some(({ id }) => id === choice) ? choice : null;
  }

  function change(next: TimeOff): void {
    setDates(next);
    add.reset();
  }

  function save(): void {
    const restaffed = jobs?.map((job) => {
      const choice = choiceFor(job);
      const standInId = choice === nobody ? null : choice;
      return { bookingId: job.booking.id, jobId: job.jobId, standInId };
    });
    add.mutate(
      { ...dates, jobs: restaffed },
      {
        onSuccess() {
          toast(t('schedule.timeOff.saved', { name }));
          onClose();
        },
        onError: () => void preview.refetch(),
      },
    );
  }

  return (
    <FormDialog
      visible
      needsConnection
      title={t('schedule.timeOff.titleFor', { name })}
      disabled={!jobs || jobs.some((job) => choiceFor(job) === null)}
      loading={add.isPending}
      error={add.error}
      onSubmit={save}
      onDismiss={onClose}
    >
      <PeriodFields
        labels={{ from: t('schedule.timeOff.from'), to: t('schedule.timeOff.to') }}
        mostDays={limits.timeOffDays}
        value={dates}
        onChange={change}
      />
      <QueryState query={preview} skeleton={<Spinner />} />
      {jobs?.length === 0 &&
        (isMarked ? (
          <Notice tone="success" message={t('schedule.timeOff.already', { name })} />
        ) : (
          <Text quiet>{t('schedule.timeOff.noJobs')}</Text>
        ))}
      {jobs && jobs.length > 0 && (
        <Stack gap="sm">
          <Text variant="subtitle">{t('schedule.timeOff.jobs', { name })}</Text>
          {jobs.map((job) => (
            <JobCover
              key={job.jobId}
              job={job}
              choice={choiceFor(job)}
              onChoose={(choice) => setChosen({ ...chosen, [job.jobId]: choice })}
            />
          ))}
        </Stack>
      )}
    </FormDialog>
  );
}

interface JobCoverProps {
  job: AffectedJob;
  choice: string | null;
  onChoose: (choice: string) => void;
}

function JobCover({ job, choice, onChoose }: JobCoverProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { booking, customerName, days, daysToCover, standIns } = job;
  const goneBy = days.filter((day) => !daysToCover.includes(day));
  return (
    <Card gap="sm" testID="affected-job">
      <Stack gap="none">
        <Text variant="label">{[customerName, booking.code].filter(Boolean).join(' · ')}</Text>
        {daysToCover.length > 0 && (
          <Text variant="small" quiet>
            {formatDayRuns(daysToCover, format)}
          </Text>
        )}
        {goneBy.length > 0 && (
          <Text variant="small" tone="warning">
            {t('schedule.timeOff.struck', { days: formatDayRuns(goneBy, format) })}
          </Text>
        )}
      </Stack>
      {standIns.length > 0 && (
        <SelectField
          label={t('schedule.timeOff.standIn', { code: booking.code })}
          value={choice}
          error={choice === null ? t('schedule.timeOff.taken') : undefined}
          options={[
            ...standIns.map(({ id, name, city }) => ({
              value: id,
              label: name,
              description: city,
              keywords: [city],
            })),
            { value: nobody, label: t('schedule.timeOff.nobody'), isCatchAll: true },
          ]}
          onChange={onChoose}
        />
      )}
      {daysToCover.length > 0 && choice === nobody && (
        <Text variant="small" tone="warning">
          {t(standIns.length > 0 ? 'schedule.timeOff.leftShort' : 'schedule.timeOff.nobodyFree')}
        </Text>
      )}
    </Card>
  );
}
