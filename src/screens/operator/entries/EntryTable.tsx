import { useState, type ReactElement } from 'react';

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

function Table<Kind extends EntryKind>({
  view,
  kind,
  columns,
  q,
  query,
  empty,
  onEdit,
}: Props<Kind>): ReactElement {
  const entries = query.data ?? [];
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());

  // A row that a search hides is never switched unseen.
  const selected = entries.filter(({ id }) => ticked.has(id));
  const select = (ids: string[]): void => setTicked(new Set(ids));
  const toggle = (id: string): void => setTicked((ids) => new Set(toggled([...ids], id)));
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
            onToggle={toggle}
            onPress={onEdit}
          />
        )}
      />
      {hasSelection && (
        <SelectionBar
          kind={kind}
          selected={selected.map((entry) => ({
            id: entry.id,
            name: columns[0]?.text(entry) ?? '',
          }))}
          onSelect={select}
        />
      )}
    </TickedContext>
  );
}
