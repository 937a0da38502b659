import { useEffect } from 'react';
import { useStore } from 'zustand';

import { photoLink } from '../../utils/device/photoLink';
import type { LocalFile } from '../../utils/device/types';
import { useSession, useUser } from '../session/useSession';
import type { DraftStore } from './createDraft';
import type { Draft, DraftPhoto } from './draftFormat';
import { statusOf, type PhotoStatus } from './draftPhotos';
import type { Prices } from './prices';

export function useDraftStore(): DraftStore {
  return useSession().draft;
}

/** Redraws its component only when what it selects has changed. */
export function useDraft<Part>(select: (draft: Draft) => Part): Part {
  return useStore(useDraftStore().state, select);
}

/** One form serves a customer, and an operator who has her on the phone. */
export function useOrderKind(): 'own' | 'phoneIn' {
  return useUser().role === 'operator' ? 'phoneIn' : 'own';
}

export interface ShownPhoto extends DraftPhoto {
  status: PhotoStatus;
  progress?: number;
  file?: LocalFile;
  /** Empty for a missing photo. */
  uri: string;
  thumbnailUri?: string;
}

/** The draft's photos in their order, shown from the device's copy where there is one. */
export function useDraftPhotos(): ShownPhoto[] {
  const copies = useStore(useDraftStore().photos.copies);
  return useDraft(({ photos }) => photos).map((photo) => {
    const copy = copies[photo.id];
    const source = !copy?.file && photo.url ? photoLink(photo.url) : { uri: copy?.file?.uri ?? '' };
    return { ...photo, ...copy, ...source, status: statusOf(photo, copy) };
  });
}

/** Why a photo is not on the server yet, if one is not. A missing one counts as failed. */
export function useUnsentPhotos(): 'failed' | 'uploading' | undefined {
  const photos = useDraft((draft) => draft.photos);
  return useStore(useDraftStore().photos.copies, (copies) => {
    const unsent = photos.filter(({ url }) => !url).map((it) => statusOf(it, copies[it.id]));
    if (unsent.length === 0) return undefined;
    return unsent.every((status) => status === 'uploading') ? 'uploading' : 'failed';
  });
}

interface Answer<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  isStale: boolean;
}

/** Keeps the draft at the prices in a query's answer, unless that is an old one from the cache. */
export function useFollowPrices<Data>(
  { data, dataUpdatedAt, isStale }: Answer<Data>,
  pricesOf: (data: Data) => Prices,
): void {
  const draft = useDraftStore();
  useEffect(() => {
    if (data && !isStale) draft.takePrices(pricesOf(data), dataUpdatedAt);
  }, [draft, data, dataUpdatedAt, isStale, pricesOf]);
}
