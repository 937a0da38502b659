import {
  estimatePlan,
  laborOf,
  limits,
  materialOffer,
  overrunOf,
  priceOrder,
  summed,
  type EstimatorCatalogue,
  type JobEstimate,
  type Material,
  type MaterialLine,
  type MeasuredJob,
  type Overrun,
  type PlanEstimate,
  type PlannedJob,
  type Price,
  type Trade,
} from '#contract';

import type { DraftJob, PlanDraft } from './planDraft';
import { readOwnFigure, readWorkItem } from './readWork';

export interface JobFigures extends Pick<JobEstimate, 'labour' | 'personDays' | 'workerCount'> {
  job: DraftJob;
  trade: Trade | undefined;
  /** Of its work, what has been measured so far. */
  measured: Pick<MeasuredJob, 'items' | 'ownFigures'>;
  lacksSize: boolean;
  lacksOwnFigure: boolean;
  estimatedDays: number | undefined;
  days: number;
  tooLong: Overrun | undefined;
}

export interface PlanLine extends MaterialLine {
  /** What the estimate gives, if it needs this material. */
  estimated: number | undefined;
}

export interface PlanFigures {
  estimate: PlanEstimate;
  jobs: JobFigures[];
  /** The jobs that have a trade, and so a price. */
  pricedJobs: PlannedJob[];
  /** Every row of the editor, those set to zero included. */
  lines: PlanLine[];
  /** What the plan is sent with. */
  materials: MaterialLine[];
  price: Price;
}

/** The estimate for a draft's work, with the consultant's own figures laid over it. */
export function figuresOf(draft: PlanDraft, catalogue: EstimatorCatalogue): PlanFigures {
  const work = draft.jobs.map(({ workItems, ownFigures, earlierPersonDays, workerCount }) => ({
    items: workItems.flatMap((item) => readWorkItem(item).measured ?? []),
    ownFigures: ownFigures.flatMap((figure) => readOwnFigure(figure).measured ?? []),
    earlierPersonDays,
    workerCount,
  }));
  const estimate = estimatePlan(work, catalogue.materials);
  const jobs = draft.jobs.flatMap((job, index) => {
    const [measured, itsEstimate] = [work[index], estimate.jobs[index]];
    return measured && itsEstimate
      ? figuresOfJob(job, measured, itsEstimate, catalogue.trades)
      : [];
  });
  const pricedJobs = jobs.flatMap(priced);
  const lines = linesOf(draft, estimate, catalogue.materials);
  const materials = lines.filter(({ quantity }) => quantity > 0);
  const price = priceOrder({ jobs: pricedJobs, materials });
  return { estimate, jobs, pricedJobs, lines, materials, price };
}

function figuresOfJob(
  job: DraftJob,
  { items, ownFigures }: JobFigures['measured'],
  estimate: JobEstimate,
  trades: readonly Trade[],
): JobFigures {
  const { workerCount, personDays, labour } = estimate;
  const estimatedDays = estimate.days || undefined;
  return {
    job,
    trade: trades.find(({ id }) => id === job.tradeId),
    measured: { items, ownFigures },
    lacksSize: items.length < job.workItems.length,
    lacksOwnFigure: ownFigures.length < job.ownFigures.length,
    labour,
    personDays,
    workerCount,
    estimatedDays,
    days: job.days ?? estimatedDays ?? 1,
    tooLong: job.days === null ? overrunOf(personDays, workerCount) : undefined,
  };
}

function priced({ job, trade, workerCount, days }: JobFigures, index: number): PlannedJob[] {
  if (!trade) return [];
  // A job keeps its link while it is first, for when it is moved down again.
  const alongside = index > 0 && job.alongside;
  const waitDays = index === 0 || alongside ? 0 : job.waitDays;
  const crew = { trade, workerCount, days };
  return [{ ...crew, tradeId: trade.id, alongside, waitDays, laborIdr: laborOf(crew) }];
}

export const isTooMuch = ({ quantity }: MaterialLine): boolean => quantity > limits.quantity;

function linesOf(
  { materials: byHand, earlierMaterials }: PlanDraft,
  estimate: PlanEstimate,
  catalogue: readonly Material[],
): PlanLine[] {
  const byNorms = estimate.materials.map(({ material, quantity }) => ({
    ...materialOffer(material),
    quantity,
  }));
  const lines = new Map<string, PlanLine>(
    summed([...earlierMaterials, ...byNorms]).map((line) => [
      line.materialId,
      { ...line, estimated: line.quantity },
    ]),
  );
  for (const line of byHand) {
    const estimated = lines.get(line.materialId)?.estimated;
    if (line.quantity > 0 || estimated) lines.set(line.materialId, { ...line, estimated });
  }
  // The draft remembers a line as it was when it was added, and prices move.
  return [...lines.values()].map((line) => {
    const today = catalogue.find(({ id }) => id === line.materialId);
    return today ? { ...line, ...materialOffer(today) } : line;
  });
}
