import { createStore, type StoreApi } from 'zustand';

import type { LocalFile } from '../../utils/device/files';
import { newId } from '../../utils/device/ids';
import type { Api } from '../api/client';

interface PhotoUpload {
  id: string;
  file: LocalFile;
  status: 'uploading' | 'failed';
  progress: number;
}

export interface PhotoUploads {
  state: StoreApi<{ pending: PhotoUpload[] }>;
  add(files: LocalFile[]): void;
  retry(id: string): void;
  remove(id: string): void;
  removeAll(): void;
}

/** Kept in memory only, because a picked file does not outlive the app. */
export function createPhotoUploads(
  api: Pick<Api, 'uploadPhoto'>,
  onUploaded: (photoUrl: string) => void,
): PhotoUploads {
  const state = createStore<{ pending: PhotoUpload[] }>(() => ({ pending: [] }));

  function find(id: string): PhotoUpload | undefined {
    return state.getState().pending.find((upload) => upload.id === id);
  }

  function change(id: string, changes: Partial<PhotoUpload>): void {
    state.setState(({ pending }) => ({
      pending: pending.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    }));
  }

  function remove(id: string): void {
    state.setState(({ pending }) => ({ pending: pending.filter((upload) => upload.id !== id) }));
  }

  async function send(id: string): Promise<void> {
    const file = find(id)?.file;
    if (!file) return;
    change(id, { status: 'uploading', progress: 0 });
    try {
      const { url } = await api.uploadPhoto(
        { file },
        { onProgress: (progress) => change(id, { progress }) },
      );
      // It may have been removed meanwhile, or the whole draft discarded.
      if (find(id)) onUploaded(url);
      remove(id);
    } catch {
      change(id, { status: 'failed' });
    }
  }

  function add(files: LocalFile[]): void {
    const added = files.map((file): PhotoUpload => ({
      id: newId(),
      file,
      status: 'uploading',
      progress: 0,
    }));
    state.setState(({ pending }) => ({ pending: [...pending, ...added] }));
    // One at a time: on a weak signal, six at once would all run into the timeout together.
    void added.reduce((earlier, { id }) => earlier.then(() => send(id)), Promise.resolve());
  }

  return {
    state,
    add,
    remove,
    retry: (id) => void send(id),
    removeAll: () => state.setState({ pending: [] }),
  };
}
