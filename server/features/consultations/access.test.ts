import { afterAll, expect, it } from 'vitest';

import { connectSocket, startTestServer, type SignedInClient } from '../../testing';
import {
  actOn,
  claimedChat,
  openConsultation,
  samplePlan,
  say,
  type TestChat,
} from '../../testing/chats';

const server = await startTestServer();
afterAll(() => server.close());

it('does not connect a bad token', async () => {
  await expect(connectSocket(server.url, 'made-up')).rejects.toMatchObject({
    data: { code: 'UNAUTHORIZED' },
  });
});

const outsiders: Record<string, (chat: TestChat) => Promise<SignedInClient> | SignedInClient> = {
  'another customer': () => server.signIn('customer'),
  'another consultant': () => server.signIn('consultant'),
  'the consultant who released it': ({ consultant }) => consultant,
};

it.each(Object.entries(outsiders))('keeps a chat from %s', async (_, outsiderOf) => {
  const chat = await claimedChat(server);
  const { id, customer } = chat;
  const params = { id };
  const body = await samplePlan(await server.signIn('operator'), id);
  const outsider = await outsiderOf(chat);
  const socket = await outsider.connect();
  await socket.call('join', id);

  const consultant = await server.signIn('consultant');
  await actOn(chat.consultant, id, 'release');
  await actOn(consultant, id, 'claim');
  await say(await customer.connect(), id, 'Private');
  const plan = await consultant.call('createPlan', { body });

  expect([
    await socket.call('join', id),
    await say(socket, id, 'Hello'),
    await outsider.refusal('getConsultation', { params }),
    await outsider.refusal('listMessages', { params }),
    await outsider.refusal('markChatRead', { params, body: { seq: 1 } }),
    await outsider.refusal('actOnConsultation', { params, body: { action: 'close' } }),
    await outsider.refusal('getPlan', { params: { id: plan.id } }),
  ]).toMatchObject(Array(7).fill({ code: 'NOT_FOUND' }));
  expect([
    await outsider.refusal('createPlan', { body }),
    await outsider.refusal('revisePlan', { params: { id: plan.id }, body: { days: 1 } }),
  ]).toMatchObject(Array(2).fill({ status: outsider.user.role === 'customer' ? 403 : 404 }));

  // A socket keeps its order, so anything sent to it earlier came before the answers above.
  expect(socket.received('message:new')).toEqual([]);
  expect(socket.received('plan:new')).toEqual([]);
  // A consultant hears of its arrival in the queue, where the topic shows as it is.
  expect(socket.received('notification:new').filter(({ body }) => body !== 'New wall')).toEqual([]);
});

it('keeps an unclaimed chat from consultants, and every chat from operators', async () => {
  const { id, consultant } = await claimedChat(server);
  await actOn(consultant, id, 'release');
  for (const staff of [consultant, await server.signIn('operator')]) {
    const socket = await staff.connect();
    expect([
      await socket.call('join', id),
      await say(socket, id, 'Hello'),
      await staff.refusal('listMessages', { params: { id } }),
    ]).toMatchObject(Array(3).fill({ code: expect.stringMatching(/NOT_FOUND|FORBIDDEN/) }));
  }
});

it("takes the customer's words out of the notifications of a consultant who releases her", async () => {
  const { id, customer, consultant } = await claimedChat(server);
  const keptId = await openConsultation(customer);
  await actOn(consultant, keptId, 'claim');
  const socket = await customer.connect();
  await say(socket, id, 'Private');
  await say(socket, keptId, 'Still yours');

  await actOn(consultant, id, 'release');
  expect((await consultant.call('listNotifications')).items).toMatchObject([
    { body: 'Still yours' },
  ]);
  expect((await customer.call('listNotifications')).items).toHaveLength(3);
});
