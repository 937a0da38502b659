import type { Walk } from '../walk';

export const homeWalks: Walk[] = [
  {
    name: 'tabs',
    hasDeskLayout: true,
    async run({ open }) {
      const { tap, fill, see, go, stop, loseServer } = await open('customer');
      await see('home.activeOrders');
      await see('home.premium');
      await stop('home');
      await tap('home.commonJobs.all');
      await stop('all common jobs');
      await fill('home.search.label', 'bocor');
      await see('home.search.other');
      await stop('search');
      await fill('home.search.label', 'kolam renang');
      await see('home.search.noMatch');
      await stop('no match');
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
    name: 'common-jobs',
    hasDeskLayout: true,
    async run({ open, apiUser }) {
      const operator = await apiUser('operator');
      const { items } = await operator.call('listMaterials', { query: { q: 'Kunci tanam' } });
      const params = { id: items[0]!.id };
      await operator.call('updateMaterial', { params, body: { active: false } });

      const { page, tap, fill, see, stop } = await open(operator, 'catalogue?kind=commonJobs');
      await stop('common jobs');
      await fill('catalogue.commonJobs.search', 'kunci');
      await page.getByText(/^(Ganti kunci|New door lock)$/).click();
      await see('catalogue.commonJobs.priceHint');
      await stop('hidden common job');
      await tap('common.close');
      await tap('catalogue.commonJobs.add');
      await tap('draft.addJob');
      await tap('common.save');
      await see('issues.REQUIRED');
      await stop('new common job');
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
      await go('');
      await tap(/^(Leaking tap|Keran bocor)/);
      await see('draft.readyHint');
      await stop('first order');
    },
  },
  {
    name: 'nothing-offered',
    async run({ open, apiUser }) {
      const operator = await apiUser('operator');
      const body = { active: false };
      for (const { id } of (await operator.call('listTrades', { query: {} })).items)
        await operator.call('updateTrade', { params: { id }, body });
      for (const { id } of (await operator.call('listPackages', { query: {} })).items)
        await operator.call('updatePackage', { params: { id }, body });

      const { see, go, stop } = await open('newCustomer');
      await see('home.noTrades');
      await stop('home');
      await go('book/premium');
      await see('draft.premium.emptyTitle');
      await stop('no packages');
    },
  },
];
