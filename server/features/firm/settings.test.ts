import { expect, it } from 'vitest';

import { setupSteps, type InputOf } from '#contract';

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

it('changes one setting at a time, and shows a customer all but the bank account', async () => {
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
    firm: null,
    restDays: [7],
    closedDates: [],
    workingHours: { from: '08:00', to: '16:00' },
    warrantyDays: 0,
  });

  const changes = {
    firm: { name: 'CV Karya', address: 'Jl. Melati 1, Depok' },
    restDays: [5, 7],
    closedDates: [{ from: '2027-03-08', to: '2027-03-13', name: 'Idul Fitri' }],
    workingHours: { from: '07:30', to: '17:00' },
    warrantyDays: 30,
  };
  for (const [name, value] of Object.entries(changes)) {
    await operator.call('updateSettings', { body: { [name]: value } });
  }
  expect(await customer.call('getSettings')).toMatchObject({ supportPhone, ...changes });

  await operator.call('updateSettings', { body: { warrantyDays: 0, restDays: [] } });
  expect(await customer.call('getSettings')).toMatchObject({ warrantyDays: 0, restDays: [] });
});

it('refuses a calendar with no work in it, and other settings that make no sense', async () => {
  const server = await serverForTest();
  const operator = await server.signIn('operator');
  const before = await operator.call('getSettings');
  for (const body of [
    { restDays: [1, 2, 3, 4, 5, 6, 7] },
    { restDays: [0] },
    { closedDates: [{ from: '2027-03-13', to: '2027-03-08', name: 'Backwards' }] },
    { closedDates: [{ from: '2027-03-08', to: '2028-03-13', name: 'Wrong year' }] },
    { workingHours: { from: '16:00', to: '08:00' } },
    { warrantyDays: -1 },
    { firm: { name: ' ', address: 'Depok' } },
  ]) {
    expect(await operator.refusal('updateSettings', { body })).toMatchObject({ status: 422 });
  }
  expect(await operator.call('getSettings')).toEqual(before);
});

it('lets one of two operators close dates at once, and takes her repeat as done', async () => {
  const server = await serverForTest();
  const operators = [await server.signIn('operator'), await server.signIn('operator')] as const;
  const ranges = [
    { from: '2027-08-17', to: '2027-08-17', name: 'Hari Kemerdekaan' },
    { from: '2027-03-08', to: '2027-03-13', name: 'Idul Fitri' },
  ] as const;
  const close = (who: 0 | 1) =>
    operators[who].call('updateSettings', {
      body: { closedDates: [ranges[who]], seen: { closedDates: [] } },
    });

  const [first] = await Promise.allSettled([close(0), close(1)]);
  const [winner, loser] = first.status === 'fulfilled' ? ([0, 1] as const) : ([1, 0] as const);
  await expect(close(loser)).rejects.toThrow('SETTINGS_CHANGED');
  const seen = await close(winner);
  expect(seen.closedDates).toEqual([ranges[winner]]);

  const both = await operators[loser].call('updateSettings', {
    body: { closedDates: [...ranges], seen },
  });
  expect(both.closedDates.map(({ name }) => name)).toEqual(['Idul Fitri', 'Hari Kemerdekaan']);
});

it('refuses to replace any setting that a colleague changed unseen, and no other', async () => {
  const operator = await (await serverForTest()).signIn('operator');
  const update = (body: InputOf<'updateSettings', 'body'>) =>
    operator.call('updateSettings', { body });
  const seen = await operator.call('getSettings');
  const rivals = [
    [{ deposit: { percent: 40, fromIdr: 0 } }, { deposit: null }],
    [{ supportPhone: '+628110000001' }, { supportPhone: '+628110000002' }],
    [
      { firm: { name: 'CV Satu', address: 'Depok' } },
      { firm: { name: 'CV Dua', address: 'Bogor' } },
    ],
    [{ warrantyDays: 30 }, { warrantyDays: 60 }],
    [{ restDays: [5] }, { restDays: [6] }],
    [
      { workingHours: { from: '07:00', to: '15:00' } },
      { workingHours: { from: '09:00', to: '17:00' } },
    ],
  ];
  for (const [first, second] of rivals) {
    await update({ ...first, seen });
    await expect(update({ ...second, seen })).rejects.toThrow('SETTINGS_CHANGED');
    expect(await update({ ...first, seen })).toMatchObject(first!);
  }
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
