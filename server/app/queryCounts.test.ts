import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, it } from 'vitest';

import {
  endpointNames,
  endpoints,
  limits,
  type Endpoint,
  type EndpointName,
  type Page,
} from '#contract';

import {
  sampleAddress,
  startTestServer,
  withStatements,
  type LooseRequest,
  type SignedInClient,
  type TestServer,
} from '../testing';
import { actOn, openConsultation, samplePlan } from '../testing/chats';
import { openFirm } from '../testing/firm';

const rowCount = 5;

const pagedNames = endpointNames.filter((name) => {
  const { query }: Endpoint = endpoints[name];
  return query !== undefined && 'limit' in Object(Reflect.get(query, 'shape'));
});

let server: TestServer;
let operator: SignedInClient;
/** Lists that are not the operator's plain ones, or that are read in several ways. */
let forms: Partial<Record<EndpointName, [SignedInClient, LooseRequest][]>>;

beforeAll(async () => {
  server = await startTestServer();
  const firm = await openFirm(server);
  const { customer } = firm;
  const consultant = await server.signIn('consultant');
  operator = firm.operator;

  const chatId = await openConsultation(customer);
  await actOn(consultant, chatId, 'claim');
  const submitted = await customer.book('submitted');
  const underWay = {
    params: { id: (await customer.book('in_progress', { startDate: '2027-03-02' })).id },
  };
  for (let index = 0; index < rowCount; index++) {
    const name = `Sample ${index}`;
    await operator.call('postReport', { ...underWay, body: { id: randomUUID(), text: name } });
    await customer.call('reportProblem', { ...underWay, body: { id: randomUUID(), text: name } });
    await customer.book('paid', { photoUrls: [await customer.uploadPhoto()] });
    await customer.book('submitted');
    await customer.call('createAddress', { body: sampleAddress });
    await server.signIn('consultant');
    await server.signIn('customer');
    await operator.call('createPackage', { body: { name, description: name, priceIdr: 1 } });
    await operator.call('createCommonJob', {
      body: { name, jobs: [{ tradeId: firm.trade.id, workerCount: 1, days: 1 }] },
    });
    await operator.call('createCity', {
      body: { name, lat: 1, lng: 100, timeZone: 'Asia/Jakarta' },
    });
    await consultant.call('createPlan', { body: await samplePlan(operator, chatId) });
    await openConsultation(customer);
    await actOn(consultant, await openConsultation(customer), 'claim');
  }

  const boards = [
    {},
    { view: 'active' },
    { view: 'needsAction' },
    { q: 'siti' },
    { q: 'tukang' },
    { task: 'toConfirm' },
  ];
  forms = {
    listAddresses: [[customer, {}]],
    listBookings: [
      [customer, {}],
      [customer, { query: { view: 'active' } }],
      ...boards.map((query): [SignedInClient, LooseRequest] => [operator, { query }]),
    ],
    listCrewOptions: [[operator, { params: { id: submitted.id } }]],
    listReports: [[customer, underWay]],
    listProblems: [[customer, underWay]],
    listConsultations: [
      [customer, {}],
      [consultant, { query: { scope: 'mine' } }],
      [consultant, { query: { scope: 'queue' } }],
    ],
    listMessages: [[customer, { params: { id: chatId } }]],
  };
});

afterAll(() => server.close());

async function read(
  client: SignedInClient,
  name: EndpointName,
  request: LooseRequest,
  limit: number,
) {
  const { answer, statements } = await withStatements(() =>
    client.attempt(name, { ...request, query: { ...request.query, limit } }),
  );
  return { queryCount: statements.length, itemCount: (answer.body as Page<unknown>).items.length };
}

it.each(pagedNames)('%s makes no more queries for a full page than for one row', async (name) => {
  for (const [client, request] of forms[name] ?? [[operator, {}]]) {
    // Puts the session in the cache, so that its lookup is not counted.
    await client.call('getMe');
    const one = await read(client, name, request, 1);
    const full = await read(client, name, request, limits.pageSize);

    expect(one.itemCount).toBe(1);
    expect(full.itemCount).toBeGreaterThanOrEqual(rowCount);
    expect(one.queryCount).toBeGreaterThan(0);
    expect(full.queryCount).toBeLessThanOrEqual(one.queryCount);
  }
});

it('counts a call’s own queries, whatever else the server does meanwhile', async () => {
  await operator.call('getMe');
  const { statements } = await withStatements(() =>
    Promise.all([operator.call('listTrades'), server.runHousekeeping()]),
  );
  expect(statements).toEqual([expect.stringContaining('from "trades"')]);
});
