import { saveAddress, submittedOrder } from '../../steps/customer';
import type { Walk } from '../walk';

export const accountWalks: Walk[] = [
  {
    name: 'sign-in',
    async run({ open }) {
      const { tap, fill, see, stop, loseServer, regainServer } = await open('visitor');
      await see('auth.demoTitle');
      await stop('phone number');
      await tap('profile.privacy.title');
      await see('profile.privacy.kept.title');
      await stop('privacy, signed out');
      await tap('common.back');
      await fill('auth.phone', '+1 415 555 0100');
      await tap('auth.sendCode');
      await see('issues.PHONE_COUNTRY');
      await stop('foreign number');
      await fill('auth.phone', '0812-3456-7890');
      await loseServer();
      await tap('auth.sendCode');
      await see('errors.NETWORK');
      await stop('no connection');
      regainServer();
      await tap('common.retry');
      await see('auth.codeTitle');
      await tap('common.back');
      await see('auth.waitToSend');
      await stop('wait for a new code');
      await tap('auth.haveCode');
      await see('auth.demoCode');
      await stop('code');
      await tap('auth.signIn');
      await see('auth.nameTitle');
      await tap('common.continue');
      await see('issues.REQUIRED');
      await stop('name missing');
    },
  },
  {
    name: 'profile',
    async run({ open, apiUser }) {
      const her = await apiUser('customer');
      const { tap, fill, see, go, stop } = await open(her, 'profile');
      await see('profile.language');
      await stop('profile');
      await tap('profile.editName');
      await fill('auth.name', 'Siti');
      await stop('edit name');
      await tap('common.close');
      await see('common.discardTitle');
      await stop('discard changes');
      await tap('common.discard');
      await tap('profile.otherDevices.title');
      await stop('remove other devices');
      await tap('common.cancel');
      await tap('profile.phone.title');
      await fill('profile.phone.new', '0857-0000-1111');
      await stop('new number');
      await tap('auth.sendCode');
      await see('auth.demoCode');
      await stop('code to the new number');
      await tap('common.save');
      await see('profile.phone.done');
      await tap('profile.signOut');
      await stop('sign out');
      await go('privacy');
      await stop('privacy');
      await go('notifications');
      await stop('notifications');
      await go('delete-account');
      await see('profile.deletion.blocked');
      await stop('deletion blocked');
    },
  },
  {
    name: 'customers',
    async run({ open, apiUser }) {
      await apiUser('newCustomer');
      const { tap, fill, see, stop } = await open('operator', 'business/customers');
      await tap(/Sample Customer.*0010/);
      await tap('customers.block.title');
      await stop('block');
      await tap('customers.block.title');
      await see('customers.history');
      await tap('customers.move.title');
      await fill('profile.phone.new', '0857-0000-1111');
      await stop('move');
      await tap('customers.move.confirm');
      await see('customers.changes.moved');
      await stop('customer');
      await tap('common.close');
      await stop('customers');
    },
  },
  {
    name: 'addresses',
    async run({ open, apiUser }) {
      const her = await apiUser('newCustomer');
      const { tap, fill, see, go, stop } = await open(her, 'addresses');
      await see('address.emptyTitle');
      await stop('none');
      await tap('address.add');
      await tap('common.save');
      await see('issues.REQUIRED');
      await stop('fields missing');
      await tap('address.city');
      await stop('cities');
      await tap('address.anotherCity', 'radio');
      await fill('address.cityName', 'Kabupaten Kepulauan Siau Tagulandang Biaro');
      await fill('address.line', 'Perumahan Taman Harapan Baru Blok C12 No. 7, Pejuang');
      await stop('unserved city');
      await tap('common.save');
      await see(/Siau Tagulandang/);
      await submittedOrder(her, (await saveAddress(her)).id);
      await go('addresses');
      await see(/Melati/);
      await stop('saved');
      await tap('address.editNamed');
      await stop('edit');
      await tap('common.close');
      await tap('address.removeNamed');
      await stop('remove');
      await go('delete-account');
      await see('profile.deletion.cancels_one');
      await stop('deletion');
      await tap('profile.deletion.delete');
      await stop('confirm deletion');
    },
  },
];
