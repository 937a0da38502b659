import { createStore, type StoreApi } from 'zustand';

import { photoPath } from '#contract';

import { newId } from '../../utils/device/ids';
import type { KeptPhotos, LocalFile } from '../../utils/device/types';
import type { Api } from '../api/client';
import type { Draft, DraftPhoto } from './draftFormat';

/** What this run of the app knows about one of the draft's photos. */
export interface PhotoCopy {
  /** Absent when the device has lost it, or the draft is from a release that kept none. */
  file?: LocalFile;
  hasFailed?: boolean;
  progress?: number;
}

export type PhotoStatus = 'done' | 'uploading' | 'failed' | 'missing';

export function statusOf({ url }: DraftPhoto, copy: PhotoCopy = {}): PhotoStatus {
  if (url) return 'done';
  if (!copy.file) return 'missing';
  return copy.hasFailed ? 'failed' : 'uploading';
}

/**
 * A photo takes its place in the draft when it is picked, and stays on the device as long as the
 * draft does, because its link expires in two days and the server drops an unused upload in seven.
 */
export interface DraftPhotos {
  copies: StoreApi<Record<string, PhotoCopy | undefined>>;
  /** Finds the copies of a restored draft, and carries on with its unfinished uploads. */
  restore(): Promise<void>;
  add(files: LocalFile[]): void;
  retry(id: string): void;
  remove(id: string): void;
  removeAll(): void;
  /** Uploads again those that the server no longer has. With no copy, a photo is then missing. */
  replaceLost(photoUrls: string[]): void;
  /** Takes the server's newer links for photos that have no copy to be shown from. */
  renewLinks(photoUrls: string[]): void;
}

export function createDraftPhotos(
  draft: StoreApi<Draft>,
  api: Pick<Api, 'uploadPhoto'>,
  kept: KeptPhotos,
): DraftPhotos {
  const copies = createStore<Record<string, PhotoCopy | undefined>>(() => ({}));
  const photos = (): DraftPhoto[] => draft.getState().photos;
  const fileOf = (id: string): LocalFile | undefined => copies.getState()[id]?.file;
  let lastUpload = Promise.resolve();

  function note(id: string, news: PhotoCopy): void {
    copies.setState(({ [id]: copy }) => ({ [id]: copy && { ...copy, ...news } }));
  }

  function setLink(id: string, url: string | null): void {
    draft.setState({ photos: photos().map((photo) => (photo.id === id ? { id, url } : photo)) });
  }

  function upload(id: string): void {
    note(id, { hasFailed: false, progress: 0 });
    // One at a time: on a weak signal, six at once would all run into the timeout together.
    lastUpload = lastUpload.then(async () => {
      const file = fileOf(id);
      if (!file || photos().some((photo) => photo.id === id && photo.url)) return;
      try {
        const onProgress = (progress: number): void => note(id, { progress });
        setLink(id, (await api.uploadPhoto({ file }, { onProgress })).url);
      } catch {
        note(id, { hasFailed: true });
      }
    });
  }

  function remove(id: string): void {
    draft.setState({ photos: photos().filter((photo) => photo.id !== id) });
    copies.setState({ [id]: undefined });
    void kept.remove(id);
  }

  return {
    copies,
    remove,
    retry: upload,
    removeAll: () => photos().forEach(({ id }) => remove(id)),
    async restore() {
      for (const { id, url } of photos()) {
        const file = await kept.find(id);
        if (file) copies.setState({ [id]: { file } });
        if (!url) upload(id);
      }
    },
    add(files) {
      for (const file of files) {
        const id = newId();
        copies.setState({ [id]: { file } });
        draft.setState({ photos: [...photos(), { id, url: null }] });
        // She may remove it while it is still being copied.
        void kept.keep(id, file).then(() => (fileOf(id) ? undefined : kept.remove(id)));
        upload(id);
      }
    },
    replaceLost(photoUrls) {
      for (const { id } of photos().filter(({ url }) => url && photoUrls.includes(url))) {
        setLink(id, null);
        upload(id);
      }
    },
    renewLinks(photoUrls) {
      for (const { id, url } of photos()) {
        const renewed = photoUrls.find((link) => url && photoPath(link) === photoPath(url));
        if (renewed && renewed !== url && !fileOf(id)) setLink(id, renewed);
      }
    },
  };
}
