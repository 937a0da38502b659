import { button, saveAddress, submittedOrder } from './steps/customer';
import {
  assignAndConfirm,
  choose,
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
  await fillDialog(page, { 'One sack holds': '0,025' });
  await dialogButton(page, 'Save').click();
  await expect(dialog(page).getByText('Enter a number.')).toBeVisible();
  await expectAccessible(page);
  await fillDialog(page, { Price: '18.500' });
  await submitDialog(page, 'Save');
  const normLink = { normMaterial: 'sand', unitHolds: 0.025 };
  expect(await stored()).toMatchObject([{ priceIdr: 18_500, category: 'Pasir', normLink }]);

  await page.getByLabel('Search materials').fill('karungan');
  await entry(page, sand.Name).click();
  await fillDialog(page, { 'English name': 'Bagged sand' });
  // A colleague's edit, made while the form is open, is shown and survives the save.
  await call('updateMaterial', {
    params: { id: (await stored())[0]!.id },
    body: { category: 'Agregat' },
  });
  await expect(dialog(page).getByRole('alert')).toContainText(/Category.*Pasir.*Agregat/);
  await expect(dialog(page).getByLabel('Category')).toHaveValue('Agregat');
  await dialogButton(page, 'Review and continue').click();
  await dialog(page).getByRole('switch', { name: 'Active' }).click();
  await submitDialog(page, 'Save');
  await expect(entry(page, 'Bagged sand')).toContainText('Inactive');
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

test('names of trades that come late are not taken for a colleague’s change', async ({
  signedIn,
}) => {
  const { page } = await signedIn('operator');
  let release = (): void => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/catalogue/trades?*', (route) => released.then(() => route.fallback()));

  await page.goto('/app/catalogue?kind=workers');
  await entry(page, 'Agus Santoso').click();
  await fillDialog(page, { City: 'Depok' });
  release();
  await expect(dialog(page).getByRole('button', { name: 'Trade' })).toContainText('Mason');
  await submitDialog(page, 'Save');
  await expect(entry(page, 'Agus Santoso')).toContainText('Mason · Depok');
});

test('a save whose answer is lost is owned up to, and a repeat saves the edits once', async ({
  signedIn,
}) => {
  const { page, call } = await signedIn('operator', { path: 'catalogue' });
  const loseAnswer = (url: string) =>
    page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const stored = async () => (await call('listTrades', { query: { q: 'Tukang Sumur' } })).items;

  await button(page, 'Add trade').click();
  await fillDialog(page, { Name: 'Tukang Sumur', 'Day rate': '200.000' });
  await loseAnswer('**/catalogue/trades');
  await dialogButton(page, 'Save').click();
  await expect(dialog(page).getByText('but this was saved')).toBeVisible();
  await fillDialog(page, { Name: 'Tukang Sumur Bor' });
  await submitDialog(page, 'Save');
  expect(await stored()).toMatchObject([{ name: 'Tukang Sumur Bor', dayRateIdr: 200_000 }]);

  // Typing the old rate back is an edit too, once the new one has arrived.
  await entry(page, 'Tukang Sumur Bor').click();
  await fillDialog(page, { 'Day rate': '250,000' });
  await loseAnswer('**/catalogue/trades/*');
  await dialogButton(page, 'Save').click();
  await expect(dialog(page).getByText('but this was saved')).toBeVisible();
  await expect(entry(page, 'Tukang Sumur Bor')).toContainText('Rp250,000');
  await fillDialog(page, { 'Day rate': '200,000' });
  await submitDialog(page, 'Save');
  expect(await stored()).toMatchObject([{ dayRateIdr: 200_000 }]);
  await expect(entry(page, 'Tukang Sumur Bor')).toContainText('Rp200,000');

  await entry(page, 'Tukang Sumur Bor').click();
  await fillDialog(page, { 'Day rate': '0' });
  await dialogButton(page, 'Save').click();
  await dialogButton(page, 'Keep editing').click();
  expect(await stored()).toMatchObject([{ dayRateIdr: 200_000 }]);
  await dialogButton(page, 'Save').click();
  await loseAnswer('**/catalogue/trades/*');
  await dialogButton(page, 'Save at Rp0').click();
  await expect(dialog(page).getByText('but this was saved')).toBeVisible();
  // Nothing is unsaved, so closing asks nothing.
  await dialogButton(page, 'Close').last().click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(entry(page, 'Tukang Sumur Bor')).toContainText('Rp0');
});

test('a retyped city drops the suggested centre, lies in Indonesia, and keeps its people', async ({
  signedIn,
  apiUser,
}) => {
  const { page, call } = await signedIn('operator', { path: 'business/cities' });
  await button(page, 'Add city').click();
  await fillDialog(page, { Name: 'Makassar' });
  await expect(dialog(page).getByRole('radio', { name: 'WITA' })).toBeChecked();
  await fillDialog(page, { Name: 'Padnag' });
  await expect(dialog(page).getByRole('radio', { name: 'WIB' })).toBeChecked();
  await expect(dialog(page).getByLabel('Latitude')).toHaveValue('');
  await fillDialog(page, { Latitude: '9.5', Longitude: '100.35' });
  await dialogButton(page, 'Save').click();
  await expect(dialog(page).getByText('outside Indonesia')).toBeVisible();
  await fillDialog(page, { Latitude: '-0,95' });
  await submitDialog(page, 'Save');

  const customer = await apiUser('newCustomer');
  const params = { id: (await saveAddress(customer)).id };
  await customer.call('updateAddress', { params, body: { city: 'padnag' } });
  await entry(page, 'Padnag').click();
  await fillDialog(page, { Name: 'Padang' });
  await submitDialog(page, 'Save');
  expect((await customer.call('listAddresses')).items).toMatchObject([{ city: 'Padang' }]);
  expect((await call('listCities', { query: { q: 'Padang' } })).items).toMatchObject([
    { lat: -0.95, lng: 100.35, timeZone: 'Asia/Jakarta' },
  ]);
});
