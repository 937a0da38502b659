import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import type { BookingDetail, CalendarDate, JobDetail } from '#contract';

import { tradeTone } from '../../../components/booking/tradeTone';
import { fullRadius, makeStyles, useTheme } from '../../../components/theme';
import { Card, Divider, Stack, Text } from '../../../components/ui';
import { useSettings } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { visitsOf, workersOn } from './visits';
import { WorkerRow } from './WorkerRow';

interface Props {
  order: BookingDetail;
  today: CalendarDate;
}

/** Who comes, and when. */
export function VisitCard({ order, today }: Props): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { current, next } = visitsOf(order);
  // A start that has gone by unpaid is no longer a promise.
  if (current.length === 0 || order.nextStep === 'chooseNewDate') return null;
  return (
    <Card testID="workers">
      {current.map((job, index) => (
        <Fragment key={job.id}>
          {index > 0 && <Divider />}
          <When job={job} today={today} />
          <Crew job={job} order={order} />
        </Fragment>
      ))}
      {next && (
        <>
          <Divider />
          <Text variant="small" quiet>
            {t('orders.visit.next', {
              trade: format.name(next.trade),
              date: format.nearDate(next.startDate),
            })}
          </Text>
        </>
      )}
    </Card>
  );
}

function When({ job, today }: { job: JobDetail; today: CalendarDate }): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { tones } = useTheme();
  const workingHours = useSettings().data?.workingHours;
  const { dayNumber, workDays, trade } = job;
  const tone = tradeTone[trade.icon];
  const nextDay = workDays.find((day) => day >= today);
  const comesOn = dayNumber === null ? job.startDate : nextDay;
  const day = comesOn && (comesOn === today ? t('common.today') : format.nearDate(comesOn));
  const hours = workingHours && format.hours(workingHours);

  function detail(): string | undefined {
    if (dayNumber === null) return hours && t('jobs.hours', { hours });
    if (!day) return t('orders.visit.runningOver');
    const when = [day, hours].filter(Boolean).join(', ');
    return nextDay === today ? when : t('orders.visit.backOn', { when });
  }

  return (
    <Stack gap="sm" testID="visit">
      <Stack gap="none">
        <Text variant="label" tone={tone}>
          {dayNumber === null
            ? t('orders.visit.starts', { trade: format.name(trade) })
            : format.name(trade)}
        </Text>
        <Text variant="headline" role="heading" aria-level={2}>
          {dayNumber === null
            ? day
            : t('orders.visit.dayOf', { day: dayNumber, days: workDays.length })}
        </Text>
        <Text variant="small" quiet>
          {detail()}
        </Text>
      </Stack>
      {dayNumber !== null && (
        <View aria-hidden style={styles.track}>
          <View
            style={[
              styles.progress,
              {
                width: `${(100 * dayNumber) / workDays.length}%`,
                backgroundColor: tones[tone].main,
              },
            ]}
          />
        </View>
      )}
    </Stack>
  );
}

function Crew({ job, order }: { job: JobDetail; order: BookingDetail }): ReactElement {
  const t = useT();
  const workers = workersOn(job, order);
  const [assigned, wanted] = [job.assignedWorkerIds.length, job.workerCount];
  return (
    <Stack gap="sm">
      {workers.map((worker) => (
        <WorkerRow key={worker.id} worker={worker} job={job} />
      ))}
      {assigned < wanted && (
        <Text variant="small" quiet>
          {assigned === 0
            ? t('orders.workers.none')
            : t('orders.workers.assigned', { assigned, wanted })}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles((theme) => ({
  track: { height: 6, borderRadius: fullRadius, backgroundColor: theme.hairline },
  progress: { height: '100%', borderRadius: fullRadius },
}));
