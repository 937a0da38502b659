import { openAppAs } from './support/app';
import { openFirm } from './support/firm';
import { dragMapTo } from './support/gestures';
import { phone } from './support/phone';
import { dialogsClose } from './support/steps';
import { press, see, type, until } from './support/user';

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
  phone.documents.saveDialog = 'diskFull';
  await press('Save CSV');
  await see('Something went wrong. Please try again.');

  phone.documents.saveDialog = 'saves';
  await press('Save CSV');
  await see('The file was saved');
  expect(phone.documents.saved).toHaveLength(1);
  const { name, bytes } = phone.documents.saved[0]!;
  expect(name).toMatch(/\.csv$/);
  expect(bytes.toString()).toMatch(/^\uFEFF[^\uFEFF]+$/);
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
