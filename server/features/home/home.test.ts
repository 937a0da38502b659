import { expect, it } from 'vitest';

import { minute } from '../../basics/time';
import { openFirm } from '../../testing/firm';

it("brings a customer's own Home with her sign-in, only if she asks, and never costs her the session", async () => {
  const { server, customer, operator, addCustomer } = await openFirm();
  const hers = await customer.book('confirmed');
  await (await addCustomer()).book('submitted');
  async function signIn(phone: string, withHome?: boolean) {
    server.clock.advance(30 * minute);
    await server.anonymous.call('requestCode', { body: { phone } });
    const code = server.codes.get(phone)!;
    return server.anonymous.call('verifyCode', { body: { phone, code, withHome } });
  }

  const { home } = await signIn(customer.user.phone, true);
  expect(home?.orders.items.map(({ id }) => id)).toEqual([hers.id]);
  const [whole] = (await customer.call('listBookings', {})).items;
  const none = { assignedWorkerIds: [] };
  expect(whole?.jobs[0]?.assignedWorkerIds).not.toEqual([]);
  expect(home?.orders.items).toEqual([
    { ...whole, ...none, jobs: [{ ...whole?.jobs[0], ...none }] },
  ]);
  expect(home).toEqual({
    trades: await customer.call('listTrades', {}),
    commonJobs: await customer.call('listCommonJobs', {}),
    activeOrders: await customer.call('listBookings', {
      query: { view: 'active', withoutCrews: true },
    }),
    orders: await customer.call('listBookings', { query: { withoutCrews: true } }),
  });
  expect(await signIn(customer.user.phone)).not.toHaveProperty('home');
  expect(await signIn(operator.user.phone, true)).not.toHaveProperty('home');

  await server.services.db.schema.alterTable('commonJobs').renameTo('unreadable').execute();
  const withoutHome = await signIn(customer.user.phone, true);
  expect(Object.keys(withoutHome).sort()).toEqual(['deviceToken', 'token', 'user']);
});
