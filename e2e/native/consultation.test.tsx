import { fireEvent, screen, within } from '@testing-library/react-native';
import { addDays, dateIn } from '#contract';
import * as bubbles from '../../src/components/chat/Bubble';
import { openApp, openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { phone } from './support/phone';
import { planBathroom } from './support/planning';
import { press, see, seeIn, seeLabel, type } from './support/user';

const firm = openFirm();

test('typing redraws no bubble, and a new message only its own', async () => {
  const her = await firm.newCustomer();
  const id = await firm.chatWith(her);
  const Bubble = jest.spyOn(bubbles, 'Bubble');
  const drawn = () => new Set(Bubble.mock.calls.map(([{ message }]) => message.text));
  const earlier = ['One', 'Two', 'Three'];
  for (const text of earlier) await firm.say(firm.consultant, id, text);
  await openAppAs(her, `chats/${id}`);
  for (const text of earlier) await see(text);
  expect(drawn()).toEqual(new Set(earlier));

  Bubble.mockClear();
  await type('Message', 'Four');
  expect(drawn()).toEqual(new Set());

  await press('Send');
  await seeLabel('Sent');
  await firm.say(firm.consultant, id, 'Five');
  await see('Five');
  expect(drawn()).toEqual(new Set(['Four', 'Five']));
  Bubble.mockRestore();
});

test('measurements outlive a restart, and are sent as a priced plan', async () => {
  const her = await firm.newCustomer();
  const id = await firm.chatWith(her);
  const jobs = { 'Half-brick red-brick wall': '20', 'Plaster 1:4, 15 mm (one face)': '40' };
  await openAppAs(firm.consultant, `chats/${id}`);
  await press('Write a plan');
  await press('Add work items');
  for (const name of Object.keys(jobs)) await press(name, 'checkbox');
  await press('Add 2 work items');
  for (const [job, area] of Object.entries(jobs)) {
    await fireEvent.changeText(within(screen.getByLabelText(job)).getByLabelText('Area'), area);
  }

  await openApp(`chats/${id}`);
  await press('Continue the unsent plan');
  await seeIn('running-total', 'Rp5,703,200');
  await press('Send plan');
  await press('Share plan');

  const { items } = await her.call('listMessages', { params: { id } });
  const materials = [{ quantity: 1_439 }, { quantity: 12 }, { quantity: 2 }];
  expect(items).toMatchObject([{ plan: { workerCount: 2, days: 10, materials } }]);
  expect(phone.system.shared).toEqual([expect.stringContaining('Estimated total: Rp5,703,200')]);
});

test('a 2 × 2.5 m bathroom is planned in at most 12 taps and fields, and can be withdrawn', async () => {
  const her = await firm.newCustomer();
  const id = await firm.chatWith(her);
  await openAppAs(firm.consultant, `chats/${id}`);

  expect(await planBathroom()).toBeLessThanOrEqual(12);
  const { items } = await her.call('listMessages', { params: { id } });
  const room = { template: 'bathroom', length: 2, width: 2.5 };
  expect(items).toMatchObject([{ plan: { title: 'Kamar mandi', measurements: { room } } }]);

  await press('See jobs and materials');
  await seeIn('plan-details', 'Hack off old tiles: 30.6 m² (consultant’s own figure)');
  await press('Done');
  await press('Withdraw');
  await press('Withdraw plan');
  await see('Withdrawn by the consultant');
});

test('a revision that takes away a job under way is refused, and stays in the editor', async () => {
  const her = await firm.newCustomer();
  const consultationId = await firm.chatWith(her);
  const trades = await her.call('listTrades', { query: { q: 'Tukang Bangunan' } });
  const job = { tradeId: trades.items[0]!.id, workerCount: 1, days: 3 };
  const plan = await firm.consultant.call('createPlan', { body: { consultationId, ...job } });
  const startDate = addDays(dateIn('Asia/Jakarta', Date.now()), 200);
  const { id, totalIdr } = await her.call('createBooking', {
    body: { ...job, planId: plan.id, startDate, description: '', addressId: her.addressId },
  });
  const submit = { action: 'submit', expectedTotalIdr: totalIdr } as const;
  const order = await her.call('actOnBooking', { params: { id }, body: submit });
  await firm.confirm(order);
  await firm.sendProof(her, order);
  await firm.verify(order);
  await firm.startToday(order);

  await openAppAs(firm.consultant, `chats/${consultationId}`);
  await see('Booked');
  await press('Revise');
  await see('This plan is booked');
  await press(/^Trade/);
  await press(/^Painter/, 'radio');
  await press('Propose the change');
  await see(/This takes away work that is already done/);
  await seeIn('running-total', 'Rp504,000');
});
