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
import { inDays, type Customer } from '../support/business';
import type { BookingRecord, Ledger } from './ledger';
import { WrongAnswer, type Target } from './target';

interface Cast {
  customer: Customer;
  operator: ApiUser;
  /** A worker whom no other customer's bookings use. */
  workerId: string;
}

/** How a step is refused when it has been taken already. The ledger's check then shows if it was. */
const alreadyDone = ['INVALID_STATE', 'PROOF_DECIDED', 'NO_REFUND_DUE'];

/** Gives a function that takes one new booking down one of the ways that bookings go. */
export function bookingLoad(
  target: Target,
  ledger: Ledger,
  { customer, operator, workerId }: Cast,
  random: (limit: number) => number,
): () => Promise<void> {
  let daysHeld = 0;

  function write<Answer>(by: ApiUser, name: EndpointName, request: LooseRequest) {
    return target.write(async ({ url }, isRetry) => {
      const { status, body } = await createClient(url, by.token).attempt(name, request);
      const isRepeat = isRetry && alreadyDone.includes(Reflect.get(Object(body), 'code'));
      if (status < 300 || isRepeat) return body as Answer;
      throw new WrongAnswer(`${name} ${JSON.stringify(request.body)}: ${JSON.stringify(body)}`);
    });
  }

  return async () => {
    const id = randomUUID();
    const { totalIdr } = await write<BookingDetail>(customer, 'createBooking', {
      body: { ...customer.order, id, startDate: inDays(2 + daysHeld) },
    });
    const record: BookingRecord = { customerId: customer.user.id, totalIdr, steps: [], proofs: [] };
    ledger.bookings.set(id, record);
    const note = (by: ApiUser, action: BookingAction) =>
      void record.steps.push({ action, by: by.user.role });

    async function act(by: ApiUser, body: BookingCommand) {
      await write(by, 'actOnBooking', { params: { id }, body });
      note(by, body.action);
    }

    async function sendProof() {
      const file = { name: 'proof.jpg', bytes: await plainImage().jpeg().toBuffer() };
      const { url } = await write<{ url: string }>(customer, 'uploadPhoto', { file });
      const request = { params: { id }, body: { proofUrl: url } };
      const payment = await write<Payment>(customer, 'addPayment', request);
      record.proofs.push({ id: payment.id, uploadId: uploadIdOf(url)! });
      note(customer, 'uploadProof');
    }

    async function review(status: 'verified' | 'rejected') {
      const params = { id, paymentId: record.proofs.at(-1)!.id };
      await write(operator, 'decidePayment', { params, body: { status, note: 'Checked' } });
      note(operator, status === 'verified' ? 'verifyPayment' : 'rejectPayment');
    }

    async function refund() {
      const account = { bank: 'BRI', holder: 'Sample Person', number: '001122334455' };
      await act(customer, { action: 'setRefundAccount', ...account });
      await act(operator, { action: 'recordRefund', reference: 'TRF-1' });
    }

    const endings = [
      async function cancelWhileTheProofWaits() {
        await act(customer, { action: 'cancel' });
        await review('verified');
        await refund();
      },
      async function cancelWhenPaid() {
        await review('verified');
        await act(operator, { action: 'cancel', reason: 'No crew' });
        await refund();
      },
      async function complete() {
        await review('verified');
        await act(operator, { action: 'reschedule', startDate: inDays(0) });
        await act(operator, { action: 'start' });
        await act(customer, { action: 'complete', rating: 5 });
      },
      async function stayPaid() {
        await review('verified');
        daysHeld++;
      },
    ];

    await act(customer, { action: 'submit', expectedTotalIdr: totalIdr });
    if (random(8) === 0) return;
    await act(operator, { action: 'assignWorkers', workerIds: [workerId] });
    await act(operator, { action: 'confirm' });
    await sendProof();
    if (random(3) === 0) {
      await review('rejected');
      await sendProof();
    }
    // The worker's calendar reaches only a year ahead.
    await endings[random(daysHeld < 350 ? endings.length : endings.length - 1)]!();
  };
}
