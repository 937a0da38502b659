import { limits, type MaterialLine, type Plan } from '#contract';

import { newId } from '../../utils/device/ids';
import type { KeptPhotos } from '../../utils/device/types';
import type { Api } from '../api/client';
import { createStoredState, type StoredState } from '../session/storedState';
import type { UserStorage } from '../session/userStorage';
import type { Draft } from './draft';
import { createPhotoUploads, type PhotoUploads } from './photoUploads';

export interface DraftStore {
  state: StoredState<Draft>;
  restored: Promise<void>;
  /** Photos on their way into the draft. They carry on when Book Job is left. */
  uploads: PhotoUploads;
  update(changes: Partial<Draft>): void;
  /** With another trade, it is no longer the job that a plan described. */
  chooseTrade(trade: Draft['trade']): void;
  /** A quantity of zero removes the line. Returns false when the order has no room for another. */
  setMaterial(line: MaterialLine): boolean;
  removePhotos(photoUrls: string[]): void;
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
    photoUrls: [],
    addressId: null,
    materials: [],
    premiumPackage: null,
    planId: null,
  };
}

export function createDraft(
  storage: UserStorage,
  api: Pick<Api, 'uploadPhoto'>,
  _kept?: KeptPhotos,
): DraftStore {
  const state = createStoredState(storage, 'draft', emptyDraft());
  const uploads = createPhotoUploads(api, (url) =>
    state.setState(({ photoUrls }) => ({ photoUrls: [...photoUrls, url] })),
  );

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
    uploads.removeAll();
    state.setState({ ...emptyDraft(), ...choices });
  }

  return {
    state,
    restored: state.restored,
    uploads,
    setMaterial,
    update: (changes) => state.setState(changes),
    chooseTrade: (trade) =>
      state.setState((draft) => ({
        trade,
        planId: trade?.id === draft.trade?.id ? draft.planId : null,
      })),
    removePhotos: (removed) =>
      state.setState(({ photoUrls }) => ({
        photoUrls: photoUrls.filter((url) => !removed.includes(url)),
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
