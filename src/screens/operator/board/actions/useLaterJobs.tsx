import { useState, type ReactNode } from 'react';

import type { BookingDetail, JobDetail } from '#contract';

import { Card, SwitchRow } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { jobName } from '../jobs';

/** Whether the jobs after this one move with it, and the switch for that if there are any. */
export function useLaterJobs(
  booking: BookingDetail,
  job: JobDetail,
): { moveLater: boolean; laterSwitch: ReactNode } {
  const t = useT();
  const format = useFormat();
  const [moveLater, setMoveLater] = useState(true);
  const later = booking.jobs
    .slice(booking.jobs.indexOf(job) + 1)
    .filter(({ state }) => state === 'planned');
  return {
    moveLater,
    laterSwitch: later.length > 0 && (
      <Card list>
        <SwitchRow
          title={t('board.job.moveLater')}
          subtitle={later.map((other) => jobName(booking, other, format)).join(', ')}
          value={moveLater}
          onChange={setMoveLater}
        />
      </Card>
    ),
  };
}
