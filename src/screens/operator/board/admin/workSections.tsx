import type { ReactElement } from 'react';

import { measurementsInWords, type BookingDetail } from '#contract';

import { DayStrip } from '../../../../components/booking/DayStrip';
import { JobList } from '../../../../components/booking/JobList';
import { JobSummary } from '../../../../components/booking/JobSummary';
import { PhotoRow } from '../../../../components/booking/PhotoRow';
import { Card, Section, Stack, Text } from '../../../../components/ui';
import { useSettings } from '../../../../store/queries/catalogue';
import { useLanguage, useT } from '../../../../utils/i18n';
import type { BookingPartProps } from '../actions/actionContext';
import { useToday } from '../../../shared/useToday';
import { customerOf } from '../../customerOf';
import { staffableJobs } from '../jobs';
import { ContactRow } from './ContactRow';
import { JobActions } from './JobActions';

/** What, when, where and for whom. An order of one job has that job's days and actions here too. */
export function SummaryCard(parts: BookingPartProps): ReactElement {
  const t = useT();
  const { booking } = parts;
  const settings = useSettings().data;
  const today = useToday(booking.timeZone);
  const onlyJob = booking.jobs.length === 1 ? booking.jobs[0] : undefined;
  return (
    <Card list>
      <Stack padding="lg">
        <JobSummary job={booking} workingHours={settings?.workingHours}>
          {onlyJob && onlyJob.allowedActions.length > 0 && onlyJob.workDays.length > 1 && (
            <DayStrip
              workDays={onlyJob.workDays}
              today={today}
              closedDates={settings?.closedDates}
            />
          )}
        </JobSummary>
        {onlyJob && <JobActions {...parts} job={onlyJob} />}
      </Stack>
      <ContactRow name={customerOf(booking, t)} phone={booking.customerPhone} />
    </Card>
  );
}

export function JobsSection(parts: BookingPartProps): ReactElement | null {
  const t = useT();
  const { booking, open } = parts;
  const settings = useSettings().data;
  const today = useToday(booking.timeZone);
  if (booking.jobs.length === 1) return null;

  const isShort = staffableJobs(booking).some(
    (job) => job.assignedWorkerIds.length < job.workerCount,
  );
  const suggest = {
    label: t('board.crew.suggest'),
    needsConnection: true,
    onPress: () => open('assignWorkers'),
  };
  return (
    <Section title={t('board.job.title')} action={isShort ? suggest : undefined}>
      <Card>
        <JobList jobs={booking.jobs} today={today} closedDates={settings?.closedDates}>
          {(job) => <JobActions {...parts} job={job} />}
        </JobList>
      </Card>
    </Section>
  );
}

export function PlanSection({ booking }: { booking: BookingDetail }): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  if (!booking.fromPlan) return null;
  const { notes, photoUrls, measurements } = booking.fromPlan;
  const words = measurements && measurementsInWords(measurements, language);
  const sizes = words ? [words.room, ...words.jobs.flatMap(({ lines }) => lines)] : [];
  const texts = [sizes.filter(Boolean).join('\n'), notes].filter(Boolean);
  if (texts.length + photoUrls.length === 0) return null;

  return (
    <Section title={t('board.fromPlan')}>
      <Card testID="from-plan">
        {texts.map((text) => (
          <Text key={text} selectable>
            {text}
          </Text>
        ))}
        <PhotoRow urls={photoUrls} />
      </Card>
    </Section>
  );
}
