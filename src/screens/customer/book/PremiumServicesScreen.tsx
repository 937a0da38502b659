import type { ReactElement } from 'react';

import type { PremiumPackage } from '#contract';

import { ActionBar, EmptyState, QueryState, Screen, Stack, Text } from '../../../components/ui';
import { hasEveryTrade } from '../../../store/draft/draftJobs';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { usePackages, useSettings } from '../../../store/queries/catalogue';
import { useT } from '../../../utils/i18n';
import { useAppNavigation, type ScreenProps } from '../../shared/useAppNavigation';
import { useCatalogueNotices } from './CatalogueNotices';
import { PackageCard } from './PackageCard';
import { SubtotalBar } from './SubtotalBar';

export function PremiumServicesScreen({ route }: ScreenProps<'PremiumServices'>): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const packages = usePackages();
  const standardDays = useSettings().data?.warrantyDays ?? 0;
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
                {cheapestFirst(offered).map((offer) => (
                  <PackageCard
                    key={offer.id}
                    offer={offer}
                    standardDays={standardDays}
                    isChosen={offer.id === chosenId}
                    onPress={() => draft.update({ premiumPackage: offer })}
                  />
                ))}
                <PackageCard
                  offer={null}
                  standardDays={standardDays}
                  isChosen={chosenId === undefined}
                  onPress={() => draft.update({ premiumPackage: null })}
                />
              </Stack>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

/** Read down the screen, each package then shows what more money buys. */
function cheapestFirst(packages: readonly PremiumPackage[]): PremiumPackage[] {
  return [...packages].sort((a, b) => a.priceIdr - b.priceIdr);
}
