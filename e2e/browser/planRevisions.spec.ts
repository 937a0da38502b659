import { randomUUID } from 'node:crypto';

import { addDays, dateIn, type Plan } from '#contract';

import { signInToDemo, type ApiUser } from '../support/apiUser';
import {
  addWorkItems,
  button,
  claimedChat,
  figure,
  measurement,
  measureWall,
  planCards,
  sendSamplePlan,
} from './steps/consult';
import { deskSize } from './support/device';
import { expect, test } from './support/test';

const skimCoat = 'Skim coat (one face)';

async function book(her: ApiUser, plan: Plan): Promise<{ id: string }> {
  const { tradeId, workerCount, days } = plan;
  const { id, totalIdr } = await her.call('createBooking', {
    body: {
      planId: plan.id,
      jobs: [{ tradeId, workerCount, days }],
      materials: plan.materials.map(({ materialId, quantity }) => ({ materialId, quantity })),
      startDate: addDays(dateIn('Asia/Jakarta', Date.now()), 200),
      description: '',
      addressId: (await her.call('listAddresses', {})).items[0]!.id,
    },
  });
  const params = { id };
  await her.call('actOnBooking', {
    params,
    body: { action: 'submit', expectedTotalIdr: totalIdr },
  });
  return params;
}

test('a second consultant adds skim coat to the wall, and the days and cement follow', async ({
  apiUser,
  signedIn,
  server,
}) => {
  const him = await apiUser('consultant');
  const id = await claimedChat(await apiUser('newCustomer'), him);
  const atDesk = { viewport: deskSize, path: `chats/${id}` };
  const { page: first } = await signedIn(him, atDesk);
  await measureWall(first);
  await figure(first, 'Red brick').fill('1500');
  await button(first, 'Send plan').click();
  await expect(planCards(first)).toContainText('10 work days');

  const body = { phone: '+628110000077', name: 'Bayu Pratama', role: 'consultant' } as const;
  await (await apiUser('operator')).call('addStaff', { body });
  const colleague = await signInToDemo(server.url, body.phone);
  await colleague.call('updateMe', { body: { language: 'en' } });
  await him.call('actOnConsultation', { params: { id }, body: { action: 'release' } });
  await colleague.call('actOnConsultation', { params: { id }, body: { action: 'claim' } });
  const { page } = await signedIn(colleague, atDesk);
  await button(page, 'Revise').click();
  await addWorkItems(page, [skimCoat]);
  await measurement(page, skimCoat).fill('26.4');
  await expect(figure(page, 'Days')).toHaveValue('14');
  await expect(figure(page, 'Cement, 40 kg')).toHaveValue('15');
  await expect(figure(page, 'Red brick')).toHaveValue('1,500');
  await button(page, 'Use estimate: Red brick').click();
  await expect(figure(page, 'Red brick')).toHaveValue('1,439');

  // Revised from another device meanwhile: hers must not become a second plan for the same wall.
  const [latest] = (await colleague.call('listMessages', { params: { id } })).items;
  await colleague.call('revisePlan', { params: { id: latest!.planId! }, body: { days: 11 } });
  await button(page, 'Send revision').click();
  await expect(page.getByText('A newer version was sent meanwhile')).toBeVisible();
  await button(page, 'Send revision').click();
  await expect(planCards(page).filter({ hasText: '14 work days' })).toBeVisible();
  await expect(page.getByText('Replaced by a newer plan')).toHaveCount(2);
});

test('both open chats follow a plan as it is booked, changed, cancelled and withdrawn', async ({
  apiUser,
  signedIn,
}) => {
  const [her, him] = [await apiUser('customer'), await apiUser('consultant')];
  const id = await claimedChat(her, him);
  const plan = await sendSamplePlan(him, id);
  const { page: hers } = await signedIn(her, { path: `chats/${id}` });
  const { page: his } = await signedIn(him, { viewport: deskSize, path: `chats/${id}` });
  const bothSee = async (words: string) => {
    for (const page of [hers, his])
      await expect(page.getByText(words, { exact: true })).toBeVisible();
  };
  await expect(button(hers, 'Book this plan')).toBeVisible();

  const params = await book(her, plan);
  await bothSee('Booked');
  await expect(button(hers, 'Book this plan')).toHaveCount(0);
  await expect(button(his, 'Withdraw')).toHaveCount(0);

  // The plan has no measurements, as those of 0.1.0 have none.
  await button(his, 'Revise').click();
  await expect(his.getByText('Sending proposes a change to the order')).toBeVisible();
  await addWorkItems(his, [skimCoat]);
  await measurement(his, skimCoat).fill('26.4');
  await expect(figure(his, 'Days')).toHaveValue('8');
  await expect(figure(his, 'Cement, 40 kg')).toHaveValue('13');

  const changeId = randomUUID();
  const materials = [{ materialId: plan.materials[0]!.materialId, quantity: 11 }];
  const operator = await apiUser('operator');
  await operator.call('actOnBooking', {
    params,
    body: { action: 'proposeChange', id: changeId, reason: 'One more sack', materials },
  });
  await button(his, 'Propose the change').click();
  await expect(his.getByText('Your revision is kept here')).toBeVisible();
  await her.call('actOnBooking', { params, body: { action: 'declineChange', changeId } });
  await button(his, 'Propose the change').click();
  await bothSee('Proposed as a change to the order');
  await bothSee('Replaced by a newer plan');
  await button(hers, 'Go to the newer plan').click();
  await expect(button(hers, 'Review the change')).toBeInViewport();

  const { pendingChange } = await her.call('getBooking', { params });
  await her.call('actOnBooking', {
    params,
    body: { action: 'acceptChange', changeId: pendingChange!.id },
  });
  await bothSee('Booked');
  await button(hers, 'Open the order').click();
  await expect(hers).toHaveURL(new RegExp(params.id));
  await hers.goBack();

  await her.call('actOnBooking', { params, body: { action: 'cancel', reason: 'Not this year' } });
  await expect(button(hers, 'Book this plan')).toBeVisible();
  await button(his, 'Withdraw').click();
  await button(his, 'Withdraw plan').click();
  await bothSee('Withdrawn by the consultant');
  await expect(button(hers, 'Book this plan')).toHaveCount(0);
});
