import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Booking } from '#contract';

import { StatusPill } from '../../../components/booking/StatusPill';
import { spacing } from '../../../components/theme';
import { Row, Text, Touchable, useSelectionStyles } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { customerOf } from '../customerOf';
import { TaskPill } from './TaskPill';

interface Props {
  booking: Booking;
  selected: boolean;
  onOpen: (id: string) => void;
}

export const BoardRow = memo(function BoardRow({ booking, selected, onOpen }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const selection = useSelectionStyles();
  const { jobs, tasks, startDate } = booking;
  const assigned = jobs.reduce(
    (sum, job) => sum + Math.min(job.assignedWorkerIds.length, job.workerCount),
    0,
  );
  const wanted = jobs.reduce((sum, job) => sum + job.workerCount, 0);
  const about = [
    booking.revisitOf && t('board.revisit'),
    format.title(booking),
    jobs.length > 1 && t('jobs.count', { count: jobs.length }),
    assigned > 0 && assigned < wanted && t('board.crew.count', { assigned, wanted }),
    booking.city,
  ];

  return (
    <Touchable
      testID="board-row"
      aria-current={selected}
      onPress={() => onOpen(booking.id)}
      style={[selection.row, selected && selection.selected]}
    >
      <Row wrap align="flex-start" justify="space-between" gap="none" style={styles.line}>
        <Text variant="subtitle" numberOfLines={2} style={styles.name}>
          {customerOf(booking, t)}
        </Text>
        <Text variant="subtitle" tabular>
          {format.rupiah(booking.totalIdr)}
        </Text>
      </Row>
      <Row align="flex-start" gap="md">
        <Text variant="small" quiet grow>
          {about.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="small" quiet tabular style={styles.code}>
          {booking.code}
        </Text>
      </Row>
      <Row wrap justify="space-between" style={styles.last}>
        <Row wrap gap="xs" style={styles.pills}>
          {[...new Set(tasks.map(({ kind }) => kind))].map((kind) => (
            <TaskPill key={kind} task={kind} />
          ))}
          {tasks.length === 0 && <StatusPill order={booking} />}
        </Row>
        <Text variant="small" tabular>
          {format.dateRange(startDate, booking.endDate)}
        </Text>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: { columnGap: spacing.md },
  // The amount keeps to the right of a long name, and goes below it only in large text.
  name: { flexGrow: 1, flexBasis: '50%' },
  code: { flexShrink: 0 },
  pills: { flexShrink: 1 },
  last: { paddingTop: spacing.xs, rowGap: spacing.xs },
});
