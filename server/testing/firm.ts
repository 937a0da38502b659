import type {
  BookingCommand,
  BookingDetail,
  BookingInput,
  BookingStatus,
  PaymentDecision,
} from '#contract';

import { serverForTest, type SignedInClient, type TestServer } from '.';

export const refundAccount = { bank: 'BRI', holder: 'Siti Rahayu', number: '001122334455' };

const racers = 20;

export type Firm = Awaited<ReturnType<typeof openFirm>>;
type Ref = { id: string };

/**
 * A firm that is ready for orders, with shortcuts through the booking process. All is over HTTP.
 * Its jobs run from 10 to 12 March 2027.
 */
export async function openFirm(given?: TestServer) {
  const server = given ?? (await serverForTest());
  const operator = await server.signIn('operator', { name: 'Olivia', language: 'en' });
  const bankAccount = { bank: 'BCA', holder: 'PT Renovasi', number: '1234567890' };
  await operator.call('updateSettings', { body: { bankAccount } });
  for (const [name, timeZone] of [
    ['Jakarta', 'Asia/Jakarta'],
    ['Makassar', 'Asia/Makassar'],
  ] as const) {
    await operator.call('createCity', { body: { name, timeZone, lat: -6, lng: 107 } });
  }
  const trade = await operator.call('createTrade', {
    body: { name: 'Tukang Batu', nameEn: 'Mason', dayRateIdr: 150_000 },
  });
  const cement = await operator.call('createMaterial', {
    body: { name: 'Semen', unit: 'sak', priceIdr: 65_000 },
  });

  let hired = 0;
  function hire(details: { name?: string; tradeId?: string; city?: string } = {}) {
    const serial = String(++hired).padStart(4, '0');
    const worker = { name: `Tukang ${serial}`, phone: `+6285577${serial}`, city: 'Jakarta' };
    return operator.call('createWorker', { body: { ...worker, tradeId: trade.id, ...details } });
  }

  function addAddress(client: SignedInClient, city: string) {
    const body = { label: 'Rumah', line: 'Jl. Melati 1', city, lat: -6.2, lng: 106.8 };
    return client.call('createAddress', { body });
  }

  async function addCustomer({ city = 'Jakarta', ...person }: NewCustomer = {}) {
    const client = await server.signIn('customer', {
      name: 'Siti Rahayu',
      language: 'en',
      ...person,
    });
    const address = await addAddress(client, city);
    const input: BookingInput = {
      tradeId: trade.id,
      workerCount: 2,
      days: 3,
      startDate: '2027-03-10',
      description: 'Dinding retak',
      addressId: address.id,
      materials: [{ materialId: cement.id, quantity: 10 }],
    };
    const act = actingAs(client);

    const draft = (changes: Partial<BookingInput> = {}) =>
      client.call('createBooking', { body: { ...input, ...changes } });
    const submit = (booking: BookingDetail) =>
      act(booking, { action: 'submit', expectedTotalIdr: booking.totalIdr });
    const sendProof = async ({ id }: Ref) =>
      client.call('addPayment', { params: { id }, body: { proofUrl: await client.uploadPhoto() } });

    /** A booking brought to this status, with a newly hired worker. Starting one moves the clock. */
    async function book(status: BookingStatus, changes: Partial<BookingInput> = {}) {
      let booking = await draft(changes);
      while (booking.status !== status) booking = await advance(booking, status);
      return booking;
    }

    async function advance(booking: BookingDetail, goal: BookingStatus): Promise<BookingDetail> {
      if (booking.status === 'draft') return submit(booking);
      if (goal === 'cancelled') return act(booking, { action: 'cancel' });
      if (booking.status === 'submitted') {
        return staff.act(booking, { action: 'confirm', workerIds: [(await hire()).id] });
      }
      if (booking.status === 'confirmed') {
        await staff.review(await sendProof(booking), { status: 'verified' });
        return staff.read(booking);
      }
      if (booking.status === 'in_progress') return act(booking, { action: 'complete' });
      await travelTo(`${booking.startDate}T03:00:00Z`);
      return staff.act(booking, { action: 'start' });
    }

    return Object.assign(client, viewsOf(client), {
      address,
      input,
      act,
      draft,
      submit,
      sendProof,
      book,
    });
  }

  /** In strides, so that the operator's session never goes a week unused. */
  async function travelTo(instant: string) {
    const stride = 5 * 24 * 3_600_000;
    while (Date.parse(instant) - server.services.clock.now() > stride) {
      server.clock.advance(stride);
      await operator.call('getMe', {});
    }
    server.clock.set(instant);
    await operator.call('getMe', {});
  }

  const staff = asOperator(operator);
  /** One person's writes take turns, so a race needs several people. */
  const addOperators = (count = racers) =>
    Promise.all(
      Array.from({ length: count }, () =>
        server.signIn('operator', { language: 'en' }).then(asOperator),
      ),
    );
  const customer = await addCustomer();
  return {
    server,
    operator: staff,
    customer,
    trade,
    cement,
    bankAccount,
    hire,
    addCustomer,
    addOperators,
    travelTo,
  };
}

function asOperator(operator: SignedInClient) {
  return Object.assign(operator, viewsOf(operator), {
    act: actingAs(operator),
    review: (payment: Ref & { bookingId: string }, body: PaymentDecision) =>
      operator.call('decidePayment', { params: paramsOf(payment), body }),
  });
}

interface NewCustomer {
  name?: string;
  phone?: string;
  city?: string;
  language?: 'id' | 'en';
}

/** A mason's 2 × 3 days from Wednesday 10 March, then a painter's 1 × 2 on Monday 15 and Tuesday 16. */
export async function twoTrades({ operator, customer, trade, hire }: Firm) {
  const painting = await operator.call('createTrade', {
    body: { name: 'Tukang Cat', nameEn: 'Painter', dayRateIdr: 160_000 },
  });
  const jobs = [
    { tradeId: trade.id, workerCount: 2, days: 3 },
    { tradeId: painting.id, workerCount: 1, days: 2, waitDays: 2 },
  ];
  const input = { tradeId: undefined, workerCount: undefined, days: undefined, jobs };
  const masons = [await hire({ name: 'Agus' }), await hire({ name: 'Budi' })];
  const painter = await hire({ name: 'Cecep', tradeId: painting.id });

  /** Fully staffed and paid. */
  async function bookPaid() {
    const submitted = await customer.book('submitted', input);
    const crews = [masons, [painter]].map((crew, index) => ({
      jobId: submitted.jobs[index]!.id,
      workerIds: crew.map(({ id }) => id),
    }));
    await operator.act(submitted, { action: 'confirm', crews });
    await operator.review(await customer.sendProof(submitted), { status: 'verified' });
    const booking = await operator.read(submitted);
    return { booking, masonry: booking.jobs[0]!.id, paintwork: booking.jobs[1]!.id };
  }
  return { painting, input, masons, painter, bookPaid };
}

/** Each job's days of the month. */
export function daysOf({ jobs }: BookingDetail): number[][] {
  return jobs.map(({ workDays }) => workDays.map((day) => Number(day.slice(-2))));
}

export function paramsOf(payment: Ref & { bookingId: string }) {
  return { id: payment.bookingId, paymentId: payment.id };
}

function actingAs(client: SignedInClient) {
  return ({ id }: Ref, body: BookingCommand) =>
    client.call('actOnBooking', { params: { id }, body });
}

function viewsOf(client: SignedInClient) {
  return {
    read: ({ id }: Ref) => client.call('getBooking', { params: { id } }),
    refused: ({ id }: Ref, body: BookingCommand) =>
      client.refusal('actOnBooking', { params: { id }, body }),
    /** The outcome in one word: the refusal's code, or `ok`. */
    tries: ({ id }: Ref, body: BookingCommand) =>
      client.attempt('actOnBooking', { params: { id }, body }).then(outcomeOf),
    async notices({ id }: Ref) {
      const { items } = await client.call('listNotifications', { query: { limit: 200 } });
      return items.filter(({ bookingId }) => bookingId === id).reverse();
    },
  };
}

export function outcomeOf({ status, body }: { status: number; body: unknown }): string {
  return status < 300 ? 'ok' : String(Reflect.get(Object(body), 'code'));
}

/** Makes twenty calls at once. */
export function race<Result>(call: (index: number) => Promise<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: racers }, (_, index) => call(index)));
}
