import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';

import { openFirm, refundAccount } from '../../../testing/firm';

const march = { from: '2027-03-01', to: '2027-03-31' };
const read = (csv: string, delimiter = ',') =>
  parse<Record<string, string>>(csv, { bom: true, columns: true, delimiter });

it('lists bookings, money in and money out, each on its own date', async () => {
  const { customer, operator, travelTo } = await openFirm();
  await customer.draft();
  const booking = await customer.book('confirmed');
  await travelTo('2027-03-02T03:00:00Z');
  await operator.review(await customer.sendProof(booking), {
    status: 'rejected',
    note: 'Kurang',
    receivedIdr: 628_000,
  });
  await travelTo('2027-03-02T04:00:00Z');
  await operator.review(await customer.sendProof(booking), { status: 'verified' });
  await operator.act(booking, { action: 'cancel', reason: 'Banjir' });
  await customer.act(booking, { action: 'setRefundAccount', ...refundAccount });
  await travelTo('2027-03-03T03:00:00Z');
  await operator.act(booking, { action: 'recordRefund', reference: '0001234567890123456' });

  const csv = await operator.call('exportBookings', { query: march });
  expect(csv).toMatch(/^\uFEFFType,Date,Order code,[^\n]*\r\nBooking,/);
  expect(read(csv)).toMatchObject([
    {
      Type: 'Booking',
      Date: '2027-03-01',
      'Order code': booking.code,
      Trade: 'Mason',
      'Total (Rp)': '1628000',
      'Received (Rp)': '',
    },
    { Type: 'Charge', Date: '2027-03-01', 'Charged (Rp)': '1628000' },
    { Type: 'Payment', Date: '2027-03-02', Status: 'Verified', 'Received (Rp)': '628000' },
    { Type: 'Payment', Status: 'Verified', 'Received (Rp)': '1000000', 'Handled by': 'Olivia' },
    { Type: 'Credit', Date: '2027-03-02', 'Credited (Rp)': '1628000', Note: 'Banjir' },
    {
      Type: 'Refund',
      Date: '2027-03-03',
      'Refunded (Rp)': '1628000',
      Note: 'Ref. 0001234567890123456',
    },
  ]);
  const lastDay = await operator.call('exportBookings', {
    query: { ...march, from: '2027-03-03' },
  });
  expect(read(lastDay)).toMatchObject([{ Type: 'Refund' }]);
});

it("keeps what people wrote as text, in the operator's language and separator", async () => {
  const { operator, addCustomer } = await openFirm();
  const customer = await addCustomer({ name: '=SUM(A1;A2)', phone: '+6281234567890' });
  await customer.act(await customer.book('submitted'), {
    action: 'cancel',
    reason: '-1; "maaf",\nbatal',
  });
  await operator.call('updateMe', { body: { language: 'id' } });

  const csv = await operator.call('exportBookings', {
    query: { ...march, separator: 'semicolon' },
  });
  expect(read(csv, ';')).toMatchObject([
    {
      Jenis: 'Pesanan',
      Pelanggan: "'=SUM(A1;A2)",
      Telepon: '0812-3456-7890',
      Catatan: `'-1; "maaf",\nbatal`,
    },
  ]);
});

it("cuts the range at midnight in each job's city", async () => {
  const { operator, addCustomer, travelTo } = await openFirm();
  await travelTo('2027-03-01T16:30:00Z');
  for (const city of ['Jakarta', 'Makassar']) await (await addCustomer({ city })).book('submitted');
  const citiesOn = async (date: string) =>
    read(await operator.call('exportBookings', { query: { from: date, to: date } })).map(
      ({ City }) => City,
    );

  expect(await citiesOn('2027-03-01')).toEqual(['Jakarta']);
  expect(await citiesOn('2027-03-02')).toEqual(['Makassar']);
});

it('gives a workbook the same lines, with numbers as numbers and formulas as text', async () => {
  const { operator, addCustomer } = await openFirm();
  const customer = await addCustomer({ name: '=1+1 <b>😀' });
  const { code } = await customer.book('paid');

  const files = unzipSync(new Uint8Array(await operator.call('exportWorkbook', { query: march })));
  const sheet = strFromU8(files['xl/worksheets/sheet1.xml']!);
  const everything = Object.values(files)
    .map((bytes) => strFromU8(bytes))
    .join();
  expect(sheet.match(/<row /g)).toHaveLength(
    read(await operator.call('exportBookings', { query: march })).length + 1,
  );
  expect(sheet.match(/<v>1628000<\/v>/g)).toHaveLength(3);
  expect(sheet).not.toContain('<f>');
  for (const text of ['Order code', code, '=1+1 &lt;b&gt;😀']) expect(everything).toContain(text);
});

it('gives just the header for a quiet range, and refuses one that runs backwards', async () => {
  const { operator } = await openFirm();
  expect(await operator.call('exportBookings', { query: march })).toMatch(
    /^\uFEFFType,[^\n]*Note,[^\n]*\r\n$/,
  );
  const backwards = await operator.refusal('exportBookings', {
    query: { from: march.to, to: march.from },
  });
  expect(backwards.details).toEqual({ fields: [{ path: 'to', issue: 'INVALID' }] });
});
