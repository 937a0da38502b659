import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createClient } from '../../server/testing/client';
import { demoPhones } from '../support/apiUser';
import { runCommand } from '../support/serverProcess';
import { askForCode, signIn, signOut } from './steps/signIn';
import { expect, firstOperator, test } from './support/test';

test('a new number registers with a name, and stays signed in across a reload', async ({
  visitor,
}) => {
  const { page } = await visitor();
  await signIn(page, { phone: '(+62) 0812-3456-7890', name: 'Sample Newcomer' });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.reload();
  await expect(page.getByText('Sample Newcomer')).toBeVisible();
  await expect(page.getByText(/812.3456.7890/)).toBeVisible();
});

for (const [role, firstTab] of [
  ['Customer', 'Home'],
  ['Consultant', 'Queue'],
  ['Operator', 'Bookings'],
]) {
  test(`the demo's ${role} account opens its own home, and signs out`, async ({ visitor }) => {
    const { page } = await visitor();
    await page.getByRole('button', { name: role }).click();
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByRole('tab', { name: firstTab, selected: true })).toBeVisible();

    await signOut(page);
    await expect(page).toHaveURL(/\/app\/$/);
    await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['device']);
  });
}

test('a bad number and a wrong code are explained beside their fields', async ({ visitor }) => {
  const { page } = await visitor();
  await page.getByLabel('Phone number').fill('+1 415 555 0100');
  await page.keyboard.press('Enter');
  await expect(page.getByText(/Indonesian/)).toBeVisible();

  await askForCode(page, '081234567890');
  const code = page.getByLabel('Code', { exact: true });
  await code.fill((await code.inputValue()) === '000000' ? '111111' : '000000');
  await expect(page.getByText(/code is wrong/)).toBeVisible();
  await expect(code).toHaveAttribute('aria-invalid', 'true');
});

test('asking again too soon shows a countdown, and the first code still works', async ({
  visitor,
}) => {
  const { page } = await visitor();
  await askForCode(page, demoPhones.customer);
  const code = await page.getByLabel('Code', { exact: true }).inputValue();

  await page.reload();
  await page.getByLabel('Phone number').fill(demoPhones.customer);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText(/You can ask for a new code in [01]:\d\d/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeDisabled();

  await page.getByRole('button', { name: 'I have a code' }).click();
  await page.getByLabel('Code', { exact: true }).pressSequentially(code);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a code can be entered after a restart with no new request, and the last try says so', async ({
  visitor,
}) => {
  const { page } = await visitor();
  await askForCode(page, demoPhones.customer);
  const field = page.getByLabel('Code', { exact: true });
  const wrong = (await field.inputValue()).startsWith('0') ? '11111' : '00000';

  await page.reload();
  await page.getByLabel('Phone number').fill(demoPhones.customer);
  await page.getByRole('button', { name: 'I have a code' }).click();
  for (const last of '1234') {
    await Promise.all([page.waitForResponse(/verify/), field.fill(wrong + last)]);
    await expect(page.getByText(/Check it and try again/)).toBeVisible();
  }
  await field.fill(`${wrong}5`);
  await expect(page.getByText(/it was the last try/)).toBeVisible();
});

test("a device that has signed in gets a code while a stranger holds up the number's", async ({
  visitor,
  server,
}) => {
  const { page } = await visitor();
  const person = { phone: demoPhones.operator };
  await signIn(page, person);
  await signOut(page);
  await page.reload();
  await createClient(server.url).call('requestCode', { body: person });
  await signIn(page, person);
});

test.describe('on a real server', () => {
  test.use({ mode: 'serve' });

  test('the long code from the command line can be typed in', async ({ visitor, settings }) => {
    const { phone } = firstOperator;
    const printed = await runCommand(['sign-in-code', phone], settings);
    const { page } = await visitor();
    await page.getByLabel('Phone number').fill(phone);
    await page.getByRole('button', { name: 'I have a code' }).click();
    await page
      .getByLabel('Code', { exact: true })
      .pressSequentially(/: ([\d ]+)/.exec(printed)![1]!, { delay: 50 });
    await expect(page.getByRole('tab', { name: 'Bookings' })).toBeVisible();
  });
});

test.describe('with WhatsApp and SMS', () => {
  test.use({
    mode: 'serve',
    async settings({ settings }, use) {
      const providers = createServer((_, response) => response.end('{}')).listen(0, '127.0.0.1');
      await once(providers, 'listening');
      const url = `http://127.0.0.1:${(providers.address() as AddressInfo).port}`;
      await use({
        ...settings,
        OTP_PROVIDER: 'whatsapp,twilio',
        WHATSAPP_API_URL: url,
        WHATSAPP_ACCESS_TOKEN: 'token',
        WHATSAPP_PHONE_NUMBER_ID: '1',
        WHATSAPP_TEMPLATE: 'code',
        TWILIO_API_URL: url,
        TWILIO_ACCOUNT_SID: 'AC1',
        TWILIO_AUTH_TOKEN: 'token',
        TWILIO_FROM: 'RENOVASI',
      });
      providers.close();
    },
  });

  test('a resend offers the other', async ({ visitor }) => {
    const { page } = await visitor();
    await askForCode(page, '081234567890');
    await expect(page.getByText('Sent by WhatsApp')).toBeVisible();
    await page.clock.setSystemTime(Date.now() + 61_000);

    const resent = page.waitForRequest(/otp/);
    await page.getByRole('button', { name: 'Send it by SMS instead' }).click();
    expect((await resent).postDataJSON()).toMatchObject({ channel: 'sms' });
  });
});

test('a network error keeps the form, with a retry', async ({ visitor }) => {
  const { page, loseServer, regainServer } = await visitor();
  await loseServer();
  await page.getByLabel('Phone number').fill('081234567890');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expect(page.getByLabel('Phone number')).toHaveValue('081234567890');

  regainServer();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
});

test('a session that has ended signs the user out', async ({ signedIn }) => {
  const { page, call } = await signedIn('customer');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await call('signOut', {});
  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('a link opened while signed out is followed after sign-in', async ({ visitor }) => {
  const { page } = await visitor();
  await page.goto('/app/profile');
  await signIn(page, { phone: demoPhones.customer });
  await expect(page.getByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
});

test('the language follows the device, can be switched, and is remembered', async ({ visitor }) => {
  const { page } = await visitor({ locale: 'id-ID' });
  await expect(page.getByRole('button', { name: 'Kirim kode' })).toBeVisible();
  await page.getByRole('radio', { name: 'English' }).click();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
