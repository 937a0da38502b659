import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Plan } from '#contract';

import { useIsWide } from '../../components/theme';
import { Button, ConfirmDialog, Row } from '../../components/ui';
import { reopenPlan } from '../../store/plans/reopenPlan';
import { useEstimatorCatalogue, usePlanEdits, useWithdrawPlan } from '../../store/plans/usePlans';
import { useConsultation } from '../../store/queries/consultations';
import { useFormat } from '../../utils/format';
import { useT } from '../../utils/i18n';
import { useAppNavigation } from '../shared/useAppNavigation';

/** What a consultant can do with a plan that she, or a colleague before her, has sent. */
export function PlanButtons({ plan }: { plan: Plan }): ReactElement {
  const isClaimed = useConsultation(plan.consultationId).data?.status === 'claimed';
  const canBeWithdrawn = !plan.isWithdrawn && (!plan.bookingId || plan.onOrder === 'proposed');
  return (
    <Row wrap>
      {isClaimed && <ReviseButton plan={plan} />}
      {canBeWithdrawn && <WithdrawButton plan={plan} />}
    </Row>
  );
}

function ReviseButton({ plan }: { plan: Plan }): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { consultationId } = plan;
  const edits = usePlanEdits(consultationId);
  const catalogue = useEstimatorCatalogue().data;

  function revise(): void {
    if (!catalogue) return;
    edits.revise(plan.id, reopenPlan(plan, catalogue, format.typed));
    if (!isWide) navigation.navigate('PlanEditor', { consultationId });
  }

  return (
    <Button
      variant="outlined"
      icon="pencil-outline"
      label={t('plan.revise')}
      disabled={!catalogue}
      onPress={revise}
      style={styles.button}
    />
  );
}

function WithdrawButton({ plan }: { plan: Plan }): ReactElement {
  const t = useT();
  const [isAsking, setIsAsking] = useState(false);
  const withdrawing = useWithdrawPlan();

  function close(): void {
    setIsAsking(false);
    withdrawing.reset();
  }

  return (
    <>
      <Button
        needsConnection
        variant="text"
        tone="neutral"
        label={t('plan.withdraw.action')}
        onPress={() => setIsAsking(true)}
        style={styles.button}
      />
      <ConfirmDialog
        destructive
        needsConnection
        visible={isAsking}
        title={t('plan.withdraw.title')}
        message={t(plan.bookingId ? 'plan.withdraw.change' : 'plan.withdraw.message')}
        confirmLabel={t('plan.withdraw.confirm')}
        loading={withdrawing.isPending}
        error={withdrawing.error}
        onConfirm={() => withdrawing.mutate(plan.id, { onSuccess: close })}
        onDismiss={close}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
