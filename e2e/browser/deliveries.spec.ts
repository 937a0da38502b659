import { daysFromNow } from '../support/orders';
import { act, at, confirmedOrder, receiveCash } from './steps/bookings';
import { cement, shown } from './steps/customer';
import {
  openDeliveries,
  setDelivered,
  setDeliveryDate,
  shareList,
  tickOf,
} from './steps/deliveries';
import { deskSize } from './support/device';
import { loseReply } from './support/loseReply';
import { expect, test } from './support/test';

test('a delivery is dated, summed, shared, ticked and unticked, and she sees each step', async ({
  apiUser,
  signedIn,
}) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
  const order = await confirmedOrder(operator, customer);
  await receiveCash(operator, order, order.totalIdr);
  const hers = (await signedIn(customer, at(order))).page;
  const phone = (await signedIn(operator, at(order))).page;
  const desk = (await signedIn(operator, { viewport: deskSize })).page;
  await openDeliveries(desk);
  const cementToBuy = shown(desk, 'to-buy').filter({ hasText: cement });
  await expect(cementToBuy).toContainText('10 bags');
  await expect(shown(desk, 'stop').first()).toContainText('Was due');
  await expect(shown(hers, 'next-step')).toBeVisible();
  await expect(shown(hers, 'delivery')).toHaveCount(0);

  const { items } = await operator.call('listMaterials', { query: { q: cement } });
  const id = crypto.randomUUID();
  const materials = [{ materialId: items[0]!.id, quantity: 2.5 }];
  await act(operator, order, { action: 'proposeChange', id, materials, reason: 'More plaster' });
  await act(customer, order, { action: 'acceptChange', changeId: id });
  await expect(shown(hers, 'delivery')).toContainText(/Added materials.*Comes .*2\.5 bags/);

  await setDeliveryDate(phone, order.code, daysFromNow(0), 'Added materials');
  await expect(cementToBuy).toContainText('12.5 bags');
  expect(await shareList(desk, 'To buy')).toContain('- Semen 40 kg: 12,5 sak');

  await loseReply(desk, 'PATCH', /bookings\//, () =>
    setDelivered(desk, order.code, true, 'Added materials'),
  );
  await expect(shown(desk, 'delivery').getByRole('alert')).toHaveCount(0);
  await expect(cementToBuy).toContainText('10 bags');
  await expect(shown(hers, 'delivery')).toContainText('Delivered');
  await expect(tickOf(phone, order.code, 'Added materials')).toBeChecked();

  await openDeliveries(phone);
  await setDelivered(phone, order.code, false, 'Added materials');
  await expect(shown(hers, 'delivery')).toContainText('Comes');
  expect(await shareList(phone, 'To deliver')).toMatch(
    new RegExp(`google\\.com/maps.*\\n${order.code}, .*\\n- Semen 40 kg: 2,5 sak`),
  );
});
