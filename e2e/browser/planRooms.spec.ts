import { roomTemplateIds, roomTemplates } from '#contract';

import { button, claimedChat, figure, inDetails, planBathroom, planCards } from './steps/consult';
import { deskSize } from './support/device';
import { expect, test } from './support/test';

test('a 2 × 2.5 m bathroom is planned in at most 12 taps and fields, and reads in her language', async ({
  apiUser,
  signedIn,
}) => {
  const [her, him] = [await apiUser('newCustomer'), await apiUser('consultant')];
  const path = `chats/${await claimedChat(her, him)}`;
  const { page } = await signedIn(him, { path });

  expect(await planBathroom(page)).toBeLessThanOrEqual(12);
  await inDetails(planCards(page), (details) =>
    expect(details).toContainText('Bathroom, 2 × 2.5 m'),
  );

  const { page: hers } = await signedIn(her, { path, locale: 'id-ID' });
  await expect(button(hers, 'Pesan rencana ini')).toHaveCount(1);
  await button(hers, 'Lihat pekerjaan dan material').click();
  await expect(hers.getByTestId('plan-details')).toContainText(
    'Bongkar keramik lama: 30,6 m² (perkiraan konsultan)',
  );
});

test('the editor opens with the room that she gave, once, and every room can be sent', async ({
  apiUser,
  signedIn,
}) => {
  const [her, him] = [await apiUser('newCustomer'), await apiUser('consultant')];
  const id = await claimedChat(her, him, 'The house', {
    template: 'bathroom',
    length: 3,
    width: 4,
  });
  const { page } = await signedIn(him, { viewport: deskSize, path: `chats/${id}` });
  await expect(page.getByTestId('plan-job')).toHaveCount(7);

  for (const template of roomTemplateIds) {
    const { name, nameEn } = roomTemplates[template];
    if (template !== 'bathroom') {
      await page.getByRole('radio', { name: nameEn }).click();
      await figure(page, 'Length').fill('3');
      await figure(page, 'Width').fill('4');
    }
    await expect(figure(page, 'Title')).toHaveValue(name);
    await expect(page.getByTestId('plan-editor').getByTestId('price-total')).toBeVisible();
    for (const own of await figure(page, 'Person-days').all()) await own.fill('2');
    await expect(page.getByText('These are not in the total')).toHaveCount(0);
    const total = await page.getByTestId('running-total').innerText();
    await button(page, 'Send plan').click();
    await expect(planCards(page).filter({ hasText: name })).toContainText(total);
    await expect(page.getByTestId('running-total')).toHaveText('Rp0');
  }
});
