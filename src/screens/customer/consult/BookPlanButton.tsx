import { useState, type ReactElement } from 'react';

import { limits, type Plan } from '#contract';

import { Button, ConfirmDialog, Stack, Text } from '../../../components/ui';
import { hasDetails } from '../../../store/draft/draft';
import { useDraftStore } from '../../../store/draft/useDraft';
import { useConsultation } from '../../../store/queries/consultations';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/useAppNavigation';

export function BookPlanButton({ plan }: { plan: Plan }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const draft = useDraftStore();
  const { topic = '', addressId = null } = useConsultation(plan.consultationId).data ?? {};
  const [isAsking, setIsAsking] = useState(false);

  function start(): void {
    setIsAsking(false);
    // Notes too long for a description stay in the chat rather than being cut in mid-sentence.
    const withNotes = `${topic}\n\n${plan.notes}`.trim();
    const description = withNotes.length <= limits.descriptionLength ? withNotes : topic;
    draft.startFromPlan(plan, { description, addressId });
    navigation.navigate('BookJob');
  }

  function book(): void {
    const current = draft.state.getState();
    if (current.planId === plan.id) navigation.navigate('BookJob');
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
