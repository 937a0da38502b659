import { demoPhones } from '../support/apiUser';
import { read } from './steps/bookings';
import { button, enterAddress, field, firstOpenDay, shown } from './steps/customer';
import { ordersOf, submitUnheard } from './steps/draft';
import {
  nameField,
  openedOrderId,
  phoneField,
  reviewCommonJob,
  takeDownCaller,
  takePhoneOrder,
} from './steps/newOrder';
import { admin } from './steps/operator';
import { deskSize } from './support/device';
import { expect, test } from './support/test';

const caller = { phone: '0813 5550 1234', name: 'Bu Ratna' };
const staffNumber = 'This number belongs to a member of staff';
const blocked = 'This customer is blocked';

test('at a desk, an order is taken by phone on the customer’s form, and the next starts blank', async ({
  signedIn,
}) => {
  const operator = await signedIn('operator', { viewport: deskSize });
  const { page } = operator;
  const id = await takePhoneOrder(page, caller);
  await expect(admin(page)).toContainText('Bu Ratna');
  expect(await read(operator, { id })).toMatchObject({
    status: 'submitted',
    totalIdr: 1_628_000,
    customerPhone: '+6281355501234',
    address: { line: 'Jl. Melati 12', city: 'Jakarta Selatan' },
  });

  await button(page, 'New order').click();
  await expect(field(page, phoneField)).toHaveValue('');
  await field(page, phoneField).fill('+62 813-5550-1234');
  await expect(page.getByText('This number is on file as Bu Ratna.')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(button(page, /^Address: Enter the customer’s address/)).toBeVisible();
  await expect(button(page, 'Not sure how many workers?')).toHaveCount(0);
});

test('a number or a city that cannot order is refused beside its field, and nothing typed is lost', async ({
  signedIn,
  apiUser,
}) => {
  const [operator, her] = [await signedIn('operator'), await apiUser('newCustomer')];
  const { page } = operator;
  const says = (text: string) =>
    expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  await takeDownCaller(page, { ...caller, phone: '0813' });
  await button(page, /^Leaking tap/).click();
  await expect(field(page, phoneField)).toHaveAttribute('aria-invalid', 'true');
  await field(page, phoneField).fill(demoPhones.consultant);
  await says(staffNumber);
  await field(page, phoneField).fill(her.user.phone);
  await says(`This number is on file as ${her.user.name}.`);
  await button(page, /^Leaking tap/).click();

  await button(page, /^Address:/).click();
  await expect(button(page, 'Use my current location')).toHaveCount(0);
  await button(page, /^City:/).click();
  await page.getByRole('radio', { name: 'Another city' }).click();
  await field(page, 'City or regency').fill('Kupang');
  await field(page, 'Street and number').fill('Jl. Timor 1');
  await button(page, 'Use this address').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await says('An order can only be taken in a served city');
  await enterAddress(page);
  await firstOpenDay(page).click();
  await page.reload();
  await button(page, 'Review order').click();
  await says('The customer pays nothing until');

  await expect(button(page, 'Submit order')).toBeEnabled();
  await operator.call('blockCustomer', { params: { id: her.user.id }, body: { isBlocked: true } });
  await button(page, 'Submit order').click();
  await says(blocked);
  await button(page, /^Customer:/).click();
  await says(blocked);
  await field(page, phoneField).fill(caller.phone);
  await field(page, nameField).fill(caller.name);
  await button(page, 'Continue').click();
  await button(page, 'Review order').click();
  await button(page, 'Submit order').click();
  expect(await read(operator, { id: await openedOrderId(page) })).toMatchObject({
    title: 'Keran bocor',
    customerName: 'Bu Ratna',
    city: 'Jakarta Selatan',
  });
  expect(await ordersOf(her)).toEqual([]);
});

test('the next caller’s common job asks first, and does not inherit the last caller’s address', async ({
  signedIn,
}) => {
  const { page } = await signedIn('operator');
  await takeDownCaller(page, caller);
  await reviewCommonJob(page);
  await button(page, /^Customer:/).click();
  await field(page, phoneField).fill('0813 5550 2222');
  await field(page, nameField).fill('Pak Budi');
  await button(page, /^Blocked toilet/).click();
  await button(page, 'Use this job').click();
  await expect(page.getByText('Pak Budi').filter({ visible: true })).toBeVisible();
  await expect(button(page, /^Address: Enter the customer’s address/)).toBeVisible();
});

test('a phone-in order whose answer is lost is not ordered twice', async ({ signedIn }) => {
  const operator = await signedIn('operator');
  const { page } = operator;
  await takeDownCaller(page, caller);
  await reviewCommonJob(page);
  await expect(shown(page, 'job-summary')).toContainText('Jl. Melati 12');
  await submitUnheard(operator);
  await page.reload();
  operator.regainServer();
  const id = await openedOrderId(page);
  const { items } = await operator.call('listBookings', { query: { q: 'Ratna' } });
  expect(items.map((order) => order.id)).toEqual([id]);
});
