import type { ComponentProps, ReactElement } from 'react';

import type { BookingDetail, CalendarDate, PlannedJob } from '#contract';

import { JobsInSummary } from '../../../components/booking/JobList';
import { JobSummary } from '../../../components/booking/JobSummary';
import { Card } from '../../../components/ui';
import { useSettings } from '../../../store/queries/catalogue';
import { FromPlanNotice } from './PlanNotices';

type Order = Omit<ComponentProps<typeof JobSummary>['job'], 'jobs'> &
  Pick<BookingDetail, 'fromPlan'> & { jobs: (PlannedJob & { workDays: CalendarDate[] })[] };

/** The work that she is about to order, with each job on its real days. */
export function ReviewedWork({ order }: { order: Order }): ReactElement {
  const { closedDates, workingHours } = useSettings().data ?? {};

  return (
    <Card>
      <JobSummary job={order} workingHours={workingHours}>
        <JobsInSummary jobs={order.jobs} closedDates={closedDates} />
      </JobSummary>
      {order.fromPlan && <FromPlanNotice {...order.fromPlan} />}
    </Card>
  );
}
