import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { auditBooks } from '../../../testing/books';
import { openFirm } from '../../../testing/firm';

async function withProblem() {
  const firm = await openFirm();
  const { operator, customer } = firm;
  const order = await customer.book('completed');
  const { id: problemId } = await customer.call('reportProblem', {
    params: { id: order.id },
    body: { id: randomUUID(), text: 'Retak lagi' },
  });
  const params = { id: order.id, problemId };
  async function bookRevisit() {
    const revisit = { startDate: '2027-03-15', workerCount: 1, days: 1 };
    const body = {
      action: 'resolveProblem',
      id: randomUUID(),
      text: 'Kami datang',
      revisit,
    } as const;
    return (await operator.call('actOnProblem', { params, body })).steps.at(-1)!.revisit!;
  }
  return { ...firm, order, params, bookRevisit };
}

it('reopens a problem whose revisit is cancelled, by the firm, by her or by blocking her', async () => {
  const { server, operator, customer, order, bookRevisit } = await withProblem();
  const cancellations = [
    (revisit: { id: string }) =>
      operator.act(revisit, { action: 'cancel', reason: 'Tukang sakit' }),
    (revisit: { id: string }) => customer.act(revisit, { action: 'cancel' }),
    () =>
      operator.call('blockCustomer', {
        params: { id: order.customerId! },
        body: { isBlocked: true },
      }),
  ];
  for (const cancel of cancellations) {
    const revisit = await bookRevisit();
    await cancel(revisit);
    const { problems, task } = await operator.read(order);
    expect([problems[0]!.status, task]).toEqual(['open', 'problemOpen']);
    expect(problems[0]!.steps.at(-1)).toMatchObject({ action: 'reopenProblem', revisit });
  }
  expect(await auditBooks(server.services.db)).toEqual([]);
});

it('leaves a problem that has had another answer since', async () => {
  const { operator, customer, order, params, bookRevisit } = await withProblem();
  const earlier = await bookRevisit();
  const body = {
    action: 'reopenProblem',
    id: randomUUID(),
    text: 'Tanggalnya tidak bisa',
  } as const;
  await customer.call('actOnProblem', { params, body });
  await bookRevisit();

  await operator.act(earlier, { action: 'cancel', reason: 'Diganti' });
  expect((await operator.read(order)).problems).toMatchObject([{ status: 'resolved', version: 3 }]);
});

it('reopens it once when cancelling the revisit races blocking her', async () => {
  const { operator, order, bookRevisit, addOperators } = await withProblem();
  const [colleague] = await addOperators(1);
  const block = (isBlocked: boolean) =>
    colleague!.call('blockCustomer', { params: { id: order.customerId! }, body: { isBlocked } });
  for (let round = 1; round <= 12; round++) {
    const revisit = await bookRevisit();
    await Promise.all([
      block(true),
      operator.tries(revisit, { action: 'cancel', reason: 'Batal' }),
    ]);
    expect((await operator.read(order)).problems).toMatchObject([
      { status: 'open', version: 2 * round },
    ]);
    await block(false);
  }
});
