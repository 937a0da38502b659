import type { Page } from '@playwright/test';

import { addDays, dateIn, formatDateRange } from '#contract';

import { button, field, firstOpenDay, shown, submitOrder } from './steps/customer';
import { beforeSubmitArrives, ordersOf, review, test } from './steps/draft';
import { expectAccessible } from './support/accessibility';
import { expect } from './support/test';

const day = (ahead: number): string => addDays(dateIn('Asia/Jakarta', Date.now()), ahead);
const range = (from: number, to: number): string => formatDateRange(day(from), day(to), 'en');
const closed = (from: number, to: number, name: string) => ({ from: day(from), to: day(to), name });
const jobFields = (page: Page, number: number) =>
  page.getByRole('group', { name: `Job ${number}` });

async function chooseTrade(page: Page, number: number, trade: RegExp): Promise<void> {
  await jobFields(page, number)
    .getByRole('button', { name: /^Trade:/ })
    .click();
  await page.getByRole('dialog').getByRole('radio', { name: trade }).click();
}

test('several trades make one order, on the days that she last saw', async ({
  customer,
  apiUser,
}) => {
  const { page, call } = customer;
  const operator = await apiUser('operator');
  const setCalendar = (...closedDates: ReturnType<typeof closed>[]) =>
    operator.call('updateSettings', {
      body: { restDays: [new Date(day(2)).getUTCDay() || 7], closedDates },
    });
  const holiday = closed(3, 8, 'Idul Fitri');
  await setCalendar(holiday);
  await page.getByRole('radio', { name: 'Tomorrow' }).click();

  await expect(field(page, 'Order name')).toBeHidden();
  await button(page, 'Add another trade').click();
  await button(page, 'Add another trade').click();
  await field(page, 'Order name').fill('Kamar mandi');
  await chooseTrade(page, 2, /Plumber/);
  await button(page, 'Continue').click();
  await expect(jobFields(page, 3).getByRole('alert')).toBeInViewport();
  await chooseTrade(page, 3, /Painter/);
  await jobFields(page, 3).getByRole('textbox', { name: 'Days', exact: true }).fill('2');
  await jobFields(page, 3).getByRole('radio', { name: 'After a wait' }).click();
  await field(page, 'Days to wait').fill('2');
  await button(page, 'Remove job 2').click();
  await expectAccessible(page);

  await review(page);
  await expect(shown(page, 'job-summary')).toContainText(/Kamar mandi2\sjobs/);
  await expect(shown(page, 'job-summary')).toContainText(
    `${range(1, 15)}Working hours 08:00–16:00`,
  );
  await expect(shown(page, 'job')).toContainText([
    `Closed ${range(3, 8)}: Idul Fitri`,
    range(14, 15),
  ]);
  await expect(shown(page, 'day-strip').first().getByRole('img')).toHaveAccessibleName(
    `Work days: ${range(1, 1)}; ${range(10, 11)}`,
  );
  await expect(shown(page, 'price-labour')).toContainText([/Mason.*Rp900,000/, /Painter/]);
  await expectAccessible(page);

  // First while she reads, then too late for the screen to hear of it.
  await setCalendar(holiday, closed(14, 14, 'Outing'));
  await expect(shown(page, 'days-changed')).toContainText(range(1, 17));
  await beforeSubmitArrives(page, () => setCalendar(holiday, closed(14, 15, 'Outing')));
  await button(page, 'Accept, submit').click();
  await expect(shown(page, 'days-changed')).toContainText(range(1, 18));
  expect(await ordersOf(customer)).toEqual([]);

  const id = await submitOrder(page, 'Accept, submit');
  expect(await call('getBooking', { params: { id } })).toMatchObject({
    title: 'Kamar mandi',
    jobs: [{ workDays: [1, 10, 11].map(day) }, { workDays: [17, 18].map(day), waitDays: 2 }],
  });
});

test('a start date that has been closed since is asked for again, among open days', async ({
  customer,
  apiUser,
}) => {
  const { page } = customer;
  const operator = await apiUser('operator');
  await review(page);
  const body = { closedDates: [closed(1, 20, 'Idul Fitri')] };
  await beforeSubmitArrives(page, () => operator.call('updateSettings', { body }));
  await button(page, 'Submit order').click();

  await expect(page.getByRole('alert')).toContainText('We are closed on that date');
  await expect(button(page, 'Submit order')).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Tomorrow' })).toBeHidden();
  await firstOpenDay(page).click();
  await submitOrder(page);
  expect(await ordersOf(customer)).toMatchObject([{ startDate: day(21) }]);
});

test('a trade picked on Home can join the unfinished order', async ({ customer: { page } }) => {
  await field(page, 'Job description').fill('Cracked wall');
  await button(page, 'Back').click();
  await button(page, /^Painter/).click();
  await button(page, /Add Painter to it/).click();
  await expect(button(page, /^Trade:/)).toContainText(['Mason', 'Painter']);
  await page.goto('/app/');
  await expect(shown(page, 'draft-card')).toContainText('Mason, Painter');
});
