import { limits, type MaterialLine } from '#contract';

import type { KeptPhotos } from '../../utils/device/types';
import type { Api } from '../api/client';
import { createStoredState, type StoredState } from '../session/storedState';
import type { UserStorage } from '../session/userStorage';
import { emptyDraft } from './draft';
import { draftFormat, type Draft, type DraftJob } from './draftFormat';
import { withJobAdded, withJobChanged, withoutJob } from './draftJobs';
import { createDraftPhotos, type DraftPhotos } from './draftPhotos';
import { repriced, type Prices } from './prices';

export interface DraftStore {
  state: StoredState<Draft>;
  restored: Promise<void>;
  /** Their uploads carry on when Book Job is left. */
  photos: DraftPhotos;
  update(changes: Partial<Draft>): void;
  change(rule: (draft: Draft) => Draft): void;
  addJob(trade?: DraftJob['trade']): void;
  changeJob(key: string, changes: Partial<DraftJob>): void;
  removeJob(key: string): void;
  /** A quantity of zero removes the line. Returns false when the order has no room for another. */
  setMaterial(line: MaterialLine): boolean;
  /** Moves to the prices that the server gave at this time, unless it has given later ones. */
  takePrices(prices: Prices, at: number): void;
  /** Gives up the present draft and its photos for this one. */
  replace(draft: Draft): void;
  clear(): void;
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

  function replace(draft: Draft): void {
    photos.removeAll();
    state.setState(draft);
  }

  return {
    state,
    restored: state.restored.then(photos.restore),
    photos,
    takePrices,
    setMaterial,
    update: (changes) => state.setState(changes),
    change: (rule) => state.setState(rule),
    addJob: (trade = null) => state.setState((draft) => withJobAdded(draft, trade)),
    changeJob: (key, changes) => state.setState((draft) => withJobChanged(draft, key, changes)),
    removeJob: (key) => state.setState((draft) => withoutJob(draft, key)),
    replace,
    clear: () => replace(emptyDraft()),
  };
}
