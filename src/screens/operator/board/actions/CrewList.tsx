import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { Card, Icon, ListRow, Stack, Text } from '../../../../components/ui';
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
  const t = useT();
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
              {!isOpen && (
                <>
                  <Text variant="small">{namesOf(crew.crewOf(job)) || t('board.crew.nobody')}</Text>
                  <CrewCount job={job} crew={crew} />
                </>
              )}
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
