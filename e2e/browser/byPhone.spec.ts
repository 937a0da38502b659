import { signInToDemo } from '../support/apiUser';
import { act, at, freeWorkers, read, sample } from './steps/bookings';
import {
  linkOpenedBy,
  phonedOrder,
  proposeCement,
  recordAnswer,
  recordProblem,
} from './steps/byPhone';
import { admin } from './steps/operator';
import { expect, test } from './support/test';

test('a customer who phones is sent her quote, payment details and a change, and her answers are recorded', async ({
  apiUser,
  signedIn,
  server,
}) => {
  const operator = await apiUser('operator');
  const caller = { phone: '+6281399990001', name: 'Bu Ratna & <Co> #1 100%' };
  const order = await phonedOrder(operator, caller);
  const { page } = await signedIn(operator, at(order));
  const rupiah = (idr: number) => `Rp${idr.toLocaleString('id-ID')}`;

  async function sent(button: string): Promise<string> {
    const { origin, pathname, hash, searchParams } = await linkOpenedBy(page, button);
    expect([origin, pathname, hash, [...searchParams.keys()]]).toEqual([
      'https://wa.me',
      '/6281399990001',
      '',
      ['text'],
    ]);
    return searchParams.get('text')!.replaceAll('\u00a0', ' ');
  }

  // The operator reads English, and the customer Indonesian.
  const quote = await sent('Send the quote by WhatsApp');
  for (const part of [
    `Halo ${caller.name},`,
    order.code,
    'Tukang Bangunan, 2 tukang × 3 hari',
    '10 sak',
    `Total: ${rupiah(order.totalIdr)}`,
  ]) {
    expect(quote).toContain(part);
  }
  await expect(admin(page).getByText('Send payment details')).toHaveCount(0);

  const workerIds = (await freeWorkers(operator, order)).slice(0, 2).map(({ id }) => id);
  const { paymentInstructions } = await act(operator, order, { action: 'confirm', workerIds });
  const payment = await sent('Send payment details by WhatsApp');
  expect(payment).toContain(`${order.code}: ${rupiah(order.totalIdr)}`);
  expect(payment).toContain(paymentInstructions!.number);

  await proposeCement(operator, order, 20);
  await recordAnswer(page, 'Declined');
  const { pendingChange } = await proposeCement(
    operator,
    order,
    12,
    'Kurang 2 sak? &text={{code}} $t(common.save)',
  );
  const change = await sent('Send by WhatsApp');
  expect(change).toContain(`Alasan: ${pendingChange!.reason}`);
  expect(change).toContain('10 → 12 sak');
  await recordAnswer(page, 'Agreed');
  expect((await read(operator, order)).totalIdr).toBe(pendingChange!.totalIdr);

  const hers = await signedIn(await signInToDemo(server.url, caller.phone), at(order));
  for (const [side, step] of [
    [page, 'Order taken by phone'],
    [page, 'Change declined by phone'],
    [page, 'Change agreed by phone'],
    [hers.page, 'Change agreed by phone'],
  ] as const) {
    await expect(side.getByRole('listitem').filter({ hasText: step })).toContainText(
      `recorded by ${operator.user.name}`,
    );
  }
});

test('a landline is offered no WhatsApp, and a problem is taken down by phone', async ({
  apiUser,
  signedIn,
}) => {
  const operator = await apiUser('operator');
  const order = await phonedOrder(operator, { phone: '021-5551234', name: 'Pak Edi' });
  await proposeCement(operator, order, 12);
  const { page } = await signedIn(operator, at(order));
  await expect(admin(page).getByText('(021) 555 1234')).toBeVisible();
  await expect(admin(page).getByRole('button', { name: 'Call Pak Edi' })).toBeVisible();
  await expect(admin(page).getByRole('button', { name: 'WhatsApp' })).toHaveCount(0);

  await page.goto(`/app/${at(await sample(operator, { status: 'in_progress' })).path}`);
  await recordProblem(page, 'Catnya belang');
  await expect(page.getByTestId('problem').filter({ hasText: 'Catnya belang' })).toContainText(
    `By phone, recorded by ${operator.user.name}`,
  );
});
