import { bubble, claimedChat, measureWall, say, sendSamplePlan } from './steps/consult';
import {
  button,
  choosePhoto,
  describeJob,
  field,
  saveAddress,
  shown,
  submitOrder,
} from './steps/customer';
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
  await button(page, 'Build a wall').click();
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
  await button(page, 'Book this plan').click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await button(page, 'Review order').click();
  await expect(button(page, 'Submit order')).toBeEnabled();
  await expect(page.getByText('Mason').filter({ visible: true }).first()).toBeVisible();
  await expect(shown(page, 'price-labour')).toContainText('2 workers × 10 days');
  await expect(shown(page, 'price-material')).toContainText([
    /Red brick.*1,439/,
    /Cement, 40 kg.*12 sak/,
    /Masonry sand.*2 m³/,
  ]);
  await expect(shown(page, 'price-total')).toContainText('Rp5,703,200');
});

test('a plan card is at most 4 taps from a submitted order', async ({ apiUser, signedIn }) => {
  const [her, him] = [await apiUser('newCustomer'), await apiUser('consultant')];
  await saveAddress(her);
  const consultationId = await claimedChat(her, him);
  await sendSamplePlan(him, consultationId);
  const { page } = await signedIn(her, { path: `chats/${consultationId}` });
  await page.evaluate(`taps = 0; addEventListener('pointerdown', () => taps++, true)`);

  await button(page, 'Book this plan').click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await button(page, 'Review order').click();
  const id = await submitOrder(page);

  expect(await page.evaluate('taps')).toBe(4);
  expect(await her.call('getBooking', { params: { id } })).toMatchObject({
    status: 'submitted',
    consultationId,
    totalIdr: 1_628_000,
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
