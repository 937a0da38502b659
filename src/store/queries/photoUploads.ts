import { useState } from 'react';

import { newId } from '../../utils/device/ids';
import type { LocalFile } from '../../utils/device/types';
import { useSession } from '../session/useSession';

interface Upload {
  id: string;
  file: LocalFile;
  uri: string;
  status: 'uploading' | 'failed' | 'done';
  progress?: number;
  url?: string;
}

export interface PhotoUploads {
  photos: Upload[];
  /** Null until every photo has arrived. */
  urls: string[] | null;
  onAdd: (files: LocalFile[]) => void;
  onRetry: (id: string) => void;
  onRemove: (id: string) => void;
}

/** The photos of an open form. Each goes up while the user types. */
export function usePhotoUploads(): PhotoUploads {
  const { api } = useSession();
  const [photos, setPhotos] = useState<Upload[]>([]);

  function upload({ id, file }: Upload): void {
    const update = (changes: Partial<Upload>): void =>
      setPhotos((all) => all.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo)));
    update({ status: 'uploading', progress: 0 });
    api.uploadPhoto({ file }, { onProgress: (progress) => update({ progress }) }).then(
      ({ url }) => update({ status: 'done', url }),
      () => update({ status: 'failed' }),
    );
  }

  const urls = photos.flatMap(({ url }) => url ?? []);
  return {
    photos,
    urls: urls.length === photos.length ? urls : null,
    onAdd(files) {
      const added = files.map((file): Upload => ({
        id: newId(),
        file,
        uri: file.uri,
        status: 'uploading',
      }));
      setPhotos((all) => [...all, ...added]);
      added.forEach(upload);
    },
    onRetry: (id) => photos.filter((photo) => photo.id === id).forEach(upload),
    onRemove: (id) => setPhotos((all) => all.filter((photo) => photo.id !== id)),
  };
}
