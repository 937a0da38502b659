import { useState } from 'react';

import type {
  BookingDetail,
  CalendarDate,
  CrewOption,
  CrewSuggestions,
  JobDetail,
} from '#contract';

import { useCrewOptions, useCrewSuggestions } from '../../../../store/queries/board';
import type { Query } from '../../../../store/queries/useApi';
import { crewOn, type Named } from '../jobs';

export interface CrewChoice {
  jobs: JobDetail[];
  /** The job whose workers are listed. Among several, none is until the operator opens it. */
  openJob: JobDetail | undefined;
  setOpenJob: (id: string | undefined) => void;
  options: Query<CrewOption[]>;
  suggestions: Query<CrewSuggestions>;
  crewOf: (job: JobDetail) => Named[];
  idsOf: (job: JobDetail) => string[];
  /** Someone chosen for the open job is off, or on another, on those days. */
  hasClash: boolean;
  isSuggested: boolean;
  toggle: (job: JobDetail, worker: Named) => void;
}

export function isFree(option: CrewOption): boolean {
  return option.busyWith.length === 0 && option.daysOff.length === 0;
}

/** Starts from these jobs' crews. With `suggest`, short ones are filled up with free workers. */
export function useCrewChoice(
  booking: BookingDetail,
  jobs: JobDetail[],
  { startDate, suggest = false }: { startDate?: CalendarDate; suggest?: boolean } = {},
): CrewChoice {
  const [openId, setOpenJob] = useState<string>();
  const openJob = jobs.find(({ id }) => id === openId || jobs.length === 1);
  const options = useCrewOptions(booking.id, openJob?.id, startDate);
  const suggestions = useCrewSuggestions(booking.id, suggest);
  const [chosen, setChosen] = useState<Record<string, Named[]>>({});
  const [suggested, setSuggested] = useState<CrewSuggestions>();

  // Taken once, so that a live update never swaps a name after the operator has read it.
  if (suggest && suggestions.data && !suggested) setSuggested(suggestions.data);

  /** A colleague's choice goes before it. */
  function suggestionFor({ id, assignedWorkerIds }: JobDetail): Named[] | undefined {
    const workers = suggested?.crews.find(({ jobId }) => jobId === id)?.workers ?? [];
    const kept = workers.filter((worker) => assignedWorkerIds.includes(worker.id));
    const addsToCrew = kept.length === assignedWorkerIds.length && workers.length > kept.length;
    return addsToCrew ? workers : undefined;
  }

  const crewOf = (job: JobDetail): Named[] =>
    chosen[job.id] ?? suggestionFor(job) ?? crewOn(booking, job);
  const idsOf = (job: JobDetail): string[] => crewOf(job).map(({ id }) => id);

  return {
    jobs,
    openJob,
    setOpenJob,
    options,
    suggestions,
    crewOf,
    idsOf,
    hasClash: (options.data ?? []).some(
      (option) => openJob && idsOf(openJob).includes(option.id) && !isFree(option),
    ),
    isSuggested: jobs.some((job) => !chosen[job.id] && suggestionFor(job)),
    toggle(job, worker) {
      const others = crewOf(job).filter(({ id }) => id !== worker.id);
      const crew = idsOf(job).includes(worker.id) ? others : [...others, worker];
      setChosen({ ...chosen, [job.id]: crew });
    },
  };
}
