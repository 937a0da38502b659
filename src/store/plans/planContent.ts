import { readRoom, roomTemplates, type InputOf, type Measurements, type Plan } from '#contract';

import { jobInputOf, quantityOf, wantedLineOf } from '../../utils/orderParts';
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
    earlierMaterials: draft.earlierMaterials.map(quantityOf),
  };
}

/** What a call names of a plan, sent or not: all but the names and prices that the server looks up. */
export function contentOf(
  plan: Pick<Plan, 'consultationId' | 'title' | 'jobs' | 'materials' | 'measurements' | 'notes'>,
): PlanContent {
  const { consultationId, title, measurements, notes } = plan;
  const jobs = plan.jobs.map(jobInputOf);
  return {
    consultationId,
    title,
    jobs,
    materials: plan.materials.map(wantedLineOf),
    measurements,
    notes,
  };
}
