/** Changes to all of one customer's bookings, in a few statements however many she has. */
import { sql } from 'kysely';

import type { Audience } from '../../services';
import type { Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { notify } from '../notifications';
import { cancel } from './actions/cancelling';
import { changeBooking } from './change';
import type { ListRow } from './rows';

/** Past this many, one event has screens fetch everything instead. */
const namedOneByOne = 100;

export function isUnpaid({ status }: Pick<ListRow, 'status'>): boolean {
  return status === 'submitted' || status === 'confirmed';
}

/** Gives the ids of those that have been submitted. */
export async function lockBookingsOf({ db }: Tx, customerId: string): Promise<string[]> {
  const hers = db.selectFrom('bookings').where('customerId', '=', customerId);
  const locked = await hers.select(['id', 'status']).orderBy('id').forUpdate().execute();
  return locked.filter(({ status }) => status !== 'draft').map(({ id }) => id);
}

export function tellOfMany(tx: Tx, audience: Audience, ids: string[]): void {
  if (ids.length > namedOneByOne) tx.emit(audience, 'resync', {});
  else for (const id of ids) tx.emit(audience, 'booking:changed', { id });
}

/** For a customer who is being blocked. Gives how many orders it cancelled. */
export async function cancelOrdersOfBlocked(
  tx: Tx,
  operator: Caller,
  customerId: string,
): Promise<number> {
  const ids = await lockBookingsOf(tx, customerId);
  const count = await cancelUnpaid(tx, operator, customerId);
  if (count === 0) return 0;

  tellOfMany(tx, { userIds: [customerId], roles: ['operator'] }, ids);
  await notify(tx, {
    to: { userIds: [customerId] },
    kind: 'booking',
    texts: {
      id: {
        title: 'Pesanan dibatalkan',
        body: 'Pesanan Anda yang belum dibayar telah dibatalkan. Jika ada pertanyaan, hubungi tim kami.',
      },
      en: {
        title: 'Orders cancelled',
        body: 'Your unpaid orders have been cancelled. Contact support if you have a question.',
      },
    },
  });
  return count;
}

/** Her bookings must be locked. Gives how many it cancelled. */
export async function cancelUnpaid(tx: Tx, user: Caller, customerId: string): Promise<number> {
  const agreed = await tx.db
    .selectFrom('bookings')
    .select('id')
    .where('customerId', '=', customerId)
    .where('status', 'in', ['submitted', 'confirmed'])
    .where((eb) => eb('status', '=', 'confirmed').or('revisitOf', 'is not', null))
    .execute();
  for (const { id } of agreed) {
    await changeBooking(tx, { user, id }, () => ({
      action: 'cancel',
      perform: (acting) => cancel(acting, {}),
    }));
  }
  return agreed.length + (await cancelUnconfirmed(tx, user, customerId));
}

/** These hold no money, and nobody has agreed to them, so they go without a notice each. */
async function cancelUnconfirmed(
  { db, now }: Tx,
  user: Caller,
  customerId: string,
): Promise<number> {
  const unconfirmed = db
    .selectFrom('bookings')
    .where('customerId', '=', customerId)
    .where('status', '=', 'submitted');
  const ids = unconfirmed.select('id');

  const entry = {
    bookingId: sql.ref('id'),
    version: sql`version + 1`,
    action: 'cancel',
    status: 'cancelled',
    orderStartDate: sql.ref('startDate'),
    lapsedChangeBy: sql.ref('changeBy'),
    actorRole: user.role,
    staffName: user.role === 'customer' ? null : user.name,
    at: now,
  };
  await db
    .insertInto('timelineEntries')
    .columns(Object.keys(entry) as (keyof typeof entry)[])
    .expression(sql`select ${sql.join(Object.values(entry))} from bookings where id in ${ids}`)
    .execute();
  for (const table of ['tasks', 'crews', 'workerDays'] as const) {
    await db.deleteFrom(table).where('bookingId', 'in', ids).execute();
  }
  await db
    .updateTable('workerOrders')
    .set({ status: 'cancelled' })
    .where('bookingId', 'in', ids)
    .execute();
  await db
    .updateTable('changes')
    .set({ status: 'overtaken', decidedAt: now })
    .where('bookingId', 'in', ids)
    .where('status', '=', 'pending')
    .execute();
  const { numUpdatedRows } = await db
    .updateTable('bookings')
    .set((eb) => ({
      status: 'cancelled',
      cancelledFrom: 'submitted',
      changeBy: null,
      version: eb('version', '+', 1),
      updatedAt: now,
    }))
    .where('id', 'in', ids)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
