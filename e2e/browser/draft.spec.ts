import { limits } from '#contract';

import {
  button,
  submittedOrder,
  reviewWithCement,
  cement,
  enterAddress,
  field,
  firstOpenDay,
  shown,
  submitOrder,
} from './steps/customer';
import {
  beforeSubmitArrives,
  changeCement,
  editStoredDraft,
  ordersOf,
  review,
  submitUnheard,
  test,
} from './steps/draft';
import { addMaterial } from './steps/materials';
import { expect } from './support/test';

test('the draft survives a restart and going back, until she discards it', async ({
  customer: { page },
}) => {
  await field(page, 'Job description').fill('Cracked wall');
  await review(page);
  await page.reload();
  await expect(shown(page, 'price-total')).toContainText('Rp1,628,000');

  await page.goto('/app/');
  await expect(shown(page, 'draft-card')).toContainText('2 workers · 3 days · 1 material');
  await button(page, 'Continue order').click();
  await button(page, 'Continue').click();
  await expect(field(page, cement)).toHaveValue('10');
  await button(page, 'Back').click();
  await expect(field(page, 'Job description')).toHaveValue('Cracked wall');
  await button(page, 'Back').click();

  await button(page, /^Painter/).click();
  await button(page, /Change it to Painter/).click();
  await expect(field(page, 'Job description')).toHaveValue('Cracked wall');
  await button(page, 'Back').click();

  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await page.reload();
  await expect(button(page, /^Mason/)).toBeVisible();
  await expect(shown(page, 'draft-card')).toBeHidden();
});

for (const path of ['book/review', '']) {
  test(`a submit whose reply is lost makes one order, after a restart at /${path}`, async ({
    customer,
  }) => {
    const { page } = customer;
    await review(page);
    await submitUnheard(customer);

    await page.goto(`/app/${path}`);
    customer.regainServer();
    await expect(
      page.getByText(/We are finding your workers/).filter({ visible: true }),
    ).toBeVisible();
    await expect(page.getByTestId('draft-card')).toHaveCount(0);
    expect(await ordersOf(customer)).toHaveLength(1);
  });
}

test('a submit that never arrived does not fire by itself when the server is back', async ({
  customer,
}) => {
  const { page } = customer;
  await review(page);
  await page.route('**/bookings/*', (route) => route.abort(), { times: 1 });
  await button(page, 'Submit order').click();
  await expect(page.getByRole('alert').filter({ hasText: 'No connection' })).toBeVisible();
  await customer.loseServer();
  await expect(button(page, 'Submit order')).toBeDisabled();

  customer.regainServer();
  await expect(button(page, 'Submit order')).toBeEnabled();
  expect(await ordersOf(customer)).toEqual([]);
  await submitOrder(page);
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('a price that changed is shown, and she is asked again', async ({ customer, apiUser }) => {
  const { page } = customer;
  await review(page);
  const operator = await apiUser('operator');
  await beforeSubmitArrives(page, () => changeCement(operator, { priceIdr: 70_000 }));
  await button(page, /Add a premium service/).scrollIntoViewIfNeeded();
  await button(page, 'Submit order').click();

  await expect(shown(page, 'price-changes')).toBeInViewport({ ratio: 1 });
  await expect(shown(page, 'price-changes')).toContainText(
    'Cement, 40 kgWas Rp65,000, now Rp70,000',
  );
  await expect(shown(page, 'running-total')).toHaveText('Rp1,680,000');
  expect(await ordersOf(customer)).toEqual([]);
  await submitOrder(page, 'Accept, submit');
  expect(await ordersOf(customer)).toMatchObject([{ totalIdr: 1_680_000 }]);
});

test('a withdrawn material is named, and the order goes on without it', async ({
  customer,
  apiUser,
}) => {
  const { page } = customer;
  await review(page);
  const operator = await apiUser('operator');
  await beforeSubmitArrives(page, () => changeCement(operator, { active: false }));
  await button(page, 'Submit order').click();

  await expect(page.getByText('No longer offered').locator('..')).toContainText(cement);
  await button(page, 'Remove from my order').click();
  await submitOrder(page);
  expect(await ordersOf(customer)).toMatchObject([{ totalIdr: 945_000 }]);
});

test('an address removed on another phone is asked for again on Review', async ({ customer }) => {
  const { page, call } = customer;
  await review(page);
  const { items } = await call('listAddresses', { query: {} });
  await beforeSubmitArrives(page, () => call('deleteAddress', { params: { id: items[0]!.id } }));
  await button(page, 'Submit order').click();

  await expect(page.getByText('That address was removed')).toBeVisible();
  await expect(button(page, 'Address: Choose an address')).toBeVisible();
  await enterAddress(page, 'Bekasi');
  await submitOrder(page);
  expect(await ordersOf(customer)).toMatchObject([{ city: 'Bekasi' }]);
});

test('an old draft asks for a new start date', async ({ customer }) => {
  const { page } = customer;
  await review(page);
  await editStoredDraft(page, /"startDate":"[\d-]+"/, '"startDate":"2024-01-01"');
  await page.reload();

  await expect(page.getByRole('alert')).toContainText('The start date is too early');
  await expect(button(page, 'Submit order')).toBeDisabled();
  await firstOpenDay(page).click();
  await submitOrder(page);
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('an address edited on another phone is shown before it is ordered', async ({ customer }) => {
  const { page, call } = customer;
  await review(page);
  const params = { id: (await call('listAddresses', { query: {} })).items[0]!.id };
  await beforeSubmitArrives(page, () =>
    call('updateAddress', { params, body: { line: 'Jl. Mawar 3' } }),
  );
  await button(page, 'Submit order').click();

  await expect(shown(page, 'address-changed')).toContainText('Jl. Mawar 3, Jakarta Selatan');
  expect(await ordersOf(customer)).toEqual([]);
  const id = await submitOrder(page, 'Accept, submit');
  expect((await call('getBooking', { params: { id } })).address?.line).toBe('Jl. Mawar 3');
});

test('"Edit materials" shows what she chose, even offline after a search', async ({ customer }) => {
  const { page } = customer;
  await button(page, 'Continue').click();
  await addMaterial(page, cement, '10');
  await customer.loseServer();
  await page.getByLabel('Search materials').fill('pasir');
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await button(page, 'Review order').click();

  await button(page, 'Edit materials').click();
  await expect(field(page, cement)).toHaveValue('10');
  await expect(page.getByLabel('Search materials')).toHaveValue('');
});

test('edits made after a submit whose reply was lost are named, and can be kept or dropped', async ({
  customer,
}) => {
  const { page } = customer;
  const submitUnheardThenOrder = async (quantity: string) => {
    await submitUnheard(customer);
    await button(page, 'Edit materials').click();
    await field(page, cement).fill(quantity);
    customer.regainServer();
  };
  await review(page);
  await submitUnheardThenOrder('12');
  await button(page, 'Review order').click();
  const notice = shown(page, 'later-edits');
  await expect(notice).toContainText(/had already reached us.*is not in it:MaterialsIf you/);

  await button(page, 'Keep them as a new order').click();
  await submitUnheardThenOrder('14');
  await page.goto('/app/');
  await expect(notice).toContainText('Materials');
  await button(page, 'Drop the changes, open the order').click();
  await expect(shown(page, 'next-step')).toContainText('Submitted');
  expect(await ordersOf(customer)).toMatchObject([
    { materialsIdr: 780_000 },
    { materialsIdr: 650_000 },
  ]);
  await page.goto('/app/');
  await expect(button(page, /^Painter/)).toBeVisible();
  await expect(notice.or(shown(page, 'draft-card'))).toHaveCount(0);
});

test('before Review, a new price shows in the line, the subtotal and a notice alike', async ({
  customer: { page },
  apiUser,
}) => {
  const operator = await apiUser('operator');
  const [notice, subtotal] = [shown(page, 'price-changes'), shown(page, 'running-total')];
  await button(page, 'Continue').click();
  await page.getByLabel('Search materials').fill('semen 40');
  await button(page, `Add ${cement}`).click();
  await field(page, cement).fill('10');
  await changeCement(operator, { priceIdr: 70_000 });
  await expect(notice).toContainText('Cement, 40 kgWas Rp65,000, now Rp70,000');
  await expect(shown(page, 'material-row').filter({ hasText: /^Cement, 40/ })).toContainText(
    'Rp70,000 / bagRp700,000',
  );
  await expect(subtotal).toHaveText('Rp1,600,000');
  await button(page, `Increase ${cement}`).click();
  await expect(subtotal).toHaveText('Rp1,670,000');
  await button(page, 'Got it').click();
  await expect(notice).toHaveCount(0);

  await page.reload();
  await expect(page.getByRole('radio', { name: /^Chosen/ })).toBeChecked();
  await changeCement(operator, { priceIdr: 60_000 });
  await expect(notice).toContainText('Was Rp70,000, now Rp60,000');
  await expect(shown(page, 'material-row')).toContainText('Rp60,000 / bagRp660,000');
  await expect(subtotal).toHaveText('Rp1,560,000');

  await page.goto('/app/book/premium');
  await page.getByRole('radio', { name: /90/ }).click();
  const warranty = (await operator.call('listPackages', { query: { q: '90' } })).items[0]!;
  const params = { id: warranty.id };
  await operator.call('updatePackage', { params, body: { priceIdr: 400_000 } });
  await expect(notice).toContainText('now Rp400,000');
  await expect(subtotal).toHaveText('Rp1,960,000');

  await button(page, 'Continue').click();
  const mason = (await operator.call('listTrades', { query: { q: 'Tukang Bangunan' } })).items[0]!;
  await operator.call('updateTrade', { params: { id: mason.id }, body: { dayRateIdr: 160_000 } });
  await expect(notice).toContainText('Was Rp150,000, now Rp160,000');
  await expect(shown(page, 'labour')).toContainText('Rp960,000');
  await operator.call('updatePackage', { params, body: { active: false } });
  await button(page, 'Remove from my order').click();
  await expect(subtotal).toHaveText('Rp1,620,000');
});

test('Review shows the deposit, and asks again when it changes under her submit', async ({
  customer,
  apiUser,
}) => {
  const { page } = customer;
  const operator = await apiUser('operator');
  await reviewWithCement(page, '100');
  await expect(shown(page, 'deposit')).toHaveText(
    'Deposit 50%: Rp3,885,000 after confirmation, the rest (Rp3,885,000) when the work is finished.',
  );
  const deposit = { percent: 30, fromIdr: 5_000_000 };
  await beforeSubmitArrives(page, () => operator.call('updateSettings', { body: { deposit } }));
  await button(page, 'Submit order').click();

  await expect(page.getByText('Your order changed just before you submitted.')).toBeVisible();
  await expect(shown(page, 'deposit')).toContainText('Deposit 30%: Rp2,331,000');
  expect(await ordersOf(customer)).toEqual([]);
  await submitOrder(page);
});

test('a refusal of her account says why, offers a way on and keeps the draft', async ({
  customer,
  apiUser,
}) => {
  const { page, call, user } = customer;
  const refusal = shown(page, 'order-refused');
  const [home] = (await call('listAddresses', { query: {} })).items;
  for (let count = 0; count < limits.unconfirmedOrders; count++)
    await submittedOrder(customer, home!.id);
  await review(page);
  await expect(page.getByTestId('deposit')).toHaveCount(0);
  await button(page, 'Submit order').click();
  await expect(refusal).toContainText('many orders waiting to be confirmed');
  await button(page, 'See my orders').click();
  await expect(page).toHaveURL(/orders$/);

  const operator = await apiUser('operator');
  await operator.call('blockCustomer', { params: { id: user.id }, body: { isBlocked: true } });
  await page.goto('/app/book/review');
  await button(page, 'Submit order').click();
  await expect(refusal).toContainText('cannot place new orders');
  await expect(refusal.getByRole('button', { name: /^Call / })).toBeVisible();
});
