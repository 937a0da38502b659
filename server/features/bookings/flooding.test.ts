import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { day } from '../../basics/time';
import { serverForTest, withStatements } from '../../testing';
import { auditBooks } from '../../testing/books';
import { openFirm, race, type Firm } from '../../testing/firm';
import { stored } from './rows';
import { taskRowsOf } from './tasks';

const submit = { action: 'submit', expectedTotalIdr: 1_628_000 } as const;

it('takes 20 unconfirmed orders from a customer, also when they come at once', async () => {
  const { customer } = await openFirm();
  const first = await customer.book('submitted');
  const outcomes = await race(async () => customer.tries(await customer.draft(), submit));
  expect(outcomes.toSorted()).toEqual(['TOO_MANY_UNCONFIRMED', ...Array<string>(19).fill('ok')]);
  await customer.act(first, { action: 'cancel' });
  expect(await customer.tries(await customer.draft(), submit)).toBe('ok');
});

it("counts cancelled orders towards a day's submissions", async () => {
  const { server, customer } = await openFirm(
    await serverForTest({ allowances: { ordersPerDayPerUser: 2 } }),
  );
  await customer.book('cancelled');
  await customer.book('cancelled');
  const draft = await customer.draft();
  expect(await customer.refused(draft, submit)).toMatchObject({
    code: 'DAILY_LIMIT',
    retryAfterSeconds: 86_400,
  });
  server.clock.advance(day);
  expect(await customer.tries(draft, submit)).toBe('ok');
});

/** As an account could gather them before there was a cap. */
async function withManyOrders({ server, customer }: Firm, count: number) {
  const { db } = server.services;
  const { id } = await customer.book('submitted');
  const row = await db
    .selectFrom('bookings')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  for (let made = 0; made < count; made += 200) {
    const copies = Array.from({ length: 200 }, () => randomUUID()).map((id) => ({
      ...row,
      id,
      code: id,
    }));
    await db.insertInto('bookings').values(copies.map(stored)).execute();
    await db
      .insertInto('tasks')
      .values(copies.flatMap((copy) => taskRowsOf(copy, 1)))
      .execute();
  }
}

it("cancels a blocked customer's unpaid orders with one notice to staff, and leaves her paid one", async () => {
  const firm = await openFirm();
  const { server, customer, operator } = firm;
  const [paid, confirmed, draft] = [
    await customer.book('paid'),
    await customer.book('confirmed'),
    await customer.draft(),
  ];
  await withManyOrders(firm, 200);
  const notices = async () =>
    (await operator.call('listNotifications', { query: { limit: 200 } })).items.length;
  const before = await notices();
  const block = (isBlocked: boolean) =>
    operator.call('blockCustomer', { params: { id: customer.user.id }, body: { isBlocked } });

  await block(true);
  expect(await notices()).toBe(before + 1);
  expect(await operator.call('countBookings')).toMatchObject({
    statuses: { cancelled: 202, paid: 1 },
    needsAction: 0,
  });
  expect((await customer.read(confirmed)).balanceIdr).toBe(0);
  expect((await customer.read(paid)).status).toBe('paid');
  expect(await auditBooks(server.services.db)).toEqual([]);

  expect(await customer.tries(draft, submit)).toBe('CUSTOMER_BLOCKED');
  await block(false);
  expect(await customer.tries(draft, submit)).toBe('ok');
});

it('deletes an account of 2,000 orders in as few statements as one of a single order', async () => {
  const counts = [];
  for (const count of [0, 2_000]) {
    const firm = await openFirm();
    await withManyOrders(firm, count);
    const { statements } = await withStatements(() => firm.customer.call('deleteMe'));
    counts.push(statements.length);
    expect(await firm.operator.call('countBookings')).toMatchObject({
      statuses: { submitted: 0 },
      needsAction: 0,
    });
  }
  expect(counts[0]).toBeGreaterThan(0);
  expect(counts[1]).toBe(counts[0]);
});
