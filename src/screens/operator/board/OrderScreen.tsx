import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useIsWide } from '../../../components/theme';
import { useBookings } from '../../../store/queries/bookings';
import { useAppNavigation, type ScreenProps } from '../../shared/useAppNavigation';
import type { OpenAction } from './actions/actionContext';
import { BookingDialogs } from './actions/BookingDialogs';
import { BookingAdmin } from './admin/BookingAdmin';
import { readFilter } from './filters';
import { nextInQueue } from './useBoard';

/** She works down these, so Back must lead to them again. */
const worklists = ['Deliveries', 'DaysWorked', 'Worker'];

/** A booking on a screen of its own. At a desk it goes beside the board, unless a worklist opened it. */
export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement | null {
  const { id, filter } = route.params;
  const navigation = useAppNavigation();
  const [opened, setOpened] = useState<OpenAction | null>(null);
  const isOverWorklist = useNavigationState(({ routes }) =>
    routes.some(({ name }) => worklists.includes(name)),
  );
  // A window that grows waits for the open dialog, which would not survive the move.
  const movesToDesk = useIsWide() && !opened && !isOverWorklist;
  const [passedIds, setPassedIds] = useState<string[]>([]);
  const queue = useBookings(readFilter(filter).query).data?.filter(
    (booking) => !passedIds.includes(booking.id),
  );
  const next = nextInQueue(queue, id);

  function goTo(nextId: string): void {
    setPassedIds([...passedIds, id]);
    navigation.setParams({ id: nextId });
  }

  useEffect(() => {
    if (movesToDesk) navigation.popTo('Tabs', { screen: 'Board', params: { order: id, filter } });
  }, [movesToDesk, id, filter, navigation]);

  if (movesToDesk) return null;
  return (
    <>
      <BookingAdmin
        key={id}
        id={id}
        filter={filter}
        onBack={navigation.goBack}
        onAction={setOpened}
        onNext={next && !isOverWorklist ? () => goTo(next.id) : undefined}
      />
      {opened && <BookingDialogs opened={opened} onChange={setOpened} />}
    </>
  );
}
