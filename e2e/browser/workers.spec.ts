import { daysFromNow } from '../support/orders';
import { act, at, newOrder } from './steps/bookings';
import { admin, boardRow, boardSearch, dialog, openAction } from './steps/operator';
import {
  daysOfWorker,
  daysWorkedPath,
  exportDaysWorked,
  putBack,
  startedYesterday,
  strikeOut,
} from './steps/workers';
import { deskSize } from './support/device';
import { catchUp, expect, test } from './support/test';

test.use({ startsYesterday: true });

const name = 'Wagiman Sutopo';

test('a day struck out on a phone leaves the total and the export at a desk', async ({
  server,
  apiUser,
  signedIn,
}) => {
  const operator = await apiUser('operator');
  const order = await startedYesterday(operator, await apiUser('newCustomer'), name);
  await catchUp(server);
  const [yesterday, path] = [daysFromNow(-1), daysWorkedPath(daysFromNow(-1), daysFromNow(1))];
  const desk = await signedIn(operator, { path, viewport: deskSize });
  await desk.page.mouse.move(600, 400);
  await expect(async () => {
    await desk.page.mouse.wheel(0, 2_000);
    await expect(daysOfWorker(desk.page, name)).toBeVisible({ timeout: 500 });
  }).toPass();
  const total = daysOfWorker(desk.page, name).getByTestId('total-days');
  await expect(total).toHaveText('2 days');

  const { page } = await signedIn(operator, at(order));
  await admin(page).getByTestId('crew').getByText(name).click();
  await strikeOut(page.getByTestId('worker'), yesterday);
  await expect(total).toHaveText('1 day');
  expect((await exportDaysWorked(desk.page)).filter(({ Worker }) => Worker === name)).toMatchObject(
    [
      {
        'Order code': order.code,
        'Total days': '1',
        'Struck out': expect.stringMatching(/\d{4}$/),
      },
    ],
  );

  await putBack(daysOfWorker(desk.page, name), yesterday);
  await expect(total).toHaveText('2 days');
});

test('a rating reaches his page and the picker, which says when he is off', async ({
  server,
  apiUser,
  signedIn,
}) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
  const order = await startedYesterday(operator, customer, name);
  await catchUp(server);
  const params = { id: order.workers[0]!.id };
  const { page } = await signedIn(operator, { path: `workers/${params.id}` });
  await expect(page.getByTestId('coming-jobs')).toContainText(order.code);

  await act(customer, order, { action: 'complete', rating: 2, comment: 'Natnya tidak rapi' });
  await expect(page.getByText('2 of 5 · 1 rating')).toBeVisible();
  await expect(page.getByTestId('ratings')).toContainText('Natnya tidak rapi');
  await expect(page.getByTestId('problems')).toContainText(order.code);
  await expect(page.getByTestId('coming-jobs')).not.toContainText(order.code);

  await page.goto('/app/');
  await boardSearch(page).fill('wagiman');
  await expect(page.getByTestId('board-row')).toHaveCount(1);
  await expect(boardRow(page, order.code)).toBeVisible();

  const next = await newOrder(customer);
  const body = { from: next.startDate, to: next.startDate, jobs: [] };
  await operator.call('addTimeOff', { params, body });
  await page.goto(`/app/${at(next).path}`);
  await openAction(page, 'Assign and confirm');
  const him = dialog(page).getByRole('checkbox', { name });
  await expect(him).toContainText(/2 of 5 · 1 rating.*Off /);
  await expect(him).toBeDisabled();
});
