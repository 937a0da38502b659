/** Jobs and material lines as a form holds them, and as a call names them. */
import type { JobInput, MaterialLine, PlannedJob, PricedTrade, WantedLine } from '#contract';

type JobShape = Pick<PlannedJob, 'workerCount' | 'days' | 'alongside' | 'waitDays'>;

export interface EditedJob extends JobShape {
  trade: (PricedTrade & { id: string }) | null;
}

export const blankEditedJob: EditedJob = {
  trade: null,
  workerCount: 1,
  days: 1,
  alongside: false,
  waitDays: 0,
};

function shapeOf({ workerCount, days, alongside, waitDays }: JobShape): JobShape {
  return { workerCount, days, alongside, waitDays };
}

export function editedJobOf(job: PlannedJob): EditedJob {
  return { trade: { ...job.trade, id: job.tradeId }, ...shapeOf(job) };
}

export function jobInputOf(job: JobShape & Pick<PlannedJob, 'tradeId'>): JobInput {
  return { tradeId: job.tradeId, ...shapeOf(job) };
}

type Quantity = Pick<MaterialLine, 'materialId' | 'quantity'>;

export function quantityOf({ materialId, quantity }: Quantity): Quantity {
  return { materialId, quantity };
}

/** The server knows the name and price of all but a custom line. */
export function wantedLineOf(line: MaterialLine): WantedLine {
  const { name, unit, unitPriceIdr } = line;
  return { ...quantityOf(line), ...(line.isCustom && { name, unit, unitPriceIdr }) };
}
