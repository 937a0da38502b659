import { useCallback, useState, type ReactElement } from 'react';

import { suits } from '#contract';

import { FilterChips, Screen } from '../../../components/ui';
import { joinedTradeIdsOf } from '../../../store/draft/draftJobs';
import { useDraft, useDraftStore } from '../../../store/draft/useDraft';
import { useCategories } from '../../../store/queries/catalogue';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation, type ScreenProps } from '../../shared/useAppNavigation';
import { useRefusedFields } from '../../shared/useRefusedFields';
import { BookingSteps } from './BookingSteps';
import { CatalogueMaterials, ChosenMaterials } from './MaterialLists';
import { MaterialSearch } from './MaterialSearch';
import { SubtotalBar } from './SubtotalBar';

// A category's name is trimmed, so none can be the same as these.
const suited = ' suited';
const all = ' all';
const chosen = ' chosen';

export function AddMaterialsScreen({
  route: { params },
}: ScreenProps<'AddMaterials'>): ReactElement {
  // Each press of "Edit materials" brings new params.
  const [visit, setVisit] = useState({ params, number: 0 });
  if (params !== visit.params) setVisit({ params, number: visit.number + 1 });
  return <AddMaterials key={visit.number} />;
}

function AddMaterials(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const quantities = useRefusedFields();
  const [search, setSearch] = useState<string>();
  const [shelf, setShelf] = useState<string>(() =>
    draft.state.getState().materials.length > 0 ? chosen : suited,
  );
  const tradeIds = useDraft(joinedTradeIdsOf);
  const category = shelf === all || shelf === suited ? undefined : shelf;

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
          <Shelves tradeIds={tradeIds} value={shelf} onChange={setShelf} />
        </>
      }
      footer={<ReviewBar disabled={quantities.hasAny} />}
    >
      {shelf === chosen ? (
        <ChosenMaterials onValidChange={quantities.report} />
      ) : (
        <CatalogueMaterials
          // The suggestions share a list with "All", so a search keeps their rows until it is answered.
          key={category}
          search={search}
          category={category}
          suits={(shelf === suited && tradeIds) || undefined}
          onValidChange={quantities.report}
        />
      )}
    </Screen>
  );
}

interface ShelvesProps {
  /** Of the order's trades, joined. */
  tradeIds: string;
  value: string;
  onChange: (shelf: string) => void;
}

function Shelves({ tradeIds, value, onChange }: ShelvesProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { data: categories = [], isPending } = useCategories();
  const count = useDraft(({ materials }) => materials.length);
  const suiting = categories.filter((category) => suits(category, tradeIds.split(',')));
  const hasSuited = suiting.length > 0;
  return (
    <FilterChips
      // With no category linked to these trades, the server's answer for them is everything.
      value={value === suited && !hasSuited && !isPending ? all : value}
      onChange={onChange}
      label={t('draft.materials.categories')}
      options={[
        ...(hasSuited ? [{ value: suited, label: t('catalogue.categories.suited') }] : []),
        { value: all, label: t('draft.materials.all') },
        { value: chosen, label: t('draft.materials.chosen'), icon: 'basket-outline', count },
        ...[...new Set([...suiting, ...categories])].map((category) => ({
          value: category.name,
          label: format.name(category),
        })),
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
