import { afterAll, beforeAll, expect, it } from 'vitest';

import { endpointNames, endpoints, type Endpoint } from '#contract';

import { startTestServer } from '../testing';
import { contentsOf } from '../testing/contents';
import { openFirm, outcomeOf, type Firm } from '../testing/firm';
import { setScene, type Scene } from '../testing/scene';

const writes = endpointNames.filter((name) => {
  const { method, access }: Endpoint = endpoints[name];
  return method !== 'GET' && access !== 'public';
});

let firm: Firm;
let scene: Scene;
const contents = () => contentsOf(firm.server.services.db, firm.server.services.photoStore);

// The sessions end behind the server's back, as they do for a request that is already past its check.
beforeAll(async () => {
  firm = await openFirm(await startTestServer());
  scene = await setScene(firm);
  const { owner, consultant, operator } = scene.people;
  await Promise.all([owner, consultant, operator].map((person) => person.call('getMe')));
  await firm.server.services.db.deleteFrom('sessions').execute();
});
afterAll(() => firm.server.close());

it.each(writes)('%s checks its caller as it writes', async (name) => {
  const { access }: Endpoint = endpoints[name];
  const { owner, consultant, operator } = scene.people;
  const person = [owner, consultant, operator].find(({ user }) => access.includes(user.role))!;
  expect((await person.attempt('listTrades')).status, 'the session is still cached').toBe(200);

  const before = await contents();
  expect(outcomeOf(await person.attempt(name, scene.requests[name]))).toBe('UNAUTHORIZED');
  expect(await contents()).toEqual(before);
});

it('saves no draft, which takes no transaction without photos', async () => {
  const { owner } = scene.people;
  const before = await contents();
  expect(outcomeOf(await owner.attempt('createBooking', { body: owner.input }))).toBe(
    'UNAUTHORIZED',
  );
  expect(await contents()).toEqual(before);
});
