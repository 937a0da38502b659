import { button, field } from './steps/customer';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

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
  await button(page, /^City:/).click();
  await page.getByRole('radio', { name: 'Bekasi' }).click();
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
      lat: expect.closeTo(-6.24, 3),
      lng: expect.closeTo(107.01, 3),
    },
  ]);

  await button(page, 'Remove Parents').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('No saved addresses')).toBeVisible();
  expect(await saved()).toEqual([]);
});

test('with location denied and no map, the pin is the city’s centre', async ({ signedIn }) => {
  const { page, call } = await signedIn('newCustomer', { path: 'addresses' });
  await page.route(/leafletMap.*\.js/, (route) => route.abort());
  await button(page, 'Add an address').click();
  await expect(page.getByText('The map could not be loaded')).toBeVisible();
  await button(page, 'Use my current location').click();
  await expect(page.getByText('Location access is off')).toBeVisible();

  await button(page, /^City:/).click();
  await page.getByRole('radio', { name: 'Bekasi' }).click();
  await field(page, 'Street and number').fill('Jl. Kenanga 3');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Home')).toBeVisible();
  expect((await call('listAddresses', { query: {} })).items).toMatchObject([
    { lat: -6.2349, lng: 106.9896 },
  ]);
});
