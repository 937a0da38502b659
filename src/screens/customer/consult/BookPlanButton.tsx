import { useState, type ReactElement } from 'react';

import type { Plan } from '#contract';

import { Button, ConfirmDialog, Stack, Text } from '../../../components/ui';
import { hasDetails } from '../../../store/draft/draft';
import { withPlan } from '../../../store/draft/draftPlan';
import { useDraftStore } from '../../../store/draft/useDraft';
import { useConsultation } from '../../../store/queries/consultations';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

export function BookPlanButton({ plan }: { plan: Plan }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const addressId = useConsultation(plan.consultationId).data?.addressId ?? null;
  const [isAsking, setIsAsking] = useState(false);

  function start(): void {
    setIsAsking(false);
    draft.startFromPlan(plan, addressId);
    navigation.navigate('BookJob');
  }

  function book(): void {
    const current = draft.state.getState();
    if (current.plan?.id === plan.replacesId) draft.change((held) => withPlan(held, plan));
    if (draft.state.getState().plan?.id === plan.id) navigation.navigate('BookJob');
    else if (hasDetails(current)) setIsAsking(true);
    else start();
  }

  return (
    <Stack gap="sm">
      <Button label={t('plan.book.action')} onPress={book} />
      <Text variant="caption" quiet align="center">
        {t('plan.book.assurance')}
      </Text>
      <ConfirmDialog
        visible={isAsking}
        title={t('plan.book.replaceTitle')}
        message={t('plan.book.replaceMessage')}
        confirmLabel={t('plan.book.replace')}
        dismissLabel={t('plan.book.keep')}
        onConfirm={start}
        onDismiss={() => setIsAsking(false)}
      />
    </Stack>
  );
}
