import type { Walk } from '../walk';

export const homeWalks: Walk[] = [
  {
    name: 'tabs',
    hasDeskLayout: true,
    async run({ open }) {
      const { tap, see, go, stop, loseServer } = await open('customer');
      await see('home.activeOrders');
      await see('home.premium');
      await stop('home');
      await tap('navigation.Orders', 'tab');
      await stop('orders');
      await tap('navigation.Consult', 'tab');
      await stop('consultations');
      await loseServer();
      await go('delete-account');
      await see('common.loadFailed');
      await stop('not loaded');
      await tap('common.back');
      await tap('navigation.Orders', 'tab');
      await see('common.offline');
      await stop('orders offline');
    },
  },
  {
    name: 'newcomer',
    async run({ open, apiUser }) {
      const her = await apiUser('newCustomer');
      const name = 'Raden Ayu Kusumawardhani Suryaningrat Hadiwijaya Puspitasari';
      const user = await her.call('updateMe', { body: { name } });
      const { tap, see, go, stall, stop } = await open({ ...her, user }, 'profile');
      await stop('long name');
      const answer = await stall(/^\/(bookings|catalogue|consultations)/);
      await go('');
      await stop('home loading', { isLoading: true });
      await tap('navigation.Orders', 'tab');
      await stop('orders loading', { isLoading: true });
      await answer();
      await see('orders.emptyTitle');
      await stop('no orders');
      await tap('navigation.Consult', 'tab');
      await see('chat.consult.emptyTitle');
      await stop('no consultations');
      await tap('navigation.Home', 'tab');
      await see('home.premium');
      await stop('home');
      await tap('profile.notifications.title');
      await see('profile.notifications.emptyTitle');
      await stop('no notifications');
      await go('book/review');
      await see('draft.review.emptyTitle');
      await stop('nothing to review');
    },
  },
];
