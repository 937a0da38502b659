import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { openFirm } from '../../testing/firm';

async function firmWithCommonJob() {
  const firm = await openFirm();
  const { operator, trade, cement } = firm;
  const painter = await operator.call('createTrade', {
    body: { name: 'Tukang Cat', dayRateIdr: 160_000 },
  });
  const body = {
    id: randomUUID(),
    name: 'Tembok retak',
    otherWords: 'dinding, plester',
    jobs: [
      { tradeId: trade.id, workerCount: 2, days: 1 },
      { tradeId: painter.id, workerCount: 1, days: 1, waitDays: 2 },
    ],
    materials: [{ materialId: cement.id, quantity: 1.5 }],
  };
  const job = await operator.call('createCommonJob', { body });
  const listedFor = async (client: typeof operator, query = {}) =>
    (await client.call('listCommonJobs', { query })).items;
  return { ...firm, painter, body, job, listedFor };
}

it('shows the total of the order that it makes, at each day’s prices', async () => {
  const { operator, customer, cement, job, listedFor } = await firmWithCommonJob();
  expect(job.totalIdr).toBe(585_500);

  await operator.call('updateMaterial', { params: { id: cement.id }, body: { priceIdr: 71_333 } });
  const [shown] = await listedFor(customer);
  const { startDate, description, addressId } = customer.input;
  const order = await customer.call('createBooking', {
    body: {
      startDate,
      description,
      addressId,
      jobs: shown!.jobs.map(({ trade: _trade, laborIdr: _laborIdr, ...asked }) => asked),
      materials: shown!.materials.map(({ materialId, quantity }) => ({ materialId, quantity })),
    },
  });
  const { jobs, materials, laborIdr, materialsIdr, serviceFeeIdr, totalIdr } = shown!;
  expect(totalIdr).toBe(595_000);
  expect(order).toMatchObject({ jobs, materials, laborIdr, materialsIdr, serviceFeeIdr, totalIdr });
});

it('is hidden while it needs something withdrawn, which the operator is told by name', async () => {
  const { operator, customer, cement, painter, job, listedFor } = await firmWithCommonJob();
  const params = { id: job.id };
  const everything = { includeInactive: true };
  await operator.call('updateMaterial', { params: { id: cement.id }, body: { active: false } });
  await operator.call('updateTrade', { params: { id: painter.id }, body: { active: false } });

  expect(await listedFor(customer, everything)).toEqual([]);
  expect(await listedFor(operator)).toEqual([]);
  expect((await listedFor(operator, everything))[0]?.withdrawn).toEqual([
    { kind: 'trade', id: painter.id, name: 'Tukang Cat', nameEn: null },
    { kind: 'material', id: cement.id, name: 'Semen', nameEn: null },
  ]);

  // It can be mended one item at a time.
  await operator.call('updateCommonJob', { params, body: { materials: [] } });
  expect(await listedFor(customer)).toEqual([]);
  await operator.call('updateTrade', { params: { id: painter.id }, body: { active: true } });
  expect(await listedFor(customer)).toMatchObject([{ id: job.id, withdrawn: [] }]);

  await operator.call('updateCommonJob', { params, body: { active: false } });
  expect(await listedFor(customer)).toEqual([]);
});

it('is added once, has a name of its own, and gains only what is on offer', async () => {
  const { operator, cement, trade, body, job, listedFor } = await firmWithCommonJob();
  expect(await operator.call('createCommonJob', { body })).toEqual(job);
  expect(await listedFor(operator, { q: 'plester' })).toEqual([job]);

  const refusalOf = async (changes: object) =>
    (await operator.attempt('createCommonJob', { body: { ...body, id: randomUUID(), ...changes } }))
      .body;
  expect(await refusalOf({ name: 'tembok  RETAK' })).toMatchObject({
    code: 'NAME_IN_USE',
  });
  expect(await refusalOf({ name: 'Kosong', jobs: [] })).toMatchObject({
    code: 'INVALID_INPUT',
  });
  await operator.call('updateMaterial', { params: { id: cement.id }, body: { active: false } });
  expect(await refusalOf({ name: 'Plester' })).toMatchObject({
    code: 'ITEM_UNAVAILABLE',
    details: { items: [{ kind: 'material', id: cement.id }] },
  });

  // A trade's id is no material, though the common job already holds it.
  const mixedUp = await operator.attempt('updateCommonJob', {
    params: { id: job.id },
    body: { materials: [{ materialId: trade.id, quantity: 1 }] },
  });
  expect(mixedUp.body).toMatchObject({ code: 'ITEM_UNAVAILABLE' });
  expect(await listedFor(operator, { includeInactive: true })).toHaveLength(1);
});

it('is listed by the name that the reader sees', async () => {
  const { operator, body, listedFor } = await firmWithCommonJob();
  await operator.call('createCommonJob', {
    body: { name: 'WC mampet', nameEn: 'Blocked toilet', jobs: body.jobs },
  });
  const namesIn = async (language: string) =>
    (await listedFor(operator, { language })).map(({ name }) => name);
  expect(await namesIn('id')).toEqual(['Tembok retak', 'WC mampet']);
  expect(await namesIn('en')).toEqual(['WC mampet', 'Tembok retak']);
});
