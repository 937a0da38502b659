import { button, saveAddress, submittedOrder } from './steps/customer';
import { saveDocument } from './steps/documents';
import { dialog, fillDialog, submitDialog } from './steps/operator';
import { expect, test } from './support/test';

test('the letterhead and warranty that the operator sets reach the quote that she saves', async ({
  signedIn,
  apiUser,
}) => {
  const operator = await signedIn('operator', { path: 'business' });
  await button(operator.page, /^Name and address/).click();
  await fillDialog(operator.page, {
    'Business name': 'CV Karya',
    'Business address': 'Jl. Mawar 7',
  });
  await submitDialog(operator.page, 'Save');
  await button(operator.page, /^Standard warranty/).click();
  await fillDialog(operator.page, { 'Warranty in days': '30' });
  await submitDialog(operator.page, 'Save');

  const customer = await apiUser('newCustomer');
  const { id, code, totalIdr } = await submittedOrder(customer, (await saveAddress(customer)).id);
  const { page } = await signedIn(customer, { path: `orders/${id}` });
  await page.route('**/document', (route) => route.abort(), { times: 1 });
  await button(page, 'Save quote (PDF)').click();
  await expect(page.getByRole('alert').filter({ hasText: /connection|reach/i })).toBeVisible();

  const { name, text } = await saveDocument(page, 'quote');
  expect(name).toBe(`quote-${code}.pdf`);
  expect(text).toContain('CV Karya Jl. Mawar 7');
  expect(text).toContain(`Total Rp${totalIdr.toLocaleString('en')}`);
  expect(text).toContain('Warranty 30 days');
});

test('a package is given a warranty and daily reports', async ({ signedIn }) => {
  const { page, call } = await signedIn('operator', { path: 'catalogue?kind=packages' });
  await button(page, /Full clean-up/).click();
  await fillDialog(page, { 'Warranty in days': '14' });
  await dialog(page).getByRole('switch', { name: 'Daily photo reports' }).click();
  await submitDialog(page, 'Save');
  const { items } = await call('listPackages', { query: { q: 'clean-up' } });
  expect(items).toMatchObject([{ warrantyDays: 14, dailyReports: true }]);
});
