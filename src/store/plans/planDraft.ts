import * as z from 'zod';

import {
  estimateByTrade,
  materialLine,
  workNormIds,
  type MaterialLine,
  type Plan,
  type Trade,
  type WorkNormId,
} from '#contract';

import { newId } from '../../utils/device/ids';

const typedWorkItem = z.object({
  key: z.string(),
  normId: z.enum(workNormIds),
  bySides: z.boolean(),
  amount: z.string(),
  length: z.string(),
  height: z.string(),
  openings: z.string(),
});

/** A work item with its measurements as typed, so that a half-typed number survives a restart. */
export type TypedWorkItem = z.infer<typeof typedWorkItem>;

export const planDraft = z.object({
  key: z.string(),
  /** The id to send it under. It stays through edits, until a plan is known to have it. */
  planId: z.string(),
  replacesId: z.string().nullable(),
  tradeId: z.string().nullable(),
  workItems: z.array(typedWorkItem),
  workerCount: z.number(),
  /** Null follows the estimate. */
  days: z.number().nullable(),
  /** Lines set by hand. A quantity of zero takes an estimated material out. */
  materials: z.array(materialLine),
  /** Null lists the work items. */
  notes: z.string().nullable(),
});

/** An unsent plan for one trade: its work items, and what the consultant set over their estimate. */
export type PlanDraft = z.infer<typeof planDraft>;

export function blankDraft(key = newId()): PlanDraft {
  return {
    key,
    planId: newId(),
    replacesId: null,
    tradeId: null,
    workItems: [],
    workerCount: 2,
    days: null,
    materials: [],
    notes: null,
  };
}

export function draftOfPlan({ tradeId, workerCount, days, materials, notes }: Plan): PlanDraft {
  return { ...blankDraft(), tradeId, workerCount, days, materials, notes };
}

/** What turns a draft into the revision of a plan. */
export function revisionOf(replacesId: string): Pick<PlanDraft, 'planId' | 'replacesId'> {
  return { planId: newId(), replacesId };
}

export function withMaterial({ materials }: PlanDraft, line: MaterialLine): MaterialLine[] {
  return materials.some(({ materialId }) => materialId === line.materialId)
    ? materials.map((one) => (one.materialId === line.materialId ? line : one))
    : [...materials, line];
}

/** A booking has one trade, so each work item joins the draft for its trade, or starts one. */
export function withWorkItems(
  drafts: readonly PlanDraft[],
  normIds: readonly WorkNormId[],
  trades: readonly Trade[],
): PlanDraft[] {
  const next = [...drafts];
  const unmeasured = normIds.map((normId) => ({ normId, amount: 0 }));
  for (const { trade, labour } of estimateByTrade(unmeasured, { trades, materials: [] })) {
    const tradeId = trade?.id ?? null;
    const home =
      next.find((draft) => tradeId !== null && draft.tradeId === tradeId) ??
      next.find((draft) => draft.tradeId === null && draft.workItems.length === 0);
    const draft = home ?? blankDraft();
    const workItems = [...draft.workItems, ...labour.map(({ normId }) => blankWorkItem(normId))];
    next[home ? next.indexOf(home) : next.length] = { ...draft, tradeId, workItems };
  }
  return next;
}

function blankWorkItem(normId: WorkNormId): TypedWorkItem {
  return { key: newId(), normId, bySides: false, amount: '', length: '', height: '', openings: '' };
}
