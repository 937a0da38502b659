import { eraseKeptPhotos } from '../../utils/device/keptPhotos';
import { deviceStorage } from '../../utils/device/storage';
import { userKey, userKeyPrefix } from './userStorage';

/** What the server does not have. Every other key is a copy of something that it does. */
const unsentKeys = ['draft', 'outbox', 'typed', 'plans'];

/** Erases what every user has on this phone, but for the unsent work of `sparedUserId`. */
export async function eraseUserStorage(sparedUserId?: string): Promise<void> {
  const spared = sparedUserId ? unsentKeys.map((key) => userKey(sparedUserId, key)) : [];
  const keys = await deviceStorage.getAllKeys();
  await deviceStorage.removeMany(
    keys.filter((key) => key.startsWith(userKeyPrefix) && !spared.includes(key)),
  );
  await eraseKeptPhotos(sparedUserId);
}
