import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { openFirm } from '../../testing/firm';

it('marks on the timeline the step that overtook a change, and no step that answered one', async () => {
  const { operator, customer } = await openFirm();
  const propose = async (order: { id: string }) => {
    const id = randomUUID();
    await operator.act(order, {
      action: 'proposeChange',
      id,
      reason: 'Hujan',
      startDate: '2027-03-22',
    });
    return id;
  };
  const lapses = async (order: { id: string }) =>
    (await operator.read(order)).timeline
      .filter(({ lapsedChangeBy }) => lapsedChangeBy)
      .map(({ action, lapsedChangeBy }) => `${action} ${lapsedChangeBy}`);

  const order = await customer.book('paid');
  await customer.act(order, { action: 'declineChange', changeId: await propose(order) });
  await propose(order);
  await operator.act(order, { action: 'reschedule', startDate: '2027-03-16' });
  await propose(order);
  await operator.act(order, { action: 'cancel', reason: 'Batal' });
  expect(await lapses(order)).toEqual(['reschedule operator', 'cancel operator']);
  const titles = (await customer.notices(order)).map(({ title }) => title);
  expect(titles.filter((title) => title === 'A proposal has lapsed')).toHaveLength(1);

  const unconfirmed = await customer.book('submitted');
  await propose(unconfirmed);
  await operator.call('blockCustomer', {
    params: { id: order.customerId! },
    body: { isBlocked: true },
  });
  expect(await lapses(unconfirmed)).toEqual(['cancel operator']);
});
