/** For whom a draft is, where the work is, and whom she asks for. */
import type { Place } from '#contract';

import { invalidInput, Refusal } from '../../basics/refusal';
import { isOneOf, type Database } from '../../database';
import type { Caller } from '../../services/handlers';
import { findPhoneCustomer, placeOf } from '../accounts';
import type { Order } from './draftContent';
import type { BookingRow } from './rows';

export type Author = Pick<Caller, 'id' | 'role'>;

export type Party = Pick<BookingRow, 'addressId' | 'requestedWorkers'> &
  Partial<Pick<BookingRow, 'customerId' | 'customerName' | 'customerPhone' | 'draftedBy'>> & {
    address: Place;
  };

type Asked = Pick<Order, 'addressId' | 'address' | 'customer' | 'requestedWorkerIds'>;

/** `saved` is the author's own address of that `addressId`. */
export function partyOf(
  db: Database,
  author: Author,
  asked: Asked,
  saved: Place | undefined,
): Promise<Party> {
  return author.role === 'customer'
    ? ownParty(db, author, asked, saved)
    : phoneParty(db, author, asked);
}

async function ownParty(
  db: Database,
  { id }: Author,
  asked: Asked,
  address: Place | undefined,
): Promise<Party> {
  refuseIfGiven(asked, 'customer', 'address');
  const addressId = required(asked, 'addressId');
  if (!address) throw new Refusal('ADDRESS_MISSING');
  return { addressId, address, requestedWorkers: await findRequested(db, id, asked) };
}

async function phoneParty(db: Database, operator: Author, asked: Asked): Promise<Party> {
  refuseIfGiven(asked, 'addressId');
  const { phone, name } = required(asked, 'customer');
  const address = await placeOf({ db }, required(asked, 'address'));
  const known = await findPhoneCustomer(db, phone);
  return {
    draftedBy: operator.id,
    customerId: null,
    customerName: known?.name ?? name,
    customerPhone: phone,
    addressId: null,
    address,
    requestedWorkers: await findRequested(db, known?.id ?? '', asked),
  };
}

/** What a stored draft was asked for with. */
export function askedBy(draft: BookingRow): Asked {
  const requestedWorkerIds = draft.requestedWorkers.map(({ id }) => id);
  if (draft.draftedBy === null) return { requestedWorkerIds, addressId: draft.addressId ?? '' };
  const customer = { phone: draft.customerPhone ?? '', name: draft.customerName ?? '' };
  return { requestedWorkerIds, customer, address: draft.address ?? undefined };
}

function required<Field extends keyof Asked>(asked: Asked, path: Field): NonNullable<Asked[Field]> {
  const value = asked[path];
  if (value === undefined) throw invalidInput({ path, issue: 'REQUIRED' });
  return value;
}

function refuseIfGiven(asked: Asked, ...fields: (keyof Asked)[]): void {
  const path = fields.find((field) => asked[field] !== undefined);
  if (path) throw invalidInput({ path, issue: 'INVALID' });
}

/** Only those whom her own orders have shown her, so an id never gives away a stranger's name. */
async function findRequested(
  db: Database,
  customerId: string,
  { requestedWorkerIds: ids = [] }: Asked,
): Promise<BookingRow['requestedWorkers']> {
  if (ids.length === 0) return [];
  const workers = await db
    .selectFrom('workers')
    .select(['id', 'name', 'tradeId'])
    .where('id', 'in', ids)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('bookings')
          .select('bookings.id')
          .where('customerId', '=', customerId)
          .where((booking) => isOneOf('workers.id', booking.ref('bookings.workerIds'))),
      ),
    )
    .orderBy('name')
    .orderBy('id')
    .execute();
  if (workers.length < ids.length) {
    throw invalidInput({ path: 'requestedWorkerIds', issue: 'INVALID' });
  }
  return workers;
}
