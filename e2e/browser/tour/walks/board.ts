import { bookingStatuses, limits, operatorTasks, type InputOf } from '#contract';

import type { ApiUser } from '../../../support/apiUser';
import { daysFromNow } from '../../../support/orders';
import { orderBathroom } from '../../../support/severalJobs';
import { act, at, read, receiveCash } from '../../steps/bookings';
import { saveAddress, submittedOrder } from '../../steps/customer';
import { boardRow } from '../../steps/operator';
import type { Walk } from '../walk';

/** The sample data has a booking for every task and status. */
async function bookingWith(user: ApiUser, query: InputOf<'listBookings', 'query'>) {
  const { id } = (await user.call('listBookings', { query })).items[0]!;
  return { params: { id }, path: `orders/${id}` };
}

const atTheCap = (names: readonly string[]) =>
  Object.fromEntries(names.map((name) => [name, limits.countedBookings]));

export const boardWalks: Walk[] = [
  {
    name: 'board',
    hasDeskLayout: true,
    async run({ open, apiUser }) {
      const { page, tap, fill, see, go, stall, stop, loseServer } = await open(
        'operator',
        'profile',
      );
      const answer = await stall(/^\/bookings/);
      await go('');
      await stop('loading', { isLoading: true });
      await answer();
      await see('board.task.toConfirm');
      await stop('needs action');
      await tap('board.view.all', 'radio');
      await stop('all bookings');
      await fill('board.search', 'Tidak ada');
      await see('board.empty.search.title');
      await stop('no match');

      const her = await apiUser('newCustomer');
      const name = 'Raden Ayu Kusumawardhani Suryaningrat Hadiwijaya Puspitasari';
      await her.call('updateMe', { body: { name } });
      const { code } = await submittedOrder(her, (await saveAddress(her)).id);
      // Making this many would take minutes.
      const json = {
        statuses: atTheCap(bookingStatuses),
        tasks: atTheCap(operatorTasks),
        ...atTheCap(['needsAction', 'awaitingAccount']),
      };
      await page.route('**/bookings/counts', (route) => route.fulfill({ json }));
      await go('?filter=submitted');
      await see(/1.000\+/);
      await stop('a thousand and more');
      await boardRow(page, code).click();
      await see('board.stage.toConfirm');
      await stop('long name');

      await go('orders/00000000-0000-4000-8000-000000000000');
      await see('common.notFoundHint');
      await stop('not found');
      await page.unroute('**/bookings/counts');
      await loseServer();
      await go('');
      await see('common.offline');
      await stop('offline');
      await go('?filter=cancelled');
      await see('common.loadFailed');
      await stop('not loaded');
    },
  },
  {
    name: 'confirming',
    hasDeskLayout: true,
    async run({ open, apiUser }) {
      const operator = await apiUser('operator');
      const { params, path } = await bookingWith(operator, { task: 'toConfirm' });
      const { tap, fill, see, go, stop } = await open(operator, path);
      await see('board.stage.toConfirm');
      await stop('to confirm');
      await tap('board.action.confirm');
      await see('board.crew.suggested');
      await stop('choose the crew');
      await tap('board.confirm.submit');
      await see('board.done.confirm');
      await go(path);
      await see('board.stage.awaitPayment');
      await stop('awaiting payment');
      await tap('board.crew.change');
      await stop('change crew');
      await tap('common.close');
      await tap('board.action.reschedule');
      await fill('board.reason', 'Pelanggan sedang di luar kota');
      await stop('reschedule');
      await operator.call('actOnBooking', { params, body: { action: 'cancel', reason: 'Ganda' } });
      await see('board.overtaken.title');
      await stop('a colleague was first');
    },
  },
  {
    name: 'jobs and changes',
    hasDeskLayout: true,
    async run({ open, apiUser }) {
      const [operator, her] = [await apiUser('operator'), await apiUser('newCustomer')];
      const order = await orderBathroom(her, (await saveAddress(her)).id, daysFromNow(120));
      const { page, tap, fill, see, go, stop } = await open(operator, at(order).path);
      await see('board.crew.suggest');
      await stop('several jobs');
      await tap('board.action.confirm');
      await see('board.crew.suggested');
      await stop('suggested crews');
      await tap(/^2\. /);
      await page.getByRole('checkbox', { checked: false, disabled: false }).first().check();
      await tap('board.confirm.submit');
      await stop('more than ordered');
      await tap('board.crew.extra.confirm');
      await see('board.done.confirm');

      await go(at(order).path);
      await see('board.stage.awaitPayment');
      await tap('board.action.proposeChange');
      await tap('board.change.addJob');
      await stop('propose a change');
      await tap('draft.trade');
      await tap(/^(Plumber|Tukang Ledeng)/, 'radio');
      await fill('board.reason', 'Pipa di balik dinding sudah keropos');
      await see('booking.change.newTotal');
      await stop('what would change');
      await tap('board.change.send');
      await see('board.change.waiting');
      await stop('a change waits');
      await tap('board.action.withdrawChange');
      await tap('board.action.withdrawChange');
      await see('board.done.withdrawChange');

      const materials = [{ materialId: order.materials[0]!.materialId, quantity: 13 }];
      const request = { id: crypto.randomUUID(), reason: 'Semennya kurang', materials };
      await act(her, order, { action: 'proposeChange', ...request });
      await see('board.change.asked');
      await stop('her request');
      await tap('board.action.declineChange');
      await stop('decline');
      await tap('board.action.declineChange');
      await see('board.done.declineChange');

      await receiveCash(operator, order, order.totalIdr);
      const { id: jobId, tradeId } = (await read(operator, order)).jobs[0]!;
      const body = { name: 'Pak Darto', phone: '+628125550100', tradeId, city: 'Depok' };
      const workerIds = [(await operator.call('createWorker', { body })).id];
      await act(operator, order, {
        action: 'reschedule',
        jobId,
        startDate: daysFromNow(0),
        workerIds,
      });
      await act(operator, order, { action: 'start', jobId });
      await go(at(order).path);
      await see('board.action.finishJob');
      await tap('board.action.extendJob');
      await stop('add days');
      await tap('common.close');
      await tap('board.action.finishJob');
      await stop('finish early');
      await tap('board.action.finishJob');
      await see('board.stage.labourShort');
      await stop('days not worked');
      await tap('board.action.explainLabour');
      await stop('explain');
    },
  },
  {
    name: 'payments',
    hasDeskLayout: true,
    async run({ open, apiUser }) {
      const operator = await apiUser('operator');
      const { path } = await bookingWith(operator, { task: 'proofToCheck' });
      const { tap, fill, see, go, stop } = await open(operator, path);
      await see('board.stage.proofToCheck');
      await stop('proof to check');
      await tap('board.action.verifyPayment');
      await stop('verify');
      await fill('board.proof.received', '100.000');
      await see('board.outcome.dueNow');
      await stop('short payment');
      await go(path);
      await tap('board.action.rejectPayment');
      await tap('board.proof.fault.notArrived.label');
      await stop('reject');
      await tap('board.action.rejectPayment');
      await see('board.done.rejectPayment');
      await go(path);
      await tap('board.action.noteReceived');
      await stop('correct the amount');
      await tap('common.close');
      await tap('board.action.credit');
      await stop('credit');
      await tap('common.close');
      await tap('board.action.recordPayment');
      await fill('board.proof.received', '9.000.000');
      await see('board.outcome.refundDue');
      await stop('record a payment');
      await tap('board.action.recordPayment');
      await see('board.stage.refundNeedsAccount');
      await stop('overpaid');
      await tap('board.action.setRefundAccount');
      await stop('refund account');
      await go((await bookingWith(operator, { task: 'refundDue' })).path);
      await see('board.stage.refundDue');
      await stop('refund due');
      await tap('board.action.recordRefund');
      await stop('record refund');
    },
  },
  {
    name: 'progress',
    hasDeskLayout: true,
    async run({ open, apiUser }) {
      const operator = await apiUser('operator');
      const pathOf = async (query: InputOf<'listBookings', 'query'>) =>
        (await bookingWith(operator, query)).path;
      const { tap, fill, see, go, stop } = await open(
        operator,
        await pathOf({ task: 'startsToday' }),
      );
      await see('board.stage.startsToday');
      await stop('starts today');
      await go(await pathOf({ task: 'startPassed' }));
      await tap('board.action.start');
      await see('board.start.lateTitle');
      await stop('late start');
      await go(await pathOf({ status: 'completed' }));
      await see('board.timeline');
      await stop('completed');
      await go(await pathOf({ task: 'canComplete' }));
      await tap('board.action.complete');
      await stop('complete');
      await tap('common.close');
      await tap('board.action.cancel');
      await fill('board.reason', 'Pelanggan menghentikan pekerjaan di hari kedua');
      await stop('cancel after the start');
      await tap('board.action.cancel');
      await see('board.stage.refundNeedsAccount');
      await stop('refund awaits an account');
    },
  },
];
