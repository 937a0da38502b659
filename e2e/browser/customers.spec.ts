import { expect, test } from './support/test';

test('an operator finds a customer, blocks and unblocks her, and moves her to a new number', async ({
  signedIn,
}) => {
  const her = await signedIn('newCustomer', { path: 'profile' });
  const { page, user } = await signedIn('operator', { path: 'business' });
  const press = (name: string) =>
    page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();

  await page.getByRole('button', { name: /^Customers/ }).click();
  await page.getByRole('searchbox').fill(her.user.phone.slice(-7));
  await page.getByRole('button', { name: /Sample Customer.*0010/ }).click();
  await press('Block');
  await press('Block');
  await expect(page.getByText(`Blocked by ${user.name}`)).toBeVisible();
  const restriction = her.page.getByText(/cannot place new orders/);
  await expect(restriction).toBeVisible();

  await press('Unblock');
  await press('Unblock');
  await expect(page.getByText(`Unblocked by ${user.name}`)).toBeVisible();
  await expect(restriction).toBeHidden();

  await press('Move to a new number');
  await page.getByLabel('New number', { exact: true }).fill(user.phone);
  await press('Move account');
  await expect(page.getByText(/belongs to an account/)).toBeVisible();
  await page.getByLabel('New number', { exact: true }).fill('0857 0000 1111');
  await press('Move account');
  await expect(page.getByText(new RegExp(`Moved from .*0010 by ${user.name}`))).toBeVisible();
  await expect(her.page.getByText('Your session has ended')).toBeVisible();
});

test('a role is edited, and nothing else is sent with it', async ({ signedIn }) => {
  const { page, call } = await signedIn('operator', { path: 'business/staff' });
  const body = { phone: '085700001111', name: 'Sample Hire', role: 'consultant' } as const;
  const { id } = await call('addStaff', { body });
  await page.getByRole('button', { name: /Sample Hire/ }).click();
  await page.getByRole('radio', { name: /^Operator/ }).click();
  await expect(page.getByText(/A change of role signs/)).toBeVisible();

  const saved = page.waitForRequest((request) => request.url().endsWith(`/staff/${id}`));
  await page.getByRole('button', { name: 'Save' }).click();
  expect((await saved).postDataJSON()).toEqual({ role: 'operator' });
  await expect(page.getByRole('button', { name: /Sample Hire.*Operator/ })).toBeVisible();
});
