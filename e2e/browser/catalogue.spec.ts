import { limits } from '#contract';

import { workbook } from '../../server/testing/workbook';
import { button, saveAddress, submittedOrder } from './steps/customer';
import {
  applyPriceList,
  assignAndConfirm,
  choose,
  choosePriceList,
  dialog,
  dialogButton,
  entry,
  fillDialog,
  openAction,
  submitDialog,
} from './steps/operator';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test('a material is added with its norm link, edited, deactivated and brought back', async ({
  signedIn,
}) => {
  const { page, call } = await signedIn('operator', { path: 'catalogue?kind=materials' });
  const stored = async () =>
    (await call('listMaterials', { query: { q: 'Pasir karungan', includeInactive: true } })).items;
  const sand = { Name: 'Pasir karungan', Unit: 'karung' };

  await button(page, 'Add material').click();
  await fillDialog(page, { ...sand, Price: 'murah', Category: 'Pasir' });
  await choose(page, 'Matching material in the work norms', 'Masonry sand');
  await fillDialog(page, { 'One karung holds': '0,025' });
  await dialogButton(page, 'Save').click();
  await expect(dialog(page).getByText('Enter a number.')).toBeVisible();
  await expectAccessible(page);
  await fillDialog(page, { Price: '18.500' });
  await submitDialog(page, 'Save');
  const normLink = { normMaterial: 'sand', unitHolds: 0.025 };
  expect(await stored()).toMatchObject([{ priceIdr: 18_500, category: 'Pasir', normLink }]);

  await page.getByLabel('Search materials').fill('karungan');
  await entry(page, sand.Name).click();
  // A colleague's edit, made while the form is open, must survive the save.
  await call('updateMaterial', {
    params: { id: (await stored())[0]!.id },
    body: { category: 'Agregat' },
  });
  await dialog(page).getByRole('switch', { name: 'Active' }).click();
  await submitDialog(page, 'Save');
  await expect(entry(page, sand.Name)).toContainText('Inactive');
  await expectAccessible(page);

  await button(page, 'Add material').click();
  await fillDialog(page, { ...sand, Price: '19000' });
  await dialogButton(page, 'Save').click();
  await submitDialog(page, 'Reactivate with these details');
  expect(await stored()).toMatchObject([
    { active: true, priceIdr: 19_000, category: 'Agregat', normLink },
  ]);
});

test('a premium package is added, and closing its form asks before dropping text', async ({
  signedIn,
}) => {
  const { page } = await signedIn('operator', { path: 'catalogue' });
  await page.getByRole('radio', { name: 'Premium' }).click();
  await button(page, 'Add package').click();
  await fillDialog(page, { Name: 'Kilat', Price: '300.000', Description: 'Mulai besok.' });
  await dialogButton(page, 'Close').click();
  await dialogButton(page, 'Keep editing').click();
  await submitDialog(page, 'Save');
  await page.reload();
  await expect(entry(page, 'Kilat')).toContainText('Rp300,000');
});

test('deactivating an assigned worker leads to the booking to restaff, and back', async ({
  apiUser,
  signedIn,
}) => {
  const customer = await apiUser('newCustomer');
  const order = await submittedOrder(customer, (await saveAddress(customer)).id);
  const operator = await apiUser('operator');
  const name = 'Aan Sample';
  await operator.call('createWorker', {
    body: { name, tradeId: order.tradeId, phone: '081255500007', city: 'Jakarta Selatan' },
  });
  const { page } = await signedIn(operator, { path: `orders/${order.id}` });
  expect(await assignAndConfirm(page)).toEqual([name]);

  await page.goto('/app/catalogue?kind=workers');
  await entry(page, name).click();
  await dialog(page).getByRole('switch', { name: 'Active' }).click();
  await dialogButton(page, 'Save').click();
  await dialogButton(page, order.code).click();

  await openAction(page, 'Change crew');
  await dialog(page).getByRole('checkbox', { name }).uncheck();
  await dialog(page).getByRole('checkbox').nth(1).check();
  await submitDialog(page, 'Save');
  await button(page, 'Back').click();
  await submitDialog(page, 'Save');
  await expect(entry(page, name)).toContainText('Inactive');
});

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
