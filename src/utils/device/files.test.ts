import { phone } from '../../../e2e/native/support/phone';
import { readFile } from '../../../e2e/native/support/standIns/disk';
import { pickSpreadsheet, saveTextFile } from './files';

test('a picked spreadsheet has a type even when the phone gives none', async () => {
  phone.documents.choose('harga.csv', 'Semen;65.000');
  const file = await pickSpreadsheet();
  expect(file).toMatchObject({ name: 'harga.csv', type: 'application/octet-stream' });
  expect(file && readFile(file.uri).toString()).toBe('Semen;65.000');
});

test('backing out of the picker is no error', async () => {
  expect(await pickSpreadsheet()).toBeNull();
});

test('an export is saved under its name', async () => {
  expect(await saveTextFile('pesanan maret.csv', 'Luas,12 m²')).toBe('saved');
  expect(phone.documents.saved).toEqual([{ name: 'pesanan maret.csv', text: 'Luas,12 m²' }]);
});

test('backing out of saving is no error', async () => {
  phone.documents.saveDialog = 'cancelled';
  expect(await saveTextFile('orders.csv', 'a')).toBe('cancelled');
});

test('a save that failed is not called saved', async () => {
  phone.documents.saveDialog = 'diskFull';
  await expect(saveTextFile('orders.csv', 'a')).rejects.toThrow('No space left');
});
