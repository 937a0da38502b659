import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Plan } from '#contract';

import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { PriceLines } from '../booking/PriceLines';
import { tradeTone } from '../booking/tradeTone';
import { makeStyles, radius, spacing, useHasLargeText } from '../theme';
import { IconButton, IconTile, Pill, ReceiptLine, Row, Stack, Text } from '../ui';

interface Props {
  plan: Plan;
  isMine: boolean;
  onShare: () => void;
  /** What can be done with the plan. A replaced plan does not show it. */
  children: ReactNode;
}

/** A plan as a small cost estimate. Once replaced, it folds down to its total. */
export function PlanCard({ plan, isMine, onShare, children }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isReplaced = plan.replacedById !== null;
  const tone = isReplaced ? 'neutral' : 'trust';
  return (
    <View testID="plan-card" style={[styles.card, isMine && styles.mine]}>
      <Row gap="md" style={[styles.head, isReplaced && styles.replacedHead]}>
        {!hasLargeText && (
          <IconTile
            solid
            icon={plan.trade.icon}
            tone={isReplaced ? tone : tradeTone[plan.trade.icon]}
            size={40}
          />
        )}
        <Stack gap="none" grow>
          <Text variant="caption" tone={tone} bold>
            {`${t(plan.replacesId ? 'plan.card.revised' : 'plan.card.title')} · ${format.time(plan.createdAt)}`}
          </Text>
          <Text variant="title">{format.name(plan.trade)}</Text>
        </Stack>
        {!isReplaced && (
          <IconButton
            icon="share-variant-outline"
            tone="trust"
            label={t('plan.card.share')}
            onPress={onShare}
          />
        )}
      </Row>
      <Stack padding="lg">
        {isReplaced ? (
          <>
            <ReceiptLine label={format.labour(plan)} value={format.rupiah(plan.estimateIdr)} />
            <Pill icon="swap-horizontal" label={t('plan.card.replaced')} />
          </>
        ) : (
          <>
            {plan.notes !== '' && (
              <Text variant="small" selectable style={styles.notes}>
                {plan.notes}
              </Text>
            )}
            <PriceLines job={plan} totalIdr={plan.estimateIdr} totalLabel={t('plan.total')} />
            {children}
          </>
        )}
      </Stack>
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
  replacedHead: { backgroundColor: tones.neutral.soft },
  notes: { paddingBottom: spacing.md, borderBottomWidth: 1, borderBottomColor: hairline },
}));
