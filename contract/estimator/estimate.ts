import type { Material, Trade } from '../schemas/catalogue';
import { normMaterialIds, type NormMaterialId, type NormTrade } from './normLinks';
import { exact, exactSum, roundUp, sellingStep } from './rounding';
import { labourLines, workNorms, type WorkNormId } from './workNorms';

export interface MeasuredWorkItem {
  normId: WorkNormId;
  /** In the norm's unit: see `amountOf`. */
  amount: number;
}

/** One line of the working: `amount` × `perUnit` = `total`. */
export interface WorkingLine extends MeasuredWorkItem {
  perUnit: number;
  total: number;
}

export interface MaterialNeed {
  normMaterial: NormMaterialId;
  working: WorkingLine[];
  /** The sum of the working, in the norm material's unit. */
  needed: number;
}

export interface MaterialEstimate extends MaterialNeed {
  material: Material;
  unitHolds: number;
  /** `needed` ÷ `unitHolds`, rounded up to how the material is sold. */
  quantity: number;
}

export interface WorkEstimate {
  /** The working of `personDays`, a line for each work item. */
  labour: WorkingLine[];
  personDays: number;
  materials: MaterialEstimate[];
  /** Needed by the norms, but linked to nothing in the catalogue. */
  unmatched: MaterialNeed[];
}

export interface TradeEstimate extends WorkEstimate {
  /** Null when no catalogue trade is linked to the norms' trade. */
  trade: Trade | null;
  normTrades: NormTrade[];
}

export interface EstimatorCatalogue {
  trades: readonly Trade[];
  materials: readonly Material[];
}

/** A booking has one trade, so the work items give one estimate for each, in order of first mention. */
export function estimateByTrade(
  workItems: readonly MeasuredWorkItem[],
  catalogue: EstimatorCatalogue,
): TradeEstimate[] {
  const itemsByTrade = new Map<Trade | NormTrade, MeasuredWorkItem[]>();
  for (const item of workItems) {
    const normTrade = workNorms[item.normId].trade;
    const trade = catalogue.trades.find((t) => t.active && t.normTrades.includes(normTrade));
    const key = trade ?? normTrade;
    itemsByTrade.set(key, [...(itemsByTrade.get(key) ?? []), item]);
  }
  return Array.from(itemsByTrade, ([trade, tradeItems]) => ({
    trade: typeof trade === 'string' ? null : trade,
    normTrades: [...new Set(tradeItems.map((item) => workNorms[item.normId].trade))],
    ...estimateWork(tradeItems, catalogue.materials),
  }));
}

/** What the work items take when one crew does them all. */
export function estimateWork(
  workItems: MeasuredWorkItem[],
  catalogue: readonly Material[],
): WorkEstimate {
  return { ...estimateLabour(workItems), ...estimateMaterials(workItems, catalogue) };
}

function estimateLabour(
  workItems: MeasuredWorkItem[],
): Pick<WorkEstimate, 'labour' | 'personDays'> {
  const labour = workItems.map((item) =>
    workingLine(item, exactSum(labourLines.map((line) => workNorms[item.normId].labour[line]))),
  );
  return { labour, personDays: totalOf(labour) };
}

function estimateMaterials(
  workItems: MeasuredWorkItem[],
  catalogue: readonly Material[],
): Pick<WorkEstimate, 'materials' | 'unmatched'> {
  const materials: MaterialEstimate[] = [];
  const unmatched: MaterialNeed[] = [];
  for (const normMaterial of normMaterialIds) {
    const working = workItems.flatMap((item) => {
      const perUnit = workNorms[item.normId].materials[normMaterial];
      return perUnit === undefined ? [] : [workingLine(item, perUnit)];
    });
    if (working.length === 0) continue;

    const need = { normMaterial, working, needed: totalOf(working) };
    const material = catalogue.find((m) => m.active && m.normLink?.normMaterial === normMaterial);
    if (material?.normLink) {
      const { unitHolds } = material.normLink;
      const quantity = roundUp(need.needed / unitHolds, sellingStep(material.unit));
      materials.push({ ...need, material, unitHolds, quantity });
    } else {
      unmatched.push(need);
    }
  }
  return { materials, unmatched };
}

function workingLine({ normId, amount }: MeasuredWorkItem, perUnit: number): WorkingLine {
  return { normId, amount, perUnit, total: exact(amount * perUnit) };
}

function totalOf(working: WorkingLine[]): number {
  return exactSum(working.map((line) => line.total));
}
