import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { openFirm, paramsOf, refundAccount, type Firm } from '../../testing/firm';

const noMaterials = { materials: [] };
const giveAccount = { action: 'setRefundAccount', ...refundAccount } as const;
const cancel = { action: 'cancel', reason: 'Banjir' } as const;
const cash = (receivedIdr: number) =>
  ({ action: 'recordPayment', id: randomUUID(), receivedIdr, method: 'cash' }) as const;
const refund = (reference: string, amountIdr?: number) =>
  ({ action: 'recordRefund', id: randomUUID(), reference, amountIdr }) as const;
const credit = (amountIdr: number) =>
  ({ action: 'credit', id: randomUUID(), amountIdr, reason: 'Pelanggan lama' }) as const;

/** A confirmed order of 945,000 for which this much was verified. */
async function verified({ customer, operator }: Firm, receivedIdr: number) {
  const booking = await customer.book('confirmed', noMaterials);
  const proof = await operator.review(await customer.sendProof(booking), {
    status: 'verified',
    receivedIdr,
  });
  const lastNotice = async () => (await customer.notices(booking)).at(-1)!;
  return { booking, proof, lastNotice, read: () => customer.read(booking) };
}

describe('whatever arrives is received', () => {
  it('leaves the rest due after Rp1, thanks her and names it', async () => {
    const { read, lastNotice } = await verified(await openFirm(), 1);
    expect(await read()).toMatchObject({
      status: 'confirmed',
      nextStep: 'payRest',
      money: { balanceIdr: 944_999, dueNowIdr: 944_999 },
      paymentInstructions: { amountIdr: 944_999 },
    });
    expect((await lastNotice()).body).toMatch(/^Thank you, we received Rp1 .* transfer Rp944,999/);
  });

  it('owes back 328,000 of 1,000,000 for 672,000, once, and 672,000 after a cancellation', async () => {
    const firm = await openFirm();
    const { customer, operator } = firm;
    const trade = await operator.call('createTrade', {
      body: { name: 'Tukang Cat', dayRateIdr: 160_000 },
    });
    const booking = await customer.book('submitted', {
      ...noMaterials,
      tradeId: trade.id,
      days: 2,
    });
    await operator.act(booking, {
      action: 'confirm',
      workerIds: [(await firm.hire({ tradeId: trade.id })).id],
    });
    await operator.review(await customer.sendProof(booking), {
      status: 'verified',
      receivedIdr: 1_000_000,
    });
    expect((await customer.notices(booking)).at(-1)?.body).toContain('refund Rp328,000');

    const listed = async (view: 'needsAction' | 'awaitingAccount') =>
      (await operator.call('listBookings', { query: { view } })).items.length;
    expect([await listed('needsAction'), await listed('awaitingAccount')]).toEqual([0, 1]);
    expect((await operator.act(booking, giveAccount)).tasks).toEqual([
      { kind: 'refundDue', action: 'recordRefund' },
    ]);
    expect((await customer.notices(booking)).at(-1)?.title).toBe('Refund account entered');

    expect(await operator.act(booking, refund('TRF-1'))).toMatchObject({
      status: 'paid',
      balanceIdr: 0,
      tasks: [],
    });
    expect((await operator.act(booking, cancel)).money.refundDueIdr).toBe(672_000);
  });

  it('is paid when a rejected proof turns out to have arrived', async () => {
    const { customer, operator } = await openFirm();
    const booking = await customer.book('confirmed');
    const proof = await operator.review(await customer.sendProof(booking), {
      status: 'rejected',
      note: 'Belum masuk',
    });
    await operator.review(proof, { status: 'rejected', receivedIdr: booking.totalIdr });
    expect(await customer.read(booking)).toMatchObject({
      status: 'paid',
      nextStep: 'awaitStart',
      paymentInstructions: null,
    });
  });

  it('takes a second transfer, whose amount must be said, as a refund due', async () => {
    const firm = await openFirm();
    const { booking, proof, read } = await verified(firm, 945_000);
    const retried = await firm.customer.call('addPayment', {
      params: { id: booking.id },
      body: { proofUrl: proof.proofUrl! },
    });
    expect(retried).toEqual(proof);

    const second = await firm.customer.sendProof(booking);
    const unsaid = await firm.operator.refusal('decidePayment', {
      params: paramsOf(second),
      body: { status: 'verified' },
    });
    expect(unsaid.details).toEqual({ fields: [{ path: 'receivedIdr', issue: 'REQUIRED' }] });
    await firm.operator.review(second, { status: 'verified', receivedIdr: 945_000 });
    expect(await read()).toMatchObject({ status: 'paid', money: { refundDueIdr: 945_000 } });
  });

  it('counts cash once however often it is sent, and lets her off the rest only by a credit', async () => {
    const { customer, operator } = await openFirm();
    const booking = await customer.book('confirmed', noMaterials);
    const command = { ...cash(900_000), version: booking.version };
    await operator.act(booking, command);
    expect((await operator.act(booking, command)).money).toMatchObject({
      receivedIdr: 900_000,
      dueNowIdr: 45_000,
    });
    expect(await operator.tries(booking, { ...command, receivedIdr: 945_000 })).toBe(
      'ALREADY_RECORDED',
    );

    expect(await operator.tries(booking, credit(945_001))).toBe('INVALID_INPUT');
    await operator.act(booking, credit(45_000));
    expect(await customer.read(booking)).toMatchObject({
      status: 'paid',
      ledger: [
        { kind: 'charge', amountIdr: 945_000 },
        { kind: 'receipt', amountIdr: 900_000, method: 'cash', staffName: 'Olivia' },
        { kind: 'credit', amountIdr: 45_000, reason: 'Pelanggan lama' },
      ],
    });
  });
});

describe('a correction', () => {
  it('to zero makes the order confirmed again, and she is told', async () => {
    const firm = await openFirm();
    const { proof, read, lastNotice } = await verified(firm, 945_000);
    await firm.operator.review(proof, {
      status: 'verified',
      receivedIdr: 0,
      note: 'Salah pesanan',
    });
    const order = await read();
    expect(order).toMatchObject({ status: 'confirmed', workers: [{ phone: null }] });
    expect(order.ledger.map(({ amountIdr }) => amountIdr)).toEqual([945_000, 945_000, -945_000]);
    expect((await lastNotice()).body).toMatch(/transfer Rp945,000.*Salah pesanan/);
  });

  it("after a refund shows a balance and a task, and last month's export stands", async () => {
    const firm = await openFirm();
    const { operator } = firm;
    const { booking, proof } = await verified(firm, 945_000);
    await operator.act(booking, cancel);
    await operator.act(booking, giveAccount);
    await operator.act(booking, refund('TRF-1'));
    const moved = await firm.customer.book('confirmed');
    const exported = (from: string, to: string) =>
      operator.call('exportBookings', { query: { from, to } });
    const march = await exported('2027-03-01', '2027-03-31');

    await firm.travelTo('2027-04-02T03:00:00Z');
    await operator.review(proof, { status: 'verified', receivedIdr: 900_000, note: 'Salah ketik' });
    await operator.act(moved, { action: 'reschedule', startDate: '2027-04-10' });
    await operator.act(moved, cash(2_000_000));
    await operator.call('updateMe', { body: { name: 'Orang Baru' } });

    expect(await operator.read(booking)).toMatchObject({ balanceIdr: 45_000, task: 'balanceDue' });
    expect(await exported('2027-03-01', '2027-03-31')).toBe(march);
    expect(await exported('2027-04-01', '2027-04-30')).toMatch(
      /Payment,2027-04-02,\w+,Reversal,.*,-945000,/,
    );
  });

  it('mends a mistyped credit or refund, each once', async () => {
    const firm = await openFirm();
    const { operator } = firm;
    const { booking } = await verified(firm, 945_000);
    const correct = (entryId: string, amountIdr: number) =>
      ({
        action: 'correctEntry',
        id: randomUUID(),
        entryId,
        amountIdr,
        reason: 'Salah ketik',
      }) as const;
    const wrong = (await operator.act(booking, credit(500_000))).ledger.at(-1)!;
    expect((await operator.act(booking, correct(wrong.id, 50_000))).balanceIdr).toBe(-50_000);
    expect(await operator.tries(booking, correct(wrong.id, 60_000))).toBe('INVALID_STATE');

    await operator.act(booking, giveAccount);
    const sent = (await operator.act(booking, refund('TRF-1'))).ledger.at(-1)!;
    expect(await operator.tries(booking, correct(sent.id, 50_001))).toBe('INVALID_INPUT');
    expect((await operator.act(booking, correct(sent.id, 5_000))).money.refundDueIdr).toBe(45_000);
  });
});

it('keeps each refund by itself, and none above what is owed', async () => {
  const firm = await openFirm();
  const { booking, read } = await verified(firm, 1_000_000);
  await firm.customer.act(booking, giveAccount);
  await firm.operator.act(booking, refund('TRF-1', 50_000));
  expect((await firm.operator.refused(booking, refund('TRF-2', 5_001))).details).toEqual({
    fields: [{ path: 'amountIdr', issue: 'TOO_LARGE', limit: 5_000 }],
  });
  await firm.operator.act(booking, refund('TRF-2'));
  expect((await read()).ledger.slice(-2)).toMatchObject([
    { amountIdr: 50_000, reference: 'TRF-1' },
    { amountIdr: 5_000, reference: 'TRF-2' },
  ]);
});

describe('a deposit', () => {
  async function withDeposit() {
    const firm = await openFirm();
    const setDeposit = (percent: number) =>
      firm.operator.call('updateSettings', { body: { deposit: { percent, fromIdr: 1_000_000 } } });
    await setDeposit(30);
    return { ...firm, setDeposit };
  }

  it('is as she saw it at submission, and the balance falls due with the finish', async () => {
    const { customer, operator, setDeposit } = await withDeposit();
    expect((await customer.draft(noMaterials)).deposit).toBeNull();
    const draft = await customer.draft();
    await setDeposit(50);
    expect(
      await customer.tries(draft, { action: 'submit', expectedTotalIdr: draft.totalIdr }),
    ).toBe('PRICE_CHANGED');
    expect(await customer.read(draft)).toMatchObject({
      deposit: { percent: 50 },
      money: { depositIdr: 814_000 },
    });

    const booking = await customer.book('in_progress');
    await setDeposit(10);
    expect((await customer.read(booking)).money).toMatchObject({
      receivedIdr: 814_000,
      dueNowIdr: 0,
      dueLaterIdr: 814_000,
    });
    expect(await customer.act(booking, { action: 'complete' })).toMatchObject({
      nextStep: 'payRest',
      tasks: [{ kind: 'labourShort' }, { kind: 'balanceDue' }],
    });
    await operator.act(booking, { action: 'explainLabour', reason: 'Selesai lebih cepat' });

    const { id, code } = booking;
    expect((await customer.call('previewDeletion')).owing).toEqual([{ id, code }]);
    expect((await customer.refusal('deleteMe')).code).toBe('BALANCE_DUE');
    await operator.review(await customer.sendProof(booking), { status: 'verified' });
    expect(await customer.read(booking)).toMatchObject({
      balanceIdr: 0,
      nextStep: 'rate',
      tasks: [],
    });
    await customer.call('deleteMe');
  });

  it('does not limit what the firm keeps for work done', async () => {
    const { customer, operator } = await withDeposit();
    const booking = await customer.book('in_progress');
    expect(await operator.tries(booking, { ...cancel, keptIdr: 1_628_001 })).toBe('INVALID_INPUT');
    expect((await operator.act(booking, { ...cancel, keptIdr: 600_000 })).money.dueNowIdr).toBe(
      112_000,
    );
  });
});

describe('an unpaid order', () => {
  it('is reminded of once the day before, and asked for a new date once the start has passed', async () => {
    const { server, customer, operator, travelTo } = await openFirm();
    const [booking, late] = [await customer.book('confirmed'), await customer.book('submitted')];
    const titles = [];
    for (const instant of ['08T03', '09T01', '09T03', '09T04', '10T03', '11T03', '12T03']) {
      await travelTo(`2027-03-${instant}:00:00Z`);
      await server.runHousekeeping();
      titles.push((await customer.notices(booking)).slice(2).length);
    }
    expect(titles).toEqual([0, 0, 1, 1, 1, 2, 2]);
    expect(await customer.read(booking)).toMatchObject({
      status: 'confirmed',
      nextStep: 'chooseNewDate',
    });

    const moved = await customer.act(booking, { action: 'reschedule', startDate: '2027-03-16' });
    expect(moved.nextStep).toBe('pay');
    expect((await operator.notices(booking)).at(-1)?.title).toBe('The customer chose a new date');

    await operator.act(late, { action: 'confirm', workerIds: moved.assignedWorkerIds });
    const { body } = (await customer.notices(late)).at(-1)!;
    expect(body).toContain('choose a new one');
    expect(body).not.toContain('transfer');
  });

  it('is told of a new bank account, and its proof keeps the one that she was shown', async () => {
    const { customer, operator, bankAccount } = await openFirm();
    const [unpaid, paid] = [await customer.book('confirmed'), await customer.book('paid')];
    const changed = { ...bankAccount, number: '99999' };
    const unseen = await operator.refusal('updateSettings', {
      body: { bankAccount: changed, bankAccountChangedAt: null },
    });
    expect(unseen.code).toBe('SETTINGS_CHANGED');
    await operator.call('updateSettings', { body: { bankAccount: changed } });

    const isTold = async (booking: typeof paid) =>
      (await customer.notices(booking)).some(
        ({ title }) => title === 'Our bank account has changed',
      );
    expect([await isTold(unpaid), await isTold(paid)]).toEqual([true, false]);
    expect((await customer.read(paid)).payments).toMatchObject([{ bankAccount }]);
    expect((await customer.sendProof(unpaid)).bankAccount).toEqual(changed);
  });
});
