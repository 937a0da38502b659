import { addWorkItems, claimedChat, measurement, wall } from './steps/consult';
import { button, describeJob, field, saveAddress, shown } from './steps/customer';
import { expect, test } from './support/test';

test('a quantity is asked about when it could mean two, and leaves nothing behind when refused', async ({
  apiUser,
  signedIn,
}) => {
  const her = await apiUser('newCustomer');
  await saveAddress(her);
  const { page } = await signedIn(her);
  const total = shown(page, 'running-total');
  async function retype(label: string, text: string) {
    await field(page, label).selectText();
    await field(page, label).pressSequentially(text);
  }

  await describeJob(page);
  await retype('Workers', '120');
  await expect(page.getByText('Enter at most 20.')).toBeVisible();
  await expect(total).toHaveText('Rp900,000');
  await retype('Workers', '2');
  await button(page, 'Continue').click();

  await page.getByLabel('Search materials').fill('pasir pasang');
  await button(page, 'Add Masonry sand').click();
  await retype('Masonry sand', '1,125');
  await expect(page.getByText('Which do you mean?')).toBeVisible();
  await expect(button(page, '1125')).toBeVisible();
  await expect(total).toHaveText('Rp1,150,000');
  await button(page, '1.13').click();
  await expect(total).toHaveText('Rp1,182,500');

  await retype('Masonry sand', '12000');
  await expect(page.getByText('Enter at most 10,000.')).toBeVisible();
  await page.getByLabel('Search materials').fill('semen 40');
  await expect(field(page, 'Masonry sand')).toBeHidden();
  await expect(total).toHaveText('Rp1,182,500');
});

test('a measurement takes three decimals, once he has said that they are not thousands', async ({
  apiUser,
  signedIn,
}) => {
  const him = await apiUser('consultant');
  const id = await claimedChat(await apiUser('newCustomer'), him);
  const { page } = await signedIn(him, { path: `chats/${id}` });
  const working = page.getByTestId('working');
  await button(page, 'Write a plan').click();
  await addWorkItems(page, [wall]);

  await measurement(page, wall).fill('1,125');
  await expect(button(page, 'Send plan')).toBeDisabled();
  await button(page, '1125').click();
  await expect(working).toContainText('1,125 m² × 71.91');

  await measurement(page, wall).fill('1,125');
  await button(page, '1.125').click();
  await page.reload();
  await expect(working).toContainText('1.125 m² × 71.91');

  await measurement(page, wall).fill('1,1255');
  await expect(page.getByText('Use at most three decimals.')).toBeVisible();
  await expect(working).not.toContainText('× 71.91');
  await expect(button(page, 'Send plan')).toBeDisabled();
});
