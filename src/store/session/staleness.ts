import type { EndpointName, Endpoints, LiveEvents } from '#contract';

import { routes } from '../api/routes';
import type { QueryKey } from './queryCache';

/** The queries that show one kind of record. `id` names the record, where the change does. */
type Shown = (id?: string) => QueryKey[];

const all =
  (...names: EndpointName[]): Shown =>
  () =>
    names.map((name) => [name]);

const one =
  (name: EndpointName, lists: Shown): Shown =>
  (id) => [id ? [name, { params: { id } }] : [name], ...lists()];

const booking = one(
  'getBooking',
  all(
    'listBookings',
    'countBookings',
    'getWorker',
    'getDaysWorked',
    'listCrewOptions',
    'suggestCrews',
    'getSchedule',
    'previewTimeOff',
    'findBookingsOnDates',
    'listDeliveries',
    'previewDeletion',
    'previewChange',
  ),
);
const reports = one('listReports', all());
const everyBooking: Shown = () => booking();
const consultation = one('getConsultation', all('listConsultations', 'getBadges', 'getPlan'));
const notifications = all('listNotifications', 'getBadges');
const pricedDraft = all('createBooking');
const addresses = all('listAddresses');
const catalogue = all(
  'listTrades',
  'listMaterials',
  'listCategories',
  'listCategoryDetails',
  'listPackages',
  'listCommonJobs',
  'listWorkers',
  'getWorker',
  'getDaysWorked',
  'getSchedule',
  'previewTimeOff',
  'listCities',
  'listCrewOptions',
  'previewChange',
  'getSetupChecklist',
);
const timeOff = one(
  'listTimeOff',
  all('getSchedule', 'previewTimeOff', 'listCrewOptions', 'suggestCrews'),
);
const settings = all('getSettings', 'getSetupChecklist', 'getBooking', 'previewChange');
const people = all('listStaff', 'listCustomers', 'getCustomer', 'getSetupChecklist');

type Write = {
  [Name in EndpointName]: Endpoints[Name]['method'] extends 'GET' ? never : Name;
}[EndpointName];
type Change = Write | keyof LiveEvents | 'midnight';

/**
 * What each change makes stale, whether this phone made it by a call or heard of it by an event.
 * A new write or event does not compile until it has its row.
 */
const madeStale: Record<Change, Shown[]> = {
  'booking:changed': [booking, reports],
  actOnBooking: [booking, pricedDraft, addresses, all('listCities')],
  addPayment: [booking],
  decidePayment: [booking],
  postReport: [booking, reports],
  reportProblem: [booking],
  actOnProblem: [booking],
  // Tasks and allowed actions follow the date.
  midnight: [booking, pricedDraft],
  deleteMe: [all('previewDeletion')],

  'consultation:changed': [consultation, pricedDraft],
  'plan:new': [pricedDraft],
  'consultation:claimed': [consultation],
  createConsultation: [consultation],
  actOnConsultation: [consultation],
  revisePlan: [all('getPlan')],
  withdrawPlan: [all('getPlan')],
  markChatRead: [all('getBadges')],

  'notification:new': [notifications],
  'notifications:changed': [notifications],
  markNotificationsRead: [notifications],

  'addresses:changed': [addresses, pricedDraft],
  createAddress: [addresses],
  updateAddress: [addresses, pricedDraft],
  deleteAddress: [addresses, pricedDraft],

  'catalogue:changed': [catalogue, pricedDraft],
  createTrade: [catalogue],
  updateTrade: [catalogue],
  arrangeTrades: [catalogue],
  updateCategory: [catalogue],
  createMaterial: [catalogue],
  updateMaterial: [catalogue],
  createCommonJob: [catalogue],
  updateCommonJob: [catalogue],
  createPackage: [catalogue],
  updatePackage: [catalogue],
  createWorker: [catalogue],
  updateWorker: [catalogue],
  createCity: [catalogue],
  updateCity: [catalogue],
  importPriceList: [catalogue],
  switchEntries: [catalogue],

  'timeOff:changed': [timeOff],
  addTimeOff: [timeOff, everyBooking],
  removeTimeOff: [timeOff, everyBooking],

  'settings:changed': [settings, pricedDraft],
  updateSettings: [settings],

  'people:changed': [people],
  addStaff: [people],
  updateStaff: [people],
  blockCustomer: [people, everyBooking],
  moveCustomer: [people, everyBooking],

  // The profile and a chat's messages are kept outside the queries, and follow these themselves.
  'profile:changed': [],
  updateMe: [people],
  changePhone: [people],
  'message:new': [],
  createPlan: [],

  // `liveUpdates.ts` refreshes everything.
  resync: [],

  // No query shows what these change.
  createBooking: [],
  previewChange: [],
  uploadPhoto: [],
  requestCode: [],
  verifyCode: [],
  signOut: [],
  signOutOthers: [],
};

/** Nothing after a read, or after an event that is newer than this app. */
export function staleAfter(change: Change | EndpointName, id?: string): QueryKey[] {
  const rows: Partial<Record<typeof change, Shown[]>> = madeStale;
  return rows[change]?.flatMap((shown) => shown(id)) ?? [];
}

/** Whatever an event would have refreshed, had the socket been there to hear it. */
export function staleAfterSilence(): EndpointName[] {
  const events = (Object.keys(madeStale) as Change[]).filter((change) => !(change in routes));
  return [...new Set(events.flatMap((event) => staleAfter(event)).map(([name]) => name))];
}
