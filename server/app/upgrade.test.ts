import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { describe, expect, it, onTestFinished } from 'vitest';

import { addDays } from '#contract';

import { restore } from '../backup';
import { createLog } from '../basics/log';
import { openDatabase } from '../database';
import { diskStore } from '../features/uploads';
import { createClient, createStorage, serverForTest, type TestStorage } from '../testing';
import { auditBooks } from '../testing/books';
import { releasedFile, unpackReleasedData } from '../testing/releases';
import answers from '../testing/releases/0.1.0/answers.json';
import releasedApi from '../testing/releases/0.1.0/openapi.json';

/** Worked out by hand from what was done to each order of 1,628,000. Above zero she owes. */
const balances: Record<keyof typeof answers.orders, number> = {
  draft: 0,
  submitted: 0,
  cancelledUnconfirmed: 0,
  confirmed: 1_628_000,
  proofPending: 1_628_000,
  paidInPart: 628_000,
  toppedUp: 0,
  rejectedThenNotedInFull: 0,
  paid: 0,
  shortfallAccepted: 0,
  overpaid: -372_000,
  inProgress: 0,
  completed: 0,
  cancelledWithWorkKept: 0,
  refundDue: -1_628_000,
  refundedTwice: 0,
  overRefunded: 128_000,
  deletedWithRefundDue: -1_000_000,
};

/** Where 0.1.0's answer was the fault. All else is answered as it was. */
const putRight: Partial<Record<keyof typeof balances, object>> = {
  paidInPart: { nextStep: 'payRest' },
  rejectedThenNotedInFull: { status: 'paid', nextStep: 'awaitStart', paymentInstructions: null },
  overpaid: { nextStep: 'giveRefundAccount', refund: { status: 'due', amountIdr: 372_000 } },
  refundedTwice: { refund: { amountIdr: 628_000, reference: 'TRF-3' } },
  overRefunded: {
    nextStep: 'payRest',
    task: 'balanceDue',
    paymentInstructions: { amountIdr: 128_000 },
  },
};

const sources: Record<string, (storage: TestStorage) => Promise<TestStorage>> = {
  async 'data folder'(storage) {
    await unpackReleasedData(storage.dataDir);
    return {
      ...storage,
      database: { kind: 'sqlite', file: join(storage.dataDir, 'renovasi.sqlite') },
    };
  },
  // On PostgreSQL too, where it passes through 0.1.0's own schema.
  async backup(storage) {
    const db = openDatabase(storage.database, createLog('silent'));
    const photoStore = diskStore(join(storage.dataDir, 'photos'));
    const { signal } = new AbortController();
    await restore({
      file: releasedFile('renovasi.backup'),
      db,
      photoStore,
      signal,
      onProgress() {},
    }).finally(() => db.destroy());
    return storage;
  },
};

describe.each(Object.keys(sources))("0.1.0's %s", (source) => {
  async function open() {
    const empty = await createStorage('template0');
    onTestFinished(() => empty.remove());
    const server = await serverForTest({
      storage: await sources[source]!(empty),
      now: answers.now,
    });
    const [customer, operator] = [answers.tokens.customer, answers.tokens.operator].map((token) =>
      createClient(server.url, token),
    );
    return { server, customer: customer!, operator: operator! };
  }

  it('opens with every order, photo and chat whole, and every balance right', async () => {
    const { server, customer, operator } = await open();
    for (const [name, { allowedActions: _, ...before }] of Object.entries(answers.orders)) {
      const order = name as keyof typeof balances;
      const now = await (order === 'draft' ? customer : operator).call('getBooking', {
        params: { id: before.id },
      });
      expect(now, name).toMatchObject({
        ...before,
        ...putRight[order],
        balanceIdr: balances[order],
      });
    }
    expect(await auditBooks(server.services.db)).toEqual([]);

    const params = { id: answers.messages[0]!.consultationId };
    expect((await customer.call('listMessages', { params })).items).toMatchObject(answers.messages);
    expect((await customer.call('listAddresses')).items).toMatchObject(answers.addresses);

    const links = new Set(JSON.stringify(answers).match(/\/photos\/[^"]+/g));
    expect(links.size).toBeGreaterThan(15);
    for (const link of links) expect((await fetch(server.url + link)).status).toBe(200);
  });

  it('has deliveries due for paid orders, and none for work that had begun', async () => {
    const { operator } = await open();
    const paid = (await operator.call('listBookings', { query: { status: 'paid' } })).items;
    const { id } = answers.orders.paid;
    const { deliveries } = await operator.call('listDeliveries');
    const dueSoon = paid.filter(
      ({ startDate }) => startDate < addDays(answers.now.slice(0, 10), 7),
    );
    expect(deliveries.map(({ order }) => order.id).sort()).toEqual(
      dueSoon.map((it) => it.id).sort(),
    );
    expect(dueSoon.map((it) => it.id)).toContain(id);

    for (const { id, materials } of [answers.orders.inProgress, answers.orders.completed]) {
      expect(materials).not.toEqual([]);
      expect((await operator.call('getBooking', { params: { id } })).deliveries).toEqual([]);
    }
  });

  it('exports the same money on the same days, under the names of the time', async () => {
    const { operator } = await open();
    const csv = await operator.call('exportBookings', {
      query: { from: '2027-03-01', to: '2027-03-04' },
    });
    const movements = (text: string) =>
      parse<Record<string, string>>(text, { bom: true, columns: true })
        .filter((line) => line['Received (Rp)'] || line['Refunded (Rp)'])
        .map((line) =>
          ['Type', 'Date', 'Order code', 'Received (Rp)', 'Refunded (Rp)']
            .map((column) => line[column])
            .join(),
        )
        .sort();
    expect(movements(csv)).toEqual(movements(answers.csv));
    expect(csv.startsWith(answers.csv.split('\r')[0]!)).toBe(true);
    expect(csv).not.toContain('Olivia Baru');
  });

  it('goes on from where each order stood', async () => {
    const { customer, operator } = await open();
    const { draft, proofPending, shortfallAccepted } = answers.orders;
    const body = { action: 'submit', expectedTotalIdr: draft.totalIdr } as const;
    expect((await customer.call('actOnBooking', { params: { id: draft.id }, body })).status).toBe(
      'submitted',
    );

    const decide = (
      { id, payments }: typeof shortfallAccepted | typeof proofPending,
      receivedIdr: number,
    ) =>
      operator
        .call('decidePayment', {
          params: { id, paymentId: payments[0]!.id },
          body: { status: 'verified', receivedIdr },
        })
        .then(() => operator.call('getBooking', { params: { id } }));
    expect(await decide(proofPending, 1_628_000)).toMatchObject({ status: 'paid', tasks: [] });
    expect(await decide(shortfallAccepted, 1_500_000)).toMatchObject({
      status: 'confirmed',
      balanceIdr: 100_000,
    });
    expect(
      (await operator.call('listBookings', { query: { q: 'siti', task: 'toConfirm' } })).items,
    ).toHaveLength(2);
  });
});

interface Schema {
  properties?: Record<string, Schema>;
  required?: string[];
  enum?: unknown[];
}

/** Each field, value and parameter that a part of the API names, and each that it demands, by its path. */
function termsOf(part: unknown, path = ''): { named: string[]; demanded: string[] } {
  const terms = { named: [] as string[], demanded: [] as string[] };
  if (typeof part !== 'object' || part === null) return terms;
  const { properties = {}, required, enum: values = [] } = part as Schema;
  const name = Reflect.get(part, 'name') ?? Reflect.get(Object(properties.action), 'const');
  const here = typeof name === 'string' ? `${path}/${name}` : path;
  terms.named.push(...[...Object.keys(properties), ...values].map((term) => `${here}/${term}`));
  if (/requestBody/.test(here) && Array.isArray(required))
    terms.demanded.push(...required.map((field) => `${here}/${field}`));
  for (const [key, child] of Object.entries(part)) {
    const inner = termsOf(
      child,
      /^(\d+|anyOf|oneOf)$/.test(key) && !/responses$/.test(here) ? here : `${here}/${key}`,
    );
    // A field is not demanded where another form of the same object does without it.
    const forms: Schema[] = key === 'anyOf' ? child.filter((form: Schema) => form.properties) : [];
    const isAvoidable = (term: string) =>
      term.lastIndexOf('/') === here.length &&
      forms.some((form) => !form.required?.includes(term.slice(here.length + 1)));
    terms.named.push(here, ...inner.named);
    terms.demanded.push(...inner.demanded.filter((term) => !isAvoidable(term)));
  }
  return terms;
}

it("keeps every call, field and value of 0.1.0's API, and demands nothing new of them", async () => {
  const { url } = await serverForTest();
  const api = (await (await fetch(`${url}/openapi.json`)).json()) as typeof releasedApi;
  const [before, now] = [releasedApi, api].map(({ paths, components }) =>
    termsOf({ paths, components }),
  );
  const [namedBefore, namedNow, demandedBefore] = [before!.named, now!.named, before!.demanded].map(
    (terms) => new Set(terms),
  );

  expect(namedBefore!.size).toBeGreaterThan(2_000);
  expect([...namedBefore!].filter((term) => !namedNow!.has(term))).toEqual([]);
  const isOfAnOldCall = (term: string) => namedBefore!.has(term.slice(0, term.lastIndexOf('/')));
  expect(now!.demanded.filter((term) => isOfAnOldCall(term) && !demandedBefore!.has(term))).toEqual(
    [],
  );
});
