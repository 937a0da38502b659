import type { Material, Trade } from '../schemas/catalogue';
import type { MeasuredWorkItem, OwnFigure } from '../schemas/measurements';
import { daysForCrew, usualCrew } from './crew';
import { normMaterialIds, type NormMaterialId, type NormTrade } from './normLinks';
import { exact, exactSum, roundUp, sellingStep, workingDecimals } from './rounding';
import { workNorms } from './workNorms';

/** One line of the working: `amount` × `perUnit` = `total`. */
export interface WorkingLine extends Pick<MeasuredWorkItem, 'normId' | 'amount'> {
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

export interface JobWork {
  items: readonly MeasuredWorkItem[];
  ownFigures: readonly OwnFigure[];
  earlierPersonDays?: number;
  /** Left out, the usual crew for so much work. */
  workerCount?: number | null;
}

export interface JobEstimate {
  /** The working of `personDays`: a line for each work item, and the consultant's own figures. */
  labour: WorkingLine[];
  ownFigures: readonly OwnFigure[];
  /** Rounded up to hundredths, so that the figure on show is the one that gives `days`. */
  personDays: number;
  workerCount: number;
  days: number;
}

export interface PlanEstimate {
  jobs: JobEstimate[];
  materials: MaterialEstimate[];
  /** Needed by the norms, but linked to nothing in the catalogue. */
  unmatched: MaterialNeed[];
}

export interface EstimatorCatalogue {
  trades: readonly Trade[];
  materials: readonly Material[];
}

export function tradeFor(normTrade: NormTrade, trades: readonly Trade[]): Trade | undefined {
  return trades.find(({ active, normTrades }) => active && normTrades.includes(normTrade));
}

/** Labour is rounded job by job. Materials are bought once, so they are summed before rounding. */
export function estimatePlan(
  jobs: readonly JobWork[],
  catalogue: readonly Material[],
): PlanEstimate {
  const workItems = jobs.flatMap(({ items }) => items);
  return { jobs: jobs.map(estimateJob), ...estimateMaterials(workItems, catalogue) };
}

function estimateJob(job: JobWork): JobEstimate {
  const { items, ownFigures, earlierPersonDays = 0 } = job;
  const labour = items.map((item) =>
    workingLine(item, exactSum(Object.values(workNorms[item.normId].labour))),
  );
  const ownPersonDays = exactSum(ownFigures.map((figure) => figure.personDays));
  const personDays = roundUp(totalOf(labour) + ownPersonDays + earlierPersonDays, 0.01);
  const workerCount = job.workerCount ?? usualCrew(personDays);
  const days = daysForCrew(personDays, workerCount);
  return { labour, ownFigures, personDays, workerCount, days };
}

function estimateMaterials(
  workItems: MeasuredWorkItem[],
  catalogue: readonly Material[],
): Pick<PlanEstimate, 'materials' | 'unmatched'> {
  const materials: MaterialEstimate[] = [];
  const unmatched: MaterialNeed[] = [];
  for (const normMaterial of normMaterialIds) {
    const working = workItems.flatMap((item) => {
      const perUnit = workNorms[item.normId].materials[normMaterial];
      return perUnit === undefined ? [] : [workingLine(item, perUnit)];
    });
    if (working.length === 0) continue;

    const needed = roundUp(totalOf(working), 10 ** -workingDecimals);
    const need = { normMaterial, working, needed };
    const material = catalogue.find((m) => m.active && m.normLink?.normMaterial === normMaterial);
    if (material?.normLink) {
      const { unitHolds } = material.normLink;
      const quantity = roundUp(needed / unitHolds, sellingStep(material.unit));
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
