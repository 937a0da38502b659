import type { ComponentProps, ReactElement } from 'react';

import type { BookingDetail, CalendarDate, PlannedJob } from '#contract';

import { DayStrip } from '../../../components/booking/DayStrip';
import { JobList } from '../../../components/booking/JobList';
import { JobSummary } from '../../../components/booking/JobSummary';
import { tradeTone } from '../../../components/booking/tradeTone';
import { Card, Divider } from '../../../components/ui';
import { useSettings } from '../../../store/queries/catalogue';
import { FromPlanNotice } from './PlanNotices';

type Order = Omit<ComponentProps<typeof JobSummary>['job'], 'jobs'> &
  Pick<BookingDetail, 'fromPlan'> & { jobs: (PlannedJob & { workDays: CalendarDate[] })[] };

/** The work that she is about to order, with each job on its real days. */
export function ReviewedWork({ order }: { order: Order }): ReactElement {
  const { closedDates, workingHours } = useSettings().data ?? {};
  const [first, ...later] = order.jobs;
  return (
    <Card>
      <JobSummary job={order} workingHours={workingHours}>
        {later.length > 0 && (
          <>
            <Divider />
            <JobList jobs={order.jobs} closedDates={closedDates} />
            <Divider />
          </>
        )}
        {later.length === 0 && first && first.days > 1 && (
          <DayStrip
            workDays={first.workDays}
            closedDates={closedDates}
            tone={tradeTone[first.trade.icon]}
          />
        )}
      </JobSummary>
      {order.fromPlan && <FromPlanNotice {...order.fromPlan} />}
    </Card>
  );
}
