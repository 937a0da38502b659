import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { jpegFile } from './shrinkPhotos';
import type { EraseKeptPhotos, KeptPhotosOf } from './types';

// Neither is backed up. Android's cleaners empty the cache, and iOS copies documents to iCloud.
const root = `${Platform.OS === 'ios' ? Dirs.CacheDir : Dirs.DocumentDir}/kept-photos`;

export const keptPhotosOf: KeptPhotosOf = (userId) => {
  const folder = `${root}/${userId}`;
  const pathOf = (id: string): string => `${folder}/${id}.jpg`;
  return {
    async keep(id, { uri }) {
      // Android refuses to make a folder that exists.
      await FileSystem.mkdir(folder).catch(() => undefined);
      await FileSystem.cp(uri, pathOf(id)).catch(() => undefined);
    },
    async find(id) {
      const isKept = await FileSystem.exists(pathOf(id)).catch(() => false);
      return isKept ? { ...jpegFile, uri: encodeURI(`file://${pathOf(id)}`) } : null;
    },
    remove: (id) => FileSystem.unlink(pathOf(id)).catch(() => undefined),
  };
};

export const eraseKeptPhotos: EraseKeptPhotos = async (exceptUserId) => {
  if (!(await FileSystem.exists(root))) return;
  const others = (await FileSystem.ls(root)).filter((userId) => userId !== exceptUserId);
  await Promise.all(others.map((userId) => FileSystem.unlink(`${root}/${userId}`)));
};
