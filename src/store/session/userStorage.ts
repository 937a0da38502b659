import { deviceStorage, type DeviceStorage } from '../../utils/device/storage';

const userKeyPrefix = 'user:';

/** One user's part of the phone's storage. Her other browser tabs share it. */
export type UserStorage = Pick<DeviceStorage, 'getItem' | 'setItem' | 'removeItem'>;

/** Writes stop when `closed` fires, so a slow reply cannot leave data behind after sign-out. */
export function createUserStorage(userId: string, closed: AbortSignal): UserStorage {
  const scoped = (key: string): string => `${userKeyPrefix}${userId}:${key}`;
  return {
    getItem: (key) => deviceStorage.getItem(scoped(key)),
    removeItem: (key) => deviceStorage.removeItem(scoped(key)),
    async setItem(key, value) {
      if (!closed.aborted) await deviceStorage.setItem(scoped(key), value);
    },
  };
}

export async function eraseUserStorage(): Promise<void> {
  const keys = await deviceStorage.getAllKeys();
  await deviceStorage.removeMany(keys.filter((key) => key.startsWith(userKeyPrefix)));
}
