/** Plays seeded sequences of every money action, some sent twice and some raced by several people. */
import { randomUUID } from 'node:crypto';

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { BookingCommand, BookingDetail, EndpointName } from '#contract';

import { minute } from '../../basics/time';
import type { ApiClient, LooseRequest } from '../../testing';
import { auditBooks } from '../../testing/books';
import { openFirm, outcomeOf, refundAccount } from '../../testing/firm';

const kinds = [
  'proof',
  'verify',
  'reject',
  'correct',
  'cash',
  'credit',
  'correctEntry',
  'account',
  'refund',
  'start',
  'complete',
  'cancel',
] as const;

const move = fc.record({
  // Endings are rarer, so that most moves meet a live order.
  kind: fc.constantFrom(...kinds, ...kinds.slice(0, 10), 'proof', 'verify'),
  amount: fc.constantFrom('due', 'balance', 1, 100_000, 2_000_000),
  pick: fc.nat(9),
  isSentTwice: fc.boolean(),
});
type Move = typeof move extends fc.Arbitrary<infer Value> ? Value : never;

const sequences = fc.sample(
  fc.array(fc.array(move, { minLength: 1, maxLength: 3 }), { minLength: 14, maxLength: 14 }),
  { seed: 14, numRuns: 16 },
);

/** What the people involved know to be so, kept apart from the server's own sums. */
interface Known {
  receivedByPayment: Map<string, number>;
  cashIdr: number;
}

it('keeps the balance, the ledger and the export in step, and never rewrites an entry', async () => {
  const firm = await openFirm();
  const { server, operator } = firm;
  const operators = await firm.addOperators(3);
  const succeeded = new Set<string>();

  async function requestFor(
    customer: ApiClient,
    seen: BookingDetail,
    { kind, amount, pick }: Move,
  ): Promise<[EndpointName, LooseRequest]> {
    const { id, money, payments, ledger } = seen;
    const named = {
      due: money.dueNowIdr || money.refundDueIdr,
      balance: Math.abs(money.balanceIdr),
    };
    const idr = typeof amount === 'number' ? amount : named[amount] || 1;
    const act = (body: BookingCommand): [EndpointName, LooseRequest] => [
      'actOnBooking',
      { params: { id }, body },
    ];
    const decide = (
      payment: { id: string } | undefined,
      body: object,
    ): [EndpointName, LooseRequest] => [
      'decidePayment',
      { params: { id, paymentId: payment?.id ?? randomUUID() }, body },
    ];
    const oneOf = <Item>(items: Item[]) => items[pick % items.length];
    const pending = payments.find(({ status }) => status === 'pending');
    const checked = oneOf(payments.filter((payment) => payment !== pending));
    const fresh = { id: randomUUID(), reason: 'Alasan' };

    switch (kind) {
      case 'proof':
        return [
          'addPayment',
          { params: { id }, body: { id: fresh.id, proofUrl: await customer.uploadPhoto() } },
        ];
      case 'verify':
        return decide(pending, { status: 'verified', receivedIdr: idr });
      case 'reject':
        return decide(pending, { status: 'rejected', note: 'Belum masuk' });
      case 'correct':
        return decide(checked, {
          status: checked?.status ?? 'verified',
          receivedIdr: pick % 2 ? idr : 0,
        });
      case 'cash':
        return act({ action: 'recordPayment', id: fresh.id, receivedIdr: idr, method: 'cash' });
      case 'credit':
        return act({ action: 'credit', ...fresh, amountIdr: idr });
      case 'correctEntry': {
        const entryId = oneOf(ledger.filter(({ isCorrectable }) => isCorrectable))?.id ?? fresh.id;
        return act({ action: 'correctEntry', ...fresh, entryId, amountIdr: pick * 1_000 });
      }
      case 'account':
        return act({ action: 'setRefundAccount', ...refundAccount });
      case 'refund':
        return act({
          action: 'recordRefund',
          id: fresh.id,
          reference: 'TRF',
          amountIdr: pick % 2 ? idr : undefined,
        });
      case 'cancel':
        return act({
          action: 'cancel',
          reason: 'Batal',
          keptIdr: pick % 2 ? Math.min(idr, seen.keepableIdr) : 0,
        });
      default:
        return act({ action: kind });
    }
  }

  for (const [index, sequence] of sequences.entries()) {
    const deposit = index % 2 ? { percent: 30, fromIdr: 0 } : null;
    await operator.call('updateSettings', { body: { deposit } });
    const customer = await firm.addCustomer();
    const booked = await customer.book('confirmed');
    let seen = await operator.act(booked, { action: 'reschedule', startDate: '2027-03-01' });
    const known: Known = { receivedByPayment: new Map(), cashIdr: 0 };
    if (index % 4 >= 2) {
      const { id, receivedIdr } = await operator.review(await customer.sendProof(seen), {
        status: 'verified',
      });
      known.receivedByPayment.set(id, receivedIdr!);
      seen = await operator.act(seen, { action: 'start' });
    }

    for (const together of sequence) {
      server.clock.advance(minute);
      // Two decisions on payments at once could each succeed, and then neither knows which came last.
      const moves = together.filter(
        (one, at) =>
          !/verify|correct$/.test(one.kind) ||
          at === together.findIndex(({ kind }) => /verify|correct$/.test(kind)),
      );
      await Promise.all(
        moves.map(async (one, at) => {
          const [name, request] = await requestFor(customer, seen, one);
          const by = (turn: number) =>
            /proof|complete/.test(one.kind) ? customer : operators[(at + turn) % 3]!;
          const answers = await Promise.all(
            (one.isSentTwice ? [0, 1] : [0]).map((turn) => by(turn).attempt(name, request)),
          );
          for (const { status } of answers) expect(status).toBeLessThan(500);
          if (!answers.map(outcomeOf).includes('ok')) return;

          succeeded.add(one.kind);
          const { receivedIdr } = request.body as { receivedIdr?: number };
          if (one.kind === 'cash') known.cashIdr += receivedIdr!;
          else if (receivedIdr !== undefined) {
            const paymentId = request.params!.paymentId!;
            const corrected = seen.payments.find(
              ({ id, method }) => id === paymentId && method === 'cash',
            );
            if (corrected && !known.receivedByPayment.has(paymentId))
              known.cashIdr -= corrected.receivedIdr!;
            known.receivedByPayment.set(paymentId, receivedIdr);
          }
        }),
      );

      const now = await operator.read(seen);
      const unchanging = ({ isCorrectable: _, ...entry }: BookingDetail['ledger'][number]) => entry;
      expect(now.ledger.slice(0, seen.ledger.length).map(unchanging)).toEqual(
        seen.ledger.map(unchanging),
      );
      const signs = { charge: 1, credit: -1, receipt: -1, refund: 1 };
      expect(now.balanceIdr).toBe(
        now.ledger.reduce((sum, { kind, amountIdr }) => sum + signs[kind] * amountIdr, 0),
      );
      expect(now.money.dueNowIdr + now.money.dueLaterIdr - now.money.refundDueIdr).toBe(
        now.balanceIdr,
      );
      expect(now.money.receivedIdr).toBe(
        [...known.receivedByPayment.values()].reduce((sum, idr) => sum + idr, known.cashIdr),
      );
      expect(now.money.creditedIdr).toBeLessThanOrEqual(now.money.chargedIdr);
      if (now.money.refundedIdr > seen.money.refundedIdr && moves.length === 1)
        expect(now.balanceIdr).toBeLessThanOrEqual(0);

      const csv = await operator.call('exportBookings', {
        query: { from: '2027-03-01', to: '2027-03-01' },
      });
      const lines = parse<Record<string, string>>(csv, { bom: true, columns: true }).filter(
        (line) => line['Order code'] === now.code,
      );
      const sumOf = (column: string) =>
        lines.reduce((sum, line) => sum + Number(line[`${column} (Rp)`]), 0);
      expect(now.money).toMatchObject({
        chargedIdr: sumOf('Charged'),
        creditedIdr: sumOf('Credited'),
        receivedIdr: sumOf('Received'),
        refundedIdr: sumOf('Refunded'),
        refundDueIdr: sumOf('Refund due'),
      });
      expect(await auditBooks(server.services.db)).toEqual([]);
      seen = now;
    }
  }
  expect(succeeded).toEqual(new Set(kinds));
}, 180_000);
