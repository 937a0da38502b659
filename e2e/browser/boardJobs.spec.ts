import { addDays, workDayAfter, workNorms, workNormIds, type BookingDetail } from '#contract';

import type { ApiUser } from '../support/apiUser';
import { daysFromNow } from '../support/orders';
import { orderBathroom } from '../support/severalJobs';
import { act, at, freeWorkers, newOrder, read, receiveCash, sample } from './steps/bookings';
import { claimedChat, plaster } from './steps/consult';
import { saveAddress } from './steps/customer';
import {
  admin,
  boardRow,
  confirmWithSuggestedCrews,
  dialog,
  dialogButton,
  extendJob,
  fillDialog,
  finishJob,
  openAction,
  pickDay,
  startJob,
  submitDialog,
} from './steps/operator';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const [mason, painter] = ['1. Mason', '2. Painter'];
const sundaysOff = { restDays: [7], closedDates: [] };

async function bathroomOf(customer: ApiUser, daysAhead = 120): Promise<BookingDetail> {
  return orderBathroom(customer, (await saveAddress(customer)).id, daysFromNow(daysAhead));
}

test('each job is staffed, moved, started, extended and finished by itself', async ({
  apiUser,
  signedIn,
}) => {
  const operator = await apiUser('operator');
  await operator.call('updateSettings', { body: sundaysOff });
  const order = await bathroomOf(await apiUser('newCustomer'));
  const jobs = async () => (await read(operator, order)).jobs;
  const { page } = await signedIn(operator, { path: '?filter=submitted' });
  await expect(boardRow(page, order.code)).toContainText(/Kamar mandi · 2\sjobs/);
  await boardRow(page, order.code).click();
  await expect(admin(page).getByTestId('job')).toHaveCount(2);
  await expectAccessible(page);

  await openAction(page, 'Suggest crews');
  await submitDialog(page, 'Save');
  expect((await jobs()).map((job) => job.assignedWorkerIds.length)).toEqual([2, 1]);
  await confirmWithSuggestedCrews(page);
  await receiveCash(operator, order, order.totalIdr);
  await expect(page.getByTestId('stage')).toContainText('Paid.');

  await openAction(page, `Reschedule · ${mason}`);
  await pickDay(page, 'New start date', addDays(order.startDate, -14));
  await dialog(page).getByRole('switch', { name: 'Move those after it too' }).click();
  await submitDialog(page, 'Reschedule');
  expect((await jobs()).map((job) => job.startDate)).toEqual([
    addDays(order.startDate, -14),
    order.jobs[1]!.startDate,
  ]);

  // The demo's own crews are at work today.
  const ownCrews = await Promise.all(
    order.jobs.map(async ({ id: jobId, tradeId }, index) => {
      const body = { name: `Pak ${index}`, phone: `+62812555010${index}`, tradeId, city: 'Depok' };
      return { jobId, workerIds: [(await operator.call('createWorker', { body })).id] };
    }),
  );
  await act(operator, order, { action: 'assignWorkers', crews: ownCrews });
  await expect(admin(page).getByTestId('job').first()).toContainText('1 of 2 assigned');
  await openAction(page, `Reschedule · ${mason}`);
  await pickDay(page, 'New start date', daysFromNow(0));
  await submitDialog(page, 'Reschedule');

  await expect(page.getByTestId('stage')).toContainText(`Crew short · ${mason}`);
  await page.getByTestId('stage').getByRole('button', { name: 'Assign workers' }).click();
  await expect(dialog(page)).toHaveAccessibleName(`Change crew · ${mason} (${order.code})`);
  await dialogButton(page, 'Cancel').click();

  await startJob(page, mason);
  await extendJob(page, 2, mason);
  const [extended, next] = await jobs();
  expect(extended).toMatchObject({ state: 'started', days: 3, laborIdr: 900_000 });
  expect(extended!.workDays).toHaveLength(5);
  expect(next!.startDate).toBe(workDayAfter(extended!.endDate, sundaysOff));

  await openAction(page, `Share job sheet · ${painter}`);
  await expect(page.getByText('Job sheet copied')).toBeVisible();
  const sheet = await page.evaluate(() => navigator.clipboard.readText());
  expect(sheet).toContain('Kamar mandi\n2. Tukang Cat');
  expect(sheet).toContain('Material (untuk seluruh pesanan, bukan pekerjaan ini saja)\n- ');
  expect(sheet).toMatch(/Tukang\n- Pak 1$/);

  // One of the six person-days was worked.
  await finishJob(page, mason);
  await expect(page.getByTestId('stage')).toContainText('not worked: 5, worth Rp750,000');
  await admin(page).getByRole('button', { name: 'Give a credit' }).last().click();
  await expect(dialog(page).getByLabel('Credit amount')).toHaveValue('750,000');
  await fillDialog(page, { 'Credit amount': '450.000' });
  await submitDialog(page, 'Give a credit');
  await expect(page.getByTestId('stage')).toContainText('Rp300,000');
  await openAction(page, 'Explain instead');
  await fillDialog(page, { Reason: 'He worked late into the night' });
  await submitDialog(page, 'Save');
  expect(await read(operator, order)).toMatchObject({
    labourShortfall: null,
    money: { creditedIdr: 450_000 },
  });
});

test('too many workers asks first, too few is said, and one who has run over is busy', async ({
  apiUser,
  signedIn,
}) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
  const order = await newOrder(customer, 120);
  const { page } = await signedIn(operator, at(order));
  await openAction(page, 'Assign and confirm');
  await expect(dialog(page).getByText('2 of 2 chosen')).toBeVisible();
  const free = dialog(page).getByRole('checkbox', { disabled: false });
  await free.first().uncheck();
  await expect(dialog(page).getByText('fewer workers than were ordered')).toBeVisible();
  for (const worker of await free.all()) await worker.check();
  const count = (await freeWorkers(operator, order)).length;
  await dialogButton(page, 'Confirm booking').click();
  await expect(dialog(page)).toContainText(`Mason: ${count} chosen, 2 ordered.`);
  expect((await read(operator, order)).status).toBe('submitted');
  await submitDialog(page, 'Assign them all');
  expect((await read(operator, order)).workers).toHaveLength(count);

  const overrun = await sample(operator, { task: 'canComplete' });
  const { id: addressId } = await saveAddress(customer);
  const job = { tradeId: overrun.tradeId, workerCount: 1, days: 1, description: '', addressId };
  const body = { ...job, startDate: daysFromNow(150) };
  const later = await customer.call('createBooking', { body });
  await act(customer, later, { action: 'submit', expectedTotalIdr: later.totalIdr });
  await page.goto(`/app/${at(later).path}`);
  await openAction(page, 'Assign and confirm');
  const held = dialog(page).getByRole('checkbox', { name: overrun.workers[0]!.name });
  await expect(held).toContainText(`Still on ${overrun.code}`);
  await expect(held).toBeDisabled();
});

test('a later job whose crew is busy on its new days is named, and opens', async ({
  apiUser,
  signedIn,
}) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
  const [order, other] = [await bathroomOf(customer), await bathroomOf(customer, 134)];
  const { page } = await signedIn(operator, at(order));
  await confirmWithSuggestedCrews(page);
  const { jobs, workers } = await read(operator, order);
  const workerIds = jobs[1]!.assignedWorkerIds;
  await act(operator, other, { action: 'assignWorkers', jobId: other.jobs[1]!.id, workerIds });

  await openAction(page, `Reschedule · ${mason}`);
  await pickDay(page, 'New start date', other.startDate);
  await dialogButton(page, 'Reschedule').click();
  const { name } = workers.find(({ id }) => id === workerIds[0])!;
  await expect(dialog(page).getByRole('alert')).toContainText(
    `${name} cannot work the new days of ${painter}`,
  );
  await dialogButton(page, 'Change crew').click();
  await expect(dialog(page).getByRole('checkbox', { name })).toBeChecked();
});

test('a plan’s sizes and notes reach the order, and the job sheet has them in Indonesian', async ({
  apiUser,
  signedIn,
}) => {
  const [consultant, customer] = [await apiUser('consultant'), await apiUser('newCustomer')];
  const consultationId = await claimedChat(customer, consultant);
  const { items } = await customer.call('listTrades', { query: { q: 'Tukang Bangunan' } });
  const job = { tradeId: items[0]!.id, workerCount: 1, days: 2 };
  const normId = workNormIds.find((id) => workNorms[id].nameEn === plaster)!;
  const measured = [26.4, 8].map((amount) => ({
    tradeId: job.tradeId,
    items: [{ normId, amount }],
    ownFigures: [],
  }));
  const content = { jobs: [job, job], materials: [] };
  const plan = await consultant.call('createPlan', {
    body: {
      ...content,
      consultationId,
      notes: 'Mind the pipe',
      measurements: { room: null, jobs: measured },
    },
  });
  const { id: addressId } = await saveAddress(customer);
  const order = await customer.call('createBooking', {
    body: { ...content, planId: plan.id, addressId, startDate: daysFromNow(120), description: '' },
  });
  await act(customer, order, { action: 'submit', expectedTotalIdr: order.totalIdr });

  const { page } = await signedIn('operator', at(order));
  await expect(page.getByTestId('from-plan')).toContainText(`${plaster}: 26.4 m²`);
  await expect(page.getByTestId('from-plan')).toContainText('Mind the pipe');
  await openAction(page, `Share job sheet · ${mason}`);
  await expect(page.getByText('Job sheet copied')).toBeVisible();
  const sheet = await page.evaluate(() => navigator.clipboard.readText());
  expect(sheet).toContain(`Ukuran\n- ${workNorms[normId].name}: 26,4 m²\n\n`);
  expect(sheet).toContain('Mind the pipe');
});
