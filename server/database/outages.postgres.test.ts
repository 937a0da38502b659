import { expect, it, onTestFinished } from 'vitest';

import { createLog } from '../basics/log';
import { deadlockWarning, lock, transact } from '../services/transact';
import { sampleAddress, serverForTest, startPostgres } from '../testing';

it('says that storage is unavailable while PostgreSQL is down, and recovers by itself', async () => {
  const cluster = await startPostgres(['fsync=off']);
  onTestFinished(cluster.destroy);
  const database = { kind: 'postgres', url: cluster.url, poolSize: 4 } as const;
  const server = await serverForTest({ database, log: createLog('silent') });
  const { attempt, refusal } = await server.signIn();
  const unavailable = { status: 503, code: 'STORAGE_UNAVAILABLE' };

  const interrupted = transact(server.services, async (tx) => {
    await cluster.stop();
    await lock(tx, 'anything');
  });
  await expect(interrupted).rejects.toThrow();
  expect(await refusal('checkHealth')).toMatchObject(unavailable);
  expect(await refusal('createAddress', { body: sampleAddress })).toMatchObject(unavailable);

  await cluster.start();
  expect((await attempt('createAddress', { body: sampleAddress })).status).toBe(201);
});

it('completes both sides of a deadlock, and warns of it', async () => {
  const { services, logLines } = await serverForTest();
  const holders = new Set<string>();
  let runs = 0;
  const lockBoth = (first: string, second: string) =>
    transact(services, async (tx) => {
      runs++;
      await lock(tx, first);
      holders.add(first);
      await expect.poll(() => holders.size, { timeout: 30_000 }).toBe(2);
      await lock(tx, second);
    });

  await Promise.all([lockBoth('a', 'b'), lockBoth('b', 'a')]);
  expect(runs).toBeGreaterThan(2);
  // Taken out of the log, where it would fail the test as an accidental one does.
  expect(logLines.splice(0)).toContainEqual(expect.stringContaining(deadlockWarning));
});
