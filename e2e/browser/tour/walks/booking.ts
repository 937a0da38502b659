import { choosePhoto, saveAddress, submittedOrder } from '../../steps/customer';
import { editStoredDraft } from '../../steps/draft';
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
      const chooser = page.waitForEvent('filechooser');
      await tap('common.chooseFromLibrary');
      const pdf = { name: 'bukti.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') };
      await (await chooser).setFiles(pdf);
      await page.getByText(/bukti\.pdf/).waitFor();
      await stop('not a photo');
      await page.route('**/uploads', (route) => route.abort());
      await choosePhoto(page, control('common.chooseFromLibrary'));
      await see('common.uploadFailed');
      await stop('upload failed');
      await editStoredDraft(page, /"photos":\[/, '"photos":[{"id":"cleared","url":null},');
      await page.reload();
      await tap('common.continue');
      await see('draft.needs.failedPhoto');
      await stop('photo missing');
      await page.goto('/app/');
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
      const home = await saveAddress(her, 'Bekasi');
      const visit = await open(her);
      const { page, tap, fill, see, stop, loseServer } = visit;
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
      await tap('draft.review.editMaterials');
      await see('draft.review.noted');
      await stop('materials repriced');
      await tap('draft.review.noted');
      await tap('draft.toReview');
      await see('draft.review.payLater');
      await page.getByRole('button', { disabled: true }).waitFor({ state: 'hidden' });
      await her.call('updateAddress', { params: { id: home.id }, body: { line: 'Jl. Mawar 3' } });
      await see('draft.review.addressChanged');
      await stop('address changed');
      await operator.call('updateMaterial', { params, body: { active: false } });
      await see('draft.review.withdrawn');
      await stop('material withdrawn');
      await loseServer();
      await tap('draft.review.removeWithdrawn');
      await see('common.offline');
      await stop('offline');
    },
  },
  {
    name: 'later-edits',
    async run({ open, apiUser }) {
      const her = await apiUser('newCustomer');
      const home = await saveAddress(her);
      const visit = await open(her);
      const { page, tap, see, stop } = visit;
      await tap(mason);
      await describeJob(visit);
      await visit.fill('draft.days', '30');
      const order = await submittedOrder(her, home.id);
      await editStoredDraft(page, /"state":\{"id":"[^"]+"/, `"state":{"id":"${order.id}"`);
      await page.goto('/app/');
      await see('draft.laterEdits.message');
      await stop('home');
      await page.goto('/app/book/review');
      await see('draft.laterEdits.message');
      await stop('review');
      await tap('draft.laterEdits.keep');
      const params = { id: her.user.id };
      await (
        await apiUser('operator')
      ).call('blockCustomer', { params, body: { isBlocked: true } });
      await tap('draft.review.submit');
      await see('draft.review.notSubmitted');
      await stop('refused');
    },
  },
];
