import { useStore } from 'zustand';

import { useSession } from '../session/useSession';
import type { DraftStore } from './createDraft';
import type { Draft } from './draft';

export function useDraftStore(): DraftStore {
  return useSession().draft;
}

/** Redraws its component only when what it selects has changed. */
export function useDraft<Part>(select: (draft: Draft) => Part): Part {
  return useStore(useDraftStore().state, select);
}

/** Why a photo is not in the draft yet, if one is not. */
export function useUnsentPhotos(): 'failed' | 'uploading' | undefined {
  return useStore(
    useDraftStore().uploads.state,
    ({ pending }) => (pending.find(({ status }) => status === 'failed') ?? pending[0])?.status,
  );
}
