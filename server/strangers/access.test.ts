import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { endpointNames, endpoints, type Endpoint, type EndpointName } from '#contract';

import { startTestServer } from '../testing';
import { openFirm, outcomeOf, type Firm } from '../testing/firm';
import { secret, setScene, type Scene } from '../testing/scene';

type Person = keyof Scene['people'];

const signedOut: Person[] = ['nobody', 'deactivated'];
const customers: Person[] = ['owner', 'otherCustomer'];
const consultants: Person[] = ['consultant', 'formerConsultant', 'otherConsultant'];
const signedIn: Person[] = [...customers, ...consultants, 'operator'];
const strangers: Person[] = [
  'nobody',
  'deactivated',
  'otherCustomer',
  'formerConsultant',
  'otherConsultant',
];

const each = (people: Person[], names: EndpointName[]) =>
  names.map((name) => [name, people] as const);

/** Who may make the scene's request. Written from the product's rules, not from the table's `access`. */
const mayCall = new Map([
  ...each(
    ['operator'],
    ['getSchedule', 'listTimeOff', 'previewTimeOff', 'addTimeOff', 'removeTimeOff'],
  ),
  ...each(
    [...signedOut, ...signedIn],
    ['checkHealth', 'getServerInfo', 'getPhoto', 'requestCode', 'verifyCode'],
  ),
  ...each(signedIn, [
    'signOut',
    'getMe',
    'updateMe',
    'signOutOthers',
    'changePhone',
    'getBadges',
    'uploadPhoto',
    'listNotifications',
    'markNotificationsRead',
    'listTrades',
    'listMaterials',
    'listPackages',
    'listCommonJobs',
    'listCities',
    'listCategories',
    'listCategoryDetails',
    'getSettings',
  ]),
  ...each(customers, [
    'previewDeletion',
    'deleteMe',
    'listAddresses',
    'createAddress',
    'createConsultation',
  ]),
  ...each(['owner'], ['updateAddress', 'deleteAddress', 'createBooking', 'addPayment']),
  ...each([...customers, 'operator'], ['listBookings']),
  ...each(
    ['owner', 'operator'],
    [
      'getBooking',
      'getBookingDocument',
      'actOnBooking',
      'previewChange',
      'listReports',
      'listProblems',
      'reportProblem',
    ],
  ),
  ...each([...customers, ...consultants], ['listConsultations']),
  ...each(
    ['owner', 'consultant'],
    [
      'getConsultation',
      'actOnConsultation',
      'listMessages',
      'markChatRead',
      'getPlan',
      'getPlanDocument',
    ],
  ),
  ...each(['consultant'], ['createPlan', 'revisePlan', 'withdrawPlan']),
  ...each(
    ['operator'],
    [
      'findErasedCustomers',
      'listCustomers',
      'getCustomer',
      'blockCustomer',
      'moveCustomer',
      'exportWorkbook',
      'getWorker',
      'getDaysWorked',
      'exportDaysWorked',
      'exportDaysWorkbook',
      'suggestCrews',
      'findBookingsOnDates',
      'listDeliveries',
      'listStaff',
      'addStaff',
      'updateStaff',
      'createTrade',
      'updateTrade',
      'arrangeTrades',
      'updateCategory',
      'createMaterial',
      'updateMaterial',
      'createPackage',
      'updatePackage',
      'createCommonJob',
      'updateCommonJob',
      'listWorkers',
      'createWorker',
      'updateWorker',
      'createCity',
      'updateCity',
      'importPriceList',
      'switchEntries',
      'updateSettings',
      'getSetupChecklist',
      'countBookings',
      'exportBookings',
      'listCrewOptions',
      'decidePayment',
      'postReport',
      'actOnProblem',
    ],
  ),
]);

let firm: Firm;
beforeAll(async () => {
  firm = await openFirm(await startTestServer());
});
afterAll(() => firm.server.close());

function refusalFor(name: EndpointName, person: Person): string {
  if (signedOut.includes(person)) return 'UNAUTHORIZED';
  const role = customers.includes(person)
    ? 'customer'
    : person === 'operator'
      ? person
      : 'consultant';
  const { access }: Endpoint = endpoints[name];
  if (!access.includes(role)) return 'FORBIDDEN';
  // The problem is hers, and resolving it is not.
  if (name === 'actOnProblem' && person === 'owner') return 'FORBIDDEN';
  // An operator gives a customer and an address, never a saved address's id.
  if (name === 'createBooking' && person === 'operator') return 'INVALID_INPUT';
  // That request names the owner's address in its body, not a record in its path.
  return name === 'createBooking' ? 'ADDRESS_MISSING' : 'NOT_FOUND';
}

/** The owner's records as those who may see them do. */
function readRecords({ people: { owner }, records }: Scene) {
  return Promise.all([
    owner.call('listAddresses'),
    owner.read(records.unpaid),
    owner.read(records.withProof),
    owner.read(records.finished),
    owner.call('getConsultation', { params: { id: records.chat.id } }),
    owner.call('listMessages', { params: { id: records.chat.id } }),
  ]);
}

describe('every endpoint, called by everyone', () => {
  let scene: Scene | undefined;
  const currentScene = async () => (scene ??= await setScene(firm));

  it.each(endpointNames)('%s', async (name) => {
    const allowed = mayCall.get(name);
    if (!allowed) throw new Error(`Say who may call ${name}.`);

    const untouched = await currentScene();
    const before = await readRecords(untouched);
    for (const person of [...signedOut, ...signedIn].filter((it) => !allowed.includes(it))) {
      const outcome = await untouched.people[person].attempt(name, untouched.requests[name]);
      expect(outcomeOf(outcome), person).toBe(refusalFor(name, person));
    }
    expect(await readRecords(untouched)).toEqual(before);

    for (const person of allowed) {
      const { people, requests } = await currentScene();
      if (endpoints[name].method !== 'GET') scene = undefined;
      const outcome = await people[person].attempt(name, requests[name]);
      expect(outcomeOf(outcome), person).toBe('ok');
      if (strangers.includes(person))
        expect(JSON.stringify(outcome.body ?? '')).not.toContain(secret);
    }
  });
});

describe('every socket call, made by everyone', () => {
  it('refuses the connection without a live session', async () => {
    const { people } = await setScene(firm);
    for (const person of signedOut) {
      await expect(people[person].connect()).rejects.toMatchObject({
        data: { code: 'UNAUTHORIZED' },
      });
    }
  });

  it("answers only the chat's two parties, and tells no one else", async () => {
    const { people, socketCalls } = await setScene(firm);
    const sockets = await Promise.all(signedIn.map((person) => people[person].connect()));
    const heard = sockets.map((socket) => {
      const events: unknown[] = [];
      socket.raw.onAny((...event) => events.push(event));
      return events;
    });

    for (const [index, person] of signedIn.entries()) {
      for (const [name, payload] of Object.entries(socketCalls)) {
        const answer = await sockets[index]!.call(name as 'join', payload as string);
        const code = 'code' in answer ? answer.code : 'ok';
        const isParty = person === 'owner' || person === 'consultant';
        expect(code, `${name} by ${person}`).toMatch(isParty ? /^ok$/ : /^(NOT_FOUND|FORBIDDEN)$/);
      }
    }

    await Promise.all(sockets.map((socket) => socket.catchUp()));
    const whoHeard = signedIn.filter((_, index) => JSON.stringify(heard[index]).includes(secret));
    expect(whoHeard).toEqual(['owner', 'consultant']);
    sockets.forEach((socket) => socket.close());
  });
});
