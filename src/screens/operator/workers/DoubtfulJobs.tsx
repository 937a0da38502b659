import { useState, type ReactElement } from 'react';

import type { DoubtfulJob } from '#contract';

import { Card, ListRow, Section } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { customerOf } from '../customerOf';

const shownAtFirst = 2;

/** Jobs whose crews may be owed days that nobody has recorded. Each opens its order, where that is mended. */
export function DoubtfulJobs({ jobs }: { jobs: DoubtfulJob[] }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [shown, setShown] = useState(shownAtFirst);
  if (jobs.length === 0) return null;

  const more = jobs.length - shown;
  const showAll = {
    label: t('workers.days.moreDoubts', { more }),
    onPress: () => setShown(Infinity),
  };
  return (
    <Section title={t('workers.days.doubts')} action={more > 0 ? showAll : undefined}>
      <Card list testID="doubtful-jobs">
        {jobs.slice(0, shown).map(({ order, jobId, kind, date, workerNames }) => (
          <ListRow
            key={jobId}
            icon="alert-outline"
            tone="warning"
            title={`${customerOf(order, t)} · ${order.code}`}
            subtitle={[
              workerNames.join(', '),
              t(`workers.days.${kind}`, { date: format.nearDate(date) }),
            ]
              .filter(Boolean)
              .join('\n')}
            onPress={() => navigation.navigate('Order', { id: order.id })}
          />
        ))}
      </Card>
    </Section>
  );
}
