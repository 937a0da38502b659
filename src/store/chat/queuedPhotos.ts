import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeptPhotos, LocalFile } from '../../utils/device/types';
import { ApiError } from '../api/ApiError';
import type { ChatApi } from './dependencies';

export interface QueuedPhoto {
  file: LocalFile;
  /** How much has gone up, from 0 to 1. */
  progress: number;
}

/** The files of the photos in the outbox, each under its message's `clientId`. */
export interface QueuedPhotos {
  store: StoreApi<Record<string, QueuedPhoto | undefined>>;
  keep(clientId: string, file: LocalFile): Promise<void>;
  /** Also finds a file that an earlier run kept. Null when the device has lost it. */
  find(clientId: string): Promise<LocalFile | null>;
  /** Gives the photo's link, or rejects with the reason. */
  upload(clientId: string): Promise<string>;
  drop(clientId: string): void;
}

export function createQueuedPhotos(api: ChatApi, kept: KeptPhotos): QueuedPhotos {
  const store = createStore<Record<string, QueuedPhoto | undefined>>(() => ({}));
  const uploads = new Map<string, AbortController>();

  function show(clientId: string, file: LocalFile, progress = 0): void {
    store.setState({ [clientId]: { file, progress } });
  }

  async function find(clientId: string): Promise<LocalFile | null> {
    const held = store.getState()[clientId];
    if (held) return held.file;
    const file = await kept.find(clientId);
    if (file) show(clientId, file);
    return file;
  }

  return {
    store,
    find,

    keep(clientId, file) {
      show(clientId, file);
      return kept.keep(clientId, file);
    },

    async upload(clientId) {
      const upload = new AbortController();
      uploads.set(clientId, upload);
      const file = await find(clientId);
      if (!file) throw new ApiError('UPLOAD_MISSING');
      const onProgress = (progress: number): void => {
        if (!upload.signal.aborted) show(clientId, file, progress);
      };
      try {
        return (await api.uploadPhoto({ file }, { signal: upload.signal, onProgress })).url;
      } finally {
        onProgress(0);
      }
    },

    drop(clientId) {
      uploads.get(clientId)?.abort();
      uploads.delete(clientId);
      store.setState({ [clientId]: undefined });
      void kept.remove(clientId);
    },
  };
}
