import { eraseKeptPhotos } from '../../utils/device/keptPhotos';
import { deviceStorage, type DeviceStorage } from '../../utils/device/storage';

const userKeyPrefix = 'user:';

/** What the server does not have. Every other key is a copy of something that it does. */
const unsentKeys = ['draft', 'outbox', 'typed', 'plans'];

const scoped = (userId: string, key: string): string => `${userKeyPrefix}${userId}:${key}`;

/** One user's part of the phone's storage. Her other browser tabs share it. */
export type UserStorage = Pick<DeviceStorage, 'getItem' | 'setItem' | 'removeItem'>;

/** Writes stop when `closed` fires, so a slow reply cannot leave data behind after sign-out. */
export function createUserStorage(userId: string, closed: AbortSignal): UserStorage {
  return {
    getItem: (key) => deviceStorage.getItem(scoped(userId, key)),
    removeItem: (key) => deviceStorage.removeItem(scoped(userId, key)),
    async setItem(key, value) {
      if (!closed.aborted) await deviceStorage.setItem(scoped(userId, key), value);
    },
  };
}

/** Erases what every user has on this phone, but for the unsent work of `sparedUserId`. */
export async function eraseUserStorage(sparedUserId?: string): Promise<void> {
  const spared = sparedUserId ? unsentKeys.map((key) => scoped(sparedUserId, key)) : [];
  const keys = await deviceStorage.getAllKeys();
  await deviceStorage.removeMany(
    keys.filter((key) => key.startsWith(userKeyPrefix) && !spared.includes(key)),
  );
  await eraseKeptPhotos(sparedUserId);
}
