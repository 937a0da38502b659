import { randomUUID } from 'node:crypto';

import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../../testing';
import { actOn, claimedChat, openConsultation, samplePlan, say } from '../../testing/chats';

const server = await startTestServer();
afterAll(() => server.close());

it("erases a deleted customer's chat, its photos and the consultant's notifications", async () => {
  const [{ id, customer, consultant }, other] = [
    await claimedChat(server),
    await claimedChat(server),
  ];
  await say(await other.customer.connect(), other.id, 'I am staying');
  const photoUrls = [];
  for (const party of [customer, consultant]) {
    const photoUrl = await party.uploadPhoto();
    await say(await party.connect(), id, { text: 'Look', photoUrl });
    photoUrls.push(photoUrl);
  }
  const body = await samplePlan(await server.signIn('operator'), id);
  await consultant.call('createPlan', { body });
  await customer.call('createConsultation', {
    body: { topic: 'Bathroom', room: { template: 'bathroom', length: 2 } },
  });

  await customer.call('deleteMe', {});

  expect((await consultant.call('listConsultations', {})).items).toEqual([]);
  expect((await consultant.call('listNotifications', {})).items).toEqual([]);
  for (const url of photoUrls) expect((await fetch(server.url + url)).status).toBe(404);
  const { db } = server.services;
  expect(await db.selectFrom('consultations').select('room').execute()).toEqual([{ room: null }]);
  expect(await db.selectFrom('plans').select('id').execute()).toEqual([]);
  expect(await db.selectFrom('messages').select('text').execute()).toEqual([
    { text: 'I am staying' },
  ]);
});

it("keeps a consultant's photo that another customer's chat also shows", async () => {
  const { id, customer, consultant } = await claimedChat(server);
  const otherId = await openConsultation(await server.signIn('customer'));
  await actOn(consultant, otherId, 'claim');
  const [socket, photoUrl] = [await consultant.connect(), await consultant.uploadPhoto()];
  for (const chatId of [id, otherId]) await say(socket, chatId, { photoUrl });

  await customer.call('deleteMe');
  expect((await fetch(server.url + photoUrl)).status).toBe(200);
});

it('deletes an account with 33,000 consultations, and tells consultants once', async () => {
  const { id, customer, consultant } = await claimedChat(server);
  const { db } = server.services;
  const { milestones, ...first } = await db
    .selectFrom('consultations')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  for (let thousands = 0; thousands < 33; thousands++) {
    const rows = Array.from({ length: 1_000 }, () => ({
      ...first,
      id: randomUUID(),
      milestones: JSON.stringify(milestones),
    }));
    await db.insertInto('consultations').values(rows).execute();
  }
  const socket = await consultant.connect();

  await customer.call('deleteMe');
  expect(await socket.call('join', id)).toMatchObject({ code: 'NOT_FOUND' });
  expect(socket.received('resync')).toHaveLength(1);
  expect(socket.received('consultation:changed')).toEqual([]);
  expect((await consultant.call('listConsultations', {})).items).toEqual([]);
});

// The test server fails any test in which a deadlock occurred. Only PostgreSQL can have one.
it('takes a deletion in turn with both parties writing, a claim and a release of every chat', async () => {
  const operator = await server.signIn('operator');
  const rival = await server.signIn('consultant');
  for (let round = 0; round < 12; round++) {
    const { id, customer, consultant } = await claimedChat(server);
    for (const topic of ['Roof', 'Floor', 'Gate']) {
      await actOn(consultant, await openConsultation(customer, topic), 'claim');
    }
    const queued = { id: await openConsultation(customer) };
    const [hers, his] = [await customer.connect(), await consultant.connect()];
    const photoUrl = await consultant.uploadPhoto();
    const dismissal = { params: { id: consultant.user.id }, body: { active: round % 2 === 0 } };

    const racers = [
      () => customer.call('deleteMe'),
      () => rival.attempt('actOnConsultation', { params: queued, body: { action: 'claim' } }),
      () => consultant.attempt('markChatRead', { params: { id }, body: { seq: 1 } }),
      () => operator.call('updateStaff', dismissal),
    ];
    const running = Promise.all(racers.map((racer) => racer()));
    // Their sockets may be closed before they are answered.
    for (const text of ['One', 'Two', 'Three']) {
      void say(hers, id, text).catch(() => undefined);
      void say(his, id, { text, photoUrl }).catch(() => undefined);
    }
    await running;

    const left = server.services.db.selectFrom('messages').select('id');
    expect(await left.where('consultationId', '=', id).execute()).toEqual([]);
  }
});

it('does not turn a customer with a consultation into staff', async () => {
  const { customer } = await claimedChat(server);
  const operator = await server.signIn('operator');
  const body = { phone: customer.user.phone, name: 'Sari', role: 'consultant' } as const;
  expect(await operator.refusal('addStaff', { body })).toMatchObject({ code: 'PHONE_IN_USE' });
});
