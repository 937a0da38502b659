import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { day } from '../../basics/time';
import { connectSocket, serverForTest, type TestServerOptions } from '../../testing';
import { askForWebSocket, frames, openWebSocket } from '../../testing/wire';

async function start({ http, allowances }: TestServerOptions = {}) {
  const server = await serverForTest({
    allowances: { socketCallsPerMinutePerUser: 300, ...allowances },
    http: { trustedProxies: ['loopback'], ...http },
  });
  async function open(who?: { token?: string; from?: string }) {
    const wire = await openWebSocket(server.url, who);
    onTestFinished(() => void wire.raw.destroy());
    return wire;
  }
  return { server, open };
}

const count = (text: string, part: string) => text.split(part).length - 1;

describe('a connection is closed', () => {
  it('when a stranger sends more than one short handshake', async () => {
    const { open } = await start();
    const floods = [
      frames('40', 2),
      frames('40', 100_000),
      frames('42["join"]'),
      frames('3', 5),
      frames('', 5, 'ping'),
      frames('40'.padEnd(60_000)).subarray(0, -1),
    ];
    for (const flood of floods) {
      const { raw, closed } = await open();
      raw.write(flood);
      expect(count(await closed, 'UNAUTHORIZED')).toBeLessThanOrEqual(1);
    }
  });

  it('when a user floods it or sends what is no call, and others carry on', async () => {
    const { server, open } = await start();
    const bystander = await (await server.signIn()).connect();
    const floods = [
      frames('421["join"]', 100_000),
      frames('', 100_000, 'ping'),
      frames(`42["join","${'x'.repeat(60_000)}"]`, 100),
      Buffer.concat([frames('41'), frames('40')]),
      Buffer.concat([frames('4510-["join"]'), frames('x'.repeat(60_000), 5, 'binary')]),
      frames('bytes', 1, 'binary'),
    ];
    for (const flood of floods) {
      const { raw, closed } = await open(await server.signIn());
      raw.write(flood);
      expect(count(await closed, '431[')).toBeLessThanOrEqual(1_300);
    }
    await bystander.catchUp();
  });

  it('when its events are never read, while a reader gets them all', async () => {
    const { server, open } = await start();
    const person = await server.signIn();
    const [deaf, reader] = [await open(person), await person.connect()];
    deaf.raw.pause();

    // More than the system's own buffers take in.
    const [events, id] = [100, 'x'.repeat(300_000)];
    for (let sent = 0; sent < events; sent++) {
      server.services.live.emit({ userIds: [person.user.id] }, 'booking:changed', { id });
      await reader.next('booking:changed');
    }
    deaf.raw.resume();
    expect(count(await deaf.closed, 'booking:changed')).toBeLessThan(events);
  });

  it('before the first event after its session has expired', async () => {
    const { server } = await start();
    const people = [await server.signIn('operator'), await server.signIn()];
    const [operator, customer] = [await people[0]!.connect(), await people[1]!.connect()];
    await Promise.all([operator.catchUp(), customer.catchUp()]);
    const audience = { userIds: people.map(({ user }) => user.id) };

    server.clock.advance(7 * day - 1);
    server.services.live.emit(audience, 'booking:changed', { id: 'in time' });
    await operator.next('booking:changed');
    server.clock.advance(1);
    server.services.live.emit(audience, 'booking:changed', { id: 'late' });

    await operator.closed;
    await customer.next('booking:changed', ({ id }) => id === 'late');
    expect(operator.received('booking:changed')).toEqual([{ id: 'in time' }]);
    await expect(people[0]!.connect()).rejects.toMatchObject({ data: { code: 'UNAUTHORIZED' } });
  });
});

describe('connections are counted', () => {
  it('by user, by address and overall, and a closed one frees its place', async () => {
    const sockets = { perUser: 2, perAddress: 3, overall: 4 };
    const { server, open } = await start({ http: { capacity: { sockets } } });
    const [ani, budi, citra] = [
      await server.signIn(),
      await server.signIn(),
      await server.signIn(),
    ];
    const refusal = { data: { code: 'RATE_LIMITED', retryAfterSeconds: 5 } };

    const [first] = [await ani.connect(), await ani.connect()];
    await expect(ani.connect()).rejects.toMatchObject(refusal);
    await budi.connect();
    await expect(budi.connect()).rejects.toMatchObject(refusal);
    await open({ token: budi.token, from: '203.0.113.1' });

    const fifth = await open({ from: '203.0.113.2' });
    fifth.raw.write(frames(`40{"token":"${citra.token}"}`));
    await fifth.hears('RATE_LIMITED');
    first.close();
    await vi.waitFor(citra.connect, 30_000);
  });

  it('so that silent strangers give way to a user at their address', async () => {
    const handshakes = { perUser: 2, perAddress: 2, overall: 10 };
    const { server, open } = await start({ http: { capacity: { handshakes } } });
    const person = await server.signIn();
    const earlier = await person.connect();
    const [oldest, newer] = [await open(), await open()];

    await person.connect();
    await oldest.closed;
    await earlier.catchUp();
    expect(newer.raw.destroyed).toBe(false);
  });

  it("as requests, against their address's minute", async () => {
    const { server, open } = await start({ allowances: { requestsPerMinutePerIp: 1 } });
    await open();
    await expect(connectSocket(server.url, 'any')).rejects.toThrow('websocket error');
    await open({ from: '203.0.113.1' });
  });

  it('and cannot move to a wire that is not', async () => {
    const { server, open } = await start();
    const first = await open();
    const sid = /"sid":"([^"]+)"/.exec(await first.hears('"upgrades"'))?.[1];
    expect(await askForWebSocket(server.url, undefined, `&sid=${sid}`).closed).toContain(' 400 ');
  });
});
