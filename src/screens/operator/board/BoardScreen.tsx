import { useCallback, type ReactElement } from 'react';

import { useIsWide } from '../../../components/theme';
import { Screen, SearchField } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { NotificationsButton } from '../../shared/NotificationsButton';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { BookingAdmin } from './admin/BookingAdmin';
import { FilterRow, ViewSwitch } from './BoardFilters';
import { BoardList } from './BoardList';
import { DeskBoard } from './DeskBoard';
import { useBoard } from './useBoard';

export function BoardScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const board = useBoard();
  const open = useCallback((id: string) => navigation.navigate('Order', { id }), [navigation]);

  if (useIsWide()) return <DeskBoard board={board} />;

  // A desk's link opened on a phone, or a tablet turned upright.
  if (board.selectedId) {
    return (
      <BookingAdmin
        key={board.selectedId}
        id={board.selectedId}
        onBack={() => board.replaceSelection(undefined)}
      />
    );
  }

  return (
    <Screen
      title={t('navigation.Board')}
      scroll={false}
      actions={<NotificationsButton />}
      header={
        <>
          <SearchField
            label={t('board.search')}
            value={board.searchText}
            onChangeText={board.setSearchText}
          />
          {!board.isSearching && <ViewSwitch board={board} />}
          {!board.isSearching && <FilterRow board={board} />}
        </>
      }
    >
      <BoardList board={board} onOpen={open} />
    </Screen>
  );
}
