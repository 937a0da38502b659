import { describe, expect, it } from 'vitest';

import { openFirm, outcomeOf, paramsOf, race, refundAccount } from '../../testing/firm';

const total = 1_628_000;
const cancel = { action: 'cancel', reason: 'Banjir' } as const;

describe('a proof of payment', () => {
  it('is rejected with a note, stays visible, and can be followed by another', async () => {
    const { customer, operator } = await openFirm();
    const booking = await customer.book('confirmed');
    const blurred = await customer.sendProof(booking);
    const noNote = await operator.refusal('decidePayment', {
      params: paramsOf(blurred),
      body: { status: 'rejected', note: ' ' },
    });
    expect(noNote.details).toEqual({ fields: [{ path: 'note', issue: 'REQUIRED' }] });

    await operator.review(blurred, { status: 'rejected', note: 'Buram' });
    expect((await customer.read(booking)).nextStep).toBe('payAgain');
    expect((await customer.notices(booking)).at(-1)).toMatchObject({
      kind: 'payment',
      body: expect.stringContaining('Buram'),
    });

    await operator.review(await customer.sendProof(booking), { status: 'verified' });
    expect(await customer.read(booking)).toMatchObject({
      status: 'paid',
      receivedIdr: total,
      payments: [
        { status: 'rejected', note: 'Buram', receivedIdr: null, proofUrl: blurred.proofUrl },
        { status: 'verified', amountIdr: total, receivedIdr: total, reviewedBy: operator.user.id },
      ],
    });
  });

  it('is stored once however often it is sent, and blocks a different one', async () => {
    const { customer } = await openFirm();
    const params = { id: (await customer.book('confirmed')).id };
    const body = { proofUrl: await customer.uploadPhoto() };
    const payments = await race(() => customer.call('addPayment', { params, body }));
    expect((await customer.read(params)).payments).toEqual([payments[0]]);
    expect(new Set(payments.map(({ id }) => id)).size).toBe(1);

    const another = { proofUrl: await customer.uploadPhoto() };
    expect((await customer.refusal('addPayment', { params, body: another })).code).toBe(
      'PROOF_PENDING',
    );
  });

  it('is decided once when twenty decisions arrive together', async () => {
    const { customer, addOperators } = await openFirm();
    const operators = await addOperators();
    const booking = await customer.book('confirmed');
    const params = paramsOf(await customer.sendProof(booking));
    const outcomes = await race((index) =>
      operators[index]!.attempt('decidePayment', {
        params,
        body: { status: index % 2 ? 'verified' : 'rejected', note: 'Cek' },
      }).then(outcomeOf),
    );
    expect(outcomes.toSorted()).toEqual([...Array<string>(19).fill('PROOF_DECIDED'), 'ok']);
    expect((await customer.notices(booking)).filter(({ kind }) => kind === 'payment')).toHaveLength(
      1,
    );
  });

  it('cannot be decided through another booking, or from a stale screen', async () => {
    const { customer, operator } = await openFirm();
    const [booking, other] = [await customer.book('confirmed'), await customer.book('confirmed')];
    const params = paramsOf(await customer.sendProof(booking));
    await customer.sendProof(other);
    const body = { status: 'verified', version: booking.version } as const;
    expect(
      (await operator.refusal('decidePayment', { params: { ...params, id: other.id }, body }))
        .status,
    ).toBe(404);
    expect((await operator.refusal('decidePayment', { params, body })).code).toBe(
      'BOOKING_CHANGED',
    );
  });

  it('that falls short counts towards the total, also when the amount is corrected later', async () => {
    const { customer, operator } = await openFirm();
    const booking = await customer.book('confirmed');
    const short = await customer.sendProof(booking);
    await operator.review(short, { status: 'rejected', note: 'Kurang', receivedIdr: 100_000 });
    await operator.review(short, { status: 'rejected', note: 'Kurang', receivedIdr: 1_000_000 });
    expect((await customer.read(booking)).paymentInstructions?.amountIdr).toBe(628_000);

    const rest = await operator.review(await customer.sendProof(booking), { status: 'verified' });
    expect(rest.receivedIdr).toBe(628_000);
    expect(await customer.read(booking)).toMatchObject({ status: 'paid', receivedIdr: total });
  });

  it('asks only for the rest when an earlier short payment is noted while it waits', async () => {
    const { customer, operator } = await openFirm();
    const booking = await customer.book('confirmed');
    const short = await customer.sendProof(booking);
    await operator.review(short, { status: 'rejected', note: 'Kurang' });
    const rest = await customer.sendProof(booking);

    await operator.review(short, { status: 'rejected', note: 'Kurang', receivedIdr: 1_000_000 });
    expect(await operator.review(rest, { status: 'verified' })).toMatchObject({
      amountIdr: 628_000,
      receivedIdr: 628_000,
    });
    expect((await operator.act(booking, cancel)).refund?.amountIdr).toBe(total);
  });

  it('keeps its note when only the amount is corrected', async () => {
    const { customer, operator } = await openFirm();
    const proof = await customer.sendProof(await customer.book('confirmed'));
    await operator.review(proof, { status: 'rejected', note: 'Kurang' });
    expect(await operator.review(proof, { status: 'rejected', receivedIdr: 5_000 })).toMatchObject({
      note: 'Kurang',
      receivedIdr: 5_000,
    });
  });

  it('cannot take the money received past what adds up exactly', async () => {
    const { customer, operator } = await openFirm();
    const booking = await customer.book('confirmed');
    const body = { status: 'rejected', note: 'Cek', receivedIdr: Number.MAX_SAFE_INTEGER } as const;
    await operator.review(await customer.sendProof(booking), { ...body, receivedIdr: 2 });

    const params = paramsOf(await customer.sendProof(booking));
    expect((await operator.refusal('decidePayment', { params, body })).details).toEqual({
      fields: [{ path: 'receivedIdr', issue: 'TOO_LARGE', limit: Number.MAX_SAFE_INTEGER - 2 }],
    });
  });
});

describe('money on a cancelled booking', () => {
  it('is either paid or due back when a cancellation races the verification', async () => {
    const { customer, operator } = await openFirm();
    const endings = await race(async (index) => {
      const booking = await customer.book('confirmed');
      const proof = await customer.sendProof(booking);
      const moves = [
        () => customer.tries(booking, cancel),
        () => operator.review(proof, { status: 'verified' }),
      ];
      await Promise.all((index % 2 ? moves : moves.toReversed()).map((move) => move()));
      const { status, refund, receivedIdr } = await customer.read(booking);
      return [status, receivedIdr, refund?.amountIdr];
    });
    for (const ending of endings) {
      expect([
        ['paid', total, undefined],
        ['cancelled', total, total],
      ]).toContainEqual(ending);
    }
  });

  it('is still accepted, and refunded once the customer gives an account', async () => {
    const { customer, operator, addOperators } = await openFirm();
    const operators = await addOperators();
    const booking = await customer.book('confirmed');
    expect((await customer.act(booking, cancel)).refund).toBeNull();
    const proof = await customer.sendProof(booking);
    expect((await operator.read(booking)).task).toBe('proofToCheck');

    await operator.review(proof, { status: 'verified' });
    expect(await customer.read(booking)).toMatchObject({
      status: 'cancelled',
      nextStep: 'giveRefundAccount',
      refund: { status: 'due', amountIdr: total },
    });
    const record = { action: 'recordRefund', reference: 'TRF-77' } as const;
    expect(await operator.tries(booking, record)).toBe('REFUND_ACCOUNT_MISSING');

    await customer.act(booking, { action: 'setRefundAccount', ...refundAccount });
    expect(
      (await race((index) => operators[index]!.tries(booking, record))).filter(
        (outcome) => outcome === 'ok',
      ),
    ).toHaveLength(1);
    expect(await customer.read(booking)).toMatchObject({
      refundAccount,
      refund: { status: 'sent', amountIdr: total, reference: 'TRF-77' },
      task: null,
    });
    expect((await customer.notices(booking)).slice(-3).map(({ title }) => title)).toEqual([
      'Payment verified',
      'A refund is due to you',
      'Refund sent',
    ]);
  });

  it('falls due again when more arrives after a refund', async () => {
    const { customer, operator } = await openFirm();
    const booking = await customer.book('confirmed');
    await operator.review(await customer.sendProof(booking), {
      status: 'rejected',
      note: 'Kurang',
      receivedIdr: 628_000,
    });
    expect((await customer.act(booking, cancel)).refund?.amountIdr).toBe(628_000);
    await customer.act(booking, { action: 'setRefundAccount', ...refundAccount });
    await operator.act(booking, { action: 'recordRefund', reference: 'TRF-1' });

    await operator.review(await customer.sendProof(booking), { status: 'verified' });
    expect((await customer.read(booking)).refund).toMatchObject({
      status: 'due',
      amountIdr: 1_000_000,
    });
  });

  it('is refunded in full before work starts, and may be lowered after', async () => {
    const { customer, operator } = await openFirm();
    const paid = await customer.book('paid');
    expect((await operator.refused(paid, { action: 'cancel' })).details).toEqual({
      fields: [{ path: 'reason', issue: 'REQUIRED' }],
    });
    expect(await operator.tries(paid, { ...cancel, refundIdr: total - 1 })).toBe(
      'REFUND_NOT_ADJUSTABLE',
    );
    expect((await operator.act(paid, cancel)).refund?.amountIdr).toBe(total);

    const started = await customer.book('in_progress');
    expect((await operator.refused(started, { ...cancel, refundIdr: total + 1 })).details).toEqual({
      fields: [{ path: 'refundIdr', issue: 'TOO_LARGE', limit: total }],
    });
    const cancelled = await operator.act(started, { ...cancel, refundIdr: 500_000 });
    expect(cancelled).toMatchObject({
      cancelReason: 'Banjir',
      refund: { status: 'due', amountIdr: 500_000 },
    });
    expect(cancelled.timeline.at(-1)).toMatchObject({ note: 'Banjir', amountIdr: 500_000 });
  });
});
