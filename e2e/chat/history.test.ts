import { randomUUID } from 'node:crypto';

import { afterAll, expect, it } from 'vitest';

import { day } from '../../server/basics/time';
import { startTestServer } from '../../server/testing';
import { actOn, claimedChat, samplePlan, say, type TestChat } from '../../server/testing/chats';
import { cachedChats, cachedMessages, createHistoryCache } from '../../src/store/chat/historyCache';
import { eventually, isNewMessage, memoryStorage, numbered, startDevice } from './device';

const server = await startTestServer();
afterAll(() => server.close());

/** Writes the consultant's messages straight into the database, so no event tells of them. */
async function writeUnannounced({ id, consultant }: TestChat, from: number, to: number) {
  const { db } = server.services;
  for (let first = from; first <= to; first += 1_000) {
    const rows = numbered(first, Math.min(first + 999, to)).map((text) => ({
      id: randomUUID(),
      consultationId: id,
      seq: Number(text),
      clientId: text,
      senderId: consultant.user.id,
      text,
      sentAt: server.clock.now(),
    }));
    await db.insertInto('messages').values(rows).execute();
  }
  await db.updateTable('consultations').set({ lastSeq: to }).where('id', '=', id).execute();
}

/** The customer has the chat open, is connected and is up to date. */
async function watching(chat: TestChat) {
  const device = await startDevice(server, chat.customer);
  await eventually(() => device.socket.connected).toBe(true);
  const screen = device.open(chat.id);
  await screen.history.sync();
  return { device, screen };
}

it('fetches 120 missed messages when the 121st arrives live first', async () => {
  const chat = await claimedChat(server);
  const consultant = await chat.consultant.connect();
  await say(consultant, chat.id, '0');
  const { device, screen } = await watching(chat);

  device.network.loses = (frame) => isNewMessage(frame) && !frame.includes('"text":"121"');
  for (const text of numbered(1, 121)) await say(consultant, chat.id, text);

  await eventually(screen.texts).toEqual(numbered(0, 121));
});

it('catches up on reconnect and on resync', async () => {
  const chat = await claimedChat(server);
  await writeUnannounced(chat, 1, 3);
  const { device, screen } = await watching(chat);

  device.goOffline();
  await writeUnannounced(chat, 4, 450);
  device.goOnline();
  await eventually(screen.texts).toEqual(numbered(1, 450));

  await writeUnannounced(chat, 451, 452);
  server.services.live.emit({ userIds: [chat.customer.user.id] }, 'resync', {});
  await eventually(screen.texts).toEqual(numbered(1, 452));

  const { messages } = screen.state();
  await screen.history.sync();
  expect(screen.state().messages).toBe(messages);
});

it('opens 10,000 messages at the latest page, and loads older ones by page', async () => {
  const chat = await claimedChat(server);
  await writeUnannounced(chat, 1, 10_000);
  const { screen } = await watching(chat);
  expect(screen.texts()).toEqual(numbered(9_951, 10_000));

  await Promise.all([screen.history.loadOlder(), screen.history.loadOlder()]);
  expect(screen.texts()).toEqual(numbered(9_901, 10_000));
});

it('starts again from the latest page when it is thousands behind', async () => {
  const chat = await claimedChat(server);
  await writeUnannounced(chat, 1, 5);
  const { screen } = await watching(chat);
  await writeUnannounced(chat, 6, 2_999);
  await say(await chat.consultant.connect(), chat.id, '3000');

  await eventually(screen.texts).toEqual(numbered(2_951, 3_000));
});

it('keeps every other row the same object when a message or a revision arrives', async () => {
  const chat = await claimedChat(server);
  await writeUnannounced(chat, 1, 2);
  const body = await samplePlan(await server.signIn('operator'), chat.id);
  const plan = await chat.consultant.call('createPlan', { body });
  const { screen } = await watching(chat);
  const before = screen.rows();

  const revision = await chat.consultant.call('revisePlan', { params: { id: plan.id }, body: {} });
  await eventually(screen.rows).toHaveLength(4);

  expect(screen.rows().map((row) => before.includes(row))).toEqual([true, true, false, false]);
  expect(screen.rows()[2]).toMatchObject({
    key: before[2]?.key,
    plan: { replacedById: revision.id },
  });
});

it('opens from the cache with no network, then renews its expired photo links', async () => {
  const chat = await claimedChat(server);
  const photoUrl = await chat.customer.uploadPhoto();
  await say(await chat.customer.connect(), chat.id, { text: 'The crack', photoUrl });
  const { storage, quit } = (await watching(chat)).device;
  await eventually(() => storage.entries.get(`chat.${chat.id}`)).toContain('The crack');
  quit();

  server.clock.advance(3 * day);
  const device = await startDevice(server, chat.customer, { storage, isOnline: false });
  const screen = device.open(chat.id);
  const canOpenPhoto = async () => (await fetch(`${server.url}${screen.rows()[0]?.photoUrl}`)).ok;
  await eventually(screen.texts).toEqual(['The crack']);
  expect(await canOpenPhoto()).toBe(false);

  device.goOnline();
  await eventually(canOpenPhoto).toBe(true);
});

it('recovers by itself when a request fails while the socket stays up', async () => {
  const chat = await claimedChat(server);
  await writeUnannounced(chat, 1, 2);
  const device = await startDevice(server, chat.customer);
  await eventually(() => device.socket.connected).toBe(true);
  device.network.isOnline = false;
  const screen = device.open(chat.id);
  await eventually(screen.state).toMatchObject({ error: { code: 'NETWORK' } });

  device.network.isOnline = true;
  await eventually(screen.state).toMatchObject({ error: null, messages: { length: 2 } });
});

it('forgets a chat that the consultant has released', async () => {
  const chat = await claimedChat(server);
  await writeUnannounced(chat, 1, 2);
  const device = await startDevice(server, chat.consultant);
  const screen = device.open(chat.id);
  await eventually(() => device.storage.entries.has(`chat.${chat.id}`)).toBe(true);

  await actOn(chat.consultant, chat.id, 'release');
  await screen.history.sync();
  expect(screen.state()).toMatchObject({ messages: [], error: { code: 'NOT_FOUND' } });
  await eventually(() => device.storage.entries.has(`chat.${chat.id}`)).toBe(false);
});

it('marks what it holds as read, once', async () => {
  const chat = await claimedChat(server);
  await say(await chat.consultant.connect(), chat.id, 'Hello');
  const { device, screen } = await watching(chat);
  const { requests } = device.network;

  await screen.history.markRead(screen.state().messages);
  await screen.history.markRead(screen.state().messages);
  const { unreadCount } = await chat.customer.call('getConsultation', { params: { id: chat.id } });
  expect(unreadCount).toBe(0);
  expect(device.network.requests).toBe(requests + 1);
});

it('caches only the latest messages of the latest chats', async () => {
  const chat = await claimedChat(server);
  await writeUnannounced(chat, 1, 80);
  const query = { afterSeq: 0, limit: 80 };
  const { items } = await chat.customer.call('listMessages', { params: { id: chat.id }, query });
  const cache = createHistoryCache(memoryStorage());

  for (const id of numbered(0, cachedChats)) cache.write(id, items);
  await eventually(() => cache.read(`${cachedChats}`)).toEqual(items.slice(-cachedMessages));
  expect(await cache.read('1')).toHaveLength(cachedMessages);
  expect(await cache.read('0')).toEqual([]);
});

it("opens 0.1.0's cached chat around a damaged message, and fetches that one again", async () => {
  const chat = await claimedChat(server);
  await writeUnannounced(chat, 1, 3);
  const query = { afterSeq: 0 };
  const page = await chat.customer.call('listMessages', { params: { id: chat.id }, query });
  const items = page.items.map((one) => ({
    ...one,
    senderName: undefined,
    text: one.seq === 2 ? 2 : one.text,
  }));
  const storage = memoryStorage();
  storage.entries.set(`chat.${chat.id}`, JSON.stringify({ version: 1, items }));

  const device = await startDevice(server, chat.customer, { storage, isOnline: false });
  const screen = device.open(chat.id);
  await eventually(screen.texts).toEqual(['1', '3']);
  device.goOnline();
  await eventually(screen.texts).toEqual(['1', '2', '3']);
});

it.each(['{"version":0,"items":[]}', '{"version":1,"items":[{}]}', '{"versi'])(
  'starts afresh when storage holds %s',
  async (stored) => {
    const chat = await claimedChat(server);
    const storage = memoryStorage();
    for (const key of ['outbox', 'chats', `chat.${chat.id}`]) storage.entries.set(key, stored);
    const screen = (await startDevice(server, chat.customer, { storage })).open(chat.id);
    screen.send('Hello');
    await eventually(screen.rows).toMatchObject([{ text: 'Hello', state: 'delivered' }]);
  },
);
