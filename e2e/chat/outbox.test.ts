import { afterAll, expect, it } from 'vitest';

import { limits } from '#contract';

import { serverForTest, startTestServer } from '../../server/testing';
import { actOn, claimedChat, openConsultation } from '../../server/testing/chats';
import { ApiError } from '../../src/store/api/ApiError';
import {
  eventually,
  isAck,
  isNewMessage,
  memoryStorage,
  numbered,
  startDevice,
  storedMessages,
} from './device';

const server = await startTestServer();
afterAll(() => server.close());

const storedTexts = async (id: string, on = server) =>
  (await storedMessages(on, id)).map(({ text }) => text);

it('keeps the order when a message is sent on reconnect and the third ack is lost', async () => {
  const { id, customer } = await claimedChat(server);
  const device = await startDevice(server, customer, { isOnline: false });
  const chat = device.open(id);
  numbered(1, 10).forEach(chat.send);

  let wasLost = false;
  device.network.loses = (frame) => {
    if (wasLost || !frame.includes('"text":"3"')) return false;
    wasLost = isAck(frame);
    return true;
  };
  device.socket.once('connect', () => chat.send('11'));
  device.goOnline();

  await eventually(chat.texts).toEqual(numbered(1, 11));
  expect(await storedTexts(id)).toEqual(numbered(1, 11));
  expect(wasLost).toBe(true);
  expect(device.queued()).toEqual([]);
});

it('shows text as pending across a restart, then as delivered under the same key', async () => {
  const { id, customer } = await claimedChat(server);
  const before = await startDevice(server, customer, { isOnline: false });
  before.open(id).send('Sent on the train');
  await eventually(() => before.storage.entries.has('outbox')).toBe(true);
  before.quit();

  const after = await startDevice(server, customer, { storage: before.storage, isOnline: false });
  const chat = after.open(id);
  const [pending] = chat.rows();
  expect(pending).toMatchObject({ text: 'Sent on the train', state: 'pending', isMine: true });

  after.goOnline();
  await eventually(chat.rows).toMatchObject([{ key: pending?.key, state: 'delivered' }]);
  await eventually(() => after.storage.entries.has('outbox')).toBe(false);
});

const photo = { uri: 'file:///wall.jpg', name: 'wall.jpg', type: 'image/jpeg' };

it('keeps a photo in its place through a lost upload and a restart, and says which is missing', async () => {
  const { id, customer } = await claimedChat(server);
  const before = await startDevice(server, customer);
  let attempts = 0;
  before.network.beforeUpload = async () => {
    attempts += 1;
    throw new ApiError('NETWORK');
  };
  before.chats.outbox.sendPhoto(id, photo);
  before.chats.outbox.sendPhoto(id, photo);
  before.chats.outbox.send(id, { text: 'Like this' });
  await eventually(() => attempts).toBeGreaterThan(2);
  expect(await storedTexts(id)).toEqual([]);
  before.quit();

  const { storage, files } = before;
  files.delete(before.queued()[1]!.clientId);
  const after = await startDevice(server, customer, { storage, files });
  await eventually(after.open(id).rows).toMatchObject([
    { state: 'delivered', photoUrl: expect.any(String) },
    { state: 'delivered', text: 'Like this' },
    { state: 'refused', refusal: 'UPLOAD_MISSING' },
  ]);
  expect(files.size).toBe(0);
});

it('lets text go on once the photo before it is cancelled or refused', async () => {
  const { id, customer } = await claimedChat(server);
  const device = await startDevice(server, customer);
  const { outbox } = device.chats;
  const isUploading = new Promise<void>((begin) => {
    device.network.beforeUpload = () => new Promise(() => begin());
  });
  outbox.sendPhoto(id, photo);
  outbox.sendPhoto(id, photo);
  outbox.send(id, { text: 'Never mind' });
  await isUploading;

  device.network.beforeUpload = () => Promise.reject(new ApiError('INTERNAL'));
  outbox.remove([device.queued()[0]!.clientId]);
  await eventually(device.queued).toMatchObject([{ hasFile: true, refusal: 'INTERNAL' }]);

  device.network.beforeUpload = async () => undefined;
  outbox.retry(device.queued()[0]!.clientId);
  await eventually(() => storedTexts(id)).toEqual(['Never mind', null]);
});

it("opens 0.1.0's outbox, whatever one damaged item or unknown code says", async () => {
  const { id, customer } = await claimedChat(server);
  const item = (text: unknown, refusal: string | null = null) => ({
    clientId: `client-${String(text)}`,
    consultationId: id,
    text,
    photoUrl: null,
    queuedAt: 1,
    refusal,
  });
  const items = [item('First'), item(7), item('Odd', 'NEWER_CODE'), { text: 'x' }, item('Last')];
  const storage = memoryStorage();
  storage.entries.set('outbox', JSON.stringify({ version: 1, items }));

  await eventually((await startDevice(server, customer, { storage })).open(id).rows).toMatchObject([
    { text: 'First', state: 'delivered' },
    { text: 'Last', state: 'delivered' },
    { text: 'Odd', state: 'refused' },
  ]);
});

it('stores a message before it sends it', async () => {
  const { id, customer } = await claimedChat(server);
  const device = await startDevice(server, customer);
  await eventually(() => device.socket.connected).toBe(true);

  const storedWhenSent = new Promise((resolve) =>
    device.socket.onAnyOutgoing(() => resolve(device.storage.entries.get('outbox'))),
  );
  device.chats.outbox.send(id, { text: 'Keep me' });
  expect(await storedWhenSent).toContain('Keep me');
});

it('still sends when the disk is full', async () => {
  const { id, customer } = await claimedChat(server);
  const device = await startDevice(server, customer);
  device.storage.isFull = true;
  const chat = device.open(id);
  chat.send('From memory');
  await eventually(chat.texts).toEqual(['From memory']);
});

it('loses nothing that two tabs queued in the same storage', async () => {
  const { id, customer } = await claimedChat(server);
  const options = { storage: memoryStorage(), isOnline: false };
  const tabs = [
    await startDevice(server, customer, options),
    await startDevice(server, customer, options),
  ];
  for (const [index, text] of ['one', 'two', 'three', 'four'].entries()) {
    server.clock.advance(1_000);
    tabs[index % 2]?.chats.outbox.send(id, { text });
    await eventually(() => options.storage.entries.get('outbox')).toContain(text);
  }

  tabs[1]?.quit();
  tabs[0]?.goOnline();
  await eventually(() => storedTexts(id)).toEqual(['one', 'two', 'three', 'four']);
});

it('does not queue an empty or oversize message, and says why', async () => {
  const { id, customer } = await claimedChat(server);
  const chat = (await startDevice(server, customer)).open(id);
  expect(chat.send('  ')).toBe('MESSAGE_EMPTY');
  expect(chat.send('a'.repeat(limits.messageLength + 1))).toBe('MESSAGE_TOO_LONG');
  expect(chat.rows()).toEqual([]);
});

it('keeps refused text with its reason, without holding up other chats', async () => {
  const { id, customer, consultant } = await claimedChat(server);
  const otherId = await openConsultation(customer);
  await actOn(consultant, otherId, 'claim');
  await actOn(consultant, id, 'release');
  const device = await startDevice(server, consultant);
  const [released, other] = [device.open(id), device.open(otherId)];
  released.send('Worth keeping');
  released.send('Never mind');
  other.send('Unaffected');

  await eventually(other.texts).toEqual(['Unaffected']);
  const [kept, unwanted] = released.rows();
  expect(kept).toMatchObject({ text: 'Worth keeping', state: 'refused', refusal: 'NOT_FOUND' });

  await actOn(consultant, id, 'claim');
  device.chats.outbox.remove([unwanted?.clientId ?? '']);
  device.chats.outbox.retry(kept?.clientId ?? '');
  await eventually(released.rows).toMatchObject([{ text: 'Worth keeping', state: 'delivered' }]);
});

it('is slowed in a flood, and still delivers all of it in order', async () => {
  const strict = await serverForTest({
    now: '2027-03-01T03:00:59Z',
    allowances: { socketCallsPerMinutePerUser: 10 },
  });
  const { id, customer } = await claimedChat(strict);
  const device = await startDevice(strict, customer);
  let refusals = 0;
  device.network.loses = (frame) => {
    if (frame.includes('RATE_LIMITED')) {
      refusals += 1;
      strict.clock.advance(60_000);
    }
    return isNewMessage(frame);
  };

  for (const text of numbered(1, 25)) device.chats.outbox.send(id, { text });
  await eventually(device.queued).toEqual([]);
  expect(await storedTexts(id, strict)).toEqual(numbered(1, 25));
  expect(refusals).toBeGreaterThanOrEqual(2);
});

it('sends nothing after sign-out', async () => {
  const { id, customer } = await claimedChat(server);
  const device = await startDevice(server, customer);
  await eventually(() => device.socket.connected).toBe(true);
  device.chats.outbox.send(id, { text: 'Too late' });
  device.chats.dispose();

  await eventually(() => device.storage.entries.has('outbox')).toBe(true);
  expect(await device.socket.emitWithAck('join', id)).toEqual({ lastSeq: 0 });
});
