/** Prices what a change asks for. What was ordered keeps its frozen price, and additions take today's. */
import { randomUUID } from 'node:crypto';

import {
  inHundredths,
  limits,
  summed,
  type ChangeInput,
  type Job,
  type MaterialLine,
  type PlannedJob,
  type WantedLine,
} from '#contract';

import { invalidInput, Refusal } from '../../../basics/refusal';
import type { Proposal } from '../../../database';
import { linked, lookUp, type Offers } from '../../catalogue';
import type { Acting } from '../step';

type WantedJob = NonNullable<ChangeInput['jobs']>[number];

export async function proposalOf(
  { tx, user, booking }: Acting,
  changeId: string,
  input: ChangeInput,
): Promise<Proposal> {
  const { startDate, jobs = booking.jobs, materials = summed(booking.materials) } = input;
  const ordered = summed(booking.materials);
  const quantityOf = (materialId?: string): number =>
    ordered.find((line) => line.materialId === materialId)?.quantity ?? 0;

  if (user.role === 'customer') {
    const onlyAdds = ordered.every(({ materialId, quantity }) =>
      materials.some((line) => line.materialId === materialId && line.quantity >= quantity),
    );
    if (input.jobs || !onlyAdds || input.materials?.some((line) => 'name' in line))
      throw new Refusal('FORBIDDEN');
  }

  const pairs = jobs.map((wanted, index) => ({ wanted, kept: keptJob(booking.jobs, jobs, index) }));
  const added = materials.flatMap((line): WantedLine[] => {
    const quantity = inHundredths(line.quantity - quantityOf(line.materialId));
    return quantity > 0 ? [{ ...line, quantity }] : [];
  });
  // Only what grows is looked up, so an item that has since been withdrawn can stay as it is.
  const offers = await lookUp(tx.db, {
    tradeIds: pairs
      .filter(({ wanted, kept }) => personDays(wanted) > personDays(kept))
      .map(({ wanted }) => wanted.tradeId),
    materials: added,
    customLines: booking.materials,
  });

  const lines = [
    ...keptLines(booking.materials, materials),
    ...offers.materials.map((line) => ({ ...line, changeId })),
  ];
  if (lines.length > limits.materialLines)
    throw invalidInput({ path: 'materials', issue: 'TOO_MANY', limit: limits.materialLines });
  return {
    startDate,
    jobs: pairs.map(({ wanted, kept }, index) => ({
      id: kept?.id ?? randomUUID(),
      ...pricedJob(wanted, kept, offers, index),
    })),
    materials: lines,
  };
}

/** What was ordered last is the first to go. */
function keptLines(lines: MaterialLine[], wanted: WantedLine[]): MaterialLine[] {
  const left = new Map(wanted.map(({ materialId, quantity }) => [materialId, quantity]));
  return lines.flatMap((line) => {
    const quantity = Math.min(line.quantity, left.get(line.materialId) ?? 0);
    left.set(line.materialId, inHundredths((left.get(line.materialId) ?? 0) - quantity));
    return quantity > 0 ? [{ ...line, quantity }] : [];
  });
}

function keptJob(jobs: Job[], all: WantedJob[], index: number): Job | undefined {
  const { id, tradeId } = all[index] ?? {};
  if (!id) return undefined;
  const kept = jobs.find((job) => job.id === id && job.tradeId === tradeId);
  if (kept && all.findIndex((other) => other.id === id) === index) return kept;
  throw invalidInput({ path: `jobs.${index}.id`, issue: 'INVALID' });
}

function personDays(job?: { workerCount: number; days: number }): number {
  return job ? job.workerCount * job.days : 0;
}

function pricedJob(
  wanted: WantedJob,
  kept: Job | undefined,
  offers: Offers,
  index: number,
): PlannedJob {
  const { tradeId, workerCount, days } = wanted;
  const [was, is] = [personDays(kept), personDays(wanted)];
  const laborIdr =
    is > was
      ? (kept?.laborIdr ?? 0) + (is - was) * offers.tradeOf(tradeId).dayRateIdr
      : Math.round(((kept?.laborIdr ?? 0) / was) * is);
  return {
    tradeId,
    trade: kept?.trade ?? offers.tradeOf(tradeId),
    workerCount,
    days,
    ...linked(wanted, index),
    laborIdr,
  };
}
