import { useEffect } from 'react';

import {
  bookableDates,
  closureOn,
  dateIn,
  defaultTimeZone,
  findCity,
  startDateRefusal,
  type Address,
  type Place,
  type CalendarDate,
  type City,
  type DateRange,
} from '#contract';

import { useDraft, useDraftStore, useOrderKind } from '../../../store/draft/useDraft';
import { useAddresses } from '../../../store/queries/addresses';
import { useBookings } from '../../../store/queries/bookings';
import { useServedCities } from '../../../store/queries/catalogue';
import type { Query } from '../../../store/queries/useApi';
import { useCalendar } from './useCalendar';

export interface JobSite {
  address: Place | undefined;
  /** None is chosen, or the chosen one has been removed. False while the list is still loading. */
  needsAddress: boolean;
  isUnserved: boolean;
  /** The days on which the job may start, by the clock of its city. */
  dates: DateRange;
  dateProblem: ReturnType<typeof startDateRefusal> | 'START_DATE_CLOSED';
}

/** Where the draft's job is, and what follows from that. */
export function useJobSite(): JobSite {
  const addressId = useDraft((draft) => draft.addressId);
  const startDate = useDraft((draft) => draft.startDate);
  const typed = useDraft((draft) => draft.phoneIn?.address);
  const addresses = useOwnAddresses().data;
  const cities = useServedCities().data;
  const address = typed ?? addresses?.find(({ id }) => id === addressId);
  const city = address && cities && findCity(cities, address.city);
  const dates = datesBookableNow(city);
  const calendar = useCalendar();
  const problemOf = (day: CalendarDate): JobSite['dateProblem'] =>
    startDateRefusal(day, dates) ?? (closureOn(day, calendar) ? 'START_DATE_CLOSED' : null);
  return {
    address,
    needsAddress: !address && (addressId === null || addresses !== undefined),
    isUnserved: address !== undefined && cities !== undefined && !city,
    dates,
    dateProblem: startDate === null ? null : problemOf(startDate),
  };
}

/** An operator has none, and types the caller's. */
function useOwnAddresses(): Query<Address[]> {
  return useAddresses({ enabled: useOrderKind() === 'own' });
}

function datesBookableNow(city: City | undefined): DateRange {
  return bookableDates(dateIn(city?.timeZone ?? defaultTimeZone, Date.now()));
}

/** Gives a draft with no address that of the latest order, or else the latest one saved. */
export function useUsualAddress(): { isOnItsWay: boolean } {
  const draft = useDraftStore();
  const hasAddress = useDraft(({ addressId }) => addressId !== null);
  const { data: addresses, isLoading } = useOwnAddresses();
  const orders = useBookings();
  const usual =
    addresses?.find(({ id }) => id === orders.data?.[0]?.addressId) ??
    addresses?.[addresses.length - 1];
  const usualId = orders.isLoading ? undefined : usual?.id;
  useEffect(() => {
    if (usualId && draft.state.getState().addressId === null) draft.update({ addressId: usualId });
  }, [draft, usualId]);
  const isUndecided = isLoading || (usual !== undefined && orders.isLoading);
  return { isOnItsWay: !hasAddress && isUndecided };
}
