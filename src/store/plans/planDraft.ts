import { estimateJobs, type MaterialLine, type Plan, type Trade, type WorkNormId } from '#contract';

import { newId } from '../../utils/device/ids';

/** A job with its measurements as typed, so that a half-typed number survives a restart too. */
export interface TypedJob {
  key: string;
  normId: WorkNormId;
  bySides: boolean;
  amount: string;
  length: string;
  height: string;
  openings: string;
}

/** An unsent plan for one trade: its jobs, and whatever the consultant set over their estimate. */
export interface PlanDraft {
  key: string;
  /** The id to send it under. It changes with every edit, so only a true retry is a repeat. */
  planId: string;
  replacesId: string | null;
  tradeId: string | null;
  jobs: TypedJob[];
  workerCount: number;
  /** Null follows the estimate. */
  days: number | null;
  /** Lines set by hand. A quantity of zero takes an estimated material out. */
  materials: MaterialLine[];
  /** Null lists the jobs. */
  notes: string | null;
}

export function blankDraft(key = newId()): PlanDraft {
  return {
    key,
    planId: newId(),
    replacesId: null,
    tradeId: null,
    jobs: [],
    workerCount: 2,
    days: null,
    materials: [],
    notes: null,
  };
}

export function draftOfPlan({ tradeId, workerCount, days, materials, notes }: Plan): PlanDraft {
  return { ...blankDraft(), tradeId, workerCount, days, materials, notes };
}

export function edited(draft: PlanDraft, changes: Partial<PlanDraft>): PlanDraft {
  return { ...draft, ...changes, planId: newId() };
}

export function withMaterial({ materials }: PlanDraft, line: MaterialLine): MaterialLine[] {
  return materials.some(({ materialId }) => materialId === line.materialId)
    ? materials.map((one) => (one.materialId === line.materialId ? line : one))
    : [...materials, line];
}

/** A booking has one trade, so each job joins the draft for its trade, or starts one. */
export function withJobs(
  drafts: readonly PlanDraft[],
  normIds: readonly WorkNormId[],
  trades: readonly Trade[],
): PlanDraft[] {
  const next = [...drafts];
  const unmeasured = normIds.map((normId) => ({ normId, amount: 0 }));
  for (const { trade, labour } of estimateJobs(unmeasured, { trades, materials: [] })) {
    const tradeId = trade?.id ?? null;
    const home =
      next.find((draft) => tradeId !== null && draft.tradeId === tradeId) ??
      next.find((draft) => draft.tradeId === null && draft.jobs.length === 0);
    const draft = home ?? blankDraft();
    const jobs = [...draft.jobs, ...labour.map(({ normId }) => blankJob(normId))];
    next[home ? next.indexOf(home) : next.length] = edited(draft, { tradeId, jobs });
  }
  return next;
}

function blankJob(normId: WorkNormId): TypedJob {
  return { key: newId(), normId, bySides: false, amount: '', length: '', height: '', openings: '' };
}
