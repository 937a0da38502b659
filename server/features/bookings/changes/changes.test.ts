import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import type { BookingDetail, ChangeInput } from '#contract';

import { auditBooks } from '../../../testing/books';
import { daysOf, openFirm, twoTrades, type Firm } from '../../../testing/firm';

const proposal = (change: ChangeInput) =>
  ({ action: 'proposeChange', id: randomUUID(), reason: 'Pipa keropos', ...change }) as const;
const accepting = ({ id }: { id: string }) => ({ action: 'acceptChange', changeId: id }) as const;
const sacks = ({ cement }: Firm, quantity: number) => ({
  materials: [{ materialId: cement.id, quantity }],
});
const keptJobs = ({ jobs }: BookingDetail) =>
  jobs.map(({ id, tradeId, workerCount, days, waitDays }) => ({
    id,
    tradeId,
    workerCount,
    days,
    waitDays,
  }));

describe('a change', () => {
  it("keeps frozen prices and adds at today's: 1,628,000 becomes 1,848,000", async () => {
    const firm = await openFirm();
    const { customer, operator, cement } = firm;
    const booking = await customer.book('paid');
    await operator.call('updateMaterial', {
      params: { id: cement.id },
      body: { priceIdr: 70_000 },
    });

    const effect = {
      before: { totalIdr: 1_628_000 },
      totalIdr: 1_848_000,
      differenceIdr: 220_000,
      feeDifferenceIdr: 10_000,
      jobs: [],
      materials: [{ quantityBefore: 10, quantityAfter: 13, differenceIdr: 210_000 }],
    };
    const body = sacks(firm, 13);
    expect(
      await customer.call('previewChange', { params: { id: booking.id }, body }),
    ).toMatchObject(effect);
    expect(await customer.tries(booking, { ...proposal(body), expectedTotalIdr: 1_832_000 })).toBe(
      'PRICE_CHANGED',
    );

    const asked = proposal(body);
    await customer.act(booking, asked);
    expect(await customer.act(booking, asked)).toMatchObject({
      totalIdr: 1_628_000,
      pendingChange: effect,
    });
    expect(await operator.tries(booking, proposal(sacks(firm, 9)))).toBe('CHANGE_PENDING');
    expect((await operator.read(booking)).task).toBe('changeToAnswer');

    await operator.call('updateMaterial', {
      params: { id: cement.id },
      body: { priceIdr: 99_000 },
    });
    await operator.act(booking, accepting(asked));
    expect(await operator.act(booking, accepting(asked))).toMatchObject({
      status: 'paid',
      materials: [
        { quantity: 10, unitPriceIdr: 65_000 },
        { quantity: 3, unitPriceIdr: 70_000 },
      ],
      materialsIdr: 860_000,
      serviceFeeIdr: 88_000,
      totalIdr: 1_848_000,
      money: { chargedIdr: 1_848_000, dueNowIdr: 220_000 },
      pendingChange: null,
    });
  });

  it('is due with the balance where there is one, and a smaller order gives money back', async () => {
    const firm = await openFirm();
    const { customer, operator } = firm;
    const change = async (booking: BookingDetail, quantity: number) => {
      const proposed = proposal(sacks(firm, quantity));
      await operator.act(booking, proposed);
      return customer.act(booking, accepting(proposed));
    };
    expect((await change(await customer.book('paid'), 4)).money.refundDueIdr).toBe(410_000);

    await operator.call('updateSettings', { body: { deposit: { percent: 50, fromIdr: 0 } } });
    expect(await change(await customer.book('paid'), 14)).toMatchObject({
      status: 'paid',
      money: { dueNowIdr: 0, dueLaterIdr: 1_087_000 },
    });
    // Nothing is charged before confirmation, and the deposit still follows the total.
    expect(await change(await customer.book('submitted'), 14)).toMatchObject({
      ledger: [],
      totalIdr: 1_901_000,
      money: { depositIdr: 951_000 },
    });
    expect(await auditBooks(firm.server.services.db)).toEqual([]);
  });

  it('that shrinks an order below its credits never leaves her owing more than the total', async () => {
    const firm = await openFirm();
    const { customer, operator } = firm;
    const booking = await customer.book('confirmed');
    const fresh = () => ({ id: randomUUID(), reason: 'Salah ketik' });
    const { ledger } = await operator.act(booking, {
      action: 'credit',
      ...fresh(),
      amountIdr: 1_600_000,
    });
    const smaller = proposal(sacks(firm, 4));
    await operator.act(booking, smaller);
    expect(await customer.act(booking, accepting(smaller))).toMatchObject({
      totalIdr: 1_218_000,
      balanceIdr: 0,
    });

    const correction = (amountIdr: number) =>
      ({ action: 'correctEntry', ...fresh(), entryId: ledger.at(-1)!.id, amountIdr }) as const;
    expect((await operator.refused(booking, correction(0))).details).toMatchObject({
      fields: [{ issue: 'TOO_SMALL', limit: 382_000 }],
    });
    expect((await operator.act(booking, correction(382_000))).balanceIdr).toBe(1_218_000);
  });

  it('adds work and a line that is not in the catalogue, and cannot remove days that were worked', async () => {
    const firm = await openFirm();
    const { customer, operator, trade, travelTo } = firm;
    const { booking, masonry } = await (await twoTrades(firm)).bookPaid();
    await travelTo('2027-03-10T03:00:00Z');
    await operator.act(booking, { action: 'start', jobId: masonry });
    await travelTo('2027-03-11T03:00:00Z');

    const [first, second] = keptJobs(booking);
    for (const change of [
      { jobs: [second!] },
      { jobs: [{ ...first!, days: 1 }, second!] },
      { startDate: '2027-03-20' },
    ]) {
      expect(await operator.tries(booking, proposal(change))).toBe('DAYS_WORKED');
    }

    const pipe = { name: 'Pipa 3"', unit: 'batang', quantity: 2, unitPriceIdr: 90_000 };
    const proposed = proposal({
      jobs: [first!, { tradeId: trade.id, workerCount: 1, days: 2 }, second!],
      materials: [...sacks(firm, 10).materials, pipe],
    });
    await operator.act(booking, proposed);
    expect(await customer.read(booking)).toMatchObject({
      nextStep: 'answerChange',
      pendingChange: { reason: 'Pipa keropos', totalIdr: 2_468_000, endDate: '2027-03-19' },
    });
    const changed = await customer.act(booking, accepting(proposed));
    expect(daysOf(changed)).toEqual([
      [10, 11, 12],
      [13, 15],
      [18, 19],
    ]);
    expect(changed).toMatchObject({ status: 'in_progress', money: { dueNowIdr: 504_000 } });
    expect(changed.materials[1]).toMatchObject({ ...pipe, isCustom: true });
  });

  it('from the customer is only a new date or more materials', async () => {
    const firm = await openFirm();
    const { customer, operator } = firm;
    const booking = await customer.book('paid');
    const own = { name: 'Emas', unit: 'kg', quantity: 1, unitPriceIdr: 1 };
    for (const change of [
      sacks(firm, 9),
      { materials: [...sacks(firm, 10).materials, own] },
      { jobs: [{ ...keptJobs(booking)[0]!, days: 4 }] },
    ]) {
      expect(await customer.tries(booking, proposal(change))).toBe('FORBIDDEN');
    }
    expect(await customer.tries(booking, proposal(sacks(firm, 10)))).toBe('NOTHING_CHANGED');

    const later = proposal({ startDate: '2027-03-19' });
    await customer.act(booking, later);
    const moved = await operator.act(booking, accepting(later));
    expect(daysOf(moved)).toEqual([[19, 20, 22]]);
    expect(moved.ledger).toHaveLength(booking.ledger.length);
  });

  it('cannot be accepted once it is withdrawn, or its dates are no longer what she was shown', async () => {
    const firm = await openFirm();
    const { customer, operator } = firm;
    const booking = await customer.book('paid');
    const longer = () => proposal({ jobs: [{ ...keptJobs(booking)[0]!, days: 4 }] });

    const [withdrawn, moved, closed] = [longer(), longer(), longer()];
    await operator.act(booking, withdrawn);
    await operator.act(booking, { action: 'withdrawChange', changeId: withdrawn.id });
    await operator.act(booking, moved);
    expect(await customer.tries(booking, accepting(withdrawn))).toBe('CHANGE_OVERTAKEN');

    expect(
      (await operator.act(booking, { action: 'reschedule', startDate: '2027-03-15' }))
        .pendingChange,
    ).toBeNull();
    expect(await customer.tries(booking, accepting(moved))).toBe('CHANGE_OVERTAKEN');

    await operator.act(booking, closed);
    const closedDates = [{ from: '2027-03-18', to: '2027-03-18', name: 'Libur' }];
    await operator.call('updateSettings', { body: { closedDates } });
    expect(await customer.tries(booking, accepting(closed))).toBe('CHANGE_OVERTAKEN');
    expect((await customer.read(booking)).totalIdr).toBe(1_628_000);
  });
});

describe('accepting a change', () => {
  const rounds = 8;

  /** Orders that each wait for her to accept a fourth day, and so 315,000 more. */
  async function waitingOrders() {
    const firm = await openFirm();
    const orders = await Promise.all(
      (await firm.addOperators(rounds)).map(async (operator, index) => {
        const customer = await firm.addCustomer();
        const booking = await customer.book('paid');
        const change = proposal({ jobs: [{ ...keptJobs(booking)[0]!, days: 4 }] });
        await operator.act(booking, change);
        /** Each side sets off first in half of the rounds. */
        const against = async (rival: () => Promise<string>) => {
          const accept = () => customer.tries(booking, accepting(change));
          return index % 2
            ? Promise.all([accept(), rival()])
            : (await Promise.all([rival(), accept()])).reverse();
        };
        return { operator, customer, booking, change, against };
      }),
    );
    return { orders, audit: () => auditBooks(firm.server.services.db) };
  }

  it('and withdrawing it never both succeed', async () => {
    const { orders, audit } = await waitingOrders();
    for (const { operator, booking, change, against } of orders) {
      const outcomes = await against(() =>
        operator.tries(booking, { action: 'withdrawChange', changeId: change.id }),
      );
      expect([...outcomes].sort()).toEqual(['CHANGE_OVERTAKEN', 'ok']);
      expect((await operator.read(booking)).balanceIdr).toBe(outcomes[0] === 'ok' ? 315_000 : 0);
    }
    expect(await audit()).toEqual([]);
  });

  it('as the order is cancelled leaves just what she paid to be returned', async () => {
    const { orders, audit } = await waitingOrders();
    for (const { operator, booking, against } of orders) {
      const [, cancelled] = await against(() =>
        operator.tries(booking, { action: 'cancel', reason: 'Banjir' }),
      );
      expect(cancelled).toBe('ok');
      expect(await operator.read(booking)).toMatchObject({
        balanceIdr: -1_628_000,
        pendingChange: null,
      });
    }
    expect(await audit()).toEqual([]);
  });

  it('as another order takes the worker for the added day lets one of them have him', async () => {
    const { orders, audit } = await waitingOrders();
    for (const { operator, customer, booking, against } of orders) {
      const other = await customer.book('submitted', { startDate: '2027-03-13' });
      const outcomes = await against(() =>
        operator.tries(other, { action: 'assignWorkers', workerIds: booking.assignedWorkerIds }),
      );
      expect([...outcomes].sort()).toEqual(['WORKER_UNAVAILABLE', 'ok']);
      expect(await operator.read(booking)).toMatchObject(
        outcomes[0] === 'ok'
          ? { balanceIdr: 315_000, pendingChange: null }
          : { balanceIdr: 0, pendingChange: { differenceIdr: 315_000 } },
      );
    }
    expect(await audit()).toEqual([]);
  });
});
