import { limits } from '#contract';

import { inDays } from '../support/business';
import type { Acknowledged } from './acknowledged';
import { startBooking, type BookingSteps, type Cast } from './bookingSteps';
import type { Target } from './target';

type Way = (booking: BookingSteps) => Promise<void>;

const partIdr = 100_000;

/** Each starts with a proof that waits, and ends with nothing owed by the customer. */
const waysToPay: Way[] = [
  async function inFull({ verify, totalIdr }) {
    await verify(totalIdr);
  },
  async function afterARejection({ reject, sendProof, verify, totalIdr }) {
    await reject();
    await sendProof();
    await verify(totalIdr);
  },
  async function shortThenTheRest({ verify, sendProof, totalIdr }) {
    await verify(totalIdr - partIdr);
    await sendProof();
    await verify(partIdr);
  },
  async function shortThenCashAndACredit({ verify, takeCash, credit, correctEntry, balanceIdr }) {
    await verify(partIdr);
    await takeCash(balanceIdr() - partIdr);
    await credit(partIdr / 10);
    await correctEntry(partIdr);
  },
  async function twice({ verify, sendProof, totalIdr }) {
    await verify(totalIdr);
    await sendProof();
    await verify(totalIdr);
  },
  async function mistyped({ verify, correctPayment, totalIdr }) {
    await verify(totalIdr * 10);
    await correctPayment(totalIdr);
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
  let daysHeld = 0;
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

  const endings: Way[] = [
    async function cancelWhileTheProofWaits(booking) {
      await booking.cancel(customer);
      await booking.verify(booking.totalIdr);
      await refundWhatIsDue(booking);
    },
    async function cancelWhenPaid(booking) {
      await pay(booking);
      await booking.cancel(operator);
      await refundWhatIsDue(booking);
    },
    async function complete(booking) {
      await pay(booking);
      await booking.act(operator, { action: 'reschedule', startDate: inDays(0) });
      await booking.act(operator, { action: 'start' });
      await booking.act(customer, { action: 'complete', rating: 5 });
    },
    async function stayPaid(booking) {
      await pay(booking);
      daysHeld++;
    },
  ];

  return async () => {
    const booking = await startBooking(target, acknowledged, cast, inDays(2 + daysHeld));
    await booking.act(customer, { action: 'submit', expectedTotalIdr: booking.totalIdr });
    // One place stays free, for her next order.
    if (random(8) === 0 && ++unconfirmed < limits.unconfirmedOrders) return;
    await booking.confirm();
    await booking.sendProof();
    // The worker's calendar reaches only a year ahead.
    await endings[random(daysHeld < 350 ? endings.length : endings.length - 1)]!(booking);
  };
}
