import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  bookingActions,
  bookingStatuses,
  roles,
  type BookingAction,
  type BookingCommand,
  type BookingDetail,
  type BookingStatus,
  type Role,
} from '#contract';

import { openingTime, type SignedInClient } from '../../testing';
import { openFirm, refundAccount, type Firm } from '../../testing/firm';

type Allowed = Partial<Record<BookingAction, BookingStatus>>;

/** What both sides can do about money from confirmation on. None of it, at these amounts, moves the status. */
function withMoney(status: BookingStatus, others: Partial<Record<Role, Allowed>>) {
  const staying = (...actions: BookingAction[]) =>
    Object.fromEntries(actions.map((action) => [action, status]));
  const byOperator = staying(
    'verifyPayment',
    'rejectPayment',
    'noteReceived',
    'recordPayment',
    'credit',
    'correctEntry',
  );
  // A confirmed order is owed money, so nothing can be due back on it.
  const refunding = (...actions: BookingAction[]) =>
    status === 'confirmed' ? {} : staying(...actions);
  return {
    customer: { ...staying('uploadProof'), ...refunding('setRefundAccount'), ...others.customer },
    operator: {
      ...byOperator,
      ...refunding('setRefundAccount', 'recordRefund'),
      ...others.operator,
    },
  };
}

/** While an order is live, either side proposes a change and the other answers. */
function withChanges(
  status: BookingStatus,
  { customer, operator }: Partial<Record<Role, Allowed>>,
) {
  const changing = {
    proposeChange: status,
    acceptChange: status,
    declineChange: status,
    withdrawChange: status,
  };
  return { customer: { ...changing, ...customer }, operator: { ...changing, ...operator } };
}

/** Written from the product's rules, not from the process table: what succeeds, and where it leads. */
const rules: Record<BookingStatus, Partial<Record<Role, Allowed>>> = {
  draft: { customer: { edit: 'draft', submit: 'submitted' } },
  submitted: withChanges('submitted', {
    customer: { reschedule: 'submitted', cancel: 'cancelled' },
    operator: {
      assignWorkers: 'submitted',
      confirm: 'confirmed',
      reschedule: 'submitted',
      cancel: 'cancelled',
    },
  }),
  confirmed: withMoney(
    'confirmed',
    withChanges('confirmed', {
      customer: { reschedule: 'confirmed', cancel: 'cancelled' },
      operator: {
        assignWorkers: 'confirmed',
        verifyPayment: 'paid',
        reschedule: 'confirmed',
        extendJob: 'confirmed',
        setDeliveryDate: 'confirmed',
        undoDelivered: 'confirmed',
        cancel: 'cancelled',
      },
    }),
  ),
  paid: withMoney(
    'paid',
    withChanges('paid', {
      operator: {
        assignWorkers: 'paid',
        reschedule: 'paid',
        start: 'in_progress',
        extendJob: 'paid',
        setDeliveryDate: 'paid',
        markDelivered: 'paid',
        undoDelivered: 'paid',
        cancel: 'cancelled',
      },
    }),
  ),
  in_progress: withMoney(
    'in_progress',
    withChanges('in_progress', {
      customer: { complete: 'completed' },
      operator: {
        assignWorkers: 'in_progress',
        finishJob: 'in_progress',
        extendJob: 'in_progress',
        setDeliveryDate: 'in_progress',
        markDelivered: 'in_progress',
        undoDelivered: 'in_progress',
        settleDays: 'in_progress',
        markAbsent: 'in_progress',
        markPresent: 'in_progress',
        explainLabour: 'in_progress',
        complete: 'completed',
        cancel: 'cancelled',
      },
    }),
  ),
  completed: withMoney('completed', {
    customer: { rate: 'completed' },
    operator: { markAbsent: 'completed', markPresent: 'completed', explainLabour: 'completed' },
  }),
  // All that was charged has been credited.
  cancelled: withMoney('cancelled', { operator: { credit: undefined } }),
};

/** A booking in this status that meets every other condition of the action, so only status and role decide. */
async function prepare(firm: Firm, status: BookingStatus, action: BookingAction, role?: Role) {
  const { customer, operator } = firm;
  await firm.travelTo(openingTime);
  const wasPaid = status === 'confirmed' && action === 'undoDelivered';
  const booking = await customer.book(
    wasPaid ? 'paid' : status === 'cancelled' ? 'confirmed' : status,
  );

  if (action === 'undoDelivered') await operator.act(booking, allDelivered(firm));
  if (wasPaid)
    await operator.review(booking.payments[0]!, {
      status: 'verified',
      receivedIdr: 1,
      note: 'Salah',
    });

  if (status === 'submitted') {
    await operator.act(booking, { action: 'assignWorkers', workerIds: [(await firm.hire()).id] });
  }
  if (status !== 'draft' && status !== 'submitted') {
    await operator.act(booking, {
      action: 'recordPayment',
      id: randomUUID(),
      receivedIdr: 1_000,
      method: 'cash',
    });
    await operator.act(booking, {
      action: 'credit',
      id: randomUUID(),
      amountIdr: 100,
      reason: 'Maaf',
    });
    if (status === 'cancelled') await customer.act(booking, { action: 'cancel' });
    if (status !== 'confirmed') {
      await customer.act(booking, { action: 'setRefundAccount', ...refundAccount, bank: 'BNI' });
      await operator.act(booking, { action: 'recordRefund', reference: 'TRF-0', amountIdr: 10 });
    }
    if (action === 'verifyPayment' || action === 'rejectPayment') await customer.sendProof(booking);
  }
  if (status !== 'draft') await firm.travelTo('2027-03-15T03:00:00Z');
  if (action === 'explainLabour' && status === 'in_progress') {
    await operator.act(booking, { action: 'finishJob' });
  }
  if (action === 'settleDays') await operator.act(booking, { action: 'finishJob' });
  if (action === 'markPresent') await operator.act(booking, firstDay('markAbsent', booking));
  if (answersAChange.test(action)) {
    const isHers = (role === 'customer') === (action === 'withdrawChange');
    await (isHers ? customer : operator).act(booking, aLittleMoreCement(firm));
  }
  return customer.read(booking);
}

function allDelivered({ cement }: Firm): BookingCommand {
  const lines = [{ materialId: cement.id, quantity: 10 }];
  return { action: 'markDelivered', deliveryId: 'first', lines };
}

function firstDay(action: 'markAbsent' | 'markPresent', booking: BookingDetail): BookingCommand {
  return { action, workerId: booking.workers[0]?.id ?? randomUUID(), day: booking.startDate };
}

function aLittleMoreCement({ cement }: Firm): BookingCommand {
  const materials = [{ materialId: cement.id, quantity: 10.01 }];
  return { action: 'proposeChange', id: randomUUID(), reason: 'Kurang', materials };
}

async function attempt(
  firm: Firm,
  client: SignedInClient,
  booking: BookingDetail,
  action: (typeof asked)[number],
) {
  const { id, payments, ledger } = booking;
  const act = (body: BookingCommand) => client.attempt('actOnBooking', { params: { id }, body });
  const latest = { id, paymentId: payments.at(-1)?.id ?? randomUUID() };
  switch (action) {
    case 'uploadProof':
      return client.attempt('addPayment', {
        params: { id },
        body: { proofUrl: await client.uploadPhoto() },
      });
    case 'verifyPayment':
      return client.attempt('decidePayment', {
        params: latest,
        body: { status: 'verified', receivedIdr: booking.totalIdr },
      });
    case 'rejectPayment':
      return client.attempt('decidePayment', {
        params: latest,
        body: { status: 'rejected', note: 'Buram' },
      });
    case 'noteReceived':
      return client.attempt('decidePayment', {
        params: latest,
        body: { status: 'verified', note: 'Cek', receivedIdr: 500 },
      });
    case 'recordPayment':
      return act({ action, id: randomUUID(), receivedIdr: 5, method: 'transfer' });
    case 'credit':
      return act({ action, id: randomUUID(), amountIdr: 5, reason: 'Maaf' });
    case 'correctEntry': {
      const entryId = ledger.find(({ isCorrectable }) => isCorrectable)?.id ?? randomUUID();
      return act({ action, id: randomUUID(), entryId, amountIdr: 5, reason: 'Salah ketik' });
    }
    case 'edit':
      return act({ action, days: 4 });
    case 'submit':
      return act({ action, expectedTotalIdr: booking.totalIdr });
    case 'assignWorkers':
      return act({ action, workerIds: [(await firm.hire()).id] });
    case 'reschedule':
      return act({ action, startDate: '2027-04-01' });
    case 'extendJob':
      return act({ action, id: randomUUID(), days: 1 });
    case 'settleDays':
      return act({ action, workedUntil: booking.endDate });
    case 'markAbsent':
    case 'markPresent':
      return act(firstDay(action, booking));
    case 'explainLabour':
      return act({ action, reason: 'Selesai lebih cepat' });
    case 'setDeliveryDate':
      return act({ action, deliveryId: 'first', date: '2027-04-01' });
    case 'markDelivered':
      return act(allDelivered(firm));
    case 'undoDelivered':
      return act({ action, deliveryId: 'first' });
    case 'proposeChange':
      return act(aLittleMoreCement(firm));
    case 'acceptChange':
    case 'declineChange':
    case 'withdrawChange':
      return act({ action, changeId: booking.pendingChange?.id ?? randomUUID() });
    case 'rate':
      return act({ action, rating: 4 });
    case 'cancel':
      return act({ action, reason: 'Batal' });
    case 'setRefundAccount':
      return act({ action, ...refundAccount });
    case 'recordRefund':
      return act({ action, reference: 'TRF-1' });
    default:
      return act({ action });
  }
}

/** The other is taken by a worker's time off, and is tested with that. */
const asked = bookingActions.filter((action) => action !== 'restaffDays');
const operatorOnly =
  /assignWorkers|confirm|Payment|noteReceived|credit|correctEntry|start|Job|settleDays|explainLabour|mark|Deliver|recordRefund/;
const answersAChange = /^(accept|decline|withdraw)Change/;
const onAPayment = /verifyPayment|rejectPayment|noteReceived/;

/** The HTTP status when nothing may change. A repeated submit is answered as if it had worked. */
function answerWhenNotAllowed(status: BookingStatus, role: Role, action: BookingAction): number {
  if (role === 'consultant') return 403;
  if (role === 'customer') {
    if (action === 'submit') return 200;
    return operatorOnly.test(action) ? 403 : 409;
  }
  if (action === 'uploadProof') return 403;
  if (status === 'draft') return 404;
  if (status === 'submitted' && onAPayment.test(action)) return 404;
  if (action === 'submit') return 200;
  return action === 'rate' ? 403 : 409;
}

describe.each(bookingStatuses)('a booking that is %s', (status) => {
  it.each(roles)('lets the %s do just what the rules allow', async (role) => {
    const firm = await openFirm();
    const untouched = await prepare(firm, status, 'cancel');
    const client = role === 'consultant' ? await firm.server.signIn(role) : firm[role];

    for (const action of asked) {
      const leadsTo = rules[status][role]?.[action];
      if (leadsTo) {
        const booking = await prepare(firm, status, action, role);
        const shown = await client.call('getBooking', { params: { id: booking.id } });
        expect(shown.allowedActions, action).toContain(action);
        expect((await attempt(firm, client, booking, action)).status, action).toBeLessThan(300);

        const after = await firm.customer.read(booking);
        expect([after.status, after.version], action).toEqual([leadsTo, booking.version + 1]);
        const added = after.timeline.slice(booking.timeline.length);
        expect(added, action).toMatchObject(
          action === 'edit' ? [] : [{ action, actorRole: role, status: leadsTo }],
        );
      } else {
        const answer = await attempt(firm, client, untouched, action);
        expect(answer.status, action).toBe(answerWhenNotAllowed(status, role, action));
        expect(await firm.customer.read(untouched), action).toEqual(untouched);
        if (role === 'customer') expect(untouched.allowedActions).not.toContain(action);
      }
    }
  });

  it('does not exist for another customer', async () => {
    const firm = await openFirm();
    const booking = await prepare(firm, status, 'cancel');
    const stranger = await firm.addCustomer();

    const read = await stranger.refusal('getBooking', { params: { id: booking.id } });
    const replace = await stranger.refusal('createBooking', {
      body: { ...stranger.input, id: booking.id },
    });
    expect([read.status, replace.status]).toEqual([404, 404]);
    for (const action of asked.filter((each) => !onAPayment.test(each))) {
      expect((await attempt(firm, stranger, booking, action)).status, action).toBe(404);
    }
    expect((await stranger.call('listBookings', { query: { q: booking.code } })).items).toEqual([]);
  });
});
