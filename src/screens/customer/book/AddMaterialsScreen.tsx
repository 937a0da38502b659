import { useCallback, useState, type ReactElement } from 'react';

import { FilterChips, Screen } from '../../../components/ui';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { useCategories } from '../../../store/queries/catalogue';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useRefusedFields } from '../../shared/useRefusedFields';
import { BookingSteps } from './BookingSteps';
import { CatalogueMaterials, ChosenMaterials } from './MaterialLists';
import { MaterialSearch } from './MaterialSearch';
import { SubtotalBar } from './SubtotalBar';

// A category's name is trimmed, so none can be the same as these.
const all = ' all';
const chosen = ' chosen';

export function AddMaterialsScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const quantities = useRefusedFields();
  const [search, setSearch] = useState<string>();
  const [shelf, setShelf] = useState<string>(() =>
    draft.state.getState().materials.length > 0 ? chosen : all,
  );

  const searchEverything = useCallback((q: string | undefined) => {
    setSearch(q);
    if (q) setShelf(all);
  }, []);

  return (
    <Screen
      scroll={false}
      title={t('draft.materials.title')}
      onBack={navigation.goBack}
      header={
        <>
          <BookingSteps current="materials" />
          <MaterialSearch onSearch={searchEverything} />
          <Shelves value={shelf} onChange={setShelf} />
        </>
      }
      footer={<ReviewBar disabled={quantities.hasAny} />}
    >
      {shelf === chosen ? (
        <ChosenMaterials onValidChange={quantities.report} />
      ) : (
        <CatalogueMaterials
          key={shelf}
          search={search}
          category={shelf === all ? undefined : shelf}
          onValidChange={quantities.report}
        />
      )}
    </Screen>
  );
}

function Shelves(choice: { value: string; onChange: (shelf: string) => void }): ReactElement {
  const t = useT();
  const categories = useCategories().data ?? [];
  const count = useDraft(({ materials }) => materials.length);
  return (
    <FilterChips
      {...choice}
      label={t('draft.materials.categories')}
      options={[
        { value: all, label: t('draft.materials.all') },
        { value: chosen, label: t('draft.materials.chosen'), icon: 'basket-outline', count },
        ...categories.map((category) => ({ value: category, label: category })),
      ]}
    />
  );
}

function ReviewBar({ disabled }: { disabled: boolean }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const hasMaterials = useDraft(({ materials }) => materials.length > 0);
  return (
    <SubtotalBar
      label={t(hasMaterials ? 'draft.toReview' : 'draft.materials.skip')}
      disabled={disabled}
      onPress={() => navigation.navigate('Review')}
    />
  );
}
