import type { ReactElement } from 'react';

import { listedStatuses, operatorTasks } from '#contract';

import { FilterChips, SegmentedControl, type Option } from '../../../components/ui';
import { useBookingCounts } from '../../../store/queries/board';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { cappedCount, type BoardFilter } from './filters';
import type { Board } from './useBoard';

export function ViewSwitch({ board }: { board: Board }): ReactElement {
  const t = useT();
  return (
    <SegmentedControl<BoardFilter>
      label={t('board.viewLabel')}
      options={[
        { value: 'needsAction', label: t('board.view.needsAction') },
        { value: 'all', label: t('board.view.all') },
      ]}
      value={board.isSearching ? 'all' : board.view}
      onChange={board.setFilter}
    />
  );
}

/** The tasks of "Needs action", or the statuses of "All bookings". */
export function FilterRow({ board }: { board: Board }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const { data: counts } = useBookingCounts();

  function option(value: BoardFilter, label: string, count?: number): Option<BoardFilter> {
    return { value, label, count: count === undefined ? count : cappedCount(count, format) };
  }

  const options =
    board.view === 'all' || board.isSearching
      ? [
          option('all', t('board.any')),
          ...(board.filter === 'awaitingAccount' || counts?.awaitingAccount
            ? [option('awaitingAccount', t('board.awaitingAccount'), counts?.awaitingAccount)]
            : []),
          ...listedStatuses.map((status) =>
            option(status, t(`booking.status.${status}`), counts?.statuses[status]),
          ),
        ]
      : [
          option('needsAction', t('board.any'), counts?.needsAction),
          ...operatorTasks
            .filter((task) => task === board.filter || counts?.tasks[task])
            .map((task) => option(task, t(`board.task.${task}`), counts?.tasks[task])),
        ];

  if (counts && options.length === 1) return null;
  return (
    <FilterChips
      label={t('board.filterLabel')}
      options={options}
      value={board.isSearching ? 'all' : board.filter}
      onChange={board.setFilter}
    />
  );
}
