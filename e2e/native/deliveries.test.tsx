import { openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { phone } from './support/phone';
import { press, see, until } from './support/user';

const firm = openFirm();

test('both lists go to the share sheet, without what has been delivered', async () => {
  const { deliveries } = await firm.operator.call('listDeliveries');
  const [overdue, today] = deliveries.map(({ order }) => order);
  await openAppAs(firm.operator, 'schedule/deliveries');
  await press(`Delivered: Materials, ${overdue!.code}`, 'checkbox');
  await see('1 address to go');

  await press('Share the list for the driver');
  await press('To buy', 'radio');
  await press('Share the list to buy');
  await until(() => expect(phone.system.shared).toHaveLength(2));
  const [forDriver, toBuy] = phone.system.shared.map((text) => text.split('\n').slice(1));
  expect(forDriver).toEqual([
    '',
    `1. ${today!.customerName}`,
    expect.stringMatching(/^\+62\s8/),
    `${today!.address!.line}, ${today!.address!.city}`,
    today!.address!.directions,
    expect.stringContaining('https://www.google.com/maps/'),
    expect.stringContaining(today!.code),
    '- Semen 40 kg: 10 sak',
  ]);
  expect(toBuy).toEqual(['- Semen 40 kg: 10 sak']);
});
