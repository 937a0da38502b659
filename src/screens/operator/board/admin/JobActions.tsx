import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { JobDetail } from '#contract';

import { spacing } from '../../../../components/theme';
import { Button, Row, Stack, Text, type ButtonProps } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { useOtherApps } from '../../../shared/useOtherApps';
import type { BookingPartProps, OperatorAction } from '../actions/actionContext';
import { aboutJob, crewOn, namesOf } from '../jobs';
import { jobSheet } from './jobSheet';

interface Props extends BookingPartProps {
  job: JobDetail;
}

/** What can be done to one job. A job that is over only names its crew. */
export function JobActions({ booking, job, open }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const apps = useOtherApps();
  const hasSeveral = booking.jobs.length > 1;
  const names = hasSeveral && job.assignedWorkerIds.length > 0 && (
    <Text variant="small">{namesOf(crewOn(booking, job))}</Text>
  );
  if (job.allowedActions.length === 0) return names;
  const count = { assigned: job.assignedWorkerIds.length, wanted: job.workerCount };

  function button(props: ButtonProps): ReactElement {
    const name = aboutJob(props.label, booking, job, format);
    return <Button compact variant="text" accessibilityLabel={name} {...props} />;
  }

  function step(action: OperatorAction, look?: Partial<ButtonProps>): ReactElement | null {
    if (!job.allowedActions.includes(action)) return null;
    return button({
      label: t(`board.action.${action}`),
      needsConnection: true,
      onPress: () => open(action, job.id),
      ...look,
    });
  }

  return (
    <Stack gap="xs">
      {names}
      {count.assigned !== count.wanted && (
        <Text variant="small" tone="warning">
          {t('board.crew.count', count)}
        </Text>
      )}
      {/* An order's only job is started by the screen's main action. */}
      {hasSeveral && step('start', { variant: 'tonal' })}
      {step('finishJob', { variant: 'tonal' })}
      <Row wrap gap="none" style={styles.lesser}>
        {step('assignWorkers', count.assigned > 0 ? { label: t('board.crew.change') } : {})}
        {step('reschedule')}
        {step('extendJob')}
        {button({
          label: t('board.sheet.share'),
          onPress: () => apps.share(jobSheet(booking, job), t('board.sheet.copied')),
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  lesser: { marginHorizontal: -spacing.md, marginBottom: -spacing.sm },
});
