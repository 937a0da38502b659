import type { Page } from '@playwright/test';

import { button, describeJob, field, saveAddress, submittedOrder } from './steps/customer';
import { expectAccessible } from './support/accessibility';
import { loseReply } from './support/loseReply';
import { expect, test } from './support/test';

async function chooseCity(page: Page, name: string) {
  await button(page, /^City:/).click();
  await page.getByRole('radio', { name }).click();
}

async function typeCity(page: Page, name: string) {
  await chooseCity(page, 'Another city');
  await field(page, 'City or regency').fill(name);
}

test('an address is saved at her position, edited and removed', async ({ signedIn }) => {
  const { page, call } = await signedIn('newCustomer', {
    path: 'profile',
    permissions: ['geolocation'],
    geolocation: { latitude: -6.24, longitude: 107.01 },
  });
  const saved = async () => (await call('listAddresses', { query: {} })).items;
  await button(page, /addresses/i).click();
  await expect(page.getByText('No saved addresses')).toBeVisible();

  await button(page, 'Add an address').click();
  await button(page, 'Save').click();
  await expect(page.getByText('This is required.')).toHaveCount(2);
  await button(page, 'Use my current location').click();
  await chooseCity(page, 'Bekasi');
  await field(page, 'Street and number').fill('Jl. Kenanga 3');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('Jl. Kenanga 3, Bekasi')).toBeVisible();

  await button(page, 'Edit Home').click();
  await field(page, 'Directions').fill('RT 04, green gate');
  await field(page, 'Save as').fill('Parents');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Parents')).toBeVisible();
  expect(await saved()).toMatchObject([
    {
      directions: 'RT 04, green gate',
      pinPlaced: true,
      lat: expect.closeTo(-6.24, 3),
      lng: expect.closeTo(107.01, 3),
    },
  ]);

  await button(page, 'Remove Parents').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('No saved addresses')).toBeVisible();
  expect(await saved()).toEqual([]);
});

test('with location denied and no map, the pin is not placed', async ({ signedIn }) => {
  const { page, call } = await signedIn('newCustomer', { path: 'addresses' });
  await page.route(/leafletMap.*\.js/, (route) => route.abort());
  await button(page, 'Add an address').click();
  await expect(page.getByText('The map could not be loaded')).toBeVisible();
  await button(page, 'Use my current location').click();
  await expect(page.getByText('Location access is off')).toBeVisible();

  await chooseCity(page, 'Bekasi');
  await field(page, 'Street and number').fill('Jl. Kenanga 3');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Home')).toBeVisible();
  expect((await call('listAddresses', { query: {} })).items).toMatchObject([
    { lat: -6.2349, lng: 106.9896, pinPlaced: false },
  ]);
});

test('a pin goes with its city, and the crew’s map follows the address where there is none', async ({
  signedIn,
}) => {
  const her = await signedIn('newCustomer', {
    path: 'addresses',
    permissions: ['geolocation'],
    geolocation: { latitude: -6.24, longitude: 107.01 },
  });
  const { page } = her;
  const isPlaced = page.getByText('Workers will be sent to this pin.');
  await button(page, 'Add an address').click();
  await typeCity(page, 'Medan');
  await button(page, 'Use my current location').click();
  await expect(page.getByText('The pin is far from Medan')).toBeVisible();
  await button(page, 'Remove the pin').click();
  await expect(isPlaced).toBeHidden();

  await chooseCity(page, 'Bekasi');
  await button(page, 'Use my current location').click();
  await expect(isPlaced).toBeVisible();
  await field(page, 'Street and number').fill('Jl. Kenanga 3');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Home')).toBeVisible();
  const { id } = (await her.call('listAddresses', { query: {} })).items[0]!;
  const pinned = await submittedOrder(her, id);

  await button(page, 'Edit Home').click();
  await chooseCity(page, 'Depok');
  await expect(isPlaced).toBeHidden();
  await button(page, 'Save').click();
  await expect(page.getByText('Jl. Kenanga 3, Depok')).toBeVisible();
  const unpinned = await submittedOrder(her, id);

  const operator = await signedIn('operator');
  await operator.page.addInitScript('window.open = (url) => void (window.opened = url)');
  for (const [order, query] of [
    [pinned, '-6.240000,107.010000'],
    [unpinned, 'Jl.%20Kenanga%203%2C%20Depok'],
  ] as const) {
    await operator.page.goto(`/app/orders/${order.id}`);
    await button(operator.page, 'Open in maps').click();
    await expect.poll(() => operator.page.evaluate('window.opened')).toContain(`query=${query}`);
  }
});

test('everyday names lead to the served cities, and an unserved one stops her before materials', async ({
  apiUser,
  signedIn,
}) => {
  const her = await apiUser('newCustomer');
  await saveAddress(her, 'Medan');
  const { page } = await signedIn(her);
  await describeJob(page);
  await button(page, 'Continue').click();
  await expect(page.getByText('Choose an address in a city that we serve.')).toBeVisible();

  await button(page, /^Address:/).click();
  await button(page, 'Add an address').click();
  await button(page, /^City:/).click();
  await page.getByRole('searchbox').fill('tangsel');
  await page.getByRole('radio', { name: 'Tangerang Selatan' }).click();
  await typeCity(page, 'Jakarta');
  await expect(button(page, /^Jakarta \w+$/)).toHaveCount(5);
  await field(page, 'City or regency').fill('Jaksel');
  await button(page, /^Jakarta \w+$/).click();
  await field(page, 'Street and number').fill('Jl. Kenanga 3');
  await button(page, 'Use this address').click();
  await expect(button(page, /^Address:.*Kenanga 3, Jakarta Selatan/)).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByLabel('Search materials')).toBeVisible();
});

test('a consultation is filed under the city that she typed, not her saved address', async ({
  apiUser,
  signedIn,
}) => {
  const her = await apiUser('newCustomer');
  await saveAddress(her);
  const { page } = await signedIn(her);
  async function consultIn(city: string, street = '') {
    await button(page, 'Add an address').click();
    await typeCity(page, city);
    await field(page, 'Street and number').fill(street);
    await button(page, 'Start a free consultation').click();
    await field(page, 'Topic').fill(`A wall in ${city}`);
    await button(page, 'Start consultation').click();
    await page.waitForURL(/\/chats\//);
    return her.call('getConsultation', { params: { id: page.url().slice(-36) } });
  }

  await describeJob(page);
  await button(page, /^Address:/).click();
  expect(await consultIn('Medan')).toMatchObject({ city: 'Medan', addressId: null });
  await page.goto('/app/addresses');
  expect(await consultIn('Padang')).toMatchObject({ city: 'Padang', addressId: null });
  await page.goto('/app/addresses');
  expect(await consultIn('Ambon', 'Jl. Pala 1')).toMatchObject({
    city: 'Ambon',
    addressId: expect.any(String),
  });
});

test('after a lost reply, saving or removing again does it once, and her other phone follows', async ({
  apiUser,
  signedIn,
}) => {
  const her = await apiUser('newCustomer');
  const { page } = await signedIn(her, { path: 'addresses' });
  const other = (await signedIn(her, { path: 'addresses' })).page;
  await expect(other.getByText('No saved addresses')).toBeVisible();

  await button(page, 'Add an address').click();
  await chooseCity(page, 'Bekasi');
  await field(page, 'Street and number').fill('Jl. Kenanga 3');
  await loseReply(page, 'POST', /^\/addresses$/, () => button(page, 'Save').click());
  await field(page, 'Street and number').fill('Jl. Kenanga 33');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  for (const phone of [page, other])
    await expect(phone.getByText(/Jl. Kenanga/)).toHaveText(['Jl. Kenanga 33, Bekasi']);

  await button(page, 'Remove Home').click();
  await loseReply(page, 'DELETE', /^\/addresses\//, () => button(page, 'Remove').click());
  await button(page, 'Remove').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  for (const phone of [page, other])
    await expect(phone.getByText('No saved addresses')).toBeVisible();
});

test('after a lost reply, a consultation is started once, under the topic that she then typed', async ({
  signedIn,
}) => {
  const { page, call } = await signedIn('newCustomer', { path: 'consult/new' });
  await field(page, 'Topic').fill('A wall');
  await loseReply(page, 'POST', /^\/consultations$/, () =>
    button(page, 'Start consultation').click(),
  );
  await field(page, 'Topic').fill('A wall and a gate');
  await button(page, 'Start consultation').click();
  await page.waitForURL(/\/chats\//);
  const { items } = await call('listConsultations', { query: { scope: 'mine' } });
  expect(items).toMatchObject([{ topic: 'A wall and a gate' }]);
});
