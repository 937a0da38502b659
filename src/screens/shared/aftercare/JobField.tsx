import type { ReactElement } from 'react';

import type { BookingDetail, JobDetail } from '#contract';

import { SelectField } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

/** The jobs on which work has begun. */
export function begunJobs({ jobs }: BookingDetail): JobDetail[] {
  return jobs.filter(({ state }) => state !== 'planned');
}

interface Props {
  booking: BookingDetail;
  value: string | undefined;
  onChange: (jobId: string) => void;
}

/** Asks which job is meant, where there is a choice. */
export function JobField({ booking, ...field }: Props): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const options = begunJobs(booking).map(({ id, trade, startDate, endDate }) => ({
    value: id,
    label: format.name(trade),
    description: format.dateRange(startDate, endDate),
  }));
  return options.length > 1 ? (
    <SelectField {...field} label={t('aftercare.job')} options={options} />
  ) : null;
}
