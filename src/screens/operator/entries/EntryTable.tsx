import { memo, useCallback, useState, type ReactElement } from 'react';

import type { SwitchableKind } from '#contract';

import { PagedList } from '../../../components/ui';
import type { EntryKind, EntryOf } from '../../../store/queries/catalogueAdmin';
import type { PagedQuery } from '../../../store/queries/useApi';
import { toggled } from '../../../utils/lists';
import type { EntryColumn, EntryView } from './EntryListScreen';
import { SelectionBar } from './SelectionBar';
import { TableHead, TableRow, TickedContext } from './TableRow';

interface Props<Kind extends EntryKind> {
  view: EntryView<Kind>;
  kind: SwitchableKind;
  columns: EntryColumn<Kind>[];
  q: string | undefined;
  query: PagedQuery<EntryOf<Kind>>;
  empty: ReactElement;
  onEdit: (entry: EntryOf<Kind>) => void;
}

/** A list at a desk: columns across the width, and rows that can be switched together. */
export function EntryTable<Kind extends EntryKind>(
  props: Omit<Props<Kind>, 'columns'>,
): ReactElement {
  'use no memo'; // React Compiler cannot follow a hook that comes as a prop.
  return <Table {...props} columns={props.view.useColumns?.() ?? []} />;
}

function Table<Kind extends EntryKind>(props: Props<Kind>): ReactElement {
  const { view, kind, columns, query } = props;
  const entries = query.data ?? [];
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());

  // A row that a search hides is never switched unseen.
  const selected = entries.filter(({ id }) => ticked.has(id));
  const select = (ids: string[]): void => setTicked(new Set(ids));
  const toggle = useCallback(
    (id: string) => setTicked((ids) => new Set(toggled([...ids], id))),
    [],
  );
  const hasSelection = selected.length > 0;
  const isAllSelected = selected.length === entries.length && !query.hasNextPage;

  return (
    <TickedContext value={ticked}>
      {entries.length > 0 && (
        <TableHead
          columns={columns}
          hasAction={view.Action !== undefined}
          isSelected={isAllSelected || (hasSelection && 'mixed')}
          onToggle={() => select(hasSelection ? [] : entries.map(({ id }) => id))}
        />
      )}
      <Rows {...props} onToggle={toggle} />
      {hasSelection && (
        <SelectionBar
          kind={kind}
          selected={selected.map((entry) => ({
            id: entry.id,
            active: entry.active,
            name: columns[0]?.text(entry) ?? '',
          }))}
          onSelect={select}
        />
      )}
    </TickedContext>
  );
}

function RowsView<Kind extends EntryKind>({
  view,
  columns,
  q,
  query,
  empty,
  onEdit,
  onToggle,
}: Props<Kind> & { onToggle: (id: string) => void }): ReactElement {
  return (
    <PagedList<EntryOf<Kind>>
      divided
      search={q}
      query={query}
      empty={empty}
      renderItem={({ item }) => (
        <TableRow
          entry={item}
          columns={columns}
          action={view.Action && <view.Action entry={item} />}
          onToggle={onToggle}
          onPress={onEdit}
        />
      )}
    />
  );
}

const Rows = memo(RowsView) as typeof RowsView;
