import { expect, it } from 'vitest';

import { setupSteps } from '#contract';

import { serverForTest } from '../../testing';

const bankAccount = { bank: 'Bank Contoh', holder: 'PT Contoh', number: '1234567890' };

it('records who changed the bank account and tells every operator, once', async () => {
  const server = await serverForTest({ now: '2027-03-01T03:00:00Z' });
  const sari = await server.signIn('operator', { name: 'Sari', language: 'id' });
  const budi = await server.signIn('operator', { name: 'Budi', language: 'en' });
  const consultant = await server.signIn('consultant');

  await sari.call('updateSettings', { body: { bankAccount } });
  const unchanged = { ...bankAccount, number: '123-456-7890' };
  const settings = await budi.call('updateSettings', { body: { bankAccount: unchanged } });

  expect(settings.bankAccount).toEqual({
    ...bankAccount,
    changedBy: 'Sari',
    changedAt: '2027-03-01T03:00:00.000Z',
  });
  expect((await sari.call('listNotifications')).items).toMatchObject([
    { title: 'Rekening bank diubah' },
  ]);
  expect((await budi.call('listNotifications')).items).toMatchObject([
    { kind: 'business', body: expect.stringMatching(/^Sari changed .* 1234567890/) },
  ]);
  expect((await consultant.call('listNotifications')).items).toEqual([]);
});

it('changes one setting at a time, and shows a customer only the support contact', async () => {
  const server = await serverForTest();
  const [operator, customer] = [await server.signIn('operator'), await server.signIn('customer')];
  await operator.call('updateSettings', { body: { bankAccount } });
  const settings = await operator.call('updateSettings', {
    body: { supportPhone: '0812-3456-7890' },
  });

  const supportPhone = '+6281234567890';
  expect(settings).toMatchObject({ bankAccount, supportPhone });
  expect(await customer.call('getSettings')).toEqual({
    bankAccount: null,
    supportPhone,
    deposit: null,
  });
});

it('lists what an empty business still needs, until it has it all', async () => {
  const server = await serverForTest();
  const operator = await server.signIn('operator');
  const missing = async () => (await operator.call('getSetupChecklist')).missing;
  expect(await missing()).toEqual(setupSteps);

  const trade = await operator.call('createTrade', { body: { name: 'Tukang', dayRateIdr: 1 } });
  await operator.call('createCity', {
    body: { name: 'Depok', lat: -6.4, lng: 106.8, timeZone: 'Asia/Jakarta' },
  });
  await operator.call('updateSettings', { body: { bankAccount } });
  expect(await missing()).toEqual(['workers', 'materials', 'supportPhone', 'consultant']);

  const phone = '081234567890';
  await operator.call('createWorker', {
    body: { name: 'Agus', tradeId: trade.id, phone, city: 'Depok' },
  });
  await operator.call('createMaterial', { body: { name: 'Semen', unit: 'sak', priceIdr: 1 } });
  await operator.call('updateSettings', { body: { supportPhone: phone } });
  await server.signIn('consultant');
  expect(await missing()).toEqual([]);

  await operator.call('updateTrade', { params: { id: trade.id }, body: { active: false } });
  expect(await missing()).toEqual(['trades']);
});
