import type { Plan, Trade, WorkNormId } from '#contract';

import { createStoredState, type StoredState } from '../session/storedState';
import type { UserStorage } from '../session/userStorage';
import { blankDraft, draftOfPlan, revisionOf, withWorkItems, type PlanDraft } from './planDraft';
import { savedPlansFormat, type SavedPlans } from './savedPlans';

/** How many sent plans keep their measurements, for a revision to start from. */
const keptSent = 30;

/** The changes that the editor can make to one consultation's unsent plans. */
export interface PlanEdits {
  isEmpty(): boolean;
  show(key: string): void;
  edit(key: string, change: (draft: PlanDraft) => Partial<PlanDraft>): void;
  addWorkItems(normIds: readonly WorkNormId[], trades: readonly Trade[]): void;
  revise(plan: Plan): void;
  discard(key: string): void;
  discardAll(): void;
  /** What was edited while the plan was on its way stays in the editor, as its revision. */
  markSent(draft: PlanDraft): void;
}

export interface PlanDrafts {
  state: StoredState<SavedPlans>;
  editsOf(consultationId: string): PlanEdits;
  /** The consultations that anything is kept for. */
  consultationIds(): string[];
  /** Erases a consultation's drafts, and the measurements of the plans sent in it. */
  forget(consultationId: string): void;
}

export function createPlanDrafts(storage: UserStorage): PlanDrafts {
  const state = createStoredState<SavedPlans>(
    storage,
    'plans',
    { unsent: {}, sent: [] },
    savedPlansFormat,
  );

  function editsOf(consultationId: string): PlanEdits {
    const drafts = (): PlanDraft[] => state.getState().unsent[consultationId]?.drafts ?? [];

    function save(next: PlanDraft[], shownKey = next[0]?.key): void {
      const plans = shownKey === undefined ? undefined : { drafts: next, shownKey };
      state.setState(({ unsent }) => ({ unsent: { ...unsent, [consultationId]: plans } }));
    }

    function discard(key: string): void {
      save(drafts().filter((draft) => draft.key !== key));
    }

    function edit(key: string, change: (draft: PlanDraft) => Partial<PlanDraft>): void {
      // The editor's empty form becomes a draft at its first change.
      const all = drafts().length > 0 ? drafts() : [blankDraft(key)];
      if (!all.some((draft) => draft.key === key)) return;
      save(
        all.map((draft) => (draft.key === key ? { ...draft, ...change(draft) } : draft)),
        key,
      );
    }

    return {
      edit,
      discard,
      discardAll: () => save([]),
      isEmpty: () => drafts().length === 0,
      show: (key) => save(drafts(), key),

      addWorkItems(normIds, trades) {
        const before = drafts();
        const after = withWorkItems(before, normIds, trades);
        save(after, after.find((draft) => !before.includes(draft))?.key);
      },

      revise(plan) {
        const begun = drafts().find(({ replacesId }) => replacesId === plan.id);
        if (begun) return save(drafts(), begun.key);
        // A plan whose answer was lost still has its draft here.
        const unanswered = drafts().find(({ planId }) => planId === plan.id);
        if (unanswered) return edit(unanswered.key, () => revisionOf(plan.id));
        const measured = state.getState().sent.find(({ draft }) => draft.planId === plan.id)?.draft;
        const revision = {
          ...(measured ?? draftOfPlan(plan)),
          ...revisionOf(plan.id),
          key: plan.id,
        };
        save([...drafts(), revision], revision.key);
      },

      markSent(draft) {
        const current = drafts().find(({ key }) => key === draft.key);
        if (!current) return;
        if (JSON.stringify(current) === JSON.stringify(draft)) discard(draft.key);
        else edit(draft.key, () => revisionOf(draft.planId));
        state.setState(({ sent }) => ({
          sent: [...sent, { consultationId, draft }].slice(-keptSent),
        }));
      },
    };
  }

  function consultationIds(): string[] {
    const { unsent, sent } = state.getState();
    const withUnsent = Object.keys(unsent).filter((id) => unsent[id]);
    return [...new Set([...withUnsent, ...sent.flatMap((one) => one.consultationId ?? [])])];
  }

  function forget(id: string): void {
    state.setState(({ unsent, sent }) => ({
      unsent: { ...unsent, [id]: undefined },
      // One with no consultation on record may be this one's.
      sent: sent.filter(({ consultationId }) => consultationId !== null && consultationId !== id),
    }));
  }

  return { state, editsOf, consultationIds, forget };
}
