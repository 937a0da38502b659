import { useCallback, useState } from 'react';

import type { Booking } from '#contract';

import { useBookings } from '../../../store/queries/bookings';
import { useOrdersKeptReady } from '../../../store/queries/orders';
import type { PagedQuery } from '../../../store/queries/useApi';
import { useTab } from '../../shared/useTab';
import { useSearch } from '../../shared/useSearch';
import type { OpenAction } from './actions/actionContext';
import { readFilter, type BoardFilter, type BoardView } from './filters';

export interface Board {
  filter: BoardFilter;
  view: BoardView;
  setFilter: (filter: BoardFilter) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  isSearching: boolean;
  bookings: PagedQuery<Booking>;
  /** The rows answer the filter and search that are on screen, and not the ones before. */
  isSettled: boolean;
  selectedId: string | undefined;
  /** Leaves a step in the browser's history, so that Back returns to the booking before. */
  select: (id: string) => void;
  /** The operator went to the open booking, as against the board opening its first. */
  isChosen: boolean;
  replaceSelection: (id: string | undefined) => void;
  /** Opens the next in the queue. One that she came for, such as a caller's new order, stays open. */
  moveOn: (doneId: string) => void;
  /** Passes over the open booking. Left out where the queue has no other. */
  skip?: () => void;
}

export interface BoardLayoutProps {
  board: Board;
  onAction: (opened: OpenAction) => void;
}

/** The filter and the selection live in the URL. A search can name a person, so it stays out. */
export function useBoard(): Board {
  const { params, setParams, pushParams } = useTab<{ filter?: string; order?: string }>();
  const { filter, view, query } = readFilter(params.filter);
  const search = useSearch();
  // Whoever is on the phone wants their order found, whatever the board was showing.
  const bookings = useBookings(search.q ? { q: search.q } : query);
  useOrdersKeptReady(bookings);
  const isSearching = search.text.trim() !== '';

  const [fromQueue, setFromQueue] = useState<{ id?: string; isChosen: boolean }>();
  const select = useCallback(
    (order: string) => {
      setFromQueue({ id: order, isChosen: true });
      pushParams({ filter: params.filter, order });
    },
    [pushParams, params.filter],
  );

  function nextAfter(id: string | undefined): Booking | undefined {
    return id && view === 'needsAction' && !isSearching
      ? nextInQueue(bookings.data, id)
      : undefined;
  }
  const following = nextAfter(params.order);

  return {
    filter,
    view,
    setFilter(next) {
      search.setText('');
      pushParams({ filter: next === 'needsAction' ? undefined : next });
    },
    searchText: search.text,
    setSearchText(text) {
      search.setText(text);
      if (params.order) setParams({ order: undefined });
    },
    isSearching,
    bookings,
    isSettled: !search.isTyping && !bookings.isPlaceholderData && !bookings.isFetching,
    selectedId: params.order,
    select,
    isChosen: fromQueue?.isChosen === true && fromQueue.id === params.order,
    replaceSelection: useCallback(
      (order) => {
        setFromQueue({ id: order, isChosen: false });
        setParams({ order });
      },
      [setParams],
    ),
    moveOn(doneId) {
      const next = fromQueue?.id === doneId && nextAfter(doneId);
      if (next) select(next.id);
    },
    skip: following && (() => select(following.id)),
  };
}

/** The next booking down the list that needs action, starting again from the top at its end. */
export function nextInQueue(bookings: Booking[] = [], currentId: string): Booking | undefined {
  const after = bookings.findIndex(({ id }) => id === currentId) + 1;
  return [...bookings.slice(after), ...bookings.slice(0, after)].find(
    ({ id, tasks }) => id !== currentId && tasks.length > 0,
  );
}
