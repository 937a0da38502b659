import type { Walk } from '../walk';

export const deliveryWalks: Walk[] = [
  {
    name: 'deliveries',
    hasDeskLayout: true,
    async run({ open, apiUser, isDesk }) {
      const operator = await apiUser('operator');
      const { deliveries } = await operator.call('listDeliveries');
      const path = `orders/${deliveries.find(({ daysAhead }) => daysAhead === 0)!.order.id}`;

      const his = await open(operator, 'schedule/deliveries');
      await his.tap('deliveries.span.week', 'radio');
      await his.stop('week');
      await his.tap('deliveries.date.change');
      await his.stop('date');
      await his.tap('common.close');
      await his.tap('deliveries.tick', 'checkbox');
      await his.see('deliveries.state.delivered');
      await his.stop('ticked');
      if (!isDesk) {
        await his.tap('deliveries.list.shopping', 'radio');
        await his.stop('to buy');
      }
      await his.go(path);
      await his.page.getByTestId('delivery').scrollIntoViewIfNeeded();
      await his.stop('on the order');

      const hers = await open('customer', path);
      await hers.page.getByTestId('delivery').scrollIntoViewIfNeeded();
      await hers.stop('her order');
    },
  },
];
