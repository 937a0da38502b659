import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import type { TestServer } from '../../testing';
import { contentsOf } from '../../testing/contents';
import { openFirm, outcomeOf, race, type Firm } from '../../testing/firm';

const phone = '+6281277766655';
const account = { bank: 'Zzbank', holder: 'Zzholder', number: '90807060504' };
const accountTraces = [account.bank, account.holder, account.number];

/** Which of these texts are anywhere in any table. */
async function tracesOf({ services }: TestServer, texts: string[]): Promise<string[]> {
  const { tables } = await contentsOf(services.db, services.photoStore);
  return foundIn(JSON.stringify(tables), texts);
}

/** Which of these texts are in the bytes of any file, SQLite's journal included. */
async function tracesOnDisk({ storage }: TestServer, texts: string[]): Promise<string[]> {
  let everything = '';
  for (const entry of await readdir(storage.dataDir, { recursive: true, withFileTypes: true })) {
    if (entry.isFile()) everything += await readFile(join(entry.parentPath, entry.name), 'latin1');
  }
  return foundIn(everything, texts);
}

function foundIn(haystack: string, texts: string[]): string[] {
  const folded = haystack.toLowerCase();
  return texts.filter((text) => folded.includes(text.toLowerCase()));
}

/** The uploads that still have a file. */
async function storedPhotos({ storage }: TestServer): Promise<string[]> {
  const files = await readdir(join(storage.dataDir, 'photos'), { recursive: true });
  return [...new Set(files.flatMap(uploadIn))];
}

function uploadIn(path: string | null): string[] {
  return path?.match(/[0-9a-f-]{36}/g) ?? [];
}

/** Has a customer write `zz…` and a photo wherever she can, and staff quote her wherever they can. */
async function leaveTraces({ server, operator, trade, addCustomer }: Firm) {
  const customer = await addCustomer({ name: 'Zzname', phone });
  await customer.call('updateMe', { body: { pushToken: 'Zztoken' } });
  await customer.call('updateAddress', {
    params: customer.address,
    body: {
      label: 'Zzlabel',
      line: 'Zzline',
      directions: 'Zzdirections',
      lat: -6.987654,
      lng: 106.987654,
    },
  });
  await customer.uploadPhoto();

  const consultant = await server.signIn('consultant');
  const chat = await customer.call('createConsultation', {
    body: { topic: 'Zztopic', addressId: customer.address.id },
  });
  await consultant.call('actOnConsultation', { params: chat, body: { action: 'claim' } });
  const [hers, theirs] = [await customer.connect(), await consultant.connect()];
  const message = { clientId: 'Zzclient', consultationId: chat.id, text: 'Zzmessage' };
  await hers.call('message:send', { ...message, photoUrl: await customer.uploadPhoto() });
  await theirs.call('message:send', {
    ...message,
    text: 'Zzreply',
    photoUrl: await consultant.uploadPhoto(),
  });
  const plan = await consultant.call('createPlan', {
    body: { consultationId: chat.id, tradeId: trade.id, workerCount: 1, days: 1, notes: 'Zzplan' },
  });

  const job = async () => ({
    description: 'Zzjob',
    photoUrls: [await customer.uploadPhoto()],
    title: 'Zztitle',
  });
  await customer.draft({ ...(await job()), planId: plan.id });
  const submitted = await customer.book('submitted', { ...(await job()), planId: plan.id });
  await customer.act(await customer.book('submitted', await job()), {
    action: 'cancel',
    reason: 'Zzreason',
  });

  const refunded = await customer.book('confirmed', await job());
  await operator.act(refunded, {
    action: 'reschedule',
    startDate: '2027-03-20',
    reason: 'Zzmoved',
  });
  await operator.review(await customer.sendProof(refunded), {
    status: 'rejected',
    note: 'Zznote',
    receivedIdr: 5_000,
  });
  await operator.act(refunded, { action: 'cancel', reason: 'Zzcancelled' });
  await customer.act(refunded, { action: 'setRefundAccount', ...account });
  await operator.act(refunded, { action: 'recordRefund', reference: 'TRF-1' });

  const completed = await customer.book('completed', await job());
  const words =
    'name token label line directions topic client message reply plan job reason moved note cancelled';
  const traces = [...words.split(' ').map((word) => `zz${word}`), ...accountTraces];
  traces.push(phone.slice(-8), '987654', customer.user.id, customer.address.id, chat.id);
  return { customer, hers, submitted, refunded, completed, traces };
}

describe('deleting an account', () => {
  it('leaves nothing of her in any table or file, and keeps the amounts', async () => {
    const firm = await openFirm();
    const { server, operator } = firm;
    const neighbours = await firm.customer.book('submitted', {
      photoUrls: [await firm.customer.uploadPhoto()],
    });
    const { customer, hers, submitted, refunded, completed, traces } = await leaveTraces(firm);
    expect(await tracesOf(server, traces)).toEqual(traces);
    expect(await storedPhotos(server)).toHaveLength(11);
    const neighboursBefore = await operator.read(neighbours);

    expect(await customer.call('previewDeletion')).toEqual({
      blocking: [],
      owing: [],
      toCancel: [{ id: submitted.id, code: submitted.code }],
      unsettled: [],
      needsRefundAccount: false,
    });
    await customer.call('deleteMe', { body: { refundAccount: account } });

    expect(await tracesOf(server, traces)).toEqual([]);
    expect(await tracesOnDisk(server, traces)).toEqual([]);
    expect(await storedPhotos(server)).toEqual(neighbours.photoUrls.flatMap(uploadIn));
    expect(await operator.read(neighbours)).toEqual(neighboursBefore);
    expect(await operator.read(completed)).toMatchObject({
      customerId: null,
      city: null,
      status: 'completed',
      startDate: '2027-03-10',
      totalIdr: 1_628_000,
      payments: [{ receivedIdr: 1_628_000, proofUrl: null }],
    });
    expect((await operator.read(refunded)).refund).toMatchObject({
      amountIdr: 5_000,
      reference: 'TRF-1',
    });
    expect((await operator.read(submitted)).status).toBe('cancelled');

    await hers.closed;
    expect((await customer.refusal('getMe')).status).toBe(401);
    const again = await server.signIn('customer', { phone });
    expect(again.user.id).not.toBe(customer.user.id);
    expect((await again.call('listBookings')).items).toEqual([]);
  });

  it.each(['paid', 'in_progress'] as const)(
    'is refused while a booking is %s, and changes nothing',
    async (status) => {
      const { customer } = await openFirm();
      const waiting = await customer.book('submitted');
      const { id, code } = await customer.book(status);

      expect((await customer.call('previewDeletion')).blocking).toEqual([{ id, code }]);
      expect(await customer.refusal('deleteMe')).toMatchObject({
        status: 409,
        code: 'ACTIVE_BOOKING',
      });
      expect(await customer.read(waiting)).toEqual(waiting);
    },
  );

  it('keeps a pending proof and the refund account only until the money is settled', async () => {
    const { server, customer, operator } = await openFirm();
    const booking = await customer.book('confirmed');
    await operator.review(await customer.sendProof(booking), { status: 'rejected', note: 'Buram' });
    const proof = await customer.sendProof(booking);
    expect(await customer.call('previewDeletion')).toMatchObject({
      unsettled: [{ id: booking.id }],
      needsRefundAccount: true,
    });

    await customer.call('deleteMe', { body: { refundAccount: account } });
    expect(await storedPhotos(server)).toEqual(uploadIn(proof.proofUrl));
    await operator.review(proof, { status: 'verified', note: 'Zzlate' });
    expect(await operator.read(booking)).toMatchObject({
      refund: { status: 'due', amountIdr: 1_628_000 },
      refundAccount: account,
      payments: [{ proofUrl: null }, { proofUrl: proof.proofUrl }],
    });

    await operator.act(booking, { action: 'recordRefund', reference: 'TRF-2' });
    expect(
      await tracesOf(server, [...accountTraces, 'Zzlate', ...uploadIn(proof.proofUrl)]),
    ).toEqual([]);
    expect(await storedPhotos(server)).toEqual([]);
  });

  it('keeps a proof that two bookings share until both are settled', async () => {
    const { server, customer, operator } = await openFirm();
    const body = { proofUrl: await customer.uploadPhoto() };
    const send = async () =>
      customer.call('addPayment', { params: { id: (await customer.book('confirmed')).id }, body });
    const [first, second] = [await send(), await send()];
    await customer.call('deleteMe');

    await operator.review(first, { status: 'rejected', note: 'Tidak masuk' });
    expect(await storedPhotos(server)).toEqual(uploadIn(body.proofUrl));
    await operator.review(second, { status: 'rejected', note: 'Tidak masuk' });
    expect(await storedPhotos(server)).toEqual([]);
  });

  it('erases a shared proof when both of its bookings are settled at once', async () => {
    const { server, addOperators, addCustomer } = await openFirm();
    const operators = await addOperators(2);
    await race(async () => {
      const customer = await addCustomer();
      const body = { proofUrl: await customer.uploadPhoto() };
      const send = async () =>
        customer.call('addPayment', {
          params: { id: (await customer.book('confirmed')).id },
          body,
        });
      const proofs = [await send(), await send()];
      await customer.call('deleteMe');
      await Promise.all(
        proofs.map((proof, index) =>
          operators[index]!.review(proof, { status: 'rejected', note: 'Tidak masuk' }),
        ),
      );
    });
    expect(await storedPhotos(server)).toEqual([]);
  });

  it('goes ahead without a refund account, and a short payment is still owed back', async () => {
    const { customer, operator } = await openFirm();
    const booking = await customer.book('confirmed');
    await operator.review(await customer.sendProof(booking), {
      status: 'rejected',
      note: 'Kurang',
      receivedIdr: 5_000,
    });
    expect((await customer.call('previewDeletion')).needsRefundAccount).toBe(true);

    await customer.call('deleteMe');
    expect(await operator.read(booking)).toMatchObject({
      task: 'refundDue',
      refund: { amountIdr: 5_000 },
    });
    expect(await operator.tries(booking, { action: 'recordRefund', reference: 'TRF-3' })).toBe(
      'ok',
    );
  });

  it('is refused, or leaves a refund due, when it races a verification', async () => {
    const { operator, addCustomer } = await openFirm();
    const endings = await race(async () => {
      const customer = await addCustomer();
      const booking = await customer.book('confirmed');
      const proof = await customer.sendProof(booking);
      const [deletion] = await Promise.all([
        customer.attempt('deleteMe'),
        operator.review(proof, { status: 'verified' }),
      ]);
      const { status, customerName, refund } = await operator.read(booking);
      return [outcomeOf(deletion), status, customerName, refund?.amountIdr];
    });
    for (const ending of endings) {
      expect([
        ['ACTIVE_BOOKING', 'paid', 'Siti Rahayu', undefined],
        ['ok', 'cancelled', null, 1_628_000],
      ]).toContainEqual(ending);
    }
  });

  it('leaves nothing of orders that she places at the same moment', async () => {
    const { server, addCustomer } = await openFirm();
    const deletions = await race(async () => {
      const customer = await addCustomer({ name: 'Zzname' });
      const body = { ...customer.input, description: 'Zzjob' };
      const draft = await customer.draft(body);
      const [deletion] = await Promise.all([
        customer.attempt('deleteMe'),
        customer.attempt('createBooking', { body }),
        customer.tries(draft, { action: 'submit', expectedTotalIdr: draft.totalIdr }),
      ]);
      return outcomeOf(deletion);
    });
    expect(new Set(deletions)).toEqual(new Set(['ok']));
    expect(await tracesOf(server, ['Zzname', 'Zzjob'])).toEqual([]);
  });
});
