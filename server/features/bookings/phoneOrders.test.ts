import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import type { BookingDetail, BookingInput } from '#contract';

import { openFirm, outcomeOf, race, refundAccount, type Firm } from '../../testing/firm';

const phone = '+6281399990001';
const address = { label: 'Rumah', line: 'Jl. Kenanga 7', city: 'Jakarta', lat: -6.3, lng: 106.9 };

function desk(firm: Firm, operator = firm.operator) {
  const input = (changes: Partial<BookingInput> = {}): BookingInput => ({
    ...firm.customer.input,
    addressId: undefined,
    customer: { phone, name: 'Bu Ratna' },
    address,
    ...changes,
  });
  const submitting = ({ totalIdr, version }: BookingDetail) =>
    ({ action: 'submit', expectedTotalIdr: totalIdr, version }) as const;
  const draft = (changes?: Partial<BookingInput>) =>
    operator.call('createBooking', { body: input(changes) });
  const submit = (booking: BookingDetail) => operator.act(booking, submitting(booking));
  return {
    input,
    draft,
    submit,
    submitting,
    take: (changes?: Partial<BookingInput>) => draft(changes).then(submit),
    refusal: (changes: Partial<BookingInput>) =>
      operator.refusal('createBooking', { body: input(changes) }),
    customers: async (q: string) => (await operator.call('listCustomers', { query: { q } })).items,
  };
}

const cementTo = ({ cement }: Firm, quantity: number) => ({
  action: 'proposeChange' as const,
  id: randomUUID(),
  reason: 'Semen kurang',
  materials: [{ materialId: cement.id, quantity }],
});

describe('an order taken by phone', () => {
  it('costs what her own would, is made once, and is hers when she first signs in', async () => {
    const firm = await openFirm();
    const { draft, submit, customers } = desk(firm);
    const id = randomUUID();
    await draft({ id, customer: { phone: '0813 9999 0009', name: 'Bu Ratna' } });
    const corrected = await draft({ id });
    expect(corrected.totalIdr).toBe((await firm.customer.draft()).totalIdr);
    expect(await customers('9999')).toEqual([]);

    const order = await submit(corrected);
    expect(await submit(corrected)).toEqual(order);
    expect(await draft({ id })).toEqual(order);
    expect(order.timeline).toMatchObject([
      { action: 'submit', actorRole: 'operator', actorName: 'Olivia', byPhone: true },
    ]);
    expect(await customers('9999')).toMatchObject([{ id: order.customerId, phone }]);
    const found = await firm.operator.call('listBookings', { query: { q: 'ratna' } });
    expect(found.items).toMatchObject([{ id, task: 'toConfirm' }]);

    const she = await firm.server.signIn('customer', { phone });
    expect(await she.call('getMe')).toMatchObject({ id: order.customerId, name: 'Bu Ratna' });
    expect((await she.call('listBookings')).items).toMatchObject([{ id }]);
    expect((await she.call('listAddresses')).items).toMatchObject([
      { ...address, id: order.addressId, pinPlaced: true },
    ]);
    await desk(firm).take({ address: { ...address, line: 'jl. kenanga 7' } });
    expect((await she.call('listAddresses')).items).toHaveLength(1);
  });

  it('keeps to the rules of her own, and leaves no customer when it is refused', async () => {
    const firm = await openFirm();
    const { draft, submitting, customers } = desk(firm);
    const tries = async (changes: Partial<BookingInput>, seen = {}) => {
      const saved = await draft(changes);
      return firm.operator.tries(saved, submitting({ ...saved, ...seen }));
    };
    expect(await tries({ address: { ...address, city: 'Kupang' } })).toBe('CITY_NOT_SERVED');
    expect(await tries({ startDate: '2027-01-04' })).toBe('START_DATE_TOO_EARLY');
    expect(await tries({}, { totalIdr: 1 })).toBe('PRICE_CHANGED');
    expect(await customers('9999')).toEqual([]);
  });

  it('needs a customer and an address, which a customer cannot give', async () => {
    const firm = await openFirm();
    const { refusal, input } = desk(firm);
    const { customer } = firm;
    const refusals = [
      await refusal({ customer: undefined }),
      await refusal({ address: undefined }),
      await refusal({ addressId: customer.address.id }),
      await customer.refusal('createBooking', { body: input() }),
      await customer.refusal('createBooking', { body: { ...customer.input, address } }),
      await customer.refusal('createBooking', {
        body: { ...customer.input, addressId: undefined },
      }),
    ];
    expect(refusals).toMatchObject(
      ['customer', 'address', 'addressId', 'customer', 'address', 'addressId'].map((path) => ({
        details: { fields: [{ path }] },
      })),
    );
  });

  it('is refused for a staff number and a blocked customer, also after it was drafted', async () => {
    const firm = await openFirm();
    const { operator, customer } = firm;
    const { draft, refusal, submitting } = desk(firm);
    const forHer = { customer: { phone: customer.user.phone, name: 'Siti' } };
    const [hers, hired] = [await draft(forHer), await draft()];

    await operator.call('blockCustomer', {
      params: { id: customer.user.id },
      body: { isBlocked: true },
    });
    await operator.call('addStaff', { body: { phone, name: 'Ratna', role: 'consultant' } });

    expect((await refusal(forHer)).code).toBe('CUSTOMER_BLOCKED');
    expect((await refusal({})).code).toBe('STAFF_NUMBER');
    expect(await operator.tries(hers, submitting(hers))).toBe('CUSTOMER_BLOCKED');
    expect(await operator.tries(hired, submitting(hired))).toBe('STAFF_NUMBER');
  });

  it('shows only the name of a known customer, and leaves her name and draft alone', async () => {
    const firm = await openFirm();
    const { operator, customer } = firm;
    const { draft, submit, refusal } = desk(firm);
    const forHer = { customer: { phone: customer.user.phone, name: 'Ibu S' } };
    const own = await customer.draft();
    const saved = await draft(forHer);
    expect(saved).toMatchObject({ customerName: 'Siti Rahayu', customerId: null });
    expect((await refusal({ ...forHer, id: own.id })).status).toBe(404);

    const [colleague] = await firm.addOperators(1);
    for (const other of [customer, colleague!]) {
      expect((await other.refusal('getBooking', { params: { id: saved.id } })).status).toBe(404);
    }
    expect((await operator.call('listBookings')).items).toEqual([]);
    expect((await customer.call('listAddresses')).items).toEqual([customer.address]);
    expect((await customer.call('listNotifications')).items).toEqual([]);

    const order = await submit(saved);
    expect(order).toMatchObject({ customerName: 'Siti Rahayu', customerId: customer.user.id });
    expect(JSON.stringify([saved, order])).not.toContain(customer.address.line);
    expect(await customer.read(own)).toEqual(own);
    expect((await customer.call('getMe')).name).toBe('Siti Rahayu');
    expect(await customer.notices(order)).toHaveLength(1);
  });

  it('is erased with her account while it is a draft', async () => {
    const firm = await openFirm();
    const customer = { phone: firm.customer.user.phone, name: 'Siti' };
    const { id } = await desk(firm).draft({ customer });
    await firm.customer.call('deleteMe');
    expect((await firm.operator.refusal('getBooking', { params: { id } })).status).toBe(404);
  });

  it('makes one customer when operators race each other and her first sign-in', async () => {
    const firm = await openFirm();
    const desks = (await firm.addOperators()).map((operator) => desk(firm, operator));
    const drafts = await race((index) => desks[index]!.draft());
    const [orders, she] = await Promise.all([
      race((index) => desks[index]!.submit(drafts[index]!)),
      firm.server.signIn('customer', { phone }),
    ]);
    expect(new Set(orders.map(({ customerId }) => customerId))).toEqual(new Set([she.user.id]));
    expect((await she.call('listAddresses')).items).toHaveLength(1);
  });

  it('runs through a change, completion, a problem and a refund without her signing in', async () => {
    const firm = await openFirm();
    const { operator } = firm;
    const order = await desk(firm).take({ customer: { phone: '(021) 555 1234', name: 'Pak Edi' } });
    const workerIds = [(await firm.hire()).id, (await firm.hire()).id];
    await operator.act(order, { action: 'confirm', workerIds });
    const change = cementTo(firm, 12);
    await operator.act(order, change);
    const agreed = { action: 'acceptChange', changeId: change.id, byPhone: true } as const;
    const { totalIdr: receivedIdr } = await operator.act(order, agreed);
    await operator.act(order, {
      action: 'recordPayment',
      id: randomUUID(),
      receivedIdr,
      method: 'cash',
    });
    await firm.travelTo('2027-03-10T03:00:00Z');
    await operator.act(order, { action: 'start' });
    await firm.travelTo('2027-03-15T03:00:00Z');
    await operator.act(order, { action: 'complete' });

    const problem = await operator.call('reportProblem', {
      params: { id: order.id },
      body: { id: randomUUID(), text: 'Retak lagi' },
    });
    expect(problem).toMatchObject({ status: 'open', recordedBy: 'Olivia' });
    await operator.call('actOnProblem', {
      params: { id: order.id, problemId: problem.id },
      body: { action: 'resolveProblem', id: randomUUID(), text: 'Maaf', creditIdr: 50_000 },
    });
    await operator.act(order, { action: 'setRefundAccount', ...refundAccount });
    expect(await operator.act(order, { action: 'recordRefund', reference: 'TRF-1' })).toMatchObject(
      {
        status: 'completed',
        tasks: [],
        money: { balanceIdr: 0, refundedIdr: 50_000 },
      },
    );
  });
});

it("records her answer by phone once, only to the firm's proposal, and tells her", async () => {
  const firm = await openFirm();
  const { operator, customer } = firm;
  const order = await customer.book('confirmed');
  const [first, second, hers] = [cementTo(firm, 11), cementTo(firm, 12), cementTo(firm, 13)];

  await operator.act(order, first);
  const declined = { action: 'declineChange', changeId: first.id } as const;
  expect(await operator.tries(order, declined)).toBe('FORBIDDEN');
  expect(await customer.tries(order, { ...declined, byPhone: true })).toBe('FORBIDDEN');
  await operator.act(order, { ...declined, byPhone: true });

  await operator.act(order, second);
  const agreed = { action: 'acceptChange', changeId: second.id, byPhone: true } as const;
  expect(await operator.tries(order, { ...agreed, changeId: first.id })).toBe('CHANGE_OVERTAKEN');
  const after = await operator.act(order, agreed);
  expect(await operator.act(order, agreed)).toEqual(after);
  expect((await customer.read(order)).materialsIdr).toBe(12 * firm.cement.priceIdr);
  expect(after.timeline.at(-1)).toMatchObject({
    action: 'acceptChange',
    actorName: 'Olivia',
    byPhone: true,
  });
  expect((await customer.notices(order)).slice(-3).map(({ title }) => title)).toEqual([
    'Your answer is recorded',
    'A change is proposed',
    'Your agreement is recorded',
  ]);

  await customer.act(order, hers);
  expect(await operator.tries(order, { ...agreed, changeId: hers.id })).toBe('FORBIDDEN');
  const { timeline } = await operator.act(order, { action: 'acceptChange', changeId: hers.id });
  expect(timeline.at(-1)?.byPhone).toBeUndefined();
});

it('lets an order ask for workers from her own earlier orders, and for no others', async () => {
  const firm = await openFirm();
  const { operator, customer } = firm;
  const { workers } = await customer.book('confirmed');
  const requestedWorkerIds = workers.map(({ id }) => id);
  const asked = { requestedWorkerIds, requestedWorkers: [{ name: workers[0]!.name }] };

  const own = await customer.book('submitted', { requestedWorkerIds });
  expect(await operator.read(own)).toMatchObject(asked);
  const forHer = { phone: customer.user.phone, name: 'Siti' };
  expect(await desk(firm).take({ customer: forHer, requestedWorkerIds })).toMatchObject(asked);

  const { id } = await customer.draft({ requestedWorkerIds });
  expect((await customer.draft({ id })).requestedWorkerIds).toEqual([]);

  const stranger = await firm.addCustomer();
  const outcomes = [
    await stranger.attempt('createBooking', { body: { ...stranger.input, requestedWorkerIds } }),
    await operator.attempt('createBooking', { body: desk(firm).input({ requestedWorkerIds }) }),
  ];
  expect(outcomes.map(outcomeOf)).toEqual(['INVALID_INPUT', 'INVALID_INPUT']);
});
