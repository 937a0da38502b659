import { daysFromNow } from '../../../support/orders';
import { act, confirmedOrder, receiveCash } from '../../steps/bookings';
import { daysWorkedPath, startedYesterday } from '../../steps/workers';
import { catchUp } from '../../support/test';
import type { Walk } from '../walk';

export const workerWalks: Walk[] = [
  {
    name: 'workers',
    hasDeskLayout: true,
    startsYesterday: true,
    async run({ server, open, apiUser }) {
      const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
      await customer.call('updateMe', { body: { name: 'Ratna Dewi Kusumaningrum' } });
      const order = await startedYesterday(operator, customer, 'Abdurrahman Wiryoatmodjo');
      await catchUp(server);
      const workerId = order.workers[0]!.id;

      const path = daysWorkedPath(daysFromNow(-6), daysFromNow(0));
      const { page, go, tap, see, stop } = await open(operator, path);
      await see('workers.days.hint');
      await stop('days worked');
      await page.getByTestId('job-days').first().getByRole('button').nth(1).click();
      await stop('strike out');
      await tap('workers.strike.confirm');
      await see('workers.strike.done');
      await stop('struck day');
      await tap(/^Periode?:/);
      await stop('period');
      await tap('workers.days.show');
      await tap('workers.days.later');
      await see('workers.days.empty.title');
      await stop('no days');

      await go(`workers/${workerId}`);
      await see('workers.unrated');
      await stop('worker');
      const comment = 'Plesterannya bergelombang, dan sisa semen tidak dibersihkan.';
      await act(customer, order, { action: 'complete', rating: 2, comment });
      await page.getByTestId('ratings').scrollIntoViewIfNeeded();
      await stop('ratings and problems');

      const { id, totalIdr } = await customer.call('createBooking', {
        body: {
          tradeId: order.tradeId,
          workerCount: 2,
          days: 2,
          startDate: daysFromNow(40),
          description: '',
          addressId: order.addressId!,
          requestedWorkerIds: [workerId],
        },
      });
      await act(customer, { id }, { action: 'submit', expectedTotalIdr: totalIdr });
      await go(`orders/${id}`);
      await see('board.crew.asksFor');
      await tap('board.action.confirm');
      await see('board.crew.askedFor');
      await stop('asked for');
    },
  },
  {
    name: 'days recorded late',
    startsYesterday: true,
    async run({ server, open, apiUser }) {
      const operator = await apiUser('operator');
      const order = await confirmedOrder(operator, await apiUser('newCustomer'), 1);
      await receiveCash(operator, order, order.totalIdr);
      const aWeekLater = `${daysFromNow(8)}T03:00:00Z`;
      await server.setClock(aWeekLater);
      const { page, go, tap, see, stop } = await open('operator');
      await page.clock.setSystemTime(aWeekLater);

      await go(`orders/${order.id}`);
      await tap('board.action.start');
      await stop('late start');
      await tap('board.start.asPlanned', 'switch');
      await tap('board.action.start');
      await see('board.done.start');
      await tap('board.action.finishJob');
      await stop('late finish');
      await tap('board.action.finishJob');
      await see('board.lastDay.open');
      await stop('days left open');
      await tap('board.action.settleDays');
      await tap('board.lastDay.label');
      await stop('last day worked');
      await page.getByRole('dialog').last().getByRole('radio').nth(1).click();
      await tap('board.action.settleDays');
      await see('board.done.settleDays');
    },
  },
];
