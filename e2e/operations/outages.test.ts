import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { say } from '../../server/testing/chats';
import { numbered, startDevice } from '../chat/device';
import type { ApiUser } from '../support/apiUser';
import type { ServerProcess } from '../support/serverProcess';
import { on } from './support/business';
import { serveForTest, withPostgres } from './support/fixtures';
import { socketOn, startPair } from './support/pair';

const cluster = withPostgres();

const start = () => startPair(cluster(), { SOCKET_CALLS_PER_MINUTE_PER_USER: '100000' });

/** The app's own chat engine with the chat on screen. Nothing in these tests refreshes it. */
async function screenOn(server: ServerProcess, person: ApiUser, chatId: string) {
  const device = await startDevice({ url: server.url, clock: Date }, on(server, person));
  const screen = device.open(chatId);
  await expect.poll(() => device.socket.connected).toBe(true);
  await screen.history.sync();
  return { ...screen, device };
}

/** A conversation across the two processes, which `interrupt` breaks into. */
async function converse(
  { first, second, openChat, db }: Awaited<ReturnType<typeof start>>,
  interrupt: () => Promise<void>,
) {
  const { id, customer, consultant } = await openChat();
  const sides = [
    { screen: await screenOn(first, customer, id), texts: numbered(1, 60, 'customer') },
    { screen: await screenOn(second, consultant, id), texts: numbered(1, 60, 'consultant') },
  ];
  for (const { screen, texts } of sides) texts.slice(0, 40).forEach(screen.send);
  await expect.poll(() => sides[0]!.screen.texts().length, { interval: 1 }).toBeGreaterThan(5);
  const interrupted = interrupt();
  for (const { screen, texts } of sides) texts.slice(40).forEach(screen.send);
  await interrupted;

  for (const { screen } of sides) await expect.poll(screen.device.queued).toEqual([]);
  const rows = await db.selectFrom('messages').select('text').orderBy('seq').execute();
  const stored = rows.map(({ text }) => text ?? '');
  for (const { screen, texts } of sides) {
    expect(stored.filter((text) => texts.includes(text))).toEqual(texts);
    await expect.poll(screen.texts).toEqual(stored);
  }
}

it('leaves every client with every message when a process is killed', async () => {
  const pair = await start();
  await converse(pair, async () => {
    await pair.first.stop('SIGKILL');
    await serveForTest({ ...pair.settings, PORT: new URL(pair.first.url).port });
  });
});

it('leaves every client with every message when PostgreSQL restarts', async () => {
  await converse(await start(), async () => {
    await cluster().stop();
    await cluster().start();
  });
});

it('shows a message whose process died between storing it and announcing it', async () => {
  const { first, second, openChat, db } = await start();
  const { id, customer, consultant } = await openChat();
  const screen = await screenOn(second, consultant, id);
  await say(await socketOn(first, customer), id, 'Announced');
  await expect.poll(screen.texts).toEqual(['Announced']);

  // That moment is too short to hit, so the test leaves behind what it would.
  const announced = await db.selectFrom('messages').selectAll().executeTakeFirstOrThrow();
  const unannounced = { id: crypto.randomUUID(), clientId: 'other', seq: 2, text: 'Unannounced' };
  await db
    .insertInto('messages')
    .values({ ...announced, ...unannounced })
    .execute();
  await db.updateTable('consultations').set({ lastSeq: 2 }).execute();
  await first.stop('SIGKILL');

  await expect.poll(screen.texts).toEqual(['Announced', 'Unannounced']);
});

it.each(['cut', 'deafen'] as const)(
  'catches up on messages and ended sessions that it missed (%s)',
  async (fault) => {
    const { first, second, cable, openChat, addCustomer } = await start();
    const { id, customer, consultant } = await openChat();
    const leaver = await addCustomer();
    const screen = await screenOn(second, consultant, id);
    const [sender, leaving] = [await socketOn(first, customer), await socketOn(second, leaver)];

    cable[fault]();
    await say(sender, id, 'Missed');
    await leaver.call('signOut');
    cable.mend();

    await expect.poll(screen.texts).toEqual(['Missed']);
    await leaving.closed;
    expect(await on(second, leaver).refusal('getMe')).toMatchObject({ status: 401 });

    const receiver = await socketOn(second, consultant);
    await expect
      .poll(() => say(sender, id, 'Live').then(() => receiver.received('message:new').length))
      .toBeGreaterThan(0);
  },
);

it('holds one listening connection however often it is dropped', async () => {
  const { first, second, db, operator, addCustomer, submit } = await start();
  const listeners = sql`from pg_stat_activity
    where datname = current_database() and query like 'LISTEN%'`;
  const pids = async () =>
    (await sql<{ pid: number }>`select pid ${listeners}`.execute(db)).rows.map(({ pid }) => pid);
  const sockets = [await socketOn(first, operator), await socketOn(second, operator)];

  for (let drop = 0; drop < 4; drop++) {
    const dropped = await pids();
    await sql`select pg_terminate_backend(pid) ${listeners}`.execute(db);
    for (const socket of sockets) await socket.next('resync');
    await expect
      .poll(async () => (await pids()).map((pid) => dropped.includes(pid)))
      .toEqual([false, false]);
  }

  // Just after a gap, an event may still be replaced by a resync. Soon they cross again.
  const customer = await addCustomer();
  const submitted: { id: string }[] = [];
  await expect
    .poll(
      async () => {
        submitted.push({ id: (await submit(customer)).id });
        return sockets.map((socket) => socket.received('booking:changed').length > 0);
      },
      { interval: 1_000 },
    )
    .toEqual([true, true]);
  for (const socket of sockets) {
    expect(submitted).toContainEqual(await socket.next('booking:changed'));
  }
  expect(await pids()).toHaveLength(2);
});

it('stops when told to, even while PostgreSQL is out of reach', async () => {
  const { second, cable, operator } = await start();
  cable.cut();
  expect(await on(second, operator).refusal('checkHealth')).toMatchObject({ status: 503 });
  await second.stop('SIGTERM');
  expect(
    second.output.filter((line) => !/^(\{"level"|Renovasi is|Only the API)/.test(line)),
  ).toEqual([]);
});
