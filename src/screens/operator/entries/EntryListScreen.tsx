import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';

import {
  ActionBar,
  EmptyState,
  PagedList,
  Screen,
  SearchField,
  type ButtonProps,
  type IconName,
} from '../../../components/ui';
import { useEntries, type EntryKind, type EntryOf } from '../../../store/queries/catalogueAdmin';
import { useT } from '../../../utils/i18n';
import { useSearch } from '../../shared/useSearch';

export interface EntryRowProps<Kind extends EntryKind> {
  entry: EntryOf<Kind>;
  onPress: () => void;
}

export interface EntryFormProps<Kind extends EntryKind> {
  /** Left out for a new entry. */
  entry?: EntryOf<Kind>;
  onClose: () => void;
}

export interface EntryColumn<Kind extends EntryKind> {
  title: string;
  /** Of the table's width, against the other columns. One unless told. */
  share?: number;
  isFigure?: boolean;
  text: (entry: EntryOf<Kind>) => string | null | undefined;
}

/** All that differs from one kind of entry to the next. */
export interface EntryView<Kind extends EntryKind> {
  kind: Kind;
  icon: IconName;
  Row: ComponentType<EntryRowProps<Kind>>;
  Form: ComponentType<EntryFormProps<Kind>>;
  /** Makes the list a table at a desk. The first column names the entry. */
  useColumns?: () => EntryColumn<Kind>[];
}

interface Props<Kind extends EntryKind> {
  view: EntryView<Kind>;
  title: string;
  onBack?: () => void;
  /** Above the search field. */
  header?: ReactNode;
  secondary?: ButtonProps;
}

export function EntryListScreen<Kind extends EntryKind>({
  view,
  header,
  secondary,
  ...appBar
}: Props<Kind>): ReactElement {
  const t = useT();
  const search = useSearch();
  const [editing, setEditing] = useState<{ entry?: EntryOf<Kind> } | null>(null);
  const kind: EntryKind = view.kind;

  // The screen stays mounted when the kind changes, so that the switch keeps the keyboard's focus.
  const [shownKind, setShownKind] = useState(kind);
  if (kind !== shownKind) {
    setShownKind(kind);
    setEditing(null);
    search.setText('');
  }

  return (
    <Screen
      {...appBar}
      scroll={false}
      header={
        <>
          {header}
          <SearchField
            label={t(`catalogue.${kind}.search`)}
            value={search.text}
            onChangeText={search.setText}
          />
        </>
      }
      footer={
        <ActionBar
          needsConnection
          icon={secondary ? undefined : 'plus'}
          label={t(`catalogue.${kind}.add`)}
          secondary={secondary}
          onPress={() => setEditing({})}
        />
      }
    >
      <Entries key={kind} view={view} q={search.q} onEdit={(entry) => setEditing({ entry })} />
      {editing && (
        <LiveForm view={view} q={search.q} entry={editing.entry} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}

interface LiveFormProps<Kind extends EntryKind> extends EntryFormProps<Kind> {
  view: EntryView<Kind>;
  q: string | undefined;
}

/** The form gets the entry as the list has it now, or as it last did. */
function LiveForm<Kind extends EntryKind>({
  view,
  q,
  entry,
  onClose,
}: LiveFormProps<Kind>): ReactElement {
  const [latest, setLatest] = useState(entry);
  const listed = useEntries(view.kind, q).data?.find(({ id }) => id === entry?.id);
  if (listed && listed !== latest) setLatest(listed);
  return <view.Form entry={latest} onClose={onClose} />;
}

interface EntriesProps<Kind extends EntryKind> {
  view: EntryView<Kind>;
  q: string | undefined;
  onEdit: (entry: EntryOf<Kind>) => void;
}

function Entries<Kind extends EntryKind>({ view, q, onEdit }: EntriesProps<Kind>): ReactElement {
  const t = useT();
  const kind: EntryKind = view.kind;
  const empty = q ? (
    <EmptyState icon="magnify" title={t('common.noMatches')} />
  ) : (
    <EmptyState
      icon={view.icon}
      title={t(`catalogue.${kind}.empty`)}
      message={t(`catalogue.${kind}.purpose`)}
    />
  );
  return (
    <PagedList<EntryOf<Kind>>
      divided
      search={q}
      query={useEntries(view.kind, q)}
      renderItem={({ item }) => <view.Row entry={item} onPress={() => onEdit(item)} />}
      empty={empty}
    />
  );
}
