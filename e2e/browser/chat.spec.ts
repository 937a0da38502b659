import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { signInToDemo } from '../support/apiUser';
import { bubble, claimedChat, messageBox, say, sendAs, stored } from './steps/consult';
import { expectAccessible } from './support/accessibility';
import { deskSize } from './support/device';
import { expect, test } from './support/test';

test('acceptance 1: a new customer is prompted to start a free consultation, and can write at once', async ({
  signedIn,
}) => {
  const { page } = await signedIn('newCustomer');
  const consultant = (await signedIn('consultant')).page;
  await page.getByRole('tab', { name: 'Consult' }).click();
  await expect(page.getByRole('heading', { name: 'Start a free consultation' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'New consultation' }).click();
  await page.getByRole('button', { name: 'Start consultation' }).click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await page.getByLabel('Topic').fill('A cracked kitchen wall');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await say(page, 'It is two metres long');
  await expect(bubble(page, 'two metres').getByLabel('Sent')).toBeVisible();
  await expect(messageBox(page)).toBeFocused();

  const queue = consultant.getByTestId('queued-consultation');
  await expect(queue.last()).toContainText('A cracked kitchen wall');
  await expectAccessible(consultant);
  await consultant.getByRole('button', { name: 'Claim: A cracked kitchen wall' }).click();
  await expect(bubble(consultant, 'two metres')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await say(consultant, 'Is it damp?');
  await expect(page.getByLabel('1 unread message')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Consult' })).toContainText('1');
  await page.getByTestId('consultation').click();
  await expect(bubble(page, 'Is it damp?')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByLabel('1 unread message')).toBeHidden();
});

test('acceptance 11: a message sent offline is pending, and is delivered after reconnecting', async ({
  apiUser,
  signedIn,
}) => {
  const [her, him] = [await apiUser('newCustomer'), await apiUser('consultant')];
  const path = `chats/${await claimedChat(her, him)}`;
  const { page } = await signedIn(her, { path });
  const consultant = await signedIn(him, { path });
  await expect(messageBox(page)).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('You are offline').last()).toBeVisible();
  await say(page, 'Written in a tunnel');
  await expect(bubble(page, 'tunnel').getByLabel('Pending')).toBeVisible();
  await page.getByRole('button', { name: 'Add photo' }).click();
  await expect(page.getByText('Photos need a connection')).toBeVisible();
  await expect(bubble(consultant.page, 'tunnel')).toBeHidden();

  await page.context().setOffline(false);
  await expect(bubble(page, 'tunnel').getByLabel('Sent')).toBeVisible();
  await expect(bubble(consultant.page, 'tunnel')).toHaveCount(1);
});

test('acceptance 11: pending messages and typed text outlive a reload, and go out once, in order', async ({
  apiUser,
  signedIn,
}) => {
  const [her, him] = [await apiUser('newCustomer'), await apiUser('consultant')];
  const id = await claimedChat(her, him);
  const customer = await signedIn(her, { path: `chats/${id}` });
  const consultant = await signedIn(him, { path: `chats/${id}` });
  const { page } = customer;
  await say(page, 'Delivered before');
  await expect(bubble(page, 'Delivered before').getByLabel('Sent')).toBeVisible();

  await customer.loseServer();
  await say(page, 'First in line');
  await say(page, 'Second in line');
  await messageBox(page).fill('Half a thou');
  await page.reload();
  await expect(page.getByTestId('message').getByLabel('Pending')).toHaveCount(2);
  await expect(messageBox(page)).toHaveValue('Half a thou');

  customer.regainServer();
  await expect(page.getByTestId('message').getByLabel('Sent')).toHaveCount(3);
  await expect(bubble(consultant.page, 'Second in line')).toBeVisible();
  const { items } = await him.call('listMessages', { params: { id }, query: { afterSeq: 0 } });
  expect(items.map(({ text }) => text)).toEqual([
    'Delivered before',
    'First in line',
    'Second in line',
  ]);
});

test('offline, a listed chat opens with its messages though it was never opened', async ({
  server,
  apiUser,
  signedIn,
}) => {
  const [her, him] = [await apiUser('newCustomer'), await apiUser('consultant')];
  await sendAs(server.url, him, await claimedChat(her, him), ['Not the last', 'The last']);
  const { page, loseServer } = await signedIn(her, { path: 'consult' });
  await expect.poll(() => stored(page)).toContain('Not the last');
  await expect.poll(() => stored(page)).toContain('A garden wall');

  await loseServer();
  await page.reload();
  await page.getByTestId('consultation').click();
  await expect(bubble(page, 'Not the last')).toBeVisible();
  await say(page, 'Thanks');
  await expect(bubble(page, 'Thanks').getByLabel('Pending')).toBeVisible();
});

test('an empty or oversize message is explained, and the text stays on screen', async ({
  apiUser,
  signedIn,
}) => {
  const her = await apiUser('newCustomer');
  const id = await claimedChat(her, await apiUser('consultant'));
  const { page } = await signedIn(her, { path: `chats/${id}` });

  await say(page, '   ');
  await expect(page.getByText('Write a message or add a photo.')).toBeVisible();
  await say(page, 'x'.repeat(4_001));
  await expect(page.getByText('has 4,001 characters, and the limit is 4,000')).toBeVisible();
  await expect(messageBox(page)).toHaveValue('x'.repeat(4_001));
  await expect(page.getByTestId('message')).toHaveCount(0);

  await say(page, 'x'.repeat(4_000));
  await expect(page.getByTestId('message').getByLabel('Sent')).toBeVisible();
  await expect(messageBox(page)).toHaveValue('');
});

test('a message that the server refuses stays, with the reason', async ({ apiUser, signedIn }) => {
  const [her, him] = [await apiUser('newCustomer'), await apiUser('consultant')];
  const id = await claimedChat(her, him);
  const customer = await signedIn(her, { path: `chats/${id}` });
  const { page } = customer;
  await expect(messageBox(page)).toBeVisible();

  await customer.loseServer();
  await say(page, 'One more thing');
  await him.call('actOnConsultation', { params: { id }, body: { action: 'close' } });
  customer.regainServer();

  await expect(page.getByText('Not sent. This consultation is closed.')).toBeVisible();
  await expect(bubble(page, 'One more thing')).toBeVisible();
  await expect(messageBox(page)).toBeHidden();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(bubble(page, 'One more thing')).toBeHidden();
});

test('a photo keeps its place before later text across a reload, and opens full size', async ({
  apiUser,
  signedIn,
}) => {
  const [her, him] = [await apiUser('newCustomer'), await apiUser('consultant')];
  const id = await claimedChat(her, him);
  const { page } = await signedIn(her, { path: `chats/${id}` });
  const consultant = (await signedIn(him, { path: `chats/${id}` })).page;
  const create = { width: 800, height: 600, channels: 3, background: '#b5472a' } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  await page.route('**/uploads', () => undefined);
  const isUploading = page.waitForRequest('**/uploads');

  await page.getByRole('button', { name: 'Add photo' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await chooser).setFiles({ name: 'wall.jpg', mimeType: 'image/jpeg', buffer });
  await isUploading;
  await say(page, 'This crack');
  await page.reload();
  await expect(page.getByTestId('message').getByLabel('Pending')).toHaveCount(2);
  await expect(page.getByTestId('message').locator('img')).toHaveJSProperty('naturalWidth', 800);
  await expect(page.getByRole('button', { name: 'Cancel photo' })).toBeVisible();

  await page.unroute('**/uploads');
  await page.reload();
  await expect(bubble(consultant, 'This crack')).toBeVisible();
  const { items } = await him.call('listMessages', { params: { id }, query: { afterSeq: 0 } });
  expect(items.map(({ text }) => text)).toEqual([null, 'This crack']);
  const photo = consultant.getByRole('button', { name: /^Photo sent at/ });
  await expect(photo.locator('img')).toHaveAttribute('src', /size=thumb/);
  await photo.click();
  await expect(consultant.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 800);
});

/** A headless browser never hides a tab by itself. */
const showTab = (page: Page, value: 'visible' | 'hidden') =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('a long chat opens at its latest message, loads older ones, and reads only what is in view', async ({
  server,
  apiUser,
  signedIn,
}) => {
  const [her, him] = [await apiUser('newCustomer'), await apiUser('consultant')];
  const id = await claimedChat(her, him);
  await sendAs(
    server.url,
    him,
    id,
    Array.from({ length: 70 }, (_, index) => `Line ${index + 1}.`),
  );
  const { page } = await signedIn(her, { path: `chats/${id}` });
  await expect(bubble(page, 'Line 70.')).toBeInViewport();

  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2_000);
    await expect(bubble(page, 'Line 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();

  const unread = async () => (await her.call('getConsultation', { params: { id } })).unreadCount;
  await sendAs(server.url, him, id, ['Out of view']);
  await expect.poll(() => stored(page)).toContain('Out of view');
  expect(await unread()).toBe(1);
  await page.getByRole('button', { name: 'Go to the latest message' }).click();
  await expect.poll(unread).toBe(0);

  await showTab(page, 'hidden');
  await sendAs(server.url, him, id, ['Behind another tab']);
  await expect.poll(() => stored(page)).toContain('Behind another tab');
  expect(await unread()).toBe(1);
  await showTab(page, 'visible');
  await expect.poll(unread).toBe(0);

  await page.getByRole('log').hover();
  await page.mouse.wheel(0, -2_000);
  await expect(page.getByRole('button', { name: 'Go to the latest message' })).toBeVisible();
  await say(page, 'Back at the end');
  await expect(bubble(page, 'Back at the end')).toBeInViewport();
  await sendAs(server.url, him, id, ['And an answer']);
  await expect(bubble(page, 'And an answer')).toBeInViewport();
});

test('the consultant who loses a claim is told', async ({ server, apiUser, signedIn }) => {
  const phone = '+628110000077';
  await (
    await apiUser('operator')
  ).call('addStaff', { body: { phone, name: 'Sample Rival', role: 'consultant' } });
  const rival = await signInToDemo(server.url, phone);
  const { id } = await (
    await apiUser('newCustomer')
  ).call('createConsultation', { body: { topic: 'Contested' } });
  const { page } = await signedIn('consultant');

  await page.route(`**/consultations/${id}`, async (route) => {
    await rival.call('actOnConsultation', { params: { id }, body: { action: 'claim' } });
    await route.fallback();
  });
  await page.getByRole('button', { name: 'Claim: Contested' }).click();

  await expect(page.getByText('Another consultant claimed this consultation first.')).toBeVisible();
  await expect(page.getByText('Contested')).toBeHidden();
});

for (const viewport of [deskSize, { width: 900, height: 700 }]) {
  test(`at ${viewport.width} px one click switches chats, Enter sends, and a chat can be released`, async ({
    apiUser,
    signedIn,
  }) => {
    const him = await apiUser('consultant');
    const roof = await claimedChat(await apiUser('newCustomer'), him, 'The roof');
    await claimedChat(await apiUser('newCustomer'), him, 'The fence');
    const { page } = await signedIn(him, { viewport, path: `chats/${roof}` });
    await expect(page.getByRole('heading', { name: 'Plan Editor' })).toBeVisible();

    await messageBox(page).fill('About your roof');
    await page.getByRole('button', { name: 'The fence' }).click();
    await expect(messageBox(page)).toHaveValue('');
    await page.keyboard.type('How long');
    await page.keyboard.press('Shift+Enter');
    await page.keyboard.type('is it?');
    await page.keyboard.press('Enter');
    await expect(bubble(page, 'How long is it?').getByLabel('Sent')).toBeVisible();
    await expectAccessible(page);

    await page.goBack();
    await expect(messageBox(page)).toHaveValue('About your roof');
    await page.reload();
    await expect(messageBox(page)).toHaveValue('About your roof');

    await page.getByRole('button', { name: 'Chat options' }).click();
    await page.getByRole('button', { name: 'Release to the queue' }).click();
    await page
      .getByRole('dialog', { name: 'Release this chat?' })
      .getByRole('button', { name: 'Release to the queue' })
      .click();
    await expect(page.getByRole('heading', { name: 'Choose a chat' })).toBeVisible();
    await page.getByRole('tab', { name: 'Queue' }).click();
    await page.getByRole('button', { name: 'Claim: The roof' }).click();
    await expect(messageBox(page)).toBeVisible();
  });
}
