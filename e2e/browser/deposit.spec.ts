import type { Page } from '@playwright/test';

import { daysFromNow, moveOrder, orderWallOnDeposit } from '../support/orders';
import { at, confirmedOrder, read } from './steps/bookings';
import { button, saveAddress, shown, uploadProof } from './steps/customer';
import {
  assignAndConfirm,
  fillDialog,
  pickDay,
  recordRefund,
  startJob,
  submitDialog,
  verifyPayment,
} from './steps/operator';
import { catchUp, expect, test } from './support/test';

async function expectStatement(pages: Page[], lines: Record<string, string>): Promise<void> {
  for (const page of pages) {
    const names = Object.keys(lines);
    await expect(shown(page, 'statement').getByTestId(/^statement-/)).toHaveCount(names.length);
    for (const name of names) {
      await expect(shown(page, `statement-${name}`)).toContainText(lines[name]!);
    }
  }
}

test('an order goes from deposit to balance to nothing owed, and an overpayment is returned', async ({
  apiUser,
  signedIn,
}) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
  const order = await orderWallOnDeposit(operator, customer, (await saveAddress(customer)).id);
  const hers = (await signedIn(customer, at(order))).page;
  const his = (await signedIn(operator, at(order))).page;
  const nextStep = shown(hers, 'next-step');
  const total = 'Rp5,703,200';

  await assignAndConfirm(his, 2);
  await expect(nextStep).toContainText('Transfer the deposit of Rp1,711,000');
  await expect(shown(hers, 'payment-instructions')).toContainText('Rp1,711,000');
  await expectStatement([hers], {
    total,
    paid: 'Rp0',
    dueNow: 'Rp1,711,000',
    dueLater: 'Rp3,992,200',
  });
  await uploadProof(hers);
  await verifyPayment(his);
  await expect(nextStep).toContainText('Your deposit is paid');
  await expectStatement([hers, his], { total, paid: 'Rp1,711,000', dueLater: 'Rp3,992,200' });

  await moveOrder(operator, order, daysFromNow(0));
  await startJob(his);
  await button(hers, 'Mark job complete').click();
  await submitDialog(hers, 'Yes, complete');
  await expect(nextStep).toContainText('Transfer the balance of Rp3,992,200');
  await expectStatement([hers, his], { total, paid: 'Rp1,711,000', dueNow: 'Rp3,992,200' });

  await uploadProof(hers);
  await verifyPayment(his, '4.000.000');
  await expectStatement([hers, his], { total, paid: 'Rp5,711,000', refundDue: 'Rp7,800' });
  await button(hers, 'Add bank account').click();
  await fillDialog(hers, { Bank: 'BRI', 'Account holder': 'Sari', 'Account number': '0011223344' });
  await submitDialog(hers, 'Save');
  await recordRefund(his, 'TRF-1');
  await expect(shown(hers, 'refunds')).toContainText(/Rp7,800.*TRF-1/);
  await expectStatement([hers, his], {
    total,
    paid: 'Rp5,711,000',
    refunded: 'Rp7,800',
    settled: 'Nothing owed',
  });
});

test.describe(() => {
  test.use({ startsYesterday: true });

  test('an unpaid order whose start has passed asks her for a new date', async ({
    server,
    apiUser,
    signedIn,
  }) => {
    const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
    const order = await confirmedOrder(operator, customer);
    await moveOrder(operator, order, daysFromNow(-1));
    await catchUp(server);
    const { page } = await signedIn(customer, at(order));

    await expect(shown(page, 'next-step')).toContainText('has passed. Choose a new one');
    await expect(shown(page, 'payment-instructions')).toHaveCount(0);
    await button(page, 'Choose a new date').click();
    await pickDay(page, 'Start date', daysFromNow(45));
    await submitDialog(page, 'Use this date');
    await expect(shown(page, 'next-step')).toContainText('Transfer Rp945,000');
    expect((await read(operator, order)).startDate).toBe(daysFromNow(45));
  });
});
