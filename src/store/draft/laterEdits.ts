import { bookingInput, photoPath, type BookingDetail } from '#contract';

import { jobInputsOf, phoneCustomerOf, requestedWorkerIdsOf, titleOf } from './draft';
import type { Draft } from './draftFormat';
import { plannedJobsOf } from './draftJobs';

export type DraftPart =
  | 'customer'
  | 'title'
  | 'crew'
  | 'workers'
  | 'startDate'
  | 'address'
  | 'description'
  | 'photos'
  | 'materials'
  | 'premium';

/** What she changed after a submit that got through without her knowing, and so is not ordered. */
export function laterEdits(draft: Draft, order: BookingDetail): DraftPart[] {
  // The firm may have moved the date since, and she may have deleted the address.
  const submitted = order.timeline.find(({ action }) => action === 'submit');
  const typed = draft.phoneIn?.address;
  const pairs: Record<DraftPart, [drafted: unknown, ordered: unknown]> = {
    customer: [
      draft.phoneIn ? phoneCustomerOf(draft)?.phone : order.customerPhone,
      order.customerPhone,
    ],
    title: [bookingInput.shape.title.safeParse(titleOf(draft)).data, order.title],
    crew: [jobInputsOf(plannedJobsOf(draft)), jobInputsOf(order.jobs)],
    workers: [requestedWorkerIdsOf(draft).sort(), [...order.requestedWorkerIds].sort()],
    startDate: [draft.startDate, submitted?.startDate ?? order.startDate],
    address: typed
      ? [
          [typed.line, typed.city, typed.directions],
          [order.address?.line, order.address?.city, order.address?.directions],
        ]
      : [draft.addressId, order.addressId ?? draft.addressId],
    description: [
      bookingInput.shape.description.safeParse(draft.description).data,
      order.description,
    ],
    photos: [draft.photos.map(({ url }) => url && photoPath(url)), order.photoUrls.map(photoPath)],
    materials: [quantitiesOf(draft), quantitiesOf(order)],
    premium: [draft.premiumPackage?.id ?? null, order.premiumPackageId],
  };
  return (Object.keys(pairs) as DraftPart[]).filter((part) => {
    const [drafted, ordered] = pairs[part];
    return JSON.stringify(drafted) !== JSON.stringify(ordered);
  });
}

function quantitiesOf({ materials }: Pick<Draft, 'materials'>): string[] {
  return materials.map(({ materialId, quantity }) => `${materialId} ${quantity}`).sort();
}
