import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { limits } from '#contract';

import { day, minute } from '../../basics/time';
import { serverForTest, startTestServer } from '../../testing';
import { actOn, claimedChat, openConsultation, say } from '../../testing/chats';
import { maxUnclaimedPerCustomer } from './starting';

const server = await startTestServer();
afterAll(() => server.close());

const home = { label: 'Home', line: 'Jl. Melati 1', city: 'Kupang', lat: -10.2, lng: 123.6 };

describe('starting a consultation', () => {
  it('makes one, however often the request is repeated', async () => {
    const customer = await server.signIn('customer');
    const body = { id: randomUUID(), topic: 'Leaking roof' };
    await Promise.all([1, 2, 3].map(() => customer.call('createConsultation', { body })));

    const { items } = await customer.call('listConsultations', {});
    expect(items).toMatchObject([{ ...body, status: 'open', consultantId: null }]);
  });

  it('saves what a repeat changed, and takes a city where there is no address', async () => {
    const customer = await server.signIn('customer');
    const id = randomUUID();
    const start = (body: object) =>
      customer.call('createConsultation', { body: { id, topic: 'Roof', ...body } });
    const { id: addressId } = await customer.call('createAddress', { body: home });

    expect(await start({ city: 'Medan' })).toMatchObject({ city: 'Medan', addressId: null });
    await start({ topic: 'Gutter', city: 'Medan', addressId });
    const { items } = await customer.call('listConsultations', {});
    expect(items).toMatchObject([{ id, topic: 'Gutter', city: 'Kupang', addressId }]);
  });

  it('carries the room to the queue, with as much of its size as she knows', async () => {
    const [customer, consultant] = [
      await server.signIn('customer'),
      await server.signIn('consultant'),
    ];
    const id = randomUUID();
    const start = (room?: object) =>
      customer.attempt('createConsultation', { body: { id, topic: 'Bathroom', room } as never });
    const seen = async () => (await consultant.call('getConsultation', { params: { id } })).room;

    const sized = { template: 'bathroom', length: 2, width: 2.5 };
    for (const room of [undefined, { template: 'kitchen' }, sized]) {
      await start(room);
      expect(await seen()).toEqual(room ?? null);
    }
    expect((await start({ ...sized, length: 200 })).body).toMatchObject({
      details: { fields: [{ path: 'room.length', issue: 'TOO_LARGE', limit: 50 }] },
    });
    await actOn(customer, id, 'close');
    expect((await start(sized)).body).toMatchObject({ status: 'closed', room: sized });
  });

  it("refuses another customer's id or address", async () => {
    const [owner, other] = [await server.signIn('customer'), await server.signIn('customer')];
    const id = await openConsultation(owner);
    const { id: addressId } = await owner.call('createAddress', { body: home });

    const refusal = (body: object) =>
      other.refusal('createConsultation', { body: { topic: 'Mine', ...body } });
    expect(await refusal({ id })).toMatchObject({ status: 404 });
    expect(await refusal({ addressId })).toMatchObject({ code: 'ADDRESS_MISSING' });
  });

  it('bounds a day of opening and closing, and turns a blocked customer away', async () => {
    const own = await serverForTest();
    const customer = await own.signIn('customer');
    const another = () => customer.refusal('createConsultation', { body: { topic: 'Again' } });
    for (let opened = 0; opened < limits.consultationsPerDay; opened++) {
      await actOn(customer, await openConsultation(customer), 'close');
    }
    expect(await another()).toMatchObject({ status: 429, code: 'DAILY_LIMIT' });

    own.clock.advance(day);
    await openConsultation(customer);
    await own.services.db.updateTable('users').set({ isBlocked: true }).execute();
    expect(await another()).toMatchObject({ status: 403, code: 'CUSTOMER_BLOCKED' });
  });

  it('stops one customer from filling the queue', async () => {
    const customer = await server.signIn('customer');
    const attempts = await Promise.all(
      Array.from({ length: maxUnclaimedPerCustomer + 2 }, () =>
        customer.attempt('createConsultation', { body: { topic: 'Again' } }),
      ),
    );
    expect(attempts.filter(({ status }) => status !== 201)).toMatchObject(
      Array(2).fill({ status: 409, body: { code: 'TOO_MANY_RECORDS' } }),
    );
  });
});

describe('the queue', () => {
  it('is oldest first, live, and shows only topic, room, city and waiting time', async () => {
    const own = await serverForTest({ now: '2027-03-01T03:00:00Z' });
    const customer = await own.signIn('customer', { name: 'Sari' });
    const consultant = await own.signIn('consultant');
    const watching = await consultant.connect();
    const { id: addressId } = await customer.call('createAddress', { body: home });
    const first = await customer.call('createConsultation', { body: { topic: 'Roof', addressId } });
    await customer.call('deleteAddress', { params: { id: addressId } });
    own.clock.advance(minute);
    const secondId = await openConsultation(customer);
    await say(await customer.connect(), first.id, 'My gate code is 4711');

    await watching.next('consultation:changed', ({ id }) => id === secondId);
    const { items } = await consultant.call('listConsultations', { query: { scope: 'queue' } });
    expect(items.map(({ id }) => id)).toEqual([first.id, secondId]);
    expect(items[0]).toMatchObject({
      topic: 'Roof',
      city: 'Kupang',
      waitingSince: '2027-03-01T03:00:00.000Z',
      customerName: null,
      lastMessage: null,
    });
    expect(await consultant.call('getConsultation', { params: { id: first.id } })).toEqual(
      items[0],
    );
  });

  it('is not for customers', async () => {
    const customer = await server.signIn('customer');
    const id = await openConsultation(customer);
    expect([
      await customer.refusal('listConsultations', { query: { scope: 'queue' } }),
      await customer.refusal('actOnConsultation', { params: { id }, body: { action: 'claim' } }),
      await customer.refusal('actOnConsultation', { params: { id }, body: { action: 'release' } }),
    ]).toMatchObject(Array(3).fill({ status: 403 }));
  });
});

describe('claiming', () => {
  it('opens what the customer wrote beforehand, and tells her once', async () => {
    const customer = await server.signIn('customer', { name: 'Sari', language: 'en' });
    const consultant = await server.signIn('consultant', { name: 'Dewi' });
    const socket = await customer.connect();
    const id = await openConsultation(customer, 'Roof');
    await say(socket, id, 'Anyone there?');

    await actOn(consultant, id, 'claim');
    expect(await actOn(consultant, id, 'claim')).toMatchObject({
      status: 'claimed',
      customerName: 'Sari',
      unreadCount: 1,
      lastMessage: { kind: 'text', excerpt: 'Anyone there?' },
    });
    expect(await socket.next('consultation:claimed')).toMatchObject({ id, consultantName: 'Dewi' });
    expect((await customer.call('listNotifications', {})).items).toMatchObject([
      { kind: 'consultation', title: 'Dewi is ready to help you', consultationId: id },
    ]);
  });

  it('has one winner among 20 at once, and tells the rest', async () => {
    const customer = await server.signIn('customer');
    const id = await openConsultation(customer);
    const rivals = await Promise.all(Array.from({ length: 20 }, () => server.signIn('consultant')));

    const attempts = await Promise.all(
      rivals.map((rival) =>
        rival.attempt('actOnConsultation', { params: { id }, body: { action: 'claim' } }),
      ),
    );
    expect(attempts.filter(({ status }) => status !== 200)).toMatchObject(
      Array(19).fill({ status: 409, body: { code: 'ALREADY_CLAIMED' } }),
    );
    const winner = rivals[attempts.findIndex(({ status }) => status === 200)];
    const { consultantId } = await customer.call('getConsultation', { params: { id } });
    expect(consultantId).toBe(winner?.user.id);
    expect((await customer.call('listNotifications', {})).items).toHaveLength(1);
  });
});

describe('leaving', () => {
  it('hands a released chat to the next consultant with its history', async () => {
    const { id, consultant } = await claimedChat(server);
    await say(await consultant.connect(), id, 'A colleague knows roofs better');
    const released = await actOn(consultant, id, 'release');
    expect(released).toMatchObject({ status: 'open', consultantId: null, lastMessage: null });
    expect(released.waitingSince).not.toBeNull();
    expect(await actOn(consultant, id, 'release')).toEqual(released);
    expect((await consultant.call('listConsultations', {})).items).toEqual([]);

    const next = await server.signIn('consultant');
    await actOn(next, id, 'claim');
    expect((await next.call('listMessages', { params: { id } })).items).toHaveLength(1);
  });

  it("releases a deactivated consultant's chats, but not the closed ones", async () => {
    const { id, customer, consultant } = await claimedChat(server);
    const closedId = await openConsultation(customer);
    await actOn(consultant, closedId, 'claim');
    await actOn(consultant, closedId, 'close');

    const operator = await server.signIn('operator');
    await operator.call('updateStaff', {
      params: { id: consultant.user.id },
      body: { active: false },
    });
    const { items } = await customer.call('listConsultations', {});
    expect(Object.fromEntries(items.map((one) => [one.id, one.status]))).toEqual({
      [id]: 'open',
      [closedId]: 'closed',
    });
  });

  it.each(['customer', 'consultant'] as const)('lets the %s close it for good', async (side) => {
    const chat = await claimedChat(server);
    const { id, customer, consultant } = chat;
    const socket = await customer.connect();
    await say(socket, id, 'Thank you');
    await actOn(chat[side], id, 'close');

    expect(await actOn(chat[side], id, 'close')).toMatchObject({
      status: 'closed',
      waitingSince: null,
    });
    expect([
      await say(socket, id, 'One more thing'),
      await consultant.refusal('actOnConsultation', { params: { id }, body: { action: 'claim' } }),
      await consultant.refusal('actOnConsultation', {
        params: { id },
        body: { action: 'release' },
      }),
    ]).toMatchObject(Array(3).fill({ code: 'CONSULTATION_CLOSED' }));
    expect((await consultant.call('listMessages', { params: { id } })).items).toHaveLength(1);
  });
});
