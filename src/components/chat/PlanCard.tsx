import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Plan } from '#contract';

import { useFormat } from '../../utils/format';
import { useLanguage, useT } from '../../utils/i18n';
import { WorkTile } from '../booking/WorkTile';
import { makeStyles, radius, spacing, useHasLargeText, type Tone } from '../theme';
import { Button, IconButton, Pill, Row, Stack, Text, type IconName } from '../ui';
import { PlanDetails } from './PlanDetails';
import { durationInWords, workInWords } from './planWords';

const standings = {
  replaced: { icon: 'swap-horizontal', tone: 'neutral' },
  withdrawn: { icon: 'cancel', tone: 'neutral' },
  booked: { icon: 'check-circle-outline', tone: 'success' },
  proposed: { icon: 'clock-outline', tone: 'warning' },
  notTaken: { icon: 'information-outline', tone: 'neutral' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

function standingOf({ replacedById, isWithdrawn, onOrder }: Plan): keyof typeof standings | null {
  if (replacedById) return 'replaced';
  return isWithdrawn ? 'withdrawn' : onOrder;
}

interface Props {
  plan: Plan;
  isMine: boolean;
  onShare: () => void;
  /** Shown with its details, while the plan stands. */
  document?: ReactNode;
  /** What can be done with the plan. */
  children: ReactNode;
}

/** A plan at a glance: what, how long and how much. It opens to everything that it holds. */
export function PlanCard({ plan, isMine, onShare, document, children }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const { room, byJob } = workInWords(plan, useLanguage());
  const summary = [room ?? byJob.flat().join('\n'), plan.notes].filter(Boolean);
  const standing = standingOf(plan);
  const isPast = standing === 'replaced' || standing === 'withdrawn';
  return (
    <View testID="plan-card" style={[styles.card, isMine && styles.mine]}>
      <Row gap="md" style={[styles.head, isPast && styles.pastHead]}>
        {!hasLargeText && <WorkTile jobs={plan.jobs} />}
        <Stack gap="none" grow>
          <Text variant="caption" tone={isPast ? 'neutral' : 'trust'} bold>
            {`${t(plan.replacesId ? 'plan.card.revised' : 'plan.card.title')} · ${format.time(plan.createdAt)}`}
          </Text>
          <Text variant="title">{format.title(plan)}</Text>
        </Stack>
        {!isPast && (
          <IconButton
            icon="share-variant-outline"
            tone="trust"
            label={t('plan.card.share')}
            onPress={onShare}
          />
        )}
      </Row>
      <Stack padding="lg" gap="sm">
        <Stack gap="none">
          <Text variant="caption" quiet>
            {t('plan.total')}
          </Text>
          <Text variant="title" quiet={isPast} tabular testID="plan-total">
            {format.rupiah(plan.estimateIdr)}
          </Text>
          <Text variant="small" quiet tabular>
            {durationInWords(plan.jobs, t)}
          </Text>
        </Stack>
        {standing && <Pill {...standings[standing]} label={t(`plan.card.${standing}`)} />}
        {!isPast &&
          summary.map((words, place) => (
            <Text key={place} variant="small" numberOfLines={3}>
              {words}
            </Text>
          ))}
        <Button
          compact
          variant="text"
          tone="trust"
          icon="format-list-bulleted"
          label={t('plan.card.open')}
          onPress={() => setIsOpen(true)}
        />
        {children}
      </Stack>
      {isOpen && (
        <PlanDetails plan={plan} onDismiss={() => setIsOpen(false)}>
          {!isPast && document}
        </PlanDetails>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ surface, hairline, tones }) => ({
  card: {
    width: '100%',
    maxWidth: 400,
    overflow: 'hidden',
    borderRadius: radius,
    borderWidth: 1,
    borderColor: hairline,
    backgroundColor: surface,
  },
  mine: { alignSelf: 'flex-end' },
  head: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: tones.trust.soft,
  },
  pastHead: { backgroundColor: tones.neutral.soft },
}));
