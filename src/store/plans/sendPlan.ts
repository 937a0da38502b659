import { planInput, type ContentInput, type JobInput, type Plan } from '#contract';

import { hasCode } from '../api/ApiError';
import type { Api } from '../api/client';
import type { PlanEdits } from './createPlanDrafts';
import { revisionOf, type PlanDraft } from './planDraft';

export interface PlanToSend {
  draft: PlanDraft;
  content: JobInput &
    Required<Pick<ContentInput, 'materials'>> & { consultationId: string; notes: string };
}

/** `revised`: an earlier try had arrived unanswered, so the edits since went out as its revision. */
export type SendOutcome = 'sent' | 'revised';

/**
 * A draft keeps its id until a plan is known to have it, and the server answers a repeated id with
 * the first plan. So however late an earlier try arrives, one draft never makes two live plans.
 */
export async function sendPlan(
  api: Api,
  edits: PlanEdits,
  { draft, content }: PlanToSend,
): Promise<SendOutcome> {
  async function post({ key, planId, replacesId }: PlanDraft): Promise<Plan> {
    const body = { ...content, id: planId };
    try {
      return await (replacesId
        ? api.revisePlan({ params: { id: replacesId }, body })
        : api.createPlan({ body }));
    } catch (error) {
      // It can no longer go out as a revision, but the work in it can as a plan of its own.
      if (hasCode(error, 'PLAN_REPLACED')) edits.edit(key, () => ({ replacesId: null }));
      throw error;
    }
  }

  const plan = await post(draft);
  if (termsOf(plan) === termsOf(content)) {
    edits.markSent(draft);
    return 'sent';
  }

  const asRevision = revisionOf(plan.id);
  const revision = { ...draft, ...asRevision };
  edits.edit(draft.key, () => asRevision);
  await post(revision);
  edits.markSent(revision);
  return 'revised';
}

function termsOf(plan: Plan | PlanToSend['content']): string {
  return JSON.stringify([
    plan.tradeId,
    plan.workerCount,
    plan.days,
    plan.materials.map(({ materialId, quantity }) => `${materialId} ${quantity}`).sort(),
    planInput.shape.notes.parse(plan.notes),
  ]);
}
