import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { WorkedOrder, WorkerRecord } from '#contract';

import { ProblemPill } from '../../../components/aftercare/ProblemPill';
import { JobStatePill } from '../../../components/booking/JobList';
import { StatusPill } from '../../../components/booking/StatusPill';
import { spacing } from '../../../components/theme';
import { Card, ListRow, RatingStars, Section, Stack, Text } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { customerOf } from '../customerOf';

interface Props {
  worker: WorkerRecord;
}

export function ComingJobs({ worker }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Section title={t('workers.coming.title')}>
      <Rows testID="coming-jobs" empty={t('workers.coming.none')}>
        {worker.comingJobs.map(({ order, jobId, status, state, city, startDate, endDate }) => (
          <OrderRow key={jobId} order={order} about={[format.dateRange(startDate, endDate), city]}>
            {status === 'submitted' || status === 'confirmed' ? (
              <StatusPill order={{ status }} />
            ) : (
              <JobStatePill state={state} />
            )}
          </OrderRow>
        ))}
      </Rows>
    </Section>
  );
}

export function Ratings({ worker }: Props): ReactElement | null {
  const t = useT();
  const format = useFormat();
  if (worker.ratings.length === 0) return null;
  return (
    <Section title={t('workers.ratings.title')} description={t('workers.ratings.about')}>
      <Card list testID="ratings">
        {worker.ratings.map(({ order, rating, comment, at }) => (
          <OrderRow key={order.id} order={order} about={[format.day(at)]}>
            <RatingStars value={rating} />
            {comment !== null && <Text>{comment}</Text>}
          </OrderRow>
        ))}
      </Card>
    </Section>
  );
}

export function Problems({ worker }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Section title={t('workers.problems.title')}>
      <Rows testID="problems" empty={t('workers.problems.none')}>
        {worker.problems.map(({ order, id, status, text, createdAt }) => (
          <OrderRow key={order.id + id} order={order} about={[format.day(createdAt)]}>
            <Text quiet={!text}>{text || t('aftercare.problem.noComment')}</Text>
            <ProblemPill status={status} />
          </OrderRow>
        ))}
      </Rows>
    </Section>
  );
}

interface RowsProps {
  children: ReactElement[];
  empty: string;
  testID: string;
}

function Rows({ children, empty, testID }: RowsProps): ReactElement {
  const hasRows = children.length > 0;
  return (
    <Card list={hasRows} testID={testID}>
      {hasRows ? children : <Text quiet>{empty}</Text>}
    </Card>
  );
}

interface RowProps {
  order: WorkedOrder;
  about: (string | null)[];
  children: ReactNode;
}

function OrderRow({ order, about, children }: RowProps): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={customerOf(order, t)}
      subtitle={[order.code, ...about].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Order', { id: order.id })}
    >
      <Stack gap="xs" style={styles.more}>
        {children}
      </Stack>
    </ListRow>
  );
}

const styles = StyleSheet.create({ more: { paddingTop: spacing.xs } });
