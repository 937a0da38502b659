import {
  button,
  describeJob,
  enterAddress,
  field,
  shown,
  submitOrder,
  uploadProof,
} from './steps/customer';
import {
  applyPriceList,
  assignAndConfirm,
  boardRow,
  choose,
  choosePriceList,
  dialog,
  dialogButton,
  entry,
  fillDialog,
  submitDialog,
  verifyPayment,
} from './steps/operator';
import { signIn } from './steps/signIn';
import { expectAccessible } from './support/accessibility';
import { expect, firstOperator, test } from './support/test';

test.use({ mode: 'serve' });

test('an operator sets up an empty server, and its first booking is paid', async ({
  visitor,
  server,
}) => {
  const { page } = await visitor();
  await signIn(page, { phone: firstOperator.phone, codeFrom: server });
  const board = page.getByRole('tab', { name: 'Bookings' });
  const todo = (name: string) =>
    page.getByTestId('setup-checklist').getByRole('button', { name }).click();
  await expect(page.getByText('0 of 7 done')).toBeVisible();
  await expectAccessible(page);

  await todo('Add a served city');
  await button(page, 'Add city').click();
  await fillDialog(page, { Name: 'beka' });
  await dialogButton(page, 'Bekasi').click();
  await submitDialog(page, 'Save');
  await expect(entry(page, 'Bekasi')).toContainText('WIB');
  await button(page, 'Back').click();
  await expect(page.getByText('1 of 7 done')).toBeVisible();

  await todo('Add a trade');
  await button(page, 'Add trade').click();
  await fillDialog(page, { Name: 'Tukang Batu', 'English name': 'Mason', 'Day rate': '150.000' });
  await choose(page, 'Icon', 'Wall');
  await submitDialog(page, 'Save');
  await expect(entry(page, 'Mason')).toContainText('Rp150,000 a day');

  await board.click();
  await todo('Add workers');
  await button(page, 'Add worker').click();
  await fillDialog(page, { Name: 'Agus Santoso', 'Phone number': '0812-5550-0001' });
  await choose(page, 'Trade', 'Mason');
  await dialogButton(page, 'Bekasi').click();
  await submitDialog(page, 'Save');

  await board.click();
  await todo('Add or import materials');
  await button(page, 'Import').click();
  await choosePriceList(page, 'harga.csv', 'Nama;Satuan;Harga\nSemen 40 kg;sak;65.000\n');
  await applyPriceList(page);
  await expect(entry(page, 'Semen 40 kg')).toContainText('Rp65,000');

  await board.click();
  await todo('Set the bank account');
  await fillDialog(page, {
    Bank: 'BCA',
    'Account holder': 'PT Contoh',
    'Account number': '123-456-7890',
  });
  await submitDialog(page, 'Save');
  await expect(page.getByText(`Set by ${firstOperator.name}`)).toBeVisible();

  await board.click();
  await todo('Set the support contact');
  await fillDialog(page, { 'Phone number': '0812 5550 0002' });
  await page.keyboard.press('Enter');
  await expect(dialog(page)).toBeHidden();

  await board.click();
  await todo('Add a consultant');
  await button(page, 'Add staff member').click();
  await fillDialog(page, { Name: 'Rina', 'Phone number': '081255500003' });
  await submitDialog(page, 'Save');
  await button(page, 'Back').click();
  await expect(page.getByText('All caught up')).toBeVisible();
  await expect(page.getByTestId('setup-checklist')).toHaveCount(0);

  const { page: consultant } = await visitor();
  await signIn(consultant, { phone: '081255500003', codeFrom: server });
  await expect(consultant.getByRole('tab', { name: 'Queue' })).toBeVisible();

  const { page: customer } = await visitor();
  await signIn(customer, { phone: '081255500004', name: 'Siti Rahayu', codeFrom: server });
  await describeJob(customer);
  await enterAddress(customer, 'Bekasi');
  await button(customer, 'Continue').click();
  await button(customer, 'Add Semen 40 kg').click();
  await field(customer, 'Semen 40 kg').fill('10');
  await button(customer, 'Review order').click();
  await submitOrder(customer);

  await expect(boardRow(page, 'Siti Rahayu')).toContainText('Rp1,628,000');
  await boardRow(page, 'Siti Rahayu').click();
  await assignAndConfirm(page);
  await expect(page.getByText('1 of 2 assigned').filter({ visible: true })).toBeVisible();
  await expect(customer.getByText('1234567890')).toBeVisible();
  await uploadProof(customer);
  await verifyPayment(page);
  await expect(shown(page, 'booking-status')).toContainText('Paid');
  await expect(customer.getByText('+62 812 5550 0001')).toBeVisible();
});
