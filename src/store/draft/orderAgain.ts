import {
  limits,
  materialOffer,
  summed,
  type Address,
  type Booking,
  type BookingDetail,
  type Material,
  type MaterialLine,
  type PremiumPackage,
  type Trade,
} from '#contract';

import { newId } from '../../utils/device/ids';
import { emptyDraft, withoutItems } from './draft';
import type { Draft } from './draftFormat';
import { draftJobOf, leftOutAs } from './draftPlan';
import { itemsOf, repriced } from './prices';
import { readyDraft } from './readyDraft';

/** What is on offer today, with at least those materials that the order had, and where she lives. */
export interface Offered {
  trades: readonly Trade[];
  materials: readonly Material[];
  packages: readonly PremiumPackage[];
  addresses: readonly Address[];
}

/** A free revisit is asked for by reporting a problem, and not ordered. */
export function canOrderAgain({
  status,
  revisitOf,
}: Pick<Booking, 'status' | 'revisitOf'>): boolean {
  return (status === 'completed' || status === 'cancelled') && revisitOf === null;
}

/** The order's materials from the catalogue, with what its changes added counted in. */
export function catalogueLinesOf({ materials }: Pick<BookingDetail, 'materials'>): MaterialLine[] {
  return summed(materials.filter(({ isCustom }) => !isCustom)).map(
    ({ changeId: _changeId, ...line }) => ({
      ...line,
      quantity: Math.min(limits.quantity, line.quantity),
    }),
  );
}

/** The same work at today's prices. It names whatever it cannot take along. */
export function draftRepeating(order: BookingDetail, offered: Offered): Draft {
  const { trades, materials, packages, addresses } = offered;
  const { premiumPackage, premiumPackageId: id, premiumIdr: priceIdr, workers } = order;
  const lines = catalogueLinesOf(order);
  const asItWas: Draft = {
    ...emptyDraft(),
    title: order.title ?? '',
    description: order.description,
    addressId: addresses.find((address) => address.id === order.addressId)?.id ?? null,
    jobs: order.jobs.map((job) => draftJobOf(job, newId())),
    materials: lines.slice(0, limits.materialLines),
    premiumPackage: id && premiumPackage ? { ...premiumPackage, id, priceIdr } : null,
    earlierCrew: {
      workers: workers.flatMap(({ phone: _phone, active, ...worker }) => (active ? [worker] : [])),
      isAskedFor: false,
    },
  };

  const offeredIds = new Set([...trades, ...materials, ...packages].map((entry) => entry.id));
  const withdrawn = itemsOf(asItWas).filter((item) => !offeredIds.has(item.id));
  const today = repriced(
    withoutItems(
      asItWas,
      withdrawn.map((item) => item.id),
    ),
    {
      trades,
      packages,
      materials: materials.map(materialOffer),
    },
  );
  const lostAddress = asItWas.addressId === null && order.address;
  return readyDraft('earlierOrder', {
    ...today,
    // She expects today's prices, but not that her ten sacks have become ten kilos.
    priceChanges: today.priceChanges.filter(({ hasNewTerms }) => hasNewTerms),
    leftOut: [
      ...leftOutAs('withdrawn', withdrawn),
      ...leftOutAs(
        'custom',
        order.materials.filter(({ isCustom }) => isCustom),
      ),
      ...leftOutAs('noRoom', lines.slice(limits.materialLines)),
      ...leftOutAs('address', lostAddress ? [{ name: lostAddress.line, nameEn: null }] : []),
    ],
  });
}
