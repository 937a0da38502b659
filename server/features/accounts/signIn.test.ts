import { describe, expect, it } from 'vitest';

import { day, hour, minute, second } from '../../basics/time';
import { createClient, serverForTest, type TestServer } from '../../testing';

const phone = '+6281234567890';
const ask = { body: { phone } };

async function requestCode(server: TestServer) {
  await server.anonymous.call('requestCode', ask);
  const code = server.codes.get(phone) ?? '';
  return { code, wrong: code === '000000' ? '000001' : '000000' };
}

const verify = (server: TestServer, code: string) =>
  server.anonymous.call('verifyCode', { body: { phone, code } });
const refusalOf = (server: TestServer, code: string, spelling = phone) =>
  server.anonymous.refusal('verifyCode', { body: { phone: spelling, code } });

describe('signing in', () => {
  it('makes a nameless customer once, however the number is spelt', async () => {
    const server = await serverForTest();
    const users = [];
    for (const spelling of ['0812-3456-7890', '\u202A(+62) 0812 3456 7890\u202C']) {
      const body = { phone: spelling, language: 'en' } as const;
      expect(await server.anonymous.call('requestCode', { body })).toEqual({
        retryAfterSeconds: 60,
      });
      const code = server.codes.get(phone) ?? '';
      users.push((await server.anonymous.call('verifyCode', { body: { ...body, code } })).user);
    }
    expect(users[0]).toMatchObject({ phone, name: null, role: 'customer', language: 'en' });
    expect(users[1]).toEqual(users[0]);
  });

  it.each([
    ['0812abc', 'PHONE_LETTERS'],
    ['+6591234567', 'PHONE_COUNTRY'],
  ])('refuses %s by name', async (typed, issue) => {
    const server = await serverForTest();
    expect(await server.anonymous.refusal('requestCode', { body: { phone: typed } })).toMatchObject(
      {
        status: 422,
        details: { fields: [{ path: 'phone', issue }] },
      },
    );
  });

  it('stores neither the code nor the token', async () => {
    const server = await serverForTest();
    const { db } = server.services;
    const { code } = await requestCode(server);
    const { codeHash } = await db.selectFrom('signInCodes').selectAll().executeTakeFirstOrThrow();
    const { token } = await verify(server, code);
    expect(codeHash).not.toContain(code);
    expect(JSON.stringify(await db.selectFrom('sessions').selectAll().execute())).not.toContain(
      token,
    );
  });
});

describe('a code', () => {
  it('lives five minutes', async () => {
    const server = await serverForTest();
    const first = await requestCode(server);
    server.clock.advance(5 * minute);
    expect(await refusalOf(server, first.code)).toMatchObject({
      status: 422,
      code: 'CODE_EXPIRED',
    });

    const second = await requestCode(server);
    server.clock.advance(5 * minute - 1);
    expect((await verify(server, second.code)).user.phone).toBe(phone);
  });

  it('works once, also when it is sent ten times at once', async () => {
    const server = await serverForTest();
    const { code } = await requestCode(server);
    const answers = await Promise.all(
      Array.from({ length: 10 }, () =>
        server.anonymous.attempt('verifyCode', { body: { phone, code } }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(422)]);
  });

  it('is refused after five wrong tries across spellings of the number', async () => {
    const server = await serverForTest();
    const { code, wrong } = await requestCode(server);
    const spellings = [phone, '081234567890', '6281234567890', '81234567890', '0812 3456 7890'];
    for (const [index, spelling] of spellings.entries()) {
      expect(await refusalOf(server, wrong, spelling)).toMatchObject({
        status: 422,
        code: 'CODE_WRONG',
        details: { triesLeft: 4 - index },
      });
    }
    expect((await refusalOf(server, code)).code).toBe('CODE_EXPIRED');
  });

  it('allows only five of twenty simultaneous guesses', async () => {
    const server = await serverForTest();
    const { wrong } = await requestCode(server);
    const refusals = await Promise.all(Array.from({ length: 20 }, () => refusalOf(server, wrong)));
    expect(refusals.filter(({ code }) => code === 'CODE_WRONG')).toHaveLength(5);
  });

  it('is checked by another process on the same database, which also keeps the limits', async () => {
    const server = await serverForTest();
    const other = await serverForTest({ storage: server.storage });
    const { code } = await requestCode(server);
    expect((await other.anonymous.refusal('requestCode', ask)).status).toBe(429);
    const { token } = await verify(other, code);
    expect((await createClient(server.url, token).call('getMe')).phone).toBe(phone);
  });
});

describe('sending codes', () => {
  it('keeps sends a minute apart, and says how long is left', async () => {
    const server = await serverForTest();
    const burst = await Promise.all(
      Array.from({ length: 8 }, () => server.anonymous.attempt('requestCode', ask)),
    );
    expect(burst.filter(({ status }) => status === 200)).toHaveLength(1);

    server.clock.advance(45 * second);
    const { status, headers, body } = await server.anonymous.attempt('requestCode', ask);
    expect([status, headers.get('retry-after')]).toEqual([429, '15']);
    expect(body).toMatchObject({ code: 'RATE_LIMITED', retryAfterSeconds: 15 });
  });

  it('allows five an hour, until the number signs in', async () => {
    const server = await serverForTest();
    const waits = [];
    for (let sent = 0; sent < 5; sent++) {
      waits.push((await server.anonymous.call('requestCode', ask)).retryAfterSeconds);
      server.clock.advance(minute);
    }
    expect(waits).toEqual([60, 60, 60, 60, 56 * 60]);
    expect((await server.anonymous.refusal('requestCode', ask)).retryAfterSeconds).toBe(55 * 60);

    await verify(server, server.codes.get(phone) ?? '');
    expect(await server.anonymous.call('requestCode', ask)).toEqual({ retryAfterSeconds: 60 });
  });

  it('allows one a day after 100 wrong tries in a row, until the number signs in', async () => {
    const server = await serverForTest();
    for (let codes = 0; codes < 20; codes++) {
      const { wrong } = await requestCode(server);
      await Promise.all(Array.from({ length: 5 }, () => refusalOf(server, wrong)));
      server.clock.advance(hour);
      await server.runHousekeeping();
    }
    expect((await server.anonymous.refusal('requestCode', ask)).retryAfterSeconds).toBe(23 * 3600);

    server.clock.advance(23 * hour);
    expect(await server.anonymous.call('requestCode', ask)).toEqual({ retryAfterSeconds: 86_400 });
    await verify(server, server.codes.get(phone) ?? '');
    expect(await server.anonymous.call('requestCode', ask)).toEqual({ retryAfterSeconds: 60 });
  });

  it('caps one IP address across numbers, whether or not they sign in', async () => {
    const server = await serverForTest({ allowances: { codesPerHourPerIp: 2 } });
    await server.signIn();
    await server.signIn();
    expect((await server.anonymous.refusal('requestCode', ask)).retryAfterSeconds).toBe(3600);
    server.clock.advance(hour);
    expect((await server.anonymous.attempt('requestCode', ask)).status).toBe(200);
  });

  it('forgets a number that never signed in', async () => {
    const server = await serverForTest();
    await requestCode(server);
    server.clock.advance(day + 1);
    await server.runHousekeeping();
    for (const table of ['signInCodes', 'codeSends'] as const) {
      expect(await server.services.db.selectFrom(table).selectAll().execute()).toEqual([]);
    }
  });
});
