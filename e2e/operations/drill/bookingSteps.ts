import { randomUUID } from 'node:crypto';

import type {
  BookingAction,
  BookingCommand,
  BookingDetail,
  EndpointName,
  Payment,
} from '#contract';

import { uploadIdOf } from '../../../server/features/uploads';
import { createClient, type LooseRequest } from '../../../server/testing/client';
import { plainImage } from '../../../server/testing/photos';
import type { ApiUser } from '../../support/apiUser';
import type { Customer } from '../support/business';
import {
  balanceOf,
  sumOf,
  type Acknowledged,
  type BookingRecord,
  type Movement,
} from './acknowledged';
import { depositOn } from './expected';
import { WrongAnswer, type Target } from './target';

export interface Cast {
  customer: Customer;
  operator: ApiUser;
}

export type Booking = Awaited<ReturnType<typeof startBooking>>;

/** How a step is refused when it has been taken already. The audit then shows if it was. */
const alreadyDone = ['INVALID_STATE', 'PROOF_DECIDED', 'CHANGE_OVERTAKEN'];
export const reason = 'Agreed by phone';
const callersAddress = {
  label: 'Rumah',
  line: 'Jl. Kenanga 7',
  city: 'Jakarta',
  lat: -6.2,
  lng: 106.8,
};

/**
 * Submits an order, and gives its money steps. Each notes what was acknowledged. With `callerPhone`,
 * the operator takes it for someone who has no account.
 */
export async function startBooking(
  target: Target,
  acknowledged: Acknowledged,
  { customer, operator }: Cast,
  jobCount: number,
  callerPhone?: string,
) {
  function write<Answer>(by: ApiUser, name: EndpointName, request: LooseRequest) {
    return target.write(async ({ url }, isRetry) => {
      const { status, body } = await createClient(url, by.token).attempt(name, request);
      const isRepeat = isRetry && alreadyDone.includes(Reflect.get(Object(body), 'code'));
      if (status < 300 || isRepeat) return body as Answer;
      throw new WrongAnswer(`${name} ${JSON.stringify(request.body)}: ${JSON.stringify(body)}`);
    });
  }

  const id = randomUUID();
  const { tradeId, workerCount, days, addressId, ...order } = customer.order;
  const job = { tradeId: tradeId!, workerCount: workerCount!, days: days! };
  const author = callerPhone ? operator : customer;
  const party = callerPhone
    ? { customer: { phone: callerPhone, name: 'Sample Caller' }, address: callersAddress }
    : { addressId };
  const draft = await write<BookingDetail>(author, 'createBooking', {
    body: { ...order, ...party, id, jobs: Array.from({ length: jobCount }, () => job) },
  });
  const record: BookingRecord = {
    customerId: customer.user.id,
    customerPhone: callerPhone ?? customer.user.phone,
    totalIdr: draft.totalIdr,
    depositIdr: depositOn(draft.totalIdr),
    jobs: draft.jobs.map(({ id }) => ({ id, days: job.days, state: 'planned', workerId: null })),
    changes: [],
    deliveries: [{ id: 'first', sacks: order.materials![0]!.quantity, isTicked: false }],
    timeOff: [],
    steps: [],
    payments: [],
    seenEntries: new Map(),
  };
  acknowledged.bookings.set(id, record);
  const movements = () => record.steps.flatMap(({ moved }) => moved);
  const note = (by: ApiUser, action: BookingAction, moved: Movement[] = []) =>
    void record.steps.push({ action, by: by.user.role, moved });

  /** A repeat that was refused gives no booking. */
  async function act(by: ApiUser, body: BookingCommand, ...moved: Movement[]) {
    const request = { params: { id }, body };
    const answer = await write<Partial<BookingDetail>>(by, 'actOnBooking', request);
    note(by, body.action, moved);
    for (const { id: entryId, kind, amountIdr, at } of answer.ledger ?? []) {
      if (!record.seenEntries.has(entryId))
        record.seenEntries.set(entryId, { kind, amountIdr, at: Date.parse(at) });
    }
    return answer;
  }

  async function decide(action: BookingAction, body: object, ...moved: Movement[]) {
    const params = { id, paymentId: record.payments.at(-1)!.id };
    await write(operator, 'decidePayment', { params, body });
    note(operator, action, moved);
  }

  /** The reversal of the latest movement, and the same again with the right amount. */
  function corrected(amountIdr: number): Movement[] {
    const { kind, amountIdr: wrongIdr } = movements().at(-1)!;
    return [
      { kind, amountIdr: -wrongIdr },
      { kind, amountIdr },
    ];
  }

  const submitted = await act(author, { action: 'submit', expectedTotalIdr: record.totalIdr });
  if (callerPhone) record.customerId = submitted.customerId!;

  return {
    id,
    record,
    job,
    note,
    write,
    act,
    balanceIdr: () => balanceOf(movements()),
    hasTaken: (wanted: BookingAction) => record.steps.some(({ action }) => action === wanted),

    cancel(by: ApiUser, keptIdr = 0) {
      const amountIdr = sumOf(movements(), 'charge') - sumOf(movements(), 'credit') - keptIdr;
      return act(by, { action: 'cancel', reason, keptIdr }, { kind: 'credit', amountIdr });
    },

    async sendProof() {
      const file = { name: 'proof.jpg', bytes: await plainImage().jpeg().toBuffer() };
      const { url } = await write<{ url: string }>(customer, 'uploadPhoto', { file });
      const request = { params: { id }, body: { proofUrl: url } };
      const payment = await write<Payment>(customer, 'addPayment', request);
      record.payments.push({ id: payment.id, uploadId: uploadIdOf(url)! });
      note(customer, 'uploadProof');
    },

    reject: () => decide('rejectPayment', { status: 'rejected', note: 'Not arrived' }),

    verify: (amountIdr: number) =>
      decide(
        'verifyPayment',
        { status: 'verified', receivedIdr: amountIdr },
        { kind: 'receipt', amountIdr },
      ),

    correctPayment: (receivedIdr: number) =>
      decide('noteReceived', { status: 'verified', receivedIdr }, ...corrected(receivedIdr)),

    async takeCash(amountIdr: number) {
      const { payments } = await act(
        operator,
        { action: 'recordPayment', id: randomUUID(), receivedIdr: amountIdr, method: 'cash' },
        { kind: 'receipt', amountIdr },
      );
      record.payments.push({ id: payments!.at(-1)!.id, uploadId: null });
    },

    credit: (amountIdr: number) =>
      act(
        operator,
        { action: 'credit', id: randomUUID(), amountIdr, reason },
        { kind: 'credit', amountIdr },
      ),

    refund: (amountIdr: number) =>
      act(
        operator,
        { action: 'recordRefund', id: randomUUID(), amountIdr, reference: 'TRF-1' },
        { kind: 'refund', amountIdr },
      ),

    /** For the credit or refund that has just been entered. */
    correctEntry(amountIdr: number) {
      const entryId = [...record.seenEntries.keys()].at(-1)!;
      const body = {
        action: 'correctEntry',
        id: randomUUID(),
        entryId,
        amountIdr,
        reason,
      } as const;
      return act(operator, body, ...corrected(amountIdr));
    },
  };
}
