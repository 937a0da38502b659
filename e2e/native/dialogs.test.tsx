/** One dialog gives way to another. On iOS the stand-in fails a test that hurries it. */
import { daysFromNow } from '../support/orders';
import { openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { dialogsClose, uploadProof } from './support/steps';
import { pickDay } from './support/gestures';
import { press, see } from './support/user';

const firm = openFirm({ startsAt: new Date(Date.now() - 86_400_000).toISOString() });

let overdue: { id: string };

// It leaves the server on today's date, with a new order that should have started yesterday.
beforeAll(async () => {
  overdue = await firm.order(await firm.newCustomer());
  const body = { action: 'reschedule', startDate: daysFromNow(-1) } as const;
  await firm.operator.call('actOnBooking', { params: { id: overdue.id }, body });
  await firm.setClock(new Date().toISOString());
});

test('the photo picker gives way to the preview of a proof', async () => {
  const her = await firm.newCustomer();
  const order = await firm.order(her, 'confirmed');
  await openAppAs(her, `orders/${order.id}`);
  await uploadProof();
  expect((await firm.read(order)).payments).toHaveLength(1);
});

test("a chat's menu gives way to its question", async () => {
  const her = await firm.newCustomer();
  await openAppAs(her, `chats/${await firm.chatWith(her)}`);
  await press('Chat options');
  await press('Close consultation');
  await see('Close this consultation?');
  await press('Close consultation');
  await see(/This consultation is closed/);
});

test('confirming gives way to rescheduling, which opens a calendar over itself', async () => {
  await openAppAs(firm.operator, `orders/${overdue.id}`);
  await press('Assign and confirm');
  await press('Reschedule');
  await press(/^New start date:/);
  await pickDay(daysFromNow(45));
  await press('Reschedule');
  await dialogsClose();
  expect((await firm.read(overdue)).startDate).toBe(daysFromNow(45));
});
