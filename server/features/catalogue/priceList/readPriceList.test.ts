import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { limits, type ColumnChoices } from '#contract';

import { rowsXml, workbook, type WorkbookRows } from '../../../testing/workbook';
import { readPriceList } from './readPriceList';

async function read(file: string | Buffer, choices: ColumnChoices = {}) {
  const { materials, problems, sheet, sheets } = readPriceList(Buffer.from(file), choices);
  return {
    rows: materials.map(({ name, unit, priceIdr }) => [name, unit, priceIdr]),
    lines: materials.map(({ line }) => line),
    problems: problems.map(({ line, code }) => [line, code]),
    sheet,
    sheets,
    materials,
  };
}

const refusalOf = (file: string | Buffer, choices?: ColumnChoices) =>
  read(file, choices).catch((error: { body: unknown }) => error.body);

const csv = (rows: WorkbookRows, separator = ';', end = '\n') =>
  rows.map((cells) => cells.join(separator)).join(end);

const header = ['Nama', 'Satuan', 'Harga'];
const items = [
  ['Semen 40 kg', 'sak', 65_000],
  ['Pasir pasang', 'm³', 250_000],
  ['Pipa Ø 1/2" AW', 'batang', 23_023],
];
const clean = [header, ...items];

it.each([
  ['commas', csv(clean, ',')],
  ['tabs', csv(clean, '\t')],
  ['bars', csv(clean, '|')],
  ['spaces after the separator', csv(clean, ', ')],
  ['a line that names the separator', `sep=;\n${csv(clean)}`],
  ['Windows line ends', csv(clean, ';', '\r\n')],
  ['old Mac line ends', csv(clean, ';', '\r')],
  ['UTF-8 with a byte-order mark', `\uFEFF${csv(clean)}`],
  ['UTF-16', Buffer.from(`\uFEFF${csv(clean, '\t', '\r\n')}`, 'utf16le')],
  ['Windows-1252', Buffer.from(csv(clean), 'latin1')],
  [
    'tabs around empty cells',
    csv([['Kode', ...header], ...items.map((item) => ['', ...item])], '\t'),
  ],
])('reads a CSV with %s', async (_, file) => {
  expect(await read(file)).toMatchObject({ rows: items, problems: [] });
});

describe.each([
  ['CSV', (rows: WorkbookRows) => csv(rows)],
  ['XLSX', (rows: WorkbookRows) => workbook({ Harga: rows })],
])('in %s', (_, save) => {
  it.each<[string, WorkbookRows]>([
    ['English headers', [['Item', 'UOM', 'Unit price (IDR)'], ...items]],
    ['joined-up headers', [['NamaBarang', 'SAT.', 'Harga_Dasar'], ...items]],
    ['spaced-out headers', [['U R A I A N', 'SATUAN', 'HARGA SATUAN'], ...items]],
    ['title rows', [['DAFTAR HARGA BAHAN'], ['Tahun', 2027], [], ...clean]],
    ['columns in another order', clean.map((cells) => cells.toReversed())],
    ['section rows and a total', [header, ['A. BAHAN'], ...items, ['Total', null, 338_023]]],
    ['the header repeated', [...clean, header]],
    ['a row repeated', [...clean, [' SEMEN  40KG', 'Sak.', '65.000']]],
    [
      'columns that only sound alike',
      [
        ['Kode barang', 'Nama pemasok', 'Nama barang', 'Satuan', 'Harga', 'Sumber harga'],
        ...items.map((item) => ['M.01', 'Toko A', ...item, 'Survei']),
      ],
    ],
    [
      'a header merged over several rows',
      [
        ['No', 'Nama', 'Satuan', 'Harga'],
        [null, 'Barang', null, 'Satuan'],
        [null, null, null, '(Rp)'],
        [1, 2, 3, 4],
        ...items.map((item, index) => [index + 1, ...item]),
      ],
    ],
    [
      'the word for price in the row above',
      [[null, null, 'Harga'], ['Nama', 'Satuan', 'Eceran'], ...items],
    ],
  ])('reads a list with %s', async (_, rows) => {
    expect(await read(save(rows))).toMatchObject({ rows: items, problems: [] });
  });

  it('reports each bad row by its line, and reads the rest', async () => {
    const result = await read(
      save([
        ['Daftar harga'],
        [],
        header,
        ['Bahan aditif', 'liter', 'hubungi kami'],
        ['Bata merah', 'buah', 800],
        [],
        ['Batako', 'buah', null],
        ['Kaso', 'batang', -45_000],
        [null, 'kg', 22_000],
        ['Paku', null, 22_000],
        ['x'.repeat(201), 'kg', 1],
        ['Amplas', 'x'.repeat(41), 1],
        ['Kuas', 'buah', 10_400],
        ['KUAS', 'Buah', 11_000],
        ['Kuas', 'lusin', 120_000],
      ]),
    );
    expect(result.lines).toEqual([5, 15]);
    expect(result.problems).toEqual([
      [4, 'PRICE_UNREADABLE'],
      [7, 'PRICE_MISSING'],
      [8, 'PRICE_NEGATIVE'],
      [9, 'NAME_MISSING'],
      [10, 'UNIT_MISSING'],
      [11, 'NAME_TOO_LONG'],
      [12, 'UNIT_TOO_LONG'],
      [13, 'ROWS_DISAGREE'],
      [14, 'ROWS_DISAGREE'],
    ]);
  });

  it.each<[string, WorkbookRows]>([
    ['two price headers', [['Nama', 'Satuan', 'Harga eceran', 'Harga grosir']]],
    [
      'one price header merged over two columns',
      [
        ['Nama', 'Satuan', 'Harga', null],
        [null, null, 'eceran', 'grosir'],
      ],
    ],
  ])('asks about %s, and takes the answer', async (_, headers) => {
    const file = save([...headers, ['Semen', 'sak', 65_000, 62_000]]);
    expect(await refusalOf(file)).toHaveProperty('details', {
      sheets: [expect.objectContaining({ isRead: true })],
      found: { nameColumn: 0, unitColumn: 1 },
      candidates: [
        { index: 0, header: 'Nama', samples: ['Semen'], priceScale: 1 },
        { index: 1, header: 'Satuan', samples: ['sak'], priceScale: 1 },
        { index: 2, header: 'Harga eceran', samples: ['65000'], priceScale: 1 },
        { index: 3, header: 'Harga grosir', samples: ['62000'], priceScale: 1 },
      ],
    });
    expect((await read(file, { priceColumn: 3 })).rows).toEqual([['Semen', 'sak', 62_000]]);
  });

  it.each<[string, WorkbookRows]>([
    ['unknown headers', [['Apa', 'Per', 'Berapa'], ...items]],
    ['no header', items],
  ])('asks for the columns of a list with %s', async (_, rows) => {
    expect(await refusalOf(save(rows))).toMatchObject({ code: 'COLUMNS_UNCLEAR' });
    expect(await read(save(rows), { nameColumn: 0, unitColumn: 1, priceColumn: 2 })).toMatchObject({
      rows: items,
      problems: [],
    });
  });

  it('asks which of two like columns is the price, though only one says so', async () => {
    for (const prices of [
      ['Harga Lama', 'Baru'],
      ['Harga Modal', 'Jual'],
      ['Harga', null],
    ]) {
      const file = save([
        ['Nama', 'Satuan', ...prices],
        ['Semen', 'sak', '60.000', '68.000'],
      ]);
      expect(await refusalOf(file)).toMatchObject({ code: 'COLUMNS_UNCLEAR' });
      expect((await read(file, { priceColumn: 3 })).rows).toEqual([['Semen', 'sak', 68_000]]);
    }
    const unlike = save([
      [...header, 'Diskon', 'Stok'],
      ['Bata', 'buah', 800, 5, 900],
    ]);
    expect((await read(unlike)).rows).toEqual([['Bata', 'buah', 800]]);
  });

  it('reads prices in thousands where the file says so, unless told otherwise', async () => {
    const priceUnder = async (title: string, heading: string, choices?: ColumnChoices) =>
      (await read(save([[title], ['Nama', 'Satuan', heading], ['Semen', 'sak', 65.5]]), choices))
        .rows[0]?.[2];
    for (const heading of ['Harga (ribu Rp)', 'Harga (x1.000)', "Price (IDR '000)"]) {
      expect(await priceUnder('Toko Seribu', heading)).toBe(65_500);
    }
    expect(await priceUnder('(dalam ribuan rupiah)', 'Harga')).toBe(65_500);
    expect(await priceUnder('Toko', 'Harga (juta)')).toBe(65_500_000);
    expect(await priceUnder('Promo 5 ribu', 'Harga per 1000 buah')).toBe(66);
    expect(
      await priceUnder('Toko', 'Harga (ribu)', { sheets: [{ index: 0, priceScale: 1 }] }),
    ).toBe(66);
  });

  it('joins a name from its columns, keeps category and section, and marks wages', async () => {
    const file = save([
      ['Merek', 'Nama', 'Jenis', 'Kategori', 'Satuan', 'Harga'],
      ['KS', 'Besi', '8 mm', 'Logam', 'btg', 48_000],
      ['-', 'Besi 10 mm', '10 MM', 'Logam', 'btg', 72_000],
      [null, null, '12 mm', 'Logam', 'btg', 99_000],
      [null, 'Tukang', null, null, 'OH', 150_000],
      ['B.', 'UPAH'],
      [null, 'Pasang keramik', null, null, 'm2', 60_000],
    ]);
    expect(await read(file)).toMatchObject({
      materials: [
        { name: 'Besi KS 8 mm', category: 'Logam', section: 'Logam', isWage: false },
        { name: 'Besi 10 mm', category: 'Logam' },
        { name: 'Tukang', category: null, isWage: true },
        { name: 'Pasang keramik', section: 'B. UPAH', isWage: true },
      ],
      problems: [[4, 'NAME_MISSING']],
    });
    const chosen = await read(file, {
      sheets: [{ index: 0, detailColumns: [2], categoryColumn: null }],
    });
    expect(chosen.materials[0]).toMatchObject({ name: 'Besi 8 mm', category: null });
  });

  it('does not take a material for the header', async () => {
    const file = save([...items, ['Bahan aditif', 'unit', 'Rp 35.000']]);
    const result = await read(file, { nameColumn: 0, unitColumn: 1, priceColumn: 2 });
    expect(result.lines).toEqual([1, 2, 3, 4]);
  });

  it('refuses one row past the limit', async () => {
    const rows = Array.from({ length: limits.priceListRows + 1 }, (_, n) => [`B${n}`, 'kg', 1]);
    expect(await refusalOf(save([header, ...rows]))).toMatchObject({
      code: 'TOO_MANY_ROWS',
      details: { limit: limits.priceListRows },
    });
  });
});

it('counts the lines of cells that span several, whatever the line ends', async () => {
  const result = await read(
    'Nama;Satuan;Harga\r\n"Cat\r\ntembok; putih";kg;45000\n\nKuas;buah;?\r\n',
  );
  expect(result).toMatchObject({ rows: [['Cat tembok; putih', 'kg', 45_000]], lines: [2] });
  expect(result.problems).toEqual([[5, 'PRICE_UNREADABLE']]);
});

it('reports a price that an unquoted comma cut in two', async () => {
  const result = await read(
    'Nama,Satuan,Harga,Catatan\nSemen,sak,65,000,\nBata,buah,"1,800",\nKaso,batang,45,000',
  );
  expect(result).toMatchObject({
    rows: [['Bata', 'buah', 1_800]],
    problems: [
      [2, 'TOO_MANY_CELLS'],
      [4, 'TOO_MANY_CELLS'],
    ],
  });
});

it('never reads 65,500 as 65, yet reads a small price beside a count', async () => {
  expect(await read('Nama,Satuan,Harga,Ket\nSemen,sak,65,500')).toMatchObject({
    rows: [],
    problems: [[2, 'TOO_MANY_CELLS']],
  });
  const stock = await read('Nama,Satuan,Harga,Stok\nSemen,sak,65000,40\nBata,buah,800,500');
  expect(stock).toMatchObject({ lines: [2, 3], problems: [] });
});

it('offers every sheet, and reads a hidden one only when asked', async () => {
  const list = (name: string, price: number) => [header, [name, 'kg', price]];
  const file = workbook(
    {
      Lama: list('Semen', 50_000),
      Sampul: [['Toko']],
      Semen: list('Semen', 70_000),
      Cat: list('Cat', 1),
    },
    { hidden: ['Lama'] },
  );
  const prices = async (sheets?: ColumnChoices['sheets']) =>
    (await read(file, { sheets })).rows.map((row) => row[2]);
  expect(await prices()).toEqual([70_000]);
  expect(await prices([])).toEqual([70_000, 1]);
  expect(
    await prices([
      { index: 0, isRead: true },
      { index: 2, isRead: false },
    ]),
  ).toEqual([50_000, 1]);
  expect((await read(file, { sheets: [{ index: 0, isRead: true }] })).problems).toEqual([
    [2, 'ROWS_DISAGREE'],
    [2, 'ROWS_DISAGREE'],
  ]);
  expect((await read(file)).sheets).toMatchObject([
    { name: 'Lama', isHidden: true, isRead: false },
    { name: 'Sampul', isRead: false, columns: [] },
    { name: 'Semen', isRead: true },
    { name: 'Cat', isRead: false, layout: { priceColumn: 2 } },
  ]);
});

it('reads cells as Excel stores them, and never takes a date for a price', async () => {
  const sharedStrings = `<x:sst xmlns:x="main"><x:si><x:t>sak</x:t></x:si>
    <x:si><x:r><x:t>Cat &amp;_x000D_</x:t></x:r><x:r><x:t>lem</x:t></x:r><x:rPh><x:t>?</x:t></x:rPh></x:si></x:sst>`;
  const styles = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="[$IDR]\\ #,##0"/>
    <numFmt numFmtId="165" formatCode="d\\-mmm"/></numFmts><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
    <cellXfs><xf numFmtId="164"/><xf numFmtId="14"/><xf numFmtId="165"/></cellXfs></styleSheet>`;
  const row = (style: number) =>
    `<row><c t="s"><v>1</v></c><c t="s"><v>0</v></c><c s="${style}"><f>2*23000</f><v>46000</v></c><c/><c><v>7</v></c></row>`;
  const sheet = rowsXml([header]) + row(0) + row(1) + row(2);
  expect(await read(workbook({ sheet }, { shared: { sharedStrings, styles } }))).toMatchObject({
    rows: [['Cat & lem', 'sak', 46_000]],
    problems: [
      [3, 'PRICE_UNREADABLE'],
      [4, 'PRICE_UNREADABLE'],
    ],
  });
});

it('finds the sheet with the prices, and names it', async () => {
  const file = workbook({ Sampul: [['Toko A']], Templat: [header], Januari: clean });
  expect(await read(file)).toMatchObject({ rows: items, sheet: 'Januari' });
});

it.each([
  [{ priceColumn: 3 }, { path: 'priceColumn', issue: 'TOO_LARGE', limit: 2 }],
  [
    { nameColumn: 0, unitColumn: 0 },
    { path: 'unitColumn', issue: 'LISTED_TWICE' },
  ],
])('refuses the choice %j', async (choices, field) => {
  expect(await refusalOf(csv(clean), choices)).toMatchObject({ details: { fields: [field] } });
});

it.each([
  ['an empty file', '', 'NO_PRICES'],
  ['a header alone', csv([header]), 'NO_PRICES'],
  ['a letter', 'Dear Sir,\n\nOur prices rise by 5% in March.\n', 'NO_PRICES'],
  ['a contact list', 'Nama,Telepon,Kota\nAni,081234567890,Depok\n', 'NO_PRICES'],
  ['a list without units', 'Nama,Harga\nSemen,65000\n', 'NO_PRICES'],
  ['a quote that never closes', `${csv(clean.slice(0, 2))}\n"Paku;kg;22000\n`, 'UNREADABLE'],
  ['an old XLS file', Buffer.from('d0cf11e0a1b11ae1'.padEnd(1_024, '0'), 'hex'), 'UNREADABLE'],
  ['a zip of other files', Buffer.from(zipSync({ 'a.txt': strToU8('a') })), 'UNREADABLE'],
  ['half a workbook', workbook({ Harga: clean }).subarray(0, 400), 'UNREADABLE'],
])('refuses %s', async (_, file, reason) => {
  expect(await refusalOf(file)).toMatchObject({ code: 'NOT_A_PRICE_LIST', details: { reason } });
});

it('refuses a small workbook that would unpack past the limit', async () => {
  const file = workbook({ Harga: ' '.repeat(limits.priceListUnpackedBytes) });
  expect(file.length).toBeLessThan(limits.priceListBytes);
  expect(await refusalOf(file)).toMatchObject({ code: 'TOO_LARGE', details: { unpacked: true } });
});
