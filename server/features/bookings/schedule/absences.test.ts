import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { auditBooks } from '../../../testing/books';
import { openFirm } from '../../../testing/firm';
import { daysHeld, march } from '../../../testing/rota';

/** One worker, from 10 to 12 March. It is the first of those days. */
async function started() {
  const firm = await openFirm();
  const order = await firm.customer.book('in_progress', { workerCount: 1 });
  const worker = order.workers[0]!;
  const on = (action: 'markAbsent' | 'markPresent', day: number) =>
    ({ action, workerId: worker.id, day: march(day) }) as const;
  return { firm, order, worker, on };
}

it('a day is struck out once and put back, unless it lies ahead or has been given away', async () => {
  const { firm, order, worker, on } = await started();
  const { operator, customer } = firm;
  expect(await operator.tries(order, on('markAbsent', 11))).toBe('INVALID_INPUT');
  expect(await operator.tries(order, on('markAbsent', 9))).toBe('INVALID_INPUT');

  await operator.act(order, on('markAbsent', 10));
  expect((await operator.act(order, on('markAbsent', 10))).version).toBe(order.version + 1);
  expect(await daysHeld(firm, worker)).toEqual([[11, 12]]);

  const other = await customer.book('submitted', { startDate: march(11), days: 1 });
  await operator.act(other, { action: 'reschedule', startDate: march(10), workerIds: [worker.id] });
  expect(await operator.tries(order, on('markPresent', 10))).toBe('WORKER_UNAVAILABLE');
  await customer.act(other, { action: 'cancel' });
  await operator.act(order, on('markPresent', 10));
  expect((await operator.act(order, on('markPresent', 10))).version).toBe(order.version + 2);
  expect(await daysHeld(firm, worker)).toEqual([[10, 11, 12]]);

  await operator.act(order, { action: 'cancel', reason: 'Batal' });
  await operator.act(order, on('markAbsent', 10));
  expect(await daysHeld(firm, worker)).toEqual([[]]);
  expect(await auditBooks(firm.server.services.db)).toEqual([]);
});

it('the labour shortfall opens, grows and closes with the days, also after one was settled', async () => {
  const { firm, order, on } = await started();
  const { operator } = firm;
  await firm.travelTo('2027-03-13T03:00:00Z');
  await firm.customer.act(order, { action: 'complete' });
  async function daysShortAfter(command: Parameters<typeof operator.act>[1]) {
    const { labourShortfall: short, tasks } = await operator.act(order, command);
    expect(tasks.some(({ kind }) => kind === 'labourShort')).toBe(short !== null);
    expect(short?.amountIdr ?? 0).toBe((short?.personDays ?? 0) * 150_000);
    return short?.personDays ?? 0;
  }

  expect(await daysShortAfter(on('markAbsent', 10))).toBe(1);
  expect(await daysShortAfter(on('markAbsent', 11))).toBe(2);
  expect(await daysShortAfter(on('markPresent', 11))).toBe(1);
  expect(await daysShortAfter({ action: 'explainLabour', reason: 'Selesai juga' })).toBe(0);
  expect(await daysShortAfter(on('markAbsent', 11))).toBe(1);

  // The explanation was for a day that he worked after all, so it covers no other.
  await daysShortAfter(on('markPresent', 11));
  await daysShortAfter(on('markPresent', 10));
  expect(await daysShortAfter(on('markAbsent', 12))).toBe(1);

  // A day that was credited is not asked for twice.
  const credit = {
    action: 'credit',
    id: randomUUID(),
    amountIdr: 150_000,
    reason: 'Maaf',
  } as const;
  expect(await daysShortAfter(credit)).toBe(0);
  await daysShortAfter(on('markPresent', 12));
  expect(await daysShortAfter(on('markAbsent', 11))).toBe(0);
  expect(await auditBooks(firm.server.services.db)).toEqual([]);
});
