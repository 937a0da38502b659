import type { ReactElement } from 'react';

import type { PremiumPackage } from '#contract';

import { makeStyles, radius, spacing } from '../../../components/theme';
import {
  ActionBar,
  Card,
  ChoiceRow,
  EmptyState,
  Icon,
  IconTile,
  Pill,
  QueryState,
  Row,
  Screen,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import { hasEveryTrade } from '../../../store/draft/draftJobs';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { usePackages } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation, type ScreenProps } from '../../shared/useAppNavigation';
import { useCatalogueNotices } from './CatalogueNotices';
import { SubtotalBar } from './SubtotalBar';

export function PremiumServicesScreen({ route }: ScreenProps<'PremiumServices'>): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const packages = usePackages();
  const notices = useCatalogueNotices();
  const chosenId = useDraft(({ premiumPackage }) => premiumPackage?.id);
  const hasTrade = useDraft(hasEveryTrade);

  const onward = route.params?.from === 'Review' ? 'Review' : 'BookJob';

  const action = {
    label: t('common.continue'),
    onPress: () => navigation.popTo(onward, undefined, { merge: true }),
  };

  return (
    <Screen
      title={t('draft.premium.title')}
      onBack={navigation.goBack}
      footer={
        hasTrade ? (
          <SubtotalBar {...action} withFee={onward === 'Review'} />
        ) : (
          <ActionBar {...action} />
        )
      }
    >
      {notices}
      <QueryState query={packages}>
        {(offered) =>
          offered.length === 0 ? (
            <EmptyState
              icon="crown-outline"
              tone="premium"
              title={t('draft.premium.emptyTitle')}
              message={t('draft.premium.emptyMessage')}
            />
          ) : (
            <>
              <Text quiet>{t('draft.premium.intro')}</Text>
              <Stack role="radiogroup" aria-label={t('draft.premium.title')}>
                {offered.map((offer) => (
                  <PackageCard
                    key={offer.id}
                    offer={offer}
                    isChosen={offer.id === chosenId}
                    onPress={() => draft.update({ premiumPackage: offer })}
                  />
                ))}
                <Card list>
                  <ChoiceRow
                    title={t('draft.premium.none')}
                    checked={chosenId === undefined}
                    onPress={() => draft.update({ premiumPackage: null })}
                  />
                </Card>
              </Stack>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

interface CardProps {
  offer: PremiumPackage;
  isChosen: boolean;
  onPress: () => void;
}

function PackageCard({ offer, isChosen, onPress }: CardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <Row gap="md">
        <IconTile icon="crown-outline" tone="premium" solid={isChosen} />
        <Stack gap="none" grow>
          <Text variant="subtitle">{format.name(offer)}</Text>
          <Text bold tabular tone="premium">
            {format.rupiah(offer.priceIdr)}
          </Text>
        </Stack>
        <Icon
          name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
          tone={isChosen ? 'premium' : 'neutral'}
        />
      </Row>
      <Text variant="small" quiet={!isChosen}>
        {format.text(offer.description, offer.descriptionEn)}
      </Text>
      {(offer.warrantyDays > 0 || offer.dailyReports) && (
        <Row wrap>
          {offer.warrantyDays > 0 && (
            <Pill
              icon="shield-check-outline"
              tone="premium"
              label={t('draft.premium.warranty', { days: offer.warrantyDays })}
            />
          )}
          {offer.dailyReports && (
            <Pill icon="camera-outline" tone="premium" label={t('draft.premium.dailyReports')} />
          )}
        </Row>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ surface, hairline, tones }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: hairline,
    backgroundColor: surface,
  },
  chosen: { borderColor: tones.premium.main, backgroundColor: tones.premium.soft },
}));
