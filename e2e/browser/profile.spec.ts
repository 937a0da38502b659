import { signIn } from './steps/signIn';
import { expect, test } from './support/test';

test('name, language and the push toggle are saved on the server', async ({ signedIn }) => {
  const { page, call } = await signedIn('customer', { path: 'profile' });
  await page.getByRole('button', { name: 'Edit name' }).click();
  await page.getByLabel('Your name').fill('Sample Renamed');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('switch', { name: /Push notifications/ }).click();
  await page.getByRole('radio', { name: 'Indonesia' }).click();

  await expect(page.getByRole('tab', { name: 'Beranda' })).toBeVisible();
  await expect
    .poll(() => call('getMe', {}))
    .toMatchObject({ name: 'Sample Renamed', notificationsEnabled: false, language: 'id' });
});

test('acceptance 12: after deleting the account, signing in again starts as a new user', async ({
  signedIn,
}) => {
  const { page, user, call } = await signedIn('newCustomer', { path: 'profile' });
  await call('createConsultation', { body: { topic: 'A leaking roof' } });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();

  await signIn(page, { phone: user.phone, name: 'Sample Returner' });
  await page.getByRole('tab', { name: 'Consult' }).click();
  await expect(page.getByText(/free consult/i).last()).toBeVisible();
  await expect(page.getByText('A leaking roof')).toBeHidden();
});

test('deletion is refused while an order is paid or in progress, and names it', async ({
  signedIn,
}) => {
  const { page, call } = await signedIn('customer', { path: 'profile' });
  const [paid] = (await call('listBookings', { query: { status: 'paid' } })).items;

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText(/cannot delete your account while/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await page.getByRole('button', { name: paid!.code }).click();
  await expect(page).toHaveURL(new RegExp(`/orders/${paid!.id}$`));
});
