import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { PremiumPackage, Trade, UnavailableItems } from '#contract';

import { Notice, Stack, Text, type ButtonProps } from '../../../components/ui';
import { withoutItems } from '../../../store/draft/draft';
import type { PriceChange } from '../../../store/draft/draftFormat';
import { itemsOf, priceChangesOf, type Prices } from '../../../store/draft/prices';
import {
  useDraft,
  useDraftStore,
  useFollowPrices,
  useOrderKind,
} from '../../../store/draft/useDraft';
import { usePackages, useTrades } from '../../../store/queries/catalogue';
import type { Query } from '../../../store/queries/useApi';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

const tradePrices = (trades: Trade[]): Prices => ({ trades });
const packagePrices = (packages: PremiumPackage[]): Prices => ({ packages });

/** Keeps the steps before Review at today's rate and package price. Gives what has changed, if any. */
export function useCatalogueNotices(): ReactElement | undefined {
  const t = useT();
  const draft = useDraftStore();
  const [trades, packages] = [useTrades(), usePackages()];
  useFollowPrices(trades, tradePrices);
  useFollowPrices(packages, packagePrices);
  const changes = useDraft(useShallow(priceChangesOf));
  const tradeIds = useDraft(useShallow(({ jobs }) => jobs.map(({ trade }) => trade?.id)));
  const packageId = useDraft(({ premiumPackage }) => premiumPackage?.id);
  const withdrawn = [
    ...tradeIds.flatMap((id) => missingFrom(trades, 'trade', id)),
    ...missingFrom(packages, 'package', packageId),
  ];
  const noted: ButtonProps = {
    variant: 'outlined',
    label: t('draft.review.noted'),
    onPress: () => draft.update({ priceChanges: [] }),
  };
  if (withdrawn.length === 0 && changes.length === 0) return undefined;
  return (
    <Stack>
      {withdrawn.length > 0 && <WithdrawnNotice items={withdrawn} />}
      {changes.length > 0 && <PriceChangeNotice changes={changes} action={noted} />}
    </Stack>
  );
}

type Items = UnavailableItems['items'];

function missingFrom(
  offered: Query<{ id: string }[]>,
  kind: Items[number]['kind'],
  id: string | undefined,
): Items {
  const isKnown = offered.isSuccess && !offered.isFetching;
  return id && isKnown && !offered.data.some((item) => item.id === id) ? [{ kind, id }] : [];
}

export function PriceChangeNotice({
  changes,
  action,
}: {
  changes: PriceChange[];
  action?: ButtonProps;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const isRepriced = changes.some(({ wasIdr, priceIdr }) => wasIdr !== priceIdr);
  return (
    <Notice
      tone="warning"
      title={t(isRepriced ? 'draft.review.pricesChanged' : 'draft.review.termsChanged')}
      message={t('draft.review.pricesChangedHint')}
      action={action}
      testID="price-changes"
    >
      {changes.map((change) => (
        <Stack key={change.id} gap="none">
          <Text variant="label">{format.name(change)}</Text>
          {change.wasIdr !== change.priceIdr && (
            <Text variant="small" tabular>
              {t('draft.review.wasNow', {
                was: format.rupiah(change.wasIdr),
                now: format.rupiah(change.priceIdr),
              })}
            </Text>
          )}
          {change.hasNewTerms && <Text variant="small">{t('draft.review.newTerms')}</Text>}
        </Stack>
      ))}
    </Notice>
  );
}

export function WithdrawnNotice({ items }: UnavailableItems): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const orderKind = useOrderKind();
  const store = useDraftStore();
  const draft = useDraft((current) => current);
  const ids = items.map(({ id }) => id);
  const isTradeGone = items.some(({ kind }) => kind === 'trade');

  function remove(): void {
    store.update(withoutItems(draft, ids));
    if (isTradeGone) navigation.popTo('BookJob', { details: true });
  }

  return (
    <Notice
      tone="warning"
      title={t('draft.review.withdrawn')}
      message={itemsOf(draft)
        .filter(({ id }) => ids.includes(id))
        .map(format.name)
        .join('\n')}
      action={{
        label: t(isTradeGone ? 'draft.review.chooseTrade' : `draft.${orderKind}.removeWithdrawn`),
        onPress: remove,
      }}
    />
  );
}
