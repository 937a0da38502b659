import { choosePhoto, saveAddress } from '../../steps/customer';
import type { Visit, Walk } from '../walk';

const mason = /^(Mason|Tukang Bangunan)/;
const cement = /^(Cement, 40 kg|Semen 40 kg)/;

async function describeJob({ tap, fill }: Visit): Promise<void> {
  await fill('draft.workers', '2');
  await fill('draft.days', '3');
  await tap('draft.tomorrow', 'radio');
  await fill('draft.description', 'Dinding kamar mandi rembes dan perlu diplester ulang.');
}

export const bookingWalks: Walk[] = [
  {
    name: 'book-job',
    async run({ open, apiUser }) {
      const her = await apiUser('newCustomer');
      await saveAddress(her, 'Bekasi');
      const visit = await open(her, 'book');
      const { page, tap, control, see, stop } = visit;
      await tap('common.continue');
      await see('draft.needs.trade');
      await stop('fields missing');
      await tap('draft.trade');
      await stop('trades');
      await tap(mason, 'radio');
      await tap('address.address');
      await stop('addresses');
      await tap('common.close');
      await tap('draft.startDate');
      await stop('calendar');
      await tap('common.close');
      await describeJob(visit);
      await stop('job');
      await tap('common.addPhoto');
      await stop('photo source');
      await page.route('**/uploads', (route) => route.abort());
      await choosePhoto(page, control('common.chooseFromLibrary'));
      await see('common.uploadFailed');
      await stop('upload failed');
      await tap('common.back');
      await see('home.draft.title');
      await stop('unfinished order');
      await tap(/^(Painter|Tukang Cat)/);
      await stop('another trade');
    },
  },
  {
    name: 'review',
    async run({ open, apiUser, language }) {
      const [her, operator] = [await apiUser('newCustomer'), await apiUser('operator')];
      await saveAddress(her, 'Bekasi');
      const visit = await open(her);
      const { tap, fill, see, stop, loseServer } = visit;
      await tap(mason);
      await describeJob(visit);
      await tap('common.continue');
      await tap('draft.materials.chosen', 'radio');
      await stop('no materials chosen');
      await fill('draft.materials.search', 'xyz');
      await see('draft.materials.noneFound');
      await stop('no materials found');
      await fill('draft.materials.search', language === 'id' ? 'semen' : 'cement');
      await fill(cement, '0,125');
      await see('issues.TOO_MANY_DECIMALS');
      await stop('bad quantity');
      await fill(cement, '10');
      await stop('materials');
      await tap('draft.toReview');
      await see('draft.premium.add');
      await stop('review');
      await tap('draft.premium.add');
      await tap(/90/, 'radio');
      await stop('premium');
      await tap('common.continue');
      await stop('with premium');

      const [sack] = (await operator.call('listMaterials', { query: { q: 'Semen 40 kg' } })).items;
      const params = { id: sack!.id };
      await operator.call('updateMaterial', { params, body: { priceIdr: 70_000 } });
      await see('draft.review.pricesChanged');
      await stop('price changed');
      await operator.call('updateMaterial', { params, body: { active: false } });
      await see('draft.review.withdrawn');
      await stop('material withdrawn');
      await loseServer();
      await tap('draft.review.removeWithdrawn');
      await see('common.offline');
      await stop('offline');
    },
  },
];
