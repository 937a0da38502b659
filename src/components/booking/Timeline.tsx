import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { bookingStatuses, type BookingStatus, type TimelineEntry } from '#contract';

import { useFormat, type Format } from '../../utils/format';
import { useT, type Translate } from '../../utils/i18n';
import { fullRadius, makeStyles, spacing, type TextVariant } from '../theme';
import { Row, Stack, Text } from '../ui';

const milestones = ['confirmed', 'paid', 'in_progress', 'completed'] as const;
/** Their dates are the days that they are about, and not a new start and end. */
const aboutDays: TimelineEntry['action'][] = [
  'markAbsent',
  'markPresent',
  'restaffDays',
  'settleDays',
];
const stepsByPhone = ['submit', 'acceptChange', 'declineChange'] as const;
const dotSize = 12;

interface Props {
  /** Oldest first. */
  entries: TimelineEntry[];
  /** Given, the steps still to come follow the entries. */
  status?: BookingStatus;
}

/** What happened to a booking: who, when and why. For the inside of a card. */
export function Timeline({ entries, status }: Props): ReactElement {
  const t = useT();
  const ahead = status ? milestonesAfter(status) : [];

  return (
    <Stack gap="none" role="list" testID="timeline">
      {entries.map((entry, index) => {
        const isLatest = index === entries.length - 1;
        return (
          <Step
            key={index}
            state={isLatest ? 'latest' : 'past'}
            isLast={isLatest && ahead.length === 0}
          >
            <TimelineEntryText entry={entry} variant={isLatest ? 'subtitle' : 'body'} />
          </Step>
        );
      })}
      {ahead.map((milestone, index) => (
        <Step key={milestone} state="ahead" isLast={index === ahead.length - 1}>
          <Text quiet>{t(`booking.timeline.ahead.${milestone}`)}</Text>
        </Step>
      ))}
    </Stack>
  );
}

export function TimelineEntryText({
  entry,
  variant,
}: {
  entry: TimelineEntry;
  /** Of its first line. */
  variant: TextVariant;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const figures = figuresOf(entry, t, format);
  const name = entry.actorName ?? t(`booking.timeline.role.${entry.actorRole}`);
  const byPhone = entry.byPhone && stepsByPhone.find((action) => action === entry.action);
  const actor = byPhone ? t('booking.timeline.recordedBy', { name }) : name;
  const title = t(
    byPhone ? `booking.timeline.byPhone.${byPhone}` : `booking.timeline.action.${nameOf(entry)}`,
  );
  const job = entry.trade ? ` · ${format.name(entry.trade)}` : '';
  return (
    <Stack gap="none">
      <Text variant={variant}>{`${title}${job}`}</Text>
      {figures !== '' && <Text variant="small">{figures}</Text>}
      {entry.note !== null && (
        <Text variant="small">
          {entry.action === 'recordRefund'
            ? t('booking.reference', { reference: entry.note })
            : `“${entry.note}”`}
        </Text>
      )}
      {entry.lapsedChangeBy && <Text variant="small">{t('booking.timeline.changeLapsed')}</Text>}
      <Text variant="caption" quiet>{`${format.dateTime(entry.at)} · ${actor}`}</Text>
    </Stack>
  );
}

/** Money that arrived was received, whatever the proof was marked as. */
function nameOf({ action, amountIdr }: TimelineEntry): TimelineEntry['action'] {
  return action === 'rejectPayment' && amountIdr ? 'recordPayment' : action;
}

function milestonesAfter(status: BookingStatus): (typeof milestones)[number][] {
  if (status === 'cancelled' || !bookingStatuses.includes(status)) return [];
  return milestones.slice(milestones.findIndex((milestone) => milestone === status) + 1);
}

function figuresOf(entry: TimelineEntry, t: Translate, format: Format): string {
  const { startDate, endDate, crewSize, workerNames, amountIdr, rating } = entry;
  if (aboutDays.includes(entry.action) && startDate && endDate) {
    const who = workerNames?.join(', ') ?? t('common.workers', { count: 0 });
    return `${format.dateRange(startDate, endDate)} · ${who}`;
  }
  return [
    startDate !== undefined && t('booking.timeline.startsOn', { date: format.date(startDate) }),
    endDate !== undefined && t('booking.timeline.endsOn', { date: format.date(endDate) }),
    entry.deliveryDate !== undefined && format.date(entry.deliveryDate),
    crewSize !== undefined &&
      [t('common.workers', { count: crewSize }), workerNames?.join(', ')]
        .filter(Boolean)
        .join(': '),
    amountIdr !== undefined && amountInWords(entry, format.rupiah(amountIdr), t),
    rating !== undefined && t('booking.timeline.rating', { rating }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Under a cancellation or a change, a bare amount would read as charged. */
function amountInWords({ action }: TimelineEntry, amount: string, t: Translate): string {
  if (action === 'cancel') return t('booking.timeline.refund', { amount });
  const isChange = action === 'proposeChange' || action === 'acceptChange';
  return isChange ? t('booking.timeline.newTotal', { amount }) : amount;
}

interface StepProps {
  state: 'past' | 'latest' | 'ahead';
  isLast: boolean;
  children: ReactNode;
}

function Step({ state, isLast, children }: StepProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch" role="listitem">
      <View style={styles.rail}>
        <View style={[styles.dot, styles[state]]} />
        {!isLast && <View style={[styles.line, state === 'past' && styles.travelled]} />}
      </View>
      <Stack gap="none" grow style={!isLast && styles.spaced}>
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles((theme) => ({
  rail: { alignItems: 'center', top: dotSize / 2 },
  dot: { width: dotSize, height: dotSize, borderRadius: fullRadius },
  past: { backgroundColor: theme.tones.trust.main },
  latest: { backgroundColor: theme.tones.primary.main },
  ahead: { borderWidth: 2, borderColor: theme.outline },
  line: { flex: 1, width: 2, backgroundColor: theme.hairline },
  travelled: { backgroundColor: theme.tones.trust.main },
  spaced: { paddingBottom: spacing.md },
}));
