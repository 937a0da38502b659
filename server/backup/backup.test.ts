import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { expect, it, onTestFinished } from 'vitest';

import { createLog } from '../basics/log';
import { openDatabase, readSchemaVersion } from '../database';
import { chores } from '../features';
import { diskStore, photoKey, uploadIdOf } from '../features/uploads';
import type { PhotoStore } from '../services';
import { runDueChores } from '../services/housekeeping';
import { createClient, createStorage, serverForTest, type TestStorage } from '../testing';
import { contentsOf } from '../testing/contents';
import { openFirm } from '../testing/firm';
import { backUp, restore, type Copying } from '.';
import { tableKeys } from './rows';

/** A second connection to a database, as the command opens beside a running server. */
function reach(storage: TestStorage) {
  const db = openDatabase(storage.database, createLog('silent'));
  onTestFinished(() => db.destroy());
  const photoDir = join(storage.dataDir, 'photos');
  const photoStore = diskStore(photoDir);
  const copying = {
    db,
    photoStore,
    signal: new AbortController().signal,
    onProgress: () => undefined,
  };
  const folder = join(storage.dataDir, 'backups');
  const file = join(folder, 'business.backup');
  return {
    storage,
    db,
    photoStore,
    folder,
    file,
    contents: () => contentsOf(db, photoStore),
    photoFiles: async () =>
      (await readdir(photoDir, { recursive: true }).catch(() => [])).filter((name) =>
        name.endsWith('.jpg'),
      ),
    async backUp(changes: Partial<Parameters<typeof backUp>[0]> = {}) {
      await mkdir(folder, { recursive: true });
      return backUp({ ...copying, file, clock: Date, allowsMissingPhotos: false, ...changes });
    },
    restore: (from: string, changes: Partial<Copying> = {}) =>
      restore({ ...copying, file: from, ...changes }),
  };
}

async function emptyTarget() {
  const storage = await createStorage('template0');
  onTestFinished(() => storage.remove());
  return reach(storage);
}

async function firmWithProof() {
  const firm = await openFirm();
  const booking = await firm.customer.book('paid', { description: 'Retak\u2028"lama"\n🧱' });
  return { ...firm, booking, source: reach(firm.server.storage) };
}

it('knows every table that the migrations make', async () => {
  const { services } = await serverForTest();
  const made = (await services.db.introspection.getTables()).map(({ name }) => name);
  const holdsNoData = ['migrations'];
  expect(made.filter((name) => !holdsNoData.includes(name)).sort()).toEqual(
    Object.keys(tableKeys).sort(),
  );
});

it('reproduces every row of every table, and every photo', async () => {
  const server = await serverForTest({ isDemo: true });
  const [{ user }, operator] = [await server.signIn(), await server.signIn('operator')];
  await operator.call('blockCustomer', { params: { id: user.id }, body: { isBlocked: true } });
  await server.anonymous.call('requestCode', { body: { phone: '+628123456789' } });
  await runDueChores(server.services, chores);
  const [source, target] = [reach(server.storage), await emptyTarget()];

  const totals = await source.backUp();
  expect(await target.restore(source.file)).toEqual(totals);

  const before = await source.contents();
  expect(await target.contents()).toEqual(before);
  expect(Object.keys(before.tables).filter((name) => before.tables[name]?.length === 0)).toEqual(
    [],
  );
  expect(totals.photos).toBeGreaterThan(1);
  expect((await target.photoFiles()).sort()).toEqual((await source.photoFiles()).sort());
  expect((await stat(source.file)).mode & 0o777).toBe(0o600);
});

it('keeps sessions, photo links and odd characters working after a restore', async () => {
  const { source, customer, booking } = await firmWithProof();
  const before = await customer.read(booking);
  const target = await emptyTarget();
  await source.backUp();
  await target.restore(source.file);

  const { url } = await serverForTest({ storage: target.storage });
  const params = { id: booking.id };
  expect(await createClient(url, customer.token).call('getBooking', { params })).toEqual(before);
  expect((await fetch(`${url}${before.payments[0]?.proofUrl}`)).status).toBe(200);
});

it('holds the rows of one moment while the server goes on writing', async () => {
  const { source, customer } = await firmWithProof();
  const before = await source.contents();
  let isWritten = false;
  const db = source.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      // The users have been read, and the bookings not yet.
      if (!isWritten && result.rows.some((row) => 'notificationsEnabled' in row)) {
        isWritten = true;
        await customer.book('paid');
      }
      return result;
    },
  });
  await source.backUp({ db });

  const target = await emptyTarget();
  await target.restore(source.file);
  expect(isWritten).toBe(true);
  expect(await target.contents()).toEqual(before);
});

it('never keeps a record whose photo was erased while it ran, nor a photo with no record', async () => {
  const { source, addCustomer } = await firmWithProof();
  const [early, late] = [await addCustomer(), await addCustomer()];
  const earlyId = uploadIdOf(await early.uploadPhoto());
  let lateId: string | undefined;
  const photoStore: PhotoStore = {
    ...source.photoStore,
    async get(key) {
      // The late photo is first seen in the snapshot, and goes just before it is read.
      if (lateId && key === photoKey(lateId, 'full')) {
        for (const customer of [early, late]) await customer.call('deleteMe', { body: {} });
      }
      const bytes = await source.photoStore.get(key);
      if (key === photoKey(earlyId!, 'full')) lateId = uploadIdOf(await late.uploadPhoto());
      return bytes;
    },
  };
  expect(await source.backUp({ photoStore })).toMatchObject({ photos: 2 });

  const target = await emptyTarget();
  expect(await target.restore(source.file)).toMatchObject({ photos: 1 });
  expect(await target.contents()).toEqual(await source.contents());
  expect(await target.photoFiles()).toHaveLength(2);
});

it('fails on photos that are lost, unless told to go on', async () => {
  const { source } = await firmWithProof();
  await rm(join(source.storage.dataDir, 'photos'), { recursive: true });

  await expect(source.backUp()).rejects.toThrow(/lacks 1 of the photos.*--allow-missing-photos/);
  expect(await readdir(source.folder)).toEqual([]);
  expect(await source.backUp({ allowsMissingPhotos: true })).toMatchObject({ photos: 0 });
});

it('replaces an earlier backup only with a whole one, and no other file at all', async () => {
  const { source, customer } = await firmWithProof();
  await source.backUp();
  const earlier = await readFile(source.file);
  await customer.book('submitted');

  const stopping = new AbortController();
  const stopped = { signal: stopping.signal, onProgress: () => stopping.abort(new Error('Stop')) };
  await expect(source.backUp(stopped)).rejects.toThrow('Stop');
  expect(await readdir(source.folder)).toEqual(['business.backup']);
  expect(await readFile(source.file)).toEqual(earlier);

  await source.backUp();
  expect(await readFile(source.file)).not.toEqual(earlier);

  await writeFile(source.file, 'notes');
  await expect(source.backUp()).rejects.toThrow('exists and is not a backup');
  await expect(source.backUp({ file: join(source.folder, 'no', 'folder') })).rejects.toThrow(
    'cannot be written',
  );
});

it('refuses to back up a database that no server has used', async () => {
  await expect((await emptyTarget()).backUp()).rejects.toThrow('holds nothing to back up');
});

it('refuses a database that holds data, and takes one that a server has only opened', async () => {
  const { source } = await firmWithProof();
  await source.backUp();
  const before = await source.contents();
  await expect(source.restore(source.file)).rejects.toThrow('already holds data');
  expect(await source.contents()).toEqual(before);

  const target = await emptyTarget();
  await (await serverForTest({ storage: target.storage })).close();
  await target.restore(source.file);
  expect(await target.contents()).toEqual(before);
});

it('refuses a cut, damaged, foreign or newer file, and writes nothing', async () => {
  const { source } = await firmWithProof();
  await source.backUp();
  const whole = await readFile(source.file);
  const text = gunzipSync(whole).toString();
  const lines = text.trimEnd().split('\n');
  const edited = (from: string | RegExp, to: string) => gzipSync(text.replace(from, to));
  const only = (kept: string[]) => gzipSync(`${kept.join('\n')}\n`);
  const damaged = /cut short or damaged/;

  const target = await emptyTarget();
  for (const [bytes, message] of [
    [whole.subarray(0, whole.length / 2), damaged],
    [whole.subarray(0, -1), damaged],
    [whole.map((byte, index) => (index === whole.length - 200 ? ~byte : byte)), damaged],
    [only(lines.slice(0, -1)), damaged],
    [only(lines.toSpliced(-2, 1)), damaged],
    [edited(/"type":"photo","id":"[^"]+"/, '"type":"photo","id":"../elsewhere"'), damaged],
    [Buffer.alloc(0), /not a Renovasi backup/],
    [Buffer.from('name,price\n'), /not a Renovasi backup/],
    [gzipSync('{"format":"other"}\n'), /not a Renovasi backup/],
    [edited(/"version":\d+/, '"version":99'), /newer program/],
    [edited(/"schemaVersion":\d+/, '"schemaVersion":99'), /newer program/],
  ] as const) {
    await writeFile(source.file, bytes);
    await expect(target.restore(source.file)).rejects.toThrow(message);
  }
  await expect(target.restore(join(source.folder, 'absent'))).rejects.toThrow('cannot be read');
  expect(await readSchemaVersion(target.db)).toBe(0);
  expect(await target.photoFiles()).toEqual([]);
});

it('undoes a restore that fails part of the way, and spares photos that were already there', async () => {
  const { source } = await firmWithProof();
  await source.backUp();
  const target = await emptyTarget();
  const onProgress: Copying['onProgress'] = (stage, { rows }) => {
    if (stage === 'Restoring' && rows > 10) throw new Error('Failed');
  };

  await expect(target.restore(source.file, { onProgress })).rejects.toThrow('Failed');
  expect(await readSchemaVersion(target.db)).toBe(0);
  expect(await target.photoFiles()).toEqual([]);

  const { photoStore } = source;
  await expect(target.restore(source.file, { onProgress, photoStore })).rejects.toThrow('Failed');
  expect(await source.photoFiles()).toHaveLength(2);
  expect(await target.restore(source.file)).toMatchObject({ photos: 1 });
});
