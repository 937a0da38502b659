import { daysFromNow, orderWallOnDeposit } from '../support/orders';
import { openAppAs } from './support/app';
import { openFirm, type Customer } from './support/firm';
import { chooseStartDate, dialogsClose, uploadProof } from './support/steps';
import { press, see, seeIn, seeNo, type } from './support/user';

const firm = openFirm({ startsAt: new Date(Date.now() - 86_400_000).toISOString() });

let late: { her: Customer; id: string };

// It leaves the server on today's date, with an unpaid order that should have started yesterday.
beforeAll(async () => {
  const her = await firm.newCustomer();
  const order = await firm.order(her, 'confirmed');
  await firm.move(order, daysFromNow(-1));
  await firm.setClock(new Date().toISOString());
  late = { her, id: order.id };
});

test('an unpaid order whose start has passed asks her for a new date', async () => {
  await openAppAs(late.her, `orders/${late.id}`);
  await seeIn('next-step', 'has passed. Choose a new one');
  await seeNo('Account number');
  await press('Choose a new date');
  await chooseStartDate(daysFromNow(45));
  await press('Use this date');
  await seeIn('next-step', 'Transfer Rp945,000');
  expect((await firm.read(late)).startDate).toBe(daysFromNow(45));
});

test('an order goes from deposit to balance to nothing owed, and an overpayment is returned', async () => {
  const her = await firm.newCustomer();
  const order = await orderWallOnDeposit(firm.operator, her, her.addressId);
  const path = `orders/${order.id}`;
  await firm.confirm(order);

  await openAppAs(her, path);
  await seeIn('next-step', 'Transfer the deposit of Rp1,711,000');
  await seeIn('statement-dueLater', 'Rp3,992,200');
  await uploadProof();
  await firm.verify(order);
  await seeIn('next-step', 'Your deposit is paid');
  await seeIn('statement-paid', 'Rp1,711,000');

  await firm.startToday(order);
  await press('Mark job complete');
  await press('Yes, complete');
  await dialogsClose();
  await seeIn('next-step', 'Transfer the balance of Rp3,992,200');
  await uploadProof();

  await openAppAs(firm.operator, path);
  await press('Verify payment');
  await type('Amount received', '4000000');
  await press('Verify payment');
  await dialogsClose();
  await seeIn('statement-refundDue', 'Rp7,800');

  await openAppAs(her, path);
  await press('Add bank account');
  await type('Bank', 'BRI');
  await type('Account holder', 'Sari');
  await type('Account number', '0011223344');
  await press('Save');
  await see('BRI 0011223344');
  const body = { action: 'recordRefund', reference: 'TRF-1' } as const;
  await firm.operator.call('actOnBooking', { params: { id: order.id }, body });
  await seeIn('statement-refunded', 'Rp7,800');
  await seeIn('statement-settled', 'Nothing owed');
});
