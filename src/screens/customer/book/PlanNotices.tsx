import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { Button, ErrorNotice, Notice } from '../../../components/ui';
import { withoutPlan, withPlan } from '../../../store/draft/draftPlan';
import { useDraftStore } from '../../../store/draft/useDraft';
import { useApiQuery } from '../../../store/queries/useApi';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

/** What the order takes from its plan besides the work itself. */
export function FromPlanNotice({
  notes,
  photoUrls,
}: NonNullable<BookingDetail['fromPlan']>): ReactElement | null {
  const t = useT();
  const brought = [
    notes !== '' && t('draft.plan.notesCome'),
    photoUrls.length > 0 && t('draft.plan.photosCome', { count: photoUrls.length }),
  ].filter(Boolean);
  if (brought.length === 0) return null;
  return <Notice icon="paperclip" tone="neutral" message={brought.join(' ')} testID="from-plan" />;
}

export function PlanBookedNotice({ onOpenOrder }: { onOpenOrder: () => void }): ReactElement {
  const t = useT();
  return (
    <Notice
      tone="warning"
      title={t('draft.plan.booked')}
      message={t('draft.plan.bookedHint')}
      action={{ label: t('draft.laterEdits.drop'), onPress: onOpenOrder }}
      testID="plan-notice"
    />
  );
}

/** Offers the plan that has taken the place of the draft's. */
export function PlanReplacedNotice({ planId }: { planId: string }): ReactElement {
  const t = useT();
  const format = useFormat();
  const store = useDraftStore();
  const { data: plan, error, refetch } = useApiQuery('getPlan', { params: { id: planId } });
  const summary = plan && `${format.title(plan)}: ${format.rupiah(plan.estimateIdr)}.`;
  return (
    <Notice
      tone="warning"
      title={t('draft.plan.replaced')}
      message={[summary, t('draft.plan.replacedHint')].filter(Boolean).join('\n')}
      testID="plan-notice"
    >
      {!plan && error ? (
        <ErrorNotice error={error} onRetry={() => void refetch()} />
      ) : (
        <Button
          compact
          tone="warning"
          label={t('draft.plan.useNewer')}
          loading={!plan}
          onPress={() => plan && store.change((draft) => withPlan(draft, plan))}
        />
      )}
    </Notice>
  );
}

export function PlanWithdrawnNotice(): ReactElement {
  const t = useT();
  const store = useDraftStore();
  return (
    <Notice
      tone="warning"
      title={t('draft.plan.withdrawn')}
      message={t('draft.plan.withdrawnHint')}
      action={{ label: t('draft.plan.goWithout'), onPress: () => store.change(withoutPlan) }}
      testID="plan-notice"
    />
  );
}
