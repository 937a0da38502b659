import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { BookingDetail, MissingUploads, Place } from '#contract';

import { useToast } from '../../../components/ui';
import { hasCode, type ApiError } from '../../../store/api/ApiError';
import { bookingInputOf, type Draft } from '../../../store/draft/draft';
import { laterEdits, type DraftPart } from '../../../store/draft/laterEdits';
import { pricesIn } from '../../../store/draft/prices';
import { useDraftStore, useFollowPrices } from '../../../store/draft/useDraft';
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
  const changedAddress = useChangedAddress(priced);

  function openOrder(id: string): void {
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', params: { screen: 'Orders' } },
        { name: 'Order', params: { id } },
      ],
    });
    store.clear();
  }

  const order = booking?.id === draft.id && booking.status !== 'draft' ? booking : undefined;
  const edits = order && !submission.data ? laterEdits(draft, order) : [];
  const finishedId = edits.length === 0 ? order?.id : undefined;
  const finish = useEffectEvent((id: string) => {
    openOrder(id);
    toast(t(submission.data ? 'draft.review.submitted' : 'draft.review.alreadySubmitted'));
  });
  useEffect(() => {
    if (finishedId) finish(finishedId);
  }, [finishedId]);

  return {
    priced,
    overtaken:
      order && edits.length > 0 ? { order, edits, onOpenOrder: () => openOrder(order.id) } : null,
    changedAddress,
    // An outage comes last, so that losing the signal does not hide what she has to put right.
    refusal: pricingRefusal ?? submission.error ?? pricing.error,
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

function useChangedAddress(priced: BookingDetail | undefined): Place | null {
  const [first, setFirst] = useState(priced);
  if (!priced) return null;
  if (first?.addressId !== priced.addressId) {
    setFirst(priced);
    return null;
  }
  return JSON.stringify(first.address) === JSON.stringify(priced.address) ? null : priced.address;
}
