import type { ReactElement, ReactNode } from 'react';

import type { BookingDetail, PlannedJob, WorkingHours } from '#contract';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { Icon, Row, Stack, Text, type IconName } from '../ui';
import { PhotoRow } from './PhotoRow';
import { WorkTile } from './WorkTile';

type Job = Pick<
  BookingDetail,
  'title' | 'startDate' | 'endDate' | 'address' | 'description' | 'photoUrls'
> & { jobs: readonly Pick<PlannedJob, 'trade' | 'workerCount' | 'days'>[] };

interface Props {
  job: Job;
  /** The firm's, once its settings have loaded. */
  workingHours?: WorkingHours;
  /** Goes under the dates: the days of the one job, or the list of several. */
  children?: ReactNode;
}

/** Who, when, where and what, for the inside of a card. */
export function JobSummary({ job, workingHours, children }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { jobs, address } = job;
  const only = jobs.length === 1 ? jobs[0] : undefined;
  const size = only
    ? [job.title !== null && format.name(only.trade), format.crew(only)]
    : [t('jobs.count', { count: jobs.length })];
  return (
    <Stack testID="job-summary">
      <Row gap="md">
        <WorkTile jobs={jobs} />
        <Stack gap="none" grow>
          <Text variant="title">{format.title(job)}</Text>
          <Text variant="small" quiet>
            {size.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      </Row>
      <Fact
        icon="calendar-blank-outline"
        text={format.dateRange(job.startDate, job.endDate)}
        detail={workingHours && t('jobs.hours', { hours: format.hours(workingHours) })}
      />
      {children}
      {address && (
        <Fact
          icon="map-marker-outline"
          text={format.address(address)}
          detail={[address.label, address.directions].filter(Boolean).join(' · ')}
        />
      )}
      {job.description !== '' && <Fact icon="text" text={job.description} />}
      <PhotoRow urls={job.photoUrls} />
    </Stack>
  );
}

function Fact({
  icon,
  text,
  detail,
}: {
  icon: IconName;
  text: string;
  detail?: string;
}): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} size={22} />
      <Stack gap="none" grow>
        <Text selectable>{text}</Text>
        {Boolean(detail) && (
          <Text variant="small" quiet>
            {detail}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
