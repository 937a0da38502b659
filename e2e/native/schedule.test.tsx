import { openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { dialogsClose } from './support/steps';
import { press, see, seeIn } from './support/user';

const firm = openFirm();

test('a worker is marked off from the schedule, and the customer sees his stand-in', async () => {
  const her = await firm.newCustomer();
  const order = await firm.order(her, 'paid');
  const { name, id } = order.workers[0]!;
  const day = order.jobs[0]!.workDays[1]!;

  await openAppAs(firm.operator, `schedule?day=${day}&trade=${order.tradeId}`);
  await seeIn('short-job', '1 short');
  await press(`Time off for ${name}`);
  await seeIn('affected-job', order.code);
  await press('Save');
  await dialogsClose();
  await see('Time off');
  expect((await firm.read(order)).jobs[0]).toMatchObject({
    away: [{ workerId: id, days: [day] }],
    standIns: [{ days: [day] }],
  });

  await openAppAs(her, `orders/${order.id}`);
  await seeIn('workers', 'Stands in on');
});
