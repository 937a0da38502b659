import type { ReactElement } from 'react';

import type { CalendarDate, JobDetail } from '#contract';

import { SelectField } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';

const later = 'later';

interface Props {
  job: JobDetail;
  /** The work days after its last. */
  overrun: CalendarDate[];
  value: CalendarDate | undefined;
  onChange: (workedUntil: CalendarDate | undefined) => void;
  /** Offers to leave the question open. */
  canWait?: boolean;
}

/** No day is chosen for her, since a guess would cost the crew or the firm a day's pay. */
export function LastDayField({ job, overrun, value, onChange, canWait }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const days = [job.endDate, ...overrun].map((day, count) => ({
    value: day,
    label: format.date(day),
    description: count === 0 ? t('board.lastDay.asPlanned') : t('board.lastDay.more', { count }),
  }));
  const wait = {
    value: later,
    label: t('board.lastDay.later'),
    description: t('board.lastDay.laterHint'),
  };
  return (
    <SelectField
      label={t('board.lastDay.label')}
      hint={t('board.lastDay.hint', { end: format.date(job.endDate) })}
      options={canWait ? [...days, wait] : days}
      value={value ?? later}
      onChange={(choice) => onChange(choice === later ? undefined : choice)}
    />
  );
}
