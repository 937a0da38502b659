import type { Material, Trade } from '../schemas/catalogue';
import { normMaterialIds, type NormMaterialId, type NormTrade } from './normLinks';
import { exact, exactSum, roundUp, sellingStep } from './rounding';
import { labourLines, workNorms, type WorkNormId } from './workNorms';

export interface MeasuredJob {
  normId: WorkNormId;
  /** In the norm's unit: see `amountOf`. */
  amount: number;
}

/** One line of the working: `amount` × `perUnit` = `total`. */
export interface WorkingLine extends MeasuredJob {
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
  /** The working of `personDays`, a line for each job. */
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

/** A booking has one trade, so the jobs give one estimate for each, in order of first mention. */
export function estimateJobs(
  jobs: readonly MeasuredJob[],
  catalogue: EstimatorCatalogue,
): TradeEstimate[] {
  const jobsByTrade = new Map<Trade | NormTrade, MeasuredJob[]>();
  for (const job of jobs) {
    const normTrade = workNorms[job.normId].trade;
    const trade = catalogue.trades.find((t) => t.active && t.normTrades.includes(normTrade));
    const key = trade ?? normTrade;
    jobsByTrade.set(key, [...(jobsByTrade.get(key) ?? []), job]);
  }
  return Array.from(jobsByTrade, ([trade, tradeJobs]) => ({
    trade: typeof trade === 'string' ? null : trade,
    normTrades: [...new Set(tradeJobs.map((job) => workNorms[job.normId].trade))],
    ...estimateWork(tradeJobs, catalogue.materials),
  }));
}

/** What the jobs take when one crew does them all. */
export function estimateWork(jobs: MeasuredJob[], catalogue: readonly Material[]): WorkEstimate {
  return { ...estimateLabour(jobs), ...estimateMaterials(jobs, catalogue) };
}

function estimateLabour(jobs: MeasuredJob[]): Pick<WorkEstimate, 'labour' | 'personDays'> {
  const labour = jobs.map((job) =>
    workingLine(job, exactSum(labourLines.map((line) => workNorms[job.normId].labour[line]))),
  );
  return { labour, personDays: totalOf(labour) };
}

function estimateMaterials(
  jobs: MeasuredJob[],
  catalogue: readonly Material[],
): Pick<WorkEstimate, 'materials' | 'unmatched'> {
  const materials: MaterialEstimate[] = [];
  const unmatched: MaterialNeed[] = [];
  for (const normMaterial of normMaterialIds) {
    const working = jobs.flatMap((job) => {
      const perUnit = workNorms[job.normId].materials[normMaterial];
      return perUnit === undefined ? [] : [workingLine(job, perUnit)];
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

function workingLine({ normId, amount }: MeasuredJob, perUnit: number): WorkingLine {
  return { normId, amount, perUnit, total: exact(amount * perUnit) };
}

function totalOf(working: WorkingLine[]): number {
  return exactSum(working.map((line) => line.total));
}
