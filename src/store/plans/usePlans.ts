import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { EstimatorCatalogue, JobInput, Plan } from '#contract';

import { hasCode } from '../api/ApiError';
import { useTrades } from '../queries/catalogue';
import { useCommand, useWholeList, type Command } from '../queries/useApi';
import { useSession } from '../session/useSession';
import type { PlanEdits, UnsentPlans } from './createPlanDrafts';
import type { PlanDraft } from './planDraft';

export function useUnsentPlans(consultationId: string): UnsentPlans | undefined {
  return useStore(useSession().plans.state, ({ unsent }) => unsent[consultationId]);
}

export function usePlanEdits(consultationId: string): PlanEdits {
  const { plans } = useSession();
  return useMemo(() => plans.editsOf(consultationId), [plans, consultationId]);
}

interface CatalogueQuery {
  data: EstimatorCatalogue | undefined;
  error: unknown;
  refetch(): unknown;
}

/** The trades, and the materials that the work norms link to. */
export function useEstimatorCatalogue(): CatalogueQuery {
  const trades = useTrades();
  const materials = useWholeList('listMaterials', { query: { linked: true } });
  const data = useMemo(
    () => trades.data && materials.data && { trades: trades.data, materials: materials.data },
    [trades.data, materials.data],
  );
  return {
    data,
    error: trades.error ?? materials.error,
    refetch: () => Promise.all([trades.refetch(), materials.refetch()]),
  };
}

interface PlanToSend {
  draft: PlanDraft;
  content: JobInput & { notes: string };
}

export function useSendPlan(consultationId: string): Command<PlanToSend, Plan> {
  const edits = usePlanEdits(consultationId);
  return useCommand(async ({ api }, { draft, content }) => {
    const body = { ...content, id: draft.planId, consultationId };
    try {
      const plan = await (draft.replacesId
        ? api.revisePlan({ params: { id: draft.replacesId }, body })
        : api.createPlan({ body }));
      edits.markSent(draft);
      return plan;
    } catch (error) {
      // It can no longer go out as a revision, but the work in it can as a plan of its own.
      if (hasCode(error, 'PLAN_REPLACED')) edits.edit(draft.key, () => ({ replacesId: null }));
      throw error;
    }
  });
}
