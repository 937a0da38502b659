import sharp from 'sharp';

import { button, field } from './steps/customer';
import { test } from './steps/draft';
import { expect } from './support/test';

test('the privacy page has its own address, and opens from sign-in without losing a link', async ({
  visitor,
}) => {
  const { page } = await visitor();
  await page.goto('/app/privacy');
  await expect(page.getByText(/If you are owed a refund/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/app\/$/);

  await page.goto('/app/orders');
  await field(page, 'Phone number').fill('0812');
  for (const goBack of [() => page.goBack(), () => button(page, 'Back').click()]) {
    await button(page, 'Privacy').click();
    await expect(page).toHaveURL(/\/app\/privacy$/);
    await goBack();
    await expect(field(page, 'Phone number')).toHaveValue('0812');
    await expect(page).toHaveURL(/\/app\/orders$/);
  }
});

test('a pinch zooms a photo and not the page, and a mouse has a button and a drag', async ({
  customer: { page },
}) => {
  const image = sharp({ create: { width: 600, height: 900, channels: 3, background: '#2f6fb0' } });
  await button(page, /Add photo/).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (
    await chooser
  ).setFiles({ name: 'a.png', mimeType: 'image/png', buffer: await image.png().toBuffer() });
  await button(page, 'Photo 1').click();
  const photo = page.getByTestId('photo-zoom');
  const { width } = page.viewportSize()!;

  const touchScreen = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...xs: number[]) =>
    touchScreen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ id, x, y: 400 })),
    });
  await touch('touchStart', 150, 210);
  for (const step of [20, 40, 60]) await touch('touchMove', 150 - step, 210 + step);
  await touch('touchEnd');
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeCloseTo(3 * width, 0);
  expect(await page.evaluate(() => visualViewport?.scale)).toBe(1);

  await button(page, 'Zoom out').click();
  await button(page, 'Zoom in').click();
  await expect(async () => {
    await page.mouse.move(100, 400);
    await page.mouse.down();
    await page.mouse.move(width - 10, 400, { steps: 3 });
    await page.mouse.up();
    expect((await photo.boundingBox())?.x).toBeCloseTo(0, 0);
  }).toPass();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Photo 1')).toBeFocused();
});

const withOtherTiles = test.extend({
  settings: ({ settings }, use) =>
    use({ ...settings, MAP_TILE_CREDIT: '© <b>Peta</b> © OpenStreetMap' }),
});

withOtherTiles(
  'the map credits whom the server names, as text, even when no tile comes',
  async ({ signedIn }) => {
    const { page } = await signedIn('newCustomer', { path: 'addresses' });
    await page.route(/tile\.openstreetmap\.org/, () => undefined);
    await button(page, 'Add an address').click();
    const map = page.getByRole('application');
    await expect(map).toContainText('© <b>Peta</b> © OpenStreetMap');
    await expect(map.getByRole('link', { name: 'OpenStreetMap' })).toHaveAttribute(
      'href',
      /copyright$/,
    );
  },
);
