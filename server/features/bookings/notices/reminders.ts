/** Notices about money still to be paid that no step of the booking itself causes. */
import { addDays, dateIn, midnightOf } from '#contract';

import { hour } from '../../../basics/time';
import type { Services } from '../../../services';
import { transact, type Tx } from '../../../services/transact';
import { tellCustomer, type NoticeName } from '.';
import { listColumns, type ListRow } from '../rows';

/** Reminders wait for the morning in the job's city. */
const remindsFrom = 9 * hour;

/** Nothing is cancelled by a timer, because the money may be on its way. She is only told. */
export async function remindUnpaid(services: Services): Promise<void> {
  await transact(services, async (tx) => {
    const unpaid = await tx.db
      .selectFrom('bookings')
      .select([...listColumns, 'reminded'])
      .where('status', '=', 'confirmed')
      .where('startDate', '<=', addDays(dateIn('Asia/Jayapura', tx.now), 1))
      .orderBy('id')
      .forUpdate()
      .execute();

    for (const booking of unpaid) {
      const notice = reminderFor(booking, tx.now);
      const reminded = `${notice} ${booking.startDate}`;
      if (!notice || reminded === booking.reminded) continue;
      await tx.db.updateTable('bookings').set({ reminded }).where('id', '=', booking.id).execute();
      await tellCustomer(tx, notice, booking);
    }
  });
}

function reminderFor(
  { startDate, timeZone, latestProof }: ListRow,
  now: number,
): NoticeName | null {
  const today = dateIn(timeZone, now);
  if (latestProof === 'pending' || now < midnightOf(today, timeZone) + remindsFrom) return null;
  if (today > startDate) return 'startPassedUnpaid';
  return addDays(today, 1) === startDate ? 'startsTomorrowUnpaid' : null;
}

/** Tells everyone who has yet to pay, so that nobody transfers to the account that she noted down. */
export async function tellOfNewBankAccount(tx: Tx): Promise<void> {
  const owing = await tx.db
    .selectFrom('bookings')
    .select(listColumns)
    .where(({ eb, lit }) => eb('askedIdr', '>', lit(0)))
    .orderBy('id')
    .forShare()
    .execute();
  for (const booking of owing) await tellCustomer(tx, 'bankAccountChanged', booking);
}
