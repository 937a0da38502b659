import {
  offerChanges,
  offerItems,
  type BookingDetail,
  type MaterialLine,
  type Offer,
  type OfferItem,
} from '#contract';

import type { Draft, DraftJob, PriceChange } from './draftFormat';
import { plannedJobsOf } from './draftJobs';

/** Some of the catalogue, as the server has just described it. */
export interface Prices {
  trades?: readonly NonNullable<DraftJob['trade']>[];
  materials?: readonly Omit<MaterialLine, 'quantity'>[];
  packages?: readonly NonNullable<Draft['premiumPackage']>[];
}

/** A submitted order's prices are frozen, and say nothing about today's. */
export function pricesIn(booking: BookingDetail): Prices {
  if (booking.status !== 'draft') return {};
  const { jobs, materials, premiumPackage, premiumPackageId: id, premiumIdr } = booking;
  return {
    trades: jobs.map(({ trade, tradeId }) => ({ ...trade, id: tradeId })),
    materials,
    packages: id && premiumPackage ? [{ ...premiumPackage, id, priceIdr: premiumIdr }] : [],
  };
}

function offerOf({ jobs, materials, premiumPackage }: Draft): Offer {
  return {
    jobs: plannedJobsOf({ jobs }),
    materials,
    premiumPackageId: premiumPackage?.id ?? null,
    premiumPackage,
    premiumIdr: premiumPackage?.priceIdr ?? 0,
  };
}

/** Everything in the draft that comes from the catalogue. */
export function itemsOf(draft: Draft): OfferItem[] {
  return offerItems(offerOf(draft));
}

/** The same choices at these prices, with a note of each change. With none, the very same draft. */
export function repriced(draft: Draft, { trades, materials, packages }: Prices): Draft {
  const offers = new Map(materials?.map((offer) => [offer.materialId, offer]));
  const today: Draft = {
    ...draft,
    jobs: draft.jobs.map((job) => ({
      ...job,
      trade: trades?.find(({ id }) => id === job.trade?.id) ?? job.trade,
    })),
    materials: draft.materials.map((line) => ({
      ...(offers.get(line.materialId) ?? line),
      quantity: line.quantity,
    })),
    premiumPackage:
      packages?.find(({ id }) => id === draft.premiumPackage?.id) ?? draft.premiumPackage,
  };
  const changes = offerChanges(offerOf(draft), offerOf(today));
  if (changes.length === 0) return draft;
  return { ...today, priceChanges: joined(priceChangesOf(draft), changes) };
}

/** A price that moves twice is compared with the one she chose at, and may end where it began. */
function joined(earlier: PriceChange[], later: PriceChange[]): PriceChange[] {
  const byId = new Map(earlier.map((change) => [change.id, change]));
  for (const change of later) {
    const first = byId.get(change.id) ?? change;
    const hasNewTerms = first.hasNewTerms || change.hasNewTerms;
    byId.set(change.id, { ...change, wasIdr: first.wasIdr, hasNewTerms });
  }
  return [...byId.values()].filter((it) => it.hasNewTerms || it.wasIdr !== it.priceIdr);
}

/** The changes that still concern something in the draft. */
export function priceChangesOf(draft: Draft): PriceChange[] {
  const held = new Map(itemsOf(draft).map(({ id, priceIdr }) => [id, priceIdr]));
  return draft.priceChanges.filter(({ id, priceIdr }) => held.get(id) === priceIdr);
}
