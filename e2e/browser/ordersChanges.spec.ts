import type { ApiUser } from '../support/apiUser';
import { daysFromNow } from '../support/orders';
import {
  clearToStart,
  orderFromPlan,
  orderWithCement,
  proposePlumber,
  setCementPrice,
  startOn,
} from '../support/renovations';
import { act, at, read } from './steps/bookings';
import { button, cement, field, saveAddress, shown } from './steps/customer';
import { dialog, dialogButton, pickDay, submitDialog } from './steps/operator';
import { acceptChange, askForDate, payWhatIsDue, pickMoreMaterials } from './steps/order';
import { expectAccessible } from './support/accessibility';
import { loseReply } from './support/loseReply';
import { catchUp, expect, test as base } from './support/test';

const test = base.extend<{ her: ApiUser & { addressId: string }; operator: ApiUser }>({
  async her({ apiUser }, use) {
    const her = await apiUser('newCustomer');
    await use({ ...her, addressId: (await saveAddress(her)).id });
  },
  operator: async ({ apiUser }, use) => use(await apiUser('operator')),
});

const actOnBooking = /^\/bookings\/[\w-]+$/;

test('three more sacks cost today’s price, and are asked for once though the answer is lost', async ({
  her,
  operator,
  signedIn,
}) => {
  const order = await clearToStart(operator, await orderWithCement(her));
  const { page } = await signedIn(her, at(order));
  await expect(shown(page, 'price-total')).toContainText('Rp1,628,000');

  await pickMoreMaterials(page, cement, '3');
  await expect(shown(page, 'change-material')).toContainText('+Rp195,000');
  await setCementPrice(operator, 70_000);
  await expect(shown(page, 'change-material')).toContainText(/\+Rp210,000.*10 → 13/);
  await expect(shown(page, 'change-fee')).toContainText('+Rp10,000');
  await expect(shown(page, 'change-total')).toContainText(/Rp1,848,000.*Was Rp1,628,000/);
  await expect(shown(page, 'change-endDate')).toContainText('No change');
  await dialogButton(page, 'Send request').click();
  await expect(field(page, 'Reason')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Reason').fill('The wall is longer');
  await expectAccessible(page);
  await loseReply(page, 'PATCH', actOnBooking, () => dialogButton(page, 'Send request').dblclick());
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(shown(page, 'pending-change')).toContainText('The wall is longer');
  await expect(button(page, 'Ask for more materials')).toBeHidden();

  const { pendingChange, timeline } = await read(operator, order);
  expect(timeline.filter(({ action }) => action === 'proposeChange')).toHaveLength(1);
  await act(operator, order, { action: 'acceptChange', changeId: pendingChange!.id });
  await expect(shown(page, 'price-material')).toHaveText([
    /10 bags × Rp65,000.*Rp650,000/,
    /3 bags × Rp70,000.*Rp210,000/,
  ]);
  await expect(shown(page, 'price-materials')).toContainText('Rp860,000');
  await expect(shown(page, 'price-fee')).toContainText('Rp88,000');
  await expect(shown(page, 'price-total')).toContainText('Rp1,848,000');
  await payWhatIsDue(page, 'Rp220,000');
});

test('she moves the date herself until it is confirmed, and then asks', async ({
  her,
  operator,
  signedIn,
}) => {
  const order = await orderWithCement(her);
  const { page } = await signedIn(her, at(order));
  await button(page, 'Choose a new date').click();
  await pickDay(page, 'Start date', daysFromNow(140));
  await expect(shown(page, 'change-endDate')).toContainText('Was');
  await submitDialog(page, 'Use this date');
  expect(await read(her, order)).toMatchObject({
    startDate: daysFromNow(140),
    pendingChange: null,
  });

  await clearToStart(operator, order);
  await askForDate(page, daysFromNow(145));
  await button(page, 'Withdraw request').click();
  await submitDialog(page, 'Yes, withdraw');
  await expect(shown(page, 'pending-change')).toBeHidden();

  await askForDate(page, daysFromNow(146));
  const changeId = (await read(her, order)).pendingChange!.id;
  await act(operator, order, { action: 'declineChange', changeId, reason: 'Nobody is free then' });
  await expect(shown(page, 'next-step')).toContainText(/Change declined.*Nobody is free then/);
  expect((await read(her, order)).startDate).toBe(daysFromNow(140));
});

test('she accepts only the proposal that she has seen, and only once', async ({
  her,
  operator,
  signedIn,
}) => {
  const order = await clearToStart(operator, await orderWithCement(her));
  const { page } = await signedIn(her, at(order));
  const card = shown(page, 'pending-change');
  const expectTooLate = async (): Promise<void> => {
    await expect(dialog(page)).toContainText('no longer waiting');
    await expect(dialogButton(page, 'Yes, accept')).toBeDisabled();
    await submitDialog(page, 'Back');
  };

  await test.step('replaced while she is about to accept', async () => {
    const changeId = await proposePlumber(operator, order);
    await expect(card).toContainText(/The pipe is rotten.*Added: Plumber\+Rp175,000/);
    await expectAccessible(page);
    await button(page, 'Accept').click();
    await act(operator, order, { action: 'withdrawChange', changeId });
    await proposePlumber(operator, order, 4);
    await expect(card).toContainText('+Rp700,000');
    await expectTooLate();
  });

  await test.step('overtaken by a move', async () => {
    await button(page, 'Accept').click();
    await act(operator, order, { action: 'reschedule', startDate: daysFromNow(170) });
    await expectTooLate();
    await expect(card).toBeHidden();
  });

  await test.step('declined, with her reason', async () => {
    await proposePlumber(operator, order);
    await button(page, 'Decline').click();
    await field(page, 'Reason').fill('My brother will do it');
    await submitDialog(page, 'Yes, decline');
    const { totalIdr, timeline } = await read(operator, order);
    expect([totalIdr, timeline.at(-1)!.note]).toEqual([1_628_000, 'My brother will do it']);
  });

  await test.step('accepted, and accepted with the answer lost', async () => {
    await proposePlumber(operator, order);
    await acceptChange(page);
    await proposePlumber(operator, await read(operator, order));
    await button(page, 'Accept').click();
    await loseReply(page, 'PATCH', actOnBooking, () => dialogButton(page, 'Yes, accept').click());
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(shown(page, 'next-step')).toContainText('Change accepted');
    await expect(shown(page, 'statement-total')).toContainText('Rp1,995,000');
  });
});

test('an order shows its plan, and the consultant’s revision once she accepts it', async ({
  her,
  apiUser,
  signedIn,
}) => {
  const consultant = await apiUser('consultant');
  const order = await orderFromPlan(her, consultant);
  const { page } = await signedIn(her, at(order));
  const fromPlan = shown(page, 'from-plan');
  await button(page, 'Show sizes').click();
  await expect(fromPlan).toContainText(/3 × 4\sm.*38\.5\sm².*Dua lapis/);

  const body = {
    jobs: [{ tradeId: order.tradeId, workerCount: 1, days: 4 }],
    notes: 'Tiga lapis.',
  };
  await consultant.call('revisePlan', { params: { id: order.planId! }, body });
  await expect(shown(page, 'pending-change')).toContainText(
    /Your consultant.*\+Rp160,000.*3\sdays → .*4\sdays/,
  );
  await expect(shown(page, 'change-total')).toBeInViewport();
  await acceptChange(page);
  await expect(fromPlan).toContainText('Tiga lapis.');
  await expect(shown(page, 'price-total')).toContainText('Rp672,000');
});

test.describe(() => {
  test.use({ startsYesterday: true });

  test('work under way leads with its day and crew, also offline, and ending it early says what ends', async ({
    her,
    operator,
    server,
    signedIn,
  }) => {
    const deposit = { percent: 50, fromIdr: 0 };
    await operator.call('updateSettings', { body: { deposit, restDays: [] } });
    const trades = ['Tukang Bangunan', 'Tukang Cat'];
    const paid = await clearToStart(operator, await orderWithCement(her, { trades }));
    const order = await startOn(operator, paid, daysFromNow(-1));
    await catchUp(server);
    await expect.poll(async () => (await read(her, order)).jobs[0]!.dayNumber).toBe(2);

    const { page, loseServer, regainServer } = await signedIn(her);
    const saved = () => page.evaluate(() => Object.values(localStorage).join());
    await expect(button(page, /^Mason, Painter/)).toBeVisible();
    await expect.poll(saved).toContain('dayNumber');
    await expect.poll(saved).toContain('workingHours');
    await loseServer();
    await page.goto('/app/orders');
    await shown(page, 'order-card').filter({ hasText: 'Mason, Painter' }).click();

    await expect(shown(page, 'visit')).toHaveText('MasonDay 2 of 3Today, 08:00–16:00');
    await expect(shown(page, 'workers')).toContainText('Next: Painter');
    await expect(button(page, `Call ${order.workers[0]!.name}`)).toBeInViewport();
    await expect(shown(page, 'due')).toContainText('Due on completionRp1,066,000');
    await expect(button(page, 'Mark job complete')).not.toBeInViewport();
    await expect(button(page, 'Ask for a new date')).toBeHidden();

    await button(page, 'Show all').click();
    await expect(shown(page, 'timeline')).toContainText(`1 worker: ${order.workers[0]!.name}`);
    await expect(shown(page, 'timeline')).toContainText('Work started · Mason');

    regainServer();
    await button(page, 'Mark job complete').click();
    await expect(dialog(page)).toContainText(
      /Nobody will come.*Mason · 1 day.*Painter · 3 days.*Rp1,066,000 falls due/,
    );
    await submitDialog(page, 'Yes, complete');
    await payWhatIsDue(page, 'Rp1,066,000');
  });
});
