import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { makeStyles } from '../../../components/theme';
import {
  Divider,
  EmptyState,
  Row,
  Screen,
  SearchField,
  SplitView,
  Stack,
} from '../../../components/ui';
import { useT } from '../../../utils/i18n';
import { NotificationsButton } from '../../shared/NotificationsButton';
import { NewOrderButton } from '../newOrder/NewOrderButton';
import { BookingAdmin } from './admin/BookingAdmin';
import { FilterRow, ViewSwitch } from './BoardFilters';
import { BoardList } from './BoardList';
import type { BoardLayoutProps } from './useBoard';

/** From this width, "New order" fits in the bar beside the switch and the search. */
const roomyFrom = 1080;

// The outer screen has already cleared the edges of a tablet.
const noInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** The queue beside its booking. Finishing one booking's task opens the next. */
export function DeskBoard({ board, onAction }: BoardLayoutProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const hasRoomInBar = useWindowDimensions().width >= roomyFrom;
  const { selectedId, select, replaceSelection, bookings } = board;

  const isFocused = useIsFocused();
  const toOpen = isFocused && !selectedId && board.isSettled ? bookings.data?.[0]?.id : undefined;
  useEffect(() => {
    if (toOpen) replaceSelection(toOpen);
  }, [toOpen, replaceSelection]);

  const detail = selectedId ? (
    <SafeAreaInsetsContext value={noInsets}>
      <BookingAdmin
        key={selectedId}
        id={selectedId}
        filter={board.filter}
        autoFocus={board.isChosen}
        onAction={onAction}
        onNext={board.skip}
      />
    </SafeAreaInsetsContext>
  ) : (
    <Stack grow justify="center">
      {bookings.data && !board.isSearching && (
        <EmptyState icon="clipboard-text-outline" tone="neutral" title={t('board.noSelection')} />
      )}
    </Stack>
  );

  return (
    <Screen
      title={t('navigation.Board')}
      scroll={false}
      fullWidth
      actions={
        <Row gap="md">
          <View style={styles.tool}>
            <ViewSwitch board={board} />
          </View>
          <View style={styles.tool}>
            <SearchField
              label={t('board.search')}
              value={board.searchText}
              onChangeText={board.setSearchText}
            />
          </View>
          {hasRoomInBar && <NewOrderButton />}
          <NotificationsButton />
        </Row>
      }
      header={
        <Row align="flex-start">
          <Stack grow>
            <FilterRow board={board} />
          </Stack>
          {!hasRoomInBar && <NewOrderButton />}
        </Row>
      }
    >
      <Divider />
      <SplitView primary={<BoardList board={board} onOpen={select} />} detail={detail} />
    </Screen>
  );
}

const useStyles = makeStyles(() => ({ tool: { width: 300 } }));
