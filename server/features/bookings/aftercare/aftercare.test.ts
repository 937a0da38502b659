import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { limits, type BookingDetail, type InputOf } from '#contract';

import { chores } from '../..';
import { runDueChores } from '../../../services/housekeeping';
import type { SignedInClient } from '../../../testing';
import { auditBooks } from '../../../testing/books';
import { contentsOf } from '../../../testing/contents';
import { openFirm, outcomeOf, race, type Firm } from '../../../testing/firm';

type Ref = { id: string };
type Command = InputOf<'actOnProblem', 'body'>;

const note = (text = 'Pipa bocor lagi') => ({ id: randomUUID(), text });
const on = ({ id }: Ref) => ({ params: { id } });
const kindsOf = ({ tasks }: BookingDetail) => tasks.map(({ kind }) => kind);
const resolving = (extra: object = {}): Command => ({
  action: 'resolveProblem',
  ...note('Maaf, Bu'),
  ...extra,
});
const reopening = (extra: object = {}): Command => ({
  action: 'reopenProblem',
  ...note(),
  ...extra,
});
const revisit = { startDate: '2027-03-15', workerCount: 1, days: 2 };

function step(client: SignedInClient, order: Ref, problem: Ref, body: Command) {
  return client
    .attempt('actOnProblem', { params: { id: order.id, problemId: problem.id }, body })
    .then(outcomeOf);
}

async function premium({ operator }: Firm, promises: object) {
  const body = { name: randomUUID(), description: 'Paket', priceIdr: 1_000, ...promises };
  return { premiumPackageId: (await operator.call('createPackage', { body })).id };
}

/** Its one worker is all that was billed, and its work is done. */
async function completed({ customer, travelTo }: Firm, changes: object = {}) {
  const order = await customer.book('in_progress', { workerCount: 1, ...changes });
  await travelTo('2027-03-12T10:00:00Z');
  return customer.act(order, { action: 'complete' });
}

async function withProblem() {
  const firm = await openFirm();
  const order = await completed(firm);
  const problem = await firm.customer.call('reportProblem', { ...on(order), body: note() });
  return { ...firm, order, problem, audit: () => auditBooks(firm.server.services.db) };
}

describe('a progress report', () => {
  it('reaches her once, with its photo, and leaves the version alone', async () => {
    const { server, customer, operator, travelTo } = await openFirm();
    const paid = await customer.book('paid');
    const post = (body: InputOf<'postReport', 'body'>) =>
      operator.attempt('postReport', { ...on(paid), body }).then(outcomeOf);
    expect(await post(note())).toBe('INVALID_STATE');
    await travelTo('2027-03-10T03:00:00Z');
    const order = await operator.act(paid, { action: 'start' });
    const socket = await customer.connect();
    const heard: unknown[] = [];
    socket.raw.on('booking:changed', (event) => heard.push(event));

    expect(await post({ ...note(), photoUrls: [await customer.uploadPhoto()] })).toBe(
      'UPLOAD_MISSING',
    );
    expect(await post({ ...note(), jobId: randomUUID() })).toBe('INVALID_INPUT');
    server.clock.advance(1_000);
    const body = { ...note('Plester selesai'), photoUrls: [await operator.uploadPhoto()] };
    expect([await post(body), await post(body)]).toEqual(['ok', 'ok']);
    expect(await post({ ...body, text: 'Lain' })).toBe('ALREADY_SENT');

    const seen = await customer.read(order);
    expect(seen).toMatchObject({
      version: order.version,
      reportCount: 1,
      latestReport: { text: 'Plester selesai', jobId: order.jobs[0]!.id, authorName: 'Olivia' },
    });
    expect(seen.updatedAt > order.updatedAt).toBe(true);
    expect(
      (await customer.notices(order)).filter(({ body }) => body === 'Plester selesai'),
    ).toHaveLength(1);
    await socket.catchUp();
    expect(heard).toEqual([{ id: order.id }]);
    socket.close();

    await post(note('Acian'));
    await travelTo('2027-03-19T03:00:00Z');
    await runDueChores(server.services, chores);
    const { items } = await operator.call('listReports', on(order));
    expect(items.map(({ text }) => text)).toEqual(['Acian', 'Plester selesai']);
    expect((await fetch(server.url + items[1]!.photoUrls[0])).status).toBe(200);
  });

  it('is a task on each work day without one, where the package promises it', async () => {
    const firm = await openFirm();
    const { customer, operator, travelTo } = firm;
    const dates = { workerCount: 1, startDate: '2027-03-13' };
    const order = await customer.book('in_progress', {
      ...dates,
      ...(await premium(firm, { dailyReports: true })),
    });
    const queue = async () =>
      (await operator.call('listBookings', { query: { task: 'reportDue' } })).items.length;
    const post = () => operator.call('postReport', { ...on(order), body: note() });

    expect(order.tasks).toEqual([
      { kind: 'reportDue', action: 'postReport', jobId: order.jobs[0]!.id },
    ]);
    await post();
    expect(await queue()).toBe(0);
    await travelTo('2027-03-14T16:59:00Z');
    expect(await queue(), 'Sunday').toBe(0);
    await travelTo('2027-03-14T17:00:00Z');
    expect(await queue(), 'Monday').toBe(1);
    await post();
    await operator.act(order, { action: 'finishJob' });
    await travelTo('2027-03-16T03:00:00Z');
    expect(await queue(), 'after an early finish').toBe(0);
    expect(await auditBooks(firm.server.services.db)).toEqual([]);
  });
});

describe('a problem', () => {
  it('is a task until it is answered, and again when she reopens it, up to the limits', async () => {
    const { customer, operator, order, problem, audit } = await withProblem();
    const report = (booking: Ref, body = note()) =>
      customer.attempt('reportProblem', { ...on(booking), body }).then(outcomeOf);
    expect(await report(await customer.book('paid', { startDate: '2027-04-01' }))).toBe(
      'INVALID_STATE',
    );
    expect(await report(order, { id: problem.id, text: problem.text })).toBe('ok');
    expect(kindsOf(await operator.read(order))).toEqual(['problemOpen']);
    expect(
      (await operator.notices(order)).filter(({ title }) => title === 'Problem reported'),
    ).toHaveLength(1);
    expect(await step(customer, order, problem, reopening())).toBe('INVALID_STATE');

    const answer = resolving({ version: 0 });
    expect(await step(operator, order, problem, answer)).toBe('ok');
    expect(await operator.read(order)).toMatchObject({ version: order.version, tasks: [] });
    expect((await customer.notices(order)).at(-1)?.body).toBe(`Order ${order.code}: Maaf, Bu`);
    expect(await step(operator, order, problem, reopening())).toBe('FORBIDDEN');
    expect(
      await step(
        customer,
        order,
        problem,
        reopening({ photoUrls: [await customer.uploadPhoto()] }),
      ),
    ).toBe('ok');

    // Neither a late retry nor a colleague's old screen closes it again.
    expect(await step(operator, order, problem, answer)).toBe('ok');
    expect(await step(operator, order, problem, resolving({ version: 0 }))).toBe('BOOKING_CHANGED');
    expect(await operator.read(order)).toMatchObject({
      task: 'problemOpen',
      problems: [
        {
          status: 'open',
          version: 2,
          allowedActions: ['resolveProblem'],
          steps: [{ staffName: 'Olivia' }, { photoUrls: [expect.any(String)] }],
        },
      ],
    });

    const outcomes = [];
    for (let count = 1; count <= limits.reopenings; count++) {
      await step(operator, order, problem, resolving());
      outcomes.push(await step(customer, order, problem, reopening()));
    }
    for (let count = 1; count <= limits.problemsPerOrder; count++)
      outcomes.push(await report(order));
    const lastRefused = (limit: number) => [...Array(limit - 1).fill('ok'), 'ORDER_FULL'];
    expect(outcomes).toEqual([
      ...lastRefused(limits.reopenings),
      ...lastRefused(limits.problemsPerOrder),
    ]);
    expect(await audit()).toEqual([]);
  });

  it('is credited once, and not towards labour that never came', async () => {
    const { customer, operator, server } = await openFirm();
    const order = await customer.book('completed');
    const problem = await customer.call('reportProblem', { ...on(order), body: note() });
    expect(await step(operator, order, problem, resolving({ creditIdr: order.totalIdr + 1 }))).toBe(
      'INVALID_INPUT',
    );
    const answer = resolving({ creditIdr: 100_000 });
    expect([
      await step(operator, order, problem, answer),
      await step(operator, order, problem, answer),
    ]).toEqual(['ok', 'ok']);
    expect(await step(operator, order, problem, { ...answer, creditIdr: 5 } as Command)).toBe(
      'ALREADY_SENT',
    );

    const after = await customer.read(order);
    expect(after.ledger.filter(({ kind }) => kind === 'credit')).toMatchObject([
      { amountIdr: 100_000, reason: 'Maaf, Bu' },
    ]);
    expect(after).toMatchObject({
      money: { refundDueIdr: 100_000 },
      task: 'labourShort',
      labourShortfall: order.labourShortfall,
    });
    expect(await auditBooks(server.services.db)).toEqual([]);
  });

  it('gets a revisit that holds its crew, never asks for money and runs to completion', async () => {
    const { customer, operator, order, problem, hire, travelTo, cement, audit } =
      await withProblem();
    expect(
      await step(
        operator,
        order,
        problem,
        resolving({ revisit: { ...revisit, startDate: '2027-03-11' } }),
      ),
    ).toBe('START_DATE_TOO_EARLY');
    expect(await step(operator, order, problem, resolving({ revisit }))).toBe('ok');
    const link = (await customer.read(order)).problems[0]!.steps[0]!.revisit!;
    expect(await customer.read(link)).toMatchObject({
      ...link,
      revisitOf: { id: order.id, code: order.code },
      status: 'submitted',
      task: 'toConfirm',
      totalIdr: 0,
      endDate: '2027-03-16',
      description: problem.text,
      address: order.address,
    });
    expect((await operator.call('listBookings', { query: { q: 'siti' } })).items[0]?.id).toBe(
      link.id,
    );

    const workerIds = [(await hire()).id];
    expect(await operator.act(link, { action: 'confirm', workerIds })).toMatchObject({
      status: 'paid',
      ledger: [],
      paymentInstructions: null,
    });
    const other = await customer.book('submitted', { startDate: '2027-03-16' });
    expect(await operator.tries(other, { action: 'confirm', workerIds })).toBe(
      'WORKER_UNAVAILABLE',
    );
    const materials = [{ materialId: cement.id, quantity: 1 }];
    expect(
      await operator.tries(link, {
        action: 'proposeChange',
        id: randomUUID(),
        reason: 'Semen',
        materials,
      }),
    ).toBe('INVALID_STATE');
    expect((await customer.read(link)).allowedActions).toEqual([]);

    await travelTo('2027-03-15T03:00:00Z');
    await operator.act(link, { action: 'start' });
    expect(await customer.act(link, { action: 'complete' })).toMatchObject({
      status: 'completed',
      tasks: [],
      balanceIdr: 0,
    });
    expect(JSON.stringify(await customer.notices(link))).not.toMatch(/Rp|transfer/);
    expect(await audit()).toEqual([]);
  });

  it('is resolved once when twenty operators race: one credit, one revisit', async () => {
    const { customer, order, problem, addOperators, audit } = await withProblem();
    const operators = await addOperators();
    const outcomes = await race((index) =>
      step(operators[index]!, order, problem, resolving({ creditIdr: 1_000, revisit })),
    );

    expect(outcomes.toSorted()).toEqual([...Array(19).fill('INVALID_STATE'), 'ok']);
    expect((await customer.read(order)).money.creditedIdr).toBe(1_000);
    expect((await customer.call('listBookings')).items).toHaveLength(2);
    expect(await audit()).toEqual([]);
  });

  it('alternates, and keeps its task true, when resolving races reopening', async () => {
    const { customer, order, problem, addOperators, audit } = await withProblem();
    const operators = await addOperators();
    await step(operators[0]!, order, problem, resolving());
    const outcomes = await race((index) =>
      index % 2
        ? step(operators[index]!, order, problem, resolving())
        : step(customer, order, problem, reopening()),
    );

    const {
      problems: [after],
      task,
    } = await customer.read(order);
    const taken = outcomes.filter((outcome) => outcome !== 'INVALID_STATE');
    expect(taken).toEqual(after!.steps.slice(1).map(() => 'ok'));
    expect(after!.steps.map(({ action }) => action)).toEqual(
      after!.steps.map((_, index) => (index % 2 ? 'reopenProblem' : 'resolveProblem')),
    );
    expect([after!.status, task]).toEqual(
      taken.length % 2 ? ['open', 'problemOpen'] : ['resolved', null],
    );
    expect(await audit()).toEqual([]);
  });
});

it('freezes the longer warranty, counts it from completion and judges each problem by it', async () => {
  const firm = await openFirm();
  const { customer, operator, travelTo } = firm;
  const standard = (warrantyDays: number) =>
    operator.call('updateSettings', { body: { warrantyDays } });
  expect(await customer.draft()).toMatchObject({ warrantyDays: 0 });
  await standard(30);
  const seen = await customer.draft(await premium(firm, { warrantyDays: 7 }));
  expect(seen).toMatchObject({ warrantyDays: 30, warrantyUntil: null });
  await standard(1);
  expect(await customer.tries(seen, { action: 'submit', expectedTotalIdr: seen.totalIdr })).toBe(
    'PRICE_CHANGED',
  );

  const order = await completed(firm, await premium(firm, { warrantyDays: 3 }));
  await standard(365);
  const report = () => customer.call('reportProblem', { ...on(order), body: note() });
  await travelTo('2027-03-15T16:59:00Z');
  const problem = await report();
  await travelTo('2027-03-15T17:00:00Z');
  await report();
  expect(await customer.read(order)).toMatchObject({
    warrantyDays: 3,
    warrantyUntil: '2027-03-15',
    problems: [{ isUnderWarranty: false }, { isUnderWarranty: true }],
  });

  await step(
    operator,
    order,
    problem,
    resolving({ revisit: { ...revisit, startDate: '2027-03-16' } }),
  );
  expect(await customer.read((await customer.call('listBookings')).items[0]!)).toMatchObject({
    totalIdr: 0,
    warrantyUntil: '2027-03-15',
  });
});

it('shows a rating’s comment, and opens one problem for one or two stars', async () => {
  const firm = await openFirm();
  const { customer, operator } = firm;
  const [low, silent, fair] = [
    await customer.book('paid'),
    await customer.book('paid'),
    await customer.book('in_progress'),
  ];
  for (const order of [low, silent]) await operator.act(order, { action: 'start' });

  expect(await customer.tries(low, { action: 'complete', comment: 'Kotor' })).toBe('INVALID_INPUT');
  await customer.act(low, { action: 'complete', rating: 2, comment: 'Kotor' });
  expect(await customer.tries(low, { action: 'rate', rating: 1 })).toBe('ALREADY_RATED');
  expect(await operator.read(low)).toMatchObject({
    ratingComment: 'Kotor',
    task: 'problemOpen',
    problems: [{ text: 'Kotor', rating: 2 }],
  });
  expect((await customer.notices(low)).at(-1)?.body).toContain('We are sorry');
  expect((await operator.notices(low)).at(-1)?.body).toContain('rated 2 of 5');

  for (const order of [silent, fair]) await customer.act(order, { action: 'complete' });
  expect(await customer.act(silent, { action: 'rate', rating: 1 })).toMatchObject({
    ratingComment: null,
    problems: [{ text: '', status: 'open' }],
  });
  expect(await customer.act(fair, { action: 'rate', rating: 3, comment: 'Cukup' })).toMatchObject({
    ratingComment: 'Cukup',
    problems: [],
  });
  expect(await auditBooks(firm.server.services.db)).toEqual([]);
});

it('erases reports, problems, comments and their photos with her account, and takes no more', async () => {
  const firm = await openFirm();
  const { customer, operator, server } = firm;
  const order = await completed(firm);
  const withPhoto = async (client: SignedInClient) => ({
    ...note('Zztext'),
    photoUrls: [await client.uploadPhoto()],
  });
  await operator.call('postReport', { ...on(order), body: await withPhoto(operator) });
  const problem = await customer.call('reportProblem', {
    ...on(order),
    body: await withPhoto(customer),
  });
  expect(
    await step(operator, order, problem, resolving({ text: 'Zzreply', creditIdr: 1_000, revisit })),
  ).toBe('ok');
  expect(await step(customer, order, problem, reopening(await withPhoto(customer)))).toBe('ok');
  await customer.act(order, { action: 'rate', rating: 1, comment: 'Zzcomment' });

  await customer.call('deleteMe', {});
  const { tables, photos } = await contentsOf(server.services.db, server.services.photoStore);
  expect(JSON.stringify(tables)).not.toContain('Zz');
  expect(photos).toEqual({});
  expect(await operator.read(order)).toMatchObject({
    latestReport: null,
    problems: [],
    task: 'refundDue',
    money: { creditedIdr: 1_000 },
  });
  expect((await operator.refusal('postReport', { ...on(order), body: note() })).code).toBe(
    'INVALID_STATE',
  );
  expect(await auditBooks(server.services.db)).toEqual([]);
});
