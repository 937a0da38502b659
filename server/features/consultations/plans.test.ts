import { randomUUID } from 'node:crypto';

import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../../testing';
import { actOn, claimedChat, samplePlan, say } from '../../testing/chats';
import { findPlanToBook } from './planReading';

const server = await startTestServer();
afterAll(() => server.close());
const operator = await server.signIn('operator');

async function plannedChat() {
  const chat = await claimedChat(server);
  const socket = await chat.customer.connect();
  const body = { ...(await samplePlan(operator, chat.id)), id: randomUUID() };
  return { ...chat, socket, body, plan: await chat.consultant.call('createPlan', { body }) };
}

it('prices a plan as Review would, and posts one card however often it is sent', async () => {
  const { id, customer, consultant, socket, body, plan } = await plannedChat();
  expect(plan).toMatchObject({
    laborIdr: 900_000,
    materialsIdr: 650_000,
    serviceFeeIdr: 78_000,
    estimateIdr: 1_628_000,
  });
  expect(await socket.next('plan:new')).toEqual(plan);
  expect(await socket.next('notification:new', ({ kind }) => kind === 'message')).toMatchObject({
    body: 'Sent a renovation plan',
  });

  expect(await consultant.call('createPlan', { body })).toEqual(plan);
  const card = await socket.next('message:new');
  expect(card).toMatchObject({ planId: plan.id, plan });
  expect((await customer.call('listMessages', { params: { id } })).items).toEqual([card]);
});

it("revises as a new card at today's prices, and marks the old one as replaced", async () => {
  const { id, customer, consultant, plan } = await plannedChat();
  await operator.call('updateTrade', {
    params: { id: plan.tradeId },
    body: { dayRateIdr: 200_000 },
  });
  const request = { params: { id: plan.id }, body: { id: randomUUID(), days: 5 } };

  const revision = await consultant.call('revisePlan', request);
  expect(await consultant.call('revisePlan', request)).toEqual(revision);
  expect(revision).toMatchObject({
    replacesId: plan.id,
    laborIdr: 2_000_000,
    materials: plan.materials,
    notes: plan.notes,
  });
  const { items } = await customer.call('listMessages', { params: { id } });
  expect(items.map((card) => card.plan)).toEqual([
    revision,
    { ...plan, replacedById: revision.id },
  ]);
});

it('lets one of two simultaneous revisions through', async () => {
  const { consultant, plan } = await plannedChat();
  const attempts = await Promise.all(
    [4, 5].map((days) =>
      consultant.attempt('revisePlan', { params: { id: plan.id }, body: { days } }),
    ),
  );
  expect(attempts.filter(({ status }) => status !== 200)).toMatchObject([
    { body: { code: 'PLAN_REPLACED' } },
  ]);
});

it('leaves the old plan standing when its revision is refused', async () => {
  const { customer, consultant, plan } = await plannedChat();
  const params = { id: plan.id };
  await operator.call('updateTrade', { params: { id: plan.tradeId }, body: { active: false } });

  expect([
    await consultant.refusal('revisePlan', { params, body: { days: 4 } }),
    await consultant.refusal('revisePlan', { params, body: { consultationId: randomUUID() } }),
    await consultant.refusal('revisePlan', { params, body: { id: plan.id } }),
  ]).toMatchObject([
    { code: 'ITEM_UNAVAILABLE' },
    { code: 'INVALID_INPUT' },
    { code: 'INVALID_INPUT' },
  ]);
  expect(await customer.call('getPlan', { params })).toEqual(plan);
});

it('keeps a plan usable after closing, for its own customer only', async () => {
  const { id, customer, consultant, body, plan } = await plannedChat();
  await actOn(customer, id, 'close');
  const { db } = server.services;

  expect(await findPlanToBook(db, plan.id, customer.user.id)).toMatchObject({ consultationId: id });
  expect(await findPlanToBook(db, plan.id, consultant.user.id)).toBeUndefined();
  expect(
    await consultant.refusal('createPlan', { body: { ...body, id: randomUUID() } }),
  ).toMatchObject({ code: 'CONSULTATION_CLOSED' });
});

it('charges nothing for a full consultation', async () => {
  const { id, customer, consultant, socket, plan } = await plannedChat();
  await say(socket, id, { text: 'Could it be quicker?', photoUrl: await customer.uploadPhoto() });
  await consultant.call('revisePlan', { params: { id: plan.id }, body: { workerCount: 3 } });
  expect(await actOn(consultant, id, 'close')).toMatchObject({ status: 'closed', lastSeq: 3 });

  for (const table of ['bookings', 'payments'] as const) {
    expect(await server.services.db.selectFrom(table).select('id').execute()).toEqual([]);
  }
});
