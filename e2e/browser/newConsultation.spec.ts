import { button, field } from './steps/customer';
import { loseReply } from './support/loseReply';
import { expect, test } from './support/test';

test('a room and its size outlive a reload, and reach the consultation once', async ({
  signedIn,
}) => {
  const { page, call } = await signedIn('newCustomer', { path: 'consult/new' });
  const choose = (name: string) => page.getByRole('radio', { name }).click();
  await choose('Leaking roof');
  await expect(field(page, 'Height')).toHaveCount(0);
  await choose('Bathroom');
  await expect(field(page, 'Topic')).toHaveValue('Bathroom');

  await field(page, 'Topic').fill('Slippery floor');
  await choose('Kitchen');
  await field(page, 'Length').fill('200');
  await field(page, 'Width').fill('2,5');
  await button(page, 'Start consultation').click();
  await expect(page.getByRole('alert')).toHaveText(/Enter at most 50\./);
  await page.reload();
  await expect(field(page, 'Length')).toHaveValue('200');
  expect((await call('listConsultations', {})).items).toEqual([]);

  await field(page, 'Length').fill('3');
  await loseReply(page, 'POST', /^\/consultations$/, () =>
    button(page, 'Start consultation').click(),
  );
  await field(page, 'Length').fill('2');
  await button(page, 'Start consultation').click();
  await page.waitForURL(/\/chats\//);
  expect((await call('listConsultations', {})).items).toMatchObject([
    { topic: 'Slippery floor', room: { template: 'kitchen', length: 2, width: 2.5 } },
  ]);
});
