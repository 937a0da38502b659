import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { EstimatorCatalogue, Plan } from '#contract';

import { hasCode } from '../api/ApiError';
import { useMaterialsByIds, useTrades } from '../queries/catalogue';
import { useApiQuery, useCommand, useWholeList, type Command } from '../queries/useApi';
import { useSession } from '../session/useSession';
import type { PlanEdits } from './createPlanDrafts';
import type { PlanDraft } from './planDraft';
import type { UnsentPlans } from './savedPlans';
import { sendPlan, type PlanToSend, type SendOutcome } from './sendPlan';

export function useUnsentPlans(consultationId: string): UnsentPlans | undefined {
  return useStore(useSession().plans.state, ({ unsent }) => unsent[consultationId]);
}

export function usePlanEdits(consultationId: string): PlanEdits {
  const { plans } = useSession();
  return useMemo(() => plans.editsOf(consultationId), [plans, consultationId]);
}

/** Whether the chat, as far as it is loaded, holds this plan or, with no id, any. */
export function useHasSentPlan(consultationId: string, id?: string): boolean {
  const { store } = useSession().chats.historyOf(consultationId);
  return useStore(store, ({ messages }) =>
    messages.some(({ plan }) => plan && (!id || plan.id === id)),
  );
}

/** The ids of the plans that this one has taken the place of, as far as its chat is loaded. */
export function useEarlierPlanIds({ consultationId, replacesId }: Plan): string[] {
  const { store } = useSession().chats.historyOf(consultationId);
  return useStore(
    store,
    useShallow(({ messages }) => {
      const replaced = new Map(messages.map(({ plan }) => [plan?.id, plan?.replacesId]));
      const ids: string[] = [];
      for (let id = replacesId; id; id = replaced.get(id) ?? null) ids.push(id);
      return ids;
    }),
  );
}

/** A message holds its plan as it was sent. Until it is replaced, it can be booked or withdrawn. */
export function useLivePlan(sent: Plan): Plan {
  const isOpen = sent.replacedById === null;
  const { data } = useApiQuery('getPlan', { params: { id: sent.id } }, { enabled: isOpen });
  return (isOpen && data) || sent;
}

export function useRevisedPlan({ replacesId }: PlanDraft): Plan | undefined {
  const request = { params: { id: replacesId ?? '' } };
  return useApiQuery('getPlan', request, { enabled: replacesId !== null }).data;
}

interface CatalogueQuery {
  data: EstimatorCatalogue | undefined;
  error: unknown;
  refetch(): unknown;
}

/** The trades, the materials that the work norms link to, and those that the draft has besides. */
export function useEstimatorCatalogue(draft?: PlanDraft): CatalogueQuery {
  const trades = useTrades();
  const linked = useWholeList('listMaterials', { query: { linked: true } });
  const ids = [...(draft?.materials ?? []), ...(draft?.earlierMaterials ?? [])]
    .filter(({ isCustom, quantity }) => !isCustom && quantity > 0)
    .map(({ materialId }) => materialId);
  const others = useMaterialsByIds([...new Set(ids)].sort());
  const data = useMemo(
    () =>
      trades.data &&
      linked.data && { trades: trades.data, materials: [...linked.data, ...(others.data ?? [])] },
    [trades.data, linked.data, others.data],
  );
  return {
    data,
    error: trades.error ?? linked.error,
    refetch: () => Promise.all([trades.refetch(), linked.refetch()]),
  };
}

export function useSendPlan(consultationId: string): Command<PlanToSend, SendOutcome> {
  const edits = usePlanEdits(consultationId);
  return useCommand(({ api, queries }, plan) =>
    sendPlan(api, edits, plan).catch((error: unknown) => {
      if (hasCode(error, 'PRICE_CHANGED') || hasCode(error, 'ITEM_UNAVAILABLE')) {
        queries.refresh('listTrades', 'listMaterials');
      }
      throw error;
    }),
  );
}

export function useWithdrawPlan(): Command<string> {
  return useCommand(({ api }, id) => api.withdrawPlan({ params: { id } }));
}
