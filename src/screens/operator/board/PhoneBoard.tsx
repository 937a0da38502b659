import { useCallback, type ReactElement } from 'react';

import { useHasLargeText } from '../../../components/theme';
import { Screen, SearchField, Stack } from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { NotificationsButton } from '../../shared/NotificationsButton';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { NewOrderButton } from '../newOrder/NewOrderButton';
import { BookingAdmin } from './admin/BookingAdmin';
import { FilterRow, ViewSwitch } from './BoardFilters';
import { BoardList } from './BoardList';
import type { BoardLayoutProps } from './useBoard';

export function PhoneBoard({ board, onAction }: BoardLayoutProps): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const filter = board.filter === 'needsAction' || board.isSearching ? undefined : board.filter;
  const open = useCallback(
    (id: string) => navigation.navigate('Order', { id, filter }),
    [navigation, filter],
  );

  // A desk's link opened on a phone, or a tablet turned upright.
  if (board.selectedId) {
    return (
      <BookingAdmin
        key={board.selectedId}
        id={board.selectedId}
        filter={filter}
        onAction={onAction}
        onBack={() => board.replaceSelection(undefined)}
      />
    );
  }

  // Pinned in large text, they would leave the list room for one booking.
  const filters = board.isSearching ? undefined : (
    <Stack>
      {hasLargeText && <NewOrderButton />}
      <ViewSwitch board={board} />
      <FilterRow board={board} />
    </Stack>
  );
  return (
    <Screen
      title={t('navigation.Board')}
      scroll={false}
      actions={
        <>
          {!hasLargeText && <NewOrderButton />}
          <NotificationsButton />
        </>
      }
      header={
        <>
          <SearchField
            label={t('board.search')}
            value={board.searchText}
            onChangeText={board.setSearchText}
          />
          {!hasLargeText && filters}
        </>
      }
    >
      <BoardList board={board} header={hasLargeText ? filters : undefined} onOpen={open} />
    </Screen>
  );
}
