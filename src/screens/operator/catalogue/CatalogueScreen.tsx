import type { ReactElement } from 'react';

import { FilterChips } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { commonJobs } from '../commonJobs/commonJobs';
import { EntryListScreen, type EntryView } from '../entries/EntryListScreen';
import { useTab } from '../../shared/useTab';
import { materials } from './materials';
import { packages } from './packages';
import { trades } from './trades';
import { workers } from './workers';

const kinds = ['trades', 'materials', 'commonJobs', 'packages', 'workers'] as const;
type CatalogueKind = (typeof kinds)[number];

const views: { [Kind in CatalogueKind]: EntryView<Kind> } = {
  trades,
  materials,
  commonJobs,
  packages,
  workers,
};

function viewOf<Kind extends CatalogueKind>(kind: Kind): EntryView<Kind> {
  return views[kind];
}

export function CatalogueScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const { params, pushParams } = useTab<{ kind?: string }>();
  const kind = kinds.find((known) => known === params.kind) ?? 'trades';
  const importPriceList = {
    label: t('catalogue.priceList.open'),
    onPress: () => navigation.navigate('PriceList'),
  };

  return (
    <EntryListScreen
      title={t('navigation.Catalogue')}
      view={viewOf(kind)}
      secondary={kind === 'materials' ? importPriceList : undefined}
      header={
        <FilterChips
          label={t('navigation.Catalogue')}
          options={kinds.map((value) => ({ value, label: t(`catalogue.${value}.title`) }))}
          value={kind}
          onChange={(next) => pushParams({ kind: next })}
        />
      }
    />
  );
}
