import { limits, type MaterialLine, type Plan } from '#contract';

import { newId } from '../../utils/device/ids';
import type { KeptPhotos } from '../../utils/device/types';
import type { Api } from '../api/client';
import { createStoredState, type StoredState } from '../session/storedState';
import type { UserStorage } from '../session/userStorage';
import { draftFormat, type Draft } from './draftFormat';
import { createDraftPhotos, type DraftPhotos } from './draftPhotos';
import { repriced, type Prices } from './prices';

export interface DraftStore {
  state: StoredState<Draft>;
  restored: Promise<void>;
  /** Their uploads carry on when Book Job is left. */
  photos: DraftPhotos;
  update(changes: Partial<Draft>): void;
  /** With another trade, it is no longer the job that a plan described. */
  chooseTrade(trade: Draft['trade']): void;
  /** A quantity of zero removes the line. Returns false when the order has no room for another. */
  setMaterial(line: MaterialLine): boolean;
  /** Moves to the prices that the server gave at this time, unless it has given later ones. */
  takePrices(prices: Prices, at: number): void;
  startFromPlan(plan: Plan, context: Pick<Draft, 'description' | 'addressId'>): void;
  clear(): void;
}

export function emptyDraft(): Draft {
  return {
    id: newId(),
    trade: null,
    workerCount: 1,
    days: 1,
    startDate: null,
    description: '',
    photos: [],
    addressId: null,
    materials: [],
    premiumPackage: null,
    planId: null,
    priceChanges: [],
  };
}

export function createDraft(
  storage: UserStorage,
  api: Pick<Api, 'uploadPhoto'>,
  kept: KeptPhotos,
): DraftStore {
  const state = createStoredState(storage, 'draft', emptyDraft(), draftFormat);
  const photos = createDraftPhotos(state, api, kept);
  const pricedAt = { trades: 0, materials: 0, packages: 0 };

  function takePrices(prices: Prices, at: number): void {
    for (const kind of Object.keys(prices) as (keyof Prices)[]) {
      if (at < pricedAt[kind]) continue;
      pricedAt[kind] = at;
      state.setState((draft) => repriced(draft, { [kind]: prices[kind] }));
    }
  }

  function setMaterial(line: MaterialLine): boolean {
    const materials = [...state.getState().materials];
    const found = materials.findIndex(({ materialId }) => materialId === line.materialId);
    const lines = line.quantity > 0 ? [line] : [];
    materials.splice(found === -1 ? materials.length : found, 1, ...lines);
    if (materials.length > limits.materialLines) return false;
    state.setState({ materials });
    return true;
  }

  function startAfresh(choices?: Partial<Draft>): void {
    photos.removeAll();
    state.setState({ ...emptyDraft(), ...choices });
  }

  return {
    state,
    restored: state.restored.then(photos.restore),
    photos,
    takePrices,
    setMaterial,
    update: (changes) => state.setState(changes),
    chooseTrade: (trade) =>
      state.setState((draft) => ({
        trade,
        planId: trade?.id === draft.trade?.id ? draft.planId : null,
      })),
    startFromPlan: ({ id, tradeId, trade, workerCount, days, materials }, context) =>
      startAfresh({
        ...context,
        planId: id,
        trade: { ...trade, id: tradeId },
        workerCount,
        days,
        materials,
      }),
    clear: () => startAfresh(),
  };
}
