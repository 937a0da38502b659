import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { BookedPlan, BookingDetail, MissingUploads, Place } from '#contract';

import { useToast } from '../../../components/ui';
import { hasCode, type ApiError } from '../../../store/api/ApiError';
import { bookingInputOf, type Draft } from '../../../store/draft/draft';
import { hasOwnParts } from '../../../store/draft/draftPlan';
import { laterEdits, type DraftPart } from '../../../store/draft/laterEdits';
import { pricesIn } from '../../../store/draft/prices';
import { useDraftStore, useFollowPrices, useOrderKind } from '../../../store/draft/useDraft';
import { usePricedDraft, useSubmitDraft } from '../../../store/queries/orders';
import type { Query } from '../../../store/queries/useApi';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

interface Review {
  /** The draft at today's prices, once the server has answered. */
  priced: BookingDetail | undefined;
  /** An earlier submit got through, and she has changed the draft since. */
  overtaken: { order: BookingDetail; edits: DraftPart[]; onOpenOrder: () => void } | null;
  /** Her address as it is now, if it was edited after this screen showed it. */
  changedAddress: Place | null;
  /** The firm's calendar has moved the work since this screen showed it. */
  hasNewDays: boolean;
  /** Set when the draft's plan turns out to have an order already. */
  openPlansOrder: (() => void) | null;
  /** Why the draft could not be priced or submitted. */
  refusal: ApiError | null;
  isBusy: boolean;
  priceAgain: () => void;
  submit: () => void;
}

/** Has the server price the draft, submits it when asked, and leaves for the order once there is one. */
export function useReview(draft: Draft): Review {
  const t = useT();
  const toast = useToast();
  const navigation = useAppNavigation();
  const store = useDraftStore();
  const kind = useOrderKind();
  const input = bookingInputOf(draft);
  const pricing = usePricedDraft(useIsFocused() ? input : null);
  const submission = useSubmitDraft();
  const booking = submission.data ?? pricing.data;
  const pricingRefusal = pricing.error?.isOutage ? null : pricing.error;
  const priced = !pricingRefusal && pricing.data?.status === 'draft' ? pricing.data : undefined;

  // A refusal is about the draft as it was.
  const asked = JSON.stringify(input);
  const { reset } = submission;
  useEffect(() => reset, [asked, reset]);
  useFollowPrices(pricing, pricesIn);
  useFollowPhotos(pricing);
  const hasNewAddress = useHasChanged(
    priced,
    [input?.addressId, input?.address],
    ({ address }) => address,
  );
  const hasNewDays = useHasChanged(priced, [input?.startDate, input?.jobs], ({ jobs }) =>
    jobs.map(({ workDays }) => workDays),
  );
  // An outage comes last, so that losing the signal does not hide what she has to put right.
  const refusal = pricingRefusal ?? submission.error ?? pricing.error;
  const bookedId = hasCode(refusal, 'PLAN_BOOKED')
    ? (refusal.details as BookedPlan).bookingId
    : undefined;

  function openOrder(id: string): void {
    // Going back, unlike a reset, also takes the form's steps out of a browser's history.
    navigation.popTo('Tabs', { screen: kind === 'own' ? 'Orders' : 'Board' });
    navigation.navigate('Order', { id });
    store.clear();
  }

  const order = booking?.id === draft.id && booking.status !== 'draft' ? booking : undefined;
  const edits = order && !submission.data ? laterEdits(draft, order) : [];
  const finishedId = bookedId ? !hasOwnParts(draft) && bookedId : edits.length === 0 && order?.id;
  const finish = useEffectEvent((id: string) => {
    openOrder(id);
    if (bookedId) toast(t('errors.PLAN_BOOKED'));
    else toast(t(`draft.${kind}.${submission.data ? 'submitted' : 'alreadySubmitted'}`));
  });
  useEffect(() => {
    if (finishedId) finish(finishedId);
  }, [finishedId]);

  return {
    priced,
    overtaken:
      order && edits.length > 0 ? { order, edits, onOpenOrder: () => openOrder(order.id) } : null,
    changedAddress: hasNewAddress ? (priced?.address ?? null) : null,
    hasNewDays,
    openPlansOrder: bookedId ? () => openOrder(bookedId) : null,
    refusal,
    isBusy: submission.isPending || pricing.isLoading,
    priceAgain: () => void pricing.refetch(),
    submit: () => priced && submission.mutate(priced),
  };
}

/** Saving the draft is when the server says which of its photos it still has. */
function useFollowPhotos({ data, error }: Query<BookingDetail>): void {
  const { photos } = useDraftStore();
  useEffect(() => {
    if (hasCode(error, 'UPLOAD_MISSING'))
      photos.replaceLost((error.details as MissingUploads).photoUrls);
    else if (data) photos.renewLinks(data.photoUrls);
  }, [photos, data, error]);
}

/** Whether a part of the server's answer differs from the first that she saw for the same choice. */
function useHasChanged(
  priced: BookingDetail | undefined,
  choice: unknown,
  partOf: (priced: BookingDetail) => unknown,
): boolean {
  const [first, setFirst] = useState<{ choice: string; part: string }>();
  if (!priced) return false;
  const now = { choice: JSON.stringify(choice), part: JSON.stringify(partOf(priced)) };
  if (first && first.choice === now.choice) return first.part !== now.part;
  setFirst(now);
  return false;
}
