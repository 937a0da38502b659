import { randomUUID } from 'node:crypto';

import type { Payment, PaymentDecision, PaymentMethod, PaymentStatus } from '#contract';

import { invalidInput, notFound, Refusal } from '../../basics/refusal';
import type { Row } from '../../database';
import type { Services } from '../../services';
import type { Call } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';
import { readBankAccount } from '../firm';
import { attachUploads, uploadIdOf } from '../uploads';
import { refuseAbove } from './actions/money';
import { changeBooking, checkVersion } from './change';
import { expectedIdr, readLedger, reversalOf, standingEntries } from './ledger';
import { presentPayment } from './presentMoney';
import type { Acting, Outcome, Step } from './step';

type PaymentRow = Row<'payments'>;

export function addPayment(
  services: Services,
  { user, params: { id }, body: { id: newId = randomUUID(), proofUrl } }: Call<'addPayment'>,
): Promise<Payment> {
  // A rejected photo may be sent again. Any other that comes twice is a retry, or would count twice.
  const isThisProof = (payment: PaymentRow): boolean =>
    payment.id === newId || (payment.proofId === uploadIdOf(proofUrl) && !hasFailed(payment));

  return transactAs(services, user, async (tx) => {
    await changeBooking(tx, { user, id }, async () =>
      (await paymentsOf(tx, id)).some(isThisProof)
        ? null
        : { action: 'uploadProof', perform: (acting) => uploadProof(acting, newId, proofUrl) },
    );
    return presentPayment(tx, await findPayment(tx, id, isThisProof));
  });
}

export function decidePayment(
  services: Services,
  { user: caller, params: { id, paymentId }, body }: Call<'decidePayment'>,
): Promise<Payment> {
  const isNamed = (payment: PaymentRow): boolean => payment.id === paymentId;
  return transactAs(services, caller, async (tx, user) => {
    await changeBooking(tx, { user, id }, async ({ booking }) => {
      const payment = await findPayment(tx, id, isNamed);
      checkVersion(booking, body.version);
      return payment.status === 'pending' ? review(payment, body) : correction(payment, body);
    });
    return presentPayment(tx, await findPayment(tx, id, isNamed));
  });
}

/** Cash, or a transfer that came with no proof. */
export async function recordPayment(
  acting: Acting,
  {
    receivedIdr,
    method,
    note,
  }: { receivedIdr: number; method: PaymentMethod; note?: string | null },
): Promise<Outcome> {
  const payment = await insertPayment(acting, { id: randomUUID(), method });
  return receive(acting, payment, { ...checkedBy(acting), status: 'verified', receivedIdr, note });
}

async function uploadProof(acting: Acting, id: string, proofUrl: string): Promise<Outcome> {
  const { tx, user } = acting;
  const [proofId] = await attachUploads(tx, { userId: user.id, recordId: id, urls: [proofUrl] });
  const { bank: toBank, holder: toHolder, number: toNumber } = (await readBankAccount(tx.db)) ?? {};
  const { amountIdr } = await insertPayment(acting, {
    id,
    method: 'transfer',
    proofId,
    toBank,
    toHolder,
    toNumber,
  });
  return { changes: { latestProof: 'pending' }, entry: { amountIdr: amountIdr || undefined } };
}

function review(payment: PaymentRow, { status, note, receivedIdr }: PaymentDecision): Step {
  if (status === 'rejected') {
    if (!note) throw invalidInput({ path: 'note', issue: 'REQUIRED' });
  } else if (receivedIdr === undefined && payment.amountIdr === 0) {
    // Nothing was owed, so there is no amount to assume.
    throw invalidInput({ path: 'receivedIdr', issue: 'REQUIRED' });
  }
  const found = {
    status,
    note,
    receivedIdr: receivedIdr ?? (status === 'verified' ? payment.amountIdr : null),
  };
  return {
    action: status === 'verified' ? 'verifyPayment' : 'rejectPayment',
    perform: (acting) => receive(acting, payment, { ...found, ...checkedBy(acting) }),
  };
}

function correction(payment: PaymentRow, { status, note, receivedIdr }: PaymentDecision): Step {
  if (status !== payment.status || receivedIdr === undefined) throw new Refusal('PROOF_DECIDED');
  const isAlreadySo = receivedIdr === payment.receivedIdr && (!note || note === payment.note);
  return {
    action: 'noteReceived',
    perform: (acting) =>
      isAlreadySo ? null : receive(acting, payment, { receivedIdr, note: note ?? undefined }),
  };
}

type Finding = Partial<PaymentRow> & Pick<PaymentRow, 'receivedIdr'>;

/** Writes what the operator found. What arrived replaces whatever the ledger held for this payment. */
async function receive(
  { tx, booking }: Acting,
  payment: PaymentRow,
  found: Finding,
): Promise<Outcome> {
  const { id: paymentId, method } = payment;
  const [wasIdr, amountIdr] = [payment.receivedIdr ?? 0, found.receivedIdr ?? 0];
  refuseAbove(Number.MAX_SAFE_INTEGER - (booking.receivedIdr - wasIdr), 'receivedIdr', amountIdr);
  await tx.db.updateTable('payments').set(found).where('id', '=', paymentId).execute();

  const earlier = standingEntries(await readLedger(tx, booking.id)).filter(
    (entry) => entry.paymentId === paymentId,
  );
  return {
    changes: { latestProof: outcomeOfLatest(await paymentsOf(tx, booking.id)) },
    postings:
      amountIdr === wasIdr
        ? []
        : [...earlier.map(reversalOf), { kind: 'receipt', amountIdr, paymentId, method }],
    entry: { note: found.note, amountIdr: found.receivedIdr ?? undefined },
  };
}

function hasFailed({ status, receivedIdr }: PaymentRow): boolean {
  return status !== 'pending' && !receivedIdr;
}

function outcomeOfLatest(payments: PaymentRow[]): PaymentStatus {
  if (payments.some(({ status }) => status === 'pending')) return 'pending';
  return payments.slice(-1).some(hasFailed) ? 'rejected' : 'verified';
}

function checkedBy({ user }: Acting): Pick<PaymentRow, 'reviewedBy' | 'reviewerName'> {
  return { reviewedBy: user.id, reviewerName: user.name };
}

function insertPayment(
  { tx, booking }: Acting,
  payment: Pick<PaymentRow, 'id' | 'method'> &
    Partial<Pick<PaymentRow, 'proofId' | 'toBank' | 'toHolder' | 'toNumber'>>,
): Promise<PaymentRow> {
  return tx.db
    .insertInto('payments')
    .values({
      ...payment,
      bookingId: booking.id,
      version: booking.version + 1,
      amountIdr: expectedIdr(booking),
      status: 'pending',
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => invalidInput({ path: 'id', issue: 'INVALID' }));
}

/** Oldest first. */
function paymentsOf({ db }: Tx, bookingId: string): Promise<PaymentRow[]> {
  const payments = db.selectFrom('payments').selectAll().where('bookingId', '=', bookingId);
  return payments.orderBy('version').execute();
}

async function findPayment(
  tx: Tx,
  bookingId: string,
  isWanted: (payment: PaymentRow) => boolean,
): Promise<PaymentRow> {
  const payment = (await paymentsOf(tx, bookingId)).findLast(isWanted);
  if (!payment) throw notFound();
  return payment;
}
