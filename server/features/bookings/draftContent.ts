import type { SelectQueryBuilder } from 'kysely';

import type { BookingInput, Place, Price } from '#contract';

import { invalidInput, Refusal } from '../../basics/refusal';
import type { Database, OrSlot, Tables } from '../../database';
import { quoteJob } from '../catalogue';
import { consultationOfPlan } from '../consultations';
import type { BookingRow } from './rows';

/** What a customer asks for, apart from her photos and the plan that it came from. */
export type Order = Omit<BookingInput, 'id' | 'photoUrls' | 'planId'>;

export type PricedOrder = Pick<
  BookingRow,
  Exclude<keyof Order, 'materials'> | keyof Price | 'trade' | 'materials' | 'premiumPackage'
> & { address: Place; city: string };

export function selectAddress(
  db: Database,
  customerId: OrSlot<string>,
  addressId: OrSlot<string>,
): SelectQueryBuilder<Tables, 'addresses', Place> {
  return db
    .selectFrom('addresses')
    .select(['label', 'line', 'city', 'lat', 'lng', 'directions'])
    .where('id', '=', addressId)
    .where('userId', '=', customerId);
}

/** The order at today's catalogue, with the copies that a booking keeps. */
export async function priceOrder(
  db: Database,
  order: Order,
  address: Place | undefined,
): Promise<PricedOrder> {
  if (!address) throw new Refusal('ADDRESS_MISSING');
  const { price, trade, materials, premiumPackage } = await quoteJob(db, order);
  return {
    ...price,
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
