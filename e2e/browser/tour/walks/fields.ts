import { claimedChat } from '../../steps/consult';
import { saveAddress } from '../../steps/customer';
import type { Walk } from '../walk';

export const fieldWalks: Walk[] = [
  {
    name: 'another city',
    async run({ open, apiUser }) {
      const her = await apiUser('newCustomer');
      const { id } = await saveAddress(her);
      const { page, control, tap, fill, see, go, stop } = await open(her, 'addresses');
      await page.context().grantPermissions(['geolocation']);
      await page.context().setGeolocation({ latitude: -6.24, longitude: 107.01 });
      await tap('address.add');
      await tap('address.city');
      await tap('address.anotherCity', 'radio');
      await fill('address.cityName', 'Jakarta');
      await see('address.didYouMean');
      await stop('suggested');
      await fill('address.cityName', 'Medan');
      await tap('address.locate');
      await control('address.clearPin').scrollIntoViewIfNeeded();
      await stop('far pin');
      await tap('address.consult');
      await see('chat.new.promiseTitle');
      await stop('consultation');

      await her.call('updateAddress', { params: { id }, body: { city: 'Medan' } });
      await go('');
      await tap(/^(Mason|Tukang Bangunan)/);
      await see('errors.CITY_NOT_SERVED');
      await tap('common.continue');
      await see('draft.needs.servedCity');
      await stop('stopped');
    },
  },
  {
    name: 'two readings',
    async run({ open, apiUser }) {
      const him = await apiUser('consultant');
      const id = await claimedChat(await apiUser('newCustomer'), him);
      const { control, tap, fill, see, stop } = await open(him, `chats/${id}`);
      await tap('plan.write');
      await tap('plan.workItems.add');
      await tap(/./, 'checkbox');
      await tap('plan.workItems.addPicked_one');
      await fill('plan.workItems.amount.m2', '1,125');
      await see('issues.AMBIGUOUS_NUMBER');
      await stop('measurement');
      await tap(/^1[.,]125$/);
      await fill(/^(Masonry sand|Pasir pasang)$/i, '1,125');
      await control(/^1125$/).scrollIntoViewIfNeeded();
      await stop('quantity');
    },
  },
];
