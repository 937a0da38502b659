import type { Plan, Trade, WorkNormId } from '#contract';

import { createStoredState, type StoredState } from '../session/storedState';
import type { UserStorage } from '../session/userStorage';
import { blankDraft, draftOfPlan, edited, withJobs, type PlanDraft } from './planDraft';

/** How many sent plans keep their measurements, for a revision to start from. */
const keptSent = 30;

/** One consultation's unsent plans, and the one that the editor shows. */
export interface UnsentPlans {
  drafts: PlanDraft[];
  shownKey: string;
}

interface SavedPlans {
  unsent: Record<string, UnsentPlans | undefined>;
  sent: PlanDraft[];
}

/** The changes that the editor can make to one consultation's unsent plans. */
export interface PlanEdits {
  show(key: string): void;
  edit(key: string, change: (draft: PlanDraft) => Partial<PlanDraft>): void;
  addJobs(normIds: readonly WorkNormId[], trades: readonly Trade[]): void;
  revise(plan: Plan): void;
  discard(key: string): void;
  discardAll(): void;
  markSent(draft: PlanDraft): void;
}

export interface PlanDrafts {
  state: StoredState<SavedPlans>;
  editsOf(consultationId: string): PlanEdits;
}

export function createPlanDrafts(storage: UserStorage): PlanDrafts {
  const state = createStoredState<SavedPlans>(storage, 'plans', { unsent: {}, sent: [] });

  function editsOf(consultationId: string): PlanEdits {
    const drafts = (): PlanDraft[] => state.getState().unsent[consultationId]?.drafts ?? [];

    function save(next: PlanDraft[], shownKey = next[0]?.key): void {
      const plans = shownKey === undefined ? undefined : { drafts: next, shownKey };
      state.setState(({ unsent }) => ({ unsent: { ...unsent, [consultationId]: plans } }));
    }

    function discard(key: string): void {
      save(drafts().filter((draft) => draft.key !== key));
    }

    return {
      discard,
      discardAll: () => save([]),
      show: (key) => save(drafts(), key),

      edit(key, change) {
        // The editor's empty form becomes a draft at its first change.
        const all = drafts().length > 0 ? drafts() : [blankDraft(key)];
        if (!all.some((draft) => draft.key === key)) return;
        save(
          all.map((draft) => (draft.key === key ? edited(draft, change(draft)) : draft)),
          key,
        );
      },

      addJobs(normIds, trades) {
        const before = drafts();
        const after = withJobs(before, normIds, trades);
        save(after, after.find((draft) => !before.includes(draft))?.key);
      },

      revise(plan) {
        const begun = drafts().find(({ replacesId }) => replacesId === plan.id);
        if (begun) return save(drafts(), begun.key);
        const measured = state.getState().sent.find(({ planId }) => planId === plan.id);
        const revision = edited(measured ?? draftOfPlan(plan), {
          key: plan.id,
          replacesId: plan.id,
        });
        save([...drafts(), revision], revision.key);
      },

      markSent(draft) {
        discard(draft.key);
        state.setState(({ sent }) => ({ sent: [...sent, draft].slice(-keptSent) }));
      },
    };
  }

  return { state, editsOf };
}
