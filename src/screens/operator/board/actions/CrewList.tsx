import type { ReactElement } from 'react';

import type { BookingDetail, JobDetail } from '#contract';

import { Card, Icon, ListRow, Stack, Text } from '../../../../components/ui';
import { useCrewOptions } from '../../../../store/queries/board';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { jobName, namesOf } from '../jobs';
import { CrewCount, CrewPicker } from './CrewPicker';
import type { CrewChoice } from './useCrewChoice';

interface Props {
  booking: BookingDetail;
  crew: CrewChoice;
}

/** Several jobs' crews at a glance. Each opens to its trade's workers. */
export function CrewList({ booking, crew }: Props): ReactElement {
  const format = useFormat();
  return (
    <Card list>
      {crew.jobs.map((job) => {
        const isOpen = job === crew.openJob;
        return (
          <Stack key={job.id} gap="none" testID="job-crew">
            <ListRow
              title={jobName(booking, job, format)}
              subtitle={format.dateRange(job.startDate, job.endDate)}
              trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
              onPress={() => crew.setOpenJob(isOpen ? undefined : job.id)}
            >
              {!isOpen && <ChosenCrew booking={booking} job={job} crew={crew} />}
            </ListRow>
            {isOpen && (
              <Stack padding="md">
                <CrewPicker job={job} crew={crew} />
              </Stack>
            )}
          </Stack>
        );
      })}
    </Card>
  );
}

/** Says who would have to travel, so that a suggestion is not taken blind. */
function ChosenCrew({ booking, job, crew }: Props & { job: JobDetail }): ReactElement {
  const t = useT();
  const fromElsewhere = useCrewOptions(booking.id, job.id).data?.filter(
    ({ id, isFromAnotherCity }) => isFromAnotherCity && crew.idsOf(job).includes(id),
  );
  return (
    <>
      <Text variant="small">{namesOf(crew.crewOf(job)) || t('board.crew.nobody')}</Text>
      {fromElsewhere?.map(({ id, name, city }) => (
        <Text key={id} variant="small" tone="warning">
          {t('board.crew.basedIn', { name, city })}
        </Text>
      ))}
      <CrewCount job={job} crew={crew} />
    </>
  );
}
