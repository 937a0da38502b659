import { fileAccess, readFile, writeFile } from '../../../e2e/native/support/standIns/disk';
import { eraseKeptPhotos, keptPhotosOf } from './keptPhotos';
import { jpegFile } from './shrinkPhotos';

const picked = (bytes: string) => ({ ...jpegFile, uri: writeFile(bytes) });

async function bytesOf(userId: string, id: string) {
  const file = await keptPhotosOf(userId).find(id);
  return file && readFile(file.uri).toString();
}

test('a kept photo outlives the picked file, until it is removed or erased', async () => {
  const [wall, sari] = [picked('wall'), keptPhotosOf('sari')];
  await eraseKeptPhotos();
  await Promise.all([sari.keep('a', wall), sari.keep('b', picked('roof'))]);
  await keptPhotosOf('budi').keep('a', picked('floor'));
  await fileAccess.FileSystem.unlink(wall.uri.replace('file://', ''));
  expect(await bytesOf('sari', 'a')).toBe('wall');

  await Promise.all([sari.remove('a'), sari.remove('never kept')]);
  expect([await bytesOf('sari', 'a'), await bytesOf('budi', 'a')]).toEqual([null, 'floor']);
  await eraseKeptPhotos('sari');
  expect([await bytesOf('sari', 'b'), await bytesOf('budi', 'a')]).toEqual(['roof', null]);
  await eraseKeptPhotos();
  expect(await bytesOf('sari', 'b')).toBeNull();
});
