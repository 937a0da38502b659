import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import type { BookingDetail, InputOf, Plan } from '#contract';

import { auditBooks } from '../../testing/books';
import { actOn, openConsultation, say } from '../../testing/chats';
import { openFirm, race, twoTrades } from '../../testing/firm';

const counter = { name: 'Meja dapur', unit: 'm', quantity: 2, unitPriceIdr: 500_000 };
const notes = 'Catatan panjang. '.repeat(110).trim();

async function planned() {
  const firm = await openFirm();
  const { server, customer, cement } = firm;
  const { input } = await twoTrades(firm);
  const consultant = await server.signIn('consultant', { name: 'Dewi' });
  const consultationId = await openConsultation(customer);
  await actOn(consultant, consultationId, 'claim');
  const materials = [{ materialId: cement.id, quantity: 10 }, counter];
  const plan = await consultant.call('createPlan', {
    body: { consultationId, title: 'Dapur', jobs: input.jobs, materials, notes },
  });

  const orderOf = ({ id: planId, materials: lines }: Plan) => ({
    ...input,
    planId,
    materials: lines.map(({ materialId, quantity }) => ({ materialId, quantity })),
  });
  return {
    ...firm,
    consultant,
    plan,
    orderOf,
    revise: ({ id }: Plan, body: InputOf<'revisePlan', 'body'>) =>
      consultant.call('revisePlan', { params: { id }, body }),
    readPlan: ({ id }: Plan) => customer.call('getPlan', { params: { id } }),
    submitting: (draft: BookingDetail) =>
      ({ action: 'submit', expectedTotalIdr: draft.totalIdr }) as const,
  };
}

it("brings a plan's title, own lines, whole notes and chat photos to its one order", async () => {
  const { server, customer, operator, plan, orderOf, readPlan } = await planned();
  const photoUrl = await customer.uploadPhoto();
  await say(await customer.connect(), plan.consultationId, { photoUrl });
  const booking = await customer.book('submitted', orderOf(plan));

  const seen = await operator.read(booking);
  expect(seen).toMatchObject({
    title: 'Dapur',
    planId: plan.id,
    totalIdr: plan.estimateIdr,
    materials: [{ quantity: 10 }, counter],
    fromPlan: { notes, photoUrls: [expect.any(String)] },
  });
  expect((await fetch(new URL(seen.fromPlan!.photoUrls[0]!, server.url))).status).toBe(200);
  expect((await readPlan(plan)).bookingId).toBe(booking.id);

  const again = { body: { ...customer.input, ...orderOf(plan) } };
  expect(await customer.refusal('createBooking', again)).toMatchObject({
    status: 409,
    code: 'PLAN_BOOKED',
    details: { bookingId: booking.id },
  });
  await customer.act(booking, { action: 'cancel' });
  expect((await readPlan(plan)).bookingId).toBeNull();
  expect((await customer.book('submitted', orderOf(plan))).planId).toBe(plan.id);
});

it("keeps a plan's own lines out of any other order", async () => {
  const { customer, plan, orderOf, addCustomer } = await planned();
  const withoutPlan = { ...customer.input, ...orderOf(plan), planId: null };
  expect((await customer.refusal('createBooking', { body: withoutPlan })).code).toBe(
    'ITEM_UNAVAILABLE',
  );
  const stranger = await addCustomer();
  const body = { ...stranger.input, ...orderOf(plan) };
  expect((await stranger.refusal('createBooking', { body })).status).toBe(422);
});

it('offers the newer plan for one that was left in a draft, and none for a withdrawn one', async () => {
  const { customer, consultant, plan, orderOf, revise, submitting } = await planned();
  const draft = await customer.draft(orderOf(plan));
  const revision = await revise(plan, { title: 'Dapur baru' });
  expect(await customer.refused(draft, submitting(draft))).toMatchObject({
    status: 409,
    code: 'PLAN_REPLACED',
    details: { planId: revision.id },
  });

  await consultant.call('withdrawPlan', { params: { id: revision.id } });
  expect((await customer.refused(draft, submitting(draft))).details).toEqual({ planId: null });
});

it('lets one of twenty simultaneous bookings win', async () => {
  const { server, customer, plan, orderOf, submitting } = await planned();
  const drafts = await race(() => customer.draft(orderOf(plan)));
  const outcomes = await race((index) =>
    customer.tries(drafts[index]!, submitting(drafts[index]!)),
  );
  expect(outcomes.sort()).toEqual([...Array(19).fill('PLAN_BOOKED'), 'ok']);
  expect(await auditBooks(server.services.db)).toEqual([]);
});

it('turns a revision that races the booking into a change, or refuses the booking', async () => {
  const { customer, cement, plan: first, orderOf, revise, submitting } = await planned();
  let plan = first;
  for (let quantity = 11; quantity < 19; quantity++) {
    const draft = await customer.draft(orderOf(plan));
    const [outcome, revision] = await Promise.all([
      customer.tries(draft, submitting(draft)),
      revise(plan, { materials: [{ materialId: cement.id, quantity }] }),
    ]);
    if (outcome === 'ok') {
      expect((await customer.read(draft)).pendingChange?.totalIdr).toBe(revision.estimateIdr);
      await customer.act(draft, { action: 'cancel' });
    } else expect(outcome).toBe('PLAN_REPLACED');
    plan = revision;
  }
});

it("proposes a booked plan's revision as a change, in place of an earlier one", async () => {
  const { customer, consultant, cement, plan, orderOf, revise, readPlan } = await planned();
  const booking = await customer.book('paid', orderOf(plan));
  const withSacks = (quantity: number) => ({
    id: randomUUID(),
    materials: [{ materialId: cement.id, quantity }],
  });

  const first = await revise(plan, withSacks(12));
  const request = { ...withSacks(14), notes: 'Tanpa meja' };
  const second = await revise(first, request);
  await revise(first, request);
  const standings = async () =>
    (await Promise.all([plan, first, second].map(readPlan))).map(({ onOrder }) => onOrder);
  expect(second).toMatchObject({ bookingId: booking.id, onOrder: 'proposed' });
  expect(await standings()).toEqual(['booked', 'notTaken', 'proposed']);
  const again = { body: { ...customer.input, ...orderOf(second) } };
  expect((await customer.refusal('createBooking', again)).code).toBe('PLAN_BOOKED');

  const { pendingChange, timeline } = await customer.read(booking);
  expect(timeline.slice(-3).map(({ action }) => action)).toEqual([
    'proposeChange',
    'withdrawChange',
    'proposeChange',
  ]);
  expect(pendingChange).toMatchObject({ proposedBy: 'consultant', totalIdr: second.estimateIdr });
  expect(
    await customer.act(booking, { action: 'acceptChange', changeId: pendingChange!.id }),
  ).toMatchObject({
    planId: second.id,
    totalIdr: second.estimateIdr,
    fromPlan: { notes: 'Tanpa meja' },
  });
  expect((await consultant.refusal('withdrawPlan', { params: { id: second.id } })).code).toBe(
    'PLAN_BOOKED',
  );

  expect(await standings()).toEqual(['notTaken', 'notTaken', 'booked']);

  const third = await revise(second, { notes: 'Hanya catatan' });
  expect((await customer.read(booking)).pendingChange).toMatchObject({ differenceIdr: 0 });
  await consultant.call('withdrawPlan', { params: { id: third.id } });
  expect((await customer.read(booking)).pendingChange).toBeNull();
});
