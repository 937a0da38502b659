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

  await customer.call('deleteMe', {});

  expect((await consultant.call('listConsultations', {})).items).toEqual([]);
  expect((await consultant.call('listNotifications', {})).items).toEqual([]);
  for (const url of photoUrls) expect((await fetch(server.url + url)).status).toBe(404);
  const { db } = server.services;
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

it('does not turn a customer with a consultation into staff', async () => {
  const { customer } = await claimedChat(server);
  const operator = await server.signIn('operator');
  const body = { phone: customer.user.phone, name: 'Sari', role: 'consultant' } as const;
  expect(await operator.refusal('addStaff', { body })).toMatchObject({ code: 'PHONE_IN_USE' });
});
