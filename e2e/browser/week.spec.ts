import type { Page } from '@playwright/test';

import { startDemoAt } from '../support/serverProcess';
import { button, shown } from './steps/customer';
import { openDeliveries, setDelivered, shareList, showList } from './steps/deliveries';
import { takePhoneOrder } from './steps/newOrder';
import {
  admin,
  choose,
  dialog,
  dialogButton,
  openAction,
  recordPayment,
  startJob,
  submitDialog,
} from './steps/operator';
import { chooseStandIn, openSchedule, workerRow } from './steps/schedule';
import { signIn } from './steps/signIn';
import { exportDaysWorked } from './steps/workers';
import { deskSize, phoneSize } from './support/device';
import { loseReply } from './support/loseReply';
import { expect, test as base } from './support/test';

/** 9:00 in Jakarta, in the week of Monday 11 January 2027. */
const morningOf = (day: number): string => `2027-01-${day}T02:00:00Z`;

const caller = { phone: '0813 5550 1234', name: 'Bu Ratna' };
const [asep, cecep, darto] = ['Asep Sunarya', 'Cecep Gunadi', 'Darto Helmi'];
const masons = [asep, cecep, darto];

const test = base.extend({
  async server({ settings }, use) {
    const server = await startDemoAt(morningOf(11), settings);
    await use(server);
    await server.stop();
  },
});

async function confirmWith(page: Page, crew: string[]): Promise<void> {
  await openAction(page, 'Assign and confirm');
  const suggested = dialog(page).getByRole('checkbox', { checked: true });
  await expect(suggested).toHaveCount(crew.length);
  for (let left = crew.length; left > 0; left--) await suggested.first().click();
  for (const name of crew) await dialog(page).getByRole('checkbox', { name }).click();
  await submitDialog(page, 'Confirm booking');
}

for (const [place, viewport] of Object.entries({ desk: deskSize, phone: phoneSize })) {
  test(`an operator runs a week without paper: ${place}`, async ({ server, signedIn, device }) => {
    test.slow();
    const operator = await signedIn('operator', { viewport });
    const { page } = operator;
    const trades = await operator.call('listTrades', { query: { q: 'Tukang Bangunan' } });
    for (const [index, name] of masons.entries()) {
      const body = { name, phone: `+62855111000${index}`, city: 'Jakarta Selatan' };
      await operator.call('createWorker', { body: { ...body, tradeId: trades.items[0]!.id } });
    }
    async function comeInOn(day: number): Promise<void> {
      await server.setClock(morningOf(day));
      await page.clock.setSystemTime(morningOf(day));
      await page.goto('/app/');
    }

    // Monday. She phones for two masons from Tuesday to Thursday, and brings the cash.
    await comeInOn(11);
    const id = await takePhoneOrder(page, caller, { workers: 2, days: 3 });
    const { code } = await operator.call('getBooking', { params: { id } });
    await confirmWith(page, [asep, cecep]);
    await expect(admin(page)).toContainText(code);
    await recordPayment(page, 'Cash');
    await openDeliveries(page, 'Tomorrow');
    expect(await shareList(page, 'To deliver')).toMatch(
      new RegExp(`Jl. Melati 12.*\\n.*\\n${code}, Sel, 12 Jan\\n- Semen 40 kg: 10 sak`),
    );

    // Tuesday. The cement arrives, and work starts.
    await comeInOn(12);
    await openDeliveries(page, 'Today');
    await showList(page, 'To deliver');
    await setDelivered(page, code);
    await button(page, `Open order ${code}`).click();
    await startJob(page);

    // Wednesday. Asep is ill for the day, and the signal drops as that is saved.
    await comeInOn(13);
    await openSchedule(page);
    await (await workerRow(page, asep)).getByRole('button', { name: 'Time off for' }).click();
    await chooseStandIn(page, darto);
    await loseReply(page, 'POST', /time-off$/, () => dialogButton(page, 'Save').click());
    await expect(dialog(page)).toContainText(`${asep} is already marked off`);
    await submitDialog(page, 'Save');
    await expect(await workerRow(page, darto)).toContainText(code);

    // Saturday. The wall took until Friday, which nobody has recorded yet.
    await comeInOn(16);
    await openSchedule(page);
    await button(page, 'Days worked').click();
    async function exported(): Promise<string[]> {
      const columns = ['Worker', 'Total days', 'Dates', 'Struck out', 'Note'];
      return (await exportDaysWorked(page))
        .filter((line) => line['Order code'] === code || masons.includes(line.Worker!))
        .map((line) => columns.map((column) => line[column]).join('|'));
    }
    expect(await exported()).toEqual([
      `CHECK BEFORE YOU PAY||||Was to end on 14 Jan 2027 and is not finished. Later days are not counted: ${asep}, ${cecep}`,
      `${asep}|2|12 Jan 2027; 14 Jan 2027|13 Jan 2027|`,
      `${cecep}|3|12 Jan 2027; 13 Jan 2027; 14 Jan 2027||`,
      `${darto}|1|13 Jan 2027||`,
    ]);

    // The demo's own orders have been left alone all week, and are doubtful too.
    await button(page, /^Show \d+ more/).click();
    await shown(page, 'doubtful-jobs').getByRole('button', { name: code }).click();
    // The order opens on its saved copy, which may be Tuesday's.
    await expect(admin(page)).toContainText(darto);
    await openAction(page, 'Finish job');
    await choose(page, 'Last day worked', 'Fri, 15 Jan 2027');
    await submitDialog(page, 'Finish job');
    await expect(admin(page)).toContainText('The work is finished');
    await page.goBack();
    await expect(shown(page, 'doubtful-jobs')).not.toContainText(code);
    expect(await exported()).toEqual([
      `${asep}|3|12 Jan 2027; 14 Jan 2027; 15 Jan 2027|13 Jan 2027|`,
      `${cecep}|4|12 Jan 2027; 13 Jan 2027; 14 Jan 2027; 15 Jan 2027||`,
      `${darto}|1|13 Jan 2027||`,
    ]);

    // She signs in for the first time, and is not asked for her name.
    const { page: hers } = await device();
    await hers.clock.setSystemTime(morningOf(16));
    await hers.goto('/app/');
    await signIn(hers, { phone: caller.phone });
    await hers.getByRole('tab', { name: 'Orders' }).click();
    await shown(hers, 'order-card').filter({ hasText: code }).click();
    await expect(shown(hers, 'delivery')).toContainText('Delivered Tue, 12 Jan');
    await expect(shown(hers, 'job-summary')).toContainText(`${darto}Stands in on Wed, 13 Jan`);
    await expect(shown(hers, 'job-summary')).toContainText(`${asep}Absent on Wed, 13 Jan`);
  });
}
