import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { hour, minute, second } from '../../basics/time';
import { transact } from '../../services/transact';
import {
  serverForTest,
  startTestServer,
  type SignedInClient,
  type TestServer,
} from '../../testing';
import { claimedChat, say } from '../../testing/chats';
import { fcmFailures, startFcmStandIn } from '../../testing/fcmStandIn';
import { openFirm } from '../../testing/firm';
import { hurryTimeout, startStandIn } from '../../testing/standIn';
import { fcmSender } from './fcm';
import { notify } from './notify';
import { leaseMs, pushNextBatch } from './pushes';

const fcm = await startFcmStandIn();
const server = await startTestServer({ fcm: fcm.options });
afterAll(async () => {
  await server.close();
  await fcm.close();
});

async function registerPhone(client: SignedInClient, token: string = randomUUID()) {
  await client.call('updateMe', { body: { pushToken: token } });
  return {
    token,
    attempts: () => fcm.attempts.filter((message) => message.token === token),
    delivered: () => fcm.delivered.filter((message) => message.token === token),
    isRegistered: async () => (await client.call('getMe', {})).pushToken === token,
  };
}

async function customerWithPhone(on = server) {
  const customer = await on.signIn('customer');
  return { customer, phone: await registerPhone(customer) };
}

async function tell(on: TestServer, { user }: SignedInClient, words = 'Hello') {
  const text = { title: words, body: words };
  await transact(on.services, (tx) =>
    notify(tx, { to: { userIds: [user.id] }, kind: 'business', texts: { id: text, en: text } }),
  );
  await pass(0, on);
}

async function pass(ms: number, on = server) {
  on.clock.advance(ms);
  await on.services.pushSender?.sendDue();
}

/** A server that stores pushes as due but never gets as far as sending them. */
async function serverThatNeverSends() {
  const stalled = await serverForTest();
  stalled.services.pushSender = { sendDue: async () => undefined };
  return stalled;
}

describe('what is pushed', () => {
  it('tells the customer that her booking is confirmed', async () => {
    const {
      customer,
      operator,
      hire,
      server: own,
    } = await openFirm(await serverForTest({ fcm: fcm.options }));
    const booking = await customer.book('submitted');
    await operator.act(booking, { action: 'assignWorkers', workerIds: [(await hire()).id] });
    await pass(0, own);
    const phone = await registerPhone(customer);

    await operator.act(booking, { action: 'confirm' });
    await pass(0, own);

    const notice = (await customer.notices(booking)).at(-1);
    expect(notice?.title).toMatch(/confirmed/i);
    expect(phone.delivered()).toMatchObject([
      {
        notification: { title: notice?.title, body: notice?.body },
        data: { notificationId: notice?.id, bookingId: booking.id },
        android: { priority: 'high', notification: { channel_id: 'renovasi' } },
      },
    ]);
  });

  it('tells the other side of a message, and not its sender', async () => {
    const { id, customer, consultant } = await claimedChat(server);
    const [hers, his] = [await registerPhone(customer), await registerPhone(consultant)];
    await say(await customer.connect(), id, 'Is 20 m² a lot?');
    await pass(0);

    expect(his.delivered()).toMatchObject([
      { notification: { title: 'Sari', body: 'Is 20 m² a lot?' }, data: { consultationId: id } },
    ]);
    expect(hers.attempts()).toEqual([]);
  });

  it.each(['🧱', '\u0001', '"'])(
    'keeps a long text of %j within 4,096 bytes',
    async (character) => {
      const { customer, phone } = await customerWithPhone();
      await tell(server, customer, character.repeat(5_000));
      expect(phone.delivered()).toHaveLength(1);
      expect(new Set(phone.delivered()[0]?.notification.body)).toEqual(new Set([character, '…']));
    },
  );
});

describe('a lively chat', () => {
  async function chatOn(on: TestServer) {
    const { id, customer, consultant } = await claimedChat(on);
    const phone = await registerPhone(customer);
    const socket = await consultant.connect();
    async function write(...texts: string[]) {
      for (const text of texts) {
        await say(socket, id, text);
        await pass(0, on);
      }
    }
    const pushed = () => phone.delivered().map(({ notification }) => notification.body);
    return { id, customer, phone, write, pushed };
  }
  const burst = ['1', '2', '3', '4', '5'];

  it('gets five pushes at once, then its latest every three minutes, in one tray entry', async () => {
    const { id, customer, phone, write, pushed } = await chatOn(server);
    await write(...burst, ...Array.from({ length: 20 }, () => 'More'), 'Last');
    await tell(server, customer, 'Not the chat');
    await pass(3 * minute - 1);
    expect(pushed()).toEqual([...burst, 'Not the chat']);
    await pass(1);
    expect(pushed().slice(6)).toEqual(['Last']);
    expect(phone.delivered().at(-1)).toMatchObject({
      android: { notification: { tag: id } },
      apns: { headers: { 'apns-collapse-id': id } },
    });

    await write('Read before its turn');
    await customer.call('markNotificationsRead', { body: { consultationId: id } });
    await pass(15 * minute);
    await write('After a pause', 'And another');
    expect(pushed().slice(7)).toEqual(['After a pause', 'And another']);
  });

  it('never puts a retried push over a later one, and retries the last', async () => {
    const { phone, write, pushed } = await chatOn(server);
    fcm.refuseNext(phone.token, fcmFailures.unavailable);
    fcm.refuseNext(phone.token, fcmFailures.unavailable);
    await write('First', 'Second');
    await pass(hour);
    expect(pushed()).toEqual(['Second']);
  });

  it('has its waiting push sent once after a restart, by one of two processes', async () => {
    const { storage } = await serverThatNeverSends();
    const start = () => serverForTest({ storage, fcm: fcm.options });
    const first = await start();
    const { write, pushed } = await chatOn(first);
    await write(...burst, 'More', 'Last');
    await first.close();

    const others = [await start(), await start()];
    await Promise.all(others.map((other) => pass(3 * minute - 1, other)));
    expect(pushed()).toEqual(burst);
    await Promise.all(others.map((other) => pass(1, other)));
    expect(pushed()).toEqual([...burst, 'Last']);
  });
});

describe("FCM's refusals", () => {
  it.each([
    ['unregistered', false],
    ['badToken', false],
    ['badTokenField', false],
    ['badPayload', true],
    ['tooBig', true],
    ['unknownProject', true],
    ['thirdPartyAuth', true],
    ['senderMismatch', true],
  ] as const)('does not retry after %s, and keeps the token: %s', async (failure, isKept) => {
    const { customer, phone } = await customerWithPhone();
    fcm.refuseNext(phone.token, fcmFailures[failure]);
    await tell(server, customer);
    await pass(hour);

    expect(phone.attempts()).toHaveLength(1);
    expect(await phone.isRegistered()).toBe(isKept);
    expect(server.logLines.join()).not.toContain(phone.token);
  });

  it.each([
    ['quotaExceeded', undefined, 60, 60],
    ['quotaExceeded', '300', 300, 300],
    ['unavailable', undefined, 10, 15],
    ['unavailable', '90', 90, 90],
    ['internal', undefined, 10, 15],
  ] as const)(
    'after %s with Retry-After %s, tries again in %i to %i seconds',
    async (failure, retryAfter, earliest, latest) => {
      const { customer, phone } = await customerWithPhone();
      fcm.refuseNext(phone.token, { ...fcmFailures[failure], retryAfter });
      await tell(server, customer);

      await pass(earliest * second - 1);
      expect(phone.attempts()).toHaveLength(1);
      await pass((latest - earliest) * second + 1);
      expect(phone.delivered()).toHaveLength(1);
    },
  );

  it('doubles the wait each time, and gives up after ten attempts', async () => {
    const { customer, phone } = await customerWithPhone();
    for (let count = 0; count < 11; count++) fcm.refuseNext(phone.token, fcmFailures.unavailable);
    await tell(server, customer);

    for (let attempts = 1; attempts < 10; attempts++) {
      const shortestMs = 10 * second * 2 ** (attempts - 1);
      await pass(shortestMs - 1);
      expect(phone.attempts()).toHaveLength(attempts);
      await pass(shortestMs / 2 + 1);
    }
    await pass(24 * hour);
    expect(phone.attempts()).toHaveLength(10);
  });

  it('retries only the phone that missed the push', async () => {
    const { customer, phone } = await customerWithPhone();
    const tablet = await registerPhone(
      await server.signIn('customer', { phone: customer.user.phone }),
    );
    fcm.refuseNext(tablet.token, fcmFailures.unavailable);
    await tell(server, customer);
    await pass(minute);

    expect([phone.attempts().length, tablet.attempts().length]).toEqual([1, 2]);
  });

  it('tries again when FCM cannot be reached, or never answers', async () => {
    const gone = await startFcmStandIn();
    await gone.close();
    const push = { id: '1', title: 'Hello', body: '', bookingId: null, consultationId: null };
    expect(await fcmSender(gone.options)('token', push)).toMatchObject({ result: 'later' });

    const silent = { ...gone.options, baseUrl: await startStandIn(() => 'silence') };
    hurryTimeout(15 * second);
    expect(await fcmSender(silent)('token', push)).toMatchObject({
      result: 'later',
      reason: expect.stringContaining('TimeoutError'),
    });
  });
});

describe('who is reached', () => {
  it('stops at the Profile toggle, even for a push that is waiting to be retried', async () => {
    const { customer, phone } = await customerWithPhone();
    fcm.refuseNext(phone.token, fcmFailures.unavailable);
    await tell(server, customer);
    await customer.call('updateMe', { body: { notificationsEnabled: false } });
    await tell(server, customer);
    await pass(hour);

    expect(phone.delivered()).toEqual([]);
    expect((await customer.call('listNotifications', {})).items).toHaveLength(2);
  });

  it("does not push to a phone's next user after a sign-out that never reached the server", async () => {
    const firm = await openFirm(await serverForTest({ fcm: fcm.options }));
    const phone = await registerPhone(firm.customer);
    fcm.refuseNext(phone.token, fcmFailures.unavailable);
    await tell(firm.server, firm.customer);

    const nextUser = await firm.server.signIn('customer');
    await registerPhone(nextUser, phone.token);
    await firm.customer.book('confirmed');
    await pass(hour, firm.server);
    await tell(firm.server, nextUser, 'For the next user');

    expect(phone.delivered()).toMatchObject([{ notification: { title: 'For the next user' } }]);
  });
});

describe('restarts and several processes', () => {
  it('sends what was committed before a restart', async () => {
    const stalled = await serverThatNeverSends();
    const { customer, phone } = await customerWithPhone(stalled);
    await tell(stalled, customer);
    expect(phone.attempts()).toEqual([]);

    await serverForTest({ storage: stalled.storage, fcm: fcm.options });
    await expect.poll(phone.delivered, { timeout: 30_000 }).toHaveLength(1);
  });

  it('takes over a push from a process that died holding it, once its lease ends', async () => {
    const stalled = await serverThatNeverSends();
    const { customer, phone } = await customerWithPhone(stalled);
    await tell(stalled, customer);
    await new Promise((leased) => {
      void pushNextBatch(stalled.services, () => new Promise(leased));
    });

    const survivor = await serverForTest({ storage: stalled.storage, fcm: fcm.options });
    await pass(leaseMs - 1, survivor);
    expect(phone.attempts()).toEqual([]);
    await pass(1, survivor);
    expect(phone.delivered()).toHaveLength(1);
  });

  it('sends each push once when senders race', async () => {
    const stalled = await serverThatNeverSends();
    const { customer, phone } = await customerWithPhone(stalled);
    const titles = Array.from({ length: 120 }, (_, index) => `Notice ${index}`);
    for (const title of titles) await tell(stalled, customer, title);

    const send = fcmSender(fcm.options);
    await Promise.all(
      Array.from({ length: 8 }, async () => {
        while (await pushNextBatch(stalled.services, send));
      }),
    );
    const sent = phone.attempts().map(({ notification }) => notification.title);
    expect(sent.sort()).toEqual(titles.sort());
  });
});
