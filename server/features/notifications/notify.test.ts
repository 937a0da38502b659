import { afterAll, expect, it } from 'vitest';

import { day } from '../../basics/time';
import { transact } from '../../services/transact';
import {
  serverForTest,
  startTestServer,
  type SignedInClient,
  type TestServer,
} from '../../testing';
import { notify, type Notice } from './notify';

const server = await startTestServer();
afterAll(() => server.close());

function notice(to: Notice['to'], body = ''): Notice {
  const texts = { id: { title: 'Halo', body }, en: { title: 'Hello', body } };
  return { to, kind: 'business', texts };
}

function tell({ services }: TestServer, { user }: SignedInClient, body: string) {
  return transact(services, (tx) => notify(tx, notice({ userIds: [user.id] }, body)));
}

const inbox = async (client: SignedInClient) => (await client.call('listNotifications', {})).items;

it("reaches a role's active members, each in their own language", async () => {
  const english = await server.signIn('operator', { language: 'en' });
  const indonesian = await server.signIn('operator', { language: 'id' });
  const { user: former } = await server.signIn('operator');
  await english.call('updateStaff', { params: { id: former.id }, body: { active: false } });
  const socket = await english.connect();

  await transact(server.services, (tx) => notify(tx, notice({ role: 'operator' })));

  expect(await inbox(english)).toEqual([await socket.next('notification:new')]);
  const stored = server.services.db.selectFrom('notifications').select(['userId', 'title']);
  expect(await stored.where('kind', '=', 'business').orderBy('title').execute()).toEqual([
    { userId: indonesian.user.id, title: 'Halo' },
    { userId: english.user.id, title: 'Hello' },
  ]);
});

it('is neither stored nor sent when its cause is rolled back', async () => {
  const customer = await server.signIn('customer');
  const socket = await customer.connect();
  const failing = transact(server.services, async (tx) => {
    await notify(tx, notice({ userIds: [customer.user.id] }, 'undone'));
    throw new Error('The cause failed');
  });
  await expect(failing).rejects.toThrow('The cause failed');
  await tell(server, customer, 'done');

  expect(await socket.next('notification:new')).toMatchObject({ body: 'done' });
  expect(await inbox(customer)).toMatchObject([{ body: 'done' }]);
});

it('lists the latest first, each once, when all share a millisecond', async () => {
  const customer = await server.signIn('customer');
  await transact(server.services, async (tx) => {
    for (const body of 'abcde') await notify(tx, notice({ userIds: [customer.user.id] }, body));
  });

  const bodies = [];
  let cursor: string | undefined;
  do {
    const page = await customer.call('listNotifications', { query: { limit: 2, cursor } });
    bodies.push(...page.items.map(({ body }) => body));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(bodies).toEqual([...'edcba']);
});

it("marks only the caller's as read", async () => {
  const [reader, other] = [await server.signIn('customer'), await server.signIn('customer')];
  const userIds = [reader.user.id, other.user.id];
  await transact(server.services, (tx) => notify(tx, notice({ userIds })));

  await reader.call('markNotificationsRead', {});
  expect(await inbox(reader)).toMatchObject([{ isRead: true }]);
  expect(await inbox(other)).toMatchObject([{ isRead: false }]);
});

it("marks only the one that is named, and tells the reader's other devices", async () => {
  const [reader, other] = [await server.signIn('customer'), await server.signIn('customer')];
  const userIds = [reader.user.id, other.user.id];
  await transact(server.services, async (tx) => {
    for (let count = 0; count < 31; count++) await notify(tx, notice({ userIds }));
  });
  const unread = async (client: SignedInClient) =>
    (await client.call('getBadges', {})).unreadNotifications;
  const socket = await reader.connect();
  const { id } = (await inbox(reader))[0]!;

  await reader.call('markNotificationsRead', { body: { bookingId: id } });
  expect(await unread(reader)).toBe(31);
  await reader.call('markNotificationsRead', { body: { id } });
  await socket.next('notifications:changed');
  expect([await unread(reader), await unread(other)]).toEqual([30, 31]);
});

it('forgets notifications after 90 days', async () => {
  const own = await serverForTest();
  const customer = await own.signIn('customer');
  await tell(own, customer, 'old');
  own.clock.advance(60 * day);
  await tell(own, customer, 'recent');
  await inbox(customer);
  own.clock.advance(31 * day);

  await own.runHousekeeping();
  expect(await inbox(customer)).toMatchObject([{ body: 'recent' }]);
});
