import { addDays, dateIn, type BookingDetail } from '#contract';
import { startFcmStandIn, type FcmMessage } from '../../../server/testing/fcmStandIn';
import { clearClosedDates, demoPhones, signInToDemo, type ApiUser } from '../../support/apiUser';
import { createDataDir, startServerProcess } from '../../support/serverProcess';
import { phone } from './phone';

export interface Customer extends ApiUser {
  /** Of her one saved address. */
  addressId: string;
}

const stages = ['submitted', 'confirmed', 'proofSent', 'paid'] as const;

/**
 * Runs the demo server for one test file, and sets scenes on it through the API. That is the built
 * command, unless the file needs pushes or another date.
 */
export function openFirm(needs?: { pushes?: true; startsAt?: string }) {
  const stops: (() => Promise<void>)[] = [];
  let pushes: FcmMessage[] = [];
  let customers = 0;
  let orders = 0;

  async function startServer(DATA_DIR: string) {
    const settings = { DATA_DIR, LOG_LEVEL: 'error' };
    if (!needs) return startServerProcess('demo', settings);
    const { options, delivered, close } = await startFcmStandIn();
    stops.push(close);
    pushes = delivered;
    const extras = {
      NODE_OPTIONS: '--import tsx',
      FCM_URL: options.baseUrl,
      FCM_PROJECT: options.projectId,
      FCM_TOKEN: await options.accessToken(),
      STARTS_AT: needs.startsAt ?? '',
    };
    const entry = require.resolve('../../../server/testing/demoWithPush');
    return startServerProcess('demo', { ...settings, ...extras }, entry);
  }

  beforeAll(async () => {
    const data = await createDataDir();
    stops.push(data.remove);
    const { url, stop, setClock } = await startServer(data.path);
    stops.push(stop);
    phone.network.connectTo(url);
    firm.url = url;
    firm.setClock = setClock;
    await clearClosedDates(url);
    firm.operator = await signInToDemo(url, demoPhones.operator);
    firm.consultant = await signInToDemo(url, demoPhones.consultant);
  });

  afterAll(async () => {
    for (const stop of stops.reverse()) await stop();
  });

  /** 2 masons for 3 days: Rp945,000 with the fee. */
  async function masonJob() {
    const { items } = await firm.operator.call('listTrades', { query: { q: 'Tukang Bangunan' } });
    return { tradeId: items[0]!.id, workerCount: 2, days: 3 };
  }

  async function freeWorker(id: string, startDate?: string): Promise<string> {
    const crew = await firm.operator.call('listCrewOptions', {
      params: { id },
      query: { startDate },
    });
    return crew.items.find(({ busyWith }) => busyWith.length === 0)!.id;
  }

  const firm = {
    url: '',
    operator: {} as ApiUser,
    consultant: {} as ApiUser,

    /** What the FCM stand-in has accepted for a token. */
    pushesTo: (token: string) => pushes.filter((push) => push.token === token),

    /** For a firm that was opened with `startsAt`. */
    setClock: (_instant: string) => Promise.resolve(),

    newNumber: () => `+6281200000${100 + customers++}`,

    async newCustomer({ name = 'Sample Customer', city = 'Jakarta Selatan' } = {}) {
      const user = await signInToDemo(firm.url, firm.newNumber(), name);
      const body = { label: 'Home', line: 'Jl. Melati 12', city, lat: -6.27, lng: 106.81 };
      const { id: addressId } = await user.call('createAddress', { body });
      return { ...user, addressId } satisfies Customer;
    },

    /** Each order gets days of its own, so there is always a free mason. */
    async order(customer: Customer, stage: (typeof stages)[number] = 'submitted') {
      const startDate = addDays(dateIn('Asia/Jakarta', Date.now()), 120 + 3 * orders++);
      const job = {
        ...(await masonJob()),
        startDate,
        description: '',
        addressId: customer.addressId,
      };
      const { id, totalIdr } = await customer.call('createBooking', { body: job });
      const order = await customer.call('actOnBooking', {
        params: { id },
        body: { action: 'submit', expectedTotalIdr: totalIdr },
      });
      const steps = [firm.confirm, () => firm.sendProof(customer, order), firm.verify];
      for (const step of steps.slice(0, stages.indexOf(stage))) await step(order);
      return firm.read(order);
    },

    async centreOf(city: string) {
      const { items } = await firm.operator.call('listCities', { query: { q: city } });
      return { lat: items[0]!.lat, lng: items[0]!.lng };
    },

    read: ({ id }: { id: string }) => firm.operator.call('getBooking', { params: { id } }),

    async confirm({ id }: BookingDetail): Promise<void> {
      const params = { id };
      const workerIds = [await freeWorker(id)];
      const act = { action: 'assignWorkers', workerIds } as const;
      await firm.operator.call('actOnBooking', { params, body: act });
      await firm.operator.call('actOnBooking', { params, body: { action: 'confirm' } });
    },

    async sendProof(customer: Customer, { id }: BookingDetail): Promise<void> {
      const body = { proofUrl: await customer.uploadPhoto() };
      await customer.call('addPayment', { params: { id }, body });
    },

    async verify(order: BookingDetail): Promise<void> {
      const params = { id: order.id, paymentId: (await firm.read(order)).payments.at(-1)!.id };
      await firm.operator.call('decidePayment', { params, body: { status: 'verified' } });
    },

    async move({ id }: BookingDetail, startDate: string): Promise<void> {
      const workerIds = [await freeWorker(id, startDate)];
      const body = { action: 'reschedule', startDate, workerIds } as const;
      await firm.operator.call('actOnBooking', { params: { id }, body });
    },

    async startToday(order: BookingDetail): Promise<void> {
      await firm.move(order, dateIn('Asia/Jakarta', Date.now()));
      const params = { id: order.id };
      await firm.operator.call('actOnBooking', { params, body: { action: 'start' } });
    },

    /** Gives the id of a consultation that the consultant has claimed. */
    async chatWith(customer: Customer, topic = 'A garden wall'): Promise<string> {
      const { id } = await customer.call('createConsultation', { body: { topic } });
      const body = { action: 'claim' } as const;
      await firm.consultant.call('actOnConsultation', { params: { id }, body });
      return id;
    },

    async say(sender: ApiUser, consultationId: string, text: string): Promise<void> {
      const socket = await sender.connect();
      const message = { clientId: crypto.randomUUID(), consultationId, text };
      expect(await socket.call('message:send', message)).toMatchObject({ text });
      socket.close();
    },

    async textsIn(id: string): Promise<(string | null)[]> {
      const { items } = await firm.consultant.call('listMessages', { params: { id } });
      return items.map(({ text }) => text);
    },
  };
  return firm;
}
