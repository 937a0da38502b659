import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { diskStore, s3Store } from '../../server/features/uploads';
import { contentsOf } from '../../server/testing/contents';
import type { TestStorage } from '../../server/testing/storage';
import { runCommand, startServerProcess } from '../support/serverProcess';
import { on, openBusiness } from './support/business';
import { cableTo } from './support/cable';
import {
  inspect,
  serveForTest,
  storageForTest,
  withBucket,
  withPostgres,
} from './support/fixtures';

const cluster = withPostgres();
const bucket = withBucket();

const onDisk = (storage: TestStorage) =>
  contentsOf(inspect(storage), diskStore(join(storage.dataDir, 'photos')));

function inBucket(storage: TestStorage) {
  const store = s3Store({
    url: bucket().S3_BUCKET_URL!,
    region: 'us-east-1',
    accessKeyId: bucket().S3_ACCESS_KEY_ID!,
    secretAccessKey: bucket().S3_SECRET_ACCESS_KEY!,
  });
  return contentsOf(inspect(storage), store);
}

it('carries every row and photo from SQLite to PostgreSQL and S3, and back', async () => {
  const [origin, large, back] = [
    await storageForTest(),
    await storageForTest(cluster()),
    await storageForTest(),
  ];
  const demo = await startServerProcess('demo', origin.environment);
  onTestFinished(() => demo.stop());
  await demo.stop('SIGTERM');
  const before = await onDisk(origin);
  expect(Object.keys(before.photos).length).toBeGreaterThan(2);

  const file = join(origin.dataDir, 'business.backup');
  const largeSettings = { ...large.environment, ...bucket() };
  expect(await runCommand(['backup', file], origin.environment)).toMatch(
    /^Copying: .* so far\n(.*\n)*Backed up \d+ photos and [\d,]+ rows/,
  );
  expect(await runCommand(['restore', file], largeSettings)).toMatch(/Restored \d+ photos/);
  expect(await inBucket(large)).toEqual(before);

  await runCommand(['backup', file], largeSettings);
  await runCommand(['restore', file], back.environment);
  expect(await onDisk(back)).toEqual(before);

  await expect(runCommand(['restore', file], largeSettings)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^The database already holds data.*\n$/),
  });
});

it('backs up a busy server, whose users carry on after a move to PostgreSQL', async () => {
  const [origin, target] = [await storageForTest(), await storageForTest(cluster())];
  const plenty = { UPLOADS_PER_DAY_PER_USER: '100000' };
  const server = await serveForTest({ ...origin.environment, ...plenty });
  const { addCustomer, sendProof } = await openBusiness(server, origin.environment);
  const customer = await addCustomer();
  const earlier = await sendProof(customer);

  const file = join(origin.dataDir, 'business.backup');
  let isDone = false;
  const backingUp = runCommand(['backup', file], origin.environment).finally(() => (isDone = true));
  while (!isDone) await sendProof(customer);
  await backingUp;

  const settings = { ...target.environment, ...bucket() };
  await runCommand(['restore', file], settings);
  const moved = await serveForTest(settings);
  const payments = await inspect(target).selectFrom('payments').selectAll().execute();
  expect(payments.map(({ id }) => id)).toContain(earlier.id);
  for (const { bookingId } of payments) {
    const booking = await on(moved, customer).call('getBooking', { params: { id: bookingId } });
    expect(booking.timeline.at(-1)?.action).toBe('uploadProof');
    expect((await fetch(`${moved.url}${booking.payments[0]?.proofUrl}`)).status).toBe(200);
  }
});

it('restores nothing when the store is out of reach, and all of it afterwards', async () => {
  const [origin, target] = [await storageForTest(), await storageForTest(cluster())];
  const server = await serveForTest(origin.environment);
  const { addCustomer, sendProof } = await openBusiness(server, origin.environment);
  await sendProof(await addCustomer());
  const file = join(origin.dataDir, 'business.backup');
  await runCommand(['backup', file], origin.environment);

  const cable = await cableTo(bucket().S3_BUCKET_URL!);
  const settings = { ...target.environment, ...bucket(), S3_BUCKET_URL: cable.url };
  cable.cut();
  await expect(runCommand(['restore', file], settings)).rejects.toMatchObject({
    stderr: expect.stringMatching(/^The photo store at S3_BUCKET_URL.*\n$/),
  });
  expect(await inspect(target).introspection.getTables()).toEqual([]);

  cable.mend();
  await runCommand(['restore', file], settings);
  expect(await inBucket(target)).toEqual(await onDisk(origin));
});
