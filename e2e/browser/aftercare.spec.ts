import { addDays } from '#contract';

import { daysFromNow, moveOrder } from '../support/orders';
import {
  postReport,
  problemSaying,
  reportProblem,
  resolveWithRevisit,
  writeNote,
} from './steps/aftercare';
import { act, at, confirmedOrder, read, receiveCash } from './steps/bookings';
import { button, shown } from './steps/customer';
import { assignAndConfirm, fillDialog, submitDialog } from './steps/operator';
import { expectAccessible } from './support/accessibility';
import { loseReply } from './support/loseReply';
import { expect, test } from './support/test';

test('reports arrive, a low rating is credited and reopened, and a leak gets a free revisit', async ({
  apiUser,
  signedIn,
}) => {
  const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
  await operator.call('updateSettings', { body: { warrantyDays: 30 } });
  const order = await confirmedOrder(operator, customer);
  await receiveCash(operator, order, order.totalIdr);
  await moveOrder(operator, order, daysFromNow(0));
  await act(operator, order, { action: 'start' });
  const herPhone = await signedIn(customer, at(order));
  const [hers, his] = [herPhone.page, (await signedIn(operator, at(order))).page];
  await expect(hers.getByText('30-day warranty from completion')).toBeVisible();

  await postReport(his, 'Old plaster is off');
  await button(his, 'Post a report').click();
  await writeNote(his, 'What was done', 'First coat is on');
  await loseReply(his, 'POST', /reports$/, () => button(his, 'Send').click());
  await submitDialog(his, 'Send');
  await expect(shown(hers, 'report')).toContainText('First coat is on');
  await button(hers, 'Show 1 earlier report').click();
  await expect(shown(hers, 'report')).toContainText(['First coat is on', 'Old plaster is off']);

  await act(customer, order, { action: 'complete' });
  await button(hers, 'Rate this job').click();
  await hers.getByRole('radio', { name: '2 stars' }).click();
  await fillDialog(hers, { 'What went wrong?': 'Dust everywhere' });
  await submitDialog(hers, 'Send rating');

  await button(his, 'Answer and resolve').click();
  await his.getByRole('radio', { name: 'Credit' }).click();
  await fillDialog(his, {
    'Reply to the customer': 'For the cleaning',
    'Amount to credit': '50.000',
  });
  await expectAccessible(his);
  await loseReply(his, 'PATCH', /problems\//, () => button(his, 'Resolve').click());
  await submitDialog(his, 'Resolve');
  await expect(problemSaying(hers, 'Dust everywhere')).toContainText(
    /Resolved.*Credit of Rp50,000/,
  );

  await reportProblem(hers, 'The wall leaks');
  await expect(problemSaying(his, 'The wall leaks')).toContainText('Under warranty');
  await resolveWithRevisit(his, { reply: 'We will seal it', day: daysFromNow(45) });
  await assignAndConfirm(his);

  await button(hers, /^Still not right/)
    .last()
    .click();
  await fillDialog(hers, { 'What is still wrong?': 'The rubble is still here' });
  await submitDialog(hers, 'Send');
  await expect(problemSaying(hers, 'The rubble is still here')).toContainText('Awaiting an answer');
  await expectAccessible(hers);
  await button(hers, /^Free revisit /).click();
  await expect(button(hers, `Open order ${order.code}`)).toBeVisible();
  expect(await read(customer, { id: hers.url().slice(-36) })).toMatchObject({
    status: 'paid',
    totalIdr: 0,
  });
  expect(await read(customer, order)).toMatchObject({
    reportCount: 2,
    warrantyUntil: addDays(daysFromNow(0), 30),
    money: { creditedIdr: 50_000 },
  });

  await expect
    .poll(() => hers.evaluate(() => JSON.stringify(localStorage)))
    .toContain('The rubble is still here');
  await herPhone.loseServer();
  await hers.goto(`/app/${at(order).path}`);
  await expect(shown(hers, 'report')).toContainText('First coat is on');
  await expect(shown(hers, 'problem')).toHaveCount(2);
});
