import { afterAll, describe, expect, it } from 'vitest';

import { limits } from '#contract';

import { startTestServer } from '../../testing';
import { actOn, claimedChat, say } from '../../testing/chats';

const server = await startTestServer();
afterAll(() => server.close());

async function connectedChat() {
  const chat = await claimedChat(server);
  return { ...chat, hers: await chat.customer.connect(), his: await chat.consultant.connect() };
}

describe('sending', () => {
  it('acknowledges with the stored message, and delivers it with a notification', async () => {
    const { id, customer, hers, his } = await connectedChat();
    const stored = await say(hers, id, { clientId: 'one', text: '  Halo 👋\n<b>20 m²</b> ' });

    expect(stored).toMatchObject({ seq: 1, clientId: 'one', text: 'Halo 👋\n<b>20 m²</b>' });
    expect(await his.next('message:new')).toEqual(stored);
    expect((await customer.call('listMessages', { params: { id } })).items).toEqual([stored]);
    expect(await his.call('join', id)).toEqual({ lastSeq: 1 });
    expect(await his.next('notification:new')).toMatchObject({
      kind: 'message',
      title: 'Sari',
      body: 'Halo 👋\n<b>20 m²</b>',
      consultationId: id,
    });
  });

  it('stores a repeated clientId once, even from several sockets or after closing', async () => {
    const { id, customer, consultant, hers, his } = await connectedChat();
    const sockets = [hers, await customer.connect(), await customer.connect()];
    const content = { clientId: 'same', text: 'Once' };

    const answers = await Promise.all(sockets.map((socket) => say(socket, id, content)));
    expect(await say(his, id, content)).toMatchObject({ seq: 2, senderId: consultant.user.id });
    await actOn(consultant, id, 'close');
    answers.push(await say(hers, id, content));

    expect(answers[0]).toMatchObject({ seq: 1 });
    expect(answers).toEqual(Array(4).fill(answers[0]));
    expect((await consultant.call('listNotifications', {})).items).toHaveLength(1);
  });

  it('numbers simultaneous messages without gaps, whatever is refused between them', async () => {
    const { id, customer, consultant } = await claimedChat(server);
    const missingPhoto = '/photos/00000000-0000-4000-8000-000000000000';
    const senders = [customer, consultant, customer, consultant, customer, consultant];
    await Promise.all(
      senders.map(async (sender) => {
        const socket = await sender.connect();
        for (const text of ['a', 'b', 'c']) {
          await say(socket, id, text);
          await say(socket, id, { photoUrl: missingPhoto });
        }
      }),
    );
    const { items } = await customer.call('listMessages', {
      params: { id },
      query: { afterSeq: 0 },
    });
    expect(items.map(({ seq }) => seq)).toEqual(Array.from({ length: 18 }, (_, at) => at + 1));
  });

  it('refuses an empty or oversize message with its own code', async () => {
    const { id, hers } = await connectedChat();
    const longest = '😀'.repeat(limits.messageLength / 2);

    expect(await say(hers, id, ' \n ')).toMatchObject({ code: 'MESSAGE_EMPTY' });
    expect(await say(hers, id, {})).toMatchObject({ code: 'MESSAGE_EMPTY' });
    expect(await say(hers, id, 'a'.repeat(limits.messageLength + 1))).toMatchObject({
      code: 'MESSAGE_TOO_LONG',
    });
    expect(await say(hers, id, longest)).toMatchObject({ seq: 1, text: longest });
  });

  it("carries the sender's own photo, and nobody else's", async () => {
    const { id, customer, consultant, hers, his } = await connectedChat();
    const photoUrl = await customer.uploadPhoto();
    expect(await say(his, id, { photoUrl })).toMatchObject({ code: 'UPLOAD_MISSING' });
    await say(hers, id, { photoUrl });

    const message = await his.next('message:new');
    expect((await fetch(`${server.url}${message.photoUrl}`)).status).toBe(200);
    expect(await his.next('notification:new')).toMatchObject({ body: 'Mengirim foto' });
    const { lastMessage } = await consultant.call('getConsultation', { params: { id } });
    expect(lastMessage).toMatchObject({ kind: 'photo' });
  });
});

describe('reading', () => {
  it('pages latest first, or oldest first from a number', async () => {
    const { id, customer, hers } = await connectedChat();
    for (const text of 'abcde') await say(hers, id, text);

    async function pages(afterSeq?: number, cursor?: string): Promise<string[]> {
      const query = { limit: 2, afterSeq, cursor };
      const { items, nextCursor } = await customer.call('listMessages', { params: { id }, query });
      const page = items.map(({ text }) => text).join('');
      return nextCursor ? [page, ...(await pages(afterSeq, nextCursor))] : [page];
    }
    expect(await pages()).toEqual(['ed', 'cb', 'a']);
    expect(await pages(1)).toEqual(['bc', 'de']);
  });

  it("counts the other side's messages as unread until they are marked", async () => {
    const { id, consultant, hers, his } = await connectedChat();
    await say(hers, id, 'one');
    await say(his, id, 'my own');
    await say(hers, id, 'two');

    async function unreadAfter(seq: number) {
      await consultant.call('markChatRead', { params: { id }, body: { seq } });
      return (await consultant.call('getConsultation', { params: { id } })).unreadCount;
    }
    const counts = [];
    for (const seq of [0, 1, 0, 99]) counts.push(await unreadAfter(seq));
    expect(counts).toEqual([2, 1, 1, 0]);
    const { items } = await consultant.call('listNotifications', {});
    expect(items).toMatchObject([{ isRead: true }, { isRead: true }]);

    await say(hers, id, 'three');
    expect(await unreadAfter(3)).toBe(1);
  });

  it('shows the customer as waiting from her first unanswered message', async () => {
    const { id, consultant, hers, his } = await connectedChat();
    const waitingSince = async () =>
      (await consultant.call('getConsultation', { params: { id } })).waitingSince;
    await say(his, id, 'How can I help?');
    expect(await waitingSince()).toBeNull();

    const question = await say(hers, id, 'A wall');
    server.clock.advance(60_000);
    await say(hers, id, 'Hello?');
    expect(question).toMatchObject({ sentAt: await waitingSince() });
  });
});
