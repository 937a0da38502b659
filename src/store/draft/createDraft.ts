import type { CalendarDate, MaterialLine, Plan, PremiumPackage, PricedTrade } from '#contract';

import { newId } from '../../utils/device/ids';
import { createStoredState, type StoredState } from '../session/storedState';
import type { UserStorage } from '../session/userStorage';

/** The order being put together. It carries names and prices, so it can be totalled offline. */
export interface Draft {
  /** Becomes the booking's id, which is what makes retrying safe. */
  id: string;
  trade: (PricedTrade & { id: string }) | null;
  workerCount: number;
  days: number;
  startDate: CalendarDate | null;
  description: string;
  photoUrls: string[];
  addressId: string | null;
  materials: MaterialLine[];
  premiumPackage: PremiumPackage | null;
  planId: string | null;
}

export interface DraftStore {
  state: StoredState<Draft>;
  update(changes: Partial<Draft>): void;
  startFromPlan(plan: Plan, context: Pick<Draft, 'description' | 'addressId'>): void;
  clear(): void;
}

function emptyDraft(): Draft {
  return {
    id: newId(),
    trade: null,
    workerCount: 1,
    days: 1,
    startDate: null,
    description: '',
    photoUrls: [],
    addressId: null,
    materials: [],
    premiumPackage: null,
    planId: null,
  };
}

export function createDraft(storage: UserStorage): DraftStore {
  const state = createStoredState(storage, 'draft', emptyDraft());
  return {
    state,
    update: (changes) => state.setState(changes),
    startFromPlan: ({ id, tradeId, trade, workerCount, days, materials }, context) =>
      state.setState({
        ...emptyDraft(),
        ...context,
        planId: id,
        trade: { ...trade, id: tradeId },
        workerCount,
        days,
        materials,
      }),
    clear: () => state.setState(emptyDraft()),
  };
}
