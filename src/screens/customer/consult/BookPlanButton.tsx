import type { ReactElement } from 'react';

import type { Plan } from '#contract';

import { Button, Stack, Text } from '../../../components/ui';
import { emptyDraft } from '../../../store/draft/draft';
import { withPlan } from '../../../store/draft/draftPlan';
import { useDraftStore } from '../../../store/draft/useDraft';
import { useEarlierPlanIds } from '../../../store/plans/usePlans';
import { useConsultation } from '../../../store/queries/consultations';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';
import { useStartDraft } from '../book/useStartDraft';

export function BookPlanButton({ plan }: { plan: Plan }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const addressId = useConsultation(plan.consultationId).data?.addressId ?? null;
  const earlierIds = useEarlierPlanIds(plan);
  const { start, question } = useStartDraft();

  function book(): void {
    const heldId = draft.state.getState().plan?.id;
    if (earlierIds.some((id) => id === heldId)) draft.change((held) => withPlan(held, plan));
    if (draft.state.getState().plan?.id === plan.id) navigation.navigate('BookJob');
    else start(withPlan({ ...emptyDraft(), addressId }, plan));
  }

  return (
    <Stack gap="sm">
      <Button label={t('plan.book.action')} onPress={book} />
      <Text variant="caption" quiet align="center">
        {t('plan.book.assurance')}
      </Text>
      {question}
    </Stack>
  );
}
