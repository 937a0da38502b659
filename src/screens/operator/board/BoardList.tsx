import type { ReactElement } from 'react';

import { EmptyState, PagedList } from '../../../components/ui';
import { useMissingSetup } from '../../../store/queries/board';
import { useT } from '../../../utils/i18n';
import { BoardRow } from './BoardRow';
import { SetupChecklist } from './SetupChecklist';
import type { Board } from './useBoard';

const emptyIcons = {
  search: 'magnify',
  needsAction: 'check-all',
  all: 'clipboard-list-outline',
} as const;

interface Props {
  board: Board;
  /** Scrolls away with the list. */
  header?: ReactElement;
  onOpen: (id: string) => void;
}

export function BoardList({ board, header, onOpen }: Props): ReactElement {
  const t = useT();
  const missing = useMissingSetup();
  const showsChecklist = missing.length > 0 && !board.isSearching;
  const reason = board.isSearching ? 'search' : board.view;

  return (
    <PagedList
      divided
      query={board.bookings}
      search={`${board.filter} ${board.searchText}`}
      extraData={board.selectedId}
      header={
        showsChecklist ? (
          <>
            {header}
            <SetupChecklist missing={missing} />
          </>
        ) : (
          header
        )
      }
      renderItem={({ item }) => (
        <BoardRow booking={item} selected={item.id === board.selectedId} onOpen={onOpen} />
      )}
      empty={
        showsChecklist ? (
          <></>
        ) : (
          <EmptyState
            icon={emptyIcons[reason]}
            tone={reason === 'needsAction' ? 'trust' : undefined}
            title={t(`board.empty.${reason}.title`)}
            message={t(`board.empty.${reason}.message`)}
          />
        )
      }
    />
  );
}
