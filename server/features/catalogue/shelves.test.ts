import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { thumbnailUrl, type InputOf } from '#contract';

import { day } from '../../basics/time';
import { serverForTest, type SignedInClient } from '../../testing';
import { searchAmong } from '../../testing/searchAmong';
import { removeUnusedUploads } from '../uploads';

async function openShop() {
  const server = await serverForTest();
  const operator = await server.signIn('operator');
  const customer = await server.signIn('customer');
  const addMaterial = (name: string, more: Partial<InputOf<'createMaterial', 'body'>> = {}) =>
    operator.call('createMaterial', { body: { name, unit: 'buah', priceIdr: 1, ...more } });
  const addTrade = async (name: string, nameEn: string) =>
    (await operator.call('createTrade', { body: { name, nameEn, dayRateIdr: 1 } })).id;
  return { server, operator, customer, addMaterial, addTrade };
}

/** Two to a page, so that every order is also tried across pages. */
async function names(
  who: SignedInClient,
  list: 'listMaterials' | 'listTrades',
  query: InputOf<'listMaterials', 'query'> = {},
) {
  const found: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await who.call(list, { query: { ...query, limit: 2, cursor } });
    found.push(...page.items.map(({ name }) => name));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return found;
}

it('finds materials in any usual spelling, ranked as the app ranks them', async () => {
  const { customer, addMaterial } = await openShop();
  const stock = ['Alat cat', 'Keran taman', 'Kerangka besi', 'Kran air', 'Stop kontak', 'Tripleks'];
  for (const name of stock) await addMaterial(name);
  const find = (q: string) => names(customer, 'listMaterials', { q });

  expect(await find('keran')).toEqual(['Keran taman', 'Kran air', 'Kerangka besi']);
  expect(await find('triplex')).toEqual(['Tripleks']);
  for (const q of ['kran', 'stopkontak', 'air keran', 'ta', '%', '_', '~', '漢']) {
    expect(await find(q), q).toEqual(searchAmong(stock, q, 'buah'));
  }
});

it('sorts by the name that is shown, also after a name changes', async () => {
  const { operator, customer, addMaterial } = await openShop();
  const sandpaper = await addMaterial('Amplas', { nameEn: 'Sandpaper' });
  await addMaterial('Semen', { nameEn: 'Cement' });
  await addMaterial('Multiplek', { nameEn: 'Plywood' });
  await addMaterial('Triplek', { nameEn: 'Plywood' });
  await addMaterial('Lasdop');
  const inEnglish = () => names(customer, 'listMaterials', { language: 'en' });

  expect((await names(customer, 'listMaterials')).join()).toBe(
    'Amplas,Lasdop,Multiplek,Semen,Triplek',
  );
  expect((await inEnglish()).join()).toMatch(
    /^Semen,Lasdop,(Multiplek,Triplek|Triplek,Multiplek),Amplas$/,
  );
  await operator.call('updateMaterial', { params: { id: sandpaper.id }, body: { nameEn: null } });
  expect((await inEnglish())[0]).toBe('Amplas');
});

it('lists trades by name until the operator arranges them, and new ones last', async () => {
  const { operator, customer, addTrade } = await openShop();
  const painter = await addTrade('Cat', 'Painter');
  const plumber = await addTrade('Ledeng', 'Plumber');
  const electrician = await addTrade('Listrik', 'Electrician');
  expect(await names(customer, 'listTrades')).toEqual(['Cat', 'Ledeng', 'Listrik']);
  expect(await names(customer, 'listTrades', { language: 'en' })).toEqual([
    'Listrik',
    'Cat',
    'Ledeng',
  ]);

  const body = { ids: [plumber, electrician, painter] };
  await operator.call('arrangeTrades', { body });
  await operator.call('arrangeTrades', { body });
  await operator.call('updateTrade', { params: { id: plumber }, body: { name: 'Pipa' } });
  await addTrade('Atap', 'Roofer');
  const refusal = await operator.refusal('arrangeTrades', {
    body: { ids: [painter, randomUUID()] },
  });
  expect(refusal).toMatchObject({ code: 'INVALID_INPUT' });
  for (const language of ['id', 'en'] as const) {
    expect(await names(customer, 'listTrades', { language })).toEqual([
      'Pipa',
      'Listrik',
      'Cat',
      'Atap',
    ]);
  }
});

it('offers what suits the trades, and everything where nothing is linked', async () => {
  const { operator, customer, addMaterial, addTrade } = await openShop();
  const [plumber, painter] = [
    await addTrade('Ledeng', 'Plumber'),
    await addTrade('Cat', 'Painter'),
  ];
  const tap = await addMaterial('Kran', { category: 'Pipa' });
  await addMaterial('Kuas', { category: 'Cat' });
  await addMaterial('Paku');
  const suiting = (...ids: string[]) => names(customer, 'listMaterials', { suits: ids.join() });
  expect(await suiting(plumber)).toEqual(['Kran', 'Kuas', 'Paku']);

  await operator.call('updateCategory', { body: { name: 'Pipa', tradeIds: [plumber] } });
  await operator.call('updateCategory', {
    body: { name: 'Pipa', nameEn: 'Pipes', drawing: 'tap' },
  });
  expect((await customer.call('listCategories')).items).toEqual(['Cat', 'Pipa']);
  expect((await customer.call('listCategoryDetails')).items).toEqual([
    { name: 'Cat', nameEn: null, drawing: 'box', tradeIds: [] },
    { name: 'Pipa', nameEn: 'Pipes', drawing: 'tap', tradeIds: [plumber] },
  ]);
  expect(await suiting(plumber)).toEqual(['Kran']);
  await operator.call('updateCategory', { body: { name: 'Cat', tradeIds: [painter] } });
  expect(await suiting(plumber, painter)).toEqual(['Kran', 'Kuas']);

  const bytes = Buffer.from('Nama;Kategori;Satuan;Harga\nSelang;Pipa;m;9000');
  await operator.call('importPriceList', {
    file: { name: 'a.csv', bytes },
    query: { apply: true },
  });
  const [hose] = (await customer.call('listMaterials', { query: { q: 'selang' } })).items;
  expect(await suiting(plumber)).toEqual(['Kran', 'Selang']);
  for (const id of [tap.id, hose!.id]) {
    await operator.call('updateMaterial', { params: { id }, body: { active: false } });
  }
  expect(await suiting(plumber)).toEqual(['Kuas', 'Paku']);

  const refused = (body: InputOf<'updateCategory', 'body'>) =>
    operator.refusal('updateCategory', { body });
  expect(await refused({ name: 'Pipaa' })).toMatchObject({ code: 'NOT_FOUND' });
  expect(await refused({ name: 'Cat', tradeIds: [tap.id] })).toMatchObject({
    code: 'INVALID_INPUT',
  });
});

it('keeps a material’s photo for as long as it is used, whoever edits the material', async () => {
  const { server, operator, customer, addMaterial } = await openShop();
  const { id } = await addMaterial('Kran', { photoUrl: await operator.uploadPhoto() });
  const params = { id };
  const shown = async () => (await customer.call('listMaterials')).items[0]!.photoUrl;
  const statusOf = async (link: string) => (await fetch(`${server.url}${link}`)).status;
  const stored = async () => {
    await removeUnusedUploads(server.services);
    const uploads = server.services.db.selectFrom('uploads').select('id');
    return (await uploads.where('status', '=', 'stored').execute()).length;
  };

  server.clock.advance(8 * day);
  const colleague = await server.signIn('operator');
  await colleague.call('updateMaterial', {
    params,
    body: { priceIdr: 2, photoUrl: await shown() },
  });
  expect(await stored()).toBe(1);
  const first = (await shown())!;
  expect([await statusOf(first), await statusOf(thumbnailUrl(first))]).toEqual([200, 200]);

  const second = await colleague.uploadPhoto();
  await colleague.call('updateMaterial', { params, body: { photoUrl: second } });
  expect([await stored(), await statusOf(first), await shown()]).toEqual([1, 404, second]);

  for (const photoUrl of [await customer.uploadPhoto(), 'kran.jpg']) {
    const refusal = await colleague.refusal('updateMaterial', { params, body: { photoUrl } });
    expect(refusal).toMatchObject({ code: 'UPLOAD_MISSING' });
  }
  expect(await shown()).toBe(second);
  await colleague.call('updateMaterial', { params, body: { photoUrl: null } });
  server.clock.advance(8 * day);
  expect([await stored(), await shown()]).toEqual([0, null]);
});
