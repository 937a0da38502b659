import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { limits, type Material, type MaterialLine } from '#contract';

import { MaterialRow, offerOf, type MaterialOffer } from '../../../components/booking/MaterialRow';
import { EmptyState, PagedList, useToast } from '../../../components/ui';
import { bookingInputOf } from '../../../store/draft/draft';
import { pricesIn, type Prices } from '../../../store/draft/prices';
import { useDraft, useDraftStore, useFollowPrices } from '../../../store/draft/useDraft';
import { useMaterials } from '../../../store/queries/catalogue';
import { usePricedDraft } from '../../../store/queries/orders';
import { useT } from '../../../utils/i18n';
import { useCatalogueNotices } from './CatalogueNotices';

interface ListProps {
  onValidChange: (valid: boolean, materialId: string) => void;
}

/**
 * Each row follows its own line, so a change redraws neither the list nor another row. It shows the
 * line's price, which is the one in the subtotal.
 */
function DraftMaterialRow({
  material,
  onValidChange,
}: ListProps & { material: MaterialOffer }): ReactElement {
  const t = useT();
  const toast = useToast();
  const draft = useDraftStore();
  const chosen = useDraft(({ materials }) =>
    materials.find((line) => line.materialId === material.materialId),
  );

  function change(line: MaterialLine): void {
    if (!draft.setMaterial(line))
      toast(t('draft.materials.full', { limit: limits.materialLines }), 'error');
  }

  return (
    <MaterialRow
      material={chosen ?? material}
      quantity={chosen?.quantity ?? 0}
      onChange={change}
      onValidChange={onValidChange}
    />
  );
}

interface OfferListProps extends ListProps {
  query: Parameters<typeof PagedList<Offer>>[0]['query'];
  empty: ReactElement;
  search?: string;
}
type Offer = { id: string; material: MaterialOffer };

function OfferList({ onValidChange, ...list }: OfferListProps): ReactElement {
  const notices = useCatalogueNotices();
  const renderItem = useCallback(
    ({ item }: { item: Offer }) => (
      <DraftMaterialRow material={item.material} onValidChange={onValidChange} />
    ),
    [onValidChange],
  );
  return <PagedList {...list} divided header={notices} renderItem={renderItem} />;
}

interface CatalogueProps extends ListProps {
  search: string | undefined;
  category: string | undefined;
}

const materialPrices = (materials: Material[]): Prices => ({ materials: materials.map(offerOf) });

function CatalogueMaterialsView({ search, category, onValidChange }: CatalogueProps): ReactElement {
  const t = useT();
  const materials = useMaterials({ q: search, category });
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = materials;
  useFollowPrices(materials, materialPrices);
  // Results are drawn in the background, so that they do not hold up the next keystroke.
  const results = useDeferredValue(data);
  // Until a page has been drawn, the list is still at its old end and would ask for yet another.
  const isBehind = isFetching || results !== data;
  const offers = useMemo(
    () => results?.map((material) => ({ id: material.id, material: offerOf(material) })),
    [results],
  );
  return (
    <OfferList
      search={search}
      query={{ data: offers, error, refetch, hasNextPage, isFetching: isBehind, fetchNextPage }}
      onValidChange={onValidChange}
      empty={
        <EmptyState
          icon="magnify"
          title={t('draft.materials.noneFound')}
          message={t(search ? 'common.noMatches' : 'draft.materials.noneOffered')}
        />
      }
    />
  );
}

export const CatalogueMaterials = memo(CatalogueMaterialsView);

/** What was chosen when the list opened. A row set to zero stays, so a slip is easy to undo. */
export function ChosenMaterials({ onValidChange }: ListProps): ReactElement {
  const t = useT();
  const draft = useDraftStore();
  const readOffers = (): Offer[] =>
    draft.state.getState().materials.map((material) => ({ id: material.materialId, material }));
  const [offers, setOffers] = useState(readOffers);
  // No list of the catalogue holds just these, so the server prices the draft as it was then.
  const [opened] = useState(() => bookingInputOf(draft.state.getState()));
  useFollowPrices(usePricedDraft(useIsFocused() ? opened : null), pricesIn);
  return (
    <OfferList
      query={{ data: offers, error: null, refetch: () => setOffers(readOffers) }}
      onValidChange={onValidChange}
      empty={
        <EmptyState
          icon="basket-outline"
          title={t('draft.materials.noneChosen')}
          message={t('draft.materials.noneChosenHint')}
        />
      }
    />
  );
}
