import { randomUUID } from 'node:crypto';

import type { Payment, PaymentDecision } from '#contract';

import { invalidInput, notFound, Refusal } from '../../basics/refusal';
import type { Database, Row } from '../../database';
import type { Services } from '../../services';
import type { Call } from '../../services/handlers';
import { transactAs } from '../../services/transactAs';
import { attachUploads, uploadIdOf } from '../uploads';
import { changeBooking, checkVersion } from './change';
import { presentPayment } from './present';
import { leftToPayIdr } from './rows';
import type { Acting, Outcome, Step } from './step';

type PaymentRow = Row<'payments'>;
type Finding = Partial<PaymentRow> & Pick<PaymentRow, 'receivedIdr'>;

export function addPayment(
  services: Services,
  { user, params: { id }, body: { proofUrl } }: Call<'addPayment'>,
): Promise<Payment> {
  return transactAs(services, user, async (tx) => {
    await changeBooking(tx, { user, id }, async ({ booking }) => {
      const isRepeat =
        booking.latestProof === 'pending' &&
        (await findPayment(tx.db, id)).proofId === uploadIdOf(proofUrl);
      return isRepeat
        ? null
        : { action: 'uploadProof', perform: (it) => uploadProof(it, proofUrl) };
    });
    return presentPayment(tx, await findPayment(tx.db, id));
  });
}

export function decidePayment(
  services: Services,
  { user, params: { id, paymentId }, body }: Call<'decidePayment'>,
): Promise<Payment> {
  return transactAs(services, user, async (tx) => {
    await changeBooking(tx, { user, id }, async ({ booking }) => {
      const payment = await findPayment(tx.db, id, paymentId);
      checkVersion(booking, body.version);
      return chooseReview(payment, body);
    });
    return presentPayment(tx, await findPayment(tx.db, id, paymentId));
  });
}

/** Without an id, the booking's latest. */
function findPayment(db: Database, bookingId: string, id?: string): Promise<PaymentRow> {
  const payments = db.selectFrom('payments').selectAll().where('bookingId', '=', bookingId);
  return (id ? payments.where('id', '=', id) : payments)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow(notFound);
}

async function uploadProof({ tx, user, booking }: Acting, proofUrl: string): Promise<Outcome> {
  const id = randomUUID();
  const amountIdr = leftToPayIdr(booking);
  const [proofId] = await attachUploads(tx, { userId: user.id, recordId: id, urls: [proofUrl] });
  await tx.db
    .insertInto('payments')
    .values({
      id,
      bookingId: booking.id,
      version: booking.version + 1,
      amountIdr,
      proofId,
      status: 'pending',
      createdAt: tx.now,
    })
    .execute();
  return { changes: { latestProof: 'pending' }, entry: { amountIdr } };
}

function chooseReview(payment: PaymentRow, decision: PaymentDecision): Step {
  if (payment.status === 'pending') {
    if (decision.status === 'rejected' && !decision.note) {
      throw invalidInput({ path: 'note', issue: 'REQUIRED' });
    }
    const action = decision.status === 'verified' ? 'verifyPayment' : 'rejectPayment';
    return { action, perform: (acting) => review(acting, payment, decision) };
  }
  const { status, receivedIdr, note } = decision;
  if (status !== payment.status || receivedIdr === undefined) throw new Refusal('PROOF_DECIDED');
  return {
    action: 'noteReceived',
    perform: (acting) =>
      receivedIdr === payment.receivedIdr && (!note || note === payment.note)
        ? null
        : correct(acting, payment, { receivedIdr, note: note ?? undefined }),
  };
}

async function review(
  acting: Acting,
  payment: PaymentRow,
  { status, note, receivedIdr }: PaymentDecision,
): Promise<Outcome> {
  const { changes, entry } = await record(acting, payment, {
    status,
    note,
    receivedIdr: receivedIdr ?? (status === 'verified' ? payment.amountIdr : null),
    reviewedBy: acting.user.id,
  });
  return { changes: { ...changes, latestProof: status }, entry };
}

/** A proof that is waiting then asks for what is now left, so no transfer is counted twice. */
async function correct(acting: Acting, payment: PaymentRow, found: Finding): Promise<Outcome> {
  const outcome = await record(acting, payment, found);
  await acting.tx.db
    .updateTable('payments')
    .set({ amountIdr: leftToPayIdr({ ...acting.booking, ...outcome.changes }) })
    .where('bookingId', '=', payment.bookingId)
    .where('status', '=', 'pending')
    .execute();
  return outcome;
}

/** Writes what the operator found, and keeps the booking's sum of received money in step. */
async function record(
  { tx, booking }: Acting,
  payment: PaymentRow,
  found: Finding,
): Promise<Outcome> {
  const otherProofsIdr = booking.receivedIdr - (payment.receivedIdr ?? 0);
  const thisProofIdr = found.receivedIdr ?? 0;
  const limit = Number.MAX_SAFE_INTEGER - otherProofsIdr;
  if (thisProofIdr > limit) throw invalidInput({ path: 'receivedIdr', issue: 'TOO_LARGE', limit });

  await tx.db.updateTable('payments').set(found).where('id', '=', payment.id).execute();
  return {
    changes: { receivedIdr: otherProofsIdr + thisProofIdr },
    entry: { note: found.note, amountIdr: found.receivedIdr ?? undefined },
  };
}
