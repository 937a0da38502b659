import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { phone } from './support/phone';
import { redrawnTexts } from './support/redraws';
import { cement } from './support/steps';
import { press, see, type, until } from './support/user';

const firm = openFirm();

test('an edit to a plan redraws no job or material that it leaves as it was', async () => {
  const id = await firm.chatWith(await firm.newCustomer());
  await openAppAs(firm.consultant, `chats/${id}/plan`);
  await press('Bathroom', 'radio');
  await type('Length', '2');
  await type('Width', '2.5');
  await type('Person-days', '4');
  await see('7. Carpenter');
  const jobsIn = (texts: string[]) => texts.filter((text) => /^\d\. /.test(text));
  const materialsIn = (texts: string[]) => texts.filter((text) => /^Rp[\d,]+ \/ /.test(text));

  const byLength = await redrawnTexts(() => type('Length', '4'));
  expect(jobsIn(byLength).length).toBeGreaterThan(1);
  expect(materialsIn(byLength).length).toBeGreaterThan(1);

  const byTitle = await redrawnTexts(() => type('Title', 'Upstairs'));
  expect([jobsIn(byTitle), materialsIn(byTitle)]).toEqual([[], []]);

  const byQuantity = await redrawnTexts(() => press(`Increase ${cement}`));
  expect([jobsIn(byQuantity), materialsIn(byQuantity)]).toEqual([[], ['Rp65,000 / bag']]);

  const byFigure = await redrawnTexts(() => type('Person-days', '9'));
  expect([jobsIn(byFigure).length, materialsIn(byFigure)]).toEqual([1, []]);
});

test("a tick in a desk's table redraws one row", async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: 1280 } });
  try {
    await openAppAs(firm.operator, 'catalogue?kind=materials');
    await until(() => expect(screen.queryAllByTestId('entry').length).toBeGreaterThan(2));
    // An answer that came in the meantime, such as the categories, would redraw the rows too.
    phone.network.stall();
    const tick = (row: number) =>
      fireEvent.press(screen.getAllByRole('checkbox', { name: /^Select (?!all)/ })[row]!);
    await tick(0);
    await see('1 selected');

    const redrawn = await redrawnTexts(() => tick(1));
    expect(redrawn.filter((text) => /^Rp/.test(text))).toHaveLength(1);
  } finally {
    await screen.unmount();
    Dimensions.set({ window });
  }
});

test("the schedule's rows are left alone until the next week has arrived", async () => {
  await openAppAs(firm.operator, 'schedule');
  await until(() => expect(screen.queryAllByTestId('worker-row').length).toBeGreaterThan(2));
  const names = screen
    .getAllByTestId('worker-row')
    .map((row) => within(row).getAllByText(/\w/)[0]!.children.join(''));
  const namesIn = (texts: string[]) => texts.filter((text) => names.includes(text));
  const busy = () => screen.container.queryAll(({ props }) => props['aria-busy'] === true);
  const week = phone.network.hold('reply', /^GET \/schedule/);

  const byTurning = await redrawnTexts(async () => {
    await press('Next week');
    await until(() => expect(week.isHolding).toBe(true));
  });
  expect(namesIn(byTurning)).toEqual([]);

  const byArrival = await redrawnTexts(async () => {
    week.release();
    await until(() => expect(busy().length).toBe(0));
  });
  expect(namesIn(byArrival)).not.toEqual([]);
});
