import { addDays, weekOf } from '#contract';

import { daysFromNow } from '../support/orders';
import { act, at, freeWorkers, newOrder, read } from './steps/bookings';
import { admin, dialog, submitDialog } from './steps/operator';
import {
  chooseStandIn,
  filterSchedule,
  markTimeOff,
  openSchedule,
  shortJob,
  workerRow,
} from './steps/schedule';
import { deskSize, phoneSize } from './support/device';
import { expect, test } from './support/test';

for (const [place, viewport] of Object.entries({ desk: deskSize, phone: phoneSize })) {
  test(`a job is staffed, left short by time off, covered and given back: ${place}`, async ({
    apiUser,
    signedIn,
  }) => {
    const [operator, customer] = [await apiUser('operator'), await apiUser('newCustomer')];
    const monday = weekOf(daysFromNow(120))[0]!;
    const day = addDays(monday, 1);
    const { page } = await signedIn(operator, { viewport });
    await openSchedule(page, day);
    await expect(page).toHaveURL(new RegExp(`/schedule\\?day=${day}`));
    await filterSchedule(page, 'All trades', 'Mason');

    // Nothing is reloaded from here on.
    const order = await newOrder(customer, 120);
    await act(operator, order, { action: 'reschedule', startDate: monday });
    const short = shortJob(page, 'Sample Customer');
    await expect(short).toContainText('2 short');
    const [sick, mate, standIn] = await freeWorkers(operator, order);
    await act(operator, order, { action: 'confirm', workerIds: [sick!.id, mate!.id] });
    await expect(short).toBeHidden();

    await markTimeOff(page, sick!.name, { from: day, to: day, standIn: 'Nobody for now' });
    await short.getByRole('button', { name: /^1 short/ }).click();
    await expect(dialog(page)).toContainText(order.code);
    await chooseStandIn(page, standIn!.name);
    await submitDialog(page, 'Save');
    await expect(short).toBeHidden();
    await expect(await workerRow(page, standIn!.name)).toContainText(order.code);

    const hers = await signedIn(customer, at(order));
    const comes = hers.page.getByTestId('workers');
    await expect(comes).toContainText(new RegExp(`${standIn!.name}Stands in on Tue`));
    await expect(comes).toContainText(new RegExp(`${sick!.name}Absent on Tue`));

    const his = await workerRow(page, sick!.name);
    await his.getByRole('button', { name: /^Time off, / }).click();
    await submitDialog(page, 'End time off');
    await expect(comes).not.toContainText(standIn!.name);
    expect((await read(operator, order)).jobs[0]).toMatchObject({ away: [], standIns: [] });

    const bar = his.getByRole('button', { name: order.code });
    await expect(bar).toHaveCount(1);
    await bar.click();
    await expect(admin(page)).toContainText(order.code);
  });
}
