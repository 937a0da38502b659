import type { Page } from '@playwright/test';

import {
  addWorkItems,
  claimedChat,
  inDetails,
  measurement,
  messageBox,
  planCards,
  plaster,
  sendAs,
  wall,
} from './steps/consult';
import { button, saveAddress, submittedOrder } from './steps/customer';
import { admin, boardSearch, dialog, fillDialog, openAction, submitDialog } from './steps/operator';
import { deskSize, phoneSize } from './support/device';
import { expect, test } from './support/test';
import { settle } from './tour/appearance';

const focused = (page: Page) => page.locator(':focus');

/** These need words or photos, so Enter passes over them. */
const isInASection = (task: string | null) => task === 'problemOpen' || task === 'reportDue';

test('an operator clears thirty bookings by keyboard alone', async ({ apiUser, signedIn }) => {
  const operator = await apiUser('operator');
  await operator.call('updateSettings', { body: { closedDates: [] } });
  const queue = async () =>
    (await operator.call('listBookings', { query: { view: 'needsAction', limit: 50 } })).items;
  for (let waiting = (await queue()).length; waiting < 30; waiting++) {
    const customer = await apiUser('newCustomer');
    await submittedOrder(customer, (await saveAddress(customer)).id, waiting * 4 + 20);
  }
  const bookings = await queue();
  const { page } = await signedIn(operator, { viewport: deskSize });
  await expect(admin(page)).toBeVisible();
  while ((await focused(page).and(page.getByTestId('board-row')).count()) === 0) {
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Enter');

  for (const { code, task } of bookings) {
    await expect(admin(page).getByRole('heading', { name: code })).toBeVisible();
    await expect(admin(page).locator(':focus')).toBeVisible();
    await page.keyboard.press('Enter');
    if (isInASection(task)) continue;
    if (task === 'balanceDue') {
      const amount = dialog(page).getByLabel('Amount received');
      await expect(amount).not.toBeFocused();
      while ((await focused(page).and(amount).count()) === 0) await page.keyboard.press('Tab');
    }
    await expect(dialog(page).locator(':focus')).not.toHaveAccessibleName('Close');
    if (task === 'refundDue') await page.keyboard.type('TRF-1');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  const left = (await queue()).flatMap(({ code, tasks }) =>
    tasks.map(({ kind }) => `${code} ${kind}`),
  );
  const passedOver = bookings.flatMap(({ code, tasks }) =>
    tasks
      .filter(({ kind }, index) => index > 0 || isInASection(kind))
      .map(({ kind }) => `${code} ${kind}`),
  );
  expect(passedOver).toEqual(expect.arrayContaining(left));
});

test('a search opens its first match and keeps the keyboard', async ({ signedIn }) => {
  const { page } = await signedIn('operator', { viewport: deskSize });
  await page.getByTestId('board-row').first().click();
  await boardSearch(page).fill('Yohanes');
  await expect(admin(page).getByText('Yohanes Siregar').first()).toBeVisible();
  await expect(boardSearch(page)).toBeFocused();
});

for (const [change, viewport, next] of [
  ['narrows', deskSize, phoneSize],
  ['widens', phoneSize, deskSize],
] as const) {
  test(`an open form keeps its text when the window ${change}`, async ({ apiUser, signedIn }) => {
    const customer = await apiUser('newCustomer');
    const { id } = await submittedOrder(customer, (await saveAddress(customer)).id);
    const { page } = await signedIn('operator', { viewport, path: `orders/${id}` });
    await openAction(page, 'Cancel booking');
    await fillDialog(page, { Reason: 'Booked twice' });
    await page.setViewportSize(next);
    await settle(page);
    await expect(dialog(page).getByLabel('Reason')).toHaveValue('Booked twice');
    await submitDialog(page, 'Cancel booking');
    await expect(admin(page).getByTestId('stage').last()).toContainText('Booked twice');
  });
}

test('a consultant with five chats keeps a reply and a plan going in each', async ({
  apiUser,
  signedIn,
  server,
}) => {
  const him = await apiUser('consultant');
  const sizes = ['11', '12', '13', '14', '15'];
  for (const size of sizes) {
    const her = await apiUser('newCustomer');
    await sendAs(server.url, her, await claimedChat(her, him, `Wall ${size}`), [`${size} m²`]);
  }
  const { page } = await signedIn(him, { viewport: deskSize, path: 'mine' });
  async function open(size: string) {
    await button(page, new RegExp(`Wall ${size}`)).click();
    await expect(page.getByTestId('message').filter({ hasText: `${size} m²` })).toBeVisible();
    await expect(messageBox(page)).toBeFocused();
  }

  for (const size of sizes) {
    await open(size);
    await page.keyboard.type(`A plan for ${size}`);
    await addWorkItems(page, [wall, plaster]);
    await expect(measurement(page, wall)).toBeFocused();
    await page.keyboard.type(size);
  }
  for (const size of sizes) {
    await open(size);
    await expect(messageBox(page)).toHaveValue(`A plan for ${size}`);
    await page.keyboard.press('Enter');
    await measurement(page, plaster).fill('40');
    await button(page, 'Send plan').click();
    await inDetails(planCards(page), (details) =>
      expect(details).toContainText(`${wall}: ${size} m²`),
    );
  }
});
