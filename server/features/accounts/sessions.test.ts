import { randomBytes } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { day } from '../../basics/time';
import { serverForTest } from '../../testing';
import { findPushTokens } from './pushTokens';

describe('a session', () => {
  it('ends at sign-out with its sockets and push token, and leaves the other phone signed in', async () => {
    const server = await serverForTest();
    const leaving = await server.signIn();
    const staying = await server.signIn('customer', { phone: leaving.user.phone });
    await leaving.call('updateMe', { body: { pushToken: 'old phone' } });
    await staying.call('updateMe', { body: { pushToken: 'new phone' } });
    const [closing, open] = [await leaving.connect(), await staying.connect()];

    await leaving.call('signOut');

    expect((await leaving.refusal('getMe')).status).toBe(401);
    expect(await closing.closed).toBe('io server disconnect');
    await open.catchUp();
    expect((await staying.call('getMe')).pushToken).toBe('new phone');
    expect(await findPushTokens(server.services, staying.user.id)).toEqual(['new phone']);
  });

  it.each([
    ['customer', 90],
    ['consultant', 7],
    ['operator', 7],
  ] as const)('of a %s ends after %i idle days, and use renews it', async (role, days) => {
    const server = await serverForTest();
    const client = await server.signIn(role);
    for (let visit = 0; visit < 2; visit++) {
      server.clock.advance(days * day - 1);
      expect((await client.attempt('getMe')).status).toBe(200);
    }
    server.clock.advance(days * day);
    expect((await client.refusal('getMe')).status).toBe(401);
  });

  it('that has gone idle gets no pushes, and housekeeping closes its socket', async () => {
    const server = await serverForTest();
    const client = await server.signIn();
    await client.call('updateMe', { body: { pushToken: 'token' } });
    const socket = await client.connect();

    server.clock.advance(90 * day);
    expect(await findPushTokens(server.services, client.user.id)).toEqual([]);
    await server.runHousekeeping();
    expect(await socket.closed).toBe('io server disconnect');
  });
});

describe('the profile', () => {
  it('changes only what is sent', async () => {
    const server = await serverForTest();
    const client = await server.signIn();
    await client.call('updateMe', { body: { name: '  Siti Aminah ', language: 'en' } });
    expect(await client.call('updateMe', { body: {} })).toEqual({
      ...client.user,
      name: 'Siti Aminah',
      language: 'en',
    });
  });

  it('cannot change its role', async () => {
    const server = await serverForTest();
    const client = await server.signIn();
    expect((await client.refusal('updateMe', { body: { role: 'operator' } })).details).toEqual({
      fields: [{ path: 'role', issue: 'UNKNOWN_FIELD' }],
    });
  });
});

describe('a push token', () => {
  it('leaves a user who signed out offline once the next user registers it', async () => {
    const server = await serverForTest();
    const [first, next] = [await server.signIn(), await server.signIn()];
    await first.call('updateMe', { body: { pushToken: 'shared phone' } });
    await next.call('updateMe', { body: { pushToken: 'shared phone' } });

    expect(await findPushTokens(server.services, first.user.id)).toEqual([]);
    expect(await findPushTokens(server.services, next.user.id)).toEqual(['shared phone']);
  });

  it('ends with one session when several register it at once', async () => {
    const server = await serverForTest();
    const clients = await Promise.all(Array.from({ length: 6 }, () => server.signIn()));
    await Promise.all(clients.map((it) => it.call('updateMe', { body: { pushToken: 'one' } })));
    const profiles = await Promise.all(clients.map((it) => it.call('getMe')));
    expect(profiles.filter(({ pushToken }) => pushToken === 'one')).toHaveLength(1);
  });

  it('is plain text, so that even the longest fits an index', async () => {
    const customer = await (await serverForTest()).signIn();
    await customer.call('updateMe', { body: { pushToken: randomBytes(1_500).toString('base64') } });
    const pushToken = String.fromCodePoint(
      ...Array.from(randomBytes(2_000), (byte) => 0x4e00 + byte * 80),
    );
    expect((await customer.refusal('updateMe', { body: { pushToken } })).status).toBe(422);
  });

  it('is not used while notifications are off', async () => {
    const server = await serverForTest();
    const { call, user } = await server.signIn();
    await call('updateMe', { body: { pushToken: 'token', notificationsEnabled: false } });
    expect(await findPushTokens(server.services, user.id)).toEqual([]);
    await call('updateMe', { body: { notificationsEnabled: true } });
    expect(await findPushTokens(server.services, user.id)).toEqual(['token']);
  });
});
