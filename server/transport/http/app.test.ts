import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';

import { endpointNames } from '#contract';

import { minute } from '../../basics/time';
import { sampleAddress, serverForTest, type TestServer } from '../../testing';

async function post(server: TestServer, path: string, type: string, body: string, token = '') {
  const headers = { 'content-type': type, authorization: `Bearer ${token}` };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  const text = await response.text();
  return [response.status, text && JSON.parse(text).code];
}

const json = 'application/json';

describe('a request', () => {
  it('is checked for a session, then its role, and only then its content', async () => {
    const server = await serverForTest();
    const callers = [server.anonymous, await server.signIn(), await server.signIn('operator')];
    const refusals = await Promise.all(callers.map((it) => it.refusal('addStaff', { body: 1 })));
    expect(refusals.map(({ status }) => status)).toEqual([401, 403, 422]);
  });

  it('has every wrong field named', async () => {
    const { refusal } = await (await serverForTest()).signIn();
    const body = {
      ...sampleAddress,
      label: undefined,
      line: 'x'.repeat(301),
      city: '\uD800',
      lat: 91,
      floor: 2,
    };
    expect((await refusal('createAddress', { body })).details).toEqual({
      fields: [
        { path: 'label', issue: 'REQUIRED' },
        { path: 'line', issue: 'TOO_LONG', limit: 300 },
        { path: 'city', issue: 'BAD_CHARACTERS' },
        { path: 'lat', issue: 'TOO_LARGE', limit: 90 },
        { path: 'floor', issue: 'UNKNOWN_FIELD' },
      ],
    });
  });

  it('cannot carry fields where the endpoint takes none', async () => {
    const { refusal } = await (await serverForTest()).signIn();
    expect((await refusal('getMe', { query: { as: 'operator' } })).status).toBe(422);
    expect((await refusal('signOut', { body: { everywhere: true } })).status).toBe(422);
  });

  it('with a malformed body gets a refusal from the contract', async () => {
    const server = await serverForTest();
    const { token } = await server.signIn();
    const form = 'multipart/form-data; boundary=x';
    const filePart = '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';
    const malformed = [
      ['/addresses', json, '{"label":'],
      ['/addresses', json, 'null'],
      ['/addresses', json, '{"__proto__":{"label":"x"}}'],
      ['/addresses', json, '['.repeat(100_000) + ']'.repeat(100_000)],
      ['/addresses', 'text/plain', JSON.stringify(sampleAddress)],
      ['/addresses', 'no type at all', '{}'],
      ['/addresses', form, `${filePart}abc\r\n--x--`],
      ['/uploads', 'multipart/form-data', 'no boundary'],
      ['/uploads', form, 'not a form'],
      ['/uploads', form, `${filePart}cut off`],
      ['/uploads', form, `${filePart}abc\r\n${filePart}abc\r\n--x--`],
    ] as const;
    for (const [path, type, body] of malformed) {
      expect(await post(server, path, type, body, token), body.slice(0, 80)).toEqual([
        422,
        'INVALID_INPUT',
      ]);
    }
    expect(await post(server, '/addresses', json, ' '.repeat(256_001), token)).toEqual([
      413,
      'TOO_LARGE',
    ]);
  });

  it.each([json, 'application/x-www-form-urlencoded'])(
    'may have an empty %s body',
    async (type) => {
      const server = await serverForTest();
      const { token } = await server.signIn();
      expect(await post(server, '/auth/logout', type, '', token)).toEqual([204, '']);
    },
  );

  it('that cannot be read as HTTP is refused in the same terms', async () => {
    const server = await serverForTest();
    const query = { q: 'x'.repeat(20_000) };
    expect((await server.anonymous.refusal('listTrades', { query })).code).toBe('TOO_LARGE');

    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    socket.write('Hello?\r\n\r\n');
    expect(await readText(socket)).toMatch(/^HTTP\/1.1 422 .*"code":"INVALID_INPUT"/s);
  });

  it('for an id or a path that cannot exist is a 404', async () => {
    const server = await serverForTest();
    const headers = { authorization: `Bearer ${(await server.signIn()).token}` };
    for (const id of [randomUUID(), '1', '%00', '%E0%A4%A', 'x'.repeat(500), 'a/b/c/d']) {
      const response = await fetch(`${server.url}/bookings/${id}`, { headers });
      expect([response.status, await response.json()]).toMatchObject([404, { code: 'NOT_FOUND' }]);
    }
  });
});

describe('the rate limit', () => {
  const from = (address: string) => ({ headers: { 'x-forwarded-for': address } });
  const allowances = { requestsPerMinutePerIp: 1 };

  it('ignores forwarded addresses by default, and starts afresh each minute', async () => {
    const { anonymous, clock } = await serverForTest({ allowances });
    await anonymous.attempt('getServerInfo', from('203.0.113.1'));
    expect(await anonymous.refusal('getServerInfo', from('203.0.113.2'))).toMatchObject({
      status: 429,
      retryAfterSeconds: 60,
    });
    clock.advance(minute);
    expect((await anonymous.attempt('getServerInfo')).status).toBe(200);
  });

  it('counts the address that a trusted proxy saw, not one that the client claims', async () => {
    const { anonymous } = await serverForTest({
      allowances,
      http: { trustedProxies: ['loopback'] },
    });
    const statuses = [];
    for (const chain of ['203.0.113.1', '203.0.113.2', '203.0.113.9, 203.0.113.1']) {
      statuses.push((await anonymous.attempt('getServerInfo', from(chain))).status);
    }
    expect(statuses).toEqual([200, 200, 429]);
  });

  it('counts IPv6 by its /64, and IPv4 as itself however it is written', async () => {
    const { anonymous } = await serverForTest({
      allowances,
      http: { trustedProxies: ['loopback'] },
    });
    for (const [address, status] of [
      ['2001:db8:0:1::1', 200],
      ['2001:0DB8:0000:0001:ffff:1:2:3', 429],
      ['2001:db8:0:2::1', 200],
      ['::ffff:203.0.113.1', 200],
      ['::ffff:203.0.113.2', 200],
      ['203.0.113.1', 429],
    ] as const) {
      expect((await anonymous.attempt('getServerInfo', from(address))).status, address).toBe(
        status,
      );
    }
  });

  it.each([
    [[], 1],
    [['loopback'], 0],
  ])('with the proxies %j warns of forwarded headers %i time', async (trustedProxies, times) => {
    const { anonymous, logLines } = await serverForTest({ http: { trustedProxies } });
    const warnings = () => logLines.filter((line) => line.includes('TRUST_PROXY'));
    await anonymous.call('getServerInfo');
    expect(warnings()).toEqual([]);
    await anonymous.attempt('getServerInfo', from('203.0.113.1'));
    await anonymous.attempt('getServerInfo', from('203.0.113.2'));
    expect(warnings()).toHaveLength(times);
  });
});

describe('the server', () => {
  it.each(['GET', 'HEAD'])('answers %s /health', async (method) => {
    const { url } = await serverForTest();
    expect((await fetch(`${url}/health`, { method })).status).toBe(204);
  });

  it('offers no demo accounts outside the demo', async () => {
    const { anonymous } = await serverForTest();
    expect((await anonymous.call('getServerInfo')).demoAccounts).toEqual([]);
  });

  it('describes every endpoint', async () => {
    const { url } = await serverForTest();
    const text = await (await fetch(`${url}/openapi.json`)).text();
    const described = [...text.matchAll(/"operationId":"(\w+)"/g)].map(([, name]) => name);
    expect(described.sort()).toEqual([...endpointNames].sort());
    expect(text).not.toContain('#/$defs');
    expect(JSON.parse(text).paths['/addresses/{id}'].patch).toMatchObject({
      parameters: [{ name: 'id', in: 'path' }],
      requestBody: { content: { [json]: { schema: { properties: { lat: { maximum: 90 } } } } } },
    });
  });

  it('sends security headers with refusals too, and asks for HTTPS only over HTTPS', async () => {
    const { anonymous } = await serverForTest({ http: { trustedProxies: ['loopback'] } });
    const plain = await anonymous.attempt('getMe');
    const secure = await anonymous.attempt('getMe', { headers: { 'x-forwarded-proto': 'https' } });
    expect(Object.fromEntries(plain.headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    expect([plain, secure].map((it) => it.headers.has('strict-transport-security'))).toEqual([
      false,
      true,
    ]);
  });

  it('compresses a long answer for a client that can read it, and for no other', async () => {
    const server = await serverForTest();
    const { call, token } = await server.signIn();
    for (let count = 0; count < 10; count++) await call('createAddress', { body: sampleAddress });

    for (const encoding of ['br', 'gzip', 'identity']) {
      const headers = { authorization: `Bearer ${token}`, 'accept-encoding': encoding };
      const response = await fetch(`${server.url}/addresses`, { headers });
      expect(response.headers.get('content-encoding') ?? 'identity').toBe(encoding);
      expect(await response.json()).toEqual(await call('listAddresses'));
    }
  });

  it('finishes a request in progress before it shuts down', async () => {
    let closed: Promise<void> | undefined;
    const server: TestServer = await serverForTest({
      codeSender: {
        async send() {
          closed = server.close();
          await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 30_000);
        },
      },
    });
    const body = { phone: '081234567890' };
    expect((await server.anonymous.attempt('requestCode', { body })).status).toBe(200);
    await closed;
  });
});

describe('the log', () => {
  it('has a line for each request under its id, and nothing that a person sent', async () => {
    const server = await serverForTest();
    const { token, user, attempt, uploadPhoto } = await server.signIn('operator');
    const link = await uploadPhoto();
    await fetch(server.url + link);
    await fetch(`${server.url}/no/such/rahasia`);
    const { headers } = await attempt('listStaff', { query: { q: 'rahasia' } });

    await vi.waitFor(() => {
      expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
        expect.objectContaining({
          requestId: headers.get('x-request-id'),
          route: '/staff',
          status: 200,
        }),
      );
    }, 30_000);
    const log = server.logLines.join();
    for (const secret of [token, user.phone.slice(3), 'rahasia', link.slice(-20)]) {
      expect(log).not.toContain(secret);
    }
  });

  it("names a database's complaint without the row, and the caller learns nothing of it", async () => {
    vi.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const server = await serverForTest();
    const { call, refusal } = await server.signIn();
    await sql`create unique index "onePerLine" on addresses (line)`.execute(server.services.db);
    const body = { ...sampleAddress, line: 'Jl. Rahasia' };
    await call('createAddress', { body });

    expect(await refusal('createAddress', { body })).toEqual({
      status: 500,
      code: 'INTERNAL',
      message: 'Something went wrong on the server.',
    });
    expect(server.logLines.join()).toMatch(/onePerLine|addresses\.line/);
    expect(server.logLines.join()).not.toContain('Rahasia');
  });
});
