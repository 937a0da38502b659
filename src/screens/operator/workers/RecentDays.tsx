import { useState, type ReactElement } from 'react';

import { addDays, type DaysWorked } from '#contract';

import { Card, QueryState, Section, Text } from '../../../components/ui';
import type { Query } from '../../../store/queries/useApi';
import { useDaysWorked } from '../../../store/queries/workers';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { JobDays } from './JobDays';
import { thisWeek, type Period } from './period';
import { StrikeDialog, type ChosenDay } from './StrikeDialog';

interface Props {
  period: Period;
  query: Query<DaysWorked>;
}

/** This week and the three before it. */
export function useRecentDays(workerId: string): Props {
  const [{ from, to }] = useState(thisWeek);
  const period = { from: addDays(from, -21), to };
  return { period, query: useDaysWorked({ ...period, workerId }) };
}

export function RecentDays({ period, query }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [chosen, setChosen] = useState<ChosenDay | null>(null);
  const total = query.data?.workers[0]?.total;
  const about = [
    format.dateRange(period.from, period.to),
    total !== undefined && t('common.days', { count: total }),
  ];
  return (
    <Section
      title={t('workers.days.title')}
      description={about.filter(Boolean).join(' · ')}
      action={{ label: t('workers.recent.all'), onPress: () => navigation.navigate('DaysWorked') }}
    >
      <QueryState query={query}>
        {({ workers: [worker] }) => (
          <Card>
            {worker ? (
              [...worker.jobs]
                .reverse()
                .map((job) => (
                  <JobDays key={job.jobId} worker={worker} job={job} onChoose={setChosen} />
                ))
            ) : (
              <Text quiet>{t('workers.recent.none')}</Text>
            )}
          </Card>
        )}
      </QueryState>
      {chosen && <StrikeDialog chosen={chosen} onClose={() => setChosen(null)} />}
    </Section>
  );
}
