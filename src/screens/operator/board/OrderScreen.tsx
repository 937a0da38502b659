import { useEffect, type ReactElement } from 'react';

import { useIsWide } from '../../../components/theme';
import { useBookings } from '../../../store/queries/bookings';
import { useAppNavigation, type ScreenProps } from '../../shared/useAppNavigation';
import { BookingAdmin } from './admin/BookingAdmin';
import { nextInQueue } from './useBoard';

/** A booking on a screen of its own. At a desk it belongs beside the board, and goes there. */
export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement | null {
  const { id } = route.params;
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const next = nextInQueue(useBookings({ view: 'needsAction' }).data, id);

  useEffect(() => {
    if (isWide) navigation.popTo('Tabs', { screen: 'Board', params: { order: id } });
  }, [isWide, id, navigation]);

  if (isWide) return null;
  return (
    <BookingAdmin
      key={id}
      id={id}
      onBack={navigation.goBack}
      onNext={next && (() => navigation.setParams({ id: next.id }))}
    />
  );
}
