import { daysFromNow } from '../support/orders';
import { postReport, reportProblem, resolveWithRevisit } from './support/aftercareSteps';
import { openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { press, see, seeIn } from './support/user';

const firm = openFirm();

test('a report reaches her, and her problem gets a free revisit', async () => {
  await firm.operator.call('updateSettings', { body: { warrantyDays: 30 } });
  const her = await firm.newCustomer();
  const order = await firm.order(her, 'paid');
  await firm.startToday(order);
  const path = `orders/${order.id}`;

  await openAppAs(firm.operator, path);
  await postReport('First coat is on');

  await openAppAs(her, path);
  await seeIn('report', 'First coat is on');
  await reportProblem('The wall leaks');

  await openAppAs(firm.operator, path);
  await seeIn('problem', 'Under warranty');
  await resolveWithRevisit({ reply: 'We will seal it', day: daysFromNow(45) });

  await openAppAs(her, path);
  await seeIn('problem', 'We will seal it');
  await press(/^Free revisit /);
  await see(`Open order ${order.code}`);
  expect(await firm.read(order)).toMatchObject({
    latestReport: { photoUrls: [expect.any(String)] },
    problems: [{ status: 'resolved', photoUrls: [expect.any(String)] }],
  });
});
