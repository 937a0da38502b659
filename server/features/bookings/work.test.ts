import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { openFirm, race } from '../../testing/firm';

describe('a job from order to rating', () => {
  it('has a timeline of who did what and when, and tells each side in its language', async () => {
    const { operator, addCustomer } = await openFirm();
    const customer = await addCustomer({ name: 'Budi', language: 'id' });
    const booking = await customer.book('completed');
    const { timeline } = await customer.act(booking, { action: 'rate', rating: 5 });

    expect(
      timeline.map((entry) => `${entry.at.slice(5, 10)} ${entry.actorName} ${entry.action}`),
    ).toEqual([
      '03-01 Budi submit',
      '03-01 Olivia confirm',
      '03-01 Budi uploadProof',
      '03-01 Olivia verifyPayment',
      '03-10 Olivia start',
      '03-10 Budi complete',
      '03-10 Budi rate',
    ]);
    const notices = await customer.notices(booking);
    expect(notices.map(({ title }) => title)).toEqual([
      'Pesanan diterima',
      'Pesanan dikonfirmasi',
      'Pembayaran terverifikasi',
      'Pekerjaan dimulai',
      'Pekerjaan selesai',
    ]);
    expect(notices[1]?.body).toMatch(/10 Maret 2027.*Rp1\.628\.000/);
    expect(await operator.notices(booking)).toMatchObject([
      { title: `New order ${booking.code}`, body: 'Mason, from 10 March 2027, Rp1,628,000.' },
      { title: 'Proof to check' },
    ]);
    expect(await customer.tries(booking, { action: 'rate', rating: 1 })).toBe('ALREADY_RATED');
  });

  it('reaches the open screens of its customer and the operators only', async () => {
    const { customer, operator, addCustomer } = await openFirm();
    const stranger = await addCustomer();
    const [mine, staff, theirs] = await Promise.all([
      customer.connect(),
      operator.connect(),
      stranger.connect(),
    ]);
    const { id } = await customer.book('submitted');
    expect(await mine.next('booking:changed')).toEqual({ id });
    expect(await staff.next('booking:changed')).toEqual({ id });

    const own = await stranger.book('submitted');
    expect(await theirs.next('booking:changed')).toEqual({ id: own.id });
  });

  it('leaves no trace of a change that fails at its last write', async () => {
    const { server, customer, operator } = await openFirm();
    const booking = await customer.book('confirmed');
    const before = {
      detail: await customer.read(booking),
      notices: await customer.notices(booking),
    };
    const socket = await customer.connect();
    const { db } = server.services;

    // Cancelling notifies the customer and then the operators, whose row this index refuses.
    await db
      .deleteFrom('notifications')
      .where('userId', '=', operator.user.id)
      .where('kind', '=', 'payment')
      .execute();
    await sql`create unique index fault on notifications ("bookingId") where "userId" = ${sql.lit(operator.user.id)}`.execute(
      db,
    );
    expect(await customer.tries(booking, { action: 'cancel' })).toBe('INTERNAL');

    expect({
      detail: await customer.read(booking),
      notices: await customer.notices(booking),
    }).toEqual(before);
    expect(await db.selectFrom('workerDays').select('day').execute()).toHaveLength(3);
    const next = await customer.book('submitted');
    expect(await socket.next('booking:changed')).toEqual({ id: next.id });
    expect(await socket.next('notification:new')).toMatchObject({ bookingId: next.id });
  });

  it('has one winner when operators act on the version that they saw', async () => {
    const { customer, operator, addOperators } = await openFirm();
    const booking = await customer.book('submitted');
    const operators = await addOperators();
    const outcomes = await race((index) =>
      operators[index]!.tries(booking, {
        action: 'reschedule',
        startDate: `2027-04-${10 + index}`,
        version: booking.version,
      }),
    );
    expect(outcomes.toSorted()).toEqual([...Array<string>(19).fill('BOOKING_CHANGED'), 'ok']);
    expect((await operator.read(booking)).startDate).toBe(`2027-04-${10 + outcomes.indexOf('ok')}`);
  });
});

describe('confirming', () => {
  it('needs a worker and a bank account, and then shows how to pay', async () => {
    const { server, customer, operator, hire, bankAccount } = await openFirm();
    const booking = await customer.book('submitted');
    expect(booking.paymentInstructions).toBeNull();
    expect(await operator.tries(booking, { action: 'confirm' })).toBe('NO_WORKER_ASSIGNED');

    await operator.act(booking, { action: 'assignWorkers', workerIds: [(await hire()).id] });
    await server.services.db.deleteFrom('settings').execute();
    expect(await operator.tries(booking, { action: 'confirm' })).toBe('BANK_ACCOUNT_MISSING');

    await operator.call('updateSettings', { body: { bankAccount } });
    await operator.act(booking, { action: 'confirm' });
    expect((await customer.read(booking)).paymentInstructions).toEqual({
      ...bankAccount,
      amountIdr: 1_628_000,
      orderCode: booking.code,
    });
  });

  it("keeps workers' phones from the customer, by any route, unless the job is paid", async () => {
    const { customer, operator, hire } = await openFirm();
    const worker = await hire();
    const booking = await customer.book('submitted');
    const seesPhone = async () => {
      const all = [
        await customer.read(booking),
        await customer.call('listBookings', {}),
        await customer.notices(booking),
      ];
      return JSON.stringify(all).includes(worker.phone.slice(3));
    };

    const assigned = await operator.act(booking, {
      action: 'assignWorkers',
      workerIds: [worker.id],
    });
    expect(assigned.workers).toMatchObject([{ phone: worker.phone }]);
    expect(await seesPhone()).toBe(false);
    await operator.act(booking, { action: 'confirm' });
    const proof = await customer.sendProof(booking);
    expect(await seesPhone()).toBe(false);
    await operator.review(proof, { status: 'verified' });
    expect(await seesPhone()).toBe(true);
    await operator.act(booking, { action: 'cancel', reason: 'Banjir' });
    expect(await seesPhone()).toBe(false);
  });
});

describe('dates', () => {
  it("let a job start and be completed by the clock in the job's city", async () => {
    const { operator, addCustomer, travelTo } = await openFirm();
    const customer = await addCustomer({ city: 'Makassar' });
    const booking = await customer.book('paid');

    await travelTo('2027-03-09T15:59:59Z');
    expect(await operator.tries(booking, { action: 'start' })).toBe('TOO_EARLY_TO_START');
    await travelTo('2027-03-09T16:00:00Z');
    expect(await operator.tries(booking, { action: 'start' })).toBe('ok');
    await travelTo('2027-03-14T15:59:59Z');
    expect(await operator.tries(booking, { action: 'complete' })).toBe('TOO_EARLY_TO_COMPLETE');
    await travelTo('2027-03-14T16:00:00Z');
    expect(await operator.tries(booking, { action: 'complete', rating: 5 })).toBe('FORBIDDEN');
    expect(await operator.tries(booking, { action: 'complete' })).toBe('ok');
    expect((await customer.act(booking, { action: 'rate', rating: 4 })).rating).toBe(4);
  });

  it('move to today on a late start, if the crew is free', async () => {
    const { customer, operator, hire, travelTo } = await openFirm();
    const late = await customer.book('paid');
    const next = await customer.book('submitted', { startDate: '2027-03-13' });
    await operator.act(next, { action: 'assignWorkers', workerIds: late.assignedWorkerIds });

    await travelTo('2027-03-11T03:00:00Z');
    expect(await operator.refused(late, { action: 'start' })).toMatchObject({
      code: 'WORKER_UNAVAILABLE',
      details: { workerIds: late.assignedWorkerIds },
    });
    await operator.act(next, { action: 'assignWorkers', workerIds: [(await hire()).id] });
    expect((await operator.act(late, { action: 'start' })).startDate).toBe('2027-03-11');
  });

  it('can be moved to today or later together with the crew, and the customer is told', async () => {
    const { customer, operator, hire } = await openFirm();
    const booking = await customer.book('paid');
    const other = await customer.book('submitted', { startDate: '2027-03-03' });
    await operator.act(other, { action: 'assignWorkers', workerIds: booking.assignedWorkerIds });
    const move = {
      action: 'reschedule',
      startDate: '2027-03-01',
      reason: 'Asked by phone',
    } as const;

    expect(await operator.tries(booking, { ...move, startDate: '2027-02-28' })).toBe(
      'START_DATE_TOO_EARLY',
    );
    expect(await operator.tries(booking, move)).toBe('WORKER_UNAVAILABLE');
    const workerIds = [(await hire()).id];
    const moved = await operator.act(booking, { ...move, workerIds });
    expect(moved).toMatchObject({
      startDate: '2027-03-01',
      assignedWorkerIds: workerIds,
      totalIdr: 1_628_000,
    });
    expect(await operator.act(booking, { ...move, workerIds })).toEqual(moved);
    expect((await customer.notices(booking)).at(-1)?.body).toMatch(
      /1 March 2027\. Reason: Asked by phone/,
    );
  });
});
