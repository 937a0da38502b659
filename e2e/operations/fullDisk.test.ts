import { chown, mkdir, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import type { Database } from '../../server/database';
import { diskStore } from '../../server/features/uploads';
import { say } from '../../server/testing/chats';
import { contentsOf } from '../../server/testing/contents';
import { plainImage } from '../../server/testing/photos';
import { runCommand, type ServerProcess, type Settings } from '../support/serverProcess';
import { openBusiness } from './support/business';
import { cableTo } from './support/cable';
import {
  inspect,
  serveForTest,
  storageForTest,
  withBucket,
  withPostgres,
} from './support/fixtures';
import { socketOn } from './support/pair';
import { fileSizeLimit, mountSmallDisk } from './support/smallDisk';

const cluster = withPostgres();
const bucket = withBucket();

const unavailable = { status: 503, code: 'STORAGE_UNAVAILABLE' };
const photo = async () => ({ name: 'photo.jpg', bytes: await plainImage().jpeg().toBuffer() });

interface Disk {
  fill(): Promise<void>;
  free(): Promise<void>;
}

async function survivesAFullDisk(server: ServerProcess, dataDir: string, disk: Disk) {
  const business = await openBusiness(server, { DATA_DIR: dataDir });
  const { id, customer } = await business.openChat();
  const proof = await business.sendProof(customer);
  const socket = await socketOn(server, customer);
  const booking = { params: { id: proof.bookingId } };
  const verifying = {
    params: { ...booking.params, paymentId: proof.id },
    body: { status: 'verified' },
  } as const;
  const db = inspect({ database: { kind: 'sqlite', file: join(dataDir, 'renovasi.sqlite') } });
  const contents = async () => ({
    ...(await contentsOf(db, diskStore(join(dataDir, 'photos')))),
    files: await readdir(join(dataDir, 'photos'), { recursive: true }),
  });
  // A log that has been used before would have room of its own to write into.
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
  const before = await contents();

  await disk.fill();
  expect(await customer.refusal('createBooking', { body: customer.order })).toMatchObject(
    unavailable,
  );
  expect(await customer.refusal('uploadPhoto', { file: await photo() })).toMatchObject(unavailable);
  expect(await business.operator.refusal('decidePayment', verifying)).toMatchObject(unavailable);
  expect(await say(socket, id, 'Halo')).toMatchObject({ code: 'STORAGE_UNAVAILABLE' });
  expect(await customer.call('getBooking', booking)).toMatchObject({ status: 'confirmed' });
  expect(socket.received('message:new')).toEqual([]);
  expect(await contents()).toEqual(before);

  await disk.free();
  await business.operator.call('decidePayment', verifying);
  await business.sendProof(customer);
  expect(await say(socket, id, 'Halo')).toMatchObject({ seq: 1 });
  expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([{ integrity_check: 'ok' }]);
}

it('refuses writes at a file-size limit, changes nothing, and recovers', async () => {
  const { dataDir, environment } = await storageForTest();
  const server = await serveForTest(environment);
  await survivesAFullDisk(server, dataDir, fileSizeLimit(server.pid));
});

it('refuses writes on a full disk, changes nothing, and recovers', async (context) => {
  const disk = await mountSmallDisk(context);
  await survivesAFullDisk(await serveForTest({ DATA_DIR: disk.path }), disk.path, disk);
});

it("refuses a write on PostgreSQL's full disk, keeps none of it, and recovers", async (context) => {
  const disk = await mountSmallDisk(context);
  const admin = inspect({ database: { kind: 'postgres', url: cluster().url, poolSize: 1 } });
  const space = join(disk.path, 'space');
  await mkdir(space);
  const { uid, gid } = await clusterOwner(admin);
  await chown(space, uid, gid);
  await sql`create tablespace small location ${sql.lit(space)}`.execute(admin);
  await sql`create database small tablespace small`.execute(admin);
  onTestFinished(async () => void (await sql`drop database small with (force)`.execute(admin)));
  const url = Object.assign(new URL(cluster().url), { pathname: 'small' }).href;
  const settings = { DATA_DIR: disk.path, DATABASE_URL: url };
  const business = await openBusiness(await serveForTest(settings), settings);
  const customer = await business.addCustomer();
  const { id, totalIdr } = await customer.call('createBooking', { body: customer.order });
  const submitting = {
    params: { id },
    body: { action: 'submit', expectedTotalIdr: totalIdr },
  } as const;

  // The first submit needs a first page for the timeline, after it has changed the booking.
  await disk.fill();
  expect(await customer.refusal('actOnBooking', submitting)).toMatchObject(unavailable);
  expect(await customer.call('getBooking', { params: { id } })).toMatchObject({ status: 'draft' });
  await disk.free();
  expect((await customer.call('actOnBooking', submitting)).timeline).toHaveLength(1);
});

async function clusterOwner(admin: Database) {
  const { rows } = await sql<{ data_directory: string }>`show data_directory`.execute(admin);
  return stat(rows[0]!.data_directory);
}

it('leaves no file behind when a backup fills the disk', async (context) => {
  const disk = await mountSmallDisk(context);
  const { environment } = await storageForTest();
  await runCommand(['add-operator', '08123456789', 'Sample'], environment);
  await disk.fill();

  await expect(runCommand(['backup', join(disk.path, 'b')], environment)).rejects.toMatchObject({
    stderr: expect.stringMatching(/^\S+ cannot be written: ENOSPC.*\n$/),
  });
  expect(await readdir(disk.path)).toEqual(['filler']);
});

it('refuses photos while the store is out of reach, takes orders meanwhile, and recovers', async () => {
  const storage = await storageForTest(cluster());
  const cable = await cableTo(bucket().S3_BUCKET_URL!);
  const settings: Settings = { ...storage.environment, ...bucket(), S3_BUCKET_URL: cable.url };
  const server = await serveForTest(settings);
  const { addCustomer, submit, sendProof } = await openBusiness(server, settings);
  const customer = await addCustomer();
  const link = `${server.url}${await customer.uploadPhoto()}`;
  const usable = inspect(storage).selectFrom('uploads').select('id').where('status', '=', 'stored');

  cable.cut();
  expect(await customer.refusal('uploadPhoto', { file: await photo() })).toMatchObject(unavailable);
  expect((await fetch(link)).status).toBe(503);
  expect(await usable.execute()).toHaveLength(1);
  expect(await submit(customer)).toMatchObject({ status: 'submitted' });

  cable.mend();
  expect((await fetch(link)).status).toBe(200);
  expect(await sendProof(customer)).toMatchObject({ status: 'pending' });
});
