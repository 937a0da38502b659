import { limits } from '#contract';

import { newPhone } from '../support/business';
import type { Acknowledged } from './acknowledged';
import { startBooking, type Booking, type Cast } from './bookingSteps';
import type { Target } from './target';
import { workOn } from './workSteps';

type Way = (booking: Booking) => Promise<void>;

const partIdr = 100_000;
const sackIdr = 65_000;

/** Each starts with a proof that waits, and ends with nothing owed by the customer. */
const waysToPay: Way[] = [
  async function inFull({ verify, record }) {
    await verify(record.totalIdr);
  },
  async function afterARejection({ reject, sendProof, verify, record }) {
    await reject();
    await sendProof();
    await verify(record.totalIdr);
  },
  async function shortThenTheRest({ verify, sendProof, record }) {
    await verify(record.totalIdr - partIdr);
    await sendProof();
    await verify(partIdr);
  },
  async function shortThenCashAndACredit({ verify, takeCash, credit, correctEntry, balanceIdr }) {
    await verify(partIdr);
    await takeCash(balanceIdr() - partIdr);
    await credit(partIdr / 10);
    await correctEntry(partIdr);
  },
  async function twice({ verify, sendProof, record }) {
    await verify(record.totalIdr);
    await sendProof();
    await verify(record.totalIdr);
  },
  async function mistyped({ verify, correctPayment, record }) {
    await verify(record.totalIdr * 10);
    await correctPayment(record.totalIdr);
  },
];

/** Gives a function that takes one new booking down one of the ways that bookings go. */
export function bookingLoad(
  target: Target,
  acknowledged: Acknowledged,
  cast: Cast,
  random: (limit: number) => number,
): () => Promise<void> {
  const { customer, operator } = cast;
  let unconfirmed = 0;
  let paid = random(waysToPay.length);

  const refundWhatIsDue: Way = async ({ act, hasTaken, balanceIdr, refund, correctEntry }) => {
    if (balanceIdr() === 0) return;
    if (!hasTaken('setRefundAccount')) {
      const account = { bank: 'BRI', holder: 'Sample Person', number: '001122334455' };
      await act(customer, { action: 'setRefundAccount', ...account });
    }
    if (random(2) === 0) {
      await refund(partIdr);
      if (random(2) === 0) await correctEntry(partIdr / 2);
    }
    await refund(-balanceIdr());
  };

  const pay: Way = async (booking) => {
    await waysToPay[paid++ % waysToPay.length]!(booking);
    await refundWhatIsDue(booking);
  };

  let changed = random(6);
  const change: Way = async (booking) => {
    const { addJob, changeCement } = workOn(booking, cast);
    const changes = [
      addJob,
      () => changeCement(customer, 12, 'declined'),
      () => changeCement(operator, 8, 'accepted'),
      () => changeCement(customer, 12, 'withdrawn'),
      () => changeCement(customer, 12, 'accepted'),
      async () => {},
    ];
    await changes[changed++ % changes.length]!();
  };

  const endings: Way[] = [
    async function cancelWhileTheProofWaits(booking) {
      await booking.cancel(customer);
      await booking.verify(booking.record.totalIdr);
      await refundWhatIsDue(booking);
    },
    async function cancelWhenPaid(booking) {
      await pay(booking);
      const sacks = random(2) * (await workOn(booking, cast).deliver());
      await booking.cancel(operator, sacks * sackIdr);
      await refundWhatIsDue(booking);
    },
    async function changeWhenPaid(booking) {
      await pay(booking);
      const { changeCement, deliver } = workOn(booking, cast);
      await changeCement(operator, 6, 'accepted');
      await refundWhatIsDue(booking);
      await changeCement(customer, 14, 'accepted');
      await deliver();
      if (random(2) === 0) await booking.takeCash(booking.balanceIdr());
    },
    async function complete(booking) {
      const { depositIdr } = booking.record;
      await (depositIdr === null ? pay(booking) : booking.verify(depositIdr));
      const { startToday, extend, changeCement, finish, complete } = workOn(booking, cast);
      for (const job of booking.record.jobs.filter(({ workerId }) => workerId)) {
        await startToday(job);
        if (random(2) === 0) await extend(job);
        if (random(4) > 0) await finish(job);
      }
      if (random(2) === 0) await changeCement(operator, 15, 'accepted');
      if (booking.balanceIdr() > 0) await booking.takeCash(booking.balanceIdr());
      await complete();
    },
    pay,
  ];

  return async () => {
    const booking = await startBooking(target, acknowledged, cast, 1 + random(3));
    // One place stays free, for her next order.
    if (random(8) === 0 && ++unconfirmed < limits.unconfirmedOrders) return;
    await workOn(booking, cast).confirm();
    await change(booking);
    await booking.sendProof();
    await endings[random(endings.length)]!(booking);
  };
}

/** Gives a function that takes one order by phone, on which the operator then does everything. */
export function phoneLoad(
  target: Target,
  acknowledged: Acknowledged,
  cast: Cast,
): () => Promise<void> {
  let taken = 0;
  return async () => {
    const booking = await startBooking(target, acknowledged, cast, 1 + (taken++ % 3), newPhone());
    const { record, takeCash } = booking;
    const { confirm, changeCement, deliver, extend, replaceSickWorker } = workOn(booking, cast);
    await confirm();
    await takeCash(record.depositIdr ?? record.totalIdr);
    await deliver();
    await changeCement(cast.operator, 12, 'accepted');
    await deliver();
    const job = record.jobs.at(-1)!;
    await replaceSickWorker(job, await extend(job));
  };
}
