import type { ReactElement } from 'react';

import type { PremiumPackage } from '#contract';

import { makeStyles, radius, spacing, useHasLargeText } from '../../../components/theme';
import { Divider, Icon, IconTile, Row, Stack, Text, Touchable } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

interface Props {
  /** Null for the order as it is, without a package. */
  offer: PremiumPackage | null;
  /** The warranty that every order has. */
  standardDays: number;
  isChosen: boolean;
  onPress: () => void;
}

/** Every card has the same two facts in the same places, so that they compare down the screen. */
export function PackageCard({ offer, standardDays, isChosen, onPress }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const tone = offer ? 'premium' : 'neutral';
  const days = Math.max(standardDays, offer?.warrantyDays ?? 0);
  const addedDays = days - standardDays;
  const comparison =
    addedDays > 0 ? t('draft.premium.longer', { count: addedDays }) : t('draft.premium.standard');
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.card, isChosen && styles[tone]]}
    >
      <Row gap="md">
        <IconTile icon={offer ? 'crown-outline' : 'hammer-wrench'} tone={tone} solid={isChosen} />
        <Stack gap="none" grow>
          <Text variant="subtitle">{offer ? format.name(offer) : t('draft.premium.none')}</Text>
          {offer && (
            <Text bold tabular tone="premium">
              {format.rupiah(offer.priceIdr)}
            </Text>
          )}
        </Stack>
        <Icon
          name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
          tone={isChosen ? tone : 'neutral'}
        />
      </Row>
      {offer && (
        <Text variant="small" quiet={!isChosen}>
          {format.text(offer.description, offer.descriptionEn)}
        </Text>
      )}
      <Divider />
      <Row wrap align="flex-start">
        <Fact
          label={t('draft.premium.warranty')}
          value={days > 0 ? t('common.days', { count: days }) : t('draft.premium.notIncluded')}
          note={standardDays > 0 ? comparison : undefined}
          isExtra={addedDays > 0}
        />
        <Fact
          label={t('draft.premium.dailyReports')}
          value={t(offer?.dailyReports ? 'draft.premium.included' : 'draft.premium.notIncluded')}
          isExtra={offer?.dailyReports ?? false}
        />
      </Row>
    </Touchable>
  );
}

interface FactProps {
  label: string;
  value: string;
  note?: string;
  /** More than an order has without the package. */
  isExtra: boolean;
}

function Fact({ label, value, note, isExtra }: FactProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="none" style={useHasLargeText() ? styles.whole : styles.half}>
      <Text variant="caption" quiet>
        {label}
      </Text>
      <Row gap="xs">
        {isExtra && <Icon name="check-circle" size={18} tone="premium" />}
        <Text bold={isExtra} tone={isExtra ? 'premium' : undefined}>
          {value}
        </Text>
      </Row>
      {note !== undefined && (
        <Text variant="caption" quiet>
          {note}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ surface, hairline, outline, tones }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: hairline,
    backgroundColor: surface,
  },
  premium: { borderColor: tones.premium.main, backgroundColor: tones.premium.soft },
  neutral: { borderColor: outline },
  half: { flex: 1 },
  whole: { width: '100%' },
}));
