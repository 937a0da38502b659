import { expect, it } from 'vitest';

import { serverForTest } from '../testing';
import { demoPeople } from './accounts';

it('gives the demo customer an open chat and a planned one, and the consultant a queue', async () => {
  const server = await serverForTest({ isDemo: true });
  const customer = await server.signIn('customer', { phone: demoPeople.customer.phone });
  const consultant = await server.signIn('consultant', { phone: demoPeople.consultant.phone });

  expect((await customer.call('listConsultations', {})).items).toMatchObject([
    { status: 'open' },
    { status: 'claimed', consultantId: consultant.user.id, lastMessage: { kind: 'plan' } },
  ]);
  const queue = await consultant.call('listConsultations', { query: { scope: 'queue' } });
  expect(queue.items.map(({ city }) => city)).toEqual(['Bandung', 'Surabaya', 'Jakarta Selatan']);
});
