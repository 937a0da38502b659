import type { ReactElement } from 'react';

import { materialOffer, type MaterialLine } from '#contract';

import { MaterialRow } from '../../components/booking/MaterialRow';
import { Button, Dialog, EmptyState, PagedList, SearchField } from '../../components/ui';
import { useMaterials } from '../../store/queries/catalogue';
import { useT } from '../../utils/i18n';
import { useMaterialPictures } from './useMaterialPictures';
import { useSearch } from './useSearch';

interface Props {
  lines: readonly MaterialLine[];
  /** Opens on what suits these trades. A search still looks through everything. */
  tradeIds?: readonly string[];
  onChange: (line: MaterialLine) => void;
  onDismiss: () => void;
}

export function MaterialPicker({ lines, tradeIds, onChange, onDismiss }: Props): ReactElement {
  const t = useT();
  const search = useSearch();
  const materials = useMaterials(
    search.q ? { q: search.q } : { suits: tradeIds && [...new Set(tradeIds)].join() },
  );
  const pictureOf = useMaterialPictures();
  return (
    <Dialog
      visible
      flush
      scroll={false}
      title={t('plan.materials.add')}
      onDismiss={onDismiss}
      header={
        <SearchField
          label={t('plan.materials.search')}
          value={search.text}
          onChangeText={search.setText}
        />
      }
      footer={<Button label={t('common.done')} onPress={onDismiss} />}
    >
      <PagedList
        divided
        search={search.q}
        query={materials}
        renderItem={({ item }) => (
          <MaterialRow
            material={materialOffer(item)}
            picture={pictureOf(item)}
            quantity={lines.find(({ materialId }) => materialId === item.id)?.quantity ?? 0}
            onChange={onChange}
          />
        )}
        empty={<EmptyState icon="magnify" tone="neutral" title={t('common.noMatches')} />}
      />
    </Dialog>
  );
}
