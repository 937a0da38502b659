import { describe, expect, it } from 'vitest';

import { hour, minute } from '../../basics/time';
import { createClient, runCommand, serverForTest, type TestServer } from '../../testing';
import { budgetWarning } from './codeLimits';

const phone = '+6281234567890';

/** A phone or browser, which keeps the token of its last sign-in. */
function deviceOf({ anonymous, codes, url }: TestServer, number = phone, token?: string) {
  const device = {
    token,
    body: () => ({ phone: number, deviceToken: device.token }),
    async ask() {
      await anonymous.call('requestCode', { body: device.body() });
      return codes.get(number) ?? '';
    },
    async enter(code: string) {
      const answer = await anonymous.call('verifyCode', { body: { ...device.body(), code } });
      device.token = answer.deviceToken;
      return createClient(url, answer.token);
    },
    signIn: async () => device.enter(await device.ask()),
    refusalOf: async (code: string) =>
      (await anonymous.refusal('verifyCode', { body: { ...device.body(), code } })).code,
    waitToAsk: async () =>
      (await anonymous.refusal('requestCode', { body: device.body() })).retryAfterSeconds,
    async guessOut() {
      const wrong = (await device.ask()) === '000000' ? '000001' : '000000';
      for (let tries = 0; tries < 5; tries++) await device.refusalOf(wrong);
    },
  };
  return device;
}

describe('a stranger', () => {
  it('spends none of the tries or sends of a device that has signed in', async () => {
    const server = await serverForTest();
    const [owner, stranger] = [deviceOf(server), deviceOf(server)];
    await owner.signIn();
    for (let codes = 0; codes < 19; codes++) {
      await stranger.guessOut();
      server.clock.advance(12 * minute);
    }
    const code = await owner.ask();
    await stranger.guessOut();

    expect(await stranger.waitToAsk()).toBe(86_400);
    expect(await stranger.refusalOf(code)).toBe('CODE_EXPIRED');
    server.clock.advance(minute);
    expect((await (await owner.signIn()).call('getMe')).phone).toBe(phone);
  });

  it("gains no tries by a made-up token or her own account's, nor spoils a live code", async () => {
    const server = await serverForTest();
    const [owner, hers] = [deviceOf(server), deviceOf(server, '+6281200001111')];
    await owner.signIn();
    await hers.signIn();
    const code = await owner.ask();
    await deviceOf(server).guessOut();

    for (const token of [hers.token, 'x'.repeat(43)]) {
      const stranger = deviceOf(server, phone, token);
      expect(await stranger.waitToAsk()).toBe(60);
      expect(await stranger.refusalOf(code)).toBe('CODE_EXPIRED');
    }
    expect((await (await owner.enter(code)).call('getMe')).phone).toBe(phone);
  });

  it('cannot spoil the code from the command line, which works once', async () => {
    const server = await serverForTest({ now: new Date().toISOString() });
    await server.signIn('operator', { phone });
    const print = (number: string) =>
      runCommand(['sign-in-code', number], server.storage.environment);
    const [known, unknown] = [print('0812-3456-7890'), print('0812-0000-1111')];
    expect([await known.exitCode, await unknown.exitCode]).toEqual([0, 1]);
    expect(unknown.output.stderr).toContain('has no active account');
    const code = await known.printed(/: ((?:\d{4} ?){4})/);

    const [owner, stranger] = [deviceOf(server), deviceOf(server)];
    await stranger.guessOut();
    for (let tries = 0; tries < 6; tries++) await stranger.refusalOf('1'.repeat(16));
    expect((await (await owner.enter(code)).call('getMe')).role).toBe('operator');
    expect(await owner.refusalOf(code)).toBe('CODE_EXPIRED');
  });
});

it('signing out other devices ends their sessions, sockets and allowances, and only theirs', async () => {
  const server = await serverForTest();
  const [lost, kept] = [deviceOf(server), deviceOf(server)];
  const [onLost, onKept, neighbour] = [
    await lost.signIn(),
    await kept.signIn(),
    await server.signIn(),
  ];
  const socket = await onLost.connect();

  await onKept.call('signOutOthers');
  expect((await onLost.refusal('getMe')).status).toBe(401);
  expect(await socket.closed).toBe('io server disconnect');
  for (const other of [onKept, neighbour]) expect((await other.attempt('getMe')).status).toBe(200);
  await deviceOf(server).ask();
  expect(await lost.waitToAsk()).toBe(60);
  expect(await kept.ask()).toMatch(/^\d{6}$/);
});

describe('codes to numbers with no account', () => {
  const askFrom = (server: TestServer, ip: string, number: string) =>
    server.anonymous
      .attempt('requestCode', { body: { phone: number }, headers: { 'x-forwarded-for': ip } })
      .then(({ status }) => status);

  it('are limited by /64 and for the whole firm, with a warning, while known numbers go on', async () => {
    const server = await serverForTest({
      allowances: { codesPerHourPerIp: 2, codesPerHourToNewNumbers: 5 },
      http: { trustedProxies: ['loopback'] },
    });
    await deviceOf(server).signIn();
    server.clock.advance(hour);
    const sentOf = async (ipOf: (index: number) => string, prefix: string) => {
      const asks = Array.from({ length: 8 }, (_, at) =>
        askFrom(server, ipOf(at), `${prefix}${at}`),
      );
      return (await Promise.all(asks)).sort().join(' ');
    };
    const warnings = () => server.logLines.filter((line) => line.includes(budgetWarning));

    expect(await sentOf((at) => `2001:db8::${at + 1}`, '08120000111')).toBe(
      '200 200 429 429 429 429 429 429',
    );
    expect(warnings()).toEqual([]);
    expect(await sentOf((at) => `2001:db8:${at + 1}::1`, '08120000222')).toBe(
      '200 200 200 429 429 429 429 429',
    );
    expect(warnings()).toHaveLength(1);
    expect(await askFrom(server, '2001:db8::1', phone)).toBe(200);

    server.clock.advance(hour);
    expect(await askFrom(server, '2001:db8::1', '081200003333')).toBe(200);
  });

  it('include those to a number that signs in over and over to reset its limits', async () => {
    const server = await serverForTest({ allowances: { codesPerHourPerIp: 2 } });
    const device = deviceOf(server);
    for (let signIns = 0; signIns < 31; signIns++) await device.signIn();
    expect(await device.waitToAsk()).toBe(3600);
  });
});
