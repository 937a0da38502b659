import { join } from 'node:path';

import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { createLog } from '../basics/log';
import { createStorage, sampleAddress, serverForTest } from '../testing';

it('a full SQLite file refuses a write clearly, goes on reading, and recovers', async () => {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const database = { kind: 'sqlite', file: join(storage.dataDir, 'full.sqlite') } as const;
  const server = await serverForTest({ database, log: createLog('silent') });
  const { attempt, call } = await server.signIn();
  const body = { ...sampleAddress, line: '家'.repeat(300) };

  // SQLite reports this cap with the same error as a full disk.
  await sql`pragma max_page_count = 1`.execute(server.services.db);
  let saved = 0;
  let answer = await attempt('createAddress', { body });
  for (; answer.status === 201; saved++) answer = await attempt('createAddress', { body });
  expect(answer.body).toMatchObject({ code: 'STORAGE_UNAVAILABLE' });
  expect((await call('listAddresses')).items).toHaveLength(saved);

  await sql`pragma max_page_count = 1000000`.execute(server.services.db);
  expect((await attempt('createAddress', { body })).status).toBe(201);
});
