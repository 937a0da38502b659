import { expressionBuilder, type SelectQueryBuilder } from 'kysely';

import type { BankAccount, BookingDetail, Language, Role } from '#contract';

import { notFound } from '../../basics/refusal';
import {
  isOneOf,
  jsonArrayFrom,
  precompiled,
  type Database,
  type Slots,
  type Tables,
} from '../../database';
import type { Services } from '../../services';
import type { Caller } from '../../services/handlers';
import { readBankAccount } from '../firm';
import { readAftercare } from './aftercare/reading';
import { readPendingChange } from './changes/waiting';
import { visibleTo } from './conditions';
import { presentDetail, type DetailRow } from './present';
import { listColumns, type BookingRow } from './rows';

interface Ids {
  id: string;
  userId: string;
}

const detailColumns = [
  ...listColumns,
  'version',
  'customerPhone',
  'searchText',
  'draftedBy',
  'requestedWorkers',
  'address',
  'premiumPackage',
  'materials',
  'deliveryNotes',
  'firstDeliveryOn',
  'cancelledFrom',
  'depositPercent',
  'askedIdr',
  'reminded',
  'addedWhenPaidIdr',
  'firstPlanId',
  'fromPlan',
  'workerIds',
  'warrantyDays',
  'warrantyUntil',
  'reportCount',
  'problemCount',
] as const;

const booking = expressionBuilder<Tables, 'bookings'>();

const related = [
  jsonArrayFrom(
    booking
      .selectFrom('workers')
      .select(['workers.id', 'name', 'workers.tradeId', 'phone', 'active'])
      .where(isOneOf('workers.id', booking.ref('bookings.workerIds')))
      .orderBy('name'),
  ).as('workers'),
  jsonArrayFrom(
    booking
      .selectFrom('payments')
      .select(['payments.id', 'bookingId', 'amountIdr', 'payments.receivedIdr', 'proofId'])
      .select(['payments.status', 'reviewedBy', 'reviewerName', 'note', 'payments.createdAt'])
      .select(['method', 'toBank', 'toHolder', 'toNumber'])
      .whereRef('bookingId', '=', 'bookings.id')
      .orderBy('payments.version'),
  ).as('payments'),
  jsonArrayFrom(
    booking
      .selectFrom('ledgerEntries as entry')
      .select(['entry.id', 'entry.version', 'action', 'kind', 'amountIdr', 'reversesId'])
      .select(['paymentId', 'method', 'reference', 'staffName', 'at'])
      .whereRef('bookingId', '=', 'bookings.id')
      .orderBy('entry.version')
      .orderBy('position'),
  ).as('ledger'),
  jsonArrayFrom(
    booking
      .selectFrom('timelineEntries as entry')
      .select(['entry.version', 'action', 'entry.status', 'actorRole', 'staffName', 'note', 'at'])
      .select(['entry.startDate', 'crewSize', 'amountIdr', 'entry.rating'])
      .select(['entry.endDate', 'tradeName', 'tradeNameEn', 'workerNames'])
      .select(['deliveryDate', 'lapsedChangeBy'])
      .whereRef('bookingId', '=', 'bookings.id')
      .orderBy('entry.version'),
  ).as('timeline'),
] as const;

export function selectDetail(db: Database): SelectQueryBuilder<Tables, 'bookings', DetailRow> {
  return db.selectFrom('bookings').select(detailColumns).select(related);
}

function finderFor(role: Role): (db: Database, ids: Ids) => Promise<DetailRow[]> {
  return precompiled((db, { id, userId }: Slots<Ids>) =>
    selectDetail(db)
      .where('id', '=', id)
      .where(visibleTo({ role, id: userId })),
  );
}

const finders = { customer: finderFor('customer'), operator: finderFor('operator') };

export async function readBooking(
  services: Services,
  user: Caller,
  id: string,
): Promise<BookingDetail> {
  const find = user.role === 'customer' ? finders.customer : finders.operator;
  const [row] = await find(services.db, { id, userId: user.id });
  if (!row) throw notFound();
  const bankAccount = await bankAccountFor(services.db, row, user.role);
  const customerLanguage =
    user.role === 'customer' ? user.language : await languageOf(services.db, row.customerId);
  const pendingChange = await readPendingChange(services.db, row);
  return presentDetail(services, row, {
    role: user.role,
    bankAccount,
    customerLanguage,
    pendingChange,
    ...(await readAftercare(services, row, user.role)),
  });
}

async function languageOf(db: Database, userId: string | null): Promise<Language | null> {
  const user = db.selectFrom('users').select('language').where('id', '=', userId);
  return (await user.executeTakeFirst())?.language ?? null;
}

/** Read only where it matters: to confirm a booking, and to pay for one. */
export async function bankAccountFor(
  db: Database,
  { status, askedIdr }: BookingRow,
  role: Role,
): Promise<BankAccount | null> {
  const matters = askedIdr > 0 || (status === 'submitted' && role === 'operator');
  return matters ? readBankAccount(db) : null;
}
