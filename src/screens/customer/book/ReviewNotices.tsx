import type { ReactElement } from 'react';

import type { MissingUploads, UnavailableItems } from '#contract';

import { Notice, Stack, Text } from '../../../components/ui';
import { itemsOf, withoutItems, type Draft, type PriceChange } from '../../../store/draft/draft';
import { useDraftStore } from '../../../store/draft/useDraft';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

export function PriceChangeNotice({ changes }: { changes: PriceChange[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  const isRepriced = changes.some(({ wasIdr, priceIdr }) => wasIdr !== priceIdr);
  return (
    <Notice
      tone="warning"
      title={t(isRepriced ? 'draft.review.pricesChanged' : 'draft.review.termsChanged')}
      message={t('draft.review.pricesChangedHint')}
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

export function WithdrawnNotice({
  draft,
  items,
}: UnavailableItems & { draft: Draft }): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const store = useDraftStore();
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
        label: t(isTradeGone ? 'draft.review.chooseTrade' : 'draft.review.removeWithdrawn'),
        onPress: remove,
      }}
    />
  );
}

export function ExpiredPhotosNotice({ photoUrls }: MissingUploads): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const store = useDraftStore();

  function replace(): void {
    store.removePhotos(photoUrls);
    navigation.popTo('BookJob', { details: true });
  }

  return (
    <Notice
      tone="warning"
      message={t('errors.UPLOAD_MISSING')}
      action={{
        label: t('draft.review.addPhotosAgain', { count: photoUrls.length }),
        onPress: replace,
      }}
    />
  );
}
