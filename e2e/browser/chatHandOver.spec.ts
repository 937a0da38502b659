import type { Page } from '@playwright/test';

import { signInToDemo } from '../support/apiUser';
import { bubble, claimedChat, messageBox, say, sendAs, stored } from './steps/consult';
import { expectAccessible } from './support/accessibility';
import { deskSize } from './support/device';
import { expect, test } from './support/test';

/** From the top down. The list reuses its cells, so the document's order says nothing. */
const milestonesOf = (page: Page) =>
  page
    .getByTestId('milestone')
    .evaluateAll((lines) =>
      lines
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map(({ textContent }) => textContent?.split(' · ')[0]),
    );

test('a hand-over names each author, is marked like the end, and is told to both sides', async ({
  server,
  apiUser,
  signedIn,
}) => {
  const [her, first] = [await apiUser('newCustomer'), await apiUser('consultant')];
  const body = { phone: '+628110000077', name: 'Bayu', role: 'consultant' } as const;
  await (await apiUser('operator')).call('addStaff', { body });
  const id = await claimedChat(her, first, 'Leaking gutter');
  await sendAs(server.url, her, id, ['It drips']);
  await sendAs(server.url, first, id, ['Bayu knows gutters']);
  const customer = (await signedIn(her, { path: `chats/${id}` })).page;
  const { page, hearsEvents } = await signedIn(await signInToDemo(server.url, body.phone));
  await expect(page.getByTestId('queued-consultation')).toHaveCount(3);
  await hearsEvents();

  await first.call('actOnConsultation', { params: { id }, body: { action: 'release' } });
  await expect(page.getByText('A consultation is waiting in the queue')).toBeVisible();
  await page.getByRole('button', { name: 'Claim: Leaking gutter' }).click();
  await say(page, 'Which corner?');
  await expect(bubble(customer, 'Which corner?')).toBeVisible();
  await her.call('actOnConsultation', { params: { id }, body: { action: 'close' } });

  const { name } = first.user;
  for (const side of [page, customer]) {
    await expect
      .poll(() => milestonesOf(side))
      .toEqual([
        `${name} joined`,
        `${name} passed this chat on`,
        'Bayu joined',
        side === customer ? 'You closed the consultation' : 'Closed by the customer',
      ]);
    await expect(side.getByRole('log').getByText(name!, { exact: true })).toBeVisible();
  }
  await expect(page.getByRole('log').getByText('Sample Customer')).toBeVisible();
  await expect(customer.getByRole('log').getByText('Bayu', { exact: true })).toBeVisible();
  const [hers, colleagues] = [bubble(page, 'It drips'), bubble(page, 'knows gutters')];
  expect((await colleagues.boundingBox())!.x).toBeGreaterThan((await hers.boundingBox())!.x);
  await expect
    .poll(async () => (await her.call('listNotifications')).items.map(({ isRead }) => isRead))
    .toEqual([true, true, true, true, true]);
  await expectAccessible(page);
});

test('a released or deleted chat leaves the open app and the device, also after a time away', async ({
  server,
  apiUser,
  signedIn,
}) => {
  const him = await apiUser('consultant');
  async function chatWith(name: string) {
    const her = await apiUser('newCustomer');
    await her.call('updateMe', { body: { name } });
    const id = await claimedChat(her, him, `Roof ${her.user.phone}`);
    await sendAs(server.url, her, id, [`Words of ${name}`]);
    return { her, id, name };
  }
  const chats = [
    await chatWith('Anindya'),
    await chatWith('Bestari'),
    await chatWith('Cempaka'),
    await chatWith('Damayanti'),
  ] as const;
  const [staying, releasedAway, deletedAway, deleted] = chats;
  const device = await signedIn(him, { viewport: deskSize, path: 'mine' });
  const { page } = device;
  for (const { name } of chats) {
    await page.getByTestId('consultation').filter({ hasText: name }).click();
    await expect(bubble(page, `Words of ${name}`)).toBeVisible();
    await messageBox(page).fill(`Dear ${name}`);
    await page.getByRole('textbox', { name: /^Notes/ }).fill(`Plan for ${name}`);
  }

  await deleted.her.call('deleteMe');
  await expect(page.getByText('This chat is not available')).toBeVisible();
  await expect(page.getByText(deleted.name)).toHaveCount(0);
  await expect.poll(() => stored(page)).not.toContain(deleted.name);

  await device.loseServer();
  await page.getByTestId('consultation').filter({ hasText: releasedAway.name }).click();
  await say(page, `Unsent to ${releasedAway.name}`);
  await expect.poll(() => stored(page)).toContain('Unsent to');
  await page.goto('about:blank');
  const params = { id: releasedAway.id };
  await him.call('actOnConsultation', { params, body: { action: 'release' } });
  await deletedAway.her.call('deleteMe');
  device.regainServer();
  await page.goto('/app/profile');

  await expect.poll(() => stored(page)).not.toMatch(/Bestari|Cempaka/);
  for (const kept of ['Words of', 'Dear', 'Plan for']) {
    expect(await stored(page)).toContain(`${kept} ${staying.name}`);
  }
});
