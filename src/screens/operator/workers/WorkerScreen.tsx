import type { ReactElement } from 'react';

import type { WorkerRecord } from '#contract';

import { useIsWide } from '../../../components/theme';
import { Card, Pill, QueryState, Row, Screen, Stack, Text } from '../../../components/ui';
import { useWorker } from '../../../store/queries/workers';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation, type ScreenProps } from '../../shared/useAppNavigation';
import { ContactRow } from '../board/admin/ContactRow';
import { TimeOffSection } from '../schedule/TimeOffSection';
import { AverageRating } from './AverageRating';
import { useRecentDays, RecentDays } from './RecentDays';
import { ComingJobs, Problems, Ratings } from './workerSections';

export function WorkerScreen({ route }: ScreenProps<'Worker'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const query = useWorker(route.params.id);
  // Asked for here, so that it does not wait for the worker.
  const recent = useRecentDays(route.params.id);
  const { data } = query;

  return (
    <Screen
      testID="worker"
      title={data?.name ?? t('workers.title')}
      subtitle={data && `${format.name(data.trade)} · ${data.city}`}
      onBack={navigation.goBack}
      fullWidth={isWide}
    >
      <QueryState query={query}>
        {(worker) => {
          const Columns = isWide ? Row : Stack;
          return (
            <Columns gap="lg" align={isWide ? 'flex-start' : undefined}>
              <Stack gap="lg" grow={isWide}>
                <Contact worker={worker} />
                <ComingJobs worker={worker} />
                <TimeOffSection worker={worker} />
                <RecentDays {...recent} />
              </Stack>
              <Stack gap="lg" grow={isWide}>
                <Ratings worker={worker} />
                <Problems worker={worker} />
              </Stack>
            </Columns>
          );
        }}
      </QueryState>
    </Screen>
  );
}

function Contact({ worker }: { worker: WorkerRecord }): ReactElement {
  const t = useT();
  return (
    <Card list>
      <ContactRow name={worker.name} phone={worker.phone} />
      <Stack gap="sm" padding="lg">
        {worker.rating ? (
          <AverageRating rating={worker.rating} />
        ) : (
          <Text variant="small" quiet>
            {t('workers.unrated')}
          </Text>
        )}
        {!worker.active && <Pill icon="pause-circle-outline" label={t('workers.inactive')} />}
      </Stack>
    </Card>
  );
}
