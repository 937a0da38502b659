import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { day } from '../../basics/time';
import { openFirm, race } from '../../testing/firm';

describe('a draft', () => {
  it('keeps its version when saved unchanged, and is not submitted to an address that she did not see', async () => {
    const { customer } = await openFirm();
    const { id, version, totalIdr } = await customer.draft();
    expect((await customer.draft({ id })).version).toBe(version);

    await customer.call('updateAddress', {
      params: { id: customer.address.id },
      body: { line: 'Jl. Lain 2' },
    });
    const submit = { action: 'submit', expectedTotalIdr: totalIdr } as const;
    expect(await customer.tries({ id }, { ...submit, version })).toBe('BOOKING_CHANGED');
    const fresh = await customer.read({ id });
    expect(fresh.address?.line).toBe('Jl. Lain 2');
    expect(await customer.tries({ id }, { ...submit, version: fresh.version })).toBe('ok');
  });

  it('is priced from the catalogue, and shows in no list', async () => {
    const { customer, operator } = await openFirm();
    const draft = await customer.draft();
    expect(draft).toMatchObject({
      status: 'draft',
      laborIdr: 900_000,
      materialsIdr: 650_000,
      serviceFeeIdr: 78_000,
      totalIdr: 1_628_000,
      allowedActions: ['edit', 'submit'],
    });
    expect(await customer.read(draft)).toEqual(draft);

    for (const query of [{}, { status: 'draft' }, { q: draft.code }] as const) {
      expect((await customer.call('listBookings', { query })).items).toEqual([]);
      expect((await operator.call('listBookings', { query })).items).toEqual([]);
    }
    expect((await operator.refusal('getBooking', { params: { id: draft.id } })).status).toBe(404);
  });

  it.each([
    [1.15, 12_350, 14_203],
    [10_000, 250_000, 2_500_000_000],
  ])('stores %d × %i as exactly %i', async (quantity, priceIdr, materialsIdr) => {
    const { customer, operator } = await openFirm();
    const sand = await operator.call('createMaterial', {
      body: { name: 'Pasir', unit: 'm3', priceIdr },
    });
    const booking = await customer.book('paid', { materials: [{ materialId: sand.id, quantity }] });
    expect(booking).toMatchObject({
      materialsIdr,
      materials: [{ quantity }],
      receivedIdr: booking.totalIdr,
    });
  });

  it('keeps what an edit leaves out, and loses what a replacement leaves out', async () => {
    const { customer, operator } = await openFirm();
    const warranty = await operator.call('createPackage', {
      body: { name: 'Garansi', description: '90 hari', priceIdr: 350_000 },
    });
    const photoUrls = [await customer.uploadPhoto()];
    const draft = await customer.draft({ photoUrls, premiumPackageId: warranty.id });

    expect(await customer.act(draft, { action: 'edit', days: 1 })).toMatchObject({
      photoUrls,
      laborIdr: 300_000,
      materialsIdr: 650_000,
      premiumIdr: 350_000,
    });
    expect(await customer.act(draft, { action: 'edit', premiumPackageId: null })).toMatchObject({
      premiumIdr: 0,
      premiumPackage: null,
    });
    expect(await customer.draft({ id: draft.id, materials: undefined })).toMatchObject({
      code: draft.code,
      photoUrls: [],
      materials: [],
      totalIdr: 945_000,
    });
  });

  it("cannot use another customer's address or photo, or an unknown plan", async () => {
    const { server, customer, addCustomer } = await openFirm();
    const other = await addCustomer();
    const photoUrls = [await other.uploadPhoto()];
    const refusal = (changes: object) =>
      customer.refusal('createBooking', { body: { ...customer.input, ...changes } });

    expect((await refusal({ addressId: other.address.id })).code).toBe('ADDRESS_MISSING');
    expect(await refusal({ photoUrls })).toMatchObject({
      code: 'UPLOAD_MISSING',
      details: { photoUrls },
    });
    expect((await refusal({ planId: randomUUID() })).details).toEqual({
      fields: [{ path: 'planId', issue: 'INVALID' }],
    });
    expect(await server.services.db.selectFrom('bookings').select('id').execute()).toEqual([]);
  });

  it('made from a plan remembers the consultation, if the plan is hers', async () => {
    const { server, customer, trade, addCustomer } = await openFirm();
    const consultant = await server.signIn('consultant');
    const { id } = await customer.call('createConsultation', { body: { topic: 'Dapur' } });
    await consultant.call('actOnConsultation', { params: { id }, body: { action: 'claim' } });
    const plan = await consultant.call('createPlan', {
      body: { consultationId: id, tradeId: trade.id, workerCount: 2, days: 3 },
    });

    expect((await customer.book('submitted', { planId: plan.id })).consultationId).toBe(id);
    const other = await addCustomer();
    const refusal = await other.refusal('createBooking', {
      body: { ...other.input, planId: plan.id },
    });
    expect(refusal.code).toBe('INVALID_INPUT');
  });

  it('goes after 30 days, and so do photos that nothing else uses', async () => {
    const { server, customer } = await openFirm();
    const [dropped, onlyInDraft, shared] = [
      await customer.uploadPhoto(),
      await customer.uploadPhoto(),
      await customer.uploadPhoto(),
    ];
    const draft = await customer.draft({ photoUrls: [dropped, shared] });
    await customer.act(draft, { action: 'edit', photoUrls: [onlyInDraft, shared] });
    const submitted = await customer.book('submitted', { photoUrls: [shared] });
    const uploadsAfter = async (days: number) => {
      server.clock.advance(days * day);
      await server.runHousekeeping();
      return (await server.services.db.selectFrom('uploads').select('id').execute()).length;
    };

    expect(await uploadsAfter(29)).toBe(2);
    expect((await customer.read(draft)).status).toBe('draft');
    await uploadsAfter(1);
    expect((await customer.refusal('getBooking', { params: { id: draft.id } })).status).toBe(404);
    expect(await uploadsAfter(1)).toBe(1);
    const [photoUrl] = (await customer.read(submitted)).photoUrls;
    expect((await fetch(`${server.url}${photoUrl}`)).status).toBe(200);
  });

  it('makes room for itself when a customer has a hundred', async () => {
    const { server, customer } = await openFirm();
    const submitted = await customer.book('submitted');
    const drafts = [];
    for (let made = 0; made <= 100; made++) {
      server.clock.advance(1_000);
      drafts.push((await customer.draft()).id);
    }
    const kept = await server.services.db
      .selectFrom('bookings')
      .select('id')
      .orderBy('createdAt')
      .execute();
    expect(kept.map(({ id }) => id)).toEqual([submitted.id, ...drafts.slice(50)]);
  });
});

describe('submitting', () => {
  it('is what refuses an unserved city', async () => {
    const { addCustomer } = await openFirm();
    const outside = await addCustomer({ city: 'Kabupaten Jakarta' });
    const refusal = await outside.refused(await outside.draft(), {
      action: 'submit',
      expectedTotalIdr: 1_628_000,
    });
    expect(refusal).toMatchObject({ status: 422, code: 'CITY_NOT_SERVED' });

    const inside = await addCustomer({ city: 'kota  JAKARTA' });
    expect((await inside.book('submitted')).city).toBe('Jakarta');
  });

  it.each([
    ['Jakarta', '2027-03-10', 'ok'],
    ['Makassar', '2027-03-10', 'START_DATE_TOO_EARLY'],
    ['Jakarta', '2028-03-10', 'START_DATE_TOO_LATE'],
    ['Makassar', '2028-03-10', 'ok'],
  ])('at 23:30 WIB on 9 March for %s on %s gives %s', async (city, startDate, outcome) => {
    const { addCustomer, travelTo } = await openFirm();
    await travelTo('2027-03-09T16:30:00Z');
    const customer = await addCustomer({ city });
    const draft = await customer.draft({ startDate });
    expect(
      await customer.tries(draft, { action: 'submit', expectedTotalIdr: draft.totalIdr }),
    ).toBe(outcome);
    expect((await customer.read(draft)).startDate).toBe(startDate);
  });

  it('asks again when a price has changed, and leaves the draft at the new price', async () => {
    const { customer, operator, cement } = await openFirm();
    const draft = await customer.draft();
    await operator.call('updateMaterial', {
      params: { id: cement.id },
      body: { priceIdr: 70_000 },
    });

    expect(
      await customer.refused(draft, { action: 'submit', expectedTotalIdr: draft.totalIdr }),
    ).toMatchObject({
      status: 422,
      code: 'PRICE_CHANGED',
      details: { totalIdr: 1_680_000 },
    });
    const repriced = await customer.read(draft);
    expect(repriced).toMatchObject({ status: 'draft', materials: [{ unitPriceIdr: 70_000 }] });
    expect((await customer.submit(repriced)).totalIdr).toBe(1_680_000);
  });

  it('asks again when the total is the same but buys something else', async () => {
    const { customer, operator, cement } = await openFirm();
    const offer = await operator.call('createPackage', {
      body: { name: 'Garansi', description: '90 hari', priceIdr: 350_000 },
    });
    const changes = [
      () =>
        operator.call('updatePackage', {
          params: { id: offer.id },
          body: { description: '7 hari' },
        }),
      () => operator.call('updateMaterial', { params: { id: cement.id }, body: { unit: 'kg' } }),
    ];
    for (const change of changes) {
      const draft = await customer.draft({ premiumPackageId: offer.id });
      const submit = { action: 'submit', expectedTotalIdr: draft.totalIdr } as const;
      await change();
      expect(await customer.tries(draft, submit)).toBe('PRICE_CHANGED');
      expect(await customer.tries(draft, submit)).toBe('ok');
    }
  });

  it('goes through when an item was only renamed', async () => {
    const { customer, operator, cement } = await openFirm();
    const draft = await customer.draft();
    await operator.call('updateMaterial', {
      params: { id: cement.id },
      body: { name: 'Semen abu' },
    });
    expect((await customer.submit(draft)).materials).toMatchObject([{ name: 'Semen abu' }]);
  });

  it('names an item that was withdrawn, and notices a deleted address', async () => {
    const { customer, operator, cement } = await openFirm();
    const draft = await customer.draft();
    const submit = { action: 'submit', expectedTotalIdr: draft.totalIdr } as const;

    await operator.call('updateMaterial', { params: { id: cement.id }, body: { active: false } });
    expect(await customer.refused(draft, submit)).toMatchObject({
      code: 'ITEM_UNAVAILABLE',
      details: { items: [{ kind: 'material', id: cement.id }] },
    });
    await customer.call('deleteAddress', { params: { id: customer.address.id } });
    expect(await customer.tries(draft, submit)).toBe('ADDRESS_MISSING');
  });

  it('freezes the catalogue and the address into the booking', async () => {
    const { customer, operator, cement, trade } = await openFirm();
    const warranty = await operator.call('createPackage', {
      body: { name: 'Garansi', description: '90 hari', priceIdr: 350_000 },
    });
    const booking = await customer.book('submitted', { premiumPackageId: warranty.id });

    const gone = { name: 'Lain', active: false };
    await operator.call('updateTrade', { params: trade, body: { ...gone, dayRateIdr: 1 } });
    await operator.call('updateMaterial', {
      params: cement,
      body: { ...gone, unit: 'kg', priceIdr: 1 },
    });
    await operator.call('updatePackage', {
      params: warranty,
      body: { ...gone, description: '1 hari', priceIdr: 1 },
    });
    for (const city of (await operator.call('listCities', {})).items) {
      await operator.call('updateCity', {
        params: city,
        body: { timeZone: 'Asia/Jayapura', active: false },
      });
    }
    await customer.call('updateAddress', {
      params: customer.address,
      body: { line: 'Jl. Lain', city: 'Medan' },
    });
    expect(await customer.read(booking)).toEqual(booking);

    await customer.call('deleteAddress', { params: customer.address });
    expect(await customer.read(booking)).toEqual(booking);
    expect(await customer.draft({ id: booking.id, days: 9 })).toEqual(booking);
  });

  it('makes one booking however often create and submit are retried', async () => {
    const { server, customer, operator } = await openFirm();
    const id = randomUUID();
    const photoUrls = [await customer.uploadPhoto()];
    const answers = await race(async () =>
      customer.submit(await customer.draft({ id, photoUrls })),
    );

    expect(new Set(answers.map(({ code, status }) => `${code} ${status}`)).size).toBe(1);
    expect(await server.services.db.selectFrom('bookings').select('id').execute()).toEqual([
      { id },
    ]);
    expect(await customer.read({ id })).toMatchObject({
      photoUrls,
      timeline: [{ action: 'submit' }],
    });
    expect(await operator.notices({ id })).toHaveLength(1);
  });
});
