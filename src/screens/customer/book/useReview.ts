import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import type { BookingDetail } from '#contract';

import { useToast } from '../../../components/ui';
import type { ApiError } from '../../../store/api/ApiError';
import { bookingInputOf, repriced, type Draft } from '../../../store/draft/draft';
import { useDraftStore } from '../../../store/draft/useDraft';
import { usePricedDraft, useSubmitDraft } from '../../../store/queries/orders';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

interface Review {
  /** The draft at today's prices, once the server has answered. */
  priced: BookingDetail | undefined;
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
  const pricing = usePricedDraft(useIsFocused() ? bookingInputOf(draft) : null);
  const submission = useSubmitDraft();
  const booking = submission.data ?? pricing.data;
  const pricingRefusal = pricing.error?.isOutage ? null : pricing.error;
  const priced = pricingRefusal ? undefined : pricing.data;

  // A refusal is about the draft as it was.
  useEffect(() => store.state.subscribe(submission.reset), [store, submission.reset]);
  useKeepPricesSeen(priced);

  const orderId = booking && booking.status !== 'draft' ? booking.id : undefined;
  const openOrder = useEffectEvent((id: string) => {
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', params: { screen: 'Orders' } },
        { name: 'Order', params: { id } },
      ],
    });
    store.clear();
    toast(t(submission.data ? 'draft.review.submitted' : 'draft.review.alreadySubmitted'));
  });
  useEffect(() => {
    if (orderId) openOrder(orderId);
  }, [orderId]);

  return {
    priced,
    // An outage comes last, so that losing the signal does not hide what she has to put right.
    refusal: pricingRefusal ?? submission.error ?? pricing.error,
    isBusy: submission.isPending || pricing.isLoading,
    priceAgain: () => void pricing.refetch(),
    submit: () => priced && submission.mutate(priced),
  };
}

/** When she leaves Review, the earlier steps total the draft at the prices that it showed her. */
function useKeepPricesSeen(priced: BookingDetail | undefined): void {
  const store = useDraftStore();
  const seen = useRef(priced);
  useEffect(() => {
    if (priced) seen.current = priced;
  }, [priced]);
  useFocusEffect(
    useCallback(
      () => () => {
        const draft = store.state.getState();
        if (seen.current?.id === draft.id) store.update(repriced(draft, seen.current));
      },
      [store],
    ),
  );
}
