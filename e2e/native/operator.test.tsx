import { fireEvent } from '@testing-library/react-native';

import { daysFromNow } from '../support/orders';
import { orderBathroom } from '../support/severalJobs';
import { openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { dragMapTo } from './support/gestures';
import {
  acceptChange,
  confirmWithSuggestedCrews,
  extendJob,
  finishJob,
  proposeChange,
  startJob,
} from './support/operatorSteps';
import { phone } from './support/phone';
import { cement, dialogsClose } from './support/steps';
import { button, press, see, type, until } from './support/user';

const firm = openFirm();

test('a price list from the document picker is previewed and applied', async () => {
  await openAppAs(firm.operator, 'catalogue/import');
  phone.documents.choose('harga.csv', 'Nama;Satuan;Harga\nKawat bendrat;gulung;23.500\n');
  await press('Choose file');
  await see('Rp23,500');
  await press('Apply prices');
  await see('Apply this price list?');
  await press('Apply prices');
  await see('Imported: 1 new, 0 changed');

  const { items } = await firm.operator.call('listMaterials', { query: { q: 'bendrat' } });
  expect(items).toContainEqual(expect.objectContaining({ unit: 'gulung', priceIdr: 23_500 }));
});

test('the export is saved with one byte order mark, and a full disk is reported', async () => {
  await openAppAs(firm.operator, 'business?edit=export');
  await press('CSV', 'radio');
  phone.documents.saveDialog = 'diskFull';
  await press('Save file');
  await see('Something went wrong. Please try again.');

  phone.documents.saveDialog = 'saves';
  await press('Save file');
  await see('The file was saved');
  expect(phone.documents.saved).toHaveLength(1);
  const { name, bytes } = phone.documents.saved[0]!;
  expect(name).toMatch(/\.csv$/);
  expect(bytes.toString()).toMatch(/^\uFEFF[^\uFEFF]+$/);
});

test('the export is saved as a workbook', async () => {
  await openAppAs(firm.operator, 'business?edit=export');
  await press('Save file');
  await see('The file was saved');
  const { name, bytes } = phone.documents.saved[0]!;
  expect(name).toMatch(/\.xlsx$/);
  expect(bytes.subarray(0, 4)).toEqual(Buffer.from('PK\x03\x04'));
});

test('a double tap only opens the dialog, and an overpayment is returned', async () => {
  const customer = await firm.newCustomer();
  const order = await firm.order(customer, 'confirmed');
  await firm.sendProof(customer, order);
  await openAppAs(firm.operator, `orders/${order.id}`);
  for (const timestamp of [1_000, 1_150]) {
    const target = await until(() => button('Verify payment'));
    await fireEvent.press(target, { nativeEvent: { pageX: 280, pageY: 700, timestamp } });
  }
  await type('Amount received', `${order.totalIdr + 55_000}`);
  await see('Rp55,000 will be due back to the customer.');
  await press('Verify payment');
  await dialogsClose();

  await press('Enter refund account');
  await type('Bank', 'BRI');
  await type('Account holder', 'Sari');
  await type('Account number', '001122334455');
  await press('Save');
  await dialogsClose();
  await press('Record refund');
  await type('Bank reference', 'TRF-1');
  await press('Record refund');
  await dialogsClose();
  expect(await firm.read(order)).toMatchObject({
    status: 'paid',
    money: { refundedIdr: 55_000, balanceIdr: 0 },
  });
});

test('an order of several jobs is staffed, changed and worked job by job', async () => {
  const customer = await firm.newCustomer();
  const order = await orderBathroom(customer, customer.addressId, daysFromNow(200));
  const params = { id: order.id };
  await openAppAs(firm.operator, `orders/${order.id}`);
  await proposeChange({
    reason: 'The pipe is rotten',
    addJob: { trade: 'Plumber', movesUp: 2 },
    quantities: { [cement]: 8 },
    customLine: { name: 'Stop kran', unit: 'buah', priceIdr: 85_000 },
  });
  const changeId = (await firm.read(order)).pendingChange!.id;
  await customer.call('actOnBooking', { params, body: { action: 'acceptChange', changeId } });
  await confirmWithSuggestedCrews();

  await firm.sendProof(customer, order);
  await firm.verify(order);
  const [plumber, ...later] = (await firm.read(order)).jobs;
  const query = { jobId: plumber!.id, startDate: daysFromNow(0) };
  const { items } = await firm.operator.call('listCrewOptions', { params, query });
  const free = items.filter(({ busyWith, daysOff }) => busyWith.length + daysOff.length === 0);
  const workerIds = [free.at(-1)!.id];
  const move = { action: 'reschedule', ...query, workerIds, moveLater: false } as const;
  await firm.operator.call('actOnBooking', { params, body: move });
  await startJob('1. Plumber');
  await extendJob(2, '1. Plumber');
  await finishJob('1. Plumber');

  const body = { id: crypto.randomUUID(), reason: 'One more sack' };
  const materials = (await firm.read(order)).materials.map(({ materialId, quantity }) => ({
    materialId,
    quantity: quantity === 8 ? 9 : quantity,
  }));
  await customer.call('actOnBooking', {
    params,
    body: { action: 'proposeChange', ...body, materials },
  });
  await acceptChange();
  const { jobs, materialsIdr } = await firm.read(order);
  expect(jobs).toMatchObject([{ state: 'finished', days: 1 }, ...later.map(({ id }) => ({ id }))]);
  expect(jobs.map(({ workDays }) => workDays.length)).toEqual([3, 3, 2]);
  expect(jobs.map(({ assignedWorkerIds }) => assignedWorkerIds.length)).toEqual([1, 2, 1]);
  expect(materialsIdr).toBe(9 * 65_000 + 85_000);
});

test('the job sheet goes to the share sheet', async () => {
  const order = await firm.order(await firm.newCustomer(), 'confirmed');
  await openAppAs(firm.operator, `orders/${order.id}`);
  await press('Share job sheet');
  await until(() => expect(JSON.stringify(phone.system.shared)).toContain(order.code));
});

test('a city is placed by dragging the map', async () => {
  await openAppAs(firm.operator, 'business/cities');
  await press('Add city');
  await type('Name', 'Ambon');
  await dragMapTo({ lat: -3.69, lng: 128.18 });
  await press('WIT', 'radio');
  await press('Save');
  await dialogsClose();

  const { items } = await firm.operator.call('listCities', { query: { q: 'Ambon' } });
  expect(items).toMatchObject([{ lat: -3.69, lng: 128.18, timeZone: 'Asia/Jayapura' }]);
});
