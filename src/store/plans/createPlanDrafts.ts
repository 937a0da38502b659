import { createStoredState, type StoredState } from '../session/storedState';
import type { UserStorage } from '../session/userStorage';
import { revisionOf, withChanged, without, type PlanDraft } from './planDraft';
import { savedPlansFormat, type SavedPlans } from './savedPlans';

/** The changes that the editor can make to one consultation's unsent plans. */
export interface PlanEdits {
  /** The editor's opening form becomes a draft at its first change. */
  start(draft: PlanDraft): void;
  show(key: string): void;
  edit(key: string, change: (draft: PlanDraft) => Partial<PlanDraft>): void;
  /** Starts from `reopened`, unless this device has a better draft of that plan. */
  revise(planId: string, reopened: PlanDraft): void;
  discard(key: string): void;
  discardAll(): void;
  /** What was edited while the plan was on its way stays in the editor, as its revision. */
  markSent(draft: PlanDraft): void;
  has(key: string): boolean;
}

export interface PlanDrafts {
  state: StoredState<SavedPlans>;
  editsOf(consultationId: string): PlanEdits;
  /** The consultations that have an unsent plan. */
  consultationIds(): string[];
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
    const has = (key: string): boolean => drafts().some((draft) => draft.key === key);
    const discard = (key: string): void => save(without(drafts(), key));

    function save(next: PlanDraft[], shownKey = next[0]?.key): void {
      const plans = shownKey === undefined ? undefined : { drafts: next, shownKey };
      state.setState(({ unsent }) => ({ unsent: { ...unsent, [consultationId]: plans } }));
    }

    function start(draft: PlanDraft): void {
      if (!has(draft.key)) save([...drafts(), draft], draft.key);
    }

    function edit(key: string, change: (draft: PlanDraft) => Partial<PlanDraft>): void {
      if (has(key)) save(withChanged(drafts(), key, change), key);
    }

    return {
      start,
      edit,
      discard,
      has,
      discardAll: () => save([]),
      show: (key) => save(drafts(), key),

      revise(id, reopened) {
        const begun = drafts().find(({ replacesId }) => replacesId === id);
        if (begun) return save(drafts(), begun.key);
        // A plan whose answer was lost still has its draft here.
        const unanswered = drafts().find(({ planId }) => planId === id);
        if (unanswered) return edit(unanswered.key, () => revisionOf(id));
        const measured = state.getState().sent.find(({ planId }) => planId === id);
        start({ ...(measured ?? reopened), ...revisionOf(id), key: reopened.key });
      },

      markSent(draft) {
        const current = drafts().find(({ key }) => key === draft.key);
        if (JSON.stringify(current) === JSON.stringify(draft)) discard(draft.key);
        else edit(draft.key, () => revisionOf(draft.planId));
      },
    };
  }

  function consultationIds(): string[] {
    const { unsent } = state.getState();
    return Object.keys(unsent).filter((id) => unsent[id]);
  }

  function forget(id: string): void {
    // Sent drafts name no consultation, so any of them may be this one's.
    state.setState(({ unsent }) => ({ unsent: { ...unsent, [id]: undefined }, sent: [] }));
  }

  return { state, editsOf, consultationIds, forget };
}
