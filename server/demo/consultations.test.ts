import { expect, it } from 'vitest';

import { serverForTest } from '../testing';
import { demoPeople } from './accounts';

it('gives the demo customer an open chat and two planned ones, and the consultant a queue', async () => {
  const server = await serverForTest({ isDemo: true });
  const customer = await server.signIn('customer', { phone: demoPeople.customer.phone });
  const consultant = await server.signIn('consultant', { phone: demoPeople.consultant.phone });

  const { items } = await customer.call('listConsultations', {});
  expect(items).toMatchObject([
    { status: 'open' },
    { status: 'claimed', consultantId: consultant.user.id, lastMessage: { kind: 'plan' } },
    { status: 'claimed', room: { template: 'bathroom' } },
  ]);
  const latestPlan = async (index: number) =>
    (await customer.call('listMessages', { params: { id: items[index]!.id } })).items[0]!.plan;
  expect(await latestPlan(1)).toMatchObject({ workerCount: 2, days: 10, estimateIdr: 5_703_200 });
  expect((await latestPlan(2))?.jobs).toHaveLength(7);
  const queue = await consultant.call('listConsultations', { query: { scope: 'queue' } });
  expect(queue.items.map(({ city }) => city)).toEqual(['Bandung', 'Surabaya', 'Jakarta Selatan']);
});
