import {
  button,
  choosePhoto,
  field,
  firstOpenDay,
  saveAddress,
  shown,
  submittedOrder,
} from './steps/customer';
import { dialog, dialogButton, entry, submitDialog } from './steps/operator';
import { expect, test } from './support/test';

test('a plumbing order opens on plumbing, and follows what the operator links and photographs', async ({
  apiUser,
  signedIn,
}) => {
  const her = await apiUser('newCustomer');
  await saveAddress(her);
  const { page } = await signedIn(her);
  const rows = shown(page, 'material-row');
  const shelf = (name: string) => page.getByRole('radio', { name, exact: true });
  await button(page, /^Plumber/).click();
  await firstOpenDay(page).click();
  await button(page, 'Continue').click();
  await expect(shelf('Suggested')).toBeChecked();
  await expect(rows).toContainText([
    /^Flexible hoseRp50,000 \/ pcAdd$/,
    'Floor drain',
    'Kitchen sink',
  ]);
  await expect(rows.getByRole('textbox')).toHaveCount(0);

  await button(page, 'Add Flexible hose').press('Enter');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Flexible hose')).toHaveValue('2');
  await button(page, 'Decrease Flexible hose').click({ clickCount: 2 });
  await expect(button(page, 'Add Flexible hose')).toBeVisible();

  const desk = (await signedIn('operator', { path: 'catalogue?kind=materials' })).page;
  await button(desk, 'Categories').click();
  await dialog(desk)
    .getByRole('button', { name: /^Paint/ })
    .click();
  await desk.getByRole('checkbox', { name: 'Plumber' }).click();
  await dialogButton(desk, 'Save').click();
  await expect(desk.getByTestId('category').filter({ hasText: 'Plumber, Painter' })).toBeVisible();
  await expect(button(page, 'Add Exterior wall paint, 5 kg')).toBeAttached();

  await expect(desk.getByRole('dialog')).toHaveCount(1);
  await dialogButton(desk, 'Close').click();
  await desk.getByLabel('Search materials').fill('sakelar');
  await entry(desk, 'Single switch').click();
  await button(desk, 'Add photo').click();
  const uploaded = desk.waitForResponse(/\/uploads$/);
  await choosePhoto(desk);
  await uploaded;
  await expect(desk.getByRole('progressbar')).toHaveCount(0);
  await submitDialog(desk, 'Save');

  await page.getByLabel('Search materials').fill('sakelar');
  await expect(shelf('All')).toBeChecked();
  await expect(rows).toHaveCount(1);
  const photo = button(page, 'Photo of Single switch').locator('img');
  await expect(photo).toHaveAttribute('src', /size=thumb/);
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('the operator moves a trade, and an open Home follows', async ({ apiUser, signedIn }) => {
  const { page } = await signedIn(await apiUser('newCustomer'));
  const trades = button(page, /^(Plumber|Electrician)/);
  await expect(trades).toContainText(['Plumber', 'Electrician']);

  const desk = (await signedIn('operator', { path: 'catalogue?kind=trades' })).page;
  await button(desk, 'Arrange').click();
  await button(desk, 'Move Electrician up').click();
  await submitDialog(desk, 'Save');
  await expect(trades).toContainText(['Electrician', 'Plumber']);
});

test('asking for more materials opens on what suits the order, and searches everything', async ({
  apiUser,
  signedIn,
}) => {
  const her = await apiUser('newCustomer');
  const { id } = await submittedOrder(her, (await saveAddress(her)).id);
  const { page } = await signedIn(her, { path: `orders/${id}` });
  const rows = shown(page, 'material-row');
  await button(page, 'Ask for more materials').click();
  await expect(rows.filter({ hasText: /^Cement, 40 kg/ })).toBeVisible();
  await expect(rows.filter({ hasText: 'Breaker box' })).toHaveCount(0);
  await dialog(page).getByRole('searchbox').fill('breaker');
  await expect(rows.filter({ hasText: 'Breaker box' })).toBeVisible();
});
