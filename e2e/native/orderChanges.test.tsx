import { daysFromNow } from '../support/orders';
import {
  clearToStart,
  orderWithCement,
  proposePlumber,
  setCementPrice,
  startOn,
} from '../support/renovations';
import { openAppAs } from './support/app';
import { openFirm } from './support/firm';
import {
  acceptChange,
  completeOrder,
  payWhatIsDue,
  pickMoreMaterials,
  sendRequest,
} from './support/orderSteps';
import { cement } from './support/steps';
import { seeIn } from './support/user';

const firm = openFirm();

test('she adds three sacks at today’s price, accepts a plumber, and pays the difference', async () => {
  const { operator } = firm;
  const her = await firm.newCustomer();
  const paid = await clearToStart(operator, await orderWithCement(her));
  const order = await startOn(operator, paid, daysFromNow(0));
  await setCementPrice(operator, 70_000);
  await openAppAs(her, `orders/${order.id}`);
  await seeIn('visit', 'Day 1 of 3');

  await pickMoreMaterials(cement, '3');
  await seeIn('change-total', /Rp1,848,000.*Was Rp1,628,000/);
  await sendRequest('The wall is longer');
  const body = {
    action: 'acceptChange',
    changeId: (await firm.read(order)).pendingChange!.id,
  } as const;
  await operator.call('actOnBooking', { params: { id: order.id }, body });
  await seeIn('price-total', 'Rp1,848,000');

  await proposePlumber(operator, order);
  await seeIn('pending-change', /The pipe is rotten.*Added: Plumber/);
  await acceptChange();
  await seeIn('price-total', 'Rp2,032,000');
  await completeOrder();
  await payWhatIsDue('Rp404,000');
});
