import { isDeepStrictEqual } from 'node:util';

import { lineTotalIdr, spanOf, summed, type ChangeEffect, type Job } from '#contract';

import type { Content } from '../../../database';

/** The difference between two contents, as both sides are shown it. */
export function effectOf(before: Content, after: Content): ChangeEffect {
  return {
    totalIdr: after.totalIdr,
    ...spanOf(after.jobs),
    before: { totalIdr: before.totalIdr, ...spanOf(before.jobs) },
    differenceIdr: after.totalIdr - before.totalIdr,
    feeDifferenceIdr: after.serviceFeeIdr - before.serviceFeeIdr,
    jobs: jobsThatDiffer(before.jobs, after.jobs),
    materials: materialsThatDiffer(before, after),
  };
}

function jobsThatDiffer(before: Job[], after: Job[]): ChangeEffect['jobs'] {
  const shown = (jobs: Job[], id: string): ChangeEffect['jobs'][number]['after'] => {
    const job = jobs.find((one) => one.id === id);
    if (!job) return null;
    const { tradeId, trade, workerCount, days, alongside, waitDays, laborIdr } = job;
    return {
      id,
      tradeId,
      trade,
      workerCount,
      days,
      alongside,
      waitDays,
      laborIdr,
      ...spanOf([job]),
    };
  };
  return [...new Set([...after, ...before].map(({ id }) => id))]
    .map((id) => ({ before: shown(before, id), after: shown(after, id) }))
    .filter((pair) => !isDeepStrictEqual(pair.before, pair.after));
}

function materialsThatDiffer(before: Content, after: Content): ChangeEffect['materials'] {
  const heldIn = ({ materials }: Content, id: string): { quantity: number; amountIdr: number } => {
    const lines = materials.filter(({ materialId }) => materialId === id);
    return {
      quantity: summed(lines)[0]?.quantity ?? 0,
      amountIdr: lines.reduce((sum, line) => sum + lineTotalIdr(line), 0),
    };
  };
  const named = new Map(
    [...before.materials, ...after.materials].map((line) => [line.materialId, line]),
  );
  return [...named.values()]
    .map(({ materialId, name, nameEn, unit }) => {
      const [was, is] = [heldIn(before, materialId), heldIn(after, materialId)];
      return {
        materialId,
        name,
        nameEn,
        unit,
        quantityBefore: was.quantity,
        quantityAfter: is.quantity,
        differenceIdr: is.amountIdr - was.amountIdr,
      };
    })
    .filter(({ quantityBefore, quantityAfter }) => quantityBefore !== quantityAfter);
}
