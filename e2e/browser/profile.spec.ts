import { at, sample } from './steps/bookings';
import { stored } from './steps/consult';
import { button, describeJob, field } from './steps/customer';
import { admin, dialogButton } from './steps/operator';
import { signIn } from './steps/signIn';
import { loseReply } from './support/loseReply';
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

test("signing in on a phone in another language leaves the account's, until she chooses", async ({
  apiUser,
  visitor,
}) => {
  const { user, call } = await apiUser('customer');
  await call('updateMe', { body: { language: 'id' } });
  const { page } = await visitor();
  await signIn(page, { phone: user.phone });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await call('updateMe', { body: { name: 'Sample Renamed' } });
  await expect(page.getByText('Sample Renamed', { exact: true })).toBeVisible();
  await expect(page.getByText('Your notifications are written in Indonesian.')).toBeVisible();
  expect((await call('getMe', {})).language).toBe('id');

  await page.getByRole('button', { name: 'Get them in English' }).click();
  await expect.poll(() => call('getMe', {})).toMatchObject({ language: 'en' });
  await expect(page.getByText(/written in Indonesian/)).toBeHidden();
});

test('a new number shows on an operator’s open order and on her other device, which she then signs out', async ({
  signedIn,
}) => {
  const other = await signedIn('customer', { path: 'profile' });
  const operator = await signedIn('operator', at(await sample(other, { status: 'paid' })));
  await expect(admin(operator.page)).toContainText(other.user.name!);
  const { page } = await signedIn('customer', { path: 'profile' });
  await page.getByRole('button', { name: 'Change number' }).click();
  await page.getByLabel('New number').fill('0857 0000 1111');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  for (const shown of [page, other.page, admin(operator.page)])
    await expect(shown.getByText(/857.0000.1111/)).toBeVisible();

  await page.getByRole('button', { name: 'Remove other devices' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('Your other devices are signed out')).toBeVisible();
  await expect(other.page.getByText('Your session has ended')).toBeVisible();
});

test('a new number whose answer is lost is still seen to be hers', async ({ signedIn }) => {
  const { page } = await signedIn('customer', { path: 'profile' });
  await button(page, 'Change number').click();
  await page.getByLabel('New number').fill('0857 0000 1111');
  await page.keyboard.press('Enter');
  await loseReply(page, 'POST', /phone/, () => dialogButton(page, 'Save').click());
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(/857.0000.1111/)).toBeVisible();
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

test('a deletion whose answer is lost erases her unsent work, and one that never arrived does not', async ({
  signedIn,
}) => {
  async function deleteUnheard(arrives: boolean) {
    const her = await signedIn('newCustomer');
    const { page } = her;
    await describeJob(page);
    await field(page, 'Job description').fill('Behind the blue gate');
    await expect.poll(() => stored(page)).toContain('blue gate');
    await page.goto('/app/profile');
    await button(page, 'Delete account').click();
    await button(page, 'Delete my account').click();
    await page.route('**/me', async (route) => {
      if (route.request().method() !== 'DELETE') return route.fallback();
      await her.loseServer();
      if (arrives) await route.fetch();
      await route.abort();
    });
    const failure = page.waitForEvent('requestfailed', (call) => call.method() === 'DELETE');
    await dialogButton(page, 'Delete').click();
    await failure;
    await page.goto('about:blank');
    her.regainServer();
    await page.goto('/app/');
    return her;
  }

  const { page: gone } = await deleteUnheard(true);
  await expect(gone.getByText('Your account has been deleted.')).toBeVisible();
  await expect.poll(() => stored(gone)).not.toContain('blue gate');

  const { page, call } = await deleteUnheard(false);
  await expect.poll(() => stored(page)).not.toMatch(/isAsked\W+true/);
  await call('signOut', {});
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  expect(await stored(page)).toContain('blue gate');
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
