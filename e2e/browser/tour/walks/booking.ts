import { addDays, dateIn } from '#contract';

import { demoPhones } from '../../../support/apiUser';
import { finishedOrder } from '../../../support/finishedOrder';
import { sendBathroomPlan, submittedPlan } from '../../../support/plans';
import { claimedChat } from '../../steps/consult';
import { choosePhoto, saveAddress, submittedOrder } from '../../steps/customer';
import { changeCement, editStoredDraft } from '../../steps/draft';
import type { Visit, Walk } from '../walk';

const mason = /^(Mason|Tukang Bangunan)/;
const leakingTap = /^(Leaking tap|Keran bocor)/;
const cement = /^(Cement, 40 kg|Semen 40 kg)/;

const chooseFirstDay = ({ control }: Visit): Promise<void> =>
  control('draft.suggestedDates', 'radiogroup').getByRole('radio').first().click();

async function describeJob(visit: Visit): Promise<void> {
  const { fill } = visit;
  await fill('draft.workers', '2');
  await fill('draft.days', '3');
  await chooseFirstDay(visit);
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
      await tap('common.discard');
      await stop('discard');
      await tap('common.close');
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
      await tap(/^(Add Cement, 40 kg|Tambahkan Semen 40 kg)/);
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
      await see('draft.own.payLater');
      await page.getByRole('button', { disabled: true }).waitFor({ state: 'hidden' });
      await her.call('updateAddress', { params: { id: home.id }, body: { line: 'Jl. Mawar 3' } });
      await see('draft.review.addressChanged');
      await stop('address changed');
      await operator.call('updateMaterial', { params, body: { active: false } });
      await see('draft.review.withdrawn');
      await stop('material withdrawn');
      await loseServer();
      await tap('draft.own.removeWithdrawn');
      await see('common.offline');
      await stop('offline');
    },
  },
  {
    name: 'book-plan',
    async run({ open, apiUser }) {
      const [her, him] = [await apiUser('newCustomer'), await apiUser('consultant')];
      const operator = await apiUser('operator');
      const close = (from: number, to: number): Promise<unknown> => {
        const today = dateIn('Asia/Jakarta', Date.now());
        const range = { from: addDays(today, from), to: addDays(today, to), name: 'Idul Fitri' };
        return operator.call('updateSettings', { body: { closedDates: [range] } });
      };
      await saveAddress(her, 'Bekasi');
      await close(3, 8);
      const plan = await sendBathroomPlan(him, await claimedChat(her, him));
      const visit = await open(her, `chats/${plan.consultationId}`);
      const { page, tap, fill, see, stop } = visit;
      await tap('plan.book.action');
      await chooseFirstDay(visit);
      await stop('site');
      await tap('draft.toReview');
      await see('draft.plan.notesCome');
      await stop('review');
      await tap('draft.review.editJob');
      await see('draft.addJob');
      await stop('several jobs');
      await fill('draft.description', 'Lewat pintu samping.');
      await visit.go('book/review');
      await see('draft.plan.notesCome');
      await close(3, 12);
      await see('draft.review.daysChanged');
      await stop('days changed');

      const body = { days: 60 };
      const revised = await him.call('revisePlan', { params: { id: plan.id }, body });
      await page.reload();
      await see('draft.plan.replaced');
      await stop('plan replaced');
      await tap('draft.plan.useNewer');
      await see('draft.plan.notesCome');
      await stop('a long job');
      const order = await submittedPlan(her, revised);
      await page.reload();
      await see('draft.plan.booked');
      await stop('plan booked');
      await her.call('actOnBooking', {
        params: { id: order.id },
        body: { action: 'cancel', reason: 'Salah pesan' },
      });
      await him.call('withdrawPlan', { params: { id: revised.id } });
      await page.reload();
      await see('draft.plan.withdrawn');
      await stop('plan withdrawn');
    },
  },
  {
    name: 'ready-orders',
    async run({ open, apiUser }) {
      const [her, operator] = [await apiUser('newCustomer'), await apiUser('operator')];
      await finishedOrder(operator, { ...her, addressId: (await saveAddress(her, 'Bekasi')).id });
      await changeCement(operator, { active: false });
      const visit = await open(her);
      const { tap, fill, see, go, stop } = visit;
      await tap(leakingTap);
      await see('draft.readyHint');
      await stop('common job');
      await tap('draft.changeDetails');
      await fill('draft.description', 'Keran dapur.');
      await go('');
      await tap('draft.again.action');
      await see('draft.replace.title');
      await stop('replace');
      await tap('draft.ready.earlierOrder.use');
      await tap('draft.again.sameWorkers', 'switch');
      await chooseFirstDay(visit);
      await stop('again');
      await tap('draft.toReview');
      await see('draft.own.payLater');
      await stop('again, review');
      await tap('draft.review.submit');
      await see('orders.next.awaitConfirmation');
      await stop('submitted');
    },
  },
  {
    name: 'new-order',
    hasDeskLayout: true,
    async run({ open }) {
      const visit = await open('operator', 'new-order');
      const { tap, fill, see, stop } = visit;
      await tap('common.continue');
      await see('issues.REQUIRED');
      await stop('caller missing');
      await fill('draft.phoneIn.phone', demoPhones.consultant);
      await see('draft.phoneIn.refused.STAFF_NUMBER');
      await stop('staff number');
      await fill('draft.phoneIn.phone', demoPhones.customer);
      await see('draft.phoneIn.known');
      await stop('known caller');
      await tap(leakingTap);
      await tap('address.address');
      await tap('address.city');
      await tap(/^Bekasi/, 'radio');
      await fill('address.line', 'Jl. Kenanga No. 5');
      await stop('address');
      await tap('address.use');
      await chooseFirstDay(visit);
      await stop('site');
      await tap('draft.toReview');
      await see('draft.phoneIn.payLater');
      await stop('review');
      await tap('draft.premium.add');
      await stop('premium');
      await tap('common.continue');
      await tap('draft.review.editMaterials');
      await stop('materials');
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
