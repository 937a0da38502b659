import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { openFirm } from '../../testing/firm';

it('switches all that can be, names the rest, and tells open apps once', async () => {
  const { operator, customer, hire } = await openFirm();
  const busy = (await customer.book('confirmed')).workers[0]!;
  const free = [await hire(), await hire()];
  const missing = randomUUID();
  const socket = await customer.connect();
  const heard: unknown[] = [];
  socket.raw.onAny((event) => heard.push(event));
  const switchTo = (active: boolean) =>
    operator.call('switchEntries', {
      body: { kind: 'workers', ids: [missing, busy.id, ...free.map(({ id }) => id)], active },
    });
  const activeIds = async () => (await operator.call('listWorkers')).items.map(({ id }) => id);

  const outcome = await switchTo(false);
  expect(Object.fromEntries(outcome.refused.map(({ id, code }) => [id, code]))).toEqual({
    [busy.id]: 'WORKER_ASSIGNED',
    [missing]: 'NOT_FOUND',
  });
  expect(await activeIds()).toEqual([busy.id]);
  await socket.catchUp();
  expect(heard).toEqual(['catalogue:changed']);
  socket.close();

  expect(await switchTo(false)).toEqual(outcome);
  await switchTo(true);
  expect(await activeIds()).toHaveLength(3);
});

it('changes nothing else about an entry of any kind', async () => {
  const { operator, trade, cement } = await openFirm();
  const premium = await operator.call('createPackage', {
    body: { name: 'Kilat', description: 'Besok', priceIdr: 1, warrantyDays: 30 },
  });
  const leak = await operator.call('createCommonJob', {
    body: { name: 'Keran bocor', jobs: [{ tradeId: trade.id, workerCount: 1, days: 1 }] },
  });
  for (const [kind, list, entry] of [
    ['commonJobs', 'listCommonJobs', leak],
    ['packages', 'listPackages', premium],
    ['materials', 'listMaterials', cement],
    ['trades', 'listTrades', trade],
  ] as const) {
    await operator.call('switchEntries', { body: { kind, ids: [entry.id], active: false } });
    const { items } = await operator.call(list, { query: { includeInactive: true } });
    expect(items).toEqual([{ ...entry, active: false }]);
  }
});
