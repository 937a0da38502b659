import { planInput, type Plan } from '#contract';

import { hasCode } from '../api/ApiError';
import type { Api } from '../api/client';
import type { PlanEdits } from './createPlanDrafts';
import { contentOf, type PlanContent } from './planContent';
import { revisionOf, type PlanDraft } from './planDraft';

export interface PlanToSend {
  draft: PlanDraft;
  content: PlanContent;
  /** What the editor shows. The customer gets that total or no plan. */
  expectedTotalIdr: number;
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
  { draft, content, expectedTotalIdr }: PlanToSend,
): Promise<SendOutcome> {
  async function post({ key, planId, replacesId }: PlanDraft): Promise<Plan> {
    const body = { ...content, id: planId, expectedTotalIdr };
    if (!replacesId) return api.createPlan({ body });
    try {
      return await api.revisePlan({ params: { id: replacesId }, body });
    } catch (error) {
      // As a plan of its own it could be booked beside the newer one, so the next try replaces that.
      if (hasCode(error, 'PLAN_REPLACED')) {
        const latestId = await findLatestId(api, replacesId);
        edits.edit(key, () => revisionOf(latestId));
      }
      throw error;
    }
  }

  const plan = await post(draft);
  if (plan.estimateIdr === expectedTotalIdr && termsOf(contentOf(plan)) === termsOf(content)) {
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

async function findLatestId(api: Api, id: string): Promise<string> {
  const { replacedById } = await api.getPlan({ params: { id } });
  return replacedById ? findLatestId(api, replacedById) : id;
}

/** Parsing tidies texts as the server does, and puts the fields in one order. */
function termsOf(content: PlanContent): string {
  return JSON.stringify(planInput.parse(content));
}
