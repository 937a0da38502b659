import { daysFromNow } from '../support/orders';
import { openAppAs } from './support/app';
import { saveDocument } from './support/documentSteps';
import { openFirm } from './support/firm';
import { pickDay } from './support/gestures';
import { phone } from './support/phone';
import { press, see, seeNo, type, until } from './support/user';

const firm = openFirm();

test('she saves and shares her receipt, and is told when the phone cannot', async () => {
  const her = await firm.newCustomer();
  const { id, code } = await firm.order(her, 'paid');
  await openAppAs(her, `orders/${id}`);

  phone.documents.saveDialog = 'diskFull';
  await press('Save receipt (PDF)');
  await see(/could not be saved/);
  phone.documents.saveDialog = 'saves';
  const { name, text } = await saveDocument('receipt');
  expect(name).toContain(code);
  expect(text).toMatch(/PT Renovasi Contoh.*Rp945[.,]000/);
  await seeNo(/could not be saved/);

  await press('Share receipt');
  await until(() => expect(phone.documents.shared).toMatchObject([{ name }]));
  expect(phone.documents.shared[0]!.bytes.subarray(0, 5).toString()).toBe('%PDF-');
  phone.system.shareSheet = 'fails';
  await press('Share receipt');
  await see(/could not be shared/);
});

test('an operator closes a date', async () => {
  const day = daysFromNow(3);
  await openAppAs(firm.operator, 'business?edit=closedDates');
  await press('Close dates');
  await type('Holiday or reason', 'Staff outing');
  await press(/^First day/);
  await pickDay(day);
  await press('Save');
  await see('Staff outing');
  const { closedDates } = await firm.operator.call('getSettings', {});
  expect(closedDates).toContainEqual({ from: day, to: day, name: 'Staff outing' });
});
