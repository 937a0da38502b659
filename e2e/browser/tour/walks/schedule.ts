import { addDays, weekOf } from '#contract';

import { daysFromNow } from '../../../support/orders';
import { act, freeWorkers, newOrder } from '../../steps/bookings';
import { workerRow } from '../../steps/schedule';
import type { Walk } from '../walk';

export const scheduleWalks: Walk[] = [
  {
    name: 'schedule',
    hasDeskLayout: true,
    async run({ open, apiUser }) {
      const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
      const monday = weekOf(daysFromNow(30))[0]!;
      const order = await newOrder(customer, 30);
      await act(operator, order, { action: 'reschedule', startDate: monday });
      const [worker] = await freeWorkers(operator, order);
      await act(operator, order, { action: 'confirm', workerIds: [worker!.id] });

      const his = await open(operator, 'schedule');
      await his.stop('this week');
      await his.tap('schedule.allTrades');
      await his.stop('trade filter');
      await his.go(`schedule?day=${addDays(monday, 1)}&trade=${order.tradeId}`);
      const row = await workerRow(his.page, worker!.name);
      await row.getByRole('button').nth(1).click();
      await his.control('schedule.timeOff.standIn').scrollIntoViewIfNeeded();
      await his.stop('time off');
      await his.tap('common.save');
      await his.see('schedule.timeOff.saved');
      await his.stop('covered');
      await row.getByRole('button', { name: /^(Time off|Izin), / }).click();
      await his.stop('end time off');
      await his.go('schedule?city=Nowhere');
      await his.stop('nobody matches');

      const hers = await open(customer, `orders/${order.id}`);
      await hers.page.getByTestId('workers').scrollIntoViewIfNeeded();
      await hers.stop('stand-in');
    },
  },
];
