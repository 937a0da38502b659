import { describe, expect, it } from 'vitest';

import { openFirm } from '../../testing/firm';

async function setUp() {
  const { operator, customer, trade, cement: material } = await openFirm();
  const offer = await operator.call('createPackage', {
    body: { name: 'Garansi', description: '90 hari', priceIdr: 350_000 },
  });
  const job = { ...customer.input, premiumPackageId: offer.id };
  const booking = await customer.book('submitted', job);
  return { operator, customer, trade, material, offer, job, booking, params: { id: booking.id } };
}

it('leaves a submitted booking as it was, and names each withdrawn item to the next', async () => {
  const { operator, customer, trade, material, offer, job, booking, params } = await setUp();
  const city = (await operator.call('listCities', { query: { q: 'Jakarta' } })).items[0]!;
  const change = <Fields>({ id }: { id: string }, fields: Fields) => ({
    params: { id },
    body: { name: 'Lain', active: false, ...fields },
  });
  await operator.call('updateTrade', change(trade, { dayRateIdr: 1, icon: 'broom' as const }));
  await operator.call('updateMaterial', change(material, { priceIdr: 1, unit: 'kg' }));
  await operator.call('updatePackage', change(offer, { priceIdr: 1, description: 'Tidak ada' }));
  await operator.call('updateCity', change(city, { timeZone: 'Asia/Jayapura' as const }));

  // Only the city's name follows, by which its workers are told from those of other cities.
  expect(await customer.call('getBooking', { params })).toEqual({ ...booking, city: 'Lain' });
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
