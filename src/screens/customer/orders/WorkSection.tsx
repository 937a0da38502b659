import type { ReactElement } from 'react';

import type { BookingDetail, CalendarDate, JobDetail } from '#contract';

import { JobsInSummary } from '../../../components/booking/JobList';
import { JobSummary } from '../../../components/booking/JobSummary';
import { Card, Section } from '../../../components/ui';
import { useSettings } from '../../../store/queries/catalogue';
import { useT } from '../../../utils/i18n';
import { visitsOf, workersOn } from './visits';
import { WorkerRow } from './WorkerRow';

interface Props {
  order: BookingDetail;
  today: CalendarDate;
}

/** What was ordered: each job on its real days, and where. */
export function WorkSection({ order, today }: Props): ReactElement {
  const t = useT();
  const settings = useSettings().data;
  const { jobs, status } = order;

  const { current } = visitsOf(order);
  const isOver = status === 'completed' || status === 'cancelled';
  const isOn = status === 'paid' || status === 'in_progress';
  const days = { today: isOn ? today : undefined, closedDates: settings?.closedDates };

  /** The workers who come now are named at the top of the screen. */
  function crewOf(job: JobDetail): ReactElement[] {
    if (status === 'cancelled' || current.includes(job)) return [];
    return workersOn(job, order).map((worker) => (
      <WorkerRow key={worker.id} worker={worker} job={job} />
    ));
  }

  return (
    <Section title={t('jobs.heading', { count: order.jobs.length })}>
      <Card>
        <JobSummary job={order}>
          <JobsInSummary jobs={jobs} hidesDays={isOver} {...days}>
            {crewOf}
          </JobsInSummary>
        </JobSummary>
      </Card>
    </Section>
  );
}
