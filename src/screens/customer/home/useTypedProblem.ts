import { useState } from 'react';

import { useBookings } from '../../../store/queries/bookings';

/** Her search outlasts a look at one of its results, and ends once she has ordered. */
export function useTypedProblem(): [string, (typed: string) => void] {
  const [typed, setTyped] = useState('');
  const { data: orders } = useBookings();
  const latestId = orders && (orders[0]?.id ?? null);
  const [seenId, setSeenId] = useState(latestId);
  if (latestId !== seenId) {
    setSeenId(latestId);
    if (seenId !== undefined) setTyped('');
  }
  return [typed, setTyped];
}
