import * as z from 'zod';

import {
  blankRoom,
  materialLine,
  ownWorkIds,
  typedRoom,
  workNormIds,
  type MaterialLine,
} from '#contract';

import { newId } from '../../utils/device/ids';

/** Sizes are kept as typed, so that a half-typed number survives a restart. */
const typedWork = z.object({
  key: z.string(),
  amount: z.string(),
  /** The room sized it, and goes on doing so until a size is typed. */
  followsRoom: z.boolean(),
});

const typedWorkItem = typedWork.extend({
  normId: z.enum(workNormIds),
  bySides: z.boolean(),
  length: z.string(),
  height: z.string(),
  openings: z.string(),
});
export type TypedWorkItem = z.infer<typeof typedWorkItem>;

const typedOwnFigure = typedWork.extend({ ownWorkId: z.enum(ownWorkIds), personDays: z.string() });
export type TypedOwnFigure = z.infer<typeof typedOwnFigure>;

const draftJob = z.object({
  key: z.string(),
  tradeId: z.string().nullable(),
  /** Its place among the jobs of the room's template, if that is where it came from. */
  roomJob: z.number().nullable(),
  workItems: z.array(typedWorkItem),
  ownFigures: z.array(typedOwnFigure),
  /** What the job took in a plan that was sent without measurements. New work adds to it. */
  earlierPersonDays: z.number(),
  /** Null follows the estimate, here and in `days`. */
  workerCount: z.number().nullable(),
  days: z.number().nullable(),
  alongside: z.boolean(),
  waitDays: z.number(),
});
export type DraftJob = z.infer<typeof draftJob>;

export const planDraft = z.object({
  key: z.string(),
  /** The id to send it under. It stays through edits, until a plan is known to have it. */
  planId: z.string(),
  replacesId: z.string().nullable(),
  /** Null is the name of the room. */
  title: z.string().nullable(),
  room: typedRoom,
  jobs: z.array(draftJob),
  /** Lines set by hand. A quantity of zero takes an estimated material out. */
  materials: z.array(materialLine),
  /** The materials of a plan that was sent without measurements. New work adds to them. */
  earlierMaterials: z.array(materialLine),
  /** Null names what the catalogue cannot supply. */
  notes: z.string().nullable(),
});

/** An unsent plan: what was measured, and what the consultant set over its estimate. */
export type PlanDraft = z.infer<typeof planDraft>;

/** Writes a number as the user would type it. */
export type Typed = (value: number) => string;

export function blankJob(): DraftJob {
  return {
    key: newId(),
    tradeId: null,
    roomJob: null,
    workItems: [],
    ownFigures: [],
    earlierPersonDays: 0,
    workerCount: null,
    days: null,
    alongside: false,
    waitDays: 0,
  };
}

export function blankDraft(): PlanDraft {
  return {
    key: newId(),
    planId: newId(),
    replacesId: null,
    title: null,
    room: blankRoom,
    jobs: [blankJob()],
    materials: [],
    earlierMaterials: [],
    notes: null,
  };
}

export function blankWorkItem(normId: TypedWorkItem['normId']): TypedWorkItem {
  const sides = { bySides: false, length: '', height: '', openings: '' };
  return { key: newId(), normId, amount: '', followsRoom: false, ...sides };
}

export function blankOwnFigure(ownWorkId: TypedOwnFigure['ownWorkId']): TypedOwnFigure {
  return { key: newId(), ownWorkId, amount: '', followsRoom: false, personDays: '' };
}

/** What turns a draft into the revision of a plan. */
export function revisionOf(replacesId: string): Pick<PlanDraft, 'planId' | 'replacesId'> {
  return { planId: newId(), replacesId };
}

export function withMaterial(
  { materials }: Pick<PlanDraft, 'materials'>,
  line: MaterialLine,
): MaterialLine[] {
  return materials.some(({ materialId }) => materialId === line.materialId)
    ? materials.map((one) => (one.materialId === line.materialId ? line : one))
    : [...materials, line];
}

export function withChanged<Item extends { key: string }>(
  items: readonly Item[],
  key: string,
  change: (item: Item) => Partial<Item>,
): Item[] {
  return items.map((item) => (item.key === key ? { ...item, ...change(item) } : item));
}

export function without<Item extends { key: string }>(items: readonly Item[], key: string): Item[] {
  return items.filter((item) => item.key !== key);
}
