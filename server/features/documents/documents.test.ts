import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import type { SignedInClient } from '../../testing';
import { openFirm, outcomeOf, refundAccount } from '../../testing/firm';
import { readPdf } from '../../testing/pdf';

const letterhead = { name: 'CV Karya Mandiri', address: 'Jl. Mawar 7, Depok' };

async function setUp() {
  const firm = await openFirm();
  const { operator } = firm;
  await operator.call('updateSettings', { body: { firm: letterhead, warrantyDays: 30 } });
  const paperOf = async ({ id }: { id: string }, reader: SignedInClient = operator) =>
    readPdf(await reader.call('getBookingDocument', { params: { id } }));
  const receive = (order: { id: string }, receivedIdr: number) =>
    operator.act(order, { action: 'recordPayment', id: randomUUID(), receivedIdr, method: 'cash' });
  return { ...firm, paperOf, receive };
}

function expectAll(paper: string, ...phrases: string[]) {
  for (const phrase of phrases) expect(paper).toContain(phrase);
}

it('follows an order from quote to invoice to receipt, under one number', async () => {
  const { operator, customer, hire, paperOf, receive, travelTo } = await setUp();
  await operator.call('updateSettings', { body: { deposit: { percent: 50, fromIdr: 0 } } });
  const order = await customer.draft();
  expectAll(await paperOf(order, customer), `QUOTE No. ${order.code}`, 'DRAFT', 'Siti Rahayu');

  await customer.submit(order);
  const quote = await paperOf(order);
  expectAll(
    quote,
    'CV Karya Mandiri Jl. Mawar 7, Depok',
    'Jl. Melati 1 Jakarta',
    'Mason 10–12 Mar 2027 2 workers × 3 days Rp150,000 Rp900,000',
    'Semen 10 bags Rp65,000 Rp650,000',
    'Service fee Rp78,000 Total Rp1,628,000',
    '50% deposit of Rp814,000',
    'Warranty 30 days from when',
  );
  expect(quote).not.toMatch(/Balance|BCA/);

  await operator.act(order, { action: 'confirm', workerIds: [(await hire()).id] });
  await customer.sendProof(order);
  expectAll(
    await paperOf(order),
    `INVOICE No. ${order.code}`,
    'DUE NOW Rp814,000',
    'Another Rp814,000 is due',
    'Balance to pay Rp1,628,000',
    'BCA 1234567890, held by PT Renovasi',
    'is being checked, and is not counted',
  );

  await receive(order, 814_000);
  expectAll(
    await paperOf(order),
    'INVOICE',
    'DEPOSIT PAID',
    'Received −Rp814,000 Balance to pay Rp814,000',
  );

  await travelTo('2027-03-10T03:00:00Z');
  await operator.act(order, { action: 'start' });
  await travelTo('2027-03-12T10:00:00Z');
  await customer.act(order, { action: 'complete' });
  await operator.act(order, {
    action: 'credit',
    id: randomUUID(),
    amountIdr: 28_000,
    reason: 'Late',
  });
  expectAll(
    await paperOf(order),
    'PARTLY PAID',
    'DUE NOW Rp786,000',
    'Credit −Rp28,000 Amount billed Rp1,600,000',
    'Credit Late',
  );

  await receive(order, 786_000);
  const receipt = await paperOf(order);
  expectAll(
    receipt,
    `RECEIPT No. ${order.code} 12 Mar 2027 PAID IN FULL`,
    'AMOUNT RECEIVED Rp1,600,000 In words: One million six hundred thousand rupiah',
    'Balance to pay Rp0',
    '12 Mar 2027 Cash received Rp786,000',
    '30 days, until 11 Apr 2027',
  );
  expect(receipt).not.toContain('BCA');
});

it('writes in the customer’s language whoever asks, and is a PDF with a name', async () => {
  const { operator, addCustomer, paperOf } = await setUp();
  const order = await (await addCustomer({ language: 'id' })).book('paid');
  expectAll(
    await paperOf(order),
    'KUITANSI',
    'Tukang Batu',
    'Rp1.628.000 Terbilang: Satu juta enam ratus dua puluh delapan ribu rupiah',
  );
  const { headers } = await operator.attempt('getBookingDocument', { params: { id: order.id } });
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toContain(`"kuitansi-${order.code}.pdf"`);
});

it('stays true through an overpayment, a cancellation and its refunds', async () => {
  const { operator, customer, paperOf, receive } = await setUp();
  const refund = (order: { id: string }) =>
    operator.act(order, { action: 'recordRefund', reference: 'TRF-1' });
  const order = await customer.book('confirmed');
  await receive(order, 2_000_000);
  expectAll(
    await paperOf(order),
    'AMOUNT RECEIVED Rp2,000,000',
    'Rp372,000 is still to be refunded',
  );

  await customer.act(order, { action: 'setRefundAccount', ...refundAccount });
  await refund(order);
  expectAll(
    await paperOf(order),
    'LESS REFUNDS Rp1,628,000',
    'Refund sent Reference TRF-1 −Rp372,000',
  );

  await operator.act(order, { action: 'cancel', reason: 'No crew' });
  const cancelled = await paperOf(order);
  expectAll(
    cancelled,
    'RECEIPT',
    'CANCELLED',
    'Amount billed Rp0',
    'Refund due to you Rp1,628,000',
  );
  expect(cancelled).not.toMatch(/PAID IN FULL|Warranty|10–12 Mar/);

  await refund(order);
  expectAll(
    await paperOf(order),
    'INVOICE',
    'CANCELLED',
    'Refunded Rp2,000,000 Balance to pay Rp0',
  );

  const neverBilled = await paperOf(await customer.book('cancelled'));
  expectAll(neverBilled, 'QUOTE', 'CANCELLED');
  expect(neverBilled).not.toMatch(/due|Balance|In words/);
});

it('counts an accepted change once, and a waiting one not at all', async () => {
  const { operator, customer, cement, paperOf } = await setUp();
  const order = await customer.book('confirmed');
  const changeId = randomUUID();
  const materials = [{ materialId: cement.id, quantity: 4 }];
  await operator.act(order, { action: 'proposeChange', id: changeId, reason: 'Less', materials });
  expectAll(await paperOf(order), 'Balance to pay Rp1,628,000', 'is not included here');

  await customer.act(order, { action: 'acceptChange', changeId });
  expectAll(await paperOf(order), 'Semen 4 bags', 'Total Rp1,218,000 Balance to pay Rp1,218,000');
});

it('bills nothing for a revisit, and calls it no receipt', async () => {
  const { operator, customer, hire, paperOf } = await setUp();
  const order = await customer.book('completed');
  const problemId = randomUUID();
  await customer.call('reportProblem', {
    params: { id: order.id },
    body: { id: problemId, text: 'Bocor' },
  });
  const { steps } = await operator.call('actOnProblem', {
    params: { id: order.id, problemId },
    body: {
      action: 'resolveProblem',
      id: randomUUID(),
      text: 'Kami datang',
      revisit: { startDate: '2027-03-15', workerCount: 1, days: 2 },
    },
  });
  const revisit = steps[0]!.revisit!;
  expect(await paperOf(revisit)).not.toContain('Payment terms');

  await operator.act(revisit, { action: 'confirm', workerIds: [(await hire()).id] });
  const paper = await paperOf(revisit);
  expectAll(
    paper,
    'INVOICE',
    'NO CHARGE',
    'Total Rp0 Balance to pay Rp0',
    `for order ${order.code}`,
  );
  expect(paper).not.toMatch(/BCA|Rp[1-9]/);
});

it('prints the largest plan whole, with its writer’s words as plain text', async () => {
  const { server, addCustomer, trade } = await setUp();
  const customer = await addCustomer({ name: 'Ибу Nguyễn 🏠', language: 'id' });
  const consultant = await server.signIn('consultant', { language: 'en' });
  const chat = await customer.call('createConsultation', {
    body: { topic: 'Rumah', addressId: customer.address.id },
  });
  await consultant.call('actOnConsultation', {
    params: { id: chat.id },
    body: { action: 'claim' },
  });
  const notes = '<b>tebal</b> {"image":"foto.png"} (kurung\\';
  const plan = await consultant.call('createPlan', {
    body: {
      consultationId: chat.id,
      jobs: Array.from({ length: 12 }, () => ({ tradeId: trade.id, workerCount: 1, days: 2 })),
      materials: Array.from({ length: 200 }, (_, index) => ({
        name: `Bahan ${index + 1}`,
        unit: 'm²',
        quantity: 1.5,
        unitPriceIdr: 1_000,
      })),
      notes,
    },
  });
  const params = { id: plan.id };
  const paperOf = async () => readPdf(await consultant.call('getPlanDocument', { params }));

  const quote = await paperOf();
  expectAll(
    quote,
    'PENAWARAN',
    'Ибу Nguyễn',
    '🏠',
    notes,
    '24 hari kerja',
    'PERKIRAAN TOTAL Rp4.095.000',
  );
  expect(quote.match(/Tukang Batu 1 tukang × 2 hari Rp150.000 Rp300.000/g)).toHaveLength(12);
  expect(quote.match(/Bahan \d+ 1,5 m² Rp1.000 Rp1.500/g)).toHaveLength(200);
  // A consultant is shown neither her number nor her street.
  expect(quote).not.toMatch(/\+62|Melati/);

  await consultant.call('revisePlan', { params, body: { notes: '' } });
  const replaced = await paperOf();
  expectAll(replaced, 'DIGANTI DENGAN REVISI', /No\. R-\w{8}/.exec(quote)![0]);
  expect(replaced).not.toContain('PERKIRAAN TOTAL');
});

it('makes one person wait after twenty in a minute, and nobody else', async () => {
  const { server, operator, customer } = await setUp();
  const order = await customer.book('submitted');
  const ask = (reader: SignedInClient, id: string) =>
    reader.attempt('getBookingDocument', { params: { id } }).then(outcomeOf);
  server.clock.set('2027-03-02T03:00:00Z');
  for (let count = 0; count < 20; count++)
    expect(await ask(customer, randomUUID())).toBe('NOT_FOUND');

  expect(await ask(customer, order.id)).toBe('RATE_LIMITED');
  expect(await ask(operator, order.id)).toBe('ok');
  server.clock.advance(60_000);
  expect(await ask(customer, order.id)).toBe('ok');
});
