import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { serverForTest } from '../testing';
import { startFcmStandIn } from '../testing/fcmStandIn';
import { openFirm, outcomeOf } from '../testing/firm';
import { setScene } from '../testing/scene';

describe("another customer's belongings", () => {
  it('cannot be attached to a booking, a proof, a consultation or a message', async () => {
    const { people, records } = await setScene(await openFirm());
    const { otherCustomer: other } = people;
    const draft = await other.draft();

    for (const [borrowed, code] of [
      [{ addressId: records.addressId }, 'ADDRESS_MISSING'],
      [{ photoUrls: [records.photoUrl] }, 'UPLOAD_MISSING'],
      [{ planId: records.plan.id }, 'INVALID_INPUT'],
    ] as const) {
      const created = await other.attempt('createBooking', {
        body: { ...other.input, ...borrowed },
      });
      expect(outcomeOf(created)).toBe(code);
      expect(await other.tries(draft, { action: 'edit', ...(borrowed as object) })).toBe(code);
    }

    const { id } = await other.book('confirmed');
    const proof = { params: { id }, body: { proofUrl: records.payment.proofUrl } };
    expect((await other.refusal('addPayment', proof)).code).toBe('UPLOAD_MISSING');

    const atHerAddress = { body: { topic: 'Atap', addressId: records.addressId } };
    expect((await other.refusal('createConsultation', atHerAddress)).code).toBe('ADDRESS_MISSING');

    const chat = await other.call('createConsultation', { body: { topic: 'Atap' } });
    const socket = await other.connect();
    const message = { clientId: randomUUID(), consultationId: chat.id, photoUrl: records.photoUrl };
    expect(await socket.call('message:send', message)).toMatchObject({ code: 'UPLOAD_MISSING' });
    socket.close();
  });

  it('cannot be read or replaced by reusing their ids', async () => {
    const { people, records } = await setScene(await openFirm());
    const { owner, otherCustomer: other } = people;
    const draft = await owner.draft();

    for (const { id } of [draft, records.unpaid]) {
      const refusal = await other.refusal('createBooking', {
        body: { ...other.input, id, days: 9 },
      });
      expect(refusal.code).toBe('NOT_FOUND');
    }
    const sameChat = { body: { id: records.chat.id, topic: 'Atap' } };
    expect((await other.refusal('createConsultation', sameChat)).code).toBe('NOT_FOUND');
    expect(await owner.read(draft)).toEqual(draft);
  });

  it("cannot be opened without the photo's own unexpired link", async () => {
    const firm = await openFirm();
    const { people, requests } = await setScene(firm);
    const { params, query } = requests.getPhoto as {
      params: { id: string };
      query: Record<string, string>;
    };
    const own = new URL(await people.otherCustomer.uploadPhoto(), firm.server.url).searchParams;

    for (const forged of [
      {},
      Object.fromEntries(own),
      { ...query, expires: `${query.expires}0` },
    ]) {
      const refusal = await people.otherCustomer.refusal('getPhoto', { params, query: forged });
      expect(refusal.code).toBe('NOT_FOUND');
    }
    firm.server.clock.advance(30 * 24 * 3_600_000);
    expect((await people.nobody.refusal('getPhoto', { params, query })).code).toBe('NOT_FOUND');
  });
});

it("keeps a worker's phone out of every answer, event and push until the booking is paid", async () => {
  const fcm = await startFcmStandIn();
  onTestFinished(() => fcm.close());
  const firm = await openFirm(await serverForTest({ fcm: fcm.options }));
  const { customer, operator } = firm;
  const worker = await firm.hire();
  const seen: unknown[] = [];
  const socket = await customer.connect();
  socket.raw.onAny((...event) => seen.push(event));
  await customer.call('updateMe', { body: { pushToken: 'her-phone' } });

  const booking = await customer.book('submitted');
  async function everythingSheSaw() {
    await socket.catchUp();
    await firm.server.services.pushSender?.sendDue();
    for (const name of [
      'listBookings',
      'listNotifications',
      'previewDeletion',
      'getSettings',
      'listWorkers',
    ] as const) {
      seen.push((await customer.attempt(name)).body);
    }
    seen.push(await customer.read(booking));
    return JSON.stringify([seen, fcm.delivered]);
  }
  const digits = worker.phone.slice(3);

  await operator.act(booking, { action: 'assignWorkers', workerIds: [worker.id] });
  expect(await everythingSheSaw()).not.toContain(digits);
  await operator.act(booking, { action: 'confirm' });
  await operator.act(booking, { action: 'reschedule', startDate: '2027-03-15' });
  await operator.review(await customer.sendProof(booking), { status: 'rejected', note: 'Buram' });
  const proof = await customer.sendProof(booking);
  await vi.waitFor(async () => expect(await everythingSheSaw()).toContain(worker.name), 20_000);
  await vi.waitFor(() => expect(fcm.delivered.length).toBeGreaterThanOrEqual(3), 20_000);
  expect(await everythingSheSaw()).not.toContain(digits);

  await operator.review(proof, { status: 'verified' });
  expect(await everythingSheSaw()).toContain(digits);
  socket.close();
});
