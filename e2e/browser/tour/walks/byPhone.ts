import { act, at, freeWorkers, sample } from '../../steps/bookings';
import { phonedOrder, proposeCement } from '../../steps/byPhone';
import type { Walk } from '../walk';

export const byPhoneWalks: Walk[] = [
  {
    name: 'by-phone',
    hasDeskLayout: true,
    async run({ open, apiUser, isDesk }) {
      const operator = await apiUser('operator');
      const order = await phonedOrder(operator, { phone: '081399990001', name: 'Bu Ratna' });
      const workerIds = (await freeWorkers(operator, order)).slice(0, 2).map(({ id }) => id);
      await act(operator, order, { action: 'confirm', workerIds });
      await proposeCement(operator, order, 12);

      const { page, control, tap, see, go, stop } = await open(operator, at(order).path);
      await control('board.action.withdrawChange').scrollIntoViewIfNeeded();
      await stop('her answer is awaited');
      await tap('phoneOrders.answer.acceptChange');
      await stop('record her agreement');
      await tap('phoneOrders.answer.submit');
      await see('booking.timeline.byPhone.acceptChange');
      await control('phoneOrders.send.payment').scrollIntoViewIfNeeded();
      await stop('send by WhatsApp');

      await go(at(await sample(operator, { status: 'in_progress' })).path);
      await tap('phoneOrders.problem.report');
      await stop('record a problem');
      if (!isDesk) return;

      await go('catalogue?kind=workers');
      await page.getByTestId('entry').first().waitFor();
      await tap('table.selectAll', 'checkbox');
      await stop('rows selected');
      await tap('table.switchOff');
      await page.getByRole('alert').waitFor();
      await stop('some refused');
    },
  },
];
