import {
  depositTermsOf,
  type BookingInput,
  type DepositRule,
  type DepositTerms,
  type Place,
  type Price,
} from '#contract';

import { invalidInput, Refusal } from '../../basics/refusal';
import { precompiled, type Database, type Slots } from '../../database';
import { quoteJob } from '../catalogue';
import { consultationOfPlan } from '../consultations';
import { depositRuleOf } from '../firm';
import { draftsOf } from './draftRemoval';
import type { BookingRow } from './rows';

/** What a customer asks for, apart from her photos and the plan that it came from. */
export type Order = Omit<BookingInput, 'id' | 'photoUrls' | 'planId'>;

export type PricedOrder = Pick<
  BookingRow,
  Exclude<keyof Order, 'materials'> | keyof Price | 'trade' | 'materials' | 'premiumPackage'
> &
  DepositTerms & { address: Place; city: string };

/** All that a draft depends on besides the catalogue. */
interface Surroundings {
  /** Missing where it is not hers, or is gone. */
  address: Place | undefined;
  depositRule: DepositRule | null;
  draftCount: number;
  isIdTaken: boolean;
}

type Ids = Record<'id' | 'customerId' | 'addressId', string>;

// The installation is always one row, whichever of the others there are.
const findSurroundings = precompiled((db, { id, customerId, addressId }: Slots<Ids>) => {
  const bookings = db.selectFrom('bookings');
  return db
    .selectFrom('installation')
    .leftJoin('settings', (join) => join.onTrue())
    .leftJoin('addresses', (join) =>
      join.on('addresses.id', '=', addressId).on('userId', '=', customerId),
    )
    .select(['label', 'line', 'city', 'lat', 'lng', 'pinPlaced', 'directions'])
    .select(['depositPercent', 'depositFromIdr'])
    .select(({ exists, fn }) => [
      exists(bookings.select('id').where('id', '=', id)).as('isTaken'),
      bookings.select(fn.countAll<number>().as('count')).where(draftsOf(customerId)).as('drafts'),
    ]);
});

export async function lookAround(db: Database, ids: Ids): Promise<Surroundings> {
  const [found] = await findSurroundings(db, ids);
  if (!found) throw new Error('The database has no installation');
  const { depositPercent, depositFromIdr, drafts, isTaken, ...address } = found;
  return {
    address: address.label === null ? undefined : (address as Place),
    depositRule: depositRuleOf({ depositPercent, depositFromIdr }),
    draftCount: drafts ?? 0,
    isIdTaken: Boolean(isTaken),
  };
}

/** The order at today's catalogue and terms, with the copies that a booking keeps. */
export async function priceOrder(
  db: Database,
  order: Order,
  { address, depositRule }: Surroundings,
): Promise<PricedOrder> {
  if (!address) throw new Refusal('ADDRESS_MISSING');
  const { price, trade, materials, premiumPackage } = await quoteJob(db, order);
  return {
    ...price,
    ...depositTermsOf(price.totalIdr, depositRule),
    trade,
    materials,
    premiumPackage,
    tradeId: order.tradeId,
    workerCount: order.workerCount,
    days: order.days,
    startDate: order.startDate,
    description: order.description,
    premiumPackageId: order.premiumPackageId ?? null,
    addressId: order.addressId,
    address,
    city: address.city,
  };
}

export async function consultationBehind(
  db: Database,
  customerId: string,
  planId: string | null | undefined,
): Promise<string | null> {
  if (!planId) return null;
  const consultationId = await consultationOfPlan(db, planId, customerId);
  if (!consultationId) throw invalidInput({ path: 'planId', issue: 'INVALID' });
  return consultationId;
}
