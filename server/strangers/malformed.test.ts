import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { endpointNames, endpoints, pathOf, type BookingCommand, type Endpoint } from '#contract';

import { plainImage, startTestServer, type LooseRequest } from '../testing';
import { openFirm, refundAccount, type Firm } from '../testing/firm';
import { setScene, type Scene } from '../testing/scene';

const seed = 20270301;
const cursorOf = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');
const nested = (depth: number): unknown => JSON.parse(`${'['.repeat(depth)}${']'.repeat(depth)}`);

const awkward: unknown[] = [
  null,
  true,
  [],
  {},
  [null],
  nested(500),
  JSON.parse('{"__proto__":{"id":1}}'),
  -1,
  0,
  0.125,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 63,
  1e308,
  '',
  ' ',
  'a\0b',
  '\uD800',
  "' or 1=1 --",
  '%_\\',
  '9'.repeat(30),
  'é'.repeat(2_100),
  '\u{FDFA}'.repeat(100),
  '0000-00-00',
  '2099-12-31',
  '9999-12-31',
  '00000000-0000-0000-0000-000000000000',
  '/photos/%?x',
];
const brokenCursors = [
  '!',
  cursorOf([]),
  cursorOf({}),
  cursorOf(['a']),
  cursorOf([1]),
  cursorOf([1e300, 'a']),
  cursorOf([2 ** 53 - 1, 'a']),
  cursorOf([1, '\0']),
  cursorOf(['\uD800', '\uD800']),
  cursorOf([1, 'a', 'a']),
  cursorOf([-1]),
  cursorOf([2 ** 40]),
];

/** The value with each of its parts in turn, and then the whole, replaced by each replacement. */
function* corruptions(value: unknown, replacements: unknown[]): Generator<unknown> {
  if (typeof value === 'object' && value !== null) {
    for (const [key, part] of Object.entries(value)) {
      for (const corrupt of corruptions(part, replacements)) {
        yield Array.isArray(value) ? [corrupt] : { ...value, [key]: corrupt };
      }
    }
  }
  yield* replacements;
}

const junk = [
  ...awkward,
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), { seed, numRuns: 6 }),
];
const asText = (value: unknown) =>
  typeof value === 'string' ? value.replace('\uD800', '%') : JSON.stringify(value);

function* malformed(request: LooseRequest, { query }: Endpoint): Generator<LooseRequest> {
  for (const [key] of Object.entries(request.params ?? {})) {
    for (const text of junk.map(asText).filter((it) => it.trim())) {
      yield { ...request, params: { ...request.params, [key]: text } };
    }
  }
  for (const key of [...Object.keys(request.query ?? {}), 'unknown']) {
    for (const text of junk.map(asText))
      yield { ...request, query: { ...request.query, [key]: text } };
  }
  if (query) for (const cursor of brokenCursors) yield { ...request, query: { cursor } };
  if (request.body) for (const body of corruptions(request.body, junk)) yield { ...request, body };
}

let firm: Firm;
beforeAll(async () => {
  firm = await openFirm(await startTestServer());
});
afterAll(() => firm.server.close());

function callerFor({ access }: Endpoint, { people }: Scene) {
  if (access === 'public' || access.includes('customer')) return people.owner;
  return access.includes('operator') ? people.operator : people.consultant;
}

async function expectNoFailure(send: Promise<{ status: number }>, sent: unknown): Promise<void> {
  expect((await send).status, JSON.stringify(sent).slice(0, 300)).toBeLessThan(500);
}

describe('malformed requests are refused and never fail the server', () => {
  // Each price list that gets as far as being read starts a thread.
  it.each(endpointNames)(
    '%s',
    async (name) => {
      const endpoint: Endpoint = endpoints[name];
      const scene = await setScene(firm);
      const caller = callerFor(endpoint, scene);
      const valid = scene.requests[name];

      if (endpoint.method !== 'GET') {
        const url = firm.server.url + pathOf(name, valid.params);
        for (const [type, body] of [
          ['application/json', '{"a":'],
          ['application/json', `${'['.repeat(20_000)}${']'.repeat(20_000)}`],
          ['application/json', '{"a":1e999}'],
          ['application/json; charset=utf-16', '\uFEFF{}'],
          ['text/plain', 'a'],
          ['multipart/form-data', 'a'],
          [
            'multipart/form-data; boundary=b',
            '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
          ],
        ] as const) {
          const headers = { authorization: `Bearer ${caller.token}`, 'content-type': type };
          await expectNoFailure(fetch(url, { method: endpoint.method, headers, body }), [
            type,
            body,
          ]);
        }
      }
      for (const request of malformed(valid, endpoint))
        await expectNoFailure(caller.attempt(name, request), request);
      await firm.server.anonymous.call('checkHealth');
    },
    180_000,
  );

  it('every booking action', async () => {
    const { customer, operator, hire, cement } = firm;
    const workerIds = [(await hire()).id];
    const materials = [{ materialId: cement.id, quantity: 1 }];
    const scenes: [
      typeof customer | typeof operator,
      Parameters<typeof customer.book>[0],
      BookingCommand,
    ][] = [
      [
        customer,
        'draft',
        { action: 'edit', days: 2, startDate: '2027-03-20', materials, description: 'a' },
      ],
      [customer, 'draft', { action: 'submit', expectedTotalIdr: 1 }],
      [operator, 'submitted', { action: 'assignWorkers', workerIds }],
      [
        operator,
        'confirmed',
        { action: 'reschedule', startDate: '2027-04-20', workerIds, reason: 'a' },
      ],
      [operator, 'paid', { action: 'cancel', reason: 'a', refundIdr: 1, version: 0 }],
      [customer, 'cancelled', { action: 'setRefundAccount', ...refundAccount }],
      [operator, 'cancelled', { action: 'recordRefund', reference: 'a' }],
      [customer, 'paid', { action: 'rate', rating: 1 }],
    ];
    for (const [caller, status, command] of scenes) {
      const { id } = await customer.book(status);
      for (const body of corruptions(command, junk)) {
        await expectNoFailure(caller.attempt('actOnBooking', { params: { id }, body }), body);
      }
    }
  });

  it("the board's search", async () => {
    for (const q of junk.map(asText))
      await expectNoFailure(firm.operator.attempt('listBookings', { query: { q } }), q);
  });

  it.each(['uploadPhoto', 'importPriceList'] as const)('corrupt files sent to %s', async (name) => {
    const images = await Promise.all(
      [plainImage().jpeg(), plainImage().png(), plainImage().webp()].map((it) => it.toBuffer()),
    );
    const noise = fc.sample(fc.uint8Array({ minLength: 64, maxLength: 2_000, size: 'max' }), {
      seed,
      numRuns: 2,
    });
    const files = [
      Buffer.alloc(0),
      ...noise.map((bytes) => Buffer.concat([Buffer.from('PK\x03\x04'), bytes])),
      ...images.flatMap((image) => [
        image.subarray(0, 40),
        Buffer.concat([image.subarray(0, 24), noise[0]!]),
      ]),
    ];
    for (const bytes of files) {
      expect((await firm.operator.refusal(name, { file: { name: 'a', bytes } })).status).toBe(422);
    }
  });

  it('every socket call', async () => {
    const { people, socketCalls, records } = await setScene(firm);
    const socket = await people.owner.connect();
    const calls = {
      ...socketCalls,
      'message:send': { ...socketCalls['message:send'], photoUrl: records.photoUrl },
    };
    for (const [name, valid] of Object.entries(calls)) {
      for (const payload of [...corruptions(valid, junk), Buffer.from('a')]) {
        // Once with no acknowledgement to call.
        socket.raw.emit(name, payload, payload);
        const answer = await socket.raw.emitWithAck(name, payload);
        expect(String(answer.code), JSON.stringify(payload).slice(0, 300)).not.toMatch(
          /INTERNAL|STORAGE/,
        );
      }
    }
    expect(await socket.call('join', socketCalls.join)).toHaveProperty('lastSeq');
    socket.close();
  });
});
