import { jpegFile } from './shrinkPhotos';
import type { EraseKeptPhotos, KeptPhotosOf } from './types';

// IndexedDB, because localStorage holds only a few megabytes and the Cache API needs HTTPS.
const name = 'kept-photos';

type Key = [userId: string, id: string];

function open(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open(name);
    opening.onupgradeneeded = () => opening.result.createObjectStore(name);
    opening.onsuccess = () => resolve(opening.result);
    opening.onerror = () => reject(opening.error);
  });
}

/** Resolves with the request's result once it is committed. */
async function transact<Result>(
  request: (photos: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const database = await open();
  return new Promise<Result>((resolve, reject) => {
    const transaction = database.transaction(name, 'readwrite');
    const asked = request(transaction.objectStore(name));
    transaction.oncomplete = () => resolve(asked.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

export const keptPhotosOf: KeptPhotosOf = (userId) => {
  const keyOf = (id: string): Key => [userId, id];
  return {
    async keep(id, { blob }) {
      await transact((photos) => photos.put(blob, keyOf(id))).catch(() => undefined);
    },
    async find(id) {
      const blob: unknown = await transact((photos) => photos.get(keyOf(id))).catch(() => null);
      return blob instanceof Blob ? { ...jpegFile, blob, uri: URL.createObjectURL(blob) } : null;
    },
    remove: (id) => transact((photos) => photos.delete(keyOf(id))).catch(() => undefined),
  };
};

export const eraseKeptPhotos: EraseKeptPhotos = async (exceptUserId) => {
  const keys = (await transact((photos) => photos.getAllKeys())) as Key[];
  const others = keys.filter(([userId]) => userId !== exceptUserId);
  await Promise.all(others.map((key) => transact((photos) => photos.delete(key))));
};
