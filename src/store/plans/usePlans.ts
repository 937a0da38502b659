import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { EstimatorCatalogue } from '#contract';

import { useTrades } from '../queries/catalogue';
import { useCommand, useWholeList, type Command } from '../queries/useApi';
import { useSession } from '../session/useSession';
import type { PlanEdits } from './createPlanDrafts';
import type { UnsentPlans } from './savedPlans';
import { sendPlan, type PlanToSend, type SendOutcome } from './sendPlan';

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

export function useSendPlan(consultationId: string): Command<PlanToSend, SendOutcome> {
  const edits = usePlanEdits(consultationId);
  return useCommand(({ api }, plan) => sendPlan(api, edits, plan));
}
