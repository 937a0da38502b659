import { randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { limits, thumbnailUrl } from '#contract';

import { day, hour } from '../../basics/time';
import { transact } from '../../services/transact';
import { plainImage, serverForTest, startStandIn, type TestServer } from '../../testing';
import { speckledPng } from '../../testing/photos';
import { attachUploads, detachUploads, eraseUploadsOf, photoLink, s3Store, uploadIdOf } from '.';

const upload = (bytes: Buffer) => ({ file: { name: 'photo.jpg', bytes } });
const statusOf = async (server: TestServer, link: string) =>
  (await fetch(server.url + link)).status;

async function open(server: TestServer, link: string) {
  const response = await fetch(server.url + link);
  return sharp(await response.arrayBuffer()).metadata();
}

async function stored({ storage, services }: TestServer) {
  const paths = await readdir(storage.dataDir, { recursive: true });
  const rows = await services.db.selectFrom('uploads').select('id').execute();
  return { files: paths.filter((path) => path.endsWith('.jpg')).length, rows: rows.length };
}

function attach(server: TestServer, userId: string, urls: string[], recordId = randomUUID()) {
  return transact(server.services, (tx) => attachUploads(tx, { userId, recordId, urls }));
}

describe('an uploaded photo', () => {
  it('is served upright and without EXIF or GPS', async () => {
    const server = await serverForTest();
    const bytes = await plainImage(400, 200)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '6/1 12/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(bytes).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.any(Buffer),
    });

    const { url } = await (await server.signIn()).call('uploadPhoto', upload(bytes));
    for (const link of [url, thumbnailUrl(url)]) {
      const { width, height, exif, orientation } = await open(server, link);
      expect({ width, height, exif, orientation }).toEqual({ width: 200, height: 400 });
    }
  });

  it.each(['png', 'webp'] as const)('can be a %s, whatever it is called', async (format) => {
    const server = await serverForTest();
    const bytes = await plainImage(3000, 1500).toFormat(format).toBuffer();
    const { url } = await (await server.signIn()).call('uploadPhoto', upload(bytes));
    expect(await open(server, url)).toMatchObject({ format: 'jpeg', width: 2896, height: 1448 });
    expect(await open(server, thumbnailUrl(url))).toMatchObject({ width: 489, height: 244 });
  });

  it('is refused, leaving nothing, when it is no photo or too large', async () => {
    const server = await serverForTest();
    const { refusal } = await server.signIn();
    const jpeg = await plainImage(800, 600).jpeg().toBuffer();
    const files: [Buffer, string][] = [
      [Buffer.alloc(0), 'IMAGE_UNREADABLE'],
      [
        Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
        'IMAGE_UNREADABLE',
      ],
      [await plainImage().gif().toBuffer(), 'IMAGE_UNREADABLE'],
      [jpeg.subarray(0, jpeg.length / 2), 'IMAGE_UNREADABLE'],
      [Buffer.concat([jpeg], limits.photoBytes + 1), 'TOO_LARGE'],
      [await plainImage(5001, 5000).png().toBuffer(), 'TOO_LARGE'],
    ];
    for (const [bytes, code] of files) {
      expect((await refusal('uploadPhoto', upload(bytes))).code).toBe(code);
    }
    expect((await refusal('uploadPhoto', { body: {} })).details).toEqual({
      fields: [{ path: 'file', issue: 'REQUIRED' }],
    });
    expect(await stored(server)).toEqual({ files: 0, rows: 0 });
  });

  it("counts against its uploader's day", async () => {
    const server = await serverForTest({ allowances: { uploadsPerDayPerUser: 3 } });
    const busy = await server.signIn();
    const burst = await Promise.allSettled(Array.from({ length: 8 }, busy.uploadPhoto));
    expect(burst.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
    await expect(busy.uploadPhoto()).rejects.toThrow('RATE_LIMITED');

    await (await server.signIn()).uploadPhoto();
    server.clock.advance(day);
    await busy.uploadPhoto();
  });

  it("counts against its uploader's day by what is stored, even in a burst", async () => {
    // Three uploads allow 1.5 MB, and each of these is stored as more than half of that.
    const server = await serverForTest({ allowances: { uploadsPerDayPerUser: 3 } });
    const busy = await server.signIn();
    const photo = upload(await speckledPng(2800));
    const burst = await Promise.all([1, 2, 3].map(() => busy.attempt('uploadPhoto', photo)));
    expect(burst.map(({ status }) => status).sort()).toEqual([201, 201, 429]);
    expect(await stored(server)).toEqual({ files: 4, rows: 2 });

    server.clock.advance(hour);
    expect(await busy.refusal('uploadPhoto', photo)).toMatchObject({
      code: 'DAILY_LIMIT',
      retryAfterSeconds: 23 * 3600,
    });
    await (await server.signIn()).uploadPhoto();
    server.clock.advance(23 * hour);
    await busy.uploadPhoto();
  });
});

describe('a link', () => {
  it('stays the same for hours, can be cached privately, and then expires', async () => {
    const server = await serverForTest({ now: '2027-03-01T03:00:00Z' });
    const link = await (await server.signIn()).uploadPhoto();
    server.clock.advance(20 * hour);
    expect(photoLink(server.services, uploadIdOf(link) ?? '')).toBe(link);
    const { headers } = await fetch(server.url + link);
    expect(headers.get('cache-control')).toBe(`private, max-age=${25 * 3600}, immutable`);

    server.clock.advance(25 * hour);
    expect(await statusOf(server, link)).toBe(404);
  });

  it('opens only its own photo, and only as it was given', async () => {
    const server = await serverForTest();
    const { uploadPhoto } = await server.signIn();
    const [path, query] = (await uploadPhoto()).split('?');
    const [otherPath] = (await uploadPhoto()).split('?');
    const altered = [`${path}`, `${otherPath}?${query}`, `${path}?${query?.replace('=1', '=2')}`];
    for (const link of altered) expect(await statusOf(server, link)).toBe(404);
  });

  it('works on another process with the same database', async () => {
    const server = await serverForTest();
    const link = await (await server.signIn()).uploadPhoto();
    expect(await statusOf(await serverForTest({ storage: server.storage }), link)).toBe(200);
  });
});

describe('attaching', () => {
  it('is for the uploader alone, and ignores the expiry of the link', async () => {
    const server = await serverForTest();
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const link = await owner.uploadPhoto();
    server.clock.advance(3 * day);

    expect(await attach(server, owner.user.id, [server.url + link])).toEqual([uploadIdOf(link)]);
    const photoUrls = [link, 'not a link'];
    await expect(attach(server, other.user.id, photoUrls)).rejects.toMatchObject({
      body: { code: 'UPLOAD_MISSING', details: { photoUrls } },
    });
  });

  it('keeps a photo past its first week, for as long as any record uses it', async () => {
    const server = await serverForTest();
    const { uploadPhoto, user } = await server.signIn();
    const [used, unused] = [await uploadPhoto(), await uploadPhoto()];
    const records = [randomUUID(), randomUUID()];
    for (const recordId of records) await attach(server, user.id, [used], recordId);

    server.clock.advance(7 * day - 1);
    await server.runHousekeeping();
    expect(await stored(server)).toEqual({ files: 4, rows: 2 });

    server.clock.advance(1);
    await transact(server.services, (tx) => detachUploads(tx, records.slice(0, 1)));
    await server.runHousekeeping();
    expect(await stored(server)).toEqual({ files: 2, rows: 1 });
    await expect(attach(server, user.id, [unused])).rejects.toThrow('A photo is missing');
    // A photo in use costs later rounds nothing.
    const left = await server.services.db.selectFrom('uploads').select('sweepAt').execute();
    expect(left).toEqual([{ sweepAt: null }]);

    await transact(server.services, (tx) => detachUploads(tx, records));
    await server.runHousekeeping();
    expect(await stored(server)).toEqual({ files: 0, rows: 0 });
  });
});

describe('when the store fails', () => {
  it('an upload is refused clearly, and works again once the disk does', async () => {
    const server = await serverForTest();
    const { uploadPhoto } = await server.signIn();
    const obstacle = join(server.storage.dataDir, 'photos');
    await writeFile(obstacle, '');
    await expect(uploadPhoto()).rejects.toThrow(/503.*STORAGE_UNAVAILABLE/);

    await rm(obstacle);
    await uploadPhoto();
    server.clock.advance(2 * hour);
    await server.runHousekeeping();
    expect(await stored(server)).toEqual({ files: 2, rows: 1 });
  });

  it('an erased photo opens for nobody, and housekeeping removes its files later', async () => {
    const keys = new Set<string | undefined>();
    let isDown = false;
    const url = await startStandIn(({ method, path }) => {
      if (isDown) return [503, '<Error><Code>ServiceUnavailable</Code></Error>'];
      if (method === 'PUT') keys.add(path);
      if (method === 'DELETE') keys.delete(path);
      return [200, ''];
    });
    const photoStore = s3Store({ url, region: 'r', accessKeyId: 'id', secretAccessKey: 'key' });
    const server = await serverForTest({ photoStore });
    const { uploadPhoto, user } = await server.signIn();
    const [erased, kept] = [await uploadPhoto(), await uploadPhoto()];

    await attach(server, user.id, [kept]);

    isDown = true;
    await transact(server.services, (tx) => eraseUploadsOf(tx, user.id));
    expect([await statusOf(server, erased), await statusOf(server, kept)]).toEqual([404, 503]);

    isDown = false;
    await server.runHousekeeping();
    expect([...keys]).toEqual(Array(2).fill(expect.stringContaining(uploadIdOf(kept) ?? '')));
  });
});
