import { phone } from '../../../e2e/native/support/phone';
import { readFile } from '../../../e2e/native/support/standIns/disk';
import { pickSpreadsheet, saveFile } from './files';

test('a picked spreadsheet has a type even when the phone gives none', async () => {
  phone.documents.choose('harga.csv', 'Semen;65.000');
  const file = await pickSpreadsheet();
  expect(file).toMatchObject({ name: 'harga.csv', type: 'application/octet-stream' });
  expect(file && readFile(file.uri).toString()).toBe('Semen;65.000');
});

test('backing out of the picker is no error', async () => {
  expect(await pickSpreadsheet()).toBeNull();
});

test('text and bytes are saved whole, under their names', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  expect(await saveFile('pesanan maret.csv', 'text/csv', 'Luas,12 m²')).toBe('saved');
  expect(await saveFile('maret.xlsx', 'application/zip', bytes.buffer)).toBe('saved');
  expect(phone.documents.saved).toEqual([
    { name: 'pesanan maret.csv', bytes: Buffer.from('Luas,12 m²') },
    { name: 'maret.xlsx', bytes: Buffer.from(bytes) },
  ]);
});

test('backing out of saving is no error', async () => {
  phone.documents.saveDialog = 'cancelled';
  expect(await saveFile('orders.csv', 'text/csv', 'a')).toBe('cancelled');
});

test('a save that failed is not called saved', async () => {
  phone.documents.saveDialog = 'diskFull';
  await expect(saveFile('orders.csv', 'text/csv', 'a')).rejects.toThrow('No space left');
});
