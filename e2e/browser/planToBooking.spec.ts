import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Plan } from '#contract';

import type { ApiUser } from '../support/apiUser';
import { sendBathroomPlan, submittedPlan } from '../support/plans';
import { bubble, claimedChat, measureWall, say, sendSamplePlan } from './steps/consult';
import {
  bookPlan,
  button,
  choosePhoto,
  describeJob,
  field,
  reviewPlan,
  saveAddress,
  shown,
  submitOrder,
} from './steps/customer';
import { beforeSubmitArrives, ordersOf } from './steps/draft';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test('acceptance 9 and 10: a free consultation ends in a plan that Review shows, and charges nothing', async ({
  apiUser,
  signedIn,
}) => {
  const her = await apiUser('newCustomer');
  await saveAddress(her);
  const { page } = await signedIn(her, { path: 'consult' });
  const consultant = (await signedIn('consultant')).page;

  await button(page, 'New consultation').click();
  await field(page, 'Topic').fill('Build a wall');
  await button(page, 'Start consultation').click();
  await say(page, '20 m² of new wall, plastered on both sides');

  await button(consultant, 'Claim: Build a wall').click();
  await expect(bubble(consultant, 'plastered on both sides')).toBeVisible();
  await button(consultant, 'Write a plan').click();
  await measureWall(consultant);
  await expectAccessible(consultant);
  await button(consultant, 'Send plan').click();
  await expect(shown(consultant, 'plan-card')).toBeVisible();
  await button(consultant, 'Chat options').click();
  await button(consultant, 'Close consultation').click();
  await consultant
    .getByRole('dialog', { name: 'Close this consultation?' })
    .getByRole('button', { name: 'Close consultation' })
    .click();

  await expect(page.getByText('This consultation is closed.')).toBeVisible();
  await expect(button(page, 'Book this plan')).toBeInViewport();
  await expectAccessible(page);
  expect((await her.call('listBookings', {})).items).toEqual([]);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(
    page.getByText('Book your first job').filter({ visible: true }).first(),
  ).toBeVisible();

  await page.getByRole('tab', { name: 'Consult' }).click();
  await page.getByTestId('consultation').click();
  await reviewPlan(page);
  await expect(button(page, 'Submit order')).toBeEnabled();
  await expect(page.getByText('Mason').filter({ visible: true }).first()).toBeVisible();
  await expect(shown(page, 'price-labour')).toContainText('2 workers × 10 days');
  await expect(shown(page, 'price-material')).toContainText([
    /Red brick.*1,439/,
    /Cement, 40 kg.*12 bags/,
    /Masonry sand.*2 m³/,
  ]);
  await expect(shown(page, 'price-total')).toContainText('Rp5,703,200');
});

test('a whole plan is 4 taps from one submitted order', async ({ apiUser, signedIn }) => {
  const [her, him] = [await apiUser('newCustomer'), await apiUser('consultant')];
  await saveAddress(her);
  const consultationId = await claimedChat(her, him);
  const socket = await her.connect();
  const photoUrl = await her.uploadPhoto();
  await socket.call('message:send', { clientId: randomUUID(), consultationId, photoUrl });
  socket.close();
  const plan = await sendBathroomPlan(him, consultationId);
  const { page } = await signedIn(her, { path: `chats/${consultationId}` });

  await reviewPlan(page);
  await expect(shown(page, 'from-plan')).toContainText(/notes go with.*photo from the chat/);
  await expect(shown(page, 'price-material')).toContainText(['Buang puing']);
  await page.goto(`/app/chats/${consultationId}`);
  const id = await bookPlan(page);

  expect(await her.call('getBooking', { params: { id } })).toMatchObject({
    status: 'submitted',
    consultationId,
    title: 'Kamar mandi',
    description: '',
    jobs: plan.jobs,
    materials: plan.materials,
    totalIdr: plan.estimateIdr,
    fromPlan: { notes: plan.notes, photoUrls: [expect.any(String)] },
  });
});

test.describe('a plan that is left in a draft', () => {
  const draftTest = test.extend<{ scene: { her: ApiUser; him: ApiUser; plan: Plan; page: Page } }>({
    async scene({ apiUser, signedIn }, use) {
      const [her, him] = [await apiUser('newCustomer'), await apiUser('consultant')];
      await saveAddress(her);
      const plan = await sendBathroomPlan(him, await claimedChat(her, him));
      const { page } = await signedIn(her, { path: `chats/${plan.consultationId}` });
      await reviewPlan(page);
      await expect(button(page, 'Submit order')).toBeEnabled();
      await use({ her, him, plan, page });
    },
  });

  async function describeMore(page: Page): Promise<void> {
    await button(page, 'Edit the job').click();
    await field(page, 'Job description').fill('Use the side gate');
    await button(page, 'Continue').click();
    await button(page, 'Review order').click();
    await expect(button(page, 'Submit order')).toBeEnabled();
  }

  const revise = (him: ApiUser, { id }: Plan, days: number): Promise<Plan> =>
    him.call('revisePlan', { params: { id }, body: { days } });

  draftTest('opens the order that another phone has made of it', async ({ scene }) => {
    const { her, plan, page } = scene;
    await beforeSubmitArrives(page, () => submittedPlan(her, plan));
    const id = await submitOrder(page);
    await expect(page.getByText('This plan has already been booked.')).toBeVisible();
    expect(await ordersOf(her)).toMatchObject([{ id }]);
    await page.goto('/app/');
    await expect(button(page, /^Painter/)).toBeVisible();
    await expect(shown(page, 'draft-card')).toBeHidden();
  });

  draftTest(
    'is not ordered beside its revision, and she is told what is left out',
    async ({ scene }) => {
      const { her, him, plan, page } = scene;
      await describeMore(page);
      await beforeSubmitArrives(page, async () => submittedPlan(her, await revise(him, plan, 4)));
      await button(page, 'Submit order').click();
      await expect(shown(page, 'plan-notice')).toContainText('You have already booked this plan');
      await expect(button(page, 'Submit order')).toBeDisabled();
      const id = await submitOrder(page, 'Drop the changes, open the order');
      expect(await ordersOf(her)).toMatchObject([{ id, days: 4 }]);
    },
  );

  draftTest('gives way to its latest revision, with all that she typed', async ({ scene }) => {
    const { her, him, plan, page } = scene;
    await describeMore(page);
    const revised = await revise(him, await revise(him, plan, 2), 4);
    await page.goto(`/app/chats/${plan.consultationId}`);
    // The chat opens on its saved copy, in which the first plan can still be booked.
    await expect(shown(page, 'plan-card').last()).toContainText('6 work days');
    await reviewPlan(page);
    await expect(shown(page, 'price-labour').first()).toContainText('4 days');

    await beforeSubmitArrives(page, async () => revise(him, await revise(him, revised, 5), 6));
    await button(page, 'Submit order').click();
    await expect(button(page, 'Use the newer plan')).toBeEnabled();
    await expect(button(page, 'Submit order')).toBeDisabled();
    await expectAccessible(page);
    await button(page, 'Use the newer plan').click();
    await submitOrder(page);
    expect(await ordersOf(her)).toMatchObject([{ days: 6, description: 'Use the side gate' }]);
  });

  draftTest('can be ordered as her own once it is withdrawn', async ({ scene }) => {
    const { her, him, plan, page } = scene;
    await beforeSubmitArrives(page, () => him.call('withdrawPlan', { params: { id: plan.id } }));
    await button(page, 'Submit order').click();
    await button(page, 'Order without the plan').click();
    await submitOrder(page);
    expect(await ordersOf(her)).toMatchObject([{ planId: null, jobs: plan.jobs, materialsIdr: 0 }]);
  });
});

test('booking a plan asks before it replaces an order in progress', async ({
  apiUser,
  signedIn,
}) => {
  const [her, him] = [await apiUser('newCustomer'), await apiUser('consultant')];
  const id = await claimedChat(her, him);
  await sendSamplePlan(him, id);
  const { page } = await signedIn(her, { path: 'book' });
  await field(page, 'Job description').fill('A dripping tap');

  await page.goto(`/app/chats/${id}`);
  await button(page, 'Book this plan').click();
  await button(page, 'Keep my order').click();
  await page.goto('/app/book');
  await expect(field(page, 'Job description')).toHaveValue('A dripping tap');

  await page.goto(`/app/chats/${id}`);
  await button(page, 'Book this plan').click();
  await button(page, 'Use this plan').click();
  await expect(shown(page, 'running-total')).toHaveText('Rp1,628,000');
});

test('an unserved city leads to a consultation, with what was typed carried over', async ({
  apiUser,
  signedIn,
}) => {
  const her = await apiUser('newCustomer');
  await saveAddress(her, 'Jayapura');
  const { page } = await signedIn(her);
  const consultant = (await signedIn('consultant')).page;
  await describeJob(page);
  await field(page, 'Job description').fill('The fence has fallen over');
  await button(page, 'Add photo').click();
  await choosePhoto(page);
  await expect(page.getByLabel('Uploading photo 1')).toBeHidden();
  await expect(button(page, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 600);

  await expect(page.getByText('Not yet served in this city')).toBeVisible();
  await button(page, 'Start a free consultation').click();
  await expect(field(page, 'Topic')).toHaveValue('Planning a job: Mason');
  await button(page, 'Start consultation').click();

  const queued = consultant
    .getByTestId('queued-consultation')
    .filter({ hasText: 'Planning a job' });
  await expect(queued).toContainText('Jayapura');
  await queued.getByRole('button').click();
  await expect(bubble(consultant, 'The fence has fallen over')).toBeVisible();
  await expect(button(consultant, /^Photo sent at/)).toBeVisible();
});
