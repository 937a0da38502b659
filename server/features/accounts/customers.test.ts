import { describe, expect, it } from 'vitest';

import { minute } from '../../basics/time';
import { serverForTest, type SignedInClient } from '../../testing';
import { openFirm } from '../../testing/firm';

const [oldPhone, newPhone] = ['+6281234567890', '+6285700001111'];

async function firm() {
  const server = await serverForTest();
  const operator = await server.signIn('operator', { name: 'Budi' });
  const colleague = await server.signIn('operator', { name: 'Wati', language: 'en' });
  const customer = await server.signIn('customer', { name: 'Sari Dewi', phone: oldPhone });
  async function proofOf(phone: string) {
    await server.anonymous.call('requestCode', { body: { phone } });
    return { body: { phone, code: server.codes.get(phone) ?? '' } };
  }
  return { server, operator, colleague, customer, proofOf, params: { id: customer.user.id } };
}

const noticesOf = async (user: SignedInClient) =>
  (await user.call('listNotifications')).items.map(({ body }) => body);

describe('changing your own number', () => {
  it('takes a code to the new one, can be repeated, and frees the old one', async () => {
    const { server, operator, customer, proofOf, params } = await firm();
    const proof = await proofOf(newPhone);
    const wrong = { ...proof.body, code: proof.body.code === '000000' ? '000001' : '000000' };
    for (const triesLeft of [4, 3]) {
      const { details } = await customer.refusal('changePhone', { body: wrong });
      expect(details).toEqual({ triesLeft });
    }

    await customer.call('changePhone', proof);
    expect((await customer.call('changePhone', proof)).phone).toBe(newPhone);
    expect((await server.signIn('customer', { phone: newPhone })).user.id).toBe(params.id);
    expect((await server.signIn('customer', { phone: oldPhone })).user.id).not.toBe(params.id);
    expect((await operator.call('getCustomer', { params })).changes).toMatchObject([
      { kind: 'moved', operatorName: null, phone: oldPhone },
    ]);
    expect(await noticesOf(operator)).toEqual([]);
  });

  it("refuses another account's number, and tells operators when staff change theirs", async () => {
    const { operator, colleague, customer, proofOf } = await firm();
    const taken = await proofOf(colleague.user.phone);
    expect((await customer.refusal('changePhone', taken)).code).toBe('PHONE_IN_USE');

    const proofs = [await proofOf(newPhone), await proofOf('+6285700002222')];
    await Promise.all([operator, colleague].map((it, at) => it.call('changePhone', proofs[at])));
    expect(await noticesOf(colleague)).toContainEqual(
      expect.stringMatching(/^Budi moved .* to \+6285700001111/),
    );
  });
});

describe('an operator', () => {
  it('moves a customer, which signs her out, is recorded, and is told to all operators once', async () => {
    const { server, operator, colleague, customer, params } = await firm();
    const taken = { params, body: { phone: colleague.user.phone } };
    expect((await operator.refusal('moveCustomer', taken)).code).toBe('PHONE_IN_USE');

    await operator.call('moveCustomer', { params, body: { phone: newPhone } });
    expect((await customer.refusal('getMe')).status).toBe(401);
    const back = await server.signIn('customer', { phone: newPhone });
    await operator.call('updateMe', { body: { name: 'Renamed' } });
    expect(
      await operator.call('moveCustomer', { params, body: { phone: newPhone } }),
    ).toMatchObject({
      phone: newPhone,
      changes: [{ kind: 'moved', operatorName: 'Budi', phone: oldPhone }],
    });
    expect((await back.call('getMe')).id).toBe(params.id);
    expect(await noticesOf(colleague)).toEqual([
      `Budi moved the account of Sari Dewi from ${oldPhone} to ${newPhone}.`,
    ]);

    await back.call('deleteMe');
    expect(await noticesOf(colleague)).toEqual([]);
  });

  it('gives a number to one of several customers who are moved to it at once', async () => {
    const { server, operator, colleague, customer } = await firm();
    const customers = [
      customer,
      await server.signIn(),
      await server.signIn(),
      await server.signIn(),
    ];
    const answers = await Promise.all(
      customers.map(({ user: { id } }, at) =>
        (at % 2 ? operator : colleague).attempt('moveCustomer', {
          params: { id },
          body: { phone: newPhone },
        }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  it('blocks once when two do it together, and unblocks, while she stays signed in', async () => {
    const { server, operator, colleague, customer, params } = await firm();
    const block = { params, body: { isBlocked: true } };
    await Promise.all([operator, colleague].map((it) => it.call('blockCustomer', block)));
    expect((await customer.call('getMe')).isBlocked).toBe(true);
    expect(await noticesOf(colleague)).toEqual([expect.stringContaining('blocked Sari Dewi')]);

    server.clock.advance(minute);
    const record = await colleague.call('blockCustomer', { params, body: { isBlocked: false } });
    expect(record.changes).toMatchObject([
      { kind: 'unblocked', operatorName: 'Wati', at: '2027-03-01T03:01:00.000Z' },
      { kind: 'blocked' },
    ]);
    expect((await customer.call('getMe')).isBlocked).toBe(false);
  });

  it('finds customers by part of a name or number, and reaches no staff', async () => {
    const { server, operator, colleague } = await firm();
    await server.signIn('customer', { name: 'Agus', phone: newPhone });
    const names = async (q?: string) =>
      (await operator.call('listCustomers', { query: { q } })).items.map(({ name }) => name);

    expect(await names()).toEqual(['Agus', 'Sari Dewi']);
    for (const q of ['DEWI', '0812-3456-7890', '0812 34', '+62 812', '7890']) {
      expect(await names(q), q).toEqual(['Sari Dewi']);
    }
    const move = { params: { id: colleague.user.id }, body: { phone: '081299990000' } };
    expect((await operator.refusal('moveCustomer', move)).status).toBe(404);
  });
});

describe('her orders', () => {
  it('are cancelled by a block where unpaid, with one notice to staff, and go on where paid', async () => {
    const { server, operator, customer } = await openFirm();
    const orders = [
      await customer.book('submitted'),
      await customer.book('confirmed'),
      await customer.book('paid'),
    ];
    const [draft, racing] = [await customer.draft(), await customer.draft()];
    const colleague = await server.signIn('operator', { language: 'en' });
    const params = { id: customer.user.id };
    const submit = ({ id, totalIdr }: typeof draft) => ({
      params: { id },
      body: { action: 'submit', expectedTotalIdr: totalIdr },
    });

    await operator.call('blockCustomer', { params, body: { isBlocked: true } });
    const statuses = await Promise.all(orders.map(async (it) => (await customer.read(it)).status));
    expect(statuses).toEqual(['cancelled', 'cancelled', 'paid']);
    expect(await noticesOf(colleague)).toEqual([
      'Olivia blocked Siti Rahayu. Unpaid orders cancelled: 2.',
    ]);
    expect((await customer.refusal('actOnBooking', submit(draft))).code).toBe('CUSTOMER_BLOCKED');

    await operator.call('blockCustomer', { params, body: { isBlocked: false } });
    expect((await customer.submit(draft)).status).toBe('submitted');
    await Promise.all([
      customer.attempt('actOnBooking', submit(racing)),
      operator.call('blockCustomer', { params, body: { isBlocked: true } }),
    ]);
    expect(['draft', 'cancelled']).toContain((await customer.read(racing)).status);
  });

  it('carry her new number, and are found by it', async () => {
    const { operator, customer } = await openFirm();
    const order = await customer.book('submitted');
    await operator.call('moveCustomer', {
      params: { id: customer.user.id },
      body: { phone: newPhone },
    });
    expect((await operator.read(order)).customerPhone).toBe(newPhone);
    const found = async (q: string) =>
      (await operator.call('listBookings', { query: { q } })).items;
    expect(await found(newPhone)).toMatchObject([{ id: order.id }]);
    expect(await found(customer.user.phone)).toEqual([]);
  });
});
