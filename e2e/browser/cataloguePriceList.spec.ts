import { limits } from '#contract';

import { workbook } from '../../server/testing/workbook';
import { button } from './steps/customer';
import { applyPriceList, choose, choosePriceList, dialog, submitDialog } from './steps/operator';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test.describe('a price list', () => {
  const path = 'catalogue/import';

  test('is previewed, has its columns chosen, and is applied once', async ({ signedIn }) => {
    const { page, call } = await signedIn('operator', { path });
    const cement = async () =>
      (await call('listMaterials', { query: { q: 'Semen 40 kg' } })).items[0]!;
    const file = workbook({
      Harga: [
        ['Nama barang', 'Satuan', 'Harga eceran', 'Harga grosir'],
        ['semen  40 KG', (await cement()).unit, 70_000, 68_000],
        ['Kawat bendrat', 'gulung', 25_000, 23_500],
        ['Paku beton', 'dus', 30_000, 'hubungi kami'],
      ],
    });
    const rows = page.getByTestId('price-list-row');
    async function preview() {
      await choosePriceList(page, 'harga.xlsx', file);
      await expect(button(page, 'Preview')).toBeDisabled();
      await choose(page, 'Price column', 'Harga grosir');
      await button(page, 'Preview').click();
    }

    await preview();
    await expect(rows).toHaveText([/Rp68,000was Rp65,000/]);
    await page.getByRole('radio', { name: 'New 1' }).click();
    await expect(rows).toHaveText([/Kawat bendrat.*Rp23,500/]);
    await page.getByRole('radio', { name: 'Unreadable 1' }).click();
    await expect(rows).toHaveText([/Paku betonRow 4.*not a number/]);
    await expectAccessible(page);
    expect((await cement()).priceIdr).toBe(65_000);

    await applyPriceList(page);
    expect((await cement()).priceIdr).toBe(68_000);

    await button(page, 'Import').click();
    await preview();
    await expect(page.getByRole('radio', { name: 'Unchanged 2' })).toBeVisible();
    await expect(button(page, 'Apply prices')).toBeDisabled();
  });

  test('of several sheets names what it read, and applies only what is ticked', async ({
    signedIn,
  }) => {
    const { page, call } = await signedIn('operator', { path });
    const priced = async (q: string) =>
      (await call('listMaterials', { query: { q } })).items.map((item) => [
        item.name,
        item.priceIdr,
        item.category,
      ]);
    const [cement] = (await call('listMaterials', { query: { q: 'Semen 40 kg' } })).items;
    await call('updateMaterial', { params: { id: cement!.id }, body: { name: 'Semen Zeta' } });
    const file = workbook(
      {
        Lama: [
          ['Nama', 'Satuan', 'Harga'],
          ['Semen 40 kg', 'sak', 50_000],
        ],
        Semen: [
          ['Nama', 'Satuan', 'Harga (ribu Rp)'],
          ['Semen 40 kg', 'sak', 120],
        ],
        Besi: [
          ['Nama', 'Jenis', 'Kategori', 'Satuan', 'Harga Lama', 'Baru'],
          ['Besi Zeta', '8 mm', 'Logam', 'btg', 45_000, 48_000],
          ['Besi Zeta', '10 mm', 'Logam', 'btg', 70_000, 72_000],
          ['Besi Zeta', '12 mm', 'Logam', 'btg', 90_000, 99_000],
          ['Molen Zeta', null, 'Sewa', 'hari', 200_000, 250_000],
          ['Tukang Zeta', null, 'Upah', 'OH', 140_000, 150_000],
        ],
        Cat: [
          ['Nama', 'Satuan', 'Harga'],
          ['Cat Zeta', 'kg', 30_000],
        ],
      },
      { hidden: ['Lama'] },
    );
    const tick = (name: string) => page.getByRole('checkbox', { name });
    const reading = page.getByTestId('price-list-reading');

    await page.setViewportSize({ width: 390, height: 1_400 });
    await choosePriceList(page, 'harga.xlsx', file);
    await choose(page, 'Price column: Choose', 'Baru');
    await expectAccessible(page);
    await button(page, 'Preview').click();
    await expect(reading).toContainText(/Semen.*thousands.*Besi.*“Nama” \+ “Jenis”.*“Baru”.*Cat/);
    await expect(reading).toContainText('Not read: Lama (hidden)');
    await expect(tick('Semen 40 kg')).toContainText(/Semen Zeta.*Rp120,000.*Large change/);

    await page.getByRole('radio', { name: 'New 6' }).click();
    await expect(tick('Tukang Zeta')).not.toBeChecked();
    await tick('Besi · Sewa').click();
    await tick('Besi Zeta 12 mm').click();
    await expectAccessible(page);
    await button(page, 'Change').click();
    await page.getByRole('switch', { name: 'Sheet “Cat”' }).click();
    await button(page, 'Preview').click();
    await expect(reading).toContainText('Not read: Lama (hidden), Cat');

    await button(page, 'Apply prices').click();
    await expect(dialog(page)).toContainText(/New materials: 2.*half: 1.*Unticked rows: 3/s);
    await submitDialog(page, 'Apply prices');
    expect(await priced('Zeta')).toEqual([
      ['Besi Zeta 10 mm', 72_000, 'Logam'],
      ['Besi Zeta 8 mm', 48_000, 'Logam'],
      ['Semen Zeta', 120_000, cement!.category],
    ]);
  });

  test('never has 65,500 read as Rp65', async ({ signedIn }) => {
    const { page } = await signedIn('operator', { path });
    await choosePriceList(page, 'harga.csv', 'Nama,Satuan,Harga,Ket\nSemen,sak,65,500');
    await expect(page.getByTestId('price-list-row')).toHaveText([/Semen.*shifted the columns/]);
    await expect(button(page, 'Apply prices')).toBeDisabled();
  });

  const listOf = (rows: number) =>
    [
      'Name,Unit,Price',
      ...Array.from({ length: rows }, (_, row) => `Baut ${row},buah,${row + 100}`),
    ].join('\n');

  test('of 20,000 rows draws only those in view', async ({ signedIn }) => {
    const { page } = await signedIn('operator', { path });
    await choosePriceList(page, 'baut.csv', listOf(20_000));
    await expect(page.getByRole('radio', { name: 'New 20,000' })).toBeChecked();
    await expect(page.getByText('Baut 0', { exact: true })).toBeVisible();
    expect(await page.getByTestId('price-list-row').count()).toBeLessThan(60);
    await applyPriceList(page);
    await expect(page.getByText('Imported: 20,000 new, 0 changed')).toBeVisible();
  });

  test('that is refused has its cause named', async ({ signedIn }) => {
    const { page } = await signedIn('operator', { path });
    for (const [content, cause] of [
      ['Dear customer,\nThank you.\n', 'no rows with a name, a unit and a price'],
      [workbook({ Harga: [['Nama']] }).subarray(0, 200), 'is damaged'],
      [listOf(limits.priceListRows + 1), 'more than 30,000 rows'],
      ['x'.repeat(limits.priceListBytes + 1), 'larger than 5 MB'],
    ] as const) {
      await choosePriceList(page, 'harga.csv', content);
      await expect(page.getByRole('alert')).toContainText(cause);
    }
  });
});
