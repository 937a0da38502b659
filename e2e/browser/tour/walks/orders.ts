import type { NextStep } from '#contract';

import type { ApiUser } from '../../../support/apiUser';
import { daysFromNow, moveOrder, orderWallOnDeposit } from '../../../support/orders';
import {
  clearToStart,
  orderFromPlan,
  orderWithCement,
  proposePlumber,
  startOn,
} from '../../../support/renovations';
import { act, confirmedOrder, freeWorkers, read, receiveCash } from '../../steps/bookings';
import { choosePhoto, saveAddress } from '../../steps/customer';
import { catchUp, expect } from '../../support/test';
import type { Walk } from '../walk';

/** The sample customer has an order at nearly every step. */
async function orderAt(her: ApiUser, step: NextStep, status?: string): Promise<string> {
  const { items } = await her.call('listBookings', { query: {} });
  const matching = items.filter(({ nextStep }) => nextStep === step);
  return matching.find((order) => (status ?? order.status) === order.status)!.id;
}

export const orderWalks: Walk[] = [
  {
    name: 'paying',
    async run({ open, apiUser }) {
      const [her, operator] = [await apiUser('customer'), await apiUser('operator')];
      const visit = await open(her, `orders/${await orderAt(her, 'awaitConfirmation')}`);
      const { page, tap, control, see, go, stop } = visit;
      await stop('submitted');
      await tap('orders.cancel.action');
      await stop('cancel');
      await go(`orders/${await orderAt(her, 'payRest')}`);
      await see('orders.next.payRest');
      await stop('paid too little');
      const id = await orderAt(her, 'pay');
      await go(`orders/${id}`);
      await stop('confirmed');
      await tap('orders.proof.upload');
      await choosePhoto(page, control('common.chooseFromLibrary'));
      await see('orders.proof.title');
      await stop('proof chosen');
      await tap('orders.proof.send');
      await see('orders.next.awaitProofCheck');
      await stop('proof sent');
      await tap('booking.proof.photo');
      await stop('photo');
      await tap('common.close');
      await tap('orders.support.contact');
      await stop('support');

      await operator.call('updateSettings', { body: { supportPhone: '021-5550123' } });
      await operator.call('decidePayment', {
        params: { id, paymentId: (await read(her, { id })).payments[0]!.id },
        body: { status: 'rejected', note: 'Fotonya buram, jumlah transfernya tidak terbaca.' },
      });
      await go(`orders/${id}`);
      await see('orders.next.payAgain');
      await stop('proof rejected');
      await tap('orders.support.contact');
      await stop('support on a landline');
    },
  },
  {
    name: 'working',
    async run({ open, apiUser }) {
      const her = await apiUser('customer');
      const { tap, see, go, stop } = await open(her, `orders/${await orderAt(her, 'awaitStart')}`);
      await stop('paid');
      await go(`orders/${await orderAt(her, 'awaitFinish')}`);
      await stop('in progress');
      await tap('orders.complete.action');
      await stop('complete');
      await go(`orders/${await orderAt(her, 'rate')}`);
      await stop('completed');
      await tap('orders.rate.action');
      await tap(/^4/, 'radio');
      await stop('rate');
      await tap('orders.rate.send');
      await see('orders.next.finished');
      await tap('orders.showAll');
      await stop('rated');
      await go('orders/00000000-0000-4000-8000-000000000000');
      await see('common.notFoundHint');
      await stop('not found');
    },
  },
  {
    name: 'deposit',
    startsYesterday: true,
    async run({ open, apiUser, server }) {
      const [her, operator] = [await apiUser('newCustomer'), await apiUser('operator')];
      const late = await moveOrder(operator, await confirmedOrder(operator, her), daysFromNow(-1));
      await catchUp(server);
      await expect.poll(async () => (await read(her, late)).nextStep).toBe('chooseNewDate');

      const order = await orderWallOnDeposit(operator, her, (await saveAddress(her)).id);
      const [worker] = await freeWorkers(operator, order);
      await act(operator, order, { action: 'confirm', workerIds: [worker!.id] });
      const { tap, see, go, stop } = await open(her, `orders/${order.id}`);
      await see('orders.next.payDeposit');
      await stop('deposit due');
      await receiveCash(operator, order, 1_711_000);
      await see('orders.next.depositPaid');
      await stop('deposit paid');
      await tap('orders.payment.showEntries');
      await stop('entries');
      await tap('orders.payment.hideEntries');
      await tap('orders.payment.early');
      await stop('paying early');
      await moveOrder(operator, order, daysFromNow(0));
      await act(operator, order, { action: 'start' });
      await act(her, order, { action: 'complete' });
      await see('orders.next.payBalance');
      await stop('balance due');

      await go(`orders/${late.id}`);
      await see('orders.next.chooseNewDate');
      await stop('start has passed');
      await tap('orders.newDate.action');
      await see('orders.newDate.message');
      await stop('new date');
    },
  },
  {
    name: 'changing',
    async run({ open, apiUser }) {
      const [customer, operator] = [await apiUser('newCustomer'), await apiUser('operator')];
      const her = { ...customer, addressId: (await saveAddress(customer)).id };
      const trades = ['Bangunan', 'Ledeng', 'Keramik', 'Listrik', 'Cat'].map(
        (one) => `Tukang ${one}`,
      );
      const order = await orderWithCement(her, { title: 'Kamar mandi', trades });
      const { page, tap, fill, see, go, stop } = await open(her, `orders/${order.id}`);
      await stop('five jobs');
      await clearToStart(operator, order);
      await tap('orders.newDate.ask');
      await tap('orders.newDate.label');
      await page.getByTestId('next-month').click();
      await page
        .getByTestId(/^day-/)
        .and(page.locator(':not([aria-disabled=true])'))
        .last()
        .click();
      await see('booking.change.endDate');
      await stop('asking for a date');
      await fill('orders.change.reason', 'Kami ke luar kota minggu itu.');
      await tap('orders.change.send');
      await see('orders.change.by.customer');
      await stop('request waits');
      await tap('orders.change.withdraw');
      await stop('withdrawing');
      await tap('orders.change.withdrawChange.confirm');
      await see('orders.materials.action');

      await startOn(operator, order, daysFromNow(0));
      await go(`orders/${order.id}`);
      await see('orders.visit.dayOf');
      await stop('five jobs under way');
      await tap('orders.complete.action');
      await stop('ending early');
      await tap('orders.complete.notYet');
      await tap('orders.materials.action');
      await page.getByTestId('material-row').first().getByRole('button').last().click();
      await stop('picking materials');
      await tap('common.done');
      await see('booking.change.newTotal');
      await stop('more materials');
      await tap('common.cancel');
      await tap('common.discard');

      await proposePlumber(operator, order);
      await go(`orders/${order.id}`);
      await see('orders.change.by.firm');
      await stop('change proposed');
      await tap('orders.change.decline');
      await stop('declining');
      await tap('common.back');
      await tap('orders.change.accept');
      await stop('accepting');

      const photos = [await her.uploadPhoto(), await her.uploadPhoto()];
      const planned = await orderFromPlan(her, await apiUser('consultant'), photos);
      await go(`orders/${planned.id}`);
      await tap('orders.plan.showSizes');
      await page.getByTestId('from-plan').scrollIntoViewIfNeeded();
      await stop('from a plan');
      await go(`chats/${planned.consultationId}`);
      await page.getByTestId('message').first().scrollIntoViewIfNeeded();
      await stop('photos in the chat');
    },
  },
  {
    name: 'refund',
    async run({ open, apiUser }) {
      const [her, operator] = [await apiUser('customer'), await apiUser('operator')];
      const { tap, fill, see, go, stop } = await open(
        her,
        `orders/${await orderAt(her, 'none', 'cancelled')}`,
      );
      await stop('cancelled');
      const params = { id: await orderAt(her, 'awaitStart') };
      const reason = 'Tukang berhalangan, dan pelanggan tidak ingin menjadwalkan ulang.';
      await operator.call('actOnBooking', { params, body: { action: 'cancel', reason } });
      await go(`orders/${params.id}`);
      await see('orders.next.giveRefundAccount');
      await stop('refund due');
      await tap('orders.refund.giveAccount');
      await fill('bank.bank', 'BRI');
      await fill('bank.holder', 'Siti Rahayu');
      await fill('bank.number', '12');
      await tap('common.save');
      await see('issues.ACCOUNT_NUMBER_FORMAT');
      await stop('refund account');
      await fill('bank.number', '001201034567508');
      await tap('common.save');
      await see('orders.next.awaitRefund');
      const body = { action: 'recordRefund', reference: 'TRF-20270105-77' } as const;
      await operator.call('actOnBooking', { params, body });
      await see('orders.next.refunded');
      await stop('refunded');
    },
  },
];
