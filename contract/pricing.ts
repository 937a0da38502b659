export interface PricedLine {
  quantity: number;
  unitPriceIdr: number;
}

export interface PricingInput {
  jobs: readonly { laborIdr: number }[];
  materials: readonly PricedLine[];
  premiumIdr?: number;
}

export interface Price {
  laborIdr: number;
  materialsIdr: number;
  premiumIdr: number;
  serviceFeeIdr: number;
  totalIdr: number;
}

export const serviceFeePercent = 5;
const feeStepIdr = 1_000;

/** Within the limits every value here stays below 2^53, so the arithmetic is exact. */
export function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
}

export function lineTotalIdr({ quantity, unitPriceIdr }: PricedLine): number {
  return divideHalfUp(Math.round(quantity * 100) * unitPriceIdr, 100);
}

/** Quantities have two decimals, which sums of binary fractions do not keep. */
export function inHundredths(quantity: number): number {
  return Math.round(quantity * 100) / 100;
}

/** One line for each material, whatever prices it was ordered at. Its other fields are the first line's. */
export function summed<Line extends { materialId: string; quantity: number }>(
  lines: readonly Line[],
  keyOf = (line: Line): string => line.materialId,
): Line[] {
  const byKey = new Map<string, Line>();
  for (const line of lines) {
    const first = byKey.get(keyOf(line)) ?? { ...line, quantity: 0 };
    byKey.set(keyOf(line), { ...first, quantity: inHundredths(first.quantity + line.quantity) });
  }
  return [...byKey.values()];
}

export function laborOf(job: {
  trade: { dayRateIdr: number };
  workerCount: number;
  days: number;
}): number {
  return job.trade.dayRateIdr * job.workerCount * job.days;
}

/** The one price calculation: the running subtotal, a plan's estimate, the frozen booking and a change. */
export function priceOrder({ jobs, materials, premiumIdr = 0 }: PricingInput): Price {
  const laborIdr = jobs.reduce((sum, job) => sum + job.laborIdr, 0);
  const materialsIdr = materials.reduce((sum, line) => sum + lineTotalIdr(line), 0);
  const basePerFeeStep = (feeStepIdr * 100) / serviceFeePercent;
  const serviceFeeIdr = divideHalfUp(laborIdr + materialsIdr, basePerFeeStep) * feeStepIdr;
  const totalIdr = laborIdr + materialsIdr + premiumIdr + serviceFeeIdr;
  return { laborIdr, materialsIdr, premiumIdr, serviceFeeIdr, totalIdr };
}
