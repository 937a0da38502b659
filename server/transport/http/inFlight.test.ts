import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { plainImage, serverForTest, type TestServerOptions } from '../../testing';
import { formType, formWith, openWire, sendHalf, type Wire } from '../../testing/wire';

const json = 'application/json';
const refused = /^HTTP\/1.1 429 .*retry-after: 5.*"code":"RATE_LIMITED"/s;

async function start(options: TestServerOptions = {}) {
  const bytesInFlight = { perUser: 1_000_000, perAddress: 2_000_000, overall: 3_000_000 };
  const http = { trustedProxies: ['loopback'], capacity: { bytesInFlight } };
  const server = await serverForTest({ ...options, http });
  const wires: Wire[] = [];
  onTestFinished(() => wires.forEach(({ raw }) => raw.destroy()));
  const keep = <Kept extends Wire>(wire: Kept) => (wires.push(wire), wire);
  return { server, keep };
}

/** Waits until at most this many are open, and gives what the others were told. */
async function untilOpen(wires: Wire[], most: number) {
  const closed = () => wires.filter(({ raw }) => raw.destroyed);
  await vi.waitFor(() => expect(wires.length - closed().length).toBeLessThanOrEqual(most), 30_000);
  return Promise.all(closed().map((wire) => wire.closed));
}

describe('a caller who is deactivated while her body arrives', () => {
  it('changes nothing, and learns nothing from the answer', async () => {
    const { server, keep } = await start();
    const [owner, leaver] = [await server.signIn('operator'), await server.signIn('operator')];
    const before = await owner.call('getSettings');
    const bankAccount = { bank: 'BCA', holder: 'Orang Lain', number: '9999999999' };
    const halves = [
      ['PATCH /settings', { bankAccount }],
      [`PATCH /staff/${leaver.user.id}`, { active: true }],
      [`PATCH /staff/${owner.user.id}`, { active: false }],
      ['PATCH /settings', { unknown: true }],
    ].map(([line, body]) => {
      const request = {
        line: line as string,
        token: leaver.token,
        headers: { connection: 'close', expect: '100-continue' },
      };
      return keep(sendHalf(server.url, request, json, Buffer.from(JSON.stringify(body))));
    });
    await Promise.all(halves.map((half) => half.hears('100 Continue')));
    await owner.call('updateStaff', { params: { id: leaver.user.id }, body: { active: false } });

    for (const half of halves) {
      expect(await half.hears('')).toBe('HTTP/1.1 100 Continue\r\n\r\n');
      half.finish();
      expect(await half.closed).toContain('HTTP/1.1 401 ');
    }
    expect(await owner.call('getSettings')).toEqual(before);
  });
});

describe('half-sent bodies', () => {
  const padded = (body: object) => Buffer.from(JSON.stringify(body).padEnd(200_000));

  it("give way to their own user's next upload, and not to a neighbour's slow one", async () => {
    const { server, keep } = await start();
    const [abuser, neighbour] = [await server.signIn(), await server.signIn()];
    const upload = ({ token }: { token: string }, file: Buffer) =>
      keep(sendHalf(server.url, { line: 'POST /uploads', token }, formType, formWith(file)));

    const slow = upload(neighbour, await plainImage().jpeg().toBuffer());
    const halves = Array.from({ length: 20 }, () => upload(abuser, Buffer.alloc(200_000)));
    const answers = await untilOpen(halves, 4);
    expect(answers).toContainEqual(expect.stringMatching(refused));

    // Until the wait that she was told of has passed, a large one is refused before it is read.
    const headers = { 'content-type': formType, 'content-length': 200_000 };
    const early = keep(
      openWire(server.url, { line: 'POST /uploads', token: abuser.token, headers }),
    );
    expect(await early.closed).toMatch(refused);

    await abuser.uploadPhoto();
    slow.finish();
    await slow.hears('HTTP/1.1 201');
  });

  it.each([
    ['one address', () => '203.0.113.1', 4],
    ['many', (index: number) => `203.0.113.${index}`, 14],
  ])('from strangers at %s leave room to sign in there', async (_, addressOf, most) => {
    const { server, keep } = await start();
    const halves = Array.from({ length: 40 }, (_, index) => {
      const line = index % 2 ? 'POST /auth/otp' : 'POST /no/such/path';
      return keep(sendHalf(server.url, { line, from: addressOf(index) }, json, padded({})));
    });
    await untilOpen(halves, most);

    const request = {
      body: { phone: '081234567890' },
      headers: { 'x-forwarded-for': addressOf(1) },
    };
    expect((await server.anonymous.attempt('requestCode', request)).status).toBe(200);
  });

  it('weigh more when they come a byte at a time', async () => {
    const { server, keep } = await start();
    const headers = { 'content-type': json, 'transfer-encoding': 'chunked' };
    const wire = keep(openWire(server.url, { line: 'POST /no/such/path', headers }));
    wire.raw.write('1\r\n \r\n'.repeat(10_000));
    expect(await wire.closed).toMatch(refused);
  });
});

it('an upload keeps its share until it has been worked on, even if its client has gone', async () => {
  const stalled: (() => void)[] = [];
  let isStalled = true;
  const put = () => new Promise<void>((done) => (isStalled ? stalled.push(done) : done()));
  const nothing = () => Promise.resolve(undefined);
  const { server, keep } = await start({ photoStore: { put, get: nothing, delete: nothing } });
  const { token, attempt } = await server.signIn();
  const photo = Buffer.concat([await plainImage().jpeg().toBuffer(), Buffer.alloc(600_000)]);
  const upload = () =>
    keep(sendHalf(server.url, { line: 'POST /uploads', token }, formType, formWith(photo)));

  const first = upload();
  first.finish();
  await vi.waitFor(() => expect(stalled).toHaveLength(1), 30_000);
  first.raw.destroy();
  await upload().closed;

  isStalled = false;
  stalled[0]?.();
  const file = { name: 'photo.jpg', bytes: photo };
  const again = () => (server.clock.advance(5_000), attempt('uploadPhoto', { file }));
  await vi.waitFor(async () => expect((await again()).status).toBe(201), 30_000);
});

it('answers that are never read give way to later ones', async () => {
  // More than the system's own buffers take in.
  const large = Buffer.alloc(30_000_000);
  const nothing = () => Promise.resolve();
  const photoStore = { put: nothing, delete: nothing, get: () => Promise.resolve(large) };
  const { server, keep } = await start({ photoStore });
  const link = await (await server.signIn()).uploadPhoto();

  const unread = keep(openWire(server.url, { line: `GET ${link}` }));
  await unread.hears('HTTP/1.1 200');
  unread.raw.pause();
  expect((await (await fetch(server.url + link)).arrayBuffer()).byteLength).toBe(large.length);
  unread.raw.resume();
  expect((await unread.closed).length).toBeLessThan(large.length);
});
