import { useState } from 'react';

import type { BookingDetail, CalendarDate, CrewOption } from '#contract';

import { useCrewOptions } from '../../../../store/queries/board';
import type { Query } from '../../../../store/queries/useApi';

export interface CrewChoice {
  options: Query<CrewOption[]>;
  workerIds: string[];
  /** Someone chosen is on another job on those days. */
  hasClash: boolean;
  isSuggested: boolean;
  toggle: (workerId: string) => void;
}

export function isFree(option: CrewOption): boolean {
  return option.busyWith.length === 0;
}

/** Starts from the booking's crew. With `suggest`, an empty one is filled with free local workers. */
export function useCrewChoice(
  booking: BookingDetail,
  { startDate = booking.startDate, suggest }: { startDate?: CalendarDate; suggest?: boolean } = {},
): CrewChoice {
  const options = useCrewOptions(booking.id, startDate);
  const [chosen, setChosen] = useState<string[] | null>(null);
  const [suggested, setSuggested] = useState<string[] | null>(null);

  // Made once, so that a live update never swaps a name after the operator has read it.
  if (suggest && options.data && suggested === null) {
    const local = options.data.filter((option) => isFree(option) && !option.isFromAnotherCity);
    setSuggested(local.slice(0, booking.workerCount).map(({ id }) => id));
  }

  const assigned = booking.assignedWorkerIds;
  const workerIds = chosen ?? (assigned.length > 0 ? assigned : (suggested ?? []));
  return {
    options,
    workerIds,
    hasClash: (options.data ?? []).some(
      (option) => workerIds.includes(option.id) && !isFree(option),
    ),
    isSuggested: workerIds === suggested && workerIds.length > 0,
    toggle: (id) =>
      setChosen(
        workerIds.includes(id) ? workerIds.filter((other) => other !== id) : [...workerIds, id],
      ),
  };
}
