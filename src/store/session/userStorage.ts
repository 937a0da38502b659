import { deviceStorage, type DeviceStorage } from '../../utils/device/storage';

export const userKeyPrefix = 'user:';

export const userKey = (userId: string, key: string): string => `${userKeyPrefix}${userId}:${key}`;

/** One user's part of the phone's storage. Her other browser tabs share it. */
export type UserStorage = Pick<DeviceStorage, 'getItem' | 'setItem' | 'removeItem'>;

/** Writes stop when `closed` fires, so a slow reply cannot leave data behind after sign-out. */
export function createUserStorage(userId: string, closed: AbortSignal): UserStorage {
  return {
    getItem: (key) => deviceStorage.getItem(userKey(userId, key)),
    removeItem: (key) => deviceStorage.removeItem(userKey(userId, key)),
    async setItem(key, value) {
      if (!closed.aborted) await deviceStorage.setItem(userKey(userId, key), value);
    },
  };
}
