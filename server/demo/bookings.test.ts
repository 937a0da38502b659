import { expect, it } from 'vitest';

import { serverForTest } from '../testing';
import { seedDemo } from '.';
import { demoPeople } from './accounts';

// The first is a Sunday, on which the firm rests.
it.each([
  ['just after', '2027-02-27T17:01:00Z', '2027-02-28'],
  ['just before', '2027-03-02T16:59:00Z', '2027-03-02'],
])(
  'fills every status and every task of the board when seeded %s midnight',
  async (_, now, today) => {
    const server = await serverForTest({ now });
    await seedDemo(server.services);
    const customer = await server.signIn('customer', demoPeople.customer);
    const operator = await server.signIn('operator', demoPeople.operator);

    const { items } = await customer.call('listBookings');
    expect(items.map(({ status, nextStep }) => `${status} ${nextStep}`)).toEqual([
      'submitted awaitConfirmation',
      'confirmed pay',
      'confirmed payRest',
      'paid awaitStart',
      'in_progress awaitFinish',
      'completed rate',
      'cancelled none',
      'completed none',
    ]);
    expect(items[3]).toMatchObject({ startDate: today, task: 'startsToday' });

    const { tasks } = await operator.call('countBookings');
    expect(Object.entries(tasks).filter(([, count]) => count === 0)).toEqual([]);
    expect(tasks.labourShort).toBe(1);

    const { deliveries } = await operator.call('listDeliveries');
    expect(deliveries.map(({ state, daysAhead }) => `${state} ${daysAhead}`)).toEqual([
      'overdue -1',
      'due 0',
      'due 1',
    ]);

    for (const person of [customer, operator]) {
      const notices = (await person.call('listNotifications', { query: { limit: 200 } })).items;
      expect(notices[0]?.isRead).toBe(false);
      expect(notices.slice(3).filter(({ isRead }) => !isRead)).toEqual([]);
      expect(notices.filter(({ createdAt }) => Date.parse(createdAt) > Date.parse(now))).toEqual(
        [],
      );
    }

    for (const { id, updatedAt } of (await operator.call('listBookings', { query: { limit: 200 } }))
      .items) {
      expect(Date.parse(updatedAt)).toBeLessThan(Date.parse(now));
      const crew = await operator.call('listCrewOptions', { params: { id } });
      expect(crew.items.filter(({ busyWith }) => busyWith.length === 0).length).toBeGreaterThan(3);
    }
  },
);
