import { laborOf, limits, type PlannedJob } from '#contract';

import { newId } from '../../utils/device/ids';
import { blankEditedJob } from '../../utils/orderParts';
import type { Draft, DraftJob } from './draftFormat';
import { withoutPlan } from './draftPlan';

export function emptyJob(trade: DraftJob['trade'] = null): DraftJob {
  return { key: newId(), ...blankEditedJob, trade };
}

/** The jobs whose trade has been chosen, with their price. */
export function plannedJobsOf({ jobs }: Pick<Draft, 'jobs'>): PlannedJob[] {
  return jobs.flatMap(({ key: _key, trade, ...job }) =>
    trade ? { ...job, trade, tradeId: trade.id, laborIdr: laborOf({ ...job, trade }) } : [],
  );
}

/** As the catalogue's `suits` takes them. */
export function joinedTradeIdsOf({ jobs }: Draft): string {
  return [...new Set(jobs.flatMap(({ trade }) => trade?.id ?? []))].join();
}

export function hasEveryTrade({ jobs }: Draft): boolean {
  return jobs.every(({ trade }) => trade !== null);
}

export function canAddJob({ jobs }: Draft): boolean {
  return jobs.length < limits.jobs;
}

export function withJobAdded(draft: Draft, trade: DraftJob['trade']): Draft {
  return canAddJob(draft) ? { ...draft, jobs: [...draft.jobs, emptyJob(trade)] } : draft;
}

export function withJobChanged(draft: Draft, key: string, changes: Partial<DraftJob>): Draft {
  const jobs = draft.jobs.map((job) => (job.key === key ? { ...job, ...changes } : job));
  const isSameWork = jobs.every(({ trade }, index) => trade?.id === draft.jobs[index]?.trade?.id);
  return isSameWork ? { ...draft, jobs } : unplanned({ ...draft, jobs }, key);
}

/** The last job stays. A job that began with the removed one takes its place in the sequence. */
export function withoutJob(draft: Draft, key: string): Draft {
  const index = draft.jobs.findIndex((job) => job.key === key);
  const [removed, next] = [draft.jobs[index], draft.jobs[index + 1]];
  if (!removed || draft.jobs.length === 1) return draft;
  const { alongside, waitDays } = removed;
  const movesUp = index === 0 || next?.alongside;
  const jobs = draft.jobs
    .filter((job) => job !== removed)
    .map((job) => (job === next && movesUp ? { ...job, alongside, waitDays } : job));
  return unplanned({ ...draft, jobs }, key);
}

/** That job is no longer the plan's. Once nothing of the consultant's is left, nor is the order. */
function unplanned(draft: Draft, key: string): Draft {
  if (!draft.plan) return draft;
  const jobKeys = draft.plan.jobKeys.filter((other) => other !== key);
  const isLeft = jobKeys.length > 0 || draft.materials.some(({ isCustom }) => isCustom);
  return isLeft ? { ...draft, plan: { ...draft.plan, jobKeys } } : withoutPlan(draft);
}
