import {
  amountOf,
  daysForCrew,
  estimateWork,
  excessesOf,
  parseMeasurement,
  laborOf,
  priceOrder,
  workNorms,
  type EstimatorCatalogue,
  type Excess,
  type Issue,
  type MaterialLine,
  type Price,
  type Trade,
  type WorkEstimate,
} from '#contract';

import type { PlanDraft, TypedWorkItem } from './planDraft';

export type MeasureField = 'amount' | 'length' | 'height' | 'openings';

interface WorkItemReading {
  /** Null until every measurement can be used. */
  amount: number | null;
  issues: Partial<Record<MeasureField, Issue>>;
}

/** A field that is still empty leaves the work item unmeasured, but is no mistake. */
export function readWorkItem(item: TypedWorkItem): WorkItemReading {
  const issues: WorkItemReading['issues'] = {};
  function read(field: MeasureField, whenEmpty = NaN): number {
    if (item[field].trim() === '') return whenEmpty;
    const parsed = parseMeasurement(item[field]);
    if (!parsed.ok) issues[field] = parsed;
    else if (parsed.value === 0 && whenEmpty !== 0) issues[field] = { issue: 'NOT_POSITIVE' };
    else return parsed.value;
    return NaN;
  }

  const measure = item.bySides
    ? { length: read('length'), height: read('height'), openings: read('openings', 0) }
    : { amount: read('amount') };
  if (Object.values(measure).some(Number.isNaN)) return { amount: null, issues };

  const amount = amountOf(measure, workNorms[item.normId].unit);
  if (amount.ok) return { amount: amount.value, issues };
  return { amount: null, issues: { [item.bySides ? 'openings' : 'amount']: amount } };
}

export interface PlanLine extends MaterialLine {
  /** What the norms give, if they need this material. */
  estimated: number | undefined;
}

export interface PlanFigures {
  trade: Trade | undefined;
  estimate: WorkEstimate;
  hasUnmeasuredItem: boolean;
  estimatedDays: number | undefined;
  days: number;
  /** Every row of the editor, those set to zero included. */
  lines: PlanLine[];
  /** What the plan is sent with. */
  materials: MaterialLine[];
  excesses: Excess[];
  price: Price;
}

/** The estimate for a draft's work items, with the consultant's own figures laid over it. */
export function figuresOf(draft: PlanDraft, catalogue: EstimatorCatalogue): PlanFigures {
  const { workerCount } = draft;
  const trade = catalogue.trades.find(({ id }) => id === draft.tradeId);
  const measured = draft.workItems.flatMap((item) => {
    const { amount } = readWorkItem(item);
    return amount === null ? [] : [{ normId: item.normId, amount }];
  });
  const estimate = estimateWork(measured, catalogue.materials);
  const estimatedDays = daysForCrew(estimate.personDays, workerCount) || undefined;
  const days = draft.days ?? estimatedDays ?? 1;
  const lines = linesOf(draft.materials, estimate);
  const materials = lines.filter(({ quantity }) => quantity > 0);

  return {
    trade,
    estimate,
    hasUnmeasuredItem: measured.length < draft.workItems.length,
    estimatedDays,
    days,
    lines,
    materials,
    excesses: excessesOf({
      personDays: draft.days === null ? estimate.personDays : draft.days * workerCount,
      workerCount,
      materials: materials.map(({ materialId: id, quantity }) => ({ material: { id }, quantity })),
    }),
    price: priceOrder({
      jobs: trade ? [{ laborIdr: laborOf({ trade, workerCount, days }) }] : [],
      materials,
    }),
  };
}

function linesOf(byHand: readonly MaterialLine[], estimate: WorkEstimate): PlanLine[] {
  const estimated = estimate.materials.map(({ material, quantity }) => ({
    materialId: material.id,
    name: material.name,
    nameEn: material.nameEn,
    unit: material.unit,
    unitPriceIdr: material.priceIdr,
    quantity: byHand.find(({ materialId }) => materialId === material.id)?.quantity ?? quantity,
    estimated: quantity,
  }));
  const added = byHand.filter(
    ({ materialId, quantity }) =>
      quantity > 0 && !estimated.some((line) => line.materialId === materialId),
  );
  return [...estimated, ...added.map((line) => ({ ...line, estimated: undefined }))];
}
