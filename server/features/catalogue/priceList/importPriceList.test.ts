import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { limits, type InputOf } from '#contract';

import { serverForTest } from '../../../testing';
import { rowsXml, workbook } from '../../../testing/workbook';

async function setUp() {
  const server = await serverForTest();
  const operator = await server.signIn('operator');
  const catalogue = async (q?: string) =>
    (await operator.call('listMaterials', { query: { includeInactive: true, q } })).items;
  return { server, operator, catalogue };
}

function upload(
  content: string | Buffer,
  apply = true,
  body: InputOf<'importPriceList', 'body'> = {},
) {
  return { file: { name: 'harga', bytes: Buffer.from(content) }, query: { apply }, body };
}

const longList = (length: number) =>
  `Nama;Satuan;Harga\n${Array.from({ length }, (_, n) => `Bahan ${n};kg;${n + 1}`).join('\n')}`;

it('previews a list, applies it, and finds nothing to do the second time', async () => {
  const { operator, catalogue } = await setUp();
  const add = (name: string, unit: string, priceIdr: number, more = {}) =>
    operator.call('createMaterial', { body: { name, unit, priceIdr, ...more } });
  const amplas = await add('Amplas', 'lembar', 3_900);
  const pasir = await add('Pasir pasang', 'm³', 250_000);
  const semen = await add('Semen 40 kg', 'sak', 65_000, {
    nameEn: 'Cement',
    active: false,
    normLink: { normMaterial: 'cement', unitHolds: 40 },
  });
  const file =
    'Nama;Satuan;Harga\nSEMEN 40KG;Sak;67.000\npasir  pasang;m3;250.000\nBata;buah;800\nKaso;batang;nego';

  const preview = await operator.call('importPriceList', upload(file, false));
  expect(preview).toMatchObject({
    applied: false,
    rows: [
      { line: 2, priceIdr: 67_000, change: 'changed', previousPriceIdr: 65_000 },
      { line: 3, priceIdr: 250_000, change: 'same' },
      { line: 4, name: 'Bata', unit: 'buah', priceIdr: 800, change: 'new', previousPriceIdr: null },
    ],
    problems: [{ line: 5, code: 'PRICE_UNREADABLE', name: 'Kaso', price: 'nego' }],
  });
  expect(await catalogue()).toEqual([amplas, pasir, semen]);

  expect(await operator.call('importPriceList', upload(file))).toEqual({
    ...preview,
    applied: true,
  });
  const imported = await catalogue();
  expect(imported).toMatchObject([
    amplas,
    { name: 'Bata', active: true },
    pasir,
    { ...semen, priceIdr: 67_000 },
  ]);

  const again = await operator.call('importPriceList', upload(file));
  expect(again.rows.map((row) => row.change)).toEqual(['same', 'same', 'same']);
  expect(await catalogue()).toEqual(imported);
});

it('writes nothing until the operator has picked between two prices', async () => {
  const { operator, catalogue } = await setUp();
  const file = workbook({
    Harga: [
      ['Name', 'Unit', 'Retail price', 'Trade price'],
      ['Semen', 'sak', 65_000, 62_000],
    ],
  });
  expect(await operator.refusal('importPriceList', upload(file))).toMatchObject({
    status: 422,
    code: 'COLUMNS_UNCLEAR',
    details: { found: { nameColumn: 0, unitColumn: 1 } },
  });
  expect(await catalogue()).toEqual([]);

  await operator.call('importPriceList', upload(file, true, { priceColumn: 3 }));
  expect(await catalogue()).toMatchObject([{ name: 'Semen', priceIdr: 62_000 }]);
});

it('finds a renamed material again, leaves out what it is told to, and flags a large move', async () => {
  const { operator, catalogue } = await setUp();
  const list = (cement: number, sand: number) =>
    `Nama;Merek;Kategori;Satuan;Harga\nSMN 40;Gresik;Semen;zak;${cement}\nPasir;;;m3;${sand}`;
  // Without the brand, as the first release read it.
  await operator.call('importPriceList', upload(list(60_000, 200_000), true, { nameColumn: 0 }));
  const params = { id: (await catalogue('smn'))[0]!.id };
  for (const body of [{ name: 'Semen 40' }, { name: 'Semen 40 kg', unit: 'sak' }]) {
    await operator.call('updateMaterial', { params, body });
  }

  const sheets = JSON.stringify([{ index: 0, leaveOut: [3] }]);
  const { rows } = await operator.call(
    'importPriceList',
    upload(list(90_000, 99_999), true, { sheets }),
  );
  expect(rows).toMatchObject([
    { change: 'changed', knownAs: { name: 'Semen 40 kg', unit: 'sak' }, isLargeMove: false },
    { change: 'changed', knownAs: null, isLargeMove: true, isLeftOut: true },
  ]);
  expect(await catalogue()).toMatchObject([
    { name: 'Pasir', priceIdr: 200_000 },
    { name: 'Semen 40 kg', priceIdr: 90_000, category: 'Semen' },
  ]);

  for (const bad of ['[', '{}', '[{"index":1}]', '[{"index":0,"detailColumns":[9]}]']) {
    const request = upload(list(1, 1), true, { sheets: bad });
    expect(await operator.refusal('importPriceList', request)).toMatchObject({ status: 422 });
  }
});

it('imports 20,000 rows once when two operators send them together', async () => {
  const { server, operator, catalogue } = await setUp();
  const request = upload(longList(20_000));
  const colleague = await server.signIn('operator');
  await Promise.all([operator, colleague].map((each) => each.call('importPriceList', request)));

  expect(await server.services.db.selectFrom('materials').select('id').execute()).toHaveLength(
    20_000,
  );
  expect(await catalogue('19999 bahan')).toMatchObject([{ priceIdr: 20_000 }]);
});

it('keeps nothing when the database refuses a late row', async () => {
  const { server, operator, catalogue } = await setUp();
  await sql`create unique index "samePrice" on materials ("priceIdr")`.execute(server.services.db);
  const { status } = await operator.attempt(
    'importPriceList',
    upload(`${longList(1_200)}\nAkhir;kg;1`),
  );
  expect(status).toBe(500);
  expect(await catalogue()).toEqual([]);
});

it('imports four lists at once whose stray cells span a grid of billions', async () => {
  const { operator, catalogue } = await setUp();
  const list = rowsXml([
    ['Nama', 'Satuan', 'Harga'],
    ['Semen', 'sak', 65_000],
  ]);
  const imports = ['C', 'Z', 'CV', 'XFD'].map((column) => {
    const stray = `<row r="1048576"><c r="${column}1048576"><v>1</v></c></row>`;
    return operator.call('importPriceList', upload(workbook({ Harga: list + stray })));
  });
  for (const { rows } of await Promise.all(imports)) expect(rows).toMatchObject([{ line: 2 }]);
  expect(await catalogue()).toMatchObject([{ name: 'Semen', priceIdr: 65_000 }]);
});

it.each([
  ['too many bytes', () => 'x'.repeat(limits.priceListBytes + 1), 413, 'TOO_LARGE'],
  ['too many rows', () => longList(100_000), 413, 'TOO_MANY_ROWS'],
  ['no prices', () => 'Selamat pagi', 422, 'NOT_A_PRICE_LIST'],
])('refuses a file with %s, and writes nothing', async (_, file, status, code) => {
  const { operator, catalogue } = await setUp();
  expect(await operator.refusal('importPriceList', upload(file()))).toMatchObject({ status, code });
  expect(await catalogue()).toEqual([]);
});
