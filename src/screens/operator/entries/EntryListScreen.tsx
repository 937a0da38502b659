import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { switchableKinds } from '#contract';

import { columnWidth, useIsWide } from '../../../components/theme';
import {
  ActionBar,
  EmptyState,
  PagedList,
  Row,
  Screen,
  SearchField,
  Stack,
  type ButtonProps,
  type IconName,
} from '../../../components/ui';
import { useEntries, type EntryKind, type EntryOf } from '../../../store/queries/catalogueAdmin';
import { useT } from '../../../utils/i18n';
import { useSearch } from '../../shared/useSearch';
import { EntryTable } from './EntryTable';
import { ToolButton, type Tool } from './ToolButton';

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
  /** Opened by a button beside the search field. */
  tool?: Tool;
  /** A button at the end of a table's row. */
  Action?: ComponentType<{ entry: EntryOf<Kind> }>;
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
  const isTable = useIsWide() && view.useColumns !== undefined;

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
      fullWidth={isTable}
      header={
        <>
          {header}
          <Row>
            <Stack grow>
              <SearchField
                label={t(`catalogue.${kind}.search`)}
                value={search.text}
                onChangeText={search.setText}
              />
            </Stack>
            {view.tool && <ToolButton key={kind} {...view.tool} />}
          </Row>
        </>
      }
      footer={
        <Stack style={styles.actions}>
          <ActionBar
            needsConnection
            icon={secondary ? undefined : 'plus'}
            label={t(`catalogue.${kind}.add`)}
            secondary={secondary}
            onPress={() => setEditing({})}
          />
        </Stack>
      }
    >
      <Entries
        key={kind}
        isTable={isTable}
        view={view}
        q={search.q}
        onEdit={(entry) => setEditing({ entry })}
      />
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
  isTable: boolean;
  onEdit: (entry: EntryOf<Kind>) => void;
}

function Entries<Kind extends EntryKind>({
  view,
  q,
  isTable,
  onEdit,
}: EntriesProps<Kind>): ReactElement {
  const query = useEntries(view.kind, q);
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
  const switchable = switchableKinds.find((each) => each === kind);
  if (isTable && switchable) {
    return <EntryTable {...{ view, q, query, empty, onEdit }} kind={switchable} />;
  }
  return (
    <PagedList<EntryOf<Kind>>
      divided
      search={q}
      query={query}
      renderItem={({ item }) => <view.Row entry={item} onPress={() => onEdit(item)} />}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', maxWidth: columnWidth, alignSelf: 'flex-end' },
});
