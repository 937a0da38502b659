import { describe, expect, it } from 'vitest';

import { serverForTest } from '../testing';

async function setUp() {
  const server = await serverForTest({ now: '2027-03-01T03:00:00Z' });
  const [operator, customer] = [await server.signIn('operator'), await server.signIn('customer')];
  const place = { lat: -6.4, lng: 106.8 };
  const city = await operator.call('createCity', {
    body: { name: 'Depok', timeZone: 'Asia/Jakarta', ...place },
  });
  const trade = await operator.call('createTrade', {
    body: { name: 'Tukang', dayRateIdr: 150_000 },
  });
  const material = await operator.call('createMaterial', {
    body: { name: 'Semen', unit: 'sak', priceIdr: 65_000 },
  });
  const offer = await operator.call('createPackage', {
    body: { name: 'Garansi', description: '90 hari', priceIdr: 350_000 },
  });
  const address = await customer.call('createAddress', {
    body: { label: 'Rumah', line: 'Jl. Contoh 1', city: 'kota depok', ...place },
  });
  const job = {
    tradeId: trade.id,
    workerCount: 2,
    days: 3,
    startDate: '2027-03-10',
    description: 'Dinding retak',
    addressId: address.id,
    materials: [{ materialId: material.id, quantity: 10 }],
    premiumPackageId: offer.id,
  };
  const params = { id: (await customer.call('createBooking', { body: job })).id };
  const booking = await customer.call('actOnBooking', {
    params,
    body: { action: 'submit', expectedTotalIdr: 1_978_000 },
  });
  return { operator, customer, city, trade, material, offer, job, booking, params };
}

it('leaves a submitted booking as it was, and names each withdrawn item to the next', async () => {
  const { operator, customer, city, trade, material, offer, job, booking, params } = await setUp();
  const change = <Fields>({ id }: { id: string }, fields: Fields) => ({
    params: { id },
    body: { name: 'Lain', active: false, ...fields },
  });
  await operator.call('updateTrade', change(trade, { dayRateIdr: 1, icon: 'broom' as const }));
  await operator.call('updateMaterial', change(material, { priceIdr: 1, unit: 'kg' }));
  await operator.call('updatePackage', change(offer, { priceIdr: 1, description: 'Tidak ada' }));
  await operator.call('updateCity', change(city, { timeZone: 'Asia/Jayapura' as const }));

  expect(await customer.call('getBooking', { params })).toEqual(booking);
  expect(await customer.refusal('createBooking', { body: job })).toMatchObject({
    code: 'ITEM_UNAVAILABLE',
    details: {
      items: [
        { kind: 'trade', id: trade.id },
        { kind: 'material', id: material.id },
        { kind: 'package', id: offer.id },
      ],
    },
  });
});

describe('an assigned worker', () => {
  const person = { name: 'Agus', phone: '081234567890', city: 'Depok' };

  it('cannot be deactivated or change trade until the booking is restaffed', async () => {
    const { operator, trade, booking, params } = await setUp();
    const { id } = await operator.call('createWorker', { body: { ...person, tradeId: trade.id } });
    const other = await operator.call('createTrade', { body: { name: 'Lain', dayRateIdr: 1 } });
    await operator.call('actOnBooking', {
      params,
      body: { action: 'assignWorkers', workerIds: [id] },
    });

    for (const body of [{ active: false }, { tradeId: other.id }]) {
      expect(await operator.refusal('updateWorker', { params: { id }, body })).toMatchObject({
        code: 'WORKER_ASSIGNED',
        details: { bookings: [{ id: booking.id, code: booking.code }] },
      });
    }
    await operator.call('updateWorker', { params: { id }, body: { city: 'Bogor' } });

    await operator.call('actOnBooking', {
      params,
      body: { action: 'assignWorkers', workerIds: [] },
    });
    const worker = await operator.call('updateWorker', { params: { id }, body: { active: false } });
    expect(worker).toMatchObject({ active: false, city: 'Bogor' });
  });

  it('is never inactive, however an assignment races a deactivation', async () => {
    const { operator, trade, params } = await setUp();
    for (let round = 0; round < 25; round++) {
      const { id } = await operator.call('createWorker', {
        body: { ...person, name: `Agus ${round}`, tradeId: trade.id },
      });
      const answers = await Promise.all([
        operator.attempt('actOnBooking', {
          params,
          body: { action: 'assignWorkers', workerIds: [id] },
        }),
        operator.attempt('updateWorker', { params: { id }, body: { active: false } }),
      ]);
      expect(['200,409', '422,200']).toContain(answers.map((answer) => answer.status).join());
    }
  });
});
