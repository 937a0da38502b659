import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { chores } from '../../server/features';
import { say } from '../../server/testing/chats';
import { createClient, type Outcome } from '../../server/testing/client';
import { outcomeOf } from '../../server/testing/firm';
import { numbered } from '../chat/device';
import { runCommand } from '../support/serverProcess';
import { act, newPhone, on, printedCode, signIn } from './support/business';
import { serveForTest, storageForTest, withBucket, withPostgres } from './support/fixtures';
import { socketOn, startPair } from './support/pair';

const cluster = withPostgres();
const bucket = withBucket();
const start = (settings = {}) => startPair(cluster(), { ...bucket(), ...settings });

it('carries chat and live updates across, once each and in order', async () => {
  const { first, second, operator, openChat, submit } = await start();
  const { id, customer, consultant } = await openChat();
  const [near, far] = [await socketOn(first, customer), await socketOn(second, consultant)];

  // Every tenth is too large for one NOTIFY.
  const texts = numbered(1, 100).map((text, index) =>
    index % 10 === 0 ? text + '家'.repeat(3_900) : text,
  );
  const sent = await Promise.all(texts.map((text) => say(near, id, text)));
  await far.next('message:new', ({ seq }) => seq === texts.length);
  const reply = await say(far, id, 'Baik');
  await near.next('message:new', ({ text }) => text === 'Baik');
  for (const socket of [near, far])
    expect(socket.received('message:new')).toEqual([...sent, reply]);

  const board = await socketOn(second, operator);
  const booking = await submit(customer);
  expect(await board.next('booking:changed')).toEqual({ id: booking.id });
  expect(await board.next('notification:new')).toMatchObject({ bookingId: booking.id });
  expect([near, far, board].flatMap((socket) => socket.received('resync'))).toEqual([]);
});

it('ends a session everywhere: by signing out, by deactivation and by add-operator', async () => {
  const { first, second, settings, operator, addCustomer, addConsultant } = await start();
  const [customer, consultant] = [await addCustomer(), await addConsultant()];
  const promoted = await signIn(first);
  const endings = [
    [customer, () => customer.call('signOut')],
    [
      consultant,
      () =>
        operator.call('updateStaff', {
          params: { id: consultant.user.id },
          body: { active: false },
        }),
    ],
    [promoted, () => runCommand(['add-operator', promoted.user.phone, 'Sample'], settings)],
  ] as const;

  const bystander = await socketOn(second, operator);
  for (const [person, end] of endings) {
    const socket = await socketOn(second, person);
    await end();
    expect(await socket.closed).toBe('io server disconnect');
    expect(await on(second, person).refusal('getMe')).toMatchObject({ status: 401 });
  }
  await bystander.catchUp();
  expect(bystander.received('resync')).toEqual([]);
});

it('ends a session by add-operator beside a server on SQLite too', async () => {
  const { environment } = await storageForTest();
  const server = await serveForTest(environment);
  const promoted = await signIn(server);
  const socket = await socketOn(server, promoted);

  await runCommand(['add-operator', promoted.user.phone, 'Sample'], environment);
  expect(await socket.closed).toBe('io server disconnect');
  expect(await promoted.refusal('getMe')).toMatchObject({ status: 401 });
});

it('gives a race on a worker, a proof or a claim one winner', async () => {
  const { first, second, ...business } = await start();
  const eight = <Value>(make: (index: number) => Promise<Value>) =>
    Promise.all(Array.from({ length: 8 }, (_, index) => make(index)));
  const side = (index: number) => (index % 2 === 0 ? first : second);
  const race = async (attempt: (index: number) => Promise<Outcome>) =>
    (await eight(attempt)).map(outcomeOf).sort();
  const oneWinner = (refusal: string) => [...Array<string>(7).fill(refusal), 'ok'];
  // One person's writes take turns, so a race needs several.
  const operators = await eight(() => business.addStaff('operator'));
  const consultants = await eight(business.addConsultant);

  for (let round = 0; round < 5; round++) {
    const customer = await business.addCustomer();
    const bookings = await eight(() => business.submit(customer));
    const body = { action: 'assignWorkers', workerIds: [(await business.hire()).id] };
    const assigning = await race((index) =>
      on(side(index), operators[index]!).attempt('actOnBooking', {
        params: { id: bookings[index]!.id },
        body,
      }),
    );
    expect(assigning).toEqual(oneWinner('WORKER_UNAVAILABLE'));

    const proof = await business.sendProof(customer);
    const deciding = await race((index) =>
      on(side(index), operators[index]!).attempt('decidePayment', {
        params: { id: proof.bookingId, paymentId: proof.id },
        body: { status: index < 4 ? 'verified' : 'rejected', note: 'Checked' },
      }),
    );
    expect(deciding).toEqual(oneWinner('PROOF_DECIDED'));

    const { id } = await customer.call('createConsultation', { body: { topic: 'Roof' } });
    const claiming = await race((index) =>
      on(side(index), consultants[index]!).attempt('actOnConsultation', {
        params: { id },
        body: { action: 'claim' },
      }),
    );
    expect(claiming).toEqual(oneWinner('ALREADY_CLAIMED'));
  }
});

it('shares sign-in codes, their limits, the signing key and the photos', async () => {
  const { first, second, addCustomer, sendProof } = await start();
  const sides = [createClient(first.url), createClient(second.url)] as const;
  const verify = async (side: number, phone: string, code: string) =>
    outcomeOf(await sides[side % 2]!.attempt('verifyCode', { body: { phone, code } }));

  const [phone, guessed] = [newPhone(), newPhone()];
  for (const to of [phone, guessed]) await sides[0].call('requestCode', { body: { phone: to } });
  expect(await sides[1].refusal('requestCode', { body: { phone } })).toMatchObject({ status: 429 });
  expect(await verify(1, phone, await printedCode(first, phone))).toBe('ok');

  const code = await printedCode(first, guessed);
  for (let side = 0; side < 5; side++) {
    expect(await verify(side, guessed, code === '000000' ? '111111' : '000000')).toBe('CODE_WRONG');
  }
  expect(await verify(1, guessed, code)).toBe('CODE_EXPIRED');

  const { proofUrl } = await sendProof(await addCustomer());
  const photo = await fetch(`${second.url}${proofUrl}`);
  expect([photo.status, photo.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
});

it('migrates once and runs each housekeeping chore once', async () => {
  const { first, second, settings, db } = await start();
  await Promise.all([first.stop('SIGTERM'), second.stop('SIGTERM')]);
  expect((await sql`select version from migrations order by version`.execute(db)).rows).toEqual([
    { version: 1 },
    { version: 2 },
  ]);

  // A trigger counts the claims, and the statements of one chore, which run even with nothing to remove.
  await sql
    .raw(
      `update housekeeping set "nextRunAt" = 0;
      create table runs (name text);
      create function note() returns trigger language plpgsql as
        'begin insert into runs values (tg_table_name); return null; end';
      create trigger note after update on housekeeping for each row execute function note();
      create trigger note after delete on "codeSends" for each statement execute function note()`,
    )
    .execute(db);
  const restarted = await Promise.all([1, 2, 3].map(() => serveForTest(settings)));
  // A graceful stop waits for the round in progress.
  await Promise.all(restarted.map((server) => server.stop('SIGTERM')));

  const runs = await sql`select name, count(*) from runs group by name order by name`.execute(db);
  expect(runs.rows).toEqual([
    { name: 'codeSends', count: 1 },
    { name: 'housekeeping', count: Object.keys(chores).length },
  ]);
});

it('sends its last events before a graceful stop', async () => {
  const { first, second, operator, addCustomer, submit } = await start();
  const customer = await addCustomer();
  const booking = await submit(customer);
  const socket = await socketOn(second, customer);

  await act(operator, booking, { action: 'cancel', reason: 'No crew' });
  await first.stop('SIGTERM');
  await socket.next('notification:new', ({ body }) => body.includes('No crew'));
  expect(socket.received('resync')).toEqual([]);
});
