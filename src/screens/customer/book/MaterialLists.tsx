import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import {
  limits,
  materialOffer,
  type Material,
  type MaterialLine,
  type MaterialOffer,
} from '#contract';

import type { Picture } from '../../../components/booking/MaterialPicture';
import { MaterialRow } from '../../../components/booking/MaterialRow';
import { EmptyState, PagedList, useToast } from '../../../components/ui';
import { bookingInputOf } from '../../../store/draft/draft';
import { pricesIn, type Prices } from '../../../store/draft/prices';
import { useDraft, useDraftStore, useFollowPrices } from '../../../store/draft/useDraft';
import { useMaterials, useMaterialsByIds } from '../../../store/queries/catalogue';
import { usePricedDraft } from '../../../store/queries/orders';
import { useT } from '../../../utils/i18n';
import { useMaterialPictures } from '../../shared/useMaterialPictures';
import { useCatalogueNotices } from './CatalogueNotices';

interface ListProps {
  onValidChange: (valid: boolean, materialId: string) => void;
}

/**
 * Each row follows its own line, so a change redraws neither the list nor another row. It shows the
 * line's price, which is the one in the subtotal.
 */
function DraftMaterialRow({ material, picture, onValidChange }: ListProps & Offer): ReactElement {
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
      picture={picture}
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
type Offer = { id: string; material: MaterialOffer; picture: Picture };

function OfferList({ onValidChange, ...list }: OfferListProps): ReactElement {
  const notices = useCatalogueNotices();
  const renderItem = useCallback(
    ({ item }: { item: Offer }) => <DraftMaterialRow {...item} onValidChange={onValidChange} />,
    [onValidChange],
  );
  return <PagedList {...list} divided header={notices} renderItem={renderItem} />;
}

interface CatalogueProps extends ListProps {
  search: string | undefined;
  category: string | undefined;
  /** The ids of trades, joined. */
  suits: string | undefined;
}

const materialPrices = (materials: Material[]): Prices => ({
  materials: materials.map(materialOffer),
});

function CatalogueMaterialsView({ search, onValidChange, ...shelf }: CatalogueProps): ReactElement {
  const t = useT();
  const materials = useMaterials({ q: search, ...shelf });
  const pictureOf = useMaterialPictures();
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = materials;
  useFollowPrices(materials, materialPrices);
  // Results are drawn in the background, so that they do not hold up the next keystroke.
  const results = useDeferredValue(data);
  // Until a page has been drawn, the list is still at its old end and would ask for yet another.
  const isBehind = isFetching || results !== data;
  const offers = useMemo(
    () =>
      results?.map((material) => ({
        id: material.id,
        material: materialOffer(material),
        picture: pictureOf(material),
      })),
    [results, pictureOf],
  );
  return (
    <OfferList
      search={search ?? shelf.suits}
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
  const readLines = (): readonly MaterialLine[] => draft.state.getState().materials;
  const [lines, setLines] = useState(readLines);
  const known = useMaterialsByIds([...new Set(lines.map(({ materialId }) => materialId))]).data;
  const pictureOf = useMaterialPictures();
  const offers = lines.map((material) => ({
    id: material.materialId,
    material,
    picture: pictureOf(known?.find(({ id }) => id === material.materialId)),
  }));
  // No list of the catalogue holds just these, so the server prices the draft as it was then.
  const [opened] = useState(() => bookingInputOf(draft.state.getState()));
  useFollowPrices(usePricedDraft(useIsFocused() ? opened : null), pricesIn);
  return (
    <OfferList
      query={{ data: offers, error: null, refetch: () => setLines(readLines) }}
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
