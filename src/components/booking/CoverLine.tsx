import type { ReactElement } from 'react';

import type { JobDetail } from '#contract';

import { useFormat } from '../../utils/format';
import { formatDayRuns } from '../../utils/format/dayRuns';
import { useT } from '../../utils/i18n';
import { Text } from '../ui';

interface Props {
  jobs: readonly Pick<JobDetail, 'away' | 'standIns'>[];
  workerId: string;
}

/** Under a worker's name: the days that he misses, or on which he stands in for another. */
export function CoverLine({ jobs, workerId }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const [away = '', standsIn = ''] = (['away', 'standIns'] as const).map((list) => {
    const his = jobs.flatMap((job) => job[list]).filter((one) => one.workerId === workerId);
    return formatDayRuns(his.flatMap(({ days }) => days).sort(), format);
  });
  return (
    <>
      {standsIn !== '' && (
        <Text variant="small" tone="trust">
          {t('schedule.cover.standsIn', { days: standsIn })}
        </Text>
      )}
      {away !== '' && (
        <Text variant="small" tone="warning">
          {t('schedule.cover.away', { days: away })}
        </Text>
      )}
    </>
  );
}
