import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import type { InputOf } from '#contract';

import { serverForTest } from '../../testing';

async function setUp() {
  const server = await serverForTest();
  const operator = await server.signIn('operator');
  const addMaterial = (name: string, more: Partial<InputOf<'createMaterial', 'body'>> = {}) =>
    operator.call('createMaterial', { body: { name, unit: 'sak', priceIdr: 65_000, ...more } });
  const materialNames = async (query: InputOf<'listMaterials', 'query'> = {}) =>
    (await operator.call('listMaterials', { query })).items.map((item) => item.name);
  return { server, operator, addMaterial, materialNames };
}

const depok = { name: 'Depok', lat: -6.4, lng: 106.8186, timeZone: 'Asia/Jakarta' } as const;

describe.each([
  ['Trade', 'listTrades', { name: 'Tukang Cat', dayRateIdr: 150_000 }],
  ['Material', 'listMaterials', { name: 'Semen', unit: 'sak', priceIdr: 1_000_000_000 }],
  ['Package', 'listPackages', { name: 'Garansi', description: '90 hari', priceIdr: 350_000 }],
  ['Worker', 'listWorkers', { name: 'Agus', phone: '+6281234567890', city: 'Depok' }],
  ['City', 'listCities', depok],
] as const)('a %s', (kind, list, fields) => {
  const [create, update] = [`create${kind}`, `update${kind}`] as const;

  async function withEntry() {
    const { operator } = await setUp();
    const mason = { name: 'Tukang Batu', dayRateIdr: 1 };
    const trade = kind === 'Worker' && (await operator.call('createTrade', { body: mason }));
    const body = (trade ? { ...fields, tradeId: trade.id } : fields) as never;
    return { operator, body: body as typeof fields, entry: await operator.call(create, { body }) };
  }

  it('is added, changed, deactivated and brought back', async () => {
    const { operator, entry } = await withEntry();
    const params = { id: entry.id };
    const listed = async (query = {}) => (await operator.call(list, { query })).items;
    expect(entry).toMatchObject({ ...fields, active: true });
    expect(await listed()).toEqual([entry]);

    const changed = await operator.call(update, { params, body: { name: 'Baru', active: false } });
    expect(changed).toEqual({ ...entry, name: 'Baru', active: false });
    expect(await listed()).toEqual([]);
    expect(await listed({ includeInactive: true })).toEqual([changed]);

    await operator.call(update, { params, body: { active: true } });
    expect(await listed({ q: 'BARU' })).toEqual([{ ...changed, active: true }]);
    expect(await listed({ q: fields.name })).toEqual([]);
    expect(
      await operator.refusal(update, { params: { id: randomUUID() }, body: {} }),
    ).toMatchObject({
      status: 404,
    });
  });

  it('is saved as last sent when its create is repeated under one id', async () => {
    const { operator, body, entry } = await withEntry();
    const id = randomUUID();
    for (const name of ['Zaitun', 'Zaitun', 'Zamrud']) {
      const saved = await operator.call(create, { body: { ...body, id, name } as never });
      expect((await operator.call(list)).items).toEqual([entry, { ...saved, id, name }]);
    }
  });

  it('cannot be added twice, nor renamed to match another', async () => {
    const { operator, body, entry } = await withEntry();
    const named = (name: string) => ({ body: { ...body, name } as never });
    const refusal = { status: 409, code: 'NAME_IN_USE', details: { id: entry.id, active: true } };
    expect(await operator.refusal(create, named(fields.name.toUpperCase()))).toMatchObject(refusal);

    const { id } = await operator.call(create, named('Lain'));
    expect(
      await operator.refusal(update, { params: { id }, body: { name: fields.name } }),
    ).toMatchObject(refusal);
  });
});

it('lets one of several simultaneous twins in', async () => {
  const { operator } = await setUp();
  const names = ['Depok', 'Kota Depok', 'DEPOK', 'kota  depok'];
  const answers = await Promise.all(
    names.map((name) => operator.attempt('createCity', { body: { ...depok, name } })),
  );
  expect(answers.map((answer) => answer.status).sort()).toEqual([201, 409, 409, 409]);
});

it('refuses a worker of an unknown trade', async () => {
  const { operator } = await setUp();
  const body = { name: 'Agus', phone: '081234567890', city: 'Depok', tradeId: randomUUID() };
  expect(await operator.refusal('createWorker', { body })).toMatchObject({
    status: 422,
    details: { fields: [{ path: 'tradeId' }] },
  });
});

it('shows inactive entries to operators only', async () => {
  const { server, addMaterial } = await setUp();
  await addMaterial('Semen', { active: false });
  const customer = await server.signIn('customer');
  const page = await customer.call('listMaterials', { query: { includeInactive: true } });
  expect(page.items).toEqual([]);
});

describe('finding materials', () => {
  it('searches both names, in any word order and spelling', async () => {
    const { addMaterial, materialNames } = await setUp();
    await addMaterial('Semen putih 40 kg', { nameEn: 'White cement' });
    await addMaterial('Semen 50kg');
    await addMaterial('Keramik 1 m²');
    await addMaterial('Cat 100% akrilik');

    for (const q of ['PUTIH semen', 'cement white', '40kg', 'semen  40 KG']) {
      expect(await materialNames({ q })).toEqual(['Semen putih 40 kg']);
    }
    expect(await materialNames({ q: '50 kg' })).toEqual(['Semen 50kg']);
    expect(await materialNames({ q: 'm2' })).toEqual(['Keramik 1 m²']);
    expect(await materialNames({ q: 'M²' })).toEqual(['Keramik 1 m²']);
    expect(await materialNames({ q: '%' })).toEqual(['Cat 100% akrilik']);
  });

  it('pages by name, each material once', async () => {
    const { operator, addMaterial } = await setUp();
    const semen = await addMaterial('Semen');
    const loose = await addMaterial('semen', { unit: 'kg' });
    const amplas = await addMaterial('Amplas');
    const first = await operator.call('listMaterials', { query: { limit: 2 } });
    const rest = await operator.call('listMaterials', { query: { cursor: first.nextCursor! } });
    expect(first.items).toEqual([amplas, loose]);
    expect(rest).toEqual({ items: [semen], nextCursor: null });
  });

  it('lists the categories in use, and filters by one', async () => {
    const { operator, addMaterial, materialNames } = await setUp();
    await addMaterial('Kabel', { category: 'Listrik' });
    await addMaterial('Saklar', { category: 'Listrik' });
    await addMaterial('Kuas', { category: 'Cat' });
    await addMaterial('Asbes', { category: 'Atap', active: false });
    await addMaterial('Paku');
    expect((await operator.call('listCategories')).items).toEqual(['Cat', 'Listrik']);
    expect(await materialNames({ category: 'Listrik' })).toEqual(['Kabel', 'Saklar']);
  });
});

describe('a link to the work norms', () => {
  const normLink = { normMaterial: 'cement', unitHolds: 40 } as const;

  it('moves to the material that was linked last', async () => {
    const { operator, addMaterial, materialNames } = await setUp();
    const params = { id: (await addMaterial('Semen A', { normLink })).id };
    await addMaterial('Semen B', { normLink });
    expect(await materialNames({ linked: true })).toEqual(['Semen B']);

    await operator.call('updateMaterial', { params, body: { normLink } });
    await operator.call('updateMaterial', { params, body: { priceIdr: 1 } });
    expect(await materialNames({ linked: true })).toEqual(['Semen A']);

    await operator.call('updateMaterial', { params, body: { normLink: null } });
    expect(await materialNames({ linked: true })).toEqual([]);
  });

  it('ends up with one of several that ask at once', async () => {
    const { addMaterial, materialNames } = await setUp();
    await Promise.all(['A', 'B', 'C', 'D'].map((name) => addMaterial(name, { normLink })));
    expect(await materialNames({ linked: true })).toHaveLength(1);
  });

  it("moves between trades, leaving a trade's other links", async () => {
    const { operator } = await setUp();
    await operator.call('createTrade', {
      body: { name: 'A', dayRateIdr: 1, normTrades: ['mason', 'tiler'] },
    });
    await operator.call('createTrade', {
      body: { name: 'B', dayRateIdr: 1, normTrades: ['tiler'] },
    });
    const { items } = await operator.call('listTrades');
    expect(items.map((trade) => trade.normTrades)).toEqual([['mason'], ['tiler']]);
  });
});

it('finds a material however its accents, sizes and fractions are typed', async () => {
  const { addMaterial, materialNames } = await setUp();
  const name = 'Pelat ÉPOXY 3 × 4, tebal ½”';
  await addMaterial(name);
  for (const q of ['epoxy', '3x4', '3 x 4', '1/2"', 'pe\u200Blat']) {
    expect(await materialNames({ q })).toEqual([name]);
  }
});

describe('a city', () => {
  it('takes its addresses and workers along when its name is corrected', async () => {
    const { server, operator } = await setUp();
    const customer = await server.signIn('customer');
    const { id } = await operator.call('createCity', { body: { ...depok, name: 'Depock' } });
    const trade = await operator.call('createTrade', { body: { name: 'Batu', dayRateIdr: 1 } });
    for (const [n, city] of ['kota  DEPOCK', 'Bogor'].entries()) {
      const place = { label: 'Rumah', line: 'Jl. Mawar 1', city, lat: -6.4, lng: 106.8 };
      await customer.call('createAddress', { body: place });
      const worker = { name: `Agus ${n}`, phone: '081234567890', city, tradeId: trade.id };
      await operator.call('createWorker', { body: worker });
    }

    await operator.call('updateCity', { params: { id }, body: { name: 'Depok' } });
    const { items } = await customer.call('listAddresses');
    expect(items.map(({ city }) => city).sort()).toEqual(['Bogor', 'Depok']);
    const found = await operator.call('listWorkers', { query: { q: 'depok' } });
    expect(found.items).toMatchObject([{ name: 'Agus 0', city: 'Depok' }]);
  });

  it('must lie in Indonesia', async () => {
    const { operator } = await setUp();
    const refusal = { details: { fields: [{ path: 'lat', issue: 'OUTSIDE_INDONESIA' }] } };
    const singapore = { ...depok, lat: 1.29, lng: 103.85 };
    expect(await operator.refusal('createCity', { body: singapore })).toMatchObject(refusal);
    const params = { id: (await operator.call('createCity', { body: depok })).id };
    const body = { lat: -depok.lat };
    expect(await operator.refusal('updateCity', { params, body })).toMatchObject(refusal);
  });
});
