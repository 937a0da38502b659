import { expect, it } from 'vitest';

import { serverForTest, type SignedInClient } from '../../testing';
import { actOn, claimedChat, openConsultation, say } from '../../testing/chats';
import { countChats } from '.';

const titlesOf = async (client: SignedInClient) =>
  (await client.call('listNotifications', {})).items
    .filter(({ kind }) => kind === 'consultation')
    .map(({ title }) => title);

it('names each author, marks each hand-over and the end, and tells whoever it concerns', async () => {
  const server = await serverForTest();
  const next = await server.signIn('consultant', { name: 'Bayu', language: 'en' });
  const { id, customer, consultant } = await claimedChat(server);
  expect(await titlesOf(next)).toEqual([]);

  await say(await consultant.connect(), id, 'A colleague knows roofs better');
  expect((await actOn(consultant, id, 'release')).milestones).toEqual([]);
  expect(await titlesOf(next)).toEqual(['A consultation is waiting in the queue']);
  expect(await titlesOf(consultant)).toEqual([]);

  await actOn(next, id, 'claim');
  await consultant.call('updateMe', { body: { name: 'Someone else' } });
  await say(await next.connect(), id, 'Bayu here');
  await actOn(customer, id, 'close');
  const { milestones } = await actOn(customer, id, 'close');

  expect(milestones).toMatchObject([
    { kind: 'claimed', afterSeq: 0, consultantName: 'Dewi' },
    { kind: 'released', afterSeq: 1, consultantName: 'Dewi' },
    { kind: 'claimed', afterSeq: 1, consultantName: 'Bayu' },
    { kind: 'closedByCustomer', afterSeq: 2 },
  ]);
  expect((await next.call('listMessages', { params: { id } })).items).toMatchObject([
    { seq: 2, senderName: 'Bayu' },
    { seq: 1, senderName: 'Dewi' },
  ]);
  expect(await titlesOf(next)).toEqual(['The customer closed a consultation']);
  expect(await titlesOf(customer)).toEqual([
    'Bayu is ready to help you',
    'Your consultation is being passed to another consultant',
    'Dewi is ready to help you',
  ]);
});

it('tells consultants of a new chat once, and counts the queue and unread messages past a page', async () => {
  const server = await serverForTest();
  const { id, customer, consultant } = await claimedChat(server);
  const socket = await customer.connect();
  for (let sent = 0; sent < 31; sent++) await say(socket, id, 'Hello?');
  await say(await consultant.connect(), id, 'Yes');
  for (const one of [await server.signIn('customer'), await server.signIn('customer')]) {
    for (let opened = 0; opened < 14; opened++) await openConsultation(one);
  }
  const countsOf = ({ user }: SignedInClient) => countChats(server.services.db, user);

  expect(await countsOf(consultant)).toEqual({ queuedChats: 28, unreadMessages: 31 });
  expect(await countsOf(customer)).toEqual({ queuedChats: 0, unreadMessages: 1 });
  const { items } = await consultant.call('listNotifications', { query: { limit: 200 } });
  expect(items.filter(({ kind }) => kind === 'consultation')).toHaveLength(28);
});

it("says which of some chats are still the caller's", async () => {
  const server = await serverForTest();
  const [mine, other] = [await claimedChat(server), await claimedChat(server)];
  await actOn(mine.consultant, await openConsultation(mine.customer), 'claim');
  const query = { ids: `${mine.id},${other.id}` };

  expect((await mine.consultant.call('listConsultations', { query })).items).toMatchObject([
    { id: mine.id },
  ]);
  const refusal = await mine.consultant.refusal('listConsultations', { query: { ids: 'a,b' } });
  expect(refusal).toMatchObject({ code: 'INVALID_INPUT' });
});
