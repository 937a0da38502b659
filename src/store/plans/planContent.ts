import {
  readRoom,
  roomTemplates,
  type InputOf,
  type MaterialLine,
  type Measurements,
  type Plan,
  type WantedLine,
} from '#contract';

import { hasWork, isFromRoom } from './draftJobs';
import type { PlanDraft } from './planDraft';
import type { PlanFigures } from './planFigures';

export type PlanContent = Pick<
  InputOf<'createPlan', 'body'>,
  'consultationId' | 'title' | 'jobs' | 'materials' | 'measurements' | 'notes'
>;

export function titleOf({ title, room: { template }, jobs }: PlanDraft): string {
  return title ?? (template && jobs.some(isFromRoom) ? roomTemplates[template].name : '');
}

export function measurementsOf(draft: PlanDraft, { jobs }: PlanFigures): Measurements | null {
  if (!draft.jobs.some(hasWork)) return null;
  return {
    room: readRoom(draft.room).room,
    jobs: jobs.map(({ job, measured }) => ({
      tradeId: job.tradeId ?? '',
      ...measured,
      earlierPersonDays: job.earlierPersonDays || undefined,
    })),
    earlierMaterials: draft.earlierMaterials.map(({ materialId, quantity }) => ({
      materialId,
      quantity,
    })),
  };
}

/** What a call names of a plan, sent or not: all but the names and prices that the server looks up. */
export function contentOf(
  plan: Pick<Plan, 'consultationId' | 'title' | 'jobs' | 'materials' | 'measurements' | 'notes'>,
): PlanContent {
  const { consultationId, title, measurements, notes } = plan;
  const jobs = plan.jobs.map(({ tradeId, workerCount, days, alongside, waitDays }) => ({
    tradeId,
    workerCount,
    days,
    alongside,
    waitDays,
  }));
  return {
    consultationId,
    title,
    jobs,
    materials: plan.materials.map(wanted),
    measurements,
    notes,
  };
}

function wanted(line: MaterialLine): WantedLine {
  const { materialId, quantity, name, unit, unitPriceIdr } = line;
  return line.isCustom
    ? { materialId, quantity, name, unit, unitPriceIdr }
    : { materialId, quantity };
}
