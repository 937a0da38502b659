import { randomBytes } from 'node:crypto';

import { afterAll, expect, it } from 'vitest';

import { serveOptions } from '../../../cli/options';
import { serverForTest, startSeaweedFs } from '../../../testing';

const bucket = await startSeaweedFs();
afterAll(bucket.destroy);

const storeWith = (settings = {}) =>
  serveOptions({ OTP_PROVIDER: 'console', ...bucket.environment, ...settings }).photoStore;

it('keeps bytes privately until they are deleted, and deleting twice is fine', async () => {
  const store = storeWith();
  const bytes = randomBytes(900_000);
  await store.put('ab/photo.jpg', bytes);
  expect((await store.get('ab/photo.jpg'))?.equals(bytes)).toBe(true);
  expect((await fetch(`${bucket.environment.S3_BUCKET_URL}/ab/photo.jpg`)).status).toBe(403);

  await store.delete('ab/photo.jpg');
  await store.delete('ab/photo.jpg');
  expect(await store.get('ab/photo.jpg')).toBeUndefined();
});

it('serves from one process a photo that was uploaded to another', async () => {
  const server = await serverForTest({ photoStore: storeWith() });
  const other = await serverForTest({ photoStore: storeWith(), storage: server.storage });
  const response = await fetch(other.url + (await (await server.signIn()).uploadPhoto()));
  expect([response.status, response.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
});

it('refuses an upload clearly when the key is wrong, and logs why', async () => {
  const server = await serverForTest({ photoStore: storeWith({ S3_SECRET_ACCESS_KEY: 'wrong' }) });
  await expect((await server.signIn()).uploadPhoto()).rejects.toThrow('STORAGE_UNAVAILABLE');
  expect(server.logLines.join()).toContain('SignatureDoesNotMatch');
});
